export * from './check';
export * as field from './fields';
