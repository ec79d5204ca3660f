import {
  actionListing,
  mayReadAction,
  type ActionDetail,
  type CorrectiveAction,
  type Finding,
} from '@hqms/domain/actions';
import type { AuditItem } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { auditTable, itemTable } from '../audits/tables';
import type { Db } from '../db/open';
import { allOf, compare } from '../records/conditions';
import { findRecords, plain, recordsNaming, selectRecords, type Table } from '../records/table';

export const actionTable: Table<CorrectiveAction> = {
  entity: 'correctiveAction',
  name: 'correctiveActions',
  columns: {
    ...plain('sourceType', 'sourceId', 'sourceLabel', 'departmentId', 'auditId', 'questionId', 'ownerId'),
    ...plain('description', 'rootCause', 'dueDate', 'status', 'evidenceNote'),
    ...plain('submittedById', 'submittedAt', 'verifiedById', 'verifiedAt'),
    photoIds: 'json',
    timeline: 'json',
  },
  mayRead: mayReadAction,
  searchable: actionListing.searchable,
  parent: { table: auditTable, key: 'auditId' },
};

export const actionsOfAudit = (db: Db, auditId: Id): Promise<CorrectiveAction[]> =>
  recordsNaming(db, actionTable, 'auditId', auditId);

/** Devices choose ids, so an id alone does not say what kind of record it names. */
export const actionsOfSource = (
  db: Db,
  sourceType: CorrectiveAction['sourceType'],
  sourceId: Id,
): Promise<CorrectiveAction[]> =>
  selectRecords(
    db,
    actionTable,
    allOf([compare('sourceId', '=', sourceId), compare('sourceType', '=', sourceType)]),
  );

function findingOf({ question, section, clauseRef, clauseText, grade, note, photoIds }: AuditItem): Finding {
  return { question, section, clauseRef, clauseText, grade, note, photoIds };
}

export function actionDetail(
  action: CorrectiveAction,
  item: AuditItem | undefined,
  auditClosed: boolean,
): ActionDetail {
  return { ...action, finding: item ? findingOf(item) : null, auditClosed };
}

export async function withFindings(db: Db, actions: CorrectiveAction[]): Promise<ActionDetail[]> {
  const fromAudits = actions.filter((action) => action.sourceType === 'auditItem');
  const items = await findRecords(
    db,
    itemTable,
    fromAudits.map((action) => action.sourceId),
  );
  // An audit with an unverified action cannot be closed.
  const verified = fromAudits.filter((action) => action.status === 'verified');
  const audits = await findRecords(
    db,
    auditTable,
    verified.flatMap((action) => action.auditId ?? []),
  );
  return actions.map((action) =>
    action.auditId === null
      ? actionDetail(action, undefined, false)
      : actionDetail(action, items.get(action.sourceId), audits.get(action.auditId)?.status === 'closed'),
  );
}
