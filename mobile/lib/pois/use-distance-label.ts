import type { LatLon } from '@saltbush/core/api/common';
import { formatOffset } from '@saltbush/core/format/coordinates';
import { formatClockTime } from '@saltbush/core/format/dates';
import { useCurrentLocation } from '../location/use-current-location';

/** "42.1 km NE of you", in a straight line; null without a fix or a `point`. */
export function useDistanceLabel(point: LatLon | null | undefined): string | null {
  const { fix, staleFixTimeMs } = useCurrentLocation();
  if (!fix || !point) return null;
  const origin = staleFixTimeMs === null ? 'you' : `your position at ${formatClockTime(staleFixTimeMs)}`;
  return `${formatOffset(fix, point)} of ${origin}`;
}
