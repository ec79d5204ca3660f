import { isOverseer, isQualityRole, oversees, type Id, type Membership } from '../records';
import type { TrainingAssignment } from './types';

export const mayEditPrograms = (actor: Membership): boolean => isQualityRole(actor);

/** Assign and monitor, and so read every program. Others read only the programs assigned to them. */
export const mayMonitorTraining = (actor: Membership): boolean => isOverseer(actor);

/** For a learner who belongs to these departments. */
export const mayMonitorLearner = (actor: Membership, departmentIds: readonly Id[]): boolean =>
  isQualityRole(actor) || departmentIds.some((id) => oversees(actor, id));

export const mayAttempt = (actor: Membership, { userId }: TrainingAssignment): boolean =>
  userId === actor.userId;

export const mayReadAssignment = (actor: Membership, assignment: TrainingAssignment): boolean =>
  mayAttempt(actor, assignment) || mayMonitorLearner(actor, assignment.learnerDepartmentIds);
