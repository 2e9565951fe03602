import type {
  PointResult,
  PushResponse,
  Rejection,
  StoredRecord,
  WriteResult,
} from '@saltbush/core/api/sync';
import { type Collection, COLLECTIONS, mapCollections } from '@saltbush/core/sync/collections';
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

type AcceptedWrite = Pick<OutgoingItem, 'recordId' | 'editCount'> & Pick<WriteResult, 'writeRevision'>;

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
async function acknowledgeWrites(
  transaction: SqlExecutor,
  collection: Collection,
  writes: readonly AcceptedWrite[],
): Promise<void> {
  if (writes.length === 0) return;
  await transaction.runStatement(
    `UPDATE ${collection}
     SET revision = value ->> 'writeRevision', syncState = IIF(editCount = value ->> 'editCount', 'synced', 'dirty')
     FROM json_each(?) WHERE ${collection}.id = value ->> 'recordId'`,
    [JSON.stringify(writes)],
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
  pass.needsNextRound ||= result.status === 'gap';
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
  const acceptedWrites = mapCollections((): AcceptedWrite[] => []);
  for (const [index, item] of items.entries()) {
    const { recordId, editCount } = item;
    const result = results[index];
    if (!result) throw new Error(`The push response has no result at index ${index}`);
    if (result.status === 'rejected') await applyRejection(pass, transaction, item, result.message);
    else if (result.collection === 'trackPoints') await applyPointResult(pass, transaction, result);
    else acceptedWrites[result.collection].push({ recordId, editCount, writeRevision: result.writeRevision });
  }
  for (const name of COLLECTIONS) await acknowledgeWrites(transaction, name, acceptedWrites[name]);
  for (const result of results) {
    if (result.status === 'rejected' || result.collection !== 'trips' || !result.conflictCopyId) continue;
    if (records.trips.some((trip) => trip.id === result.id && trip.deleted)) {
      const timestamp = new Date(pass.getTimeMs()).toISOString();
      await recoverUnsyncedContent(transaction, result.id, result.conflictCopyId, timestamp);
    }
  }
  await storeServerRecords(pass, transaction, await omitDeletedTripContent(transaction, records));
  if (cursor) await writeCursor(transaction, pass.ownerId, cursor);
}
