export * from './groups';
export * from './limits';
export * from './lists';
export * from './roles';
export * from './stored';
