export * from './hooks';
export { auditResource, itemResource, type HeldAudit, type WholeAudit } from './resource';
export type { AuditWrites } from './writes';
