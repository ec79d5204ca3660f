import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startHospital, type Hospital } from '../../server/test/support';

interface Fixtures {
  /** Set with `test.use`, for a time zone or a fixed clock. */
  hospitalOptions: Parameters<typeof startHospital>[0];
  /** A fresh real server with an organisation and a user of each role. Pages open on it. */
  hospital: Hospital;
  /** Another browser, with storage of its own. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught errors and crashed screens on any page. The test fails unless this ends empty. */
  pageErrors: string[];
}

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (failure) => errors.push(failure.error().stack ?? failure.error().message));
  context.on('console', (message) => {
    // React reports here what an error boundary catches.
    if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) errors.push(message.text());
  });
}

export const test = base.extend<Fixtures>({
  hospitalOptions: [{}, { option: true }],

  hospital: async ({ hospitalOptions }, use) => {
    const hospital = await startHospital(hospitalOptions);
    await use(hospital);
    await hospital.stop();
  },

  baseURL: ({ hospital }, use) => use(hospital.url),

  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  newDevice: async ({ browser, baseURL, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      collectErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
