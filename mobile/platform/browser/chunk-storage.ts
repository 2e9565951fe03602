import { createStore, delMany, get, promisifyRequest, setMany } from 'idb-keyval';
import { addProtocol, AJAXError } from 'maplibre-gl';
import type { ChunkStorage } from '../../lib/services/chunk-storage';
import { computeSha256 } from '../common/sha256';

const PROTOCOL = 'downloaded';

/** Stores files in IndexedDB, and serves them to MapLibre as `downloaded://<revision>/<path>`. */
export function createChunkStorage(): ChunkStorage {
  const store = createStore('saltbush-maps', 'files');
  const readFile = async (path: string): Promise<Uint8Array<ArrayBuffer> | null> =>
    (await get(path, store)) ?? null;

  addProtocol(PROTOCOL, async ({ url, type }) => {
    const bytes = await readFile(url.split('/').slice(3).join('/'));
    // MapLibre treats a 404 as an empty tile.
    if (!bytes) throw new AJAXError(404, 'Not Found', url, new Blob());
    return { data: type === 'json' ? JSON.parse(new TextDecoder().decode(bytes)) : bytes.buffer };
  });

  return {
    getRootUrl: (revision) => `${PROTOCOL}://r${revision}`,
    writeFiles: (files) =>
      setMany(
        // IndexedDB would store the whole buffer behind a view.
        files.map(({ path, bytes }) => [path, bytes.slice()]),
        store,
      ),
    readFile,
    hasFile: async (path) => (await store('readonly', (files) => promisifyRequest(files.count(path)))) > 0,
    deleteFiles: (paths) => delMany([...paths], store),
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return Math.max(0, quota - usage);
    },
    computeSha256,
  };
}
