import { createPlaywrightConfig } from './test/support/playwright-config';

export default createPlaywrightConfig({
  mapData: 'seed',
  // The layout is the same, and the software renderer has a quarter of the pixels to draw.
  deviceScaleFactor: 0.5,
  // Software WebGL draw calls take a third of the time. Maps are still laid out, placed and queried without them.
  browserArguments: ['--disable-gl-drawing-for-tests'],
  testDir: 'test/e2e',
  reporter: [['list'], ['json', { outputFile: 'test-results/e2e.json' }]],
});
