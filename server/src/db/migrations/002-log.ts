import { TEXT, type Builder } from './builder';

const REFUSAL = `'The audit log is append-only.'`;

async function forbidChanges({ postgres, run }: Builder): Promise<void> {
  if (postgres) {
    await run(`create function refuse_log_change() returns trigger language plpgsql
      as $$ begin raise exception ${REFUSAL}; end $$`);
    await run(`create trigger log_append_only before update or delete or truncate on "auditLogs"
      for each statement execute function refuse_log_change()`);
    return;
  }
  for (const change of ['update', 'delete']) {
    await run(`create trigger log_no_${change} before ${change} on "auditLogs"
      begin select raise(abort, ${REFUSAL}); end`);
  }
}

export async function log(builder: Builder): Promise<void> {
  const { postgres, table, index } = builder;
  await table('auditLogs', {
    seq: postgres ? 'bigserial primary key' : 'integer primary key',
    id: TEXT,
    orgId: TEXT,
    userId: 'text',
    entity: TEXT,
    entityId: TEXT,
    rootId: TEXT,
    departmentId: 'text',
    action: TEXT,
    reason: 'text',
    at: TEXT,
    occurredAt: TEXT,
    diff: TEXT,
  });
  for (const column of ['entityId', 'rootId', 'userId']) await index('auditLogs', column, 'seq');
  await forbidChanges(builder);
  await table(
    'idempotencyKeys',
    { userId: TEXT, key: TEXT, requestHash: TEXT, receipt: TEXT },
    'primary key ("userId", "key")',
  );
}
