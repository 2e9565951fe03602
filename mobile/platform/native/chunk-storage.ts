import { startTimeSlice } from '@saltbush/core/scheduling/time-slice';
import { Directory, File, Paths } from 'expo-file-system';
import type { ChunkStorage } from '../../lib/services/chunk-storage';
import { computeSha256 } from '../common/sha256';

/** Stores one file per tile in the document directory, which the system never purges. */
export function createChunkStorage(): ChunkStorage {
  // iOS moves the document directory between launches, so no absolute path is stored.
  const root = new Directory(Paths.document, 'maps');
  return {
    getRootUrl: () => root.uri.replace(/\/$/, ''),
    async writeFiles(files, { isFirstInstall = false } = {}) {
      const directoryPaths = new Set<string>();
      let slice = startTimeSlice();
      for (const { path, bytes } of files) {
        const destination = new File(root, path);
        const directoryPath = path.slice(0, path.lastIndexOf('/') + 1);
        if (!directoryPaths.has(directoryPath))
          destination.parentDirectory.create({ intermediates: true, idempotent: true });
        directoryPaths.add(directoryPath);
        if (isFirstInstall && !slice.isExpired()) {
          destination.write(bytes);
          continue;
        }
        const temporaryFile = new File(root, 'incoming');
        temporaryFile.write(bytes);
        // Writes are synchronous. Awaiting the move lets the UI run, and needs no timer, which Android suspends.
        await temporaryFile.move(destination, { overwrite: true });
        slice = startTimeSlice();
      }
    },
    async readFile(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : null;
    },
    hasFile: async (path) => new File(root, path).exists,
    async deleteFiles(paths) {
      const slice = startTimeSlice();
      for (const path of paths) {
        const file = new File(root, path);
        if (file.exists) file.delete();
        if (slice.isExpired()) await slice.yieldToEventLoop();
      }
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    computeSha256,
  };
}
