import { addDays } from '@hqms/domain/calendar';
import type { Hospital } from '../server/test/support';
import { button, expect, PHONE, signIn, test } from './support';

/** Each figure, and the title of the records that it counts. */
const FIGURES = {
  'Open audits': /Medicines storage/,
  'Overdue actions': /Fit a lock/,
  'Open complaints': /Waiting time/,
  'Overdue training': /Hand hygiene/,
  'Overdue work orders': /Infusion pump/,
};

/** In the order of `FIGURES`. Null where the role has no such figure. */
const EXPECTED = {
  admin: [4, 3, 4, 3, 3],
  officer: [4, 3, 4, 3, 3],
  manager: [3, 2, 3, 2, 2],
  staff: [null, 1, 1, 1, 1],
  engineer: [null, 1, 1, 1, 3],
};

/** One open record of each kind for this person. The action, training and order are due tomorrow. */
async function addWork(
  hospital: Hospital,
  person: Hospital['staff'],
  departmentId: string,
  programId: string,
) {
  const { officer, engineer } = hospital;
  const dueDate = addDays(hospital.today(), 1);
  const { items } = await hospital.startAudit(1, { departmentId });
  await officer.patch(`/audit-items/${items[0].id}`, { version: 1, result: 'nonCompliant' });
  await hospital.raiseAction(items[0].id, { ownerId: person.id, dueDate });
  await person.post('/complaints', {
    channel: 'phone',
    receivedAt: hospital.server.clock().toISOString(),
    complainantType: 'relative',
    description: 'Four hours on a trolley.',
    category: 'Waiting time',
    severity: 'low',
    departmentId,
  });
  await officer.post('/training-assignments', { programId, dueDate, userIds: [person.id] });
  const { id: equipmentId } = await engineer.post('/equipment', {
    assetTag: person.identity,
    name: 'Infusion pump',
    location: 'Bay 2',
    criticality: 'high',
    commissionedAt: '2024-01-01',
    departmentId,
  });
  await person.post('/work-orders', { equipmentId, description: 'It alarms.' });
}

const DAY = 86_400_000;

test.use({ viewport: PHONE, hospitalOptions: { now: '2025-01-01T09:00:00Z' } });

for (const [who, counts] of Object.entries(EXPECTED)) {
  test(`each figure opens a list of exactly that many for the ${who}`, async ({ page, hospital }) => {
    const { id } = await hospital.officer.post('/training-programs', {
      title: 'Hand hygiene',
      validityMonths: 12,
      passMark: 80,
      questions: [{ text: 'Is soap needed?', options: ['No', 'Yes'], correctIndex: 1 }],
    });
    hospital.server.setNow(Date.now() - 5 * DAY);
    await addWork(hospital, hospital.staff, hospital.ward.id, id);
    await addWork(hospital, hospital.manager, hospital.ward.id, id);
    await addWork(hospital, hospital.engineer, hospital.pharmacy.id, id);
    hospital.server.setNow(Date.now());
    await addWork(hospital, hospital.admin, hospital.ward.id, id);

    await signIn(page, who);
    for (const [index, [label, title]] of Object.entries(FIGURES).entries()) {
      const count = counts[index];
      if (count == null) {
        await expect(button(page, new RegExp(`^${label}`))).toHaveCount(0);
        continue;
      }
      await button(page, `${label}: ${count}`).click();
      await expect(button(page, 'Back')).toBeVisible();
      await expect(button(page, title), label).toHaveCount(count);
      await button(page, 'Back').click();
    }
  });
}
