import { CHILD_COLLECTIONS, type Collection, DEFINITIONS } from '@saltbush/core/sync/collections';
import type { SqlExecutor } from '../database/database';

export const IS_PENDING_SQL = `syncState IN ('local', 'dirty')`;

/** A deleted row that was never pushed needs no push, unless another device can have pushed the same id. */
export function formatNeedsPushSql(collection: Collection): string {
  const hasSharedId = DEFINITIONS[collection].conflictPolicy === 'copyParent';
  return hasSharedId ? IS_PENDING_SQL : `${IS_PENDING_SQL} AND NOT (deleted AND revision IS NULL)`;
}

/** For a row of `recordingSegments`. */
export const SERVER_POINT_COUNT_SQL = `IFNULL(
  (SELECT pointCount FROM serverSegments WHERE serverSegments.id = recordingSegments.id), 0)`;

export const IS_SEGMENT_PENDING_SQL = `NOT EXISTS (SELECT 1 FROM serverSegments
  WHERE serverSegments.id = recordingSegments.id AND serverSegments.pointCount >= recordingSegments.pointCount
    AND NOT needsConfirmation)`;

/** For a row of `serverSegments`. */
export const DEVICE_POINT_COUNT_SQL = `IFNULL(
  (SELECT pointCount FROM recordingSegments WHERE recordingSegments.id = serverSegments.id), 0)`;

/** `(ownerId, tripId, deleted)` for each piece of trip content with changes that the server lacks. */
export const PENDING_CONTENT_SQL = `(
  ${CHILD_COLLECTIONS.map((name) => `SELECT ownerId, tripId, deleted FROM ${name} WHERE ${formatNeedsPushSql(name)}`).join(' UNION ALL ')}
  UNION ALL SELECT ownerId, tripId, deleted FROM photos WHERE ${IS_PENDING_SQL}
  UNION ALL SELECT ownerId, tripId, 0 FROM recordingSegments WHERE ${IS_SEGMENT_PENDING_SQL})`;

/**
 * Content is pushed only after the server has its trip. The content of a trip deleted here is never sent, because the
 * server would attribute it to another device and keep it in a conflict copy.
 */
export const HAS_LIVE_TRIP_SQL = `EXISTS (
  SELECT 1 FROM trips WHERE trips.id = tripId AND trips.revision IS NOT NULL AND NOT trips.deleted)`;

/** True when deleting `tripId` would lose something that exists only on this device, or end a recording. */
export async function hasUnsyncedContent(executor: SqlExecutor, tripId: string): Promise<boolean> {
  const row = await executor.selectRow(
    `SELECT 1 FROM ${PENDING_CONTENT_SQL} WHERE tripId = ? AND NOT deleted
     UNION ALL SELECT 1 FROM activeRecording WHERE tripId = ? LIMIT 1`,
    [tripId, tripId],
  );
  return row !== null;
}
