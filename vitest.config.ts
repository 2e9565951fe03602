import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,mobile,dev,scripts}/**/*.test.ts', 'test/integration/**/*.test.ts'],
    globalSetup: ['server/src/testing/global-setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
