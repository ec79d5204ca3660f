import type { Id } from '@hqms/domain/records';

export type MaintenanceParams = {
  Maintenance: undefined;
  WorkOrder: { id: Id };
};
