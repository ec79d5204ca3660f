import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { stepsTaken } from '../../db/migrate';
import { openDatabase, type Db, type Storage } from '../../db/open';
import type { Schema } from '../../db/schema';
import { PhotoFolder } from '../../files/photoFolder';
import type { AnyRow } from '../../records/table';
import { requireOrganisation } from '../existingData';
import { counted, progressOf } from '../progress';
import { FORMAT, MANIFEST, partPath, photoPath, type Manifest } from './format';
import { countRows, inSnapshot, photoKeys, rowsOf, tablesAfter } from './tables';
import { writeArchive, type AddFile } from './writer';

const PART_CHARACTERS = 1_000_000;
/** The backup was written, but lacks photos. */
const INCOMPLETE = 2;

/** A sign-in that was ended after the backup must not come back to life. */
const SIGN_IN_TABLES: string[] = [
  'sessions',
  'tokenPairs',
  'setupCodes',
  'signInAttempts',
] satisfies (keyof Schema)[];

/** A restored database gets a new id, which tells devices to drop what they have cached. */
const isDatabaseId = (table: string, row: AnyRow): boolean =>
  table === 'settings' && row.name === 'databaseId';

interface Totals {
  rows: number;
  photos: number;
  lostPhotos: number;
}

const compress = promisify(gzip);

async function copyTables(snapshot: Db, tables: string[], add: AddFile): Promise<number> {
  let [done, total] = [0, 0];
  for (const table of tables) total += await countRows(snapshot, table);
  const progress = progressOf('Copying records');
  for (const table of tables) {
    let [text, part] = ['', 0];
    const flush = async (): Promise<void> => {
      await add(partPath(table, ++part), await compress(text, { level: 1 }));
      text = '';
      progress(done, total);
    };
    for await (const row of rowsOf(snapshot, table)) {
      if (isDatabaseId(table, row)) continue;
      text += `${JSON.stringify(row)}\n`;
      done += 1;
      if (text.length > PART_CHARACTERS) await flush();
    }
    if (text) await flush();
  }
  return done;
}

/** False when the photo's file is not there. */
async function copyPhoto(photos: PhotoFolder, key: string, add: AddFile): Promise<boolean> {
  const thumb = await photos.read(key, 'thumb');
  const full = await photos.read(key);
  if (full) await add(photoPath(key, 'full'), full);
  if (thumb) await add(photoPath(key, 'thumb'), thumb);
  return Boolean(full && thumb);
}

/**
 * Files have no snapshot, so a photo can be erased while a snapshot still names it. That snapshot is then
 * given up for a later one. A photo that the later one names too was not removed, but lost.
 */
async function copyAll(db: Db, photos: PhotoFolder, steps: string[], add: AddFile): Promise<Totals> {
  const tables = (await tablesAfter(steps)).filter((table) => !SIGN_IN_TABLES.includes(table));
  const found = new Map<string, boolean>();
  const progress = progressOf('Copying photos');
  let totals: Totals | undefined;
  while (!totals) {
    totals = await inSnapshot(db, async (snapshot) => {
      if ((await stepsTaken(snapshot)).length !== steps.length)
        throw new Error('The data was upgraded meanwhile. Take the backup again.');
      const keys = await photoKeys(snapshot);
      const fresh = keys.filter((key) => !found.has(key));
      for (const [index, key] of fresh.entries()) {
        found.set(key, await copyPhoto(photos, key, add));
        progress(index, fresh.length);
      }
      if (fresh.some((key) => !found.get(key))) return undefined;
      const lostPhotos = keys.filter((key) => !found.get(key)).length;
      return { rows: await copyTables(snapshot, tables, add), photos: keys.length - lostPhotos, lostPhotos };
    });
  }
  return totals;
}

/** Changes nothing in the data, so that a new release can back up what an older one wrote. */
export async function backup(storage: Storage, file: string, release: string): Promise<void> {
  await requireOrganisation(storage);
  const db = await openDatabase(storage);
  try {
    const steps = await stepsTaken(db);
    const photos = new PhotoFolder(storage.dataFolder);
    const manifest: Manifest = { format: FORMAT, release, takenAt: new Date().toISOString(), steps };
    const totals = await writeArchive(file, async (add) => {
      await add(MANIFEST, Buffer.from(JSON.stringify(manifest, null, 2)));
      return copyAll(db, photos, steps, add);
    });
    console.log(`Backed up ${counted(totals.rows, 'row')} and ${counted(totals.photos, 'photo')} to ${file}`);
    if (totals.lostPhotos === 0) return;
    console.error(
      `hqms: The backup lacks ${counted(totals.lostPhotos, 'photo')} missing from ${photos.root}. Check --data.`,
    );
    process.exitCode = INCOMPLETE;
  } finally {
    await db.destroy();
  }
}
