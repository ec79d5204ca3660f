import type { Id } from '@hqms/domain/records';

export type ComplaintParams = {
  Complaints: undefined;
  Complaint: { id: Id };
};
