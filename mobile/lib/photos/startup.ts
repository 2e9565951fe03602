import { startOnlineTask } from '../runtime/online-task';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { readSetting, writeSetting } from '../settings/settings';
import { addPhotos, OPEN_PHOTO_REQUEST } from './add-photos';
import { deleteOrphanedPhotoFiles } from './files';
import { resumePhotoUploads } from './upload-queue';

const STORAGE_CHECK_INTERVAL_MS = 600_000;

async function recoverPhotos(runtime: Runtime): Promise<void> {
  const request = await readSetting(runtime.database, OPEN_PHOTO_REQUEST);
  if (request) {
    await addPhotos(runtime, await runtime.services.photoSource.recoverImages(), request);
    await writeSetting(runtime.database, OPEN_PHOTO_REQUEST, null);
  }
  await deleteOrphanedPhotoFiles(runtime);
}

/** Completes a photo request that the previous process left open, removes unreferenced files and resumes paused uploads. */
export function startPhotoRecovery(runtime: Runtime): Unsubscribe {
  void recoverPhotos(runtime).catch(runtime.feedback.showError);
  return startOnlineTask(runtime, {
    requiresSession: true,
    run: () => resumePhotoUploads(runtime),
    // A deletion, on this device or pulled from another, frees space.
    tableNames: ['photos'],
    intervalMs: STORAGE_CHECK_INTERVAL_MS,
  });
}
