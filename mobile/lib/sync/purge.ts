import { RETENTION_MS } from '@saltbush/core/api/sync';
import { deleteOrphanedPhotoFiles } from '../photos/files';
import type { Runtime } from '../runtime/runtime';
import { IS_PENDING_SQL } from './pending';

/** A tombstone that has not been pushed is kept regardless of its age. */
const IS_DUE_SQL = `deleted AND updatedAt < ? AND (revision IS NULL OR NOT ${IS_PENDING_SQL})
  AND id NOT IN (SELECT recordId FROM syncOutbox)`;

/** Removes the trips and waypoints of every account that were deleted 30 days ago, with their content and files. */
export async function purgeDeletedRows(runtime: Runtime): Promise<void> {
  const cutoff = new Date(runtime.services.getTimeMs() - RETENTION_MS).toISOString();
  const tripCount = await runtime.database.runTransaction(async (transaction) => {
    // Segments, points and plans cascade from their trip.
    for (const tableName of ['waypoints', 'photos', 'syncRejections']) {
      await transaction.runStatement(
        `DELETE FROM ${tableName} WHERE tripId IN (SELECT id FROM trips WHERE ${IS_DUE_SQL})`,
        [cutoff],
      );
    }
    await transaction.runStatement(`DELETE FROM waypoints WHERE ${IS_DUE_SQL}`, [cutoff]);
    return transaction.runStatement(`DELETE FROM trips WHERE ${IS_DUE_SQL}`, [cutoff]);
  });
  if (tripCount > 0) await deleteOrphanedPhotoFiles(runtime);
}
