import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../api/limits';
import { computeBbox, containsPoint, createBboxAround } from '../geo/bbox';
import { offsetPoint, toLatLon, toPosition } from '../geo/distance';
import { projectToWorld, unprojectFromWorld } from '../geo/mercator';
import { createComplementPolygons } from './cell-geometry';
import { getTileCorner, listCellsInBbox, listCorridorCells, toCellId } from './cells';
import { CorruptChunkError, decodeChunk, encodeChunk } from './chunk-format';
import { listChunkIds } from './chunk-ids';
import { getBoxTitle } from './region';
import { findPendingRegion, measureCorridorPercentage } from './route-coverage';
import { splitRegion } from './split-region';
import { listInstalledCells, selectTileSource } from './tile-source';

const HAWKER = { lat: -31.8886, lon: 138.4206 };
const computeSha256 = async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const pointArbitrary = fc.record({ lat: createNumber(-43, -11), lon: createNumber(113, 153) });

test('a corridor contains every point within 25 km of its line', () => {
  const property = fc.property(
    pointArbitrary,
    pointArbitrary,
    fc.nat(1000),
    fc.nat(359),
    (start, end, permille, bearingDeg) => {
      const [from, to] = [start, end].map(projectToWorld);
      const onLine = unprojectFromWorld({
        x: from.x + ((to.x - from.x) * permille) / 1000,
        y: from.y + ((to.y - from.y) * permille) / 1000,
      });
      const [cell] = listCellsInBbox(createBboxAround(offsetPoint(onLine, 25_000, bearingDeg), 0));
      return listCorridorCells([[start, end].map(toPosition)]).includes(cell);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('the mask covers each cell outside the download exactly once', () => {
  const cellArbitrary = fc.tuple(fc.nat(4), fc.nat(4)).map(([x, y]) => toCellId(450 + x, 300 + y));
  const property = fc.property(fc.array(cellArbitrary), cellArbitrary, (cells, probe) => {
    const point = toLatLon(getTileCorner({ z: 9, x: (probe % 512) + 0.5, y: Math.floor(probe / 512) + 0.5 }));
    const covering = createComplementPolygons(new Set(cells)).coordinates.filter(([ring]) =>
      containsPoint(computeBbox(ring), point),
    );
    return covering.length === (cells.includes(probe) ? 0 : 1);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['inside', 'responsive', 'local'],
  ['across', 'responsive', 'remote'],
  ['across', 'slow', 'local'],
  ['across', 'offline', 'local'],
  ['without', 'slow', 'remote'],
  ['without', 'offline', 'local'],
])('a viewport %s a download with a %s connection uses %s tiles', (position, connection, expected) => {
  const cells = new Set(position === 'without' ? [] : listCellsInBbox(createBboxAround(HAWKER, 20_000)));
  const viewport = createBboxAround(HAWKER, position === 'inside' ? 10_000 : 300_000);
  const { isLocal } = selectTileSource({
    viewport,
    productCells: cells,
    touringCells: cells,
    isOnline: connection !== 'offline',
    isResponsive: connection === 'responsive',
    isRasterServed: true,
  });
  expect(isLocal ? 'local' : 'remote').toBe(expected);
});

test.each([
  [HAWKER, 300_000, { isLocal: false, isFallback: false }],
  [HAWKER, 1_000, { isLocal: true, isFallback: false }],
  [{ lat: -25, lon: 131 }, 1_000, { isLocal: false, isFallback: true }],
])('with isRasterServed false, a viewport at %o of radius %i m selects %o', (center, radiusM, expected) => {
  const cells = new Set(listCellsInBbox(createBboxAround(HAWKER, 20_000)));
  const connection = { isOnline: true, isResponsive: true, isRasterServed: false };
  const viewport = createBboxAround(center, radiusM);
  expect(selectTileSource({ ...connection, viewport, productCells: cells, touringCells: cells })).toEqual(
    expected,
  );
});

test.each([
  [20_000, /^Around Hawker$/],
  [650_000, /^6\d\d km S of Hawker$/],
])('names a box %i m south of its nearest town %s', (distanceM, expected) => {
  const town = { kind: 'town', name: 'Hawker', bbox: createBboxAround(HAWKER, 50_000) };
  const cells = listCellsInBbox(createBboxAround(offsetPoint(HAWKER, distanceM, 180), 30_000));
  expect(getBoxTitle(cells, town)).toMatch(expected);
});

test('a cell counts as installed only with its low-zoom chunks and every required tileset', () => {
  const chunkIds = listChunkIds(['base'], [1000]);
  expect([...listInstalledCells(chunkIds, ['base'])]).toEqual([1000]);
  expect(listInstalledCells(chunkIds.slice(1), ['base']).size).toBe(0);
  expect(listInstalledCells(chunkIds, ['base', 'imagery']).size).toBe(0);
});

test('corridor coverage is 100% only after its download has completed', () => {
  const cells = [1, 2, 3];
  const measurePercentage = (installedCells, downloadedAt) =>
    measureCorridorPercentage(cells, new Set(installedCells), [{ cells, downloadedAt }]);
  expect(measurePercentage([1, 2], null)).toBe(66);
  expect(measurePercentage(cells, null)).toBe(99);
  expect(measurePercentage(cells, '2027-01-07T00:00:00Z')).toBe(100);
});

test('splits a corridor of 4 GB into consecutive regions below the limit', () => {
  const cells = Array.from({ length: 400 }, (_, index) => 150_000 + index);
  const manifest = listChunkIds(['base'], cells).map((id) => ({
    id,
    sizeBytes: id.includes('/9/') ? 1e7 : 1e5,
  }));
  const parts = splitRegion({ name: 'Big lap', tilesetIds: ['base'], cells }, manifest);
  expect(parts.map(({ name }) => name)).toEqual(['Big lap (1 of 3)', 'Big lap (2 of 3)', 'Big lap (3 of 3)']);
  expect(parts.flatMap((part) => part.cells)).toEqual(cells);
  expect(Math.max(...parts.map(({ sizeBytes }) => sizeBytes))).toBeLessThan(LIMITS.regionBytes);
});

test.each(['tiles/../../saltbush.db', '/etc/hosts', 'update-journal'])(
  'rejects a chunk with the path %s',
  async (path) => {
    const encoded = await encodeChunk(
      { id: 'base/0/0/0', files: [{ path, bytes: Uint8Array.of(1) }] },
      computeSha256,
    );
    await expect(decodeChunk(encoded, computeSha256)).rejects.toThrow(CorruptChunkError);
  },
);

test('decodes rows that span many pages in their original order', async () => {
  const pois = Array.from({ length: 20_000 }, (_value, index) => ({
    id: `n${index}`,
    name: `Uluṟu ⛺ ${index}`,
  }));
  const chunk = {
    id: 'base/0/0/0',
    fingerprint: 'v1',
    rows: { pois, tracks: [] },
    files: [{ path: 'tiles/base/0/0/0', bytes: Uint8Array.of(1) }],
  };
  expect(await decodeChunk(await encodeChunk(chunk, computeSha256), computeSha256)).toEqual(chunk);
});

test('reports an unfinished region only when it would complete an incomplete corridor', () => {
  const region = { cells: [2, 3], downloadedAt: null };
  const findRegion = (missingCells, percentage) =>
    findPendingRegion({ cells: [1, 2], missingCells, percentage }, [region]);
  expect(findRegion([2], 50)).toBe(region);
  expect(findRegion([], 99)).toBe(region);
  expect(findRegion([1, 2], 0)).toBeUndefined();
  expect(findRegion([], 100)).toBeUndefined();
});
