import type { Position } from '../api/common';
import type { RouteLeg, RouteStop } from '../api/routing';
import { DAY_MS } from '../format/dates';
import { getDaylight } from '../geo/daylight';
import { toPosition } from '../geo/distance';
import { formatDayNumber } from '../trips/days';
import { getUnroutedLegs, type Plan } from './plan';
import { getPlanParts } from './plan-lines';
import { sumDrivingTimeS } from './segments';

export const DEFAULT_DAILY_DRIVING_HOURS = 6;

/** 03:00 UTC is between 10:30 and 13:15 in solar time across Australia. */
const MIDDAY_OFFSET_MS = 3 * 3_600_000;

export type StopRole = 'overnight' | 'visit' | 'shaping';

type RoleFields = Pick<RouteStop, 'nightCount' | 'isShapingPoint'>;

export function getStopRole({ nightCount, isShapingPoint }: RoleFields): StopRole {
  if (nightCount) return 'overnight';
  return isShapingPoint ? 'shaping' : 'visit';
}

/** The number that the traveller sees for each of `stops`. A shaping point has none. */
export function listStopNumbers(stops: readonly (RoleFields | null)[]): (number | null)[] {
  let stopNumber = 0;
  return stops.map((stop) => (stop && getStopRole(stop) === 'shaping' ? null : ++stopNumber));
}

export function hasNights(stops: readonly (RoleFields | null)[]): boolean {
  return stops.some((stop) => stop?.nightCount);
}

type Schedule = { stops: readonly (RoleFields | null)[]; departureDate: string | null };

/** A plan whose last driving day has passed starts again `today`, as one without a date does. */
export function resolveDepartureDate({ stops, departureDate }: Schedule, today: string): string {
  const nightCount = stops.slice(0, -1).reduce((sum, stop) => sum + (stop?.nightCount ?? 0), 0);
  return departureDate && Date.parse(departureDate) + nightCount * DAY_MS >= Date.parse(today)
    ? departureDate
    : today;
}

/** The schedule to test closures against. Legs planned for days that have passed move to `today`, and the rest keep their dates. */
export function getRemainingSchedule(
  plan: Pick<Plan, 'stops' | 'departureDate'>,
  today: string,
): { stops: RouteStop[]; departureDate: string } {
  const departureDate = resolveDepartureDate(plan, today);
  let elapsedNightCount = (Date.parse(today) - Date.parse(departureDate)) / DAY_MS;
  if (elapsedNightCount <= 0) return { stops: plan.stops, departureDate };
  const stops = plan.stops.map(({ nightCount = 0, ...stop }) => {
    const usedNightCount = Math.min(nightCount, elapsedNightCount);
    elapsedNightCount -= usedNightCount;
    return { ...stop, nightCount: nightCount - usedNightCount };
  });
  return { stops, departureDate: today };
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
    day.durationS += sumDrivingTimeS(leg ? [leg] : []);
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

/** The driving day on which the route passes `routeDistanceM`. An overnight stop belongs to the day that ends there. */
export function findDayAt<Day extends PlanDay>(
  days: readonly Day[],
  routeDistanceM: number,
): Day | undefined {
  return (
    days.find((day) => !day.isRestDay && routeDistanceM <= day.endM) ?? days.findLast((day) => !day.isRestDay)
  );
}

/** The line of each of `days`. A rest day's has one position. */
export function listDayLines(plan: Pick<Plan, 'stops' | 'route'>, days: readonly PlanDay[]): Position[][] {
  const linesByLeg = plan.stops.map((): Position[][] => []);
  for (const { legIndex, positions } of getPlanParts(plan)) linesByLeg[legIndex]?.push(positions);
  return days.map(({ startStopIndex, endStopIndex }) => {
    const [line, ...laterLines] = linesByLeg.slice(startStopIndex, endStopIndex).flat();
    return line?.concat(...laterLines) ?? [toPosition(plan.stops[endStopIndex]!)];
  });
}

/** The national parks that `legs` enter, in travel order. */
export function listParkNames(legs: readonly RouteLeg[]): string[] {
  return [...new Set(legs.flatMap((leg) => leg.parkNames ?? []))];
}
