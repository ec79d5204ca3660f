export * from './query';
export * from './report';
export * from './samples';
export * from './uptime';
