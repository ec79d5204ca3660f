export * from './dates';
export * from './grid';
export * from './handOver';
export * from './programme';
export * from './schemas';
export * from './series';
