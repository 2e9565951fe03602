import type { Rejection } from '@saltbush/core/api/sync';
import type { ConflictReason } from '@saltbush/core/api/trips';
import { COLLECTIONS, DEFINITIONS } from '@saltbush/core/sync/collections';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import type { SyncState } from '../database/synced-rows';
import { DEVICE_POINT_COUNT_SQL, formatNeedsPushSql, IS_PENDING_SQL, PENDING_CONTENT_SQL } from './pending';

/** A rejection is cleared when its record is edited or its trip is deleted. */
const CURRENT_REJECTIONS_SQL = `
  SELECT collection, message FROM syncRejections AS rejection
  WHERE ownerId = ${ACTIVE_OWNER_SQL}
    AND NOT EXISTS (SELECT 1 FROM trips WHERE id = rejection.tripId AND deleted)
    AND editCount = CASE collection ${COLLECTIONS.map(
      (name) => `WHEN '${name}' THEN (SELECT editCount FROM ${name} WHERE id = recordId)`,
    ).join(' ')} ELSE 0 END`;

export interface TripSyncStatus {
  /** Covers the trip's points, waypoints, plan and photos as well as its own row. */
  syncState: SyncState;
  /** Null unless the trip is a conflict copy whose notice has not been dismissed. */
  conflictReason: ConflictReason | null;
  rejectionMessage: string | null;
}

export interface AccountSyncStatus {
  pendingCount: number;
  syncedAt: string | null;
  rejectionMessage: string | null;
}

async function readRejectionMessage(executor: SqlExecutor, tripId: string | null): Promise<string | null> {
  const row = await executor.selectRow<Pick<Rejection, 'collection' | 'message'>>(
    `${CURRENT_REJECTIONS_SQL} AND (? IS NULL OR tripId = ?) LIMIT 1`,
    [tripId, tripId],
  );
  if (!row) return null;
  const subject = row.collection === 'trackPoints' ? 'Part of a track' : DEFINITIONS[row.collection].label;
  return `${subject} is on this device only. ${row.message}`;
}

export async function readTripSyncStatus(
  executor: SqlExecutor,
  tripId: string,
): Promise<TripSyncStatus | null> {
  const row = await executor.selectRow<Omit<TripSyncStatus, 'rejectionMessage'>>(
    `SELECT IIF(isConflictDismissed, NULL, conflictReason) AS conflictReason, CASE
       WHEN revision IS NULL THEN 'local'
       WHEN ${IS_PENDING_SQL} OR EXISTS (SELECT 1 FROM ${PENDING_CONTENT_SQL} WHERE tripId = ?)
         OR EXISTS (SELECT 1 FROM serverSegments WHERE tripId = trips.id AND pointCount > ${DEVICE_POINT_COUNT_SQL})
         THEN 'dirty'
       WHEN conflictReason IS NOT NULL AND NOT isConflictDismissed THEN 'conflict'
       ELSE 'synced' END AS syncState
     FROM trips WHERE id = ?`,
    [tripId, tripId],
  );
  return row && { ...row, rejectionMessage: await readRejectionMessage(executor, tripId) };
}

export async function readAccountSyncStatus(executor: SqlExecutor): Promise<AccountSyncStatus> {
  const isOwned = `ownerId = ${ACTIVE_OWNER_SQL}`;
  const rootCounts = COLLECTIONS.filter((name) => !DEFINITIONS[name].parent).map(
    (name) => `(SELECT COUNT(*) FROM ${name} WHERE ${isOwned} AND ${formatNeedsPushSql(name)})`,
  );
  const row = await executor.selectRow<Omit<AccountSyncStatus, 'rejectionMessage'>>(
    `SELECT (SELECT syncedAt FROM syncCursors WHERE ${isOwned}) AS syncedAt,
       ${rootCounts.join(' + ')}
       + (SELECT COUNT(*) FROM ${PENDING_CONTENT_SQL} WHERE ${isOwned}
            AND NOT EXISTS (SELECT 1 FROM trips WHERE id = tripId AND trips.deleted)) AS pendingCount`,
  );
  return {
    pendingCount: 0,
    syncedAt: null,
    ...row,
    rejectionMessage: await readRejectionMessage(executor, null),
  };
}

export async function dismissConflict(executor: SqlExecutor, tripId: string): Promise<void> {
  await executor.runStatement('UPDATE trips SET isConflictDismissed = 1 WHERE id = ?', [tripId]);
}
