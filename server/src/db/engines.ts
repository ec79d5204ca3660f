import { PostgresAdapter, sql, type Kysely } from 'kysely';
import type { Db } from './open';

export const isPostgres = <S>(db: Kysely<S>): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** Holds `name` until the transaction ends. SQLite has one writer at a time and needs no lock. */
export async function lockName(transaction: Db, name: string): Promise<void> {
  if (isPostgres(transaction))
    await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(transaction);
}

/** Holds the rows that `query` selects until the transaction ends. */
export function locking<S, Query extends { forNoKeyUpdate(): Query }>(
  transaction: Kysely<S>,
  query: Query,
): Query {
  return isPostgres(transaction) ? query.forNoKeyUpdate() : query;
}

const DUPLICATE_CODES: unknown[] = ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'];

export const isDuplicate = (error: unknown): boolean =>
  DUPLICATE_CODES.includes((error as { code?: unknown }).code);

/** Splits rows so that one statement stays under both engines' limits on parameters. */
export function* inBatches<T>(rows: readonly T[], size = 500): Generator<T[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}
