import { closeAudit, mayRunAudits, type Audit } from '@hqms/domain/audits';
import { field } from '@hqms/domain/validation';
import { actionsOfAudit } from '../actions/table';
import { changeRoute } from '../records/resource';
import type { Write } from '../records/write';
import { fingerprintAtClosing } from '../surveyor/seal';
import { withQuestions } from './plans';
import { compareNow } from './previous';
import { audits } from './resource';
import { auditTable } from './tables';

export async function closeAndSeal(write: Write, audit: Audit): Promise<Audit> {
  write.notBefore(write.now);
  const closed = closeAudit(audit, await actionsOfAudit(write.db, audit.id), write);
  const previous = await compareNow(write.db, await withQuestions(write.db, audit));
  const fingerprint = await fingerprintAtClosing(write.db, closed, previous);
  return write.update(
    auditTable,
    audit,
    { ...closed, fingerprint },
    { action: 'close', logged: { previous } },
  );
}

export const closeRoute = changeRoute(audits, {
  verb: 'close',
  summary: 'Close an audit whose actions are all verified, and seal it. It never changes again.',
  body: field.versionOnly,
  allowed: mayRunAudits,
  apply: (write, audit) => closeAndSeal(write, audit),
});
