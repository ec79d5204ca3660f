import type { Merge, Sheet } from './types';

/** `A` for 0, `AA` for 26. */
export function columnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetters(Math.floor(index / 26) - 1) + letter;
}

const LONGEST_EXCERPT = 160;

export function excerpt(cells: readonly string[]): string {
  let text = '';
  for (const cell of cells) {
    if (text.length > LONGEST_EXCERPT) break;
    if (cell) text += (text && ' · ') + cell.slice(0, LONGEST_EXCERPT + 1);
  }
  if (text.length <= LONGEST_EXCERPT) return text;
  return `${text.slice(0, LONGEST_EXCERPT).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** By row, the merge that covers `column`. */
export function mergesIn({ merges, rows }: Sheet, column: number | null | undefined): Map<number, Merge> {
  const byRow = new Map<number, Merge>();
  if (column == null) return byRow;
  for (const merge of merges) {
    if (column < merge.left || column > merge.right) continue;
    const bottom = Math.min(merge.bottom, rows.length - 1);
    for (let row = merge.top; row <= bottom && !byRow.has(row); row++) byRow.set(row, merge);
  }
  return byRow;
}

/** Reads one column by row. A cell merged downwards gives its text to every row that it covers. */
export function columnReader(sheet: Sheet, column: number | null | undefined): (row: number) => string {
  if (column == null) return () => '';
  const merges = mergesIn(sheet, column);
  return (row) => {
    const merge = merges.get(row);
    return sheet.rows[merge?.left === column ? merge.top : row]?.[column] ?? '';
  };
}
