import { Kysely, sql } from 'kysely';
import { inBatches, isPostgres } from '../../db/engines';
import { STEPS_TABLE, takeSteps } from '../../db/migrate';
import type { Db } from '../../db/open';
import type { Schema } from '../../db/schema';
import { sqliteDialect } from '../../db/sqlite';
import { anyTable, type AnyRow } from '../../records/table';
import { damaged } from './reader';

const ROWS_AT_ONCE = 200;

/**
 * The tables that `steps` make, in the order of their making. A scratch database is asked, so that no new
 * table is missed and no other program's table is taken.
 */
export async function tablesAfter(steps: string[]): Promise<string[]> {
  const scratch = new Kysely<Schema>({ dialect: sqliteDialect(':memory:') });
  await scratch.transaction().execute((db) => takeSteps(db, steps));
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master
    where type = 'table' and name not like 'sqlite%' and name <> ${STEPS_TABLE} order by rowid`.execute(
    scratch,
  );
  await scratch.destroy();
  return rows.map(({ name }) => name);
}

export async function countRows(db: Db, table: string): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*) as count from ${sql.id(table)}`.execute(db);
  return rows[0]?.count ?? 0;
}

/** Lets `read` see the database as it is at one moment, without holding up any writer. */
export function inSnapshot<T>(db: Db, read: (snapshot: Db) => Promise<T>): Promise<T> {
  if (isPostgres(db))
    return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
  // The server's own transactions on SQLite take the write lock.
  return db.connection().execute(async (connection) => {
    await sql`begin deferred`.execute(connection);
    return read(connection).finally(() => sql`rollback`.execute(connection));
  });
}

export async function* rowsOf(snapshot: Db, table: string): AsyncGenerator<AnyRow> {
  const everything = anyTable(snapshot).selectFrom(table).selectAll();
  if (!isPostgres(snapshot)) {
    yield* everything.stream();
    return;
  }
  const cursor = sql.id(table);
  await sql`declare ${cursor} no scroll cursor for ${everything}`.execute(snapshot);
  for (;;) {
    const { rows } = await sql<AnyRow>`fetch ${sql.lit(ROWS_AT_ONCE)} from ${cursor}`.execute(snapshot);
    if (rows.length === 0) return;
    yield* rows;
  }
}

/** Removes the empty tables that a server leaves when it is started and never set up. */
export async function dropTables(transaction: Db, tables: string[]): Promise<void> {
  if (!isPostgres(transaction)) {
    for (const table of tables.toReversed()) await sql`drop table ${sql.id(table)}`.execute(transaction);
    return;
  }
  const { rows: functions } = await sql<{ name: string }>`
    select distinct tgfoid::regprocedure::text as name from pg_trigger
    where not tgisinternal and tgrelid in (select quote_ident(unnest(${tables}::text[]))::regclass)`.execute(
    transaction,
  );
  await sql`drop table ${sql.join(tables.map((table) => sql.id(table)))}`.execute(transaction);
  for (const { name } of functions) await sql`drop function ${sql.raw(name)}`.execute(transaction);
}

export async function startFilling(transaction: Db): Promise<void> {
  const statements = isPostgres(transaction)
    ? ['set constraints all deferred']
    : ['pragma defer_foreign_keys = on', 'pragma cache_size = -32768'];
  for (const statement of statements) await sql.raw(statement).execute(transaction);
}

/** Each line is one row, as a JSON object. */
export async function insertLines(transaction: Db, table: string, lines: string[]): Promise<void> {
  if (isPostgres(transaction)) {
    const name = sql.id(table);
    const rows = sql`json_populate_recordset(null::${name}, ${`[${lines.join()}]`})`;
    await sql`insert into ${name} select * from ${rows}`.execute(transaction);
    return;
  }
  for (const batch of inBatches(lines, 50)) {
    const rows = batch.map((line) => JSON.parse(line) as AnyRow);
    await anyTable(transaction).insertInto(table).values(rows).execute();
  }
}

/** Checks the links now, before any photo is written, and tells PostgreSQL where its counters stand. */
export async function finishFilling(transaction: Db, tables: string[]): Promise<void> {
  if (!isPostgres(transaction)) {
    const { rows } = await sql`select 1 from pragma_foreign_key_check limit 1`.execute(transaction);
    if (rows.length > 0) throw damaged('a record links to one that is not there');
    return;
  }
  await sql`analyze ${sql.join(tables.map((table) => sql.id(table)))}`.execute(transaction);
  await sql`set constraints all immediate`.execute(transaction);
  const { rows } = await sql<{ table: string; column: string }>`
    select table_name as "table", column_name as "column" from information_schema.columns
    where table_schema = current_schema() and table_name = any(${tables}) and column_default like 'nextval%'`.execute(
    transaction,
  );
  for (const { table, column } of rows) {
    await sql`
      select setval(pg_get_serial_sequence(quote_ident(${table}), ${column}), max(${sql.id(column)}))
      from ${sql.id(table)}`.execute(transaction);
  }
}

export async function photoKeys(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('attachments').select('storageKey').execute();
  return [...new Set(rows.map(({ storageKey }) => storageKey))];
}
