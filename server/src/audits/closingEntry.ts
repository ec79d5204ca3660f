import type { PreviousAudit } from '@hqms/domain/audits';
import type { Diff } from '@hqms/domain/history';
import type { Id } from '@hqms/domain/records';
import type { Db } from '../db/open';
import { prepared } from '../db/prepared';

/** What a report prints of earlier audits. */
export type Comparison = Omit<PreviousAudit, 'unfixed'>;

export interface ClosingEntry {
  fingerprint?: string;
  /** Null when there was no earlier audit. Absent from a seal of the first form. */
  previous?: Comparison | null;
}

const selectClosing = prepared((db, auditId: Id) =>
  db
    .selectFrom('auditLogs')
    .select('diff')
    .where('entityId', '=', auditId)
    .where('action', '=', 'close')
    .orderBy('seq'),
);

/** What the log took down when the audit was closed. Empty until then. */
export async function closingEntryOf(db: Db, auditId: Id): Promise<ClosingEntry> {
  const [entry] = (await selectClosing(db, auditId)).rows;
  return (entry && (JSON.parse(entry.diff) as Diff).new) ?? {};
}
