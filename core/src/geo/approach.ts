import type { LatLon } from '../api/common';
import { measureBearingDeg, measureDistanceM, RADIANS_PER_DEGREE } from './distance';

/** A shorter step is GPS error or manoeuvring. The path of a longer one was not observed. */
const STEP_M = { min: 25, max: 500 };
/** The cosine of the sharpest turn between two steps that continues a run. */
const MIN_ALIGNMENT = 0.5;
/** Longer than a walk to inspect a hazard, or a retreat to a turning place. */
const MIN_RUN_M = 300;

/** The latest run of movement without a sharp turn or a gap. */
export interface Approach {
  point: LatLon;
  /** Of the last step; null before the first. */
  bearingDeg: number | null;
  runM: number;
}

export function updateApproach(approach: Approach | null, fix: LatLon & { accuracyM: number }): Approach {
  const point = { lat: fix.lat, lon: fix.lon };
  const stepM = approach ? measureDistanceM(approach.point, point) : Infinity;
  if (!approach || stepM > STEP_M.max) return { point, bearingDeg: null, runM: 0 };
  if (stepM < Math.max(STEP_M.min, 2 * fix.accuracyM)) return approach;
  const bearingDeg = measureBearingDeg(approach.point, point);
  const alignment = Math.cos((bearingDeg - (approach.bearingDeg ?? bearingDeg)) * RADIANS_PER_DEGREE);
  return { point, bearingDeg, runM: stepM + (alignment >= MIN_ALIGNMENT ? approach.runM : 0) };
}

/** The direction in which the traveller arrived. Null when it is uncertain, as after a restart, a walk or a U-turn. */
export function getApproachBearingDeg(approach: Approach | null): number | null {
  return approach && approach.runM >= MIN_RUN_M ? approach.bearingDeg : null;
}
