import type { Page } from '@playwright/test';
import { addPage, approvedDocument, newDocument, newVersion } from '../server/test/documentSteps';
import {
  button,
  chooseDay,
  dialog,
  expect,
  expectAccessible,
  PHONE,
  photo,
  shown,
  signIn,
  test,
  textbox,
} from './support';

const version = (page: Page, number: number) => page.getByRole('group', { name: `Version ${number}` });
const sheet = (colour = '#ffffff') => photo('jpeg', colour, 1240, 1754);

async function addPages(page: Page, ...jpegs: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add page').click();
  await (
    await chooser
  ).setFiles(jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

async function approve(page: Page) {
  await button(page, 'Approve').click();
  await button(dialog(page), 'Approve').click();
}

test('check 5: approving v2 makes v1 obsolete, and staff see v2 with Acknowledge pending', async ({
  page,
  newDevice,
  hospital,
}) => {
  const { id, currentVersionId } = await approvedDocument(hospital.officer);
  await hospital.staff.post('/acknowledgements', { versionId: currentVersionId });
  await signIn(page, 'officer', 'documents');
  await button(page, 'New version').click();
  await textbox(page, 'What changed').fill('Readings on every shift.');
  await button(dialog(page), 'Continue').click();
  await expect(button(page, 'Submit for review')).toBeDisabled();
  await expect(shown(page, 'Add at least one page first.')).toBeVisible();
  await addPages(page, await sheet());
  await button(page, 'Submit for review').click();
  await expect.poll(async () => (await hospital.officer.get(`/documents/${id}`)).nextStatus).toBe('inReview');
  await expectAccessible(page);

  const phone = await newDevice({ viewport: PHONE });
  await signIn(phone, 'staff', `documents/${id}`);
  await expect(version(phone, 1)).toContainText('You have acknowledged this version.');
  await expect(version(phone, 2)).toHaveCount(0);

  await approve(page);
  await expect(version(page, 2)).toContainText('Current');
  await expect(button(page, /^Version 1.*Obsolete/)).toBeVisible();

  await expect(version(phone, 2)).toContainText('Readings on every shift.');
  await expect(shown(phone, 'Acknowledge pending')).toBeVisible();
  await expect(version(phone, 1)).toHaveCount(0);
  await expectAccessible(phone);
  expect((await hospital.officer.get(`/document-versions/${currentVersionId}`)).status).toBe('obsolete');
  await button(phone, 'Acknowledge').click();
  await expect(shown(phone, 'Acknowledge pending')).toHaveCount(0);

  await button(page, /^Acknowledgements/).click();
  await expect(page.getByRole('tab', { name: /^Not acknowledged\s*4/ })).toBeVisible();
  await expect(page.getByRole('article').filter({ hasText: 'Eli Engineer' })).toBeVisible();
  await page.getByRole('tab', { name: /^Acknowledged/ }).click();
  await expect(page.getByRole('article').filter({ visible: true })).toHaveText([/Sam Staff/]);
  await expectAccessible(page);
});

test('a manager makes a document offline, reorders and removes pages, and it arrives as they saw it', async ({
  page,
  context,
  hospital,
}) => {
  await signIn(page, 'manager', 'documents');
  await expect(shown(page, 'No documents yet')).toBeVisible();
  await button(page, 'New document').click();
  await expect(button(page, /^Department.*Ward 4/)).toBeVisible();
  await context.setOffline(true);
  await textbox(page, 'Title').fill('Bedside handover');
  await button(page, 'Save').click();
  await expect(shown(page, 'This is required.')).toBeVisible();
  await expectAccessible(page);
  await textbox(page, 'Folder').fill('Clinical / Ward 4');
  await button(page, 'Save').click();

  await addPages(
    page,
    ...(await Promise.all([300, 400, 500].map((width) => photo('jpeg', '#ffffff', width, 700)))),
  );
  await button(page, 'Move page 3 earlier').click();
  await button(page, 'Page 1 of 3').click();
  await button(dialog(page), 'Remove page').click();
  await button(dialog(page), 'Remove').click();
  await expect(button(page, 'Page 2 of 2')).toBeVisible();
  await button(page, 'Submit for review').click();
  await approve(page);
  await button(page, 'Acknowledge').click();
  await expect(shown(page, 'You have acknowledged this version.')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(async () => (await hospital.officer.get('/acknowledgements')).items).toHaveLength(1);
  const { items } = await hospital.staff.get('/documents');
  expect(items).toMatchObject([{ folder: 'Clinical/Ward 4', departmentId: hospital.ward.id }]);
  const { fileIds } = await hospital.staff.get(`/document-versions/${items[0].currentVersionId}`);
  const { default: sharp } = await import('sharp');
  const widthOf = async (id: string) =>
    (await sharp(await hospital.staff.get(`/attachments/${id}/content`)).metadata()).width;
  expect(await Promise.all(fileIds.map(widthOf))).toEqual([500, 400]);
});

test('offline, staff find and read a document that they never opened, and acknowledge it', async ({
  page,
  context,
  hospital,
}) => {
  const { id } = await newDocument(hospital.officer, { title: 'Hygiène des mains' });
  const draft = await hospital.officer.post('/document-versions', { documentId: id, changeNote: 'First' });
  await addPage(hospital.officer, draft.id, await sheet());
  const last = await addPage(hospital.officer, draft.id, await sheet('#eeeeee'));
  for (const verb of ['submit', 'approve'])
    await hospital.officer.verb(`/document-versions/${draft.id}`, verb);
  await page.setViewportSize(PHONE);
  const pagesArrived = page.waitForEvent('requestfinished', (request) => request.url().includes(last.id));
  await signIn(page, 'staff', 'complaints');
  await pagesArrived;
  await context.setOffline(true);

  await page.getByRole('tab', { name: /^Documents/ }).click();
  await button(page, 'Clinical, 1 document').click();
  await expect(button(page, 'Medicines, 1 document')).toBeVisible();
  await page.getByRole('searchbox').filter({ visible: true }).fill('hygiene');
  await expect(button(page, 'Medicines, 1 document')).toHaveCount(0);
  await button(page, /^Hygiène des mains/).click();
  await button(page, 'Read').click();
  await button(dialog(page), 'Next').click();
  const image = dialog(page).getByRole('img', { name: 'Page 2 of 2' });
  await expect(image).toHaveJSProperty('naturalWidth', 1240);
  await expect(image).toHaveJSProperty('width', PHONE.width);
  for (const width of [624, 975]) {
    await button(dialog(page), 'Zoom in').click();
    await expect(image).toHaveJSProperty('width', width);
  }
  await expectAccessible(page);
  await button(dialog(page), 'Close').click();
  await button(page, 'Acknowledge').click();

  await context.setOffline(false);
  await expect
    .poll(async () => (await hospital.officer.get('/acknowledgements')).items)
    .toMatchObject([{ userId: hospital.staff.id, versionId: draft.id }]);
});

test('a version is sent back, a review date is put off, and a document is withdrawn', async ({
  page,
  hospital,
}) => {
  const { id } = await approvedDocument(hospital.officer, { reviewDate: '2020-01-01' });
  await approvedDocument(hospital.officer, { folder: 'Safety', title: 'Fire plan' });
  await newVersion(hospital.admin, id, ['submit']);
  await signIn(page, 'officer', 'documents');
  await button(page, 'Safety, 1 document').click();
  await expect(button(page, /^Cold chain policy/)).toHaveCount(0);

  await page.getByRole('tab', { name: /^To approve\s*1/ }).click();
  await expect(button(page, /^Cold chain policy.*Review due/)).toBeVisible();
  await button(page, 'Send back').click();
  await textbox(page, 'Reason').fill('Page 1 is blurred.');
  await button(dialog(page), 'Send back').click();
  await expect(version(page, 2)).toContainText('Page 1 is blurred.');

  await button(page, 'Edit').click();
  await button(page, 'Choose a folder').click();
  await dialog(page).getByRole('radio', { name: 'Safety' }).click();
  await chooseDay(page, 'Review date', '2099-01-01');
  await button(page, 'Save').click();
  await expect(page.getByRole('tab', { name: /^Review due\s*0/ })).toBeVisible();

  await button(page, 'Withdraw').click();
  await textbox(page, 'Reason').fill('Merged into another.');
  await button(dialog(page), 'Withdraw').click();
  await expect.poll(async () => (await hospital.staff.send('GET', `/documents/${id}`)).status).toBe(403);
  await button(page, 'History').click();
  for (const told of ['withdrew the document', 'sent back version 2', 'made version 1 obsolete']) {
    await expect(shown(page, `Olga Officer ${told}`)).toBeVisible();
  }
});

test('a conflict over a draft’s page order shows both orders', async ({ page, context, hospital }) => {
  const { id } = await newDocument(hospital.officer);
  const draft = await newVersion(hospital.officer, id);
  await addPage(hospital.officer, draft.id);
  await signIn(page, 'officer', `documents/${id}`);
  await expect(button(page, 'Page 2 of 2')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Move page 2 earlier').click();
  const path = `/document-versions/${draft.id}`;
  const { fileIds } = await hospital.admin.patch(path, { version: 1, changeNote: 'Theirs' });

  await context.setOffline(false);
  await expect(dialog(page)).toContainText('Page 2, Page 1');
  await expect(dialog(page)).toContainText('Page 1, Page 2');
  await button(page, 'Keep mine').click();
  await expect
    .poll(() => hospital.admin.get(path))
    .toMatchObject({ changeNote: 'Theirs', fileIds: fileIds.reverse() });
});

test('My work says all that a document waits for', async ({ page, hospital }) => {
  const { id, currentVersionId } = await approvedDocument(hospital.officer);
  await newVersion(hospital.officer, id, ['submit']);
  await signIn(page, 'admin');
  const row = button(page, /^Cold chain policy/);
  await expect(shown(page, '2 waiting')).toBeVisible();
  await expect(row).toHaveText(/Medicines · New version in reviewTo approve and acknowledge$/);

  await hospital.admin.post('/acknowledgements', { versionId: currentVersionId });
  await page.reload();
  await expect(row).toHaveText(/To approve$/);
});

test('a folder typed in another case is the same folder, unless its only document renames it', async ({
  page,
  hospital,
}) => {
  const folders = async () => (await hospital.officer.get('/document-folders')).items;
  await newDocument(hospital.officer);
  await signIn(page, 'officer', 'documents');
  await expect(button(page, 'Clinical, 1 document')).toBeVisible();
  await button(page, 'New document').click();
  await textbox(page, 'Title').fill('Visiting hours');
  await textbox(page, 'Folder').fill('clinical/wards');
  await button(page, 'Save').click();
  await expect.poll(folders).toMatchObject([{ folder: 'Clinical/Medicines' }, { folder: 'Clinical/wards' }]);

  await button(page, 'Edit').click();
  await textbox(page, 'Folder').fill('Clinical/Wards');
  await button(page, 'Save').click();
  await expect.poll(folders).toMatchObject([{ folder: 'Clinical/Medicines' }, { folder: 'Clinical/Wards' }]);
});
