import { expect, vi } from 'vitest';
import { losingReplies, test } from './fixtures';
import { deadZone, perfect, type Tablet } from './tablet';

const MINUTE = 60_000;

const cacheOf = ({ device }: Tablet) =>
  [...device.rows.keys(), ...device.files.keys()].filter((key) => key.startsWith('cache'));

test('the next user of a tablet neither sees nor sends the last one’s work', async ({
  hospital,
  ana,
  round,
}) => {
  const [first, second] = hospital.officers;
  await ana.attach('auditItem', round.item(ana, 1).id);
  await ana.push();
  const item = await ana.audits.answer(round.item(ana, 0), 'compliant');
  await ana.runtime.signOut();
  expect(cacheOf(ana)).toEqual([]);

  await ana.signIn(second!);
  await ana.pull();
  await ana.push();
  expect([ana.queue, round.item(ana, 0).result, (await round.onServer()).items[0]!.result]).toEqual([
    [],
    'pending',
    'pending',
  ]);

  await ana.runtime.signOut();
  await ana.signIn(first!);
  await ana.push();
  expect((await round.log(item.id)).filter(({ action }) => action === 'update')).toMatchObject([
    { userId: first!.id },
  ]);
});

test('30 writes arrive once and in order although the token expires twice', async ({
  hospital,
  ana,
  round,
}) => {
  const notes = Array.from({ length: 30 }, (_, index) => `Note ${index}`);
  for (const note of notes) await ana.audits.note(round.item(ana, 0), note);
  const paths: string[] = [];
  ana.network = (request, deliver) => {
    if ([10, 20].includes(paths.push(request.path))) hospital.advance(16 * MINUTE);
    return deliver();
  };

  expect(await ana.push()).toBe('done');
  expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(2);
  const updates = (await round.log(round.item(ana, 0).id)).filter(({ action }) => action === 'update');
  expect(updates.map(({ diff }) => diff.new!.note).reverse()).toEqual(notes);
});

test('requests that expire together share one refresh, and a lost one signs nobody out', async ({
  hospital,
  ana,
}) => {
  hospital.advance(16 * MINUTE);
  ana.network = (request, deliver) =>
    (request.path === '/auth/refresh' ? losingReplies : perfect)(request, deliver);
  await expect(ana.pull()).rejects.toMatchObject({ code: 'needsConnection' });
  await ana.restart();

  const paths: string[] = [];
  ana.network = (request, deliver) => (paths.push(request.path), deliver());
  await Promise.all(['/audits', '/people', '/departments'].map((path) => ana.workspace.reads.ask(path)));
  expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('polling does not keep a tablet signed in, and the queue outlives the sign-in', async ({
  hospital,
  ana,
  round,
}) => {
  for (let hours = 0; hours < 11; hours++) {
    hospital.advance(60 * MINUTE);
    await ana.workspace.poll();
  }
  await ana.audits.answer(round.item(ana, 0), 'na');
  hospital.advance(90 * MINUTE);
  await ana.push();
  await vi.waitFor(() => expect(ana.state.session).toMatchObject({ phase: 'signedOut', expired: true }));
  expect(cacheOf(ana)).toEqual([]);

  await ana.signIn(hospital.officers[0]!);
  await ana.push();
  expect((await round.onServer()).items[0]!.result).toBe('na');
});

test('a cache whose owner is no longer signed in is erased at start', async ({ ana, round }) => {
  expect(round.audit(ana)).toBeDefined();
  ana.device.secret = null;
  await ana.restart();
  expect([ana.state.session.phase, cacheOf(ana)]).toEqual(['signedOut', []]);
});

test('a change of role drops the cache, and deactivation keeps the queue', async ({
  hospital,
  ben,
  round,
}) => {
  const user = `/users/${ben.workspace.userId}`;
  await ben.audits.note(round.item(ben, 0), 'Kept');
  await hospital.patch(user, { role: 'staff' });
  await ben.workspace.poll();
  await ben.restart();
  expect([ben.workspace.actor.role, round.audit(ben)]).toEqual(['staff', undefined]);

  await hospital.patch(user, { active: false });
  await ben.push();
  await ben.workspace.poll().catch(() => {});
  expect([ben.state.session.phase, cacheOf(ben)]).toEqual(['noMembership', []]);

  await hospital.patch(user, { active: true, role: 'qualityOfficer' });
  await ben.runtime.reloadMe();
  await ben.push();
  expect((await round.onServer()).items[0]!.note).toBe('Kept');
});

test('a restored database drops the cache and keeps the queue', async ({ ana, round }) => {
  await ana.audits.answer(round.item(ana, 0), 'na');
  ana.network = async (request, deliver) => {
    const reply = await deliver();
    return request.path === '/pulse'
      ? { ...reply, body: { ...(reply.body as object), databaseId: 'restored' } }
      : reply;
  };
  await ana.workspace.poll();
  await ana.restart();
  expect([round.audit(ana), ana.queue.length]).toEqual([undefined, 1]);
});

test('an unknown format drops the cache, and leaves queued changes untouched and counted', async ({
  ana,
  round,
}) => {
  await ana.attach('auditItem', round.item(ana, 0).id);
  const { rows, files } = ana.device;
  const formatted = [...rows].filter(([, row]) => row.includes('"format":1'));
  for (const [key, row] of formatted) rows.set(key, row.replace('"format":1', '"format":99'));
  ana.network = deadZone;
  await ana.restart();

  expect([round.audit(ana), ana.queue, ana.state.link.unreadable]).toEqual([undefined, [], 1]);
  expect([[...rows.keys()].filter((key) => key.includes('/entry/')).length, files.size]).toEqual([1, 1]);
});
