import type { Id } from '@hqms/domain/records';

export type MaintenanceParams = {
  Maintenance:
    | {
        section?: 'orders' | 'equipment' | 'schedules';
        view?: 'open' | 'overdue' | 'completed' | 'cancelled';
        assigneeId?: Id;
      }
    | undefined;
  WorkOrder: { id: Id };
  /** `id` corrects a request that the server refused. */
  RepairRequest: { equipmentId?: Id; id?: Id } | undefined;
  WorkLog: { id: Id; completes?: boolean };
  Equipment: { id: Id };
  EquipmentEditor: { id?: Id } | undefined;
};
