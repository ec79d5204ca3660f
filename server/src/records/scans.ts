import { CompiledQuery } from 'kysely';
import { isPostgres } from '../db/engines';
import type { Looking } from './context';
import type { Job } from './jobs';

export const scanJob: Job<Pick<CompiledQuery, 'sql' | 'parameters'>, unknown[]> = {
  name: 'scan',
  run: async ({ sql, parameters }, { db }) =>
    (await db.executeQuery(CompiledQuery.raw(sql, [...parameters]))).rows,
};

/** SQLite's calls block, so a query that may read through a very large table runs in the worker. */
export async function rowsFor<Row>(
  { db, services }: Looking,
  query: CompiledQuery<Row>,
  mayScan = false,
): Promise<Row[]> {
  if (!mayScan || !services || isPostgres(db)) return (await db.executeQuery(query)).rows;
  return (await services.jobs.run(scanJob, { sql: query.sql, parameters: query.parameters })) as Row[];
}
