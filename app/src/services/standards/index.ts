export * from './hooks';
export * from './resource';
export type { ImportTarget, StandardWrites } from './writes';
