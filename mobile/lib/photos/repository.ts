import { idSchema, poiIdSchema } from '@saltbush/core/api/common';
import type { Photo, PhotoSize } from '@saltbush/core/api/photos';
import { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';

export const photoTargetSchema = z.union([
  z.object({ tripId: idSchema }),
  z.object({ poiId: poiIdSchema, poiName: z.string() }),
]);
export type PhotoTarget = z.infer<typeof photoTargetSchema>;

/** A null `poiId` selects the photos of every POI. */
export type PhotoFilter = { tripId: string } | { poiId: string | null };

export interface StoredPhoto extends Pick<
  Photo,
  'id' | 'ownerId' | 'tripId' | 'poiId' | 'poiName' | 'lat' | 'lon' | 'takenAt' | 'rejectionReason'
> {
  fileName: string | null;
  /** Of a photo added on another device. */
  thumbnailFileName: string | null;
  remoteKey: string | null;
  status: Photo['status'] | 'local' | 'uploading';
  uploadError: string | null;
  deleted: number;
}

const FILE_NAME_COLUMNS: Record<PhotoSize, string> = { full: 'fileName', thumbnail: 'thumbnailFileName' };
const SERVER_COLUMNS = [
  'id',
  'ownerId',
  'tripId',
  'poiId',
  'poiName',
  'lat',
  'lon',
  'takenAt',
  'remoteKey',
  'status',
  'rejectionReason',
  'revision',
  'deleted',
  'updatedAt',
];

/** Includes tombstones, which hide a photo in a server response that predates its deletion. */
export function listStoredPhotos(executor: SqlExecutor, filter: PhotoFilter): Promise<StoredPhoto[]> {
  const selectSql = `SELECT * FROM photos WHERE ownerId = ${ACTIVE_OWNER_SQL}`;
  return 'tripId' in filter
    ? executor.selectRows(`${selectSql} AND tripId = ? ORDER BY takenAt, rowid`, [filter.tripId])
    : executor.selectRows(`${selectSql} AND poiId = IFNULL(?, poiId) ORDER BY rowid DESC`, [filter.poiId]);
}

/** Deletions first, then uploads. A trip's photos wait until the server has the trip. */
export function readNextQueuedPhoto(
  executor: SqlExecutor,
  excludedIds: string[],
): Promise<StoredPhoto | null> {
  return executor.selectRow(
    `SELECT * FROM photos
     WHERE ownerId = ${ACTIVE_OWNER_SQL} AND syncState != 'synced' AND id NOT IN (SELECT value FROM json_each(?))
       AND (deleted OR (remoteKey IS NULL AND uploadError IS NULL AND (tripId IS NULL OR
         EXISTS (SELECT 1 FROM trips WHERE trips.id = tripId AND trips.revision IS NOT NULL AND NOT trips.deleted))))
     ORDER BY deleted DESC, rowid LIMIT 1`,
    [JSON.stringify(excludedIds)],
  );
}

/** Stores the server's records of the active account. A local deletion that the server has not seen stays queued. */
export async function applyPulledPhotos(executor: SqlExecutor, photos: readonly Photo[]): Promise<void> {
  await executor.runStatement(
    `INSERT INTO photos (syncState, ${SERVER_COLUMNS.join(', ')})
     SELECT 'synced', ${SERVER_COLUMNS.map((name) => `value ->> '${name}'`).join(', ')} FROM json_each(?)
     WHERE value ->> 'ownerId' = ${ACTIVE_OWNER_SQL}
     ON CONFLICT (id) DO UPDATE SET
       tripId = excluded.tripId, remoteKey = excluded.remoteKey, status = excluded.status,
       rejectionReason = excluded.rejectionReason, revision = excluded.revision, uploadError = NULL,
       deleted = MAX(deleted, excluded.deleted), syncState = IIF(deleted > excluded.deleted, 'dirty', 'synced')
     WHERE excluded.revision > IFNULL(revision, 0)`,
    [JSON.stringify(photos)],
  );
}

export async function setUploadStatus(
  executor: SqlExecutor,
  id: string,
  status: 'local' | 'uploading',
): Promise<void> {
  await executor.runStatement(
    'UPDATE photos SET status = ? WHERE id = ? AND remoteKey IS NULL AND status != ?',
    [status, id, status],
  );
}

export async function setUploadError(
  executor: SqlExecutor,
  id: string,
  message: string | null,
): Promise<void> {
  await executor.runStatement('UPDATE photos SET uploadError = ? WHERE id = ?', [message, id]);
}

export async function markDeletionSynced(executor: SqlExecutor, id: string): Promise<void> {
  await executor.runStatement(`UPDATE photos SET syncState = 'synced' WHERE id = ?`, [id]);
}

export async function setPhotoFileName(
  executor: SqlExecutor,
  id: string,
  size: PhotoSize,
  fileName: string,
): Promise<void> {
  await executor.runStatement(`UPDATE photos SET ${FILE_NAME_COLUMNS[size]} = ? WHERE id = ?`, [
    fileName,
    id,
  ]);
}

/** The files in use by any account on this device. */
export async function listReferencedFileNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ fileName: string }>(
    Object.values(FILE_NAME_COLUMNS)
      .map((column) => `SELECT ${column} AS fileName FROM photos WHERE ${column} IS NOT NULL AND NOT deleted`)
      .join(' UNION ALL '),
  );
  return rows.map(({ fileName }) => fileName);
}
