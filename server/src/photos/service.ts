import { randomBytes, randomUUID } from 'node:crypto';
import type { User } from '@saltbush/core/api/account';
import type { Photo } from '@saltbush/core/api/photos';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { requirePoiDetails } from '../submissions/poi-details';
import { resolveParentTripId } from '../sync-storage/parent-trip';
import { isPhotoHidden } from '../sync-storage/privacy-zones';
import { allocateRevision, lockOwner } from '../sync-storage/revisions';
import { deletePhotoFiles, writePhotoFiles } from './files';
import { renderPhotoImages } from './images';
import {
  findPhoto,
  findPhotoVisibility,
  insertPhotoRow,
  markPhotoDeleted,
  type NewPhoto,
} from './repository';
import { requireQuota } from './storage-limits';
import type { UploadForm } from './upload-form';

export function createPhotoNotFoundError(): HttpError {
  return new HttpError(404, 'photo_not_found', 'That photo is not available.');
}

function insertPhoto(context: StorageContext, photo: NewPhoto): Promise<void> {
  const now = context.getTime();
  const createdAt = now.toISOString();
  return context.database.transaction().execute(async (transaction) => {
    await lockOwner(transaction, photo.ownerId);
    await requireQuota({ ...context, database: transaction }, photo.ownerId);
    const tripId = photo.tripId && (await resolveParentTripId(transaction, photo.ownerId, photo.tripId, now));
    if (tripId === null) throw new HttpError(404, 'trip_not_found', 'That trip is not in your account.');
    const revision = await allocateRevision(transaction, photo.ownerId);
    await insertPhotoRow(transaction, { ...photo, tripId }, revision, createdAt);
  });
}

async function storeUpload(
  context: StorageContext,
  ownerId: string,
  { file, ...fields }: UploadForm & { id: string },
): Promise<Photo | undefined> {
  const poi = fields.poiId ? await requirePoiDetails(context, fields.poiId) : null;
  const key = { ownerId, remoteKey: randomBytes(16).toString('hex') };
  // insertPhoto checks again under the owner's lock. This check avoids decoding a photo that it would reject.
  await requireQuota(context, ownerId);
  const images = await renderPhotoImages(file);
  const sizeBytes = images.full.length + images.thumbnail.length;
  await writePhotoFiles(context, key, images);
  try {
    await insertPhoto(context, { ...fields, ...key, sizeBytes, poiId: poi?.id, poiName: poi?.name ?? null });
  } catch (error) {
    // After any other error the commit may have succeeded, so the files are left to the orphan purge.
    if (error instanceof HttpError) await deletePhotoFiles(context, key);
    throw error;
  }
  const photo = await findPhoto(context.database, fields.id);
  // A concurrent upload of the same id committed first.
  if (photo?.remoteKey !== key.remoteKey) await deletePhotoFiles(context, key);
  return photo;
}

/** Stores an upload as pending. An id that the owner has used before returns that photo unchanged. */
export async function savePhoto(context: StorageContext, ownerId: string, form: UploadForm): Promise<Photo> {
  const id = form.id ?? randomUUID();
  const photo =
    (await findPhoto(context.database, id)) ?? (await storeUpload(context, ownerId, { ...form, id }));
  if (photo?.ownerId !== ownerId) throw new HttpError(409, 'id_in_use', 'That photo id is already in use.');
  return photo;
}

/** Leaves a tombstone for the owner's other devices, and removes the files immediately. */
export async function deletePhoto(context: StorageContext, ownerId: string, id: string): Promise<void> {
  const key = await context.database.transaction().execute(async (transaction) => {
    const revision = await allocateRevision(transaction, ownerId);
    const row = await markPhotoDeleted(
      transaction,
      { id, ownerId, revision },
      context.getTime().toISOString(),
    );
    if (!row) throw createPhotoNotFoundError();
    return row;
  });
  await deletePhotoFiles(context, key);
}

/** Throws 404 unless the photo is public, is the viewer's own, or is queued and the viewer is a moderator. */
export async function requirePhotoAccess(
  { database }: StorageContext,
  remoteKey: string,
  viewer: User | null,
): Promise<{ ownerId: string; isPublic: boolean }> {
  const photo = await findPhotoVisibility(database, remoteKey);
  if (!photo) throw createPhotoNotFoundError();
  const publishedStatus = photo.isPublishable ? photo.status : null;
  const isPublic = publishedStatus === 'approved' && !(await isPhotoHidden(database, photo));
  const isModerating = publishedStatus === 'pending' && viewer?.role === 'moderator';
  if (!isPublic && !isModerating && viewer?.id !== photo.ownerId) throw createPhotoNotFoundError();
  return { ownerId: photo.ownerId, isPublic };
}
