import { measureBearingDeg, measureDistanceM } from '@saltbush/core/geo/distance';
import { type LocationFix, normalizeFix, type RawFix } from '@saltbush/core/recording/fix';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import type { LocationAccess } from '../services/location-provider';

export const NO_SIGNAL_TIMEOUT_MS = 60_000;
export const NO_SIGNAL_MESSAGE = 'No GPS signal – check the receiver or connect an external GPS';
const MIN_HEADING_SPEED_MPS = 0.8;
const MIN_HEADING_DISTANCE_M = 8;

export interface LocationState {
  /** Null until the platform has been asked. */
  access: LocationAccess | null;
  fix: LocationFix | null;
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

/** The direction of travel, since a compass is unreliable inside a vehicle. It is held while stopped. */
function resolveHeadingDeg(previous: LocationFix | null, fix: LocationFix): number | null {
  if (fix.headingDeg !== null && (fix.speedMps ?? 0) >= MIN_HEADING_SPEED_MPS) return fix.headingDeg;
  if (!previous) return null;
  const hasMoved = measureDistanceM(previous, fix) > Math.max(MIN_HEADING_DISTANCE_M, fix.accuracyM);
  return hasMoved ? measureBearingDeg(previous, fix) : previous.headingDeg;
}

function createLocationTracker({ services, feedback }: Runtime): LocationTracker {
  const { locationProvider, deviceStatus } = services;
  const store = createStore<LocationState>(() => ({ access: null, fix: null, hasNoSignal: false }));
  let observerCount = 0;
  let subscriptions: Unsubscribe[] = [];
  let stopWatchingFixes: Unsubscribe | null = null;
  let signalTimer: ReturnType<typeof setTimeout> | undefined;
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
    store.setState({ fix: { ...fix, headingDeg }, hasNoSignal: false });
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

  /** A fix from before the watch was suspended must not pass for the current position. */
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
