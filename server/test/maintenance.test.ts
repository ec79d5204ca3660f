import { randomUUID } from 'node:crypto';
import { orderListing } from '@hqms/domain/maintenance';
import { compareBy } from '@hqms/domain/records';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { closeServices, openServices } from '../src/http/server';
import { makePreventiveOrders } from '../src/maintenance/preventive';
import { DIST, form, photo, startHospital, type Hospital } from './support';

let h: Hospital;
beforeEach(async () => {
  h = await startHospital({ now: '2025-03-01T09:00:00Z' });
});
afterEach(() => h.stop());

const pump = { name: 'Infusion pump', location: 'Bay 2', criticality: 'high', commissionedAt: '2024-01-01' };
const register = (extra: object = {}) =>
  h.engineer.post('/equipment', { ...pump, assetTag: randomUUID(), ...extra });
const request = (equipmentId: string) =>
  h.staff.post('/work-orders', { equipmentId, description: 'It beeps' });
const schedule = (equipmentId: string, nextDue: string) =>
  h.engineer.post('/maintenance-schedules', { equipmentId, task: 'Calibrate', intervalDays: 30, nextDue });
const openOrders = async () => (await h.engineer.get('/work-orders?open=true')).items;
const onOrder = (id: string, verb: string, body?: object) =>
  h.engineer.verb(`/work-orders/${id}`, verb, body);
const onEquipment = (id: string, verb: string) => h.engineer.verb(`/equipment/${id}`, verb);
const statusOf = async (id: string) => (await h.engineer.get(`/equipment/${id}`)).status;

it('keeps asset tags unique, ignoring case, and the register for engineers and admins', async () => {
  await register({ assetTag: 'PUMP-1' });
  const twin = await h.admin.send('POST', '/equipment', { ...pump, assetTag: ' pump-1' });
  expect([twin.status, twin.body.problems]).toEqual([422, { assetTag: { code: 'alreadyUsed' } }]);
  for (const client of [h.officer, h.manager, h.staff]) {
    expect((await client.send('POST', '/equipment', { ...pump, assetTag: 'X' })).status).toBe(403);
    expect((await client.get('/equipment')).items).toHaveLength(1);
  }
});

it('finds orders and schedules by their equipment’s tag as it now is, together with their own words', async () => {
  const [{ id }, other] = [await register({ assetTag: 'PUMP-17' }), await register()];
  const order = await request(id);
  await request(other.id);
  await schedule(id, '2025-09-01');
  await schedule(other.id, '2025-09-01');
  expect((await h.staff.get('/work-orders?q=pump-17+beeps')).items).toEqual([order]);
  expect(await h.engineer.get('/maintenance-schedules/count?q=pump-17')).toEqual({ count: 1 });
  await h.engineer.patch(`/equipment/${id}`, { version: 1, assetTag: 'PUMP-18' });
  expect(await h.staff.get('/work-orders/count?q=pump-17')).toEqual({ count: 0 });
  expect(await h.staff.get('/work-orders/count?q=pump-18')).toEqual({ count: 1 });
});

describe('a schedule', () => {
  it('moves to 9 April when its 30-day order is completed on 10 March', async () => {
    const { id } = await schedule((await register()).id, '2025-03-05');
    const [order] = await openOrders();
    expect(order).toMatchObject({ type: 'preventive', scheduleId: id, dueDate: '2025-03-05' });
    h.server.setNow('2025-03-12T09:00:00Z');
    expect(await h.engineer.get('/work-orders/count?overdue=true')).toEqual({ count: 1 });
    await onOrder(order.id, 'complete', { workNote: 'Done', completedAt: '2025-03-10T16:00:00Z' });
    expect((await h.engineer.get(`/maintenance-schedules/${id}`)).nextDue).toBe('2025-04-09');
    expect(await openOrders()).toEqual([]);
  });

  it('makes its order seven days ahead, and a cancellation does not move it', async () => {
    const { id } = await schedule((await register()).id, '2025-03-09');
    await h.server.runTasks();
    expect(await openOrders()).toEqual([]);
    h.server.setNow('2025-03-02T00:00:00Z');
    await h.server.runTasks();
    await onOrder((await openOrders())[0].id, 'cancel', { reason: 'Raised twice' });
    expect((await h.engineer.get(`/maintenance-schedules/${id}`)).nextDue).toBe('2025-03-09');
  });

  it('makes one order after months switched off, and one between two servers', async () => {
    const equipment = await register();
    await schedule(equipment.id, '2025-04-01');
    await schedule(equipment.id, '2025-09-01');
    await h.server.restart(() => h.server.setNow('2025-08-01T09:00:00Z'));
    expect(await openOrders()).toHaveLength(1);

    h.server.setNow('2025-09-01T09:00:00Z');
    const { storage, clock, services } = h.server;
    const second = await openServices({ ...storage, clock, distFolder: DIST });
    // Two SQLite connections in one thread would block each other, so there the rival shares this one.
    const rival = storage.databaseUrl ? second : services;
    await Promise.all([makePreventiveOrders(services), makePreventiveOrders(rival)]);
    await makePreventiveOrders(second);
    await closeServices(second);
    expect(await openOrders()).toHaveLength(2);
  });

  it('keeps its open order in step, and makes none once the equipment is retired', async () => {
    const equipment = await register();
    const { id } = await schedule(equipment.id, '2025-03-02');
    await h.engineer.patch(`/maintenance-schedules/${id}`, {
      version: 1,
      nextDue: '2025-03-04',
      task: 'Test',
    });
    expect(await openOrders()).toMatchObject([{ dueDate: '2025-03-04', description: 'Test' }]);
    await onEquipment(equipment.id, 'retire');
    await h.server.runTasks();
    expect(await openOrders()).toEqual([]);
    await expect(request(equipment.id)).rejects.toThrow('equipmentRetired');
  });
});

describe('a repair', () => {
  it('is due in 1, 3 or 7 days by criticality', async () => {
    const dates = [];
    for (const criticality of ['high', 'medium', 'low']) {
      dates.push((await request((await register({ criticality })).id)).dueDate);
    }
    expect(dates).toEqual(['2025-03-02', '2025-03-04', '2025-03-08']);
  });

  it('is seen by its requester with their photo, and worked on by engineers alone', async () => {
    const { id } = await request((await register({ departmentId: h.pharmacy.id })).id);
    const path = `/work-orders/${id}`;
    const upload = async () =>
      h.staff.send('POST', '/attachments', form({ ownerType: 'workOrder', ownerId: id }, await photo()));
    const added = (await upload()).body;
    expect((await h.staff.get(path)).photoIds).toEqual([added.id]);
    expect((await h.manager.send('GET', path)).status).toBe(403);
    expect((await h.manager.send('GET', `/attachments/${added.id}/content`)).status).toBe(403);
    expect((await h.manager.get('/work-orders')).items).toEqual([]);
    for (const client of [h.staff, h.officer]) {
      expect((await client.send('POST', `${path}/start`, { version: 1 })).status).toBe(403);
    }
    await expect(onOrder(id, 'assign', { assigneeId: h.staff.id })).rejects.toThrow('notAMaintainer');
    expect((await onOrder(id, 'assign', { assigneeId: h.engineer.id })).status).toBe('assigned');
    expect((await onOrder(id, 'start')).status).toBe('inProgress');
    const backwards = { downtimeStart: '2025-03-01T08:00:00Z', downtimeEnd: '2025-03-01T07:00:00Z' };
    await expect(onOrder(id, 'complete', { workNote: 'Done', ...backwards })).rejects.toThrow(
      'endBeforeStart',
    );
    await onOrder(id, 'complete', { workNote: 'Done', partsNote: 'Battery' });
    expect((await upload()).body.code).toBe('orderFinished');

    const action = { sourceType: 'workOrder', sourceId: id, ownerId: h.staff.id, dueDate: '2025-04-01' };
    const raised = await h.engineer.post('/corrective-actions', {
      ...action,
      description: 'Charge it nightly',
    });
    expect(raised.departmentId).toBe(h.pharmacy.id);
  });
});

describe('equipment that is down', () => {
  it('needs an open corrective order, and returns with the last of them', async () => {
    const { id } = await register();
    await schedule(id, '2025-03-01');
    await expect(onEquipment(id, 'mark-down')).rejects.toThrow('needsCorrectiveOrder');
    const first = await request(id);
    h.server.advance(1000);
    const second = await request(id);
    await onEquipment(id, 'mark-down');

    h.server.advance(60_000);
    const done = await onOrder(first.id, 'complete', { workNote: 'New battery' });
    expect(done.downtimeEnd).toBe(done.completedAt);
    expect(await statusOf(id)).toBe('down');
    expect(await h.engineer.get(`/work-orders/${second.id}`)).toMatchObject({
      downtimeStart: done.downtimeEnd,
      downtimeEnd: null,
    });
    await expect(onOrder(second.id, 'cancel', { reason: 'No need' })).rejects.toThrow(
      'orderHoldsEquipmentDown',
    );
    await onOrder(second.id, 'complete', { workNote: 'New cable' });
    expect(await statusOf(id)).toBe('inService');
  });

  it('cannot be repaired before it went down, which would erase its downtime', async () => {
    const { id } = await register();
    const order = await request(id);
    h.server.setNow('2025-03-01T10:00:30Z');
    await onEquipment(id, 'mark-down');
    h.server.setNow('2025-03-01T18:00:00Z');
    const complete = (completedAt: string) =>
      onOrder(order.id, 'complete', { workNote: 'Done', completedAt });

    await expect(complete('2025-03-01T09:59:00Z')).rejects.toThrow('completedBeforeDowntime');
    expect(await statusOf(id)).toBe('down');
    expect((await complete('2025-03-01T10:00:00Z')).status).toBe('completed');
  });

  it('keeps both spells when it goes down twice under one order', async () => {
    const { id } = await register();
    await request(id);
    for (const [hour, verb] of [
      [10, 'mark-down'],
      [12, 'return-to-service'],
      [18, 'mark-down'],
      [22, 'return-to-service'],
    ] as const) {
      h.server.setNow(`2025-03-01T${hour}:00:00Z`);
      await onEquipment(id, verb);
    }
    h.server.setNow('2025-03-03T00:00:00Z');
    expect((await h.engineer.get('/reports/equipment-uptime?from=2025-03-01&to=2025-03-01')).summary).toBe(
      75,
    );
  });
});

it('lists the orders that a device would list from the same records', async () => {
  for (const [criticality, departmentId] of [
    ['high', h.ward.id],
    ['low', h.pharmacy.id],
    ['high', null],
  ]) {
    const { id } = await register({ criticality, departmentId });
    await schedule(id, '2025-03-04');
    await request(id);
    await onOrder((await request(id)).id, 'start');
    await onOrder((await request(id)).id, 'complete', { workNote: 'Done' });
  }
  h.server.setNow('2025-03-04T09:00:00Z');
  const all = (await h.admin.get('/work-orders')).items;
  const filters = fc.record(
    {
      status: fc.constantFrom('requested', 'completed'),
      assigneeId: fc.constant(h.engineer.id),
      open: fc.boolean(),
      overdue: fc.boolean(),
    },
    { requiredKeys: [] },
  );
  const readers = fc.constantFrom(h.officer, h.manager, h.staff, h.engineer);
  const agrees = fc.asyncProperty(readers, filters, async (client, filter) => {
    const viewpoint = { actor: (await client.get('/me')).membership, today: '2025-03-04', timeZone: 'UTC' };
    const expected = all
      .filter((order: never) => orderListing.matches(order, filter, viewpoint))
      .sort(compareBy(orderListing.order(filter)));
    expect((await client.get(`/work-orders?${new URLSearchParams(filter as never)}`)).items).toEqual(
      expected,
    );
  });
  await fc.assert(agrees, { seed: 6, numRuns: 60 });
});
