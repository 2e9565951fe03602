import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { readSetting, writeSetting } from '../settings/settings';
import { addPhotos, OPEN_PHOTO_REQUEST } from './add-photos';
import { deleteOrphanedPhotoFiles } from './files';

async function recoverPhotos(runtime: Runtime): Promise<void> {
  const request = await readSetting(runtime.database, OPEN_PHOTO_REQUEST);
  if (request) {
    await addPhotos(runtime, await runtime.services.photoSource.recoverImages(), request);
    await writeSetting(runtime.database, OPEN_PHOTO_REQUEST, null);
  }
  await deleteOrphanedPhotoFiles(runtime);
}

/** Completes a photo request that the previous process left open, and removes unreferenced files. */
export function startPhotoRecovery(runtime: Runtime): Unsubscribe {
  void recoverPhotos(runtime).catch(runtime.feedback.showError);
  return () => undefined;
}
