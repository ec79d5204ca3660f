import { ENTITY_PATHS } from '@hqms/domain/entities';
import { refuseField } from '@hqms/domain/errors';
import {
  LIMITS,
  searchWords,
  type Listing,
  type Membership,
  type Order,
  type Page,
  type Stored,
} from '@hqms/domain/records';
import { field } from '@hqms/domain/validation';
import { sql, type RawBuilder } from 'kysely';
import type { AnyObjectSchema } from 'yup';
import { keepPlan } from '../db/prepared';
import { allOf, type Condition, type Conditions } from './conditions';
import type { Looking } from './context';
import { rowsThatFit } from './pageSize';
import { readRoute, type Route } from './route';
import { rowsFor } from './scans';
import { anyTable, decode, forReader, type Table } from './table';

export interface List<T extends Stored, Filter> {
  table: Table<T>;
  /** The entity's own path, when left out. */
  path?: string;
  filter: AnyObjectSchema;
  listing: Pick<Listing<T, Filter>, 'order'>;
  allowed?: (actor: Membership) => boolean;
  /** The listing's `matches` in SQL, what the reader may see included. */
  where: (filter: Filter, reading: Looking) => Conditions;
  /** The folded text that `q` searches, when that is more than the record's own. */
  searchText?: RawBuilder<string>;
  /** True for a filter that leaves a very large table to be read through. */
  mayScan?: (filter: Filter) => boolean;
  /** A column that can hold megabytes, so that a page may have to end before its limit. */
  bulk?: keyof T & string;
  /** Adds what a page of records is served with. */
  expand?(reading: Looking, records: T[]): Promise<T[]>;
}

export interface Paging {
  q?: string;
  limit?: number;
  cursor?: string;
}

export const SEARCH_FIELD = { q: field.text(200) };
export const PAGE_FIELDS = { limit: field.whole(1, LIMITS.pageMax), cursor: field.text(2_000) };

function whereOf<T extends Stored, Filter>(
  reading: Looking,
  list: List<T, Filter>,
  filter: Filter & Paging,
): Condition {
  const text = list.searchText ?? sql`search`;
  const words = searchWords(filter.q).map(
    (word): Condition => sql`${text} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  return allOf([...list.where(filter, reading), ...words]);
}

const ID_LENGTH = 36;

function cursorAt<T extends Stored>(record: T, order: Order<T>): string {
  return Buffer.from(record.id + String(record[order.field])).toString('base64url');
}

function after<T extends Stored>(cursor: string, { field: column, descending }: Order<T>): Condition {
  const text = Buffer.from(cursor, 'base64url').toString();
  const [id, value] = [text.slice(0, ID_LENGTH), text.slice(ID_LENGTH)];
  const isNumber = column === 'position' || column === 'number';
  if (!field.isId(id) || !field.isStorable(value) || (isNumber && !/^\d{1,9}$/.test(value)))
    refuseField('cursor', 'wrongType');
  return sql`(${sql.ref(column)}, id) ${sql.raw(descending ? '<' : '>')} (${isNumber ? Number(value) : value}, ${id})`;
}

/** One page, before the filter for its reader. */
export async function pageOf<T extends Stored, Filter>(
  reading: Looking,
  list: List<T, Filter>,
  filter: Filter & Paging,
): Promise<Page<T>> {
  const { limit: wanted = LIMITS.pageDefault, cursor } = filter;
  const order = list.listing.order(filter);
  const direction = order.descending ? 'desc' : 'asc';
  const ordered = anyTable(reading.db)
    .selectFrom(list.table.name)
    .where(allOf([whereOf(reading, list, filter), cursor ? after(cursor, order) : undefined]))
    .orderBy(order.field, direction)
    .orderBy('id', direction);
  const limit = list.bulk ? await rowsThatFit(ordered, list.bulk, wanted) : wanted;
  const query = ordered
    .selectAll()
    // SQLite plans a query afresh each time that its limit is a bound value.
    .limit(sql.lit(limit + 1))
    .compile();
  // With no values there is only one plan. With any, a kept plan could be a poor one for the next.
  if (query.parameters.length === 0 && limit === LIMITS.pageDefault) keepPlan(query.sql);
  const rows = await rowsFor(reading, query, list.mayScan?.(filter));
  const records = rows.slice(0, limit).map((row) => decode(list.table, row));
  const last = rows.length > limit ? records.at(-1) : undefined;
  return {
    items: (await list.expand?.(reading, records)) ?? records,
    nextCursor: last ? cursorAt(last, order) : null,
  };
}

/** How many records the list would hold for this reader: none, if they may not see it at all. */
export async function countOf<T extends Stored, Filter>(
  reading: Looking,
  list: List<T, Filter>,
  filter: Filter & Paging,
): Promise<number> {
  if (list.allowed && !list.allowed(reading.actor)) return 0;
  const query = anyTable(reading.db)
    .selectFrom(list.table.name)
    .select(sql<number>`count(*)`.as('count'))
    .where(whereOf(reading, list, filter));
  const [row] = await rowsFor(reading, query.compile(), list.mayScan?.(filter));
  return row?.count ?? 0;
}

/** `GET /things` and `GET /things/count`. */
export function listRoutes<T extends Stored, Filter>(list: List<T, Filter>): Route[] {
  const { table, allowed, path = ENTITY_PATHS[table.entity] } = list;
  return [
    readRoute({
      path,
      summary: 'List records, a page at a time.',
      allowed,
      query: list.filter.shape({ ...SEARCH_FIELD, ...PAGE_FIELDS }),
      read: async (reading, { query }) => {
        const { items, nextCursor } = await pageOf(reading, list, query as Filter & Paging);
        return { items: items.map((record) => forReader(reading.actor, table, record)), nextCursor };
      },
    }),
    readRoute({
      path: `${path}/count`,
      summary: 'Count the records that the list would hold.',
      allowed,
      query: list.filter.shape(SEARCH_FIELD),
      read: async (reading, { query }) => ({ count: await countOf(reading, list, query as Filter & Paging) }),
    }),
  ];
}
