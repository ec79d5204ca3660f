import { refuseField } from '@hqms/domain/errors';
import {
  editEquipment,
  equipmentEditSchema,
  markDown,
  mayMaintain,
  newEquipmentSchema,
  registerEquipment,
  retireEquipment,
  returnToService,
  type Asset,
  type Equipment,
} from '@hqms/domain/maintenance';
import { fold, type Occasion } from '@hqms/domain/records';
import { field } from '@hqms/domain/validation';
import { lockName } from '../db/engines';
import type { Db } from '../db/open';
import { namedDepartment } from '../people/departments';
import { changeRoute, createRoute, getRoute } from '../records/resource';
import type { Route } from '../records/route';
import { lockAsset, storeOrders } from './assets';
import { equipmentTable } from './tables';

const register = { table: equipmentTable };

async function checked(db: Db, next: Equipment, before?: Equipment): Promise<Equipment> {
  if (next.departmentId !== null && next.departmentId !== before?.departmentId) {
    await namedDepartment(db, next.departmentId);
  }
  await lockName(db, 'assetTags');
  const twins = db.selectFrom('equipment').select('id').where('tagKey', '=', fold(next.assetTag));
  if (await twins.where('id', '<>', next.id).executeTakeFirst()) refuseField('assetTag', 'alreadyUsed');
  return next;
}

const statusRoute = (
  verb: string,
  summary: string,
  rule: (asset: Asset, occasion: Occasion) => Asset,
): Route =>
  changeRoute(register, {
    verb,
    summary,
    body: field.versionOnly,
    allowed: mayMaintain,
    apply: async (write, { id }, _, save) => {
      const asset = await lockAsset(write, id);
      const { equipment, orders } = rule(asset, write);
      await storeOrders(write, asset, orders);
      return save(equipment);
    },
  });

export const equipmentRoutes: Route[] = [
  getRoute(register),
  createRoute(register, {
    summary: 'Add equipment to the register.',
    body: newEquipmentSchema,
    allowed: mayMaintain,
    create: async (write, body) =>
      write.insert(equipmentTable, await checked(write.db, registerEquipment(body, write))),
  }),
  changeRoute(register, {
    summary: 'Correct an entry in the register.',
    body: equipmentEditSchema,
    allowed: mayMaintain,
    apply: async (write, equipment, body, save) =>
      save(await checked(write.db, editEquipment(equipment, body, write), equipment)),
  }),
  statusRoute('mark-down', 'Mark it down, which starts its open corrective order’s downtime.', markDown),
  statusRoute('return-to-service', 'Return it to service, which ends its downtime.', returnToService),
  statusRoute('retire', 'Retire it for good, which cancels its unfinished orders.', retireEquipment),
];
