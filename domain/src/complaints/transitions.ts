import { latest } from '../calendar';
import { Refusal, refuseField, requireAllowed } from '../errors';
import type { Person } from '../people';
import { newRecord, withChanges, type Occasion } from '../records';
import { trimmedOrNull } from '../validation';
import { pastInstant } from '../validation/past';
import { canBeAssignee, mayHandleComplaint, mayReadPatientRef, mayReopenComplaint } from './access';
import type { ComplaintEdit, NewComplaint } from './schemas';
import { requireNotClosed, responseDueOf } from './states';
import { COMPLAINT_STATUSES, type Complaint, type ComplaintStatus } from './types';

/** Anyone may raise one, and give a patient reference that they will not be shown again. */
export function raiseComplaint(input: NewComplaint, occasion: Occasion): Complaint {
  const { channel, complainantType, severity, departmentId } = input;
  const receivedAt = pastInstant('receivedAt', input.receivedAt, occasion.now);
  return {
    ...newRecord(input.id, occasion),
    reference: null,
    channel,
    receivedAt,
    complainantType,
    patientRef: trimmedOrNull(input.patientRef),
    description: input.description.trim(),
    category: input.category.trim(),
    severity,
    departmentId,
    raisedById: occasion.actor.userId,
    assigneeId: null,
    status: 'new',
    responseDue: responseDueOf({ receivedAt, severity }, occasion),
    resolution: null,
    resolvedAt: null,
  };
}

/** `assignee` is the person whom the edit names, or else the present one. */
export function editComplaint(
  complaint: Complaint,
  edit: ComplaintEdit,
  assignee: Person | undefined,
  occasion: Occasion,
): Complaint {
  const { actor } = occasion;
  // Without a reference it is still on its writer's device, where they may correct a refused one.
  if (complaint.reference !== null) {
    requireAllowed(mayHandleComplaint(actor, complaint));
    requireAllowed(mayHandleComplaint(actor, { departmentId: edit.departmentId ?? complaint.departmentId }));
  }
  requireNotClosed(complaint);

  const setsPatientRef = edit.patientRef !== undefined && mayReadPatientRef(actor);
  const next = withChanges(complaint, {
    ...edit,
    receivedAt: edit.receivedAt && pastInstant('receivedAt', edit.receivedAt, occasion.now),
    description: edit.description?.trim(),
    category: edit.category?.trim(),
    patientRef: setsPatientRef ? trimmedOrNull(edit.patientRef) : undefined,
  });
  if (next.resolvedAt !== null && next.receivedAt > next.resolvedAt) {
    refuseField('receivedAt', 'receivedAfterResolved');
  }

  if (next.assigneeId !== null && !(assignee && canBeAssignee(assignee, next.departmentId))) {
    if (next.assigneeId !== complaint.assigneeId) refuseField('assigneeId', 'notAHandler');
    // A manager cannot keep a complaint that has left their departments.
    if (next.departmentId !== complaint.departmentId) next.assigneeId = null;
  }
  // Only then, so that a later change of weekend leaves the promised date alone.
  if (next.severity !== complaint.severity || next.receivedAt !== complaint.receivedAt) {
    next.responseDue = responseDueOf(next, occasion);
  }
  return next;
}

/** States may be skipped, but only forwards. */
function movedTo(complaint: Complaint, status: ComplaintStatus, { actor }: Occasion): Complaint {
  requireAllowed(mayHandleComplaint(actor, complaint));
  requireNotClosed(complaint);
  if (COMPLAINT_STATUSES.indexOf(status) <= COMPLAINT_STATUSES.indexOf(complaint.status)) {
    throw new Refusal('complaintMovedOn');
  }
  return { ...complaint, status };
}

export const acknowledgeComplaint = (complaint: Complaint, occasion: Occasion): Complaint =>
  movedTo(complaint, 'acknowledged', occasion);

export const investigateComplaint = (complaint: Complaint, occasion: Occasion): Complaint =>
  movedTo(complaint, 'investigating', occasion);

export function resolveComplaint(complaint: Complaint, text: string, occasion: Occasion): Complaint {
  const next = movedTo(complaint, 'resolved', occasion);
  const resolution = trimmedOrNull(text) ?? refuseField('resolution', 'required');
  return { ...next, resolution, resolvedAt: latest(occasion.at, complaint.receivedAt) };
}

export function closeComplaint(complaint: Complaint, occasion: Occasion): Complaint {
  const next = movedTo(complaint, 'closed', occasion);
  if (complaint.status !== 'resolved') throw new Refusal('complaintNotResolved');
  return next;
}

/** The log keeps the earlier resolution. */
export function reopenComplaint(complaint: Complaint, { actor }: Occasion): Complaint {
  requireAllowed(mayReopenComplaint(actor));
  if (complaint.status !== 'closed') throw new Refusal('complaintNotClosed');
  return { ...complaint, status: 'investigating', resolution: null, resolvedAt: null };
}
