import {
  ACTION_STATUSES,
  actionFilterSchema,
  actionListing,
  AWAITING_EVIDENCE,
  DUE_SOON_DAYS,
  type ActionFilter,
  type CorrectiveAction,
} from '@hqms/domain/actions';
import { addDays } from '@hqms/domain/calendar';
import {
  allOf,
  anyOf,
  betweenDays,
  compare,
  equals,
  holds,
  isOneOf,
  NEVER,
  overseenBy,
} from '../records/conditions';
import type { List } from '../records/lists';
import { actionTable, withFindings } from './table';

const EXACT = ['status', 'ownerId', 'departmentId', 'auditId', 'sourceId', 'questionId'] as const;

const UNVERIFIED = isOneOf(
  'status',
  ACTION_STATUSES.filter((status) => status !== 'verified'),
);

export const actionList: List<CorrectiveAction, ActionFilter> = {
  table: actionTable,
  filter: actionFilterSchema,
  listing: actionListing,
  where: (filter, { actor, today }) => {
    const mine = compare('ownerId', '=', actor.userId);
    const byOthers = ['ownerId', 'submittedById'].map((column) => compare(column, '<>', actor.userId));
    return [
      anyOf(
        overseenBy(actor),
        mine,
        actor.role === 'engineer' ? compare('sourceType', '=', 'workOrder') : NEVER,
      ),
      ...EXACT.map((column) => equals(column, filter[column])),
      holds(filter.open, UNVERIFIED),
      holds(filter.overdue, allOf([UNVERIFIED, compare('dueDate', '<', today)])),
      holds(
        filter.dueSoon,
        allOf([UNVERIFIED, ...betweenDays('dueDate', today, addDays(today, DUE_SOON_DAYS))]),
      ),
      holds(filter.owed, allOf([mine, isOneOf('status', AWAITING_EVIDENCE)])),
      holds(filter.toVerify, allOf([equals('status', 'submitted'), overseenBy(actor), ...byOthers])),
    ];
  },
  expand: ({ db }, actions) => withFindings(db, actions),
};
