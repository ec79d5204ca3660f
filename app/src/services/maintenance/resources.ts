import { equipmentListing, orderListing, scheduleListing } from '@hqms/domain/maintenance';
import type { Equipment, MaintenanceSchedule, WorkOrder } from '@hqms/domain/maintenance';
import type { OrderFilter, ScheduleFilter } from '@hqms/domain/maintenance';
import type { Id } from '@hqms/domain/records';
import type { Workspace } from '../../sync';
import { defineResource, type Resource } from '../core/resource';

function equipmentTexts({ equipmentId }: { equipmentId: Id }, { records }: Workspace): string[] {
  const equipment = records.get<Equipment>('equipment', equipmentId);
  return equipment ? equipmentListing.searchable(equipment) : [];
}

export const equipmentResource = defineResource('equipment', equipmentListing);

export const scheduleResource: Resource<MaintenanceSchedule, ScheduleFilter> = {
  ...defineResource('maintenanceSchedule', scheduleListing),
  alsoSearchable: equipmentTexts,
};

export const orderResource: Resource<WorkOrder, OrderFilter> = {
  ...defineResource('workOrder', orderListing),
  alsoSearchable: equipmentTexts,
};
