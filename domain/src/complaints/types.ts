import type { Day, Instant } from '../calendar';
import type { Id, Stored } from '../records';

export const CHANNELS = ['inPerson', 'phone', 'letter', 'email', 'form'] as const;
export const COMPLAINANT_TYPES = ['patient', 'relative', 'visitor', 'staff', 'other'] as const;
export const SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export const COMPLAINT_STATUSES = ['new', 'acknowledged', 'investigating', 'resolved', 'closed'] as const;

export type Channel = (typeof CHANNELS)[number];
export type ComplainantType = (typeof COMPLAINANT_TYPES)[number];
export type Severity = (typeof SEVERITIES)[number];
export type ComplaintStatus = (typeof COMPLAINT_STATUSES)[number];

export interface Complaint extends Stored {
  /** Null on a device until the server has numbered it. */
  reference: string | null;
  channel: Channel;
  receivedAt: Instant;
  complainantType: ComplainantType;
  /** Absent for everyone but the quality roles, and from a device's stored cache. */
  patientRef?: string | null;
  description: string;
  category: string;
  severity: Severity;
  departmentId: Id;
  raisedById: Id;
  assigneeId: Id | null;
  status: ComplaintStatus;
  responseDue: Day;
  resolution: string | null;
  resolvedAt: Instant | null;
}
