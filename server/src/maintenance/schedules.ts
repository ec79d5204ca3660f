import {
  createSchedule,
  editSchedule,
  inStepWith,
  mayMaintain,
  newScheduleSchema,
  scheduleEditSchema,
} from '@hqms/domain/maintenance';
import { changeRoute, createRoute, getRoute } from '../records/resource';
import type { Route } from '../records/route';
import { lockAsset } from './assets';
import { makeOrderIfDue } from './preventive';
import { equipmentTable, orderTable, scheduleTable } from './tables';

const schedules = { table: scheduleTable };

export const scheduleRoutes: Route[] = [
  getRoute(schedules),
  createRoute(schedules, {
    summary: 'Add a preventive schedule. An order that is already due is made at once.',
    body: newScheduleSchema,
    allowed: mayMaintain,
    create: async (write, body) => {
      const equipment = await write.lockNamed(equipmentTable, body.equipmentId, 'equipmentId');
      const schedule = await write.insert(scheduleTable, createSchedule(body, equipment, write));
      await makeOrderIfDue(write, schedule);
      return schedule;
    },
  }),
  changeRoute(schedules, {
    summary: 'Change a schedule. Its open order follows.',
    body: scheduleEditSchema,
    allowed: mayMaintain,
    apply: async (write, before, body, save) => {
      const schedule = await save(editSchedule(before, body, write));
      const { orders } = await lockAsset(write, schedule.equipmentId);
      const open = orders.find(({ scheduleId }) => scheduleId === schedule.id);
      if (open) await write.update(orderTable, open, inStepWith(open, schedule));
      else await makeOrderIfDue(write, schedule);
      return schedule;
    },
  }),
];
