import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHospital, type Hospital } from './support';
import { fix } from './support/surveyor';

let hospital: Hospital;
let checklist: { id: string; questions: { id: string }[] };
let firstFixId: string;

const [C, F, N] = ['compliant', 'nonCompliant', 'na'] as const;
const QUARTER = 'from=2026-01-01&to=2026-03-31';

async function round(at: string, results: string[], extra: object = {}) {
  hospital.server.setNow(at);
  const audit = await hospital.answeredAudit(results, 0, {
    questions: undefined,
    checklistId: checklist.id,
    ...extra,
  });
  return hospital.officer.verb(`/audits/${audit.id}`, 'complete');
}

beforeAll(async () => {
  hospital = await startHospital({ now: '2025-12-01T12:00:00Z', timeZone: 'America/New_York' });
  const { officer, standard, pharmacy } = hospital;
  const [secure, cold] = standard.clauses;
  checklist = await officer.post('/checklists', {
    title: 'Storage',
    standardId: standard.id,
    questions: [
      { question: 'Fridge locked', clauseId: secure.id },
      { question: 'Keys held', clauseId: secure.id },
      { question: 'Temperature logged', clauseId: cold.id },
    ],
  });
  const december = await round('2025-12-10T12:00:00Z', [F, F, N]);
  const [fridge] = december.items;
  firstFixId = december.actions.find((action: { sourceId: string }) => action.sourceId === fridge.id).id;
  await fix(hospital, firstFixId);
  // Still 31 January in New York.
  await round('2026-02-01T03:00:00Z', [C, F, N]);
  await round('2026-03-10T12:00:00Z', [F, F, N]);
  await round('2026-03-11T12:00:00Z', [C, F, N], { departmentId: pharmacy.id });
  await round('2026-03-12T12:00:00Z', [N, N, N], { departmentId: pharmacy.id });
  await hospital.answeredAudit([F, F, F], 0, { questions: undefined, checklistId: checklist.id });
});
afterAll(() => hospital.stop());

test('the trend and departments are means of finished audits, by local month', async () => {
  expect(await hospital.officer.get(`/insights/scores?${QUARTER}`)).toEqual({
    score: 33.3,
    audits: 4,
    months: [
      { month: '2026-01', score: 50, audits: 1 },
      { month: '2026-02', score: null, audits: 0 },
      { month: '2026-03', score: 25, audits: 3 },
    ],
    departments: [
      { departmentId: hospital.ward.id, score: 25, audits: 2 },
      { departmentId: hospital.pharmacy.id, score: 50, audits: 2 },
    ],
  });
  const behind = await hospital.officer.get('/audits/count?completedFrom=2026-01-01&completedTo=2026-03-31');
  expect(behind.count).toBe(4);
  expect((await hospital.officer.get(`/insights/scores?checklistId=${hospital.ward.id}`)).audits).toBe(0);
});

test('repeats stay within a department, and mark those that came back after a verified fix', async () => {
  const departmentId = hospital.ward.id;
  expect(await hospital.officer.get(`/insights/findings?${QUARTER}`)).toMatchObject({
    mostFailed: [
      { question: 'Keys held', nonCompliant: 3, compliant: 0 },
      { question: 'Fridge locked', nonCompliant: 1, compliant: 2, clauseRef: '3.1' },
    ],
    repeats: [
      { question: 'Fridge locked', departmentId, times: 2, fixId: firstFixId },
      { question: 'Keys held', departmentId, times: 3, fixId: null },
    ],
    repeatCount: 2,
    cameBackCount: 1,
  });
  expect((await hospital.officer.get('/insights/findings?to=2025-12-31')).repeats).toEqual([]);
});

test('a clause that was only ever N/A has never been audited', async () => {
  const path = `/insights/clauses?standardId=${hospital.standard.id}`;
  expect((await hospital.officer.get(`${path}&${QUARTER}`)).clauses).toMatchObject([
    { ref: '3.1', compliant: 2, nonCompliant: 4, score: 33.3, everAudited: true },
    { ref: '3.2', score: null, everAudited: false },
  ]);
  expect((await hospital.officer.get(`${path}&from=2026-06-01`)).clauses[0]).toMatchObject({
    score: null,
    everAudited: true,
  });
});

test('the answers behind a figure are as many as it counts, a page at a time', async () => {
  const { officer, standard } = hospital;
  const failures = await officer.get(
    `/insights/answers?${QUARTER}&failed=true&questionId=${checklist.questions[1]!.id}`,
  );
  expect(failures.items).toHaveLength(3);
  expect(failures.items[0]).toMatchObject({
    departmentId: hospital.pharmacy.id,
    actions: [{ status: 'open' }],
  });

  const ids: string[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await officer.get(
      `/insights/answers?${QUARTER}&clauseId=${standard.clauses[0].id}&limit=1&cursor=${cursor}`,
    );
    ids.push(page.items[0].id);
    cursor = page.nextCursor;
  }
  expect([ids.length, new Set(ids).size]).toEqual([6, 6]);
});

test('a manager’s figures hold only their departments, and other roles get none', async () => {
  const { manager, staff, engineer, pharmacy, standard } = hospital;
  const clauses = `clauses?standardId=${standard.id}&`;
  expect((await manager.get(`/insights/scores?${QUARTER}`)).audits).toBe(2);
  expect((await manager.get(`/insights/findings?${QUARTER}`)).mostFailed[0].nonCompliant).toBe(2);
  expect((await manager.get(`/insights/${clauses}${QUARTER}`)).clauses[0].nonCompliant).toBe(3);
  expect((await manager.get(`/insights/answers?${QUARTER}`)).items).toHaveLength(4);
  for (const path of ['scores?', 'findings?', 'answers?', clauses]) {
    expect((await manager.send('GET', `/insights/${path}departmentId=${pharmacy.id}`)).status).toBe(403);
    for (const client of [staff, engineer])
      expect((await client.send('GET', `/insights/${path}`)).status).toBe(403);
  }
});

test.each([
  ['scores?from=2026-02-30', 'from'],
  ['scores?from=2026-03-01&to=2026-02-01', 'to'],
  ['clauses', 'standardId'],
  ['clauses?standardId=00000000-0000-4000-8000-000000000001', 'standardId'],
  ['answers?cursor=nonsense', 'cursor'],
])('%s is refused by its field', async (path, name) => {
  const { status, body } = await hospital.officer.send('GET', `/insights/${path}`);
  expect([status, Object.keys(body.fields)]).toEqual([422, [name]]);
});
