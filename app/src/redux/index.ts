export * from './entry';
export * from './linkSlice';
export * from './queueSlice';
export * from './sessionSlice';
export * from './store';
