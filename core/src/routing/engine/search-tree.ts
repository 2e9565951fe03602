import FlatQueue from 'flatqueue';
import type { CellId } from '../../offline/cells';
import { getTurnCost, U_TURN_COST } from './costs';
import type { GraphCell } from './graph-cell';
import { BLOCK_EDGE_COUNT } from './graph-format';
import type { LegRules, Traversal } from './leg-rules';

/** Each cell's labels start at a multiple of 2 ** PAGE_BITS, so the high bits of a label identify its cell. */
const PAGE_BITS = 8;
/** The cost of a label at the stop itself, which leaves 0 to mean unreached. */
export const ROOT_COST = 1;
export const NO_CELL = -1;

/** The state of one search within a cell. */
export interface OpenCell {
  graph: GraphCell;
  /** Arcs from this index on are ignored: the local streets of a cell that is far from both stops. */
  arcCount: number;
  /** By record index; 0 until first evaluated. */
  costsPerM: Float64Array;
  /** By junction: the forward tree's balanced potential; 0 until first evaluated. */
  potentials: Float64Array;
  /** Blocks near an obstacle, in which a through route may leave the core. */
  detourBlocks: Set<number> | null;
  /** `costs` is null when the cell's own file and the backbone come from different map versions. */
  landmarks: { version: number; costs: Uint16Array | null } | null;
}

/** The label of `arc` is `firstLabel + arc`. Its cost includes the whole arc. */
export interface LabelledCell extends OpenCell {
  firstLabel: number;
  costs: Float64Array;
  /** A label, or the bitwise complement of an index into `roots`. */
  parents: Int32Array;
  /** The same cell in the tree that grows from the other stop. */
  opposite: LabelledCell | null;
}

/** The cheapest known path, as two labels whose arcs end at the same node. */
export interface Meeting {
  cost: number;
  forwardLabel: number;
  backwardLabel: number;
}

/** Added to the cost of a label that ends at `junction`, to give its priority. */
export type Potential = (cell: OpenCell, junction: number) => number;

/**
 * An edge-based shortest-path tree. The backward tree grows from the destination, against the direction of travel.
 * Both trees of a search update one `meeting`.
 */
export class SearchTree {
  readonly queue = new FlatQueue<number>();
  /** Labels between two junctions of the core, which have one successor and need no priority. */
  readonly chain: number[] = [];
  readonly roots: Traversal[] = [];
  readonly cells = new Map<CellId, LabelledCell | null>();
  expansionCount = 0;
  /** Null while the tree grows over all roads. Once set, it keeps to the core and orders junctions by it. */
  private getPotential: Potential | null = null;
  /** Of the label last taken from `queue`. Local streets have no potential, so a detour adds its cost to this. */
  private currentPriority = 0;
  private readonly pages: LabelledCell[] = [];
  /** 1 when the vehicle drives `arc ^ 1` for each `arc` of the tree. */
  private readonly reversal: number;

  constructor(
    private readonly rules: LegRules,
    private readonly isEnforced: boolean,
    private readonly meeting: Meeting,
    direction: 'forward' | 'backward',
  ) {
    this.reversal = direction === 'forward' ? 0 : 1;
  }

  addCell(cellId: CellId, openCell: OpenCell | null, oppositeTree: SearchTree): void {
    if (!openCell) return void this.cells.set(cellId, null);
    const { graph, costsPerM, potentials, detourBlocks, landmarks } = openCell;
    const arcCount = this.getPotential && !detourBlocks ? graph.header.coreEdgeCount * 2 : openCell.arcCount;
    const cell = {
      graph,
      arcCount,
      costsPerM,
      potentials,
      detourBlocks,
      landmarks,
      firstLabel: this.pages.length << PAGE_BITS,
      costs: new Float64Array(arcCount),
      parents: new Int32Array(arcCount),
      opposite: oppositeTree.cells.get(cellId) ?? null,
    };
    if (cell.opposite) cell.opposite.opposite = cell;
    this.cells.set(cellId, cell);
    for (let arc = 0; arc < arcCount; arc += 1 << PAGE_BITS) this.pages.push(cell);
  }

  getCell(label: number): LabelledCell {
    return this.pages[label >> PAGE_BITS]!;
  }

  /** The index of the junction at the end of the label's arc. */
  getJunction(label: number): number {
    const { graph, firstLabel } = this.getCell(label);
    return graph.columns.arcNodes[(label - firstLabel) ^ 1]! - 1;
  }

  /** The cost of the tree's growing along `edge` between two distances from its start; Infinity if it cannot. */
  getTraversalCost(cell: OpenCell, edge: number, fromM: number, toM: number): number {
    if (fromM === toM) return 0;
    const { graph, costsPerM } = cell;
    const { columns } = graph;
    if (columns.edgeFlags[edge]! & (1 << (fromM < toM ? this.reversal : this.reversal ^ 1))) return Infinity;
    const record = columns.edgeRecords[edge]!;
    const costPerM =
      costsPerM[record] ||
      (costsPerM[record] = this.rules.getCostPerM(graph.getRecord(edge), this.isEnforced));
    const cost = costPerM * (fromM < toM ? toM - fromM : fromM - toM);
    if (!this.isEnforced || this.rules.isUnrestricted(graph, edge)) return cost;
    const driven = this.reversal
      ? { cell: graph, edge, fromM: toM, toM: fromM }
      : { cell: graph, edge, fromM, toM };
    return cost + this.rules.getRestrictionCost(driven);
  }

  /** Grows the tree from the point `alongM` of `edge` to each end of the edge. */
  addRoot(cell: LabelledCell, edge: number, alongM: number): void {
    [cell.graph.columns.edgeLengthsM[edge]!, 0].forEach((toM, isBackward) => {
      const arc = edge * 2 + isBackward;
      const cost = ROOT_COST + this.getTraversalCost(cell, edge, alongM, toM);
      if (cost === Infinity) return;
      cell.costs[arc] = cost;
      cell.parents[arc] = ~this.roots.length;
      this.roots.push({ cell: cell.graph, edge, fromM: alongM, toM });
      this.chain.push(cell.firstLabel + arc);
    });
  }

  /** Discards the queued labels that are outside the core, and orders the rest by `getPotential`. */
  confineToCore(getPotential: Potential): void {
    this.getPotential = getPotential;
    const labels = this.queue.ids.slice(0, this.queue.length);
    this.queue.clear();
    for (const label of labels) {
      const cell = this.getCell(label);
      const arc = label - cell.firstLabel;
      if (this.isThroughArc(cell, arc)) this.enqueueArc(cell, arc, cell.costs[arc]!, 0);
    }
  }

  popLabel(): number {
    this.currentPriority = this.queue.peekValue()!;
    return this.queue.pop()!;
  }

  /** Relaxes the successors of `label`. Returns NO_CELL, or the cell that must be added before it can. */
  expandLabel(label: number): CellId {
    this.expansionCount++;
    const cell = this.pages[label >> PAGE_BITS]!;
    const { graph } = cell;
    const { arcRings, arcNodes } = graph.columns;
    const arc = label - cell.firstLabel;
    const cost = cell.costs[arc]!;
    const backArc = arc ^ 1;
    let next = backArc + arcRings[backArc]!;
    if (next === backArc) {
      const portal = arcNodes[backArc]! - graph.header.junctionCount - 1;
      if (portal >= 0) return this.crossPortal(graph, portal, label, cost);
      if (this.getPotential === null) this.relaxArc(cell, backArc, label, cost, U_TURN_COST);
    }
    const arcLimit = this.getPotential === null ? cell.arcCount : graph.header.coreEdgeCount * 2;
    for (; next !== backArc; next += arcRings[next]!) {
      if (next >= arcLimit && (cell.detourBlocks === null || !this.isThroughArc(cell, next))) continue;
      const turnCost = this.reversal ? getTurnCost(graph, next, backArc) : getTurnCost(graph, backArc, next);
      this.relaxArc(cell, next, label, cost, turnCost);
    }
    return NO_CELL;
  }

  /** The path from the end of the label's arc back to the stop. Each traversal points away from the stop. */
  tracePath(lastLabel: number): Traversal[] {
    const path: Traversal[] = [];
    for (let label = lastLabel; label >= 0;) {
      const { graph, firstLabel, parents } = this.getCell(label);
      const arc = label - firstLabel;
      const lengthM = graph.columns.edgeLengthsM[arc >> 1]!;
      const fromM = arc & 1 ? lengthM : 0;
      label = parents[arc]!;
      path.push(
        label < 0 ? this.roots[~label]! : { cell: graph, edge: arc >> 1, fromM, toM: lengthM - fromM },
      );
    }
    return path;
  }

  private isThroughArc({ graph, detourBlocks }: OpenCell, arc: number): boolean {
    const edge = arc >> 1;
    return (
      edge < graph.header.coreEdgeCount || detourBlocks?.has(Math.floor(edge / BLOCK_EDGE_COUNT)) === true
    );
  }

  private crossPortal(graph: GraphCell, portal: number, label: number, cost: number): CellId {
    const neighborId = graph.getNeighborId(portal);
    const neighbor = this.cells.get(neighborId);
    if (neighbor === undefined) return neighborId;
    const arc = neighbor?.graph.findEntryArc(graph, portal) ?? -1;
    if (neighbor && arc >= 0 && arc < neighbor.arcCount) this.relaxArc(neighbor, arc, label, cost, 0);
    return NO_CELL;
  }

  private relaxArc(
    cell: LabelledCell,
    arc: number,
    parent: number,
    parentCost: number,
    turnCost: number,
  ): void {
    // A stop that lies exactly on a node is entered and left without a turn.
    const entryCost = parentCost === ROOT_COST ? parentCost : parentCost + turnCost;
    const { opposite, costs } = cell;
    if (opposite !== null && opposite.costs[arc ^ 1])
      this.updateMeeting(opposite, arc ^ 1, parent, parentCost, entryCost);
    const previousCost = costs[arc] || Infinity;
    if (entryCost >= previousCost) return;
    const lengthM = cell.graph.columns.edgeLengthsM[arc >> 1]!;
    const fromM = arc & 1 ? lengthM : 0;
    const cost = entryCost + this.getTraversalCost(cell, arc >> 1, fromM, lengthM - fromM);
    if (cost >= previousCost) return;
    costs[arc] = cost;
    cell.parents[arc] = parent;
    this.enqueueArc(cell, arc, cost, cost - parentCost);
  }

  private updateMeeting(
    opposite: LabelledCell,
    oppositeArc: number,
    label: number,
    labelCost: number,
    entryCost: number,
  ): void {
    const { meeting, reversal } = this;
    const remainingCost = opposite.costs[oppositeArc]!;
    const cost = (remainingCost === ROOT_COST ? labelCost : entryCost) + remainingCost;
    if (cost >= meeting.cost) return;
    const oppositeLabel = opposite.firstLabel + oppositeArc;
    meeting.cost = cost;
    meeting.forwardLabel = reversal ? oppositeLabel : label;
    meeting.backwardLabel = reversal ? label : oppositeLabel;
  }

  private enqueueArc(cell: LabelledCell, arc: number, cost: number, stepCost: number): void {
    const label = cell.firstLabel + arc;
    if (this.getPotential === null) return this.queue.push(label, cost);
    const { header, columns } = cell.graph;
    const node = columns.arcNodes[arc ^ 1]!;
    if (node > 0 && node <= header.junctionCount)
      this.queue.push(label, cost + this.getPotential(cell, node - 1));
    else if (arc >> 1 < header.coreEdgeCount || cell.detourBlocks === null) this.chain.push(label);
    else this.queue.push(label, this.currentPriority + stepCost);
  }
}
