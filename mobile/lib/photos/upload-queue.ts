import { PHOTO_STORAGE_CODES, photoSchema } from '@saltbush/core/api/photos';
import { z } from 'zod';
import { ApiError } from '../api/errors';
import { defineQueue, type SendContext } from '../outbox/queue';
import type { Runtime } from '../runtime/runtime';
import { readSetting, type Setting, writeSetting } from '../settings/settings';
import {
  applyPulledPhotos,
  markDeletionSynced,
  readNextQueuedPhoto,
  setUploadError,
  setUploadStatus,
  type StoredPhoto,
} from './repository';

/** A 1 MB photo takes over four minutes at 32 kbit/s. */
const UPLOAD_TIMEOUT_MS = 300_000;
const FORM_FIELDS = ['id', 'tripId', 'poiId', 'lat', 'lon', 'takenAt'] as const;

/** The server's message while it has no space for the account's photos. Uploads are paused until it is null. */
export const PHOTO_STORAGE_ERROR: Setting<string | null> = {
  key: 'photoStorageError',
  scope: 'account',
  schema: z.string().nullable(),
  defaultValue: null,
};

function isStorageError(error: unknown): error is ApiError {
  return error instanceof ApiError && Object.values<string>(PHOTO_STORAGE_CODES).includes(error.code);
}

async function uploadPhoto(
  { runtime: { database, services }, api }: SendContext,
  photo: StoredPhoto,
): Promise<void> {
  await setUploadStatus(database, photo.id, 'uploading');
  const file = photo.fileName ? await services.photoStorage.readFile(photo.fileName) : null;
  if (!file) return setUploadError(database, photo.id, 'The photo’s file is no longer on this device.');
  const body = new FormData();
  for (const name of FORM_FIELDS) if (photo[name] !== null) body.append(name, String(photo[name]));
  body.append('file', file);
  try {
    const uploadedPhoto = await api.requestJson('/photos', photoSchema, {
      body,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
    await applyPulledPhotos(database, [uploadedPhoto]);
  } catch (error) {
    if (!isStorageError(error)) throw error;
    await writeSetting(database, PHOTO_STORAGE_ERROR, error.message);
    await setUploadStatus(database, photo.id, 'local');
  }
}

/** Sends queued uploads and deletions. A photo's own row is its queue item, because sync moves and requeues it. */
export const { sendItems: uploadQueuedPhotos } = defineQueue<StoredPhoto>({
  async readNextItem(executor, excludedIds) {
    const photo = await readNextQueuedPhoto(executor, excludedIds);
    return photo?.deleted || !(await readSetting(executor, PHOTO_STORAGE_ERROR)) ? photo : null;
  },
  async sendItem(context, photo) {
    if (!photo.deleted) return uploadPhoto(context, photo);
    await context.api.requestNoContent(`/account/photos/${photo.id}`, { method: 'DELETE' });
    await markDeletionSynced(context.runtime.database, photo.id);
  },
  savePermanentError: ({ database }, { id, deleted }, { message }) =>
    deleted ? markDeletionSynced(database, id) : setUploadError(database, id, message),
});

/** Resumes paused uploads if the server now has space. It checks first, so that no photo is uploaded only to be rejected. */
export async function resumePhotoUploads(runtime: Runtime): Promise<void> {
  const { api, database } = runtime;
  if (!(await readSetting(database, PHOTO_STORAGE_ERROR))) return;
  try {
    await api.requestNoContent('/account/photo-storage', { method: 'GET' });
  } catch (error) {
    if (!isStorageError(error)) throw error;
    return writeSetting(database, PHOTO_STORAGE_ERROR, error.message);
  }
  await writeSetting(database, PHOTO_STORAGE_ERROR, null);
  await uploadQueuedPhotos(runtime);
}
