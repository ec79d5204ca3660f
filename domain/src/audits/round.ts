import { v5 as uuidV5 } from 'uuid';
import type { ActionSource, CorrectiveAction } from '../actions';
import { Refusal } from '../errors';
import { LIMITS, newRecord, withChanges, type Id, type Occasion } from '../records';
import { requireDistinct, trimmedOrNull } from '../validation';
import type { ItemEdit, NewFinding, StartInput } from './schemas';
import { pendingTally, totalOf } from './scoring';
import { requireInProgress, requireStatus } from './states';
import type { Audit, AuditItem, AuditQuestion, PlannedAudit } from './types';

/** A device can work this out alone, which lets it start an audit offline. */
export const itemIdOf = (questionId: Id, auditId: Id): Id => uuidV5(questionId, auditId);

function newItem(
  id: Id,
  audit: Audit,
  question: AuditQuestion,
  position: number,
  occasion: Occasion,
): AuditItem {
  return {
    ...question,
    ...newRecord(id, occasion),
    auditId: audit.id,
    departmentId: audit.departmentId,
    position,
    questionId: question.id,
    addedInRound: false,
    result: 'pending',
    grade: 'minor',
    note: '',
    photoIds: [],
  };
}

function shownQuestions(shown: NonNullable<StartInput['questions']>): AuditQuestion[] {
  requireDistinct(
    shown.map((one) => one.id),
    (index) => `questions[${index}].id`,
  );
  return shown.map((one) => ({
    id: one.id,
    question: one.question.trim(),
    section: trimmedOrNull(one.section),
    guidance: trimmedOrNull(one.guidance),
    clauseId: one.clauseId ?? null,
    clauseRef: one.clauseRef ?? null,
    clauseText: one.clauseText ?? null,
  }));
}

export function startAudit(
  audit: PlannedAudit,
  input: Pick<StartInput, 'questions'>,
  occasion: Occasion,
): { audit: PlannedAudit; items: AuditItem[] } {
  requireStatus(audit, ['planned'], 'auditNotPlanned');
  const questions = input.questions ? shownQuestions(input.questions) : audit.questions;
  if (questions.length === 0) throw new Refusal('noQuestions');
  return {
    audit: {
      ...audit,
      questions,
      status: 'inProgress',
      startedAt: occasion.at,
      tally: pendingTally(questions.length),
    },
    items: questions.map((one, position) =>
      newItem(itemIdOf(one.id, audit.id), audit, one, position, occasion),
    ),
  };
}

/** `actions` are the item's own. */
export function editItem(
  item: AuditItem,
  { result, grade, note, seenQuestion }: Omit<ItemEdit, 'version'>,
  audit: Audit,
  actions: readonly Pick<CorrectiveAction, 'id'>[],
): AuditItem {
  requireInProgress(audit);
  if (seenQuestion !== undefined && seenQuestion !== item.question) {
    throw new Refusal('wordingChanged', { params: { question: item.question } });
  }
  const next = withChanges(item, { result, grade, note });
  if (next.result !== 'nonCompliant' && actions.length > 0) {
    throw new Refusal('withdrawActionsFirst', { blockers: actions.map((action) => action.id) });
  }
  return next;
}

/** An item for something seen during the round that the plan did not ask about. It goes last. */
export function addFinding(input: NewFinding, audit: Audit, occasion: Occasion): AuditItem {
  requireInProgress(audit);
  const position = totalOf(audit.tally);
  if (position >= LIMITS.questions) throw new Refusal('tooMany', { params: { max: LIMITS.questions } });
  const id = input.id ?? occasion.newId();
  const question: AuditQuestion = {
    id,
    question: input.question.trim(),
    section: trimmedOrNull(input.section),
    guidance: null,
    clauseId: null,
    clauseRef: null,
    clauseText: null,
  };
  const { result, grade, note } = input;
  return withChanges(newItem(id, audit, question, position, occasion), {
    addedInRound: true,
    result,
    grade,
    note,
  });
}

/** Refuses unless an action may be raised on this item. */
export function findingAsSource(item: AuditItem, audit: Audit): ActionSource {
  requireStatus(audit, ['inProgress', 'completed'], 'auditNotInProgress');
  if (item.result !== 'nonCompliant') throw new Refusal('notAFinding');
  return {
    departmentId: item.departmentId,
    sourceLabel: audit.title,
    auditId: audit.id,
    questionId: item.questionId,
  };
}
