import { localDay } from '@hqms/domain/calendar';
import { noticeHorizon, orderDueFrom, type MaintenanceSchedule } from '@hqms/domain/maintenance';
import { nowOf, type Services } from '../records/context';
import { findOrganisation, writeAsServer } from '../records/members';
import type { AnyWrite } from '../records/write';
import { lockAsset } from './assets';
import { OPEN_ORDER } from './lists';
import { orderTable, scheduleTable } from './tables';

export async function makeOrderIfDue(write: AnyWrite, schedule: MaintenanceSchedule): Promise<void> {
  const order = orderDueFrom(schedule, await lockAsset(write, schedule.equipmentId), write);
  if (order) await write.insert(orderTable, order);
}

/** Each schedule is looked at again under its lock, so two servers make one order between them. */
export async function makePreventiveOrders(services: Services): Promise<void> {
  const { db } = services;
  const organisation = await findOrganisation(db);
  if (!organisation) return;
  const ordered = db.selectFrom('workOrders').select('scheduleId').where(OPEN_ORDER);
  const due = await db
    .selectFrom('maintenanceSchedules')
    .select('id')
    .where('nextDue', '<=', noticeHorizon(localDay(nowOf(services), organisation.timeZone)))
    .where('id', 'not in', ordered.where('scheduleId', 'is not', null))
    .where('equipmentId', 'in', db.selectFrom('equipment').select('id').where('status', '<>', 'retired'))
    .execute();
  for (const { id } of due) {
    await writeAsServer(services, async (write) =>
      makeOrderIfDue(write, await write.lock(scheduleTable, id)),
    );
  }
}
