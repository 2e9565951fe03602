import type { LatLon } from '../api/common';
import { getGeoidHeightM } from '../geo/geoid';

/** An older fix is not the current position. A stationary browser repeats its position only every 10 s. */
export const MAX_FIX_AGE_MS = 15_000;

/** A position as a platform reports it. Unknown values are null, negative (iOS) or 0 (Android). */
export interface RawFix extends LatLon {
  accuracyM: number | null;
  altM: number | null;
  altitudeDatum: 'ellipsoid' | 'seaLevel';
  speedMps: number | null;
  headingDeg: number | null;
  /** Epoch milliseconds. */
  t: number;
}

/** A valid position. `altM` is above sea level, and unknown values are null. */
export interface LocationFix extends Omit<RawFix, 'altitudeDatum'> {
  accuracyM: number;
}

/** Returns null for an invalid fix. A receiver without a solution reports 0,0 or a negative accuracy. */
export function normalizeFix(fix: RawFix): LocationFix | null {
  const { lat, lon, accuracyM, altM, altitudeDatum, headingDeg, t } = fix;
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  if (!isOnEarth || accuracyM === null || !(accuracyM >= 0) || !Number.isFinite(t)) return null;
  const speedMps = fix.speedMps !== null && fix.speedMps > 0 ? fix.speedMps : null;
  const seaLevelAltM = altM && altitudeDatum === 'ellipsoid' ? altM - getGeoidHeightM(fix) : altM;
  return {
    lat,
    lon,
    accuracyM,
    altM: altM ? seaLevelAltM : null,
    speedMps,
    headingDeg: speedMps !== null && headingDeg !== null && headingDeg >= 0 ? headingDeg : null,
    t: Math.round(t),
  };
}
