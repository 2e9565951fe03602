import type { LatLon } from '../api/common';
import { measureDistanceM } from '../geo/distance';
import type { LocationFix } from './fix';
import {
  createRestSample,
  createRestState,
  getRestRadiusM,
  hasDeparted,
  holdSample,
  isLongRest,
  moveTowards,
  type RestState,
  type TimedSample,
  updateTrend,
} from './rest-detector';

const SAMPLE_INTERVAL_MS = 5_000;
const SAMPLE_DISTANCE_M = 10;
/** Smoothing shortens corners, so its time constant is only as long as the measured jitter requires. */
const SMOOTHING_TIME = { msPerJitterM: 4_000, maxJitterM: 1.5 };
/** Heavier jitter extends the time constant further, at `msPerJitterM` above `minJitterM`. */
const HEAVY_SMOOTHING_TIME = { msPerJitterM: 5_000, minJitterM: 0.8 };
/** Up to this accuracy, irregular steps are travel and not noise. */
const MAX_PRECISE_ACCURACY_M = 10;
const JITTER_WEIGHT = 1 / 8;
/** Smoothing suits dense fixes at walking speed. Above any of these it would cut corners. */
const MAX_SMOOTHED = { intervalMs: 1_500, speedMps: 3, stepM: 7 };
const MAX_SMOOTHING_LAG_M = 14;
const SETTLING_RADIUS = { perJitterM: 8, maxPerAccuracyM: 2 };
const SETTLING_TIME = { minMs: 20_000, maxMs: 40_000, msPerAccuracyM: 4_000 };
/** The worst accuracy at which a walk of about 100 m is certain to be recorded. */
const MAX_WALK_ACCURACY_M = { atRest: 15, moving: 30 };

export interface MotionState {
  lastFix: LocationFix;
  /** At its smoothed position, even when it was held or was stored at the rest position. */
  lastSample: TimedSample;
  smoothedPosition: LatLon;
  /** Where and when the device last left the settling radius. */
  settlingOrigin: LatLon & { t: number };
  rest: RestState | null;
  /** The moving average of each fix's distance from `predictedPosition`, which extends the step before it. */
  jitter?: { meanM: number; predictedPosition: LatLon };
}

interface MotionStep {
  motion: MotionState;
  samples: TimedSample[];
}

/** Heavy jitter widens the radius, because the smoothed position then keeps leaving it while the device is at rest. */
function getSettlingRadiusM(fix: LocationFix, jitterM = 0): number {
  const { perJitterM, maxPerAccuracyM } = SETTLING_RADIUS;
  return Math.max(getRestRadiusM(fix) / 2, Math.min(perJitterM * jitterM, maxPerAccuracyM * fix.accuracyM));
}

/**
 * The device is at rest once it has stayed within the settling radius for this long. The time grows with
 * `accuracyM` as that radius does, so that slow travel is not classified as rest.
 */
function getSettlingTimeMs({ accuracyM }: LocationFix): number {
  const { minMs, maxMs, msPerAccuracyM } = SETTLING_TIME;
  return Math.min(maxMs, Math.max(minMs, msPerAccuracyM * accuracyM));
}

function updateJitter(
  { lastFix, jitter }: MotionState,
  fix: LocationFix,
): NonNullable<MotionState['jitter']> {
  const meanM = jitter
    ? jitter.meanM + JITTER_WEIGHT * (measureDistanceM(jitter.predictedPosition, fix) - jitter.meanM)
    : SMOOTHING_TIME.maxJitterM;
  return { meanM, predictedPosition: moveTowards(lastFix, fix, 2) };
}

function smoothPosition(
  { lastFix, smoothedPosition }: MotionState,
  fix: LocationFix,
  jitterM: number,
): LatLon {
  const intervalMs = fix.t - lastFix.t;
  const jitterNoiseM = fix.accuracyM > MAX_PRECISE_ACCURACY_M ? Math.min(fix.accuracyM, 2 * jitterM) : 0;
  // A long step is noise when the receiver reports a walking speed, or when `jitterM` explains it.
  const noiseM = fix.speedMps === null ? jitterNoiseM : fix.accuracyM;
  const isWalking =
    intervalMs < MAX_SMOOTHED.intervalMs &&
    (fix.speedMps ?? 0) < MAX_SMOOTHED.speedMps &&
    measureDistanceM(lastFix, fix) < MAX_SMOOTHED.stepM + noiseM;
  const timeConstantMs = Math.max(
    SMOOTHING_TIME.msPerJitterM * Math.min(jitterM, SMOOTHING_TIME.maxJitterM),
    HEAVY_SMOOTHING_TIME.msPerJitterM * (jitterM - HEAVY_SMOOTHING_TIME.minJitterM),
  );
  // The lag is clamped and not reset, so that one outlying fix does not move the position the whole way to it.
  const minFraction = 1 - (MAX_SMOOTHING_LAG_M + noiseM) / measureDistanceM(smoothedPosition, fix);
  const fraction = isWalking ? Math.max(minFraction, 1 - Math.exp(-intervalMs / timeConstantMs)) : 1;
  return moveTowards(smoothedPosition, fix, fraction);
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
    samples: [sample],
  };
}

/** Yields a sample every 5 s or 10 m, whichever comes first. Those of a departure arrive once it is confirmed. */
export function advanceMotion(previous: MotionState, fix: LocationFix): MotionStep {
  const jitter = updateJitter(previous, fix);
  const smoothedPosition = smoothPosition(previous, fix, jitter.meanM);
  const isSettling =
    !previous.rest &&
    measureDistanceM(previous.settlingOrigin, smoothedPosition) < getSettlingRadiusM(fix, jitter.meanM);
  const settlingOrigin = isSettling ? previous.settlingOrigin : { ...smoothedPosition, t: fix.t };
  const candidateRest =
    fix.t - settlingOrigin.t >= getSettlingTimeMs(fix)
      ? createRestState(smoothedPosition, fix.altM)
      : previous.rest && updateTrend(previous.rest, previous.lastFix, fix);
  const rest = candidateRest && !hasDeparted(candidateRest, smoothedPosition, fix) ? candidateRest : null;
  const departureSamples = rest ? [] : (candidateRest?.heldSamples ?? []);

  const elapsedMs = fix.t - previous.lastSample.t;
  const distanceM = measureDistanceM(previous.lastSample, smoothedPosition);
  const motion = {
    lastFix: fix,
    lastSample: previous.lastSample,
    smoothedPosition,
    settlingOrigin,
    rest,
    jitter,
  };
  if (elapsedMs < SAMPLE_INTERVAL_MS && distanceM < SAMPLE_DISTANCE_M)
    return { motion, samples: departureSamples };

  const stepSpeedMps = (1000 * distanceM) / elapsedMs;
  const { altM, accuracyM, t } = fix;
  const lastSample = { ...smoothedPosition, altM, accuracyM, speedMps: fix.speedMps ?? stepSpeedMps, t };
  const step = rest
    ? holdSample(rest, lastSample, stepSpeedMps)
    : { rest, samples: [...departureSamples, lastSample] };
  return { motion: { ...motion, lastSample, rest: step.rest }, samples: step.samples };
}

/** The held samples, then a closing one at time `t` that adds the distance that smoothing lag excluded. */
export function listFinalSamples({ lastFix, lastSample, rest }: MotionState, t: number): TimedSample[] {
  const isDrift =
    rest !== null &&
    (isLongRest(rest) || measureDistanceM(rest.position, lastFix) < getSettlingRadiusM(lastFix));
  const sample = createRestSample(createRestState(lastFix, lastFix.altM), lastFix);
  const isRedundant = t <= lastSample.t && (isDrift || measureDistanceM(lastSample, sample) < 1);
  const samples = [
    ...(rest?.heldSamples ?? []),
    ...(isRedundant ? [] : [{ ...sample, t: Math.max(t, lastSample.t + 1) }]),
  ];
  return isDrift ? samples.map((driftSample) => createRestSample(rest, driftSample)) : samples;
}

/** False when a short walk could be mistaken for drift. */
export function canResolveWalk({ lastFix, rest }: MotionState): boolean {
  return lastFix.accuracyM <= MAX_WALK_ACCURACY_M[rest ? 'atRest' : 'moving'];
}
