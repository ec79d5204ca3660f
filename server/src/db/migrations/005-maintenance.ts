import { link, optionalLink, TEXT, WHOLE, type Builder } from './builder';

export async function maintenance({ recordTable, index, run }: Builder): Promise<void> {
  await recordTable('equipment', {
    assetTag: TEXT,
    tagKey: `${TEXT} unique`,
    name: TEXT,
    location: TEXT,
    departmentId: optionalLink('departments'),
    criticality: TEXT,
    status: TEXT,
    commissionedAt: TEXT,
    retiredAt: 'text',
  });
  await index('equipment', 'assetTag', 'id');

  await recordTable('maintenanceSchedules', {
    equipmentId: link('equipment'),
    task: TEXT,
    intervalDays: WHOLE,
    nextDue: TEXT,
  });
  await index('maintenanceSchedules', 'nextDue', 'id');
  await index('maintenanceSchedules', 'equipmentId');

  await recordTable('workOrders', {
    equipmentId: link('equipment'),
    departmentId: optionalLink('departments'),
    scheduleId: optionalLink('maintenanceSchedules'),
    type: TEXT,
    requestedById: optionalLink('users'),
    requestedAt: TEXT,
    assigneeId: optionalLink('users'),
    description: TEXT,
    status: TEXT,
    dueDate: TEXT,
    downtimeStart: 'text',
    downtimeEnd: 'text',
    earlierDowntime: TEXT,
    workNote: TEXT,
    partsNote: TEXT,
    completedAt: 'text',
    photoIds: TEXT,
  });
  await index('workOrders', 'dueDate', 'id');
  await index('workOrders', 'status', 'dueDate', 'id');
  await index('workOrders', 'equipmentId', 'status');
  for (const column of ['requestedById', 'downtimeStart']) await index('workOrders', column);
  await run(
    `create unique index "workOrders_oneOpenPerSchedule" on "workOrders" ("scheduleId")
     where status in ('requested', 'assigned', 'inProgress')`,
  );
}
