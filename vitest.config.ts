import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

/** A busy machine can stall a test for seconds, so only a real failure may reach these limits. */
const timeouts = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 30_000 } },
};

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
          ...timeouts,
        },
      },
    ],
  },
});
