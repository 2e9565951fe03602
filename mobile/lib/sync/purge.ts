import { RETENTION_MS } from '@saltbush/core/api/sync';
import { CHILD_COLLECTIONS, COLLECTIONS } from '@saltbush/core/sync/collections';
import { deleteOrphanedPhotoFiles } from '../photos/files';
import type { Runtime } from '../runtime/runtime';
import { IS_PENDING_SQL } from './pending';

/** A tombstone that has not been pushed is kept regardless of its age. */
const IS_DUE_SQL = `deleted AND updatedAt < ? AND (revision IS NULL OR NOT ${IS_PENDING_SQL})
  AND id NOT IN (SELECT recordId FROM syncOutbox)`;
const IS_IN_DUE_TRIP_SQL = `tripId IN (SELECT id FROM trips WHERE ${IS_DUE_SQL})`;

/** Removes the records of every account that were deleted 30 days ago, with their content and files. */
export async function purgeDeletedRows(runtime: Runtime): Promise<void> {
  const cutoff = new Date(runtime.services.getTimeMs() - RETENTION_MS).toISOString();
  const photoCount = await runtime.database.runTransaction(async (transaction) => {
    const deleteRows = (tableName: string, conditionSql: string): Promise<number> =>
      transaction.runStatement(`DELETE FROM ${tableName} WHERE ${conditionSql}`, [cutoff]);
    const deletedPhotoCount = await deleteRows('photos', IS_IN_DUE_TRIP_SQL);
    for (const tableName of [...CHILD_COLLECTIONS, 'syncRejections'])
      await deleteRows(tableName, IS_IN_DUE_TRIP_SQL);
    // Segments and points cascade from their trip.
    for (const tableName of COLLECTIONS) await deleteRows(tableName, IS_DUE_SQL);
    return deletedPhotoCount;
  });
  if (photoCount > 0) await deleteOrphanedPhotoFiles(runtime);
}
