import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { lockTables } from '../src/db/migrate';
import { photo, signIn } from './support';
import { complaintFor, prepareLoad } from './support/load';
import { databaseForTest, hospitalForTest, processForTest, storageForTest } from './support/scoped';
import { attach } from './support/surveyor';

/** Starts two servers, and keeps what `hold` locks until both wait for it, so that they truly race. */
async function startTogether(storage, hold) {
  const db = await databaseForTest(storage);
  const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const starting = await db.transaction().execute(async (transaction) => {
    await hold(transaction);
    const both = [processForTest(storage), processForTest(storage)] as const;
    await expect.poll(async () => (await waiting.execute(db)).rows.length, { timeout: 40_000 }).toBe(2);
    return both;
  });
  return Promise.all(starting);
}

const holdTable = (table: string) => (transaction) => sql`lock table ${sql.id(table)}`.execute(transaction);

async function expectNoFaults(servers) {
  for (const server of servers) {
    const { status, stdout, stderr } = await server.stop();
    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
    expect(stdout).not.toContain('failed');
  }
}

describe.runIf(process.env.TEST_DATABASE_URL)('two servers on one PostgreSQL', () => {
  test('start at once on an empty database, and honour each other’s codes and sign-ins', async () => {
    const [first, second] = await startTogether(await storageForTest(), lockTables);
    const ada = first.as({ id: '', identity: 'ada@example.org', accessToken: '' });
    await signIn(ada, { code: second.setupCode });
    await second.as(ada).post('/organisation', { name: 'Test Hospital', timeZone: 'UTC' });
    expect((await ada.get('/me')).membership.role).toBe('admin');
    await second.as(ada).delete('/auth/session');
    expect((await ada.send('GET', '/me')).status).toBe(401);
    await expectNoFaults([first, second]);
  });

  test('make one preventive order for each schedule that has come due', async () => {
    const { server, engineer } = await hospitalForTest({ now: '2025-01-20T12:00:00Z' });
    for (let index = 0; index < 15; index += 1) {
      const pump = { name: 'Pump', location: 'Bay 1', criticality: 'high', commissionedAt: '2024-01-01' };
      const { id: equipmentId } = await engineer.post('/equipment', { ...pump, assetTag: `P-${index}` });
      const schedule = { equipmentId, task: 'Calibrate', intervalDays: 30, nextDue: '2025-06-01' };
      await engineer.post('/maintenance-schedules', schedule);
    }
    expect((await engineer.get('/work-orders')).items).toEqual([]);

    await expectNoFaults(await startTogether(server.storage, holdTable('maintenanceSchedules')));
    const { items } = await engineer.get('/work-orders');
    expect([items.length, new Set(items.map((order) => order.scheduleId)).size]).toEqual([15, 15]);
  });

  test('make one renewal for each pass that has expired', async () => {
    const { server, officer, staff } = await hospitalForTest({ now: '2025-01-20T12:00:00Z' });
    const questions = [{ text: 'When?', options: ['Never', 'Always'], correctIndex: 1 }];
    for (let index = 0; index < 15; index += 1) {
      const quiz = { title: `Program ${index}`, validityMonths: 1, passMark: 80, questions };
      const { id: programId } = await officer.post('/training-programs', quiz);
      const order = { programId, dueDate: '2025-02-10', userIds: [staff.id] };
      const [{ id }] = (await officer.post('/training-assignments', order)).items;
      await staff.verb(`/training-assignments/${id}`, 'attempt', { programVersion: 1, answers: [1] });
    }

    await expectNoFaults(await startTogether(server.storage, holdTable('trainingAssignments')));
    const { items } = await officer.get('/training-assignments?status=assigned');
    expect([items.length, new Set(items.map((renewal) => renewal.programId)).size]).toEqual([15, 15]);
  });

  test('share photos, number complaints once each, and each carry on when the other is killed', async () => {
    const hospital = await hospitalForTest();
    const start = () => processForTest(hospital.server.storage);
    const load = await prepareLoad(hospital);
    load.servers = await Promise.all([start(), start()]);

    async function killEachInTurn() {
      for (const which of [0, 1]) {
        await load.afterReplies(60);
        await load.servers[which]!.stop('SIGKILL');
        await load.afterReplies(30);
        load.servers[which] = await start();
      }
      load.isRunning = false;
    }
    await Promise.all([load.run(), killEachInTurn()]);
    await load.expectAllKept();

    const [first, second] = load.servers.map((server) => server.as(hospital.officer));
    const { id } = await attach(
      first!,
      'auditItem',
      (await hospital.startAudit()).items[0].id,
      await photo(),
    );
    expect(await second!.get(`/attachments/${id}/content`)).toEqual(
      await first!.get(`/attachments/${id}/content`),
    );
    await expectNoFaults(load.servers);
  });
});

/** A way to the test database that can be closed and opened again, as a restart of PostgreSQL does. */
async function relayTo(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const relay = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => undefined));
    near.pipe(far).pipe(near);
  });
  const open = (on: number) => once(relay.listen(on, '127.0.0.1'), 'listening');
  const close = () => (relay.close(), sockets.forEach((socket) => socket.destroy()));
  await open(0);
  onTestFinished(close);
  const own = (relay.address() as AddressInfo).port;
  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${own}` }).href;
  return { url, close, reopen: () => open(own) };
}

test.runIf(process.env.TEST_DATABASE_URL)('a server outlives the loss of its database', async () => {
  const hospital = await hospitalForTest();
  const { storage, services } = hospital.server;
  const relay = await relayTo(storage.databaseUrl!);
  const server = await processForTest({ ...storage, databaseUrl: relay.url });
  const officer = server.as(hospital.officer);
  await Promise.all(Array.from({ length: 5 }, () => officer.get('/audits')));

  // One write is in the middle of its transaction when the connections go, and the other connections are idle.
  await services.db.transaction().execute(async (transaction) => {
    await holdTable('complaints')(transaction);
    const reply = officer.send('POST', '/complaints', complaintFor(hospital));
    const waiting = sql`select 1 from pg_locks where not granted and relation = 'complaints'::regclass`;
    await expect
      .poll(async () => (await waiting.execute(transaction)).rows.length, { timeout: 20_000 })
      .toBeGreaterThan(0);
    relay.close();
    expect((await reply).status).toBeGreaterThanOrEqual(500);
  });
  expect((await officer.send('GET', '/health')).status).toBeGreaterThanOrEqual(500);

  await relay.reopen();
  expect((await officer.post('/complaints', complaintFor(hospital))).reference).toMatch(/-0001$/);
  expect((await server.stop()).status).toBe(0);
});
