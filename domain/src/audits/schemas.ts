import type { InferType } from 'yup';
import { GRADES } from '../actions';
import { LIMITS } from '../records';
import { questionSchema, questionsSchema } from '../standards';
import { field } from '../validation';
import { AUDIT_STATUSES, RESULTS } from './types';

export const newAuditSchema = field.shape({
  id: field.id(),
  title: field.title().defined(),
  standardId: field.id().defined(),
  departmentId: field.id().defined(),
  leadAuditorId: field.id().defined(),
  scheduledDate: field.day().defined(),
  checklistId: field.id(),
  questions: questionsSchema,
});
export type NewAudit = InferType<typeof newAuditSchema>;

/** Giving `checklistId` takes that checklist's questions as they now are. */
export const auditEditSchema = field.shape({
  version: field.version(),
  title: field.title(),
  standardId: field.id(),
  departmentId: field.id(),
  leadAuditorId: field.id(),
  scheduledDate: field.day(),
  checklistId: field.id(),
  questions: questionsSchema,
});
export type AuditEdit = InferType<typeof auditEditSchema>;

const shownQuestion = questionSchema.shape({
  id: field.id().defined(),
  clauseRef: field.text().nullable(),
  clauseText: field.text().nullable(),
});

/** `questions` starts the audit with what a device showed, when the plan has been edited since. */
export const startSchema = field.shape({
  version: field.version(),
  questions: field.list(shownQuestion.defined(), LIMITS.questions),
});
export type StartInput = InferType<typeof startSchema>;

export const completionSchema = field.shape({
  version: field.version(),
  conclusion: field.text().nullable(),
});
export type Completion = InferType<typeof completionSchema>;

export const itemEditSchema = field.shape({
  version: field.version(),
  result: field.choice(RESULTS),
  grade: field.choice(GRADES),
  note: field.text(),
  /** The wording that the auditor saw. The edit is refused if the item reads otherwise. */
  seenQuestion: field.text(),
});
export type ItemEdit = InferType<typeof itemEditSchema>;

export const newFindingSchema = field.shape({
  id: field.id(),
  auditId: field.id().defined(),
  question: field.filledText().defined(),
  section: field.text().nullable(),
  result: field.choice(RESULTS),
  grade: field.choice(GRADES),
  note: field.text(),
});
export type NewFinding = InferType<typeof newFindingSchema>;

export const auditFilterSchema = field.shape({
  status: field.choice(AUDIT_STATUSES),
  departmentId: field.id(),
  leadAuditorId: field.id(),
  checklistId: field.id(),
  programmeId: field.id(),
  standardId: field.id(),
  /** Scheduled dates, inclusive. */
  from: field.day(),
  to: field.day(),
  /** Days of completion, inclusive. */
  completedFrom: field.day(),
  completedTo: field.day(),
  open: field.flag(),
  late: field.flag(),
  readyToClose: field.flag(),
});
export type AuditFilter = InferType<typeof auditFilterSchema>;

export const itemFilterSchema = field.shape({ auditId: field.id(), result: field.choice(RESULTS) });
export type ItemFilter = InferType<typeof itemFilterSchema>;
