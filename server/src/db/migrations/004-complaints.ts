import { link, optionalLink, TEXT, WHOLE, type Builder } from './builder';

export async function complaints({ table, recordTable, index }: Builder): Promise<void> {
  await recordTable('complaints', {
    reference: `${TEXT} unique`,
    channel: TEXT,
    receivedAt: TEXT,
    complainantType: TEXT,
    patientRef: 'text',
    description: TEXT,
    category: TEXT,
    severity: TEXT,
    departmentId: link('departments'),
    raisedById: link('users'),
    assigneeId: optionalLink('users'),
    status: TEXT,
    responseDue: TEXT,
    resolution: 'text',
    resolvedAt: 'text',
  });
  await index('complaints', 'receivedAt', 'id');
  await index('complaints', 'status', 'responseDue', 'id');
  for (const column of ['departmentId', 'raisedById', 'resolvedAt']) await index('complaints', column);

  await table('complaintCounters', { year: `${WHOLE} primary key`, last: WHOLE });
}
