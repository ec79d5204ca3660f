import { awaitsEvidence, type CorrectiveAction } from '@hqms/domain/actions';
import type { Audit } from '@hqms/domain/audits';
import { HANDED_ON_STATUSES } from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import { actionResource } from '../../../services/actions';
import { auditResource } from '../../../services/audits';
import { useAll, type ReadState } from '../../../services/core';

export interface HeldWork {
  audits: Audit[];
  actions: CorrectiveAction[];
  /** Actions that wait for a verifier, and cannot change hands meanwhile. */
  submitted: number;
  /** A read that has not given its answer. */
  unread: ReadState | undefined;
}

export function useWorkload(userId: Id): HeldWork {
  const audits = useAll(auditResource, { leadAuditorId: userId, open: true });
  const actions = useAll(actionResource, { ownerId: userId, open: true });
  const owed = actions.items.filter(awaitsEvidence);
  return {
    audits: audits.items.filter((audit) => HANDED_ON_STATUSES.includes(audit.status)),
    actions: owed,
    submitted: actions.items.length - owed.length,
    unread: [audits, actions].find((read) => read.loading || read.error),
  };
}
