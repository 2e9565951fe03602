import type { Position } from '@saltbush/core/api/common';
import { type RoadRecord, UNITS_PER_DEGREE } from '@saltbush/core/routing/engine/graph-format';
import FlatQueue from 'flatqueue';
import type { SortedIds } from '../../osm/node-index';

export const LEVELS = { core: 0, backbone: 1, local: 2 } as const;

export interface Way {
  wayId: number;
  /** The way id in the id of its track. */
  track: number;
  name: string | null;
  highway: string;
  isRoundabout: boolean;
}

export interface Edge {
  from: number;
  to: number;
  way: Way;
  record: RoadRecord;
  /** A whole number, at least 1. */
  lengthM: number;
  /** The range of `RoadGraph.coordinates` that holds its vertices. */
  shapeStart: number;
  shapeEnd: number;
  level: number;
  flags: number;
}

/** The whole road network during an import. Arcs are numbered as in a graph file. */
export class RoadGraph {
  readonly edges: Edge[] = [];
  nodeCount: number;
  /** Pairs of grid x and y. */
  coordinates = new Int32Array(1024);
  /** By approach arc, as in `getTurnCost`: the prohibited exit arcs. */
  turnBans = new Map<number, number[]>();
  private coordinateCount = 0;

  /** The node of an OSM node that roads share is its index in `sharedNodeIds`. Other nodes are numbered after those. */
  constructor(private readonly sharedNodeIds: SortedIds) {
    this.nodeCount = sharedNodeIds.ids.length;
  }

  findNode(osmNodeId: number | null): number | null {
    const index = osmNodeId === null ? -1 : this.sharedNodeIds.findIndex(osmNodeId);
    return index < 0 ? null : index;
  }

  addShape(shape: readonly Position[]): Pick<Edge, 'shapeStart' | 'shapeEnd'> {
    const shapeStart = this.coordinateCount;
    if (shapeStart + shape.length * 2 > this.coordinates.length) {
      const coordinates = new Int32Array((shapeStart + shape.length) * 2);
      coordinates.set(this.coordinates.subarray(0, shapeStart));
      this.coordinates = coordinates;
    }
    for (const [lon, lat] of shape) {
      this.coordinates[this.coordinateCount++] = Math.round(lon * UNITS_PER_DEGREE);
      this.coordinates[this.coordinateCount++] = Math.round(lat * UNITS_PER_DEGREE);
    }
    return { shapeStart, shapeEnd: this.coordinateCount };
  }

  readShape({ shapeStart, shapeEnd }: Edge): Position[] {
    const shape: Position[] = [];
    for (let index = shapeStart; index < shapeEnd; index += 2)
      shape.push([
        this.coordinates[index]! / UNITS_PER_DEGREE,
        this.coordinates[index + 1]! / UNITS_PER_DEGREE,
      ]);
    return shape;
  }

  getEdge(arc: number): Edge {
    return this.edges[arc >> 1]!;
  }

  getStartNode(arc: number): number {
    return arc & 1 ? this.getEdge(arc).to : this.getEdge(arc).from;
  }

  /** The index in `coordinates` of the arc's first vertex. */
  getStartIndex(arc: number): number {
    return arc & 1 ? this.getEdge(arc).shapeEnd - 2 : this.getEdge(arc).shapeStart;
  }

  isDrivable(arc: number): boolean {
    return !(this.getEdge(arc).flags & (1 << (arc & 1)));
  }

  createArcCosts(getCost: (edge: Edge, arc: number) => number): Float32Array {
    const costs = new Float32Array(this.edges.length * 2);
    for (let arc = 0; arc < costs.length; arc++) costs[arc] = getCost(this.getEdge(arc), arc);
    return costs;
  }
}

/** The arcs that leave each node, drivable or not, as of its construction. */
export class Adjacency {
  /** The arcs of node `n` are those of `arcs` from `offsets[n]` up to `offsets[n + 1]`. */
  readonly offsets: Int32Array;
  readonly arcs: Int32Array;
  /** By arc. */
  readonly endNodes: Int32Array;

  constructor(graph: RoadGraph) {
    const arcCount = graph.edges.length * 2;
    this.offsets = new Int32Array(graph.nodeCount + 1);
    this.arcs = new Int32Array(arcCount);
    this.endNodes = new Int32Array(arcCount);
    for (let arc = 0; arc < arcCount; arc++)
      this.offsets[(this.endNodes[arc ^ 1] = graph.getStartNode(arc))]!++;
    for (let node = 1; node <= graph.nodeCount; node++) this.offsets[node]! += this.offsets[node - 1]!;
    for (let arc = arcCount - 1; arc >= 0; arc--) this.arcs[--this.offsets[this.endNodes[arc ^ 1]!]!] = arc;
  }

  listArcs(node: number): number[] {
    const arcs = [];
    for (let index = this.offsets[node]!; index < this.offsets[node + 1]!; index++)
      arcs.push(this.arcs[index]!);
    return arcs;
  }
}

/** Node-based Dijkstra, without turn costs. Each run replaces the results of the one before. */
export class NodeSearch {
  readonly costs: Float64Array;
  /** By reached node: the arc that leads to it, or -1 at a source. */
  readonly parentArcs: Int32Array;
  private readonly reachedNodes: number[] = [];
  private readonly queue = new FlatQueue<number>();

  constructor(private readonly adjacency: Adjacency) {
    this.costs = new Float64Array(adjacency.offsets.length - 1).fill(Infinity);
    this.parentArcs = new Int32Array(this.costs.length).fill(-1);
  }

  /** Calls `visitNode` in order of cost, until it returns false. */
  run(
    sources: readonly number[],
    arcCosts: Float32Array,
    visitNode?: (node: number, cost: number) => boolean,
  ): void {
    const { costs, parentArcs, reachedNodes, queue } = this;
    const { offsets, arcs, endNodes } = this.adjacency;
    while (reachedNodes.length > 0) costs[reachedNodes.pop()!] = Infinity;
    queue.clear();
    for (const source of sources) this.reachNode(source, 0, -1);
    while (queue.length > 0) {
      const cost = queue.peekValue()!;
      const node = queue.pop()!;
      if (cost > costs[node]!) continue;
      if (visitNode?.(node, cost) === false) return;
      for (let index = offsets[node]!; index < offsets[node + 1]!; index++) {
        const arc = arcs[index]!;
        if (arc !== (parentArcs[node]! ^ 1)) this.reachNode(endNodes[arc]!, cost + arcCosts[arc]!, arc);
      }
    }
  }

  private reachNode(node: number, cost: number, arc: number): void {
    if (cost >= this.costs[node]!) return;
    if (this.costs[node] === Infinity) this.reachedNodes.push(node);
    this.costs[node] = cost;
    this.parentArcs[node] = arc;
    this.queue.push(node, cost);
  }
}
