import type { LatLon, Position } from '@saltbush/core/api/common';
import type { RouteLeg, RouteResponse } from '@saltbush/core/api/routing';
import { measureDistanceM, toPosition } from '@saltbush/core/geo/distance';
import { sumDistanceM } from '@saltbush/core/routing/segments';
import { simplifyLine } from '@saltbush/core/trips/simplify';
import type { RoutedLeg } from './route-legs';
import type { Stretch } from './stretches';

/** Less than half a road's width, so the simplified line stays on the road. */
const GEOMETRY_TOLERANCE_M = 2;

type Segment = RouteResponse['segments'][number];
type Totals = Pick<RouteLeg, 'distanceM' | 'durationS' | 'unsealedM'>;
type StretchRun = [Stretch, ...Stretch[]];

function sumDurationS(items: readonly { durationS: number }[]): number {
  return items.reduce((sum, item) => sum + item.durationS, 0);
}

/** Only segments are rounded, so they sum exactly to their leg and to the route. */
function sumSegments(segments: readonly Segment[]): Totals {
  return {
    distanceM: sumDistanceM(segments),
    durationS: sumDurationS(segments),
    unsealedM: sumDistanceM(segments.filter((segment) => segment.surface !== 'sealed')),
  };
}

function groupStretches(stretches: readonly Stretch[]): StretchRun[] {
  const keys = ['trackId', 'name', 'surface', 'isSurfaceInferred', 'isFerry', 'difficulty'] as const;
  const runs: StretchRun[] = [];
  for (const stretch of stretches) {
    const run = runs.at(-1);
    if (run && keys.every((key) => run[0][key] === stretch[key])) run.push(stretch);
    else runs.push([stretch]);
  }
  return runs;
}

/** Appends the line of `run` to `coordinates`, which ends at its start. */
function appendSegment(coordinates: Position[], legIndex: number, run: StretchRun): Segment {
  const { name, trackId, surface, isSurfaceInferred, isFerry, difficulty } = run[0];
  const startIndex = coordinates.length - 1;
  const line = run.flatMap(({ positions }, index) => (index === 0 ? positions : positions.slice(1)));
  for (const position of simplifyLine(line, GEOMETRY_TOLERANCE_M).slice(1)) coordinates.push(position);
  return {
    legIndex,
    name,
    trackId,
    surface,
    isSurfaceInferred,
    isFerry,
    difficulty,
    distanceM: Math.round(sumDistanceM(run)),
    durationS: Math.round(sumDurationS(run)),
    startIndex,
    endIndex: coordinates.length - 1,
    wayIds: run.map((stretch) => stretch.wayId),
  };
}

export function assembleRoute(
  stops: readonly LatLon[],
  routedLegs: readonly RoutedLeg[],
): Totals & Pick<RouteResponse, 'geometry' | 'legs' | 'segments'> {
  const coordinates = routedLegs.slice(0, 1).map((leg) => toPosition(leg.from));
  const segments: Segment[] = [];
  const legs = routedLegs.map(({ legIndex, from, to, stretches }) => {
    const startIndex = coordinates.length - 1;
    const legSegments = groupStretches(stretches).map((run) => appendSegment(coordinates, legIndex, run));
    segments.push(...legSegments);
    return {
      ...sumSegments(legSegments),
      startGapM: Math.round(measureDistanceM(stops[legIndex] ?? from, from)),
      endGapM: Math.round(measureDistanceM(stops[legIndex + 1] ?? to, to)),
      startIndex,
      endIndex: coordinates.length - 1,
    };
  });
  // A LineString needs two positions, even when every stop is at the same one.
  if (coordinates.length === 1) coordinates.push(...coordinates);
  return { ...sumSegments(segments), geometry: { type: 'LineString', coordinates }, legs, segments };
}
