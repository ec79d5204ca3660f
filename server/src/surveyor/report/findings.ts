import { awaitsEvidence, type ActionEvent, type CorrectiveAction } from '@hqms/domain/actions';
import type { Content } from 'pdfmake/interfaces';
import { findingsOf, type FindingRecord } from '../record';
import { facts, photoFacts, type Fact } from './blocks';
import type { Pen, ReportSource } from './pen';
import { INK, TYPE } from './style';

/** What happened, and what its author wrote about it. */
function eventText(event: ActionEvent, pen: Pen): [string, string | null] {
  const { events } = pen.words;
  const by = pen.name(event.byId);
  switch (event.kind) {
    case 'raised':
      return [events.raised(by, pen.name(event.ownerId), pen.day(event.dueDate)), null];
    case 'submitted':
      return [events.submitted(by), event.note];
    case 'verified':
      return [events.verified(by), null];
    case 'reopened':
      return [events.reopened(by), event.reason];
    case 'reassigned':
      return [events.reassigned(by, pen.name(event.from), pen.name(event.to)), event.reason];
    case 'rescheduled':
      return [events.rescheduled(by, pen.day(event.from), pen.day(event.to)), event.reason];
  }
}

function eventFacts(event: ActionEvent, pen: Pen): Fact[] {
  const [what, written] = eventText(event, pen);
  const color = event.kind === 'verified' ? INK.good : INK.heading;
  return [
    [pen.time(event.at), [pen.text(what, { bold: true, color }), ...(written ? [pen.text(written)] : [])]],
    ...photoFacts(pen, '', event.kind === 'submitted' ? event.photoIds : []),
  ];
}

function actionTable(action: CorrectiveAction, number: string, pen: Pen): Content {
  const { words } = pen;
  const heading = `${words.action} ${number} · ${words.actionStatuses[action.status]}`;
  const rows: Fact[] = [
    [words.action, action.description],
    [words.owner, pen.name(action.ownerId)],
    [words.due, pen.day(action.dueDate)],
    [words.rootCause, action.rootCause],
    ...action.timeline.flatMap((event) => eventFacts(event, pen)),
    ...photoFacts(pen, words.notSubmitted, awaitsEvidence(action) ? action.photoIds : []),
  ];
  return facts(pen, rows, [pen.text(heading, TYPE.strong)]);
}

function findingTables(
  { item, actions }: FindingRecord,
  number: number,
  failedBefore: number,
  pen: Pen,
): Content {
  const { words } = pen;
  const marks = [
    words.finding(number),
    words.grades[item.grade],
    failedBefore > 0 && words.repeat(failedBefore + 1),
    item.addedInRound && words.addedInRound,
  ];
  const rows: Fact[] = [
    [`${words.item} ${item.position + 1}`, [pen.text(item.question, TYPE.strong)]],
    [words.section, item.section],
    [words.clause, [item.clauseRef, item.clauseText].filter(Boolean).join(' · ')],
    [words.note, item.note],
    ...photoFacts(pen, words.photos, item.photoIds),
    [words.action, actions.length === 0 ? words.noAction : null],
  ];
  const heading = pen.text(marks.filter(Boolean).join(' · '), { bold: true, color: INK.bad });
  return {
    marginBottom: 16,
    stack: [
      facts(pen, rows, [heading], INK.badWash),
      ...actions.map((action, index) => actionTable(action, `${number}.${index + 1}`, pen)),
    ],
  };
}

export function findings(source: ReportSource, pen: Pen): Content[] {
  const found = findingsOf(source);
  const heading = pen.text(pen.words.findings, TYPE.heading);
  if (found.length === 0) return [{ stack: [heading, pen.text(pen.words.noFindings)], unbreakable: true }];
  return [
    { ...heading, marginTop: 0, pageBreak: 'before' },
    ...found.map((finding, index) =>
      findingTables(finding, index + 1, source.previous?.failures[finding.item.questionId] ?? 0, pen),
    ),
  ];
}
