import type { ActionSource } from '../actions';
import type { Day } from '../calendar';
import { Refusal } from '../errors';
import type { Equipment, OrderStatus, WorkOrder } from './types';

export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = ['requested', 'assigned', 'inProgress'];

export const isOpenOrder = ({ status }: Pick<WorkOrder, 'status'>): boolean =>
  OPEN_ORDER_STATUSES.includes(status);

export const isOpenRepair = (order: WorkOrder): boolean => order.type === 'corrective' && isOpenOrder(order);

export const isOrderOverdue = (order: WorkOrder, today: Day): boolean =>
  isOpenOrder(order) && order.dueDate < today;

export function requireOpenOrder(order: WorkOrder): void {
  if (!isOpenOrder(order)) throw new Refusal('orderFinished');
}

export function requireNotRetired(equipment: Equipment): void {
  if (equipment.status === 'retired') throw new Refusal('equipmentRetired');
}

export const equipmentLabel = ({ name, assetTag }: Equipment): string => `${name} · ${assetTag}`;

export const orderAsSource = (order: WorkOrder, equipment: Equipment): ActionSource => ({
  departmentId: order.departmentId,
  sourceLabel: equipmentLabel(equipment),
  auditId: null,
  questionId: null,
});
