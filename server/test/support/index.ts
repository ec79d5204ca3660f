export * from './client';
export * from './hospital';
export * from './server';
