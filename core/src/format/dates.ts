import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';

export const DAY_MS = 86_400_000;

/** Epoch milliseconds, an ISO 8601 timestamp, or an ISO 8601 date (read in the device's time zone). */
type DateInput = string | number | Date;

function toDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

/** "7 Jan 2027", in the device's time zone. */
export function formatDate(input: DateInput): string {
  return format(toDate(input), 'd MMM yyyy');
}

/** "7 Jan 2027, 23:45", in the device's time zone. */
export function formatDateTime(input: DateInput): string {
  return format(toDate(input), 'd MMM yyyy, HH:mm');
}

/** "7 Jan 2027, 23:45 (GMT+9:30)", for text that may be read in another time zone. */
export function formatZonedDateTime(input: DateInput): string {
  return format(toDate(input), 'd MMM yyyy, HH:mm (O)');
}

/** "16:05", in the device's time zone. */
export function formatClockTime(input: DateInput): string {
  return format(toDate(input), 'HH:mm');
}

/** "Jan 2027", for an ISO 8601 month such as "2027-01". */
export function formatMonth(month: string): string {
  return format(toDate(month), 'MMM yyyy');
}

/** "2027-01-07", in the device's time zone. */
export function formatIsoDate(input: DateInput): string {
  return format(toDate(input), 'yyyy-MM-dd');
}

/** "just now" under 10 s, then "3 minutes ago". */
export function formatAge(input: DateInput, nowMs: number): string {
  const date = toDate(input);
  return nowMs - date.getTime() < 10_000
    ? 'just now'
    : formatDistanceStrict(date, nowMs, { addSuffix: true });
}
