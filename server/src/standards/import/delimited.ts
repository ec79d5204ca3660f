import { Refusal } from '@hqms/domain/errors';
import { LIMITS } from '@hqms/domain/records';
import { findHeader, hasText, LEADING_ROWS, type Sheet } from '@hqms/domain/standards';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { withoutFormulaGuard } from '../../files/csv';
import { requireCellsWithinLimit, requireRowsWithinLimit } from './limits';

/** A tab comes first: where nothing else fits, it leaves each line whole, commas and all. */
const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_CHARACTERS = 200_000;
/** Without a header, this share of the rows must split alike for a separator to count. */
const EVEN_SHARE = 0.6;

/** What spreadsheets save. Offered every encoding, the detector mistakes a short text with one accent. */
const ENCODINGS = [
  ...['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'mac-roman'],
  ...['cp1250', 'cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1255', 'cp1256', 'cp1257'],
  ...['cp874', 'cp932', 'cp949', 'gb18030', 'big5hkscs'],
];

const LAYOUT: Options = { record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true };
// eslint-disable-next-line no-control-regex
const OTHER_FORMAT = /^\s*(%PDF|\{\\rtf|<[?!a-z]|\{\s*"|\[\s*[{"[])|[\u0000-\u0008]/i;

const tidy = (rows: string[][]): string[][] =>
  rows.map((cells) => cells.map((cell) => withoutFormulaGuard(cell.trim())));

/** How well `delimiter` explains the first rows: by the header that it finds, else by splitting them alike. */
function fitOf(text: string, delimiter: string): number {
  const options = {
    ...LAYOUT,
    delimiter,
    relax_quotes: true,
    skip_records_with_error: true,
    skip_empty_lines: true,
  };
  const rows = parse(text.slice(0, SAMPLE_CHARACTERS), { ...options, to: LEADING_ROWS });
  const header = findHeader(tidy(rows));
  if (header) return header.strength + ((rows[header.index]?.length ?? 0) > 1 ? 0.5 : 0);

  // A comma or semicolon that a space always follows is punctuation.
  const split = rows.filter((cells) => cells.slice(1).some((cell) => !cell.startsWith(' ')));
  if (delimiter === '\t' && split.length > 0) return 1;
  const alike = Math.max(
    0,
    ...split.map(({ length }) => split.filter((cells) => cells.length === length).length),
  );
  return alike >= rows.length * EVEN_SHARE ? alike / (rows.length + 1) : 0;
}

/** Stands in for the number of cells, since splitting millions of them would itself take the memory. */
function countOf(delimiter: string, text: string): number {
  let count = 0;
  for (let at = text.indexOf(delimiter); at >= 0; at = text.indexOf(delimiter, at + 1)) count += 1;
  return count;
}

function splitRows(text: string, delimiter: string): string[][] {
  const read = (options: Options): string[][] => parse(text, { ...LAYOUT, delimiter, ...options });
  try {
    const rows = read({ relax_quotes: true, to: LIMITS.importRows + 1 });
    // Quotes are relaxed for the sake of `a 5" needle`, which lets a stray one swallow the rows after it.
    if (rows.some((cells) => cells.some((cell) => cell.startsWith('"') && /[\r\n]/.test(cell)))) {
      read({ to: rows.length });
    }
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal('importOpenQuote', { params: { row: Number(error.records) + 1 } });
  }
}

/** A separator left unquoted in a text pushes the rest of that text into the wrong columns. */
function requireEvenRows(rows: string[][]): void {
  const header = findHeader(rows);
  if (!header) return;
  const width = rows[header.index]?.length ?? 0;
  const ragged = rows.findIndex((cells, index) => index > header.index && hasText(cells.slice(width)));
  if (ragged >= 0) throw new Refusal('importRaggedRow', { params: { row: ragged + 1 } });
}

/** CSV, tab-separated text or pasted cells, in whichever encoding and with whichever separator. */
export function readDelimited(bytes: Buffer): Sheet {
  const options = { includeEncodings: ENCODINGS, maxBytes: bytes.length, compatNames: false };
  const { encoding } = chardet.detect(bytes, options);
  if (!encoding || !iconv.encodingExists(encoding)) throw new Refusal('importNotATable');
  const decoded = iconv.decode(bytes, encoding);
  if (OTHER_FORMAT.test(decoded)) throw new Refusal('importNotATable');

  const text = withoutEmptyEnd(decoded);
  const fits = SEPARATORS.map((delimiter) => fitOf(text, delimiter));
  const delimiter = SEPARATORS[fits.indexOf(Math.max(...fits))] ?? '\t';
  requireCellsWithinLimit(countOf(delimiter, text));
  const split = splitRows(text, delimiter);
  requireRowsWithinLimit(split.length);
  const rows = tidy(split);
  requireEvenRows(rows);
  return { name: 'Sheet1', rows, merges: [], hidden: false, legacyEncoding: !/^(ascii|utf)/.test(encoding) };
}

/** Excel saves formatted but empty rows as lines of separators, sometimes a million of them. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  for (let at = end - 1; at >= 0 && /[\s,;|]/.test(text.charAt(at)); at--) {
    if (/[\r\n]/.test(text.charAt(at))) end = at;
  }
  return text.slice(0, end);
}
