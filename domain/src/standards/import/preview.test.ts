import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { refusalOf } from '../../errors';
import { itemsWithUnknownRef, questionsFrom, tickedItems } from './adopt';
import { previewImport } from './preview';
import type { Sheet } from './types';

const sheet = (lines: string[], more: Partial<Sheet> = {}): Sheet => ({
  name: 'Sheet1',
  rows: lines.map((line) => line.split('|')),
  merges: [],
  hidden: false,
  ...more,
});
const read = (lines: string[], more?: Partial<Sheet>) => previewImport([sheet(lines, more)], {});
const brief = ({ items }: ReturnType<typeof read>) =>
  items.map((one) => [one.section, one.ref, one.question]);
const reasons = ({ skipped }: ReturnType<typeof read>) => skipped.map((one) => [one.row, one.code]);

describe('the header', () => {
  it.each([
    ['Nº|Sección|PREGUNTA|Medios de verificación', { ref: 0, section: 1, question: 2, guidance: 3 }],
    ['Item|Description', { ref: 0, question: 1 }],
    ['#|Item', { ref: 0, question: 1 }],
    ['Clause|Text', { ref: 0, question: 1 }],
    ['Ref.|Clause', { ref: 0, question: 1 }],
    ['Clause|Audit questions', { ref: 0, question: 1 }],
    ['Audit question|Ward ref', { question: 0, ref: 1 }],
    ['Question No.|Question (yes/no)', { ref: 0, question: 1 }],
    ['Reference No|Measurable Element|Checkpoint', { ref: 0, question: 2 }],
    ['Ref|Question|Yes|No', { ref: 0, question: 1 }],
    ['Question|Yes|No|N/A', { question: 0 }],
  ])('%s', (header, columns) => {
    expect(
      read(['Questions', '', header, '1|a|b|c'].slice(header.startsWith('Question|') ? 1 : 0)).columns,
    ).toEqual(columns);
  });

  it('is asked for when there is none, or suggested on request', () => {
    const sheets = [sheet(['1.1|Hand rub is in reach', '1.2|Sinks are clear'])];
    expect(refusalOf(() => previewImport(sheets, {}))?.fields).toHaveProperty('columns');
    expect(previewImport(sheets, { suggest: true })).toMatchObject({
      headerRow: null,
      columns: { ref: 0, question: 1 },
      items: [{ row: 1 }, { row: 2 }],
    });
  });

  it('is found on a shown sheet before a cover or a hidden one, and the others are named', () => {
    const preview = previewImport(
      [
        sheet(['Description', 'A ward round'], { name: 'Cover' }),
        sheet(['Ref|Question', '1|Old'], { name: 'Draft', hidden: true }),
        sheet(['Ref|Question', '1|New'], { name: 'Ward' }),
      ],
      {},
    );
    expect(preview.sheet).toBe('Ward');
    expect(preview.sheets.map(({ name }) => name)).toEqual(['Cover', 'Draft', 'Ward']);
  });

  it('refuses a sheet or column that is not there, and one column for two fields', () => {
    const problems = (options: object) => refusalOf(() => previewImport([sheet(['a|b'])], options))?.problems;
    expect(problems({ sheet: 'Other' })).toHaveProperty('sheet');
    expect(problems({ columns: { question: 2 } })).toHaveProperty(['columns.question']);
    expect(problems({ columns: { question: 1, ref: 1 } })).toHaveProperty(['columns.ref']);
  });
});

describe('the rows', () => {
  const messy = [
    'Ward round',
    'Ref|Checkpoint|Met|Guidance',
    '||Yes',
    'Area A: Infection control',
    'Hand hygiene',
    '1.1|Hand rub is in reach',
    '|Dispensers are full',
    '1.2',
    'Subtotal||4',
    'Ref|Checkpoint|Met|Guidance',
    'Cold chain',
    '2.1|#NAME?',
    '2.2|The fridge is locked',
    '',
    'Score card',
    'Hand hygiene|50%',
    '|Total score|80',
  ];

  it('become items, headings, or skipped rows with a reason', () => {
    const preview = read(messy);
    expect(brief(preview)).toEqual([
      ['Hand hygiene', '1.1', 'Hand rub is in reach'],
      ['Hand hygiene', '1.1', 'Dispensers are full'],
      ['Cold chain', '2.2', 'The fridge is locked'],
    ]);
    expect(reasons(preview)).toEqual([
      [1, 'rowAboveHeader'],
      [3, 'rowWithoutQuestion'],
      [4, 'rowIsHeading'],
      [5, 'rowIsHeading'],
      [8, 'rowWithoutQuestion'],
      [9, 'rowIsTotal'],
      [10, 'rowRepeatsHeader'],
      [11, 'rowIsHeading'],
      [12, 'rowHasError'],
      [15, 'rowHeadsNothing'],
      [16, 'rowIsNumber'],
      [17, 'rowIsTotal'],
    ]);
  });

  it('fall to the ticked heading above an unticked one', () => {
    expect(tickedItems(read(messy), new Set([5, 7])).map((one) => [one.row, one.section])).toEqual([
      [6, 'Area A: Infection control'],
      [13, 'Cold chain'],
    ]);
  });

  it('keep a section or question that only sounds like a total', () => {
    expect(brief(read(['Ref|Question', 'Compliance', '|Signature', '4|Total']))).toEqual([
      ['Compliance', null, 'Signature'],
      ['Compliance', '4', 'Total'],
    ]);
  });

  it('follow merged cells', () => {
    const preview = read(
      ['Question|Guidance|Met', 'Hand hygiene', 'Sinks are clear|Look', '|Then ask', 'Bins shut|'],
      {
        merges: [
          { top: 1, left: 0, bottom: 1, right: 2 },
          { top: 2, left: 0, bottom: 3, right: 0 },
          { top: 4, left: 0, bottom: 4, right: 1 },
        ],
      },
    );
    expect(preview.items).toEqual([
      { row: 3, section: 'Hand hygiene', ref: null, question: 'Sinks are clear', guidance: 'Look\nThen ask' },
      { row: 5, section: 'Hand hygiene', ref: null, question: 'Bins shut', guidance: null },
    ]);
  });

  it('are each accounted for exactly once, with the question as written', () => {
    const cell = fc.constantFrom('', '', '1.10', '7', 'Total', 'Yes', 'Cold chain', 'Is it clean?', '#REF!');
    fc.assert(
      fc.property(fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 30 }), (body) => {
        const rows = [['Section', 'Ref', 'Question', 'Guidance'], ...body];
        const { items, skipped } = previewImport([sheet([], { rows })], {});
        expect([...items, ...skipped].map(({ row }) => row).sort((a, b) => a - b)).toEqual(
          body.flatMap((cells, index) => (cells.some(Boolean) ? index + 2 : [])),
        );
        for (const item of items) expect(item.question).toBe(rows[item.row - 1]?.[2]);
      }),
      { seed: 4 },
    );
  });
});

describe('what could not be saved', () => {
  const questions = (count: number, text = 'Clean?') => [
    sheet(['Question', ...Array<string>(count).fill(text)]),
  ];

  it('is refused by the limit of its kind', () => {
    expect(previewImport(questions(2_000), { kind: 'checklist' }).items).toHaveLength(2_000);
    expect(refusalOf(() => previewImport(questions(2_001), { kind: 'checklist' }))?.params).toEqual({
      total: 2_001,
      max: 2_000,
    });
    expect(previewImport(questions(5_000), { kind: 'standard' }).items).toHaveLength(5_000);
    expect(refusalOf(() => previewImport(questions(5_001), {}))?.code).toBe('importTooManyItems');
  });

  it('is refused by cell, or for its total size', () => {
    expect(refusalOf(() => previewImport(questions(1, 'x'.repeat(10_001)), {}))?.message).toContain('A2');
    expect(refusalOf(() => previewImport(questions(1, 'a\u0000b'), {}))?.code).toBe('importBadCell');
    expect(refusalOf(() => previewImport(questions(900, 'x'.repeat(10_000)), {}))?.code).toBe(
      'importTooMuchText',
    );
  });
});

it('links refs to clauses, by wording where a ref repeats, and names the refs that are missing', () => {
  const clauses = [
    { id: 'a', ref: 'IC 1', text: 'First' },
    { id: 'b', ref: 'IC 1', text: 'Second' },
  ];
  const { items, links } = read(['Ref|Question', 'ic1|Other words', 'IC 1|Second', 'IC 9|New', '|Newer']);
  expect(questionsFrom(items, clauses, links).map((one) => one.clauseId)).toEqual(['a', 'b', null, null]);
  expect(itemsWithUnknownRef(items, clauses).map((one) => one.question)).toEqual(['New']);
});
