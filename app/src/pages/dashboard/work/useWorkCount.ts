import { mayRunAudits } from '@hqms/domain/audits';
import { ACTION_WORK, assignedWork, auditWork } from '@hqms/domain/dashboard';
import { mayMaintain } from '@hqms/domain/maintenance';
import { isOverseer } from '@hqms/domain/records';
import { useActionCount } from '../../../services/actions';
import { useAuditCount } from '../../../services/audits';
import { complaintResource } from '../../../services/complaints';
import { useCount, useViewpoint } from '../../../services/core';
import { orderResource } from '../../../services/maintenance';

/** How much waits for the user now. Audits planned for a later day are listed but not counted. */
export function useWorkCount(): number {
  const viewpoint = useViewpoint();
  const { actor } = viewpoint;
  const audits = auditWork(viewpoint);
  const forAuditors = { enabled: mayRunAudits(actor) };
  const counts = [
    useAuditCount(audits.unfinished, forAuditors),
    useAuditCount(audits.due, forAuditors),
    useAuditCount(audits.readyToClose, forAuditors),
    useActionCount(ACTION_WORK.owed),
    useActionCount(ACTION_WORK.toVerify, { enabled: isOverseer(actor) }),
    useCount(complaintResource, assignedWork(actor), { enabled: isOverseer(actor) }),
    useCount(orderResource, assignedWork(actor), { enabled: mayMaintain(actor) }),
  ];
  return counts.reduce((sum: number, count) => sum + (count ?? 0), 0);
}
