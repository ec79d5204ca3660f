import { localDay } from '../calendar';
import { isWanted, isWithin, type Listing } from '../records';
import { mayReadAudit } from './access';
import type { AuditFilter, ItemFilter } from './schemas';
import { isLate, isOpenAudit, isReadyToClose } from './states';
import type { Audit, AuditItem } from './types';

function isCompletedWithin(
  audit: Audit,
  { completedFrom, completedTo }: AuditFilter,
  timeZone: string,
): boolean {
  if (completedFrom === undefined && completedTo === undefined) return true;
  return (
    audit.completedAt !== null && isWithin(localDay(audit.completedAt, timeZone), completedFrom, completedTo)
  );
}

/** Work still to do reads from the earliest date on, and the record from the latest back. */
const looksAhead = ({ status, open, late }: AuditFilter): boolean =>
  status ? status === 'planned' || status === 'inProgress' : open === true || late === true;

export const auditListing: Listing<Audit, AuditFilter> = {
  matches: (audit, filter, { actor, today, timeZone }) =>
    mayReadAudit(actor, audit) &&
    isWanted(filter.status, audit.status) &&
    isWanted(filter.departmentId, audit.departmentId) &&
    isWanted(filter.leadAuditorId, audit.leadAuditorId) &&
    isWanted(filter.checklistId, audit.checklistId) &&
    isWanted(filter.programmeId, audit.programmeId) &&
    isWanted(filter.standardId, audit.standardId) &&
    isWithin(audit.scheduledDate, filter.from, filter.to) &&
    isWanted(filter.open, isOpenAudit(audit)) &&
    isWanted(filter.late, isLate(audit, today)) &&
    isWanted(filter.readyToClose, isReadyToClose(audit)) &&
    isCompletedWithin(audit, filter, timeZone),
  order: (filter) => ({ field: 'scheduledDate', descending: !looksAhead(filter) }),
  searchable: (audit) => [audit.title, audit.standardCode],
};

export const itemListing: Listing<AuditItem, ItemFilter> = {
  matches: (item, filter, { actor }) =>
    mayReadAudit(actor, item) &&
    isWanted(filter.auditId, item.auditId) &&
    isWanted(filter.result, item.result),
  order: (filter) => ({ field: filter.auditId ? 'position' : 'id' }),
  searchable: (item) => [item.question],
};
