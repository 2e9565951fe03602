import { useEffect, useState } from 'react';
import { useRuntime } from './context';

/** The device time in epoch milliseconds, refreshed every `intervalMs`. */
export function useClock(intervalMs: number): number {
  const { getTimeMs } = useRuntime().services;
  const [timeMs, setTimeMs] = useState(getTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(getTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [getTimeMs, intervalMs]);
  return timeMs;
}
