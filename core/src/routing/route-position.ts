import type { LatLon } from '../api/common';
import type { Route, RouteSegment } from '../api/routing';
import { measureDistanceM, toLatLon } from '../geo/distance';
import { interpolatePosition, listLineSteps, projectOntoStep } from '../geo/line-steps';
import { sliceGeometry, sumSegments } from './segments';

/** A point on the roads of a route. */
interface RoutePosition {
  point: LatLon;
  segment: RouteSegment;
  /** The last index into the route's coordinates before `point`. */
  vertexIndex: number;
  /** The fraction of `segment` before `point`. */
  fraction: number;
  /** Driving time from the start of the route. */
  timeS: number;
}

/** Null beyond the end of `route`. */
export function findPositionAtTime(route: Route, timeS: number): RoutePosition | null {
  let endS = 0;
  const segment = route.segments.find(({ durationS }) => (endS += durationS) > timeS);
  if (!segment) return null;
  const fraction = 1 - (endS - timeS) / segment.durationS;
  const steps = listLineSteps(sliceGeometry(route, segment), 1);
  const index = steps.findLastIndex(({ startM }) => startM <= fraction);
  const step = steps[index];
  if (!step) return null;
  const point = toLatLon(
    interpolatePosition(step.from, step.to, (fraction - step.startM) / (step.lengthM || 1)),
  );
  return { point, segment, vertexIndex: segment.startIndex + index, fraction, timeS };
}

/** The position nearest to `point` within `maxOffsetM`, on the segments driven between `fromS` and `toS`. */
export function findNearestPosition(
  route: Route,
  point: LatLon,
  maxOffsetM: number,
  { fromS, toS } = { fromS: 0, toS: Infinity },
): (RoutePosition & { offsetM: number }) | null {
  let nearest = null;
  let limitM = maxOffsetM;
  let endS = 0;
  for (const segment of route.segments) {
    const startS = endS;
    endS += segment.durationS;
    const start = route.geometry.coordinates[segment.startIndex];
    if (endS < fromS || startS > toS || !start) continue;
    if (measureDistanceM(toLatLon(start), point) > segment.distanceM + limitM) continue;
    for (const [index, { from, to, startM, lengthM }] of listLineSteps(
      sliceGeometry(route, segment),
      1,
    ).entries()) {
      const projection = projectOntoStep(point, from, to);
      if (projection.offsetM >= limitM) continue;
      // Of two passes along one road, the first is selected.
      limitM = projection.offsetM - 1;
      const fraction = startM + lengthM * projection.fraction;
      nearest = {
        point: toLatLon(interpolatePosition(from, to, projection.fraction)),
        segment,
        vertexIndex: segment.startIndex + index,
        fraction,
        timeS: startS + segment.durationS * fraction,
        offsetM: projection.offsetM,
      };
    }
  }
  return nearest;
}

/** Divides a leg at `position` for a stop that is `offsetM` from it, and keeps every road. */
export function splitLeg(route: Route, position: RoutePosition & { offsetM: number }): Route {
  const { point, segment: cutSegment, vertexIndex, fraction } = position;
  const { legIndex } = cutSegment;
  const [cutIndex, gapM] = [vertexIndex + 1, Math.round(position.offsetM)];
  const shiftIndexes = <Part extends Pick<RouteSegment, 'startIndex' | 'endIndex'>>(part: Part): Part => ({
    ...part,
    startIndex: part.startIndex + Number(part.startIndex >= cutIndex),
    endIndex: part.endIndex + Number(part.endIndex >= cutIndex),
  });
  const segments = route.segments.flatMap((segment) => {
    if (segment.endIndex < cutIndex) return segment;
    const later = { ...shiftIndexes(segment), legIndex: segment.legIndex + 1 };
    if (segment !== cutSegment) return later;
    const [distanceM, durationS] = [
      Math.round(segment.distanceM * fraction),
      Math.round(segment.durationS * fraction),
    ];
    return [
      { ...segment, endIndex: cutIndex, distanceM, durationS },
      {
        ...later,
        startIndex: cutIndex,
        distanceM: later.distanceM - distanceM,
        durationS: later.durationS - durationS,
      },
    ];
  });
  const sumLeg = (index: number): ReturnType<typeof sumSegments> =>
    sumSegments(segments.filter((segment) => segment.legIndex === index));
  const legs = route.legs.map(shiftIndexes);
  const { unreportedM, ...leg } = legs[legIndex]!;
  legs.splice(
    legIndex,
    1,
    { ...leg, ...sumLeg(legIndex), endIndex: cutIndex, endGapM: gapM },
    { ...leg, ...sumLeg(legIndex + 1), startIndex: cutIndex, startGapM: gapM },
  );
  const coordinates = [...route.geometry.coordinates];
  coordinates.splice(cutIndex, 0, [point.lon, point.lat]);
  const warnings = route.warnings.map((warning) =>
    warning.stopIndex !== undefined && warning.stopIndex > legIndex
      ? { ...warning, stopIndex: warning.stopIndex + 1 }
      : warning,
  );
  return { ...route, geometry: { type: 'LineString', coordinates }, legs, segments, warnings };
}
