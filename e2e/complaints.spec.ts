import type { Page } from '@playwright/test';
import type { Hospital } from '../server/test/support';
import {
  button,
  choose,
  chooseDay,
  dialog,
  expect,
  expectAccessible,
  openTab,
  PHONE,
  shown,
  signIn,
  test,
  textbox,
} from './support';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function fillComplaint(page: Page, category: string) {
  await button(page, 'New complaint').click();
  await textbox(page, 'Description').fill('The call bell went unanswered for an hour.');
  await textbox(page, 'Category').fill(category);
  await choose(page, 'Department', 'Ward 4');
  for (const name of ['High', 'Phone', 'Relative']) await radio(page, name).click();
}

const raise = (hospital: Hospital, extra: object = {}) =>
  hospital.officer.post('/complaints', {
    channel: 'letter',
    receivedAt: '2025-03-10T09:00:00Z',
    complainantType: 'patient',
    description: 'Nobody explained the delay.',
    category: 'Waiting time',
    severity: 'low',
    departmentId: hospital.ward.id,
    ...extra,
  });

test('check 7: a high complaint of a Monday is due on Wednesday, and needs text to resolve', async ({
  page,
  hospital,
}) => {
  await signIn(page, 'officer', 'complaints');
  await fillComplaint(page, 'Call bell');
  await chooseDay(page, 'Received', '2025-03-10');
  await expect(shown(page, 'Response due Wed 12 Mar 2025')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, /^C-\d{4}-0001 · Ward 4/)).toBeVisible();
  await expect(shown(page, 'Wed 12 Mar 2025')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Resolve').click();
  await button(dialog(page), 'Resolve').click();
  await expect(dialog(page).getByText('This is required.')).toBeVisible();
  const stored = async () => (await hospital.officer.get('/complaints')).items;
  expect(await stored()).toMatchObject([{ status: 'new', responseDue: '2025-03-12' }]);

  await textbox(dialog(page), 'Resolution').fill('Apologised, and added hourly checks.');
  await button(dialog(page), 'Resolve').click();
  await button(page, 'Close complaint').click();
  await button(dialog(page), 'Close complaint').click();
  await expect.poll(stored).toMatchObject([{ status: 'closed' }]);
  await expect(button(page, 'Reopen')).toHaveCount(0);
});

test('a time that is none stays as typed, and Save scrolls to its error', async ({ page, hospital }) => {
  await page.setViewportSize(PHONE);
  await signIn(page, 'officer', 'complaints');
  await fillComplaint(page, 'Call bell');
  await chooseDay(page, 'Received', '2025-03-10');
  const time = textbox(page, 'Time of Received');
  await time.clear();
  await time.pressSequentially('1275');
  await textbox(page, 'Description').click();
  const error = page.getByText('Write a time from 00:00 to 23:59.');
  await expect(time).not.toBeInViewport();
  await button(page, 'Save').click();
  await expect(error).toBeInViewport({ ratio: 1 });
  await expect(time).toHaveValue('1275');
  expect((await hospital.officer.get('/complaints')).items).toEqual([]);

  await time.fill('1255');
  await button(page, 'Save').click();
  await expect(shown(page, /10 Mar 2025, 12:55/)).toBeVisible();
});

test('check 9: a complaint made offline reaches a second device, and nothing stays pending', async ({
  page,
  context,
  newDevice,
}) => {
  const second = await newDevice();
  await signIn(second, 'officer', 'complaints');
  await page.setViewportSize(PHONE);
  await signIn(page, 'staff', 'complaints');
  await expect(shown(page, 'No open complaints')).toBeVisible();

  await context.setOffline(true);
  await fillComplaint(page, 'Made offline');
  await button(page, 'Save').click();
  await expect(shown(page, 'Reference pending · Ward 4')).toBeVisible();
  await button(page, /^Sync: Offline · 1 change saved/).click();
  await expect(shown(page, 'Recorded the complaint “Made offline”')).toBeVisible();
  await expect(shown(second, 'No open complaints')).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
  await expect(second.getByRole('heading', { name: 'Made offline' })).toBeVisible({ timeout: 40_000 });
});

test('check 10: the second to save a category sees both values', async ({ page, hospital, newDevice }) => {
  const { id } = await raise(hospital);
  const second = await newDevice();
  for (const [device, who, category] of [
    [page, 'officer', 'Communication'],
    [second, 'manager', 'Staff attitude'],
  ] as const) {
    await signIn(device, who, `complaints/${id}`);
    await button(device, 'Edit').click();
    await textbox(device, 'Category').fill(category);
  }
  const category = async () => (await hospital.admin.get(`/complaints/${id}`)).category;
  await button(page, 'Save').click();
  await expect.poll(category).toBe('Communication');
  await button(second, 'Save').click();

  await expect(dialog(second).getByText('Staff attitude', { exact: true })).toBeVisible();
  await expect(dialog(second).getByText('Communication', { exact: true })).toBeVisible();
  await button(dialog(second), 'Keep mine').click();
  await expect.poll(category).toBe('Staff attitude');
});

test('a patient reference is not kept on the device, and an offline edit leaves it alone', async ({
  page,
  context,
  hospital,
}) => {
  const { id } = await raise(hospital, { patientRef: 'MRN-774411' });
  await signIn(page, 'officer', `complaints/${id}`);
  await expect(shown(page, 'MRN-774411')).toBeVisible();
  await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
  await page.reload();
  await expect(shown(page, 'MRN-774411')).toBeVisible();

  await context.setOffline(true);
  await page.reload();
  await expect(shown(page, 'Shown when connected')).toBeVisible();
  await button(page, 'Edit').click();
  await textbox(page, 'Category').fill('Communication');
  await button(page, 'Save').click();
  await context.setOffline(false);
  await expect
    .poll(() => hospital.admin.get(`/complaints/${id}`))
    .toMatchObject({ category: 'Communication', patientRef: 'MRN-774411' });
});

test('a manager takes a complaint on, and an admin reopens it', async ({ page, hospital, newDevice }) => {
  const { id } = await raise(hospital, { patientRef: 'MRN-774411' });
  const path = `/complaints/${id}`;
  await signIn(page, 'manager');
  await openTab(page, 'Complaints');
  await button(page, 'Assign').click();
  await dialog(page).getByRole('radio', { name: 'Max Manager' }).click();
  await button(page, 'Investigate').click();
  await expect(shown(page, 'Patient reference')).toHaveCount(0);
  await expect
    .poll(() => hospital.admin.get(path))
    .toMatchObject({ status: 'investigating', assigneeId: hospital.manager.id });

  await hospital.manager.verb(path, 'resolve', { resolution: 'Apologised.' });
  await hospital.manager.verb(path, 'close');
  const admin = await newDevice();
  await signIn(admin, 'admin', `complaints/${id}`);
  await button(admin, 'Reopen').click();
  await textbox(dialog(admin), 'Reason').fill('The family wrote again.');
  await button(dialog(admin), 'Reopen').click();
  await expect.poll(() => hospital.admin.get(path)).toMatchObject({ status: 'investigating' });
});

test('an action raised on a complaint that was made offline follows it to the server', async ({
  page,
  context,
  hospital,
}) => {
  await signIn(page, 'officer', 'complaints');
  await expect(shown(page, 'No open complaints')).toBeVisible();
  await context.setOffline(true);
  await fillComplaint(page, 'Call bell');
  await button(page, 'Save').click();
  await button(page, 'Raise action').click();
  await page.getByRole('textbox').first().fill('Test every call bell');
  await button(page, 'Raise action').click();
  await expect(button(page, /Test every call bell/)).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await hospital.manager.get('/corrective-actions')).items)
    .toMatchObject([{ sourceType: 'complaint', sourceLabel: expect.stringMatching(/^C-\d{4}-0001$/) }]);
});

test('each Dashboard count opens a list of that many complaints', async ({ page, hospital }) => {
  for (const severity of ['high', 'high', 'low']) await raise(hospital, { severity });
  await hospital.officer.verb(`/complaints/${(await raise(hospital)).id}`, 'resolve', {
    resolution: 'Done.',
  });
  const cards = button(page, /^Waiting time/);
  await page.setViewportSize(PHONE);
  await signIn(page, 'officer');
  await button(page, '2 high').click();
  await expect(cards).toHaveCount(2);
  await button(page, 'Back').click();
  await button(page, /Open complaints/).click();
  await expect(cards).toHaveCount(3);
});

test('a wide list opens its top complaint, not the one that the device already held', async ({
  page,
  hospital,
}) => {
  await raise(hospital, { severity: 'high', description: 'The most urgent.' });
  const held = await raise(hospital, { category: 'Food' });
  let answerList = () => {};
  const answered = new Promise<void>((resolve) => (answerList = resolve));
  await page.route(/\/complaints\?/, (route) => answered.then(() => route.continue()));
  await signIn(page, 'officer', `complaints/${held.id}`);
  await expect(shown(page, held.description)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Food/ })).toBeVisible();
  answerList();
  await expect(shown(page, 'The most urgent.')).toBeVisible();
});
