import { Refusal, requireAllowed } from '../errors';
import { newRecord, withChanges, type Occasion } from '../records';
import { mayMaintain } from './access';
import { withDowntimeEnded, withDowntimeRunning } from './downtime';
import type { EquipmentEdit, NewEquipment } from './schemas';
import { requireNotRetired } from './states';
import type { Asset, Equipment } from './types';

export function registerEquipment(input: NewEquipment, occasion: Occasion): Equipment {
  requireAllowed(mayMaintain(occasion.actor));
  return {
    ...newRecord(input.id, occasion),
    assetTag: input.assetTag.trim(),
    name: input.name.trim(),
    location: input.location.trim(),
    departmentId: input.departmentId ?? null,
    criticality: input.criticality,
    commissionedAt: input.commissionedAt,
    status: 'inService',
    retiredAt: null,
  };
}

export function editEquipment(equipment: Equipment, edit: EquipmentEdit, { actor }: Occasion): Equipment {
  requireAllowed(mayMaintain(actor));
  return withChanges(equipment, {
    ...edit,
    assetTag: edit.assetTag?.trim(),
    name: edit.name?.trim(),
    location: edit.location?.trim(),
  });
}

export function markDown({ equipment, orders }: Asset, { actor, at }: Occasion): Asset {
  requireAllowed(mayMaintain(actor));
  requireNotRetired(equipment);
  if (equipment.status === 'down') throw new Refusal('equipmentAlreadyDown');
  return { equipment: { ...equipment, status: 'down' }, orders: withDowntimeRunning(orders, at) };
}

export function returnToService({ equipment, orders }: Asset, { actor, at }: Occasion): Asset {
  requireAllowed(mayMaintain(actor));
  if (equipment.status !== 'down') throw new Refusal('equipmentNotDown');
  return {
    equipment: { ...equipment, status: 'inService' },
    orders: orders.map((order) => withDowntimeEnded(order, at)),
  };
}

/** Final. Its unfinished orders are cancelled, or they would stay overdue for ever. */
export function retireEquipment({ equipment, orders }: Asset, { actor, at }: Occasion): Asset {
  requireAllowed(mayMaintain(actor));
  requireNotRetired(equipment);
  return {
    equipment: { ...equipment, status: 'retired', retiredAt: at },
    orders: orders.map((order) => ({ ...withDowntimeEnded(order, at), status: 'cancelled' })),
  };
}
