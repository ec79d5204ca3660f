import type { CorrectiveAction } from '@hqms/domain/actions';
import { requireNotClosed } from '@hqms/domain/audits';
import { auditTable } from '../audits/tables';
import type { Write } from '../records/write';

type State = CorrectiveAction | null;

const verified = (action: State): number => Number(action?.status === 'verified');

/** Refuses any change under a closed audit. */
export async function requireAuditOpen(write: Write, { auditId }: CorrectiveAction): Promise<void> {
  if (auditId !== null) requireNotClosed(await write.lock(auditTable, auditId));
}

/** Brings the audit's counts in step with a change to one of its actions. Null is an action that is not there. */
export async function recountActions(write: Write, before: State, after: State): Promise<void> {
  const auditId = (after ?? before)?.auditId;
  if (!auditId) return;
  const audit = await write.lock(auditTable, auditId);
  await write.touch(auditTable, audit, {
    actionCount: audit.actionCount + Number(after !== null) - Number(before !== null),
    verifiedCount: audit.verifiedCount + verified(after) - verified(before),
  });
}
