export * from './access';
export * from './assignments';
export * from './listing';
export * from './programs';
export * from './quiz';
export * from './schemas';
export * from './states';
export * from './types';
