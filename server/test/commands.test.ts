import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmod, readFile, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { join } from 'node:path';
import { TLSSocket } from 'node:tls';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { migrate } from '../src/db/migrate';
import { Client, PASSWORD, startEmptyServer, type TestServer } from './support';
import { selfSigned } from './support/certificate';
import { hqms } from './support/command';
import { databaseForTest, storageForTest } from './support/scoped';
import { DIST } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startEmptyServer()));
afterAll(() => server.stop());

const printed = async (...args) => (await hqms(server.storage, ...args)).stdout;

test('the demo is made once, its closed audits are sealed, and its admin can be let back in', async () => {
  const [, password] = /admin@example.org +(\S+)/.exec(await printed('demo', '--audits', '112'));
  const admin = new Client(server);
  const signIn = (extra) => admin.send('POST', '/auth/session', { identity: 'admin@example.org', ...extra });
  admin.accessToken = (await signIn({ password })).body.accessToken;
  expect(await admin.get('/audits/count')).toEqual({ count: 112 });
  const [closed] = (await admin.get('/audits?status=closed')).items;
  expect(await admin.get(`/audits/${closed.id}/seal`)).toMatchObject({ intact: true });
  expect((await hqms(server.storage, 'demo')).stderr).toContain('already holds an organisation');

  const [, code] = /code: (\S+)/.exec(await printed('reset-access', 'Admin@example.org'));
  expect((await signIn({ password })).status).toBe(401);
  expect((await signIn({ password: PASSWORD, code })).status).toBe(200);
});

test.each(['serve', 'demo', 'backup', 'restore', 'reset-access'])('%s describes itself', async (command) => {
  expect(await printed(command, '--help')).toMatch(new RegExp(`^Usage: hqms ${command}.*--data`, 's'));
});

test.each(['--data', '--host'])('an empty %s is refused', async (option) => {
  expect(await hqms(server.storage, 'serve', '--port', '0', option, '')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('It is empty'),
  });
});

test('reset-access makes no tables where there is no organisation', async () => {
  const storage = await storageForTest();
  const db = await databaseForTest(storage);
  expect((await hqms(storage, 'reset-access', 'ada@example.org')).stderr).toContain('no organisation here');
  expect(await db.introspection.getTables()).toEqual([]);
});

describe('one plain line explains', () => {
  async function failureOf(storage, ...args) {
    const { status, stderr } = await hqms(storage, ...(args.length > 0 ? args : ['serve', '--port', '0']));
    expect([status, stderr]).toEqual([1, expect.stringMatching(/^hqms: [^\n]+\n$/)]);
    return stderr;
  }

  test('a port that is taken', async () => {
    const { port } = new URL(server.url);
    expect(await failureOf(server.storage, 'serve', '--port', port)).toContain(`Port ${port} is taken`);
  });

  test('a folder that cannot be made', async () => {
    const dataFolder = join(import.meta.filename, 'data');
    expect(await failureOf({ dataFolder })).toContain(`${dataFolder} cannot be used`);
  });

  test.skipIf(process.getuid?.() === 0)('a folder that cannot be written', async () => {
    const storage = await storageForTest();
    await chmod(storage.dataFolder, 0o500);
    expect(await failureOf(storage)).toContain('Check the path and its permissions');
  });

  test('a disk that takes no more', async () => {
    const { dataFolder } = await storageForTest('');
    const demo = [process.execPath, join(DIST, 'cli.js'), 'demo', '--audits', '16', '--data', dataFolder];
    const options = { encoding: 'utf8', env: { ...process.env, DATABASE_URL: '' } } as const;
    expect(spawnSync('sh', ['-c', 'ulimit -f 200 && exec "$@"', 'sh', ...demo], options)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^hqms: The disk refused a write[^\n]+\n$/),
    });
  });

  test('a database file that is damaged', async () => {
    const storage = await storageForTest('');
    await writeFile(join(storage.dataFolder, 'hqms.sqlite'), 'Not a database. '.repeat(100));
    expect(await failureOf(storage)).toContain('The database file is damaged');
  });

  test('a database that cannot be reached, and never repeats its password', async () => {
    const { dataFolder } = await storageForTest('');
    const rude = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(rude, 'listening');
    const place = `127.0.0.1:${(rude.address() as AddressInfo).port}/hqms`;
    const failureAt = (databaseUrl) => failureOf({ dataFolder, databaseUrl });
    const failures = [await failureAt(`postgres://hqms:hunter2@${place}`)];
    await once(rude.close(), 'close');
    for (const start of ['postgres://hqms:hunter2@', 'hqms:hunter2@', 'postgres://hqms:hunter2#@'])
      failures.push(await failureAt(start + place));
    const reasons = ['cannot be reached', 'cannot be reached', 'must have the form', 'cannot be read'];
    expect(failures).toEqual(reasons.map((reason) => expect.stringContaining(reason)));
    expect(failures.join()).not.toContain('hunter2');
  });

  /** The failure against a stand-in for PostgreSQL, which answers the client's first message with `answer`. */
  async function failureAgainst(query: string, answer: (socket: Socket) => void) {
    const standIn = createServer((socket) =>
      socket.on('error', () => undefined).once('data', () => answer(socket)),
    );
    await once(standIn.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void standIn.close());
    const databaseUrl = `postgres://hqms@127.0.0.1:${(standIn.address() as AddressInfo).port}/hqms${query}`;
    return failureOf({ ...(await storageForTest('')), databaseUrl });
  }

  test('a database with no TLS, or with a certificate that is not trusted', async () => {
    const files = selfSigned((await storageForTest('')).dataFolder, 'database');
    const tls = { isServer: true, cert: await readFile(files.cert), key: await readFile(files.key) };
    const withTls = (socket: Socket) => {
      socket.write('S');
      new TLSSocket(socket, tls).on('error', () => undefined);
    };
    const query = '?sslmode=verify-full';
    expect(await failureAgainst(query, (socket) => socket.write('N'))).toContain('does not offer it');
    expect(await failureAgainst(query, withTls)).toContain('sslrootcert');
  });

  test('a database that wants a password', async () => {
    const challenge = (socket: Socket) => {
      socket.write('R\0\0\0\x17\0\0\0\x0aSCRAM-SHA-256\0\0');
      socket.once('data', () => socket.write('R\0\0\0\x0b\0\0\0\x0br=x'));
    };
    expect(await failureAgainst('', challenge)).toContain('asks for a password');
  });

  test.runIf(process.env.TEST_DATABASE_URL)('a database that another program uses', async () => {
    const storage = await storageForTest();
    await sql`create table users (name text)`.execute(await databaseForTest(storage));
    expect(await failureOf(storage)).toContain('a database of its own');
  });

  test.runIf(process.env.TEST_DATABASE_URL)('a database that does not exist', async () => {
    const databaseUrl = Object.assign(new URL(server.storage.databaseUrl!), {
      pathname: 'hqms_mistyped',
    }).href;
    expect(await failureOf({ ...server.storage, databaseUrl })).toContain('"hqms_mistyped" does not exist');
  });

  test.runIf(process.env.TEST_DATABASE_URL)('a database that cannot hold every alphabet', async () => {
    const storage = await storageForTest(undefined, `encoding 'LATIN1' locale 'C' template template0`);
    expect(await failureOf(storage)).toContain('--encoding UTF8');
  });

  test('data from a newer release', async () => {
    const storage = await storageForTest();
    const db = await databaseForTest(storage);
    await migrate(db);
    await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
    expect(await failureOf(storage)).toContain('written by a newer release');
    expect(await failureOf(storage, 'backup', join(storage.dataFolder, 'b.tar'))).toContain('newer release');
  });
});
