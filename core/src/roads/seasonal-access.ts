import type { DateRange } from '../api/route-warnings';
import { DAY_MS } from '../format/dates';
import { ACCESS_KEYS, parseAccessValue } from './access';
import type { OsmTags } from './tags';

export interface SeasonalAccess {
  closures: DateRange[];
  /** Restrictions that name no recurring dates, as tagged: `no @ wet`. */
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
const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const LEAP_YEAR_DAY_COUNT = 366;
const MONTH_DAY = /^(?:(\d{1,2})\s*)?([a-z]{3,9})(?:\s*(\d{1,2}))?$/;
/** A semicolon outside parentheses. */
const RULE_SEPARATOR = /;(?![^(]*\))/;

function parseMonthDay(text: string, boundary: 'start' | 'end'): string | null {
  const [, leadingDay, month, trailingDay] = MONTH_DAY.exec(text.trim().toLowerCase()) ?? [];
  const monthIndex = MONTH_NAMES.findIndex((name) => month && name.toLowerCase().startsWith(month));
  const monthLength = MONTH_LENGTHS[monthIndex];
  if (!monthLength) return null;
  const day = Number(trailingDay ?? leadingDay ?? (boundary === 'start' ? 1 : monthLength));
  if (day < 1 || day > monthLength) return null;
  return [monthIndex + 1, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function parseAnnualRange(text: string): DateRange | null {
  const [startText = '', endText = startText, ...rest] = text.split(/[-–]/);
  const start = parseMonthDay(startText, 'start');
  const end = parseMonthDay(endText, 'end');
  return start && end && rest.length === 0 ? { start, end } : null;
}

/** The distinct `value @ condition` rules of the conditional access and lock tags, and whether each closes the road. */
function listConditionalRules(tags: OsmTags): Map<string, boolean> {
  const rules = new Map<string, boolean>();
  for (const key of [...ACCESS_KEYS, 'locked']) {
    const texts = tags[`${key}:conditional`]?.split(RULE_SEPARATOR) ?? [];
    for (const rule of texts.map((text) => text.trim()).filter(Boolean)) {
      const [value = ''] = rule.split('@');
      if (key === 'locked') rules.set(`locked=${rule}`, value.trim() === 'yes');
      else rules.set(rule, parseAccessValue(value) === 'private');
    }
  }
  return rules;
}

/** Reads `*:conditional` tags, such as `no @ (Dec 01-Mar 15)`, `seasonal`, and a barrier's `opening_hours`. */
export function parseSeasonalAccess(tags: OsmTags): SeasonalAccess {
  const closures: DateRange[] = [];
  const { barrier, opening_hours: openingHours = '24/7' } = tags;
  const unparsedConditions = barrier && openingHours !== '24/7' ? [`open ${openingHours}`] : [];
  for (const [rule, isClosure] of listConditionalRules(tags)) {
    const [, condition = ''] = rule.split('@');
    const ranges = condition.replace(/[()]/g, '').split(/[,;]/).map(parseAnnualRange);
    if (isClosure) closures.push(...ranges.filter((range) => range !== null));
    if (!isClosure || ranges.includes(null)) unparsedConditions.push(rule);
  }
  const isSeasonal = (tags.seasonal ?? 'no') !== 'no' || tags.dry_weather_only === 'yes';
  return { closures, unparsedConditions, isSeasonal };
}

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
