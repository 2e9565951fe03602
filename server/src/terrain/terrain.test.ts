import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pointToTile } from '@mapbox/tilebelt';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { writeTestArchive } from '../products/testing/test-product';
import { importFixtureMap } from '../testing/fixture-map';
import { createTestServer } from '../testing/test-server';
import { fetchTileFeatures, getTileUrl } from '../testing/vector-tiles';
import { readElevations } from './elevation';
import { encodeHgt, VOID_HEIGHT } from './height-grid';

/** A plane that rises to the south, so every contour runs east to west across the join at 149°E. */
const getPlaneHeightM = (lat) => (-35 - lat) * 7200;

function createHgt(size) {
  const heights = new Int16Array(size * size);
  for (let row = 0; row < size; row++)
    heights.fill(Math.round(getPlaneHeightM(-35 - row / (size - 1))), row * size, (row + 1) * size);
  const centerIndex = (heights.length - 1) / 2;
  return encodeHgt({ size, heights: heights.fill(VOID_HEIGHT, centerIndex - 3, centerIndex + 3) });
}

let server;
let map;
let elevationDirectory;

beforeAll(async () => {
  server = await createTestServer();
  elevationDirectory = path.join(server.environment.DATA_DIR, 'srtm');
  await mkdir(elevationDirectory);
  await writeFile(
    path.join(elevationDirectory, 'S36E148.SRTMGL3.hgt.zip'),
    zipSync({ 'S36E148.hgt': createHgt(1201) }, { level: 1 }),
  );
  await writeFile(path.join(elevationDirectory, 's36e149.hgt'), createHgt(3601));
  map = await importFixtureMap(server.context, [], { elevationDirectory });
});
afterAll(() => server.close());

it('reads heights from 3 and 1 arc-second tiles, through a void, and none outside them', async () => {
  expect(map.metadata.terrainBbox).toEqual([148, -36, 150, -35]);
  const positions = [148, 148.5, 149, 149.5, 150, 150.1].map((lon) => [lon, -35.5]);
  expect(await readElevations(map, positions)).toEqual([3600, 3600, 3600, 3600, 3600, null]);
});

it.each([
  [9, 100, 149],
  [11, 50, 149],
  [12, 20, 149],
  [12, 20, 148],
])(
  'draws zoom %i contours every %i m at their true position, unbroken at %i°E',
  async (zoom, intervalM, lon) => {
    const features = await fetchTileFeatures(server, getTileUrl('contours', [lon, -35.6], zoom), 'contours');
    expect(features[1].properties.elevationM - features[0].properties.elevationM).toBe(intervalM);
    for (const feature of features) {
      const { geometry, properties } = feature.toGeoJSON(...pointToTile(lon, -35.6, zoom));
      expect(properties.isIndex).toBe(properties.elevationM % (5 * intervalM) === 0);
      expect(geometry.type).toBe('LineString');
      for (const [, lat] of geometry.coordinates)
        expect(Math.abs(getPlaneHeightM(lat) - properties.elevationM)).toBeLessThan(2);
    }
  },
);

it('shades a uniform slope uniformly, up to the tile edges and across 149°E', async () => {
  const { rawPayload } = await server.sendRequest('GET', getTileUrl('hillshade', [149, -35.6], 10));
  const { min, max } = (await sharp(rawPayload).stats()).channels[3];
  expect(min).toBeGreaterThan(0);
  expect(max).toBe(min);
});

it('tints low and high ground differently, and nothing outside the data', async () => {
  const fetchTint = (lat) => server.sendRequest('GET', getTileUrl('tint', [149, lat], 10));
  const readBlue = async (lat) => (await sharp((await fetchTint(lat)).rawPayload).stats()).channels[2].mean;
  expect(await readBlue(-35.6)).toBeGreaterThan((await readBlue(-35.2)) + 10);
  expect((await fetchTint(-30)).statusCode).toBe(204);
});

it('rejects a tile of the wrong size with the file name in the message', async () => {
  await writeFile(path.join(elevationDirectory, 'S35E148.hgt'), new Uint8Array(1000));
  await expect(importFixtureMap(server.context, [], { elevationDirectory })).rejects.toThrow(
    /S35E148.hgt as an SRTM tile: 1000 bytes/,
  );
});

it('inherits elevation and imagery through reimports, with equal fingerprints, until each is dropped', async () => {
  const body = { tilesetIds: ['contours', 'imagery'], cells: [309 * 512 + 467, 303 * 512 + 452] };
  const fetchChunks = async () =>
    (await server.sendRequest('POST', '/offline/manifest', { body })).json().chunks;
  const imageryPath = await writeTestArchive(server.context);
  const { metadata } = await importFixtureMap(server.context, [], { imageryPath });
  const initialChunks = await fetchChunks();
  expect(new Set(initialChunks.map(({ id }) => id.split('/')[0]))).toEqual(new Set(body.tilesetIds));

  // This import deletes the version that read the SRTM tiles.
  const inheritingMap = await importFixtureMap(server.context, []);
  expect(await readElevations(inheritingMap, [[148.5, -35.5]])).toEqual([3600]);
  expect(await fetchChunks()).toEqual(initialChunks);

  const reducedMap = await importFixtureMap(server.context, [], { droppedInputs: ['elevation'] });
  expect(reducedMap.metadata).toMatchObject({ terrainBbox: null, imagery: metadata.imagery });
  await expect(
    importFixtureMap(server.context, [], { imageryPath, droppedInputs: ['imagery'] }),
  ).rejects.toThrow('--imagery and --drop imagery');
});
