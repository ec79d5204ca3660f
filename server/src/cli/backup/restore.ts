import { open } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { inBatches, lockName } from '../../db/engines';
import { lockTables, STEPS_TABLE, stepsTaken, takeSteps } from '../../db/migrate';
import { openDatabase, type Db, type Storage } from '../../db/open';
import { PhotoFolder, prepareDataFolder } from '../../files/photoFolder';
import { ACCOUNTS_LOCK } from '../../people/signIn';
import { holdsOrganisation, sqliteFileIn } from '../existingData';
import { counted, progressOf } from '../progress';
import { LARGEST_FILE, photoPath, tableOfPart } from './format';
import { checkArchive, damaged, type Archive } from './reader';
import { dropTables, finishFilling, insertLines, photoKeys, startFilling, tablesAfter } from './tables';

const PHOTOS_AT_ONCE = 8;

/** Leaves the database with no tables of ours, and keeps any server from setting it up meanwhile. */
async function clearTarget(db: Db): Promise<void> {
  await lockTables(db);
  await lockName(db, ACCOUNTS_LOCK);
  const steps = await stepsTaken(db);
  if (await holdsOrganisation(db))
    throw new Error('This data already holds an organisation. Restore into an empty folder or database.');
  if (steps.length > 0) await dropTables(db, [STEPS_TABLE, ...(await tablesAfter(steps))]);
}

async function restoreTables(db: Db, { manifest, paths, read }: Archive): Promise<number> {
  const tables = await tablesAfter(manifest.steps);
  await takeSteps(db, manifest.steps);
  await startFilling(db);
  const parts = paths.filter(tableOfPart);
  const progress = progressOf('Restoring records');
  let rows = 0;
  for (const [index, path] of parts.entries()) {
    const table = tables.find((name) => name === tableOfPart(path));
    if (!table) throw damaged(`${path} belongs to no table`);
    const text = gunzipSync((await read(path)) ?? '', { maxOutputLength: LARGEST_FILE }).toString();
    const lines = text.trimEnd().split('\n');
    await insertLines(db, table, lines);
    rows += lines.length;
    progress(index, parts.length);
  }
  if (!(await holdsOrganisation(db))) throw damaged('it holds no organisation');
  await finishFilling(db, tables);
  await takeSteps(db);
  return rows;
}

/**
 * Writes only the photos that a record names, and lists in `added` those that the folder lacked. It holds
 * the others already when records move to PostgreSQL and the folder stays.
 */
async function restorePhotos(
  db: Db,
  { read }: Archive,
  photos: PhotoFolder,
  added: string[],
): Promise<number> {
  const keys = await photoKeys(db);
  const progress = progressOf('Restoring photos');
  let restored = 0;
  async function restoreOne(key: string): Promise<void> {
    const kept = await photos.read(key);
    const full = await read(photoPath(key, 'full'));
    if (!full) return;
    if (!kept) added.push(key);
    const thumb = (await read(photoPath(key, 'thumb'))) ?? full;
    const isInPlace = kept?.equals(full) && (await photos.read(key, 'thumb'))?.equals(thumb);
    if (!isInPlace) await photos.save(key, full, thumb);
    progress(++restored, keys.length);
  }
  for (const batch of inBatches(keys, PHOTOS_AT_ONCE)) {
    // None may still be writing when a failure starts the erasing.
    for (const outcome of await Promise.allSettled(batch.map(restoreOne)))
      if (outcome.status === 'rejected') throw outcome.reason;
  }
  if (restored < keys.length)
    console.error(
      `hqms: The backup lacks ${counted(keys.length - restored, 'photo')}, lost before it was taken.`,
    );
  return restored;
}

/** All or nothing: the records commit in one transaction, after their photos are on disk. */
export async function restore(storage: Storage, file: string): Promise<void> {
  const input = await open(file);
  const archive = await checkArchive(input);
  await prepareDataFolder(storage.dataFolder);
  const photos = new PhotoFolder(storage.dataFolder);
  const db = await openDatabase(storage);
  try {
    const summary = await db.transaction().execute(async (transaction) => {
      await clearTarget(transaction);
      const rows = await restoreTables(transaction, archive);
      const added: string[] = [];
      const count = await restorePhotos(transaction, archive, photos, added).catch(async (error: unknown) => {
        for (const key of added) await photos.erase(key);
        throw error;
      });
      return `${counted(rows, 'row')} and ${counted(count, 'photo')}`;
    });
    console.log(`Restored ${summary} from the backup of ${archive.manifest.takenAt}.`);
    const outdated = storage.databaseUrl && sqliteFileIn(storage.dataFolder);
    if (outdated)
      console.log(`Remove ${outdated}, or a server or backup that is run without DATABASE_URL will use it.`);
  } finally {
    await db.destroy();
    await input.close();
  }
}
