import { CHILD_COLLECTIONS } from '@saltbush/core/sync/collections';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL, deleteOwnedRows } from '../database/ownership';

/** Owns the rows of an unfinished import, which hides them from every screen and from sync. */
const STAGING_OWNER_ID = 'import';
const DELETED_POINT_COUNT = 20_000;

async function setTripOwner(transaction: SqlExecutor, tripId: string, ownerSql: string): Promise<void> {
  for (const tableName of ['trips', 'recordingSegments', ...CHILD_COLLECTIONS]) {
    await transaction.runStatement(
      `UPDATE ${tableName} SET ownerId = ${ownerSql}
       WHERE ${tableName === 'trips' ? 'id' : 'tripId'} = ? AND ownerId != ${ownerSql}`,
      [tripId],
    );
  }
}

export function stageTrip(transaction: SqlExecutor, tripId: string): Promise<void> {
  return setTripOwner(transaction, tripId, `'${STAGING_OWNER_ID}'`);
}

export function publishStagedTrip(executor: SqlExecutor, tripId: string): Promise<void> {
  return executor.runTransaction((transaction) => setTripOwner(transaction, tripId, ACTIVE_OWNER_SQL));
}

/** Deletes points in several statements, so that a recording can write between them. */
export async function discardStagedTrips(executor: SqlExecutor): Promise<void> {
  if (!(await executor.selectRow('SELECT 1 FROM trips WHERE ownerId = ?', [STAGING_OWNER_ID]))) return;
  let deletedCount: number;
  do {
    deletedCount = await executor.runStatement(
      `DELETE FROM trackPoints WHERE (segmentId, seq) IN (
         SELECT segmentId, seq FROM recordingSegments CROSS JOIN trackPoints ON segmentId = id WHERE ownerId = ? LIMIT ?)`,
      [STAGING_OWNER_ID, DELETED_POINT_COUNT],
    );
  } while (deletedCount > 0);
  await executor.runTransaction((transaction) => deleteOwnedRows(transaction, STAGING_OWNER_ID));
}
