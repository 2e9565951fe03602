import { type Trip, tripSchema } from '@saltbush/core/api/trips';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { insertSyncedRow, type SyncState, updateSyncedRow } from '../database/synced-rows';
import { UserFacingError } from '../feedback/errors';

export interface StoredTrip extends Omit<Trip, 'deleted'> {
  shareToken: string | null;
  syncState: SyncState;
}
/** Lists omit the notes, which can be long. */
export type TripHeader = Omit<StoredTrip, 'notes'>;
export type TripChanges = Partial<Pick<Trip, 'name' | 'notes' | 'state' | 'deleted'>>;

const HEADER_COLUMNS = 'id, name, state, createdAt, updatedAt, shareToken, syncState';
const IS_VISIBLE_SQL = `ownerId = ${ACTIVE_OWNER_SQL} AND NOT deleted`;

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
