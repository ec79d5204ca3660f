import { LIMITS } from '@hqms/domain/records';
import { sql, type SelectQueryBuilder } from 'kysely';

/**
 * How many of the first `limit` rows make a page, when `column` can hold megabytes: those up to the one that
 * fills it. Both engines give a text's size without reading it.
 */
export async function rowsThatFit<Database, Name extends keyof Database>(
  ordered: SelectQueryBuilder<Database, Name, object>,
  column: string,
  limit: number,
): Promise<number> {
  const size = sql<number>`octet_length(${sql.ref(column)})`.as('size');
  const rows = await ordered.select(size).limit(limit).$castTo<{ size: number }>().execute();
  let bytes = 0;
  const last = rows.findIndex((row) => (bytes += row.size) >= LIMITS.pageBytes);
  return last < 0 ? limit : last + 1;
}
