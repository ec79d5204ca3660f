import { errorMessages } from '../../errors';
import { field } from '../../validation';
import { excerpt } from './cells';
import { hasText } from './header';
import { rowJudge, type ItemCells } from './rows';
import type { Columns, ImportedItem, Sheet, SkipCode, TableReading } from './types';

const itemOf = (row: number, { section, ref, question, guidance }: ItemCells): ImportedItem => ({
  row,
  section: section || null,
  ref: ref || null,
  question,
  guidance: guidance || null,
});

/** Accounts for every row with text: it is the header, an item, or skipped for a reason. */
export function readTable(sheet: Sheet, columns: Columns, headerIndex: number): TableReading {
  const judge = rowJudge(sheet, columns, headerIndex);
  const { items, headings, skipped, links }: TableReading = {
    items: [],
    headings: [],
    skipped: [],
    links: {},
  };
  let above = { section: '', ref: '' };
  let continued: ImportedItem | undefined;

  for (const [index, cells] of sheet.rows.entries()) {
    if (index === headerIndex || !hasText(cells)) continue;
    const row = index + 1;
    const skip = (code: SkipCode): void => {
      skipped.push({ row, code, reason: errorMessages[code], text: excerpt(cells) });
    };
    const judged = judge(index);
    if (judged.kind !== 'continuation') continued = undefined;

    switch (judged.kind) {
      case 'exported':
        above = judged.cells;
        items.push(itemOf(row, judged.cells));
        if (field.isId(judged.link)) links[row] = judged.link;
        break;
      case 'item':
        above = { section: judged.cells.section || above.section, ref: judged.cells.ref || above.ref };
        continued = itemOf(row, { ...judged.cells, ...above });
        items.push(continued);
        break;
      case 'heading':
        above = { section: judged.text, ref: judged.ref || above.ref };
        headings.push({ row, text: judged.text });
        skip('rowIsHeading');
        break;
      case 'continuation':
        if (continued && judged.guidance) {
          continued.guidance = continued.guidance
            ? `${continued.guidance}\n${judged.guidance}`
            : judged.guidance;
        }
        skip('rowContinues');
        break;
      case 'skipped':
        skip(judged.code);
    }
  }

  const lastRow = items.at(-1)?.row ?? 0;
  return {
    items,
    headings: headings.filter(({ row }) => row < lastRow),
    skipped: skipped.map((one) =>
      one.code === 'rowIsHeading' && one.row > lastRow
        ? { ...one, code: 'rowHeadsNothing', reason: errorMessages.rowHeadsNothing }
        : one,
    ),
    links,
  };
}
