import type { Builder } from './builder';

type Index = [table: string, ...columns: string[]];

const nameOf = (index: Index): string => index.join('_');

/**
 * Indexes whose first column has few values. Nearly all of a large record is closed, so most have a twin
 * with the status, without which a list of what is open would walk through everything that is closed.
 */
const BROAD: Index[] = [
  ['audits', 'departmentId', 'status', 'scheduledDate', 'id'],
  ['audits', 'leadAuditorId', 'scheduledDate', 'id'],
  ['audits', 'leadAuditorId', 'status', 'scheduledDate', 'id'],
  ['audits', 'checklistId', 'scheduledDate', 'id'],
  ['audits', 'checklistId', 'status', 'scheduledDate', 'id'],
  ['audits', 'programmeId', 'scheduledDate', 'id'],
  ['auditItems', 'position', 'id'],
  ['auditLogs', 'entity', 'seq'],
  ['correctiveActions', 'ownerId', 'dueDate', 'id'],
  ['correctiveActions', 'ownerId', 'status', 'dueDate', 'id'],
  ['correctiveActions', 'questionId', 'dueDate', 'id'],
  ['complaints', 'departmentId', 'status'],
  ['complaints', 'raisedById', 'status'],
];

const ALREADY_BROAD: Index[] = [
  ['audits', 'departmentId', 'scheduledDate', 'id'],
  ['auditLogs', 'userId', 'seq'],
];

const REPLACED: Index[] = [
  ['audits', 'programmeId'],
  ['correctiveActions', 'ownerId', 'status'],
  ['correctiveActions', 'questionId'],
  ['complaints', 'departmentId'],
  ['complaints', 'raisedById'],
];

const SEARCHED: Index[] = [
  ['audits', 'scheduledDate', 'id'],
  ['correctiveActions', 'dueDate', 'id'],
];

/**
 * SQLite supposes that any indexed value matches ten rows, and so cannot tell a good index from a poor one.
 * Its own ANALYZE would average the open and the closed. Fixed figures also give every hospital the same plans.
 */
async function describeAsBroad({ run }: Builder, broad: Index[]): Promise<void> {
  await run('analyze sqlite_schema');
  for (const index of broad) {
    const rowsByColumns = [1_000_000, 10_000, 3, 2, 1].slice(0, index.length);
    await run(
      `insert into sqlite_stat1 values ('${index[0]}', '${nameOf(index)}', '${rowsByColumns.join(' ')}')`,
    );
  }
  await run('analyze sqlite_schema');
}

export async function indexes(builder: Builder): Promise<void> {
  const drop = (index: Index): Promise<unknown> => builder.run(`drop index "${nameOf(index)}"`);
  for (const index of BROAD) await builder.index(...index);
  for (const index of REPLACED) await drop(index);
  if (builder.postgres) return;

  // SQLite then searches without reading the rows. PostgreSQL cannot index text of this length.
  for (const index of SEARCHED) {
    await builder.index(...index, 'search');
    await drop(index);
  }
  await describeAsBroad(builder, [...BROAD, ...ALREADY_BROAD]);
}
