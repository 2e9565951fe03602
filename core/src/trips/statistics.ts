import type { TrackSample, TrackStatistics } from '../api/trips';
import { measureDistanceM } from '../geo/distance';

export const MIN_MOVING_SPEED_MPS = 0.4;
/** Height changes below this are GPS noise and add no ascent. */
const ASCENT_THRESHOLD_M = 8;

/** The statistics of one segment, with the state needed to extend them by another point. */
export interface SegmentStatistics extends TrackStatistics {
  lastPoint: TrackSample | null;
  referenceAltM: number | null;
}

const EMPTY_STATISTICS: TrackStatistics = {
  pointCount: 0,
  distanceM: 0,
  durationS: null,
  movingDurationS: 0,
  movingDistanceM: 0,
  ascentM: null,
  startTimeMs: null,
  endTimeMs: null,
};

export function createSegmentStatistics(): SegmentStatistics {
  return { ...EMPTY_STATISTICS, lastPoint: null, referenceAltM: null };
}

function addTime(statistics: SegmentStatistics, timeMs: number, movingStepM: number): void {
  const stepS = Math.max(0, (timeMs - (statistics.endTimeMs ?? timeMs)) / 1000);
  statistics.durationS = (statistics.durationS ?? 0) + stepS;
  statistics.startTimeMs ??= timeMs;
  statistics.endTimeMs = Math.max(timeMs, statistics.endTimeMs ?? timeMs);
  if (stepS > 0 && movingStepM / stepS >= MIN_MOVING_SPEED_MPS) {
    statistics.movingDurationS += stepS;
    statistics.movingDistanceM += movingStepM;
  }
}

function addAltitude(statistics: SegmentStatistics, altM: number): void {
  const changeM = altM - (statistics.referenceAltM ??= altM);
  statistics.ascentM ??= 0;
  if (Math.abs(changeM) < ASCENT_THRESHOLD_M) return;
  statistics.ascentM += Math.max(0, changeM);
  statistics.referenceAltM = altM;
}

/** Mutates `statistics`, because it runs once per track point. */
export function addPointToStatistics(statistics: SegmentStatistics, point: TrackSample): void {
  const { lastPoint } = statistics;
  const stepM = lastPoint ? measureDistanceM(lastPoint, point) : 0;
  // A step to or from a point at rest includes movement that filtering deferred, so its speed is overstated.
  const touchesRest = lastPoint?.speedMps === 0 || point.speedMps === 0;
  if (point.t !== null) addTime(statistics, point.t, touchesRest ? 0 : stepM);
  if (point.altM !== null) addAltitude(statistics, point.altM);
  statistics.pointCount += 1;
  statistics.distanceM += stepM;
  statistics.lastPoint = point;
}

/** Mutates and returns `statistics`. */
export function extendStatistics(
  points: readonly TrackSample[],
  statistics = createSegmentStatistics(),
): SegmentStatistics {
  for (const point of points) addPointToStatistics(statistics, point);
  return statistics;
}

function combineKnown(
  first: number | null,
  second: number | null,
  combineValues = (left: number, right: number): number => left + right,
): number | null {
  return first === null || second === null ? (first ?? second) : combineValues(first, second);
}

/** The gaps between segments add neither distance nor time. */
export function sumStatistics(segments: readonly TrackStatistics[]): TrackStatistics {
  return segments.reduce(
    (total, segment) => ({
      pointCount: total.pointCount + segment.pointCount,
      distanceM: total.distanceM + segment.distanceM,
      durationS: combineKnown(total.durationS, segment.durationS),
      movingDurationS: total.movingDurationS + segment.movingDurationS,
      movingDistanceM: total.movingDistanceM + segment.movingDistanceM,
      ascentM: combineKnown(total.ascentM, segment.ascentM),
      startTimeMs: combineKnown(total.startTimeMs, segment.startTimeMs, Math.min),
      endTimeMs: combineKnown(total.endTimeMs, segment.endTimeMs, Math.max),
    }),
    EMPTY_STATISTICS,
  );
}

/** Null when the points have no times. */
export function getMovingSpeedMps(statistics: TrackStatistics): number | null {
  if (statistics.durationS === null) return null;
  return statistics.movingDurationS > 0 ? statistics.movingDistanceM / statistics.movingDurationS : 0;
}
