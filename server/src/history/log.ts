import { redact } from '@hqms/domain/entities';
import { refuseField } from '@hqms/domain/errors';
import {
  logFilterSchema,
  MAINTENANCE_ENTITIES,
  mayListHistory,
  type Diff,
  type LogEntry,
  type LogFilter,
} from '@hqms/domain/history';
import { LIMITS, type Page } from '@hqms/domain/records';
import { allOf, compare, equals, isOneOf, overseenBy, type Condition } from '../records/conditions';
import type { Reading } from '../records/context';
import { PAGE_FIELDS, type Paging } from '../records/lists';
import { rowsThatFit } from '../records/pageSize';
import { readRoute } from '../records/route';

const EXACT = ['entity', 'entityId', 'rootId', 'userId'] as const;

/** The entries that this reader may see, newest first, without the fields that they may not. */
export async function logPage(
  { db, actor }: Reading,
  filter: LogFilter & Paging,
  only?: Condition,
): Promise<Page<LogEntry>> {
  const { limit: wanted = LIMITS.pageDefault, cursor } = filter;
  if (cursor && !/^\d{1,15}$/.test(cursor)) refuseField('cursor', 'wrongType');
  const where = allOf([
    actor.role === 'engineer' ? isOneOf('entity', MAINTENANCE_ENTITIES) : overseenBy(actor),
    ...EXACT.map((column) => equals(column, filter[column])),
    only,
    cursor ? compare('seq', '<', Number(cursor)) : undefined,
  ]);
  const ordered = db.selectFrom('auditLogs').where(where).orderBy('seq', 'desc');
  const limit = await rowsThatFit(ordered, 'diff', wanted);
  const rows = await ordered
    .selectAll()
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit).map(({ seq, ...entry }): LogEntry => {
    const sides = Object.entries(JSON.parse(entry.diff) as Required<Diff>);
    return {
      ...entry,
      diff: Object.fromEntries(sides.map(([side, values]) => [side, redact(actor, entry.entity, values)])),
    };
  });
  return { items, nextCursor: rows.length > limit ? String(rows[limit - 1]?.seq) : null };
}

export const logRoute = readRoute({
  path: '/audit-logs',
  summary: 'The log of changes, newest first.',
  allowed: mayListHistory,
  query: logFilterSchema.shape(PAGE_FIELDS),
  read: (reading, { query }) => logPage(reading, query),
});
