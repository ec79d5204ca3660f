import type { Person } from '../people';
import { isAdmin, isQualityRole, oversees, type Id, type Membership } from '../records';
import type { Complaint } from './types';

/** Edit, assign and move through its states. */
export const mayHandleComplaint = (actor: Membership, complaint: Pick<Complaint, 'departmentId'>): boolean =>
  oversees(actor, complaint.departmentId);

export const mayReadComplaint = (actor: Membership, complaint: Complaint): boolean =>
  complaint.raisedById === actor.userId || mayHandleComplaint(actor, complaint);

export const mayReopenComplaint = (actor: Membership): boolean => isAdmin(actor);

export const mayReadPatientRef = (actor: Membership): boolean => isQualityRole(actor);

export const canBeAssignee = (person: Person, departmentId: Id): boolean =>
  person.active && oversees(person, departmentId);
