import { parseISO } from 'date-fns/parseISO';

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const DATE_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d(?::?\d\d)?)?$/;
const MAX_ELEVATION_M = 20_000;
const MAX_TIME_MS = Date.UTC(2200, 0);

/** Returns NaN unless `text` is a decimal number of at most `maxDegrees` either side of zero. */
export function parseDegrees(text: string, maxDegrees: number): number {
  return DECIMAL.test(text) && Math.abs(Number(text)) <= maxDegrees ? Number(text) : NaN;
}

/** Returns NaN for malformed text, and null for the values that devices write for "unknown": NaN and 1e25. */
export function parseElevationM(text: string): number | null {
  if (text === '' || text === 'NaN') return null;
  if (!DECIMAL.test(text)) return NaN;
  return Math.abs(Number(text)) <= MAX_ELEVATION_M ? Number(text) : null;
}

/** Returns NaN for malformed text, and null for placeholders such as year 1. GPX times without an offset are UTC. */
export function parseTimeMs(text: string): number | null {
  if (text === '') return null;
  const match = DATE_TIME.exec(text);
  const timeMs = match ? parseISO(match[1] ? text : `${text}Z`).getTime() : NaN;
  return timeMs <= 0 || timeMs > MAX_TIME_MS ? null : timeMs;
}
