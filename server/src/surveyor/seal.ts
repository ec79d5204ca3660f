import type { Audit } from '@hqms/domain/audits';
import type { Diff, Seal } from '@hqms/domain/history';
import type { Id } from '@hqms/domain/records';
import { readFile } from 'node:fs/promises';
import type { Db } from '../db/open';
import { sha256 } from '../files/digest';
import type { JobContext } from '../records/jobs';
import type { AuditRecord } from './record';
import { fingerprintOf, type PhotoDigests } from './sealForm';
import { photosOf, recordOf } from './store';

/** Uses the digests taken at upload: closing reads no files, and cannot bless a photo swapped since. */
export async function fingerprintAtClosing(db: Db, closed: Audit): Promise<string> {
  const photos = await photosOf(db, closed.id);
  return fingerprintOf(await recordOf(db, closed), new Map(photos.map((photo) => [photo.id, photo.sha256])));
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** Node has four threads for files and images, and other requests need one of them. */
const PHOTOS_AT_ONCE = 3;

/** Reads an audit's photos from disk. `use` sees the very bytes that are digested. */
export async function digestPhotos(
  { db, photos }: JobContext,
  auditId: Id,
  use?: (id: Id, bytes: Buffer) => Promise<void>,
): Promise<PhotoDigests> {
  const digests = new Map<Id, string>();
  const waiting = (await photosOf(db, auditId)).values();
  async function lane(): Promise<void> {
    for (const { id, storageKey } of waiting) {
      const bytes = await readFile(photos.pathOf(storageKey)).catch(unlessMissing);
      if (!bytes) continue;
      digests.set(id, sha256(bytes));
      await use?.(id, bytes);
    }
  }
  await Promise.all(Array.from({ length: PHOTOS_AT_ONCE }, lane));
  return digests;
}

/** The log cannot be edited, so its copy outranks the one on the audit. */
async function recordedFingerprint(db: Db, audit: Audit): Promise<string | null> {
  const entries = db.selectFrom('auditLogs').select('diff').where('entityId', '=', audit.id);
  const closing = await entries.where('action', '=', 'close').orderBy('seq').executeTakeFirst();
  const logged = closing && (JSON.parse(closing.diff) as Diff).new?.fingerprint;
  return typeof logged === 'string' ? logged : audit.fingerprint;
}

export async function sealOf(db: Db, record: AuditRecord, digests: PhotoDigests): Promise<Seal> {
  const { audit } = record;
  const recorded = await recordedFingerprint(db, audit);
  if (recorded === null && audit.status !== 'closed') return { fingerprint: null, recorded, intact: null };
  const fingerprint = fingerprintOf(record, digests);
  return { fingerprint, recorded, intact: fingerprint === recorded && fingerprint === audit.fingerprint };
}
