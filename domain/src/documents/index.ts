export * from './access';
export * from './document';
export * from './folders';
export * from './listing';
export * from './schemas';
export * from './states';
export * from './types';
export * from './versions';
