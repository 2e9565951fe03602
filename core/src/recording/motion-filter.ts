import type { LatLon } from '../api/common';
import type { TrackSample } from '../api/trips';
import { measureDistanceM, toLatLon, toPosition } from '../geo/distance';
import { interpolatePosition } from '../geo/line-steps';
import type { LocationFix } from './fix';

const SAMPLE_INTERVAL_MS = 5_000;
const SAMPLE_DISTANCE_M = 10;
const SMOOTHING_TIME_CONSTANT_MS = 6_000;
/** Smoothing suits dense fixes at walking speed. Above any of these it would cut corners. */
const MAX_SMOOTHED = { intervalMs: 1_500, speedMps: 3, stepM: 7, lagM: 14 };
const SETTLING_TIME = { minMs: 20_000, maxMs: 40_000, msPerAccuracyM: 4_000 };
/** The stopping position counts as this many fixes, so that the mean does not follow a slow departure. */
const INITIAL_REST_WEIGHT = 60;

type TimedSample = TrackSample & { t: number };

interface RestState {
  /** What every sample repeats while at rest. */
  position: LatLon & { altM: number | null };
  /** The mean of the fixes since stopping: a better centre for detecting movement than any one fix. */
  meanPosition: LatLon;
  fixCount: number;
}

export interface MotionState {
  lastFix: LocationFix;
  lastSample: TimedSample;
  smoothedPosition: LatLon;
  /** Where and when the device last left the settling radius. */
  settlingOrigin: LatLon & { t: number };
  rest: RestState | null;
}

interface MotionStep {
  motion: MotionState;
  sample: TrackSample | null;
}

/** Drift stays inside this radius; a fix beyond it means movement. */
export function getRestRadiusM(fix: LocationFix): number {
  return Math.max(19, 3 * fix.accuracyM);
}

function getSettlingRadiusM(fix: LocationFix): number {
  return getRestRadiusM(fix) / 2;
}

/**
 * The device is at rest once it has stayed within the settling radius for this long. The time grows with
 * `accuracyM` as that radius does, so that slow travel is not classified as rest.
 */
function getSettlingTimeMs({ accuracyM }: LocationFix): number {
  const { minMs, maxMs, msPerAccuracyM } = SETTLING_TIME;
  return Math.min(maxMs, Math.max(minMs, msPerAccuracyM * accuracyM));
}

function moveTowards(from: LatLon, to: LatLon, fraction: number): LatLon {
  return toLatLon(interpolatePosition(toPosition(from), toPosition(to), fraction));
}

function createRestState({ lat, lon }: LatLon, altM: number | null): RestState {
  return { position: { lat, lon, altM }, meanPosition: { lat, lon }, fixCount: INITIAL_REST_WEIGHT };
}

function createRestSample(rest: RestState, { accuracyM, altM, t }: LocationFix): TimedSample {
  return { ...rest.position, altM: rest.position.altM ?? altM, accuracyM, speedMps: 0, t };
}

function smoothPosition({ lastFix, smoothedPosition }: MotionState, fix: LocationFix): LatLon {
  const intervalMs = fix.t - lastFix.t;
  const isWalking =
    intervalMs < MAX_SMOOTHED.intervalMs &&
    (fix.speedMps ?? 0) < MAX_SMOOTHED.speedMps &&
    measureDistanceM(lastFix, fix) < MAX_SMOOTHED.stepM &&
    measureDistanceM(smoothedPosition, fix) < MAX_SMOOTHED.lagM;
  const fraction = isWalking ? 1 - Math.exp(-intervalMs / SMOOTHING_TIME_CONSTANT_MS) : 1;
  return moveTowards(smoothedPosition, fix, fraction);
}

function updateRestState(rest: RestState, position: LatLon, fix: LocationFix): RestState | null {
  if (measureDistanceM(rest.meanPosition, position) > getRestRadiusM(fix)) return null;
  const fixCount = rest.fixCount + 1;
  return { ...rest, fixCount, meanPosition: moveTowards(rest.meanPosition, position, 1 / fixCount) };
}

/** A segment starts at rest, with its first fix as its first sample. */
export function startMotion(fix: LocationFix): MotionStep {
  const rest = createRestState(fix, fix.altM);
  const sample = createRestSample(rest, fix);
  return {
    motion: {
      lastFix: fix,
      lastSample: sample,
      smoothedPosition: rest.meanPosition,
      settlingOrigin: fix,
      rest,
    },
    sample,
  };
}

/** Yields a sample every 5 s or 10 m, whichever comes first. */
export function advanceMotion(previous: MotionState, fix: LocationFix): MotionStep {
  const smoothedPosition = smoothPosition(previous, fix);
  const isSettling =
    !previous.rest && measureDistanceM(previous.settlingOrigin, smoothedPosition) < getSettlingRadiusM(fix);
  const settlingOrigin = isSettling ? previous.settlingOrigin : { ...smoothedPosition, t: fix.t };
  const rest =
    fix.t - settlingOrigin.t >= getSettlingTimeMs(fix)
      ? createRestState(smoothedPosition, fix.altM)
      : previous.rest && updateRestState(previous.rest, smoothedPosition, fix);

  const elapsedMs = fix.t - previous.lastSample.t;
  const distanceM = measureDistanceM(previous.lastSample, rest?.position ?? smoothedPosition);
  const motion = { lastFix: fix, lastSample: previous.lastSample, smoothedPosition, settlingOrigin, rest };
  if (elapsedMs < SAMPLE_INTERVAL_MS && distanceM < SAMPLE_DISTANCE_M) return { motion, sample: null };

  const smoothedSpeedMps =
    (1000 * measureDistanceM(previous.smoothedPosition, smoothedPosition)) / (fix.t - previous.lastFix.t);
  // The first sample after a rest spans the whole rest radius, so its length would overstate the speed.
  const speedMps = fix.speedMps ?? (previous.rest ? smoothedSpeedMps : (1000 * distanceM) / elapsedMs);
  const sample = rest
    ? createRestSample(rest, fix)
    : { ...smoothedPosition, altM: fix.altM, accuracyM: fix.accuracyM, speedMps, t: fix.t };
  return { motion: { ...motion, lastSample: sample }, sample };
}

/** The closing sample at time `t`, which adds the distance that smoothing lag or the rest radius excluded. */
export function createFinalSample({ lastFix, lastSample, rest }: MotionState, t: number): TrackSample | null {
  const isDrift = rest !== null && measureDistanceM(rest.position, lastFix) < getSettlingRadiusM(lastFix);
  const sample = createRestSample(isDrift ? rest : createRestState(lastFix, lastFix.altM), lastFix);
  if (t <= lastSample.t && measureDistanceM(lastSample, sample) < 1) return null;
  return { ...sample, t: Math.max(t, lastSample.t + 1) };
}
