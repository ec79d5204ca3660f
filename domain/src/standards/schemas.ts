import type { InferType } from 'yup';
import { LIMITS } from '../records';
import { field } from '../validation';
import { questionsSchema } from './questions';

/** `ref` may be blank, since a hospital's own policies are often unnumbered. */
export const clauseSchema = field.shape({
  id: field.id(),
  ref: field.text().defined(),
  text: field.filledText().defined(),
});
export type ClauseInput = InferType<typeof clauseSchema>;

const clausesSchema = field.list(clauseSchema.defined(), LIMITS.clauses);

export const newStandardSchema = field.shape({
  id: field.id(),
  code: field.name().defined(),
  title: field.title().defined(),
  clauses: clausesSchema,
});
export type NewStandard = InferType<typeof newStandardSchema>;

export const standardEditSchema = field.shape({
  version: field.version(),
  code: field.name(),
  title: field.title(),
  clauses: clausesSchema,
});
export type StandardEdit = InferType<typeof standardEditSchema>;

export const newChecklistSchema = field.shape({
  id: field.id(),
  title: field.title().defined(),
  standardId: field.id().defined(),
  questions: questionsSchema,
});
export type NewChecklist = InferType<typeof newChecklistSchema>;

export const checklistEditSchema = field.shape({
  version: field.version(),
  title: field.title(),
  standardId: field.id(),
  questions: questionsSchema,
  archived: field.flag(),
});
export type ChecklistEdit = InferType<typeof checklistEditSchema>;

export const standardFilterSchema = field.shape({});
export type StandardFilter = InferType<typeof standardFilterSchema>;

export const checklistFilterSchema = field.shape({ standardId: field.id(), archived: field.flag() });
export type ChecklistFilter = InferType<typeof checklistFilterSchema>;
