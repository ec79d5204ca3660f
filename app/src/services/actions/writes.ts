import {
  editAction,
  mayRaiseAction,
  raiseAction,
  reopenAction,
  requireWithdrawable,
  submitEvidence,
  verifyAction,
} from '@hqms/domain/actions';
import type { ActionEdit, ActionSource, CorrectiveAction, Evidence, NewAction } from '@hqms/domain/actions';
import { findingAsSource, requireInProgress, type Audit } from '@hqms/domain/audits';
import { Refusal, requireAllowed } from '@hqms/domain/errors';
import type { Workspace } from '../../sync';
import { shortened } from '../audits/labels';
import { auditResource, itemResource } from '../audits/resource';
import { writesOf, type Batch, type Label, type VerbWrite } from '../core/writes';
import { actionResource, type HeldAction } from './resource';

export interface ActionWrites {
  /** `source` is needed unless the action is raised on an audit item. */
  raise: (input: NewAction, source?: ActionSource) => Promise<HeldAction>;
  /** `opened` is the action as the form first showed it. */
  edit: (opened: CorrectiveAction, values: Omit<ActionEdit, 'version'>) => Promise<HeldAction>;
  submit: (action: CorrectiveAction, evidence: Omit<Evidence, 'version'>) => Promise<HeldAction>;
  verify: (action: CorrectiveAction) => Promise<HeldAction>;
  reopen: (action: CorrectiveAction, reason: string) => Promise<HeldAction>;
  withdraw: (action: CorrectiveAction) => Promise<void>;
}

const labelOf = (key: Label['key'], { description }: { description: string }): Label => ({
  key,
  params: { action: shortened(description.trim()) },
});

/** An action's owner may hold the action without its audit. */
const auditOf = ({ records }: Workspace, action: HeldAction): Audit | undefined =>
  records.get<Audit>('audit', action.auditId ?? '');

export const isAuditClosed = (workspace: Workspace, action: HeldAction): boolean =>
  action.auditClosed === true || auditOf(workspace, action)?.status === 'closed';

function findingSource(batch: Batch, { sourceId }: NewAction): ActionSource {
  const item = batch.current(itemResource, sourceId);
  return findingAsSource(item, batch.current(auditResource, item.auditId));
}

export function actionWritesOf(workspace: Workspace): ActionWrites {
  const writes = writesOf(workspace);

  function live(action: HeldAction): HeldAction {
    if (isAuditClosed(workspace, action)) throw new Refusal('auditClosed');
    return action;
  }

  const verb = (
    seen: CorrectiveAction,
    name: string,
    key: Label['key'],
    { body, rule }: Omit<VerbWrite<HeldAction>, 'label'>,
  ): Promise<HeldAction> =>
    writes.verb(actionResource, seen, name, {
      label: labelOf(key, seen),
      body,
      rule: (action, occasion) => rule(live(action), occasion),
    });

  return {
    raise: (input, source) =>
      writes.together((batch) =>
        batch.create(actionResource, {
          label: labelOf('sync.changes.actionRaised', input),
          body: input,
          after: [input.sourceId],
          rule: (occasion) => raiseAction(input, source ?? findingSource(batch, input), occasion),
        }),
      ),

    edit: (opened, { reason, ...values }) =>
      writes.edit(actionResource, opened, {
        label: labelOf('sync.changes.actionEdited', opened),
        values,
        extra: { reason: reason?.trim() || undefined },
        rule: (action, changes, occasion) => editAction(live(action), { ...changes, reason }, occasion),
      }),

    submit: (seen, evidence) =>
      verb(seen, 'submit', 'sync.changes.actionSubmitted', {
        body: evidence,
        rule: (action, occasion) => submitEvidence(action, evidence, occasion),
      }),

    verify: (seen) => verb(seen, 'verify', 'sync.changes.actionVerified', { rule: verifyAction }),

    reopen: (seen, reason) =>
      verb(seen, 'reopen', 'sync.changes.actionReopened', {
        body: { reason },
        rule: (action, occasion) => reopenAction(action, reason, occasion),
      }),

    withdraw: (seen) =>
      writes.remove(actionResource, seen, {
        label: labelOf('sync.changes.actionWithdrawn', seen),
        rule: (action, { actor }) => {
          requireAllowed(mayRaiseAction(actor, action));
          requireWithdrawable(action);
          const audit = auditOf(workspace, action);
          if (audit) requireInProgress(audit);
        },
      }),
  };
}
