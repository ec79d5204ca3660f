import type { Audit } from '@hqms/domain/audits';
import type { Seal } from '@hqms/domain/history';
import type { Id } from '@hqms/domain/records';
import { readFile } from 'node:fs/promises';
import { closingEntryOf, type Comparison } from '../audits/closingEntry';
import type { Db } from '../db/open';
import { sha256 } from '../files/digest';
import type { JobContext } from '../records/jobs';
import { withComparison } from './comparisonSeal';
import type { AuditRecord } from './record';
import { fingerprintOf, type PhotoDigests } from './sealForm';
import { photosOf, recordOf } from './store';

/** Uses the digests taken at upload: closing reads no files, and cannot bless a photo swapped since. */
export async function fingerprintAtClosing(
  db: Db,
  closed: Audit,
  previous: Comparison | null,
): Promise<string> {
  const photos = await photosOf(db, closed.id);
  const digests = new Map(photos.map((photo) => [photo.id, photo.sha256]));
  return withComparison(fingerprintOf(await recordOf(db, closed), digests), previous);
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

export async function sealOf(db: Db, record: AuditRecord, digests: PhotoDigests): Promise<Seal> {
  const { audit } = record;
  // The log cannot be edited, so its copy outranks the one on the audit.
  const { fingerprint: recorded = audit.fingerprint, previous } = await closingEntryOf(db, audit.id);
  if (recorded === null && audit.status !== 'closed') return { fingerprint: null, recorded, intact: null };
  const own = fingerprintOf(record, digests);
  const fingerprint = previous === undefined ? own : withComparison(own, previous);
  return { fingerprint, recorded, intact: fingerprint === recorded && fingerprint === audit.fingerprint };
}
