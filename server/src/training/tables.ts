import { mayReadAssignment, programListing } from '@hqms/domain/training';
import type { TrainingAssignment, TrainingProgram } from '@hqms/domain/training';
import { plain, type Table } from '../records/table';

/** Held by whatever makes assignments or moves their learner, so that each sees the others' results. */
export const ASSIGNMENTS_LOCK = 'trainingAssignments';

export const programTable: Table<TrainingProgram> = {
  entity: 'trainingProgram',
  name: 'trainingPrograms',
  columns: {
    ...plain('title', 'documentId', 'validityMonths', 'passMark', 'quizVersion'),
    questions: 'json',
  },
  // Which programs a learner reads depends on their assignments: see `readablePrograms`.
  mayRead: () => true,
  searchable: programListing.searchable,
};

export const assignmentTable: Table<TrainingAssignment> = {
  entity: 'trainingAssignment',
  name: 'trainingAssignments',
  columns: {
    ...plain('programId', 'userId', 'departmentId', 'assignedById', 'dueDate'),
    ...plain('status', 'score', 'completedAt', 'expiresAt'),
    learnerDepartmentIds: 'json',
    learnerActive: 'flag',
  },
  mayRead: mayReadAssignment,
};
