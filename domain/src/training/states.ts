import type { Day } from '../calendar';
import { Refusal } from '../errors';
import type { AssignmentStatus, TrainingAssignment } from './types';

export const OPEN_ASSIGNMENT_STATUSES: readonly AssignmentStatus[] = ['assigned', 'failed'];

export const isOpenAssignment = ({ status }: TrainingAssignment): boolean =>
  OPEN_ASSIGNMENT_STATUSES.includes(status);

/** Still to be passed, by someone who can sign in. */
export const isOwedTraining = (assignment: TrainingAssignment): boolean =>
  isOpenAssignment(assignment) && assignment.learnerActive;

export const isTrainingOverdue = (assignment: TrainingAssignment, today: Day): boolean =>
  isOwedTraining(assignment) && assignment.dueDate < today;

export function requireOpenAssignment(assignment: TrainingAssignment): void {
  if (!isOpenAssignment(assignment)) throw new Refusal('alreadyPassed');
}
