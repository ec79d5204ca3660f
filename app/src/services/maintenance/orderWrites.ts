import {
  advancedBy,
  assignOrder,
  cancelOrder,
  completeOrder,
  editOrder,
  requestRepair,
  startOrder,
} from '@hqms/domain/maintenance';
import type { Asset, Completion, Finish, MaintenanceSchedule } from '@hqms/domain/maintenance';
import type { NewOrder, OrderEdit, WorkOrder } from '@hqms/domain/maintenance';
import type { Person } from '@hqms/domain/people';
import { changedFields, type Id } from '@hqms/domain/records';
import type { Workspace } from '../../sync';
import { writesOf, type RuleOccasion, type VerbWrite } from '../core/writes';
import { assetOf, labelOf, showOrders } from './assets';
import { equipmentResource, orderResource, scheduleResource } from './resources';

type Verb = 'assign' | 'start' | 'complete' | 'cancel';

export interface OrderWrites {
  request: (input: NewOrder) => Promise<WorkOrder>;
  /** Sends a refused request again, with other equipment or words. */
  correctRequest: (refused: WorkOrder, input: NewOrder) => Promise<WorkOrder>;
  /** `opened` is the order as the form first showed it. */
  edit: (opened: WorkOrder, values: OrderEdit) => Promise<WorkOrder>;
  assign: (seen: WorkOrder, assigneeId: Id) => Promise<WorkOrder>;
  start: (seen: WorkOrder) => Promise<WorkOrder>;
  complete: (seen: WorkOrder, input: Completion) => Promise<WorkOrder>;
  cancel: (seen: WorkOrder, reason: string) => Promise<WorkOrder>;
}

export function orderWritesOf(workspace: Workspace): OrderWrites {
  const writes = writesOf(workspace);
  const { records } = workspace;

  const verb = (
    seen: WorkOrder,
    name: Verb,
    write: Omit<VerbWrite<WorkOrder>, 'label'>,
  ): Promise<WorkOrder> =>
    writes.verb(orderResource, seen, name, {
      ...write,
      label: labelOf(workspace, `maintenance.changes.${name}`, seen.equipmentId),
    });

  /** Shows what finishing an order does to its equipment, its schedule and the other orders. */
  function finish(equipmentId: Id, occasion: RuleOccasion, rule: (asset: Asset) => Finish): WorkOrder {
    const asset = assetOf(workspace, equipmentId);
    const { order, equipment, orders } = rule(asset);
    showOrders(asset, orders, occasion);
    if (equipment !== asset.equipment) occasion.also(equipmentResource, equipment);
    const schedule = records.get<MaintenanceSchedule>('maintenanceSchedule', order.scheduleId ?? '');
    if (schedule && order.completedAt) occasion.also(scheduleResource, advancedBy(schedule, order, occasion));
    return order;
  }

  return {
    request: (input) =>
      writes.create(orderResource, {
        label: labelOf(workspace, 'maintenance.changes.requested', input.equipmentId),
        body: input,
        rule: (occasion) => requestRepair(input, assetOf(workspace, input.equipmentId).equipment, occasion),
      }),

    correctRequest: (refused, input) =>
      writes.edit(orderResource, refused, {
        label: labelOf(workspace, 'maintenance.changes.requested', input.equipmentId),
        values: input,
        rule: ({ id }, _changes, occasion) =>
          requestRepair({ ...input, id }, assetOf(workspace, input.equipmentId).equipment, occasion),
      }),

    edit: (opened, values) =>
      writes.edit(orderResource, opened, {
        label: labelOf(workspace, 'maintenance.changes.logged', opened.equipmentId),
        values,
        rule: editOrder,
      }),

    assign: (seen, assigneeId) =>
      verb(seen, 'assign', {
        body: { assigneeId },
        rule: (order, occasion) => assignOrder(order, records.get<Person>('user', assigneeId), occasion),
      }),

    start: (seen) => verb(seen, 'start', { rule: startOrder }),

    complete(seen, values) {
      // Only what the user changed, so that Keep mine leaves downtime that a colleague has since logged.
      const input = { ...changedFields<Completion>(seen as object, values), workNote: values.workNote };
      return verb(seen, 'complete', {
        body: input,
        rule: (order, occasion) =>
          finish(order.equipmentId, occasion, (asset) => completeOrder(order, input, asset, occasion)),
      });
    },

    cancel: (seen, reason) =>
      verb(seen, 'cancel', {
        body: { reason },
        rule: (order, occasion) =>
          finish(order.equipmentId, occasion, (asset) => cancelOrder(order, asset, occasion)),
      }),
  };
}
