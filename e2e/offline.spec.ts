import type { Page } from '@playwright/test';
import type { Hospital } from '../server/test/support';
import {
  addPhotos,
  button,
  dialog,
  expect,
  expectAccessible,
  photo,
  shown,
  signIn,
  submitSignIn,
  test,
  textbox,
} from './support';

const row = (page: Page, number: number) =>
  page.getByRole('group', { name: `Question ${number}`, exact: true });
const choice = (page: Page, number: number, name: string) =>
  row(page, number).getByRole('radio', { name, exact: true });
const mark = (page: Page, status: string | RegExp) =>
  button(page, typeof status === 'string' ? `Sync: ${status}` : status);
const kept = (count: number) => `Offline · ${count} change${count === 1 ? '' : 's'} saved on this device`;

async function answer(page: Page, number: number, name: string) {
  await choice(page, number, name).click();
  await expect(choice(page, number, name)).toBeChecked();
}

/** Resolves once the browser has stored a row that holds `text`. */
async function stored(page: Page, text: string) {
  const rows = () =>
    page.evaluate(
      () =>
        new Promise<string>((resolve) => {
          const opening = indexedDB.open('hqms');
          opening.onsuccess = () => {
            const reading = opening.result.transaction('entries').objectStore('entries').getAll();
            reading.onsuccess = () => resolve(reading.result.join());
          };
        }),
    );
  await expect.poll(async () => (await rows()).includes(text)).toBe(true);
}

async function goOffline(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
}

/**
 * Closes the tab without letting it tidy up, and opens the same address in a new one. The server is down
 * meanwhile, because a request can slip past Chromium's offline mode while a tab closes.
 */
async function killed(page: Page, { server }: Hospital) {
  const address = page.url();
  await server.restart(() => page.close());
  const next = await page.context().newPage();
  await next.goto(address);
  return next;
}

test('a whole audit is done offline, through two kills, and reaches a second device', async ({
  page,
  hospital,
  newDevice,
}) => {
  const { id } = await hospital.planAudit(4);
  const watcher = await newDevice();
  await signIn(watcher, 'admin', `audits/${id}`);
  await signIn(page, 'officer', 'pending-changes');
  await stored(page, 'Question 4');
  await goOffline(page);

  await page.goto(`/app/audits/${id}`);
  await button(page, 'Start audit').click();
  await answer(page, 1, 'Compliant');
  await answer(page, 2, 'Non-compliant');
  await addPhotos(page, row(page, 2), await photo());
  await expect(row(page, 2).getByRole('button', { name: /Photo 1 of 1/ })).toBeVisible();
  await textbox(row(page, 2), 'Note').pressSequentially('Door found op');
  await stored(page, 'Door found op');

  page = await killed(page, hospital);
  await expect(choice(page, 1, 'Compliant')).toBeChecked();
  await expect(textbox(row(page, 2), 'Note')).toHaveValue('Door found op');
  await expect(row(page, 2).locator('img[src^="blob:"]')).toBeVisible();
  await textbox(row(page, 2), 'Corrective action').fill('Fit a self-closing lock');
  await button(row(page, 2), 'Add action').click();
  await answer(page, 3, 'Compliant');
  await answer(page, 4, 'Compliant');
  await button(page, 'Complete').click();
  await button(dialog(page), 'Complete audit').click();
  await expect(mark(page, kept(9))).toBeVisible();

  page = await killed(page, hospital);
  await mark(page, kept(9)).click();
  await expect(shown(page, 'Answered “Question 2” in Medicines storage, Ward 4')).toBeVisible();
  await expectAccessible(page);
  expect((await hospital.officer.get(`/audits/${id}`)).status).toBe('planned');

  await page.context().setOffline(false);
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
  await expect(shown(watcher, '75.0').first()).toBeVisible();
  const audit = await hospital.officer.get(`/audits/${id}`);
  expect(audit).toMatchObject({
    status: 'completed',
    score: 75,
    actions: [{ description: 'Fit a self-closing lock' }],
  });
  expect(audit.items[1]).toMatchObject({ note: 'Door found op', photoIds: [expect.any(String)] });
});

test('two auditors who disagree on one item see both values, and keep the rest', async ({
  page,
  hospital,
}) => {
  const { id, items } = await hospital.startAudit(3);
  await signIn(page, 'officer', `audits/${id}/round`);
  await expect(row(page, 1)).toBeVisible();
  await goOffline(page);
  await answer(page, 1, 'N/A');
  await answer(page, 2, 'Compliant');
  for (const item of [items[0], items[2]])
    await hospital.admin.patch(`/audit-items/${item.id}`, { version: 1, result: 'compliant' });
  await page.context().setOffline(false);

  await expect(dialog(page).getByText(/^Ada Admin changed this record on/)).toBeVisible();
  await expect(dialog(page).getByRole('group', { name: 'Answer, Mine: N/A' })).toBeVisible();
  await expect(dialog(page).getByRole('group', { name: 'Answer, Theirs: Compliant' })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(shown(page, /^Sending has paused/)).toBeVisible();
  await button(page, 'Review').click();
  await button(dialog(page), 'Keep mine').click();

  await expect(mark(page, 'Up to date')).toBeVisible();
  await expect(choice(page, 3, 'Compliant')).toBeChecked();
  expect((await hospital.officer.get(`/audits/${id}`)).items).toMatchObject([
    { result: 'na' },
    { result: 'compliant' },
    { result: 'compliant' },
  ]);
});

test('a note on an audit that was completed meanwhile is kept, with the reason', async ({
  page,
  hospital,
}) => {
  const { id, items } = await hospital.startAudit(1);
  await signIn(page, 'officer', `audits/${id}/round`);
  await button(row(page, 1), 'Note and photos').click();
  await goOffline(page);
  await textbox(page, 'Note').fill('Seal broken');
  await textbox(page, 'Note').blur();
  await expect(mark(page, kept(1))).toBeVisible();
  await hospital.admin.patch(`/audit-items/${items[0].id}`, { version: 1, result: 'compliant' });
  await hospital.admin.verb(`/audits/${id}`, 'complete');
  await page.context().setOffline(false);

  await expect(dialog(page).getByText(/The audit is completed/)).toBeVisible();
  await expect(button(dialog(page), 'Keep mine')).toBeHidden();
  await button(dialog(page), 'Keep my text').click();
  await button(page, 'Review').click();
  const card = page.getByRole('group', { name: /^Wrote a note on/ });
  await expect(card).toContainText('Seal broken');
  await expect(card).toContainText('The audit is completed');

  await button(card, /^Discard/).click();
  await button(dialog(page), 'Discard').click();
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
});

test.describe(() => {
  // Playwright cannot fail the requests of a page that a service worker controls.
  test.use({ serviceWorkers: 'block' });

  test('the second of three photos fails, waits with Retry, and then there are exactly three', async ({
    page,
    hospital,
  }) => {
    const { id } = await hospital.startAudit(1);
    await signIn(page, 'officer', `audits/${id}/round`);
    let uploads = 0;
    await page
      .context()
      .route('**/attachments', (route) => ([2, 3, 4].includes(++uploads) ? route.abort() : route.continue()));
    await button(row(page, 1), 'Note and photos').click();
    await addPhotos(page, row(page, 1), await photo(), await photo(), await photo());

    await expect(mark(page, '1 change needs you')).toBeVisible();
    await button(row(page, 1), /^Retry/).click();
    await expect(mark(page, 'Up to date')).toBeVisible();
    expect((await hospital.officer.get(`/audits/${id}`)).items[0].photoIds).toHaveLength(3);
  });
});

test('the next user of a tablet neither sees nor sends the last one’s answer', async ({ page, hospital }) => {
  const { id, items } = await hospital.startAudit(1);
  const signOut = async () => {
    await page.goto('/app/settings');
    await button(page, 'Sign out').click();
  };
  await signIn(page, 'officer', `audits/${id}/round`);
  await expect(row(page, 1)).toBeVisible();
  await goOffline(page);
  await answer(page, 1, 'N/A');
  await signOut();
  await expect(dialog(page)).toContainText('1 change');
  await button(dialog(page), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.context().setOffline(false);

  await signIn(page, 'admin', `audits/${id}/round`);
  await expect(choice(page, 1, 'N/A')).not.toBeChecked();
  await expect(mark(page, 'Up to date')).toBeVisible();
  await signOut();
  await button(dialog(page), 'Sign out').click();
  await submitSignIn(page, 'officer');
  const log = async () => (await hospital.admin.get(`/audit-logs?entityId=${items[0].id}`)).items;
  await expect.poll(log).toMatchObject([{ userId: hospital.officer.id, diff: { new: { result: 'na' } } }]);
});

test('when the sign-in has ended, Sign in appears and the queue survives', async ({ page, hospital }) => {
  const { id } = await hospital.startAudit(1);
  await signIn(page, 'officer', `audits/${id}/round`);
  await expect(row(page, 1)).toBeVisible();
  await goOffline(page);
  await answer(page, 1, 'Compliant');
  hospital.server.advance(13 * 3_600_000);
  await page.context().setOffline(false);

  await submitSignIn(page, 'officer');
  await expect.poll(async () => (await hospital.officer.get(`/audits/${id}`)).tally.compliant).toBe(1);
});

test('one tab holds the queue, and another can take it over', async ({ page, hospital }) => {
  const { id } = await hospital.startAudit(1);
  await signIn(page, 'officer', `audits/${id}/round`);
  await expect(row(page, 1)).toBeVisible();
  await goOffline(page);
  await answer(page, 1, 'N/A');

  const other = await page.context().newPage();
  await other.goto(page.url());
  await button(other, 'Use this tab').click();
  await expect(choice(other, 1, 'N/A')).toBeChecked();
  await expect(mark(other, kept(1))).toBeVisible();
  await expect(shown(page, 'Open in another tab')).toBeVisible();
});

test('a full disk is reported, and the answer does not show as given', async ({ page, hospital }) => {
  const { id } = await hospital.startAudit(1);
  await signIn(page, 'officer', `audits/${id}/round`);
  await expect(row(page, 1)).toBeVisible();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await choice(page, 1, 'Compliant').click();

  await expect(shown(page, /^This device is out of space/)).toBeVisible();
  await expect(choice(page, 1, 'Compliant')).not.toBeChecked();
  expect((await hospital.officer.get(`/audits/${id}`)).tally.pending).toBe(1);
});

test('an answer shows before a slow disk has it, and is taken back if the write fails', async ({
  page,
  hospital,
}) => {
  const { id } = await hospital.startAudit(2);
  await signIn(page, 'officer', `audits/${id}/round`);
  await expect(row(page, 1)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await goOffline(page);
  await answer(page, 1, 'N/A');
  await expect(mark(page, kept(1))).toBeVisible();
  // A transaction stays open for as long as it is given work, and aborts as on a full disk when told to.
  await page.evaluate(() => {
    IDBTransaction.prototype.commit = function () {
      const store = this.objectStore('entries');
      const goOn = () => ('isFull' in window ? this.abort() : (store.get('none').onsuccess = goOn));
      goOn();
    };
  });
  await answer(page, 2, 'Compliant');
  await expect(shown(page, '2/2')).toBeVisible();
  await expect(mark(page, kept(1))).toBeVisible();

  await page.evaluate(() => Object.assign(window, { isFull: true }));
  await expect(choice(page, 2, 'Compliant')).not.toBeChecked();
  await expect(shown(page, '1/2')).toBeVisible();
  await expect(shown(page, /^This device is out of space/)).toBeVisible();
  await expect(choice(page, 1, 'N/A')).toBeChecked();
});

test('after a kill, 40 answers of 60 are there and are sent', async ({ page, hospital }) => {
  const { id } = await hospital.startAudit(60);
  await signIn(page, 'officer', `audits/${id}/round`);
  await expect(row(page, 1)).toBeVisible();
  await goOffline(page);
  for (let number = 1; number <= 40; number++) {
    await row(page, number).evaluate((element) => element.scrollIntoView());
    await answer(page, number, 'Compliant');
  }
  await expect(mark(page, kept(40))).toBeVisible();

  page = await killed(page, hospital);
  await expect(shown(page, '20 items pending')).toBeVisible();
  await page.context().setOffline(false);
  await expect(mark(page, 'Up to date')).toBeVisible();
  expect((await hospital.officer.get(`/audits/${id}`)).tally).toMatchObject({ compliant: 40, pending: 20 });
});

test('the second of three writes is refused, keeps its text, and is corrected with Edit', async ({
  page,
  hospital,
}) => {
  const names = async () =>
    (await hospital.admin.get('/departments')).items.map(({ name }: { name: string }) => name);
  await signIn(page, 'admin', 'departments');
  await expect(shown(page, 'Ward 4')).toBeVisible();
  await goOffline(page);
  for (const name of ['Theatre', 'Maternity', 'Radiology']) {
    await button(page, 'Add department').click();
    await textbox(dialog(page), 'Name').fill(name);
    await button(dialog(page), 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  const theirs = await hospital.admin.post('/departments', { name: 'Maternity' });
  await page.context().setOffline(false);

  await button(page, 'Review').click();
  await expect.poll(names).toEqual(['Maternity', 'Pharmacy', 'Radiology', 'Theatre', 'Ward 4']);
  const card = page.getByRole('group', { name: /Maternity/ });
  await expect(card).toContainText('This is already in use.');
  await button(card, /^Edit/).click();
  await page
    .getByRole('button', { name: /Maternity/ })
    .filter({ hasText: 'Not sent' })
    .click();
  await textbox(dialog(page), 'Name').fill('Maternity B');
  await button(dialog(page), 'Save').click();

  await expect(mark(page, 'Up to date')).toBeVisible();
  expect(await names()).toContain('Maternity B');
  expect((await hospital.admin.get(`/departments/${theirs.id}`)).version).toBe(1);
});

test('over plain HTTP, where there are no locks, the newest tab takes over', async ({ page }) => {
  await page.context().addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'locks'));
  await signIn(page, 'officer', 'pending-changes');
  const other = await page.context().newPage();
  await other.goto(page.url());
  await expect(shown(other, 'Everything has been sent')).toBeVisible();

  await button(page, 'Use this tab').click();
  await expect(shown(other, 'Open in another tab')).toBeVisible();
});
