import type { AuditItem } from '@hqms/domain/audits';
import { groupBy } from '@hqms/domain/records';
import type { Content, ContentText, TableCell } from 'pdfmake/interfaces';
import { findingsOf } from '../record';
import { photoLines, table } from './blocks';
import type { Pen, ReportSource } from './pen';
import { INK, RESULT_INK, TYPE } from './style';

type Line = Pick<
  AuditItem,
  'id' | 'position' | 'section' | 'clauseRef' | 'question' | 'result' | 'note' | 'photoIds'
>;

const COLUMNS = [24, 70, 72];
const PHOTO_ROOM = 280;
/** Of a section's name. Repeating a longer one could leave a page no room for an item. */
const LONGEST_REPEATED = 200;

/** A finding's note and photos are printed with the finding, so its row only points there. */
function itemRow(item: Line, finding: number | undefined, pen: Pen): TableCell[] {
  const { words } = pen;
  const written = finding
    ? []
    : [
        ...(item.note ? [pen.text(item.note, TYPE.muted)] : []),
        ...photoLines(pen, item.photoIds, PHOTO_ROOM),
      ];
  const result = pen.text(words.results[item.result], { bold: true, color: RESULT_INK[item.result] });
  return [
    pen.text(`${item.position + 1}`, TYPE.muted),
    pen.text(item.clauseRef ?? '', TYPE.muted),
    { stack: [pen.text(item.question), ...written] },
    { stack: [result, ...(finding ? [pen.text(words.finding(finding), TYPE.small)] : [])] },
  ];
}

function linesOf({ audit, items, questions }: ReportSource): Line[] {
  if (audit.startedAt !== null) return items;
  return questions.map((question, position) => ({
    ...question,
    position,
    result: 'pending',
    note: '',
    photoIds: [],
  }));
}

/** A table for each section, so that its name stays with its items and is repeated over a page break. */
export function checklist(source: ReportSource, pen: Pen): Content[] {
  const { words } = pen;
  const numbers = new Map(findingsOf(source).map(({ item }, index) => [item.id, index + 1]));
  const sections = [...groupBy(linesOf(source), (item) => item.section)];
  const across = (cell: ContentText): TableCell[] => [{ ...cell, colSpan: 4 }, {}, {}, {}];
  return sections.map(([section, items], index) => {
    const name = section?.replace(/\s+/g, ' ') ?? (sections.length > 1 ? words.noSection : null);
    const head = [
      index === 0 && across(pen.text(words.checklist, { ...TYPE.heading, margin: [-6, 16, 0, 2] })),
      name !== null && across(pen.text(name, { ...TYPE.strong, fillColor: INK.wash })),
      [words.item, words.clause, words.question, words.result].map((label) => pen.text(label, TYPE.small)),
    ].filter((row) => row !== false);
    const rows = items.map((item) => itemRow(item, numbers.get(item.id), pen));
    const repeats = (name?.length ?? 0) <= LONGEST_REPEATED;
    return table(COLUMNS, 2, [...head, ...rows], repeats ? head.length : 0);
  });
}
