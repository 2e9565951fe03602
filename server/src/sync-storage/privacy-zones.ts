import { randomInt } from 'node:crypto';
import type { LatLon } from '@saltbush/core/api/common';
import type { Photo } from '@saltbush/core/api/photos';
import {
  createPrivacyZone,
  omitHiddenItems,
  type PrivacyZone,
  protectsPoint,
} from '@saltbush/core/sharing/privacy-zones';
import { RecordRejection } from '@saltbush/core/sync/store';
import type { Database } from '../database/connection';

const RANDOM_RANGE = 2 ** 32;
const MAX_HOME_ZONE_COUNT = 1_000;

function listOwnerZones(
  database: Database,
  ownerId: string,
): Promise<(PrivacyZone & { tripId: string | null })[]> {
  return database
    .selectFrom('privacyZones')
    .select(['tripId', 'lat', 'lon'])
    .where('ownerId', '=', ownerId)
    .execute();
}

/** A start's zone is kept while `hidesStart` is off, so that switching it on again yields the same centre. */
export async function listTripZones(
  database: Database,
  trip: { id: string; ownerId: string; hidesStart: boolean },
): Promise<PrivacyZone[]> {
  const zones = await listOwnerZones(database, trip.ownerId);
  return zones.filter(({ tripId }) => tripId === null || (trip.hidesStart && tripId === trip.id));
}

/** True when `photo` was taken inside a privacy zone of its trip. A POI's photo is published without its position. */
export async function isPhotoHidden(
  database: Database,
  photo: Pick<Photo, 'tripId' | 'poiId' | 'lat' | 'lon'>,
): Promise<boolean> {
  if (!photo.tripId || photo.poiId) return false;
  const trip = await database
    .selectFrom('trips')
    .select(['id', 'ownerId', 'hidesStart'])
    .where('id', '=', photo.tripId)
    .executeTakeFirst();
  return !trip || omitHiddenItems([photo], await listTripZones(database, trip)).length === 0;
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
): Promise<PrivacyZone> {
  const ownerZones = await listOwnerZones(transaction, ownerId);
  const zones = ownerZones.filter((zone) => protectsPoint(zone, point));
  const applicableZone = zones.find((zone) => [null, tripId].includes(zone.tripId));
  if (applicableZone) return applicableZone;
  if (tripId === null && ownerZones.filter((zone) => zone.tripId === null).length >= MAX_HOME_ZONE_COUNT) {
    throw new RecordRejection('home_limit', 'An account is limited to 1,000 different Homes.');
  }
  const { lat, lon } = zones[0] ?? createPrivacyZone(point, () => randomInt(RANDOM_RANGE) / RANDOM_RANGE);
  await transaction.insertInto('privacyZones').values({ ownerId, tripId, lat, lon }).execute();
  return { lat, lon };
}
