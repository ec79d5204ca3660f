import type { InferType } from 'yup';
import { field } from '../validation';
import { ACTION_STATUSES, SOURCE_TYPES } from './types';

export const newActionSchema = field.shape({
  id: field.id(),
  sourceType: field.choice(SOURCE_TYPES).defined(),
  sourceId: field.id().defined(),
  ownerId: field.id().defined(),
  description: field.filledText().defined(),
  dueDate: field.day().defined(),
  rootCause: field.text().nullable(),
});
export type NewAction = InferType<typeof newActionSchema>;

export const actionEditSchema = field.shape({
  version: field.version(),
  ownerId: field.id(),
  description: field.filledText(),
  rootCause: field.text().nullable(),
  dueDate: field.day(),
  /** Required when `dueDate` changes. */
  reason: field.text(),
});
export type ActionEdit = InferType<typeof actionEditSchema>;

export const evidenceSchema = field.shape({
  version: field.version(),
  evidenceNote: field.filledText().defined(),
  rootCause: field.text().nullable(),
});
export type Evidence = InferType<typeof evidenceSchema>;

export const actionFilterSchema = field.shape({
  status: field.choice(ACTION_STATUSES),
  ownerId: field.id(),
  departmentId: field.id(),
  auditId: field.id(),
  sourceId: field.id(),
  questionId: field.id(),
  /** Not yet verified. */
  open: field.flag(),
  overdue: field.flag(),
  dueSoon: field.flag(),
  /** Waiting for the reader's own evidence. */
  owed: field.flag(),
  /** Waiting for a check that the reader may make. */
  toVerify: field.flag(),
});
export type ActionFilter = InferType<typeof actionFilterSchema>;
