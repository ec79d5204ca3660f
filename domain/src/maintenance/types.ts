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
  retiredAt: Instant | null;
}

export interface MaintenanceSchedule extends Stored {
  equipmentId: Id;
  task: string;
  intervalDays: number;
  nextDue: Day;
}

export interface Spell {
  start: Instant;
  end: Instant;
}

export interface WorkOrder extends Stored {
  equipmentId: Id;
  departmentId: Id | null;
  scheduleId: Id | null;
  type: 'preventive' | 'corrective';
  /** Null when a schedule made it. */
  requestedById: Id | null;
  requestedAt: Instant;
  assigneeId: Id | null;
  description: string;
  status: OrderStatus;
  dueDate: Day;
  downtimeStart: Instant | null;
  /** Null while the downtime runs. */
  downtimeEnd: Instant | null;
  /** Finished spells, when the equipment went down more than once under this order. */
  earlierDowntime: Spell[];
  workNote: string;
  partsNote: string;
  completedAt: Instant | null;
  photoIds: Id[];
}

/** A piece of equipment with its unfinished orders, which change together. */
export interface Asset {
  equipment: Equipment;
  orders: readonly WorkOrder[];
}
