import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { Client } from '../server/test/support';
import { checklistWorkbook } from '../server/test/support/workbook';
import { button, choose, dialog, expectAccessible, PHONE, shown, signIn, test, textbox } from './support';

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** The record once it has reached the server at this version. */
async function arrived(client: Client, path: string, title: string, version = 1) {
  const find = async () =>
    (await client.get(path)).items.find((record: { title: string }) => record.title === title);
  await expect.poll(async () => (await find())?.version).toBe(version);
  return find();
}

test('a workbook becomes a checklist with a standard of its own', async ({ page, hospital }) => {
  await signIn(page, 'admin', 'standards');
  await button(page, 'Import').click();
  await chooseFile(page, 'ward-round.xlsx', await checklistWorkbook(60));
  await page.getByRole('checkbox', { name: /Checkpoint 2 is/ }).click();
  await page.getByRole('tab', { name: /Headings/ }).click();
  await page.getByRole('checkbox', { name: /Part 2 of/ }).click();
  await page.getByRole('tab', { name: /Left out/ }).click();
  await expect(shown(page, 'A total or a signature line.')).toBeVisible();
  await expect(shown(page, '59 questions · 3 rows left out')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import').click();
  await expect(button(page, 'Plan audits')).toBeVisible();

  const { questions, standardId } = await arrived(hospital.admin, '/checklists', 'Ward round');
  const { clauses } = await hospital.admin.get(`/standards/${standardId}`);
  expect([questions.length, clauses.length]).toEqual([59, 30]);
  expect(questions[10]).toMatchObject({
    question: 'Checkpoint 12 is in good order',
    section: 'Part 1 of the ward',
    clauseId: clauses[5].id,
  });
});

test('pasted cells without a header link to a standard, which gains the clause it lacks', async ({
  page,
  hospital,
}) => {
  await page.setViewportSize(PHONE);
  await signIn(page, 'admin', 'import/checklist');
  await textbox(page, 'Cells').fill(
    'Stores\t3.1\tThe cupboard is locked\nStores\t9.9\tThe café fridge is at 2–8 °C',
  );
  await button(page, 'Preview').click();
  await expect(shown(page, 'No header row was found')).toBeVisible();
  await choose(page, 'Section', /Column A/);
  await page.getByRole('checkbox', { name: /Add the missing clause/ }).click();
  await button(page, 'Import').click();
  await expect(shown(page, 'Use 3 to 120 characters.')).toBeVisible();
  await textbox(page, 'Title').fill('Stores round');
  await button(page, 'Import').click();

  const { questions } = await arrived(hospital.admin, '/checklists', 'Stores round');
  const { clauses } = await hospital.admin.get(`/standards/${hospital.standard.id}`);
  expect(clauses[2]).toMatchObject({ ref: '9.9', text: 'The café fridge is at 2–8 °C' });
  expect(questions).toMatchObject(
    [0, 2].map((index) => ({ section: 'Stores', clauseId: clauses[index].id })),
  );
});

test('a standard is typed, exported and imported again, and a file that is no table is refused', async ({
  page,
  hospital,
}) => {
  await signIn(page, 'admin', 'standards?view=standards');
  await button(page, 'New standard').click();
  await textbox(page, 'Code').fill('FIRE');
  await textbox(page, 'Title').fill('Fire safety');
  await button(page, 'Add clause').click();
  await textbox(dialog(page), 'Reference').fill('1.10');
  await textbox(dialog(page), 'Text').fill('Exits are clear');
  await button(dialog(page), 'Add and write another').click();
  await expect(textbox(dialog(page), 'Text')).toHaveValue('');
  await textbox(dialog(page), 'Text').fill('=Doors close');
  await button(dialog(page), 'Add').click();
  await button(page, 'Save').click();
  await arrived(hospital.admin, '/standards', 'Fire safety');

  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const file = await readFile(await (await download).path());
  await page.goto('/app/import/standard');
  await chooseFile(page, 'policy.pdf', Buffer.from('%PDF-1.7'));
  await expect(page.getByRole('alert')).toContainText('This file is not a table');
  await chooseFile(page, 'fire copy.csv', file);
  await button(page, 'Import').click();
  expect((await arrived(hospital.admin, '/standards', 'Fire copy')).clauses).toMatchObject([
    { ref: '1.10', text: 'Exits are clear' },
    { ref: '', text: '=Doors close' },
  ]);
});

test('a checklist is built from clauses, reordered offline, copied and archived', async ({
  page,
  context,
  hospital,
}) => {
  const { officer, standard } = hospital;
  await signIn(page, 'officer', `standards/${standard.id}`);
  await expect(button(page, 'Edit')).toBeHidden();
  await button(page, 'Make a checklist').click();
  await textbox(page, 'Title').fill('Drug room');
  await button(page, 'Pick from clauses').click();
  await dialog(page).getByRole('button', { name: /all/i }).click();
  await button(dialog(page), 'Done').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await arrived(officer, '/checklists', 'Drug room');

  await context.setOffline(true);
  await button(page, 'Edit').click();
  await button(page, 'Move 2 up').click();
  await button(page, /Medicines are stored/).click();
  await button(dialog(page), 'Remove').click();
  await button(page, 'Undo').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Export CSV')).toBeDisabled();
  await context.setOffline(false);
  const ids = [1, 0].map((index) => ({ id: standard.clauses[index].id }));
  expect((await arrived(officer, '/checklists', 'Drug room', 2)).questions).toMatchObject(ids);

  await button(page, 'Copy').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Drug room (copy)' })).toBeVisible();
  await button(page, 'Archive').click();
  await expect(button(page, 'Plan audits')).toBeHidden();
  expect(await arrived(officer, '/checklists', 'Drug room (copy)', 2)).toMatchObject({
    archived: true,
    questions: ids,
  });
});

test('an earlier audit gives a checklist its questions, with their ids', async ({ page, hospital }) => {
  const audit = await hospital.startAudit(3);
  await signIn(page, 'officer', 'standards');
  await button(page, 'New checklist').click();
  await button(page, 'Reuse an earlier audit').click();
  await button(dialog(page), /Medicines storage/).click();
  await button(page, 'Save').click();
  const { questions } = await arrived(hospital.officer, '/checklists', 'Medicines storage');
  expect(questions).toMatchObject(audit.questions.map(({ id }: { id: string }) => ({ id })));
});

test('the editor draws few of 2,000 questions, and finds and moves the last', async ({ page, hospital }) => {
  const { officer, standard } = hospital;
  const questions = Array.from({ length: 2_000 }, (_, index) => ({ question: `Point ${index + 1} holds` }));
  const { id } = await officer.post('/checklists', {
    title: 'Long round',
    standardId: standard.id,
    questions,
  });
  await signIn(page, 'officer', `checklist-editor?id=${id}`);
  await expect(button(page, 'Add question')).toBeDisabled();
  await expect(shown(page, 'Point 1 holds')).toBeVisible();
  expect(await shown(page, /Point \d+ holds/).count()).toBeLessThan(60);
  await page.getByLabel('Search questions').fill('point 2000');
  await button(page, /Point 2000 holds/).click();
  await textbox(dialog(page), 'Place in the list').fill('1');
  await button(dialog(page), 'Done').click();
  await button(page, 'Save').click();
  expect((await arrived(officer, '/checklists', 'Long round', 2)).questions[0].question).toBe(
    'Point 2000 holds',
  );
});
