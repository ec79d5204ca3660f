import { expect } from '@playwright/test';
import { checklistWorkbook } from '../server/test/support/workbook';
import type { Hospital } from '../server/test/support';
import {
  button,
  choose,
  chooseDay,
  dialog,
  expectAccessible,
  PHONE,
  picker,
  shown,
  signIn,
  test,
  textbox,
} from './support';

async function planSeries({ officer, standard, ward, pharmacy }: Hospital) {
  const checklist = await officer.post('/checklists', {
    title: 'Hand hygiene',
    standardId: standard.id,
    questions: [{ question: 'Gel is at the door' }],
  });
  const departments = [ward, pharmacy].map(({ id }) => ({
    departmentId: id,
    leadAuditorId: officer.id,
    firstDate: '2031-01-15',
  }));
  return officer.post('/audit-programmes', {
    checklistId: checklist.id,
    departments,
    everyMonths: 1,
    count: 3,
  });
}

const counted = (hospital: Hospital, query: string) =>
  expect.poll(async () => (await hospital.admin.get(`/audits/count?${query}`)).count);

test('a workbook becomes a year’s programme for 25 departments in a few taps', async ({ page, hospital }) => {
  for (let unit = 1; unit <= 23; unit++) await hospital.admin.post('/departments', { name: `Unit ${unit}` });
  await signIn(page, 'admin');
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1), true),
  );

  await page.getByRole('tab', { name: /^Audits/ }).click();
  await button(page, 'Plan programme').click();
  await button(page, 'Import a checklist').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({
    name: 'ward-round.xlsx',
    mimeType: 'application/octet-stream',
    buffer: await checklistWorkbook(60),
  });
  await button(page, 'Import').click();
  await button(page, 'Plan audits').click();
  await picker(page, 'Departments').click();
  await button(dialog(page), 'Choose all').click();
  await button(dialog(page), 'Done').click();
  await button(page, 'Plan 300 audits').click();

  await expect(shown(page, /^300 audits$/)).toBeVisible();
  expect(await page.evaluate(() => Number(sessionStorage.taps))).toBeLessThanOrEqual(25);
  await expectAccessible(page);
  await button(page, /^Pharmacy, .*planned$/)
    .first()
    .click();
  await expect(shown(page, 'Checkpoint 1 is in good order')).toBeVisible();
  await counted(hospital, 'status=planned').toBe(300);
});

test('one audit is planned from a checklist on a phone, and then found', async ({ page, hospital }) => {
  await planSeries(hospital);
  await hospital.admin.patch(`/users/${hospital.officer.id}`, {
    version: (await hospital.admin.get(`/users/${hospital.officer.id}`)).version,
    departmentIds: [hospital.ward.id],
  });
  await page.setViewportSize(PHONE);
  await signIn(page, 'officer', 'audits');
  await button(page, 'Plan audit').click();
  await choose(page, 'Checklist', /Hand hygiene/);
  await expect(textbox(page, 'Title')).toHaveValue('Hand hygiene');
  await textbox(page, 'Title').fill('Spot check');
  await choose(page, 'Department', 'Ward 4');
  await expect(shown(page, 'Olga Officer belongs to Ward 4')).toBeVisible();
  await chooseDay(page, 'Date', '2020-03-02');
  await button(page, 'Save').click();
  await expect(button(page, 'Start audit')).toBeVisible();
  await counted(hospital, 'late=true').toBe(1);

  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: /^Planned/ })).toContainText('7');
  await button(page, 'More filters').click();
  await page.getByRole('checkbox', { name: 'Late' }).click();
  await expect(page.getByRole('tab', { name: /^Planned/ })).toContainText('1');
  await expect(button(page, /Spot check/)).toBeVisible();
  await expect(button(page, /Hand hygiene/)).toHaveCount(0);
  await expectAccessible(page);
});

test('the rest of a series is moved, and then cancelled', async ({ page, hospital }) => {
  const { audits } = await planSeries(hospital);
  await signIn(page, 'officer', `audits/${audits[1].id}`);
  await button(page, 'Reschedule').click();
  await chooseDay(page, 'New date', '2031-03-05');
  await page.getByRole('radio', { name: /This and the later one in Ward 4/ }).click();
  // 5 April is a Saturday.
  await expect(shown(page, 'Fri 4 Apr 2031')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, '2 audits rescheduled')).toBeVisible();
  await counted(hospital, 'from=2031-04-04&to=2031-04-04').toBe(1);

  await button(page, 'Cancel audit').click();
  await textbox(page, 'Reason').fill('The ward is closing');
  await page.getByRole('radio', { name: /This and the later one/ }).click();
  await button(page, 'Cancel 2 audits').click();
  await counted(hospital, 'status=cancelled').toBe(2);
});

test('a leaver’s audits and actions are handed on in one step', async ({ page, hospital }) => {
  const { officer, admin, manager } = hospital;
  await planSeries(hospital);
  const { items } = await hospital.answeredAudit(['nonCompliant']);
  const action = await hospital.raiseAction(items[0].id, { ownerId: officer.id });
  await signIn(page, 'admin', `users/${officer.id}`);
  await button(page, 'Deactivate').click();
  await expect(dialog(page)).toContainText('7 unfinished audits');
  await choose(page, 'New lead auditor', /Ada Admin/);
  await choose(page, 'New owner', /Max Manager/);
  await button(dialog(page), 'Hand over and deactivate').click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  await counted(hospital, `leadAuditorId=${admin.id}`).toBe(7);
  expect((await admin.get(`/corrective-actions/${action.id}`)).ownerId).toBe(manager.id);
});

test('planned audits follow a checklist edit, and one of them is edited alone', async ({
  page,
  hospital,
}) => {
  const { audits } = await planSeries(hospital);
  const path = `checklists/${audits[0].checklistId}`;
  await hospital.officer.patch(`/${path}`, { version: 1, questions: [{ question: 'Sinks are clear' }] });
  await signIn(page, 'officer', path);
  await expect(shown(page, '6 planned audits ask other questions')).toBeVisible();
  await button(page, 'Update planned audits').click();
  await expect(button(page, 'Update planned audits')).toBeHidden();

  await page.goto(`/app/audits/${audits[0].id}`);
  await expect(shown(page, 'Sinks are clear')).toBeVisible();
  await button(page, 'Edit').click();
  await button(page, 'Add question').click();
  await textbox(dialog(page), 'Question').fill('Towels are stocked');
  await button(dialog(page), 'Add').click();
  await button(page, 'Save').click();
  const wording = async ({ id }: { id: string }) =>
    (await hospital.officer.get(`/audits/${id}`)).questions.map((one: { question: string }) => one.question);
  await expect.poll(() => wording(audits[0])).toEqual(['Sinks are clear', 'Towels are stocked']);
  expect(await wording(audits[1])).toEqual(['Sinks are clear']);
});
