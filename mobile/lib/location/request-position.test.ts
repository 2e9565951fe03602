import { createFix, MARREE } from '@saltbush/core/testing/gps-simulation';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDevice } from '../../testing/test-runtime';
import { getLocationTracker, NO_SIGNAL_MESSAGE, NO_SIGNAL_TIMEOUT_MS } from './location-tracker';
import { requestPosition } from './request-position';

test('resolves to a current fix, and rejects once the fix is stale', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const locationProvider = {
    getAccess: async () => ({ permission: 'always', isServiceEnabled: true, isPrecise: true }),
    watchAccess: () => vi.fn(),
    watchFixes(listener) {
      listener(createFix(0));
      return vi.fn();
    },
  };
  const { runtime } = createTestDevice({ locationProvider });
  onTestFinished(getLocationTracker(runtime).addObserver());
  expect(await requestPosition(runtime)).toEqual(MARREE);

  await vi.advanceTimersByTimeAsync(NO_SIGNAL_TIMEOUT_MS);
  await expect(requestPosition(runtime)).rejects.toThrow(NO_SIGNAL_MESSAGE);
});
