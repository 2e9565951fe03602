import type { LatLon } from '../../api/common';
import { createBboxAround } from '../../geo/bbox';
import { type CellId, listCellsInBbox } from '../../offline/cells';
import { createCostEstimate, type Gateway } from './cost-estimate';
import type { GraphFile } from './graph-format';
import type { LegRules, Traversal } from './leg-rules';
import type { RouteJob } from './route-job';
import { NO_CELL, type OpenCell, ROOT_COST, SearchTree } from './search-tree';
import type { SnappedStop } from './snap-stops';

/** Local streets are read this far around a stop. The import keeps every one of them nearer to the backbone. */
export const LOCAL_RADIUS_M = 5000;
const DETOUR_RADIUS_M = 3000;
/** Around each stop every road is searched, until the search has covered this many fast arcs of the core. */
const LOCAL_CORE_ARC_COUNT = 450;
/** 15 km/h. Slower arcs are not counted, so the local search extends beyond a region of penalised roads. */
const FAST_COST_PER_M = 0.24;
const STEPS_PER_CLOCK_CHECK = 64;

export interface PathQuery {
  from: SnappedStop;
  to: SnappedStop;
  rules: LegRules;
  /** With these, closures, avoided stretches and signed limits apply, and local streets are open around each point. */
  obstacles?: readonly LatLon[];
}

interface Path {
  traversals: Traversal[];
  cost: number;
}

/**
 * Searches all roads around the destination, then all roads around the origin, and joins the two by A* over the core.
 * The destination is searched first, so an unreachable one fails without a nationwide search.
 */
class PathSearch {
  private readonly openCells = new Map<CellId, OpenCell | null>();
  private readonly costsByFile = new Map<GraphFile, Float64Array>();
  /** The cells whose local streets are searched, each with the obstacles near it. */
  private readonly detailedCells = new Map<CellId, LatLon[]>();

  constructor(
    private readonly job: RouteJob,
    private readonly query: PathQuery,
  ) {
    for (const { position } of [query.from, query.to]) {
      for (const cellId of listCellsInBbox(createBboxAround(position, LOCAL_RADIUS_M)))
        this.detailedCells.set(cellId, []);
    }
    for (const obstacle of query.obstacles ?? []) {
      for (const cellId of listCellsInBbox(createBboxAround(obstacle, DETOUR_RADIUS_M)))
        this.detailedCells.set(cellId, [...(this.detailedCells.get(cellId) ?? []), obstacle]);
    }
  }

  async findPath(): Promise<Path | null> {
    const { from, to } = this.query;
    const backward = await this.createTree(to, null);
    await this.searchLocally(backward, 0);
    const backwardRadius = backward.queue.peekValue() ?? Infinity;
    const gateways = await this.listGateways(backward);

    const forward = await this.createTree(from, backward);
    const direct = this.findDirectTraversal(forward);
    const { meeting, queue } = forward;
    meeting.cost = direct?.cost ?? Infinity;
    await this.searchLocally(forward, backwardRadius);
    if (gateways.length > 0 && (queue.peekValue() ?? Infinity) + backwardRadius < meeting.cost) {
      forward.confineToCore(createCostEstimate(gateways, to.position));
      await this.growTree(forward, () => queue.values[0]! < meeting.cost);
    }

    const cost = meeting.cost - 2 * ROOT_COST;
    if (meeting.label < 0) return direct && { traversals: [direct.traversal], cost };
    const approach = backward
      .tracePath(meeting.oppositeLabel)
      .map(({ cell, edge, fromM, toM }) => ({ cell, edge, fromM: toM, toM: fromM }));
    return { traversals: forward.tracePath(meeting.label).reverse().concat(approach), cost };
  }

  private async createTree(
    { cellId, points }: SnappedStop,
    opposite: SearchTree | null,
  ): Promise<SearchTree> {
    const tree = new SearchTree(this.query.rules, this.query.obstacles !== undefined, opposite);
    await this.addCell(tree, cellId);
    const cell = tree.cells.get(cellId);
    if (cell) for (const { edge, alongM } of points) tree.addRoot(cell, edge, alongM);
    return tree;
  }

  /** The drive between two stops on one edge, which passes no node. */
  private findDirectTraversal(forward: SearchTree): { traversal: Traversal; cost: number } | null {
    const { from, to } = this.query;
    const cell = from.cellId === to.cellId && forward.cells.get(from.cellId);
    for (const { edge, alongM: fromM } of from.points) {
      const toM = to.points.find((point) => point.edge === edge)?.alongM;
      if (!cell || toM === undefined) continue;
      const cost = 2 * ROOT_COST + forward.getTraversalCost(cell, edge, fromM, toM);
      if (cost < Infinity) return { traversal: { cell: cell.graph, edge, fromM, toM }, cost };
    }
    return null;
  }

  /** Dijkstra over all roads. `minRemainingCost` is a lower bound for completing any path not yet found. */
  private searchLocally(tree: SearchTree, minRemainingCost: number): Promise<void> {
    const { queue, meeting } = tree;
    let coreArcCount = 0;
    return this.growTree(tree, (label) => {
      const { graph, firstLabel, costsPerM } = tree.getCell(label);
      const edge = (label - firstLabel) >> 1;
      if (edge < graph.header.coreEdgeCount && costsPerM[graph.columns.edgeRecords[edge]!]! < FAST_COST_PER_M)
        coreArcCount++;
      return coreArcCount <= LOCAL_CORE_ARC_COUNT && queue.values[0]! + minRemainingCost < meeting.cost;
    });
  }

  /** Extends the destination's tree along the core to the junctions that surround it. */
  private async listGateways(tree: SearchTree): Promise<Gateway[]> {
    const gateways: Gateway[] = [];
    tree.confineToCore(() => 0);
    await this.growTree(tree, () => false);
    while (tree.queue.length > 0) {
      const label = tree.popLabel();
      const cell = tree.getCell(label);
      const junction = tree.getJunction(label);
      // A cell that is of another version than the backbone has no landmarks, so the tree grows through it.
      if (junction >= 0 && junction < cell.graph.header.junctionCount && cell.landmarks?.costs !== null) {
        gateways.push({ cell, junction, cost: cell.costs[label - cell.firstLabel]! });
      } else {
        tree.chain.push(label);
        await this.growTree(tree, () => false);
      }
    }
    return gateways;
  }

  /** Expands every chained label, and each queued one until `shouldExpand` returns false for the cheapest. */
  private async growTree(tree: SearchTree, shouldExpand: (label: number) => boolean): Promise<void> {
    const { chain, queue } = tree;
    const { slice } = this.job;
    for (
      let stepCount = 0;
      chain.length > 0 || (queue.length > 0 && shouldExpand(queue.ids[0]!));
      stepCount++
    ) {
      const label = chain.pop() ?? tree.popLabel();
      const missingCellId = tree.expandLabel(label);
      if (missingCellId !== NO_CELL) {
        await this.addCell(tree, missingCellId);
        chain.push(label);
      }
      if (stepCount % STEPS_PER_CLOCK_CHECK === 0 && slice.isExpired()) await slice.yieldToEventLoop();
    }
  }

  private async addCell(tree: SearchTree, cellId: CellId): Promise<void> {
    if (!this.openCells.has(cellId)) this.openCells.set(cellId, await this.openCell(cellId));
    tree.addCell(cellId, this.openCells.get(cellId) ?? null);
  }

  private async openCell(cellId: CellId): Promise<OpenCell | null> {
    const { store, slice } = this.job;
    const obstacles = this.detailedCells.get(cellId);
    const backbone = await store.readBackboneCell(cellId);
    const graph = (obstacles || !backbone ? await store.readDetailedCell(cellId) : null) ?? backbone;
    if (!graph) return null;
    const { file, header, columns } = graph;
    const costsPerM = this.costsByFile.get(file) ?? new Float64Array(file.recordCount);
    this.costsByFile.set(file, costsPerM);
    const detourBlocks = obstacles?.flatMap((point) => graph.listBlocksNear(point, DETOUR_RADIUS_M));
    const isSameVersion = backbone?.header.backboneChecksum === header.backboneChecksum;
    return {
      graph,
      arcCount: obstacles ? columns.arcRings.length : header.backboneEdgeCount * 2,
      costsPerM,
      detourBlocks: detourBlocks?.length ? new Set(detourBlocks.map(({ block }) => block)) : null,
      landmarks: backbone && {
        version: backbone.file.landmarkVersion,
        costs: isSameVersion ? await backbone.readLandmarkCosts(this.query.rules.profile, slice) : null,
      },
    };
  }
}

export function findPath(job: RouteJob, query: PathQuery): Promise<Path | null> {
  return new PathSearch(job, query).findPath();
}
