import type { ActionFilter } from '../actions';
import type { AuditFilter } from '../audits';
import { addDays } from '../calendar';
import type { Id, Membership, Viewpoint } from '../records';

export type AuditWork = 'unfinished' | 'due' | 'readyToClose' | 'upcoming';

/** The lists of audits that wait for their lead auditor. No audit is in two of them. */
export function auditWork({ actor, today }: Viewpoint): Record<AuditWork, AuditFilter> {
  const leadAuditorId = actor.userId;
  return {
    unfinished: { leadAuditorId, status: 'inProgress' },
    due: { leadAuditorId, status: 'planned', to: today },
    readyToClose: { leadAuditorId, readyToClose: true },
    upcoming: { leadAuditorId, status: 'planned', from: addDays(today, 1) },
  };
}

export const ACTION_WORK = {
  owed: { owed: true },
  toVerify: { toVerify: true },
} as const satisfies Record<string, ActionFilter>;
export type ActionWork = keyof typeof ACTION_WORK;

/** For complaints and work orders alike. */
export const assignedWork = ({ userId }: Membership): { open: true; assigneeId: Id } => ({
  open: true,
  assigneeId: userId,
});
