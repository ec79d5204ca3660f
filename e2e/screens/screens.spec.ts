import { makeDemo } from '../../server/src/cli/demo/demo';
import { hashPassword } from '../../server/src/people/secrets';
import { Client, startEmptyServer, type TestServer } from '../../server/test/support';
import { accessFaults, expect, PASSWORD, PHONE, TABLET, test as base } from '../support';
import { follow, overflowsOn, wordsOn } from './inspect';
import { linksFor, localeAreas } from './links';

const IDENTITY = 'admin@example.org';
const RAW_TEXT = new RegExp(
  String.raw`\b(${localeAreas().join('|')})(\.[a-zA-Z][\w-]*)+|\{\{\w+\}\}|\bundefined\b|\bNaN\b|\d{4}-\d\d-\d\dT|[\da-f]{8}-[\da-f]{4}-`,
  'g',
);
const FALLBACKS = /Access denied|Acceso denegado|Not found|No encontrado|Could not load|No se pudo cargar/;

const test = base.extend<object, { demo: TestServer }>({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      // Late in a month, when the demo has audits and actions in every state.
      const server = await startEmptyServer({ now: '2026-03-18T15:00:00Z' });
      await makeDemo(server.services, 96);
      const passwordHash = await hashPassword(PASSWORD);
      await server.services.db.updateTable('accounts').set({ passwordHash }).execute();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ demo }, use) => use(demo.url),
});

for (const locale of ['en-GB', 'es-ES']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('every screen is worded, accessible and within the window', async ({ page, demo }) => {
      test.slow();
      const admin = new Client(demo);
      admin.accessToken = (
        await admin.post('/auth/session', { identity: IDENTITY, password: PASSWORD })
      ).accessToken;
      const faults: string[] = [];

      async function inspect(name: string) {
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        const found = [
          ...(await page.getByRole('heading', { name: FALLBACKS }).allInnerTexts()),
          ...((await wordsOn(page)).match(RAW_TEXT) ?? []),
          ...(await accessFaults(page)),
          ...(await overflowsOn(page)),
        ];
        faults.push(...found.map((fault) => `${name} at ${page.viewportSize()?.width}: ${fault}`));
      }

      await page.setViewportSize(PHONE);
      await page.goto('/app/');
      await inspect('sign-in');
      await page.getByRole('textbox').first().fill(IDENTITY);
      await page.locator('[type=password]').fill(PASSWORD);
      await page.keyboard.press('Enter');
      await expect(page.getByRole('tablist')).toBeVisible();

      const links = await linksFor(admin);
      for (const link of links) {
        await follow(page, link);
        await inspect(link);
      }
      // A wide window sets lists beside their details, and names the tabs.
      await page.setViewportSize(TABLET);
      for (const link of links.filter((one) => /^[a-z]+(\?|$)|round$/.test(one))) {
        await follow(page, link);
        await inspect(link);
      }
      expect(faults).toEqual([]);
    });
  });
}
