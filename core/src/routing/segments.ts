import type { RouteSegment } from '../api/routing';
import { getTrackTitle } from '../tracks/track-labels';

/** Consecutive segments that share a key. */
export interface SegmentGroup<Key> {
  key: Key;
  segments: RouteSegment[];
  /** The distance of all earlier segments. */
  routeDistanceM: number;
  distanceM: number;
  startIndex: number;
  endIndex: number;
}

export function sumDistanceM(items: readonly { distanceM: number }[]): number {
  return items.reduce((sum, item) => sum + item.distanceM, 0);
}

export function groupSegments<Key>(
  segments: readonly RouteSegment[],
  getKey: (segment: RouteSegment) => Key,
): SegmentGroup<Key>[] {
  const groups: SegmentGroup<Key>[] = [];
  let routeDistanceM = 0;
  for (const segment of segments) {
    const { distanceM, startIndex, endIndex } = segment;
    const key = getKey(segment);
    const group = groups.at(-1);
    if (group && group.key === key) {
      group.segments.push(segment);
      group.distanceM += distanceM;
      group.endIndex = endIndex;
    } else {
      groups.push({ key, segments: [segment], routeDistanceM, distanceM, startIndex, endIndex });
    }
    routeDistanceM += distanceM;
  }
  return groups;
}

export function getRoadName({
  name,
  surface,
  isFerry,
}: Pick<RouteSegment, 'name' | 'surface' | 'isFerry'>): string {
  return isFerry ? (name ?? 'Car ferry') : getTrackTitle({ name, surface });
}
