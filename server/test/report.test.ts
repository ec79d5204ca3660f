import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startHospital, type Hospital } from './support';
import { closedAudit, pdfPages, pdfText } from './support/surveyor';

let hospital: Hospital;
beforeAll(
  async () =>
    void (hospital = await startHospital({ now: '2026-03-11T02:30:00Z', timeZone: 'America/New_York' })),
);
afterAll(() => hospital.stop());

const reportOf = async (id: string, query = '') =>
  pdfText(await hospital.officer.get(`/audits/${id}/report.pdf${query}`));
const findingsOf = async (id: string): Promise<Record<string, string>[]> =>
  parse(await hospital.officer.get(`/audits/${id}/findings.csv`), { bom: true, columns: true });

const questions = () =>
  ['The fridge is locked', 'Keys are held', 'Stock is in date', 'Spills are logged'].map(
    (question, index) => ({
      question,
      section: index < 2 ? 'Security' : 'Stock',
      clauseId: hospital.standard.clauses[index % 2].id,
    }),
  );

describe('the report', () => {
  test('holds the whole audit, in local time', async () => {
    const audit = await closedAudit(hospital, questions());
    const reply = await hospital.manager.send('GET', `${audit.path}/report.pdf`);
    expect(reply.headers.get('content-type')).toBe('application/pdf');
    const text = await pdfText(reply.body);
    for (const words of [
      'Test Hospital',
      'Ward 4',
      'MED-1 · Medicines management',
      'Lead auditor Olga Officer',
      '10 Mar 2026, 22:30, by Olga Officer',
      '75.0%',
      'Security 1 1 0 50.0',
      'Stock 2 0 0 100.0',
      'Sound, but for the fridge.',
      'Finding 1 · Major',
      '3.1 · Medicines are stored securely.',
      'Found open',
      'Fit a lock',
      'Evidence submitted by Sam Staff Sign put up',
      'Sent back by Olga Officer A sign is not a lock',
      'Lock fitted',
      'Verified by Olga Officer',
      'Page 1 of 3',
      audit.fingerprint,
      ...questions().map((one) => one.question),
    ])
      expect(text).toContain(words);
    expect(text).not.toMatch(/Draft|typeface|undefined|null/);

    expect(reply.body.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(audit.photos.length);
    expect(await reportOf(audit.id, '?language=es')).toMatch(
      /75,0%.*Hallazgo 1 · Mayor.*Verificada por Olga Officer.*No cumple/,
    );
  });

  test('is a draft until the audit is completed', async () => {
    const planned = await hospital.planAudit(2);
    expect(await reportOf(planned.id)).toMatch(/Draft.*Question 2 Pending/);
    const { id } = await hospital.answeredAudit(['compliant', 'na']);
    expect(await reportOf(id)).toMatch(/Draft.*100.0% Provisional score/);
    await hospital.officer.verb(`/audits/${id}`, 'complete');
    expect(await reportOf(id)).not.toMatch(/Draft|Provisional|Fingerprint/);
  });

  test('of a cancelled audit says so, and gives no score', async () => {
    const { id } = await hospital.answeredAudit(['compliant', 'nonCompliant'], questions());
    await hospital.officer.verb(`/audits/${id}`, 'cancel', { reason: 'Ward shut' });
    const text = await reportOf(id);
    expect(text).toMatch(/Audit report · Cancelled.*Ward shut.*No score/);
    expect(text).not.toMatch(/Draft|Provisional|50\.0/);
  });

  test('sets each section’s score beside the previous one', async () => {
    const { officer, standard } = hospital;
    const storage = { title: 'Storage', standardId: standard.id, questions: questions() };
    const plan = { questions: undefined, checklistId: (await officer.post('/checklists', storage)).id };
    const first = await hospital.answeredAudit(['nonCompliant', 'compliant', 'na', 'na'], 0, plan);
    await officer.verb(`/audits/${first.id}`, 'complete');
    const second = await hospital.answeredAudit(['compliant', 'compliant', 'compliant', 'na'], 0, plan);
    expect(await reportOf(second.id)).toContain('Security 2 0 0 100.0 50.0 Stock 1 0 1 100.0 –');
  });

  test('lists every item on a page that names its section, an added finding with its own', async () => {
    const many = Array.from({ length: 90 }, (_, index) => {
      const section = `Room ${Math.floor(index / 7)}.`;
      return { section, question: `Check ${index} of ${section.toLowerCase()}` };
    });
    const { id } = await hospital.startAudit(many);
    await hospital.officer.post('/audit-items', { auditId: id, section: 'Room 0.', question: 'Added' });
    const pages = await pdfPages(await hospital.officer.get(`/audits/${id}/report.pdf`));
    const lists = pages.map((page) => page.replace(/Scores by section.*(?=Findings and)/, ''));
    const rooms = (text: string, word: RegExp) =>
      new Set(Array.from(text.matchAll(word), (match) => match[1]));
    expect(lists.length).toBeGreaterThan(2);
    for (const page of lists) expect(rooms(page, /Room (\d+)\./g)).toEqual(rooms(page, /room (\d+)\./g));
    expect(lists.join(' ')).toContain('Check 6 of room 0. Pending 91 Added');
  });

  test('prints accented Latin, Greek and Cyrillic, and marks what it cannot', async () => {
    const printed = [
      'Hygiène des mains, Łódź, Tiếng Việt',
      'Υγιεινή των χεριών',
      'Гигиена рук, їжа, ђак',
      '≤ 8 °C ± 2',
    ];
    const { id } = await hospital.startAudit(
      printed.map((question) => ({ question: question.normalize('NFD') })),
    );
    const text = await reportOf(id);
    for (const words of printed) expect(text).toContain(words);
    expect(text).not.toContain('typeface');

    await hospital.officer.post('/audit-items', { auditId: id, question: 'Wash 手 👍' });
    expect(await reportOf(id)).toMatch(/typeface lacks.*Wash \[U\+624B\] \[U\+1F44D\]/);
  });

  test('keeps markup and the longest texts as text', async () => {
    const markup = '<img src="logo.png"> {"image":"logo.png"} (a) \\b';
    const long = [`${'W'.repeat(9_990)} ENDONE`, `${'word '.repeat(1_990)}ENDTWO`];
    const { id } = await hospital.answeredAudit(
      ['compliant', 'nonCompliant', 'na'],
      [markup, ...long].map((question, index) => ({ question, section: ['a\n'.repeat(90), long[1]][index] })),
    );
    const text = await reportOf(id);
    for (const words of [markup, 'ENDONE', 'ENDTWO']) expect(text).toContain(words);
  });
});

describe('the findings CSV', () => {
  test('has a row for each action, and one for a finding without', async () => {
    const { officer } = hospital;
    const { id, items } = await hospital.answeredAudit(['nonCompliant', 'compliant'], questions());
    await hospital.raiseAction(items[0].id, { description: '=2+3' });
    await officer.patch(`/audit-items/${items[2].id}`, {
      version: 1,
      result: 'nonCompliant',
      note: 'Pédiatrie, "Nord"',
    });
    expect(await findingsOf(id)).toMatchObject([
      { Item: '1', Clause: '3.1', 'Corrective action': 'Fit a lock', Owner: 'Sam Staff', Status: 'Open' },
      { Item: '1', 'Corrective action': "'=2+3" },
      { Item: '3', Question: 'Stock is in date', Note: 'Pédiatrie, "Nord"', 'Corrective action': '' },
    ]);
  });
});

test('rewording a clause or a question leaves a started audit’s exports as they were', async () => {
  const { admin, officer, standard } = hospital;
  const checklist = await officer.post('/checklists', {
    title: 'Storage',
    standardId: standard.id,
    questions: questions(),
  });
  const { id } = await hospital.answeredAudit(['nonCompliant'], 0, {
    questions: undefined,
    checklistId: checklist.id,
  });
  const before = [await reportOf(id), await findingsOf(id)];
  expect(before[0]).toContain('Medicines are stored securely.');

  const clauses = standard.clauses.map((clause: object) => ({ ...clause, ref: '9.9', text: 'Reworded' }));
  await admin.patch(`/standards/${standard.id}`, { version: 1, title: 'Reworded', clauses });
  const reworded = checklist.questions.map((one: object) => ({ ...one, question: 'Reworded' }));
  await officer.patch(`/checklists/${checklist.id}`, { version: 1, questions: reworded });
  expect([await reportOf(id), await findingsOf(id)]).toEqual(before);
});

test('exports, the seal and the history are for those who may read the audit', async () => {
  const { manager, staff, engineer, officer } = hospital;
  const { id } = await hospital.startAudit(1, { departmentId: hospital.pharmacy.id });
  for (const part of ['report.pdf', 'findings.csv', 'seal', 'history']) {
    const replies = await Promise.all(
      [manager, staff, engineer, officer].map((one) => one.send('GET', `/audits/${id}/${part}`)),
    );
    expect(replies.map((reply) => reply.status)).toEqual([403, 403, 403, 200]);
    expect((await officer.send('GET', `/audits/${hospital.ward.id}/${part}`)).status).toBe(404);
  }
  expect(await manager.get(`/history/${id}`)).toEqual({ items: [], nextCursor: null, subject: null });
  expect((await officer.send('GET', `/audits/${id}/report.pdf?language=xx`)).body.fields).toHaveProperty(
    'language',
  );
});

test('the history names what each entry changed, for an audit and for one of its actions', async () => {
  const { officer } = hospital;
  const audit = await hospital.answeredAudit(['nonCompliant']);
  const withdrawn = await hospital.raiseAction(audit.items[0].id, { description: 'Raised by mistake' });
  await officer.delete(`/corrective-actions/${withdrawn.id}`);
  const told = ({ items }: { items: { action: string; subject: string }[] }) =>
    items.map((one) => `${one.action} ${one.subject}`);

  const first = await officer.get(`/audits/${audit.id}/history?limit=4`);
  expect(first.subject).toBe('Medicines storage');
  expect(told(first)).toEqual([
    'withdraw Raised by mistake',
    'create Raised by mistake',
    'create Fit a lock',
    'update Question 1',
  ]);
  expect(first.items[3].diff).toEqual({ old: { result: 'pending' }, new: { result: 'nonCompliant' } });
  const rest = await officer.get(`/audits/${audit.id}/history?cursor=${first.nextCursor}`);
  expect(told(rest)).toEqual(['start Medicines storage', 'create Medicines storage']);
  expect(told(await officer.get(`/history/${audit.actions[0].id}`))).toEqual(['create Fit a lock']);
});
