import type { Heading, ImportedItem, ImportKind, ImportPreview, SkippedRow } from '@hqms/domain/standards';

/** One row of the file, as the preview shows it. */
export type Line =
  | ({ type: 'item'; ticked: boolean } & ImportedItem)
  | ({ type: 'heading'; ticked: boolean } & Heading)
  | ({ type: 'skipped'; ticked: false } & SkippedRow);

/** In the file's order. A standard has no sections, so its headings are only rows left out. */
export function linesOf(
  kind: ImportKind,
  { items, headings, skipped }: ImportPreview,
  ticked: readonly ImportedItem[],
  unticked: ReadonlySet<number>,
): Line[] {
  const kept = new Map(ticked.map((item) => [item.row, item]));
  const hasSections = kind === 'checklist';
  return [
    ...items.map((item): Line => ({
      type: 'item',
      ticked: kept.has(item.row),
      ...(kept.get(item.row) ?? item),
    })),
    ...(hasSections ? headings : []).map((heading): Line => ({
      type: 'heading',
      ticked: !unticked.has(heading.row),
      ...heading,
    })),
    ...skipped
      .filter(({ code }) => !hasSections || code !== 'rowIsHeading')
      .map((row): Line => ({ type: 'skipped', ticked: false, ...row })),
  ].sort((a, b) => a.row - b.row);
}
