import { photo, type Hospital } from '../server/test/support';
import {
  addPhotos,
  button,
  choose,
  chooseDay,
  dialog,
  expect,
  expectAccessible,
  PHONE,
  shown,
  signIn,
  test,
  textbox,
} from './support';

const addPump = (hospital: Hospital) =>
  hospital.engineer.post('/equipment', {
    assetTag: 'EQ-1',
    name: 'Infusion pump',
    location: 'Bay 2',
    criticality: 'high',
    commissionedAt: '2024-01-01',
  });

test('check 8: completing a 30-day preventive order on 10 March moves the schedule to 9 April', async ({
  page,
  hospital,
}) => {
  await signIn(page, 'engineer', 'maintenance?section=equipment');
  await button(page, 'Add equipment').click();
  await textbox(page, 'Name').fill('Infusion pump');
  await textbox(page, 'Asset tag').fill('EQ-1');
  await textbox(page, 'Location').fill('Bay 2');
  await page.getByRole('radio', { name: 'High' }).click();
  await button(page, 'Save').click();

  await button(page, 'Add schedule').click();
  await textbox(page, 'Task').fill('Check the flow rate');
  await textbox(page, 'Interval in days').fill('30');
  await chooseDay(page, 'Next due', '2025-03-05');
  await button(dialog(page), 'Save').click();
  const order = button(page, /Check the flow rate.*Requested/);
  await expect(order).toBeVisible();
  await expectAccessible(page);
  await order.click();

  await button(page, 'Complete').click();
  await textbox(page, 'Work done').fill('Within tolerance.');
  await chooseDay(page, 'Completed on', '2025-03-10');
  await button(page, 'Complete order').click();
  await expect(shown(page, 'Within tolerance.')).toBeVisible();
  await button(page, 'View equipment').click();
  await expect(button(page, /Every 30 days.*9 Apr 2025/)).toBeVisible();
  await expect
    .poll(async () => (await hospital.engineer.get('/maintenance-schedules')).items)
    .toMatchObject([{ nextDue: '2025-04-09' }]);
});

test('a refused repair request is corrected and sent again', async ({ page, context, hospital }) => {
  const pump = await addPump(hospital);
  const spare = await hospital.engineer.post('/equipment', {
    assetTag: 'EQ-2',
    name: 'Spare pump',
    location: 'Store',
    criticality: 'low',
    commissionedAt: '2024-01-01',
  });
  await signIn(page, 'staff', 'work-orders/form');
  await choose(page, 'Equipment', /Infusion pump/);
  await context.setOffline(true);
  await textbox(page, 'What is wrong').fill('The alarm sounds.');
  await button(page, 'Send request').click();
  await hospital.engineer.verb(`/equipment/${pump.id}`, 'retire');
  await context.setOffline(false);

  await button(page, /^Edit:/).click();
  await expect(textbox(page, 'What is wrong')).toHaveValue('The alarm sounds.');
  await choose(page, 'Equipment', /Spare pump/);
  await button(page, 'Send request').click();
  await expect
    .poll(async () => (await hospital.engineer.get('/work-orders')).items)
    .toMatchObject([{ equipmentId: spare.id, description: 'The alarm sounds.' }]);
  await expect(page.getByRole('heading', { name: /Spare pump/ })).toBeVisible();
});

test('a staff member requests a repair with a photo while offline', async ({ page, context, hospital }) => {
  await addPump(hospital);
  await page.setViewportSize(PHONE);
  const registerArrived = page.waitForResponse(/\/equipment\?/);
  await signIn(page, 'staff', 'maintenance');
  await registerArrived;
  await context.setOffline(true);

  await button(page, 'Request repair').click();
  await choose(page, 'Equipment', /Infusion pump/);
  await textbox(page, 'What is wrong').fill('The alarm will not stop.');
  await addPhotos(page, page, await photo());
  await expect(button(page, /^Photo 1 of 1/)).toBeVisible();
  await button(page, 'Send request').click();
  await expect(page.getByRole('heading', { name: 'Infusion pump · EQ-1' })).toBeVisible();
  await expect(button(page, 'Complete')).toHaveCount(0);

  await context.setOffline(false);
  await expect
    .poll(async () => (await hospital.engineer.get('/work-orders')).items)
    .toMatchObject([{ requestedById: hospital.staff.id, photoIds: [expect.any(String)] }]);
});

test('an engineer takes equipment down and repairs it, all offline, without conflict', async ({
  page,
  context,
  hospital,
}) => {
  const pump = await addPump(hospital);
  const { id } = await hospital.staff.post('/work-orders', {
    equipmentId: pump.id,
    description: 'It is dead.',
  });
  await signIn(page, 'engineer', 'maintenance');
  await expect(button(page, 'Mark down')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);

  await button(page, 'Start work').click();
  await expect(button(page, 'Cancel order')).toBeEnabled();
  await button(page, 'Mark down').click();
  await expect(button(page, 'Cancel order')).toBeDisabled();
  await expect(shown(page, /^The equipment is down\. Complete this order/)).toBeVisible();
  await expect(shown(page, /so far$/)).toBeVisible();
  await button(page, 'Log work').click();
  await textbox(page, 'Parts used').fill('Battery');
  await button(page, 'Save').click();
  await button(page, 'Complete').click();
  await textbox(page, 'Work done').fill('Replaced the battery.');
  await button(page, 'Complete order').click();
  await button(page, 'View equipment').click();
  await expect(shown(page, /^In service$/)).toBeVisible();
  await button(page, 'Edit').click();
  await textbox(page, 'Location').fill('Store');
  await button(page, 'Save').click();

  await context.setOffline(false);
  await expect
    .poll(() => hospital.engineer.get(`/equipment/${pump.id}`))
    .toMatchObject({ status: 'inService', location: 'Store' });
  const order = await hospital.engineer.get(`/work-orders/${id}`);
  expect(order).toMatchObject({ status: 'completed', partsNote: 'Battery', downtimeEnd: order.completedAt });
  expect(order.downtimeStart < order.downtimeEnd).toBe(true);
});

test('work logged on an order that was completed meanwhile is kept, and cannot be saved again', async ({
  page,
  context,
  hospital,
}) => {
  const { id: equipmentId } = await addPump(hospital);
  const { id } = await hospital.staff.post('/work-orders', { equipmentId, description: 'It is dead.' });
  await signIn(page, 'engineer', `work-orders/${id}`);
  await button(page, 'Log work').click();
  await context.setOffline(true);
  await textbox(page, 'Work done').fill('Ordered a battery.');
  await button(page, 'Save').click();
  await hospital.admin.verb(`/work-orders/${id}`, 'complete', { workNote: 'Swapped it.' });
  await context.setOffline(false);

  await button(dialog(page), 'Keep my text').click();
  await button(page, /^Edit:/).click();
  await expect(textbox(page, 'Work done')).toHaveValue('Ordered a battery.');
  await expect(button(page, 'Save')).toBeDisabled();
});

test('the Dashboard’s overdue work orders open a list of that many', async ({ page, hospital }) => {
  const { id: equipmentId } = await addPump(hospital);
  await hospital.staff.post('/work-orders', { equipmentId, description: 'Not late yet' });
  await hospital.engineer.post('/maintenance-schedules', {
    equipmentId,
    task: 'Calibrate',
    intervalDays: 30,
    nextDue: '2025-03-05',
  });
  await page.setViewportSize(PHONE);
  await signIn(page, 'engineer');
  await button(page, /Overdue work orders/).click();
  await expect(button(page, /^Infusion pump/)).toHaveText([/Calibrate/]);
});
