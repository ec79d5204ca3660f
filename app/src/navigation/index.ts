export * from './hooks';
export type * from './params';
