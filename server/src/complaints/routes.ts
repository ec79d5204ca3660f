import {
  acknowledgeComplaint,
  closeComplaint,
  complaintEditSchema,
  editComplaint,
  investigateComplaint,
  mayHandleComplaint,
  mayReopenComplaint,
  newComplaintSchema,
  raiseComplaint,
  referenceOf,
  reopenComplaint,
  resolutionSchema,
  resolveComplaint,
  type Complaint,
  type NewComplaint,
} from '@hqms/domain/complaints';
import { field } from '@hqms/domain/validation';
import { actionsOfSource, actionTable } from '../actions/table';
import { namedDepartment } from '../people/departments';
import { userTable } from '../records/members';
import { changeRoute, createRoute, getRoute } from '../records/resource';
import type { Route } from '../records/route';
import { findRecord } from '../records/table';
import type { Write } from '../records/write';
import { complaintTable } from './table';

const complaints = { table: complaintTable };

/** The counter's row stays locked until the commit, so references have no twins and no gaps. */
async function nextReference({ db, today }: Write): Promise<string> {
  const year = Number(today.slice(0, 4));
  const { last } = await db
    .insertInto('complaintCounters')
    .values({ year, last: 1 })
    .onConflict((conflict) =>
      conflict.column('year').doUpdateSet((row) => ({ last: row('complaintCounters.last', '+', 1) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return referenceOf(year, last);
}

export async function recordComplaint(write: Write, input: NewComplaint): Promise<Complaint> {
  const complaint = raiseComplaint(input, write);
  await namedDepartment(write.db, complaint.departmentId);
  return write.insert(complaintTable, { ...complaint, reference: await nextReference(write) });
}

/** An action's department is its source's, and decides which managers see it. */
async function moveActions(write: Write, { id, departmentId }: Complaint): Promise<void> {
  for (const found of await actionsOfSource(write.db, 'complaint', id)) {
    await write.touch(actionTable, await write.lock(actionTable, found.id), { departmentId });
  }
}

export const complaintRoutes: Route[] = [
  getRoute(complaints),
  createRoute(complaints, {
    summary: 'Record a complaint. The server numbers it and works out its response date.',
    body: newComplaintSchema,
    allowed: () => true,
    create: recordComplaint,
  }),
  changeRoute(complaints, {
    summary: 'Correct or assign a complaint that is not closed.',
    body: complaintEditSchema,
    allowed: mayHandleComplaint,
    apply: async (write, complaint, body, save) => {
      const assigneeId = body.assigneeId ?? complaint.assigneeId;
      const assignee = assigneeId ? await findRecord(write.db, userTable, assigneeId) : undefined;
      const next = editComplaint(complaint, body, assignee, write);
      if (next.departmentId !== complaint.departmentId) {
        await namedDepartment(write.db, next.departmentId);
        await moveActions(write, next);
      }
      return save(next);
    },
  }),
  changeRoute(complaints, {
    verb: 'acknowledge',
    summary: 'Note that the complainant has been told of its receipt.',
    body: field.versionOnly,
    allowed: mayHandleComplaint,
    apply: (write, complaint, _, save) => save(acknowledgeComplaint(complaint, write)),
  }),
  changeRoute(complaints, {
    verb: 'investigate',
    summary: 'Begin the investigation.',
    body: field.versionOnly,
    allowed: mayHandleComplaint,
    apply: (write, complaint, _, save) => save(investigateComplaint(complaint, write)),
  }),
  changeRoute(complaints, {
    verb: 'resolve',
    summary: 'Record the resolution.',
    body: resolutionSchema,
    allowed: mayHandleComplaint,
    apply: (write, complaint, { resolution }, save) => save(resolveComplaint(complaint, resolution, write)),
  }),
  changeRoute(complaints, {
    verb: 'close',
    summary: 'Close a resolved complaint.',
    body: field.versionOnly,
    allowed: mayHandleComplaint,
    apply: (write, complaint, _, save) => {
      write.notBefore(write.now);
      return save(closeComplaint(complaint, write));
    },
  }),
  changeRoute(complaints, {
    verb: 'reopen',
    summary: 'Reopen a closed complaint for investigation. Administrators only.',
    body: field.versionAndReason,
    allowed: mayReopenComplaint,
    apply: (write, complaint, _, save) => save(reopenComplaint(complaint, write)),
  }),
];
