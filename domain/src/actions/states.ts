import { addDays, type Day } from '../calendar';
import { Refusal } from '../errors';
import type { Person } from '../people';
import type { Id } from '../records';
import type { ActionStatus, CorrectiveAction, Grade } from './types';

export const DUE_SOON_DAYS = 7;

export const AWAITING_EVIDENCE: readonly ActionStatus[] = ['open', 'reopened'];

const DAYS_TO_FIX: Record<Grade, number> = { minor: 30, major: 14, critical: 2 };

export const awaitsEvidence = (action: CorrectiveAction): boolean =>
  AWAITING_EVIDENCE.includes(action.status);

export const isOverdue = (action: CorrectiveAction, today: Day): boolean =>
  action.status !== 'verified' && action.dueDate < today;

export const isDueSoon = (action: CorrectiveAction, today: Day): boolean =>
  action.status !== 'verified' && action.dueDate >= today && action.dueDate <= addDays(today, DUE_SOON_DAYS);

export function requireAwaitingEvidence(action: CorrectiveAction): void {
  if (!awaitsEvidence(action)) throw new Refusal('actionNotOpen');
}

export const suggestedDueDate = (grade: Grade, today: Day): Day => addDays(today, DAYS_TO_FIX[grade]);

/** The department's manager. Of several, the one with the fewest departments is closest to it. */
export function suggestedOwner(people: readonly Person[], departmentId: Id | null): Person | undefined {
  return people
    .filter(
      (one) => one.active && one.role === 'manager' && one.departmentIds.some((id) => id === departmentId),
    )
    .sort((a, b) => a.departmentIds.length - b.departmentIds.length)[0];
}
