import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { PASSWORD } from '../../server/test/support';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

type Who = 'admin' | 'officer' | 'manager' | 'staff' | 'engineer' | (string & {});

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const textbox = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });

/** The topmost dialog. */
export const dialog = (page: Page) => page.getByRole('dialog').last();

/** Text on the screen that is showing. Those under it, and other tabs, stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

/** Fills in the sign-in form that is already showing. */
export async function submitSignIn(page: Page, who: Who, password = PASSWORD) {
  await textbox(page, 'Email or username').fill(`${who}@example.org`);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

/** Signs in as `who@example.org`, and lands on `path`, such as `audits/ID`. */
export async function signIn(page: Page, who: Who, path = '') {
  await page.goto(`/app/${path}`);
  await submitSignIn(page, who);
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
}

export const openTab = (page: Page, name: string) =>
  page
    .getByRole('tablist')
    .last()
    .getByRole('tab', { name: new RegExp(`^${name}`) })
    .click();

/** A picker field or chip, which is named by its label and then its value. */
export const picker = (within: Page | Locator, label: string) =>
  within.getByRole('button', { name: new RegExp(`^${label}(:|$)`) });

export async function choose(page: Page, label: string, option: string | RegExp) {
  await picker(page, label).last().click();
  await dialog(page).getByRole('radio', { name: option }).click();
}

/** `day` is `YYYY-MM-DD`. */
export async function chooseDay(page: Page, label: string, day: string) {
  await picker(page, label).last().click();
  await dialog(page).getByRole('textbox').fill(day);
  await button(dialog(page), 'Done').click();
}

export async function addPhotos(page: Page, within: Page | Locator, ...jpegs: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(within, 'Add photo').click();
  await (
    await chooser
  ).setFiles(jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** What axe finds against WCAG 2.1 AA, whatever its impact. */
export async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // The app has no frames, so axe needs no second page to join their results.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
}

export const expectAccessible = async (page: Page) => expect(await accessFaults(page)).toEqual([]);
