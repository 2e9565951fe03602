import type { CaptureDetails } from '@saltbush/core/photos/capture-details';
import pLimit from 'p-limit';
import { insertSyncedRow, updateSyncedRow } from '../database/synced-rows';
import { defineSingleton, getTimestamp, type Runtime } from '../runtime/runtime';
import { listReferencedFileNames, type PhotoTarget } from './repository';

/** A new file precedes its row, so the orphan sweep must not run between the two writes. */
const getFileMutex = defineSingleton(() => pLimit(1));

export function storePhoto(
  runtime: Runtime,
  jpegUri: string,
  columns: PhotoTarget & CaptureDetails,
): Promise<void> {
  const { database, services } = runtime;
  const id = services.createId();
  const fileName = `${id}.jpg`;
  return getFileMutex(runtime)(async () => {
    await services.photoStorage.moveFile(jpegUri, fileName);
    await insertSyncedRow(database, 'photos', { ...columns, id, fileName, updatedAt: getTimestamp(runtime) });
  });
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
