import { measureDistanceM, toLatLon } from '../geo/distance';
import { createStop } from '../routing/plan';
import {
  type Course,
  type CourseSpan,
  type CourseStop,
  findEdgePosition,
  interpolateTotal,
  sliceCourseLine,
} from './course';

type CourseSection = Omit<Course, 'stops' | 'isRecorded'>;

/** Sections whose ends are farther apart than this are joined by an unrouted line. */
const MAX_JOINT_M = 100;

function sliceCourse(course: Course, { startM, endM }: CourseSpan): CourseSection {
  const [start, end] = [findEdgePosition(course, startM), findEdgePosition(course, endM)];
  function sliceTotals(totals: number[]): number[] {
    const base = interpolateTotal(totals, start);
    return [base]
      .concat(totals.slice(start.edgeIndex + 1, end.edgeIndex + 1), interpolateTotal(totals, end))
      .map((total) => total - base);
  }
  const sliceSpans = <Span extends CourseSpan>(spans: Span[]): Span[] =>
    spans
      .filter((span) => span.endM >= startM && span.startM <= endM)
      .map((span) => ({
        ...span,
        startM: Math.max(span.startM, startM) - startM,
        endM: Math.min(span.endM, endM) - startM,
      }));
  return {
    positions: sliceCourseLine(course, { startM, endM }),
    distancesM: sliceTotals(course.distancesM),
    durationsS: sliceTotals(course.durationsS),
    unroutedDistancesM: sliceTotals(course.unroutedDistancesM),
    lengthM: endM - startM,
    roads: sliceSpans(course.roads),
    services: sliceSpans(course.services),
    // A warning that only touches the section belongs to the road that was removed.
    warnings: sliceSpans(
      course.warnings.filter((span) => span.endM > startM + MAX_JOINT_M && span.startM < endM - MAX_JOINT_M),
    ),
  };
}

function joinSections(first: CourseSection, second: CourseSection): CourseSection {
  const jointM = measureDistanceM(toLatLon(first.positions.at(-1)!), toLatLon(second.positions[0]!));
  const shiftM = first.lengthM + jointM;
  function joinTotals(key: 'distancesM' | 'durationsS' | 'unroutedDistancesM', jointTotal: number): number[] {
    const base = first[key].at(-1)! + jointTotal;
    return first[key].concat(second[key].map((total) => base + total));
  }
  const shiftSpan = <Span extends CourseSpan>(span: Span): Span => ({
    ...span,
    startM: span.startM + shiftM,
    endM: span.endM + shiftM,
  });
  return {
    positions: first.positions.concat(second.positions),
    distancesM: joinTotals('distancesM', jointM),
    durationsS: joinTotals('durationsS', 0),
    unroutedDistancesM: joinTotals('unroutedDistancesM', jointM > MAX_JOINT_M ? jointM : 0),
    lengthM: shiftM + second.lengthM,
    roads: first.roads.concat(second.roads.map(shiftSpan)),
    services: first.services.concat(second.services.map(shiftSpan)),
    warnings: first.warnings.concat(second.warnings.map(shiftSpan)),
  };
}

/**
 * Replaces `span`, and the stops strictly inside it, with `replacement`. A shaping point at `resumeM`, where the
 * new line starts, keeps it apart from the same road driven earlier.
 */
export function spliceCourse(
  course: Course,
  span: CourseSpan,
  replacement: Course | null,
): { course: Course; resumeM: number } {
  const head = sliceCourse(course, { startM: 0, endM: span.startM });
  const tail = sliceCourse(course, { startM: span.endM, endM: course.lengthM });
  const extendedHead = replacement ? joinSections(head, replacement) : head;
  const joined = joinSections(extendedHead, tail);
  const resumeM = replacement ? extendedHead.lengthM - replacement.lengthM : joined.lengthM - tail.lengthM;
  const shapingPoint: CourseStop = {
    ...createStop('point', toLatLon((replacement ?? tail).positions[0]!)),
    alongM: resumeM,
    isShapingPoint: true,
    isDetourStart: replacement !== null,
  };
  const stops = [
    ...course.stops.filter((stop) => stop.alongM <= span.startM),
    shapingPoint,
    ...course.stops
      .filter((stop) => stop.alongM >= span.endM)
      .map((stop) => ({ ...stop, alongM: stop.alongM + joined.lengthM - course.lengthM })),
  ];
  return { course: { ...joined, isRecorded: course.isRecorded, stops }, resumeM };
}
