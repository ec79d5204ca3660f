import { isWanted, type Listing } from '../records';
import { mayReadAllMaintenance, mayReadOrder } from './access';
import type { EquipmentFilter, OrderFilter, ScheduleFilter } from './schemas';
import { isOpenOrder, isOrderOverdue } from './states';
import type { Equipment, MaintenanceSchedule, WorkOrder } from './types';

/** Everyone reads the register, since anyone may report a fault in anything on it. */
export const equipmentListing: Listing<Equipment, EquipmentFilter> = {
  matches: (equipment, filter) =>
    isWanted(filter.status, equipment.status) && isWanted(filter.departmentId, equipment.departmentId),
  order: () => ({ field: 'assetTag' }),
  searchable: (equipment) => [equipment.assetTag, equipment.name, equipment.location],
};

export const scheduleListing: Listing<MaintenanceSchedule, ScheduleFilter> = {
  matches: (schedule, filter, { actor }) =>
    mayReadAllMaintenance(actor) && isWanted(filter.equipmentId, schedule.equipmentId),
  order: () => ({ field: 'nextDue' }),
  searchable: (schedule) => [schedule.task],
};

export const orderListing: Listing<WorkOrder, OrderFilter> = {
  matches: (order, filter, { actor, today }) =>
    mayReadOrder(actor, order) &&
    isWanted(filter.status, order.status) &&
    isWanted(filter.equipmentId, order.equipmentId) &&
    isWanted(filter.assigneeId, order.assigneeId) &&
    isWanted(filter.departmentId, order.departmentId) &&
    isWanted(filter.open, isOpenOrder(order)) &&
    isWanted(filter.overdue, isOrderOverdue(order, today)),
  order: ({ open, overdue }) => ({ field: 'dueDate', descending: !open && !overdue }),
  searchable: (order) => [order.description],
};
