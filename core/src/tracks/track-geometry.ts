import polyline from '@mapbox/polyline';
import type { LatLon, Position } from '../api/common';
import type { Track } from '../api/tracks';
import { formatCompassPoint } from '../format/units';
import { measureBearingDeg, measureDistanceM, toLatLon } from '../geo/distance';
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

/** The points at which the step from `from` to `to` crosses the circle of `radiusM` around `center`. */
function listCircleCrossings(center: LatLon, radiusM: number, from: Position, to: Position): LatLon[] {
  const [fromM, toM] = [measureDistanceM(center, toLatLon(from)), measureDistanceM(center, toLatLon(to))];
  const lengthM = measureDistanceM(toLatLon(from), toLatLon(to));
  const nearestAlongM = (fromM ** 2 - toM ** 2 + lengthM ** 2) / (2 * lengthM);
  const halfChordM = Math.sqrt(radiusM ** 2 - fromM ** 2 + nearestAlongM ** 2);
  return [nearestAlongM - halfChordM, nearestAlongM + halfChordM]
    .filter((alongM) => alongM >= 0 && alongM <= lengthM)
    .map((alongM) => toLatLon(interpolatePosition(from, to, alongM / lengthM)));
}

/** The ascending bearings of `tracks` at `radiusM` from the road at `point`, one for each compass point. */
export function listExitBearingsDeg(
  tracks: readonly Pick<Track, 'polylines'>[],
  point: LatLon,
  radiusM: number,
): number[] {
  const nearestTrack = findNearestTrack(tracks, point);
  if (!nearestTrack) return [];
  const center = snapToTrack(nearestTrack, point);
  const bearingsDeg = tracks
    .flatMap(decodeTrackLines)
    .flatMap((line) =>
      line.slice(1).flatMap((to, index) => listCircleCrossings(center, radiusM, line[index]!, to)),
    )
    .map((crossing) => measureBearingDeg(center, crossing))
    .sort((first, second) => first - second);
  return [...new Map(bearingsDeg.map((bearingDeg) => [formatCompassPoint(bearingDeg), bearingDeg])).values()];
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
