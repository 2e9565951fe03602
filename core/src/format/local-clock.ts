import type { TimeZone } from '../geo/time-zone';
import { formatClockTime } from './dates';

export interface LocalClock {
  /** "16:05" */
  formatTime: (timeMs: number) => string;
  /** Null when the device's clock shows the same time. */
  zoneLabel: string | null;
}

const DEVICE_CLOCK: LocalClock = { formatTime: formatClockTime, zoneLabel: null };

/** The clock of `zone`, or the device's when that is null. A phone without a signal keeps the zone that it last had. */
export function createLocalClock(zone: TimeZone | null, nowMs: number): LocalClock {
  if (!zone) return DEVICE_CLOCK;
  const format = new Intl.DateTimeFormat('en-AU', {
    timeZone: zone.id,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return format.format(nowMs) === formatClockTime(nowMs)
    ? DEVICE_CLOCK
    : { formatTime: (timeMs) => format.format(timeMs), zoneLabel: zone.label };
}
