import { mayRunAudits } from '@hqms/domain/audits';
import { ACTION_WORK, auditWork } from '@hqms/domain/dashboard';
import { isOverseer } from '@hqms/domain/records';
import { useActionCount } from '../../../services/actions';
import { useAuditCount } from '../../../services/audits';
import { useViewpoint } from '../../../services/core';

/** How much waits for the user now. Audits planned for a later day are listed but not counted. */
export function useWorkCount(): number {
  const viewpoint = useViewpoint();
  const audits = auditWork(viewpoint);
  const forAuditors = { enabled: mayRunAudits(viewpoint.actor) };
  const counts = [
    useAuditCount(audits.unfinished, forAuditors),
    useAuditCount(audits.due, forAuditors),
    useAuditCount(audits.readyToClose, forAuditors),
    useActionCount(ACTION_WORK.owed),
    useActionCount(ACTION_WORK.toVerify, { enabled: isOverseer(viewpoint.actor) }),
  ];
  return counts.reduce((sum: number, count) => sum + (count ?? 0), 0);
}
