export * from './access';
export * from './checklist';
export * from './import';
export * from './listing';
export * from './questions';
export * from './schemas';
export * from './standard';
export * from './types';
