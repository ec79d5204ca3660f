import { randomUUID } from 'node:crypto';
import { checklistRows, clausesFrom, questionsFrom, standardRows } from '@hqms/domain/standards';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { toCsv } from '../../files/csv';
import { previewFile } from './preview';

const preview = (file: string | Buffer, options = {}) => previewFile(Buffer.from(file), options);
const itemsOf = async (file: string | Buffer, options = {}) =>
  (await preview(file, options)).items.map(({ section, ref, question, guidance }) => [
    section,
    ref,
    question,
    guidance,
  ]);

async function workbook(fill: (sheet: ExcelJS.Worksheet) => void) {
  const book = new ExcelJS.Workbook();
  book.addWorksheet('Cover').addRow(['Theatre round']);
  fill(book.addWorksheet('Round & more'));
  return Buffer.from(await book.xlsx.writeBuffer());
}

const ITEMS = [
  ['Theatre', '1.1', 'The “sécurité” list is signed, dated and filed', 'Ask; then look'],
  ['Theatre', '1.10', 'Surgeon’s gloves are changed', null],
  ['Stores', '2.3', '-80 °C freezer is locked', 'Try the door.\nThen the key.'],
  ['Stores', '2.3', 'A 5" needle is stocked', null],
];
const TABLE = [['Section', 'Ref', 'Question', 'Guidance'], ...ITEMS];
const delimited = (rows: (string | null)[][], separator: string) =>
  rows
    .map((cells) =>
      cells
        .map((cell) => (/[,;"\n]/.test(cell ?? '') ? `"${cell?.replaceAll('"', '""')}"` : cell))
        .join(separator),
    )
    .join('\r\n');

describe('delimited text', () => {
  it.each([
    ['UTF-8', Buffer.from(delimited(TABLE, ','))],
    ['semicolons in Windows-1252', iconv.encode(`${delimited(TABLE, ';')}\r\n;;;\r\n`, 'win1252')],
    ['tabs in UTF-16', iconv.encode(`\ufeff${delimited(TABLE, '\t')}`, 'utf16le')],
    ['a title and a byte-order mark', Buffer.from(`\ufeffRound; March\n\n${delimited(TABLE, ',')}`)],
    ['many empty rows at the end', Buffer.from(delimited(TABLE, ',') + '\r\n,,,'.repeat(30_000))],
  ])('%s', async (_, file) => {
    expect(await itemsOf(file)).toEqual(ITEMS);
  });

  it('without a header is read by the chosen columns', async () => {
    const columns = { section: 0, ref: 1, question: 2, guidance: 3 };
    expect(await itemsOf(delimited(ITEMS, ';'), { columns })).toEqual(ITEMS);
  });

  it('gives the same clause in Windows-1252 and in UTF-8', async () => {
    const line = '1.1;Hygiène des mains, entrée';
    for (const file of [iconv.encode(line, 'win1252'), `\ufeff${line}`]) {
      expect(await itemsOf(file, { columns: { ref: 0, question: 1 } })).toEqual([
        [null, '1.1', 'Hygiène des mains, entrée', null],
      ]);
    }
  });

  it.each(['¿Está limpia la habitación de los pacientes que se van?', 'Niño', 'At 2 °C'])(
    'reads the few accents in %s',
    async (text) => {
      for (const encoding of ['utf8', 'win1252']) {
        expect(await itemsOf(iconv.encode(`ref,pregunta\n1,${text}`, encoding))).toEqual([
          [null, '1', text, null],
        ]);
      }
    },
  );

  it.each([
    ['win1252', 'Sinks are clear', 'Bins are shut', 'Hand rub is at every bed', 'Staff’s arms are bare'],
    ['macroman', 'Sinks are clear', 'Bins are shut', 'Hand rub is at every bed', 'Staff’s arms are bare'],
    ['win1250', 'Czy personel myje ręce?', 'Łóżka są czyste'],
    ['win1250', 'Léky jsou uloženy v uzamčené skříni', 'Lůžka jsou čistá'],
    ['win1254', 'Personel ellerini yıkıyor', 'İlaçlar kilitli dolapta saklanır'],
    ['win1255', 'הצוות שוטף ידיים לפני מגע', 'התרופות נעולות בארון'],
    ['win1257', 'Darbuotojai plauna rankas prieš kontaktą', 'Vaistai laikomi užrakintoje spintelėje'],
    ['macroman', 'Hygiène des mains, entrée', 'Le chariot d’urgence est scellé'],
    ['macroman', '¿Está limpia la habitación?', 'El almacén está señalizado'],
    ['cp949', '직원이 손을 씻습니다', '약품은 잠금 보관합니다'],
  ])('reads %s: %s', async (encoding, ...questions) => {
    const file = iconv.encode(
      ['ref;question', ...questions.map((text) => `1;${text}`)].join('\r\n'),
      encoding,
    );
    expect(await itemsOf(file)).toEqual(questions.map((text) => [null, '1', text, null]));
  });

  it.each([
    ['Staff’s arms', 'win1252', true],
    ['Staff’s arms', 'utf8', false],
    ['Staff’s arms', 'utf16', false],
    ['Bare arms', 'win1252', false],
  ])('says whether %s in %s could have been misread', async (text, encoding, legacyEncoding) => {
    expect(await preview(iconv.encode(`ref,question\n1,${text}`, encoding))).toMatchObject({
      legacyEncoding,
    });
  });

  it('takes no rule or dash for a question or a heading, and lists its row', async () => {
    const text = 'Section,Question\n-------,--------\nStores,—\n,Bins shut\n*****,\n,Sinks clear\n,```';
    const { items, skipped } = await preview(text);
    expect(items).toMatchObject([
      { section: 'Stores', question: 'Bins shut' },
      { section: 'Stores', question: 'Sinks clear' },
    ]);
    expect(skipped.map(({ row }) => row)).toEqual([2, 3, 5, 7]);
  });

  it('keeps a pasted column whole, commas and quotes included', async () => {
    const lines = ['Sinks are clear, clean and dry', '"Clean" stickers are dated, too'];
    for (const text of [lines.join('\n'), ['Question', ...lines].join('\n')]) {
      expect((await preview(text, { suggest: true })).items.map((item) => item.question)).toEqual(lines);
    }
  });

  it.each([
    ['ref,question\n1,Sinks are clear\n2,Full, clean and in date', 'Row 3 has more cells'],
    ['ref,question\n1,"Sinks are clear\n2,Bins shut', 'opened in row 2'],
    ['ref,question\n1,"Sinks are clear\n2,A 5" needle\n3,Bins shut', 'opened in row 2'],
    ['%PDF-1.7\n1 0 obj', 'not a table'],
    ['{"question": "Bins shut"}', 'not a table'],
    [' \n,,\n', 'no text'],
    ['question\n' + 'Bins shut\n'.repeat(20_000), '20000 rows'],
  ])('refuses what it would misread (%#)', async (text, cause) => {
    await expect(preview(text)).rejects.toThrow(cause);
  });
});

describe('a workbook', () => {
  it('is read as it looks: merges, hidden rows, rich text, formulas and number formats', async () => {
    const file = await workbook((sheet) => {
      sheet.addRows([
        ['Theatre round'],
        [],
        ['Checkpoint', 'Ref', 'Means of verification', 'Met'],
        ['Theatre'],
      ]);
      sheet.addRow([
        {
          richText: [
            { text: 'The “sécurité” ', font: { bold: true } },
            { text: 'list is signed, dated and filed' },
          ],
        },
        1.1,
        ITEMS[0]?.[3],
      ]);
      sheet.addRow([{ formula: 'Cover!B1', result: ITEMS[1]?.[2] }, 1.1]).getCell(2).numFmt = '0.00';
      sheet.addRow(['Stores']);
      sheet.addRow([ITEMS[2]?.[2], 2.2 + 0.1, ITEMS[2]?.[3]]).hidden = true;
      sheet.addRows([
        [ITEMS[3]?.[2]],
        [{ formula: 'Gone!A1', result: { error: '#REF!' } }],
        ['Total', null, null, 0],
      ]);
      for (const range of ['A4:D4', 'A7:D7', 'B8:B9']) sheet.mergeCells(range);
    });
    expect(await itemsOf(file)).toEqual(ITEMS);
    expect((await preview(file)).skipped.map(({ row, code }) => [row, code])).toEqual([
      [1, 'rowAboveHeader'],
      [4, 'rowIsHeading'],
      [7, 'rowIsHeading'],
      [10, 'rowHasError'],
      [11, 'rowIsTotal'],
    ]);
  });

  it('lists a failed formula in its last row', async () => {
    const file = await workbook((sheet) =>
      sheet.addRows([
        ['Ref', 'Question'],
        [1, 'Bins shut'],
        [null, { error: '#NAME?' }],
      ]),
    );
    expect((await preview(file)).skipped).toMatchObject([{ row: 3, code: 'rowHasError' }]);
  });

  it.each([
    ['A20001', '20000 rows'],
    ['XFD1000', '5000000 cells'],
  ])('is refused for a stray cell at %s', async (address, cause) => {
    await expect(preview(await workbook((sheet) => (sheet.getCell(address).value = 'x')))).rejects.toThrow(
      cause,
    );
  });

  it('is refused when damaged, old, or too large unpacked', async () => {
    const file = await workbook((sheet) => sheet.addRows(TABLE));
    await expect(preview(file.subarray(0, 2_000))).rejects.toThrow('damaged');
    await expect(preview(Buffer.from('d0cf11e0a1b11ae1', 'hex'))).rejects.toThrow('Save it as XLSX');

    const unpackedSize = file.lastIndexOf('PK\x01\x02') + 24;
    file.writeUInt32LE(101 * 1_048_576, unpackedSize);
    await expect(preview(file)).rejects.toThrow('100 MB');
  });
});

describe('an export imports back the same', () => {
  const awkward = fc.constantFrom(
    ...[
      '=2+3',
      '-20 °C',
      "'quoted",
      "'=1",
      '@ward',
      '42',
      'Total',
      'Question',
      '#REF!',
      'a;b',
      '"x"\r\ny',
      '1.10',
      '<b>',
      ',',
      'hqms_link',
    ],
  );
  const text = fc
    .oneof(awkward, fc.string({ unit: 'grapheme' }))
    .map((value) => value.trim())
    .filter(Boolean);
  const clause = fc.record({ id: fc.uuid({ version: 4 }), ref: fc.oneof(fc.constant(''), text), text });
  const clauses = fc.uniqueArray(clause, { minLength: 1, maxLength: 8, selector: ({ id }) => id });

  it('for a standard', async () => {
    const wording = (list: { ref: string; text: string }[]) => list.map(({ ref, text }) => [ref, text]);
    await fc.assert(
      fc.asyncProperty(clauses, async (clauses) => {
        const { items } = await preview(toCsv(standardRows({ clauses })));
        expect(wording(clausesFrom(items, randomUUID))).toEqual(wording(clauses));
      }),
      { seed: 11, numRuns: 200 },
    );
  });

  it('for a checklist, with its links to clauses', async () => {
    const question = fc.tuple(text, fc.option(text, { freq: 2 }), fc.option(text), fc.nat(10));
    await fc.assert(
      fc.asyncProperty(clauses, fc.array(question, { minLength: 1 }), async (clauses, drafts) => {
        const questions = drafts.map(([question, section, guidance, at]) => ({
          question,
          section,
          guidance,
          clauseId: clauses[at]?.id ?? null,
        }));
        const checklist = { questions: questions.map((one) => ({ ...one, id: randomUUID() })) };
        const { items, links } = await preview(toCsv(checklistRows(checklist, { clauses })));
        expect(questionsFrom(items, clauses, links)).toEqual(questions);
      }),
      { seed: 12, numRuns: 200 },
    );
  });
});
