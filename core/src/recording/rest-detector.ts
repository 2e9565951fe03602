import type { LatLon } from '../api/common';
import type { TrackSample } from '../api/trips';
import {
  measureDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  toLatLon,
  toPosition,
} from '../geo/distance';
import { interpolatePosition } from '../geo/line-steps';
import { MIN_MOVING_SPEED_MPS } from '../trips/statistics';
import type { LocationFix } from './fix';

const MIN_REST_RADIUS_M = 19;
/** The stopping position counts as this many samples, so that the mean does not follow a slow departure. */
const INITIAL_REST_WEIGHT = 12;
const MAX_HELD_SAMPLE_COUNT = 24;
const TREND_WEIGHT = 1 / 12;
const MIN_TRAVEL_SPEED_MPS = 0.65;
/** |mean velocity|² / mean speed², which is 1 on a straight line and about TREND_WEIGHT / 2 for drift of any size. */
const MIN_HEADING_CONSISTENCY = 0.5;

export type TimedSample = TrackSample & { t: number };

/** Exponential moving averages over the recent fixes. */
interface Trend {
  eastMps: number;
  northMps: number;
  squaredSpeed: number;
  receiverSpeedMps: number;
}

const NO_TREND: Trend = { eastMps: 0, northMps: 0, squaredSpeed: 0, receiverSpeedMps: 0 };

export interface RestState {
  /** The values that every sample repeats while at rest. */
  position: LatLon & { altM: number | null };
  /** The mean of the samples since stopping: a better centre for detecting movement than any one fix. */
  meanPosition: LatLon;
  fixCount: number;
  /** Absent until the first fix after stopping, as is `heldSamples`. */
  trend?: Trend;
  /** Consecutive samples that may be a departure. They are stored as they are if it is confirmed. */
  heldSamples?: TimedSample[];
}

/** Drift stays inside this radius; a fix beyond it means movement. */
export function getRestRadiusM(fix: LocationFix): number {
  return Math.max(MIN_REST_RADIUS_M, 3 * fix.accuracyM);
}

export function moveTowards(from: LatLon, to: LatLon, fraction: number): LatLon {
  return toLatLon(interpolatePosition(toPosition(from), toPosition(to), fraction));
}

export function createRestState({ lat, lon }: LatLon, altM: number | null): RestState {
  return { position: { lat, lon, altM }, meanPosition: { lat, lon }, fixCount: INITIAL_REST_WEIGHT };
}

export function createRestSample({ position }: RestState, { accuracyM, altM, t }: TimedSample): TimedSample {
  return { ...position, altM: position.altM ?? altM, accuracyM, speedMps: 0, t };
}

export function updateTrend(rest: RestState, lastFix: LocationFix, fix: LocationFix): RestState {
  const { trend = NO_TREND } = rest;
  const scale = (1000 * METRES_PER_DEGREE) / (fix.t - lastFix.t);
  const eastMps = (fix.lon - lastFix.lon) * Math.cos(fix.lat * RADIANS_PER_DEGREE) * scale;
  const northMps = (fix.lat - lastFix.lat) * scale;
  const updateMean = (mean: number, value: number): number => mean + TREND_WEIGHT * (value - mean);
  return {
    ...rest,
    trend: {
      eastMps: updateMean(trend.eastMps, eastMps),
      northMps: updateMean(trend.northMps, northMps),
      squaredSpeed: updateMean(trend.squaredSpeed, eastMps ** 2 + northMps ** 2),
      receiverSpeedMps: updateMean(trend.receiverSpeedMps, fix.speedMps ?? 0),
    },
  };
}

/** A sustained receiver speed or a steady displacement rules out drift, whatever `fix.accuracyM` is. */
export function hasDeparted(
  { meanPosition, trend = NO_TREND }: RestState,
  position: LatLon,
  fix: LocationFix,
): boolean {
  const netSpeedMps = Math.hypot(trend.eastMps, trend.northMps);
  const hasConsistentHeading =
    netSpeedMps >= MIN_TRAVEL_SPEED_MPS && netSpeedMps ** 2 >= MIN_HEADING_CONSISTENCY * trend.squaredSpeed;
  const isTravelling = hasConsistentHeading || trend.receiverSpeedMps >= MIN_TRAVEL_SPEED_MPS;
  return measureDistanceM(meanPosition, position) > (isTravelling ? MIN_REST_RADIUS_M : getRestRadiusM(fix));
}

/** After a rest of this length, an unconfirmed departure is more likely drift than travel. */
export function isLongRest({ fixCount }: RestState): boolean {
  return fixCount > INITIAL_REST_WEIGHT + MAX_HELD_SAMPLE_COUNT;
}

/** Holds `sample` if it is moving away or has moved away. Held samples that are classified as drift are released at the rest position. */
export function holdSample(
  rest: RestState,
  sample: TimedSample,
  stepSpeedMps: number,
): { rest: RestState; samples: TimedSample[] } {
  const heldSamples = [...(rest.heldSamples ?? []), sample];
  const offsetM = measureDistanceM(rest.meanPosition, sample);
  const isMoving =
    stepSpeedMps >= MIN_MOVING_SPEED_MPS && (heldSamples.length > 1 || offsetM > MIN_REST_RADIUS_M / 2);
  const maxHeldCount = isMoving || offsetM > MIN_REST_RADIUS_M ? MAX_HELD_SAMPLE_COUNT : 0;
  const driftSamples = heldSamples.splice(0, heldSamples.length - maxHeldCount);
  let { meanPosition, fixCount } = rest;
  for (const driftSample of driftSamples)
    meanPosition = moveTowards(meanPosition, driftSample, 1 / ++fixCount);
  return {
    rest: { ...rest, meanPosition, fixCount, heldSamples },
    samples: driftSamples.map((driftSample) => createRestSample(rest, driftSample)),
  };
}
