import { addDays, localDay, type Day } from '../calendar';
import { requireAllowed } from '../errors';
import { newRecord, withChanges, type Occasion, type Setting } from '../records';
import { mayMaintain } from './access';
import { NO_WORK_YET } from './orders';
import type { NewSchedule, ScheduleEdit } from './schemas';
import { requireNotRetired } from './states';
import type { Asset, Equipment, MaintenanceSchedule, WorkOrder } from './types';

const DAYS_OF_NOTICE = 7;

/** Schedules that fall due by this day have their order. */
export const noticeHorizon = (today: Day): Day => addDays(today, DAYS_OF_NOTICE);

export function createSchedule(
  input: NewSchedule,
  equipment: Equipment,
  occasion: Occasion,
): MaintenanceSchedule {
  requireAllowed(mayMaintain(occasion.actor));
  requireNotRetired(equipment);
  return {
    ...newRecord(input.id, occasion),
    equipmentId: equipment.id,
    task: input.task.trim(),
    intervalDays: input.intervalDays,
    nextDue: input.nextDue,
  };
}

export function editSchedule(
  schedule: MaintenanceSchedule,
  edit: ScheduleEdit,
  { actor }: Occasion,
): MaintenanceSchedule {
  requireAllowed(mayMaintain(actor));
  return withChanges(schedule, { ...edit, task: edit.task?.trim() });
}

/** The schedule once `order` is completed. The interval counts from the completion, not the due date. */
export function advancedBy(
  schedule: MaintenanceSchedule,
  { completedAt }: WorkOrder,
  { timeZone }: Setting,
): MaintenanceSchedule {
  if (completedAt === null) return schedule;
  return { ...schedule, nextDue: addDays(localDay(completedAt, timeZone), schedule.intervalDays) };
}

/** An open order follows its schedule's task and date. */
export const inStepWith = (order: WorkOrder, schedule: MaintenanceSchedule): WorkOrder => ({
  ...order,
  description: schedule.task,
  dueDate: schedule.nextDue,
});

/** The order that the schedule should now make, if any. It never has two open. */
export function orderDueFrom(
  schedule: MaintenanceSchedule,
  { equipment, orders }: Asset,
  setting: Setting,
): WorkOrder | null {
  const isDue = equipment.status !== 'retired' && schedule.nextDue <= noticeHorizon(setting.today);
  if (!isDue || orders.some(({ scheduleId }) => scheduleId === schedule.id)) return null;
  return {
    ...newRecord(undefined, setting),
    ...NO_WORK_YET,
    type: 'preventive',
    equipmentId: equipment.id,
    departmentId: equipment.departmentId,
    scheduleId: schedule.id,
    requestedById: null,
    requestedAt: setting.now,
    description: schedule.task,
    dueDate: schedule.nextDue,
  };
}
