import type { TrackSample } from '../api/trips';

export function roundToPlaces(value: number, decimalPlaces: number): number {
  const factor = 10 ** decimalPlaces;
  return Math.round(value * factor) / factor;
}

/** Rounds to the precision that sync transfers, so that every device computes the same statistics. */
export function roundSample({ lat, lon, altM, accuracyM, speedMps, t }: TrackSample): TrackSample {
  return {
    lat: roundToPlaces(lat, 7),
    lon: roundToPlaces(lon, 7),
    altM: altM && roundToPlaces(altM, 2),
    accuracyM: accuracyM && roundToPlaces(accuracyM, 1),
    speedMps: speedMps && roundToPlaces(speedMps, 1),
    t: t && Math.round(t),
  };
}
