import type { Id } from '@hqms/domain/records';
import type { Compilable, Kysely, SelectQueryBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import { inBatches, locking } from '../db/engines';
import type { Db } from '../db/open';
import { prepared, type Prepared } from '../db/prepared';

export type AnyRow = Record<string, unknown>;

type AnySchema = Record<string, AnyRow>;

/** The database as code that serves every table sees it. */
export const anyTable = (db: Db): Kysely<AnySchema> => db as unknown as Kysely<AnySchema>;

const statements = new LRUCache<string, Prepared<unknown[], unknown>>({ max: 1_000 });

/** `shape` must name everything but `values` that the query's text depends on. */
async function run(
  db: Db,
  shape: string,
  values: unknown[],
  build: (db: Db, ...values: unknown[]) => Compilable,
): Promise<AnyRow[]> {
  let statement = statements.get(shape);
  if (!statement) statements.set(shape, (statement = prepared(build)));
  return (await statement(db, ...values)).rows as AnyRow[];
}

const selecting = (
  db: Db,
  table: string,
  column: string,
  value: unknown,
): SelectQueryBuilder<AnySchema, string, AnyRow> =>
  anyTable(db).selectFrom(table).selectAll().where(column, '=', value);

export function selectRows(db: Db, table: string, column: string, id: Id, orderBy = 'id'): Promise<AnyRow[]> {
  return run(db, `select ${table} ${column} ${orderBy}`, [id], (db, id) =>
    selecting(db, table, column, id).orderBy(orderBy),
  );
}

/** Holds the row with this id or, given `child`, the one that the child with this id names in `key`. */
export function lockRows(
  db: Db,
  table: string,
  id: Id,
  child?: { table: string; key: string },
): Promise<AnyRow[]> {
  return run(db, `lock ${table} ${child?.table} ${child?.key}`, [id], (db, id) => {
    const wanted = child ? anyTable(db).selectFrom(child.table).select(child.key).where('id', '=', id) : id;
    return locking(db, selecting(db, table, 'id', wanted));
  });
}

const givenColumns = (row: AnyRow): string[] => Object.keys(row).filter((name) => row[name] !== undefined);

const rowOf = (columns: string[], values: unknown[]): AnyRow =>
  Object.fromEntries(columns.map((name, index) => [name, values[index]]));

export async function updateRow(db: Db, table: string, id: Id, row: AnyRow): Promise<void> {
  const columns = givenColumns(row);
  await run(
    db,
    `update ${table} ${columns.join()}`,
    [id, ...columns.map((name) => row[name])],
    (db, id, ...values) => anyTable(db).updateTable(table).set(rowOf(columns, values)).where('id', '=', id),
  );
}

/** Only the statement for one row is prepared: those for many differ with every count. */
export async function insertRows(db: Db, table: string, rows: readonly AnyRow[]): Promise<void> {
  const [row, second] = rows;
  if (row && !second) {
    const columns = givenColumns(row);
    await run(
      db,
      `insert ${table} ${columns.join()}`,
      columns.map((name) => row[name]),
      (db, ...values) => anyTable(db).insertInto(table).values(rowOf(columns, values)),
    );
  } else for (const batch of inBatches(rows)) await anyTable(db).insertInto(table).values(batch).execute();
}
