import type { DateRange } from '@saltbush/core/api/route-warnings';
import { DAY_MS, formatIsoDate } from '@saltbush/core/format/dates';
import { ACCESS_KEYS, parseAccessValue } from '@saltbush/core/roads/access';
import type { SeasonalAccess } from '@saltbush/core/roads/seasonal-access';
import type { OsmTags } from '@saltbush/core/roads/tags';
import { LRUCache } from 'lru-cache';
import OpeningHours from 'opening_hours';

// `opening_hours` is LGPL, so only the map import uses this module.

/** Conditions are evaluated from the year before the import, so a moving date is known for 8 years ahead. */
const YEAR_COUNT = 10;
/** A condition that changes more often, such as `Sa,Su`, is not seasonal. */
const MAX_CHANGE_COUNT = 24 * YEAR_COUNT;
/** A semicolon outside parentheses. */
const RULE_SEPARATOR = /;(?![^(]*\))/;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(${MONTHS.join('|')})`;
const MONTH_NAME = new RegExp(`(?<![a-z])${MONTH}[a-z]*`, 'gi');
const ISO_DATE = /\b(\d{4})-(\d\d)-(\d\d)\b/g;
/** The library finds no end to a year that has no month. */
const YEAR_RANGE = /^(20\d\d)(?:\s*-\s*(20\d\d))?$/;
const DAY_RANGE_BEFORE_MONTH = new RegExp(`^(\\d{1,2})\\s*-\\s*(\\d{1,2})\\s*${MONTH}(\\s+\\d{4})?$`, 'i');
const DAY_BEFORE_MONTH = new RegExp(`(?<![\\d:])(\\d{1,2})\\s*${MONTH}(\\s+\\d{4})?`, 'gi');

/** One `value @ condition` of the tag `key`. */
interface Rule {
  key: string;
  value: string;
  /** As shown to a traveller. */
  text: string;
  isClosing: boolean;
  /** The `YYYY-MM-DD` days on which it applies from midnight to midnight. */
  days: ReadonlySet<string>;
  /** False when any part of the condition is not a list of dates. */
  isEvaluated: boolean;
}

const dayCache = new LRUCache<string, { days: string[] | null }>({ max: 1_000 });

function listDays(start: Date, end: Date): string[] {
  const startMs = Date.parse(formatIsoDate(start));
  const dayCount = (Date.parse(formatIsoDate(end)) - startMs) / DAY_MS;
  return Array.from({ length: dayCount }, (_value, index) =>
    new Date(startMs + index * DAY_MS).toISOString().slice(0, 10),
  );
}

/** The library evaluates in the process's time zone, so these are local midnights. */
function getPeriod(now: Date): [start: Date, end: Date] {
  const firstYear = now.getFullYear() - 1;
  return [new Date(firstYear, 0, 1), new Date(firstYear + YEAR_COUNT, 0, 1)];
}

/** Rewrites a date as Australians type it, `1st December 2027`, in the grammar's order: `2027 Dec 1`. */
function normalizeDates(condition: string): string {
  return condition
    .replace(/(?<=\d)(st|nd|rd|th)\b/g, '')
    .replace(MONTH_NAME, '$1')
    .replace(DAY_RANGE_BEFORE_MONTH, '$1 $3$4-$2 $3$4')
    .replace(DAY_BEFORE_MONTH, '$3 $2 $1')
    .replace(ISO_DATE, (_date, year, month, day) => `${year} ${MONTHS[Number(month) - 1]} ${day}`)
    .replace(
      YEAR_RANGE,
      (_range, firstYear, lastYear = firstYear) => `${firstYear} Jan 1-${lastYear} Dec 31`,
    );
}

/** Null when `condition` is outside the grammar, or depends on the time of day, the weekday or a holiday. */
function evaluateCondition(condition: string, now: Date): string[] | null {
  const [start, end] = getPeriod(now);
  const days: string[] = [];
  try {
    const iterator = new OpeningHours(normalizeDates(condition)).getIterator(start);
    for (let changeCount = 0; changeCount < MAX_CHANGE_COUNT; changeCount++) {
      const [from, applies] = [iterator.getDate(), iterator.getState()];
      if (iterator.getUnknown() || from.getHours() > 0 || from.getMinutes() > 0) return null;
      const hasChange = iterator.advance(end);
      if (applies) days.push(...listDays(from, hasChange ? iterator.getDate() : end));
      if (!hasChange) return days;
    }
    return null;
  } catch {
    // The library throws for any text outside its grammar, such as `wet`.
    return null;
  }
}

function getConditionDays(condition: string, now: Date): string[] | null {
  const key = `${now.getFullYear()} ${condition}`;
  const entry = dayCache.get(key) ?? { days: evaluateCondition(condition, now) };
  dayCache.set(key, entry);
  return entry.days;
}

/** A list such as `Jun-Oct; wet` still applies on the dates that it names. */
function evaluateList(condition: string, now: Date): Pick<Rule, 'days' | 'isEvaluated'> {
  const days = getConditionDays(condition, now);
  if (days) return { days: new Set(days), isEvaluated: true };
  // In `Jan,Feb 22:00-06:00` the time qualifies both months.
  const items = condition.split(/:|\band\b/i.test(condition) ? ';' : /[;,]/);
  return { days: new Set(items.flatMap((item) => getConditionDays(item, now) ?? [])), isEvaluated: false };
}

function isClosingValue(key: string, value = ''): boolean {
  return key === 'locked' ? value === 'yes' : parseAccessValue(value) === 'private';
}

/** In ascending precedence: a more specific key overrides a general one, and a later rule an earlier one. */
function listRules(tags: OsmTags, keys: readonly string[], now: Date): Rule[] {
  return keys.toReversed().flatMap((key) => {
    const texts = tags[`${key}:conditional`]?.split(RULE_SEPARATOR) ?? [];
    return texts
      .filter((text) => text.trim())
      .map((text) => {
        const [value = '', condition = ''] = text.split('@').map((part) => part.replace(/[()]/g, '').trim());
        return {
          key,
          value,
          text: `${key === 'locked' ? 'locked=' : ''}${text.trim()}`,
          isClosing: isClosingValue(key, value),
          ...evaluateList(condition, now),
        };
      });
  });
}

/** The rules of one group of keys: access, or the lock. `openingRules` lift a closure that the plain tags set. */
function readRuleGroup(
  tags: OsmTags,
  keys: readonly string[],
  now: Date,
): { rules: Rule[]; openingRules: Rule[] } {
  const rules = listRules(tags, keys, now);
  if (rules.length === 0) return { rules, openingRules: [] };
  const plainKey = keys.find((key) => parseAccessValue(tags[key] ?? '')) ?? '';
  const overridingKeys = isClosingValue(plainKey, tags[plainKey])
    ? keys.slice(0, keys.indexOf(plainKey) + 1)
    : [];
  const today = formatIsoDate(now);
  const openingRules = rules.filter(
    ({ key, value, isClosing, isEvaluated, days }) =>
      overridingKeys.includes(key) &&
      !isClosing &&
      parseAccessValue(value) &&
      isEvaluated &&
      [...days].some((day) => day >= today),
  );
  return { rules, openingRules };
}

function readRuleGroups(tags: OsmTags, now: Date): ReturnType<typeof readRuleGroup>[] {
  if (!Object.keys(tags).some((key) => key.endsWith(':conditional'))) return [];
  return [ACCESS_KEYS, ['locked']].map((keys) => readRuleGroup(tags, keys, now));
}

function groupConsecutiveDays(days: readonly string[], isClosed: (day: string) => boolean): DateRange[] {
  const ranges: DateRange[] = [];
  days.forEach((day, index) => {
    if (!isClosed(day)) return;
    const range = ranges.at(-1);
    if (range && range.end === days[index - 1]) range.end = day;
    else ranges.push({ start: day, end: day });
  });
  return ranges;
}

/** Annual ranges when every year has the same closed days, and otherwise the dated ranges that have not ended. */
function listClosedRanges(isClosed: (day: string) => boolean, now: Date): DateRange[] {
  const days = listDays(...getPeriod(now));
  const leapYearPrefix = days.find((day) => day.endsWith('02-29'))?.slice(0, 5) ?? '';
  const isClosedAnnually = (monthDay: string): boolean => isClosed(leapYearPrefix + monthDay);
  // Outside a leap year the library reads `Feb 29` as 1 March.
  if (days.some((day) => !day.endsWith('03-01') && isClosed(day) !== isClosedAnnually(day.slice(5))))
    return groupConsecutiveDays(days, isClosed).filter(({ end }) => end >= formatIsoDate(now));

  const monthDays = days.filter((day) => day.startsWith(leapYearPrefix)).map((day) => day.slice(5));
  const ranges = groupConsecutiveDays(monthDays, isClosedAnnually);
  const [first, last] = [ranges[0], ranges.at(-1)];
  return first !== last && first?.start === '01-01' && last?.end === '12-31'
    ? [...ranges.slice(1, -1), { start: last.start, end: first.end }]
    : ranges;
}

/** The tags in force on an open day. They differ from `tags` for a road or a gate that opens only in a season. */
export function getOpenSeasonTags(tags: OsmTags, now = new Date()): OsmTags {
  const openingRules = readRuleGroups(tags, now).flatMap((group) => group.openingRules);
  return openingRules.reduce((openTags, { key, value }) => ({ ...openTags, [key]: value }), tags);
}

/** Reads `*:conditional` tags, `seasonal`, and a barrier's `opening_hours`. Null when access never varies. */
export function parseSeasonalAccess(tags: OsmTags, now = new Date()): SeasonalAccess | null {
  const closureTests: ((day: string) => boolean)[] = [];
  const unparsedConditions = new Set<string>();
  if (tags.barrier && tags.opening_hours) {
    const openDays = new Set(getConditionDays(tags.opening_hours, now));
    if (openDays.size > 0) closureTests.push((day) => !openDays.has(day));
    else unparsedConditions.add(`open ${tags.opening_hours}`);
  }
  for (const { rules, openingRules } of readRuleGroups(tags, now)) {
    const decidingRules = rules.filter((rule) => rule.isClosing || openingRules.includes(rule));
    for (const rule of rules)
      if (!rule.isEvaluated || !decidingRules.includes(rule)) unparsedConditions.add(rule.text);
    if (decidingRules.some((rule) => rule.days.size > 0)) {
      closureTests.push(
        (day) => decidingRules.findLast((rule) => rule.days.has(day))?.isClosing ?? openingRules.length > 0,
      );
    }
  }
  const closures =
    closureTests.length > 0 ? listClosedRanges((day) => closureTests.some((test) => test(day)), now) : [];
  const isSeasonal = (tags.seasonal ?? 'no') !== 'no' || tags.dry_weather_only === 'yes';
  return closures.length > 0 || unparsedConditions.size > 0 || isSeasonal
    ? { closures, unparsedConditions: [...unparsedConditions], isSeasonal }
    : null;
}
