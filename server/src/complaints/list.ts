import { complaintFilterSchema, complaintListing, OPEN_COMPLAINT_STATUSES } from '@hqms/domain/complaints';
import type { Complaint, ComplaintFilter } from '@hqms/domain/complaints';
import { anyOf, compare, equals, holds, isOneOf, overseenBy } from '../records/conditions';
import type { List } from '../records/lists';
import { complaintTable } from './table';

const EXACT = ['status', 'severity', 'departmentId', 'assigneeId'] as const;

export const complaintList: List<Complaint, ComplaintFilter> = {
  table: complaintTable,
  filter: complaintFilterSchema,
  listing: complaintListing,
  where: (filter, { actor }) => [
    anyOf(overseenBy(actor), compare('raisedById', '=', actor.userId)),
    ...EXACT.map((column) => equals(column, filter[column])),
    holds(filter.open, isOneOf('status', OPEN_COMPLAINT_STATUSES)),
  ],
};
