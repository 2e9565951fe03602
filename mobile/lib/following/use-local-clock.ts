import type { LatLon } from '@saltbush/core/api/common';
import { createLocalClock, type LocalClock } from '@saltbush/core/format/local-clock';
import { findTimeZone } from '@saltbush/core/geo/time-zone';
import { useMemo } from 'react';
import { usePublishedConditions } from '../conditions/queries';
import { useClock } from '../runtime/use-clock';

/** A change of the device's zone, or of daylight saving, is noticed within this time. */
const CLOCK_INTERVAL_MS = 60_000;
/** About 1 km, so that a moving point is not looked up at each fix. */
const DECIMAL_PLACE_COUNT = 2;

/** Formats times in the time zone at `point`. */
export function useLocalClock(point: LatLon | null | undefined): LocalClock {
  const states = usePublishedConditions()?.states;
  const nowMs = useClock(CLOCK_INTERVAL_MS);
  const [lat, lon] = [point?.lat, point?.lon].map((degrees) => Number(degrees?.toFixed(DECIMAL_PLACE_COUNT)));
  const zone = useMemo(
    () => (lat && lon && states ? findTimeZone({ lat, lon }, states) : null),
    [lat, lon, states],
  );
  return useMemo(() => createLocalClock(zone, nowMs), [zone, nowMs]);
}
