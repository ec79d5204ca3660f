import { equipmentLabel, isOpenOrder } from '@hqms/domain/maintenance';
import type { Asset, Equipment, WorkOrder } from '@hqms/domain/maintenance';
import type { Id } from '@hqms/domain/records';
import { Failure } from '../../api';
import type { Workspace } from '../../sync';
import type { Label, RuleOccasion } from '../core/writes';
import { orderResource } from './resources';

export function assetOf({ records }: Workspace, equipmentId: Id): Asset {
  const equipment = records.get<Equipment>('equipment', equipmentId);
  if (!equipment) throw new Failure('notOnDevice');
  return { equipment, orders: records.children<WorkOrder>('workOrder', equipmentId).filter(isOpenOrder) };
}

/** Shows those of `orders` that a rule changed. */
export function showOrders(before: Asset, orders: readonly WorkOrder[], { also }: RuleOccasion): void {
  for (const order of orders) if (!before.orders.includes(order)) also(orderResource, order);
}

export function labelOf({ records }: Workspace, key: Label['key'], equipmentId: Id): Label {
  const equipment = records.get<Equipment>('equipment', equipmentId);
  return { key, params: { name: equipment ? equipmentLabel(equipment) : '' } };
}
