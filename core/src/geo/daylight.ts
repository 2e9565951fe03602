import { getTimes } from 'suncalc';
import type { LatLon } from '../api/common';

export interface Daylight {
  sunriseMs: number;
  sunsetMs: number;
}

/** Sunrise and sunset at `point` on the solar day that contains `timeMs`. Null during polar day or night. */
export function getDaylight({ lat, lon }: LatLon, timeMs: number): Daylight | null {
  const { sunrise, sunset } = getTimes(new Date(timeMs), lat, lon);
  return sunrise && sunset && { sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime() };
}
