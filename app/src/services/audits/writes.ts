import {
  cancelAudit,
  closeAudit,
  completeAudit,
  mayRunAudits,
  reopenAudit,
  startAudit,
} from '@hqms/domain/audits';
import { requireAllowed } from '@hqms/domain/errors';
import { Failure } from '../../api';
import type { Workspace } from '../../sync';
import { writesOf, type Label, type Seen, type VerbWrite } from '../core/writes';
import { auditName } from './labels';
import { planWritesOf, type PlanWrites } from './planWrites';
import { actionsOf, auditResource, itemResource, itemsOf, withProgress, type HeldAudit } from './resource';
import { roundWritesOf, type RoundWrites } from './roundWrites';

export interface AuditWrites extends PlanWrites, RoundWrites {
  start: (audit: Seen) => Promise<HeldAudit>;
  /** Saves the notes that are still drafts first. A refusal's `blockers` are the items in the way. */
  complete: (audit: Seen, conclusion?: string | null) => Promise<HeldAudit>;
  reopen: (audit: Seen, reason: string) => Promise<HeldAudit>;
  close: (audit: Seen) => Promise<HeldAudit>;
  cancel: (audit: Seen, reason: string) => Promise<HeldAudit>;
}

type AuditVerb = Omit<VerbWrite<HeldAudit>, 'label'> & { version?: number };

export function auditWritesOf(workspace: Workspace): AuditWrites {
  const { together } = writesOf(workspace);
  const round = roundWritesOf(workspace);

  const verb = (
    seen: Seen,
    name: string,
    key: Label['key'],
    describe: (audit: HeldAudit) => AuditVerb,
  ): Promise<HeldAudit> =>
    together((batch) => {
      requireAllowed(mayRunAudits(batch.occasion.actor));
      const audit = batch.current(auditResource, seen.id);
      const { version = seen.version, ...write } = describe(audit);
      const label = { key, params: { audit: auditName(workspace, audit) } };
      return batch.verb(auditResource, { id: seen.id, version }, name, { ...write, label });
    });

  return {
    ...planWritesOf(workspace),
    ...round,

    start: (seen) =>
      verb(seen, 'start', 'sync.changes.auditStarted', (audit) => {
        const { questions, detail } = audit;
        if (!questions) throw new Failure('notOnDevice');
        return {
          // The questions are those of the last detail, however new the list's row is.
          version: Math.min(seen.version, detail?.version ?? seen.version),
          // A plan that is still waiting may name a checklist that has changed by the time it arrives.
          body: workspace.records.isPending('audit', audit.id) ? { questions } : {},
          keepMine: { questions },
          survivesTakeTheirs: true,
          rule: (_, occasion) => {
            const started = startAudit({ ...audit, questions }, {}, occasion);
            for (const item of started.items) occasion.also(itemResource, item);
            return started.audit;
          },
        };
      }),

    async complete(seen, conclusion) {
      for (const { id } of itemsOf(workspace, seen.id)) await round.saveNote(id);
      return verb(seen, 'complete', 'sync.changes.auditCompleted', ({ id }) => {
        const items = itemsOf(workspace, id);
        if (items.length === 0 && workspace.records.get(auditResource.entity, id)?.status === 'inProgress') {
          throw new Failure('notOnDevice');
        }
        return {
          body: { conclusion },
          rule: (audit, occasion) =>
            completeAudit(
              withProgress(workspace, audit),
              { conclusion },
              items,
              actionsOf(workspace, id),
              occasion,
            ),
        };
      });
    },

    reopen: (seen, reason) =>
      verb(seen, 'reopen', 'sync.changes.auditReopened', () => ({ body: { reason }, rule: reopenAudit })),

    close: (seen) =>
      verb(seen, 'close', 'sync.changes.auditClosed', ({ id }) => ({
        rule: (audit, occasion) => closeAudit(audit, actionsOf(workspace, id), occasion),
      })),

    cancel: (seen, reason) =>
      verb(seen, 'cancel', 'sync.changes.auditCancelled', () => ({
        body: { reason },
        rule: (audit) => cancelAudit(audit, reason),
      })),
  };
}
