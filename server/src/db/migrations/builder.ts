import { sql, type Kysely } from 'kysely';
import { isPostgres } from '../engines';

export interface Builder {
  postgres: boolean;
  run: (statement: string) => Promise<unknown>;
  /** `columns` maps each name to its SQL. Text compares by bytes on both engines. */
  table: (name: string, columns: Record<string, string>, ...constraints: string[]) => Promise<unknown>;
  /** A table with the columns that every record has. */
  recordTable: (name: string, columns: Record<string, string>, ...constraints: string[]) => Promise<unknown>;
  index: (table: string, ...columns: string[]) => Promise<unknown>;
}

export const TEXT = 'text not null';
export const WHOLE = 'integer not null';
export const KEY = 'text not null primary key';
export const ownedBy = (table: string): string => `${TEXT} references "${table}" (id) on delete cascade`;
/** Deferrable, so that a restore can fill the tables in any order. */
export const optionalLink = (table: string): string => `text references "${table}" (id) deferrable`;
export const link = (table: string): string => `${optionalLink(table)} not null`;

const RECORD_COLUMNS = {
  id: KEY,
  orgId: TEXT,
  version: WHOLE,
  updatedAt: TEXT,
  changedAt: TEXT,
  changedById: 'text',
  search: TEXT,
};

export function builderFor(db: Kysely<unknown>): Builder {
  const postgres = isPostgres(db);
  const run: Builder['run'] = (statement) => sql.raw(statement).execute(db);
  const table: Builder['table'] = (name, columns, ...constraints) => {
    const definitions = Object.entries(columns).map(
      ([column, type]) => `"${column}" ${postgres ? type.replace(/^text/, 'text collate "C"') : type}`,
    );
    return run(`create table "${name}" (${[...definitions, ...constraints].join(', ')})`);
  };
  return {
    postgres,
    run,
    table,
    recordTable: (name, columns, ...constraints) =>
      table(name, { ...RECORD_COLUMNS, ...columns }, ...constraints),
    index: (name, ...columns) =>
      run(`create index "${name}_${columns.join('_')}" on "${name}" ("${columns.join('", "')}")`),
  };
}
