import type { Severity } from '@hqms/domain/complaints';
import type { Id } from '@hqms/domain/records';

export type ComplaintParams = {
  Complaints:
    | { view?: 'open' | 'resolved' | 'closed'; severity?: Severity; departmentId?: Id; assigneeId?: Id }
    | undefined;
  Complaint: { id: Id };
  ComplaintEditor: { id?: Id } | undefined;
};
