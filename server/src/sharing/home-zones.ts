import { isDeepStrictEqual } from 'node:util';
import type { HomeZone, ZoneTrip } from '@saltbush/core/api/sharing';
import { protectsPoint } from '@saltbush/core/sharing/privacy-zones';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { listOwnerZones, updateZoneEnabled } from '../sync-storage/zone-repository';
import { allocateRevision, lockOwner } from '../sync-storage/revisions';
import { loadShareableTrip } from './read-shared-trip';
import { findHome, listSharedTrips } from './repository';

/** The zone of the current Home comes first. */
export async function listHomeZones(database: Database, ownerId: string): Promise<HomeZone[]> {
  const home = await findHome(database, ownerId);
  const zones = (await listOwnerZones(database, ownerId)).filter(({ tripId }) => tripId === null);
  const currentZone = home && zones.find((zone) => zone.isEnabled && protectsPoint(zone, home));
  return zones
    .map((zone) => ({ ...zone, isCurrent: zone === currentZone }))
    .sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent));
}

async function requireHomeZone(database: Database, ownerId: string, zoneId: string): Promise<HomeZone> {
  const zone = (await listHomeZones(database, ownerId)).find(({ id }) => id === zoneId);
  if (!zone) throw new HttpError(404, 'zone_not_found', 'That privacy zone is not in your account.');
  return zone;
}

/** The shared trips whose viewers would see more without the zone. */
export async function listZoneTrips(
  database: Database,
  ownerId: string,
  zoneId: string,
): Promise<ZoneTrip[]> {
  const zone = await requireHomeZone(database, ownerId, zoneId);
  const affectedTrips: ZoneTrip[] = [];
  for (const trip of await listSharedTrips(database, ownerId)) {
    const { zones, hiddenStartPoints, redactTrip } = await loadShareableTrip(database, trip);
    const otherZones = zones.filter(({ id }) => id !== zoneId);
    // A hidden start that only this zone protects would get its own zone with the same centre.
    const isReplaced = hiddenStartPoints.some(
      (point) => !otherZones.some((other) => protectsPoint(other, point)),
    );
    if (!isReplaced && !isDeepStrictEqual(redactTrip([...otherZones, zone]), redactTrip(otherZones)))
      affectedTrips.push(trip);
  }
  return affectedTrips;
}

export async function setZoneEnabled(
  database: Database,
  ownerId: string,
  zoneId: string,
  isEnabled: boolean,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockOwner(transaction, ownerId);
    const { isCurrent } = await requireHomeZone(transaction, ownerId, zoneId);
    if (isCurrent && !isEnabled) {
      throw new HttpError(409, 'zone_protects_home', 'This zone hides your Home. Move or remove Home first.');
    }
    await updateZoneEnabled(transaction, zoneId, isEnabled);
    // Invalidates the ETag of each of the owner's share links.
    await allocateRevision(transaction, ownerId);
  });
}
