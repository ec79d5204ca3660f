import { isWanted, type Listing } from '../records';
import { mayReadComplaint } from './access';
import type { ComplaintFilter } from './schemas';
import { isOpenComplaint } from './states';
import type { Complaint } from './types';

export const complaintListing: Listing<Complaint, ComplaintFilter> = {
  matches: (complaint, filter, { actor }) =>
    mayReadComplaint(actor, complaint) &&
    isWanted(filter.status, complaint.status) &&
    isWanted(filter.severity, complaint.severity) &&
    isWanted(filter.departmentId, complaint.departmentId) &&
    isWanted(filter.assigneeId, complaint.assigneeId) &&
    isWanted(filter.open, isOpenComplaint(complaint)),
  order: ({ open }) => (open ? { field: 'responseDue' } : { field: 'receivedAt', descending: true }),
  // Never the patient reference: a match would give it away.
  searchable: (complaint) => [complaint.reference ?? '', complaint.category, complaint.description],
};
