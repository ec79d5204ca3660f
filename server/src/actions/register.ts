import { Readable } from 'node:stream';
import { actionFilterSchema, isOverdue, type ActionDetail, type ActionFilter } from '@hqms/domain/actions';
import { localDay, type Instant } from '@hqms/domain/calendar';
import { LIMITS, type Id } from '@hqms/domain/records';
import { toCsv, type CsvCell } from '../files/csv';
import { departmentTable } from '../people/departments';
import { userTable } from '../records/members';
import type { Looking, Reading } from '../records/context';
import type { Job } from '../records/jobs';
import { pageOf, SEARCH_FIELD, type Paging } from '../records/lists';
import { FileReply, readRoute, type Route } from '../records/route';
import { findRecords } from '../records/table';
import { actionList } from './list';

const HEADER = [
  'action',
  'status',
  'overdue',
  'due',
  'owner',
  'department',
  'source type',
  'source',
  'clause',
  'finding',
  'grade',
  'root cause',
  'raised',
  'evidence',
  'submitted',
  'times reopened',
  'verified',
  'verified by',
];

const SOURCE_NAMES = { auditItem: 'audit', complaint: 'complaint', workOrder: 'work order' };

async function rowsOf({ db, today, timeZone }: Looking, actions: ActionDetail[]): Promise<CsvCell[][]> {
  const people = await findRecords(
    db,
    userTable,
    actions.flatMap(({ ownerId, verifiedById }) => [ownerId, verifiedById ?? ownerId]),
  );
  const departments = await findRecords(
    db,
    departmentTable,
    actions.flatMap((action) => action.departmentId ?? []),
  );
  const nameOf = (id: Id | null): CsvCell => people.get(id ?? '')?.displayName ?? null;
  const dayOf = (instant: Instant | null | undefined): CsvCell =>
    instant ? localDay(instant, timeZone) : null;

  return actions.map((action) => [
    action.description,
    action.status,
    isOverdue(action, today) ? 'yes' : 'no',
    action.dueDate,
    nameOf(action.ownerId),
    departments.get(action.departmentId ?? '')?.name ?? null,
    SOURCE_NAMES[action.sourceType],
    action.sourceLabel,
    action.finding?.clauseRef ?? null,
    action.finding?.question ?? null,
    action.finding?.grade ?? null,
    action.rootCause,
    dayOf(action.timeline[0]?.at),
    action.evidenceNote,
    dayOf(action.submittedAt),
    action.timeline.filter((event) => event.kind === 'reopened').length,
    dayOf(action.verifiedAt),
    nameOf(action.verifiedById),
  ]);
}

interface PageOrder {
  reader: Omit<Looking, 'db'>;
  filter: ActionFilter & Paging;
}

export const registerJob: Job<PageOrder, { csv: string; nextCursor: string | null }> = {
  name: 'actionRegister',
  async run({ reader, filter }, { db }) {
    const looking = { ...reader, db };
    const { items, nextCursor } = await pageOf(looking, actionList, filter);
    // The byte-order mark belongs at the start of the file only.
    return { csv: toCsv(await rowsOf(looking, items as ActionDetail[])).replace(/^\uFEFF/, ''), nextCursor };
  },
};

/** A page at a time, so that a long register neither fills memory nor keeps the worker from other jobs. */
async function* registerCsv(
  { db, services, ...reader }: Reading,
  filter: ActionFilter & Paging,
): AsyncGenerator<string> {
  yield toCsv([HEADER]);
  let cursor: string | undefined;
  do {
    const page = await services.jobs.run(registerJob, {
      reader,
      filter: { ...filter, limit: LIMITS.pageMax, cursor },
    });
    yield page.csv;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export const registerRoute: Route = readRoute({
  path: '/corrective-actions/register.csv',
  summary: 'Export every action that the list would hold.',
  query: actionFilterSchema.shape(SEARCH_FIELD),
  read: (reading, { query }) =>
    Promise.resolve(
      new FileReply(
        'text/csv; charset=utf-8',
        Readable.from(registerCsv(reading, query), { objectMode: false }),
        `corrective-actions-${reading.today}.csv`,
      ),
    ),
});
