import type { CorrectiveAction } from '../actions';
import { latest } from '../calendar';
import { Refusal, type ErrorCode } from '../errors';
import type { Id, Occasion } from '../records';
import { trimmedOrNull } from '../validation';
import type { Completion } from './schemas';
import { scoreOf, tallyOf } from './scoring';
import { requireInProgress, requireStatus } from './states';
import type { Audit, AuditItem } from './types';

export interface CompletionBlockers {
  pending: Id[];
  withoutAction: Id[];
}

const idsOf = (records: readonly { id: Id }[]): Id[] => records.map((record) => record.id);

function refuseIfBlocked(code: ErrorCode, total: number, blockers: Id[]): void {
  if (total > 0) throw new Refusal(code, { params: { total }, blockers });
}

/** The items that stand in the way of completing, in checklist order. */
export function completionBlockers(
  items: readonly AuditItem[],
  actions: readonly Pick<CorrectiveAction, 'sourceId'>[],
): CompletionBlockers {
  const covered = new Set(actions.map((action) => action.sourceId));
  return {
    pending: idsOf(items.filter((item) => item.result === 'pending')),
    withoutAction: idsOf(items.filter((item) => item.result === 'nonCompliant' && !covered.has(item.id))),
  };
}

export function completeAudit<A extends Audit>(
  audit: A,
  { conclusion }: Omit<Completion, 'version'>,
  items: readonly AuditItem[],
  actions: readonly Pick<CorrectiveAction, 'sourceId'>[],
  occasion: Occasion,
): A {
  requireInProgress(audit);
  const { pending, withoutAction } = completionBlockers(items, actions);
  refuseIfBlocked('itemsPending', pending.length, [...pending, ...withoutAction]);
  refuseIfBlocked('findingsWithoutAction', withoutAction.length, withoutAction);
  const tally = tallyOf(items);
  return {
    ...audit,
    status: 'completed',
    tally,
    score: scoreOf(tally),
    completedAt: items.reduce((at, item) => latest(at, item.changedAt), occasion.at),
    completedById: occasion.actor.userId,
    conclusion: conclusion === undefined ? audit.conclusion : trimmedOrNull(conclusion),
  };
}

export function reopenAudit<A extends Audit>(audit: A): A {
  requireStatus(audit, ['completed'], 'auditNotCompleted');
  return { ...audit, status: 'inProgress', score: null, completedAt: null, completedById: null };
}

export function closeAudit<A extends Audit>(
  audit: A,
  actions: readonly Pick<CorrectiveAction, 'id' | 'status'>[],
  occasion: Occasion,
): A {
  requireStatus(audit, ['completed'], 'auditNotCompleted');
  const unverified = idsOf(actions.filter((action) => action.status !== 'verified'));
  refuseIfBlocked('actionsUnverified', unverified.length, unverified);
  return { ...audit, status: 'closed', closedAt: occasion.now, closedById: occasion.actor.userId };
}

export function cancelAudit<A extends Audit>(audit: A, reason: string): A {
  requireStatus(audit, ['planned', 'inProgress'], 'auditNotInProgress');
  return { ...audit, status: 'cancelled', cancelReason: reason.trim() };
}
