import type { Client } from '../../support';
import { after, at, by, ifOwn, listOf, on, withBody, type Cases, type Maker } from '../case';
import { ADMIN, MEMBERS, QUALITY, WARD_OVERSEERS, type Cast } from '../cast';
import { item } from './audits';
import { complaint } from './complaints';
import { order, ORDER_READERS } from './maintenance';
import { user } from './people';

const PATH = '/corrective-actions';
const EVIDENCE = { evidenceNote: 'Lock fitted' };
const REASON = { reason: 'A sign is not a lock' };

export const finding: Maker = async (h, owner) =>
  h.officer.patch(`/audit-items/${(await item(h, owner)).id}`, { version: 1, result: 'nonCompliant' });

const newActionOn = (sourceType: string, source: Maker) => async (h: Cast, owner: Client) => ({
  sourceType,
  sourceId: (await source(h, h.bystander)).id,
  ownerId: owner.id,
  description: 'Fit a lock',
  dueDate: h.today(),
});
const onFinding = newActionOn('auditItem', finding);
const onComplaint = newActionOn('complaint', complaint);
const onOrder = newActionOn('workOrder', order);

export const action: Maker = async (h, owner) => h.officer.post(PATH, await onFinding(h, owner));
const complaintAction: Maker = async (h, owner) => h.officer.post(PATH, await onComplaint(h, owner));
const orderAction: Maker = async (h, owner) => h.officer.post(PATH, await onOrder(h, owner));
const submitted = (make: Maker) => after(make, 'owner', PATH, 'submit', EVIDENCE);

const toStaff = (h: Cast) => ({ ownerId: h.staff.id, description: 'Fit two locks' });

const checked = (body = {}) => [
  by(WARD_OVERSEERS, on(submitted(action), body)),
  by(WARD_OVERSEERS, on(submitted(orderAction), body), 'on a work order'),
  ifOwn([], on(submitted(action), body)),
];

export const actionCases: Cases = {
  ...listOf(PATH, MEMBERS),
  'GET /corrective-actions/register.csv': by(MEMBERS),
  'GET /corrective-actions/:id': [
    by(WARD_OVERSEERS, at(action)),
    by(WARD_OVERSEERS, at(complaintAction), 'on a complaint'),
    // An engineer could not reassign these without reading them.
    by(ORDER_READERS, at(orderAction), 'on a work order'),
    ifOwn(MEMBERS, at(action)),
  ],
  'POST /corrective-actions': [
    by(WARD_OVERSEERS, withBody(onFinding)),
    by(WARD_OVERSEERS, withBody(onComplaint), 'on a complaint'),
    by(ORDER_READERS, withBody(onOrder), 'on a work order'),
  ],
  'PATCH /corrective-actions/:id': [
    by(WARD_OVERSEERS, on(action, toStaff)),
    by(ORDER_READERS, on(orderAction, toStaff), 'on a work order'),
    ifOwn(WARD_OVERSEERS, on(action, toStaff)),
    ifOwn(QUALITY, on(action, { dueDate: '2999-01-01', ...REASON }), 'moving their due date'),
    ifOwn(MEMBERS, on(action, { rootCause: 'No key' }), 'stating their root cause'),
  ],
  'POST /corrective-actions/:id/submit': [by([], on(action, EVIDENCE)), ifOwn(MEMBERS, on(action, EVIDENCE))],
  'POST /corrective-actions/:id/verify': checked(),
  'POST /corrective-actions/:id/reopen': checked(REASON),
  'DELETE /corrective-actions/:id': [by(WARD_OVERSEERS, at(action)), ifOwn(WARD_OVERSEERS, at(action))],

  'POST /users/:id/hand-over': by(ADMIN, async (h, owner) => {
    const { id } = await user(h, owner);
    await h.raiseAction((await finding(h, owner)).id, { ownerId: id });
    return { id, body: { ownerId: h.staff.id } };
  }),
};
