import { decode } from '@mapbox/polyline';
import type { LatLon, Position } from '../api/common';
import type { Track } from '../api/tracks';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance';

/** How far from a track a position may be and still count as on it. */
const NEAREST_TRACK_RADIUS_M = 100;

export function decodeTrackLines({ polylines }: Pick<Track, 'polylines'>): Position[][] {
  return polylines.map((polyline) => decode(polyline).map(([lat, lon]): Position => [lon, lat]));
}

/** Measured in a plane tangent at `point`, which is accurate over the few hundred metres that matter. */
function measureDistanceToLineM(point: LatLon, line: readonly Position[]): number {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const vertices = line.map(([lon, lat]) => ({ x: (lon - point.lon) * lonScale, y: lat - point.lat }));
  return vertices.reduce((minimumM, end, index) => {
    const start = vertices[index - 1] ?? end;
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    const projection = -(start.x * deltaX + start.y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = Math.max(0, Math.min(1, projection));
    const distanceDeg = Math.hypot(start.x + deltaX * fraction, start.y + deltaY * fraction);
    return Math.min(minimumM, distanceDeg * METRES_PER_DEGREE);
  }, Infinity);
}

/** The nearest of `tracks` within NEAREST_TRACK_RADIUS_M of `point`. */
export function findNearestTrack(tracks: readonly Track[], point: LatLon): Track | null {
  let nearest: Track | null = null;
  let nearestDistanceM = NEAREST_TRACK_RADIUS_M;
  for (const track of tracks) {
    for (const line of decodeTrackLines(track)) {
      const distanceM = measureDistanceToLineM(point, line);
      if (distanceM <= nearestDistanceM) [nearest, nearestDistanceM] = [track, distanceM];
    }
  }
  return nearest;
}
