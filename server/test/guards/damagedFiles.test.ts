import fc from 'fast-check';
import JSZip from 'jszip';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { form, photo, startHospital, type Hospital } from '../support';
import { checklistWorkbook } from '../support/workbook';
import { SMALL_PHOTO } from './case';
import { damagedCopy, RUNS } from './oddValues';
import { photoFiles } from './stored';

let h: Hospital;
let owner;
afterAll(() => h.stop());
beforeAll(async () => {
  h = await startHospital();
  owner = { ownerType: 'auditItem', ownerId: (await h.startAudit(1)).items[0].id };
});

const check = (arbitrary, predicate) =>
  fc.assert(fc.asyncProperty(fc.noBias(arbitrary), predicate), {
    seed: 7,
    numRuns: RUNS * 2,
    endOnFailure: true,
  });

test.each(['jpeg', 'png'])('a damaged %s is stored as a sound photo or leaves nothing', async (format) => {
  const files = await photoFiles(h);
  await check(damagedCopy(await photo(format, '#336699', 64, 64)), async (bytes) => {
    const { status, body } = await h.officer.send('POST', '/attachments', form(owner, bytes));
    expect([201, 413, 415, 422]).toContain(status);
    if (status === 201) await h.officer.delete(`/attachments/${body.id}`);
  });
  expect(await photoFiles(h)).toBe(files);
});

/** A preview is refused with a reason, or can be saved. */
async function expectPreviewed(bytes) {
  const { status, body } = await h.officer.send('POST', '/imports/preview', form({}, bytes));
  if (status !== 200)
    return void expect([status, body.code]).toEqual([422, expect.stringMatching(/^import/)]);
  const questions = body.items.map(({ question, section, guidance }) => ({ question, section, guidance }));
  await h.officer.post('/checklists', { title: 'Imported', standardId: h.standard.id, questions });
}

const TABLE = 'Ref;Section;Question\r\n1.1;Hygiène;"Is it ""locked"";\nalways?"\r\n1.2;;Is it cold?\r\n';
const WORKBOOK = await checklistWorkbook(12);

test.each([
  ['CSV file', Buffer.from(TABLE)],
  ['UTF-16 file', Buffer.from(`\ufeff${TABLE.replaceAll(';', '\t')}`, 'utf16le')],
  ['workbook', WORKBOOK],
])('a damaged %s is previewed or refused', (_, whole) => check(damagedCopy(whole), expectPreviewed));

test('so is a sound archive with odd values in its XML', async () => {
  const archive = await JSZip.loadAsync(WORKBOOK);
  const parts = archive.file(/workbook|sheet2|sharedStrings|styles/).map(({ name }) => name);
  const odd = [
    '',
    '-1',
    '1e999',
    '4294967296',
    'XFD1048576',
    'A1:XFD1048576',
    'B9:A1',
    '&#0;',
    '&#xD800;',
    '<',
    'd',
  ];
  const damage = fc.tuple(fc.constantFrom(...parts), fc.nat(), fc.constantFrom(...odd));
  await check(damage, async ([part, place, value]) => {
    const copy = await JSZip.loadAsync(WORKBOOK);
    const xml = await copy.file(part).async('string');
    const values = [...xml.matchAll(/(?<==")[^"]*|(?<=>)[^<]+(?=<\/)/g)];
    const { index, 0: old } = values[place % values.length];
    copy.file(part, xml.slice(0, index) + value + xml.slice(index + old.length));
    await expectPreviewed(await copy.generateAsync({ type: 'nodebuffer' }));
  });
});

test.each(['/attachments', '/imports/preview'])('a damaged form sent to %s gets an answer', async (path) => {
  const part = (name, content, extra = '') =>
    `--edge\r\nContent-Disposition: form-data; name="${name}"${extra}\r\n\r\n${content}\r\n`;
  const [fields, file] =
    path === '/attachments' ? [owner, SMALL_PHOTO.subarray(0, 20)] : [{ sheet: '' }, 'Question\nOk?'];
  const text = Object.entries(fields).map(([name, value]) => part(name, value));
  const whole = `${text.join('')}${part('file', file.toString('latin1'), '; filename="a"')}--edge--\r\n`;
  const headers = {
    authorization: `Bearer ${h.officer.accessToken}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  await check(damagedCopy(Buffer.from(whole, 'latin1')), async (body) => {
    const response = await fetch(h.url + path, { method: 'POST', headers, body });
    expect(response.status, (await response.json()).message).toBeLessThan(500);
  });
});
