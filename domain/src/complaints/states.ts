import type { ActionSource } from '../actions';
import { addWorkingDays, localDay, type Day } from '../calendar';
import { Refusal } from '../errors';
import type { Setting } from '../records';
import type { Complaint, ComplaintStatus, Severity } from './types';

export const OPEN_COMPLAINT_STATUSES: readonly ComplaintStatus[] = ['new', 'acknowledged', 'investigating'];

const WORKING_DAYS_TO_RESPOND: Record<Severity, number> = { low: 10, medium: 10, high: 2, critical: 2 };

export const isOpenComplaint = ({ status }: Pick<Complaint, 'status'>): boolean =>
  OPEN_COMPLAINT_STATUSES.includes(status);

export const isResponseOverdue = (complaint: Complaint, today: Day): boolean =>
  isOpenComplaint(complaint) && complaint.responseDue < today;

/** The day of receipt, in the organisation's zone, does not count. */
export function responseDueOf(
  { receivedAt, severity }: Pick<Complaint, 'receivedAt' | 'severity'>,
  { timeZone, weekend }: Pick<Setting, 'timeZone' | 'weekend'>,
): Day {
  return addWorkingDays(localDay(receivedAt, timeZone), WORKING_DAYS_TO_RESPOND[severity], weekend);
}

export const referenceOf = (year: number, sequence: number): string =>
  `C-${year}-${String(sequence).padStart(4, '0')}`;

export function requireNotClosed(complaint: Complaint): void {
  if (complaint.status === 'closed') throw new Refusal('complaintClosed');
}

/** An action shows the reference alone, since its owner may not be allowed to read the complaint. */
export function complaintAsSource(complaint: Complaint): ActionSource {
  requireNotClosed(complaint);
  return {
    departmentId: complaint.departmentId,
    sourceLabel: complaint.reference ?? '',
    auditId: null,
    questionId: null,
  };
}
