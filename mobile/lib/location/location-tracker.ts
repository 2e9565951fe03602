import { formatDistance } from '@saltbush/core/format/units';
import { type Approach, updateApproach } from '@saltbush/core/geo/approach';
import { measureBearingDeg, measureDistanceM } from '@saltbush/core/geo/distance';
import { type LocationFix, MAX_FIX_AGE_MS, normalizeFix, type RawFix } from '@saltbush/core/recording/fix';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import type { LocationAccess } from '../services/location-provider';

export const NO_SIGNAL_TIMEOUT_MS = 60_000;
export const NO_SIGNAL_MESSAGE = 'No GPS signal – check the receiver or connect an external GPS';
const MIN_HEADING_SPEED_MPS = 0.8;
const MIN_HEADING_DISTANCE_M = 8;
/** A moving fix is stale once its speed would have covered this distance, but not within MIN_STALE_DELAY_MS. */
const STALE_DISTANCE_M = 100;
const MIN_STALE_DELAY_MS = 4_000;

export interface LocationState {
  /** Null until the platform has been queried. */
  access: LocationAccess | null;
  fix: LocationFix | null;
  approach: Approach | null;
  /** The device time at which `fix` arrived, once it is too old to be the current position; until then null. */
  staleFixTimeMs: number | null;
  /** No fix has arrived for 60 s. */
  hasNoSignal: boolean;
}

interface LocationTracker {
  store: StoreApi<LocationState>;
  refreshAccess: () => Promise<LocationAccess>;
  /** The position is watched while there is an observer and permission. */
  addObserver: () => Unsubscribe;
}

export function isPermissionGranted(access: LocationAccess | null): boolean {
  return access?.permission === 'whileUsing' || access?.permission === 'always';
}

/** "Your GPS position is 45 seconds old…", or null while the fix is current. */
export function describeStaleFix(
  { fix, staleFixTimeMs }: Pick<LocationState, 'fix' | 'staleFixTimeMs'>,
  nowMs: number,
): string | null {
  if (!fix || staleFixTimeMs === null) return null;
  const ageMs = Math.max(getStaleDelayMs(fix), nowMs - staleFixTimeMs);
  const offsetM = ((fix.speedMps ?? 0) * ageMs) / 1000;
  const offsetText = offsetM < STALE_DISTANCE_M ? '' : `, and may be ${formatDistance(offsetM)} behind you`;
  return `Your GPS position is ${formatDistanceStrict(0, ageMs)} old${offsetText}.`;
}

function getStaleDelayMs({ speedMps }: LocationFix): number {
  return Math.min(MAX_FIX_AGE_MS, Math.max(MIN_STALE_DELAY_MS, (1000 * STALE_DISTANCE_M) / (speedMps ?? 0)));
}

/** The direction of travel, since a compass is unreliable inside a vehicle. It is held while stopped. */
function resolveHeadingDeg(previous: LocationFix | null, fix: LocationFix): number | null {
  if (fix.headingDeg !== null && (fix.speedMps ?? 0) >= MIN_HEADING_SPEED_MPS) return fix.headingDeg;
  if (!previous) return null;
  const hasMoved = measureDistanceM(previous, fix) > Math.max(MIN_HEADING_DISTANCE_M, fix.accuracyM);
  return hasMoved ? measureBearingDeg(previous, fix) : previous.headingDeg;
}

function createLocationTracker({ services, feedback }: Runtime): LocationTracker {
  const { locationProvider, deviceStatus } = services;
  const store = createStore<LocationState>(() => ({
    access: null,
    fix: null,
    approach: null,
    staleFixTimeMs: null,
    hasNoSignal: false,
  }));
  let observerCount = 0;
  let subscriptions: Unsubscribe[] = [];
  let stopWatchingFixes: Unsubscribe | null = null;
  let signalTimer: ReturnType<typeof setTimeout> | undefined;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;
  let isForeground = true;

  function resetSignalTimer(): void {
    clearTimeout(signalTimer);
    signalTimer = setTimeout(() => store.setState({ hasNoSignal: true }), NO_SIGNAL_TIMEOUT_MS);
  }

  function handleFix(rawFix: RawFix): void {
    const fix = normalizeFix(rawFix);
    if (!fix) return;
    resetSignalTimer();
    const headingDeg = resolveHeadingDeg(store.getState().fix, fix);
    const approach = updateApproach(store.getState().approach, fix);
    store.setState({ fix: { ...fix, headingDeg }, approach, staleFixTimeMs: null, hasNoSignal: false });
    const staleFixTimeMs = services.getTimeMs();
    clearTimeout(staleTimer);
    staleTimer = setTimeout(() => store.setState({ staleFixTimeMs }), getStaleDelayMs(fix));
  }

  function updateWatch(): void {
    const isGranted = isPermissionGranted(store.getState().access);
    if (observerCount > 0 && isGranted && isForeground) {
      if (!stopWatchingFixes) resetSignalTimer();
      stopWatchingFixes ??= locationProvider.watchFixes(handleFix);
      return;
    }
    clearTimeout(signalTimer);
    stopWatchingFixes?.();
    stopWatchingFixes = null;
    if (!isGranted) store.setState({ fix: null, hasNoSignal: false });
  }

  /** A fix from before the watch was suspended must not be reported as the current position. */
  function discardOldFix(): void {
    const { fix, hasNoSignal } = store.getState();
    if (fix && !hasNoSignal && services.getTimeMs() - fix.t > NO_SIGNAL_TIMEOUT_MS)
      store.setState({ fix: null });
  }

  function handleForegroundChange(value: boolean): void {
    isForeground = value;
    if (isForeground) discardOldFix();
    updateWatch();
  }

  async function refreshAccess(): Promise<LocationAccess> {
    const access = await locationProvider.getAccess();
    store.setState({ access });
    updateWatch();
    return access;
  }

  function addObserver(): Unsubscribe {
    observerCount += 1;
    if (observerCount === 1) {
      const handleAccessChange = (): void => void refreshAccess().catch(feedback.showError);
      subscriptions = [
        locationProvider.watchAccess(handleAccessChange),
        deviceStatus.watchForeground(handleForegroundChange),
      ];
      handleForegroundChange(true);
      handleAccessChange();
    }
    return () => {
      observerCount -= 1;
      if (observerCount === 0) subscriptions.forEach((unsubscribe) => unsubscribe());
      updateWatch();
    };
  }

  return { store, refreshAccess, addObserver };
}

export const getLocationTracker = defineSingleton(createLocationTracker);

/** The latest fix, for an action that uses it once. A toast gives the age of a stale one. */
export function takeLatestFix(runtime: Runtime): LocationFix | null {
  const state = getLocationTracker(runtime).store.getState();
  const message = describeStaleFix(state, runtime.services.getTimeMs());
  if (message) runtime.feedback.showToast({ message });
  return state.fix;
}
