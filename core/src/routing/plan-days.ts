import type { RouteStop } from '../api/routing';
import { DAY_MS } from '../format/dates';
import { getDaylight } from '../geo/daylight';
import { formatDayNumber } from '../trips/days';
import { getUnroutedLegs, type Plan } from './plan';

/** 03:00 UTC is between 10:30 and 13:15 in solar time across Australia. */
const MIDDAY_OFFSET_MS = 3 * 3_600_000;

export type StopRole = 'overnight' | 'visit' | 'shaping';

export function getStopRole({ nightCount, isShapingPoint }: RouteStop): StopRole {
  if (nightCount) return 'overnight';
  return isShapingPoint ? 'shaping' : 'visit';
}

/** One calendar day of a plan. It drives the legs from `startStopIndex` up to, but excluding, `endStopIndex`. */
export interface PlanDay {
  /** Counts from 1. */
  ordinal: number;
  /** `YYYY-MM-DD`; null when the plan has no departure date. */
  date: string | null;
  startStopIndex: number;
  endStopIndex: number;
  /** The day has no legs, so both indexes are of the stop where it is spent. */
  isRestDay: boolean;
  /** Road distances from the start of the route, on the scale of `routeDistanceM`. */
  startM: number;
  endM: number;
  /** Includes the straight length of unrouted legs, which `durationS` and `unsealedM` do not cover. */
  distanceM: number;
  durationS: number;
  unsealedM: number;
  hasUnroutedLegs: boolean;
}

/** A plan without nights has one day. A stay of `nightCount` nights adds `nightCount - 1` rest days. */
export function listPlanDays(plan: Pick<Plan, 'stops' | 'route' | 'departureDate'>): PlanDay[] {
  const { stops, route, departureDate } = plan;
  const unroutedDistancesM = new Map(getUnroutedLegs(plan).map((leg) => [leg.legIndex, leg.distanceM]));
  const days: PlanDay[] = [];

  function startDay(stopIndex: number): PlanDay {
    const startM = days.at(-1)?.endM ?? 0;
    const day: PlanDay = {
      ordinal: days.length + 1,
      date: departureDate && formatDayNumber(Date.parse(departureDate) / DAY_MS + days.length),
      startStopIndex: stopIndex,
      endStopIndex: stopIndex,
      isRestDay: true,
      startM,
      endM: startM,
      distanceM: 0,
      durationS: 0,
      unsealedM: 0,
      hasUnroutedLegs: false,
    };
    days.push(day);
    return day;
  }

  let day = startDay(0);
  for (const [stopIndex, { nightCount = 0 }] of stops.entries()) {
    const isLast = stopIndex === stops.length - 1;
    for (let night = Number(isLast); night < nightCount; night++) day = startDay(stopIndex);
    if (isLast) break;
    const leg = route?.legs[stopIndex];
    day.endStopIndex = stopIndex + 1;
    day.isRestDay = false;
    day.endM += leg?.distanceM ?? 0;
    day.distanceM += unroutedDistancesM.get(stopIndex) ?? leg?.distanceM ?? 0;
    day.durationS += leg?.durationS ?? 0;
    day.unsealedM += leg?.unsealedM ?? 0;
    day.hasUnroutedLegs ||= unroutedDistancesM.has(stopIndex);
  }
  return days;
}

/** The time from sunrise at the start of `day` to sunset at its end, on `date`. */
export function measureDaylightS(stops: readonly RouteStop[], day: PlanDay, date: string): number | null {
  const [start, end] = [day.startStopIndex, day.endStopIndex].map(
    (index) => stops[index] && getDaylight(stops[index], Date.parse(date) + MIDDAY_OFFSET_MS),
  );
  return start && end ? (end.sunsetMs - start.sunriseMs) / 1000 : null;
}
