import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/real-data/**/*.test.ts'],
    globalSetup: ['test/real-data/global-setup.ts'],
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
