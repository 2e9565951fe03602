import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStorage } from '../../lib/services/photo-storage';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function findFile(fileName: string): File | null {
  const file = new File(getDirectory(), fileName);
  return file.exists ? file : null;
}

export function createPhotoStorage(): PhotoStorage {
  return {
    async moveFile(sourceUri, fileName) {
      getDirectory().create({ idempotent: true });
      await new File(sourceUri).move(new File(getDirectory(), fileName));
    },
    async writeFile(fileName, jpegBytes) {
      const file = new File(getDirectory(), fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(new Uint8Array(jpegBytes));
    },
    getFileUri: async (fileName) => findFile(fileName)?.uri ?? null,
    // Expo's fetch accepts an expo-file-system File as a multipart value, and rejects `{uri}` objects.
    readFile: async (fileName) => findFile(fileName),
    deleteFile: async (fileName) => findFile(fileName)?.delete(),
    async listFileNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
  };
}
