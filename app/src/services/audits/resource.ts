import { auditListing, itemListing, tallyOf } from '@hqms/domain/audits';
import type {
  Audit,
  AuditFilter,
  AuditItem,
  AuditQuestion,
  ItemFilter,
  PreviousAudit,
} from '@hqms/domain/audits';
import type { CorrectiveAction } from '@hqms/domain/actions';
import { withChanges, type Id, type Listing } from '@hqms/domain/records';
import type { DetailStamp, Workspace } from '../../sync';
import { defineResource } from '../core/resource';

/** An audit on the device: a list's row, and more once it has been read alone. */
export interface HeldAudit extends Audit {
  questions?: AuditQuestion[];
  previous?: PreviousAudit | null;
  detail?: DetailStamp;
}

export type WholeAudit = HeldAudit & { questions: AuditQuestion[] };

export const auditResource = defineResource('audit', auditListing as Listing<HeldAudit, AuditFilter>);
export const itemResource = defineResource<AuditItem, ItemFilter>('auditItem', itemListing);

export const isDetailCurrent = ({ detail, version, updatedAt }: HeldAudit): boolean =>
  detail?.version === version && detail.updatedAt === updatedAt;

export const itemsOf = ({ records }: Workspace, auditId: Id): AuditItem[] =>
  [...records.children<AuditItem>('auditItem', auditId)].sort((a, b) => a.position - b.position);

/** For an audit, or for one of its items. */
export const actionsOf = ({ records }: Workspace, id: Id): readonly CorrectiveAction[] =>
  records.children<CorrectiveAction>('correctiveAction', id);

/** The audit with the tally and counts of the items and actions on the device, waiting changes included. */
export function withProgress<A extends HeldAudit>(workspace: Workspace, audit: A): A {
  const items = workspace.records.children<AuditItem>('auditItem', audit.id);
  if (items.length === 0) return audit;
  const actions = actionsOf(workspace, audit.id);
  const progress = {
    // Completing fixed the tally, whatever refused answer may still be laid over an item.
    tally: audit.completedAt ? audit.tally : tallyOf(items),
    actionCount: actions.length,
    verifiedCount: actions.filter((action) => action.status === 'verified').length,
  };
  return withChanges<Audit>(audit, progress) as A;
}
