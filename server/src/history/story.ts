import type { Entity } from '@hqms/domain/entities';
import type { HistoryPage, LogEntry } from '@hqms/domain/history';
import { groupBy, type Id } from '@hqms/domain/records';
import type { Db } from '../db/open';
import { anyOf, compare } from '../records/conditions';
import type { Reading } from '../records/context';
import type { Paging } from '../records/lists';
import { anyTable } from '../records/table';
import { logPage } from './log';

/** Where each kind of record keeps what people call it. */
const SUBJECTS: Partial<Record<Entity, [table: string, field: string]>> = {
  organisation: ['organisations', 'name'],
  department: ['departments', 'name'],
  user: ['users', 'displayName'],
  standard: ['standards', 'title'],
  checklist: ['checklists', 'title'],
  audit: ['audits', 'title'],
  auditItem: ['auditItems', 'question'],
  correctiveAction: ['correctiveActions', 'description'],
  document: ['documents', 'title'],
  documentVersion: ['documentVersions', 'number'],
  trainingProgram: ['trainingPrograms', 'title'],
  complaint: ['complaints', 'reference'],
  equipment: ['equipment', 'name'],
  maintenanceSchedule: ['maintenanceSchedules', 'task'],
  workOrder: ['workOrders', 'description'],
};

/** By id. A record that has been removed goes by what the log says of it. */
async function subjectsOf(db: Db, entries: LogEntry[]): Promise<Map<Id, string>> {
  const subjects = new Map<Id, string>();
  for (const [entity, own] of groupBy(entries, (entry) => entry.entity)) {
    const [table, field] = SUBJECTS[entity] ?? [];
    if (!table || !field) continue;
    for (const { entityId, diff } of own) {
      const logged = (diff.new ?? diff.old)?.[field];
      if (typeof logged === 'string' && !subjects.has(entityId)) subjects.set(entityId, logged);
    }
    const ids = [...new Set(own.map((entry) => entry.entityId))];
    const rows = await anyTable(db).selectFrom(table).select(['id', field]).where('id', 'in', ids).execute();
    for (const row of rows) subjects.set(row.id as Id, `${row[field] as string | number}`);
  }
  return subjects;
}

/** What the reader may see of the changes to a record and to its parts, each with the name of what it changed. */
export async function historyOf(reading: Reading, id: Id, paging: Paging): Promise<HistoryPage> {
  const page = await logPage(
    reading,
    paging,
    anyOf(compare('rootId', '=', id), compare('entityId', '=', id)),
  );
  const own = await logPage(reading, { entityId: id, limit: 1 });
  const subjects = await subjectsOf(reading.db, [...own.items, ...page.items]);
  return {
    ...page,
    subject: subjects.get(id) ?? null,
    items: page.items.map((entry) => ({ ...entry, subject: subjects.get(entry.entityId) ?? null })),
  };
}
