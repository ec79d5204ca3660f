import { Refusal, refuseField } from '../../errors';
import { fold, LIMITS, MEGABYTE } from '../../records';
import { field } from '../../validation';
import { columnLetters, excerpt } from './cells';
import { findHeader, hasText, LEADING_COLUMNS, LEADING_ROWS, suggestColumns, type Header } from './header';
import { readTable } from './table';
import {
  IMPORT_FIELDS,
  type ColumnSample,
  type Columns,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
  type Sheet,
  type TableReading,
} from './types';

interface Candidate {
  sheet: Sheet;
  header: Header | null;
}

/** The ids and field names that go with each item when it is saved. */
const BYTES_PER_SAVED_ITEM = 150;

const jsonBytes = (text: string): number => encodeURI(JSON.stringify(text)).replace(/%../g, '%').length;

const filledRows = ({ rows }: Sheet): number => rows.filter(hasText).length;

/** A shown sheet with a full header beats one with a lone name, and without any the longest wins. */
function rank({ sheet, header }: Candidate): number {
  const hasRowsBelow = header !== null && sheet.rows.slice(header.index + 1).some(hasText);
  if (!hasRowsBelow) return sheet.hidden ? 0 : filledRows(sheet) / (LIMITS.importRows + 1);
  return Math.min(header.strength, 2) + (sheet.hidden ? 0 : 2);
}

function chooseSheet(candidates: Candidate[], name: string | undefined): Candidate {
  if (name !== undefined) {
    const named =
      candidates.find(({ sheet }) => sheet.name === name) ??
      candidates.find(({ sheet }) => fold(sheet.name) === fold(name));
    return named ?? refuseField('sheet', 'importUnknownSheet');
  }
  const ranks = candidates.map(rank);
  const best = candidates[ranks.indexOf(Math.max(...ranks))];
  if (!best) throw new Refusal('importEmpty');
  return best;
}

function chooseColumns({ sheet, header }: Candidate, { columns, suggest }: ImportOptions): Columns {
  if (!columns) {
    if (header) return header.columns;
    if (suggest) return suggestColumns(sheet.rows);
    throw new Refusal('importNoHeader', { problems: { columns: { code: 'importNoHeader' } } });
  }
  const width = sheet.rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  const taken = new Set<number>();
  for (const name of IMPORT_FIELDS) {
    const column = columns[name];
    if (column == null) continue;
    if (column >= width) refuseField(`columns.${name}`, 'importUnknownColumn');
    if (taken.has(column)) refuseField(`columns.${name}`, 'repeated');
    taken.add(column);
  }
  return columns;
}

/** For each column with text, its title and first cell, by which a person tells the columns apart. */
function sampleColumns({ sheet, header }: Candidate): ColumnSample[] {
  const titles = header ? (sheet.rows[header.index] ?? []) : [];
  const body = sheet.rows
    .slice(header ? header.index + 1 : 0)
    .filter(hasText)
    .slice(0, LEADING_ROWS);
  const fullestFirst = body.sort((a, b) => b.filter(Boolean).length - a.filter(Boolean).length);
  const width = Math.max(titles.length, ...body.map((cells) => cells.length));
  return Array.from({ length: Math.min(width, LEADING_COLUMNS) }, (_, index) => ({
    index,
    title: excerpt([titles[index] ?? '']) || null,
    example: excerpt([fullestFirst.find((cells) => cells[index])?.[index] ?? '']) || null,
  })).filter(({ title, example }) => title ?? example);
}

function requireSavable(
  { items, headings }: TableReading,
  columns: Columns,
  kind: ImportKind | undefined,
): void {
  const max = kind === 'checklist' ? LIMITS.questions : LIMITS.clauses;
  if (items.length > max) throw new Refusal('importTooManyItems', { params: { total: items.length, max } });

  let bytes = items.length * BYTES_PER_SAVED_ITEM;
  const check = (text: string | null, row: number, column: number | null | undefined): void => {
    if (text === null) return;
    const cell = `${columnLetters(column ?? 0)}${row}`;
    if (!field.fitsIn(text, LIMITS.text))
      throw new Refusal('importCellTooLong', { params: { cell, max: LIMITS.text } });
    if (!field.isStorable(text)) throw new Refusal('importBadCell', { params: { cell } });
    bytes += jsonBytes(text);
    if (bytes > LIMITS.jsonBytes)
      throw new Refusal('importTooMuchText', { params: { max: LIMITS.jsonBytes / MEGABYTE } });
  };
  for (const { text, row } of headings) check(text, row, columns.section);
  for (const item of items) for (const name of IMPORT_FIELDS) check(item[name], item.row, columns[name]);
}

/** What importing these sheets would give. It refuses whatever could not then be saved. */
export function previewImport(sheets: readonly Sheet[], options: ImportOptions): ImportPreview {
  const candidates = sheets
    .filter(({ rows }) => rows.some(hasText))
    .map((sheet) => ({ sheet, header: findHeader(sheet.rows) }));
  const chosen = chooseSheet(candidates, options.sheet);
  const columns = chooseColumns(chosen, options);
  const reading = readTable(chosen.sheet, columns, chosen.header?.index ?? -1);
  requireSavable(reading, columns, options.kind);
  return {
    ...reading,
    sheet: chosen.sheet.name,
    sheets: candidates.map(({ sheet, header }) => ({ name: sheet.name, hasHeader: header !== null })),
    legacyEncoding: chosen.sheet.legacyEncoding ?? false,
    headerRow: chosen.header && chosen.header.index + 1,
    columns,
    samples: sampleColumns(chosen),
  };
}
