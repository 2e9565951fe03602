import type { Selectable } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';

export type StoredZone = Selectable<Tables['privacyZones']>;
/** The fields of a trip that select its zones. */
export type ZoneTrip = Pick<Selectable<Tables['trips']>, 'id' | 'ownerId' | 'hidesStart'>;

export function listOwnerZones(database: Database, ownerId: string): Promise<StoredZone[]> {
  return database
    .selectFrom('privacyZones')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('id')
    .execute();
}

/** A disabled zone keeps its row, so that a later zone there has the same centre. */
export function updateZoneEnabled(database: Database, id: string, isEnabled: boolean): Promise<StoredZone> {
  return database
    .updateTable('privacyZones')
    .set({ isEnabled })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function insertZone(
  database: Database,
  zone: Pick<StoredZone, 'ownerId' | 'tripId' | 'lat' | 'lon'>,
): Promise<StoredZone> {
  return database.insertInto('privacyZones').values(zone).returningAll().executeTakeFirstOrThrow();
}

export function findZoneTrip(database: Database, tripId: string): Promise<ZoneTrip | undefined> {
  return database
    .selectFrom('trips')
    .select(['id', 'ownerId', 'hidesStart'])
    .where('id', '=', tripId)
    .executeTakeFirst();
}
