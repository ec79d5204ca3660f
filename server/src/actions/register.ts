import { Readable } from 'node:stream';
import { actionFilterSchema, isOverdue, type ActionDetail, type ActionFilter } from '@hqms/domain/actions';
import { localDay, type Instant } from '@hqms/domain/calendar';
import { LIMITS } from '@hqms/domain/records';
import { field } from '@hqms/domain/validation';
import { toCsv, type CsvCell } from '../files/csv';
import type { Looking, Reading } from '../records/context';
import type { Job } from '../records/jobs';
import { pageOf, SEARCH_FIELD, type Paging } from '../records/lists';
import { FileReply, readRoute, type Route } from '../records/route';
import type { Names } from '../surveyor/record';
import { namesIn } from '../surveyor/store';
import { LANGUAGES, WORDS, type Language, type Words } from '../surveyor/words';
import { actionList } from './list';

type Column = [heading: string, cell: (action: ActionDetail, names: Names) => CsvCell | undefined];

function columnsOf({ today, timeZone }: Omit<Looking, 'db'>, words: Words): Column[] {
  const dayOf = (instant: Instant | null | undefined): CsvCell =>
    instant ? localDay(instant, timeZone) : null;
  return [
    [words.action, (action) => action.description],
    [words.status, (action) => words.actionStatuses[action.status]],
    [words.overdue, (action) => (isOverdue(action, today) ? words.yes : words.no)],
    [words.due, (action) => action.dueDate],
    [words.owner, (action, names) => names.get(action.ownerId)],
    [words.department, (action, names) => names.get(action.departmentId ?? '')],
    [words.sourceType, (action) => words.sourceTypes[action.sourceType]],
    [words.source, (action) => action.sourceLabel],
    [words.clause, ({ finding }) => finding?.clauseRef],
    [words.question, ({ finding }) => finding?.question],
    [words.grade, ({ finding }) => finding && words.grades[finding.grade]],
    [words.rootCause, (action) => action.rootCause],
    [words.raisedOn, (action) => dayOf(action.timeline[0]?.at)],
    [words.evidence, (action) => action.evidenceNote],
    [words.submittedOn, (action) => dayOf(action.submittedAt)],
    [words.timesReopened, ({ timeline }) => timeline.filter((event) => event.kind === 'reopened').length],
    [words.verifiedOn, (action) => dayOf(action.verifiedAt)],
    [words.verifiedBy, (action, names) => names.get(action.verifiedById ?? '')],
  ];
}

interface PageOrder {
  reader: Omit<Looking, 'db'>;
  filter: ActionFilter & Paging;
  language: Language;
}

export const registerJob: Job<PageOrder, { csv: string; nextCursor: string | null }> = {
  name: 'actionRegister',
  async run({ reader, filter, language }, { db }) {
    const { items, nextCursor } = await pageOf({ ...reader, db }, actionList, filter);
    const columns = columnsOf(reader, WORDS[language]);
    const names = await namesIn(db);
    const rows = (items as ActionDetail[]).map((action) =>
      columns.map(([, cell]) => cell(action, names) ?? null),
    );
    // The byte-order mark belongs at the start of the file only.
    return { csv: toCsv(rows).replace(/^\uFEFF/, ''), nextCursor };
  },
};

/** A page at a time, so that a long register neither fills memory nor keeps the worker from other jobs. */
async function* registerCsv(
  { db, services, ...reader }: Reading,
  filter: ActionFilter & Paging,
  language: Language,
): AsyncGenerator<string> {
  yield toCsv([columnsOf(reader, WORDS[language]).map(([heading]) => heading)]);
  let cursor: string | undefined;
  do {
    const page = await services.jobs.run(registerJob, {
      reader,
      language,
      filter: { ...filter, limit: LIMITS.pageMax, cursor },
    });
    yield page.csv;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export const registerRoute: Route = readRoute({
  path: '/corrective-actions/register.csv',
  summary: 'Export every action that the list would hold.',
  query: actionFilterSchema.shape({ ...SEARCH_FIELD, language: field.choice(LANGUAGES) }),
  read: (reading, { query: { language = 'en', ...filter } }) =>
    Promise.resolve(
      new FileReply(
        'text/csv; charset=utf-8',
        Readable.from(registerCsv(reading, filter, language), { objectMode: false }),
        `corrective-actions-${reading.today}.csv`,
      ),
    ),
});
