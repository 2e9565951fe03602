import { toCellId } from '@saltbush/core/offline/cells';
import { listInstalledCells } from '@saltbush/core/offline/tile-source';
import { expect, onTestFinished, vi } from 'vitest';
import { listInstalledChunks } from '../../mobile/lib/offline/chunk-repository';
import { addRegion } from '../../mobile/lib/offline/region-actions';
import { listRegions } from '../../mobile/lib/offline/region-repository';
import { startOfflineMaintenance } from '../../mobile/lib/offline/startup';
import { createTestDevice } from '../../mobile/testing/test-runtime';
import { createFakeTileSource, listFakeFiles } from './fake-tile-source';
import { createMemoryChunkStorage } from './memory-chunk-storage';

/** Three adjoining cells under one parent chunk. */
export const CELLS = [450, 451, 452].map((x) => toCellId(x, 303));

/** A device that downloads from the fake tile source under fake timers. */
export function startDownloadDevice(serviceOverrides = {}) {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const source = createFakeTileSource();
  const storage = createMemoryChunkStorage();
  let stopFunctions = [];
  const device = {
    ...createTestDevice({ fetch: source.fetch, chunkStorage: storage, ...serviceOverrides }),
    source,
    storage,
    runTimers: (durationMs = 100) => vi.advanceTimersByTimeAsync(durationMs),
    stopApp: () => stopFunctions.forEach((stop) => stop()),
    launchApp() {
      device.stopApp();
      device.runtime = device.restart();
      stopFunctions = [
        device.runtime.connectivity.startMonitoring(),
        startOfflineMaintenance(device.runtime),
      ];
    },
    async addRegion(overrides) {
      const request = {
        name: 'Flinders',
        productId: 'touring',
        tilesetIds: ['base'],
        cells: CELLS,
        ...overrides,
      };
      const id = await addRegion(device.runtime, request, 0);
      await device.runTimers();
      return id;
    },
    /** Publishes a new map and waits for the device to detect it. */
    async publishMap(getFingerprint = () => 'v2') {
      source.getFingerprint = getFingerprint;
      device.setForeground(true);
      await device.runTimers();
    },
    getRegion: async (index = 0) => (await listRegions(device.runtime.database))[index],
    async listCells(tilesetIds = ['base']) {
      const chunks = await listInstalledChunks(device.runtime.database);
      return [
        ...listInstalledCells(
          chunks.map(({ id }) => id),
          tilesetIds,
        ),
      ].sort();
    },
    /** Asserts that each installed chunk has exactly the files and rows of its recorded fingerprint. */
    async expectConsistentChunks() {
      const { database } = device.runtime;
      for (const { id, fingerprint } of await listInstalledChunks(database)) {
        const files = [...storage.files].filter(([path]) => path.startsWith(`tiles/${id}-`));
        const expectedFiles = listFakeFiles(id, fingerprint).map(({ path, bytes }) => [path, bytes]);
        expect(new Map(files)).toEqual(new Map(expectedFiles));
        expect(
          await database.selectRows(
            `SELECT trackJson ->> 'name' AS name FROM offlineTracks WHERE chunkId = ?`,
            [id],
          ),
        ).toEqual([{ name: fingerprint }]);
      }
    },
  };
  device.launchApp();
  return device;
}
