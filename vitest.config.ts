import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'app', include: ['app/{src,plugins}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/{src,test}/**/*.test.ts'],
          globalSetup: 'server/test/support/bundle.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'sync',
          include: ['e2e/sync/**/*.test.ts'],
          globalSetup: 'server/test/support/bundle.ts',
        },
      },
    ],
  },
});
