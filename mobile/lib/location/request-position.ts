import type { LatLon } from '@saltbush/core/api/common';
import { UserFacingError } from '../feedback/errors';
import type { Runtime } from '../runtime/runtime';
import { getLocationTracker, NO_SIGNAL_MESSAGE } from './location-tracker';
import { requestLocationAccess } from './request-access';

/** Resolves to the latest fix, waiting for the first if needed, or to null when access is refused. */
export async function requestPosition(runtime: Runtime): Promise<LatLon | null> {
  if (!(await requestLocationAccess(runtime, 'display'))) return null;
  const { store, addObserver } = getLocationTracker(runtime);
  const removeObserver = addObserver();
  return new Promise<LatLon>((resolve, reject) => {
    const unsubscribe = store.subscribe(settlePromise);
    function settlePromise(): boolean {
      const { fix, hasNoSignal } = store.getState();
      if (fix) resolve({ lat: fix.lat, lon: fix.lon });
      else if (hasNoSignal) reject(new UserFacingError(NO_SIGNAL_MESSAGE));
      else return false;
      unsubscribe();
      return true;
    }
    if (!settlePromise()) runtime.feedback.showToast({ message: 'Looking for your position…' });
  }).finally(removeObserver);
}
