import { getProfileCostPerM } from '@saltbush/core/routing/engine/costs';
import { LOCAL_RADIUS_M } from '@saltbush/core/routing/engine/find-path';
import { EDGE_FLAGS } from '@saltbush/core/routing/engine/graph-format';
import { Adjacency, type Edge, LEVELS, NodeSearch, type RoadGraph } from './road-graph';

const MAX_LOCAL_DISTANCE_M = LOCAL_RADIUS_M * 0.8;
/** A street that saves less than this is not worth the turns onto it and off it. */
const STREET_TOLERANCE = 30;
/** On a divided road, a street that saves less than this is only a way to turn around. */
const DIVIDED_ROAD_TOLERANCE = 240;
const DESTINATION_FACTOR = 20;
/** Requests can exclude unsealed roads and hazards, so these make such a road a poor substitute for a street. */
const UNSEALED_FACTOR = 50;
const HAZARD_COST = 10_000;
const MAX_WITNESS_NODE_COUNT = 2000;

/** For every node, its cheapest path over local streets from the backbone, or to it. */
interface LocalForest {
  costs: Float64Array;
  /** Arcs that point away from the backbone. */
  parentArcs: Int32Array;
  roots: Int32Array;
  distancesM: Float32Array;
}

/** A drive over local streets from one backbone node to `target`, by way of `arc`. */
interface Shortcut {
  target: number;
  arc: number;
  /** The shortcut is needed unless the backbone reaches `target` for this. */
  maxWitnessCost: number;
}

function getLowestCost({ record, lengthM }: Edge): number {
  const costPerM = Math.min(getProfileCostPerM(record, 'onroad'), getProfileCostPerM(record, 'offroad'));
  return lengthM * costPerM * (record.access === 'destination' ? DESTINATION_FACTOR : 1);
}

function getWitnessCost(edge: Edge): number {
  const { surface, hazards, isFerry, access } = edge.record;
  const isConditional = isFerry || access === 'destination' || hazards.length > 0;
  // Of the two profiles, off-road rates bitumen worse and on-road rates the rest worse.
  const costPerM =
    surface === 'sealed'
      ? getProfileCostPerM(edge.record, 'offroad')
      : getProfileCostPerM(edge.record, 'onroad') * UNSEALED_FACTOR;
  return edge.lengthM * costPerM + (isConditional ? HAZARD_COST : 0);
}

class BackboneSelector {
  private readonly adjacency: Adjacency;
  private readonly witnessCosts: Float32Array;
  private readonly outward: LocalForest;
  private readonly inward: LocalForest;

  constructor(private readonly graph: RoadGraph) {
    this.adjacency = new Adjacency(graph);
    this.witnessCosts = graph.createArcCosts((edge, arc) =>
      edge.level !== LEVELS.local && graph.isDrivable(arc) ? getWitnessCost(edge) : Infinity,
    );
    const backboneNodes: number[] = [];
    this.countBackboneArcs().forEach((count, node) => count > 0 && backboneNodes.push(node));
    this.outward = this.createForest(backboneNodes, 0);
    this.inward = this.createForest(backboneNodes, 1);
  }

  /** A greedy spanner: promotes each path of streets for which the backbone has no witness of similar cost. */
  promoteShortcuts(): void {
    const search = new NodeSearch(this.adjacency);
    for (const [source, shortcuts] of this.listShortcuts()) {
      let pending = shortcuts.sort((first, second) => first.maxWitnessCost - second.maxWitnessCost);
      const isUnwitnessed = ({ target, maxWitnessCost }: Shortcut): boolean =>
        search.costs[target]! > maxWitnessCost;
      while (pending.length > 0) {
        let nodeCount = 0;
        search.run([source], this.witnessCosts, (_node, cost) => {
          while (pending.length > 0 && !isUnwitnessed(pending[pending.length - 1]!)) pending.pop();
          return cost < (pending.at(-1)?.maxWitnessCost ?? 0) && nodeCount++ < MAX_WITNESS_NODE_COUNT;
        });
        const [needed, ...others] = pending.filter(isUnwitnessed);
        if (needed) this.promotePath(needed.arc);
        pending = others;
      }
    }
  }

  /** The core is the backbone without its dead-end branches. */
  markCore(): void {
    const { graph, adjacency } = this;
    const degrees = this.countBackboneArcs();
    for (const edge of graph.edges) if (edge.level === LEVELS.backbone) edge.level = LEVELS.core;
    for (let leaf = 0; leaf < graph.nodeCount; leaf++) {
      for (let node = leaf; degrees[node] === 1;) {
        const arc = adjacency
          .listArcs(node)
          .find((candidate) => graph.getEdge(candidate).level === LEVELS.core)!;
        graph.getEdge(arc).level = LEVELS.backbone;
        degrees[node] = 0;
        node = adjacency.endNodes[arc]!;
        degrees[node]!--;
      }
    }
  }

  /** Promotes the ways to camps and fuel, and the streets that are too far from the backbone for a local search. */
  promoteAccessRoads(accessWayIds: ReadonlySet<number>): void {
    const { graph, outward, inward } = this;
    graph.edges.forEach(({ from, to, way, level, lengthM }, index) => {
      if (level !== LEVELS.local) return;
      const getDistanceM = ({ distancesM }: LocalForest): number =>
        Math.min(distancesM[from]!, distancesM[to]!) + lengthM;
      const isRemote = Math.max(getDistanceM(outward), getDistanceM(inward)) > MAX_LOCAL_DISTANCE_M;
      // A network of streets alone has no backbone to measure from.
      const isIsolated = outward.costs[from] === Infinity && inward.costs[from] === Infinity;
      if (isRemote || isIsolated || accessWayIds.has(way.wayId))
        this.promotePath(index * 2 + (graph.isDrivable(index * 2) ? 0 : 1));
    });
  }

  private countBackboneArcs(): Int32Array {
    const counts = new Int32Array(this.graph.nodeCount);
    for (const { from, to, level } of this.graph.edges) {
      if (level === LEVELS.local) continue;
      counts[from]!++;
      counts[to]!++;
    }
    return counts;
  }

  private createForest(backboneNodes: readonly number[], reversal: number): LocalForest {
    const { graph } = this;
    const search = new NodeSearch(this.adjacency);
    const { costs, parentArcs } = search;
    const [roots, distancesM] = [new Int32Array(graph.nodeCount), new Float32Array(graph.nodeCount)];
    const arcCosts = graph.createArcCosts((edge, arc) =>
      edge.level === LEVELS.local && graph.isDrivable(arc ^ reversal) ? getLowestCost(edge) : Infinity,
    );
    search.run(backboneNodes, arcCosts, (node) => {
      const arc = parentArcs[node]!;
      roots[node] = arc < 0 ? node : roots[graph.getStartNode(arc)]!;
      if (arc >= 0) distancesM[node] = distancesM[graph.getStartNode(arc)]! + graph.getEdge(arc).lengthM;
      return true;
    });
    return { costs, parentArcs, roots, distancesM };
  }

  /** By source node: the cheapest shortcut to each neighbouring backbone node. */
  private listShortcuts(): Map<number, Shortcut[]> {
    const { graph, outward, inward } = this;
    const isTwoWayNode = new Uint8Array(graph.nodeCount);
    for (const { from, to, level, flags } of graph.edges) {
      if (level !== LEVELS.local && !(flags & (EDGE_FLAGS.noForward | EDGE_FLAGS.noBackward)))
        isTwoWayNode[from] = isTwoWayNode[to] = 1;
    }
    const shortcutsBySource = new Map<number, Shortcut[]>();
    this.adjacency.endNodes.forEach((end, arc, endNodes) => {
      const start = endNodes[arc ^ 1]!;
      const [source, target] = [outward.roots[start]!, inward.roots[end]!];
      if (source === target || graph.getEdge(arc).level !== LEVELS.local || !graph.isDrivable(arc)) return;
      const costTolerance =
        isTwoWayNode[source] && isTwoWayNode[target] ? STREET_TOLERANCE : DIVIDED_ROAD_TOLERANCE;
      const maxWitnessCost =
        outward.costs[start]! + getLowestCost(graph.getEdge(arc)) + inward.costs[end]! + costTolerance;
      if (maxWitnessCost === Infinity) return;
      const shortcuts = shortcutsBySource.get(source) ?? [];
      shortcutsBySource.set(source, shortcuts);
      const existingShortcut = shortcuts.find((shortcut) => shortcut.target === target);
      if (!existingShortcut) shortcuts.push({ target, arc, maxWitnessCost });
      else if (maxWitnessCost < existingShortcut.maxWitnessCost)
        Object.assign(existingShortcut, { arc, maxWitnessCost });
    });
    return shortcutsBySource;
  }

  /** Promotes `arc`, the path to it from the backbone, and the path from it back to the backbone. */
  private promotePath(arc: number): void {
    const { graph } = this;
    this.promoteEdge(arc);
    for (const [{ parentArcs }, end] of [
      [this.outward, arc],
      [this.inward, arc ^ 1],
    ] as const) {
      for (
        let step = parentArcs[graph.getStartNode(end)]!;
        step >= 0;
        step = parentArcs[graph.getStartNode(step)]!
      )
        this.promoteEdge(step);
    }
  }

  private promoteEdge(arc: number): void {
    const edge = this.graph.getEdge(arc);
    if (edge.level !== LEVELS.local) return;
    edge.level = LEVELS.backbone;
    for (const direction of [arc, arc ^ 1])
      if (this.graph.isDrivable(direction)) this.witnessCosts[direction] = getWitnessCost(edge);
  }
}

/** Sets the final level of every edge. `accessWayIds` are the ways that lead to camps and fuel. */
export function selectBackbone(graph: RoadGraph, accessWayIds: ReadonlySet<number>): void {
  const selector = new BackboneSelector(graph);
  selector.promoteShortcuts();
  selector.markCore();
  selector.promoteAccessRoads(accessWayIds);
}
