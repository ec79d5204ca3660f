import type { AuditItem } from '@hqms/domain/audits';
import type { Content, TableCell } from 'pdfmake/interfaces';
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

export function checklist(source: ReportSource, pen: Pen): Content[] {
  const { words } = pen;
  const numbers = new Map(findingsOf(source).map(({ item }, index) => [item.id, index + 1]));
  const head = [
    [{ ...pen.text(words.checklist, { ...TYPE.heading, margin: [-6, 16, 0, 2] }), colSpan: 4 }, {}, {}, {}],
    [words.item, words.clause, words.question, words.result].map((label) => pen.text(label, TYPE.small)),
  ];
  const rows = linesOf(source).flatMap((item, index, items): TableCell[][] => {
    const row = itemRow(item, numbers.get(item.id), pen);
    if (item.section === (items[index - 1]?.section ?? null)) return [row];
    const section = pen.text(item.section ?? words.noSection, TYPE.strong);
    return [[{ ...section, colSpan: 4, fillColor: INK.wash }, {}, {}, {}], row];
  });
  return rows.length > 0 ? [table(COLUMNS, 2, [...head, ...rows], head.length)] : [];
}
