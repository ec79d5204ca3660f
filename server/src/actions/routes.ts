import {
  actionEditSchema,
  editAction,
  evidenceSchema,
  mayCheckAction,
  mayRaiseAction,
  mayReadAction,
  newActionSchema,
  ownsAction,
  raiseAction,
  reopenAction,
  requireAwaitingEvidence,
  requireWithdrawable,
  submitEvidence,
  verifyAction,
  type CorrectiveAction,
} from '@hqms/domain/actions';
import { requireInProgress } from '@hqms/domain/audits';
import { requireAllowed } from '@hqms/domain/errors';
import { field } from '@hqms/domain/validation';
import type { AnyObjectSchema, InferType } from 'yup';
import { auditTable } from '../audits/tables';
import { namedPerson } from '../people/users';
import type { PhotoOwner } from '../records/photoOwner';
import {
  changeRoute,
  createRoute,
  getRoute,
  requireVersion,
  type Change,
  type Resource,
} from '../records/resource';
import { idOf, queryOf, type Route } from '../records/route';
import type { Write } from '../records/write';
import { runWrite } from '../records/writePath';
import { findSource } from './sources';
import { recountActions, requireAuditOpen } from './store';
import { actionTable, withFindings } from './table';

const actions: Resource<CorrectiveAction> = {
  table: actionTable,
  detail: async ({ db }, action) => (await withFindings(db, [action]))[0] ?? action,
};

export const actionPhotos: PhotoOwner<CorrectiveAction> = {
  table: actionTable,
  mayChange: ownsAction,
  beforeChange: async (write, action) => {
    await requireAuditOpen(write, action);
    requireAwaitingEvidence(action);
  },
};

function actionChange<Body extends AnyObjectSchema>(
  change: Omit<Change<CorrectiveAction, Body>, 'apply'>,
  rule: (write: Write, action: CorrectiveAction, body: InferType<Body>) => CorrectiveAction,
): Route {
  return changeRoute(actions, {
    ...change,
    apply: async (write, action, body, save) => {
      await requireAuditOpen(write, action);
      const next = rule(write, action, body);
      if (next.ownerId !== action.ownerId) await namedPerson(write.db, next.ownerId, 'ownerId');
      await recountActions(write, action, next);
      return save(next);
    },
  });
}

const withdrawal = field.shape({ version: field.version().optional() });

const withdrawRoute: Route = {
  method: 'DELETE',
  path: '/corrective-actions/:id',
  summary: 'Withdraw an open action that has no evidence. The log keeps it.',
  status: 204,
  query: withdrawal,
  handle: (call) =>
    runWrite(call, {
      replay: () => Promise.resolve(),
      act: async (write) => {
        const action = await write.lock(actionTable, idOf(call));
        requireAllowed(mayRaiseAction(write.actor, action));
        await requireVersion(write, actions, action, queryOf(call, withdrawal).version ?? action.version);
        if (action.auditId !== null) requireInProgress(await write.lock(auditTable, action.auditId));
        requireWithdrawable(action);
        write.notBefore(action.changedAt);
        await write.remove(actionTable, action, { action: 'withdraw' });
        await recountActions(write, action, null);
        return { reply: undefined, receipt: null };
      },
    }),
};

export const actionRoutes: Route[] = [
  getRoute(actions),
  createRoute(actions, {
    summary: 'Raise a corrective action.',
    body: newActionSchema,
    allowed: (actor) => actor.role !== 'staff',
    create: async (write, body) => {
      const action = raiseAction(body, await findSource(write, body.sourceType, body.sourceId), write);
      await namedPerson(write.db, action.ownerId, 'ownerId');
      await recountActions(write, null, action);
      return write.insert(actionTable, action);
    },
  }),
  actionChange(
    {
      summary: 'Reword or reassign an action, state its root cause, or move its due date with a reason.',
      body: actionEditSchema,
      allowed: mayReadAction,
    },
    (write, action, body) => editAction(action, body, write),
  ),
  actionChange(
    { verb: 'submit', summary: 'Submit the owner’s evidence.', body: evidenceSchema, allowed: ownsAction },
    (write, action, body) => submitEvidence(action, body, write),
  ),
  actionChange(
    { verb: 'verify', summary: 'Accept the evidence.', body: field.versionOnly, allowed: mayCheckAction },
    (write, action) => {
      write.notBefore(write.now);
      return verifyAction(action, write);
    },
  ),
  actionChange(
    {
      verb: 'reopen',
      summary: 'Send the evidence back for another round.',
      body: field.versionAndReason,
      allowed: mayCheckAction,
    },
    (write, action, { reason }) => reopenAction(action, reason, write),
  ),
  withdrawRoute,
];
