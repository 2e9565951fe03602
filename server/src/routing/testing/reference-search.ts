import { toCellId } from '@saltbush/core/offline/cells';
import { DESTINATION_ENTRY_COST, getTurnCost, U_TURN_COST } from '@saltbush/core/routing/engine/costs';
import { findPath } from '@saltbush/core/routing/engine/find-path';
import { GraphStore } from '@saltbush/core/routing/engine/graph-store';
import { snapStops } from '@saltbush/core/routing/engine/snap-stops';
import FlatQueue from 'flatqueue';
import { listGraphFiles, readGraphFile } from '../graph-files';
import { createMapRouter } from './map-router';

/**
 * Dijkstra over every road of `map`, without the backbone, landmarks or any other pruning. The returned function
 * searches from a snapped stop, and returns a function that gives the cost to another.
 */
async function createReferenceSearch(map) {
  const store = new GraphStore((id) => readGraphFile(map, id), Infinity);
  const cells = new Map();
  const cellsByLabel = [];
  for (const { id } of await listGraphFiles(map)) {
    const [zoom, x, y] = id.split('/').map(Number);
    if (zoom !== 9) continue;
    const cell = { graph: await store.readDetailedCell(toCellId(x, y)), firstLabel: cellsByLabel.length };
    cells.set(toCellId(x, y), cell);
    cell.graph.columns.arcRings.forEach(() => cellsByLabel.push(cell));
  }

  return (from, rules) => {
    /** By arc: the cost of reaching its first node, before and after turning onto it. */
    const [nodeCosts, entryCosts] = [0, 1].map(() => new Float64Array(cellsByLabel.length).fill(Infinity));
    const queue = new FlatQueue();

    function getDriveCost(graph, edge, fromM, toM) {
      if (fromM === toM) return 0;
      if (graph.columns.edgeFlags[edge] & (fromM < toM ? 1 : 2)) return Infinity;
      return Math.abs(toM - fromM) * rules.getCostPerM(graph.getRecord(edge), false);
    }

    function enterArc({ firstLabel }, arc, cost, turnCost) {
      const label = firstLabel + arc;
      nodeCosts[label] = Math.min(nodeCosts[label], cost);
      if (cost + turnCost < entryCosts[label]) queue.push(label, (entryCosts[label] = cost + turnCost));
    }

    function leaveArc(cell, arc, cost) {
      const { graph } = cell;
      const { arcRings, arcNodes } = graph.columns;
      const portal = arcNodes[arc ^ 1] - graph.header.junctionCount - 1;
      if (portal >= 0) {
        const neighbour = cells.get(graph.getNeighborId(portal));
        return enterArc(neighbour, neighbour.graph.findEntryArc(graph, portal), cost, 0);
      }
      if (arcRings[arc ^ 1] === 0) return enterArc(cell, arc ^ 1, cost, U_TURN_COST);
      for (let next = (arc ^ 1) + arcRings[arc ^ 1]; next !== (arc ^ 1); next += arcRings[next])
        enterArc(cell, next, cost, cost === 0 ? 0 : getTurnCost(graph, arc ^ 1, next));
    }

    const origin = cells.get(from.cellId);
    for (const { edge, alongM } of from.points) {
      leaveArc(
        origin,
        edge * 2,
        getDriveCost(origin.graph, edge, alongM, origin.graph.columns.edgeLengthsM[edge]),
      );
      leaveArc(origin, edge * 2 + 1, getDriveCost(origin.graph, edge, alongM, 0));
    }
    while (queue.length > 0) {
      const label = queue.pop();
      const cell = cellsByLabel[label];
      const arc = label - cell.firstLabel;
      const lengthM = cell.graph.columns.edgeLengthsM[arc >> 1];
      const fromM = arc & 1 ? lengthM : 0;
      leaveArc(cell, arc, entryCosts[label] + getDriveCost(cell.graph, arc >> 1, fromM, lengthM - fromM));
    }

    return (to) => {
      const { graph, firstLabel } = cells.get(to.cellId);
      const costs = to.points.flatMap(({ edge, alongM }) => [
        ...[0, graph.columns.edgeLengthsM[edge]].map(
          (fromM, isBackward) =>
            (fromM === alongM ? nodeCosts : entryCosts)[firstLabel + edge * 2 + isBackward] +
            getDriveCost(graph, edge, fromM, alongM),
        ),
        ...from.points
          .filter((point) => from.cellId === to.cellId && point.edge === edge)
          .map((point) => getDriveCost(graph, edge, point.alongM, alongM)),
      ]);
      return Math.min(...costs);
    };
  };
}

/** For each pair of `origins` and `destinations`, the engine's cost divided by that of the reference search. */
export async function listCostRatios(map, origins, destinations, options) {
  const [router, searchFrom] = [createMapRouter(map), await createReferenceSearch(map)];
  const ratios = [];
  for (const origin of origins) {
    const searches = new Map();
    for (const destination of destinations) {
      const job = await router.startJob({ stops: [origin, destination], ...options }, { nowMs: 0 });
      const [[from, to], [rules]] = [await snapStops(job), job.legRules];
      const key = JSON.stringify(from.position);
      if (!searches.has(key)) searches.set(key, searchFrom(from, rules));
      const expectedCost = searches.get(key)(to);
      const cost = (await findPath(job, { from, to, rules }))?.cost ?? Infinity;
      // DESTINATION_ENTRY_COST would dominate any other difference.
      ratios.push(
        cost === expectedCost ? 1 : 1 + (cost - expectedCost) / (expectedCost % DESTINATION_ENTRY_COST),
      );
    }
  }
  return ratios;
}
