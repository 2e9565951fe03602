import { createPlaywrightConfig } from '../support/playwright-config';

export default createPlaywrightConfig({
  mapData: 'seed',
  timeout: 600_000,
  projects: [
    { name: 'screens', teardown: 'coverage', use: { skipsDrawCalls: true } },
    { name: 'coverage', testMatch: 'coverage.teardown.ts' },
  ],
});
