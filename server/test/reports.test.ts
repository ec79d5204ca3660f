import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startHospital, type Hospital } from './support';

let h: Hospital;
beforeEach(async () => {
  h = await startHospital({ timeZone: 'America/New_York', now: '2024-12-01T15:00:00Z' });
});
afterEach(() => h.stop());

async function completeAudit(at: string, results: string[], departmentId = h.ward.id) {
  h.server.setNow(at);
  const { id } = await h.answeredAudit(results, results.length, { departmentId });
  await h.officer.verb(`/audits/${id}`, 'complete');
}

describe('audit compliance', () => {
  it('has a row per completed audit of the last 90 local days, and the mean of their scores', async () => {
    await completeAudit('2025-01-01T04:30:00Z', ['compliant']);
    await completeAudit('2025-01-01T05:30:00Z', ['compliant', 'compliant', 'compliant', 'nonCompliant']);
    await completeAudit('2025-02-01T15:00:00Z', ['na']);
    await completeAudit('2025-04-01T03:00:00Z', ['compliant'], h.pharmacy.id);
    await h.answeredAudit(['compliant'], 10);

    expect(await h.officer.get('/reports/audit-compliance')).toMatchObject({
      from: '2025-01-01',
      to: '2025-03-31',
      rows: [
        { date: '2025-01-01', department: 'Ward 4', value: 75 },
        { date: '2025-02-01', department: 'Ward 4', value: null },
        { date: '2025-03-31', department: 'Pharmacy', value: 100 },
      ],
      summary: 87.5,
      departments: [
        { department: 'Pharmacy', count: 1, value: 100 },
        { department: 'Ward 4', count: 2, value: 75 },
      ],
      trend: [
        { date: '2025-01-01', value: 75 },
        { date: '2025-03-26', value: 100 },
      ],
    });
    expect((await h.manager.get('/reports/audit-compliance')).summary).toBe(75);
    expect((await h.admin.get(`/reports/audit-compliance?departmentId=${h.pharmacy.id}`)).summary).toBe(100);
  });

  it('exports each name as one text cell, and scores as numbers', async () => {
    for (const [name, result] of [
      ['Pédiatrie, "Nord"', 'compliant'],
      ['=2+3', 'na'],
    ] as const) {
      const { id } = await h.admin.post('/departments', { name });
      await completeAudit(result === 'na' ? '2025-03-11T15:00:00Z' : '2025-03-10T15:00:00Z', [result], id);
    }
    const csv = await h.officer.get('/reports/audit-compliance?format=csv');
    expect(csv.toString()).toBe(
      '\ufeffdate,department,score\r\n2025-03-10,"Pédiatrie, ""Nord""",100\r\n2025-03-11,\'=2+3,\r\n',
    );
    expect((await h.officer.get('/reports/audit-compliance?withCsv=true')).csv).toBe(csv.toString());
  });
});

it('gives each role its own reports, and refuses a period that runs backwards', async () => {
  const statuses = (path: string) =>
    Promise.all([h.manager, h.engineer, h.staff].map(async (one) => (await one.send('GET', path)).status));
  expect(await statuses('/reports/audit-compliance')).toEqual([200, 403, 403]);
  expect(await statuses('/reports/complaint-resolution')).toEqual([200, 403, 403]);
  expect(await statuses(`/reports/equipment-uptime?departmentId=${h.pharmacy.id}`)).toEqual([403, 200, 403]);
  const { status, body } = await h.admin.send(
    'GET',
    '/reports/audit-compliance?from=2025-02-02&to=2025-02-01',
  );
  expect([status, Object.keys(body.fields)]).toEqual([422, ['to']]);
  expect((await h.admin.send('GET', '/reports/equipment-uptime?from=1900-01-01&to=2999-12-31')).status).toBe(
    200,
  );
});

it('counts the days from receipt to resolution, for resolved complaints alone', async () => {
  h.server.setNow('2025-02-10T15:00:00Z');
  const complaint = { channel: 'form', complainantType: 'patient', description: 'Cold', category: 'Food' };
  for (const [receivedAt, isResolved] of [
    ['2025-02-07T15:00Z', true],
    ['2025-02-04T03:00Z', true],
    ['2025-01-01T00:00Z', false],
  ]) {
    const { id } = await h.officer.post('/complaints', {
      ...complaint,
      severity: 'low',
      departmentId: h.ward.id,
      receivedAt,
    });
    if (isResolved) await h.officer.verb(`/complaints/${id}`, 'resolve', { resolution: 'New trolleys' });
  }
  const { rows, summary } = await h.manager.get('/reports/complaint-resolution');
  expect([rows.map((row: { value: number }) => row.value), summary]).toEqual([[3, 6.5], 4.8]);
});

it('merges an asset’s downtime, and clips it to the period, its service life and now', async () => {
  h.server.setNow('2025-05-11T04:00:00Z');
  const register = (assetTag: string, departmentId: string, commissionedAt: string) =>
    h.engineer.post('/equipment', {
      assetTag,
      name: 'Pump',
      location: 'Bay',
      criticality: 'low',
      departmentId,
      commissionedAt,
    });
  async function down({ id: equipmentId }: { id: string }, start: string, end: string) {
    const { id } = await h.engineer.post('/work-orders', { equipmentId, description: 'Dead' });
    const downtime = { downtimeStart: `${start}:00-04:00`, downtimeEnd: `${end}:00-04:00` };
    await h.engineer.verb(`/work-orders/${id}`, 'complete', { workNote: 'Mended', ...downtime });
  }
  const old = await register('A', h.ward.id, '2024-01-01');
  await down(old, '2025-04-10T00', '2025-04-10T12');
  await down(old, '2025-04-10T06', '2025-04-10T18');
  await down(await register('B', h.pharmacy.id, '2025-04-21'), '2025-04-30T00', '2025-05-03T00');

  const { rows } = await h.engineer.get('/reports/equipment-uptime?from=2025-04-01&to=2025-12-31');
  expect(rows).toHaveLength(4);
  expect(rows).toEqual(
    expect.arrayContaining([
      { date: '2025-04-01', department: 'Ward 4', value: 97.5 },
      { date: '2025-04-01', department: 'Pharmacy', value: 90 },
      { date: '2025-05-01', department: 'Ward 4', value: 100 },
      { date: '2025-05-01', department: 'Pharmacy', value: 80 },
    ]),
  );
});
