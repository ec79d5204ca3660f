import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { LAST_CHARACTER, type Disk } from './contracts';

let last: Promise<unknown> = Promise.resolve();
let database: SQLiteDatabase | undefined;

async function open(): Promise<SQLiteDatabase> {
  const opened = await openDatabaseAsync('hqms.db');
  await opened.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `);
  return opened;
}

/** One job at a time, since expo-sqlite lets other statements slip into an open transaction. */
function inTurn<T>(job: (database: SQLiteDatabase) => Promise<T>): Promise<T> {
  const result = last.then(async () => job((database ??= await open())));
  last = result.catch(() => undefined);
  return result;
}

export const disk: Disk = {
  read: (prefix) =>
    inTurn(async (db) => {
      const rows = await db.getAllAsync<{ key: string; value: string }>(
        'SELECT key, value FROM entries WHERE key >= ? AND key < ?',
        [prefix, prefix + LAST_CHARACTER],
      );
      return rows.map(({ key, value }) => [key, value]);
    }),

  // The rows travel as one JSON value, so that a thousand of them cost two native calls.
  write: (rows) =>
    inTurn((db) =>
      db.withTransactionAsync(async () => {
        await db.runAsync(
          'DELETE FROM entries WHERE key IN (SELECT value FROM json_each(?))',
          JSON.stringify(rows.filter(([, value]) => value === null).map(([key]) => key)),
        );
        await db.runAsync(
          'INSERT OR REPLACE INTO entries SELECT value ->> 0, value ->> 1 FROM json_each(?)',
          JSON.stringify(rows.filter(([, value]) => value !== null)),
        );
      }),
    ),

  erase: (prefix) =>
    inTurn(async (db) => {
      await db.runAsync('DELETE FROM entries WHERE key >= ? AND key < ?', [prefix, prefix + LAST_CHARACTER]);
    }),
};
