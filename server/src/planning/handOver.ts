import { AWAITING_EVIDENCE, awaitsEvidence, editAction } from '@hqms/domain/actions';
import { editAuditDetails } from '@hqms/domain/audits';
import { mayManagePeople } from '@hqms/domain/people';
import { requireAllowed } from '@hqms/domain/errors';
import { HANDED_ON_STATUSES, handOverSchema, requireSuccessors, type Workload } from '@hqms/domain/planning';
import { LIMITS, type Id } from '@hqms/domain/records';
import { recountActions } from '../actions/store';
import { actionTable } from '../actions/table';
import { auditTable } from '../audits/tables';
import type { Db } from '../db/open';
import type { Reading } from '../records/context';
import { userTable } from '../records/members';
import { findReadable, findRecords } from '../records/table';
import { writeRoute } from '../records/writePath';
import { lockAudits } from './lockAudits';

interface Work {
  audits: { id: Id }[];
  actions: { id: Id; auditId: Id | null }[];
}

async function workOf(db: Db, userId: Id): Promise<Work> {
  const audits = db.selectFrom('audits').select('id').where('leadAuditorId', '=', userId);
  const actions = db.selectFrom('correctiveActions').select(['id', 'auditId']).where('ownerId', '=', userId);
  return {
    audits: await audits.where('status', 'in', HANDED_ON_STATUSES).execute(),
    actions: await actions.where('status', 'in', AWAITING_EVIDENCE).orderBy('id').execute(),
  };
}

async function workloadOf({ db, actor }: Reading, userId: Id): Promise<Workload> {
  requireAllowed(mayManagePeople(actor));
  const { audits, actions } = await workOf(db, userId);
  return { audits: audits.length, actions: actions.length };
}

export const handOverRoute = writeRoute({
  path: '/users/:id/hand-over',
  summary:
    'Hand on a user’s unfinished audits and open actions, up to 2,000 of each. Says how many are left.',
  allowed: mayManagePeople,
  body: handOverSchema,
  replay: workloadOf,
  async act(write, { id, body }) {
    const { leadAuditorId, ownerId, reason } = body;
    await findReadable(write, userTable, id);
    const people = await findRecords(write.db, userTable, [leadAuditorId ?? id, ownerId ?? id]);
    requireSuccessors(id, body, (key) => people.get(key));
    write.notBefore(write.now);

    const work = await workOf(write.db, id);
    const audits = work.audits.slice(0, leadAuditorId ? LIMITS.programmeAudits : 0);
    const actions = work.actions.slice(0, ownerId ? LIMITS.programmeAudits : 0);
    await lockAudits(write, [...audits.map((row) => row.id), ...actions.flatMap((row) => row.auditId ?? [])]);

    for (const row of audits) {
      const audit = await write.lock(auditTable, row.id);
      if (audit.leadAuditorId !== id || !HANDED_ON_STATUSES.includes(audit.status)) continue;
      await write.update(auditTable, audit, editAuditDetails(audit, { leadAuditorId }), { reason });
    }
    for (const row of actions) {
      const action = await write.lock(actionTable, row.id);
      if (action.ownerId !== id || !awaitsEvidence(action)) continue;
      const next = editAction(action, { ownerId, reason }, write);
      await recountActions(write, action, next);
      await write.update(actionTable, action, next, { reason });
    }
    return { reply: await workloadOf(write, id), receipt: id };
  },
});
