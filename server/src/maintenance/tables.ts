import {
  equipmentListing,
  mayReadAllMaintenance,
  mayReadOrder,
  orderListing,
  scheduleListing,
} from '@hqms/domain/maintenance';
import type { Equipment, MaintenanceSchedule, WorkOrder } from '@hqms/domain/maintenance';
import { fold } from '@hqms/domain/records';
import { plain, type Table } from '../records/table';

export const equipmentTable: Table<Equipment> = {
  entity: 'equipment',
  name: 'equipment',
  columns: {
    ...plain('assetTag', 'name', 'location', 'departmentId', 'criticality'),
    ...plain('status', 'commissionedAt', 'retiredAt'),
  },
  mayRead: () => true,
  searchable: equipmentListing.searchable,
  derived: ({ assetTag }) => ({ tagKey: fold(assetTag) }),
};

export const scheduleTable: Table<MaintenanceSchedule> = {
  entity: 'maintenanceSchedule',
  name: 'maintenanceSchedules',
  columns: plain('equipmentId', 'task', 'intervalDays', 'nextDue'),
  mayRead: mayReadAllMaintenance,
  searchable: scheduleListing.searchable,
  parent: { table: equipmentTable, key: 'equipmentId' },
};

export const orderTable: Table<WorkOrder> = {
  entity: 'workOrder',
  name: 'workOrders',
  columns: {
    ...plain('equipmentId', 'departmentId', 'scheduleId', 'type', 'requestedById', 'requestedAt'),
    ...plain('assigneeId', 'description', 'status', 'dueDate', 'downtimeStart', 'downtimeEnd'),
    ...plain('workNote', 'partsNote', 'completedAt'),
    earlierDowntime: 'json',
    photoIds: 'json',
  },
  mayRead: mayReadOrder,
  searchable: orderListing.searchable,
  parent: { table: equipmentTable, key: 'equipmentId' },
};
