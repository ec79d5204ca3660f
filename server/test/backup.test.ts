import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { sql } from 'kysely';
import { list } from 'tar';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { checkArchive } from '../src/cli/backup/reader';
import { writeArchive } from '../src/cli/backup/writer';
import { migrate, STEP_NAMES, stepsTaken } from '../src/db/migrate';
import { PhotoFolder } from '../src/files/photoFolder';
import { emptyStorage, signIn, startHospital } from './support';
import { hqms, launch } from './support/command';
import { fillAsFirstRelease, FIRST_RELEASE } from './support/firstRelease';
import { databaseForTest, hospitalForTest, processForTest, storageForTest } from './support/scoped';
import { attach, closedAudit } from './support/surveyor';

const POSTGRES = process.env.TEST_DATABASE_URL;
const SQLITE = '';
const NOT_CARRIED = /^(settings|sessions|tokenPairs|setupCodes|signInAttempts|kysely_.*)$/;

let hospital, closed, shelf, file, contents;
const retry = { 'idempotency-key': randomUUID() };
const newFile = () => join(shelf.dataFolder, `${randomUUID()}.tar`);

/** Every row of every table that the database has, whether or not the backup knows of it. */
async function contentsOf(db) {
  const tables = (await db.introspection.getTables()).filter(({ name }) => !NOT_CARRIED.test(name));
  const entries = tables.map(async ({ name }) => {
    const rows = await db.selectFrom(name).selectAll().execute();
    return [name, rows.map((row) => JSON.stringify(row)).sort()];
  });
  return Object.fromEntries(await Promise.all(entries));
}

async function backUp(storage) {
  const name = newFile();
  expect(await hqms(storage, 'backup', name)).toMatchObject({ status: 0 });
  return name;
}

/** The backup with other files in it, and a checksum that is right for them. */
async function altered(change) {
  const input = await open(file);
  const { manifest, paths, read } = await checkArchive(input);
  const files = new Map();
  for (const path of paths) files.set(path, await read(path));
  await input.close();
  change(files, manifest);
  const name = newFile();
  await writeArchive(name, async (add) => {
    await add('manifest.json', Buffer.from(JSON.stringify(manifest)));
    for (const [path, content] of files) await add(path, content);
  });
  return name;
}

beforeAll(async () => {
  [hospital, shelf] = await Promise.all([startHospital(), emptyStorage(SQLITE)]);
  closed = await closedAudit(hospital);
  await hospital.admin.post('/departments', { name: 'Pédiatrie "Nord" \\ 儿科 🏥' }, retry);
  contents = await contentsOf(hospital.server.services.db);
  file = await backUp(hospital.server.storage);
});
afterAll(() => Promise.all([hospital.stop(), shelf.discard()]));

describe('a restore', () => {
  test.each(POSTGRES ? ['SQLite', 'PostgreSQL'] : ['SQLite'])(
    'into %s carries on from the backup',
    async (engine) => {
      const target = await storageForTest(engine === 'SQLite' ? SQLITE : POSTGRES);
      expect((await hqms(target, 'restore', file)).stdout).toMatch(/^Restored \d+ rows and 4 photos/);
      expect(await contentsOf(await databaseForTest(target))).toEqual(contents);

      const admin = (await processForTest(target)).as(hospital.admin);
      expect((await admin.send('GET', '/me')).status).toBe(401);
      await signIn(admin);
      expect(await admin.get(`${closed.path}/seal`)).toMatchObject({
        intact: true,
        fingerprint: closed.fingerprint,
      });
      const thumb = `/attachments/${closed.photos[0].id}/content?size=thumb`;
      expect(await admin.get(thumb)).toEqual(await hospital.admin.get(thumb));
      const { databaseId } = await admin.get('/pulse');
      expect(databaseId).toMatch(/^[\da-f-]{36}$/);
      expect(databaseId).not.toBe((await hospital.admin.get('/pulse')).databaseId);

      await admin.post('/departments', { name: 'Pédiatrie "Nord" \\ 儿科 🏥' }, retry);
      const { id } = await admin.post('/departments', { name: 'Theatres' });
      expect((await admin.get('/departments')).items).toHaveLength(4);
      expect((await admin.get(`/audit-logs?entityId=${id}`)).items).toHaveLength(1);
    },
  );

  test('moves the whole demo hospital from SQLite, keeping its folder of photos', async () => {
    const source = await storageForTest(SQLITE);
    await hqms(source, 'demo', '--audits', '48');
    const empty = await storageForTest();
    const target = POSTGRES ? { ...empty, dataFolder: source.dataFolder } : empty;
    const { status, stdout } = await hqms(target, 'restore', await backUp(source));
    expect([status, /Remove .*hqms\.sqlite/.test(stdout)]).toEqual([0, Boolean(POSTGRES)]);
    expect(await contentsOf(await databaseForTest(target))).toEqual(
      await contentsOf(await databaseForTest(source)),
    );
  });

  test('upgrades a backup of the first release, where a newer server has already made its tables', async () => {
    const source = await storageForTest(SQLITE);
    const oldDb = await databaseForTest(source);
    await fillAsFirstRelease(oldDb, source.dataFolder);
    const older = await backUp(source);
    expect(await stepsTaken(oldDb)).toEqual(FIRST_RELEASE.steps);
    await migrate(oldDb);

    const target = await storageForTest();
    const db = await databaseForTest(target);
    await migrate(db);
    expect(await hqms(target, 'restore', older)).toMatchObject({ status: 0 });
    expect(await stepsTaken(db)).toEqual(STEP_NAMES);
    expect(await contentsOf(db)).toEqual(await contentsOf(oldDb));
    expect((await contentsOf(db)).audits).toHaveLength(2);
    await expect(sql`delete from "auditLogs"`.execute(db)).rejects.toThrow('append-only');
  });

  test('refuses data that holds an organisation', async () => {
    const { stderr } = await hqms(hospital.server.storage, 'restore', file);
    expect(stderr).toContain('already holds an organisation');
    expect(await contentsOf(hospital.server.services.db)).toEqual(contents);
  });

  test.each([
    ['a later layout', (_files, manifest) => (manifest.format = 2), 'from a newer release'],
    ['a later migration', (_files, manifest) => manifest.steps.push('999-future'), 'from a newer release'],
    ['a path that climbs', (files) => files.set('photos/../../x', Buffer.from('x')), 'has no place in it'],
    [
      'an unknown table',
      (files) => files.set('tables/other/1.ndjson.gz', gzipSync('{}')),
      'belongs to no table',
    ],
    ['a broken link', (files) => files.delete('tables/departments/000001.ndjson.gz'), /foreign key|link/i],
  ])('refuses a backup with %s, and keeps nothing of it', async (_name, change, reason) => {
    const target = await storageForTest();
    expect(await hqms(target, 'restore', await altered(change))).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(reason),
    });
    expect(await contentsOf(await databaseForTest(target))).toEqual({});
    expect(existsSync(join(target.dataFolder, 'photos'))).toBe(false);
  });

  test('that cannot write a photo keeps nothing, and can be run again', async () => {
    const target = await storageForTest();
    const photos = new PhotoFolder(target.dataFolder);
    const [first] = await hospital.server.services.db.selectFrom('attachments').selectAll().execute();
    await mkdir(photos.pathOf(first.storageKey), { recursive: true });
    expect((await hqms(target, 'restore', file)).status).toBe(1);
    expect(await contentsOf(await databaseForTest(target))).toEqual({});
    const left = await readdir(photos.root, { recursive: true, withFileTypes: true });
    expect(left.filter((entry) => entry.isFile())).toEqual([]);
    await rm(photos.root, { recursive: true });
    expect((await hqms(target, 'restore', file)).status).toBe(0);
  });

  test('notices any byte changed, and any end cut off', async () => {
    const whole = await readFile(file);
    // The rest is the checksum's padding and tar's empty closing blocks.
    const meaningful = whole.length - 3 * 512 + 64;
    const name = newFile();
    const harm = fc.asyncProperty(fc.nat(meaningful - 1), fc.boolean(), async (place, isCut) => {
      const bytes = Buffer.from(whole);
      bytes[place] ^= 0x41;
      await writeFile(name, isCut ? whole.subarray(0, place) : bytes);
      const input = await open(name);
      await expect(checkArchive(input).finally(() => input.close())).rejects.toThrow(
        /damaged|not an hqms backup|newer/,
      );
    });
    await fc.assert(harm, { seed: 7, numRuns: 150 });
  });
});

describe('a backup', () => {
  test('is a private tar with no sign-ins in it, and replaces no file', async () => {
    expect((await stat(file)).mode & 0o777).toBe(0o600);
    const paths: string[] = [];
    await list({ file, strict: true, onReadEntry: ({ path }) => paths.push(path) });
    expect(paths).toEqual(expect.arrayContaining(['manifest.json', 'tables/audits/000001.ndjson.gz']));
    expect(paths.join()).not.toMatch(/sessions|tokenPairs/);
    const before = await readFile(file);
    expect((await hqms(hospital.server.storage, 'backup', file)).stderr).toContain('already exists');
    expect((await readFile(file)).equals(before)).toBe(true);
  });

  test('of a mistyped folder makes nothing', async () => {
    const [dataFolder, name] = [join(shelf.dataFolder, 'mistyped'), newFile()];
    expect((await hqms({ dataFolder }, 'backup', name)).stderr).toContain('no organisation here');
    expect([dataFolder, name].filter(existsSync)).toEqual([]);
  });

  /** Starts a backup that waits at the first of two photos, whose thumbnail has been swapped for a pipe. */
  async function heldBackup() {
    const { server, officer, startAudit } = await hospitalForTest();
    const { items } = await startAudit();
    for (const item of items.slice(0, 2)) await attach(officer, 'auditItem', item.id);
    const [first, second] = await server.services.db.selectFrom('attachments').selectAll().execute();
    const thumb = server.services.photos.pathOf(first.storageKey, 'thumb');
    await rm(thumb);
    execFileSync('mkfifo', [thumb]);
    const folder = (await storageForTest(SQLITE)).dataFolder;
    const running = launch(server.storage, ['backup', join(folder, 'held.tar')]);
    const pipe = await open(thumb, 'w');
    return { ...running, server, officer, second, folder, release: () => pipe.close() };
  }

  test('lets the server write meanwhile, and names no photo that was removed while it ran', async () => {
    const { server, officer, second, folder, release, ended } = await heldBackup();
    await officer.delete(`/attachments/${second.id}`);
    await release();
    expect(await ended).toMatchObject({ status: 0, stdout: expect.stringContaining(' 1 photo ') });
    const target = await storageForTest();
    await hqms(target, 'restore', join(folder, 'held.tar'));
    expect(await contentsOf(await databaseForTest(target))).toEqual(await contentsOf(server.services.db));
  });

  test('shows one moment, whatever is written while it runs', async () => {
    const { server, officer, second, folder, release, ended } = await heldBackup();
    const before = await contentsOf(server.services.db);
    await officer.patch(`/audit-items/${second.ownerId}`, { version: 1, result: 'compliant' });
    await release();
    await ended;
    const target = await storageForTest();
    await hqms(target, 'restore', join(folder, 'held.tar'));
    expect(await contentsOf(await databaseForTest(target))).toEqual(before);
  });

  test('that is interrupted leaves no file', async () => {
    const { folder, release, stop } = await heldBackup();
    expect(await readdir(folder)).toEqual([expect.stringMatching(/\.partial$/)]);
    const ended = stop('SIGINT');
    await expect.poll(() => readdir(folder), { timeout: 20_000 }).toEqual([]);
    await release();
    expect((await ended).status).toBe(130);
  });

  test('is still written when a photo has been lost, and says so', async () => {
    const { server, officer, startAudit } = await hospitalForTest();
    await attach(officer, 'auditItem', (await startAudit()).items[0].id);
    await rm(server.services.photos.root, { recursive: true });
    const name = newFile();
    const lack = expect.stringContaining('lacks 1 photo');
    expect(await hqms(server.storage, 'backup', name)).toMatchObject({ status: 2, stderr: lack });
    expect(await hqms(await storageForTest(), 'restore', name)).toMatchObject({ status: 0, stderr: lack });
  });
});
