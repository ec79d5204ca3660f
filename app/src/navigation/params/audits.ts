import type { Id } from '@hqms/domain/records';

export type AuditParams = {
  Audit: { id: Id };
  Round: { id: Id; itemId?: Id };
};
