import { RETENTION_MS } from '@saltbush/core/api/sync';
import { type Trip, tripSchema } from '@saltbush/core/api/trips';
import { GENERATED_EDIT_TIME } from '@saltbush/core/sync/merge';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { insertSyncedRow, type SyncState, updateSyncedRow } from '../database/synced-rows';
import { UserFacingError } from '../feedback/errors';

export interface StoredTrip extends Omit<Trip, 'deleted' | 'recordingsEndedAt'> {
  shareToken: string | null;
  syncState: SyncState;
}
/** Lists omit the notes, which can be long. */
export type TripHeader = Omit<StoredTrip, 'notes'>;
export type TripChanges = Partial<Pick<Trip, 'name' | 'notes' | 'state' | 'recordingsEndedAt' | 'deleted'>>;

const HEADER_COLUMNS = 'id, name, state, createdAt, updatedAt, shareToken, syncState';
const IS_VISIBLE_SQL = `ownerId = ${ACTIVE_OWNER_SQL} AND NOT deleted`;
const POINT_COUNT_SQL = '(SELECT total(pointCount) FROM recordingSegments WHERE tripId = trips.id)';
const HAS_GENERATED_NAME_SQL = `${IS_VISIBLE_SQL} AND state = 'completed' AND name = generatedName`;

export async function createTrip(
  executor: SqlExecutor,
  { id, name, notes = '', state = 'planned' }: Pick<Trip, 'id' | 'name'> & Omit<TripChanges, 'deleted'>,
  createdAt: string,
): Promise<void> {
  const trip = tripSchema.parse({ id, name, notes, state, createdAt, updatedAt: createdAt, deleted: false });
  await insertSyncedRow(executor, 'trips', trip);
}

export async function updateTrip(
  executor: SqlExecutor,
  tripId: string,
  changes: TripChanges,
  updatedAt: string,
): Promise<void> {
  await updateSyncedRow(executor, 'trips', tripId, { ...changes, updatedAt });
}

/** Completes a trip that other devices are recording into. One that is still recording reopens it at its next sync. */
export function endRemoteRecordings(executor: SqlExecutor, tripId: string, timestamp: string): Promise<void> {
  return updateTrip(executor, tripId, { state: 'completed', recordingsEndedAt: timestamp }, timestamp);
}

/** Resolves to null for a trip that is deleted or belongs to another account. */
export function readTrip(executor: SqlExecutor, tripId: string): Promise<StoredTrip | null> {
  return executor.selectRow(`SELECT ${HEADER_COLUMNS}, notes FROM trips WHERE id = ? AND ${IS_VISIBLE_SQL}`, [
    tripId,
  ]);
}

export async function requireTrip(executor: SqlExecutor, tripId: string): Promise<StoredTrip> {
  const trip = await readTrip(executor, tripId);
  if (!trip) throw new UserFacingError('This trip was deleted, or belongs to another account.');
  return trip;
}

/** Newest first. */
export function listTrips(executor: SqlExecutor): Promise<TripHeader[]> {
  return executor.selectRows(
    `SELECT ${HEADER_COLUMNS} FROM trips WHERE ${IS_VISIBLE_SQL} ORDER BY createdAt DESC, id`,
  );
}

/** The trips that can still be restored, last deleted first. `updatedAt` is the time of the deletion. */
export function listDeletedTrips(executor: SqlExecutor, nowMs: number): Promise<TripHeader[]> {
  return executor.selectRows(
    `SELECT ${HEADER_COLUMNS} FROM trips
     WHERE ownerId = ${ACTIVE_OWNER_SQL} AND deleted AND updatedAt >= ? AND extraFieldsJson ->> 'isPurged' IS NOT TRUE
     ORDER BY updatedAt DESC, id`,
    [new Date(nowMs - RETENTION_MS).toISOString()],
  );
}

/** Completed recordings that the traveller has not named, and that have grown since they were last named. */
export async function listTripsToName(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ id: string }>(
    `SELECT id FROM trips WHERE ${HAS_GENERATED_NAME_SQL} AND namedPointCount != ${POINT_COUNT_SQL}`,
  );
  return rows.map(({ id }) => id);
}

/** Does nothing if the traveller has renamed the trip meanwhile. */
export function saveGeneratedName(
  executor: SqlExecutor,
  tripId: string,
  name: string,
  updatedAt: string,
): Promise<void> {
  return executor.runTransaction(async (transaction) => {
    const changeCount = await transaction.runStatement(
      `UPDATE trips SET generatedName = ?, namedPointCount = ${POINT_COUNT_SQL} WHERE id = ? AND ${HAS_GENERATED_NAME_SQL}`,
      [name, tripId],
    );
    if (changeCount === 0) return;
    await updateTrip(transaction, tripId, { name }, updatedAt);
    await transaction.runStatement(
      `UPDATE trips SET extraFieldsJson = json_set(extraFieldsJson, '$.editedAt.name', ?) WHERE id = ?`,
      [GENERATED_EDIT_TIME, tripId],
    );
  });
}
