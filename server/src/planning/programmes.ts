import { mayRunAudits, type Audit } from '@hqms/domain/audits';
import { Refusal } from '@hqms/domain/errors';
import { newProgrammeSchema, planProgramme, type Programme } from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import { insertAudits } from '../audits/plans';
import { auditTable } from '../audits/tables';
import { departmentTable } from '../people/departments';
import type { Reading } from '../records/context';
import { userTable } from '../records/members';
import { findNamed, findRecords, forReader } from '../records/table';
import { writeRoute, type Outcome } from '../records/writePath';
import { checklistTable, standardTable } from '../standards/tables';

export interface ProgrammeReceipt {
  id: Id;
  auditIds: Id[];
}

export const programmeOutcome = ({ id, audits }: Programme): Outcome<ProgrammeReceipt> => ({
  reply: { id, audits },
  receipt: { id, auditIds: audits.map((audit) => audit.id) },
});

export async function replayProgramme(
  { db, actor }: Reading,
  { id, auditIds }: ProgrammeReceipt,
): Promise<object> {
  const found = await findRecords(db, auditTable, auditIds);
  const audits = auditIds.flatMap((auditId) => found.get(auditId) ?? []);
  return { id, audits: audits.map((audit) => forReader(actor, auditTable, audit)) };
}

export const programmeRoute = writeRoute({
  path: '/audit-programmes',
  summary: 'Plan one checklist in several departments, once or at intervals. All are planned, or none.',
  status: 201,
  allowed: mayRunAudits,
  body: newProgrammeSchema,
  replay: replayProgramme,
  async act(write, { body }) {
    const { db } = write;
    // The lock makes a twin request wait, and then find this programme's id taken.
    const checklist = await write.lockNamed(checklistTable, body.checklistId, 'checklistId');
    const standard = await findNamed(db, standardTable, checklist.standardId, 'checklistId');
    const departments = await findRecords(
      db,
      departmentTable,
      body.departments.map((one) => one.departmentId),
    );
    const people = await findRecords(
      db,
      userTable,
      body.departments.map((one) => one.leadAuditorId),
    );
    const { id, audits } = planProgramme(
      body,
      { standard, checklist, department: (key) => departments.get(key), person: (key) => people.get(key) },
      write,
    );
    const earlier = db.selectFrom('audits').select('id').where('programmeId', '=', id).limit(1);
    if (await earlier.executeTakeFirst()) throw new Refusal('alreadyPlanned');

    const rows = audits.map(({ questions, ...audit }): Audit => audit);
    await insertAudits(write, rows, audits[0]?.questions ?? []);
    return programmeOutcome({ id, audits: rows });
  },
});
