import { assignmentListing, programListing } from '@hqms/domain/training';
import type { AssignmentFilter, TrainingAssignment } from '@hqms/domain/training';
import { defineResource } from '../core/resource';

export interface ShownAssignment extends TrainingAssignment {
  /** An attempt is on its way. Only the server knows the answers, so there is no result yet. */
  handedIn?: boolean;
}

export const programResource = defineResource('trainingProgram', programListing);
export const assignmentResource = defineResource<ShownAssignment, AssignmentFilter>(
  'trainingAssignment',
  assignmentListing,
);
