import { addDays, localDay, type Instant } from '../calendar';
import { Refusal, refuseField, requireAllowed } from '../errors';
import type { Person } from '../people';
import { newRecord, withChanges, type Occasion } from '../records';
import { pastInstant } from '../validation/past';
import { canTakeOrders, mayMaintain } from './access';
import {
  requireDowntimeBegunBy,
  requireSoundDowntime,
  withDowntimeEnded,
  withDowntimeRunning,
} from './downtime';
import type { Completion, NewOrder, OrderEdit } from './schemas';
import { isOpenRepair, requireNotRetired, requireOpenOrder } from './states';
import type { Asset, Criticality, Equipment, WorkOrder } from './types';

const DAYS_TO_REPAIR: Record<Criticality, number> = { high: 1, medium: 3, low: 7 };

/** A finished order, and its equipment and the other open orders as they then are. */
export interface Finish extends Asset {
  order: WorkOrder;
}

export const NO_WORK_YET = {
  status: 'requested' as const,
  assigneeId: null,
  downtimeStart: null,
  downtimeEnd: null,
  earlierDowntime: [],
  workNote: '',
  partsNote: '',
  completedAt: null,
  photoIds: [],
};

/** Anyone may raise one. */
export function requestRepair(input: NewOrder, equipment: Equipment, occasion: Occasion): WorkOrder {
  requireNotRetired(equipment);
  return {
    ...newRecord(input.id, occasion),
    ...NO_WORK_YET,
    type: 'corrective',
    equipmentId: equipment.id,
    departmentId: equipment.departmentId,
    scheduleId: null,
    requestedById: occasion.actor.userId,
    requestedAt: occasion.at,
    description: input.description.trim(),
    dueDate: addDays(localDay(occasion.at, occasion.timeZone), DAYS_TO_REPAIR[equipment.criticality]),
  };
}

function requireWorkable(order: WorkOrder, { actor }: Occasion): void {
  requireAllowed(mayMaintain(actor));
  requireOpenOrder(order);
}

export function editOrder(order: WorkOrder, edit: OrderEdit, occasion: Occasion): WorkOrder {
  requireWorkable(order, occasion);
  const next = withChanges(order, {
    description: edit.description?.trim(),
    workNote: edit.workNote?.trim(),
    partsNote: edit.partsNote?.trim(),
    downtimeStart: edit.downtimeStart && pastInstant('downtimeStart', edit.downtimeStart, occasion.now),
    downtimeEnd: edit.downtimeEnd && pastInstant('downtimeEnd', edit.downtimeEnd, occasion.now),
  });
  requireSoundDowntime(next);
  return next;
}

export function assignOrder(order: WorkOrder, assignee: Person | undefined, occasion: Occasion): WorkOrder {
  requireWorkable(order, occasion);
  if (!assignee || !canTakeOrders(assignee)) refuseField('assigneeId', 'notAMaintainer');
  return {
    ...order,
    assigneeId: assignee.id,
    status: order.status === 'requested' ? 'assigned' : order.status,
  };
}

export function startOrder(order: WorkOrder, occasion: Occasion): WorkOrder {
  requireWorkable(order, occasion);
  if (order.status === 'inProgress') throw new Refusal('orderAlreadyStarted');
  return { ...order, status: 'inProgress', assigneeId: order.assigneeId ?? occasion.actor.userId };
}

/** Equipment stays down, with its downtime running, for as long as another corrective order is open. */
function finished(order: WorkOrder, { equipment, orders }: Asset, at: Instant): Finish {
  const others = orders.filter(({ id }) => id !== order.id);
  if (equipment.status !== 'down' || order.type !== 'corrective') return { order, equipment, orders: others };
  if (others.some(isOpenRepair)) {
    return { order, equipment, orders: withDowntimeRunning(others, order.downtimeEnd ?? at) };
  }
  return { order, equipment: { ...equipment, status: 'inService' }, orders: others };
}

export function completeOrder(order: WorkOrder, input: Completion, asset: Asset, occasion: Occasion): Finish {
  const logged = editOrder(order, input, occasion);
  const completedAt = input.completedAt
    ? pastInstant('completedAt', input.completedAt, occasion.now)
    : occasion.at;
  if (input.completedAt) requireDowntimeBegunBy(logged, completedAt);
  const completed: WorkOrder = {
    ...withDowntimeEnded(logged, completedAt),
    status: 'completed',
    assigneeId: order.assigneeId ?? occasion.actor.userId,
    completedAt,
  };
  return finished(completed, asset, completedAt);
}

export function cancelOrder(order: WorkOrder, asset: Asset, occasion: Occasion): Finish {
  requireWorkable(order, occasion);
  const finish = finished(
    { ...withDowntimeEnded(order, occasion.at), status: 'cancelled' },
    asset,
    occasion.at,
  );
  if (finish.equipment.status !== asset.equipment.status) throw new Refusal('orderHoldsEquipmentDown');
  return finish;
}
