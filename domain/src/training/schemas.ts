import type { InferType } from 'yup';
import { field } from '../validation';
import { ASSIGNMENT_STATUSES } from './types';

export const TRAINING_LIMITS = {
  questions: 50,
  optionsMin: 2,
  optionsMax: 10,
  validityMonths: 120,
  learners: 2_000,
} as const;

const optionIndex = field.whole(0, TRAINING_LIMITS.optionsMax - 1).defined();

export const quizQuestionSchema = field.shape({
  text: field.filledText().defined(),
  options: field
    .list(field.filledText().defined(), TRAINING_LIMITS.optionsMax, TRAINING_LIMITS.optionsMin)
    .defined(),
  correctIndex: optionIndex,
});
export type MarkedQuestion = InferType<typeof quizQuestionSchema>;

const validityMonths = field.whole(1, TRAINING_LIMITS.validityMonths);
const passMark = field.whole(0, 100);
const questions = field.list(quizQuestionSchema.defined(), TRAINING_LIMITS.questions, 1);

export const newProgramSchema = field.shape({
  id: field.id(),
  title: field.title().defined(),
  documentId: field.id().nullable(),
  validityMonths: validityMonths.defined(),
  passMark: passMark.defined(),
  questions: questions.defined(),
});
export type NewProgram = InferType<typeof newProgramSchema>;

export const programEditSchema = field.shape({
  version: field.version(),
  title: field.title(),
  documentId: field.id().nullable(),
  validityMonths,
  passMark,
  questions,
});
export type ProgramEdit = Omit<InferType<typeof programEditSchema>, 'version'>;

/** Takes `userIds` or `departmentId`. */
export const newAssignmentsSchema = field.shape({
  /** The id of the first assignment that is made. The others' ids follow from it. */
  id: field.id(),
  programId: field.id().defined(),
  dueDate: field.day().defined(),
  userIds: field.list(field.id().defined(), TRAINING_LIMITS.learners, 1),
  departmentId: field.id(),
});
export type NewAssignments = InferType<typeof newAssignmentsSchema>;

export const attemptSchema = field.shape({
  version: field.version(),
  /** The version of the program whose questions were shown. */
  programVersion: field.version(),
  /** For each question, the index of the chosen option. */
  answers: field.list(optionIndex, TRAINING_LIMITS.questions, 1).defined(),
});
export type Attempt = Omit<InferType<typeof attemptSchema>, 'version'>;

export const programFilterSchema = field.shape({});
export type ProgramFilter = InferType<typeof programFilterSchema>;

export const assignmentFilterSchema = field.shape({
  userId: field.id(),
  programId: field.id(),
  /** One of the learner's departments. */
  departmentId: field.id(),
  status: field.choice(ASSIGNMENT_STATUSES),
  /** Assigned or failed, and the learner is active. */
  open: field.flag(),
  overdue: field.flag(),
});
export type AssignmentFilter = InferType<typeof assignmentFilterSchema>;
