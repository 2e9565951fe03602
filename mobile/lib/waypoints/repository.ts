import { type Waypoint, waypointSchema } from '@saltbush/core/api/waypoints';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { insertSyncedRow, MARK_EDITED_SQL, updateSyncedRow } from '../database/synced-rows';

export type SavedWaypoint = Omit<Waypoint, 'deleted'>;
export type NewWaypoint = Pick<Waypoint, 'id' | 'name' | 'lat' | 'lon'> &
  Partial<Pick<Waypoint, 'tripId' | 'note' | 'threeWords' | 'createdAt'>>;
type WaypointChanges = Partial<Pick<Waypoint, 'name' | 'note' | 'tripId' | 'deleted'>>;

/** The active account's waypoints, without those of deleted trips. */
const SELECT_VISIBLE_SQL = `
  SELECT id, tripId, name, note, lat, lon, threeWords, createdAt, updatedAt FROM waypoints
  WHERE ownerId = ${ACTIVE_OWNER_SQL} AND NOT deleted
    AND NOT EXISTS (SELECT 1 FROM trips WHERE trips.id = waypoints.tripId AND trips.deleted)`;

export async function createWaypoint(
  executor: SqlExecutor,
  waypoint: NewWaypoint,
  timestamp: string,
): Promise<void> {
  const { tripId = null, note = '', threeWords = null, createdAt = timestamp } = waypoint;
  await insertSyncedRow(
    executor,
    'waypoints',
    waypointSchema.parse({
      ...waypoint,
      tripId,
      note,
      threeWords,
      createdAt,
      updatedAt: timestamp,
      deleted: false,
    }),
  );
}

/** `{ deleted: true }` is the soft delete. */
export async function updateWaypoint(
  executor: SqlExecutor,
  id: string,
  changes: WaypointChanges,
  updatedAt: string,
): Promise<void> {
  await updateSyncedRow(executor, 'waypoints', id, { ...changes, updatedAt });
}

export function readWaypoint(executor: SqlExecutor, id: string): Promise<SavedWaypoint | null> {
  return executor.selectRow(`${SELECT_VISIBLE_SQL} AND id = ?`, [id]);
}

/** Every waypoint, newest first, or those of `tripId` in the order they were added. */
export function listWaypoints(executor: SqlExecutor, tripId?: string): Promise<SavedWaypoint[]> {
  return tripId === undefined
    ? executor.selectRows(`${SELECT_VISIBLE_SQL} ORDER BY createdAt DESC, rowid DESC`)
    : executor.selectRows(`${SELECT_VISIBLE_SQL} AND tripId = ? ORDER BY createdAt, rowid`, [tripId]);
}

export function listWaypointsWithoutWords(
  executor: SqlExecutor,
  excludedIds: readonly string[],
  maxCount: number,
): Promise<SavedWaypoint[]> {
  return executor.selectRows(
    `${SELECT_VISIBLE_SQL} AND threeWords IS NULL AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY rowid DESC LIMIT ?`,
    [JSON.stringify(excludedIds), maxCount],
  );
}

/** Leaves `updatedAt` alone, so that this write cannot win a conflict against an edit on another device. */
export async function saveWaypointWords(
  executor: SqlExecutor,
  id: string,
  threeWords: string,
): Promise<void> {
  await executor.runStatement(
    `UPDATE waypoints SET threeWords = ?, ${MARK_EDITED_SQL} WHERE id = ? AND threeWords IS NULL AND NOT deleted`,
    [threeWords, id],
  );
}
