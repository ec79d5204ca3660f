import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { form, photo, startHospital, type Hospital } from './support';

let h: Hospital;
beforeAll(async () => {
  h = await startHospital();
});
afterAll(() => h.stop());

const attempt = async (id: string, verb: string, body: object = {}) =>
  h.officer.send('POST', `/audits/${id}/${verb}`, {
    version: (await h.officer.get(`/audits/${id}`)).version,
    ...body,
  });

async function fix(action: { id: string }) {
  await h.staff.verb(`/corrective-actions/${action.id}`, 'submit', { evidenceNote: 'Done' });
  return h.manager.verb(`/corrective-actions/${action.id}`, 'verify');
}

describe('planning', () => {
  it('is for quality staff, and a manager reads only their departments’ audits', async () => {
    const [own, other] = [await h.planAudit(), await h.planAudit(1, { departmentId: h.pharmacy.id })];
    for (const who of [h.manager, h.staff, h.engineer]) {
      expect((await who.send('POST', `/audits/${own.id}/start`, { version: 1 })).status).toBe(403);
      expect((await who.send('GET', `/audits/${other.id}`)).status).toBe(403);
    }
    const { items } = await h.manager.get('/audits?status=&departmentId=');
    expect(items.map((audit: { id: string }) => audit.id)).toEqual([own.id]);
    expect(items[0]).not.toHaveProperty('questions');
  });

  it.each([
    ['title', 'ab'],
    ['scheduledDate', '2026-02-30'],
    ['departmentId', randomUUID()],
    ['leadAuditorId', 'me'],
    ['status', 'closed'],
    ['score', 100],
  ])('names a wrong %s', async (name, value) => {
    await expect(h.planAudit(1, { [name]: value })).rejects.toThrow(
      new RegExp(`422 .*"fields":\\{"${name}"`),
    );
  });
});

describe('the round', () => {
  it('is started by two auditors with one set of items', async () => {
    const first = await h.startAudit(3);
    const second = await h.admin.post(`/audits/${first.id}/start`, { version: 1 });
    expect(second.items).toEqual(first.items);
    expect(second.items).toHaveLength(3);
  });

  it('keeps both auditors’ answers, and conflicts only where they disagree', async () => {
    const { id, items } = await h.startAudit(3);
    const answer = (who: Hospital['admin'], index: number, result: string) =>
      who.send('PATCH', `/audit-items/${items[index].id}`, { version: 1, result });
    await Promise.all([
      answer(h.officer, 0, 'compliant'),
      answer(h.admin, 1, 'na'),
      answer(h.officer, 2, 'compliant'),
    ]);
    expect(await answer(h.admin, 2, 'nonCompliant')).toMatchObject({
      status: 409,
      body: { current: { result: 'compliant' } },
    });
    expect((await h.officer.get(`/audits/${id}`)).tally).toEqual({
      compliant: 2,
      na: 1,
      nonCompliant: 0,
      pending: 0,
    });
  });

  it('applies a resent answer once', async () => {
    const [item] = (await h.startAudit(1)).items;
    const key = { 'Idempotency-Key': randomUUID() };
    const send = (result: string) =>
      h.officer.send('PATCH', `/audit-items/${item.id}`, { version: 1, result }, key);
    await send('compliant');
    expect(await send('compliant')).toMatchObject({ status: 200, body: { version: 2 } });
    expect((await send('na')).status).toBe(422);
  });

  it('keeps its clause when the standard is reworded', async () => {
    const [clause, ...others] = h.standard.clauses;
    const { id } = await h.startAudit([{ question: 'Locked?', clauseId: clause.id }]);
    await h.admin.patch(`/standards/${h.standard.id}`, {
      version: 1,
      clauses: [{ ...clause, text: 'Reworded' }, ...others],
    });
    expect((await h.officer.get(`/audits/${id}`)).items).toMatchObject([
      { clauseRef: '3.1', clauseText: clause.text },
    ]);
  });

  it('says in how many audits running a question has failed in that department', async () => {
    const questions = [1, 2].map((number) => ({ id: randomUUID(), question: `Repeat ${number}` }));
    let last = '';
    for (const results of [
      ['nonCompliant', 'nonCompliant'],
      ['nonCompliant', 'compliant'],
    ]) {
      last = (await h.answeredAudit(results, questions)).id;
      await attempt(last, 'complete');
    }
    const { previous } = await h.startAudit(questions);
    expect(previous).toMatchObject({ auditId: last, score: 50 });
    expect(previous.failures).toEqual({ [questions[0]!.id]: 2 });
    expect((await h.startAudit(questions, { departmentId: h.pharmacy.id })).previous).toBeNull();
  });
});

describe('finishing', () => {
  it('is blocked by a pending item, then by a finding added without an action', async () => {
    const { id, items } = await h.answeredAudit(['compliant'], 2);
    expect(await attempt(id, 'complete')).toMatchObject({ status: 422, body: { blockers: [items[1].id] } });
    await h.officer.patch(`/audit-items/${items[1].id}`, { version: 1, result: 'na' });
    const added = await h.officer.post('/audit-items', {
      auditId: id,
      question: 'Door wedged open',
      result: 'nonCompliant',
    });
    expect(await attempt(id, 'complete')).toMatchObject({ status: 422, body: { blockers: [added.id] } });
    await h.raiseAction(added.id);
    expect((await attempt(id, 'complete')).body.score).toBe(50);
  });

  it('needs a reason to reopen, which clears the score', async () => {
    const { id, items } = await h.answeredAudit(['compliant']);
    await attempt(id, 'complete');
    const change = () => h.officer.send('PATCH', `/audit-items/${items[0].id}`, { version: 2, result: 'na' });
    expect((await change()).status).toBe(422);
    expect((await attempt(id, 'reopen')).body.fields).toHaveProperty('reason');
    expect((await attempt(id, 'reopen', { reason: 'Wrong fridge' })).body).toMatchObject({
      status: 'inProgress',
      score: null,
    });
    expect((await change()).status).toBe(200);
    expect((await attempt(id, 'complete')).body).toMatchObject({ status: 'completed', score: null });
  });

  it('scores 75.0, closes once its action is verified, and then refuses every write', async () => {
    const { id, items, actions } = await h.answeredAudit([
      'compliant',
      'compliant',
      'compliant',
      'nonCompliant',
    ]);
    expect((await attempt(id, 'complete')).body).toMatchObject({ status: 'completed', score: 75 });
    expect(await attempt(id, 'close')).toMatchObject({ status: 422, body: { blockers: [actions[0].id] } });
    const { version } = await fix(actions[0]);
    expect((await h.officer.get('/audits?readyToClose=true')).items).toContainEqual(
      expect.objectContaining({ id }),
    );
    const closed = (await attempt(id, 'close')).body;
    expect(closed).toMatchObject({ status: 'closed', closedById: h.officer.id });

    const finding = {
      sourceType: 'auditItem',
      sourceId: items[3].id,
      ownerId: h.staff.id,
      description: 'More',
      dueDate: h.today(),
    };
    const refusals = [
      await attempt(id, 'reopen', { reason: 'Why not' }),
      await attempt(id, 'cancel', { reason: 'Why not' }),
      await h.admin.send('PATCH', `/audits/${id}`, { version: closed.version, title: 'Renamed' }),
      await h.admin.send('PATCH', `/audit-items/${items[0].id}`, { version: 2, note: 'Later' }),
      await h.admin.send('POST', '/audit-items', { auditId: id, question: 'Later' }),
      await h.admin.send('POST', '/corrective-actions', finding),
      await h.admin.send('POST', `/corrective-actions/${actions[0].id}/reopen`, { version, reason: 'No' }),
      await h.admin.send(
        'POST',
        '/attachments',
        form({ ownerType: 'auditItem', ownerId: items[0].id }, await photo()),
      ),
    ];
    expect(refusals.map(({ status, body }) => `${status} ${body.code}`)).toEqual(
      refusals.map(() => '422 auditClosed'),
    );
    await h.server.restart();
    expect(await h.officer.get(`/audits/${id}`)).toEqual(closed);
  });

  it('lets only one of Close and a racing Reopen of its action through', async () => {
    for (let race = 0; race < 4; race += 1) {
      const { id, actions } = await h.answeredAudit(['nonCompliant']);
      const audit = (await attempt(id, 'complete')).body;
      const { version } = await fix(actions[0]);
      const racers = [
        () => h.officer.send('POST', `/audits/${id}/close`, { version: audit.version }),
        () =>
          h.manager.send('POST', `/corrective-actions/${actions[0].id}/reopen`, { version, reason: 'No' }),
      ];
      const replies = await Promise.all((race % 2 ? racers : racers.reverse()).map((send) => send()));
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    }
  });
});
