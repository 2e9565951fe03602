import { createPlaywrightConfig } from './test/support/playwright-config';

export default createPlaywrightConfig({
  mapData: 'seed',
  testDir: 'test/e2e',
  reporter: [['list'], ['json', { outputFile: 'test-results/e2e.json' }]],
});
