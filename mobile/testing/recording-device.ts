import { START_TIME_MS } from '@saltbush/core/testing/gps-simulation';
import { getRecorder } from '../lib/recording/recorder';
import { createTestDevice } from './test-runtime';

/** A test device whose clock follows the fixes that it is given. */
export function createRecordingDevice(serviceOverrides = {}) {
  const clock = { timeMs: START_TIME_MS };
  const updates = { isRunning: false, startCount: 0 };
  const recordingUpdates = {
    startUpdates: async () =>
      void Object.assign(updates, { isRunning: true, startCount: updates.startCount + 1 }),
    stopUpdates: async () => void (updates.isRunning = false),
  };
  const device = createTestDevice({
    getTimeMs: () => clock.timeMs,
    locationProvider: { recordingUpdates },
    ...serviceOverrides,
  });
  async function deliverFixes(fixes, runtime = device.runtime) {
    for (const fix of fixes) {
      clock.timeMs = fix.t;
      await getRecorder(runtime).handleFixes([fix]);
    }
  }
  return { ...device, recorder: getRecorder(device.runtime), clock, updates, deliverFixes };
}
