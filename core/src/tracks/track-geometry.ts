import polyline from '@mapbox/polyline';
import type { LatLon, Position } from '../api/common';
import type { Track } from '../api/tracks';
import { measureDistanceM, RADIANS_PER_DEGREE } from '../geo/distance';

/** How far from a track a position may be and still count as on it. */
const NEAREST_TRACK_RADIUS_M = 100;

export function decodeTrackLines({ polylines }: Pick<Track, 'polylines'>): Position[][] {
  return polylines.map((encoded) => polyline.decode(encoded).map(([lat, lon]): Position => [lon, lat]));
}

/** The point of `track` nearest to `point`, found in a plane tangent at `point`. */
export function snapToTrack(track: Pick<Track, 'polylines'>, point: LatLon): LatLon {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  let nearest = { x: Infinity, y: Infinity };
  for (const line of decodeTrackLines(track)) {
    const vertices = line.map(([lon, lat]) => ({ x: (lon - point.lon) * lonScale, y: lat - point.lat }));
    vertices.forEach((end, index) => {
      const start = vertices[index - 1] ?? end;
      const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
      const projection = -(start.x * deltaX + start.y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
      const fraction = Math.max(0, Math.min(1, projection));
      const [x, y] = [start.x + deltaX * fraction, start.y + deltaY * fraction];
      if (Math.hypot(x, y) < Math.hypot(nearest.x, nearest.y)) nearest = { x, y };
    });
  }
  return { lat: point.lat + nearest.y, lon: point.lon + nearest.x / lonScale };
}

/** The nearest of `tracks` within NEAREST_TRACK_RADIUS_M of `point`. */
export function findNearestTrack<Candidate extends Pick<Track, 'polylines'>>(
  tracks: readonly Candidate[],
  point: LatLon,
): Candidate | null {
  const [nearest] = tracks
    .map((track) => ({ track, distanceM: measureDistanceM(point, snapToTrack(track, point)) }))
    .filter(({ distanceM }) => distanceM <= NEAREST_TRACK_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.track ?? null;
}
