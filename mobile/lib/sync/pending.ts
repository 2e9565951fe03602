import type { SqlExecutor } from '../database/database';

export const IS_PENDING_SQL = `syncState IN ('local', 'dirty')`;

/** For a row of `recordingSegments`. */
export const SERVER_POINT_COUNT_SQL = `IFNULL(
  (SELECT pointCount FROM serverSegments WHERE serverSegments.id = recordingSegments.id), 0)`;

/** For a row of `serverSegments`. */
export const DEVICE_POINT_COUNT_SQL = `IFNULL(
  (SELECT pointCount FROM recordingSegments WHERE recordingSegments.id = serverSegments.id), 0)`;

/** `(ownerId, tripId, deleted)` for each waypoint, plan, photo and segment with changes that the server lacks. */
export const PENDING_CONTENT_SQL = `(
  SELECT ownerId, tripId, deleted FROM waypoints WHERE ${IS_PENDING_SQL} AND NOT (deleted AND revision IS NULL)
  UNION ALL SELECT ownerId, tripId, deleted FROM routePlans WHERE ${IS_PENDING_SQL}
  UNION ALL SELECT ownerId, tripId, deleted FROM photos WHERE ${IS_PENDING_SQL}
  UNION ALL SELECT ownerId, tripId, 0 FROM recordingSegments WHERE pointCount > ${SERVER_POINT_COUNT_SQL})`;

/**
 * Content waits until the server has its trip. The content of a trip deleted here is never sent, because
 * the server would take it for another device's and keep it in a conflict copy.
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
