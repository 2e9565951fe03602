import type { Position } from '@saltbush/core/api/common';
import { containsPoint } from '@saltbush/core/geo/bbox';
import { toLatLon } from '@saltbush/core/geo/distance';
import { interpolatePosition } from '@saltbush/core/geo/line-steps';
import alea from 'alea';
import type { LineShape } from './feature-kinds';
import { applyOffsetKm, listPairs, measureKm, measureOffsetKm, type OffsetKm } from './plane';
import { DETAILED_BBOX } from './seed-data';

const DETAILED_BEND_SCALE = 0.15;
const VERTICES_PER_BEND = 3;
/** Bends longer than this keep its offset, so that a line stays near its steps. */
const MAX_BEND_LENGTH_KM = 45;

/** Further sideways offsets, as fractions of a segment's length, tried in turn until its midpoint is allowed. */
const DETOURS = [0, 0.04, -0.04, 0.08, -0.08, 0.15, -0.15, 0.25, -0.25];

interface CurveOptions extends LineShape {
  /** A segment between two of these stays straight. */
  fixedPoints?: ReadonlySet<Position>;
  isAllowed?: (position: Position) => boolean;
}

function normalizeVector([east, north]: OffsetKm): OffsetKm {
  const length = Math.hypot(east, north) || 1;
  return [east / length, north / length];
}

function getTangent(previous: Position, current: Position, next: Position): OffsetKm {
  const incoming = normalizeVector(measureOffsetKm(previous, current));
  const outgoing = normalizeVector(measureOffsetKm(current, next));
  return normalizeVector([incoming[0] + outgoing[0], incoming[1] + outgoing[1]]);
}

/** The midpoint of the Hermite curve from `start` to `end`, displaced sideways; null for a short segment. */
function findMidpoint(
  [before, start, end, after]: [Position, Position, Position, Position],
  shape: CurveOptions,
): Position | null {
  const [eastKm, northKm] = measureOffsetKm(start, end);
  const lengthKm = Math.hypot(eastKm, northKm);
  const bendLengthKm =
    shape.bendLengthKm * (containsPoint(DETAILED_BBOX, toLatLon(start)) ? DETAILED_BEND_SCALE : 1);
  if (lengthKm < bendLengthKm / VERTICES_PER_BEND) return null;
  // Seeded by the segment, so that editing one step of a line leaves the rest of it unchanged.
  const displacement = lengthKm < bendLengthKm ? 0 : shape.roughness * (2 * alea(...start, ...end)() - 1);
  const startTangent = getTangent(before, start, end);
  const endTangent = getTangent(start, end, after);
  const bulgeKm = Math.min(lengthKm, MAX_BEND_LENGTH_KM) / 8;
  const lateralFraction = displacement * Math.min(1, MAX_BEND_LENGTH_KM / lengthKm);
  const midpoint = applyOffsetKm(start, [
    eastKm / 2 + bulgeKm * (startTangent[0] - endTangent[0]) - northKm * lateralFraction,
    northKm / 2 + bulgeKm * (startTangent[1] - endTangent[1]) + eastKm * lateralFraction,
  ]);
  if (!shape.isAllowed || shape.isAllowed(midpoint)) return midpoint;
  return (
    DETOURS.map((detour) => applyOffsetKm(midpoint, [-northKm * detour, eastKm * detour])).find(
      shape.isAllowed,
    ) ?? midpoint
  );
}

/** Subdivides `controlPoints` into a winding line through all of them. */
export function drawCurve(controlPoints: Position[], shape: CurveOptions): Position[] {
  const positions = controlPoints.flatMap((start, index) => {
    const end = controlPoints[index + 1];
    if (!end || (shape.fixedPoints?.has(start) && shape.fixedPoints.has(end))) return [start];
    const midpoint = findMidpoint(
      [controlPoints[index - 1] ?? start, start, end, controlPoints[index + 2] ?? end],
      shape,
    );
    return midpoint ? [start, midpoint] : [start];
  });
  return positions.length === controlPoints.length ? positions : drawCurve(positions, shape);
}

/** Replaces each diagonal of `corners` with uneven north-south and east-west steps, as a surveyed boundary has. */
export function drawSteppedLine(corners: Position[]): Position[] {
  const steps = listPairs(corners).flatMap(([start, end]) => {
    const [eastKm, northKm] = measureOffsetKm(start, end).map(Math.abs) as OffsetKm;
    if (Math.min(eastKm, northKm) < 0.1 * measureKm(start, end)) return [end];
    const random = alea(...start, ...end);
    const stepPoints = [0.25, 0.5, 0.75].map((fraction) =>
      interpolatePosition(start, end, fraction + 0.2 * (random() - 0.5)),
    );
    return listPairs([start, ...stepPoints, end]).flatMap(([from, to], index): Position[] =>
      // The first and last parts stay diagonal, so that the steps of adjoining edges cannot cross.
      index === 0 || to === end ? [to] : [[to[0], from[1]], to],
    );
  });
  return [...corners.slice(0, 1), ...steps];
}
