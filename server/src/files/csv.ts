import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null;

/** What a spreadsheet would run as a formula, after any apostrophes of the text's own. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

const asText = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

/** Undoes the apostrophe that `toCsv` puts before would-be formulas. Other apostrophes are the text's own. */
export const withoutFormulaGuard = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

/**
 * The byte-order mark makes Excel read UTF-8. Semicolons and tabs are quoted too, so that a spreadsheet
 * set to split on them cannot start a new cell, and so a formula, in the middle of a text.
 */
export function toCsv(rows: CsvCell[][]): string {
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: asText },
  });
}
