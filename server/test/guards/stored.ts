import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Cast } from './cast';

/** Signing in and being signed in change these, whatever the request. */
const SIGN_IN_TABLES = ['sessions', 'tokenPairs', 'signInAttempts'];

/** Makes a function that sums up all that the server holds, such that any stored change alters the sum. */
export async function watchStore({ server }: Cast) {
  const { db } = server.services;
  const tables = (await db.introspection.getTables()).filter(({ name }) => !SIGN_IN_TABLES.includes(name));
  const sums = tables.map(({ name, columns }) => {
    const has = (column: string) => columns.some((one) => one.name === column);
    const newest = has('updatedAt') ? sql`max("updatedAt")` : sql`''`;
    return sql`select ${sql.lit(name)} as name, count(*) as total, ${newest} as newest from ${sql.table(name)}`;
  });
  const query = sql`${sql.join(sums, sql` union all `)} order by name`.compile(db);
  return async () => (await db.executeQuery(query)).rows;
}

export async function photoFiles({ server }: Cast) {
  const entries = await readdir(server.storage.dataFolder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}
