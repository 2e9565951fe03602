import type { DateRange } from '../api/route-warnings';
import { DAY_MS } from '../format/dates';

export interface SeasonalAccess {
  closures: DateRange[];
  /** Restrictions that name no dates, as tagged: `no @ wet`. */
  unparsedConditions: string[];
  /** The way has a `seasonal` or `dry_weather_only` tag, which gives no dates. */
  isSeasonal: boolean;
}

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const LEAP_YEAR_DAY_COUNT = 366;

export function isAnnualRange({ start }: DateRange): boolean {
  return start.length === 'MM-DD'.length;
}

/** Returns the closure that contains `date` (`YYYY-MM-DD`). */
export function findClosureOnDate(closures: readonly DateRange[], date: string): DateRange | undefined {
  return closures.find((range) => {
    const { start, end } = range;
    const day = date.slice(isAnnualRange(range) ? 5 : 0, 10);
    return start <= end ? day >= start && day <= end : day >= start || day <= end;
  });
}

/** The days from `date` to the next day of `range`: 0 inside it, and Infinity when none falls within a year. */
export function countDaysUntilClosure(range: DateRange, date: string): number {
  const startMs = Date.parse(date);
  for (let dayCount = 0; dayCount <= LEAP_YEAR_DAY_COUNT; dayCount++) {
    if (findClosureOnDate([range], new Date(startMs + dayCount * DAY_MS).toISOString())) return dayCount;
  }
  return Infinity;
}

/** `1 December to 15 March`, or `11 June 2027 to 29 October 2027` */
export function formatDateRange({ start, end }: DateRange): string {
  return [...new Set([start, end])]
    .map((date) => {
      const [day, month, year] = date.split('-').reverse();
      return [Number(day), MONTH_NAMES[Number(month) - 1], year].filter(Boolean).join(' ');
    })
    .join(' to ');
}
