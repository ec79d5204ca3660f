import type { InferType } from 'yup';
import { field } from '../validation';
import { CRITICALITIES, EQUIPMENT_STATUSES, ORDER_STATUSES } from './types';

const intervalDays = field.whole(1, 3660);

export const newEquipmentSchema = field.shape({
  id: field.id(),
  assetTag: field.name().defined(),
  name: field.name().defined(),
  location: field.name().defined(),
  criticality: field.choice(CRITICALITIES).defined(),
  commissionedAt: field.day().defined(),
  departmentId: field.id().nullable(),
});
export type NewEquipment = InferType<typeof newEquipmentSchema>;

export const equipmentEditSchema = field.shape({
  version: field.version(),
  assetTag: field.name(),
  name: field.name(),
  location: field.name(),
  criticality: field.choice(CRITICALITIES),
  commissionedAt: field.day(),
  departmentId: field.id().nullable(),
});
export type EquipmentEdit = Omit<InferType<typeof equipmentEditSchema>, 'version'>;

export const equipmentFilterSchema = field.shape({
  status: field.choice(EQUIPMENT_STATUSES),
  departmentId: field.id(),
});
export type EquipmentFilter = InferType<typeof equipmentFilterSchema>;

export const newScheduleSchema = field.shape({
  id: field.id(),
  equipmentId: field.id().defined(),
  task: field.filledText().defined(),
  intervalDays: intervalDays.defined(),
  nextDue: field.day().defined(),
});
export type NewSchedule = InferType<typeof newScheduleSchema>;

export const scheduleEditSchema = field.shape({
  version: field.version(),
  task: field.filledText(),
  intervalDays,
  nextDue: field.day(),
});
export type ScheduleEdit = Omit<InferType<typeof scheduleEditSchema>, 'version'>;

export const scheduleFilterSchema = field.shape({ equipmentId: field.id() });
export type ScheduleFilter = InferType<typeof scheduleFilterSchema>;

export const newOrderSchema = field.shape({
  id: field.id(),
  equipmentId: field.id().defined(),
  description: field.filledText().defined(),
});
export type NewOrder = InferType<typeof newOrderSchema>;

const workLog = {
  partsNote: field.text(),
  downtimeStart: field.instant().nullable(),
  downtimeEnd: field.instant().nullable(),
};

export const orderEditSchema = field.shape({
  version: field.version(),
  description: field.filledText(),
  workNote: field.text(),
  ...workLog,
});
export type OrderEdit = Omit<InferType<typeof orderEditSchema>, 'version'>;

export const assignmentSchema = field.shape({ version: field.version(), assigneeId: field.id().defined() });

export const completionSchema = field.shape({
  version: field.version(),
  workNote: field.filledText().defined(),
  ...workLog,
  /** For work that was done earlier. */
  completedAt: field.instant(),
});
export type Completion = Omit<InferType<typeof completionSchema>, 'version'>;

export const orderFilterSchema = field.shape({
  status: field.choice(ORDER_STATUSES),
  equipmentId: field.id(),
  assigneeId: field.id(),
  departmentId: field.id(),
  /** Neither completed nor cancelled. */
  open: field.flag(),
  overdue: field.flag(),
});
export type OrderFilter = InferType<typeof orderFilterSchema>;
