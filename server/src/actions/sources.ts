import { mayRaiseAction, type ActionSource, type SourceType } from '@hqms/domain/actions';
import { findingAsSource } from '@hqms/domain/audits';
import { requireAllowed } from '@hqms/domain/errors';
import type { Id } from '@hqms/domain/records';
import { auditTable, itemTable } from '../audits/tables';
import { complaintSource } from '../complaints/source';
import { orderSource } from '../maintenance/links';
import type { Write } from '../records/write';

/** Locks the source, and refuses unless this user may raise an action on it now. */
type SourceFinder = (write: Write, sourceId: Id) => Promise<ActionSource>;

const SOURCES: Record<SourceType, SourceFinder> = {
  auditItem: async (write, id) => {
    const item = await write.lockNamed(itemTable, id, 'sourceId');
    requireAllowed(mayRaiseAction(write.actor, { sourceType: 'auditItem', departmentId: item.departmentId }));
    write.notBefore(item.changedAt);
    return findingAsSource(item, await write.lock(auditTable, item.auditId));
  },
  complaint: complaintSource,
  workOrder: orderSource,
};

export function findSource(write: Write, sourceType: SourceType, sourceId: Id): Promise<ActionSource> {
  return SOURCES[sourceType](write, sourceId);
}
