import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { LatLon } from '@saltbush/core/api/common';
import type { RoutePlan } from '@saltbush/core/api/routing';
import type { SharedTrip } from '@saltbush/core/api/sharing';
import { intersectsZones, type PrivacyZone, protectsPoint } from '@saltbush/core/sharing/privacy-zones';
import { groupBlocks } from '@saltbush/core/sharing/redact-tracks';
import { createSharedTrip } from '@saltbush/core/sharing/shared-trip';
import { decodePoints } from '@saltbush/core/sync/point-codec';
import type { LineRecord } from '@saltbush/core/trips/lines';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { ensurePrivacyZone, listTripZones, type StoredZone } from '../sync-storage/privacy-zones';
import { listRecords } from '../sync-storage/records';
import { lockOwner } from '../sync-storage/revisions';
import { getVisibleParts, loadTrackBlocks } from './block-cache';
import { type BlockRow, listTripPhotos, type TripRow } from './repository';

interface ShareableTrip {
  /** The zones that apply to the trip. */
  zones: StoredZone[];
  hiddenStartPoints: LatLon[];
  /** What viewers see under `zones`. */
  redactTrip: (zones: readonly PrivacyZone[]) => SharedTrip;
}

/** The starts of the plan, of the recording and of the first line to follow. */
function listStartPoints(
  plan: RoutePlan | undefined,
  blocks: BlockRow[],
  lineRecords: LineRecord[],
): LatLon[] {
  const { recordedSegments, namedLines } = groupBlocks(blocks, lineRecords);
  const firstSegments = [recordedSegments[0], namedLines.find((line) => !line.isRecorded)?.segments[0]];
  const firstPoints = firstSegments.map(
    (segment) => decodePoints(segment?.blocks[0]?.encodedPoints ?? '')[0],
  );
  return [plan?.stops[0], ...firstPoints].filter((point) => point !== undefined);
}

/** A trip can gain or change its start after it is shared, so missing zones are created when it is read. */
async function resolveZones(database: Database, trip: TripRow, points: LatLon[]): Promise<StoredZone[]> {
  const { id, ownerId } = trip;
  const zones = await listTripZones(database, trip);
  for (const point of points) {
    if (zones.some((zone) => protectsPoint(zone, point))) continue;
    const zone = await database.transaction().execute(async (transaction) => {
      await lockOwner(transaction, ownerId);
      return ensurePrivacyZone(transaction, ownerId, id, point);
    });
    zones.push(zone);
  }
  return zones;
}

export async function loadShareableTrip(database: Database, trip: TripRow): Promise<ShareableTrip> {
  const isInTrip = sql<boolean>`trip_id = ${trip.id} AND NOT deleted`;
  const [record = trip] = await listRecords(database, 'trips', sql`id = ${trip.id}`);
  const [profile] = await listRecords(database, 'profiles', sql`id = ${trip.ownerId}`);
  const [plan] = await listRecords(database, 'routePlans', isInTrip);
  // A stop keeps its waypoint's name, also when that waypoint is deleted or belongs to another trip.
  const isPrivateStop = sql`owner_id = ${trip.ownerId} AND extra_fields ->> 'isPrivate' = 'true'
    AND id::text = ANY(${plan?.stops.map(({ refId }) => refId) ?? []})`;
  const waypoints = await listRecords(database, 'waypoints', sql`(${isInTrip}) OR (${isPrivateStop})`);
  waypoints.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  const photos = (await listTripPhotos(database, trip.id)).filter(({ status }) => status === 'approved');
  const blocks = await loadTrackBlocks(database, trip.id);
  const lineRecords = await listRecords(database, 'tripLines', isInTrip);
  const hiddenStartPoints = trip.hidesStart ? listStartPoints(plan, blocks, lineRecords) : [];
  const displayName = profile?.displayName ?? null;
  // Zones are read last, so they are at least as new as the content that they hide.
  const tripZones = await resolveZones(database, trip, hiddenStartPoints);
  // Fills the cache in steps, because redactTrip is synchronous and any number of blocks can touch a zone.
  for (const block of blocks.filter(({ bbox }) => intersectsZones(bbox, tripZones))) {
    getVisibleParts(block, tripZones);
    await yieldToEventLoop();
  }
  return {
    zones: tripZones,
    hiddenStartPoints,
    redactTrip(zones) {
      const trackBlocks = blocks.map((block) => ({ ...block, visibleParts: getVisibleParts(block, zones) }));
      return createSharedTrip(
        { trip: record, options: trip, displayName, plan, waypoints, photos, lineRecords, trackBlocks },
        zones,
      );
    },
  };
}
