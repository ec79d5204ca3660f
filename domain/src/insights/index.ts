export * from './figures';
export * from './filter';
export * from './repeats';
export * from './types';
