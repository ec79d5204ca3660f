import type { InferType } from 'yup';
import { LIMITS } from '../records';
import { field } from '../validation';
import { CHANNELS, COMPLAINANT_TYPES, COMPLAINT_STATUSES, SEVERITIES } from './types';

const patientRef = field.text(LIMITS.titleMax).nullable();

export const newComplaintSchema = field.shape({
  id: field.id(),
  channel: field.choice(CHANNELS).defined(),
  receivedAt: field.instant().defined(),
  complainantType: field.choice(COMPLAINANT_TYPES).defined(),
  description: field.filledText().defined(),
  category: field.name().defined(),
  severity: field.choice(SEVERITIES).defined(),
  departmentId: field.id().defined(),
  patientRef,
});
export type NewComplaint = InferType<typeof newComplaintSchema>;

export const complaintEditSchema = field.shape({
  version: field.version(),
  channel: field.choice(CHANNELS),
  receivedAt: field.instant(),
  complainantType: field.choice(COMPLAINANT_TYPES),
  description: field.filledText(),
  category: field.name(),
  severity: field.choice(SEVERITIES),
  departmentId: field.id(),
  assigneeId: field.id().nullable(),
  patientRef,
});
export type ComplaintEdit = Omit<InferType<typeof complaintEditSchema>, 'version'>;

export const resolutionSchema = field.shape({
  version: field.version(),
  resolution: field.filledText().defined(),
});

export const complaintFilterSchema = field.shape({
  status: field.choice(COMPLAINT_STATUSES),
  severity: field.choice(SEVERITIES),
  departmentId: field.id(),
  assigneeId: field.id(),
  /** Not yet resolved. */
  open: field.flag(),
});
export type ComplaintFilter = InferType<typeof complaintFilterSchema>;
