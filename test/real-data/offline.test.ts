import { createTestServer } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { getMapFixture } from '../support/map-fixture';
import { startDownloadMeter } from '../support/region-download';

const WITH_TERRAIN = ['base', 'hillshade', 'contours'];
let server, meter;

beforeAll(async () => {
  server = await createTestServer(getMapFixture());
  meter = await startDownloadMeter(server);
});
afterAll(() => server.close());

test.each([
  ['ACT', ['base'], 9],
  ['ACT', WITH_TERRAIN, 15],
  ['Namadgi National Park', WITH_TERRAIN, 14],
  ['Birdsville', ['base'], 8],
  ['Victoria', ['base'], 20],
])(
  '%s with tilesets %j downloads in at most %i MB, within 25 percent of its estimate',
  async (name, tilesetIds, maxMegabytes) => {
    const scope = { tilesetIds, cells: await meter.findCells(name) };
    const estimatedBytes = await meter.estimateBytes(scope);
    const { installedBytes, transferredBytes } = await meter.downloadRegion(scope);
    expect(Math.abs(estimatedBytes / installedBytes - 1)).toBeLessThanOrEqual(0.25);
    expect(transferredBytes).toBeLessThanOrEqual(maxMegabytes * 1e6);
  },
  600_000,
);
