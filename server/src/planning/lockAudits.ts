import type { Audit } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { auditTable } from '../audits/tables';
import type { Write } from '../records/write';

/**
 * Locks in the order of ids, so that two bulk changes never wait for each other. An audit may have
 * changed since its id was read, so the caller checks what comes back.
 */
export async function lockAudits(write: Write, ids: readonly Id[]): Promise<Audit[]> {
  const audits: Audit[] = [];
  for (const id of [...new Set(ids)].sort()) audits.push(await write.lock(auditTable, id));
  return audits;
}
