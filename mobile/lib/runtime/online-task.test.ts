import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDevice } from '../../testing/test-runtime';
import { NetworkError } from '../api/errors';
import { startOnlineTask } from './online-task';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

const waitMs = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

function createMonitoredDevice({ status = 204, latencyMs = 0 } = {}) {
  const device = createTestDevice({
    fetch: () => waitMs(latencyMs).then(() => new Response(null, { status })),
  });
  onTestFinished(device.runtime.connectivity.startMonitoring());
  return device;
}

test.each([
  [{ latencyMs: 200 }, { isOnline: true, isResponsive: true }],
  [{ latencyMs: 30_000 }, { isOnline: true, isResponsive: false }],
  [{ status: 200 }, { isOnline: false, isResponsive: false }],
])('a probe with the response %j sets the state %j', async (response, expected) => {
  const { runtime } = createMonitoredDevice(response);
  await vi.advanceTimersByTimeAsync(31_000);
  expect(runtime.connectivity.store.getState()).toMatchObject(expected);
});

test('isResponsive turns false 2 s after a requested probe stalls, without waiting for the probe interval', async () => {
  let latencyMs = 0;
  const fetch = () => waitMs(latencyMs).then(() => new Response(null, { status: 204 }));
  const { connectivity } = createTestDevice({ fetch }).runtime;
  onTestFinished(connectivity.startMonitoring());
  await vi.advanceTimersByTimeAsync(1_000);
  latencyMs = 60_000;
  connectivity.requestProbe();
  await vi.advanceTimersByTimeAsync(1_999);
  expect(connectivity.store.getState().isResponsive).toBe(true);
  await vi.advanceTimersByTimeAsync(1);
  expect(connectivity.store.getState().isResponsive).toBe(false);
});

test('doubles the retry delay after each failure, and retries immediately on reconnect', async () => {
  const { runtime, setNetwork } = createMonitoredDevice();
  const startTimesS = [];
  async function run() {
    startTimesS.push(Math.round(Date.now() / 1000));
    throw new NetworkError();
  }
  onTestFinished(startOnlineTask(runtime, { run, requiresSession: false }));
  await vi.advanceTimersByTimeAsync(15_000);
  setNetwork(false);
  await vi.advanceTimersByTimeAsync(85_000);
  setNetwork(true);
  await vi.advanceTimersByTimeAsync(100);
  expect(startTimesS).toEqual([0, 2, 6, 14, 100]);
});

test('runs one more pass for the triggers that arrive during a pass', async () => {
  const { runtime, setForeground } = createMonitoredDevice();
  const run = vi.fn(() => waitMs(1_000));
  onTestFinished(startOnlineTask(runtime, { run, requiresSession: false }));
  await vi.advanceTimersByTimeAsync(500);
  setForeground(true);
  setForeground(true);
  expect(run).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(run).toHaveBeenCalledTimes(2);
});
