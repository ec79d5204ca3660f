import type { Person } from '@hqms/domain/people';
import { changedFields } from '@hqms/domain/records';
import { followingLearner } from '@hqms/domain/training';
import { lockName } from '../db/engines';
import { compare } from '../records/conditions';
import { selectRecords } from '../records/table';
import type { Write } from '../records/write';
import { ASSIGNMENTS_LOCK, assignmentTable } from './tables';

/** A user's training goes with them to their new managers, and stops being owed when they leave. */
export async function followLearner(write: Write, learner: Person): Promise<void> {
  await lockName(write.db, ASSIGNMENTS_LOCK);
  for (const { id } of await selectRecords(write.db, assignmentTable, compare('userId', '=', learner.id))) {
    const assignment = await write.lock(assignmentTable, id);
    const changes = changedFields(assignment, followingLearner(assignment, learner));
    if (Object.keys(changes).length > 0) await write.touch(assignmentTable, assignment, changes);
  }
}
