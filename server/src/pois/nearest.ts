import type { LatLon } from '@saltbush/core/api/common';
import type { NearbyPlace } from '@saltbush/core/api/pois';
import { measureBearingDeg, measureDistanceM } from '@saltbush/core/geo/distance';
import { projectToWorld } from '@saltbush/core/geo/mercator';
import Flatbush from 'flatbush';

/** Mercator distance orders neighbours only approximately, so several are measured on the sphere. */
const CANDIDATE_COUNT = 4;

export type NamedPoint = Omit<NearbyPlace, 'distanceM' | 'bearingDeg'>;
export type NearestFinder = (origin: LatLon & { id: string }) => NearbyPlace | undefined;

/** The returned function finds the nearest of `points` other than `origin` itself. */
export function createNearestFinder(points: readonly NamedPoint[]): NearestFinder {
  if (points.length === 0) return () => undefined;
  const spatialIndex = new Flatbush(points.length);
  for (const point of points) {
    const { x, y } = projectToWorld(point);
    spatialIndex.add(x, y);
  }
  spatialIndex.finish();

  return (origin) => {
    const { x, y } = projectToWorld(origin);
    const [nearest] = spatialIndex
      .neighbors(x, y, CANDIDATE_COUNT)
      .flatMap((index) => points[index] ?? [])
      .filter(({ id }) => id !== origin.id)
      .sort((first, second) => measureDistanceM(origin, first) - measureDistanceM(origin, second));
    if (!nearest) return undefined;
    const { id, name, lat, lon } = nearest;
    const distanceM = Math.round(measureDistanceM(origin, nearest));
    return { id, name, lat, lon, distanceM, bearingDeg: Math.round(measureBearingDeg(origin, nearest)) };
  };
}
