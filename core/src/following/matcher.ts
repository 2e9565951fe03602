import { z } from 'zod';
import { type LatLon, latLonSchema } from '../api/common';
import { measureDistanceM, toLatLon } from '../geo/distance';
import { projectToWorld, type WorldPoint } from '../geo/mercator';
import { isSamePlace } from '../routing/plan';
import { type Course, type CourseSpan, EPSILON_M, isNamedStop, isUnroutedEdge } from './course';
import { getCourseIndex, type Projection } from './course-index';

/** Passes of the course this close together, such as both directions of one road, all count as candidates. */
const OVERLAP_TOLERANCE_M = 50;
/** The direction of travel comes from two fixes whose distance apart is in this range. */
const HEADING_BASELINE_M = { min: 30, max: 1_000 };
// A candidate costs its offset, the logarithm of the jump along the course, and a penalty if it opposes the heading.
const JUMP_COST_M = 15;
const JUMP_SCALE_M = { forward: 50, backward: 25 };
const OPPOSING_COST_M = 120;
/** The two thresholds add hysteresis, so that the notice does not flicker. */
const OFF_LINE_M = { enter: 150, leave: 80 };
/** An unrouted stop on the way may be beside the road. Driving on into a campground does not undo an arrival. */
const ARRIVAL_RADIUS_M = { default: 60, unrouted: 250, leave: 2_000 };
/** Fixes farther apart than this have an unobserved drive between them. */
const GAP_DISTANCE_M = 300;
const MAX_AVERAGE_SPEED_MPS = 30;
/** The largest ratio of road distance to straight distance. */
const MAX_CIRCUITY = 3;
/** A recorded track is matched within this distance of the progress, besides the distance moved. */
const RECORDED_WINDOW_M = 600;
/** Shorter movements along the course are noise or manoeuvring. */
const MANEUVER_DISTANCE_M = 200;
const WRONG_WAY_DISTANCE_M = 500;
/** Progress skips part of the course only after `ratio` of that part's length is driven beyond it. */
const BYPASS_THRESHOLD = { ratio: 0.25, minM: 1_000, maxM: 15_000 };

/** The state needed to resume a matcher. Release 1.0 stored only `alongM`. */
export const matcherStateSchema = z.object({
  alongM: z.number(),
  /** The last stop that was passed. When null, or no longer in the course, `alongM` decides. */
  passedStop: latLonSchema.extend({ index: z.int() }).nullable().default(null),
  /** The stops from `stopIndex` were passed without being reached, when progress jumped to `alongM`. */
  bypass: z
    .object({ stopIndex: z.int(), alongM: z.number(), wasObserved: z.boolean() })
    .nullable()
    .default(null),
  /** The traveller restored the next stop, so it cannot be bypassed until they drive towards it. */
  isPinned: z.boolean().default(false),
  hasArrived: z.boolean().default(false),
  lastFix: latLonSchema.extend({ t: z.number() }).nullable().default(null),
});
export type MatcherState = z.infer<typeof matcherStateSchema>;

/** `t` is in epoch milliseconds. */
export type CourseFix = LatLon & { accuracyM: number; t: number };

interface LegMatch extends Projection {
  isOffLine: boolean;
  isUnrouted: boolean;
  /** Added to a distance along the course from `alongM` to give the distance from the fix. */
  accessM: number;
}

export interface CourseMatch extends LegMatch {
  /** May be a shaping point. */
  nextStopIndex: number;
  isWrongWay: boolean;
  state: MatcherState;
}

function computeVector(from: LatLon, to: LatLon): WorldPoint {
  const [start, end] = [projectToWorld(from), projectToWorld(to)];
  return { x: end.x - start.x, y: end.y - start.y };
}

function findStopIndexAfter({ stops }: Course, alongM: number): number {
  const index = stops.findIndex((stop) => stop.alongM > alongM + EPSILON_M);
  return index < 0 ? stops.length - 1 : Math.max(1, index);
}

/** An edit of the plan can renumber the stops, so `passedStop` is found by its position. */
function resolveNextStopIndex(course: Course, { passedStop, alongM }: MatcherState): number {
  if (!passedStop) return findStopIndexAfter(course, alongM);
  const [passedIndex] = course.stops
    .slice(0, -1)
    .flatMap((stop, index) => (isSamePlace(stop, passedStop) ? index : []))
    .sort((first, second) => Math.abs(first - passedStop.index) - Math.abs(second - passedStop.index));
  return passedIndex === undefined ? findStopIndexAfter(course, alongM) : passedIndex + 1;
}

/**
 * Matches successive fixes to the leg to the next stop. Another part of the course is only an alternative, which
 * becomes the match once the required distance has been driven along it.
 */
export class CourseMatcher {
  private readonly state: MatcherState;
  private nextStopIndex: number;
  private isOffLine = false;
  private headingOrigin: LatLon | null = null;
  private heading: WorldPoint | null = null;
  /** The farthest `alongM` that an unobserved drive may have reached. */
  private unobservedReachM = 0;
  /** Net progress since the last unobserved drive. */
  private observedProgressM = 0;
  private backwardM = 0;
  /** The alternative being driven, and the distance to the next stop when it was joined. */
  private alternativeRun: (CourseSpan & { initialStopDistanceM: number }) | null = null;

  constructor(
    private readonly course: Course,
    initialState: MatcherState,
  ) {
    this.nextStopIndex = resolveNextStopIndex(course, initialState);
    const isRenumbered = initialState.passedStop?.index !== this.nextStopIndex - 1;
    this.state = { ...initialState, bypass: isRenumbered ? null : initialState.bypass };
  }

  matchFix(fix: CourseFix): CourseMatch {
    const { state, course } = this;
    const { lastFix } = state;
    const movedM = lastFix ? measureDistanceM(lastFix, fix) : 0;
    const gapReachM = this.computeGapReachM(fix, movedM);
    this.updateHeading(fix);

    let match = this.matchLeg(fix, movedM);
    this.updateDirection(match, movedM, gapReachM);
    if (this.jumpToAlternative(fix, match, movedM, gapReachM)) match = this.matchLeg(fix, 0);
    while (this.nextStopIndex < course.stops.length - 1 && this.hasReachedStop(fix, match)) {
      const stop = course.stops[this.nextStopIndex++]!;
      if (isNamedStop(stop)) state.bypass = null;
      state.isPinned = false;
      this.resetProgress(stop.alongM);
      match = this.matchLeg(fix, 0);
    }

    const { nextStopIndex } = this;
    const { lat, lon } = course.stops[nextStopIndex - 1]!;
    this.isOffLine = match.isOffLine;
    state.hasArrived =
      nextStopIndex === course.stops.length - 1 &&
      (this.hasReachedStop(fix, match) ||
        (state.hasArrived && this.measureToStopM(match) <= ARRIVAL_RADIUS_M.leave));
    state.alongM = match.alongM;
    state.passedStop = { lat, lon, index: nextStopIndex - 1 };
    state.lastFix = { lat: fix.lat, lon: fix.lon, t: fix.t };
    return {
      ...match,
      nextStopIndex,
      isWrongWay: this.backwardM >= WRONG_WAY_DISTANCE_M,
      state: { ...state },
    };
  }

  /** How far along the course the drive since the last fix may have gone; 0 when it was observed. */
  private computeGapReachM(fix: CourseFix, movedM: number): number {
    const { lastFix, alongM } = this.state;
    // Following can begin anywhere along the course, but a traveller near its start has not departed.
    if (!lastFix)
      return alongM === 0 && measureDistanceM(fix, this.course.stops[0]!) < ARRIVAL_RADIUS_M.leave
        ? 0
        : Infinity;
    if (movedM < GAP_DISTANCE_M) return 0;
    return alongM + Math.max(MAX_CIRCUITY * movedM, ((fix.t - lastFix.t) / 1000) * MAX_AVERAGE_SPEED_MPS);
  }

  private updateHeading(fix: CourseFix): void {
    const origin = this.headingOrigin;
    const movedM = origin ? measureDistanceM(origin, fix) : Infinity;
    if (movedM < Math.max(HEADING_BASELINE_M.min, fix.accuracyM)) return;
    this.heading = origin && movedM <= HEADING_BASELINE_M.max ? computeVector(origin, fix) : null;
    this.headingOrigin = fix;
  }

  private updateDirection(match: LegMatch, movedM: number, gapReachM: number): void {
    const isOnRoad = !match.isOffLine && !match.isUnrouted;
    const stepM = isOnRoad && this.state.lastFix ? match.alongM - this.state.alongM : 0;
    // The cap lets a short drive forwards end the wrong-way state.
    this.backwardM = isOnRoad
      ? Math.max(0, Math.min(WRONG_WAY_DISTANCE_M + MANEUVER_DISTANCE_M, this.backwardM - stepM))
      : 0;
    // At an interchange the match can jump farther than the vehicle moved.
    this.observedProgressM += Math.min(stepM, movedM);
    if (this.observedProgressM >= WRONG_WAY_DISTANCE_M) {
      this.unobservedReachM = 0;
      this.state.isPinned = false;
    }
    if (gapReachM === 0) return;
    this.unobservedReachM = Math.max(this.unobservedReachM, gapReachM);
    this.observedProgressM = 0;
  }

  private resetProgress(alongM: number): void {
    this.state.alongM = alongM;
    this.isOffLine = false;
    this.backwardM = 0;
    this.alternativeRun = null;
  }

  /** The part of the course that a fix is matched to. */
  private getWindow(movedM: number): CourseSpan {
    const { stops, isRecorded } = this.course;
    const radiusM = isRecorded ? RECORDED_WINDOW_M + MAX_CIRCUITY * movedM : Infinity;
    return {
      startM: Math.max(stops[this.nextStopIndex - 1]!.alongM, this.state.alongM - radiusM),
      endM: Math.min(stops[this.nextStopIndex]!.alongM, this.state.alongM + radiusM),
    };
  }

  private findBestProjection(fix: CourseFix, spans: CourseSpan[], previousM: number): Projection {
    const { course, heading } = this;
    function computeCostM({ edgeIndex, alongM, offsetM }: Projection): number {
      const edge = computeVector(
        toLatLon(course.positions[edgeIndex]!),
        toLatLon(course.positions[edgeIndex + 1]!),
      );
      const isOpposing = heading !== null && heading.x * edge.x + heading.y * edge.y < 0;
      const jumpScaleM = JUMP_SCALE_M[alongM < previousM ? 'backward' : 'forward'];
      const jumpCostM = JUMP_COST_M * Math.log1p(Math.abs(alongM - previousM) / jumpScaleM);
      return offsetM + jumpCostM + (isOpposing ? OPPOSING_COST_M : 0);
    }
    return spans
      .flatMap((span) => getCourseIndex(course).listNearest(fix, OVERLAP_TOLERANCE_M, span))
      .map((projection) => ({ projection, costM: computeCostM(projection) }))
      .reduce((best, candidate) => (candidate.costM < best.costM ? candidate : best)).projection;
  }

  private matchLeg(fix: CourseFix, movedM: number): LegMatch {
    const { course } = this;
    const projection = this.findBestProjection(fix, [this.getWindow(movedM)], this.state.alongM);
    const { edgeIndex, alongM, offsetM } = projection;
    const isOffLine = offsetM - fix.accuracyM > OFF_LINE_M[this.isOffLine ? 'leave' : 'enter'];
    if (!isUnroutedEdge(course, edgeIndex))
      return { ...projection, isOffLine, isUnrouted: false, accessM: isOffLine ? offsetM : 0 };
    // An unrouted part follows no road, so distances on it are measured directly to its end.
    const directM = measureDistanceM(fix, toLatLon(course.positions[edgeIndex + 1]!));
    const accessM = directM - (course.distancesM[edgeIndex + 1]! - alongM);
    return { ...projection, isOffLine, isUnrouted: true, accessM };
  }

  private measureToStopM({ alongM, accessM }: LegMatch): number {
    return Math.max(0, this.course.stops[this.nextStopIndex]!.alongM - alongM) + accessM;
  }

  private hasReachedStop(fix: CourseFix, match: LegMatch): boolean {
    const { stops } = this.course;
    const distanceM = this.measureToStopM(match);
    const isUnroutedVisit = match.isUnrouted && this.nextStopIndex < stops.length - 1;
    return (
      distanceM <= ARRIVAL_RADIUS_M[isUnroutedVisit ? 'unrouted' : 'default'] ||
      (distanceM <= RECORDED_WINDOW_M && isSamePlace(fix, stops[this.nextStopIndex]))
    );
  }

  /** The best match outside the window: ahead of it, or back as far as a bypassed leg. */
  private findAlternative(fix: CourseFix, movedM: number): Projection | null {
    const { course, state } = this;
    const window = this.getWindow(movedM);
    const earliestM = course.stops[(state.bypass?.stopIndex ?? this.nextStopIndex) - 1]!.alongM;
    const spans = [
      { startM: earliestM, endM: window.startM },
      { startM: window.endM, endM: course.lengthM },
    ].filter(({ startM, endM }) => endM - startM > EPSILON_M);
    if (spans.length === 0) return null;
    return this.findBestProjection(fix, spans, this.alternativeRun?.endM ?? state.alongM);
  }

  /** The distance driven along `alternative` other than towards the next stop; -Infinity when the fix is not on it. */
  private extendAlternativeRun(
    fix: CourseFix,
    match: LegMatch,
    alternative: Projection,
    movedM: number,
  ): number {
    const { alongM, offsetM, edgeIndex } = alternative;
    const maxOffsetM = isUnroutedEdge(this.course, edgeIndex)
      ? match.offsetM - OVERLAP_TOLERANCE_M
      : OFF_LINE_M.leave + fix.accuracyM;
    const previous = this.alternativeRun;
    this.alternativeRun = null;
    if (offsetM > maxOffsetM) return -Infinity;
    const stopDistanceM = this.measureToStopM(match);
    const run =
      previous && Math.abs(alongM - previous.endM) <= MAX_CIRCUITY * movedM + MANEUVER_DISTANCE_M
        ? { ...previous, endM: alongM }
        : { startM: alongM, endM: alongM, initialStopDistanceM: stopDistanceM };
    this.alternativeRun = run;
    const drivenM = run.endM - run.startM;
    // A road may run parallel to the leg. A straight line is no evidence unless the stop recedes.
    const allowanceM = isUnroutedEdge(this.course, edgeIndex) ? 0 : drivenM / 2;
    return Math.min(drivenM, stopDistanceM - run.initialStopDistanceM + allowanceM);
  }

  private computeBypassThresholdM(match: LegMatch, alternative: Projection): number {
    const { ratio, minM, maxM } = BYPASS_THRESHOLD;
    if (isUnroutedEdge(this.course, alternative.edgeIndex))
      return Math.max(minM, 2 * (this.alternativeRun?.initialStopDistanceM ?? Infinity));
    const omittedM = Math.abs(alternative.alongM - Math.max(match.alongM, this.state.alongM)) - match.offsetM;
    return omittedM < MANEUVER_DISTANCE_M ? 0 : Math.max(minM, Math.min(maxM, ratio * omittedM));
  }

  /** Returns true when progress has moved to another part of the course. */
  private jumpToAlternative(fix: CourseFix, match: LegMatch, movedM: number, gapReachM: number): boolean {
    const { course, state } = this;
    const isLeavingLeg = match.isOffLine || this.backwardM >= MANEUVER_DISTANCE_M;
    const alternative = isLeavingLeg && !state.isPinned ? this.findAlternative(fix, movedM) : null;
    if (!alternative) {
      this.alternativeRun = null;
      return false;
    }
    const { alongM } = alternative;
    const runM = this.extendAlternativeRun(fix, match, alternative, movedM);
    const stopIndex = findStopIndexAfter(course, alongM);
    const isWithinGapReach = alongM > match.alongM && alongM <= this.unobservedReachM;
    const isRouted = !isUnroutedEdge(course, alternative.edgeIndex);
    const hasConfirmedGap = isRouted && isWithinGapReach && runM >= WRONG_WAY_DISTANCE_M;
    let isAccepted: boolean;
    if (stopIndex < this.nextStopIndex) {
      isAccepted = runM >= MANEUVER_DISTANCE_M && (match.isOffLine || state.bypass?.wasObserved === true);
    } else if (!match.isOffLine) {
      // On a road that is driven both ways, an observed U-turn is not a visit to the stop.
      isAccepted = hasConfirmedGap;
    } else {
      const isReachable = isRouted && alongM <= gapReachM;
      const separationM = isReachable ? match.offsetM - MAX_CIRCUITY * alternative.offsetM : -Infinity;
      isAccepted =
        hasConfirmedGap || Math.max(runM, separationM) >= this.computeBypassThresholdM(match, alternative);
    }
    if (!isAccepted) return false;

    const firstIndex = state.bypass?.stopIndex ?? this.nextStopIndex;
    state.bypass =
      stopIndex > firstIndex ? { stopIndex: firstIndex, alongM, wasObserved: !isWithinGapReach } : null;
    this.nextStopIndex = stopIndex;
    this.resetProgress(alongM);
    return true;
  }
}
