import type { Course } from '@saltbush/core/following/course';
import { type Drive, estimateArrival, type Progress } from '@saltbush/core/following/progress';
import type { LocalClock } from '@saltbush/core/format/local-clock';
import {
  formatCompassPoint,
  formatDistance,
  formatDuration,
  type Quantity,
  toDistanceQuantity,
} from '@saltbush/core/format/units';
import { isUnnamedStation } from '@saltbush/core/routing/fuel';
import { getDaylight } from '@saltbush/core/geo/daylight';
import { getStopRole } from '@saltbush/core/routing/plan-days';
import { formatBearing } from '@saltbush/core/routing/plan-text';
import { useLocalClock } from '../../lib/following/use-local-clock';
import { useClock } from '../../lib/runtime/use-clock';

export const ARRIVAL_CLOCK_INTERVAL_MS = 15_000;
/** A longer drive includes an overnight stop, so it has no arrival time. */
export const MAX_ARRIVAL_DURATION_S = 14 * 3600;
const AT_STATION_M = 150;

export interface Metric {
  label: string;
  value: string;
  isWarning?: boolean;
}

export interface GuidanceMetrics {
  stopName: string;
  /** The next stop is the destination and has been reached, or the traveller is at an overnight stop. */
  hasArrived: boolean;
  distance: Quantity;
  /** Arrival and sunset. An unrouted line has a bearing in place of an arrival. */
  times: Metric[];
  /** Names the time zone of `times`, when the device's clock is in another. */
  zoneLabel: string | null;
  /** The day's, when the trip continues beyond it, and then the trip's. */
  totals: (Drive & { label: string })[];
  /** How much of the way from the previous stop is driven, from 0 to 1. */
  legFraction: number;
}

function listTimes(
  { nextStop: { stop, durationS }, directBearingDeg }: Progress,
  nowMs: number,
  { formatTime }: LocalClock,
): Metric[] {
  if (durationS !== null && durationS > MAX_ARRIVAL_DURATION_S)
    return [{ label: 'Driving time', value: formatDuration(durationS) }];
  const arrival = estimateArrival(stop, durationS, nowMs);
  const sunsetMs = arrival ? arrival.sunsetMs : getDaylight(stop, nowMs)?.sunsetMs;
  const sunset = sunsetMs ? [{ label: 'Sunset', value: formatTime(sunsetMs) }] : [];
  if (directBearingDeg !== null)
    return [
      {
        label: 'Unrouted',
        value: `${formatCompassPoint(directBearingDeg)} ${formatBearing(directBearingDeg)}`,
      },
      ...sunset,
    ];
  if (!arrival) return sunset;
  const { timeMs, isAfterDark } = arrival;
  return [
    { label: isAfterDark ? 'After dark' : 'Arrive', value: formatTime(timeMs), isWarning: isAfterDark },
    ...sunset,
  ];
}

export function useGuidanceMetrics(course: Course, progress: Progress | null): GuidanceMetrics {
  const nowMs = useClock(ARRIVAL_CLOCK_INTERVAL_MS);
  const clock = useLocalClock(progress?.nextStop.stop);
  if (!progress) {
    const totals = [{ label: 'Trip', distanceM: course.lengthM, durationS: null }];
    const distance = { value: '–', unit: 'km' };
    return {
      stopName: 'Waiting for GPS…',
      hasArrived: false,
      distance,
      times: [],
      zoneLabel: null,
      totals,
      legFraction: 0,
    };
  }
  const { nextStop, previousStop, dayEnd, destination, alongM } = progress;
  const isAtCamp =
    progress.isAtPreviousStop && previousStop.alongM > 0 && getStopRole(previousStop) === 'overnight';
  const { dayOrdinal } = dayEnd.stop;
  const dayLabel = dayOrdinal ? `Day ${dayOrdinal}` : 'Next camp';
  const totals = [
    ...(dayEnd.stop === destination.stop ? [] : [{ ...dayEnd, label: dayLabel }]),
    { ...destination, label: dayOrdinal && dayEnd.stop === destination.stop ? 'Last day' : 'Trip' },
  ];
  const hasArrived = progress.hasArrived || isAtCamp;
  return {
    stopName: (isAtCamp && !progress.hasArrived ? previousStop : nextStop.stop).label,
    hasArrived,
    distance: toDistanceQuantity(nextStop.distanceM),
    times: listTimes(progress, nowMs, clock),
    zoneLabel: hasArrived ? null : clock.zoneLabel,
    totals: progress.hasArrived ? [] : totals,
    legFraction: hasArrived
      ? 1
      : (alongM - previousStop.alongM) / (nextStop.stop.alongM - previousStop.alongM || 1),
  };
}

export function formatFuelLine({ fuelAhead, fuelBehind }: Progress): string {
  if (fuelAhead && fuelAhead.distanceM < AT_STATION_M)
    return isUnnamedStation(fuelAhead) ? 'Fuel here' : `Fuel here at ${fuelAhead.name}`;
  if (fuelBehind && fuelBehind.distanceM < AT_STATION_M)
    return `Fuel here · ${fuelAhead ? `next ${formatDistance(fuelAhead.distanceM)} ahead` : 'none known ahead'}`;
  const ahead = fuelAhead ? `Fuel ${formatDistance(fuelAhead.distanceM)} ahead` : 'No fuel known ahead';
  return fuelBehind ? `${ahead} · ${formatDistance(fuelBehind.distanceM)} behind` : ahead;
}
