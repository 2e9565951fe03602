import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoStorage } from '../../lib/services/photo-storage';

export function createPhotoStorage(): PhotoStorage {
  const store = createStore('saltbush-photos', 'files');
  const objectUrls = new Map<string, string>();
  const readFile = async (fileName: string): Promise<Blob | null> =>
    (await get<Blob>(fileName, store)) ?? null;
  return {
    readFile,
    async moveFile(sourceUri, fileName) {
      await set(fileName, await (await fetch(sourceUri)).blob(), store);
      URL.revokeObjectURL(sourceUri);
    },
    writeFile: (fileName, jpegBytes) => set(fileName, new Blob([jpegBytes], { type: 'image/jpeg' }), store),
    async getFileUri(fileName) {
      const blob = objectUrls.has(fileName) ? null : await readFile(fileName);
      if (blob) objectUrls.set(fileName, URL.createObjectURL(blob));
      return objectUrls.get(fileName) ?? null;
    },
    async deleteFile(fileName) {
      await del(fileName, store);
      URL.revokeObjectURL(objectUrls.get(fileName) ?? '');
      objectUrls.delete(fileName);
    },
    listFileNames: () => keys<string>(store),
  };
}
