import type { LatLon } from '@saltbush/core/api/common';
import type { NearbyPlace } from '@saltbush/core/api/pois';
import { measureDistanceM } from '@saltbush/core/geo/distance';
import { projectToWorld } from '@saltbush/core/geo/mercator';
import { toNearbyPlace } from '@saltbush/core/pois/services';
import Flatbush from 'flatbush';

/** Beyond this, Mercator distance orders neighbours only approximately, so several are measured on the sphere. */
const EXACT_ORDER_DISTANCE_M = 20_000;
const DISTANT_CANDIDATE_COUNT = 4;
/** Small nodes suit nearest-neighbour search, which queues every child of each node that it visits. */
const NODE_SIZE = 4;

export type NamedPoint = Omit<NearbyPlace, 'distanceM' | 'bearingDeg'>;
export type NearestFinder = (origin: LatLon & { id: string }) => NearbyPlace | undefined;

/** The returned function finds the nearest of `points` other than `origin` itself. */
export function createNearestFinder(points: readonly NamedPoint[]): NearestFinder {
  if (points.length === 0) return () => undefined;
  const spatialIndex = new Flatbush(points.length, NODE_SIZE);
  for (const point of points) {
    const { x, y } = projectToWorld(point);
    spatialIndex.add(x, y);
  }
  spatialIndex.finish();

  return (origin) => {
    const { x, y } = projectToWorld(origin);
    const findNearestCandidate = (candidateCount: number): NamedPoint | undefined =>
      spatialIndex
        .neighbors(x, y, candidateCount, Infinity, (index) => points[index]?.id !== origin.id)
        .map((index) => points[index] as NamedPoint)
        .sort((first, second) => measureDistanceM(origin, first) - measureDistanceM(origin, second))[0];
    let nearest = findNearestCandidate(1);
    if (nearest && measureDistanceM(origin, nearest) > EXACT_ORDER_DISTANCE_M)
      nearest = findNearestCandidate(DISTANT_CANDIDATE_COUNT);
    return nearest && toNearbyPlace(origin, nearest);
  };
}
