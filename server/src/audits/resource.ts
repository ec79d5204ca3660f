import { sectionScores, type Audit, type AuditDetail } from '@hqms/domain/audits';
import { actionDetail, actionsOfAudit } from '../actions/table';
import type { Db } from '../db/open';
import type { Resource } from '../records/resource';
import { withQuestions } from './plans';
import { previousOf } from './previous';
import { auditTable, itemsOf } from './tables';

async function auditDetail(db: Db, audit: Audit): Promise<AuditDetail> {
  const planned = await withQuestions(db, audit);
  const items = audit.startedAt ? await itemsOf(db, audit.id) : [];
  const actions = audit.actionCount > 0 ? await actionsOfAudit(db, audit.id) : [];
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return {
    ...planned,
    items,
    actions: actions.map((action) =>
      actionDetail(action, itemsById.get(action.sourceId), audit.status === 'closed'),
    ),
    sections: sectionScores(items),
    previous: await previousOf(db, planned),
  };
}

export const audits: Resource<Audit> = {
  table: auditTable,
  detail: ({ db }, audit) => auditDetail(db, audit),
};
