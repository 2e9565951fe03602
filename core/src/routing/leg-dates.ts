import type { Period } from '../conditions/condition-rules';
import { DAY_MS } from '../format/dates';

/** Dates are in Australian Eastern Standard Time, whatever the time zone of the server or the device. */
const AEST_OFFSET_MS = 10 * 3_600_000;

export function formatAestDate(timeMs: number): string {
  return new Date(timeMs + AEST_OFFSET_MS).toISOString().slice(0, 10);
}

/** The part of `date` that has not yet passed, or all of a date in the past. */
export function getDrivingPeriod(date: string, nowMs: number): Period {
  const startMs = Date.parse(date) - AEST_OFFSET_MS;
  return { startMs: date === formatAestDate(nowMs) ? nowMs : startMs, endMs: startMs + DAY_MS };
}

/** The `YYYY-MM-DD` of each leg. The nights at a stop delay the legs after it. */
export function listLegDates(
  { stops, departureDate }: { stops: readonly { nightCount?: number }[]; departureDate?: string | null },
  nowMs: number,
): string[] {
  let dateMs = Date.parse(departureDate ?? formatAestDate(nowMs));
  return stops.slice(0, -1).map(({ nightCount = 0 }) => formatAestDate((dateMs += nightCount * DAY_MS)));
}
