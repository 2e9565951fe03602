import { computeSha256 } from './fake-tile-source';

/** A ChunkStorage in memory. `beforeChange` runs before each file is written or deleted. */
export function createMemoryChunkStorage() {
  const files = new Map();
  const storage = {
    files,
    freeBytes: 10_000_000_000,
    beforeChange: async (_path) => undefined,
    getRootUrl: () => 'memory://',
    async writeFiles(newFiles) {
      for (const { path, bytes } of newFiles) {
        await storage.beforeChange(path);
        files.set(path, bytes);
      }
    },
    readFile: async (path) => files.get(path) ?? null,
    hasFile: async (path) => files.has(path),
    async deleteFiles(paths) {
      for (const path of paths) {
        await storage.beforeChange(path);
        files.delete(path);
      }
    },
    getFreeBytes: async () => storage.freeBytes,
    computeSha256,
  };
  return storage;
}
