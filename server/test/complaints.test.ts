import { randomUUID } from 'node:crypto';
import { complaintListing } from '@hqms/domain/complaints';
import { compareBy } from '@hqms/domain/records';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startHospital, type Client, type Hospital } from './support';

let h: Hospital;
beforeAll(async () => {
  h = await startHospital({ timeZone: 'America/New_York', now: '2025-04-01T15:00:00Z' });
});
afterAll(() => h.stop());

const input = (extra: object = {}) => ({
  channel: 'phone',
  receivedAt: '2025-03-10T15:00:00Z',
  complainantType: 'relative',
  description: 'The call bell went unanswered.',
  category: 'Waiting time',
  severity: 'high',
  departmentId: h.ward.id,
  ...extra,
});

async function raise(extra: object = {}, by: Client = h.officer) {
  const complaint = await by.post('/complaints', input(extra));
  return { ...complaint, path: `/complaints/${complaint.id}` };
}

describe('the response date', () => {
  it.each([
    ['high', '2025-03-10T15:00:00Z', '2025-03-12'],
    ['high', '2025-03-14T15:00:00Z', '2025-03-18'],
    ['high', '2025-03-15T15:00:00Z', '2025-03-18'],
    ['critical', '2025-03-15T15:00:00Z', '2025-03-18'],
    ['high', '2025-03-16T15:00:00Z', '2025-03-18'],
    ['low', '2025-03-14T15:00:00Z', '2025-03-28'],
    ['low', '2025-03-15T15:00:00Z', '2025-03-28'],
    ['low', '2025-03-16T15:00:00Z', '2025-03-28'],
    ['medium', '2025-03-16T15:00:00Z', '2025-03-28'],
    ['high', '2025-03-11T02:30Z', '2025-03-12'],
  ])('of a %s complaint received %s is %s', async (severity, receivedAt, responseDue) => {
    expect(await raise({ severity, receivedAt })).toMatchObject({ responseDue, status: 'new' });
  });

  it('follows a change of severity or date', async () => {
    const { path } = await raise();
    expect((await h.manager.patch(path, { version: 1, severity: 'low' })).responseDue).toBe('2025-03-24');
    const moved = await h.manager.patch(path, { version: 2, receivedAt: '2025-03-14T12:00:00-04:00' });
    expect(moved).toMatchObject({ responseDue: '2025-03-28', receivedAt: '2025-03-14T16:00:00.000Z' });
  });

  it('uses the weekend that the admin set, and leaves earlier promises alone', async () => {
    const thursday = { receivedAt: '2025-03-13T15:00:00Z' };
    const earlier = await raise({ receivedAt: '2025-03-12T15:00:00Z' });
    await h.admin.patch('/organisation', { version: 1, weekend: [5, 6] });
    expect((await raise(thursday)).responseDue).toBe('2025-03-17');
    expect((await raise({ receivedAt: '2025-03-12T15:00:00Z' })).responseDue).toBe('2025-03-16');
    expect((await h.officer.patch(earlier.path, { version: 1, category: 'Food' })).responseDue).toBe(
      '2025-03-14',
    );
    await h.admin.patch('/organisation', { version: 2, weekend: [0, 6] });
  });
});

it.each([
  ['receivedAt', '2025-04-01T18:00:00Z'],
  ['description', '  '],
  ['severity', 'dire'],
  ['departmentId', randomUUID()],
  ['reference', 'C-2025-0001'],
  ['status', 'closed'],
])('refuses %s = %j on its field', async (name, value) => {
  const { status, body } = await h.officer.send('POST', '/complaints', input({ [name]: value }));
  expect([status, Object.keys(body.fields)]).toEqual([422, [name]]);
});

it('moves only forwards, needs a resolution, and is final once closed unless an admin reopens it', async () => {
  const { id, path } = await raise();
  const attempt = async (client: Client, verb: string, body: object = {}) => {
    const { version } = await h.admin.get(path);
    const reply = await client.send('POST', `${path}/${verb}`, { version, ...body });
    return reply.body.code ?? reply.body.status;
  };
  expect(await attempt(h.manager, 'close')).toBe('complaintNotResolved');
  expect(await attempt(h.manager, 'investigate')).toBe('investigating');
  expect(await attempt(h.manager, 'acknowledge')).toBe('complaintMovedOn');
  expect(await attempt(h.manager, 'resolve')).toBe('invalid');
  expect(await attempt(h.manager, 'resolve', { resolution: ' \n' })).toBe('invalid');
  expect(await attempt(h.manager, 'resolve', { resolution: 'Apologised.' })).toBe('resolved');
  expect(await attempt(h.manager, 'close')).toBe('closed');
  expect((await h.admin.send('PATCH', path, { version: 4, category: 'Food' })).body.code).toBe(
    'complaintClosed',
  );
  expect(await attempt(h.officer, 'reopen', { reason: 'New facts' })).toBe('forbidden');
  expect(await attempt(h.admin, 'reopen', { reason: 'New facts' })).toBe('investigating');

  const { items } = await h.admin.get(`/audit-logs?entityId=${id}`);
  expect(items).toContainEqual(
    expect.objectContaining({ action: 'reopen', userId: h.admin.id, reason: 'New facts' }),
  );
  expect((await h.admin.get(path)).resolvedAt).toBeNull();
});

it('may be resolved at once, is then no longer open, and keeps who raised it and when it was resolved', async () => {
  const { path, reference } = await raise({}, h.staff);
  const open = async () => (await h.officer.get(`/complaints/count?open=true&q=${reference}`)).count;
  expect(await open()).toBe(1);
  expect(await h.manager.verb(path, 'resolve', { resolution: 'Apologised.' })).toMatchObject({
    raisedById: h.staff.id,
    resolvedAt: expect.stringMatching(/^2025-04-01T15/),
  });
  expect(await open()).toBe(0);
});

it('is read by whoever raised it, and handled only by those who oversee its department', async () => {
  const own = await raise({ departmentId: h.pharmacy.id }, h.staff);
  const status = async (client: Client, method: string, body?: object) =>
    (await client.send(method, own.path, body)).status;
  expect(await Promise.all([h.staff, h.manager, h.engineer].map((one) => status(one, 'GET')))).toEqual([
    200, 403, 403,
  ]);
  expect(await status(h.staff, 'PATCH', { version: 1, category: 'Food' })).toBe(403);
  expect(await status(h.officer, 'PATCH', { version: 1, assigneeId: h.manager.id })).toBe(422);

  const { path } = await raise();
  expect((await h.manager.send('PATCH', path, { version: 1, departmentId: h.pharmacy.id })).status).toBe(403);
});

it('takes its actions along to another department, and tells their owners only its reference', async () => {
  const { id, path, reference } = await raise();
  await h.officer.patch(path, { version: 1, assigneeId: h.manager.id });
  const source = { sourceType: 'complaint', sourceId: id, dueDate: '2025-05-01' };
  const action = await h.manager.post('/corrective-actions', {
    ...source,
    ownerId: h.engineer.id,
    description: 'Mend it',
  });
  const seen = await h.engineer.get(`/corrective-actions/${action.id}`);
  expect(seen.sourceLabel).toBe(reference);
  expect(JSON.stringify(seen)).not.toContain('call bell');

  expect((await h.officer.patch(path, { version: 2, departmentId: h.pharmacy.id })).assigneeId).toBeNull();
  expect((await h.manager.send('GET', `/corrective-actions/${action.id}`)).status).toBe(403);
});

it('gives patientRef to no other role by any route', async () => {
  const secret = 'MRN-774411';
  for (const client of [h.manager, h.staff, h.engineer]) {
    const key = { 'idempotency-key': randomUUID() };
    const created = await client.send('POST', '/complaints', input({ patientRef: `${secret}a` }), key);
    const { id } = created.body;
    const path = `/complaints/${id}`;
    await h.officer.patch(path, { version: 1, patientRef: secret });
    const replies = [
      created,
      await client.send('POST', '/complaints', input({ patientRef: `${secret}a` }), key),
      await client.send('PATCH', path, { version: 1, category: 'Stale' }),
      await client.send('PATCH', path, { version: 2, category: 'Food', patientRef: null }),
      await client.send('POST', `${path}/resolve`, { version: 3, resolution: 'Apologised.' }),
    ];
    for (const route of [
      path,
      '/complaints?limit=500',
      '/audit-logs?entity=complaint&limit=500',
      `/audit-logs?rootId=${id}`,
      '/dashboard',
      '/reports/complaint-resolution',
      '/reports/complaint-resolution?format=csv',
    ]) {
      replies.push(await client.send('GET', route));
    }
    if (client === h.manager)
      expect(replies.slice(0, 9).map((one) => one.status)).toEqual([
        201, 201, 409, 200, 200, 200, 200, 200, 200,
      ]);
    for (const { body } of replies) {
      expect(Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)).not.toMatch(/MRN-|patientRef/);
    }
    expect(await client.get(`/complaints/count?q=${secret}`)).toEqual({ count: 0 });
    for (const reader of [h.officer, h.admin]) expect((await reader.get(path)).patientRef).toBe(secret);
  }
});

it('lists what a device would list from the same records', async () => {
  const all = (await h.admin.get('/complaints?limit=500')).items;
  const filters = fc.record(
    {
      status: fc.constantFrom('new', 'investigating', 'resolved'),
      severity: fc.constantFrom('low', 'high'),
      departmentId: fc.constantFrom(h.ward.id, h.pharmacy.id),
      open: fc.boolean(),
    },
    { requiredKeys: [] },
  );
  const holds = fc.asyncProperty(
    fc.constantFrom(h.officer, h.manager, h.staff),
    filters,
    async (client, filter) => {
      const viewpoint = { actor: (await client.get('/me')).membership, today: '2025-04-01', timeZone: 'UTC' };
      const expected = all
        .filter((one: never) => complaintListing.matches(one, filter, viewpoint))
        .sort(compareBy(complaintListing.order(filter)));
      const { items } = await client.get(`/complaints?limit=500&${new URLSearchParams(filter as never)}`);
      const ids = (list: { id: string }[]) => list.map(({ id }) => id);
      expect(ids(items)).toEqual(ids(expected));
    },
  );
  await fc.assert(holds, { seed: 6, numRuns: 40 });
});

it('numbers references within the local year, once each, even when resent or sent together', async () => {
  h.server.setNow('2026-01-01T04:00:00Z');
  expect((await raise()).reference).toMatch(/^C-2025-00\d\d$/);
  h.server.setNow('2026-01-01T05:00:00Z');
  const key = { 'idempotency-key': randomUUID() };
  const first = await h.officer.post('/complaints', input(), key);
  expect(first.reference).toBe('C-2026-0001');
  expect(await h.officer.post('/complaints', input(), key)).toEqual(first);
  expect((await h.admin.get(`/audit-logs?entityId=${first.id}`)).items).toHaveLength(1);

  const together = await Promise.all([raise(), raise(), raise()]);
  expect(together.map((one) => one.reference).sort()).toEqual(['C-2026-0002', 'C-2026-0003', 'C-2026-0004']);
});
