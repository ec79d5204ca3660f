export * from './client';
export * from './exchange';
export * from './failure';
export * from './transport';
