import type { LatLon } from '../../api/common';
import type { RouteProfile } from '../../api/routing';
import { createBboxAround } from '../../geo/bbox';
import { type CellId, listCellsInBbox } from '../../offline/cells';
import { createCostEstimate, type Gateway } from './cost-estimate';
import { type GraphFile, LANDMARK_COST_UNIT } from './graph-format';
import type { LegRules, Traversal } from './leg-rules';
import type { RouteJob } from './route-job';
import { type Meeting, NO_CELL, type OpenCell, type Potential, ROOT_COST, SearchTree } from './search-tree';
import type { SnappedStop } from './snap-stops';

/** Local streets are read this far around a stop. The import keeps every one of them nearer to the backbone. */
export const LOCAL_RADIUS_M = 5000;
const DETOUR_RADIUS_M = 3000;
/** Around each stop every road is searched, until the search has covered this many fast arcs of the core. */
const LOCAL_CORE_ARC_COUNT = 450;
/** 15 km/h. Slower arcs are not counted, so the local search extends beyond a region of penalised roads. */
const FAST_COST_PER_M = 0.24;
/**
 * Landmark bounds omit turn costs, which are about 3% of a route over minor roads. Making up for that halves an
 * off-road search; on real pairs it has raised the cost by at most 0.7%. An on-road search gains nothing.
 */
const ESTIMATE_WEIGHTS: Record<RouteProfile, number> = { onroad: 1, offroad: 1.03 };
const STEPS_PER_CLOCK_CHECK = 64;
const STEPS_PER_BATCH = 128;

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

function getMinPriority({ queue }: SearchTree): number {
  return queue.peekValue() ?? Infinity;
}

/**
 * Searches all roads around each stop, then joins the two trees over the core. It ends when either tree is
 * exhausted, so a stop in a region that is cut off fails without a nationwide search.
 */
class PathSearch {
  private readonly openCells = new Map<CellId, OpenCell | null>();
  private readonly costsByFile = new Map<GraphFile, Float64Array>();
  /** The cells whose local streets are searched, each with the obstacles near it. */
  private readonly detailedCells = new Map<CellId, LatLon[]>();
  /** Of the open cells; null for a cell without landmark costs. */
  private readonly landmarkVersions = new Set<number | null>();
  private readonly meeting: Meeting = { cost: Infinity, forwardLabel: -1, backwardLabel: -1 };
  private readonly forward: SearchTree;
  private readonly backward: SearchTree;

  constructor(
    private readonly job: RouteJob,
    private readonly query: PathQuery,
  ) {
    const isEnforced = query.obstacles !== undefined;
    this.forward = new SearchTree(query.rules, isEnforced, this.meeting, 'forward');
    this.backward = new SearchTree(query.rules, isEnforced, this.meeting, 'backward');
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
    const { forward, backward, meeting } = this;
    await this.addRoots(backward, this.query.to);
    await this.searchLocally(backward, 0);
    await this.addRoots(forward, this.query.from);
    const direct = this.findDirectTraversal();
    meeting.cost = direct?.cost ?? Infinity;
    await this.searchLocally(forward, getMinPriority(backward));
    if (getMinPriority(forward) + getMinPriority(backward) < meeting.cost) await this.searchCore();

    const cost = meeting.cost - 2 * ROOT_COST;
    if (meeting.forwardLabel < 0) return direct && { traversals: [direct.traversal], cost };
    const approach = backward
      .tracePath(meeting.backwardLabel)
      .map(({ cell, edge, fromM, toM }) => ({ cell, edge, fromM: toM, toM: fromM }));
    return { traversals: forward.tracePath(meeting.forwardLabel).reverse().concat(approach), cost };
  }

  private async addRoots(tree: SearchTree, { cellId, points }: SnappedStop): Promise<void> {
    await this.addCell(tree, cellId);
    const cell = tree.cells.get(cellId);
    if (cell) for (const { edge, alongM } of points) tree.addRoot(cell, edge, alongM);
  }

  /** The drive between two stops on one edge, which passes no node. */
  private findDirectTraversal(): { traversal: Traversal; cost: number } | null {
    const { from, to } = this.query;
    const cell = from.cellId === to.cellId && this.forward.cells.get(from.cellId);
    for (const { edge, alongM: fromM } of from.points) {
      const toM = to.points.find((point) => point.edge === edge)?.alongM;
      if (!cell || toM === undefined) continue;
      const cost = 2 * ROOT_COST + this.forward.getTraversalCost(cell, edge, fromM, toM);
      if (cost < Infinity) return { traversal: { cell: cell.graph, edge, fromM, toM }, cost };
    }
    return null;
  }

  /** Dijkstra over all roads. `minRemainingCost` is a lower bound for completing any path not yet found. */
  private searchLocally(tree: SearchTree, minRemainingCost: number): Promise<void> {
    const { queue } = tree;
    const { meeting } = this;
    let coreArcCount = 0;
    return this.expandTree(tree, (label) => {
      const { graph, firstLabel, costsPerM } = tree.getCell(label);
      const edge = (label - firstLabel) >> 1;
      if (edge < graph.header.coreEdgeCount && costsPerM[graph.columns.edgeRecords[edge]!]! < FAST_COST_PER_M)
        coreArcCount++;
      return coreArcCount <= LOCAL_CORE_ARC_COUNT && queue.values[0]! + minRemainingCost < meeting.cost;
    });
  }

  /**
   * Bidirectional A*. The two potentials sum to zero, so the sum of the queues' lowest priorities bounds every path
   * not yet found. That requires consistent estimates: once cells of different map versions are open, each tree
   * continues with its own estimate, and either queue alone gives the bound.
   */
  private async searchCore(): Promise<void> {
    const { forward, backward, meeting, query } = this;
    const estimateToEnd = createCostEstimate(await this.listGateways(backward), query.to.position);
    const estimateFromStart = createCostEstimate(await this.listGateways(forward), query.from.position);
    const scale = ESTIMATE_WEIGHTS[query.rules.profile] / 2;
    const getPotential: Potential = (cell, junction) =>
      (cell.potentials[junction] ||=
        (estimateToEnd(cell, junction) - estimateFromStart(cell, junction)) * scale);
    forward.confineToCore(getPotential);
    backward.confineToCore((cell, junction) => -getPotential(cell, junction));
    while (this.landmarkVersions.size === 1) {
      // Rounding of landmark costs can raise the sum by one unit.
      if (getMinPriority(forward) + getMinPriority(backward) - LANDMARK_COST_UNIT >= meeting.cost) return;
      await this.expandSmallerTree();
    }
    forward.confineToCore(estimateToEnd);
    backward.confineToCore(estimateFromStart);
    while (Math.max(getMinPriority(forward), getMinPriority(backward)) < meeting.cost)
      await this.expandSmallerTree();
  }

  /** Equal growth limits a search that fails to twice the work of exhausting the smaller region. */
  private expandSmallerTree(): Promise<void> {
    const { forward, backward } = this;
    const tree = forward.expansionCount <= backward.expansionCount ? forward : backward;
    const maxCount = tree.expansionCount + STEPS_PER_BATCH;
    return this.expandTree(tree, () => tree.expansionCount < maxCount);
  }

  /** Extends `tree` along the core to the junctions that surround it, which stay queued. */
  private async listGateways(tree: SearchTree): Promise<Gateway[]> {
    const gateways = new Map<number, Gateway>();
    tree.confineToCore(() => 0);
    await this.expandTree(tree, () => false);
    while (tree.queue.length > 0) {
      const label = tree.popLabel();
      const cell = tree.getCell(label);
      const junction = tree.getJunction(label);
      // A cell that is of another version than the backbone has no landmarks, so the tree grows through it.
      if (junction >= 0 && junction < cell.graph.header.junctionCount && cell.landmarks?.costs !== null) {
        gateways.set(label, { cell, junction, cost: cell.costs[label - cell.firstLabel]! });
      } else {
        tree.chain.push(label);
        await this.expandTree(tree, () => false);
      }
    }
    for (const [label, { cost }] of gateways) tree.queue.push(label, cost);
    return [...gateways.values()];
  }

  /** Expands every chained label, and each queued one until `shouldExpand` returns false for the cheapest. */
  private async expandTree(tree: SearchTree, shouldExpand: (label: number) => boolean): Promise<void> {
    const { chain, queue } = tree;
    const { slice } = this.job;
    while (chain.length > 0 || (queue.length > 0 && shouldExpand(queue.ids[0]!))) {
      const label = chain.pop() ?? tree.popLabel();
      const missingCellId = tree.expandLabel(label);
      if (missingCellId !== NO_CELL) {
        await this.addCell(tree, missingCellId);
        chain.push(label);
      }
      if (tree.expansionCount % STEPS_PER_CLOCK_CHECK === 0 && slice.isExpired())
        await slice.yieldToEventLoop();
    }
  }

  private async addCell(tree: SearchTree, cellId: CellId): Promise<void> {
    if (!this.openCells.has(cellId)) this.openCells.set(cellId, await this.openCell(cellId));
    tree.addCell(
      cellId,
      this.openCells.get(cellId) ?? null,
      tree === this.forward ? this.backward : this.forward,
    );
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
    this.landmarkVersions.add(isSameVersion ? backbone.file.landmarkVersion : null);
    return {
      graph,
      arcCount: obstacles ? columns.arcRings.length : header.backboneEdgeCount * 2,
      costsPerM,
      potentials: new Float64Array(header.junctionCount),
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
