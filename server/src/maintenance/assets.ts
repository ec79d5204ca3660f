import type { Asset, WorkOrder } from '@hqms/domain/maintenance';
import type { Id } from '@hqms/domain/records';
import { allOf, equals } from '../records/conditions';
import { selectRecords } from '../records/table';
import type { AnyWrite } from '../records/write';
import { OPEN_ORDER } from './lists';
import { equipmentTable, orderTable } from './tables';

/** Every write to an order or schedule locks its equipment first, so this one lock holds them all. */
export async function lockAsset(write: AnyWrite, equipmentId: Id): Promise<Asset> {
  const equipment = await write.lock(equipmentTable, equipmentId);
  const where = allOf([equals('equipmentId', equipmentId), OPEN_ORDER]);
  return { equipment, orders: await selectRecords(write.db, orderTable, where) };
}

/** Stores what a rule did to the open orders of `asset`. */
export async function storeOrders(
  write: AnyWrite,
  asset: Asset,
  orders: readonly WorkOrder[],
): Promise<void> {
  const earlier = new Map(asset.orders.map((order) => [order.id, order]));
  for (const order of orders) {
    const before = earlier.get(order.id);
    const action = order.status === 'cancelled' ? 'cancel' : undefined;
    if (before) await write.update(orderTable, before, order, { action });
  }
}
