import type { LatLon } from '@saltbush/core/api/common';
import { UserFacingError } from '../feedback/errors';
import type { Runtime } from '../runtime/runtime';
import { getLocationTracker, NO_SIGNAL_MESSAGE, takeLatestFix } from './location-tracker';
import { requestLocationAccess } from './request-access';

/**
 * Resolves to the current position, waiting for the first fix if needed, or to null when access is denied.
 * Rejects while `hasNoSignal`, because the stored fix is then stale.
 */
export async function requestPosition(runtime: Runtime): Promise<LatLon | null> {
  if (!(await requestLocationAccess(runtime, 'display'))) return null;
  const { store, addObserver } = getLocationTracker(runtime);
  const removeObserver = addObserver();
  return new Promise<LatLon>((resolve, reject) => {
    const unsubscribe = store.subscribe(settlePromise);
    function settlePromise(): boolean {
      const { hasNoSignal } = store.getState();
      const fix = hasNoSignal ? null : takeLatestFix(runtime);
      if (hasNoSignal) reject(new UserFacingError(NO_SIGNAL_MESSAGE));
      else if (fix) resolve({ lat: fix.lat, lon: fix.lon });
      else return false;
      unsubscribe();
      return true;
    }
    if (!settlePromise()) runtime.feedback.showToast({ message: 'Looking for your position…' });
  }).finally(removeObserver);
}
