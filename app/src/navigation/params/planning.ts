import type { Day } from '@hqms/domain/calendar';
import type { Id } from '@hqms/domain/records';

export type PlanningParams = {
  AuditEditor: { id?: Id; departmentId?: Id; checklistId?: Id; scheduledDate?: Day } | undefined;
};
