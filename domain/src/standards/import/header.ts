import { IMPORT_FIELDS, type Columns, type ImportField } from './types';
import { HEADER_NAMES, HEADER_WORDS, isBareNumber, labelOf, looksLikeRef } from './vocabulary';

export interface Header {
  /** Counted from 0. */
  index: number;
  columns: Columns;
  /** How many fields it names. */
  strength: number;
}

/** How many rows with text are searched for the header, and sampled when there is none. */
export const LEADING_ROWS = 100;
/** A lone "Item" or "Description" further down than this is more likely a cell than a header. */
const LEADING_ROWS_FOR_ONE_NAME = 10;
const MOST_WORDS_IN_NAME = 4;

export const hasText = (cells: readonly string[]): boolean => cells.some(Boolean);

function namedColumns(cells: readonly string[]): Partial<Record<ImportField, number>> {
  const unclaimed = cells.map(labelOf);
  const found: Partial<Record<ImportField, number>> = {};
  const claim = (field: ImportField, column: number): void => {
    if (column < 0 || found[field] !== undefined) return;
    found[field] = column;
    unclaimed[column] = '';
  };
  const claimByName = (field: ImportField): void =>
    HEADER_NAMES[field].forEach((name) => claim(field, unclaimed.indexOf(name)));
  const claimByWord = (field: ImportField): void =>
    claim(
      field,
      unclaimed.findIndex((label) => {
        const words = label.split(' ');
        const isKnown = IMPORT_FIELDS.some((other) => HEADER_NAMES[other].includes(label));
        return (
          !isKnown &&
          words.length <= MOST_WORDS_IN_NAME &&
          words.some((word) => HEADER_WORDS[field].includes(word))
        );
      }),
    );

  const names = unclaimed.filter((label) =>
    IMPORT_FIELDS.some((field) => HEADER_NAMES[field].includes(label)),
  );
  if (names.length === 0) return {};
  // "Clause, Audit question": the longer name holds the question, although "Clause" alone would.
  const isUnsure = (label: string): boolean =>
    HEADER_NAMES.ref.includes(label) || !HEADER_NAMES.question.includes(label);
  if (names.every(isUnsure) && !cells.some(looksLikeRef)) claimByWord('question');
  IMPORT_FIELDS.forEach(claimByName);
  IMPORT_FIELDS.forEach(claimByWord);
  return found;
}

/** The row near the top that names the most fields, the question among them. */
export function findHeader(rows: readonly string[][]): Header | null {
  let best: Header | null = null;
  let seen = 0;
  for (const [index, cells] of rows.entries()) {
    if (!hasText(cells)) continue;
    if (++seen > LEADING_ROWS) break;
    const { question, ...others } = namedColumns(cells);
    if (question === undefined) continue;
    const strength = 1 + Object.keys(others).length;
    const isCredible = strength > 1 || (seen <= LEADING_ROWS_FOR_ONE_NAME && !cells.some(looksLikeRef));
    if (isCredible && strength > (best?.strength ?? 0))
      best = { index, columns: { question, ...others }, strength };
  }
  return best;
}

/** For a table without a header: the column with most text holds the questions, and one of numbers the refs. */
export function suggestColumns(rows: readonly string[][]): Columns {
  const sample = rows.filter(hasText).slice(0, LEADING_ROWS);
  const width = Math.max(...sample.map((cells) => cells.length));
  const columns = Array.from({ length: width }, (_, index) => sample.flatMap((cells) => cells[index] || []));
  const amounts = columns.map(
    (cells) => [...new Set(cells)].filter((cell) => !isBareNumber(cell)).join('').length,
  );
  const question = amounts.indexOf(Math.max(...amounts));
  const ref = columns.findIndex(
    (cells, index) => index < question && cells.filter(looksLikeRef).length > cells.length / 2,
  );
  return ref < 0 ? { question } : { question, ref };
}
