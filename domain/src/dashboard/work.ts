import type { ActionFilter } from '../actions';
import { mayRunAudits, type AuditFilter } from '../audits';
import { addDays } from '../calendar';
import type { ComplaintFilter } from '../complaints';
import { DOCUMENT_WORK, mayCreateDocuments, type DocumentFilter } from '../documents';
import { mayMaintain, type OrderFilter } from '../maintenance';
import { isAdmin, isOverseer, type Viewpoint } from '../records';
import type { AssignmentFilter } from '../training';

export type AuditWork = 'unfinished' | 'due' | 'readyToClose' | 'upcoming';
export type ActionWork = 'owed' | 'toVerify';
export type DocumentWork = keyof typeof DOCUMENT_WORK;

export interface WorkFilters
  extends
    Record<AuditWork, AuditFilter>,
    Record<ActionWork, ActionFilter>,
    Record<DocumentWork, DocumentFilter> {
  complaints: ComplaintFilter;
  orders: OrderFilter;
  training: AssignmentFilter;
}
export type WorkKind = keyof WorkFilters;

/** The reply to `GET /dashboard/work`: the length of each list that the reader has. */
export type WorkCounts = Partial<Record<WorkKind, number>>;

/** The lists of what waits for the reader, without those that their role never has. */
export function workFilters({ actor, today }: Viewpoint): Partial<WorkFilters> {
  const { userId } = actor;
  const led = { leadAuditorId: userId };
  const assigned = { open: true, assigneeId: userId };
  return {
    owed: { owed: true },
    training: { open: true, userId },
    toAcknowledge: DOCUMENT_WORK.toAcknowledge,
    ...(mayCreateDocuments(actor) && { toApprove: DOCUMENT_WORK.toApprove }),
    ...(isOverseer(actor) && { toVerify: { toVerify: true }, complaints: assigned }),
    ...(mayMaintain(actor) && { orders: assigned }),
    ...(mayRunAudits(actor) && {
      unfinished: { ...led, status: 'inProgress' },
      due: { ...led, status: 'planned', to: today },
      upcoming: { ...led, status: 'planned', from: addDays(today, 1) },
      // Administrators see everyone's, so that an audit whose lead has left is still closed.
      readyToClose: { ...(!isAdmin(actor) && led), readyToClose: true },
    }),
  };
}
