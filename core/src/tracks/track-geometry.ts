import polyline from '@mapbox/polyline';
import type { LatLon, Position } from '../api/common';
import type { Track } from '../api/tracks';
import { measureDistanceM, toLatLon } from '../geo/distance';
import { interpolatePosition, projectOntoStep } from '../geo/line-steps';

/** How far from a track a position may be and still count as on it. */
const NEAREST_TRACK_RADIUS_M = 100;

export function decodeTrackLines({ polylines }: Pick<Track, 'polylines'>): Position[][] {
  return polylines.map((encoded) => polyline.decode(encoded).map(([lat, lon]): Position => [lon, lat]));
}

/** The point of `track` nearest to `point`. */
export function snapToTrack(track: Pick<Track, 'polylines'>, point: LatLon): LatLon {
  let nearest = { point, offsetM: Infinity };
  for (const line of decodeTrackLines(track)) {
    line.forEach((to, index) => {
      const from = line[index - 1] ?? to;
      const { fraction, offsetM } = projectOntoStep(point, from, to);
      if (offsetM < nearest.offsetM)
        nearest = { point: toLatLon(interpolatePosition(from, to, fraction)), offsetM };
    });
  }
  return nearest.point;
}

/** The nearest of `tracks` within `radiusM` of `point`. */
export function findNearestTrack<Candidate extends Pick<Track, 'polylines'>>(
  tracks: readonly Candidate[],
  point: LatLon,
  radiusM = NEAREST_TRACK_RADIUS_M,
): Candidate | null {
  const [nearest] = tracks
    .map((track) => ({ track, distanceM: measureDistanceM(point, snapToTrack(track, point)) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.track ?? null;
}
