import type { CorrectiveAction } from '@hqms/domain/actions';
import type { AuditItem } from '@hqms/domain/audits';
import { localDay } from '@hqms/domain/calendar';
import type { Id } from '@hqms/domain/records';
import { toCsv, type CsvCell } from '../files/csv';
import { findingsOf, type AuditRecord, type Names } from './record';
import type { Words } from './words';

type Column = [heading: string, cell: (item: AuditItem, action?: CorrectiveAction) => CsvCell | undefined];

/** A row for each action. A finding that has none yet still gets its row. */
export function findingsCsv(record: AuditRecord, names: Names, timeZone: string, words: Words): string {
  const { audit } = record;
  const nameOf = (id: Id | null | undefined): string | undefined => names.get(id ?? '');
  const columns: Column[] = [
    [words.audit, () => audit.title],
    [words.department, () => nameOf(audit.departmentId)],
    [words.standard, () => audit.standardCode],
    [words.completed, () => audit.completedAt && localDay(audit.completedAt, timeZone)],
    [words.item, (item) => item.position + 1],
    [words.section, (item) => item.section],
    [words.clause, (item) => item.clauseRef],
    [words.clauseText, (item) => item.clauseText],
    [words.question, (item) => item.question],
    [words.grade, (item) => words.grades[item.grade]],
    [words.note, (item) => item.note],
    [words.photos, (item) => item.photoIds.length],
    [words.action, (_, action) => action?.description],
    [words.owner, (_, action) => nameOf(action?.ownerId)],
    [words.due, (_, action) => action?.dueDate],
    [words.status, (_, action) => action && words.actionStatuses[action.status]],
    [words.rootCause, (_, action) => action?.rootCause],
    [words.evidence, (_, action) => action?.evidenceNote],
    [words.verifiedBy, (_, action) => nameOf(action?.verifiedById)],
    [words.verifiedOn, (_, action) => action?.verifiedAt && localDay(action.verifiedAt, timeZone)],
  ];
  const rows = findingsOf(record).flatMap(({ item, actions }) =>
    (actions.length > 0 ? actions : [undefined]).map((action) =>
      columns.map(([, cell]) => cell(item, action) ?? null),
    ),
  );
  return toCsv([columns.map(([heading]) => heading), ...rows]);
}
