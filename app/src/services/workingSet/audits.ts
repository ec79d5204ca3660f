import { mayListAudits } from '@hqms/domain/audits';
import { addDays } from '@hqms/domain/calendar';
import { actionResource } from '../actions/resource';
import { auditResource, isDetailCurrent } from '../audits/resource';
import { prefetchAll } from '../core/lists';
import type { Prefetch } from './prefetch';

const DAYS_AHEAD = 30;

const openAudits: Prefetch = async (workspace) => {
  const { actor, today } = workspace.viewpoint();
  if (!mayListAudits(actor)) return;
  const due = await prefetchAll(workspace, auditResource, { open: true, to: addDays(today, DAYS_AHEAD) });
  const begun = await prefetchAll(workspace, auditResource, { status: 'inProgress' });
  // The user's own rounds come first, in case the connection does not last.
  const audits = [...new Map([...begun, ...due].map((audit) => [audit.id, audit])).values()].sort(
    (a, b) => Number(b.leadAuditorId === actor.userId) - Number(a.leadAuditorId === actor.userId),
  );
  for (const audit of audits) if (!isDetailCurrent(audit)) await workspace.reads.recheck('audit', audit.id);
};

const openActions: Prefetch = (workspace) => prefetchAll(workspace, actionResource, { open: true });

export const auditsSet: Prefetch[] = [openAudits, openActions];
