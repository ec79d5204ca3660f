export * from './scoreTone';
export * from './useLayout';
export * from './values';
