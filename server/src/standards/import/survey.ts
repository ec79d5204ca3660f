import { posix } from 'node:path';
import type { Merge } from '@hqms/domain/standards';
import { Parser } from 'saxen';
import { requireCellsWithinLimit, requireRowsWithinLimit } from './limits';

/**
 * What read-excel-file leaves out, and what it must be spared: it ignores merges, number formats and
 * error cells, and it builds a full grid however far apart the cells are.
 */
export interface SheetSurvey {
  merges: Merge[];
  /** By cell address, such as `B4`. */
  numberFormats: Map<string, string>;
  /** Addresses of formulas that failed or were never calculated. */
  failed: Set<string>;
  /** How far the cells with something in them reach. */
  height: number;
  width: number;
  /** The size of the grid that reading the sheet builds. */
  cells: number;
}

export type WorkbookSurvey = Map<string, SheetSurvey & { hidden: boolean }>;

type Attributes = Partial<Record<string, string>>;

const BUILT_IN_FORMATS: Attributes = { 1: '0', 2: '0.00', 4: '#,##0.00', 9: '0%', 10: '0.00%' };

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

function scan(
  xml = '<none/>',
  onTag: (name: string, attributes: () => Attributes) => void,
  onText?: (text: string) => void,
): void {
  const parser = new Parser().on('openTag', (name, attributes, decode) =>
    onTag(withoutPrefix(name), () => {
      const plain: Attributes = {};
      for (const [key, value] of Object.entries(attributes())) plain[withoutPrefix(key)] = decode(value);
      return plain;
    }),
  );
  if (onText) parser.on('text', onText);
  parser.parse(xml);
}

function elements(xml: string | undefined, wanted: string): Attributes[] {
  const found: Attributes[] = [];
  scan(xml, (name, attributes) => name === wanted && found.push(attributes()));
  return found;
}

/** Counted from 0. */
function positionOf(address = ''): { row: number; column: number } {
  const [, letters, digits] = /^([A-Z]{1,3})(\d+)$/.exec(address) ?? [];
  if (!letters) throw new Error('A cell has no valid address.');
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(digits) - 1, column: column - 1 };
}

function mergeOf(range = ''): Merge {
  const [first, last = first] = range.split(':');
  const [from, to] = [positionOf(first), positionOf(last)];
  return { top: from.row, left: from.column, bottom: to.row, right: to.column };
}

/** Each cell style's number format. */
function formatsOf(styles: string | undefined): (string | undefined)[] {
  const codes = { ...BUILT_IN_FORMATS };
  const ids: string[] = [];
  let isCellStyle = false;
  scan(styles, (name, attributes) => {
    if (name === 'numFmt' && ids.length === 0) codes[attributes().numFmtId ?? ''] = attributes().formatCode;
    if (name === 'cellXfs') isCellStyle = true;
    if (name === 'xf' && isCellStyle) ids.push(attributes().numFmtId ?? '');
  });
  return ids.map((id) => codes[id]);
}

function surveySheet(xml: string, formats: (string | undefined)[]): SheetSurvey {
  const survey = {
    merges: [] as Merge[],
    numberFormats: new Map<string, string>(),
    failed: new Set<string>(),
  };
  let [rows, height, width] = [0, 0, 0];
  let tag = '';
  let cell: Attributes = {};

  const noteFilled = (hasFailed: boolean): void => {
    const { r: address = '' } = cell;
    const { row, column } = positionOf(address);
    height = Math.max(height, rows, row + 1);
    width = Math.max(width, column + 1);
    requireRowsWithinLimit(height);
    requireCellsWithinLimit(height * width);
    if (hasFailed) survey.failed.add(address);
    else survey.failed.delete(address);
  };
  const onTag = (name: string, attributes: () => Attributes): void => {
    tag = name;
    if (name === 'row') rows = Math.max(rows + 1, Number(attributes().r) || 0);
    else if (name === 'c') cell = attributes();
    else if (name === 'f' && cell.t !== 'str') noteFilled(true);
    else if (name === 'mergeCell') survey.merges.push(mergeOf(attributes().ref));
  };
  const onText = (): void => {
    if ((tag !== 'v' && tag !== 't') || cell.r === undefined) return;
    noteFilled(cell.t === 'e');
    const format = formats[Number(cell.s)];
    if (format) survey.numberFormats.set(cell.r, format);
  };
  scan(xml, onTag, onText);
  return { ...survey, height, width, cells: Math.max(rows, height * width) };
}

/** Each worksheet by name. Chart sheets and the like are left out. */
export function surveyWorkbook(parts: Map<string, string>): WorkbookSurvey {
  const relations = elements(parts.get('xl/_rels/workbook.xml.rels'), 'Relationship');
  const byId = new Map(relations.map((relation) => [relation.Id, relation]));
  const partOf = (relation: Attributes | undefined): string | undefined =>
    parts.get(posix.resolve('/xl', relation?.Target ?? '').slice(1));
  const formats = formatsOf(partOf(relations.find(({ Type }) => Type?.endsWith('/styles'))));

  const sheets: WorkbookSurvey = new Map();
  const seen = new Set<string>();
  let cells = 0;
  for (const { name = '', id, state = 'visible' } of elements(parts.get('xl/workbook.xml'), 'sheet')) {
    const relation = byId.get(id);
    if (!relation?.Type?.endsWith('/worksheet')) continue;
    const path = posix.resolve('/xl', relation.Target ?? '');
    if (seen.has(path) || sheets.has(name)) throw new Error('A sheet is listed twice.');
    seen.add(path);
    const survey = surveySheet(partOf(relation) ?? '', formats);
    requireCellsWithinLimit((cells += survey.cells));
    sheets.set(name, { ...survey, hidden: state !== 'visible' });
  }
  return sheets;
}
