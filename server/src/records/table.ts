import { redact, type Entity } from '@hqms/domain/entities';
import { Refusal, refuseField } from '@hqms/domain/errors';
import { isSameValue, searchText, type Id, type Membership, type Stored } from '@hqms/domain/records';
import type { SqlBool, Expression } from 'kysely';
import { inBatches } from '../db/engines';
import type { Db } from '../db/open';
import type { Schema } from '../db/schema';
import { compileDecoder, type ColumnKind, type Decoder } from './decoder';
import { anyTable, selectRows, type AnyRow } from './rows';

export { anyTable, type AnyRow };

/** How one kind of record is stored, and who may read it. */
export interface Table<T extends Stored> {
  entity: Entity;
  name: keyof Schema;
  columns: { [Field in Exclude<keyof T, keyof Stored>]-?: ColumnKind };
  mayRead(actor: Membership, record: T): boolean;
  /** The texts that `q` searches, folded into the `search` column. */
  searchable?(record: T): string[];
  /** Further columns that follow from the record, such as a folded unique key. */
  derived?(record: T): AnyRow;
  /** The record that is locked before this one and whose history shows it. */
  parent?: { table: Table<Stored>; key: string };
}

/** Columns that are stored as they are. */
export const plain = <Name extends string>(...names: Name[]): Record<Name, 'plain'> =>
  Object.fromEntries(names.map((name) => [name, 'plain'])) as Record<Name, 'plain'>;

const STORED_COLUMNS: Record<keyof Stored, ColumnKind> = {
  id: 'plain',
  orgId: 'plain',
  version: 'plain',
  updatedAt: 'plain',
  changedAt: 'plain',
  changedById: 'plain',
};

interface Layout {
  columns: Map<string, ColumnKind>;
  decoder: Decoder;
  copier: Decoder;
}

const layouts = new WeakMap<object, Layout>();

function layoutOf<T extends Stored>(table: Table<T>): Layout {
  let layout = layouts.get(table);
  if (!layout) {
    const columns: [string, ColumnKind][] = Object.entries({ ...STORED_COLUMNS, ...table.columns });
    const copier = compileDecoder(columns.map(([name]) => [name, 'plain']));
    layouts.set(table, (layout = { columns: new Map(columns), decoder: compileDecoder(columns), copier }));
  }
  return layout;
}

export const decode = <T extends Stored>(table: Table<T>, row: object): T =>
  layoutOf(table).decoder(row) as T;

/** A copy of the record, without what it was only served with. */
export const storedCopy = <T extends Stored>(table: Table<T>, record: T): T =>
  layoutOf(table).copier(record) as T;

/** Those of `values` that the table stores. */
export function storedValues<T extends Stored>(table: Table<T>, values: Partial<T>): AnyRow {
  const kept: AnyRow = {};
  for (const name of layoutOf(table).columns.keys())
    if (name in values) kept[name] = (values as AnyRow)[name];
  return kept;
}

/**
 * The columns for `values`, which are some or all of the fields of `record`. Given the record as it was,
 * it leaves out search text that is unchanged, which would still be written to its index again.
 */
export function encode<T extends Stored>(table: Table<T>, values: Partial<T>, record: T, before?: T): AnyRow {
  const row: AnyRow = { ...table.derived?.(record) };
  const texts = table.searchable?.(record) ?? [];
  if (!before || !isSameValue(texts, table.searchable?.(before) ?? [])) row.search = searchText(texts);
  const { columns } = layoutOf(table);
  for (const name in values) {
    const value: unknown = values[name];
    const kind = columns.get(name);
    if (value === undefined || !kind) continue;
    if (kind === 'plain' || value === null) row[name] = value;
    else row[name] = kind === 'flag' ? Number(value) : JSON.stringify(value);
  }
  return row;
}

export async function selectRecords<T extends Stored>(
  db: Db,
  table: Table<T>,
  where: Expression<SqlBool>,
  orderBy: keyof T & string = 'id',
): Promise<T[]> {
  const rows = await anyTable(db).selectFrom(table.name).selectAll().where(where).orderBy(orderBy).execute();
  return rows.map((row) => decode(table, row));
}

/** The records whose `column` names `id`, such as an audit's items. */
export async function recordsNaming<T extends Stored>(
  db: Db,
  table: Table<T>,
  column: keyof T & string,
  id: Id,
  orderBy?: keyof T & string,
): Promise<T[]> {
  return (await selectRows(db, table.name, column, id, orderBy)).map((row) => decode(table, row));
}

export async function findRecord<T extends Stored>(db: Db, table: Table<T>, id: Id): Promise<T | undefined> {
  return (await recordsNaming(db, table, 'id', id))[0];
}

export async function findRecords<T extends Stored>(
  db: Db,
  table: Table<T>,
  ids: Iterable<Id>,
): Promise<Map<Id, T>> {
  const found = new Map<Id, T>();
  for (const batch of inBatches([...new Set(ids)])) {
    const rows = await anyTable(db).selectFrom(table.name).selectAll().where('id', 'in', batch).execute();
    for (const row of rows) found.set(row.id as Id, decode(table, row));
  }
  return found;
}

/** The record that the field at `path` names. */
export async function findNamed<T extends Stored>(db: Db, table: Table<T>, id: Id, path: string): Promise<T> {
  return (await findRecord(db, table, id)) ?? refuseField(path, 'unknownRecord');
}

export async function findReadable<T extends Stored>(
  { db, actor }: { db: Db; actor: Membership },
  table: Table<T>,
  id: Id,
): Promise<T> {
  const record = await findRecord(db, table, id);
  if (!record) throw new Refusal('notFound');
  if (!table.mayRead(actor, record)) throw new Refusal('forbidden');
  return record;
}

/** The one filter that a record passes on its way out. Of a record that they may not read, a writer gets a receipt. */
export function forReader<T extends Stored>(actor: Membership, table: Table<T>, record: T): object {
  return table.mayRead(actor, record)
    ? redact(actor, table.entity, record)
    : { id: record.id, version: record.version };
}
