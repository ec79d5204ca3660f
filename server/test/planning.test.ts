import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startHospital, type Hospital } from './support';

let h: Hospital;
let checklist: { id: string };

beforeEach(async () => {
  h = await startHospital();
  checklist = await h.officer.post('/checklists', {
    title: 'Medicines storage',
    standardId: h.standard.id,
    questions: [{ question: 'Is the fridge locked?', clauseId: h.standard.clauses[0].id }],
  });
});
afterEach(() => h.stop());

const visit = (departmentId: string, leadAuditorId = h.officer.id) => ({
  departmentId,
  leadAuditorId,
  firstDate: '2031-01-31',
});
const programme = (extra: object = {}) => ({
  checklistId: checklist.id,
  departments: [visit(h.ward.id), visit(h.pharmacy.id)],
  everyMonths: 1,
  count: 3,
  ...extra,
});
const plan = (extra?: object) => h.officer.post('/audit-programmes', programme(extra));
const count = async (query = '') => (await h.officer.get(`/audits/count?${query}`)).count;
const datesOf = (audits: { scheduledDate: string }[]) => audits.map((audit) => audit.scheduledDate);

describe('a programme', () => {
  it('plans each department’s series from the checklist', async () => {
    const { status, body } = await h.officer.send('POST', '/audit-programmes', programme());
    expect(status).toBe(201);
    expect(datesOf(body.audits.slice(0, 3))).toEqual(['2031-01-31', '2031-02-28', '2031-03-31']);
    expect(await count(`programmeId=${body.id}`)).toBe(6);
    const started = await h.officer.verb(`/audits/${body.audits[4].id}`, 'start');
    expect(started.items).toMatchObject([{ question: 'Is the fridge locked?', clauseRef: '3.1' }]);
  });

  it('is planned once when sent twice, by its key or by its id', async () => {
    const body = programme({ id: randomUUID() });
    const key = { 'Idempotency-Key': randomUUID() };
    const [first, second] = await Promise.all(
      [1, 2].map(() => h.officer.post('/audit-programmes', body, key)),
    );
    expect(second).toEqual(first);
    expect((await h.officer.send('POST', '/audit-programmes', body)).body.code).toBe('alreadyPlanned');
    expect(await count()).toBe(6);
  });

  it('plans nothing when a row is wrong, a limit is passed or the role is not allowed', async () => {
    const refused = async (extra: object) =>
      Object.keys((await h.officer.send('POST', '/audit-programmes', programme(extra))).body.fields);
    expect(await refused({ departments: [visit(h.ward.id), visit(h.pharmacy.id, h.staff.id)] })).toEqual([
      'departments[1].leadAuditorId',
    ]);
    expect(await refused({ count: 1001 })).toEqual(['count']);
    expect(await refused({ checklistId: randomUUID() })).toEqual(['checklistId']);
    expect((await h.manager.send('POST', '/audit-programmes', programme())).status).toBe(403);
    expect(await count()).toBe(0);
  });
});

describe('changing plans', () => {
  it('moves, reassigns and cancels the rest of one department’s series', async () => {
    const { audits } = await plan();
    const path = `/audits/${audits[1].id}`;
    const moved = await h.officer.verb(path, 'edit-series', {
      scheduledDate: '2031-03-10',
      leadAuditorId: h.admin.id,
    });
    expect(datesOf(moved.audits)).toEqual(['2031-03-10', '2031-04-10']);
    expect(await count(`leadAuditorId=${h.admin.id}`)).toBe(2);

    expect(
      (await h.officer.send('POST', `${path}/cancel-series`, { version: 1, reason: 'Shut' })).status,
    ).toBe(409);
    expect(
      (await h.manager.send('POST', `${path}/cancel-series`, { version: 2, reason: 'Shut' })).status,
    ).toBe(403);
    await h.officer.verb(path, 'cancel-series', { reason: 'Shut' });
    expect(await count(`status=cancelled&departmentId=${h.ward.id}`)).toBe(2);
    expect(await count('status=planned')).toBe(4);
  });

  it('updates planned audits after a checklist edit, and never a started one', async () => {
    const { audits } = await plan();
    const path = `/checklists/${checklist.id}`;
    await h.officer.verb(`/audits/${audits[0].id}`, 'start');
    expect(await h.officer.get(`${path}/planned`)).toEqual({ outdated: 0 });
    await h.officer.patch(path, { version: 1, questions: [{ question: 'One' }, { question: 'Two' }] });
    expect(await h.officer.get(`${path}/planned`)).toEqual({ outdated: 5 });

    await h.officer.verb(path, 'update-planned');
    expect(await h.officer.get(`${path}/planned`)).toEqual({ outdated: 0 });
    expect(await h.officer.get(`/audits/${audits[1].id}`)).toMatchObject({
      version: 2,
      tally: { pending: 2 },
      questions: [{ question: 'One' }, { question: 'Two' }],
    });
    expect((await h.officer.get(`/audits/${audits[0].id}`)).questions).toMatchObject([
      { question: 'Is the fridge locked?' },
    ]);
  });

  it('hands on unfinished audits and open actions, and leaves finished work in its own name', async () => {
    await plan();
    const audit = await h.answeredAudit(['nonCompliant']);
    const own = await h.raiseAction(audit.items[0].id, { ownerId: h.officer.id });
    await h.officer.verb(`/audits/${audit.id}`, 'complete');
    const path = `/users/${h.officer.id}/hand-over`;
    const body = { leadAuditorId: h.admin.id, ownerId: h.manager.id };

    expect((await h.officer.send('POST', path, body)).status).toBe(403);
    expect((await h.admin.send('POST', path, { ...body, ownerId: h.officer.id })).status).toBe(422);
    expect(await count(`leadAuditorId=${h.admin.id}`)).toBe(0);

    expect(await h.admin.post(path, body)).toEqual({ audits: 0, actions: 0 });
    expect(await count(`leadAuditorId=${h.admin.id}`)).toBe(6);
    expect((await h.admin.get(`/audits/${audit.id}`)).leadAuditorId).toBe(h.officer.id);
    expect(await h.admin.get(`/corrective-actions/${own.id}`)).toMatchObject({
      ownerId: h.manager.id,
      timeline: [{ kind: 'raised' }, { kind: 'reassigned' }],
    });
  });
});
