import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { attach, send } from './case';
import { ROUTE_CASES } from './cases';
import { acknowledgement } from './cases/documents';
import { newComplaint } from './cases/complaints';
import { order } from './cases/maintenance';
import { assignment, newProgram } from './cases/training';
import { ADMIN, MEMBERS, QUALITY, startCast, WARD_OVERSEERS, type Cast } from './cast';
import { everyRead, hear, LISTS, wordsOf } from './crawl';

/** What gives each secret away, and who may know it. */
const SECRETS = {
  'a patient reference': [/patientRef|MRN-/, QUALITY],
  'a correct answer': [/correctIndex/, QUALITY],
  'a colleague’s complaint': [/Confidential/, WARD_OVERSEERS],
  'the rest of an audit': [/Unrelated/, WARD_OVERSEERS],
  'an unapproved draft': [/Unapproved/, WARD_OVERSEERS],
  'a colleague’s identity': [/bystander@/, ADMIN],
  'a stored credential': [/argon2|(password|code|access|refresh)Hash/, []],
};
const OUTSIDE_QUALITY = MEMBERS.filter((who) => !QUALITY.includes(who));

const secretsIn = (text) => Object.keys(SECRETS).filter((name) => SECRETS[name][0].test(text));
const knownTo = (who) => Object.keys(SECRETS).filter((name) => SECRETS[name][1].includes(who));

let h: Cast;
let reads;
afterAll(() => h.stop());
beforeAll(async () => {
  h = await startCast();
  const { officer, bystander } = h;
  const audit = await h.startAudit([{ question: 'Locked?' }, { question: 'Unrelated question' }]);
  const [finding, other] = audit.items;
  await officer.patch(`/audit-items/${finding.id}`, { version: 1, result: 'nonCompliant' });
  await officer.patch(`/audit-items/${other.id}`, {
    version: 1,
    result: 'compliant',
    note: 'Unrelated note',
  });
  await attach(officer, 'auditItem', finding.id);

  const complaint = await bystander.post('/complaints', { ...newComplaint(h), description: 'Confidential' });
  for (const who of OUTSIDE_QUALITY) {
    const own = await h[who].post('/complaints', newComplaint(h));
    await officer.patch(`/complaints/${own.id}`, { version: 1, patientRef: 'MRN-990022' });
    await h.raiseAction(finding.id, { ownerId: h[who].id });
    await h.raiseAction(complaint.id, { sourceType: 'complaint', ownerId: h[who].id });
    const { id, programId } = await assignment(h, h[who]);
    await officer.patch(`/training-programs/${programId}`, {
      version: 1,
      questions: newProgram(2).questions,
    });
    await h[who].post(`/training-assignments/${id}/attempt`, { version: 1, programVersion: 2, answers: [0] });
  }
  await officer.verb(`/complaints/${complaint.id}`, 'resolve', { resolution: 'Confidential apology' });
  await officer.verb(`/audits/${audit.id}`, 'complete', { conclusion: 'Unrelated conclusion' });

  const { versionId } = await acknowledgement(h, h.staff);
  const { documentId } = await officer.get(`/document-versions/${versionId}`);
  await officer.post('/document-versions', { documentId, changeNote: 'Unapproved change' });
  const unapproved = { folder: 'Unapproved', title: 'Unapproved', reviewDate: h.today() };
  await officer.post('/documents', { ...unapproved, departmentId: h.ward.id });

  const { equipmentId } = await order(h, h.staff);
  const schedule = { equipmentId, task: 'Calibrate', intervalDays: 30, nextDue: h.today() };
  await h.engineer.post('/maintenance-schedules', schedule);
  await officer.post('/checklists', { title: 'Round', standardId: h.standard.id });
  // The description of the API names every field, and holds no values.
  reads = (await everyRead(h)).filter(({ route }) => route.path !== '/openapi.json');
});

test.each(MEMBERS)(
  'reading every record by every route tells the %s just what they may know',
  async (who) => {
    const learnt = new Set();
    for (const { route, request } of reads) {
      const secrets = secretsIn(await hear(h[who], route, request));
      expect(knownTo(who), route.path).toEqual(expect.arrayContaining(secrets));
      for (const secret of secrets) learnt.add(secret);
    }
    expect(learnt).toEqual(new Set(knownTo(who)));
  },
);

test.each(OUTSIDE_QUALITY)('no search by the %s matches a secret', async (who) => {
  const guesses = ['MRN-', 'patientRef', 'correctIndex', 'bystander@'];
  if (who !== 'manager') guesses.push('Confidential', 'Unrelated', 'Unapproved');
  for (const path of LISTS) {
    for (const q of guesses) {
      const { status, body } = await h[who].send('GET', `${path}/count?q=${q}`);
      if (status !== 403) expect(body, `${path} ${q}`).toEqual({ count: 0 });
    }
  }
});

// The roles test shows that a refusal holds only its code and message.
test.each(
  ROUTE_CASES.filter(
    ({ route, may }) => route.method !== 'GET' && OUTSIDE_QUALITY.some((who) => may.includes(who)),
  ).map((one) => [one.name, one]),
)('%s keeps them from its reply, its replay and its conflict', async (_, { route, may, own, prepare }) => {
  const holdsSecrets = /^\/(complaints|training)/.test(route.path);
  for (const who of OUTSIDE_QUALITY.filter((one) => may.includes(one))) {
    const request = await prepare(h, own ? h[who] : h.bystander);
    const key = { 'idempotency-key': randomUUID() };
    const replies = [await send(h[who], route, request, key), await send(h[who], route, request, key)];
    if (request.body?.version) replies.push(await send(h[who], route, request));

    const success = route.status ?? 200;
    const statuses = [success, success, 409].slice(0, holdsSecrets ? replies.length : 1);
    expect(replies.slice(0, statuses.length).map(({ status }) => status)).toEqual(statuses);
    for (const reply of replies) expect(secretsIn(await wordsOf(reply))).toEqual([]);
  }
});

test('a learner and their manager cannot tell apart two quizzes that differ only in the correct answer', async () => {
  async function heard(correctIndex) {
    const { id: programId } = await h.officer.post('/training-programs', newProgram(correctIndex));
    const assigned = await h.manager.post('/training-assignments', {
      programId,
      dueDate: h.today(),
      userIds: [h.staff.id],
    });
    const path = `/training-assignments/${assigned.items[0].id}`;
    const attempt = (body) =>
      h.staff.send('POST', `${path}/attempt`, { version: 1, programVersion: 1, answers: [0], ...body });
    const replies = [
      await attempt({ answers: [9] }),
      await attempt({ programVersion: 2 }),
      await attempt({}),
      await attempt({}),
    ];
    for (const client of [h.staff, h.manager]) {
      for (const read of [
        path,
        `/training-programs/${programId}`,
        `/history/${programId}`,
        `/history/${assigned.items[0].id}`,
      ])
        replies.push(await client.send('GET', read));
    }
    const idsAndTimes = /[0-9a-f-]{36}|T[\d:.]+Z/g;
    return JSON.stringify([assigned, replies.map(({ body }) => body)]).replace(idsAndTimes, '');
  }
  const first = await heard(1);
  expect(first).toContain('"status":"failed"');
  expect(await heard(2)).toBe(first);
});
