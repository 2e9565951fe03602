import { formatClockTime } from '@saltbush/core/format/dates';
import type { LatLon } from '@saltbush/core/api/common';
import { formatCompassPoint, formatDistance } from '@saltbush/core/format/units';
import { measureBearingDeg, measureDistanceM } from '@saltbush/core/geo/distance';
import { useCurrentLocation } from '../location/use-current-location';

/** "42.1 km NE of you", in a straight line; null without a fix. */
export function useDistanceLabel(point: LatLon): string | null {
  const { fix, staleFixTimeMs } = useCurrentLocation();
  return (
    fix &&
    `${formatDistance(measureDistanceM(fix, point))} ${formatCompassPoint(measureBearingDeg(fix, point))} of ${staleFixTimeMs === null ? 'you' : `your position at ${formatClockTime(staleFixTimeMs)}`}`
  );
}
