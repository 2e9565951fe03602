import type { Collection, RecordLists, StoredRecords } from '@saltbush/core/api/sync';
import type { SqlExecutor } from '../database/database';
import { MARK_EDITED_SQL } from '../database/synced-rows';
import type { SyncPass } from './pass';
import { hasUnsyncedContent, IS_PENDING_SQL } from './pending';
import { ROW_MAPPINGS } from './row-mapping';

/** A pending row keeps its edits and its base revision: its push merges it and returns the result. */
async function upsertRecord<Name extends Collection>(
  transaction: SqlExecutor,
  collection: Name,
  record: StoredRecords[Name],
  syncState = 'synced',
): Promise<void> {
  const { idColumn, toRow } = ROW_MAPPINGS[collection];
  const row = { ...toRow(record), syncState };
  const names = Object.keys(row);
  await transaction.runStatement(
    `INSERT INTO ${collection} (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})
     ON CONFLICT (${idColumn}) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}
     WHERE NOT ${IS_PENDING_SQL}`,
    Object.values(row),
  );
}

async function storeTrip(
  pass: SyncPass,
  transaction: SqlExecutor,
  trip: StoredRecords['trips'],
): Promise<void> {
  // The tombstone would hide unsynced content, so the trip is pushed instead, which yields a conflict copy for it.
  if (trip.deleted && (await hasUnsyncedContent(transaction, trip.id))) {
    const changeCount = await transaction.runStatement(
      `UPDATE trips SET ${MARK_EDITED_SQL} WHERE id = ? AND NOT deleted`,
      [trip.id],
    );
    pass.needsAnotherRound ||= changeCount > 0;
  }
  await upsertRecord(transaction, 'trips', trip, trip.conflictReason ? 'conflict' : 'synced');
  // These belong to the server, so they apply to a pending row too.
  await transaction.runStatement('UPDATE trips SET shareToken = ?, conflictReason = ? WHERE id = ?', [
    trip.shareToken,
    trip.conflictReason,
    trip.id,
  ]);
}

async function storeWaypoint(transaction: SqlExecutor, waypoint: StoredRecords['waypoints']): Promise<void> {
  await upsertRecord(transaction, 'waypoints', waypoint);
  // A pending row follows the server into a conflict copy: left in the deleted trip, it would never be pushed.
  await transaction.runStatement(
    `UPDATE waypoints SET tripId = ? WHERE id = ? AND ${IS_PENDING_SQL} AND IFNULL(revision, 0) < ? AND EXISTS (
       SELECT 1 FROM trips WHERE (trips.id = ? AND conflictReason IS NOT NULL) OR (trips.id = tripId AND trips.deleted))`,
    [waypoint.tripId, waypoint.id, waypoint.revision, waypoint.tripId],
  );
}

async function storeSegment(transaction: SqlExecutor, segment: StoredRecords['segments']): Promise<void> {
  const { id, ownerId, tripId, createdAt, pointCount } = segment;
  await transaction.runStatement(
    'INSERT OR REPLACE INTO serverSegments (id, ownerId, tripId, createdAt, pointCount) VALUES (?, ?, ?, ?, ?)',
    [id, ownerId, tripId, createdAt, pointCount],
  );
  await transaction.runStatement(
    `UPDATE recordingSegments SET tripId = trips.id FROM trips
     WHERE recordingSegments.id = ? AND trips.id = ? AND tripId != trips.id AND NOT trips.deleted`,
    [id, tripId],
  );
}

/** The server sends a trip before its content, so an absent trip is one that this device has purged. */
export async function omitPurgedContent<Content extends { tripId: string | null }>(
  transaction: SqlExecutor,
  records: readonly Content[],
): Promise<Content[]> {
  if (records.length === 0) return [];
  const trips = await transaction.selectRows<{ id: string }>(
    'SELECT id FROM trips WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(records.map((record) => record.tripId))],
  );
  const tripIds = new Set([null, ...trips.map((trip) => trip.id)]);
  return records.filter((record) => tripIds.has(record.tripId));
}

export async function storeServerRecords(
  pass: SyncPass,
  transaction: SqlExecutor,
  { profiles = [], trips = [], waypoints = [], routePlans = [], segments = [] }: Partial<RecordLists>,
): Promise<void> {
  for (const profile of profiles) await upsertRecord(transaction, 'profiles', profile);
  for (const trip of trips) await storeTrip(pass, transaction, trip);
  for (const waypoint of await omitPurgedContent(transaction, waypoints)) {
    await storeWaypoint(transaction, waypoint);
  }
  for (const plan of await omitPurgedContent(transaction, routePlans)) {
    await upsertRecord(transaction, 'routePlans', plan);
  }
  for (const segment of await omitPurgedContent(transaction, segments)) {
    await storeSegment(transaction, segment);
  }
}
