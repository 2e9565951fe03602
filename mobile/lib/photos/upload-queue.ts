import { photoSchema } from '@saltbush/core/api/photos';
import pLimit from 'p-limit';
import { ApiError } from '../api/errors';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import { isRefusal } from '../submissions/refusal';
import {
  applyPulledPhotos,
  markDeletionSynced,
  markPhotoUploading,
  readNextQueuedPhoto,
  setUploadError,
  type StoredPhoto,
} from './repository';

/** A 1 MB photo takes over four minutes at 32 kbit/s. */
const UPLOAD_TIMEOUT_MS = 300_000;
const FORM_FIELDS = ['id', 'tripId', 'poiId', 'lat', 'lon', 'takenAt'] as const;

const getUploadMutex = defineSingleton(() => pLimit(1));

async function uploadPhoto({ api, database }: Runtime, photo: StoredPhoto, file: Blob | null): Promise<void> {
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
    if (!isRefusal(error)) throw error;
    await setUploadError(database, photo.id, error.message);
  }
}

async function sendDeletion({ api, database }: Runtime, { id }: StoredPhoto): Promise<void> {
  try {
    await api.requestNoContent(`/account/photos/${id}`, { method: 'DELETE' });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'photo_not_found')) throw error;
  }
  await markDeletionSynced(database, id);
}

async function drainQueue(runtime: Runtime): Promise<void> {
  const { database, session, services } = runtime;
  const { token } = session.store.getState();
  const attemptedIds: string[] = [];
  let serverError: ApiError | undefined;
  let photo: StoredPhoto | null;
  while (token && (photo = await readNextQueuedPhoto(database, attemptedIds))) {
    attemptedIds.push(photo.id);
    await markPhotoUploading(database, photo.id);
    const file = photo.fileName ? await services.photoStorage.readFile(photo.fileName) : null;
    // Nothing is awaited between this check and the request, so a photo never goes to another account.
    if (session.store.getState().token !== token) return;
    try {
      await (photo.deleted ? sendDeletion(runtime, photo) : uploadPhoto(runtime, photo, file));
    } catch (error) {
      // A 5xx may be specific to this photo, so the others are still tried.
      if (!(error instanceof ApiError && error.status >= 500)) throw error;
      serverError = error;
    }
  }
  if (serverError) throw serverError;
}

/** Sends the signed-in account's queued uploads and deletions. Rejects when a later pass should retry. */
export function uploadQueuedPhotos(runtime: Runtime): Promise<void> {
  return getUploadMutex(runtime)(drainQueue, runtime);
}
