import type { RouteLeg, RouteWarning } from '@saltbush/core/api/routing';
import { isConditionOutOfDate } from '@saltbush/core/conditions/condition-rules';
import { formatDate } from '@saltbush/core/format/dates';
import { formatCount, formatDistance } from '@saltbush/core/format/units';
import { ROADSIDE_DISTANCE_M } from '@saltbush/core/routing/plan-lines';
import { getRoadName, sumDistanceM } from '@saltbush/core/routing/segments';
import { type Closure, deduplicateClosures, findClosure } from './closures';
import type { Hazard } from './hazards';
import { describeStop, type RouteJob } from './route-job';
import type { RoutedLeg } from './route-legs';
import { listSeasonalWarnings } from './seasonal-warnings';
import type { Stretch } from './stretches';

const LISTED_NAME_COUNT = 3;
const listFormat = new Intl.ListFormat('en-AU');

/** "French Line, QAA Line and unnamed roads" */
function formatRoadNames(stretches: readonly Stretch[]): string {
  const names = [...new Set(stretches.flatMap((stretch) => stretch.name ?? []))];
  if (names.length > LISTED_NAME_COUNT)
    return listFormat.format([...names.slice(0, LISTED_NAME_COUNT), 'others']);
  return listFormat.format(stretches.some((stretch) => !stretch.name) ? [...names, 'unnamed roads'] : names);
}

function createClosureWarning({ trackId, name, reason, isAllowed }: Closure): RouteWarning {
  return isAllowed
    ? {
        code: 'closure_ignored',
        trackId,
        title: 'Closed road on this route',
        message: `${name} ${reason}. You chose to plan through it.`,
      }
    : {
        code: 'closure_avoided',
        trackId,
        title: 'Closure avoided',
        message: `${name} ${reason}, so this route goes around it.`,
      };
}

function listStopWarnings(job: RouteJob, legs: readonly RouteLeg[]): RouteWarning[] {
  return [legs[0]?.startGapM ?? 0, ...legs.map((leg) => leg.endGapM)].flatMap((distanceM, stopIndex) =>
    distanceM < ROADSIDE_DISTANCE_M
      ? []
      : {
          code: 'stop_outside_road_network',
          stopIndex,
          distanceM,
          title: `Public road ends ${formatDistance(distanceM)} short`,
          message: `No mapped public road reaches ${describeStop(job, stopIndex)}. The remaining ${formatDistance(distanceM)} is unrouted, and not in the distance or time.`,
        },
  );
}

function listCautionWarnings(stretch: Stretch, nowMs: number): RouteWarning[] {
  const { observation, trackId } = stretch;
  if (!trackId || observation?.condition !== 'caution') return [];
  const { observedOn, note } = observation;
  const message = [
    `Reported on ${formatDate(observedOn)}${note ? `: “${note}”` : '.'}`,
    ...(isConditionOutOfDate(observedOn, nowMs) ? ['Condition may be out of date.'] : []),
  ].join(' ');
  return [{ code: 'caution', trackId, title: `Caution on ${getRoadName(stretch)}`, message }];
}

function describeFourWheelDrive(stretches: readonly Stretch[]): string {
  const inferredM = sumDistanceM(stretches.filter((stretch) => stretch.isSurfaceInferred));
  const assumption =
    inferredM > 0 ? ` ${formatDistance(inferredM)} has no mapped surface and is assumed to be 4WD.` : '';
  return `You need a four-wheel drive for ${formatRoadNames(stretches)}.${assumption}`;
}

function countFords(stretches: readonly Stretch[]): number {
  return new Set(
    stretches.flatMap(({ id, hazards }) =>
      hazards.filter((hazard) => hazard.isFord).map(({ position }) => position?.join() ?? id),
    ),
  ).size;
}

function hasHazard(flag: keyof Hazard): (stretch: Stretch) => boolean {
  return (stretch) => stretch.hazards.some((hazard) => hazard[flag]);
}

/** Each yields at most one warning, for all the stretches that match it. */
const SUMMARY_RULES: {
  code: RouteWarning['code'];
  matches: (stretch: Stretch) => boolean;
  describe: (stretches: Stretch[], distance: string, names: string) => [title: string, message: string];
}[] = [
  {
    code: 'permit_required',
    matches: hasHazard('needsPermit'),
    describe: (_stretches, _distance, names) => [
      'Permit required',
      `Arrange a permit for ${names} before you go.`,
    ],
  },
  {
    code: 'four_wheel_drive',
    matches: (stretch) => stretch.surface === '4wd',
    describe: (stretches, distance) => [`${distance} of 4WD track`, describeFourWheelDrive(stretches)],
  },
  {
    code: 'access_unconfirmed',
    matches: (stretch) => stretch.access === 'unconfirmed',
    describe: (_stretches, distance, names) => [
      `Access unconfirmed for ${distance}`,
      `The map doesn’t say whether the public may drive ${names}. Obey signs and gates.`,
    ],
  },
  {
    code: 'water_crossing',
    matches: hasHazard('isFord'),
    describe: (stretches, _distance, names) => [
      formatCount(countFords(stretches), 'water crossing'),
      `On ${names}. Check the depth before you cross.`,
    ],
  },
  {
    code: 'water_crossing',
    matches: hasHazard('isFloodProne'),
    describe: (_stretches, _distance, names) => ['Flood-prone road', `Rain can cut ${names}.`],
  },
  {
    code: 'ferry',
    matches: (stretch) => stretch.isFerry,
    describe: (stretches, distance) => [
      `${distance} by ferry`,
      `${listFormat.format(new Set(stretches.map(getRoadName)))}: check sailings and bookings. Waiting is not in the time.`,
    ],
  },
];

function listSummaryWarnings(allStretches: readonly Stretch[]): RouteWarning[] {
  return SUMMARY_RULES.flatMap(({ code, matches, describe }) => {
    const stretches = allStretches.filter(matches);
    if (stretches.length === 0) return [];
    const distanceM = Math.round(sumDistanceM(stretches));
    const [title, message] = describe(stretches, formatDistance(distanceM), formatRoadNames(stretches));
    return { code, title, message, distanceM };
  });
}

/** The warnings of a route, most serious first and without repeats. */
export function listWarnings(
  job: RouteJob,
  routedLegs: readonly RoutedLeg[],
  legs: readonly RouteLeg[],
  nowMs: number,
): RouteWarning[] {
  const stretches = routedLegs.flatMap((leg) => leg.stretches);
  const closures = deduplicateClosures([
    ...stretches.flatMap((stretch) => findClosure(job, stretch) ?? []),
    ...routedLegs.flatMap((leg) => leg.avoidedClosures),
  ]);
  const cautions = stretches.flatMap((stretch) => listCautionWarnings(stretch, nowMs));
  return [
    ...closures.map(createClosureWarning),
    ...listStopWarnings(job, legs),
    ...new Map(cautions.map((warning) => [warning.title + warning.message, warning])).values(),
    ...listSeasonalWarnings(stretches, job.departureDate),
    ...listSummaryWarnings(stretches),
  ];
}
