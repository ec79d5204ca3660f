import { isQualityRole, type Id, type Membership } from '@hqms/domain/records';
import {
  assignmentFilterSchema,
  assignmentListing,
  mayMonitorTraining,
  OPEN_ASSIGNMENT_STATUSES,
  programFilterSchema,
  programListing,
} from '@hqms/domain/training';
import type { AssignmentFilter, ProgramFilter } from '@hqms/domain/training';
import type { TrainingAssignment, TrainingProgram } from '@hqms/domain/training';
import { sql } from 'kysely';
import { allOf, ALWAYS, anyOf, compare, equals, holds, isOneOf, type Condition } from '../records/conditions';
import type { List } from '../records/lists';
import { assignmentTable, programTable } from './tables';

export const OPEN_ASSIGNMENT = isOneOf('status', OPEN_ASSIGNMENT_STATUSES);
export const OWED_TRAINING = allOf([OPEN_ASSIGNMENT, equals('learnerActive', true)]);

const EXACT = ['userId', 'programId', 'status'] as const;

/** A user's departments are a JSON list of ids, and an id holds no wildcard. */
const isMemberOf = (departmentId: Id): Condition => sql`"departmentIds" like ${`%${departmentId}%`}`;

/** The same learners as `learnerDepartmentIds` gives, found through indexes instead of in every row. */
const learnerIs = (user: Condition): Condition => sql`"userId" in (select id from users where ${user})`;

function readableAssignments(actor: Membership): Condition {
  if (isQualityRole(actor)) return ALWAYS;
  if (!mayMonitorTraining(actor)) return compare('userId', '=', actor.userId);
  return learnerIs(anyOf(compare('id', '=', actor.userId), ...actor.departmentIds.map(isMemberOf)));
}

export function readablePrograms(actor: Membership): Condition {
  if (mayMonitorTraining(actor)) return ALWAYS;
  return sql`id in (select "programId" from "trainingAssignments" where "userId" = ${actor.userId})`;
}

export const programList: List<TrainingProgram, ProgramFilter> = {
  table: programTable,
  filter: programFilterSchema,
  listing: programListing,
  where: (_, { actor }) => [readablePrograms(actor)],
  bulk: 'questions',
};

export const assignmentList: List<TrainingAssignment, AssignmentFilter> = {
  table: assignmentTable,
  filter: assignmentFilterSchema,
  listing: assignmentListing,
  where: (filter, { actor, today }) => [
    readableAssignments(actor),
    ...EXACT.map((column) => equals(column, filter[column])),
    filter.departmentId ? learnerIs(isMemberOf(filter.departmentId)) : undefined,
    holds(filter.open, OWED_TRAINING),
    holds(filter.overdue, allOf([OWED_TRAINING, compare('dueDate', '<', today)])),
  ],
};
