import { Refusal, refuseField, requireAllowed } from '../errors';
import { newRecord, oversees, withChanges, type Occasion } from '../records';
import { trimmedOrNull } from '../validation';
import { givesEvidence, mayChangeDueDate, mayRaiseAction, ownsAction } from './access';
import type { ActionEdit, Evidence, NewAction } from './schemas';
import { requireAwaitingEvidence } from './states';
import type { ActionEventDetail, ActionSource, CorrectiveAction } from './types';

const NO_EVIDENCE = {
  evidenceNote: '',
  submittedById: null,
  submittedAt: null,
  verifiedById: null,
  verifiedAt: null,
} as const;

function withEvent<A extends CorrectiveAction>(
  action: A,
  detail: ActionEventDetail,
  { actor, at }: Occasion,
): A {
  return { ...action, timeline: [...action.timeline, { ...detail, byId: actor.userId, at }] };
}

const rootCauseAfter = (action: CorrectiveAction, given: string | null | undefined): string | null =>
  given === undefined ? action.rootCause : trimmedOrNull(given);

export function raiseAction(input: NewAction, source: ActionSource, occasion: Occasion): CorrectiveAction {
  const { sourceType, sourceId, ownerId, dueDate } = input;
  const action: CorrectiveAction = {
    ...newRecord(input.id, occasion),
    ...source,
    ...NO_EVIDENCE,
    sourceType,
    sourceId,
    ownerId,
    dueDate,
    description: input.description.trim(),
    rootCause: trimmedOrNull(input.rootCause),
    status: 'open',
    photoIds: [],
    timeline: [],
  };
  requireAllowed(mayRaiseAction(occasion.actor, action));
  return withEvent(action, { kind: 'raised', ownerId, dueDate }, occasion);
}

/** The owner may state the root cause. All else is for those who may raise the action. */
export function editAction<A extends CorrectiveAction>(
  action: A,
  edit: Omit<ActionEdit, 'version'>,
  occasion: Occasion,
): A {
  const { ownerId, dueDate, description } = withChanges<CorrectiveAction>(action, {
    ownerId: edit.ownerId,
    dueDate: edit.dueDate,
    description: edit.description?.trim(),
  });
  const { actor } = occasion;
  const reason = trimmedOrNull(edit.reason);
  const redefines = ownerId !== action.ownerId || description !== action.description;
  requireAllowed(mayRaiseAction(actor, action) || (ownsAction(actor, action) && !redefines));
  requireAllowed(dueDate === action.dueDate || mayChangeDueDate(actor));
  if (action.status === 'verified') throw new Refusal('actionVerified');
  if (redefines) requireAwaitingEvidence(action);

  let next: A = {
    ...action,
    ownerId,
    dueDate,
    description,
    rootCause: rootCauseAfter(action, edit.rootCause),
  };
  if (ownerId !== action.ownerId) {
    next = withEvent(next, { kind: 'reassigned', from: action.ownerId, to: ownerId, reason }, occasion);
  }
  if (dueDate !== action.dueDate) {
    if (reason === null) refuseField('reason', 'required');
    next = withEvent(next, { kind: 'rescheduled', from: action.dueDate, to: dueDate, reason }, occasion);
  }
  return next;
}

export function submitEvidence<A extends CorrectiveAction>(
  action: A,
  input: Omit<Evidence, 'version'>,
  occasion: Occasion,
): A {
  requireAllowed(ownsAction(occasion.actor, action));
  requireAwaitingEvidence(action);
  const note = input.evidenceNote.trim();
  return {
    ...withEvent(action, { kind: 'submitted', note, photoIds: action.photoIds }, occasion),
    status: 'submitted',
    evidenceNote: note,
    rootCause: rootCauseAfter(action, input.rootCause),
    submittedById: occasion.actor.userId,
    submittedAt: occasion.at,
  };
}

function requireChecker(action: CorrectiveAction, { actor }: Occasion): void {
  if (givesEvidence(actor, action)) throw new Refusal('ownEvidence');
  requireAllowed(oversees(actor, action.departmentId));
}

export function verifyAction<A extends CorrectiveAction>(action: A, occasion: Occasion): A {
  requireChecker(action, occasion);
  if (action.status !== 'submitted') throw new Refusal('actionNotSubmitted');
  return {
    ...withEvent(action, { kind: 'verified' }, { ...occasion, at: occasion.now }),
    status: 'verified',
    verifiedById: occasion.actor.userId,
    verifiedAt: occasion.now,
  };
}

/** Begins a new round of evidence. The timeline keeps the old one. */
export function reopenAction<A extends CorrectiveAction>(action: A, reason: string, occasion: Occasion): A {
  requireChecker(action, occasion);
  if (action.status !== 'submitted' && action.status !== 'verified') throw new Refusal('actionNotSubmitted');
  return {
    ...withEvent(action, { kind: 'reopened', reason: reason.trim() }, occasion),
    ...NO_EVIDENCE,
    status: 'reopened',
    photoIds: [],
  };
}

/** An audit's action also needs its audit to be in progress. */
export function requireWithdrawable(action: CorrectiveAction): void {
  if (action.status !== 'open' || action.photoIds.length > 0) throw new Refusal('actionHasEvidence');
}
