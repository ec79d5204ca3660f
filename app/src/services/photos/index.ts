export * from './hooks';
export type { PhotoOwner, PhotoWrites } from './writes';
