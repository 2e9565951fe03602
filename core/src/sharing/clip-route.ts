import type { Position } from '../api/common';
import type { Route, RouteSegment } from '../api/routing';
import { measureDistanceM, toLatLon, toPosition } from '../geo/distance';
import { findVisibleRanges, type PrivacyZone } from './privacy-zones';

/** A road that enters a zone keeps its name only if this much of it is visible, as a highway's is. */
const MIN_NAMED_LENGTH_M = 5_000;

export interface ClippedSegment {
  segment: RouteSegment;
  /** Where the segment starts along the original route. */
  originalDistanceM: number;
}

/** The parts of `route.segments` outside `zones`, with indexes into `coordinates`. */
export function clipRoute(
  route: Route,
  zones: readonly PrivacyZone[],
): { coordinates: Position[]; parts: ClippedSegment[] } {
  const coordinates: Position[] = [];
  const parts: ClippedSegment[] = [];
  let previousEndIndex = 0;
  let routeDistanceM = 0;
  for (const segment of route.segments) {
    // A plan is client data, and overlapping segments would multiply the output.
    const startIndex = Math.max(segment.startIndex, previousEndIndex);
    const points = route.geometry.coordinates.slice(startIndex, segment.endIndex + 1).map(toLatLon);
    let lengthM = 0;
    const offsetsM = points.map(
      (point, index) => (lengthM += measureDistanceM(points[index - 1] ?? point, point)),
    );

    const ranges = findVisibleRanges(points, zones);
    const isCut = !ranges.some(([start, end]) => end - start === points.length);
    for (const [start, end] of ranges) {
      if (end - start < 2) continue;
      const startM = offsetsM[start] ?? 0;
      const distanceM = Math.round((offsetsM[end - 1] ?? 0) - startM);
      const clippedFields = isCut && {
        distanceM,
        durationS: Math.round((segment.durationS * distanceM) / lengthM),
        ...(distanceM < MIN_NAMED_LENGTH_M && { name: null, trackId: null }),
      };
      const indexes = { startIndex: coordinates.length, endIndex: coordinates.length + end - start - 1 };
      parts.push({
        segment: { ...segment, ...clippedFields, ...indexes },
        originalDistanceM: routeDistanceM + startM,
      });
      for (const point of points.slice(start, end)) coordinates.push(toPosition(point));
    }
    previousEndIndex = Math.max(previousEndIndex, segment.endIndex);
    routeDistanceM += segment.distanceM;
  }
  return { coordinates, parts };
}

/** Converts distances along the original route, in ascending order, to the clipped one; null where hidden. */
export function createDistanceMapper(parts: readonly ClippedSegment[]): (distanceM: number) => number | null {
  let index = 0;
  let visibleDistanceM = 0;
  return (distanceM) => {
    for (let part = parts[index]; part; part = parts[++index]) {
      const offsetM = distanceM - part.originalDistanceM;
      if (offsetM < 0) return null;
      if (offsetM <= part.segment.distanceM) return Math.round(visibleDistanceM + offsetM);
      visibleDistanceM += part.segment.distanceM;
    }
    return null;
  };
}
