import type { Day, Instant } from '../calendar';
import type { Id, Stored } from '../records';

export const CRITICALITIES = ['low', 'medium', 'high'] as const;
export const EQUIPMENT_STATUSES = ['inService', 'down', 'retired'] as const;
export const ORDER_STATUSES = ['requested', 'assigned', 'inProgress', 'completed', 'cancelled'] as const;

export type Criticality = (typeof CRITICALITIES)[number];
export type EquipmentStatus = (typeof EQUIPMENT_STATUSES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export interface Equipment extends Stored {
  assetTag: string;
  name: string;
  location: string;
  departmentId: Id | null;
  criticality: Criticality;
  status: EquipmentStatus;
  commissionedAt: Day;
}

export interface MaintenanceSchedule extends Stored {
  equipmentId: Id;
  task: string;
  intervalDays: number;
  nextDue: Day;
}

export interface WorkOrder extends Stored {
  equipmentId: Id;
  departmentId: Id | null;
  scheduleId: Id | null;
  type: 'preventive' | 'corrective';
  requestedById: Id | null;
  assigneeId: Id | null;
  description: string;
  status: OrderStatus;
  dueDate: Day;
  downtimeStart: Instant | null;
  downtimeEnd: Instant | null;
  workNote: string;
  partsNote: string;
  completedAt: Instant | null;
  photoIds: Id[];
}
