import { RADIANS_PER_DEGREE } from '@saltbush/core/geo/distance';
import {
  BEARING_COUNT,
  TURN_DELAY_SHIFT,
  TURN_FLAGS,
  UNITS_PER_DEGREE,
} from '@saltbush/core/routing/engine/graph-format';
import { LEVELS, type RoadGraph, type Way } from './road-graph';

/** Highest priority first. Every other road ranks after these. */
const RANKED_HIGHWAYS = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];
/** The delay between roads of equal rank. Each rank of higher priority subtracts 1. */
const EQUAL_RANK_DELAY = 3;
/** Entering a roundabout is easier than entering a road of its class. */
const ROUNDABOUT_RANK_OFFSET = 2;
/** Delays grow with the square of the density above this, to 3.5 times in a city centre. */
const FREE_FLOW_DENSITY = 2;
const CONGESTION_RATE = 0.015;
const MAX_CONTINUATION_RAD = Math.PI / 4;

function getRank({ highway, isRoundabout }: Way): number {
  const index = RANKED_HIGHWAYS.findIndex((ranked) => highway.startsWith(ranked));
  return index < 0 ? RANKED_HIGHWAYS.length : index + (isRoundabout ? ROUNDABOUT_RANK_OFFSET : 0);
}

function getBearingRad(graph: RoadGraph, arc: number): number {
  const { coordinates } = graph;
  const start = graph.getStartIndex(arc);
  const next = start + (arc & 1 ? -2 : 2);
  const lonScale = Math.cos((coordinates[start + 1]! / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE);
  return Math.atan2(
    (coordinates[next]! - coordinates[start]!) * lonScale,
    coordinates[next + 1]! - coordinates[start + 1]!,
  );
}

/** The `arcTurns` values of `arcs`, which are all the arcs that leave one intersection. */
export function listArcTurns(graph: RoadGraph, arcs: readonly number[]): number[] {
  const legs = arcs.map((arc) => ({ arc, edge: graph.getEdge(arc), bearingRad: getBearingRad(graph, arc) }));
  const isBackboneIntersection = legs.filter(({ edge }) => edge.level !== LEVELS.local).length > 2;
  return legs.map(({ edge: { way, record }, bearingRad }) => {
    let [conflictRank, hasLeftLeg, hasRightLeg] = [RANKED_HIGHWAYS.length, false, false];
    for (const other of legs) {
      const angleRad = other.bearingRad - bearingRad;
      // The approach, its duplicates and the road straight ahead bring no crossing traffic.
      const isAhead = Math.cos(angleRad) < -Math.cos(MAX_CONTINUATION_RAD) && graph.isDrivable(other.arc);
      if (angleRad === 0 || isAhead) continue;
      if (Math.sin(angleRad) > 0) hasLeftLeg = true;
      else hasRightLeg = true;
      if (graph.isDrivable(other.arc ^ 1)) conflictRank = Math.min(conflictRank, getRank(other.edge.way));
    }
    const hasPriority = way.isRoundabout || way.highway === 'motorway';
    const congestion = 1 + CONGESTION_RATE * Math.max(0, record.density - FREE_FLOW_DENSITY) ** 2;
    const delay = hasPriority ? 0 : Math.max(0, EQUAL_RANK_DELAY + getRank(way) - conflictRank) * congestion;
    return (
      (Math.round((bearingRad / (2 * Math.PI)) * BEARING_COUNT) & (BEARING_COUNT - 1)) |
      (isBackboneIntersection ? TURN_FLAGS.isBackboneIntersection : 0) |
      (hasLeftLeg && hasRightLeg ? TURN_FLAGS.isCrossroads : 0) |
      (Math.round(delay) << TURN_DELAY_SHIFT)
    );
  });
}
