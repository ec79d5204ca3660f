import {
  equipmentFilterSchema,
  equipmentListing,
  mayReadAllMaintenance,
  OPEN_ORDER_STATUSES,
  orderFilterSchema,
  orderListing,
  scheduleFilterSchema,
  scheduleListing,
} from '@hqms/domain/maintenance';
import type { Equipment, MaintenanceSchedule, WorkOrder } from '@hqms/domain/maintenance';
import type { EquipmentFilter, OrderFilter, ScheduleFilter } from '@hqms/domain/maintenance';
import { sql, type RawBuilder } from 'kysely';
import { allOf, anyOf, compare, equals, holds, isOneOf, overseenBy } from '../records/conditions';
import type { List } from '../records/lists';
import { equipmentTable, orderTable, scheduleTable } from './tables';

export const OPEN_ORDER = isOneOf('status', OPEN_ORDER_STATUSES);

const EXACT = ['status', 'equipmentId', 'assigneeId', 'departmentId'] as const;

/** An order or a schedule is also found by its equipment's tag, name and location. */
const withEquipment = (table: string): RawBuilder<string> =>
  sql`(search || ' ' || (select search from equipment where equipment.id = ${sql.ref(`${table}.equipmentId`)}))`;

export const equipmentList: List<Equipment, EquipmentFilter> = {
  table: equipmentTable,
  filter: equipmentFilterSchema,
  listing: equipmentListing,
  where: (filter) => [equals('status', filter.status), equals('departmentId', filter.departmentId)],
};

export const scheduleList: List<MaintenanceSchedule, ScheduleFilter> = {
  table: scheduleTable,
  filter: scheduleFilterSchema,
  listing: scheduleListing,
  searchText: withEquipment(scheduleTable.name),
  allowed: mayReadAllMaintenance,
  where: (filter) => [equals('equipmentId', filter.equipmentId)],
};

export const orderList: List<WorkOrder, OrderFilter> = {
  table: orderTable,
  filter: orderFilterSchema,
  listing: orderListing,
  searchText: withEquipment(orderTable.name),
  where: (filter, { actor, today }) => [
    mayReadAllMaintenance(actor)
      ? undefined
      : anyOf(overseenBy(actor), compare('requestedById', '=', actor.userId)),
    ...EXACT.map((column) => equals(column, filter[column])),
    holds(filter.open, OPEN_ORDER),
    holds(filter.overdue, allOf([OPEN_ORDER, compare('dueDate', '<', today)])),
  ],
};
