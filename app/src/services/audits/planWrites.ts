import { editAudit, editAuditDetails, mayRunAudits, planAudit } from '@hqms/domain/audits';
import type { AuditEdit, AuditQuestion, NewAudit, PlanSources } from '@hqms/domain/audits';
import { requireAllowed } from '@hqms/domain/errors';
import type { Id } from '@hqms/domain/records';
import type { Checklist, QuestionInput, Standard } from '@hqms/domain/standards';
import { Failure } from '../../api';
import type { Workspace } from '../../sync';
import { defineKind } from '../core/resource';
import { writesOf, type Batch } from '../core/writes';
import { auditName } from './labels';
import { auditResource, type HeldAudit } from './resource';

export interface PlanWrites {
  /** The device must hold the standard, and the checklist if one is named. */
  plan: (input: NewAudit) => Promise<HeldAudit>;
  /** `opened` is the audit as the form first showed it. */
  edit: (opened: HeldAudit, values: Omit<AuditEdit, 'version'>) => Promise<HeldAudit>;
}

const standardKind = defineKind<Standard>('standard');
const checklistKind = defineKind<Checklist>('checklist');

function sourcesOf(batch: Batch, standardId: Id, checklistId: Id | undefined): PlanSources {
  const standard = batch.current(standardKind, standardId);
  const checklist = checklistId ? batch.current(checklistKind, checklistId) : undefined;
  if (!standard.clauses || (checklist && !checklist.questions)) throw new Failure('notOnDevice');
  return { standard, checklist };
}

/** With the ids that the device gave them, since the ids of the audit's items follow from those. */
const asInputs = (questions: readonly AuditQuestion[] = []): QuestionInput[] =>
  questions.map(({ id, question, section, guidance, clauseId }) => ({
    id,
    question,
    section,
    guidance,
    clauseId,
  }));

const wording = (questions: readonly QuestionInput[] = []): string =>
  JSON.stringify(
    questions.map((one) => [
      one.id,
      one.question,
      one.section || null,
      one.guidance || null,
      one.clauseId ?? null,
    ]),
  );

export function planWritesOf(workspace: Workspace): PlanWrites {
  const { together } = writesOf(workspace);
  return {
    plan: (input) =>
      together((batch) =>
        batch.create(auditResource, {
          label: { key: 'sync.changes.auditPlanned', params: { audit: auditName(workspace, input) } },
          body: (audit) => ({ ...input, questions: input.questions && asInputs(audit.questions) }),
          rule: (occasion) => {
            requireAllowed(mayRunAudits(occasion.actor));
            return planAudit(input, sourcesOf(batch, input.standardId, input.checklistId), occasion);
          },
        }),
      ),

    edit: (opened, given) =>
      together((batch) => {
        const questions =
          given.questions && wording(given.questions) !== wording(opened.questions)
            ? given.questions
            : undefined;
        // Naming the audit's own checklist is a change too: it takes that checklist's questions as they now are.
        const seen = { ...opened, checklistId: given.checklistId ? null : opened.checklistId };
        return batch.edit(auditResource, seen, {
          label: { key: 'sync.changes.auditEdited', params: { audit: auditName(workspace, opened) } },
          values: { ...given, questions },
          extra: (next) => ({ questions: questions && asInputs(next.questions) }),
          rule: (audit, edit, occasion) => {
            requireAllowed(mayRunAudits(occasion.actor));
            if (!edit.standardId && !edit.checklistId && !edit.questions)
              return editAuditDetails(audit, edit);
            if (!audit.questions) throw new Failure('notOnDevice');
            const sources = sourcesOf(batch, edit.standardId ?? audit.standardId, edit.checklistId);
            const planned = { ...audit, questions: audit.questions };
            return editAudit(planned, { ...edit, version: opened.version }, sources, occasion);
          },
        });
      }),
  };
}
