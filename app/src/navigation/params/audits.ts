import type { Id } from '@hqms/domain/records';

export type AuditParams = {
  Audits: undefined;
  Audit: { id: Id };
  Round: { id: Id; itemId?: Id };
};
