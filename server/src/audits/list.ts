import {
  auditFilterSchema,
  auditListing,
  mayListAudits,
  OPEN_STATUSES,
  type Audit,
  type AuditFilter,
} from '@hqms/domain/audits';
import { sql } from 'kysely';
import {
  allOf,
  betweenDays,
  compare,
  equals,
  holds,
  isOneOf,
  onLocalDays,
  overseenBy,
} from '../records/conditions';
import type { List } from '../records/lists';
import { auditTable } from './tables';

const EXACT = [
  'status',
  'departmentId',
  'leadAuditorId',
  'checklistId',
  'programmeId',
  'standardId',
] as const;

export const auditList: List<Audit, AuditFilter> = {
  table: auditTable,
  filter: auditFilterSchema,
  listing: auditListing,
  allowed: mayListAudits,
  where: (filter, { actor, today, timeZone }) => [
    overseenBy(actor),
    ...EXACT.map((column) => equals(column, filter[column])),
    ...betweenDays('scheduledDate', filter.from, filter.to),
    ...onLocalDays('completedAt', filter.completedFrom, filter.completedTo, timeZone),
    holds(filter.open, isOneOf('status', OPEN_STATUSES)),
    holds(filter.late, allOf([equals('status', 'planned'), compare('scheduledDate', '<', today)])),
    holds(filter.readyToClose, sql`status = 'completed' and "verifiedCount" = "actionCount"`),
  ],
};
