import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['{core,scripts}/test/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          globalSetup: 'server/test/support/globalSetup.ts',
          ...timeouts,
        },
      },
      {
        resolve: { alias: { '~': fileURLToPath(new URL('app/src', import.meta.url)) } },
        test: {
          name: 'e2e',
          include: ['e2e/**/*.test.ts'],
          globalSetup: 'e2e/support/globalSetup.ts',
          expect: { poll: { timeout: 15_000 } },
          ...timeouts,
        },
      },
    ],
  },
});
