import { isWanted, type Listing } from '../records';
import { mayCheckAction, mayReadAction, ownsAction } from './access';
import type { ActionFilter } from './schemas';
import { awaitsEvidence, isDueSoon, isOverdue } from './states';
import type { CorrectiveAction } from './types';

export const actionListing: Listing<CorrectiveAction, ActionFilter> = {
  matches: (action, filter, { actor, today }) =>
    mayReadAction(actor, action) &&
    isWanted(filter.status, action.status) &&
    isWanted(filter.ownerId, action.ownerId) &&
    isWanted(filter.departmentId, action.departmentId) &&
    isWanted(filter.auditId, action.auditId) &&
    isWanted(filter.sourceId, action.sourceId) &&
    isWanted(filter.questionId, action.questionId) &&
    isWanted(filter.open, action.status !== 'verified') &&
    isWanted(filter.overdue, isOverdue(action, today)) &&
    (filter.dueSoon === undefined || filter.dueSoon === isDueSoon(action, today)) &&
    isWanted(filter.owed, ownsAction(actor, action) && awaitsEvidence(action)) &&
    isWanted(filter.toVerify, action.status === 'submitted' && mayCheckAction(actor, action)),
  order: (filter) => ({ field: 'dueDate', descending: filter.status === 'verified' }),
  searchable: (action) => [action.description, action.sourceLabel],
};
