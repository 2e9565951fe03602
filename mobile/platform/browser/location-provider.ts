import type { RawFix } from '@saltbush/core/recording/fix';
import type { LocationAccess, LocationProvider } from '../../lib/services/location-provider';
import { createForegroundUpdates } from '../common/foreground-updates';
import { toRawFix } from '../common/raw-fix';

const REFRESH_DELAY_MS = 10_000;
/** A page gets no positions while hidden, so a grant is never `always`. */
const PERMISSIONS = { granted: 'whileUsing', denied: 'denied', prompt: null } as const;

/**
 * A browser reports the position when its first watch starts, and afterwards only changes. Listeners
 * therefore share one watch, which restarts for a new listener and after a pause in fixes.
 */
function createSharedWatch(): LocationProvider['watchFixes'] {
  const listeners = new Set<(fix: RawFix) => void>();
  let watchId: number | undefined;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function stopWatch(): void {
    clearTimeout(refreshTimer);
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  }

  function reportPosition({ coords }: GeolocationPosition): void {
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(restartWatch, REFRESH_DELAY_MS);
    // An unchanged position keeps its original timestamp, although maximumAge 0 makes it current.
    const fix = toRawFix({ coords, timestamp: Date.now() }, 'ellipsoid');
    for (const listener of listeners) listener(fix);
  }

  function restartWatch(): void {
    stopWatch();
    // A watch continues after POSITION_UNAVAILABLE, and the app reports a lack of fixes itself.
    watchId = navigator.geolocation.watchPosition(reportPosition, null, {
      enableHighAccuracy: true,
      maximumAge: 0,
    });
  }

  return (listener) => {
    listeners.add(listener);
    restartWatch();
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) stopWatch();
    };
  };
}

/** Resolves once the traveller has answered the browser's prompt; the timeout starts only then. */
function promptForPermission(): Promise<LocationAccess['permission']> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('whileUsing'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'whileUsing'),
      { timeout: 1_000, maximumAge: Infinity },
    ),
  );
}

export function createLocationProvider(): LocationProvider {
  const watchFixes = createSharedWatch();
  const queryPermission = (): Promise<PermissionStatus> =>
    navigator.permissions.query({ name: 'geolocation' });
  // Safari and Firefox keep reporting `prompt` after an answer that applies to this visit only.
  let promptAnswer: LocationAccess['permission'] = 'undetermined';
  return {
    getAccess: async () => ({
      permission: PERMISSIONS[(await queryPermission()).state] ?? promptAnswer,
      isPrecise: true,
      isServiceEnabled: true,
      canRequestAlways: false,
    }),
    watchAccess(listener) {
      const controller = new AbortController();
      void queryPermission().then((status) =>
        status.addEventListener('change', listener, { signal: controller.signal }),
      );
      return () => controller.abort();
    },
    requestPermission: async () => void (promptAnswer = await promptForPermission()),
    openSettings: null,
    watchFixes,
    recordingUpdates: createForegroundUpdates(watchFixes),
  };
}
