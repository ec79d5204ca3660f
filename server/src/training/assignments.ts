import type { Id } from '@hqms/domain/records';
import {
  assignTraining,
  attemptSchema,
  markAttempt,
  mayAttempt,
  mayMonitorTraining,
  newAssignmentsSchema,
  type NewAssignments,
  type TrainingAssignment,
} from '@hqms/domain/training';
import { lockName } from '../db/engines';
import { departmentTable } from '../people/departments';
import { allOf, ALWAYS, equals, isOneOf } from '../records/conditions';
import { userTable } from '../records/members';
import { changeRoute, getRoute } from '../records/resource';
import type { Route } from '../records/route';
import { findNamed, findRecord, findRecords, forReader, selectRecords } from '../records/table';
import type { Write } from '../records/write';
import { writeRoute } from '../records/writePath';
import { OPEN_ASSIGNMENT } from './lists';
import { ASSIGNMENTS_LOCK, assignmentTable, programTable } from './tables';

const assignments = { table: assignmentTable };

export async function storeAssignments(write: Write, input: NewAssignments): Promise<TrainingAssignment[]> {
  const { db } = write;
  const { programId, userIds, departmentId } = input;
  await findNamed(db, programTable, programId, 'programId');
  await lockName(db, ASSIGNMENTS_LOCK);
  const open = allOf([equals('programId', programId), OPEN_ASSIGNMENT]);
  const roster = {
    people: await selectRecords(db, userTable, userIds ? isOneOf('id', userIds) : ALWAYS),
    department: departmentId ? await findRecord(db, departmentTable, departmentId) : undefined,
    assignments: await selectRecords(db, assignmentTable, open),
  };
  const made = assignTraining(input, roster, write);
  await write.insertMany(assignmentTable, made);
  return made;
}

export const assignmentRoutes: Route[] = [
  getRoute(assignments),
  writeRoute({
    path: '/training-assignments',
    summary: 'Assign a program to `userIds` or to a department. Those who have it open are skipped.',
    status: 201,
    allowed: mayMonitorTraining,
    body: newAssignmentsSchema,
    act: async (write, { body }) => {
      const items = await storeAssignments(write, body);
      return { reply: { items }, receipt: items.map(({ id }) => id) };
    },
    replay: async ({ db, actor }, ids: Id[]) => {
      const found = await findRecords(db, assignmentTable, ids);
      const items = ids.flatMap((id) => found.get(id) ?? []);
      return { items: items.map((assignment) => forReader(actor, assignmentTable, assignment)) };
    },
  }),
  changeRoute(assignments, {
    verb: 'attempt',
    summary: 'Hand in the answers to one’s own quiz. The reply carries the score and status.',
    body: attemptSchema,
    allowed: mayAttempt,
    apply: async (write, assignment, attempt, save) => {
      const program = await findNamed(write.db, programTable, assignment.programId, 'programId');
      return save(markAttempt(assignment, program, attempt, write));
    },
  }),
];
