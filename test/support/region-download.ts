import { setTimeout as waitMs } from 'node:timers/promises';
import { isRegionActive } from '@saltbush/core/offline/region';
import { getDownloadQueue } from '../../mobile/lib/offline/download-queue';
import { addRegion } from '../../mobile/lib/offline/region-actions';
import { listRegions } from '../../mobile/lib/offline/region-repository';
import { createTestDevice } from '../../mobile/testing/test-runtime';
import { createMemoryChunkStorage } from './memory-chunk-storage';

/** Makes the test server `server` listen, and measures downloads from it by the app's own downloader. */
export async function startDownloadMeter(server) {
  const sockets = [];
  server.app.server.on('connection', (socket) => sockets.push(socket));
  const apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const countSentBytes = () => sockets.reduce((total, socket) => total + socket.bytesWritten, 0);

  return {
    apiUrl,
    findCells: async (name) =>
      (await server.sendRequest('GET', `/offline/areas?q=${name}`)).json().items[0].cells,
    /** Downloads `scope` onto a new device. */
    async downloadRegion(scope, serviceOverrides = {}) {
      const chunkStorage = createMemoryChunkStorage();
      const { runtime } = createTestDevice({ apiUrl, chunkStorage, ...serviceOverrides });
      const stopQueue = getDownloadQueue(runtime).start();
      const initialBytes = countSentBytes();
      await addRegion(runtime, { name: 'Measured', productId: 'touring', ...scope }, 0);
      let region;
      do {
        await waitMs(10);
        [region] = await listRegions(runtime.database);
      } while (isRegionActive(region));
      stopQueue();
      if (region.state !== 'ready')
        throw new Error(`Expected state ready, received ${region.state}: ${region.errorMessage}`);
      return {
        installedBytes: region.sizeBytes,
        transferredBytes: countSentBytes() - initialBytes,
        files: chunkStorage.files,
      };
    },
    async estimateBytes(scope) {
      const { chunks } = (await server.sendRequest('POST', '/offline/manifest', { body: scope })).json();
      return chunks.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    },
  };
}
