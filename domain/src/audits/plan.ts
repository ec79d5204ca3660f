import { refuseField } from '../errors';
import { requireActivePerson, type Person } from '../people';
import { newRecord, withChanges, type Id, type Occasion } from '../records';
import { settleQuestions, type Checklist, type QuestionInput, type Standard } from '../standards';
import { mayRunAudits } from './access';
import type { AuditEdit, NewAudit } from './schemas';
import { pendingTally } from './scoring';
import { requireStatus } from './states';
import type { Audit, AuditQuestion, PlannedAudit } from './types';

/** The records that a plan names. `checklist` is given when the input names one. */
export interface PlanSources {
  standard: Standard;
  checklist?: Checklist;
}

export function requireAuditor(person: Person | undefined, path: string): void {
  if (!mayRunAudits(requireActivePerson(person, path))) refuseField(path, 'notAnAuditor');
}

function checklistQuestions({ standard, checklist }: Required<PlanSources>): QuestionInput[] {
  if (checklist.standardId !== standard.id) refuseField('checklistId', 'checklistOfOtherStandard');
  if (checklist.archived) refuseField('checklistId', 'checklistArchived');
  const clauseIds = new Set<Id | null>(standard.clauses.map((clause) => clause.id));
  return checklist.questions.map((one) => (clauseIds.has(one.clauseId) ? one : { ...one, clauseId: null }));
}

/** The audit's own copy of its questions and their clauses, from `inputs` or from the checklist. */
export function planQuestions(
  inputs: readonly QuestionInput[] | undefined,
  { standard, checklist }: PlanSources,
  earlier: readonly AuditQuestion[],
  occasion: Pick<Occasion, 'newId'>,
): AuditQuestion[] {
  if (inputs && checklist) refuseField('questions', 'questionsOrChecklist');
  const chosen = checklist ? checklistQuestions({ standard, checklist }) : (inputs ?? []);
  const copies = new Map(
    earlier.map((one) => [one.clauseId, { clauseRef: one.clauseRef, clauseText: one.clauseText }]),
  );
  for (const clause of standard.clauses)
    copies.set(clause.id, { clauseRef: clause.ref, clauseText: clause.text });
  copies.delete(null);
  return settleQuestions(chosen, standard, earlier, occasion).map((question) => ({
    ...question,
    ...(copies.get(question.clauseId) ?? { clauseRef: null, clauseText: null }),
  }));
}

/** A planned audit that asks `questions`, which `planQuestions` made. */
export function createAudit(
  input: Omit<NewAudit, 'questions' | 'standardId'> & { programmeId?: Id },
  standard: Standard,
  questions: AuditQuestion[],
  occasion: Occasion,
): PlannedAudit {
  return {
    ...newRecord(input.id, occasion),
    title: input.title.trim(),
    standardId: standard.id,
    standardCode: standard.code,
    standardTitle: standard.title,
    departmentId: input.departmentId,
    leadAuditorId: input.leadAuditorId,
    scheduledDate: input.scheduledDate,
    status: 'planned',
    checklistId: input.checklistId ?? null,
    programmeId: input.programmeId ?? null,
    questions,
    tally: pendingTally(questions.length),
    actionCount: 0,
    verifiedCount: 0,
    score: null,
    startedAt: null,
    completedAt: null,
    completedById: null,
    conclusion: null,
    closedAt: null,
    closedById: null,
    fingerprint: null,
    cancelReason: null,
  };
}

export function planAudit(input: NewAudit, sources: PlanSources, occasion: Occasion): PlannedAudit {
  return createAudit(
    input,
    sources.standard,
    planQuestions(input.questions, sources, [], occasion),
    occasion,
  );
}

/** Changes the title, lead auditor, date or department. The last two are fixed once the round starts. */
export function editAuditDetails<A extends Audit>(audit: A, edit: Omit<AuditEdit, 'version'>): A {
  const { leadAuditorId, scheduledDate, departmentId } = edit;
  const next = withChanges<Audit>(audit, {
    title: edit.title?.trim(),
    leadAuditorId,
    scheduledDate,
    departmentId,
  });
  const movesPlan = next.scheduledDate !== audit.scheduledDate || next.departmentId !== audit.departmentId;
  requireStatus(audit, movesPlan ? ['planned'] : ['planned', 'inProgress'], 'auditNotPlanned');
  return { ...audit, ...next };
}

/** `sources.standard` is the standard that the audit has after the edit. */
export function editAudit(
  audit: PlannedAudit,
  edit: AuditEdit,
  sources: PlanSources,
  occasion: Occasion,
): PlannedAudit {
  const next = editAuditDetails(audit, edit);
  const { standard, checklist } = sources;
  const keepsStandard = standard.id === audit.standardId;
  if (keepsStandard && !edit.questions && !checklist) return next;

  requireStatus(audit, ['planned'], 'auditNotPlanned');
  const inputs = edit.questions ?? (checklist ? undefined : audit.questions);
  const questions = planQuestions(inputs, sources, keepsStandard ? audit.questions : [], occasion);
  return {
    ...next,
    standardId: standard.id,
    standardCode: standard.code,
    standardTitle: standard.title,
    checklistId: checklist?.id ?? (keepsStandard ? audit.checklistId : null),
    questions,
    tally: pendingTally(questions.length),
  };
}
