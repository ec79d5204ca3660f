import type { Id } from '@hqms/domain/records';
import type { Content, TableCell } from 'pdfmake/interfaces';
import type { Pen } from './pen';
import { CELL_PADDING, INK, RULED, TYPE, WIDTH } from './style';

const LABEL_WIDTH = 104;
const PHOTO_GAP = 6;
const PHOTOS_ACROSS = 2;

/** The room beside a label. */
const VALUE_WIDTH = WIDTH - LABEL_WIDTH - 4 * CELL_PADDING;

export type Fact = [label: string, value: string | Content[] | null];

/** `widths` gives every column but the one at `wide`, which takes the rest of the page. */
export function table(widths: number[], wide: number, body: TableCell[][], headerRows = 0): Content {
  const taken = widths.reduce((sum, width) => sum + width, (widths.length + 1) * 2 * CELL_PADDING);
  const all = [...widths.slice(0, wide), WIDTH - taken, ...widths.slice(wide)];
  return {
    layout: RULED,
    table: {
      widths: all,
      body,
      headerRows,
      keepWithHeaderRows: Math.min(headerRows, 1),
      dontBreakRows: true,
    },
  };
}

/** Rows of a label and its value. Those with no value are left out. */
export function facts(
  pen: Pen,
  rows: Fact[],
  heading: Content[] = [],
  fillColor: string = INK.wash,
): Content {
  const head: TableCell[][] = heading.length > 0 ? [[{ stack: heading, colSpan: 2, fillColor }, {}]] : [];
  const body = rows.flatMap(([label, value]): TableCell[][] => {
    if (!value?.length) return [];
    return [[pen.text(label, TYPE.muted), typeof value === 'string' ? pen.text(value) : { stack: value }]];
  });
  return {
    layout: RULED,
    table: {
      widths: [LABEL_WIDTH, VALUE_WIDTH],
      body: [...head, ...body],
      headerRows: head.length,
      keepWithHeaderRows: Math.min(head.length, body.length),
      dontBreakRows: true,
    },
  };
}

export function box(content: Content[], fillColor: string): Content {
  const margin: [number, number] = [6, 6];
  const body = [[{ stack: content, fillColor, margin }]];
  return {
    margin: [0, 14, 0, 0],
    layout: { ...RULED, hLineWidth: () => 0 },
    table: { widths: [WIDTH - 2 * CELL_PADDING], body, dontBreakRows: true },
  };
}

/** Lines of photos that fill `room`. */
export function photoLines(pen: Pen, ids: Id[], room = VALUE_WIDTH): Content[] {
  const width = (room - PHOTO_GAP) / PHOTOS_ACROSS;
  const cells = ids.map((id) =>
    pen.hasPhoto(id)
      ? { width, image: id, fit: [width, width * 0.75] as [number, number] }
      : { width, ...pen.text(pen.words.photoMissing, { color: INK.bad }) },
  );
  return Array.from({ length: Math.ceil(cells.length / PHOTOS_ACROSS) }, (_, line) => ({
    columns: cells.slice(line * PHOTOS_ACROSS, (line + 1) * PHOTOS_ACROSS),
    columnGap: PHOTO_GAP,
    margin: [0, 2, 0, 3],
  }));
}

/** A row for each line of photos, so that a long run of them can cross pages. */
export const photoFacts = (pen: Pen, label: string, ids: Id[]): Fact[] =>
  photoLines(pen, ids).map((line, index) => [index === 0 ? label : '', [line]]);
