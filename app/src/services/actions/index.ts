export * from './hooks';
export { actionResource, type HeldAction } from './resource';
export type { ActionWrites } from './writes';
