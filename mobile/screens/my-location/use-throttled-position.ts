import type { LatLon } from '@saltbush/core/api/common';
import { measureDistanceM } from '@saltbush/core/geo/distance';
import { useState } from 'react';

const DRIFT_M = 10;

/** Ignores GPS drift, which would give a parked vehicle a new three-word address with every fix. */
export function useThrottledPosition({ lat, lon }: LatLon): LatLon {
  const [point, setPoint] = useState({ lat, lon });
  if (measureDistanceM(point, { lat, lon }) > DRIFT_M) setPoint({ lat, lon });
  return point;
}
