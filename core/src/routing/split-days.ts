import type { LatLon } from '../api/common';
import type { PoiDetails } from '../api/pois';
import type { Route, RouteStop } from '../api/routing';
import type { SearchResult } from '../api/search';
import { hasVehicleAccess } from '../pois/access-road';
import { listUnmetPreferences, type RoadPreferences } from '../roads/preferences';
import { createStop } from './plan';
import { listPlanDays } from './plan-days';
import { findNearestPosition, findPositionAtTime } from './route-position';

/** The label of an overnight stop on the road, where no camp was found. */
const NO_CAMP_LABEL = 'No camp found';
const MAX_CAMP_OFFSET_M = 25_000;
/** Straight-line speed on the way in to a camp. */
const ACCESS_SPEED_MPS = 9;
/** A day is not shortened below this fraction of its target duration to reach a camp. */
const MIN_DAY_FRACTION = 0.5;
const UNCONFIRMED_PENALTY_S = 1800;
const EXTRA_DAY_PENALTY_S = 7200;
const EXISTING_STOP_BONUS_S = 3600;

export interface CampSource {
  /** The camps around `point` that fail none of the traveller's filters. */
  listCamps: (point: LatLon) => Promise<SearchResult[]>;
  isReachable: (camp: SearchResult) => Promise<boolean>;
}

/** The end of one proposed day. */
export interface ProposedNight {
  /** Null when no suitable camp is near. */
  camp: SearchResult | null;
  stop: RouteStop;
  legIndex: number;
  /** Driving time along the route from its start, and from the route to `camp`. */
  timeS: number;
  accessS: number;
  /** The estimated driving time of the day. */
  durationS: number;
}

export function isCampMissing({ kind, label, nightCount }: RouteStop): boolean {
  return Boolean(nightCount) && kind === 'point' && label === NO_CAMP_LABEL;
}

/** False when the camp is not public, has no vehicle access, or is on a road that the route would avoid. */
export function isCampReachable(
  { isClosed, restriction, accessRoad }: PoiDetails,
  preferences: RoadPreferences,
): boolean {
  if (isClosed || restriction === 'private' || !accessRoad || !hasVehicleAccess(accessRoad)) return false;
  if (preferences.avoid?.includes('permit') && [restriction, accessRoad.access].includes('permit'))
    return false;
  return (
    listUnmetPreferences({ surface: accessRoad.surface, isFerry: false, hazards: [] }, preferences).length ===
    0
  );
}

async function proposeNight(
  { stops, route }: { stops: readonly RouteStop[]; route: Route },
  source: CampSource,
  { startS, endS, limitS }: { startS: number; endS: number; limitS: number },
): Promise<ProposedNight | null> {
  const dayCount = Math.ceil((endS - startS) / limitS);
  const targetS = (endS - startS) / dayCount;
  const period = { fromS: startS + targetS * MIN_DAY_FRACTION, toS: startS + limitS };
  const positions = [startS + targetS, (period.fromS + startS + targetS) / 2, period.toS].flatMap(
    (timeS) => findPositionAtTime(route, timeS) ?? [],
  );
  const results = await Promise.all(positions.map(({ point }) => source.listCamps(point)));
  const candidates = [...new Map(results.flat().map((camp) => [camp.id, camp])).values()].flatMap((camp) => {
    const position = findNearestPosition(route, camp, MAX_CAMP_OFFSET_M, period);
    if (!position) return [];
    const { timeS, segment } = position;
    const accessS = position.offsetM / ACCESS_SPEED_MPS;
    const durationS = timeS + accessS - startS;
    if (timeS - accessS < period.fromS || durationS > limitS) return [];
    const costS =
      Math.abs(durationS - targetS) +
      2 * accessS +
      (camp.isUnconfirmed ? UNCONFIRMED_PENALTY_S : 0) +
      (endS - timeS + accessS > (dayCount - 1) * limitS ? EXTRA_DAY_PENALTY_S : 0) -
      (stops.some(({ refId }) => refId === camp.id) ? EXISTING_STOP_BONUS_S : 0);
    const stop = createStop('poi', camp, camp.name, camp.id);
    return { costS, night: { camp, stop, legIndex: segment.legIndex, timeS, accessS, durationS } };
  });
  for (const { night } of candidates.sort((first, second) => first.costS - second.costS))
    if (await source.isReachable(night.camp)) return night;
  if (!positions[0]) return null;
  const { point, segment, timeS } = positions[0];
  const stop = createStop('point', point, NO_CAMP_LABEL);
  return { camp: null, stop, legIndex: segment.legIndex, timeS, accessS: 0, durationS: targetS };
}

/** Divides each day of more than `limitS` into days of similar length. Existing nights stay. */
export async function proposeNights(
  plan: { stops: RouteStop[]; route: Route },
  limitS: number,
  source: CampSource,
): Promise<ProposedNight[]> {
  const nights: ProposedNight[] = [];
  let endS = 0;
  for (const { startStopIndex, endStopIndex } of listPlanDays({ ...plan, departureDate: null })) {
    let startS = endS;
    for (const leg of plan.route.legs.slice(startStopIndex, endStopIndex)) endS += leg.durationS;
    while (endS - startS > limitS) {
      const night = await proposeNight(plan, source, { startS, endS, limitS });
      if (!night) break;
      nights.push(night);
      startS = night.timeS - night.accessS;
    }
  }
  return nights;
}

/** A camp that is already a stop of its leg gains the night; any other is inserted. */
export function applyNights(stops: readonly RouteStop[], nights: readonly ProposedNight[]): RouteStop[] {
  const isAtStop = ({ camp, legIndex }: ProposedNight, stopIndex: number): boolean =>
    camp !== null && [legIndex, legIndex + 1].includes(stopIndex) && stops[stopIndex]?.refId === camp.id;
  return stops.flatMap((stop, stopIndex) => [
    ...nights
      .filter(
        (night) =>
          night.legIndex === stopIndex - 1 && !isAtStop(night, stopIndex - 1) && !isAtStop(night, stopIndex),
      )
      .map((night) => ({ ...night.stop, nightCount: 1, profile: stop.profile })),
    nights.some((night) => isAtStop(night, stopIndex)) ? { ...stop, nightCount: stop.nightCount || 1 } : stop,
  ]);
}
