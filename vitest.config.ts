import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,mobile,dev,scripts}/**/*.test.ts', 'test/integration/**/*.test.ts'],
    globalSetup: ['server/src/testing/global-setup.ts'],
    // The default leaves one core idle, which halves the speed on two.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
