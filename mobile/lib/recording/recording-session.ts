import type { LocationFix } from '@saltbush/core/recording/fix';
import { extendLiveTrack, getLiveStatistics, type LiveTrack } from '@saltbush/core/recording/live-track';
import {
  finishSegment,
  sampleFixes,
  type SampleRuns,
  type SamplerResult,
  type SamplerState,
} from '@saltbush/core/recording/sampler';
import type { RecordingStatus } from './repository';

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
  /** Device time of the current segment's latest sample; null before its first. */
  lastSampleTimeMs: number | null;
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
    lastSampleTimeMs: null,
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
  const hasUsableFix = result.state.minTimeMs !== session.sampler.minTimeMs;
  const hasSample = result.runs.some((samples) => samples.length > 0);
  return {
    ...applySamples(session, result),
    ...(hasUsableFix && { lastFixTimeMs: nowMs, hasNoSignal: false }),
    ...(hasSample && { lastSampleTimeMs: nowMs }),
  };
}

export function endSegment(session: RecordingSession, endTimeMs?: number): RecordingSession {
  return { ...applySamples(session, finishSegment(session.sampler, endTimeMs)), lastSampleTimeMs: null };
}

export interface LiveFigures {
  distanceM: number;
  durationS: number;
  speedMps: number | null;
  elevationM: number | null;
  accuracyM: number | null;
}

const MAX_SAMPLE_AGE_MS = 15_000;

/** The duration keeps running between samples. Speed and accuracy are null without a recent sample. */
export function computeLiveFigures(
  { track, lastSampleTimeMs }: RecordingSession,
  nowMs: number,
): LiveFigures {
  const statistics = track && getLiveStatistics(track);
  const lastPoint = track?.segmentStatistics.lastPoint;
  const sampleAgeMs = nowMs - (lastSampleTimeMs ?? nowMs);
  const recentPoint = sampleAgeMs < MAX_SAMPLE_AGE_MS ? lastPoint : null;
  return {
    distanceM: statistics?.distanceM ?? 0,
    durationS: (statistics?.durationS ?? 0) + sampleAgeMs / 1000,
    speedMps: recentPoint?.speedMps ?? null,
    accuracyM: recentPoint?.accuracyM ?? null,
    elevationM: lastPoint?.altM ?? null,
  };
}
