import { isWanted, type Listing } from '../records';
import { mayReadAssignment } from './access';
import type { AssignmentFilter, ProgramFilter } from './schemas';
import { isOwedTraining, isTrainingOverdue } from './states';
import type { TrainingAssignment, TrainingProgram } from './types';

/** A learner's device is only ever given the programs that are assigned to them. */
export const programListing: Listing<TrainingProgram, ProgramFilter> = {
  matches: () => true,
  order: () => ({ field: 'title' }),
  searchable: (program) => [program.title],
};

export const assignmentListing: Listing<TrainingAssignment, AssignmentFilter> = {
  matches: (assignment, filter, { actor, today }) =>
    mayReadAssignment(actor, assignment) &&
    isWanted(filter.userId, assignment.userId) &&
    isWanted(filter.programId, assignment.programId) &&
    (filter.departmentId === undefined || assignment.learnerDepartmentIds.includes(filter.departmentId)) &&
    isWanted(filter.status, assignment.status) &&
    isWanted(filter.open, isOwedTraining(assignment)) &&
    isWanted(filter.overdue, isTrainingOverdue(assignment, today)),
  order: ({ open, overdue }) => ({ field: 'dueDate', descending: !open && !overdue }),
  searchable: () => [],
};
