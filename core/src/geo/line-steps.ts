import Flatbush from 'flatbush';
import type { LatLon, Position } from '../api/common';
import { measureDistanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE, toLatLon } from './distance';

/** The straight line between two consecutive vertices. */
export interface LineStep {
  from: Position;
  to: Position;
  startM: number;
  lengthM: number;
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function measureLengthM(line: readonly Position[]): number {
  return line.reduce(
    (sum, to, index) => sum + measureDistanceM(toLatLon(line[index - 1] ?? to), toLatLon(to)),
    0,
  );
}

/** Lengths are scaled to sum to `totalM`, because a simplified line is shorter than its road. */
export function listLineSteps(line: readonly Position[], totalM: number): LineStep[] {
  const steps = line.slice(1).map((to, index) => {
    const from = line[index]!;
    return { from, to, startM: 0, lengthM: measureDistanceM(toLatLon(from), toLatLon(to)) };
  });
  const scale = totalM / (steps.reduce((sum, step) => sum + step.lengthM, 0) || 1);
  let endM = 0;
  for (const step of steps) {
    step.startM = endM;
    step.lengthM *= scale;
    endM += step.lengthM;
  }
  return steps;
}

/** The nearest point to `point` between `from` and `to`, measured in a plane tangent at `point`. */
export function projectOntoStep(
  point: LatLon,
  from: Position,
  to: Position,
): { fraction: number; offsetM: number } {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const startX = (from[0] - point.lon) * lonScale;
  const startY = from[1] - point.lat;
  const deltaX = (to[0] - from[0]) * lonScale;
  const deltaY = to[1] - from[1];
  const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  const offsetDeg = Math.sqrt((startX + deltaX * fraction) ** 2 + (startY + deltaY * fraction) ** 2);
  return { fraction, offsetM: offsetDeg * METRES_PER_DEGREE };
}

export interface LineSample {
  position: Position;
  step: LineStep;
}

/** The ends of `intervalCount` equal intervals of `line`, which has at least two positions. */
export function sampleLine(line: readonly Position[], intervalCount: number): LineSample[] {
  const allSteps = listLineSteps(line, intervalCount);
  const steps = allSteps.filter(({ lengthM }) => lengthM > 0);
  let stepIndex = 0;
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    while ((steps[stepIndex + 1]?.startM ?? Infinity) <= index) stepIndex++;
    const step = steps[stepIndex] ?? allSteps[0]!;
    return {
      step,
      position: interpolatePosition(step.from, step.to, (index - step.startM) / (step.lengthM || 1)),
    };
  });
}

/** The cosine of the angle between two nearby steps; 0 when either has no length. */
export function measureAlignment(
  first: Pick<LineStep, 'from' | 'to'>,
  second: Pick<LineStep, 'from' | 'to'>,
): number {
  const lonScale = Math.cos(first.from[1] * RADIANS_PER_DEGREE);
  const [firstX, firstY] = [(first.to[0] - first.from[0]) * lonScale, first.to[1] - first.from[1]];
  const [secondX, secondY] = [(second.to[0] - second.from[0]) * lonScale, second.to[1] - second.from[1]];
  return (
    (firstX * secondX + firstY * secondY) / (Math.hypot(firstX, firstY) * Math.hypot(secondX, secondY) || 1)
  );
}

/** Item `index` is the step from `line[index]` to the next position. */
export function indexLineSteps(line: readonly Position[]): Flatbush {
  const index = new Flatbush(line.length - 1);
  for (let step = 1; step < line.length; step++) {
    const from = line[step - 1]!;
    const to = line[step]!;
    index.add(
      Math.min(from[0], to[0]),
      Math.min(from[1], to[1]),
      Math.max(from[0], to[0]),
      Math.max(from[1], to[1]),
    );
  }
  index.finish();
  return index;
}
