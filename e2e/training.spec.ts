import { addDays, addMonths } from '@hqms/domain/calendar';
import type { Page } from '@playwright/test';
import { approvedDocument } from '../server/test/documentSteps';
import type { Hospital } from '../server/test/support';
import {
  button,
  choose,
  dialog,
  expect,
  expectAccessible,
  openTab,
  PHONE,
  picker,
  shown,
  signIn,
  test,
  textbox,
} from './support';

const quiz = (size: number) =>
  Array.from({ length: size }, (_, index) => ({
    text: `Is step ${index + 1} needed?`,
    options: ['No', 'Yes'],
    correctIndex: 1,
  }));

const addProgram = ({ officer }: Hospital, extra: object = {}) =>
  officer.post('/training-programs', {
    title: 'Hand hygiene',
    validityMonths: 12,
    passMark: 80,
    questions: quiz(5),
    ...extra,
  });

async function assign(hospital: Hospital, { id: programId }, learner = hospital.staff, days = 30) {
  const body = { programId, dueDate: addDays(hospital.today(), days), userIds: [learner.id] };
  return (await hospital.officer.post('/training-assignments', body)).items[0];
}

const stored = async ({ officer }: Hospital, query = '') =>
  (await officer.get(`/training-assignments?${query}`)).items;

async function answer(page: Page, ...answers: string[]) {
  for (const [index, name] of answers.entries()) {
    const question = page.getByRole('radiogroup', { name: `Is step ${index + 1} needed?` });
    await question.getByRole('radio', { name }).click();
  }
}

async function goOfflineWith(page: Page, text: string) {
  await expect(shown(page, text).first()).toBeVisible();
  await page.context().setOffline(true);
}

test('check 6: a score of 80 at a pass mark of 80 passes, and is valid for 12 months', async ({
  page,
  hospital,
}) => {
  const document = await approvedDocument(hospital.officer, { title: 'Clean hands policy' });
  await assign(hospital, await addProgram(hospital, { documentId: document.id }));
  await signIn(page, 'staff');
  await button(page, /^Hand hygiene/).click();
  await button(page, /^Clean hands policy/).click();
  await expect(button(page, /^Acknowledge/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Take quiz').click();
  await answer(page, 'Yes', 'Yes', 'Yes', 'No');
  await button(page, 'Hand in').click();
  await expect(shown(page, '1 question still needs an answer.')).toBeVisible();
  await expectAccessible(page);
  await answer(page, 'Yes', 'Yes', 'Yes', 'No', 'No');
  await button(page, 'Hand in').click();
  await expect(page.getByRole('status').filter({ hasText: 'Not passed yet' })).toContainText('60%');

  await button(page, 'Retake quiz').click();
  await answer(page, 'Yes', 'Yes', 'Yes', 'Yes', 'No');
  await button(page, 'Hand in').click();
  await expect(page.getByRole('status').filter({ hasText: 'Quiz passed' })).toContainText('80%');
  await expect(button(page, /^(Take|Retake) quiz/)).toHaveCount(0);
  await expectAccessible(page);
  const [{ status, score, completedAt, expiresAt }] = await stored(hospital);
  expect([status, score, expiresAt]).toEqual(['passed', 80, addMonths(completedAt.slice(0, 10), 12)]);
});

test('answers outlast the app until they are handed in, except to a question that has changed', async ({
  page,
  hospital,
}) => {
  const program = await addProgram(hospital, { questions: quiz(3) });
  const { id } = await assign(hospital, program);
  await signIn(page, 'staff', `training-assignments/${id}`);
  await button(page, 'Take quiz').click();
  await answer(page, 'No', 'Yes');
  await button(page, 'Back').click();
  await button(page, 'Take quiz').click();
  await expect(shown(page, '2 of 3 answered')).toBeVisible();

  const questions = quiz(3).with(1, { ...quiz(3)[1]!, options: ['Yes', 'No'] });
  await hospital.officer.patch(`/training-programs/${program.id}`, { version: 1, questions });
  await page.reload();
  await expect(shown(page, '1 of 3 answered')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('No');

  await answer(page, 'No', 'Yes', 'No');
  await button(page, 'Hand in').click();
  await button(page, 'Retake quiz').click();
  await expect(shown(page, '0 of 3 answered')).toBeVisible();
});

test('a program is written and assigned to a department offline', async ({ page, hospital }) => {
  await approvedDocument(hospital.officer, { title: 'Evacuation plan' });
  await signIn(page, 'officer', 'training');
  await button(page, 'New program').click();
  await choose(page, 'Content document', /Evacuation plan/);
  await goOfflineWith(page, 'Evacuation plan');
  await textbox(page, 'Title').fill('Fire safety');
  await button(page, 'Save').click();
  await expect(shown(page, 'Add at least 1.')).toBeVisible();

  await button(page, 'Add question').click();
  await textbox(page, 'Question').fill('What comes first?');
  await button(page, 'Add answer').click();
  for (const [letter, text] of Object.entries({ A: 'Hide', B: 'Run', C: 'Raise the alarm' })) {
    await textbox(page, `Answer ${letter}`).fill(text);
  }
  await dialog(page).getByRole('radio', { name: 'C' }).click();
  await button(page, 'Remove answer A').click();
  await expectAccessible(page);
  await button(dialog(page), 'Add').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Correct: Raise the alarm')).toBeVisible();

  await button(page, 'Assign training').click();
  await dialog(page).getByRole('radio', { name: 'A whole department' }).click();
  await choose(page, 'Department', 'Ward 4');
  await button(dialog(page), 'Assign').click();
  await button(page, /To do:\s2/).click();
  await expect(button(page, /^Fire safety/)).toHaveCount(2);

  await page.context().setOffline(false);
  await expect.poll(() => stored(hospital)).toHaveLength(2);
  await expect(button(page, 'Sync: Up to date')).toBeVisible();
  await expect(button(page, /^Fire safety/)).toHaveCount(2);
  expect((await hospital.officer.get('/training-programs')).items[0].questions).toEqual([
    { text: 'What comes first?', options: ['Run', 'Raise the alarm'], correctIndex: 1 },
  ]);
});

test('a withdrawn document shows on its program’s form, and can be taken off', async ({ page, hospital }) => {
  const document = await approvedDocument(hospital.officer);
  const { id } = await addProgram(hospital, { documentId: document.id });
  await hospital.officer.verb(`/documents/${document.id}`, 'withdraw');

  await signIn(page, 'officer', `training-programs/form?id=${id}`);
  await expect(picker(page, 'Content document')).toContainText('Cold chain policy');
  await expect(shown(page, /^It has no approved version/)).toBeVisible();
  await button(page, /^Clear/).click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await hospital.officer.get(`/training-programs/${id}`)).documentId)
    .toBeNull();
});

test('a conflict over a correct answer shows both', async ({ page, hospital }) => {
  const { id } = await addProgram(hospital, { questions: quiz(1) });
  await signIn(page, 'officer', `training-programs/form?id=${id}`);
  await button(page, /^1\. Is step 1/).click();
  await textbox(page, 'Answer B').fill('Always');
  await button(dialog(page), 'Done').click();
  const questions = [{ ...quiz(1)[0], correctIndex: 0 }];
  await hospital.admin.patch(`/training-programs/${id}`, { version: 1, questions });
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('(No / Always) Correct: Always');
  await expect(dialog(page)).toContainText('(No / Yes) Correct: No');
});

test('the Dashboard’s overdue training opens a manager’s list of exactly that many', async ({
  page,
  hospital,
}) => {
  const program = await addProgram(hospital);
  await assign(hospital, program, hospital.staff, -1);
  await assign(hospital, program, hospital.engineer, -1);
  await assign(hospital, program, hospital.manager, 0);
  await signIn(page, 'manager');
  await button(page, 'Overdue training: 1').click();
  await expect(button(page, /^Hand hygiene/)).toHaveText([/Sam Staff · Ward 4.*Overdue/]);
  await expectAccessible(page);

  await button(page, 'Assign training').click();
  await choose(page, 'Program', 'Hand hygiene');
  await picker(page, 'People').click();
  await expect(dialog(page).getByRole('checkbox')).toHaveText([/Max Manager/, /Sam Staff/]);
  await dialog(page)
    .getByRole('checkbox', { name: /Sam Staff/ })
    .click();
  await button(dialog(page), 'Done').click();
  await button(dialog(page), 'Assign').click();
  await expect(dialog(page).getByRole('alert')).toContainText('already have this training');
});

test.describe('offline, on a phone', () => {
  test.use({ viewport: PHONE });

  async function handInOffline(page: Page, hospital: Hospital) {
    const program = await addProgram(hospital, { questions: quiz(2) });
    await assign(hospital, program);
    await signIn(page, 'staff');
    await goOfflineWith(page, 'Hand hygiene');
    await openTab(page, 'Training');
    await button(page, /^Hand hygiene/).click();
    await button(page, 'Take quiz').click();
    await answer(page, 'Yes', 'Yes');
    await button(page, 'Hand in').click();
    await expect(shown(page, /The result shows when the connection returns/)).toBeVisible();
    await expect(button(page, 'Take quiz')).toHaveCount(0);
    return program;
  }

  test('the result of an attempt follows the sync', async ({ page, hospital }) => {
    await handInOffline(page, hospital);
    expect(await stored(hospital)).toMatchObject([{ status: 'assigned' }]);
    await page.context().setOffline(false);
    await expect(page.getByRole('status').filter({ hasText: 'Quiz passed' })).toContainText('100%');
  });

  test('an attempt at a quiz that changed meanwhile does not count', async ({ page, hospital }) => {
    const { id } = await handInOffline(page, hospital);
    await hospital.officer.patch(`/training-programs/${id}`, { version: 1, questions: quiz(3) });
    await page.context().setOffline(false);
    await expect(shown(page, /this attempt did not count/)).toBeVisible();
    expect(await stored(hospital)).toMatchObject([{ status: 'assigned', score: null }]);

    await button(page, 'Take quiz').click();
    await answer(page, 'Yes', 'Yes', 'Yes');
    await button(page, 'Hand in').click();
    await expect(shown(page, 'Quiz passed')).toBeVisible();
    await expect(shown(page, /this attempt did not count/)).toHaveCount(0);
  });
});
