export * from './days';
export * from './instants';
