import { isOverseer, oversees, type Membership } from '../records';
import type { Acknowledgement, ControlledDocument } from './types';

/** A document, or one of its versions. */
type Controlled = Pick<ControlledDocument, 'departmentId' | 'status'>;

export const mayCreateDocuments = (actor: Membership): boolean => isOverseer(actor);

/** Edit, draft, approve and withdraw. */
export const mayMaintainDocument = (actor: Membership, record: Pick<Controlled, 'departmentId'>): boolean =>
  oversees(actor, record.departmentId);

export const mayReadDocument = (actor: Membership, record: Controlled): boolean =>
  record.status === 'approved' || mayMaintainDocument(actor, record);

/** Managers too, for any document, since it is they who remind their staff. */
export const mayListReaders = (actor: Membership): boolean => isOverseer(actor);

export const mayReadAcknowledgement = (actor: Membership, { userId }: Acknowledgement): boolean =>
  userId === actor.userId || mayListReaders(actor);
