import { Directory, File, Paths } from 'expo-file-system';
import type { ChunkStorage } from '../../lib/services/chunk-storage';
import { computeSha256 } from '../common/sha256';

/** Stores one file per tile in the document directory, which the system never purges. */
export function createChunkStorage(): ChunkStorage {
  // iOS moves the document directory between launches, so no absolute path is stored.
  const root = new Directory(Paths.document, 'maps');
  return {
    getRootUrl: () => root.uri.replace(/\/$/, ''),
    async writeFiles(files) {
      for (const { path, bytes } of files) {
        const destination = new File(root, path);
        destination.parentDirectory.create({ intermediates: true, idempotent: true });
        const temporaryFile = new File(root, 'incoming');
        temporaryFile.create({ overwrite: true });
        temporaryFile.write(bytes);
        // The write is synchronous; awaiting the move lets the UI run between files.
        await temporaryFile.move(destination, { overwrite: true });
      }
    },
    async readFile(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : null;
    },
    async deleteFiles(paths) {
      for (const file of paths.map((path) => new File(root, path))) if (file.exists) file.delete();
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    computeSha256,
  };
}
