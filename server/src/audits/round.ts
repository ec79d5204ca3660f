import {
  addFinding,
  editItem,
  itemEditSchema,
  itemFilterSchema,
  itemListing,
  mayListAudits,
  mayRunAudits,
  newFindingSchema,
  requireInProgress,
  startAudit,
  startSchema,
  type Audit,
  type AuditItem,
  type Result,
} from '@hqms/domain/audits';
import { actionsOfSource } from '../actions/table';
import { equals, overseenBy } from '../records/conditions';
import { listRoutes } from '../records/lists';
import type { PhotoOwner } from '../records/photoOwner';
import { changeRoute, createRoute, getRoute } from '../records/resource';
import type { Route } from '../records/route';
import type { Write } from '../records/write';
import { updatePlanned, withQuestions } from './plans';
import { audits } from './resource';
import { auditTable, itemTable } from './tables';

function recount(write: Write, audit: Audit, from: Result | null, to: Result): Promise<Audit> {
  const tally = { ...audit.tally };
  if (from) tally[from] -= 1;
  tally[to] += 1;
  return write.touch(auditTable, audit, { tally });
}

export const itemPhotos: PhotoOwner<AuditItem> = {
  table: itemTable,
  mayChange: mayRunAudits,
  beforeChange: async (write, item) => requireInProgress(await write.lock(auditTable, item.auditId)),
  // An action's owner sees its finding.
  alsoReadable: async ({ db, actor }, id) =>
    (await actionsOfSource(db, 'auditItem', id)).some((one) => one.ownerId === actor.userId),
};

const items = { table: itemTable };

export const roundRoutes: Route[] = [
  changeRoute(audits, {
    verb: 'start',
    summary: 'Start the round, making one item for each question.',
    body: startSchema,
    allowed: mayRunAudits,
    alreadyDone: (audit) => audit.status === 'inProgress',
    apply: async (write, audit, body) => {
      const planned = await withQuestions(write.db, audit);
      const started = startAudit(planned, body, write);
      await write.insertParts(itemTable, started.items);
      return updatePlanned(write, planned, started.audit, { action: 'start' });
    },
  }),
  ...listRoutes({
    table: itemTable,
    filter: itemFilterSchema,
    listing: itemListing,
    allowed: mayListAudits,
    where: (filter, { actor }) => [
      overseenBy(actor),
      equals('auditId', filter.auditId),
      equals('result', filter.result),
    ],
    mayScan: (filter) => filter.auditId === undefined,
  }),
  getRoute(items),
  createRoute(items, {
    summary: 'Add a finding during the round.',
    body: newFindingSchema,
    allowed: mayRunAudits,
    create: async (write, body) => {
      const audit = await write.lockNamed(auditTable, body.auditId, 'auditId');
      write.notBefore(audit.startedAt ?? audit.changedAt);
      const item = await write.insert(itemTable, addFinding(body, audit, write));
      await recount(write, audit, null, item.result);
      return item;
    },
  }),
  changeRoute(items, {
    summary: 'Answer an item, or change its note or grade.',
    body: itemEditSchema,
    allowed: mayRunAudits,
    apply: async (write, item, body, save) => {
      const audit = await write.lock(auditTable, item.auditId);
      const actions =
        item.result === 'nonCompliant' ? await actionsOfSource(write.db, 'auditItem', item.id) : [];
      const next = await save(editItem(item, body, audit, actions));
      if (next.version !== item.version) await recount(write, audit, item.result, next.result);
      return next;
    },
  }),
];
