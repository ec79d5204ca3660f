import { mayRaiseAction, type ActionSource } from '@hqms/domain/actions';
import { requireAllowed } from '@hqms/domain/errors';
import {
  mayChangeOrderPhotos,
  orderAsSource,
  requireOpenOrder,
  type WorkOrder,
} from '@hqms/domain/maintenance';
import type { Id } from '@hqms/domain/records';
import type { PhotoOwner } from '../records/photoOwner';
import type { Write } from '../records/write';
import { equipmentTable, orderTable } from './tables';

export const orderPhotos: PhotoOwner<WorkOrder> = {
  table: orderTable,
  mayChange: mayChangeOrderPhotos,
  beforeChange: (_, order) => requireOpenOrder(order),
};

export async function orderSource(write: Write, id: Id): Promise<ActionSource> {
  const order = await write.lockNamed(orderTable, id, 'sourceId');
  requireAllowed(mayRaiseAction(write.actor, { sourceType: 'workOrder', departmentId: order.departmentId }));
  return orderAsSource(order, await write.lock(equipmentTable, order.equipmentId));
}
