import type { RouteProfile } from '@saltbush/core/api/routing';
import { getProfileCostPerM } from '@saltbush/core/routing/engine/costs';
import { LANDMARK_COST_UNIT, LANDMARK_COUNT } from '@saltbush/core/routing/engine/graph-format';
import { Adjacency, LEVELS, NodeSearch, type RoadGraph } from './road-graph';

/** Clamping a cost keeps it a valid lower bound. Nodes of other networks have this value too. */
const MAX_UNIT_COUNT = 2 ** 16 - 1;

/** By profile: LANDMARK_COUNT costs for each node. */
export type LandmarkCosts = Record<RouteProfile, Uint16Array>;

/** The outermost node of the main network's core in each compass direction. One on a 4WD track would clamp every on-road cost. */
function chooseLandmarks({ edges, coordinates }: RoadGraph): number[] {
  const candidates = edges.filter(
    ({ level, record }) => level === LEVELS.core && record.componentRank === 0 && record.surface === 'sealed',
  );
  return Array.from({ length: candidates.length > 0 ? LANDMARK_COUNT : 0 }, (_value, index) => {
    const angle = (2 * Math.PI * index) / LANDMARK_COUNT;
    const [xScale, yScale] = [Math.cos(angle), Math.sin(angle)];
    let outermost = { node: 0, extent: -Infinity };
    for (const { from, shapeStart } of candidates) {
      const extent = coordinates[shapeStart]! * xScale + coordinates[shapeStart + 1]! * yScale;
      if (extent > outermost.extent) outermost = { node: from, extent };
    }
    return outermost.node;
  });
}

/** Costs over the core without directions, turns or options, so that one table bounds every request. */
export function computeLandmarkCosts(graph: RoadGraph): LandmarkCosts {
  const search = new NodeSearch(new Adjacency(graph));
  const landmarks = chooseLandmarks(graph);
  const computeTable = (profile: RouteProfile): Uint16Array => {
    const table = new Uint16Array(graph.nodeCount * LANDMARK_COUNT).fill(MAX_UNIT_COUNT);
    const arcCosts = graph.createArcCosts(({ level, record, lengthM }) =>
      level === LEVELS.core ? lengthM * getProfileCostPerM(record, profile) : Infinity,
    );
    for (const [index, landmark] of landmarks.entries()) {
      search.run([landmark], arcCosts, (node, cost) => {
        table[node * LANDMARK_COUNT + index] = Math.min(MAX_UNIT_COUNT, cost / LANDMARK_COST_UNIT);
        return cost < MAX_UNIT_COUNT * LANDMARK_COST_UNIT;
      });
    }
    return table;
  };
  return { onroad: computeTable('onroad'), offroad: computeTable('offroad') };
}
