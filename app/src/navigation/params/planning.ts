import type { AuditFilter } from '@hqms/domain/audits';
import type { Day } from '@hqms/domain/calendar';
import type { Id } from '@hqms/domain/records';

export type AuditsView = 'audits' | 'programme' | 'actions' | 'insights';

export type PlanningParams = {
  /** `checklistId` and `from` open the programme on that checklist's year. */
  Audits: { view?: AuditsView; checklistId?: Id; from?: Day } | undefined;
  AuditList: { filter: AuditFilter };
  AuditEditor: { id?: Id; departmentId?: Id; checklistId?: Id; scheduledDate?: Day } | undefined;
  PlanProgramme: { checklistId?: Id } | undefined;
};
