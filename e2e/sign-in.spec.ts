import { startEmptyServer } from '../server/test/support';
import {
  button,
  expect,
  expectAccessible,
  openTab,
  PASSWORD,
  picker,
  submitSignIn,
  test,
  textbox,
} from './support';

test('check 1: the first user sets up the organisation and is its administrator', async ({ page }) => {
  const server = await startEmptyServer();
  try {
    await page.goto(`${server.url}/app/?code=${server.setupCode}`);
    await expect(textbox(page, 'One-time code')).toHaveValue(server.setupCode);
    await textbox(page, 'Your name').fill('Ada Okafor');
    await textbox(page, 'Email or username').fill('ada@example.org');
    await page.getByLabel('New password').fill(PASSWORD);
    await expectAccessible(page);
    await button(page, 'Sign in').click();

    await textbox(page, 'Organisation name').fill('Riverside Hospital');
    await picker(page, 'Time zone').click();
    await page.getByRole('searchbox').fill('new york');
    await page.getByRole('radio', { name: /New York/ }).click();
    await button(page, 'Create organisation').click();

    for (const label of [
      'Open audits',
      'Overdue actions',
      'Open complaints',
      'Overdue training',
      'Overdue work orders',
    ]) {
      await expect(button(page, `${label}: 0`)).toBeVisible();
    }
    await expect(page.getByText('Nothing yet')).toBeVisible();
    expect(page.url()).not.toContain(server.setupCode);

    await openTab(page, 'More');
    await button(page, /^Users & Roles/).click();
    await expect(button(page, /Ada Okafor/)).toContainText('Administrator');
    await expect(page.getByRole('tab', { name: /^Active/ })).toHaveText('Active1');
  } finally {
    await server.stop();
  }
});

test('a failed sign-in says why, keeps what was typed and offers Retry', async ({ page }) => {
  await page.goto('/app/settings');
  await submitSignIn(page, 'officer', 'not her password');
  await expect(page.getByRole('alert')).toHaveText('The identity, password or code is wrong.');

  await page.context().setOffline(true);
  await submitSignIn(page, 'officer');
  await expect(page.getByRole('alert')).toContainText('the server cannot be reached');
  await expectAccessible(page);

  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('an expired access token is renewed, and an ended sign-in returns to Sign-in', async ({
  page,
  hospital,
}) => {
  const HOUR = 3_600_000;
  await page.goto('/app/more');
  await submitSignIn(page, 'admin');
  await expect(page.getByRole('heading', { name: 'Ada Admin' })).toBeVisible();

  hospital.server.advance(HOUR);
  await hospital.invite('noor', 'Noor Haddad', 'staff');
  await button(page, /^Users & Roles/).click();
  await expect(button(page, /Noor Haddad/)).toContainText('noor@example.org');

  // Closed first, or a request of its own could meet the end of the sign-in before the next start does.
  await page.goto('about:blank');
  hospital.server.advance(13 * HOUR);
  await page.goto('/app/more');
  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
});
