import { isOverseer, isQualityRole, oversees, type Id, type Membership } from '../records';

/** Plan, lead, run, complete, close and cancel. */
export const mayRunAudits = (person: Pick<Membership, 'role'>): boolean => isQualityRole(person);

export const mayListAudits = (actor: Membership): boolean => isOverseer(actor);

/** For an audit or one of its items. */
export const mayReadAudit = (actor: Membership, record: { departmentId: Id }): boolean =>
  oversees(actor, record.departmentId);
