export * from './access';
export * from './questions';
export * from './types';
