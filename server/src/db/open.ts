import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Schema } from './schema';

export type Db = Kysely<Schema>;

/** Where the records and photos live. */
export interface Storage {
  dataFolder: string;
  /** Selects PostgreSQL. Without it, records go in a SQLite file in the data folder. */
  databaseUrl?: string;
}

export async function openDatabase({ dataFolder, databaseUrl }: Storage): Promise<Db> {
  const dialect = databaseUrl
    ? (await import('./postgres')).postgresDialect(databaseUrl)
    : (await import('./sqlite')).sqliteDialect(join(dataFolder, 'hqms.sqlite'));
  return new Kysely<Schema>({ dialect });
}
