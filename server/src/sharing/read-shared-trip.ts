import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { LatLon } from '@saltbush/core/api/common';
import type { RoutePlan } from '@saltbush/core/api/routing';
import type { SharedTrip } from '@saltbush/core/api/sharing';
import { intersectsZones, type PrivacyZone, protectsPoint } from '@saltbush/core/sharing/privacy-zones';
import { groupBlocks } from '@saltbush/core/sharing/redact-tracks';
import { createSharedTrip } from '@saltbush/core/sharing/shared-trip';
import { decodePoints } from '@saltbush/core/sync/point-codec';
import type { LineRecord } from '@saltbush/core/trips/lines';
import type { Database } from '../database/connection';
import { ensurePrivacyZone, listTripZones } from '../sync-storage/privacy-zones';
import { lockOwner } from '../sync-storage/revisions';
import type { StoredZone } from '../sync-storage/zone-repository';
import { getVisibleParts, loadTrackBlocks } from './block-cache';
import { type BlockRow, listTripPhotos, readTripRecords, type TripRow } from './repository';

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
  const { record, displayName, plan, waypoints, lineRecords } = await readTripRecords(database, trip);
  const photos = (await listTripPhotos(database, trip.id)).filter(({ status }) => status === 'approved');
  const blocks = await loadTrackBlocks(database, trip.id);
  const hiddenStartPoints = trip.hidesStart ? listStartPoints(plan, blocks, lineRecords) : [];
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
