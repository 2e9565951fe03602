import type { Home } from '@saltbush/core/api/account';
import type { StoredRecords } from '@saltbush/core/api/sync';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { listRecords } from '../sync-storage/records';

export type TripRow = Selectable<Tables['trips']>;
export type BlockRow = Selectable<Tables['trackBlocks']> &
  Pick<Tables['recordingSegments'], 'deviceId'> & { version: string };
export type BlockKey = Pick<BlockRow, 'segmentId' | 'firstSeq' | 'version'>;

/** Identifies a block's content without reading it: xmin changes whenever the row is written. */
const BLOCK_VERSION = sql<string>`concat_ws('/', segment_id, first_seq, track_blocks.xmin, octet_length(encoded_points))`;

export function findOwnTrip(
  database: Database,
  ownerId: string,
  tripId: string,
): Promise<TripRow | undefined> {
  return database
    .selectFrom('trips')
    .selectAll()
    .where((query) => query.and({ id: tripId, ownerId, deleted: false }))
    .executeTakeFirst();
}

export async function updateTripRow(
  database: Database,
  tripId: string,
  changes: Partial<TripRow>,
): Promise<void> {
  await database.updateTable('trips').set(changes).where('id', '=', tripId).execute();
}

/** `ownerRevision` changes whenever anything that a viewer sees does. */
export function findTripByToken(
  database: Database,
  token: string,
): Promise<(TripRow & { ownerRevision: number | null }) | undefined> {
  return database
    .selectFrom('trips')
    .leftJoin('revisionCounters', 'revisionCounters.ownerId', 'trips.ownerId')
    .selectAll('trips')
    .select('revisionCounters.revision as ownerRevision')
    .where((query) => query.and({ shareToken: token, deleted: false }))
    .executeTakeFirst();
}

export function listSharedTrips(database: Database, ownerId: string): Promise<TripRow[]> {
  return database
    .selectFrom('trips')
    .selectAll()
    .where((query) => query.and({ ownerId, deleted: false }))
    .where('shareToken', 'is not', null)
    .orderBy('createdAt', 'desc')
    .execute();
}

interface TripRecords {
  record: StoredRecords['trips'] | TripRow;
  displayName: string | null;
  plan: StoredRecords['routePlans'] | undefined;
  waypoints: StoredRecords['waypoints'][];
  lineRecords: StoredRecords['tripLines'][];
}

/** The synced records that a shared view of `trip` is built from. */
export async function readTripRecords(database: Database, trip: TripRow): Promise<TripRecords> {
  const isInTrip = sql<boolean>`trip_id = ${trip.id} AND NOT deleted`;
  const [record = trip] = await listRecords(database, 'trips', sql`id = ${trip.id}`);
  const [profile] = await listRecords(database, 'profiles', sql`id = ${trip.ownerId}`);
  const [plan] = await listRecords(database, 'routePlans', isInTrip);
  // A stop keeps its waypoint's name, also when that waypoint is deleted or belongs to another trip.
  const isPrivateStop = sql`owner_id = ${trip.ownerId} AND extra_fields ->> 'isPrivate' = 'true'
    AND id::text = ANY(${plan?.stops.map(({ refId }) => refId) ?? []})`;
  const waypoints = await listRecords(database, 'waypoints', sql`(${isInTrip}) OR (${isPrivateStop})`);
  waypoints.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  const lineRecords = await listRecords(database, 'tripLines', isInTrip);
  return { record, displayName: profile?.displayName ?? null, plan, waypoints, lineRecords };
}

export function listBlockKeys(database: Database, tripId: string): Promise<BlockKey[]> {
  return database
    .selectFrom('trackBlocks')
    .innerJoin('recordingSegments', 'recordingSegments.id', 'segmentId')
    .select(['segmentId', 'firstSeq', BLOCK_VERSION.as('version')])
    .where('tripId', '=', tripId)
    .orderBy('createdAt')
    .orderBy('segmentId')
    .orderBy('firstSeq')
    .execute();
}

export function findTrackBlock(
  database: Database,
  { segmentId, firstSeq }: BlockKey,
): Promise<BlockRow | undefined> {
  return database
    .selectFrom('trackBlocks')
    .innerJoin('recordingSegments', 'recordingSegments.id', 'segmentId')
    .selectAll('trackBlocks')
    .select(['deviceId', BLOCK_VERSION.as('version')])
    .where((query) => query.and({ segmentId, firstSeq }))
    .executeTakeFirst();
}

export function listTripPhotos(database: Database, tripId: string): Promise<Selectable<Tables['photos']>[]> {
  return database
    .selectFrom('photos')
    .selectAll()
    .where((query) => query.and({ tripId, deleted: false }))
    .orderBy('takenAt')
    .orderBy('id')
    .execute();
}

export async function setIncludedPhotos(
  database: Database,
  tripId: string,
  photoIds: string[],
): Promise<void> {
  await database
    .updateTable('photos')
    .set({ isIncluded: sql<boolean>`id = ANY(${photoIds})` })
    .where('tripId', '=', tripId)
    .execute();
}

export async function findHome(database: Database, ownerId: string): Promise<Home | null> {
  const profile = await database
    .selectFrom('profiles')
    .select('home')
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return profile?.home ?? null;
}
