import type { Bbox, LatLon, Position } from '../api/common';
import type { Route, RouteSegment } from '../api/routing';
import { computeBbox, mergeBboxes } from '../geo/bbox';
import { measureDistanceM, toLatLon, toPosition } from '../geo/distance';
import { getUnroutedLegs, type Plan } from './plan';

/** A stop nearer to its road than this is on it: a house, or the middle of a campground. */
export const ROADSIDE_DISTANCE_M = 150;

type PlanGeometry = Pick<Plan, 'stops' | 'route'>;

/** A road segment, or a straight unrouted line when `segment` is null. */
export interface PlanPart {
  legIndex: number;
  positions: Position[];
  distanceM: number;
  segment: RouteSegment | null;
}

function createUnroutedPart(legIndex: number, from: LatLon, to: LatLon): PlanPart {
  return {
    legIndex,
    positions: [toPosition(from), toPosition(to)],
    distanceM: measureDistanceM(from, to),
    segment: null,
  };
}

function getRoutedParts(
  stops: readonly LatLon[],
  { legs, segments, geometry: { coordinates } }: Route,
): PlanPart[] {
  const segmentsByLeg = legs.map((): RouteSegment[] => []);
  for (const segment of segments) segmentsByLeg[segment.legIndex]?.push(segment);
  return legs.flatMap((leg, legIndex) => {
    const [from, to] = [stops[legIndex], stops[legIndex + 1]];
    const [roadStart, roadEnd] = [coordinates[leg.startIndex], coordinates[leg.endIndex]];
    if (leg.isUnrouted || !from || !to || !roadStart || !roadEnd) return [];
    return [
      ...(leg.startGapM >= ROADSIDE_DISTANCE_M
        ? [createUnroutedPart(legIndex, from, toLatLon(roadStart))]
        : []),
      ...segmentsByLeg[legIndex]!.map((segment) => ({
        legIndex,
        positions: coordinates.slice(segment.startIndex, segment.endIndex + 1),
        distanceM: segment.distanceM,
        segment,
      })),
      ...(leg.endGapM >= ROADSIDE_DISTANCE_M ? [createUnroutedPart(legIndex, toLatLon(roadEnd), to)] : []),
    ];
  });
}

/** The whole plan in travel order; each part starts where the previous one ends. A leg of no length has no parts. */
export function getPlanParts(plan: PlanGeometry): PlanPart[] {
  const parts = plan.route ? getRoutedParts(plan.stops, plan.route) : [];
  for (const { legIndex, from, to } of getUnroutedLegs(plan)) {
    const index = parts.findLastIndex((part) => part.legIndex < legIndex) + 1;
    const [previousEnd, next] = [parts[index - 1]?.positions.at(-1), parts[index]];
    const nextStart = next?.legIndex === legIndex + 1 ? next.positions[0] : undefined;
    const start = previousEnd ? toLatLon(previousEnd) : from;
    parts.splice(index, 0, createUnroutedPart(legIndex, start, nextStart ? toLatLon(nextStart) : to));
  }
  return parts;
}

/** The plan as one continuous line, unrouted parts included. */
export function getPlanLine(plan: PlanGeometry): Position[] {
  const line = getPlanParts(plan).flatMap(({ positions }, index) =>
    index === 0 ? positions : positions.slice(1),
  );
  return line.length >= 2 ? line : plan.stops.map(toPosition);
}

export function getPlanBbox({ stops, route }: PlanGeometry): Bbox | null {
  return mergeBboxes([computeBbox(stops.map(toPosition)), route && computeBbox(route.geometry.coordinates)]);
}
