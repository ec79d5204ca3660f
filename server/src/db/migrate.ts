import { sql, type Kysely } from 'kysely';
import { isPostgres, lockName } from './engines';
import { people } from './migrations/001-people';
import { log } from './migrations/002-log';
import { audits } from './migrations/003-audits';
import { complaints } from './migrations/004-complaints';
import { maintenance } from './migrations/005-maintenance';
import { documents } from './migrations/006-documents';
import { training } from './migrations/007-training';
import { indexes } from './migrations/008-indexes';
import { builderFor, KEY, TEXT, type Builder } from './migrations/builder';
import type { Db } from './open';

/** A released step is never edited: stored data has already been through it. */
const STEPS: Record<string, (builder: Builder) => Promise<void>> = {
  '001-people': people,
  '002-log': log,
  '003-audits': audits,
  '004-complaints': complaints,
  '005-maintenance': maintenance,
  '006-documents': documents,
  '007-training': training,
  '008-indexes': indexes,
};

export const STEP_NAMES = Object.keys(STEPS);

/** Lists the steps that the data has been through. Kysely's migrator wrote it for the first release. */
export const STEPS_TABLE = 'kysely_migration';

export async function hasTable(db: Db, name: string): Promise<boolean> {
  const query = isPostgres(db)
    ? sql`select 1 from pg_tables where schemaname = current_schema() and tablename = ${name}`
    : sql`select 1 from sqlite_master where type = 'table' and name = ${name}`;
  return (await query.execute(db)).rows.length > 0;
}

/** The names of the steps that the data has been through. Refuses data that knows more than this release. */
export async function stepsTaken(db: Db): Promise<string[]> {
  if (!(await hasTable(db, STEPS_TABLE))) return [];
  const { rows } = await sql<{ name: string }>`select name from ${sql.id(STEPS_TABLE)}`.execute(db);
  if (rows.some(({ name }) => !STEP_NAMES.includes(name)))
    throw new Error('This data was written by a newer release. Install that release or a later one.');
  return STEP_NAMES.filter((step) => rows.some(({ name }) => name === step));
}

/** Any other encoding would refuse some names and notes, long after the installation. */
async function requireUnicode(db: Db): Promise<void> {
  if (!isPostgres(db)) return;
  const { rows } = await sql`select 1 where current_setting('server_encoding') = 'UTF8'`.execute(db);
  if (rows.length === 0) throw new Error('The PostgreSQL database must be created with --encoding UTF8.');
}

/** Servers that start at once, and a restore, take turns at changing the tables. */
export const lockTables = (transaction: Db): Promise<void> => lockName(transaction, STEPS_TABLE);

/**
 * Takes whichever of `wanted` are still to do. Kysely's migrator cannot join a transaction, and a restore
 * must build, fill and upgrade the tables in one.
 */
export async function takeSteps(transaction: Db, wanted = STEP_NAMES): Promise<void> {
  await lockTables(transaction);
  const builder = builderFor(transaction as unknown as Kysely<unknown>);
  const taken = await stepsTaken(transaction);
  if (!(await hasTable(transaction, STEPS_TABLE))) {
    await requireUnicode(transaction);
    await builder.table(STEPS_TABLE, { name: KEY, timestamp: TEXT });
  }
  for (const [name, step] of Object.entries(STEPS)) {
    if (taken.includes(name) || !wanted.includes(name)) continue;
    await step(builder);
    await sql`insert into ${sql.id(STEPS_TABLE)} values (${name}, ${new Date().toISOString()})`.execute(
      transaction,
    );
  }
}

/** Brings the data up to this release, all or nothing. `onUpgrade` hears of work on existing data. */
export async function migrate(db: Db, onUpgrade?: () => void): Promise<void> {
  const { length } = await stepsTaken(db);
  if (length === STEP_NAMES.length) return;
  if (length > 0) onUpgrade?.();
  await db.transaction().execute((transaction) => takeSteps(transaction));
}
