import { columnReader, mergesIn } from './cells';
import type { Columns, Sheet, SkipCode } from './types';
import {
  EXPORT_COLUMN,
  hasLetterOrDigit,
  isAnswer,
  isBareNumber,
  isSpreadsheetError,
  isTotal,
  looksLikeRef,
} from './vocabulary';

export interface ItemCells {
  section: string;
  ref: string;
  question: string;
  guidance: string;
}

/** What one row is, judged without its neighbours. */
export type Row =
  | { kind: 'item'; cells: ItemCells }
  | { kind: 'exported'; cells: ItemCells; link: string }
  | { kind: 'heading'; text: string; ref: string }
  | { kind: 'continuation'; guidance: string }
  | { kind: 'skipped'; code: SkipCode };

const skipped = (code: SkipCode): Row => ({ kind: 'skipped', code });

const isWording = (cell: string): boolean =>
  hasLetterOrDigit(cell) && !isBareNumber(cell) && !isAnswer(cell) && !isSpreadsheetError(cell);

/** A row without a question. Its ref is its own only when other text follows, as in `2 | Cold chain`. */
function asHeading(cells: readonly string[], own: ItemCells): Row {
  const wording = [...new Set(cells.filter(isWording))];
  if (wording.every(looksLikeRef)) return skipped('rowWithoutQuestion');
  if (wording.every(isTotal)) return skipped('rowIsTotal');
  const ref = wording.some((cell) => cell !== own.ref) ? own.ref : '';
  const isNamedBySection =
    wording.includes(own.section) && wording.every((cell) => cell === own.section || cell === ref);
  return { kind: 'heading', text: isNamedBySection ? own.section : wording.join(' '), ref };
}

/** `headerIndex` is -1 for a table without a header. */
export function rowJudge(sheet: Sheet, columns: Columns, headerIndex: number): (index: number) => Row {
  const titles = sheet.rows[headerIndex] ?? [];
  const linkColumn = titles.indexOf(EXPORT_COLUMN);
  const lastTitled = titles.reduce((last, title, column) => (title ? column : last), -1);
  const mapped = Object.values(columns).filter((column) => column != null);
  const lastColumn = Math.max(lastTitled, ...mapped);
  const questionMerges = mergesIn(sheet, columns.question);
  const [sectionAt, refAt, guidanceAt] = [
    columnReader(sheet, columns.section),
    columnReader(sheet, columns.ref),
    columnReader(sheet, columns.guidance),
  ];

  /** A question cell merged to the table's far edge is a banner. One merged over a single neighbour may be a question. */
  const isBanner = (index: number, ref: string): boolean => {
    const right = questionMerges.get(index)?.right ?? -1;
    const covered = lastColumn - columns.question;
    return right >= lastColumn && covered > 0 && (ref === '' || covered > 1);
  };

  return (index) => {
    if (index < headerIndex) return skipped('rowAboveHeader');
    const cells = sheet.rows[index] ?? [];
    const question = cells[columns.question] ?? '';
    const own = { section: sectionAt(index), ref: refAt(index), question, guidance: guidanceAt(index) };
    const link = cells[linkColumn];
    if (question && link && link !== EXPORT_COLUMN) return { kind: 'exported', cells: own, link };

    const merge = questionMerges.get(index);
    if (!question && merge && merge.top < index && merge.top > headerIndex) {
      return { kind: 'continuation', guidance: cells[columns.guidance ?? -1] ?? '' };
    }
    if (!hasLetterOrDigit(question) || isBanner(index, own.ref)) return asHeading(cells, own);
    if (question === titles[columns.question]) return skipped('rowRepeatsHeader');
    if (isSpreadsheetError(question)) return skipped('rowHasError');
    if (isBareNumber(question)) return skipped('rowIsNumber');
    if (isTotal(question) && !looksLikeRef(own.ref)) return skipped('rowIsTotal');
    return { kind: 'item', cells: own };
  };
}
