import type { Period } from '../conditions/condition-rules';
import { DAY_MS } from '../format/dates';

/** Dates are in Australian Eastern Standard Time, whatever the time zone of the server or the device. */
const AEST_OFFSET_MS = 10 * 3_600_000;
/** A date ends this much later on the Cocos Islands, at UTC+6:30. */
const MAX_LAG_BEHIND_AEST_MS = 3.5 * 3_600_000;

export function formatAestDate(timeMs: number): string {
  return new Date(timeMs + AEST_OFFSET_MS).toISOString().slice(0, 10);
}

/** The part of `date` that has not yet passed, or all of a date that has passed in every Australian time zone. */
export function getDrivingPeriod(date: string, nowMs: number): Period {
  const startMs = Date.parse(date) - AEST_OFFSET_MS;
  const endMs = startMs + DAY_MS;
  if (nowMs < startMs || nowMs >= endMs + MAX_LAG_BEHIND_AEST_MS) return { startMs, endMs };
  return { startMs: nowMs, endMs: nowMs < endMs ? endMs : endMs + MAX_LAG_BEHIND_AEST_MS };
}

/** The `YYYY-MM-DD` of each leg. The nights at a stop delay the legs after it. */
export function listLegDates(
  { stops, departureDate }: { stops: readonly { nightCount?: number }[]; departureDate?: string | null },
  nowMs: number,
): string[] {
  let dateMs = Date.parse(departureDate ?? formatAestDate(nowMs));
  return stops.slice(0, -1).map(({ nightCount = 0 }) => formatAestDate((dateMs += nightCount * DAY_MS)));
}
