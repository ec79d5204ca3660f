import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { localDay, type Day } from '@hqms/domain/calendar';
import { agedTo, renewalOf, type TrainingAssignment } from '@hqms/domain/training';
import { sql } from 'kysely';
import { inBatches, lockName } from '../db/engines';
import type { Db } from '../db/open';
import { allOf, equals } from '../records/conditions';
import { nowOf, type Services } from '../records/context';
import { findOrganisation, userTable, writeAsServer } from '../records/members';
import { findNamed, selectRecords } from '../records/table';
import type { AnyWrite } from '../records/write';
import { ASSIGNMENTS_LOCK, assignmentTable } from './tables';

type Enrolment = Pick<TrainingAssignment, 'userId' | 'programId'>;

const PER_TRANSACTION = 25;

/** Expires one learner's lapsed passes of one program, and renews it if that leaves them without. */
export async function renewIfDue(
  write: AnyWrite,
  { userId, programId }: Enrolment,
): Promise<TrainingAssignment | null> {
  const { db } = write;
  await lockName(db, ASSIGNMENTS_LOCK);
  const history: TrainingAssignment[] = [];
  const own = allOf([equals('userId', userId), equals('programId', programId)]);
  for (const assignment of await selectRecords(db, assignmentTable, own)) {
    const aged = agedTo(assignment, write.today);
    if (aged !== assignment) await write.update(assignmentTable, assignment, aged, { action: 'expire' });
    history.push(aged);
  }
  const renewal = renewalOf(history, await findNamed(db, userTable, userId, 'userId'), write);
  return renewal && write.insert(assignmentTable, renewal);
}

/** Those with a pass that has lapsed, and those whose passes all expired while they were deactivated. */
function enrolmentsDue(db: Db, today: Day): Promise<Enrolment[]> {
  const enrolments = db.selectFrom('trainingAssignments').select(['userId', 'programId']);
  const lapsed = enrolments.where('status', '=', 'passed').where('expiresAt', '<', today);
  const unrenewed = enrolments
    .where('userId', 'in', db.selectFrom('users').select('id').where('active', '=', 1))
    .groupBy(['userId', 'programId'])
    .having(sql`count(*) filter (where status <> 'expired')`, '=', 0);
  return lapsed.union(unrenewed).execute();
}

/** Each is looked at again under the lock, so two servers make one renewal between them. */
export async function renewTraining(services: Services): Promise<void> {
  const organisation = await findOrganisation(services.db);
  if (!organisation) return;
  const due = await enrolmentsDue(services.db, localDay(nowOf(services), organisation.timeZone));
  // A whole hospital's passes can lapse on one day.
  for (const batch of inBatches(due, PER_TRANSACTION)) {
    await writeAsServer(services, async (write) => {
      for (const enrolment of batch) await renewIfDue(write, enrolment);
    });
    await letRequestsIn();
  }
}
