import type { InferType } from 'yup';
import { refuseField } from '../errors';
import { LIMITS, type Id, type Setting } from '../records';
import { field, requireDistinct, trimmedOrNull } from '../validation';
import type { Clause, Question, Standard } from './types';

export const questionSchema = field.shape({
  id: field.id(),
  question: field.filledText().defined(),
  section: field.text().nullable(),
  guidance: field.text().nullable(),
  clauseId: field.id().nullable(),
});
export type QuestionInput = InferType<typeof questionSchema>;

export const questionsSchema = field.list(questionSchema.defined(), LIMITS.questions);

export const questionFromClause = ({ id, text }: Clause): Question => ({
  id,
  question: text,
  section: null,
  guidance: null,
  clauseId: id,
});

/** Links are to one standard's clauses, so a move to another standard drops them. */
export const unlinked = (questions: readonly Question[]): Question[] =>
  questions.map((question) => ({ ...question, clauseId: null }));

/** An audit's or a checklist's questions for a new checklist: the same ids, and the links that still hold. */
export function copiedQuestions(questions: readonly Question[], { clauses }: Standard): Question[] {
  const clauseIds = new Set<Id | null>(clauses.map(({ id }) => id));
  return questions.map(({ id, question, section, guidance, clauseId }) => ({
    id,
    question,
    section,
    guidance,
    clauseId: clauseIds.has(clauseId) ? clauseId : null,
  }));
}

/**
 * Gives each question its id and checks its clause. A clause used word for word as a question lends it
 * its id. A link that `earlier` already had may stay although its clause has since been removed.
 */
export function settleQuestions(
  inputs: readonly QuestionInput[],
  standard: Standard,
  earlier: readonly Question[],
  { newId }: Pick<Setting, 'newId'>,
): Question[] {
  const clauses = new Map(standard.clauses.map((clause) => [clause.id, clause]));
  const linkedBefore = new Set(earlier.map((question) => question.clauseId));
  const taken = new Set<Id | undefined>(inputs.map((input) => input.id));
  const questions = inputs.map((input, index): Question => {
    const question = input.question.trim();
    const clauseId = input.clauseId ?? null;
    const clause = clauseId === null ? undefined : clauses.get(clauseId);
    if (clauseId !== null && !clause && !linkedBefore.has(clauseId)) {
      refuseField(`questions[${index}].clauseId`, 'clauseNotInStandard');
    }
    const id = input.id ?? (clause?.text === question && !taken.has(clause.id) ? clause.id : newId());
    taken.add(id);
    return {
      id,
      question,
      section: trimmedOrNull(input.section),
      guidance: trimmedOrNull(input.guidance),
      clauseId,
    };
  });
  requireDistinct(
    questions.map((question) => question.id),
    (index) => `questions[${index}].id`,
  );
  return questions;
}
