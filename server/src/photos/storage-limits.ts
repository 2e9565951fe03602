import { PHOTO_STORAGE_CODES } from '@saltbush/core/api/photos';
import { formatBytes } from '@saltbush/core/format/units';
import type { StorageContext } from '../context';
import { readDiskSpace } from '../disk-space';
import { HttpError } from '../http/errors';
import { getErrorCode } from '../operator-error';
import { sumPhotoBytes } from './repository';

function createDiskFullError(): HttpError {
  return new HttpError(507, PHOTO_STORAGE_CODES.diskFull, 'The server has no room for photos just now.');
}

/** Converts the error of a write to a full disk into a 507. Other errors are returned unchanged. */
export function explainWriteError(error: unknown): unknown {
  return ['ENOSPC', 'EDQUOT'].includes(getErrorCode(error) ?? '') ? createDiskFullError() : error;
}

export async function requireDiskSpace({ config }: StorageContext): Promise<void> {
  if ((await readDiskSpace(config)).isFull) throw createDiskFullError();
}

/** The photo that crosses the quota is accepted, so whether an account is full does not depend on the next photo. */
export async function requireQuota({ database, config }: StorageContext, ownerId: string): Promise<void> {
  const usedBytes = await sumPhotoBytes(database, ownerId);
  if (usedBytes < config.photoQuotaBytes) return;
  throw new HttpError(
    403,
    PHOTO_STORAGE_CODES.quotaExceeded,
    `Your account’s ${formatBytes(config.photoQuotaBytes)} of photo storage is full. Delete some uploaded photos to make room.`,
  );
}
