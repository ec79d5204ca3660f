import { complaintListing, mayReadComplaint, type Complaint } from '@hqms/domain/complaints';
import { plain, type Table } from '../records/table';

export const complaintTable: Table<Complaint> = {
  entity: 'complaint',
  name: 'complaints',
  columns: {
    ...plain('reference', 'channel', 'receivedAt', 'complainantType', 'patientRef', 'description'),
    ...plain('category', 'severity', 'departmentId', 'raisedById', 'assigneeId', 'status'),
    ...plain('responseDue', 'resolution', 'resolvedAt'),
  },
  mayRead: mayReadComplaint,
  searchable: complaintListing.searchable,
};
