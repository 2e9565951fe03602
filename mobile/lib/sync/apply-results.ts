import type {
  PointResult,
  PushResponse,
  Rejection,
  StoredRecord,
  WriteResult,
} from '@saltbush/core/api/sync';
import { mapCollections } from '@saltbush/core/sync/collections';
import type { SqlExecutor } from '../database/database';
import { type SyncPass, writeCursor } from './pass';
import { IS_PENDING_SQL } from './pending';
import { recoverUnsyncedContent } from './recover-content';
import { type ServerRecords, storeServerRecords } from './store-records';

/** One write or point batch of a push request. */
export interface OutgoingItem {
  collection: Rejection['collection'];
  recordId: string;
  tripId: string | null;
  /** The row's `editCount` when `payloadJson` was made; 0 for a point batch. */
  editCount: number;
  payloadJson: string;
}

async function dequeueItems(transaction: SqlExecutor, items: readonly OutgoingItem[]): Promise<void> {
  const keysJson = JSON.stringify(items.map(({ collection, recordId }) => [collection, recordId]));
  for (const tableName of ['syncOutbox', 'syncRejections']) {
    await transaction.runStatement(
      `DELETE FROM ${tableName} WHERE (collection, recordId) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
      [keysJson],
    );
  }
}

export async function applyRejection(
  { ownerId }: SyncPass,
  transaction: SqlExecutor,
  item: OutgoingItem,
  message: string,
): Promise<void> {
  await dequeueItems(transaction, [item]);
  await transaction.runStatement(
    'INSERT INTO syncRejections (collection, recordId, ownerId, tripId, editCount, message) VALUES (?, ?, ?, ?, ?, ?)',
    [item.collection, item.recordId, ownerId, item.tripId, item.editCount, message],
  );
}

/** A row edited during the push stays dirty, now based on the version that was pushed. */
async function applyWriteResult(
  transaction: SqlExecutor,
  { recordId, editCount }: OutgoingItem,
  { collection, writeRevision }: WriteResult,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE ${collection} SET revision = ?, syncState = IIF(editCount = ?, 'synced', 'dirty') WHERE id = ?`,
    [writeRevision, editCount, recordId],
  );
  if (collection === 'profiles') {
    await transaction.runStatement(
      `DELETE FROM formerHomes WHERE ownerId IN (SELECT ownerId FROM profiles WHERE syncState = 'synced')`,
    );
  }
}

async function applyPointResult(
  pass: SyncPass,
  transaction: SqlExecutor,
  result: PointResult,
): Promise<void> {
  await transaction.runStatement(
    `INSERT OR REPLACE INTO serverSegments (id, ownerId, tripId, createdAt, pointCount)
     SELECT id, ownerId, tripId, createdAt, ? FROM recordingSegments WHERE id = ?`,
    [result.pointCount, result.id],
  );
  pass.needsAnotherRound ||= result.status === 'gap';
}

/** Another device's edit must not enter a trip deleted during the push, whose deletion would report it as seen. */
async function omitDeletedTripContent(
  transaction: SqlExecutor,
  records: ServerRecords,
): Promise<ServerRecords> {
  const trips = await transaction.selectRows<{ id: string }>(
    `SELECT id FROM trips WHERE deleted AND ${IS_PENDING_SQL}`,
  );
  return mapCollections((name) =>
    records[name]?.filter(({ tripId }: StoredRecord) => !trips.some(({ id }) => id === tripId)),
  );
}

/** `response.results` is in the order of `items`. */
export async function applyPushResponse(
  pass: SyncPass,
  transaction: SqlExecutor,
  items: readonly OutgoingItem[],
  { results, records, cursor }: PushResponse,
): Promise<void> {
  // A conflict copy must exist before content moves into it.
  await storeServerRecords(pass, transaction, { trips: records.trips.filter((trip) => !trip.deleted) });
  await dequeueItems(transaction, items);
  for (const [index, item] of items.entries()) {
    const result = results[index];
    if (!result) throw new Error(`The push response has no result at index ${index}`);
    if (result.status === 'rejected') {
      await applyRejection(pass, transaction, item, result.message);
      continue;
    }
    if (result.collection === 'trackPoints') await applyPointResult(pass, transaction, result);
    else await applyWriteResult(transaction, item, result);
    const isTripDeleted = records.trips.some((trip) => trip.id === result.id && trip.deleted);
    if (result.collection === 'trips' && result.conflictCopyId && isTripDeleted) {
      const timestamp = new Date(pass.getTimeMs()).toISOString();
      await recoverUnsyncedContent(transaction, result.id, result.conflictCopyId, timestamp);
    }
  }
  await storeServerRecords(pass, transaction, await omitDeletedTripContent(transaction, records));
  if (cursor) await writeCursor(transaction, pass.ownerId, cursor);
}
