import type { RawFix } from '@saltbush/core/recording/fix';
import type { Unsubscribe } from '../../lib/services/device-status';
import type { LocationProvider, RecordingUpdates } from '../../lib/services/location-provider';

/** Recording updates for a source that has no background task. */
export function createForegroundUpdates(watchFixes: LocationProvider['watchFixes']): RecordingUpdates {
  let handleFixes: ((fixes: RawFix[]) => Promise<void>) | undefined;
  let stopWatching: Unsubscribe | undefined;
  return {
    setHandler: (handler) => void (handleFixes = handler),
    async startUpdates() {
      stopWatching?.();
      stopWatching = watchFixes((fix) => void handleFixes?.([fix]).catch(console.warn));
    },
    async stopUpdates() {
      stopWatching?.();
      stopWatching = undefined;
    },
  };
}
