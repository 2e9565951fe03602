import polyline from '@mapbox/polyline';
import { DEFAULT_DISPLAY_NAME } from '../api/account';
import type { Position } from '../api/common';
import type { RoutePlan } from '../api/routing';
import { sharedPlanSchema, type SharedTrip, sharedTripSchema } from '../api/sharing';
import type { StoredRecord } from '../api/sync';
import type { Trip } from '../api/trips';
import { decodePlan, encodePlan } from '../routing/plan';
import { findContainingZone, omitHiddenItems, type PrivacyZone, type ShareableItem } from './privacy-zones';
import { redactPlan } from './redact-plan';
import { redactTracks, type TrackBlock } from './redact-tracks';

/** Everything stored for a trip, private parts included. */
interface TripSource extends Pick<SharedTrip, 'waypoints'> {
  trip: Trip & Pick<StoredRecord, 'recorders'>;
  displayName: string | null;
  plan: RoutePlan | undefined;
  photos: (SharedTrip['photos'][number] & ShareableItem)[];
  /** Ordered by segment, then by `firstSeq`. */
  trackBlocks: TrackBlock[];
}

/** A hidden last point yields null, since an earlier one would show the traveller where they no longer are. */
function findLastPosition(blocks: TrackBlock[], zones: readonly PrivacyZone[]): SharedTrip['lastPosition'] {
  const point = blocks
    .map((block) => block.summary.statistics.lastPoint)
    .reduce((latest, candidate) => ((candidate?.t ?? -1) >= (latest?.t ?? 0) ? candidate : latest), null);
  if (!point?.t || findContainingZone(zones, point)) return null;
  const position = { lat: point.lat, lon: point.lon, recordedAt: new Date(point.t).toISOString() };
  return sharedTripSchema.shape.lastPosition.safeParse(position).data ?? null;
}

function createSharedPlan(record: RoutePlan, zones: readonly PrivacyZone[]): SharedTrip['plan'] {
  const { route, ...options } = decodePlan(record);
  // The roads that the owner excluded are private.
  const warnings = route?.warnings.filter((warning) => warning.kind !== 'avoided_stretch') ?? [];
  const plan = redactPlan({ ...options, route: route && { ...route, warnings } }, zones);
  // The figures of an inconsistent plan can be out of range; the rest of its trip is still shown.
  return sharedPlanSchema.safeParse(plan && encodePlan(plan)).data ?? null;
}

/** Parsing the result strips every field that the public schema does not name. */
export function createSharedTrip(source: TripSource, zones: readonly PrivacyZone[]): SharedTrip {
  const { trip, plan, trackBlocks } = source;
  const { lines, statistics, elevationProfile } = redactTracks(trackBlocks, zones);
  const isUnderway = trip.state === 'recording' || trip.state === 'paused';
  // A device that has stopped recording no longer gives the trip's position.
  const liveBlocks = trackBlocks.filter(
    ({ deviceId }) =>
      !deviceId ||
      !trip.recorders?.length ||
      trip.recorders.some((recorder) => recorder.deviceId === deviceId),
  );
  return sharedTripSchema.parse({
    ...trip,
    ownerName: source.displayName || DEFAULT_DISPLAY_NAME,
    plan: plan && !plan.deleted ? createSharedPlan(plan, zones) : null,
    encodedTracks: lines.map((coordinates) => polyline.fromGeoJSON({ type: 'LineString', coordinates })),
    statistics,
    elevationProfile,
    waypoints: omitHiddenItems(source.waypoints, zones),
    photos: omitHiddenItems(source.photos, zones),
    lastPosition: isUnderway ? findLastPosition(liveBlocks, zones) : null,
  } satisfies SharedTrip);
}

export function decodeTracks({ encodedTracks }: Pick<SharedTrip, 'encodedTracks'>): Position[][] {
  return encodedTracks.map((track) => polyline.toGeoJSON(track).coordinates as Position[]);
}
