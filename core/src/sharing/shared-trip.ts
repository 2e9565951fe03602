import polyline from '@mapbox/polyline';
import { DEFAULT_DISPLAY_NAME } from '../api/account';
import type { Position } from '../api/common';
import type { RoutePlan } from '../api/routing';
import { sharedPlanSchema, type SharedTrip, sharedTripSchema, type ShareOptions } from '../api/sharing';
import type { StoredRecord } from '../api/sync';
import type { Trip } from '../api/trips';
import type { Waypoint } from '../api/waypoints';
import { decodePlan, encodePlan } from '../routing/plan';
import { describeWarning } from '../routing/warning-text';
import type { LineRecord, NamedLine } from '../trips/lines';
import { chooseDetailLevels, summarizeTrack } from '../trips/track-summary';
import { findContainingZone, omitHiddenItems, type PrivacyZone, type ShareableItem } from './privacy-zones';
import { redactDates, redactPlan } from './redact-plan';
import { type BlockSegment, groupBlocks, listVisibleRuns, type TrackBlock } from './redact-tracks';

/** Everything stored for a trip, private parts included. */
interface TripSource {
  trip: Pick<Trip, 'name' | 'notes' | 'state'> & Pick<StoredRecord, 'recorders'>;
  displayName: string | null;
  options?: ShareOptions;
  plan: RoutePlan | undefined;
  photos: (SharedTrip['photos'][number] & ShareableItem)[];
  waypoints: Waypoint[];
  lineRecords: LineRecord[];
  /** Ordered by segment, then by `firstSeq`. */
  trackBlocks: TrackBlock[];
}

/** A hidden last point yields null, since an earlier one would show the traveller where they no longer are. */
function findLastPosition(blocks: TrackBlock[], zones: readonly PrivacyZone[]): SharedTrip['lastPosition'] {
  const point = blocks
    .map((block) => block.summary.lastPoint)
    .reduce((latest, candidate) => ((candidate?.t ?? -1) >= (latest?.t ?? 0) ? candidate : latest), null);
  if (!point?.t || findContainingZone(zones, point)) return null;
  const position = { lat: point.lat, lon: point.lon, recordedAt: new Date(point.t).toISOString() };
  return sharedTripSchema.shape.lastPosition.safeParse(position).data ?? null;
}

function createSharedPlan(
  record: RoutePlan,
  { waypoints, options }: TripSource,
  zones: readonly PrivacyZone[],
): SharedTrip['plan'] {
  const privateIds = new Set(waypoints.flatMap(({ id, isPrivate }) => (isPrivate ? id : [])));
  const datedPlan = decodePlan(record);
  const plan = redactPlan(options?.showsDates ? datedPlan : redactDates(datedPlan), zones, privateIds);
  if (plan?.route) {
    // A viewer's browser can still hold release 1.0, which requires this text. It is made from the redacted warning.
    const warnings = plan.route.warnings.map((warning) =>
      describeWarning(warning, { stops: plan.stops, nowMs: 0 }),
    );
    plan.route = { ...plan.route, warnings };
  }
  // The totals of an inconsistent plan can be out of range; the rest of its trip is still shown.
  return sharedPlanSchema.safeParse(plan && encodePlan(plan)).data ?? null;
}

function encodeTracks(lines: Position[][]): string[] {
  return lines.map((coordinates) => polyline.fromGeoJSON({ type: 'LineString', coordinates }));
}

/** The lines share one vertex budget. One that lies wholly inside the zones is omitted, name included. */
function createSharedLines(
  lines: NamedLine<BlockSegment>[],
  zones: readonly PrivacyZone[],
): SharedTrip['lines'] {
  const runsByLine = lines.map((line) => listVisibleRuns(line.segments, zones));
  const [lineLevel] = chooseDetailLevels(runsByLine.flat(2).map((section) => section.outline)).lineLevels;
  return lines.flatMap(({ id, name, note }, index) => {
    const track = summarizeTrack(runsByLine[index] ?? [], lineLevel);
    if (track.lines.length === 0) return [];
    return {
      id,
      name,
      note,
      encodedTracks: encodeTracks(track.lines),
      distanceM: track.statistics.distanceM,
    };
  });
}

/** Parsing the result strips every field that the public schema does not name. */
export function createSharedTrip(source: TripSource, zones: readonly PrivacyZone[]): SharedTrip {
  const { trip, plan, waypoints, options } = source;
  const { recordedSegments, namedLines } = groupBlocks(source.trackBlocks, source.lineRecords);
  const { lines, statistics, elevationProfile, days } = summarizeTrack(
    listVisibleRuns(recordedSegments, zones),
  );
  const isUnderway = trip.state === 'recording' || trip.state === 'paused';
  // A device that has stopped recording no longer gives the trip's position.
  const liveBlocks = recordedSegments
    .flatMap((segment) => segment.blocks)
    .filter(
      ({ deviceId }) =>
        !deviceId ||
        !trip.recorders?.length ||
        trip.recorders.some((recorder) => recorder.deviceId === deviceId),
    );
  return sharedTripSchema.parse({
    ...trip,
    ownerName: source.displayName || DEFAULT_DISPLAY_NAME,
    plan: plan && !plan.deleted ? createSharedPlan(plan, source, zones) : null,
    encodedTracks: encodeTracks(lines),
    days,
    lines: createSharedLines(
      namedLines.filter((line) => !line.isRecorded),
      zones,
    ),
    statistics,
    elevationProfile,
    waypoints: omitHiddenItems(
      waypoints.filter((waypoint) => !waypoint.isPrivate),
      zones,
    ),
    photos: omitHiddenItems(source.photos, zones),
    emergencyDetails: options?.emergencyDetails ?? null,
    lastPosition: isUnderway || options?.showsLastPosition ? findLastPosition(liveBlocks, zones) : null,
  } satisfies SharedTrip);
}

export function decodeTracks({ encodedTracks }: Pick<SharedTrip, 'encodedTracks'>): Position[][] {
  return encodedTracks.map((track) => polyline.toGeoJSON(track).coordinates as Position[]);
}
