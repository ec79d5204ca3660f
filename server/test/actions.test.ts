import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startHospital, type Client, type Hospital } from './support';

let h: Hospital;
beforeEach(async () => {
  h = await startHospital({ timeZone: 'America/New_York', now: '2026-03-09T15:00:00Z' });
});
afterEach(() => h.stop());

async function finding(extra: object = {}, plan: object = {}) {
  const audit = await h.startAudit(2, plan);
  await h.officer.patch(`/audit-items/${audit.items[0].id}`, {
    version: 1,
    result: 'nonCompliant',
    note: 'Found open',
  });
  const action = await h.raiseAction(audit.items[0].id, { dueDate: '2026-03-10', ...extra });
  return { audit, action, path: `/corrective-actions/${action.id}` };
}

const statusOf = async (who: Client, path: string, verb: string, body: object = {}) =>
  (await who.send('POST', `${path}/${verb}`, { version: (await h.admin.get(path)).version, ...body })).status;
const idsIn = async (who: Client, query: string) =>
  (await who.get(`/corrective-actions?${query}`)).items.map((one: { id: string }) => one.id);

describe('a corrective action', () => {
  it('is sent back once and then verified, keeping both rounds', async () => {
    const { action, audit, path } = await finding();
    expect(await idsIn(h.staff, 'owed=true')).toEqual([action.id]);
    expect(await statusOf(h.manager, path, 'verify')).toBe(422);
    expect(await statusOf(h.staff, path, 'submit', { evidenceNote: '  ' })).toBe(422);
    expect(await statusOf(h.admin, path, 'submit', { evidenceNote: 'On their behalf' })).toBe(403);

    await h.staff.verb(path, 'submit', { evidenceNote: 'Lock ordered' });
    expect(await idsIn(h.manager, 'toVerify=true')).toEqual([action.id]);
    expect(await statusOf(h.manager, path, 'reopen')).toBe(422);
    await h.manager.verb(path, 'reopen', { reason: 'Ordered is not fitted' });
    await h.staff.verb(path, 'submit', { evidenceNote: 'Lock fitted', rootCause: 'No spare key' });

    expect(await h.officer.verb(path, 'verify')).toMatchObject({
      status: 'verified',
      verifiedById: h.officer.id,
      rootCause: 'No spare key',
      timeline: [
        { kind: 'raised', byId: h.officer.id },
        { kind: 'submitted', note: 'Lock ordered' },
        { kind: 'reopened', reason: 'Ordered is not fitted', byId: h.manager.id },
        { kind: 'submitted', note: 'Lock fitted' },
        { kind: 'verified' },
      ],
    });
    expect(await h.officer.get(`/audits/${audit.id}`)).toMatchObject({
      actionCount: 1,
      verifiedCount: 1,
      version: audit.version,
    });
  });

  it('is not checked by its owner, even an administrator', async () => {
    const { path } = await finding({ ownerId: h.admin.id });
    await h.admin.verb(path, 'submit', { evidenceNote: 'Done' });
    expect(await statusOf(h.admin, path, 'verify')).toBe(403);
    expect(await statusOf(h.admin, path, 'reopen', { reason: 'No' })).toBe(403);
    expect(await idsIn(h.admin, 'toVerify=true')).toEqual([]);
  });

  it('is not verified on evidence that the verifier has not seen', async () => {
    const { path } = await finding();
    const seen = await h.staff.verb(path, 'submit', { evidenceNote: 'First' });
    await h.manager.verb(path, 'reopen', { reason: 'No' });
    await h.staff.verb(path, 'submit', { evidenceNote: 'Second' });
    expect(await h.officer.send('POST', `${path}/verify`, { version: seen.version })).toMatchObject({
      status: 409,
      body: { current: { evidenceNote: 'Second' } },
    });
  });

  it('shows its owner the finding and nothing else of the audit', async () => {
    const { audit, path } = await finding({}, { departmentId: h.pharmacy.id });
    expect(await h.staff.get(path)).toMatchObject({
      departmentId: h.pharmacy.id,
      finding: { question: 'Question 1', note: 'Found open' },
    });
    for (const hidden of [`/audits/${audit.id}`, `/audit-items/${audit.items[1].id}`]) {
      expect((await h.staff.send('GET', hidden)).status).toBe(403);
    }
    for (const outsider of [h.manager, h.engineer]) {
      expect((await outsider.send('GET', path)).status).toBe(403);
      expect(await idsIn(outsider, '')).toEqual([]);
    }
  });

  it('due on 10 March in New York is overdue from 04:00 UTC on the 11th, submitted or not', async () => {
    const { action, path } = await finding();
    await h.staff.verb(path, 'submit', { evidenceNote: 'Done' });
    h.server.setNow('2026-03-11T03:59:00Z');
    expect(await idsIn(h.officer, 'overdue=true')).toEqual([]);
    expect(await idsIn(h.officer, 'dueSoon=true')).toEqual([action.id]);
    h.server.setNow('2026-03-11T04:00:00Z');
    expect(await idsIn(h.officer, 'overdue=true')).toEqual([action.id]);
  });

  it('is handed on by its manager, and given more time only by quality staff with a reason', async () => {
    const { path } = await finding();
    const later = { version: 1, dueDate: '2026-04-01' };
    expect((await h.manager.send('PATCH', path, { ...later, reason: 'Busy' })).status).toBe(403);
    expect((await h.staff.send('PATCH', path, { version: 1, ownerId: h.manager.id })).status).toBe(403);
    expect((await h.officer.send('PATCH', path, later)).body.fields).toHaveProperty('reason');
    expect(
      (await h.officer.send('PATCH', path, { version: 1, ownerId: randomUUID() })).body.fields,
    ).toHaveProperty('ownerId');
    expect((await h.officer.send('PATCH', path, { version: 1, status: 'verified' })).status).toBe(422);

    await h.officer.patch(path, { ...later, reason: 'Parts delayed' });
    expect(
      (await h.manager.patch(path, { version: 2, ownerId: h.engineer.id })).timeline.slice(1),
    ).toMatchObject([
      { kind: 'rescheduled', from: '2026-03-10', to: '2026-04-01', reason: 'Parts delayed' },
      { kind: 'reassigned', from: h.staff.id, to: h.engineer.id },
    ]);
    expect((await h.staff.send('GET', path)).status).toBe(403);
  });

  it('is withdrawn before its answer changes, and then leaves every list and count', async () => {
    const { audit, action, path } = await finding();
    const item = `/audit-items/${audit.items[0].id}`;
    expect(await h.officer.send('PATCH', item, { version: 2, result: 'compliant' })).toMatchObject({
      status: 422,
      body: { blockers: [action.id] },
    });
    expect((await h.staff.send('DELETE', path)).status).toBe(403);
    await h.officer.delete(path);
    await h.officer.patch(item, { version: 2, result: 'compliant' });
    expect(await idsIn(h.officer, '')).toEqual([]);
    expect(await h.officer.get(`/audits/${audit.id}`)).toMatchObject({ actionCount: 0, actions: [] });
  });

  it('stays live when its audit is cancelled', async () => {
    const { audit, path } = await finding();
    await h.officer.verb(`/audits/${audit.id}`, 'cancel', { reason: 'Ward shut' });
    expect((await h.officer.send('DELETE', path)).status).toBe(422);
    await h.staff.verb(path, 'submit', { evidenceNote: 'Done' });
    expect((await h.manager.verb(path, 'verify')).status).toBe('verified');
  });
});

describe('the register', () => {
  const exported = async (who: Client, query = '') =>
    String(await who.get(`/corrective-actions/register.csv?${query}`));
  const rowsOf = (csv: string) => parse<Record<string, string>>(csv, { bom: true, columns: true });

  it('exports what the reader’s list holds, with text kept as text', async () => {
    const north = await h.admin.post('/departments', { name: 'Pédiatrie, "Nord"' });
    await finding(
      { description: '=2+3', ownerId: h.engineer.id, dueDate: '2026-03-01' },
      { departmentId: north.id },
    );
    const { path } = await finding();
    await h.staff.verb(path, 'submit', { evidenceNote: 'Two\nlines' });
    await h.manager.verb(path, 'verify');

    expect(rowsOf(await exported(h.officer))).toMatchObject([
      {
        'Corrective action': "'=2+3",
        Department: 'Pédiatrie, "Nord"',
        Owner: 'Eli Engineer',
        Overdue: 'Yes',
        'Verified on': '',
      },
      {
        Question: 'Question 1',
        Evidence: 'Two\nlines',
        'Verified on': '2026-03-09',
        'Verified by': 'Max Manager',
      },
    ]);
    expect(rowsOf(await exported(h.officer, 'overdue=true&language=es'))).toMatchObject([
      { Estado: 'Abierta', Vencida: 'Sí', Gravedad: 'Menor', 'Tipo de origen': 'Auditoría' },
    ]);
    expect(rowsOf(await exported(h.officer, 'q=nothing'))).toEqual([]);
    expect(rowsOf(await exported(h.manager))).toMatchObject([{ Department: 'Ward 4' }]);
  });

  it('exports past one page, each action once, behind one byte-order mark', async () => {
    const { audit } = await finding();
    for (let number = 1; number <= 510; number += 1)
      await h.raiseAction(audit.items[0].id, { description: `Fix ${number}` });
    const csv = await exported(h.officer);
    expect(csv.lastIndexOf('\uFEFF')).toBe(0);
    expect(rowsOf(csv)).toHaveLength(511);
    expect(new Set(rowsOf(csv).map((row) => row['Corrective action'])).size).toBe(511);
  });
});
