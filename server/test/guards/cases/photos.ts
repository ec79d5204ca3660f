import type { Client } from '../../support';
import { at, attach, by, ifOwn, SMALL_PHOTO, type Case, type Cases, type Maker } from '../case';
import { MAINTAINERS, MEMBERS, QUALITY, WARD_OVERSEERS, type Cast } from '../cast';
import { action, finding } from './actions';
import { item } from './audits';
import { approved, draft } from './documents';
import { order, ORDER_READERS } from './maintenance';

const uploadTo =
  (ownerType: string, make: Maker): Case['prepare'] =>
  async (h, owner) => ({ body: { ownerType, ownerId: (await make(h, owner)).id }, file: SMALL_PHOTO });

const photoOf =
  (ownerType: string, make: Maker, taker?: (h: Cast) => Client): Maker =>
  async (h, owner) =>
    attach(taker?.(h) ?? owner, ownerType, (await make(h, owner)).id);

const findingWithAction: Maker = async (h, owner) => {
  const made = await finding(h, owner);
  await h.raiseAction(made.id, { ownerId: owner.id });
  return made;
};

const itemPhoto = photoOf('auditItem', findingWithAction, (h) => h.officer);
const evidence = photoOf('correctiveAction', action);
const orderPhoto = photoOf('workOrder', order);
const pageOf =
  (make: Maker): Maker =>
  async (h, owner) =>
    h.officer.get(`/attachments/${(await make(h, owner)).fileIds[0]}`);

const READS = [
  by(WARD_OVERSEERS, at(itemPhoto), 'of a finding'),
  ifOwn(MEMBERS, at(itemPhoto), 'of their action’s finding'),
  by(WARD_OVERSEERS, at(evidence), 'of evidence'),
  ifOwn(MEMBERS, at(evidence), 'of their evidence'),
  by(ORDER_READERS, at(orderPhoto), 'of a work order'),
  ifOwn(MEMBERS, at(orderPhoto), 'of their request'),
  by(WARD_OVERSEERS, at(pageOf(draft)), 'of a draft'),
  by(MEMBERS, at(pageOf(approved)), 'of an approved version'),
];

export const photoCases: Cases = {
  'POST /attachments': [
    by(QUALITY, uploadTo('auditItem', item), 'to an item'),
    by([], uploadTo('correctiveAction', action), 'to an action'),
    ifOwn(MEMBERS, uploadTo('correctiveAction', action), 'to their action'),
    by(MAINTAINERS, uploadTo('workOrder', order), 'to a work order'),
    ifOwn(MEMBERS, uploadTo('workOrder', order), 'to their request'),
    by(WARD_OVERSEERS, uploadTo('documentVersion', draft), 'to a draft'),
  ],
  'GET /attachments/:id': READS,
  'GET /attachments/:id/content': READS,
  'DELETE /attachments/:id': [
    ifOwn(QUALITY, at(itemPhoto), 'of their action’s finding'),
    by([], at(evidence), 'of evidence'),
    ifOwn(MEMBERS, at(evidence), 'of their evidence'),
    by(MAINTAINERS, at(orderPhoto), 'of a work order'),
    ifOwn(MEMBERS, at(orderPhoto), 'of their request'),
    by(WARD_OVERSEERS, at(pageOf(draft)), 'of a draft'),
  ],
};
