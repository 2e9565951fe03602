import { createPlanOptions, createStop, encodePlan } from '@saltbush/core/routing/plan';
import { sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { deleteTripPhotos } from '../photos/repository';
import { lockOwner } from '../sync-storage/revisions';

const ORIGIN = { lat: 0, lon: 0 };
const BLANK_STOP = createStop('point', ORIGIN);
const BLANK_PLAN = encodePlan({ ...createPlanOptions([BLANK_STOP, BLANK_STOP]), route: null });
const BLANK_WAYPOINT = { ...ORIGIN, name: 'Deleted waypoint', note: '', threeWords: null, tripId: null };

async function purgeOwnerRecords(transaction: Database, ownerId: string, now: string): Promise<void> {
  await lockOwner(transaction, ownerId);
  const isDue = sql<boolean>`owner_id = ${ownerId} AND purge_at <= ${now}`;
  const trips = await transaction
    .updateTable('trips')
    .set({ name: 'Deleted trip', notes: '', purgeAt: null })
    .where(isDue)
    .returning('id')
    .execute();
  const tripIds = trips.map((trip) => trip.id);
  const isInPurgedTrip = sql<boolean>`trip_id = ANY(${tripIds})`;

  for (const table of ['recordingSegments', 'routePlans', 'privacyZones'] as const) {
    await transaction.deleteFrom(table).where(isInPurgedTrip).execute();
  }
  await deleteTripPhotos(transaction, tripIds);
  const waypoints = await transaction
    .updateTable('waypoints')
    .set({ ...BLANK_WAYPOINT, deleted: true, purgeAt: null })
    .where(sql<boolean>`(${isDue}) OR ${isInPurgedTrip}`)
    .returning('id')
    .execute();
  await transaction
    .updateTable('routePlans')
    .set({ content: JSON.stringify(BLANK_PLAN), purgeAt: null })
    .where(isDue)
    .execute();
  await transaction
    .deleteFrom('recordVersions')
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`record_id = ANY(${[...tripIds, ...waypoints.map((waypoint) => waypoint.id)]})`)
    .execute();
}

/**
 * Erases the content of records whose deletion the server received 30 days ago. A blank tombstone
 * remains, so that a device that was away for longer still learns of the deletion and cannot undo it.
 */
export async function purgeDeletedRecords({ database, getTime }: StorageContext): Promise<void> {
  const now = getTime().toISOString();
  const { rows } = await sql<{ ownerId: string }>`
    SELECT owner_id FROM trips WHERE purge_at <= ${now}
    UNION SELECT owner_id FROM waypoints WHERE purge_at <= ${now}
    UNION SELECT owner_id FROM route_plans WHERE purge_at <= ${now}
  `.execute(database);
  for (const { ownerId } of rows) {
    await database.transaction().execute((transaction) => purgeOwnerRecords(transaction, ownerId, now));
  }
}
