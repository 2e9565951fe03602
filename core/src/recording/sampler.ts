import type { TrackSample } from '../api/trips';
import { measureDistanceM } from '../geo/distance';
import { type LocationFix, MAX_FIX_AGE_MS } from './fix';
import { advanceMotion, listFinalSamples, type MotionState, startMotion } from './motion-filter';
import { getRestRadiusM } from './rest-detector';

export const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS = 60;
const JUMP_TOLERANCE_M = 40;
const MAX_JUMP_INTERVAL_S = 5;
/** Beyond either of these the path between two fixes is unknown, and a new segment starts. */
const MAX_GAP_S = 600;
const MAX_GAP_DISTANCE_M = 5_000;
/** This many consecutive stale but advancing batches indicate clock skew, not cached fixes. */
const CLOCK_SKEW_BATCH_COUNT = 3;
const MAX_REDELIVERY_LAG_MS = 10_000;
const NO_STALE_BATCHES = { count: 0, latestTimeMs: 0 };

/** JSON-serialisable, so that a background task can continue where its previous run ended. */
export interface SamplerState {
  /** Earlier fixes are cached or duplicate ones. */
  minTimeMs: number;
  staleBatches: { count: number; latestTimeMs: number };
  /** A jump that is held until the next fix confirms or contradicts it. */
  unconfirmedFix: LocationFix | null;
  /** Null until a segment has its first fix. */
  motion: MotionState | null;
}

/** Samples by segment: the first run continues the current segment, and each later run starts a new one. */
export type SampleRuns = TrackSample[][];

export interface SamplerResult {
  state: SamplerState;
  runs: SampleRuns;
}

export function createSamplerState(startTimeMs: number): SamplerState {
  return {
    minTimeMs: startTimeMs,
    staleBatches: NO_STALE_BATCHES,
    unconfirmedFix: null,
    motion: null,
  };
}

export function getLatestFixTimeMs({ minTimeMs }: SamplerState): number {
  return minTimeMs - 1;
}

function isJump({ lastFix, rest }: MotionState, fix: LocationFix): boolean {
  const intervalS = Math.min(MAX_JUMP_INTERVAL_S, (fix.t - lastFix.t) / 1000);
  const limitM = rest ? getRestRadiusM(fix) : JUMP_TOLERANCE_M + MAX_SPEED_MPS * intervalS;
  return measureDistanceM(lastFix, fix) > limitM;
}

function isDiscontinuity({ lastFix }: MotionState, fix: LocationFix): boolean {
  const intervalS = (fix.t - lastFix.t) / 1000;
  return (
    intervalS > MAX_GAP_S || measureDistanceM(lastFix, fix) > MAX_GAP_DISTANCE_M + MAX_SPEED_MPS * intervalS
  );
}

/** A segment lasts until `timeMs`, but at most MAX_FIX_AGE_MS past its latest fix. */
export function getSegmentEndTimeMs({ lastFix: { t } }: MotionState, timeMs: number): number {
  return Math.max(t, Math.min(timeMs, t + MAX_FIX_AGE_MS));
}

function closeSegment({ state, runs }: SamplerResult, timeMs = 0): void {
  if (!state.motion) return;
  runs.at(-1)?.push(...listFinalSamples(state.motion, getSegmentEndTimeMs(state.motion, timeMs)));
  runs.push([]);
  state.motion = null;
}

function acceptFix(result: SamplerResult, fix: LocationFix): void {
  const { state, runs } = result;
  if (state.motion && isDiscontinuity(state.motion, fix)) closeSegment(result, fix.t);
  const { motion, samples } = state.motion ? advanceMotion(state.motion, fix) : startMotion(fix);
  state.motion = motion;
  runs.at(-1)?.push(...samples);
}

function filterOutliers(result: SamplerResult, fix: LocationFix): void {
  const { state } = result;
  const { motion, unconfirmedFix } = state;
  // A real jump is followed by a fix nearer to `unconfirmedFix` than to `lastFix`.
  if (
    motion &&
    unconfirmedFix &&
    measureDistanceM(unconfirmedFix, fix) < measureDistanceM(motion.lastFix, fix)
  ) {
    acceptFix(result, unconfirmedFix);
  }
  state.unconfirmedFix = state.motion && isJump(state.motion, fix) ? fix : null;
  if (!state.unconfirmedFix) acceptFix(result, fix);
}

function correctClockSkew(result: SamplerResult, latestTimeMs: number): void {
  const { state } = result;
  const lagMs = state.minTimeMs - latestTimeMs;
  if (lagMs <= 0) state.staleBatches = NO_STALE_BATCHES;
  if (lagMs <= MAX_REDELIVERY_LAG_MS || latestTimeMs <= state.staleBatches.latestTimeMs) return;
  state.staleBatches = { count: state.staleBatches.count + 1, latestTimeMs };
  if (state.staleBatches.count < CLOCK_SKEW_BATCH_COUNT) return;
  closeSegment(result);
  state.minTimeMs = latestTimeMs;
}

/** Turns a batch of fixes, in any order, into the samples to store. */
export function sampleFixes(previousState: SamplerState, fixes: readonly LocationFix[]): SamplerResult {
  const state = { ...previousState };
  const result: SamplerResult = { state, runs: [[]] };
  const accurateFixes = fixes
    .filter((fix) => fix.accuracyM <= MAX_ACCURACY_M)
    .sort((first, second) => first.t - second.t);
  correctClockSkew(result, accurateFixes.at(-1)?.t ?? 0);
  for (const fix of accurateFixes) {
    if (fix.t < state.minTimeMs) continue;
    state.minTimeMs = fix.t + 1;
    filterOutliers(result, fix);
  }
  return result;
}

/** Ends the current segment at its latest fix. `endTimeMs` defaults to the time of that fix. */
export function finishSegment(previousState: SamplerState, endTimeMs?: number): SamplerResult {
  const { motion, unconfirmedFix } = previousState;
  const result: SamplerResult = { state: { ...previousState, unconfirmedFix: null }, runs: [[]] };
  if (motion && unconfirmedFix && !isDiscontinuity(motion, unconfirmedFix)) acceptFix(result, unconfirmedFix);
  closeSegment(result, endTimeMs);
  return result;
}
