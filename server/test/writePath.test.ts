import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHospital, type Hospital } from './support';

let h: Hospital;
beforeAll(async () => void (h = await startHospital({ now: '2026-03-01T09:00:00Z' })));
afterAll(() => h.stop());

const newKey = () => ({ 'idempotency-key': randomUUID() });
const logOf = async (id) => (await h.admin.get(`/audit-logs?entityId=${id}`)).items;

test('a request sent many times at once under one key has one effect', async () => {
  const key = newKey();
  const replies = await Promise.all(
    Array.from({ length: 6 }, () => h.admin.send('POST', '/departments', { name: 'Theatre' }, key)),
  );
  expect(replies.map((reply) => reply.status)).toEqual(Array(6).fill(201));
  expect(new Set(replies.map((reply) => reply.body.id)).size).toBe(1);
  expect(await logOf(replies[0].body.id)).toHaveLength(1);
  expect((await h.admin.send('POST', '/departments', { name: 'Other' }, key)).body.code).toBe('keyReused');
});

test('a replay gives the earlier version with today’s values, and only what the user may now see', async () => {
  const auditor = await h.invite('auditor', 'Second Auditor', 'qualityOfficer');
  const path = `/audit-items/${(await h.startAudit(1)).items[0].id}`;
  const key = newKey();
  const answer = () => auditor.patch(path, { version: 1, result: 'compliant' }, key);
  const { id } = await answer();
  await h.officer.patch(path, { version: 2, note: 'Seen twice' });
  expect(await answer()).toMatchObject({ version: 2, note: 'Seen twice' });
  await h.admin.patch(`/users/${auditor.id}`, { version: 1, role: 'staff' });
  expect(await answer()).toEqual({ id, version: 2 });
});

test('a refusal keeps neither its key nor any part of the change', async () => {
  const audit = await h.startAudit(1);
  const key = newKey();
  const complete = () => h.officer.send('POST', `/audits/${audit.id}/complete`, { version: 2 }, key);
  expect((await complete()).status).toBe(422);
  expect(await logOf(audit.id)).toHaveLength(2);
  await h.officer.patch(`/audit-items/${audit.items[0].id}`, { version: 1, result: 'na' });
  expect((await complete()).status).toBe(200);
});

test('of edits to one version, one wins and the rest get the current record', async () => {
  const { id } = await h.planAudit();
  const edit = (title) => h.officer.send('PATCH', `/audits/${id}`, { version: 1, title });
  const replies = await Promise.all(['First', 'Second', 'Third'].map(edit));
  const [won, ...lost] = replies.sort((a, b) => a.status - b.status);
  expect(won.status).toBe(200);
  for (const reply of lost) {
    expect(reply).toMatchObject({
      status: 409,
      body: { current: { title: won.body.title, version: 2, changedById: h.officer.id } },
    });
  }
  expect((await logOf(id))[0].diff).toEqual({
    old: { title: 'Medicines storage' },
    new: { title: won.body.title },
  });
});

test('answers sent at once all count, and leave the audit’s version alone', async () => {
  const { id, items } = await h.startAudit(30);
  await Promise.all(
    items.map((item) => h.officer.patch(`/audit-items/${item.id}`, { version: 1, result: 'compliant' })),
  );
  expect(await h.officer.get(`/audits/${id}`)).toMatchObject({
    version: 2,
    tally: { compliant: 30, pending: 0 },
  });
});

test('the time of acting lies between the previous event and now, and the log keeps both', async () => {
  const { id } = await h.planAudit(1);
  h.server.setNow('2026-03-12T09:00:00Z');
  const at = (time) => ({ 'occurred-at': time });
  const started = await h.officer.post(
    `/audits/${id}/start`,
    { version: 1 },
    at('2026-03-10T10:00:00+01:00'),
  );
  expect(started.startedAt).toBe('2026-03-10T09:00:00.000Z');
  await h.officer.patch(
    `/audit-items/${started.items[0].id}`,
    { version: 1, result: 'na' },
    at('2026-03-10T09:30:00Z'),
  );
  const completed = await h.officer.post(
    `/audits/${id}/complete`,
    { version: 2 },
    at('2001-01-01T00:00:00Z'),
  );
  expect(completed.completedAt).toBe('2026-03-10T09:30:00.000Z');
  expect((await logOf(id))[0]).toMatchObject({
    occurredAt: completed.completedAt,
    at: expect.stringMatching(/^2026-03-12/),
  });
  const reopened = await h.officer.post(
    `/audits/${id}/reopen`,
    { version: 3, reason: 'Recheck' },
    at('2030-01-01T00:00:00Z'),
  );
  expect(reopened.changedAt).toMatch(/^2026-03-12/);
});

test('the database refuses to change the log', async () => {
  for (const statement of [sql`update "auditLogs" set action = 'x'`, sql`delete from "auditLogs"`]) {
    await expect(statement.execute(h.server.services.db)).rejects.toThrow('append-only');
  }
});

test.each([
  [{ title: 12345 }, 'title'],
  [{ title: '😀😀' }, 'title'],
  [{ title: 'Nul\u0000here' }, 'title'],
  [{ scheduledDate: '2026-02-31' }, 'scheduledDate'],
  [{ status: 'closed' }, 'status'],
  [{ departmentId: 'ward' }, 'departmentId'],
  [{ standardId: randomUUID() }, 'standardId'],
  [{ questions: [{ question: ' ' }] }, 'questions[0].question'],
  [{ questions: Array(2001).fill({ question: 'Again' }) }, 'questions'],
])('bad input %# is refused on its field', async (values, field) => {
  const { id } = await h.planAudit();
  const reply = await h.officer.send('PATCH', `/audits/${id}`, { version: 1, ...values });
  expect([reply.status, Object.keys(reply.body.fields)]).toEqual([422, [field]]);
});

test('a title of 120 emoji fits', async () => {
  expect((await h.planAudit(1, { title: '😀'.repeat(120) })).title).toHaveLength(240);
});

test.each([
  ['{"name":', 'application/json', 400],
  ['['.repeat(1_000_000), 'application/json', 400],
  [JSON.stringify({ name: 'x'.repeat(8 * 1_048_576) }), 'application/json', 413],
  ['name=Ward', 'text/plain', 415],
  ['[]', 'application/json', 422],
])('unreadable or oversized body %# is refused', async (body, type, status) => {
  await h.admin.get('/me');
  const headers = { 'content-type': type, authorization: `Bearer ${h.admin.accessToken}` };
  expect((await fetch(`${h.url}/departments`, { method: 'POST', body, headers })).status).toBe(status);
});

test('one user’s requests are limited without holding up another’s', async () => {
  const busy = await startHospital({ requestsPerMinute: 20 });
  const replies = await Promise.all(Array.from({ length: 25 }, () => busy.staff.send('GET', '/me')));
  expect(replies.filter((reply) => reply.status === 429)).toHaveLength(5);
  expect((await busy.manager.send('GET', '/me')).status).toBe(200);
  await busy.stop();
});
