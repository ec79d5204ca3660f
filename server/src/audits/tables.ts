import { auditListing, itemListing, mayReadAudit, type Audit, type AuditItem } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import type { Db } from '../db/open';
import { plain, recordsNaming, type Table } from '../records/table';

export const auditTable: Table<Audit> = {
  entity: 'audit',
  name: 'audits',
  columns: {
    ...plain('title', 'standardId', 'standardCode', 'standardTitle', 'departmentId', 'leadAuditorId'),
    ...plain(
      'scheduledDate',
      'status',
      'checklistId',
      'programmeId',
      'actionCount',
      'verifiedCount',
      'score',
    ),
    ...plain('startedAt', 'completedAt', 'completedById', 'conclusion', 'closedAt', 'closedById'),
    ...plain('fingerprint', 'cancelReason'),
    tally: 'json',
  },
  mayRead: mayReadAudit,
  searchable: auditListing.searchable,
};

export const itemTable: Table<AuditItem> = {
  entity: 'auditItem',
  name: 'auditItems',
  columns: {
    ...plain('auditId', 'departmentId', 'position', 'questionId', 'question', 'section', 'guidance'),
    ...plain('clauseId', 'clauseRef', 'clauseText', 'result', 'grade', 'note'),
    addedInRound: 'flag',
    photoIds: 'json',
  },
  mayRead: mayReadAudit,
  searchable: itemListing.searchable,
  parent: { table: auditTable, key: 'auditId' },
};

export const itemsOf = (db: Db, auditId: Id): Promise<AuditItem[]> =>
  recordsNaming(db, itemTable, 'auditId', auditId, 'position');
