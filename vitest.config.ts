import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

const TIMEOUTS = { testTimeout: 60_000, hookTimeout: 180_000 };
const MODULE_MOCKING_TESTS = ['test/integration/sync-evolution.test.ts'];

export default defineConfig({
  test: {
    globalSetup: ['server/src/testing/global-setup.ts'],
    // Workers often wait for PostgreSQL or a retry, so an extra one keeps a small machine busy.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    projects: [
      {
        test: {
          ...TIMEOUTS,
          name: 'server',
          include: ['server/**/*.test.ts', 'test/integration/**/*.test.ts'],
          exclude: [...defaultExclude, ...MODULE_MOCKING_TESTS],
          // Loading the server takes seconds, so these files share a worker's modules and must undo their stubs.
          isolate: false,
        },
      },
      {
        test: {
          ...TIMEOUTS,
          name: 'isolated',
          include: ['{core,mobile,dev,scripts}/**/*.test.ts', ...MODULE_MOCKING_TESTS],
        },
      },
    ],
  },
});
