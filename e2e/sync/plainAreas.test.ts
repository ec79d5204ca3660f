import type { Complaint } from '@hqms/domain/complaints';
import type { Equipment } from '@hqms/domain/maintenance';
import { expect } from 'vitest';
import { complaintResource } from '../../app/src/services/complaints/resource';
import { complaintWritesOf } from '../../app/src/services/complaints/writes';
import { prefetchAll } from '../../app/src/services/core/lists';
import { equipmentWritesOf } from '../../app/src/services/maintenance/equipmentWrites';
import { orderWritesOf } from '../../app/src/services/maintenance/orderWrites';
import { losingReplies, test } from './fixtures';
import type { Hospital } from './hospital';
import { perfect, Tablet } from './tablet';

const raise = (tablet: Tablet, hospital: Hospital) =>
  complaintWritesOf(tablet.workspace).raise({
    channel: 'phone',
    receivedAt: tablet.workspace.now(),
    complainantType: 'patient',
    description: 'Waited six hours',
    category: 'Waiting',
    severity: 'low',
    departmentId: hospital.plan(0).departmentId,
    patientRef: 'MRN-4471',
  });

test('a complaint whose reply is lost gets one reference and one log entry', async ({ hospital, ana }) => {
  const { id } = await raise(ana, hospital);
  ana.network = losingReplies;
  await ana.push();
  ana.network = perfect;
  await ana.push();

  expect(await hospital.list('/complaints')).toMatchObject([{ id, reference: 'C-2027-0001' }]);
  expect(await hospital.list('/audit-logs', { entityId: id })).toHaveLength(1);
  expect(ana.workspace.records.get<Complaint>('complaint', id)!.reference).toBe('C-2027-0001');
});

test('once it is sent, a patient reference is nowhere on the disk, whatever is read or in conflict', async ({
  hospital,
  ana,
}) => {
  const { id } = await raise(ana, hospital);
  await ana.push();
  const { reads, records, journal } = ana.workspace;
  await prefetchAll(ana.workspace, complaintResource, {});
  await reads.queries.fetchQuery(reads.of('/audit-logs', { entityId: id }));
  await reads.queries.fetchQuery(reads.of('/complaints/count', { q: 'MRN-4471' }));
  await complaintWritesOf(ana.workspace).edit(records.get('complaint', id)!, { category: 'Delay' });
  await hospital.patch(`/complaints/${id}`, { category: 'Access' });

  expect(await ana.push()).toBe('conflict');
  await journal.flush();
  expect(records.get<Complaint>('complaint', id)!.patientRef).toBe('MRN-4471');
  expect([...ana.device.rows].join()).not.toContain('MRN-4471');
});

test.for([
  ['alone', 'done'],
  ['after a colleague', 'conflict'],
] as const)(
  'editing equipment that one’s own work order has just changed, %s',
  async ([company, halt], { hospital }) => {
    const tablet = await Tablet.of(hospital, hospital.admin);
    const { workspace } = tablet;
    const [assets, orders] = [equipmentWritesOf(workspace), orderWritesOf(workspace)];
    const { id } = await assets.register({
      assetTag: 'P-1',
      name: 'Infusion pump',
      location: 'Ward 4',
      criticality: 'high',
      commissionedAt: '2026-01-01',
    });
    const pump = () => workspace.records.get<Equipment>('equipment', id)!;
    const order = await orders.request({ equipmentId: id, description: 'Alarm sounds' });
    await assets.markDown(pump());
    expect(await tablet.push()).toBe('done');

    if (company !== 'alone') await hospital.patch(`/equipment/${id}`, { location: 'Theatre' });
    await orders.complete(workspace.records.get('workOrder', order.id)!, { workNote: 'New battery' });
    await assets.edit(pump(), { location: 'Store' });
    expect(await tablet.push()).toBe(halt);
    expect(await hospital.get(`/equipment/${id}`)).toMatchObject({
      status: 'inService',
      location: halt === 'done' ? 'Store' : 'Theatre',
    });
  },
);
