import { type Waypoint, waypointSchema } from '@saltbush/core/api/waypoints';
import { DEFINITIONS } from '@saltbush/core/sync/collections';
import { WAYPOINT_TYPES } from '@saltbush/core/trips/waypoint-types';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { insertSyncedRow, MARK_EDITED_SQL, updateSyncedRow } from '../database/synced-rows';
import type { SqlValue } from '../services/sql-connection';

export type SavedWaypoint = Omit<Waypoint, 'deleted'>;
export type NewWaypoint = Pick<Waypoint, 'id' | 'name' | 'lat' | 'lon'> &
  Partial<Omit<SavedWaypoint, 'updatedAt'>>;
export type WaypointChanges = Partial<
  Pick<Waypoint, 'name' | 'note' | 'tripId' | 'type' | 'isPrivate' | 'deleted'>
>;

/** The active account's waypoints, without those of deleted trips. */
const SELECT_VISIBLE_SQL = `
  SELECT id, tripId, name, note, lat, lon, threeWords, createdAt, updatedAt, extraFieldsJson FROM waypoints
  WHERE ownerId = ${ACTIVE_OWNER_SQL} AND NOT deleted
    AND NOT EXISTS (SELECT 1 FROM trips WHERE trips.id = waypoints.tripId AND trips.deleted)`;

/** Applies the defaults without `parseRow`, which is too slow for the thousands of waypoints that the map rereads. */
async function selectWaypoints(
  executor: SqlExecutor,
  clauses: string,
  parameters?: SqlValue[],
): Promise<SavedWaypoint[]> {
  const rows = await executor.selectRows<{ extraFieldsJson: string }>(
    `${SELECT_VISIBLE_SQL} ${clauses}`,
    parameters,
  );
  return rows.map(({ extraFieldsJson, ...columns }) => {
    const waypoint: SavedWaypoint = {
      ...DEFINITIONS.waypoints.defaults,
      ...JSON.parse(extraFieldsJson),
      ...columns,
    };
    return waypoint.type in WAYPOINT_TYPES ? waypoint : { ...waypoint, type: 'other' };
  });
}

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

export async function readWaypoint(executor: SqlExecutor, id: string): Promise<SavedWaypoint | null> {
  return (await selectWaypoints(executor, 'AND id = ?', [id]))[0] ?? null;
}

/** Every waypoint, newest first, or those of `tripId` in the order they were added. */
export function listWaypoints(executor: SqlExecutor, tripId?: string): Promise<SavedWaypoint[]> {
  return tripId === undefined
    ? selectWaypoints(executor, 'ORDER BY createdAt DESC, rowid DESC')
    : selectWaypoints(executor, 'AND tripId = ? ORDER BY createdAt, rowid', [tripId]);
}

export function listWaypointsWithoutWords(
  executor: SqlExecutor,
  excludedIds: readonly string[],
  maxCount: number,
): Promise<SavedWaypoint[]> {
  return selectWaypoints(
    executor,
    `AND threeWords IS NULL AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY rowid DESC LIMIT ?`,
    [JSON.stringify(excludedIds), maxCount],
  );
}

/** Does not change `updatedAt`, so that this write never overrides an edit on another device in a conflict. */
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
