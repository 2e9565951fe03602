import type { Position } from '../../api/common';
import type { RouteLeg, RouteResponse } from '../../api/routing';
import { isConditionOutOfDate } from '../../conditions/condition-rules';
import { measureDistanceM, toPosition } from '../../geo/distance';
import { mergeLimits } from '../../roads/vehicle-limits';
import { listWarnings } from '../list-warnings';
import { sumDistanceM, sumSegments, sumUnratedM } from '../segments';
import { describeWarning } from '../warning-text';
import type { RouteJob } from './route-job';
import type { RoutedLeg } from './route-leg';
import { mergeServicePasses } from './services';
import type { Stretch } from './stretches';

type Segment = RouteResponse['segments'][number];

function continuesSegment(segment: Segment, stretch: Stretch): boolean {
  return (
    segment.trackId === stretch.trackId &&
    segment.name === stretch.name &&
    segment.surface === stretch.surface &&
    segment.isSurfaceInferred === stretch.isSurfaceInferred &&
    segment.isFerry === stretch.isFerry &&
    segment.difficulty === stretch.difficulty
  );
}

/** Appends the line of `stretches` to `coordinates`, which ends at their start. */
function appendSegments(coordinates: Position[], legIndex: number, stretches: readonly Stretch[]): Segment[] {
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  for (const stretch of stretches) {
    const { name, trackId, surface, isSurfaceInferred, isFerry, difficulty, positions, wayId } = stretch;
    const startIndex = coordinates.length - 1;
    if (!segment || !continuesSegment(segment, stretch)) {
      segment = {
        legIndex,
        name,
        trackId,
        surface,
        isSurfaceInferred,
        isFerry,
        difficulty,
        distanceM: 0,
        durationS: 0,
        startIndex,
        endIndex: startIndex,
        wayIds: [],
      };
      segments.push(segment);
    }
    for (let index = 1; index < positions.length; index++) coordinates.push(positions[index]!);
    segment.distanceM += stretch.distanceM;
    segment.durationS += stretch.durationS;
    segment.endIndex = coordinates.length - 1;
    if (segment.wayIds.at(-1) !== wayId) segment.wayIds.push(wayId);
  }
  for (const completed of segments) completed.durationS = Math.round(completed.durationS);
  return segments;
}

function sumUnreportedM(stretches: readonly Stretch[], nowMs: number): number {
  return sumDistanceM(
    stretches.filter(
      ({ surface, observedOn }) =>
        surface !== 'sealed' && (!observedOn || isConditionOutOfDate(observedOn, nowMs)),
    ),
  );
}

/** Joins one routed leg for each pair of stops into a route. It reads no roads, and leaves `elevationProfile` empty. */
export async function assembleRoute(
  { request, nowMs, slice }: Pick<RouteJob, 'request' | 'nowMs' | 'slice'>,
  routedLegs: readonly RoutedLeg[],
): Promise<RouteResponse> {
  const { stops } = request;
  const coordinates = routedLegs.slice(0, 1).map((leg) => toPosition(leg.from));
  const legs: RouteLeg[] = [];
  const segmentsByLeg: Segment[][] = [];
  for (const [legIndex, { from, to, stretches, isUnrouted }] of routedLegs.entries()) {
    const startIndex = coordinates.length - 1;
    const legSegments = appendSegments(coordinates, legIndex, stretches);
    if (isUnrouted) coordinates.push(toPosition(to));
    segmentsByLeg.push(legSegments);
    const parkNames = [...new Set(stretches.flatMap((stretch) => stretch.parkName ?? []))];
    const limits = stretches
      .filter(({ hazards }) => hazards.length > 0)
      .flatMap(({ hazards }) => hazards.flatMap((hazard) => hazard.limits ?? []));
    legs.push({
      ...sumSegments(legSegments),
      startGapM: Math.round(measureDistanceM(stops[legIndex]!, from)),
      endGapM: Math.round(measureDistanceM(stops[legIndex + 1]!, to)),
      startIndex,
      endIndex: coordinates.length - 1,
      unreportedM: sumUnreportedM(stretches, nowMs),
      ...(parkNames.length > 0 && { parkNames }),
      ...(limits.length > 0 && { limits: mergeLimits(limits) }),
      ...(isUnrouted && { isUnrouted }),
    });
    if (slice.isExpired()) await slice.yieldToEventLoop();
  }
  // A LineString needs two positions, even when every stop is at the same one.
  if (coordinates.length === 1) coordinates.push(...coordinates);
  const segments = segmentsByLeg.flat();
  const drivenLegs = routedLegs.map((leg, legIndex) => ({ ...leg, ...legs[legIndex]! }));
  const warnings = listWarnings(drivenLegs, request).map((warning) =>
    describeWarning(warning, { stops, nowMs }),
  );
  if (slice.isExpired()) await slice.yieldToEventLoop();
  return {
    ...sumSegments(segments),
    geometry: { type: 'LineString', coordinates },
    legs,
    segments,
    warnings,
    services: mergeServicePasses(drivenLegs),
    elevationProfile: [],
    unreportedM: legs.reduce((sum, leg) => sum + (leg.unreportedM ?? 0), 0),
    unratedM: sumUnratedM(segments),
  };
}
