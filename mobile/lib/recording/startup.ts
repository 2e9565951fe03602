import { getLocationTracker, isPermissionGranted, NO_SIGNAL_TIMEOUT_MS } from '../location/location-tracker';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { getRecorder } from './recorder';

const WATCHDOG_INTERVAL_MS = 1_000;

/** Runs before React mounts, and does not open the database until a fix arrives. */
export function connectLocationTask(runtime: Runtime, onFixesSaved?: () => Promise<void>): void {
  runtime.services.locationProvider.recordingUpdates.setHandler(async (fixes) => {
    await getRecorder(runtime).handleFixes(fixes);
    await onFixesSaved?.().catch(console.warn);
  });
}

/** Restores an interrupted recording, then watches for lost signal, failed saves and changes to its trip. */
export function startRecordingMonitor(runtime: Runtime): Unsubscribe {
  const recorder = getRecorder(runtime);
  // After a failure here, the permission or no-signal notice tells the traveller what to do.
  const runInBackground = (operation: Promise<void>): void => void operation.catch(console.warn);
  runInBackground(recorder.restoreRecording());

  const timer = setInterval(() => {
    const session = recorder.store.getState();
    if (!session) return;
    if (session.saveFailureTimeMs !== null) runInBackground(recorder.reconcileWithDatabase());
    const fixAgeMs = runtime.services.getTimeMs() - session.lastFixTimeMs;
    if (session.status === 'recording' && fixAgeMs >= NO_SIGNAL_TIMEOUT_MS) {
      runInBackground(recorder.handleSignalTimeout());
    }
  }, WATCHDOG_INTERVAL_MS);
  const stopWatchingTrips = runtime.database.watchChanges((tableNames) => {
    if (tableNames.has('trips')) runInBackground(recorder.reconcileWithDatabase());
  });
  const stopWatchingAccess = getLocationTracker(runtime).store.subscribe(({ access }, previous) => {
    const wasDenied = previous.access !== null && !isPermissionGranted(previous.access);
    if (wasDenied && isPermissionGranted(access)) runInBackground(recorder.restartUpdates());
  });

  return () => {
    clearInterval(timer);
    stopWatchingTrips();
    stopWatchingAccess();
  };
}
