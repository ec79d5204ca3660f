import { requireAuditor, type AuditStatus } from '../audits';
import { refuseField } from '../errors';
import { requireActivePerson, type Person } from '../people';
import type { Id } from '../records';
import type { HandOver } from './schemas';

/** A finished audit keeps the name of whoever led it. */
export const HANDED_ON_STATUSES: readonly AuditStatus[] = ['planned', 'inProgress'];

export interface Workload {
  audits: number;
  actions: number;
}

export function requireSuccessors(
  leaverId: Id,
  { leadAuditorId, ownerId }: HandOver,
  person: (id: Id) => Person | undefined,
): void {
  if (leadAuditorId === undefined && ownerId === undefined) refuseField('ownerId', 'required');
  if (leadAuditorId === leaverId) refuseField('leadAuditorId', 'samePerson');
  if (ownerId === leaverId) refuseField('ownerId', 'samePerson');
  if (leadAuditorId) requireAuditor(person(leadAuditorId), 'leadAuditorId');
  if (ownerId) requireActivePerson(person(ownerId), 'ownerId');
}
