export * from './entities';
export * from './redaction';
