import type { AuditItem } from '@hqms/domain/audits';
import { createDepartment, editDepartment } from '@hqms/domain/people';
import { expect, vi } from 'vitest';
import { auditResource } from '../../app/src/services/audits/resource';
import { composeCount, composeList } from '../../app/src/services/core/lists';
import { departmentResource } from '../../app/src/services/core/resource';
import { losingReplies, test } from './fixtures';
import { deadZone, perfect, Tablet } from './tablet';

const label = { key: 'sync.changes.unknown' } as const;

const addDepartment = (tablet: Tablet, name: string) =>
  tablet.writes.create(departmentResource, {
    label,
    body: { name },
    rule: (occasion) => createDepartment({ name }, occasion),
  });

test('a create and an edit whose replies are lost are each applied once', async ({
  hospital,
  ana,
  round,
}) => {
  const finding = await ana.audits.addFinding({ auditId: round.id, question: 'Fire door wedged open' });
  await ana.audits.note(finding, 'With a bin');
  for (const left of [2, 1]) {
    ana.network = losingReplies;
    expect(await ana.push()).toBe('retryLater');
    await ana.restart();
    expect(ana.queue).toHaveLength(left);
    let requests = 0;
    ana.network = (request, deliver) => (requests++ === 0 ? perfect : deadZone)(request, deliver);
    await ana.push();
  }

  expect(ana.queue).toEqual([]);
  expect((await round.log(finding.id)).map(({ action }) => action).sort()).toEqual(['create', 'update']);
  expect(await hospital.get<AuditItem>(`/audit-items/${finding.id}`)).toMatchObject({
    note: 'With a bin',
    version: 2,
  });
});

test('a form opened before the device’s own writes arrived does not conflict with them', async ({
  ana,
  round,
}) => {
  const opened = round.item(ana, 0);
  await ana.audits.answer(opened, 'compliant');
  await ana.audits.answer(opened, 'na');
  await ana.push();
  await ana.audits.note(opened, 'Not stocked here');

  expect(await ana.push()).toBe('done');
  expect((await round.onServer()).items[0]).toMatchObject({ result: 'na', note: 'Not stocked here' });
});

test('a refused write keeps its text and stays put, while unrelated ones arrive', async ({ hospital }) => {
  const admin = await Tablet.of(hospital, hospital.admin);
  await addDepartment(admin, 'Theatre');
  const twin = await addDepartment(admin, 'Ward 4');
  await addDepartment(admin, 'Radiology');
  await admin.push();
  await admin.restart();
  admin.network = deadZone;
  expect(await admin.push()).toBe('done');

  const names = async () => (await hospital.list<{ name: string }>('/departments')).map(({ name }) => name);
  expect(await names()).toEqual(['Pharmacy', 'Radiology', 'Theatre', 'Ward 4']);
  expect(admin.queue).toMatchObject([
    { state: 'parked', body: { name: 'Ward 4' }, error: { problems: { name: { code: 'alreadyUsed' } } } },
  ]);

  admin.network = perfect;
  await admin.writes.edit(departmentResource, twin, {
    label,
    values: { name: 'Ward 5', active: false },
    rule: (current, changes) => editDepartment(current, { ...changes, version: 1 }),
  });
  await admin.push();
  expect(admin.queue).toEqual([]);
  expect(await hospital.get(`/departments/${twin.id}`)).toMatchObject({ name: 'Ward 5', active: false });
});

test('a photo that keeps failing is parked, holds back Complete, and arrives once on Retry', async ({
  ana,
  round,
}) => {
  for (const position of [0, 1, 2, 3]) await ana.audits.answer(round.item(ana, position), 'compliant');
  const photos: string[] = [];
  for (let count = 0; count < 3; count++) photos.push(await ana.attach('auditItem', round.item(ana, 0).id));
  await ana.audits.complete(round.audit(ana));
  await ana.restart();

  ana.network = (request, deliver) =>
    ((request.body as { id?: string })?.id === photos[1] ? losingReplies : perfect)(request, deliver);
  for (let tries = 0; tries < 3; tries++) await ana.push();
  expect(ana.queue.map(({ kind, state }) => `${kind} ${state}`)).toEqual(['upload parked', 'verb waiting']);
  expect((await round.onServer()).status).toBe('inProgress');

  ana.network = perfect;
  await ana.workspace.decide(ana.queue[0]!, 'retry');
  await ana.push();
  const audit = await round.onServer();
  expect(audit.status).toBe('completed');
  expect(audit.items[0]!.photoIds).toEqual(photos);
});

test('a photo is never parked for a dead zone or a Wi-Fi login page', async ({ ana, round }) => {
  await ana.attach('auditItem', round.item(ana, 0).id);
  for (const network of [deadZone, async () => ({ status: 200, body: undefined })]) {
    ana.network = network;
    for (let tries = 0; tries < 5; tries++) expect(await ana.push()).toBe('retryLater');
    expect(ana.state.link.online).toBe(false);
  }
  expect(ana.queue).toMatchObject([{ state: 'waiting' }]);
});

/** Holds up the tablet's disk until the function that it returns is called. */
function stallDisk({ device }: Tablet) {
  let release = () => {};
  device.diskDelay = new Promise<void>((resolve) => (release = resolve));
  return release;
}

const aMoment = () => new Promise((resolve) => setTimeout(resolve, 50));

test('an answer shows while it is written, and is neither counted as stored nor sent until then', async ({
  ana,
  round,
}) => {
  const release = stallDisk(ana);
  const item = round.item(ana, 0);
  const stored = vi.fn();
  const writes = [
    ana.audits.answer(item, 'nonCompliant').then(stored),
    ana.audits.answer(item, 'na'),
    ana.audits.note(item, 'Not in use'),
  ];
  const pushed = ana.push();
  await aMoment();

  expect(round.item(ana, 0)).toMatchObject({ result: 'nonCompliant', note: '' });
  expect(ana.workspace.outbox).toMatchObject({ stored: 0, unsent: 1 });
  expect(stored).not.toHaveBeenCalled();
  expect((await round.onServer()).items[0]).toMatchObject({ result: 'pending' });

  release();
  await Promise.all([...writes, pushed]);
  expect(ana.workspace.outbox.unsent).toBe(0);
  expect((await round.onServer()).items[0]).toMatchObject({ result: 'na', note: 'Not in use', version: 4 });
});

test('an answer that the disk refuses gives way to the one before it', async ({ ana, round }) => {
  await ana.audits.answer(round.item(ana, 0), 'na');
  const release = stallDisk(ana);
  const answering = ana.audits.answer(round.item(ana, 0), 'compliant');
  await aMoment();
  expect(round.item(ana, 0).result).toBe('compliant');

  ana.device.full = true;
  release();
  await expect(answering).rejects.toMatchObject({ code: 'storageFull' });
  expect(round.item(ana, 0).result).toBe('na');
  expect(ana.workspace.outbox).toMatchObject({ stored: 1, unsent: 1 });
  await ana.push();
  expect((await round.onServer()).items[0]).toMatchObject({ result: 'na', version: 2 });
});

test('any other change shows only once it is on disk', async ({ ana, round }) => {
  const release = stallDisk(ana);
  const noting = ana.audits.note(round.item(ana, 0), 'Door found open');
  await aMoment();
  expect(round.item(ana, 0).note).toBe('');
  release();
  await noting;
  expect(round.item(ana, 0).note).toBe('Door found open');
});

test('a full disk refuses a change, and nothing of it stays', async ({ ana, round }) => {
  ana.device.full = true;
  await expect(ana.audits.answer(round.item(ana, 0), 'compliant')).rejects.toMatchObject({
    code: 'storageFull',
  });
  await expect(ana.attach('auditItem', round.item(ana, 0).id)).rejects.toMatchObject({ code: 'storageFull' });

  expect(round.item(ana, 0)).toMatchObject({ result: 'pending', photoIds: [] });
  expect(ana.state.link.storageFull).toBe(true);
});

test('a note that was being typed outlives the app and goes in before Complete', async ({ ana, round }) => {
  for (const position of [0, 1, 2, 3]) await ana.audits.answer(round.item(ana, position), 'compliant');
  await ana.audits.draftNote(round.item(ana, 2), 'Door found op');
  await ana.push();
  await ana.restart();
  await ana.audits.complete(round.audit(ana));

  expect(await ana.push()).toBe('done');
  expect(await round.onServer()).toMatchObject({
    status: 'completed',
    items: [{}, {}, { note: 'Door found op' }, {}],
  });
});

test('work is logged at the time when it was done, although the tablet’s clock is wrong', async ({
  hospital,
  ana,
  round,
}) => {
  ana.skew = -5 * 3_600_000;
  await ana.pull();
  hospital.advance(60_000);
  const doneAt = hospital.now();
  const item = await ana.audits.answer(round.item(ana, 0), 'na');
  hospital.advance(3 * 3_600_000);
  await ana.push();

  const entry = (await round.log(item.id)).find(({ action }) => action === 'update')!;
  expect(Math.abs(Date.parse(entry.occurredAt) - doneAt)).toBeLessThan(30_000);
  expect(Date.parse(entry.at) - doneAt).toBeGreaterThanOrEqual(3 * 3_600_000);
});

test('lists and counts include a change while it waits, and just after it arrives', async ({
  ana,
  planned,
}) => {
  const { reads } = ana.workspace;
  const tab = async (status: 'planned' | 'inProgress') => {
    const pages = [await reads.fetchPage('audit', '/audits', { status })];
    const answer = await reads.ask<{ count: number }>('/audits/count', { status });
    return () => [
      composeList(ana.workspace, auditResource, { status }, { pages, offline: false }).length,
      composeCount(ana.workspace, auditResource, { status }, { answer }),
    ];
  };
  const tabs = [await tab('planned'), await tab('inProgress')];
  const shown = () => tabs.flatMap((read) => read());
  expect(shown()).toEqual([1, 1, 0, 0]);

  await ana.audits.start(planned.audit(ana));
  expect(shown()).toEqual([0, 0, 1, 1]);
  await ana.push();
  expect(shown()).toEqual([0, 0, 1, 1]);
});
