import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,mobile,dev,scripts}/**/*.test.ts', 'test/integration/**/*.test.ts'],
    globalSetup: ['server/src/testing/global-setup.ts'],
    // Workers often wait for PostgreSQL or a retry, so an extra one keeps a small machine busy.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
