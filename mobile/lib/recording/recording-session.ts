import { type LocationFix, MAX_FIX_AGE_MS } from '@saltbush/core/recording/fix';
import { extendLiveTrack, getLiveStatistics, type LiveTrack } from '@saltbush/core/recording/live-track';
import { canResolveWalk } from '@saltbush/core/recording/motion-filter';
import {
  finishSegment,
  getLatestFixTimeMs,
  getSegmentEndTimeMs,
  sampleFixes,
  type SampleRuns,
  type SamplerResult,
  type SamplerState,
} from '@saltbush/core/recording/sampler';
import type { RecordingStatus } from './repository';

/** A larger rise in `clockOffsetMs` is a change of the device clock, not a late delivery. */
const MAX_DELIVERY_DELAY_MS = 10_000;

/** The active recording in memory. It is ahead of the database only by `unsavedRuns`. */
export interface RecordingSession {
  tripId: string;
  status: RecordingStatus;
  sampler: SamplerState;
  unsavedRuns: SampleRuns;
  /** Null in a background process, which draws nothing. */
  track: LiveTrack | null;
  /** Device time of the latest usable fix, or of starting to wait for one. */
  lastFixTimeMs: number;
  /** Device time minus GPS time, from the fix with the lowest delivery latency. */
  clockOffsetMs: number;
  hasNoSignal: boolean;
  /** The latest save failed, at this device time. */
  saveFailureTimeMs: number | null;
  isBatteryWarningVisible: boolean;
}

export function createSession(
  { tripId, status, sampler }: Pick<RecordingSession, 'tripId' | 'status' | 'sampler'>,
  nowMs: number,
): RecordingSession {
  return {
    tripId,
    status,
    sampler,
    unsavedRuns: [[]],
    track: null,
    lastFixTimeMs: nowMs,
    clockOffsetMs: 0,
    hasNoSignal: false,
    saveFailureTimeMs: null,
    isBatteryWarningVisible: false,
  };
}

function applySamples(session: RecordingSession, { state, runs }: SamplerResult): RecordingSession {
  const { unsavedRuns, track } = session;
  const [continuedRun = [], ...newRuns] = runs;
  return {
    ...session,
    sampler: state,
    unsavedRuns: [...unsavedRuns.slice(0, -1), (unsavedRuns.at(-1) ?? []).concat(continuedRun), ...newRuns],
    track: track && extendLiveTrack(track, runs),
  };
}

export function addFixes(session: RecordingSession, fixes: LocationFix[], nowMs: number): RecordingSession {
  const result = sampleFixes(session.sampler, fixes);
  const extendedSession = applySamples(session, result);
  if (result.state.minTimeMs === session.sampler.minTimeMs) return extendedSession;
  const offsetMs = nowMs - getLatestFixTimeMs(result.state);
  const delayMs = offsetMs - session.clockOffsetMs;
  return {
    ...extendedSession,
    lastFixTimeMs: nowMs,
    hasNoSignal: false,
    clockOffsetMs: delayMs > 0 && delayMs < MAX_DELIVERY_DELAY_MS ? session.clockOffsetMs : offsetMs,
  };
}

export function endSegment(session: RecordingSession, nowMs: number): RecordingSession {
  return applySamples(session, finishSegment(session.sampler, nowMs - session.clockOffsetMs));
}

export interface LiveStatistics {
  distanceM: number;
  durationS: number;
  speedMps: number | null;
  elevationM: number | null;
  /** Null without a current fix, as is `speedMps`. */
  signal: { accuracyM: number; canResolveWalk: boolean } | null;
}

/** `durationS` is the value that pausing at `nowMs` would store, so it never decreases. */
export function computeLiveStatistics(
  { track, sampler: { motion }, clockOffsetMs }: RecordingSession,
  nowMs: number,
): LiveStatistics {
  const statistics = track && getLiveStatistics(track);
  const lastPoint = track?.segmentStatistics.lastPoint;
  const gpsTimeMs = nowMs - clockOffsetMs;
  const unsampledMs = motion && lastPoint?.t ? getSegmentEndTimeMs(motion, gpsTimeMs) - lastPoint.t : 0;
  const currentMotion = track && motion && gpsTimeMs - motion.lastFix.t < MAX_FIX_AGE_MS ? motion : null;
  return {
    distanceM: statistics?.distanceM ?? 0,
    durationS: (statistics?.durationS ?? 0) + unsampledMs / 1000,
    speedMps: currentMotion && (currentMotion.rest ? 0 : currentMotion.lastSample.speedMps),
    elevationM: lastPoint?.altM ?? null,
    signal: currentMotion && {
      accuracyM: currentMotion.lastFix.accuracyM,
      canResolveWalk: canResolveWalk(currentMotion),
    },
  };
}
