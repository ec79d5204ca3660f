import { IMPORT_FIELDS, type Columns, type ImportField } from './types';
import { HEADER_NAMES, HEADER_WORDS, isAnswer, isBareNumber, labelOf, looksLikeRef } from './vocabulary';

export interface Header {
  /** Counted from 0. */
  index: number;
  columns: Columns;
  /** How many fields it names. */
  strength: number;
}

/** How many rows with text are searched for the header, and sampled when there is none. */
export const LEADING_ROWS = 100;
/** How many columns are searched and sampled likewise. */
export const LEADING_COLUMNS = 100;
/** A lone "Item" or "Description" further down than this is more likely a cell than a header. */
const LEADING_ROWS_FOR_ONE_NAME = 10;
const MOST_WORDS_IN_NAME = 4;

export const hasText = (cells: readonly string[]): boolean => cells.some(Boolean);

const KNOWN_NAMES = new Set(Object.values(HEADER_NAMES).flat());

/** How surely `label` names `field`, the surest lowest. Infinity when it does not. */
function rankOf(label: string, field: ImportField, mayBeLoose: boolean): number {
  const names = HEADER_NAMES[field];
  if (KNOWN_NAMES.has(label)) return names.includes(label) ? names.indexOf(label) : Infinity;
  const words = label.split(' ');
  const isLooseName =
    mayBeLoose &&
    words.length <= MOST_WORDS_IN_NAME &&
    words.some((word) => HEADER_WORDS[field].includes(word));
  if (!isLooseName) return Infinity;
  // "Audit question" is surer than "Item" or "Clause", which may as well be the ref.
  return field === 'question' ? names.indexOf('item') - 0.5 : names.length;
}

function namedColumns(cells: readonly string[]): Partial<Record<ImportField, number>> {
  const mayBeLoose = !cells.some(looksLikeRef);
  const labels = new Map<number, string>();
  cells.forEach((cell, column) => {
    const label = labelOf(cell);
    // Beside "Yes", "No" is an answer and not a number.
    if (label && !(label === 'no' && isAnswer(cells[column - 1] ?? ''))) labels.set(column, label);
  });
  const found: Partial<Record<ImportField, number>> = {};
  for (const field of IMPORT_FIELDS) {
    let best = Infinity;
    for (const [column, label] of labels) {
      const rank = rankOf(label, field, mayBeLoose);
      if (rank < best) [best, found[field]] = [rank, column];
    }
    labels.delete(found[field] ?? -1);
  }
  return found;
}

/** The row near the top that names the most fields, the question among them. */
export function findHeader(rows: readonly string[][]): Header | null {
  let best: Header | null = null;
  let seen = 0;
  for (const [index, cells] of rows.entries()) {
    if (!hasText(cells)) continue;
    if (++seen > LEADING_ROWS) break;
    const { question, ...others } = namedColumns(cells.slice(0, LEADING_COLUMNS));
    if (question === undefined) continue;
    const strength = 1 + Object.keys(others).length;
    const standsAlone = seen <= LEADING_ROWS_FOR_ONE_NAME && KNOWN_NAMES.has(labelOf(cells[question] ?? ''));
    if ((strength > 1 || standsAlone) && strength > (best?.strength ?? 0)) {
      best = { index, columns: { question, ...others }, strength };
    }
  }
  return best;
}

/** For a table without a header: the column with most text holds the questions, and one of numbers the refs. */
export function suggestColumns(rows: readonly string[][]): Columns {
  const sample = rows.filter(hasText).slice(0, LEADING_ROWS);
  const width = Math.min(LEADING_COLUMNS, Math.max(...sample.map((cells) => cells.length)));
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
