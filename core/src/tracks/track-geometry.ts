import polyline from '@mapbox/polyline';
import type { LatLon, Position } from '../api/common';
import type { Track } from '../api/tracks';
import { measureBearingDeg, measureDistanceM, toLatLon } from '../geo/distance';
import { interpolatePosition, projectOntoStep } from '../geo/line-steps';

/** How far from a track a position may be and still count as on it. */
const NEAREST_TRACK_RADIUS_M = 100;

export function decodeTrackLines({ polylines }: Pick<Track, 'polylines'>): Position[][] {
  return polylines.map((encoded) => polyline.decode(encoded).map(([lat, lon]): Position => [lon, lat]));
}

function findNearestStep(
  track: Pick<Track, 'polylines'>,
  point: LatLon,
): { from: Position; to: Position; fraction: number } | null {
  let nearest = null;
  let nearestM = Infinity;
  for (const line of decodeTrackLines(track)) {
    for (const [index, from] of line.entries()) {
      const to = line[index + 1] ?? line[index - 1] ?? from;
      const { fraction, offsetM } = projectOntoStep(point, from, to);
      if (offsetM >= nearestM) continue;
      nearest = { from, to, fraction };
      nearestM = offsetM;
    }
  }
  return nearest;
}

/** The point of `track` nearest to `point`. */
export function snapToTrack(track: Pick<Track, 'polylines'>, point: LatLon): LatLon {
  const step = findNearestStep(track, point);
  return step ? toLatLon(interpolatePosition(step.from, step.to, step.fraction)) : point;
}

/** Both directions of `track` where it is nearest to `point`. */
export function listTrackBearingsDeg(track: Pick<Track, 'polylines'>, point: LatLon): number[] {
  const step = findNearestStep(track, point);
  if (!step) return [];
  const bearingDeg = measureBearingDeg(toLatLon(step.from), toLatLon(step.to)) % 180;
  return [bearingDeg, bearingDeg + 180];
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
