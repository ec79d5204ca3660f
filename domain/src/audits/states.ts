import type { Day } from '../calendar';
import { Refusal, type ErrorCode } from '../errors';
import type { Audit, AuditStatus } from './types';

export const OPEN_STATUSES: readonly AuditStatus[] = ['planned', 'inProgress', 'completed'];

export const isOpenAudit = (audit: Audit): boolean => OPEN_STATUSES.includes(audit.status);

export const isLate = (audit: Audit, today: Day): boolean =>
  audit.status === 'planned' && audit.scheduledDate < today;

export const isReadyToClose = (audit: Audit): boolean =>
  audit.status === 'completed' && audit.verifiedCount === audit.actionCount;

const FROZEN: Partial<Record<AuditStatus, ErrorCode>> = {
  completed: 'auditFinished',
  closed: 'auditClosed',
  cancelled: 'auditCancelled',
};

/** Refuses an audit in any other state, naming what froze it or else giving `otherwise`. */
export function requireStatus(audit: Audit, allowed: readonly AuditStatus[], otherwise: ErrorCode): void {
  if (!allowed.includes(audit.status)) throw new Refusal(FROZEN[audit.status] ?? otherwise);
}

/** Answers, notes and photos change only during the round. */
export function requireInProgress(audit: Audit): void {
  requireStatus(audit, ['inProgress'], 'auditNotInProgress');
}

/** A closed audit's actions never change again. Those of a cancelled audit stay live. */
export function requireNotClosed(audit: Audit): void {
  if (audit.status === 'closed') throw new Refusal('auditClosed');
}
