import Mapbox from '@rnmapbox/maps';
import { getCellBbox, toCellId } from '@saltbush/core/offline/cells';
import { getDeviceTilesetIds } from '@saltbush/core/offline/mapbox-packs';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { createFakeTileSource } from '../../../test/support/fake-tile-source';
import { addRegion, deleteRegion, queueRegion } from '../../lib/offline/region-actions';
import { listRegions } from '../../lib/offline/region-repository';
import { startOfflineMaintenance } from '../../lib/offline/startup';
import { useMapSource } from '../../lib/offline/use-map-source';
import { RuntimeContext } from '../../lib/runtime/context';
import { createRuntime } from '../../lib/runtime/runtime';
import { findOfflineTrack } from '../../lib/tracks/repository';
import { eraseDevice } from '../../testing/device-directory';
import { createNativeServices } from './services';

const CELL = toCellId(452, 303);
const VIEWPORT = { bbox: [138.4, -31.9, 138.45, -31.85], zoom: 12 };

let source;
let stopApp;

beforeEach(() => {
  source = createFakeTileSource();
  globalThis.fetch = source.fetch;
});

afterEach(() => {
  stopApp();
  eraseDevice();
});

function launchApp() {
  stopApp?.();
  const runtime = createRuntime(createNativeServices());
  const stopMaintenance = startOfflineMaintenance(runtime);
  stopApp = () => {
    stopMaintenance();
    runtime.queryClient.clear();
  };
  return runtime;
}

function waitForState(runtime, state) {
  return waitFor(async () => expect(await listRegions(runtime.database)).toMatchObject([{ state }]), {
    timeout: 20_000,
  });
}

async function downloadCell(runtime, productId) {
  const request = {
    name: 'Hawker',
    productId,
    tilesetIds: getDeviceTilesetIds(productId, true),
    cells: [CELL],
  };
  const id = await addRegion(runtime, request, 0);
  await waitForState(runtime, 'ready');
  return id;
}

test('serves a downloaded region from file:// after an offline restart, then updates and deletes it', async () => {
  const id = await downloadCell(launchApp(), 'touring');

  source.interceptRequest = () => Promise.reject(new TypeError('Network request failed'));
  const offlineRuntime = launchApp();
  const { result, unmount } = renderHook(() => useMapSource(VIEWPORT, 'touring'), {
    wrapper: ({ children }) => (
      <RuntimeContext value={offlineRuntime}>
        <QueryClientProvider client={offlineRuntime.queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    ),
  });
  await waitFor(() =>
    expect(result.current).toMatchObject({ source: { isLocal: true }, isViewportMasked: false }),
  );
  const tile = new File(`${result.current.source.rootUrl}/tiles/base/9/452/303-first`);
  unmount();
  expect(await tile.text()).toBe('v1');
  expect(await findOfflineTrack(offlineRuntime.database, 'w1')).toMatchObject({ name: 'v1' });

  Object.assign(source, { interceptRequest: async () => undefined, getFingerprint: () => 'v2' });
  const runtime = launchApp();
  await waitForState(runtime, 'outdated');
  await queueRegion(runtime, id);
  await waitForState(runtime, 'ready');
  expect(await tile.text()).toBe('v2');
  await deleteRegion(runtime, id);
  expect(tile.parentDirectory.list()).toEqual([]);
});

function mockPackDownloads() {
  const createPack = jest
    .spyOn(Mapbox.offlineManager, 'createPack')
    .mockImplementation(async (_options, onProgress) =>
      onProgress(null, {
        state: 'complete',
        completedResourceCount: 18,
        requiredResourceCount: 18,
        completedResourceSize: 9e6,
      }),
    );
  jest.spyOn(Mapbox.offlineManager, 'deletePack').mockResolvedValue();
  return createPack.mockClear();
}

test('downloads satellite imagery as a Mapbox pack with bounds in north-east, south-west order', async () => {
  const createPack = mockPackDownloads();
  const runtime = launchApp();
  await downloadCell(runtime, 'hybrid');
  const [west, south, east, north] = getCellBbox(CELL).map((degrees) => expect.closeTo(degrees, 2));
  expect(createPack.mock.calls.map(([{ bounds }]) => bounds)).toEqual([
    [
      [east, north],
      [west, south],
    ],
  ]);
  expect(source.requestedChunkIds.filter((id) => !id.startsWith('base/'))).toEqual([]);
  expect((await listRegions(runtime.database))[0].sizeBytes).toBeGreaterThan(9e6);
});

test('fails a region whose files are missing after a restore, and downloads its tiles and pack again on retry', async () => {
  const createPack = mockPackDownloads();
  const id = await downloadCell(launchApp(), 'hybrid');
  new Directory(Paths.document, 'maps').delete();
  jest.spyOn(Mapbox.offlineManager, 'getPacks').mockResolvedValue([]);

  const runtime = launchApp();
  await waitForState(runtime, 'failed');
  expect(await listRegions(runtime.database)).toMatchObject([
    { downloadedAt: null, errorMessage: expect.stringContaining('no longer on this device') },
  ]);
  await queueRegion(runtime, id);
  await waitForState(runtime, 'ready');
  expect(await new File(Paths.document, 'maps/tiles/base/9/452/303-first').text()).toBe('v1');
  expect(createPack).toHaveBeenCalledTimes(2);
});

test('makes at most two file system calls for each tile of a first install', async () => {
  const { chunkStorage } = launchApp().services;
  const files = [0, 1, 2, 3].flatMap((depth) =>
    Array.from({ length: 4 ** depth }, (_value, index) => ({
      path: `tiles/base/${9 + depth}/${index >> depth}/${index % 2 ** depth}`,
      bytes: Uint8Array.of(depth, index),
    })),
  );
  const spies = [
    ...['create', 'write', 'move', 'delete'].map((name) => jest.spyOn(File.prototype, name)),
    jest.spyOn(Directory.prototype, 'create'),
    ...[File, Directory].map(({ prototype }) => jest.spyOn(prototype, 'exists', 'get')),
  ];
  await chunkStorage.writeFiles(files, { isFirstInstall: true });
  expect(spies.flatMap((spy) => spy.mock.calls).length).toBeLessThanOrEqual(2 * files.length);
  for (const { path, bytes } of files) expect(await chunkStorage.readFile(path)).toEqual(bytes);
});
