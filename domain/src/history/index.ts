export * from './log';
export * from './seal';
export type * from './story';
