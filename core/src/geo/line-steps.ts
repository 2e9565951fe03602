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
  const scale = totalM / (measureLengthM(line) || 1);
  let endM = 0;
  return line.slice(1).map((to, index) => {
    const from = line[index] ?? to;
    const step = { from, to, startM: endM, lengthM: measureLengthM([from, to]) * scale };
    endM += step.lengthM;
    return step;
  });
}

/** The nearest point to `point` between `from` and `to`, measured in a plane tangent at `point`. */
export function projectOntoStep(
  point: LatLon,
  from: Position,
  to: Position,
): { fraction: number; offsetM: number } {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const [startX, startY] = [(from[0] - point.lon) * lonScale, from[1] - point.lat];
  const [deltaX, deltaY] = [(to[0] - from[0]) * lonScale, to[1] - from[1]];
  const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  const offsetDeg = Math.sqrt((startX + deltaX * fraction) ** 2 + (startY + deltaY * fraction) ** 2);
  return { fraction, offsetM: offsetDeg * METRES_PER_DEGREE };
}
