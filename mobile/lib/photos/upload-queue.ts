import { photoSchema } from '@saltbush/core/api/photos';
import { defineQueue, type SendContext } from '../outbox/queue';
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

async function uploadPhoto(
  { runtime: { database, services }, api }: SendContext,
  photo: StoredPhoto,
): Promise<void> {
  await markPhotoUploading(database, photo.id);
  const file = photo.fileName ? await services.photoStorage.readFile(photo.fileName) : null;
  if (!file) return setUploadError(database, photo.id, 'The photo’s file is no longer on this device.');
  const body = new FormData();
  for (const name of FORM_FIELDS) if (photo[name] !== null) body.append(name, String(photo[name]));
  body.append('file', file);
  const uploadedPhoto = await api.requestJson('/photos', photoSchema, { body, timeoutMs: UPLOAD_TIMEOUT_MS });
  await applyPulledPhotos(database, [uploadedPhoto]);
}

/** Sends queued uploads and deletions. A photo's own row is its queue item, because sync moves and requeues it. */
export const { sendItems: uploadQueuedPhotos } = defineQueue<StoredPhoto>({
  readNextItem: readNextQueuedPhoto,
  async sendItem(context, photo) {
    if (!photo.deleted) return uploadPhoto(context, photo);
    await context.api.requestNoContent(`/account/photos/${photo.id}`, { method: 'DELETE' });
    await markDeletionSynced(context.runtime.database, photo.id);
  },
  saveRefusal: ({ database }, { id, deleted }, { message }) =>
    deleted ? markDeletionSynced(database, id) : setUploadError(database, id, message),
});
