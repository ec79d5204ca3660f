import type { Person } from '../people';
import { isAdmin, isQualityRole, oversees, type Membership } from '../records';
import type { WorkOrder } from './types';

/** Edit equipment, schedules and work orders. */
export const mayMaintain = (actor: Pick<Membership, 'role'>): boolean =>
  isAdmin(actor) || actor.role === 'engineer';

/** Every schedule and every order, in any department. */
export const mayReadAllMaintenance = (actor: Membership): boolean =>
  mayMaintain(actor) || isQualityRole(actor);

export const mayReadOrder = (actor: Membership, order: WorkOrder): boolean =>
  mayReadAllMaintenance(actor) || oversees(actor, order.departmentId) || order.requestedById === actor.userId;

export const mayChangeOrderPhotos = (actor: Membership, order: WorkOrder): boolean =>
  mayMaintain(actor) || order.requestedById === actor.userId;

export const canTakeOrders = (person: Person): boolean => person.active && mayMaintain(person);
