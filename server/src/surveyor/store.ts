import type { Audit } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { actionsOfAudit } from '../actions/table';
import { itemsOf } from '../audits/tables';
import type { Db } from '../db/open';
import type { AuditRecord, Names } from './record';

export interface StoredPhoto {
  id: Id;
  storageKey: string;
  /** Of the bytes as they were uploaded. */
  sha256: string;
}

export async function recordOf(db: Db, audit: Audit): Promise<AuditRecord> {
  return { audit, items: await itemsOf(db, audit.id), actions: await actionsOfAudit(db, audit.id) };
}

/** The photos of an audit's items and actions, from every round of evidence. */
export function photosOf(db: Db, auditId: Id): Promise<StoredPhoto[]> {
  const items = db.selectFrom('auditItems').select('id').where('auditId', '=', auditId);
  const actions = db.selectFrom('correctiveActions').select('id').where('auditId', '=', auditId);
  const photos = db.selectFrom('attachments').select(['id', 'storageKey', 'sha256']);
  return photos.where('ownerId', 'in', items.unionAll(actions)).execute();
}

export async function namesIn(db: Db): Promise<Names> {
  const people = db.selectFrom('users').select(['id', 'displayName as name']);
  const rows = await people.unionAll(db.selectFrom('departments').select(['id', 'name'])).execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}
