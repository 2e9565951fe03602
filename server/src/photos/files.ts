import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { idSchema } from '@saltbush/core/api/common';
import { type Photo, type PhotoSize, photoSizeSchema } from '@saltbush/core/api/photos';
import type { StorageContext } from '../context';
import { ignoreMissingFile } from '../files';
import { explainWriteError } from './storage-limits';
import { listRemoteKeys } from './repository';

/** An upload writes its files before it commits its row, so a newer file without a row may be in use. */
const MIN_ORPHAN_AGE_MS = 3_600_000;

type PhotoKey = Pick<Photo, 'ownerId' | 'remoteKey'>;

function getPhotoDirectory({ config }: StorageContext, ownerId = ''): string {
  return path.join(config.dataDirectory, 'photos', ownerId);
}

export function getPhotoPath(
  context: StorageContext,
  { ownerId, remoteKey }: PhotoKey,
  size: PhotoSize,
): string {
  return path.join(getPhotoDirectory(context, ownerId), `${remoteKey}.${size}.jpg`);
}

/** A path for an upload in progress. `purgeOrphanedPhotoFiles` removes one that a crash leaves. */
export async function createUploadPath(context: StorageContext, ownerId: string): Promise<string> {
  const directory = getPhotoDirectory(context, ownerId);
  await mkdir(directory, { recursive: true });
  return path.join(directory, `${randomUUID()}.upload`);
}

/** No reader sees a partial file: `remoteKey` is new, and its row is committed afterwards. */
export async function writePhotoFiles(
  context: StorageContext,
  key: PhotoKey,
  images: Record<PhotoSize, Buffer>,
): Promise<void> {
  try {
    await mkdir(getPhotoDirectory(context, key.ownerId), { recursive: true });
    for (const size of photoSizeSchema.options)
      await writeFile(getPhotoPath(context, key, size), images[size], { flush: true });
  } catch (error) {
    await deletePhotoFiles(context, key);
    throw explainWriteError(error);
  }
}

export async function deletePhotoFiles(context: StorageContext, key: PhotoKey): Promise<void> {
  for (const size of photoSizeSchema.options) await rm(getPhotoPath(context, key, size), { force: true });
}

export async function deleteOwnerPhotoFiles(context: StorageContext, ownerId: string): Promise<void> {
  await rm(getPhotoDirectory(context, ownerId), { recursive: true, force: true, maxRetries: 3 });
}

async function purgeOwnerOrphans(context: StorageContext, ownerId: string): Promise<void> {
  const remoteKeys = new Set(await listRemoteKeys(context.database, ownerId));
  const directory = getPhotoDirectory(context, ownerId);
  for (const fileName of (await ignoreMissingFile(readdir(directory))) ?? []) {
    if (remoteKeys.has(fileName.replace(/\..*/, ''))) continue;
    const filePath = path.join(directory, fileName);
    const stats = await ignoreMissingFile(stat(filePath));
    if (stats && context.getTime().getTime() - stats.mtimeMs > MIN_ORPHAN_AGE_MS)
      await rm(filePath, { force: true });
  }
}

/** Removes the files of purged trips and of interrupted uploads and deletions. */
export async function purgeOrphanedPhotoFiles(context: StorageContext): Promise<void> {
  for (const name of (await ignoreMissingFile(readdir(getPhotoDirectory(context)))) ?? []) {
    if (idSchema.safeParse(name).success) await purgeOwnerOrphans(context, name);
  }
}
