export * from './access';
export * from './listing';
export * from './schemas';
export * from './states';
export * from './transitions';
export * from './types';
