import { getCellsCenter, listCorridorCells } from '@saltbush/core/offline/cells';
import { MAPBOX_TILESET_ID } from '@saltbush/core/offline/mapbox-packs';
import { describe, expect, test } from 'vitest';
import { listConditions } from '../../mobile/lib/conditions/reports';
import { refreshConditions } from '../../mobile/lib/conditions/repository';
import { readBackboneStatus } from '../../mobile/lib/offline/backbone';
import {
  cancelDownload,
  deleteRegion,
  downloadBackbone,
  queueRegion,
  removeBackbone,
} from '../../mobile/lib/offline/region-actions';
import { saveEntitlements, saveProducts } from '../../mobile/lib/products/repository';
import { replacePoiCommunity } from '../../mobile/lib/reviews/repository';
import { CELLS, startDownloadDevice } from '../support/download-device';

const BACKBONE_CHUNK_IDS = ['backbone/6/52/36', 'backbone/6/58/38'];

test('fetches shared chunks once, and keeps them when one of two overlapping regions is deleted', async () => {
  const device = startDownloadDevice();
  const firstId = await device.addRegion({ cells: CELLS.slice(0, 2) });
  const secondId = await device.addRegion({ cells: CELLS.slice(1) });
  expect(device.source.requestedChunkIds).toHaveLength(5);
  await deleteRegion(device.runtime, firstId);
  expect(await device.listCells()).toEqual(CELLS.slice(1));
  await device.expectConsistentChunks();
  await deleteRegion(device.runtime, secondId);
  expect(device.storage.files.size).toBe(0);
  expect(await device.runtime.database.selectRows('SELECT * FROM offlineTracks')).toEqual([]);
});

test('deletes the downloaded reviews of the cells that no remaining region covers', async () => {
  const device = startDownloadDevice();
  const { database } = device.runtime;
  const firstId = await device.addRegion({ cells: CELLS.slice(0, 2) });
  await device.addRegion({ cells: CELLS.slice(1) });
  const communities = CELLS.map((cell, index) => ({ poiId: `n${index}`, ...getCellsCenter([cell]) }));
  await replacePoiCommunity(database, [], communities);
  await deleteRegion(device.runtime, firstId);
  expect(await database.selectRows('SELECT poiId FROM poiCommunity ORDER BY poiId')).toEqual([
    { poiId: 'n1' },
    { poiId: 'n2' },
  ]);
});

test('marks a region outdated, then transfers only the changed chunk and retains the unlisted one', async () => {
  const device = startDownloadDevice();
  const id = await device.addRegion();
  await device.publishMap((chunkId) => ({ 'base/9/450/303': 'v2', 'base/9/451/303': '' })[chunkId] ?? 'v1');
  expect((await device.getRegion()).state).toBe('outdated');
  await queueRegion(device.runtime, id);
  await device.runTimers();
  expect(device.source.requestedChunkIds.slice(5)).toEqual(['base/9/450/303']);
  expect([...device.storage.files.keys()].filter((path) => path.includes('/451/'))).toHaveLength(3);
  expect(await device.getRegion()).toMatchObject({ state: 'ready', retainedTilesetIds: ['base'] });
  await device.expectConsistentChunks();
});

test('an update retains the terrain and imagery that the server dropped, until the server has them again', async () => {
  const device = startDownloadDevice();
  const id = await device.addRegion({ tilesetIds: ['base', 'contours', 'imagery'] });
  const listSideFiles = () => [...device.storage.files].filter(([path]) => !path.startsWith('tiles/base'));
  const initialFiles = listSideFiles();
  await device.publishMap((chunkId) => (chunkId.startsWith('base/') ? 'v2' : ''));
  await queueRegion(device.runtime, id);
  await device.runTimers();
  expect(listSideFiles()).toEqual(initialFiles);
  expect(await device.getRegion()).toMatchObject({
    state: 'ready',
    retainedTilesetIds: ['contours', 'imagery'],
  });
  await device.publishMap();
  expect(await device.getRegion()).toMatchObject({ state: 'outdated', retainedTilesetIds: [] });
});

test('retains every zoom of an area whose track count is 0 after a reimport', async () => {
  const device = startDownloadDevice();
  await device.addRegion();
  device.source.getTrackCount = () => 0;
  await device.publishMap();
  await device.addRegion();
  expect(await device.getRegion()).toMatchObject({ state: 'ready', retainedTilesetIds: ['base'] });
  expect(device.source.requestedChunkIds).toHaveLength(5);
});

test.each([
  ['tracks', 'base', { getTrackCount: (id) => Number(!id.includes('/450/')) }],
  ['terrain', 'contours', { getFingerprint: (id) => (id === 'contours/9/450/303' ? '' : 'v2') }],
])(
  'an update retains the low zooms of another region whose %s the server dropped',
  async (_content, tilesetId, overrides) => {
    const device = startDownloadDevice();
    const tilesetIds = ['base', 'contours'];
    const droppedId = await device.addRegion({ name: 'Dropped', tilesetIds, cells: CELLS.slice(0, 1) });
    const id = await device.addRegion({ tilesetIds, cells: CELLS.slice(1) });
    Object.assign(device.source, overrides, { requestedChunkIds: [] });
    await device.publishMap(overrides.getFingerprint);
    await queueRegion(device.runtime, id);
    await device.runTimers();
    expect(device.source.requestedChunkIds.filter((chunkId) => chunkId.startsWith(tilesetId))).toEqual([
      `${tilesetId}/9/451/303`,
      `${tilesetId}/9/452/303`,
    ]);
    await device.publishMap(overrides.getFingerprint);
    expect(await device.getRegion(1)).toMatchObject({ state: 'ready', retainedTilesetIds: [tilesetId] });

    await deleteRegion(device.runtime, droppedId);
    await device.publishMap(overrides.getFingerprint);
    expect(await device.getRegion()).toMatchObject({ state: 'outdated', retainedTilesetIds: [] });
  },
);

test('an update marks ready the overlapping regions whose chunks it replaced', async () => {
  const device = startDownloadDevice();
  const id = await device.addRegion({ cells: CELLS.slice(0, 2) });
  await device.addRegion({ name: 'Inside', cells: CELLS.slice(0, 1) });
  await device.addRegion({ name: 'Across', cells: CELLS.slice(1) });
  await device.publishMap();
  await queueRegion(device.runtime, id);
  await device.runTimers();
  const regions = await Promise.all([0, 1, 2].map((index) => device.getRegion(index)));
  expect(regions.map(({ state }) => state)).toEqual(['ready', 'ready', 'outdated']);
});

test('downloading an area again adds its new layers to the existing region', async () => {
  const device = startDownloadDevice();
  const id = await device.addRegion();
  const tilesetIds = ['base', 'hillshade'];
  expect(await device.addRegion({ name: 'Selected area', tilesetIds, cells: CELLS.toReversed() })).toBe(id);
  expect(await device.addRegion({ cells: CELLS.slice(1) })).toBe(id);
  expect(await device.getRegion()).toMatchObject({ name: 'Flinders', state: 'ready', tilesetIds });
  expect(await device.listCells(tilesetIds)).toEqual(CELLS);
});

test('discards a cancelled first download, and keeps the map of a cancelled update', async () => {
  const device = startDownloadDevice();
  const updatedId = await device.addRegion({ cells: CELLS.slice(0, 1) });
  await device.publishMap();
  device.source.interceptRequest = async (path) => path.includes('/9/') && new Promise(() => undefined);
  await queueRegion(device.runtime, updatedId);
  await device.addRegion();
  for (const index of [0, 1]) {
    expect((await device.getRegion(index)).state).toBe('downloading');
    await cancelDownload(device.runtime, await device.getRegion(index));
    await device.runTimers();
  }
  expect([(await device.getRegion(0)).state, await device.getRegion(1)]).toEqual(['outdated', undefined]);
  expect(await device.listCells()).toEqual(CELLS.slice(0, 1));
});

test('cancelling a download does not wait for a stalled refresh of conditions', async () => {
  const device = startDownloadDevice();
  device.source.interceptRequest = async (path) =>
    path === '/conditions/changes' && new Promise(() => undefined);
  refreshConditions(device.runtime).catch(() => undefined);
  await device.addRegion();
  expect(device.storage.files.size).toBeGreaterThan(0);
  void cancelDownload(device.runtime, await device.getRegion());
  await device.runTimers();
  expect(device.storage.files.size).toBe(0);
});

test.each(Array.from({ length: 16 }, (_value, index) => index * 50))(
  'deleting the last region %i ms into its download and the backbone’s leaves no chunk or file',
  async (delayMs) => {
    const device = startDownloadDevice();
    const waitForLatency = () => new Promise((resolve) => setTimeout(resolve, 45));
    const { writeFiles } = device.storage;
    device.source.backboneChunkIds = BACKBONE_CHUNK_IDS;
    device.source.interceptRequest = waitForLatency;
    device.storage.writeFiles = (...inputs) => waitForLatency().then(() => writeFiles(...inputs));
    const id = await device.addRegion();
    await device.runTimers(delayMs);
    void deleteRegion(device.runtime, id);
    await device.runTimers(2_000);
    expect(await device.runtime.database.selectRows('SELECT id FROM offlineChunks')).toEqual([]);
    expect(device.storage.files.size).toBe(0);
  },
);

test('downloads the corridor of a 10,000 km loop', async () => {
  const loop = [
    [151, -34],
    [146, -17],
    [131, -12.5],
    [114, -22],
    [116, -34],
    [131, -31.5],
    [145, -38],
    [151, -34],
  ];
  const cells = listCorridorCells([loop]);
  expect(cells.length).toBeGreaterThan(250);
  expect(cells.length).toBeLessThan(450);
  const device = startDownloadDevice();
  await device.addRegion({ cells });
  expect((await device.getRegion()).state).toBe('ready');
  expect(await device.listCells()).toEqual(cells.toSorted());
});

test('refreshes conditions on reconnecting without fetching a chunk', async () => {
  const device = startDownloadDevice();
  await device.addRegion();
  device.setNetwork(false);
  const { bbox } = await device.getRegion();
  const condition = {
    id: 'w1',
    authority: null,
    extent: 'track',
    trackIds: ['w1'],
    roadName: null,
    effect: 'closed',
    note: '',
    observedOn: '2027-01-05',
    lat: 0,
    lon: 0,
    bbox,
    polylines: [],
  };
  device.source.conditions = [condition];
  device.setNetwork(true);
  await device.runTimers();
  expect(await listConditions(device.runtime.database)).toEqual([condition]);
  expect(device.source.requestedChunkIds).toHaveLength(5);
});

test('deletes a product region only once server time is 30 days past expiry', async () => {
  const device = startDownloadDevice();
  const items = [{ productId: 'relief', state: 'expired', expiresAt: '2027-01-01T00:00:00.000Z' }];
  async function receiveServerTime(serverTime) {
    await saveEntitlements(device.runtime.database, 'local', { items, serverTime }, Date.parse(serverTime));
    await device.runTimers(1_000);
  }
  await receiveServerTime('2027-01-30T00:00:00.000Z');
  await saveProducts(device.runtime.database, [{ id: 'relief' }]);
  await device.addRegion({ productId: 'relief', tilesetIds: ['base', 'product-relief'] });
  device.advanceTime(365 * 86_400_000);
  device.launchApp();
  await device.runTimers(1_000);
  expect(await device.listCells(['base', 'product-relief'])).toEqual(CELLS);
  await receiveServerTime('2027-02-01T00:00:00.000Z');
  expect([await device.getRegion(), device.storage.files.size]).toEqual([undefined, 0]);
});

describe('the backbone', () => {
  const readStatus = (device) => readBackboneStatus(device.runtime.database);
  const countFiles = (device) =>
    [...device.storage.files.keys()].filter((path) => path.includes('backbone')).length;

  test('is downloaded once with the first region, updated separately, and deleted with the last', async () => {
    const device = startDownloadDevice();
    device.source.backboneChunkIds = BACKBONE_CHUNK_IDS;
    const ids = [await device.addRegion(), await device.addRegion({ name: 'Hawker', cells: CELLS.slice(1) })];
    expect(device.source.requestedChunkIds.slice(5)).toEqual(BACKBONE_CHUNK_IDS);

    await device.publishMap((chunkId) => (chunkId === BACKBONE_CHUNK_IDS[0] ? 'v2' : 'v1'));
    expect((await device.getRegion()).state).toBe('ready');
    expect(await readStatus(device)).toMatchObject({ isInstalled: true, download: { state: 'outdated' } });
    await downloadBackbone(device.runtime);
    await device.runTimers();
    expect(device.source.requestedChunkIds.slice(7)).toEqual(BACKBONE_CHUNK_IDS.slice(0, 1));

    await deleteRegion(device.runtime, ids[0]);
    expect(countFiles(device)).toBe(6);
    await deleteRegion(device.runtime, ids[1]);
    expect(countFiles(device)).toBe(0);
  });

  test('is updated with any region, even before a refresh has marked it outdated', async () => {
    const device = startDownloadDevice();
    device.source.backboneChunkIds = BACKBONE_CHUNK_IDS;
    await device.addRegion();
    Object.assign(device.source, { getFingerprint: () => 'v2', requestedChunkIds: [] });
    await device.addRegion();
    expect(device.source.requestedChunkIds).toEqual(expect.arrayContaining(BACKBONE_CHUNK_IDS));
    expect((await readStatus(device)).download.state).toBe('ready');
  });

  test('stays removed after later downloads, until it is requested', async () => {
    const device = startDownloadDevice();
    device.source.backboneChunkIds = BACKBONE_CHUNK_IDS;
    await device.addRegion();
    await removeBackbone(device.runtime);
    await device.addRegion({ name: 'Hawker', cells: CELLS.slice(1) });
    expect([countFiles(device), await device.listCells()]).toEqual([0, CELLS]);
    await downloadBackbone(device.runtime);
    await device.runTimers();
    expect((await readStatus(device)).isInstalled).toBe(true);
  });

  test('is downloaded with the update of a region that predates the server’s backbone', async () => {
    const device = startDownloadDevice();
    const id = await device.addRegion();
    expect((await readStatus(device)).isInstalled).toBe(false);
    device.source.backboneChunkIds = BACKBONE_CHUNK_IDS;
    await device.publishMap();
    await queueRegion(device.runtime, id);
    await device.runTimers();
    expect((await readStatus(device)).isInstalled).toBe(true);
  });
});

describe('Mapbox imagery', () => {
  const SATELLITE = { productId: 'satellite', tilesetIds: ['base', MAPBOX_TILESET_ID] };

  function createFakePacks(requiredCount) {
    const packs = {
      names: new Set(),
      requiredCount,
      async createPack({ name, onProgress }) {
        packs.names.add(name);
        onProgress({
          isComplete: true,
          completedCount: packs.requiredCount,
          requiredCount: packs.requiredCount,
          sizeBytes: 1e6,
        });
      },
      deletePack: async (name) => void packs.names.delete(name),
    };
    return packs;
  }

  test('fails on a pack that completes 0 of 0, succeeds on retry, and deletes its packs', async () => {
    const imageryPacks = createFakePacks(0);
    const device = startDownloadDevice({ imageryPacks });
    const id = await device.addRegion(SATELLITE);
    expect([(await device.getRegion()).state, imageryPacks.names.size]).toEqual(['failed', 0]);
    imageryPacks.requiredCount = 18;
    await queueRegion(device.runtime, id);
    await device.runTimers();
    expect(await device.listCells(SATELLITE.tilesetIds)).toEqual(CELLS);
    expect(imageryPacks.names.size).toBe(3);
    await deleteRegion(device.runtime, id);
    expect(imageryPacks.names.size).toBe(0);
  });

  test('counts other regions towards the 750-pack limit before creating a pack', async () => {
    const imageryPacks = createFakePacks(18);
    const device = startDownloadDevice({ imageryPacks });
    const listCells = (offset) => Array.from({ length: 24 }, (_, index) => CELLS[0] + offset + index);
    await device.addRegion({ ...SATELLITE, cells: listCells(0) });
    await device.addRegion({ ...SATELLITE, cells: listCells(24) });
    expect(await device.getRegion(1)).toMatchObject({
      state: 'failed',
      errorMessage: expect.stringContaining('750'),
    });
    expect(imageryPacks.names.size).toBe(24);
  });
});
