import { scoreOf, sectionTallies, tallyOf, type Result } from '@hqms/domain/audits';
import { localDay, type Instant } from '@hqms/domain/calendar';
import type { Id } from '@hqms/domain/records';
import type { Content, Style } from 'pdfmake/interfaces';
import { box, facts, table } from './blocks';
import type { Pen, ReportSource } from './pen';
import { INK, RESULT_INK, scoreInk, TYPE } from './style';

const RIGHT: Style = { alignment: 'right' };
const SCORED: Result[] = ['compliant', 'nonCompliant', 'na'];

const isCancelled = ({ audit }: ReportSource): boolean => audit.status === 'cancelled';

const isDraft = (source: ReportSource): boolean => source.audit.completedAt === null && !isCancelled(source);

/** What every page of an unfinished audit's report is marked with. */
export function stampOf(source: ReportSource, { words }: Pen): string | null {
  if (isCancelled(source)) return words.statuses.cancelled;
  return isDraft(source) ? words.draft : null;
}

export function titleBlock(source: ReportSource, pen: Pen): Content[] {
  const { words } = pen;
  const kind = [words.report, stampOf(source, pen)].filter(Boolean).join(' · ');
  return [
    pen.text(source.organisation.name, { fontSize: 12, bold: true }),
    pen.text(kind, { ...TYPE.muted, margin: [0, 0, 0, 12] }),
    pen.text(source.audit.title, { ...TYPE.title, margin: [0, 0, 0, 10] }),
  ];
}

export function details({ audit }: ReportSource, pen: Pen): Content {
  const { words } = pen;
  const signed = (at: Instant | null, by: Id | null): string | null =>
    at && words.byOn(pen.name(by), pen.time(at));
  return facts(pen, [
    [words.department, pen.name(audit.departmentId)],
    [words.standard, `${audit.standardCode} · ${audit.standardTitle}`],
    [words.leadAuditor, pen.name(audit.leadAuditorId)],
    [words.status, words.statuses[audit.status]],
    [words.scheduled, pen.day(audit.scheduledDate)],
    [words.started, audit.startedAt && pen.time(audit.startedAt)],
    [words.completed, signed(audit.completedAt, audit.completedById)],
    [words.closed, signed(audit.closedAt, audit.closedById)],
    [words.cancelReason, audit.cancelReason],
  ]);
}

export function scoreBox(source: ReportSource, pen: Pen): Content {
  const { audit, items, previous, organisation } = source;
  const { words } = pen;
  const tally = items.length > 0 ? tallyOf(items) : audit.tally;
  const score = isDraft(source) ? scoreOf(tally) : audit.score;
  const figure = (value: string, label: string, color: string, fontSize: number): Content[] => [
    pen.text(value, { fontSize, bold: true, color, lineHeight: 1, marginTop: 28 - fontSize }),
    pen.text(label, { ...TYPE.muted, marginTop: 2 }),
  ];
  const scoreLabel = isDraft(source) ? words.provisionalScore : words.score;
  const results: Result[] = tally.pending > 0 ? [...SCORED, 'pending'] : SCORED;
  const lastTime =
    previous &&
    words.lastTime(pen.score(previous.score), pen.day(localDay(previous.completedAt, organisation.timeZone)));
  const columns = [
    {
      width: 140,
      stack:
        score === null
          ? figure('–', words.noScore, INK.muted, 28)
          : figure(`${pen.score(score)}%`, scoreLabel, scoreInk(score), 28),
    },
    ...results.map((result) => figure(`${tally[result]}`, words.results[result], RESULT_INK[result], 18)),
  ];
  const footnote = [lastTime && `${lastTime}.`, words.formula].filter(Boolean).join(' ');
  return box([{ columns }, pen.text(footnote, { ...TYPE.small, marginTop: 8 })], INK.wash);
}

export function sectionScores(source: ReportSource, pen: Pen): Content[] {
  const { words } = pen;
  const sections = [...sectionTallies(source.items)];
  if (isCancelled(source) || sections.every(([section]) => section === null)) return [];
  const head = [
    pen.text(words.section, TYPE.small),
    ...SCORED.map((result) => pen.text(words.results[result], { ...TYPE.small, ...RIGHT })),
    ...[words.score, words.previousScore].map((label) => pen.text(label, { ...TYPE.small, ...RIGHT })),
  ];
  const before = new Map(source.previous?.sections.map(({ section, score }) => [section, score]));
  const rows = sections.map(([section, tally]) => [
    pen.text(section ?? words.noSection),
    ...SCORED.map((result) => pen.text(`${tally[result]}`, RIGHT)),
    pen.text(pen.score(scoreOf(tally)), { ...RIGHT, bold: true, color: scoreInk(scoreOf(tally)) }),
    pen.text(pen.score(before.get(section) ?? null), { ...RIGHT, ...TYPE.muted }),
  ]);
  return [pen.text(words.sections, TYPE.heading), table([50, 58, 30, 46, 40], 0, [head, ...rows], 1)];
}

export function conclusion({ audit }: ReportSource, pen: Pen): Content[] {
  return audit.conclusion ? [pen.text(pen.words.conclusion, TYPE.heading), pen.text(audit.conclusion)] : [];
}

export function sealBox({ seal, isPreviousSealed }: ReportSource, pen: Pen): Content[] {
  if (seal.fingerprint === null) return [];
  const { words } = pen;
  const print = (fingerprint: string): Content =>
    pen.text(fingerprint, { fontSize: 11, bold: true, margin: [0, 2, 0, 4] });
  const verdict = seal.intact
    ? [pen.text(words.intact, { color: INK.good })]
    : [pen.text(words.broken, { color: INK.bad, bold: true }), print(seal.fingerprint)];
  return [
    box(
      [
        pen.text(words.fingerprint, TYPE.muted),
        print(seal.recorded ?? '–'),
        ...verdict,
        pen.text(isPreviousSealed ? words.sealScope : words.firstSealScope, { ...TYPE.small, marginTop: 3 }),
      ],
      seal.intact ? INK.wash : INK.badWash,
    ),
  ];
}
