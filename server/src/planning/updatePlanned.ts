import { mayRunAudits, type AuditQuestion } from '@hqms/domain/audits';
import { requireAllowed } from '@hqms/domain/errors';
import {
  auditsAtATime,
  questionsFromChecklist,
  withQuestionsOf,
  type PlannedUse,
} from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import type { Checklist, Standard } from '@hqms/domain/standards';
import { field } from '@hqms/domain/validation';
import { planIdOf, updatePlanned, withQuestions } from '../audits/plans';
import type { Db } from '../db/open';
import type { Reading } from '../records/context';
import { requireVersion } from '../records/resource';
import { readRoute, type Route } from '../records/route';
import { findNamed, findReadable } from '../records/table';
import { writeRoute } from '../records/writePath';
import { checklistTable, standardTable } from '../standards/tables';
import { lockAudits } from './lockAudits';

interface Comparison {
  standard: Standard;
  questions: AuditQuestion[];
  /** The planned audits that ask anything else, the earliest first. */
  outdated: Id[];
}

async function comparePlanned(db: Db, checklist: Checklist): Promise<Comparison> {
  const standard = await findNamed(db, standardTable, checklist.standardId, 'standardId');
  const questions = questionsFromChecklist({ standard, checklist });
  const rows = await db
    .selectFrom('audits')
    .select('id')
    .where('status', '=', 'planned')
    .where('checklistId', '=', checklist.id)
    .where('planId', '<>', planIdOf(questions))
    .orderBy('scheduledDate')
    .execute();
  return { standard, questions, outdated: rows.map((row) => row.id) };
}

async function plannedUse(reading: Reading, id: Id): Promise<PlannedUse> {
  requireAllowed(mayRunAudits(reading.actor));
  const checklist = await findReadable(reading, checklistTable, id);
  return { outdated: checklist.archived ? 0 : (await comparePlanned(reading.db, checklist)).outdated.length };
}

export const plannedRoutes: Route[] = [
  readRoute({
    path: '/checklists/:id/planned',
    summary: 'Count the planned audits that ask other questions than their checklist now does.',
    read: (reading, { id }) => plannedUse(reading, id),
  }),
  writeRoute({
    path: '/checklists/:id/update-planned',
    summary:
      'Give planned audits the checklist as it now is, up to a programme’s limits. Says how many are left.',
    allowed: mayRunAudits,
    body: field.versionOnly,
    replay: plannedUse,
    async act(write, { id, body }) {
      const checklist = await write.lock(checklistTable, id);
      await requireVersion(write, { table: checklistTable }, checklist, body.version);
      write.notBefore(write.now);
      const { standard, questions, outdated } = await comparePlanned(write.db, checklist);
      const batch = outdated.slice(0, auditsAtATime(questions.length));
      for (const audit of await lockAudits(write, batch)) {
        if (audit.status !== 'planned' || audit.checklistId !== id) continue;
        const planned = await withQuestions(write.db, audit);
        await updatePlanned(write, planned, withQuestionsOf(planned, standard, questions));
      }
      return { reply: { outdated: outdated.length - batch.length } satisfies PlannedUse, receipt: id };
    },
  }),
];
