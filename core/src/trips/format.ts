import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TrackStatistics } from '../api/trips';
import { formatDate } from '../format/dates';
import { formatInteger, type Quantity } from '../format/units';
import type { Plan } from '../routing/plan';
import { listPlanDays } from '../routing/plan-days';

const KMH_PER_MPS = 3.6;

export function toSpeedQuantity(speedMps: number): Quantity {
  return { value: formatInteger(speedMps * KMH_PER_MPS), unit: 'km/h' };
}

export function toElevationQuantity(elevationM: number): Quantity {
  return { value: formatInteger(elevationM), unit: 'm' };
}

/** "4:05" under an hour, then "26:04:05". */
export function formatElapsedTime(durationS: number): string {
  const seconds = Math.max(0, Math.floor(durationS));
  const minutes = Math.floor(seconds / 60);
  const padPart = (value: number): string => String(value % 60).padStart(2, '0');
  return minutes < 60
    ? `${minutes}:${padPart(seconds)}`
    : `${Math.floor(minutes / 60)}:${padPart(minutes)}:${padPart(seconds)}`;
}

/** The days that were recorded, or else those of a dated `plan`, or else the day the trip was created. */
export function formatTripDates(createdAt: string, statistics?: TrackStatistics, plan?: Plan | null): string {
  const plannedDays = plan ? listPlanDays(plan) : [];
  const startDate = formatDate(statistics?.startTimeMs ?? plannedDays[0]?.date ?? createdAt);
  const endDate = formatDate(statistics?.endTimeMs ?? plannedDays.at(-1)?.date ?? createdAt);
  if (startDate === endDate) return endDate;
  // The start drops the month and year that it shares with the end.
  const sharedSuffix = startDate
    .match(/ \S+/g)
    ?.reduceRight((suffix, part) => (endDate.endsWith(part + suffix) ? part + suffix : suffix), '');
  return `${startDate.replace(sharedSuffix ?? '', '')} – ${endDate}`;
}

/** "Day 2 · Sat 4 Apr". */
export function formatDayLabel({ ordinal, date }: { ordinal: number; date: string }): string {
  return `Day ${ordinal} · ${format(parseISO(date), 'EEE d MMM')}`;
}
