import { Migrator, type Migration } from 'kysely';
import { people } from './migrations/001-people';
import { log } from './migrations/002-log';
import { audits } from './migrations/003-audits';
import { complaints } from './migrations/004-complaints';
import { maintenance } from './migrations/005-maintenance';
import { documents } from './migrations/006-documents';
import { training } from './migrations/007-training';
import { indexes } from './migrations/008-indexes';
import { builderFor, type Builder } from './migrations/builder';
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

export async function migrate(db: Db): Promise<void> {
  const migrations = Object.entries(STEPS).map(([name, step]): [string, Migration] => [
    name,
    { up: (transaction) => step(builderFor(transaction)) },
  ]);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(migrations)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!(error instanceof Error)) return;
  if (!error.message.startsWith('corrupted migrations')) throw error;
  throw new Error('This data was written by a newer release. Install that release or a later one.');
}
