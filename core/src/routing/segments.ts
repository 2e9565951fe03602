import type { Position } from '../api/common';
import type { Route, RouteLeg, RouteSegment } from '../api/routing';
import { getTrackTitle } from '../tracks/track-labels';

/** A shorter unsealed run, such as a car park or driveway, is not reported as the end of the sealed road. */
const MIN_UNSEALED_RUN_M = 1000;

/** Consecutive segments that share a key. */
export interface SegmentGroup<Key> {
  key: Key;
  segments: [RouteSegment, ...RouteSegment[]];
  /** The distance of all earlier segments. */
  routeDistanceM: number;
  distanceM: number;
  startIndex: number;
  endIndex: number;
}

export function sumDistanceM(items: readonly { distanceM: number }[]): number {
  return items.reduce((sum, item) => sum + item.distanceM, 0);
}

/** Only segments are rounded, so they sum exactly to their leg and to the route. */
export function sumSegments(
  segments: readonly RouteSegment[],
): Pick<RouteLeg, 'distanceM' | 'durationS' | 'unsealedM'> {
  return {
    distanceM: sumDistanceM(segments),
    durationS: segments.reduce((sum, segment) => sum + segment.durationS, 0),
    unsealedM: sumDistanceM(segments.filter((segment) => segment.surface !== 'sealed')),
  };
}

/** Each leg is rounded to the minute first, so that the displayed legs add up to the displayed total. */
export function sumDrivingTimeS(legs: readonly RouteLeg[]): number {
  return legs.reduce((sum, leg) => sum + Math.round(leg.durationS / 60) * 60, 0);
}

/** The unsealed distance whose difficulty is not mapped. */
export function sumUnratedM(segments: readonly RouteSegment[]): number {
  return sumDistanceM(segments.filter(({ surface, difficulty }) => surface !== 'sealed' && !difficulty));
}

export function groupSegments<Key>(
  segments: readonly RouteSegment[],
  getKey: (segment: RouteSegment) => Key,
): SegmentGroup<Key>[] {
  const groups: SegmentGroup<Key>[] = [];
  let routeDistanceM = 0;
  for (const segment of segments) {
    const { distanceM, startIndex, endIndex } = segment;
    const key = getKey(segment);
    const group = groups.at(-1);
    if (group && group.key === key) {
      group.segments.push(segment);
      group.distanceM += distanceM;
      group.endIndex = endIndex;
    } else {
      groups.push({ key, segments: [segment], routeDistanceM, distanceM, startIndex, endIndex });
    }
    routeDistanceM += distanceM;
  }
  return groups;
}

export function getRoadName({
  name,
  surface,
  isFerry,
}: Pick<RouteSegment, 'name' | 'surface' | 'isFerry'>): string {
  return isFerry ? (name ?? 'Car ferry') : getTrackTitle({ name, surface });
}

/** The unbroken unsealed stretches of a route, in travel order. Short ones are listed only when there is no other. */
export function listUnsealedRuns(segments: readonly RouteSegment[]): SegmentGroup<boolean>[] {
  const runs = groupSegments(segments, (segment) => segment.surface !== 'sealed').filter(
    (group) => group.key,
  );
  const longRuns = runs.filter((run) => run.distanceM >= MIN_UNSEALED_RUN_M);
  return longRuns.length > 0 ? longRuns : runs;
}

export function sliceGeometry(
  { geometry }: Route,
  { startIndex, endIndex }: Pick<RouteSegment, 'startIndex' | 'endIndex'>,
): Position[] {
  return geometry.coordinates.slice(startIndex, endIndex + 1);
}
