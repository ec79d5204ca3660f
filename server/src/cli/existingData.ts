import { statSync } from 'node:fs';
import { join } from 'node:path';
import { hasTable, stepsTaken } from '../db/migrate';
import { openDatabase, type Db, type Storage } from '../db/open';
import type { Services } from '../records/context';

const PHOTOS_SAMPLED = 20;

export const NO_ORGANISATION = 'There is no organisation here. Check --data and DATABASE_URL.';

/** The folder's SQLite file, if it has one. */
export function sqliteFileIn(dataFolder: string): string | undefined {
  const file = join(dataFolder, 'hqms.sqlite');
  return statSync(file, { throwIfNoEntry: false }) && file;
}

export const holdsOrganisation = async (db: Db): Promise<boolean> =>
  (await hasTable(db, 'organisations')) &&
  (await db.selectFrom('organisations').select('id').executeTakeFirst()) !== undefined;

/** Keeps a mistyped `--data` or `DATABASE_URL` from making a folder, a database or tables. */
export async function requireOrganisation(storage: Storage): Promise<void> {
  if (!storage.databaseUrl && !sqliteFileIn(storage.dataFolder)) throw new Error(NO_ORGANISATION);
  const db = await openDatabase(storage);
  try {
    await stepsTaken(db);
    if (!(await holdsOrganisation(db))) throw new Error(NO_ORGANISATION);
  } finally {
    await db.destroy();
  }
}

/** With PostgreSQL, a wrong `--data` would otherwise go unnoticed, and split the photos between two folders. */
export async function warnOfMissingPhotos({ db, photos }: Services): Promise<void> {
  // Ids are random, so these are old and new photos alike.
  const sample = await db
    .selectFrom('attachments')
    .select('storageKey')
    .orderBy('id')
    .limit(PHOTOS_SAMPLED)
    .execute();
  const found = await Promise.all(sample.map(({ storageKey }) => photos.has(storageKey)));
  if (found.includes(false))
    console.error(`hqms: Photos that the records name are missing from ${photos.root}. Check --data.`);
}
