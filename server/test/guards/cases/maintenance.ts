import type { Client } from '../../support';
import { after, at, by, ifOwn, listOf, on, unique, withBody, type Cases, type Maker } from '../case';
import { MAINTAINERS, MEMBERS, QUALITY, WARD_OVERSEERS, type Cast } from '../cast';

const newEquipment = (h: Cast) => ({
  assetTag: unique('PUMP'),
  name: 'Infusion pump',
  location: 'Bay 2',
  criticality: 'high',
  commissionedAt: '2024-01-01',
  departmentId: h.ward.id,
});
const equipment: Maker = (h) => h.engineer.post('/equipment', newEquipment(h));

const newSchedule = async (h: Cast, owner: Client) => ({
  equipmentId: (await equipment(h, owner)).id,
  task: 'Calibrate',
  intervalDays: 30,
  nextDue: h.today(),
});
const schedule: Maker = async (h, owner) =>
  h.engineer.post('/maintenance-schedules', await newSchedule(h, owner));

const newOrder = async (h: Cast, owner: Client) => ({
  equipmentId: (await equipment(h, owner)).id,
  description: 'It beeps',
});
export const order: Maker = async (h, owner) => owner.post('/work-orders', await newOrder(h, owner));

const preventiveOrder: Maker = async (h, owner) => {
  const body = await newSchedule(h, owner);
  await h.engineer.post('/maintenance-schedules', body);
  return (await h.engineer.get(`/work-orders?equipmentId=${body.equipmentId}`)).items[0];
};

const faulty: Maker = async (h, owner) => {
  const { equipmentId } = await owner.post('/work-orders', await newOrder(h, owner));
  return h.engineer.get(`/equipment/${equipmentId}`);
};
const down = after(faulty, 'engineer', '/equipment', 'mark-down');

/** Having requested a repair gives no right to work on it. */
const worked = (body: Parameters<typeof on>[1]) => [
  by(MAINTAINERS, on(order, body)),
  ifOwn(MAINTAINERS, on(order, body)),
];

export const ORDER_READERS = [...WARD_OVERSEERS, 'engineer'] as const;
const SCHEDULE_READERS = [...QUALITY, 'engineer'] as const;

export const maintenanceCases: Cases = {
  ...listOf('/equipment', MEMBERS),
  'GET /equipment/:id': by(MEMBERS, at(equipment)),
  'POST /equipment': by(MAINTAINERS, withBody(newEquipment)),
  'PATCH /equipment/:id': by(MAINTAINERS, on(equipment, { location: 'Bay 3' })),
  'POST /equipment/:id/mark-down': by(MAINTAINERS, on(faulty)),
  'POST /equipment/:id/return-to-service': by(MAINTAINERS, on(down)),
  'POST /equipment/:id/retire': by(MAINTAINERS, on(down)),

  ...listOf('/maintenance-schedules', SCHEDULE_READERS),
  'GET /maintenance-schedules/:id': by(SCHEDULE_READERS, at(schedule)),
  'POST /maintenance-schedules': by(MAINTAINERS, withBody(newSchedule)),
  'PATCH /maintenance-schedules/:id': by(MAINTAINERS, on(schedule, { intervalDays: 60 })),

  ...listOf('/work-orders', MEMBERS),
  'GET /work-orders/:id': [by(ORDER_READERS, at(order)), ifOwn(MEMBERS, at(order))],
  'POST /work-orders': by(MEMBERS, withBody(newOrder)),
  'PATCH /work-orders/:id': worked({ partsNote: 'Battery' }),
  'POST /work-orders/:id/assign': worked((h) => ({ assigneeId: h.engineer.id })),
  'POST /work-orders/:id/start': worked({}),
  'POST /work-orders/:id/complete': [
    ...worked({ workNote: 'Mended' }),
    by(MAINTAINERS, on(preventiveOrder, { workNote: 'Calibrated' }), 'preventive'),
  ],
  'POST /work-orders/:id/cancel': worked({ reason: 'Raised twice' }),
};
