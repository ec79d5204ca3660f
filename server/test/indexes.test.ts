import { Kysely, sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { migrate } from '../src/db/migrate';
import type { Schema } from '../src/db/schema';
import { sqliteDialect } from '../src/db/sqlite';

const db = new Kysely<Schema>({ dialect: sqliteDialect(':memory:') });
beforeAll(() => migrate(db));
afterAll(() => db.destroy());

test.each([
  [`audits where departmentId = 'd' and status in ('a', 'b') order by scheduledDate, id`, 'status=?'],
  [`audits where leadAuditorId = 'u' and status in ('a', 'b') order by scheduledDate, id`, 'status=?'],
  [`audits where checklistId = 'c' order by scheduledDate, id`, 'checklistId=?'],
  [`correctiveActions where ownerId = 'u' and status in ('a', 'b') order by dueDate, id`, 'status=?'],
  [`correctiveActions where ownerId = 'u' and auditId = 'a' order by dueDate, id`, 'auditId=?'],
  [`auditItems where auditId = 'a' order by position, id`, 'auditId=?'],
  [`auditLogs where entity = 'audit' and entityId = 'a' order by seq desc`, 'entityId=?'],
])('SQLite narrows %s by %s', async (query, narrowing) => {
  const { rows } = await sql<{
    detail: string;
  }>`explain query plan select * from ${sql.raw(query)} limit 51`.execute(db);
  expect(rows[0]?.detail).toContain(narrowing);
});
