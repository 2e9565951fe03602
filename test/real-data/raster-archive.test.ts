import { openRasterArchive } from '@saltbush/server/raster/archive';
import { renderPreview } from '@saltbush/server/raster/preview';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { getRealDataPath } from '../support/map-fixture';

test('reads all 220 tiles of an archive written by another tool, and renders its preview', async () => {
  const archive = await openRasterArchive(getRealDataPath('raster/nsw-central-coast-terrarium.pmtiles'));
  expect(archive.header).toMatchObject({
    minZoom: 6,
    maxZoom: 12,
    tileSizePx: 256,
    contentType: 'image/png',
  });
  let tileCount = 0;
  for await (const { z, x, y, sizeBytes } of archive.listTiles()) {
    expect(await archive.readTile(z, x, y)).toHaveLength(sizeBytes);
    tileCount++;
  }
  expect(tileCount).toBe(220);
  expect((await sharp(await renderPreview(archive)).stats()).entropy).toBeGreaterThan(4);
});
