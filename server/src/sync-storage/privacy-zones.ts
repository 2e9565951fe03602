import { randomInt } from 'node:crypto';
import type { LatLon } from '@saltbush/core/api/common';
import type { Photo } from '@saltbush/core/api/photos';
import { createPrivacyZone, findContainingZone, protectsPoint } from '@saltbush/core/sharing/privacy-zones';
import { RecordRejection } from '@saltbush/core/sync/store';
import type { Database } from '../database/connection';
import {
  findZoneTrip,
  insertZone,
  listOwnerZones,
  type StoredZone,
  updateZoneEnabled,
  type ZoneTrip,
} from './zone-repository';

const RANDOM_RANGE = 2 ** 32;
const MAX_HOME_ZONE_COUNT = 1_000;

/** A start's zone is kept while `hidesStart` is off, so that switching it on again yields the same centre. */
export async function listTripZones(database: Database, trip: ZoneTrip): Promise<StoredZone[]> {
  const zones = await listOwnerZones(database, trip.ownerId);
  return zones.filter(({ tripId, isEnabled }) =>
    tripId === null ? isEnabled : trip.hidesStart && tripId === trip.id,
  );
}

/** True when `photo` was taken inside a privacy zone of its trip. A POI's photo is published without its position. */
export async function isPhotoHidden(
  database: Database,
  { tripId, poiId, lat, lon }: Pick<Photo, 'tripId' | 'poiId' | 'lat' | 'lon'>,
): Promise<boolean> {
  if (!tripId || poiId || lat === null || lon === null) return false;
  const trip = await findZoneTrip(database, tripId);
  return !trip || findContainingZone(await listTripZones(database, trip), { lat, lon }) !== undefined;
}

/**
 * Protects `point` in one trip, or in all when `tripId` is null. The owner must be locked. An existing
 * centre is reused wherever it fits, since several random centres around one point would average to it.
 */
export async function ensurePrivacyZone(
  transaction: Database,
  ownerId: string,
  tripId: string | null,
  point: LatLon,
): Promise<StoredZone> {
  const ownerZones = await listOwnerZones(transaction, ownerId);
  const zones = ownerZones.filter((zone) => protectsPoint(zone, point));
  const applicableZone = zones.find((zone) => zone.isEnabled && [null, tripId].includes(zone.tripId));
  if (applicableZone) return applicableZone;
  const disabledZone = zones.find((zone) => zone.tripId === tripId);
  if (disabledZone) return updateZoneEnabled(transaction, disabledZone.id, true);
  if (tripId === null && ownerZones.filter((zone) => zone.tripId === null).length >= MAX_HOME_ZONE_COUNT) {
    throw new RecordRejection('home_limit', 'An account is limited to 1,000 different Homes.');
  }
  const { lat, lon } = zones[0] ?? createPrivacyZone(point, () => randomInt(RANDOM_RANGE) / RANDOM_RANGE);
  return insertZone(transaction, { ownerId, tripId, lat, lon });
}
