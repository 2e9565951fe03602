import { createFix, MARREE } from '@saltbush/core/testing/gps-simulation';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDevice } from '../../testing/test-runtime';
import { getLocationTracker, NO_SIGNAL_MESSAGE, NO_SIGNAL_TIMEOUT_MS } from './location-tracker';
import { requestPosition } from './request-position';

test('resolves to a current fix, gives the age of a stale one, and rejects after 60 s', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const locationProvider = {
    getAccess: async () => ({ permission: 'always', isServiceEnabled: true, isPrecise: true }),
    watchAccess: () => vi.fn(),
    watchFixes(listener) {
      listener(createFix(0, 0, 0, { speedMps: 25 }));
      return vi.fn();
    },
  };
  const { runtime } = createTestDevice({ locationProvider, getTimeMs: () => Date.now() });
  onTestFinished(getLocationTracker(runtime).addObserver());
  expect(await requestPosition(runtime)).toEqual(MARREE);
  expect(runtime.feedback.store.getState().toast).toBeNull();

  await vi.advanceTimersByTimeAsync(45_000);
  expect(await requestPosition(runtime)).toEqual(MARREE);
  expect(runtime.feedback.store.getState().toast.message).toBe(
    'Your GPS position is 45 seconds old, and may be 1.1 km behind you.',
  );

  await vi.advanceTimersByTimeAsync(NO_SIGNAL_TIMEOUT_MS - 45_000);
  await expect(requestPosition(runtime)).rejects.toThrow(NO_SIGNAL_MESSAGE);
});
