import {
  advancedBy,
  assignmentSchema,
  assignOrder,
  cancelOrder,
  completeOrder,
  completionSchema,
  editOrder,
  mayMaintain,
  newOrderSchema,
  orderEditSchema,
  requestRepair,
  startOrder,
} from '@hqms/domain/maintenance';
import type { Asset, Finish, WorkOrder } from '@hqms/domain/maintenance';
import { field } from '@hqms/domain/validation';
import { userTable } from '../records/members';
import { changeRoute, createRoute, getRoute } from '../records/resource';
import type { Route } from '../records/route';
import { findRecord } from '../records/table';
import type { Write } from '../records/write';
import { lockAsset, storeOrders } from './assets';
import { makeOrderIfDue } from './preventive';
import { equipmentTable, orderTable, scheduleTable } from './tables';

const orders = { table: orderTable };

/** Stores what finishing an order does to its equipment and to the others, and gives the order itself. */
async function finish(write: Write, order: WorkOrder, rule: (asset: Asset) => Finish): Promise<WorkOrder> {
  const asset = await lockAsset(write, order.equipmentId);
  const after = rule(asset);
  await storeOrders(write, asset, after.orders);
  if (after.equipment !== asset.equipment) {
    await write.update(equipmentTable, asset.equipment, after.equipment, { action: 'return-to-service' });
  }
  return after.order;
}

async function advanceSchedule(write: Write, order: WorkOrder): Promise<void> {
  if (order.scheduleId === null) return;
  const schedule = await write.lock(scheduleTable, order.scheduleId);
  await makeOrderIfDue(
    write,
    await write.update(scheduleTable, schedule, advancedBy(schedule, order, write)),
  );
}

export const orderRoutes: Route[] = [
  getRoute(orders),
  createRoute(orders, {
    summary: 'Request a repair.',
    body: newOrderSchema,
    allowed: () => true,
    create: async (write, body) => {
      const equipment = await write.lockNamed(equipmentTable, body.equipmentId, 'equipmentId');
      return write.insert(orderTable, requestRepair(body, equipment, write));
    },
  }),
  changeRoute(orders, {
    summary: 'Log work, parts and downtime on an unfinished order.',
    body: orderEditSchema,
    allowed: mayMaintain,
    apply: (write, order, body, save) => save(editOrder(order, body, write)),
  }),
  changeRoute(orders, {
    verb: 'assign',
    summary: 'Give the order to an engineer.',
    body: assignmentSchema,
    allowed: mayMaintain,
    apply: async (write, order, { assigneeId }, save) =>
      save(assignOrder(order, await findRecord(write.db, userTable, assigneeId), write)),
  }),
  changeRoute(orders, {
    verb: 'start',
    summary: 'Begin the work. An unassigned order becomes the caller’s.',
    body: field.versionOnly,
    allowed: mayMaintain,
    apply: (write, order, _, save) => save(startOrder(order, write)),
  }),
  changeRoute(orders, {
    verb: 'complete',
    summary: 'Complete the order. Its schedule moves on, or its equipment returns to service.',
    body: completionSchema,
    allowed: mayMaintain,
    apply: async (write, order, body, save) => {
      const done = await save(
        await finish(write, order, (asset) => completeOrder(order, body, asset, write)),
      );
      await advanceSchedule(write, done);
      return done;
    },
  }),
  changeRoute(orders, {
    verb: 'cancel',
    summary: 'Cancel the order, with a reason.',
    body: field.versionAndReason,
    allowed: mayMaintain,
    apply: async (write, order, _, save) =>
      save(await finish(write, order, (asset) => cancelOrder(order, asset, write))),
  }),
];
