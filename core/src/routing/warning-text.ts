import { effectSchema, hazardKindSchema } from '../api/conditions';
import {
  type DateRange,
  isWarningCode,
  type RouteWarning,
  type WarningCode,
  type WarningRoad,
  type FormattedWarning,
} from '../api/route-warnings';
import type { RouteRequest } from '../api/routing';
import { isConditionOutOfDate } from '../conditions/condition-rules';
import { type ConditionFacts, describeCondition, getConditionTitle } from '../conditions/condition-text';
import { formatDate } from '../format/dates';
import { formatCount, formatDistance, formatDuration } from '../format/units';
import type { Preference } from '../roads/preferences';
import { formatDateRange, isAnnualRange } from '../roads/seasonal-access';
import { hasNights, listStopNumbers } from './plan-days';
import { formatRoadPhrase } from '../tracks/track-labels';
import { sumDistanceM } from './segments';

const LISTED_NAME_COUNT = 3;

type WarningText = Pick<FormattedWarning, 'title' | 'message'>;
type LabelledStops = readonly Partial<RouteRequest['stops'][number]>[];

interface FormatContext {
  stops: LabelledStops;
  nowMs: number;
}

/** For a warning whose parameters were redacted or were never stored. */
const GENERAL_TEXTS: Record<WarningCode, WarningText> = {
  preference_unmet: {
    title: 'No other way',
    message: 'Part of this route is on roads that it was planned to avoid.',
  },
  closure_ignored: { title: 'Closed road on this route', message: 'This route goes through a closure.' },
  closure_avoided: { title: 'Closure avoided', message: 'This route goes around a closed road.' },
  stop_outside_road_network: {
    title: 'Public road ends short',
    message: 'No mapped public road reaches one of the stops.',
  },
  stop_roads_not_downloaded: {
    title: 'Streets not downloaded',
    message: 'The streets around one of the stops aren’t downloaded.',
  },
  caution: { title: 'Caution', message: 'Take care on part of this route.' },
  seasonal_closure: {
    title: 'Seasonal road',
    message: 'Part of this route is not open all year. Check before you go.',
  },
  permit_required: { title: 'Permit required', message: 'Part of this route needs a permit.' },
  four_wheel_drive: { title: '4WD track', message: 'You need a four-wheel drive for part of this route.' },
  access_unconfirmed: {
    title: 'Access unconfirmed',
    message: 'Part of this route may not be open to the public. Obey signs and gates.',
  },
  barrier: { title: 'Fence across the road', message: 'Expect a gap, a grid or a gate.' },
  water_crossing: { title: 'Water on the route', message: 'Check the depth before you cross.' },
  ferry: { title: 'Ferry', message: 'Check sailings and bookings.' },
};
const UNKNOWN_CODE_TEXT: WarningText = {
  title: 'Check this route',
  message: 'There is a warning for part of this route. Check before you go.',
};

const PREFERENCE_TITLES = new Map<string | undefined, (distance: string) => string>(
  Object.entries({
    capability: (distance) => `${distance} may be too rough for your vehicle`,
    towing: (distance) => `${distance} may be too rough for towing`,
    avoided_stretch: (distance) => `Can’t avoid ${distance} of a road you excluded`,
    unsealed: (distance) => `Can’t avoid ${distance} of unsealed road`,
    permit: () => 'Can’t avoid a permit',
    water_crossing: () => 'Can’t avoid a water crossing',
    ferry: () => 'Can’t avoid a ferry',
  } satisfies Record<Preference, (distance: string) => string>),
);

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: readonly string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

/** "French Line, QAA Line and unnamed roads" */
function formatRoadNames(roads: readonly WarningRoad[], unnamedLabel = 'unnamed roads'): string {
  const names = [...new Set(roads.flatMap((road) => road.name ?? []))];
  if (names.length > LISTED_NAME_COUNT) return joinNames([...names.slice(0, LISTED_NAME_COUNT), 'others']);
  return joinNames(roads.some((road) => !road.name) ? [...names, unnamedLabel] : names);
}

/** "stop 2 (Birdsville)", or "stop 2" without a label. */
export function describeStop(stops: LabelledStops, stopIndex: number): string {
  const label = stops[stopIndex]?.label;
  const stopNumber = listStopNumbers(stops)[stopIndex];
  return `${stopNumber === null ? 'a shaping point' : `stop ${stopNumber ?? stopIndex + 1}`}${label ? ` (${label})` : ''}`;
}

/** An effect or hazard from a later release is omitted. */
function toConditionFacts(warning: Omit<RouteWarning, 'code'>): ConditionFacts {
  return {
    ...warning,
    effect: effectSchema.options.find((effect) => effect === warning.effect),
    hazard: hazardKindSchema.options.find((hazard) => hazard === warning.hazard),
  };
}

/** "Gorge Road was reported closed on 7 Jan 2027" */
export function describeClosure(closure: Omit<RouteWarning, 'code'>): string {
  const { roadName, closedDates } = closure;
  if (closedDates) return `${roadName} has a seasonal closure from ${formatDateRange(closedDates)}`;
  return describeCondition(toConditionFacts(closure));
}

function describeCaution(warning: RouteWarning, observedOn: string, nowMs: number): WarningText {
  const { kind, roadName = '', authority, note } = warning;
  const facts = toConditionFacts(warning);
  const subject = facts.effect === 'closed' && !facts.hazard ? 'Closure' : getConditionTitle(facts);
  const origin = `${authority ? `${authority},` : 'Reported on'} ${formatDate(observedOn)}`;
  const ageNote = isConditionOutOfDate(observedOn, nowMs) ? ' Condition may be out of date.' : '';
  return {
    title: `${subject} ${kind === 'nearby' ? 'near' : 'on'} ${formatRoadPhrase(roadName)}`,
    message: `${origin}${note ? `: “${note}”` : '.'}${ageNote}`,
  };
}

function describeClosedDates(
  { roadName, openDayCount, drivingTimeS }: RouteWarning,
  closedDates: DateRange,
  stops: LabelledStops,
): WarningText {
  const message = `${roadName} is closed from ${formatDateRange(closedDates)}${isAnnualRange(closedDates) ? ' each year' : ''}.`;
  if (!openDayCount || !drivingTimeS) return { title: 'Seasonal closure', message };
  return {
    title: 'May close before you get through',
    message: `${message} That starts ${formatCount(openDayCount, 'day')} after ${hasNights(stops) ? 'the day you plan to drive it' : 'you leave'}, and it takes ${formatDuration(drivingTimeS)} of driving to get past it.`,
  };
}

function describeRoadWarning(warning: RouteWarning, { stops, nowMs }: FormatContext): WarningText | null {
  const { code, roadName, observedOn, closedDates, condition } = warning;
  switch (code) {
    case 'closure_ignored':
      return {
        ...GENERAL_TEXTS[code],
        message: `${describeClosure(warning)}. You chose to plan through it.`,
      };
    case 'closure_avoided':
      return {
        ...GENERAL_TEXTS[code],
        message: `${describeClosure(warning)}, so this route goes around it.`,
      };
    case 'caution':
      return observedOn ? describeCaution(warning, observedOn, nowMs) : null;
    case 'seasonal_closure':
      if (closedDates) return describeClosedDates(warning, closedDates, stops);
      return condition
        ? {
            title: 'Restricted at times',
            message: `${roadName} has an access restriction, mapped as “${condition}”. Check before you go.`,
          }
        : { ...GENERAL_TEXTS[code], message: `${roadName} is not passable all year. Check before you go.` };
    default:
      return null;
  }
}

function describeSummary({ code, kind }: RouteWarning, roads: readonly WarningRoad[]): WarningText | null {
  const distance = formatDistance(sumDistanceM(roads));
  const names = formatRoadNames(roads, code === 'ferry' || kind === 'ferry' ? 'Car ferry' : undefined);
  switch (code) {
    case 'preference_unmet':
      return {
        title: PREFERENCE_TITLES.get(kind)?.(distance) ?? GENERAL_TEXTS[code].title,
        message: `No other mapped road reaches your stops, so this route uses ${names}.`,
      };
    case 'permit_required':
      return { ...GENERAL_TEXTS[code], message: `Arrange a permit for ${names} before you go.` };
    case 'four_wheel_drive': {
      const inferredM = sumDistanceM(roads.filter((road) => road.isSurfaceInferred));
      const assumption =
        inferredM > 0 ? ` ${formatDistance(inferredM)} has no mapped surface and is assumed to be 4WD.` : '';
      return {
        title: `${distance} of 4WD track`,
        message: `You need a four-wheel drive for ${names}.${assumption}`,
      };
    }
    case 'access_unconfirmed':
      return {
        title: `Access unconfirmed for ${distance}`,
        message: `The map doesn’t say whether the public may drive ${names}. Obey signs and gates.`,
      };
    case 'barrier':
      return {
        ...GENERAL_TEXTS[code],
        message: `A fence is mapped across ${names}. ${GENERAL_TEXTS[code].message}`,
      };
    case 'water_crossing': {
      if (kind === 'flood_prone') return { title: 'Flood-prone road', message: `Rain can cut ${names}.` };
      const fordCount = roads.reduce((sum, road) => sum + (road.fordCount ?? 0), 0);
      return {
        title: fordCount > 0 ? formatCount(fordCount, 'water crossing') : GENERAL_TEXTS[code].title,
        message: `On ${names}. ${GENERAL_TEXTS[code].message}`,
      };
    }
    case 'ferry':
      return {
        title: `${distance} by ferry`,
        message: `${names}: check sailings and bookings. Waiting is not in the time.`,
      };
    default:
      return null;
  }
}

function describeParameters(warning: RouteWarning, { stops, nowMs }: FormatContext): WarningText | null {
  const { code, roads, roadName, stopIndex, distanceM } = warning;
  if (roads) return describeSummary(warning, roads);
  if (roadName) return describeRoadWarning(warning, { stops, nowMs });
  if (stopIndex === undefined || !distanceM) return null;
  const distance = formatDistance(distanceM);
  const stop = describeStop(stops, stopIndex);
  const remainder = `The remaining ${distance} is unrouted, and not in the distance or time.`;
  if (code === 'stop_roads_not_downloaded')
    return {
      title: `${stopIndex === 0 ? 'First' : 'Last'} ${distance} not downloaded`,
      message: `The streets around ${stop} aren’t downloaded. ${remainder}`,
    };
  if (code !== 'stop_outside_road_network') return null;
  return {
    title: `Public road ends ${distance} short`,
    message: `No mapped public road reaches ${stop}. ${remainder}`,
  };
}

/** Formats `warning` from its parameters, or else from its stored text, or else from its code alone. */
export function describeWarning(warning: RouteWarning, context: FormatContext): FormattedWarning {
  const generalText = isWarningCode(warning.code) ? GENERAL_TEXTS[warning.code] : UNKNOWN_CODE_TEXT;
  return { ...generalText, ...warning, ...describeParameters(warning, context) };
}

/** Omits `title` and `message` when they can be derived from the parameters of `warning`. */
export function omitDerivedText(warning: RouteWarning): RouteWarning {
  const { title, message, ...parameters } = warning;
  return describeParameters(warning, { stops: [], nowMs: 0 }) ? parameters : warning;
}
