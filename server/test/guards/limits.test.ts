import JSZip from 'jszip';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { form, photo, startHospital, type Client, type Hospital } from '../support';
import { serveProcess, type ServerProcess } from '../support/command';
import { hospitalForTest } from '../support/scoped';
import { checklistWorkbook } from '../support/workbook';
import { SMALL_PHOTO, unique } from './case';

const MB = 1_048_576;
const HEAP_CAP_MB = 256;

let h: Hospital;
let server: ServerProcess;
let admin: Client;
beforeAll(async () => {
  h = await startHospital();
  vi.stubEnv('NODE_OPTIONS', `--max-old-space-size=${HEAP_CAP_MB}`);
  server = await serveProcess(h.server.storage);
  admin = server.as(h.admin);
});
afterAll(async () => {
  await server.stop();
  await h.stop();
});

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const padded = (bytes, size) => Buffer.concat([bytes], size);

const questions = (count) => times(count, (index) => ({ question: `Is checkpoint ${index} in order?` }));
const newChecklist = (extra) => ({ title: 'Round', standardId: h.standard.id, ...extra });
const addChecklist = (extra) => admin.send('POST', '/checklists', newChecklist(extra));
const addStandard = (clauses) =>
  admin.send('POST', '/standards', { code: unique('S'), title: 'Standard', clauses });
const preview = (file) => admin.send('POST', '/imports/preview', form({}, file));
const newItem = async () => (await h.startAudit(1)).items[0].id;
const upload = async (file, ownerId?) =>
  admin.send(
    'POST',
    '/attachments',
    form({ ownerType: 'auditItem', ownerId: ownerId ?? (await newItem()) }, file),
  );

async function sendText(path, body) {
  const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-type': 'application/json' };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

async function plan(audits, questionCount) {
  const { id } = await h.admin.post('/checklists', newChecklist({ questions: questions(questionCount) }));
  const departments = [{ departmentId: h.ward.id, leadAuditorId: h.officer.id, firstDate: h.today() }];
  return admin.send('POST', '/audit-programmes', {
    checklistId: id,
    departments,
    everyMonths: 1,
    count: audits,
  });
}

/** A workbook whose parts unpack to this size, most of it text that no cell uses. */
async function workbookUnpackingTo(size, words = 'Unused. '.repeat(100)) {
  const archive = await JSZip.loadAsync(await checklistWorkbook(3));
  const parts = await Promise.all(archive.file(/./).map((part) => part.async('nodebuffer')));
  const spare = size - parts.reduce((sum, part) => sum + part.length, 0);
  const text = `<si><t>${words}</t></si>`;
  const filler = text.repeat(spare / text.length).padEnd(spare);
  const strings = await archive.file('xl/sharedStrings.xml').async('string');
  archive.file('xl/sharedStrings.xml', Buffer.from(strings.replace('</sst>', `${filler}</sst>`)));
  return archive.generateAsync({
    type: 'nodebuffer',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}

/** 2,000 questions, with notes in a column that is not imported. */
function tableOfSize(size) {
  const rows = times(2_000, (index) => `1.${index},Is checkpoint ${index} in order?,${'n'.repeat(5_000)}`);
  return `Ref,Question,Comments\n${rows.join('\n')}`.padEnd(size, '\n'.padStart(1_000));
}

const LIMITS = [
  ['a title', 120, '120', (size) => addChecklist({ title: '🧪'.repeat(size) })],
  ['text', 10_000, '10000', (size) => addStandard([{ ref: '1', text: '🧪'.repeat(size) }])],
  ['a photo’s bytes', 10 * MB, '10 MB', (size) => upload(padded(SMALL_PHOTO, size))],
  [
    'a JPEG’s pixels',
    5_000,
    '50 megapixels',
    async (size) => upload(await photo('jpeg', 'teal', 10_000, size)),
  ],
  [
    'a PNG’s pixels',
    5_000,
    '50 megapixels',
    async (size) => upload(await photo('png', 'teal', 10_000, size)),
  ],
  [
    'a record’s photos',
    20,
    '20 photos',
    async (size) => {
      const itemId = await newItem();
      await Promise.all(times(size - 1, () => upload(SMALL_PHOTO, itemId)));
      return upload(SMALL_PHOTO, itemId);
    },
  ],
  ['a checklist', 2_000, '2000', (size) => addChecklist({ questions: questions(size) })],
  [
    'a standard',
    5_000,
    '5000',
    (size) => addStandard(times(size, (at) => ({ ref: `${at}`, text: `Clause ${at}` }))),
  ],
  ['a programme’s audits', 2_000, '2000', (size) => plan(size, 100)],
  ['a programme’s questions', 100, '200000', (size) => plan(size, 2_000)],
  [
    'a JSON body',
    8 * MB,
    '8 MB',
    (size) => {
      const long = times(2_000, (index) => ({
        question: `Checkpoint ${index}`,
        guidance: 'Look. '.repeat(690),
      }));
      return sendText('/checklists', JSON.stringify(newChecklist({ questions: long })).padEnd(size));
    },
  ],
  ['an imported file', 10 * MB, '10 MB', (size) => preview(tableOfSize(size))],
  ['an unpacked workbook', 100 * MB, '100 MB', async (size) => preview(await workbookUnpackingTo(size))],
  [
    'imported rows',
    20_000,
    '20000',
    (size) =>
      preview(
        ['Question,Comments', ...times(size - 1, (at) => (at % 10 ? ',Note' : `Is ${at} locked?,`))].join(
          '\n',
        ),
      ),
  ],
];

test.each(LIMITS)(
  '%s: one past the limit is refused by name, and the limit is accepted',
  async (_, limit, named, send) => {
    const past = await send(limit + 1);
    expect([413, 422]).toContain(past.status);
    expect([past.body.message, ...Object.values(past.body.fields ?? {})].join()).toContain(named);
    const largest = await send(limit);
    expect(largest.status, largest.body.message).toBeLessThan(300);
  },
);

test('a body of 21 levels is refused by name, and one of 20 is read', async () => {
  const nested = (depth) =>
    sendText('/departments', `{"name":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`);
  for (const depth of [21, 4_000_000]) {
    expect(await nested(depth)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('20 levels') },
    });
  }
  expect((await nested(20)).body.problems).toEqual({ name: { code: 'wrongType' } });
});

test('a sign-in’s body has a smaller limit, which is named', async () => {
  const { status, body } = await sendText('/auth/session', '{}'.padEnd(16_385));
  expect([status, body.message]).toEqual([413, expect.stringContaining('16 KB')]);
});

test.each([
  ['millions of empty questions', () => `{"questions":[${'{},'.repeat(2_700_000)}{}]}`],
  ['700,000 unknown fields', () => `{${times(700_000, (index) => `"${index.toString(36)}_":0`)}}`],
])('a body under 8 MB that holds %s is refused by name', async (_, text) => {
  const { status, body } = await sendText('/checklists', text());
  expect([status, body.message]).toEqual([413, expect.stringContaining('100000 values')]);
});

test('the largest checklists, and their log entries, are listed one to a page', async () => {
  const questions = times(2_000, (index) => ({ question: `Point ${index}`, guidance: 'Look. '.repeat(660) }));
  const made = [];
  for (let count = 0; count < 3; count++)
    made.push((await sendText('/checklists', JSON.stringify(newChecklist({ questions })))).body.id);

  for (const [path, key] of [
    ['/checklists?limit=500', 'id'],
    ['/audit-logs?limit=500&entity=checklist', 'entityId'],
  ]) {
    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await admin.get(`${path}&cursor=${cursor}`);
      listed.push(page.items.map((item) => item[key]).filter((id) => made.includes(id)));
      cursor = page.nextCursor;
    }
    expect(listed.filter((ids) => ids.length > 0).sort()).toEqual(made.sort().map((id) => [id]));
  }
});

test('a small workbook of a million tiny texts is refused by name', async () => {
  const { status, body } = await preview(await workbookUnpackingTo(18 * MB, 'a'));
  expect([status, body.message]).toEqual([422, expect.stringContaining('1000000')]);
});

test('a CSV row of ten million cells is refused by name, before it is split', async () => {
  // Splitting would end at the open quotation mark, with another refusal.
  const { status, body } = await preview(`Ref,Question\n1,Locked?${','.repeat(10_000_000)}"`);
  expect([status, body.message]).toEqual([422, expect.stringContaining('5000000 cells')]);
});

test('a request past a user’s limit is refused by name, and says when to come back', async () => {
  const { staff } = await hospitalForTest({ requestsPerMinute: 20 });
  await Promise.all(times(20, () => staff.get('/me')));
  const { status, body, headers } = await staff.send('GET', '/me');
  expect([status, body.message]).toEqual([429, expect.stringContaining('20 requests a minute')]);
  expect(headers.get('retry-after')).toMatch(/^\d+$/);
});

test('a flood of sign-ins leaves the health check answering', async () => {
  const { staff } = await hospitalForTest({ requestsPerMinute: 20 });
  const replies = await Promise.all(times(21, () => staff.send('POST', '/auth/session', {})));
  expect(replies.map(({ status }) => status)).toContain(429);
  expect((await staff.send('GET', '/health')).status).toBe(200);
});

test('an audit of the largest checklist is started and read', async () => {
  const { id } = await h.planAudit(questions(2_000));
  expect((await admin.post(`/audits/${id}/start`, { version: 1 })).items).toHaveLength(2_000);
});
