import { normalizeFix, type RawFix } from '@saltbush/core/recording/fix';
import { createLiveTrack, extendLiveTrack } from '@saltbush/core/recording/live-track';
import { createSamplerState, getLatestFixTimeMs, MAX_ACCURACY_M } from '@saltbush/core/recording/sampler';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { UserFacingError } from '../feedback/errors';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import type { RecordingUpdates } from '../services/location-provider';
import { readTrackSummary } from '../trips/track-repository';
import { createGapTracker, type GapTracker } from './fix-gaps';
import { addFixes, createSession, endSegment, type RecordingSession } from './recording-session';
import {
  insertActiveRecording,
  readActiveRecording,
  readLastRecordedSample,
  type RecordingProgress,
  saveProgress,
} from './repository';

const SAVE_RETRY_DELAY_MS = 5_000;
/** Android can run each background batch in a new process. A longer gap between fixes means that the process was killed. */
const MAX_PROCESS_GAP_MS = 30_000;

/** Runs this device's recording. Operations execute one at a time, in the order called. */
class Recorder {
  /** Null while nothing is being recorded. */
  readonly store = createStore<RecordingSession | null>(() => null);
  private readonly enqueue = pLimit(1);
  private readonly runtime: Runtime;
  private readonly updates: RecordingUpdates;
  private readonly getTimeMs: () => number;
  private readonly gapTracker: GapTracker;
  private readonly queuedFixes: RawFix[][] = [];
  private isLoaded = false;

  constructor(runtime: Runtime) {
    this.runtime = runtime;
    this.updates = runtime.services.locationProvider.recordingUpdates;
    this.getTimeMs = runtime.services.getTimeMs;
    this.gapTracker = createGapTracker(runtime.database);
  }

  /** Records into `existingTripId`, or into a new trip. */
  startRecording(existingTripId?: string): Promise<void> {
    return this.runExclusively(async (session) => {
      if (session && (existingTripId ?? session.tripId) === session.tripId) return;
      if (session) throw new UserFacingError('Another trip is being recorded. Stop that recording first.');
      const sampler = createSamplerState(this.getTimeMs());
      // Updates start first, so that a failure to start creates no trip. If the insert fails, the next fix stops them.
      await this.updates.startUpdates();
      const tripId = await insertActiveRecording(this.runtime, sampler, existingTripId);
      await this.gapTracker.resetGap(this.getTimeMs());
      const newSession = createSession({ tripId, status: 'recording', sampler }, this.getTimeMs());
      await this.loadTrack({ ...newSession, isBatteryWarningVisible: true });
    });
  }

  /** At launch, continues an interrupted recording in a new segment. */
  async restoreRecording(): Promise<void> {
    try {
      await this.runExclusively(async (session) => {
        const nowMs = this.getTimeMs();
        if (session) await this.saveOrDefer({ ...endSegment(session, nowMs), lastFixTimeMs: nowMs });
        if (session?.status === 'recording') await this.updates.startUpdates();
      });
    } finally {
      await this.restoreTrack();
    }
  }

  /** Resolves once the samples are committed. If that fails they stay in memory and are retried. */
  handleFixes(rawFixes: RawFix[]): Promise<void> {
    this.queuedFixes.push(rawFixes);
    return this.runExclusively(async (session) => {
      // Batches that arrive during a slow commit share the next one, so no backlog builds up.
      const batches = this.queuedFixes.splice(0);
      if (batches.length === 0) return;
      if (session?.status !== 'recording') return this.updates.stopUpdates();
      const fixes = batches.flat().flatMap((rawFix) => normalizeFix(rawFix) ?? []);
      await this.saveOrDefer(addFixes(session, fixes, this.getTimeMs()));
      await this.trackFixTimes(
        session,
        fixes.filter(({ accuracyM }) => accuracyM <= MAX_ACCURACY_M).map(({ t }) => t),
      );
    });
  }

  pauseRecording(): Promise<void> {
    return this.runExclusively(async (session) => {
      if (session?.status === 'recording') await this.suspendSampling(session, 'paused');
    });
  }

  resumeRecording(): Promise<void> {
    return this.runExclusively(async (session) => {
      if (session?.status !== 'paused') return;
      const nowMs = this.getTimeMs();
      await this.updates.startUpdates();
      await this.saveSession({
        ...session,
        status: 'recording',
        sampler: createSamplerState(nowMs),
        lastFixTimeMs: nowMs,
      });
    });
  }

  /** Resolves to the completed trip's id. If saving fails, it rejects and the recording stays paused. */
  stopRecording(): Promise<string | null> {
    return this.runExclusively(async (session) => session && this.suspendSampling(session, 'completed'));
  }

  /** Retries a failed save, and follows a trip that sync moved or deleted. */
  reconcileWithDatabase(): Promise<void> {
    return this.runExclusively(async (session) => {
      if (session) await this.saveOrDefer(session);
    });
  }

  /** Flags the missing signal and restarts the platform's updates, which can stall without an error. */
  handleSignalTimeout(): Promise<void> {
    return this.runExclusively(async (session) => {
      if (session?.status !== 'recording') return;
      this.store.setState({ hasNoSignal: true, lastFixTimeMs: this.getTimeMs() });
      await this.updates.startUpdates();
    });
  }

  restartUpdates(): Promise<void> {
    return this.runExclusively(async (session) => {
      if (session?.status === 'recording') await this.updates.startUpdates();
    });
  }

  dismissBatteryWarning(): Promise<void> {
    return this.runExclusively(async (session) => {
      if (session) this.store.setState({ isBatteryWarningVisible: false });
    });
  }

  private runExclusively<Result>(
    action: (session: RecordingSession | null) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueue(async () => {
      if (!this.isLoaded) this.store.setState(await this.readSession(), true);
      this.isLoaded = true;
      return action(this.store.getState());
    });
  }

  private async trackFixTimes({ status, sampler }: RecordingSession, timesMs: number[]): Promise<void> {
    if (status === 'recording') await this.gapTracker.trackFixTimes(getLatestFixTimeMs(sampler), timesMs);
  }

  private async readSession(): Promise<RecordingSession | null> {
    const recording = await readActiveRecording(this.runtime.database);
    if (!recording) return null;
    const session = createSession(recording, this.getTimeMs());
    return this.getTimeMs() - recording.sampler.minTimeMs > MAX_PROCESS_GAP_MS
      ? endSegment(session, this.getTimeMs())
      : session;
  }

  private async loadTrack(session: RecordingSession): Promise<void> {
    const { database } = this.runtime;
    const summary = await readTrackSummary(database, session.tripId);
    // The next sample's distance and duration are measured from the segment's last stored one.
    const lastSample = await readLastRecordedSample(database);
    const savedTrack = extendLiveTrack(createLiveTrack(summary), lastSample ? [[lastSample]] : []);
    this.store.setState({ ...session, track: extendLiveTrack(savedTrack, session.unsavedRuns) }, true);
  }

  private async restoreTrack(): Promise<void> {
    const tripId = this.store.getState()?.tripId;
    if (!tripId) return;
    // The first read of a trip from release 1.0 builds its sections, and fixes must not queue behind that.
    await readTrackSummary(this.runtime.database, tripId);
    await this.runExclusively(async (session) => {
      if (session) await this.loadTrack(session);
    });
  }

  private async suspendSampling(
    session: RecordingSession,
    status: 'paused' | 'completed',
  ): Promise<string | null> {
    try {
      const endedSession = endSegment(session, this.getTimeMs());
      return await this.saveSession({ ...endedSession, status: 'paused', hasNoSignal: false }, status);
    } finally {
      // Updates that fail to stop here are stopped by their next fix.
      await this.updates.stopUpdates().catch(console.warn);
      await this.trackFixTimes(session, [this.getTimeMs()]);
    }
  }

  private async saveOrDefer(session: RecordingSession): Promise<void> {
    const failureAgeMs = Math.abs(this.getTimeMs() - (session.saveFailureTimeMs ?? -Infinity));
    if (failureAgeMs < SAVE_RETRY_DELAY_MS) this.store.setState(session, true);
    // The screens report the failure from `saveFailureTimeMs`.
    else await this.saveSession(session).catch(console.warn);
  }

  private async saveSession(
    session: RecordingSession,
    status: RecordingProgress['status'] = session.status,
  ): Promise<string | null> {
    const tripId = await saveProgress(this.runtime, { ...session, status }).catch((error: unknown) => {
      this.store.setState({ ...session, saveFailureTimeMs: this.getTimeMs() }, true);
      throw error;
    });
    const savedSession =
      tripId && status !== 'completed'
        ? { ...session, tripId, unsavedRuns: [[]], saveFailureTimeMs: null }
        : null;
    this.store.setState(savedSession, true);
    if (savedSession?.track && tripId !== session.tripId) await this.loadTrack(savedSession);
    return tripId;
  }
}

export const getRecorder = defineSingleton((runtime) => new Recorder(runtime));
