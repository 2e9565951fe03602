import type { RoadCondition } from '../api/conditions';
import type { RouteWarning } from '../api/route-warnings';
import type { AvoidedStretch } from '../api/routing';
import { describeCondition, getConditionTitle } from '../conditions/condition-text';
import type { RouteCondition } from '../conditions/route-conditions';
import { formatIsoDate } from '../format/dates';
import { formatDistance } from '../format/units';
import { toLatLon } from '../geo/distance';
import { interpolatePosition } from '../geo/line-steps';
import { findClosureOnDate } from '../roads/seasonal-access';
import { getRoadName, listUnsealedRuns } from '../routing/segments';
import { describeWarning } from '../routing/warning-text';
import { decodeTrackLines } from '../tracks/track-geometry';
import { formatRoadPhrase } from '../tracks/track-labels';
import type { Course, CourseSpan } from './course';
import { getCourseIndex } from './course-index';

const BLOCKAGE_RADIUS_M = 15;

/** A road hazard that is announced before the vehicle reaches it. */
export interface CourseHazard extends CourseSpan {
  kind: 'closure' | 'one_way' | 'caution' | 'crossing' | 'unsealed';
  title: string;
  description: string;
  /** The course cannot be driven here, and the traveller did not choose to plan through it. */
  isObstacle?: boolean;
  condition?: RoadCondition;
  /** Of the route warning that gives a `caution`. */
  warningCode?: string;
}

/** Reports are not listed, because the device's current conditions supersede those stored in a plan. */
const HAZARD_KINDS_BY_CODE: Partial<Record<string, CourseHazard['kind']>> = {
  water_crossing: 'crossing',
  ferry: 'crossing',
  preference_unmet: 'caution',
  permit_required: 'caution',
  four_wheel_drive: 'caution',
  seasonal_closure: 'caution',
  barrier: 'caution',
};

/** Closure dates are tested against `nowMs`, whatever date the route was planned for. */
function listWarningHazards({ warnings }: Course, nowMs: number): CourseHazard[] {
  const isPlannedThrough = ({ trackId }: RouteWarning): boolean =>
    warnings.some(({ warning }) => warning.code === 'closure_ignored' && warning.trackId === trackId);
  return warnings.flatMap(({ warning, ...span }): CourseHazard[] => {
    const kind = HAZARD_KINDS_BY_CODE[warning.code];
    if (!kind) return [];
    const { title, message: description } = describeWarning(warning, { stops: [], nowMs });
    const warningCode = kind === 'caution' ? warning.code : undefined;
    if (!warning.closedDates) return [{ ...span, kind, title, description, warningCode }];
    if (!findClosureOnDate([warning.closedDates], formatIsoDate(nowMs))) return [];
    return [
      { ...span, kind: 'closure', title: 'Closed', description, isObstacle: !isPlannedThrough(warning) },
    ];
  });
}

function listUnsealedHazards({ roads }: Course): CourseHazard[] {
  // A road that a detour cut in two appears twice, so each span gets its own segment.
  const spans = new Map(roads.map((road) => [{ ...road.segment, distanceM: road.endM - road.startM }, road]));
  return listUnsealedRuns([...spans.keys()]).map(({ segments, distanceM }) => ({
    startM: spans.get(segments[0])!.startM,
    endM: spans.get(segments.at(-1)!)!.endM,
    kind: 'unsealed',
    title: 'End of the bitumen',
    description: `${formatDistance(distanceM)} unsealed from ${formatRoadPhrase(getRoadName(segments[0]))}`,
  }));
}

/** The hazards that the course's own roads and warnings describe. */
export function listMappedHazards(course: Course, nowMs: number): CourseHazard[] {
  return [...listWarningHazards(course, nowMs), ...listUnsealedHazards(course)];
}

/** Each pass of the course through a road that the traveller marked as blocked, as on a return leg. */
export function listBlockageHazards(course: Course, stretches: readonly AvoidedStretch[]): CourseHazard[] {
  return decodeTrackLines({ polylines: stretches.flatMap(({ polyline }) => polyline ?? []) }).flatMap(
    (line) => {
      const index = line.length >> 1;
      const middle = toLatLon(interpolatePosition(line[index - 1]!, line[index]!, 0.5));
      return getCourseIndex(course)
        .listWithin(middle, BLOCKAGE_RADIUS_M)
        .map(({ alongM }) => ({
          startM: alongM - BLOCKAGE_RADIUS_M,
          endM: alongM + BLOCKAGE_RADIUS_M,
          kind: 'closure',
          title: 'Road blocked',
          description: 'You found this road blocked earlier.',
          isObstacle: true,
        }));
    },
  );
}

export function toConditionHazard(
  { condition, startM, endM, isBlocking }: RouteCondition,
  isObstacle: boolean,
): CourseHazard {
  const [title, description] = [getConditionTitle(condition), `${describeCondition(condition)}.`];
  return {
    startM,
    endM,
    kind: isBlocking ? 'closure' : 'caution',
    title,
    description,
    isObstacle,
    condition,
  };
}
