import { afterEach, expect, it, vi } from 'vitest';
import { startTimeSlice } from './time-slice';

afterEach(() => vi.useRealTimers());

it('expires after 20 ms, runs pending timers during the yield and then starts a new slice', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const slice = startTimeSlice();
  const handleTimeout = vi.fn();
  setTimeout(handleTimeout, 0);

  vi.advanceTimersByTime(19);
  expect(slice.isExpired()).toBe(false);
  vi.advanceTimersByTime(1);
  expect(slice.isExpired()).toBe(true);

  await slice.yieldToEventLoop();
  expect(handleTimeout).toHaveBeenCalledOnce();
  expect(slice.isExpired()).toBe(false);
});
