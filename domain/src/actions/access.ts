import { isQualityRole, oversees, type Membership } from '../records';
import type { CorrectiveAction } from './types';

type Placed = Pick<CorrectiveAction, 'sourceType' | 'departmentId'>;

export const ownsAction = (actor: Membership, action: CorrectiveAction): boolean =>
  action.ownerId === actor.userId;

/** Raise, reword, reassign and withdraw. */
export function mayRaiseAction(actor: Membership, action: Placed): boolean {
  return (
    oversees(actor, action.departmentId) || (actor.role === 'engineer' && action.sourceType === 'workOrder')
  );
}

/** An engineer reads the actions on work orders, since raising or reassigning one needs that. */
export const mayReadAction = (actor: Membership, action: CorrectiveAction): boolean =>
  ownsAction(actor, action) || mayRaiseAction(actor, action);

export const mayChangeDueDate = (actor: Membership): boolean => isQualityRole(actor);

export const givesEvidence = (actor: Membership, action: CorrectiveAction): boolean =>
  ownsAction(actor, action) || action.submittedById === actor.userId;

/** Verify and reopen. Nobody checks their own evidence, administrators included. */
export const mayCheckAction = (actor: Membership, action: CorrectiveAction): boolean =>
  oversees(actor, action.departmentId) && !givesEvidence(actor, action);
