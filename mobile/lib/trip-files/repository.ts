import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL, deleteOwnedRows, LOCAL_OWNER_ID, transferTrip } from '../database/ownership';

/** Owns the rows of an unfinished import, which hides them from every screen and from sync. */
const STAGING_OWNER_ID = 'import';
const DELETED_POINT_COUNT = 20_000;

export function stageTrip(transaction: SqlExecutor, tripId: string): Promise<void> {
  return transferTrip(transaction, tripId, STAGING_OWNER_ID);
}

export function publishStagedTrip(executor: SqlExecutor, tripId: string): Promise<void> {
  return executor.runTransaction(async (transaction) => {
    const row = await transaction.selectRow<{ ownerId: string }>(`SELECT ${ACTIVE_OWNER_SQL} AS ownerId`);
    await transferTrip(transaction, tripId, row?.ownerId ?? LOCAL_OWNER_ID);
  });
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
