import type { RouteProfile } from '@saltbush/core/api/routing';
import { getProfileCostPerM } from '@saltbush/core/routing/engine/costs';
import { LANDMARK_COST_UNIT, LANDMARK_COUNT } from '@saltbush/core/routing/engine/graph-format';
import { Adjacency, type Edge, LEVELS, NodeSearch, type RoadGraph } from './road-graph';

/** Clamping a cost keeps it a valid lower bound. Nodes of other networks have this value too. */
const MAX_UNIT_COUNT = 2 ** 16 - 1;
const SECTOR_COUNT = 24;
const SAMPLE_PAIR_COUNT = 4000;
/** Multiples of two unrelated irrational numbers, modulo 1, spread the pairs evenly and repeatably. */
const SAMPLE_STRIDES = [Math.SQRT2, Math.PI];

/** By profile: LANDMARK_COUNT costs for each node. */
export type LandmarkCosts = Record<RouteProfile, Uint16Array>;

interface Candidate {
  /** By node. */
  costs: Uint16Array;
  /** By sampled trip. */
  bounds: number[];
}

/** The outermost node of `edges` in each sector around their centroid. */
function listOuterNodes({ coordinates }: RoadGraph, edges: readonly Edge[]): number[] {
  const [centerX = 0, centerY = 0] = [0, 1].map(
    (axis) => edges.reduce((sum, { shapeStart }) => sum + coordinates[shapeStart + axis]!, 0) / edges.length,
  );
  const outermost = new Map<number, { node: number; radius: number }>();
  for (const { from, shapeStart } of edges) {
    const [x, y] = [coordinates[shapeStart]! - centerX, coordinates[shapeStart + 1]! - centerY];
    const sector = Math.floor((Math.atan2(y, x) / (2 * Math.PI)) * SECTOR_COUNT);
    const radius = Math.hypot(x, y);
    if (radius > (outermost.get(sector)?.radius ?? -1)) outermost.set(sector, { node: from, radius });
  }
  return [...outermost.values()].map(({ node }) => node);
}

/** The lower bound that a landmark with `costs` gives for each of a fixed sample of trips between `edges`. */
function sampleBounds(costs: Uint16Array, edges: readonly Edge[]): number[] {
  return Array.from({ length: SAMPLE_PAIR_COUNT }, (_value, index) => {
    const [first, second] = SAMPLE_STRIDES.map(
      (stride) => costs[edges[Math.floor(((index * stride) % 1) * edges.length)]!.from]!,
    );
    return Math.abs(first! - second!);
  });
}

/** Greedily adds the candidate that most raises the best bound of each trip, relative to the best of all candidates. */
function chooseLandmarks(candidates: readonly Candidate[]): Candidate[] {
  const maxBounds = candidates[0]!.bounds.map((_bound, trip) =>
    Math.max(1, ...candidates.map(({ bounds }) => bounds[trip]!)),
  );
  let chosenBounds = maxBounds.map(() => 0);
  return Array.from({ length: LANDMARK_COUNT }, () => {
    const scores = candidates.map(({ bounds }) =>
      bounds.reduce((sum, bound, trip) => sum + Math.max(bound, chosenBounds[trip]!) / maxBounds[trip]!, 0),
    );
    const best = candidates[scores.indexOf(Math.max(...scores))]!;
    chosenBounds = chosenBounds.map((bound, trip) => Math.max(bound, best.bounds[trip]!));
    return best;
  });
}

/** Costs over the core without directions, turns or options, so that one table bounds every request. */
export function computeLandmarkCosts(graph: RoadGraph): LandmarkCosts {
  const search = new NodeSearch(new Adjacency(graph));
  const coreEdges = graph.edges.filter(
    ({ level, record }) => level === LEVELS.core && record.componentRank === 0,
  );
  // A landmark on a 4WD track would clamp every on-road cost.
  const outerNodes = listOuterNodes(
    graph,
    coreEdges.filter(({ record }) => record.surface === 'sealed'),
  );

  function computeTable(profile: RouteProfile): Uint16Array {
    const table = new Uint16Array(graph.nodeCount * LANDMARK_COUNT).fill(MAX_UNIT_COUNT);
    if (outerNodes.length === 0) return table;
    const arcCosts = graph.createArcCosts(({ level, record, lengthM }) =>
      level === LEVELS.core ? lengthM * getProfileCostPerM(record, profile) : Infinity,
    );
    const candidates = outerNodes.map((node) => {
      const costs = new Uint16Array(graph.nodeCount).fill(MAX_UNIT_COUNT);
      search.run([node], arcCosts, (reached, cost) => {
        costs[reached] = Math.min(MAX_UNIT_COUNT, cost / LANDMARK_COST_UNIT);
        return cost < MAX_UNIT_COUNT * LANDMARK_COST_UNIT;
      });
      return { costs, bounds: sampleBounds(costs, coreEdges) };
    });
    for (const [index, { costs }] of chooseLandmarks(candidates).entries())
      costs.forEach((cost, node) => (table[node * LANDMARK_COUNT + index] = cost));
    return table;
  }
  return { onroad: computeTable('onroad'), offroad: computeTable('offroad') };
}
