import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { form, startHospital, type Hospital } from './support';
import { checklistWorkbook } from './support/workbook';

let hospital: Hospital;
beforeAll(async () => {
  hospital = await startHospital();
});
afterAll(() => hospital.stop());

const preview = (file: Uint8Array | string, fields = {}) =>
  hospital.officer.send('POST', '/imports/preview', form(fields, file));

describe('the preview', () => {
  it('reads a workbook, explains what it leaves out, and saves nothing', async () => {
    const { status, body } = await preview(await checklistWorkbook(12));
    expect(status).toBe(200);
    expect(body.items).toHaveLength(12);
    expect(body.items[11]).toEqual({
      row: 17,
      section: 'Part 2 of the ward',
      ref: '2.1',
      question: 'Checkpoint 12 is in good order',
      guidance: null,
    });
    expect(body.skipped.at(-1)).toMatchObject({ row: 19, reason: 'A total or a signature line.' });
    expect((await hospital.officer.get('/checklists')).items).toEqual([]);
  });

  it('takes the chosen sheet and columns', async () => {
    const { body } = await preview(await checklistWorkbook(1), { sheet: 'Cover', columns: '{"question":0}' });
    expect(body.items).toMatchObject([{ row: 1, question: 'Ward round' }]);
  });

  it.each([
    [{}, 'columns'],
    [{ columns: 'ref' }, 'columns'],
    [{ columns: 'null' }, 'columns'],
    [{ columns: '[1]' }, 'columns'],
    [{ columns: '{"ref":0}' }, 'columns.question'],
    [{ columns: '{"question":-1}' }, 'columns.question'],
    [{ columns: '{"question":9}' }, 'columns.question'],
    [{ columns: '{"question":1,"answer":0}' }, 'columns.answer'],
    [{ sheet: 'Other' }, 'sheet'],
    [{ kind: 'audit' }, 'kind'],
  ])('names the field that is wrong in %j', async (fields, name) => {
    const { status, body } = await preview('1.1,Bins shut', fields);
    expect([status, Object.keys(body.fields)]).toEqual([422, [name]]);
  });

  it('names the limit that a file passes', async () => {
    expect(await preview('x'.repeat(10_485_761))).toMatchObject({
      status: 413,
      body: { params: { limit: '10 MB' } },
    });
    const long = await preview(`question\n${'Bins shut\n'.repeat(2_001)}`, { kind: 'checklist' });
    expect([long.status, long.body.message]).toEqual([422, expect.stringContaining('2000')]);
  });
});

it('lets each role do only its part', async () => {
  const { admin, officer, manager, staff, engineer, standard } = hospital;
  const statuses = (method: string, path: string, body?: () => unknown) =>
    Promise.all(
      [admin, officer, manager, staff, engineer].map(
        async (user) => (await user.send(method, path, body?.())).status,
      ),
    );
  expect(await statuses('POST', '/standards', () => ({ code: 'A', title: 'Access' }))).toEqual([
    201, 403, 403, 403, 403,
  ]);
  expect(await statuses('POST', '/checklists', () => ({ title: 'Access', standardId: standard.id }))).toEqual(
    [201, 201, 403, 403, 403],
  );
  expect(await statuses('POST', '/imports/preview', () => form({}, 'question\nBins shut'))).toEqual([
    200, 200, 403, 403, 403,
  ]);
  for (const path of ['/standards', '/checklists', `/standards/${standard.id}/export.csv`]) {
    expect(await statuses('GET', path)).toEqual([200, 200, 200, 403, 403]);
  }
});

it('exports a checklist that imports back the same', async () => {
  const { officer, standard } = hospital;
  const questions = [
    {
      section: 'Pédiatrie, "Nord"',
      question: '=2+3',
      guidance: 'One\nTwo',
      clauseId: standard.clauses[1].id,
    },
    { section: null, question: '42', guidance: null, clauseId: null },
  ];
  const { id } = await officer.post('/checklists', {
    title: 'Ronde été',
    standardId: standard.id,
    questions,
  });
  const file = await officer.get(`/checklists/${id}/export.csv`);
  expect(file.toString()).toContain("'=2+3");
  expect((await preview(file)).body.items).toEqual([
    { row: 2, section: 'Pédiatrie, "Nord"', ref: '3.2', question: '=2+3', guidance: 'One\nTwo' },
    { row: 3, section: null, ref: null, question: '42', guidance: null },
  ]);
});

it('leaves a started audit as it was when its clauses and questions are reworded or removed', async () => {
  const { admin, officer, startAudit } = hospital;
  const clauses = ['Sinks are clear', 'Bins shut'].map((text, index) => ({ ref: `7.${index}`, text }));
  const standard = await admin.post('/standards', { code: 'IPC', title: 'Infection control', clauses });
  const questions = standard.clauses.map(({ id, text }: { id: string; text: string }) => ({
    question: text,
    clauseId: id,
  }));
  const checklist = await officer.post('/checklists', {
    title: 'Sluice round',
    standardId: standard.id,
    questions,
  });
  const { id } = await startAudit([], {
    questions: undefined,
    standardId: standard.id,
    checklistId: checklist.id,
  });
  const read = () => Promise.all([officer.get(`/audits/${id}`), officer.get(`/audits/${id}/findings.csv`)]);
  const before = await read();
  expect(before[0].items).toMatchObject(
    clauses.map(({ ref, text }) => ({ clauseRef: ref, clauseText: text })),
  );

  await admin.patch(`/standards/${standard.id}`, {
    version: 1,
    code: 'IPC-2',
    clauses: [{ ...standard.clauses[0], text: 'Reworded' }],
  });
  await officer.patch(`/checklists/${checklist.id}`, {
    version: 1,
    questions: [{ ...checklist.questions[1], question: 'Reworded' }],
  });
  expect(await read()).toEqual(before);
});

it('keeps archived checklists out of the active list and out of new audits', async () => {
  const { officer, standard, planAudit } = hospital;
  const { id } = await officer.post('/checklists', {
    title: 'Old round',
    standardId: standard.id,
    questions: [{ question: 'Clean?' }],
  });
  await officer.patch(`/checklists/${id}`, { version: 1, archived: true });
  expect((await officer.get('/checklists?archived=true')).items).toMatchObject([{ id }]);
  expect((await officer.get('/checklists?archived=false&q=old')).items).toEqual([]);
  await expect(planAudit([], { questions: undefined, checklistId: id })).rejects.toThrow('checklistArchived');
});
