import { vi } from 'vitest';
import { readBackboneStatus } from '../../mobile/lib/offline/backbone';
import { getDownloadQueue } from '../../mobile/lib/offline/download-queue';
import { addRegion } from '../../mobile/lib/offline/region-actions';
import { createTestDevice } from '../../mobile/testing/test-runtime';
import { createMemoryChunkStorage } from './memory-chunk-storage';

const DOWNLOAD_TIMEOUT_MS = 280_000;

/** A device with `region` and the backbone. Its `sendRouteRequest` replaces `fetch` for POST /route. */
export async function createDownloadedDevice(apiUrl, region) {
  const device = createTestDevice({
    apiUrl,
    chunkStorage: createMemoryChunkStorage(),
    fetch: (url, init) => (url.endsWith('/route') ? device.sendRouteRequest : fetch)(url, init),
  });
  const stopQueue = getDownloadQueue(device.runtime).start();
  const regionId = await addRegion(device.runtime, region, 0);
  const isInstalled = async () => (await readBackboneStatus(device.runtime.database)).isInstalled;
  await vi.waitUntil(isInstalled, DOWNLOAD_TIMEOUT_MS);
  stopQueue();
  return Object.assign(device, {
    regionId,
    sendRouteRequest: fetch,
    restartOffline() {
      const runtime = device.restart();
      runtime.connectivity.store.setState({ isOnline: false });
      return runtime;
    },
  });
}
