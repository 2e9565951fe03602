import type { Bbox } from '../api/common';
import type { RoadAccess } from '../api/enums';
import {
  type DateRange,
  type RouteWarning,
  routeWarningSchema,
  type WarningCode,
  type WarningRoad,
} from '../api/route-warnings';
import { avoidOptionSchema, type RouteLeg, type RouteSegment } from '../api/routing';
import { deduplicateByKey } from '../arrays/deduplicate';
import type { Hazard } from '../roads/hazards';
import {
  listUnmetPreferences,
  type Preference,
  type RatedRoad,
  type RoadPreferences,
} from '../roads/preferences';
import { countDaysUntilClosure } from '../roads/seasonal-access';
import { ROADSIDE_DISTANCE_M } from './plan-lines';
import { getRoadName, sumDistanceM } from './segments';

const HOUR_S = 3600;
/** A low estimate, so that a slow itinerary is warned too. */
const DAILY_DRIVING_S = 4 * HOUR_S;
const PREFERENCES: Preference[] = ['capability', 'towing', 'avoided_stretch', ...avoidOptionSchema.options];

/** The parameters by which a warning describes a `RoadCondition`. */
export type ConditionParameters = Pick<
  RouteWarning,
  | 'kind'
  | 'roadName'
  | 'conditionId'
  | 'effect'
  | 'hazard'
  | 'maxWeightKg'
  | 'authority'
  | 'observedOn'
  | 'note'
  | 'bbox'
>;

/** Why a track is closed: a condition, or the mapped `closedDates`. */
export interface ClosureCause extends ConditionParameters, Pick<RouteWarning, 'closedDates'> {
  trackId: string;
  roadName: string;
}

/** A driven piece of one road. `hazards` holds only those that the route passes. */
export interface DrivenStretch
  extends
    RatedRoad,
    Pick<RouteSegment, 'name' | 'trackId' | 'isSurfaceInferred' | 'distanceM' | 'durationS'> {
  wayId: number;
  access: RoadAccess;
  /** It lies in one of the plan's avoided stretches. */
  isAvoided?: boolean;
  /** The conditions that let the vehicle through. */
  cautions: readonly ConditionParameters[];
  /** The closure that the traveller chose to plan through. */
  ignoredClosure: ClosureCause | null;
}

export interface DrivenLeg extends Pick<RouteLeg, 'startGapM' | 'endGapM'> {
  /** `YYYY-MM-DD` on which the leg is driven. */
  date: string;
  stretches: readonly DrivenStretch[];
  /** `bbox` covers the closed stretch that the leg would otherwise use. */
  avoidedClosures: readonly (ClosureCause & { bbox: Bbox })[];
  /** The gap may have streets that are not downloaded. */
  lacksStartStreets?: boolean;
  lacksEndStreets?: boolean;
}

type Warning = RouteWarning & { code: WarningCode };

/** A stretch with its position in the whole route. */
interface Pass {
  stretch: DrivenStretch;
  date: string;
  startM: number;
  endM: number;
  /** Driving time from the start of `date` to the end of the stretch. */
  exitTimeS: number;
  /** Fords that no earlier pass crosses. */
  fordCount: number;
  unmetPreferences: Preference[];
}

function listPasses(legs: readonly DrivenLeg[], preferences: RoadPreferences): Pass[] {
  const passes: Pass[] = [];
  const fordKeys = new Set<string | number>();
  let distanceM = 0;
  for (const { date, stretches } of legs) {
    for (const stretch of stretches) {
      const previous = passes.at(-1);
      const previousFordCount = fordKeys.size;
      for (const { isFord, position } of stretch.hazards)
        if (isFord) fordKeys.add(position?.join() ?? stretch.wayId);
      const unmetPreferences = listUnmetPreferences(stretch, preferences);
      if (stretch.isAvoided) unmetPreferences.push('avoided_stretch');
      passes.push({
        stretch,
        date,
        startM: Math.round(distanceM),
        endM: Math.round((distanceM += stretch.distanceM)),
        exitTimeS: (previous?.date === date ? previous.exitTimeS : 0) + stretch.durationS,
        fordCount: fordKeys.size - previousFordCount,
        unmetPreferences,
      });
    }
  }
  return passes;
}

/** The road distance from the start of the route to each stop. */
function listStopDistancesM(legs: readonly DrivenLeg[]): number[] {
  let distanceM = 0;
  return [0, ...legs.map((leg) => Math.round((distanceM += sumDistanceM(leg.stretches))))];
}

/** An avoided closure is not on the route, so its position is the start of the leg that goes around it. */
function listClosureWarnings(legs: readonly DrivenLeg[], passes: readonly Pass[]): Warning[] {
  const stopDistancesM = listStopDistancesM(legs);
  const ignored = passes
    .filter(({ stretch }) => stretch.ignoredClosure)
    .map(({ stretch, startM }): Warning => ({
      ...stretch.ignoredClosure,
      code: 'closure_ignored',
      routeDistanceM: startM,
    }));
  const avoided = legs.flatMap((leg, legIndex) =>
    leg.avoidedClosures.map((closure): Warning => ({
      ...closure,
      code: 'closure_avoided',
      routeDistanceM: stopDistancesM[legIndex],
    })),
  );
  // Parsing strips the fields that a router keeps with a closure.
  return deduplicateByKey([...ignored, ...avoided], ({ trackId, conditionId }) => conditionId ?? trackId).map(
    (warning) => ({ ...routeWarningSchema.parse(warning), code: warning.code }),
  );
}

function listStopWarnings(legs: readonly DrivenLeg[]): Warning[] {
  return listStopDistancesM(legs).flatMap((routeDistanceM, stopIndex) => {
    const distanceM = legs[stopIndex - 1]?.endGapM ?? legs[0]?.startGapM ?? 0;
    const lacksStreets = stopIndex === 0 ? legs[0]?.lacksStartStreets : legs[stopIndex - 1]?.lacksEndStreets;
    const code = lacksStreets ? 'stop_roads_not_downloaded' : 'stop_outside_road_network';
    return distanceM < ROADSIDE_DISTANCE_M ? [] : { code, routeDistanceM, stopIndex, distanceM };
  });
}

function createRoadWarning(code: WarningCode, { stretch, startM }: Pass): Warning {
  const { trackId } = stretch;
  return { code, routeDistanceM: startM, roadName: getRoadName(stretch), ...(trackId && { trackId }) };
}

function listCautionWarnings(passes: readonly Pass[]): Warning[] {
  const warnings = passes
    .filter(({ stretch }) => stretch.cautions.length > 0)
    .flatMap((pass) =>
      pass.stretch.cautions.map((caution) => ({ ...createRoadWarning('caution', pass), ...caution })),
    );
  return deduplicateByKey(warnings, ({ conditionId, roadName }) => conditionId ?? roadName);
}

/** Null for a closure that has ended, or that starts more than a year after the pass. */
function getClosureTiming(
  closedDates: DateRange,
  { date, exitTimeS }: Pass,
): Omit<RouteWarning, 'code'> | null {
  const openDayCount = countDaysUntilClosure(closedDates, date);
  if (openDayCount === Infinity) return null;
  if (openDayCount === 0 || exitTimeS <= openDayCount * DAILY_DRIVING_S)
    return { kind: 'dates', closedDates };
  // Whole hours, so that a shared plan does not reveal the time driven inside a privacy zone.
  const drivingTimeS = Math.floor(exitTimeS / HOUR_S) * HOUR_S;
  return { kind: 'closing_soon', closedDates, openDayCount, drivingTimeS };
}

/** One warning for each road name and restriction. */
function listSeasonalWarnings(passes: readonly Pass[]): Warning[] {
  const warnings = new Map<string, Warning>();
  for (const pass of passes) {
    const addWarning = (restriction: string, fields: Omit<RouteWarning, 'code'> | null): void => {
      const key = `${getRoadName(pass.stretch)}:${restriction}`;
      const earlier = warnings.get(key);
      // A closure takes its position from the first pass, and its timing from the last pass that it may affect.
      if (fields && (!earlier || fields.kind === 'closing_soon'))
        warnings.set(key, { ...(earlier ?? createRoadWarning('seasonal_closure', pass)), ...fields });
    };
    for (const { closures, unparsedConditions, isSeasonal } of pass.stretch.hazards) {
      for (const range of closures) addWarning(range.start + range.end, getClosureTiming(range, pass));
      for (const condition of unparsedConditions) addWarning(condition, { kind: 'condition', condition });
      if (isSeasonal && closures.length === 0) addWarning('undated', { kind: 'undated' });
    }
  }
  return [...warnings.values()];
}

/** One warning for all of `passes`, or none when there are none. */
function summarizePasses(passes: readonly Pass[], code: WarningCode, kind?: string): Warning[] {
  const roads: WarningRoad[] = [];
  for (const { stretch, startM, endM, fordCount } of passes) {
    const isSurfaceInferred = code === 'four_wheel_drive' && stretch.isSurfaceInferred;
    let road = roads.at(-1);
    if (
      road?.name !== stretch.name ||
      road.routeDistanceM + road.distanceM !== startM ||
      Boolean(road.isSurfaceInferred) !== isSurfaceInferred
    ) {
      road = { name: stretch.name, routeDistanceM: startM, distanceM: 0 };
      if (isSurfaceInferred) road.isSurfaceInferred = true;
      roads.push(road);
    }
    road.distanceM = endM - road.routeDistanceM;
    if (kind === 'ford') road.fordCount = (road.fordCount ?? 0) + fordCount;
  }
  if (!roads[0]) return [];
  const { routeDistanceM } = roads[0];
  return [{ code, ...(kind && { kind }), routeDistanceM, distanceM: sumDistanceM(roads), roads }];
}

/** The warnings of a route, most serious first and without repeats. */
export function listWarnings(legs: readonly DrivenLeg[], preferences: RoadPreferences): RouteWarning[] {
  const passes = listPasses(legs, preferences);
  const filterPasses = (matches: (stretch: DrivenStretch) => boolean): Pass[] =>
    passes.filter(({ stretch }) => matches(stretch));
  const hazardPasses = filterPasses((stretch) => stretch.hazards.length > 0);
  const filterByHazard = (flag: keyof Hazard): Pass[] =>
    hazardPasses.filter(({ stretch }) => stretch.hazards.some((hazard) => hazard[flag]));
  const unmetPasses = passes.filter((pass) => pass.unmetPreferences.length > 0);
  return [
    ...PREFERENCES.flatMap((preference) =>
      summarizePasses(
        unmetPasses.filter((pass) => pass.unmetPreferences.includes(preference)),
        'preference_unmet',
        preference,
      ),
    ),
    ...listClosureWarnings(legs, passes),
    ...listStopWarnings(legs),
    ...listCautionWarnings(passes),
    ...listSeasonalWarnings(hazardPasses),
    ...summarizePasses(filterByHazard('needsPermit'), 'permit_required'),
    ...summarizePasses(
      filterPasses((stretch) => stretch.surface === '4wd'),
      'four_wheel_drive',
    ),
    ...summarizePasses(
      filterPasses((stretch) => stretch.access === 'unconfirmed'),
      'access_unconfirmed',
    ),
    ...summarizePasses(filterByHazard('isFence'), 'barrier'),
    ...summarizePasses(filterByHazard('isFord'), 'water_crossing', 'ford'),
    ...summarizePasses(filterByHazard('isFloodProne'), 'water_crossing', 'flood_prone'),
    ...summarizePasses(
      filterPasses((stretch) => stretch.isFerry),
      'ferry',
    ),
  ];
}
