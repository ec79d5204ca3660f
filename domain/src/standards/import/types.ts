import type { InferType } from 'yup';
import type { skippedRowCodes } from '../../errors/codes/standards';
import type { Id } from '../../records';
import { field } from '../../validation';

export const IMPORT_FIELDS = ['question', 'ref', 'section', 'guidance'] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const IMPORT_KINDS = ['checklist', 'standard'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const LAST_COLUMN = 16_383;
const column = field.whole(0, LAST_COLUMN);

/** Which column, counted from 0, holds each field. */
const columnsSchema = field.shape({
  question: column.defined(),
  ref: column.nullable(),
  section: column.nullable(),
  guidance: column.nullable(),
});
export type Columns = InferType<typeof columnsSchema>;

export const importOptionsSchema = field.shape({
  sheet: field.name(),
  columns: columnsSchema.optional().default(undefined),
  /** What the items will become, which sets how many there may be. */
  kind: field.choice(IMPORT_KINDS),
  /** With no header and no `columns`, propose columns instead of refusing. */
  suggest: field.flag(),
});
export type ImportOptions = Partial<InferType<typeof importOptionsSchema>>;

/** A block of merged cells, counted from 0 and inclusive. Its text is in its first cell. */
export interface Merge {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

/** A table as its file shows it. Cells are trimmed, and rows may differ in length. */
export interface Sheet {
  name: string;
  rows: string[][];
  merges: Merge[];
  hidden: boolean;
  legacyEncoding?: boolean;
}

/** `row` counts from 1, as a spreadsheet does. */
export interface ImportedItem {
  row: number;
  section: string | null;
  ref: string | null;
  question: string;
  guidance: string | null;
}

export interface Heading {
  row: number;
  text: string;
}

export type SkipCode = keyof typeof skippedRowCodes;

export interface SkippedRow {
  row: number;
  code: SkipCode;
  /** `code` in English. */
  reason: string;
  /** The start of what the row says. */
  text: string;
}

export interface TableReading {
  items: ImportedItem[];
  headings: Heading[];
  /** Every row with text that is neither the header nor an item. */
  skipped: SkippedRow[];
  /** By row, the clause that an exported file names. */
  links: Record<number, Id>;
}

export interface ColumnSample {
  index: number;
  title: string | null;
  example: string | null;
}

export interface ImportPreview extends TableReading {
  sheet: string;
  /** Every sheet with text. One with a header may hold questions of its own. */
  sheets: { name: string; hasHeader: boolean }[];
  /** The file is not Unicode. Such a file does not name its encoding, so a lone accent may be misread. */
  legacyEncoding: boolean;
  headerRow: number | null;
  columns: Columns;
  samples: ColumnSample[];
}
