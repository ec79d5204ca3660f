import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  addPhotos,
  button,
  choose,
  chooseDay,
  dialog,
  expect,
  expectAccessible,
  openTab,
  PHONE,
  photo,
  shown,
  signIn,
  test,
  textbox,
} from './support';

const row = (page: Page, text: string) => page.getByRole('button', { name: new RegExp(text) });

test('acceptance check 4: an owner cannot verify their own evidence', async ({ page, hospital }) => {
  const [{ id }] = (await hospital.answeredAudit(['nonCompliant'])).actions;
  await hospital.officer.patch(`/corrective-actions/${id}`, { version: 1, ownerId: hospital.admin.id });
  await signIn(page, 'admin', `actions/${id}`);
  await textbox(page, 'What was done').fill('Lock fitted');
  await button(page, 'Submit evidence').click();

  await expect(button(page, 'Verify')).toBeDisabled();
  await expect(shown(page, 'Someone other than the action’s owner must check the evidence.')).toBeVisible();
  await expect(button(page, 'Reopen')).toBeHidden();
  await expect
    .poll(async () => (await hospital.admin.get(`/corrective-actions/${id}`)).status)
    .toBe('submitted');
});

test('a nurse is typing evidence after two taps, and it is verified on its second round', async ({
  page,
  hospital,
  newDevice,
}) => {
  const audit = await hospital.answeredAudit(['nonCompliant']);
  await hospital.officer.verb(`/audits/${audit.id}`, 'complete');
  const nurse = await newDevice({ viewport: PHONE });
  await signIn(nurse, 'staff');
  await expect(nurse.getByRole('tab', { name: 'Dashboard, 1 waiting' })).toBeVisible();
  await expect(row(nurse, 'Fit a lock')).toBeInViewport();
  await row(nurse, 'Fit a lock').click();
  await expect(textbox(nurse, 'What was done')).toBeInViewport();
  await textbox(nurse, 'What was done').click();
  await nurse.keyboard.type('Lock ordered');
  await addPhotos(nurse, nurse, await photo());
  await expect(button(nurse, 'Photo 1 of 1')).toBeVisible();
  await expectAccessible(nurse);

  await nurse.reload();
  await expect(textbox(nurse, 'What was done')).toHaveValue('Lock ordered');
  await button(nurse, 'Submit evidence').click();
  await expect(nurse.getByRole('tab', { name: 'Dashboard', exact: true })).toBeVisible();

  await signIn(page, 'officer');
  await row(page, 'Fit a lock').click();
  await button(page, 'Reopen').click();
  await textbox(dialog(page), 'Reason').fill('Ordered is not fitted');
  await button(dialog(page), 'Reopen').click();
  await expect
    .poll(async () => (await hospital.staff.get('/corrective-actions/count?owed=true')).count)
    .toBe(1);

  await nurse.reload();
  await expect(shown(nurse, 'Sent back by Olga Officer')).toBeVisible();
  await expect(textbox(nurse, 'What was done')).toHaveValue('');
  await textbox(nurse, 'What was done').fill('Lock fitted');
  await button(nurse, 'Submit evidence').click();
  await expect
    .poll(async () => (await hospital.staff.get('/corrective-actions/count?owed=true')).count)
    .toBe(0);

  await page.reload();
  await button(page, 'Verify').click();
  const events = page.getByRole('listitem');
  await expect(events).toContainText([
    'Raised for Sam Staff',
    'Lock ordered',
    'Ordered is not fitted',
    'round 2',
    'Verified',
  ]);
  await expect(button(events.nth(1), 'Photo 1 of 1')).toBeVisible();
  await page.goto('/app/dashboard');
  await expect(row(page, 'Medicines storage')).toContainText('Ready to close');
});

test('an officer reassigns an action, moves its date with a reason, and withdraws it', async ({
  page,
  hospital,
}) => {
  const [{ id }] = (await hospital.answeredAudit(['nonCompliant'])).actions;
  await signIn(page, 'officer', `actions/${id}`);
  await button(page, 'Reassign').click();
  await choose(page, 'Owner', /Eli Engineer/);
  await button(dialog(page), 'Save').click();
  await button(page, 'Change due date').click();
  await chooseDay(page, 'Due date', '2099-04-01');
  await button(dialog(page), 'Save').click();
  await expect(shown(page, 'This is required.')).toBeVisible();
  await textbox(dialog(page), 'Reason').fill('Parts delayed');
  await button(dialog(page), 'Save').click();
  await button(page, 'Edit').click();
  await textbox(page, 'Root cause').fill('No spare key');
  await button(page, 'Save').click();
  await expect(page.getByRole('listitem')).toContainText(['from Sam Staff to Eli Engineer', 'Parts delayed']);
  await expect
    .poll(() => hospital.officer.get(`/corrective-actions/${id}`))
    .toMatchObject({ ownerId: hospital.engineer.id, dueDate: '2099-04-01', rootCause: 'No spare key' });

  await button(page, 'Withdraw').click();
  await button(dialog(page), 'Withdraw').click();
  await expect.poll(() => hospital.officer.get('/corrective-actions/count')).toEqual({ count: 0 });
});

test('the overdue count opens exactly those actions, which export and filter', async ({ page, hospital }) => {
  for (const departmentId of [hospital.ward.id, hospital.pharmacy.id]) {
    const { items } = await hospital.answeredAudit(['nonCompliant'], 1, { departmentId });
    await hospital.raiseAction(items[0].id, { description: 'Replace the spill kit', dueDate: '2020-01-01' });
  }
  await signIn(page, 'officer');
  await expect(button(page, 'Overdue actions: 2')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Overdue actions: 2').click();
  await expect(row(page, 'Replace the spill kit')).toHaveCount(2);
  await expect(row(page, 'Fit a lock')).toHaveCount(0);
  await expectAccessible(page);

  await page.reload();
  await choose(page, 'Department', 'Pharmacy');
  await expect(row(page, 'Replace the spill kit')).toHaveCount(1);
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines.slice(1)).toEqual([
    expect.stringContaining('Replace the spill kit,Open,Yes,2020-01-01,Sam Staff,Pharmacy'),
  ]);
});

test('the register filters by an audit whose actions are not on the device', async ({ page, hospital }) => {
  await hospital.answeredAudit(['nonCompliant']);
  const old = await hospital.answeredAudit(['nonCompliant'], 1, { title: 'Fire doors' });
  const path = `/corrective-actions/${old.actions[0].id}`;
  await hospital.staff.verb(path, 'submit', { evidenceNote: 'Done' });
  await hospital.officer.verb(path, 'verify');
  for (const verb of ['complete', 'close']) await hospital.officer.verb(`/audits/${old.id}`, verb);

  await signIn(page, 'officer', 'audits?view=actions');
  await button(page, 'Audit: All audits').click();
  await expect(button(dialog(page), /^Medicines storage/)).toBeVisible();
  await dialog(page).getByRole('searchbox').fill('fire');
  await expect(button(dialog(page), /^Medicines storage/)).toBeHidden();
  await button(dialog(page), /^Fire doors/).click();
  await expect(page.getByRole('tab', { name: /^Verified/ })).toHaveText('Verified1');
  await expect(page.getByRole('tab', { name: /^Outstanding/ })).toHaveText('Outstanding0');
  await button(page, 'Audit: Fire doors · Ward 4').click();
  await button(dialog(page), 'All audits').click();
  await expect(page.getByRole('tab', { name: /^All/ })).toHaveText('All2');
});

test('the audit filter narrows by department, and lists an audit done before its date', async ({
  page,
  hospital,
}) => {
  await hospital.answeredAudit(['nonCompliant']);
  const ahead = { departmentId: hospital.pharmacy.id, scheduledDate: '2099-01-01' };
  await hospital.planAudit(1, { ...ahead, title: 'Planned' });
  await hospital.startAudit(1, { ...ahead, title: 'Begun' });
  const done = await hospital.answeredAudit(['nonCompliant'], 1, { ...ahead, title: 'Done' });
  await hospital.officer.verb(`/audits/${done.id}`, 'complete');

  await signIn(page, 'officer', 'audits?view=actions');
  await button(page, 'Audit: All audits').click();
  await choose(page, 'Department', 'Pharmacy');
  await expect(button(dialog(page), /(Pharmacy|Ward 4) ·/)).toHaveText([/^Begun.*2099/, /^Done(?!.*2099)/]);
});

test('the open audits count opens exactly those audits', async ({ page, hospital }) => {
  await hospital.planAudit();
  await hospital.startAudit();
  await hospital.officer.verb(`/audits/${(await hospital.answeredAudit(['compliant'])).id}`, 'complete');
  await hospital.officer.verb(`/audits/${(await hospital.planAudit()).id}`, 'cancel', {
    reason: 'Ward shut',
  });
  await hospital.planAudit(1, { departmentId: hospital.pharmacy.id });
  await signIn(page, 'manager');
  await button(page, 'Open audits: 3').click();
  await expect(row(page, '^Medicines storage')).toHaveCount(3);
});

test('a manager raises an action on a complaint, whose owner never sees the complaint', async ({
  page,
  hospital,
  newDevice,
}) => {
  const { id } = await hospital.officer.post('/complaints', {
    channel: 'phone',
    receivedAt: hospital.server.clock().toISOString(),
    complainantType: 'patient',
    description: 'Nobody answered the bell',
    category: 'Care',
    severity: 'low',
    departmentId: hospital.ward.id,
  });
  await signIn(page, 'manager', `complaints/${id}`);
  await button(page, 'Raise action').click();
  await textbox(page, 'What must be done').fill('Test every call bell');
  await choose(page, 'Owner', /Eli Engineer/);
  await button(page, 'Raise action').click();
  await expect(row(page, 'Test every call bell')).toContainText('Eli Engineer');
  await expect.poll(() => hospital.engineer.get('/corrective-actions/count')).toEqual({ count: 1 });

  const owner = await newDevice();
  await signIn(owner, 'engineer');
  await row(owner, 'Test every call bell').click();
  await expect(textbox(owner, 'What was done')).toBeVisible();
  await expect(owner.getByText('Nobody answered')).toHaveCount(0);
  await expect(button(owner, 'Open complaint')).toBeHidden();
});

test('verifying offline in the register keeps that action in view, and the counts follow', async ({
  page,
  hospital,
  context,
}) => {
  const { items, actions } = await hospital.answeredAudit(['nonCompliant']);
  const later = await hospital.raiseAction(items[0].id, {
    description: 'Train the team',
    dueDate: '2099-01-01',
  });
  for (const { id } of [actions[0], later])
    await hospital.staff.verb(`/corrective-actions/${id}`, 'submit', { evidenceNote: 'Done' });
  await signIn(page, 'officer');
  await openTab(page, 'Audits');
  await page.getByRole('tab', { name: 'Actions' }).click();
  await expect(page.getByRole('tab', { name: /^Outstanding\s*2$/ })).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Verify').click();
  await expect(page.getByRole('tab', { name: /^Outstanding\s*1$/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Fit a lock' })).toBeVisible();
  await expect(button(page, 'Verify')).toBeHidden();
  await context.setOffline(false);
  await expect
    .poll(() => hospital.officer.get('/corrective-actions/count?status=verified'))
    .toEqual({ count: 1 });
});

test('a manager’s work is in view on a phone, above the figures', async ({ page, hospital }) => {
  const { items } = await hospital.answeredAudit(['nonCompliant']);
  await hospital.raiseAction(items[0].id, { description: 'Brief the team', ownerId: hospital.manager.id });
  await page.setViewportSize(PHONE);
  await signIn(page, 'manager');
  const work = await row(page, 'Brief the team').boundingBox();
  expect(work!.y).toBeLessThan((await button(page, /^Open audits/).boundingBox())!.y);
});

test('an empty Dashboard says "Nothing yet" and leads to the first audit', async ({ page }) => {
  await signIn(page, 'admin');
  await expect(shown(page, 'Nothing yet')).toBeVisible();
  await expect(button(page, 'Open audits: 0')).toBeVisible();
  await button(page, 'Plan the first audit').click();
  await expect(textbox(page, 'Title')).toBeVisible();
});
