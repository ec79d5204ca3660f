import { equipmentListing, orderListing, scheduleListing } from '@hqms/domain/maintenance';
import { defineResource } from '../core/resource';

export const equipmentResource = defineResource('equipment', equipmentListing);
export const scheduleResource = defineResource('maintenanceSchedule', scheduleListing);
export const orderResource = defineResource('workOrder', orderListing);
