export * from './adopt';
export { columnLetters } from './cells';
export * from './export';
export { findHeader, hasText, LEADING_ROWS } from './header';
export * from './preview';
export * from './types';
