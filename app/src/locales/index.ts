export * from './format';
export * from './hooks';
export * from './i18n';
export * from './languages';
export * from './names';
