import type { LatLon } from '../api/common';
import { measureDistanceM, toLatLon } from '../geo/distance';
import { projectToWorld, type WorldPoint } from '../geo/mercator';
import type { Course } from './course';
import { indexCourse, type Projection } from './course-index';

/** Passes of the course this close together, such as both directions of one road, all count as candidates. */
const OVERLAP_TOLERANCE_M = 50;
/** The direction of travel comes from two fixes whose distance apart is in this range. */
const HEADING_BASELINE_M = { min: 30, max: 1_000 };
// A candidate costs its offset, plus the logarithm of the jump along the course, plus the distance driven
// against it. So a U-turn moves progress to the return leg after 100 to 700 m, and reversing a little does not.
const JUMP_COST_M = 15;
const JUMP_SCALE_M = 50;
const WRONG_WAY_COST_RATIO = 0.3;
const MAX_WRONG_WAY_COST_M = 250;
/** The two thresholds differ so that the notice does not flicker. */
const OFF_ROUTE_M = { enter: 150, leave: 80 };

export type CourseFix = LatLon & { accuracyM: number };

export interface CoursePosition extends Projection {
  isOffRoute: boolean;
}

function computeVector(from: LatLon, to: LatLon): WorldPoint {
  const [start, end] = [projectToWorld(from), projectToWorld(to)];
  return { x: end.x - start.x, y: end.y - start.y };
}

/** Returns a function that places successive fixes on `course`, starting from `initialAlongM`. */
export function createCourseMatcher(
  course: Course,
  initialAlongM: number,
): (fix: CourseFix) => CoursePosition {
  const index = indexCourse(course);
  let alongM = initialAlongM;
  let farthestM = initialAlongM;
  let isOffRoute = false;
  let anchor: LatLon | null = null;
  let heading: WorldPoint | null = null;

  function updateHeading(fix: CourseFix): void {
    const movedM = anchor ? measureDistanceM(anchor, fix) : Infinity;
    if (movedM < Math.max(HEADING_BASELINE_M.min, fix.accuracyM)) return;
    heading = anchor && movedM <= HEADING_BASELINE_M.max ? computeVector(anchor, fix) : null;
    anchor = fix;
  }

  /** Positive when travel runs with the edge, negative against it, and 0 when unknown. */
  function getAlignment({ from, to }: Projection): number {
    const edge = computeVector(toLatLon(from), toLatLon(to));
    return heading ? heading.x * edge.x + heading.y * edge.y : 0;
  }

  function getCostM(candidate: Projection): number {
    const alignment = getAlignment(candidate);
    const behindM = farthestM - candidate.alongM;
    const wrongWayM = alignment > 0 ? 0 : Math.max(behindM, alignment < 0 ? -behindM : 0);
    const jumpCostM = JUMP_COST_M * Math.log1p(Math.abs(candidate.alongM - alongM) / JUMP_SCALE_M);
    return candidate.offsetM + jumpCostM + Math.min(MAX_WRONG_WAY_COST_M, wrongWayM * WRONG_WAY_COST_RATIO);
  }

  return (fix) => {
    updateHeading(fix);
    const best = index
      .listNearest(fix, OVERLAP_TOLERANCE_M)
      .reduce((cheapest, candidate) => (getCostM(candidate) < getCostM(cheapest) ? candidate : cheapest));
    isOffRoute = best.offsetM - fix.accuracyM > (isOffRoute ? OFF_ROUTE_M.leave : OFF_ROUTE_M.enter);
    alongM = best.alongM;
    farthestM = getAlignment(best) > 0 ? alongM : Math.max(farthestM, alongM);
    return { ...best, isOffRoute };
  };
}
