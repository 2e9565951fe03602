import type { PhotoSize } from '@saltbush/core/api/photos';
import type { CaptureDetails } from '@saltbush/core/photos/capture-details';
import pLimit from 'p-limit';
import { insertSyncedRow, updateSyncedRow } from '../database/synced-rows';
import { defineSingleton, getTimestamp, type Runtime } from '../runtime/runtime';
import { listReferencedFileNames, type PhotoTarget, setPhotoFileName, type StoredPhoto } from './repository';

const DOWNLOAD_TIMEOUT_MS = 300_000;

/** A new file precedes its row, so the orphan sweep must not run between the two writes. */
const getFileMutex = defineSingleton(() => pLimit(1));

/** Resolves to the photo's id. The photo of a condition report has no target. */
export function storePhoto(
  runtime: Runtime,
  jpegUri: string,
  columns: Partial<PhotoTarget> & CaptureDetails,
): Promise<string> {
  const { database, services } = runtime;
  const id = services.createId();
  const fileName = `${id}.jpg`;
  return getFileMutex(runtime)(async () => {
    await services.photoStorage.moveFile(jpegUri, fileName);
    await insertSyncedRow(database, 'photos', { ...columns, id, fileName, updatedAt: getTimestamp(runtime) });
    return id;
  });
}

/** Resolves to the stored file's name. */
export async function downloadPhoto(
  runtime: Runtime,
  { id, remoteKey }: Pick<StoredPhoto, 'id' | 'remoteKey'>,
  size: PhotoSize,
): Promise<string> {
  const jpegBytes = await runtime.api.requestRaw(
    `/photos/${remoteKey}`,
    (response) => {
      const contentType = response.headers.get('content-type');
      // A captive portal returns 200 with an HTML page.
      if (contentType !== 'image/jpeg')
        throw new Error(`Expected content-type image/jpeg, received ${contentType}`);
      return response.arrayBuffer();
    },
    { query: { size }, timeoutMs: DOWNLOAD_TIMEOUT_MS },
  );
  const fileName = `${id}.${size}.jpg`;
  await getFileMutex(runtime)(async () => {
    await runtime.services.photoStorage.writeFile(fileName, jpegBytes);
    await setPhotoFileName(runtime.database, id, size, fileName);
  });
  return fileName;
}

/** Deletes the files that no row references, as after an account deletion or a purge. */
export function deleteOrphanedPhotoFiles(runtime: Runtime): Promise<void> {
  const { photoStorage } = runtime.services;
  return getFileMutex(runtime)(async () => {
    const referencedNames = new Set(await listReferencedFileNames(runtime.database));
    for (const fileName of await photoStorage.listFileNames()) {
      if (!referencedNames.has(fileName)) await photoStorage.deleteFile(fileName);
    }
  });
}

export async function deletePhoto(runtime: Runtime, id: string): Promise<void> {
  await updateSyncedRow(runtime.database, 'photos', id, { deleted: true, updatedAt: getTimestamp(runtime) });
  await deleteOrphanedPhotoFiles(runtime);
}
