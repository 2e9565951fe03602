import { crc32 } from 'node:zlib';
import type { Position } from '@saltbush/core/api/common';
import type { CellId } from '@saltbush/core/offline/cells';
import { getTurnKey } from '@saltbush/core/routing/engine/costs';
import {
  BLOCK_EDGE_COUNT,
  BOX_UNITS,
  type CellColumns,
  type CellHeader,
  EDGE_FLAGS,
  encodeGraphFile,
  JUNCTION_UNITS,
  LANDMARK_COUNT,
  type RoadRecord,
  TURN_FLAGS,
  UNITS_PER_DEGREE,
} from '@saltbush/core/routing/engine/graph-format';
import { getBackboneFileId, getCellFileId } from '@saltbush/core/routing/engine/routing-data';
import { simplifyLine } from '@saltbush/core/trips/simplify';
import { PbfWriter } from 'pbf';
import { splitAtCellBorders } from './cell-borders';
import { type CellLayout, createCellLayout } from './cell-layout';
import { computeLandmarkCosts, type LandmarkCosts } from './landmarks';
import { Adjacency, type RoadGraph } from './road-graph';

const BACKBONE_SHAPE_TOLERANCE_M = 20;

type Columns = CellColumns<ArrayLike<number>>;

function encodeShapes(
  edgeCount: number,
  readShape: (edge: number) => Position[],
  { originX, originY }: CellHeader,
): Pick<Columns, 'shapes' | 'blockOffsets' | 'blockBoxes'> {
  const writer = new PbfWriter();
  const [blockOffsets, blockBoxes]: [number[], number[]] = [[], []];
  for (let firstEdge = 0; firstEdge < edgeCount; firstEdge += BLOCK_EDGE_COUNT) {
    blockOffsets.push(writer.pos);
    let [lastX, lastY, minX, minY, maxX, maxY] = [0, 0, Infinity, Infinity, 0, 0];
    for (let edge = firstEdge; edge < Math.min(edgeCount, firstEdge + BLOCK_EDGE_COUNT); edge++) {
      readShape(edge).forEach(([lon, lat], index, shape) => {
        const x = Math.round(lon * UNITS_PER_DEGREE) - originX;
        const y = Math.round(lat * UNITS_PER_DEGREE) - originY;
        const isContinued = index === 0 && x === lastX && y === lastY;
        if (index === 0) writer.writeVarint(shape.length * 2 - (isContinued ? 1 : 0));
        if (!isContinued) {
          writer.writeSVarint(x - lastX);
          writer.writeSVarint(y - lastY);
        }
        minX = Math.min(minX, (lastX = x));
        minY = Math.min(minY, (lastY = y));
        maxX = Math.max(maxX, x);
        maxY = Math.max(maxY, y);
      });
    }
    blockBoxes.push(
      ...[minX, minY].map((units) => Math.floor(units / BOX_UNITS)),
      ...[maxX, maxY].map((units) => Math.ceil(units / BOX_UNITS)),
    );
  }
  return { shapes: writer.finish(), blockOffsets, blockBoxes };
}

function encodeLandmarkCosts(table: Uint16Array, nodes: readonly number[]): Uint8Array {
  const writer = new PbfWriter();
  const previousCosts = new Uint16Array(LANDMARK_COUNT);
  for (const node of nodes) {
    const costs = table.subarray(node * LANDMARK_COUNT, (node + 1) * LANDMARK_COUNT);
    costs.forEach((cost, landmark) => writer.writeSVarint(cost - previousCosts[landmark]!));
    previousCosts.set(costs);
  }
  return writer.finish();
}

/** Encodes one file: the backbone of several cells when it has `landmarks`, and otherwise all of one cell. */
class FileEncoder {
  private readonly stringIndexes = new Map<string, number>();
  private readonly recordIndexes = new Map<RoadRecord, number>();

  constructor(
    private readonly graph: RoadGraph,
    private readonly portalKeys: ReadonlyMap<number, number>,
    private readonly landmarks: (LandmarkCosts & { version: number }) | null,
  ) {}

  encodeFile(layouts: readonly CellLayout[]): Uint8Array {
    for (const layout of layouts) {
      for (const { record } of this.listForwardArcs(layout).map((arc) => this.graph.getEdge(arc))) {
        if (!this.recordIndexes.has(record))
          this.recordIndexes.set(record, this.internString(JSON.stringify(record)));
      }
    }
    const recordCount = this.stringIndexes.size;
    const cells = layouts.map((layout) => ({ header: layout.header, columns: this.encodeCell(layout) }));
    const strings = [...this.stringIndexes.keys()];
    return encodeGraphFile({ landmarkVersion: this.landmarks?.version ?? 0, recordCount, strings, cells });
  }

  private internString(text: string): number {
    if (!this.stringIndexes.has(text)) this.stringIndexes.set(text, this.stringIndexes.size);
    return this.stringIndexes.get(text)!;
  }

  /** By edge of the file: the graph arc that drives it forward. */
  private listForwardArcs({ header, graphArcs }: CellLayout): number[] {
    const arcCount = this.landmarks ? header.backboneEdgeCount * 2 : graphArcs.length;
    return graphArcs.filter((_graphArc, arc) => arc % 2 === 0 && arc < arcCount);
  }

  private getEdgeFlags(arc: number): number {
    const { graph } = this;
    return (
      (graph.getEdge(arc).flags & ~(EDGE_FLAGS.noForward | EDGE_FLAGS.noBackward)) |
      (graph.isDrivable(arc) ? 0 : EDGE_FLAGS.noForward) |
      (graph.isDrivable(arc ^ 1) ? 0 : EDGE_FLAGS.noBackward) |
      (graph.turnBans.has(arc) || graph.turnBans.has(arc ^ 1) ? EDGE_FLAGS.hasTurnBans : 0)
    );
  }

  private readShape(arc: number): Position[] {
    const shape = this.graph.readShape(this.graph.getEdge(arc));
    if (arc & 1) shape.reverse();
    return this.landmarks && shape.length > 2 ? simplifyLine(shape, BACKBONE_SHAPE_TOLERANCE_M) : shape;
  }

  private encodeCell(layout: CellLayout): Columns {
    const { graph, landmarks } = this;
    const { header, graphArcs } = layout;
    const forwardArcs = this.listForwardArcs(layout);
    const edges = forwardArcs.map((arc) => graph.getEdge(arc));
    const junctionArcs = layout.junctionArcs.map((arc) => graphArcs[arc]!);
    const junctionNodes = junctionArcs.map((arc) => graph.getStartNode(arc));
    const getJunctionPosition = (arc: number): number[] =>
      [header.originX, header.originY].map((origin, axis) =>
        Math.round((graph.coordinates[graph.getStartIndex(arc) + axis]! - origin) / JUNCTION_UNITS),
      );
    return {
      ...this.encodeArcs(layout, forwardArcs.length * 2),
      ...encodeShapes(edges.length, (edge) => this.readShape(forwardArcs[edge]!), header),
      edgeFlags: forwardArcs.map((arc) => this.getEdgeFlags(arc)),
      edgeLengthsM: edges.map((edge) => edge.lengthM),
      edgeRecords: edges.map(({ record }) => this.recordIndexes.get(record)!),
      edgeNames: edges.map(({ way }) => (way.name ? this.internString(way.name) : 0)),
      edgeTracks: edges.map(({ way }) => way.track),
      edgeWayOffsets: edges.map(({ way, record }) =>
        landmarks && record.hazards.length === 0 ? 0 : way.wayId - way.track,
      ),
      junctionPositions: landmarks ? [] : junctionArcs.flatMap(getJunctionPosition),
      onroadLandmarks: landmarks ? encodeLandmarkCosts(landmarks.onroad, junctionNodes) : [],
      offroadLandmarks: landmarks ? encodeLandmarkCosts(landmarks.offroad, junctionNodes) : [],
    };
  }

  private encodeArcs(
    { graphArcs, cellArcs, rings, junctionArcs, arcTurns }: CellLayout,
    arcCount: number,
  ): Pick<Columns, 'arcRings' | 'arcNodes' | 'arcTurns' | 'portalKeys' | 'portalArcs' | 'turnBans'> {
    const [arcRings, arcNodes] = [new Int32Array(arcCount), new Int32Array(arcCount)];
    const [portalKeys, portalArcs, turnBans]: [number[], number[], number[]] = [[], [], []];
    junctionArcs.forEach((firstArc, junction) => {
      for (const arc of rings[firstArc]!) if (arc < arcCount) arcNodes[arc] = 1 + junction;
    });
    for (let arc = 0; arc < arcCount; arc++) {
      const ring = rings[arc]!;
      arcRings[arc] = (ring.find((next) => next > arc && next < arcCount) ?? ring[0]!) - arc;
      for (const exit of this.graph.turnBans.get(graphArcs[arc]!) ?? []) {
        if (cellArcs.get(exit)! < arcCount) turnBans.push(getTurnKey(arc, cellArcs.get(exit)!));
      }
      const portalKey = this.portalKeys.get(graphArcs[arc]!);
      if (portalKey === undefined) continue;
      portalArcs.push(arc);
      arcNodes[arc] = junctionArcs.length + portalKeys.push(portalKey);
    }
    const keptTurns = arcTurns
      .slice(0, arcCount)
      .map((turn) => (!this.landmarks || turn & TURN_FLAGS.isBackboneIntersection ? turn : 0));
    return { arcRings, arcNodes, arcTurns: keptTurns, portalKeys, portalArcs, turnBans };
  }
}

/** Yields the file of each cell and of each region of the backbone. It cuts the edges of `graph` at cell borders. */
export function* encodeGraphFiles(graph: RoadGraph): Generator<{ id: string; bytes: Uint8Array }> {
  const landmarkCosts = computeLandmarkCosts(graph);
  const landmarks = { ...landmarkCosts, version: crc32(landmarkCosts.onroad, crc32(landmarkCosts.offroad)) };
  const { edgesByCell, portalKeys } = splitAtCellBorders(graph);
  const adjacency = new Adjacency(graph);
  const cellsByRegion = new Map<string, CellId[]>();
  for (const cellId of [...edgesByCell.keys()].sort((first, second) => first - second)) {
    const regionId = getBackboneFileId(cellId);
    cellsByRegion.set(regionId, [...(cellsByRegion.get(regionId) ?? []), cellId]);
  }
  for (const [regionId, cellIds] of cellsByRegion) {
    const layouts = cellIds.map((cellId) =>
      createCellLayout(graph, adjacency, cellId, edgesByCell.get(cellId)!),
    );
    for (const layout of layouts)
      yield {
        id: getCellFileId(layout.header.id),
        bytes: new FileEncoder(graph, portalKeys, null).encodeFile([layout]),
      };
    yield { id: regionId, bytes: new FileEncoder(graph, portalKeys, landmarks).encodeFile(layouts) };
  }
}
