import type { RecordLists, StoredRecord, StoredRecords } from '@saltbush/core/api/sync';
import {
  CHILD_COLLECTIONS,
  type Collection,
  COLLECTIONS,
  DEFINITIONS,
} from '@saltbush/core/sync/collections';
import type { SqlExecutor } from '../database/database';
import { MARK_EDITED_SQL, toRow } from '../database/synced-rows';
import { readActiveRecording } from '../recording/repository';
import { updateTrip } from '../trips/repository';
import { requeueRows } from './lost-writes';
import type { SyncPass } from './pass';
import { hasUnsyncedContent, IS_PENDING_SQL } from './pending';

export type ServerRecords = Partial<Record<Collection, StoredRecord[]> & Pick<RecordLists, 'segments'>>;

/** A pending row keeps its edits and its base revision: its push merges it and returns the result. */
async function storeRecord(
  transaction: SqlExecutor,
  collection: Collection,
  record: StoredRecord,
  syncState = 'synced',
): Promise<void> {
  const row = { ...toRow(collection, record), syncState };
  const names = Object.keys(row);
  const changeCount = await transaction.runStatement(
    `INSERT INTO ${collection} (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})
     ON CONFLICT DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}
     WHERE NOT ${IS_PENDING_SQL}`,
    Object.values(row),
  );
  if (changeCount > 0 || !DEFINITIONS[collection].parent) return;
  // A pending row follows the server into a conflict copy: left in the deleted trip, it would never be pushed.
  const { id, revision, tripId = null } = record;
  await transaction.runStatement(
    `UPDATE ${collection} SET tripId = ? WHERE id = ? AND IFNULL(revision, 0) < ? AND EXISTS (
       SELECT 1 FROM trips WHERE (trips.id = ? AND conflictReason IS NOT NULL) OR (trips.id = tripId AND trips.deleted))`,
    [tripId, id, revision, tripId],
  );
}

async function storeTrip(
  pass: SyncPass,
  transaction: SqlExecutor,
  trip: StoredRecords['trips'],
): Promise<void> {
  const { id, deleted, purgedRevision } = trip;
  let queuedCount = 0;
  // The tombstone would hide unsynced content, so the trip is pushed instead, which yields a conflict copy for it.
  if (deleted && (await hasUnsyncedContent(transaction, id))) {
    queuedCount = await transaction.runStatement(
      `UPDATE trips SET ${MARK_EDITED_SQL} WHERE id = ? AND NOT deleted`,
      [id],
    );
  } else if (!deleted && purgedRevision) {
    const conditionSql = 'tripId = ? AND revision <= ? AND NOT deleted';
    queuedCount =
      (await requeueRows(transaction, CHILD_COLLECTIONS, conditionSql, [id, purgedRevision])) +
      (await transaction.runStatement('UPDATE serverSegments SET needsConfirmation = 1 WHERE tripId = ?', [
        id,
      ]));
  }
  pass.needsNextRound ||= queuedCount > 0;
  await storeRecord(transaction, 'trips', trip, trip.conflictReason ? 'conflict' : 'synced');
  // These belong to the server, so they apply to a pending row too.
  await transaction.runStatement('UPDATE trips SET shareToken = ?, conflictReason = ? WHERE id = ?', [
    trip.shareToken,
    trip.conflictReason,
    id,
  ]);
  // Another device completed the trip without knowing that this one is recording into it.
  const recording = !deleted && trip.state === 'completed' ? await readActiveRecording(transaction) : null;
  if (recording?.tripId !== id) return;
  await updateTrip(transaction, id, { state: recording.status }, new Date(pass.getTimeMs()).toISOString());
  pass.needsNextRound = true;
}

async function storeSegment(transaction: SqlExecutor, segment: StoredRecords['segments']): Promise<void> {
  const { id, ownerId, tripId, createdAt, pointCount } = segment;
  await transaction.runStatement(
    `INSERT INTO serverSegments (id, ownerId, tripId, createdAt, pointCount) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET tripId = excluded.tripId, pointCount = excluded.pointCount`,
    [id, ownerId, tripId, createdAt, pointCount],
  );
  await transaction.runStatement(
    `UPDATE recordingSegments SET tripId = trips.id FROM trips
     WHERE recordingSegments.id = ? AND trips.id = ? AND tripId != trips.id AND NOT trips.deleted`,
    [id, tripId],
  );
}

/** The server sends a trip before its content, so an absent trip is one that this device has purged. */
export async function omitPurgedContent<Content extends { tripId?: string | null }>(
  transaction: SqlExecutor,
  records: readonly Content[],
): Promise<Content[]> {
  if (records.length === 0) return [];
  const trips = await transaction.selectRows<{ id: string }>(
    'SELECT id FROM trips WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(records.map((record) => record.tripId))],
  );
  const tripIds = new Set([null, ...trips.map((trip) => trip.id)]);
  return records.filter((record) => tripIds.has(record.tripId ?? null));
}

export async function storeServerRecords(
  pass: SyncPass,
  transaction: SqlExecutor,
  records: ServerRecords,
): Promise<void> {
  for (const collection of COLLECTIONS) {
    for (const record of await omitPurgedContent(transaction, records[collection] ?? [])) {
      if (collection === 'trips') await storeTrip(pass, transaction, record as StoredRecords['trips']);
      else await storeRecord(transaction, collection, record);
    }
  }
  for (const segment of await omitPurgedContent(transaction, records.segments ?? [])) {
    await storeSegment(transaction, segment);
  }
}
