export * from './figures';
export * from './work';
