import { PbfReader } from 'pbf';
import type { Bbox, LatLon, Position } from '../../api/common';
import type { RouteProfile } from '../../api/routing';
import { measureDistanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE, toLatLon } from '../../geo/distance';
import { interpolatePosition, listLineSteps, projectOntoStep } from '../../geo/line-steps';
import { type CellId, toCellId } from '../../offline/cells';
import type { TimeSlice } from '../../scheduling/time-slice';
import {
  BLOCK_EDGE_COUNT,
  BOX_UNITS,
  type CellColumns,
  type CellHeader,
  EDGE_FLAGS,
  type GraphFile,
  LANDMARK_COUNT,
  PORTAL_ORDINAL_COUNT,
  type RoadRecord,
  SIDE_OFFSETS,
  UNITS_PER_DEGREE,
} from './graph-format';
import { ShapeReader } from './shape-reader';

/** How far along a border a road may have moved between two map versions: about 200 m. */
const PORTAL_KEY_TOLERANCE = 200 * PORTAL_ORDINAL_COUNT * 4;
const COINCIDENT_M = 0.01;
const VALUES_PER_CLOCK_CHECK = 4096;

/** The point of `edge` that lies `alongM` from its start. */
export interface EdgePoint {
  edge: number;
  alongM: number;
}

interface Projection extends EdgePoint {
  position: LatLon;
  offsetM: number;
}

export interface NearestRoad {
  /** Several where a turn restriction has duplicated the edge. */
  points: [Projection, ...Projection[]];
  /** The offset plus the penalty. */
  scoreM: number;
}

interface NearestRoadQuery {
  point: LatLon;
  maxScoreM: number;
  isEligible: (edge: number) => boolean;
  getPenaltyM?: (point: EdgePoint) => number;
}

function roundPosition([lon, lat]: Position): Position {
  return [
    Math.round(lon * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    Math.round(lat * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  ];
}

/** The roads of one cell, from the cell's own file or from the backbone. */
export class GraphCell {
  private readonly landmarkCosts: Partial<Record<RouteProfile, Uint16Array>> = {};
  private shapeReader: ShapeReader | undefined;

  constructor(
    readonly file: GraphFile,
    readonly header: CellHeader,
    readonly columns: CellColumns,
  ) {}

  getRecord(edge: number): RoadRecord {
    return this.file.readRecord(this.columns.edgeRecords[edge]!);
  }

  getName(edge: number): string | null {
    const index = this.columns.edgeNames[edge];
    return index ? this.file.readString(index) : null;
  }

  isOneWay(edge: number): boolean {
    return (this.columns.edgeFlags[edge]! & (EDGE_FLAGS.noForward | EDGE_FLAGS.noBackward)) !== 0;
  }

  getTrackId(edge: number): string {
    return `w${this.columns.edgeTracks[edge]}`;
  }

  getWayId(edge: number): number {
    return this.columns.edgeTracks[edge]! + this.columns.edgeWayOffsets[edge]!;
  }

  /** LANDMARK_COUNT lower bounds for each junction, in a cell of the backbone. */
  async readLandmarkCosts(profile: RouteProfile, slice: TimeSlice): Promise<Uint16Array> {
    let costs = this.landmarkCosts[profile];
    if (costs) return costs;
    costs = new Uint16Array(this.header.junctionCount * LANDMARK_COUNT);
    const reader = new PbfReader(this.columns[`${profile}Landmarks`] as Uint8Array);
    for (let index = 0; index < costs.length; index++) {
      costs[index] = reader.readSVarint() + (index < LANDMARK_COUNT ? 0 : costs[index - LANDMARK_COUNT]!);
      if (index % VALUES_PER_CLOCK_CHECK === 0 && slice.isExpired()) await slice.yieldToEventLoop();
    }
    return (this.landmarkCosts[profile] = costs);
  }

  getNeighborId(portal: number): CellId {
    const [columnOffset, rowOffset] = SIDE_OFFSETS[this.columns.portalKeys[portal]! & 3]!;
    return this.header.id + toCellId(columnOffset, rowOffset);
  }

  /**
   * The arc of this cell that continues the road at `portal` of `neighbor`, or -1. Between map versions,
   * a road that has moved is joined to the nearest portal of the same track.
   */
  findEntryArc(neighbor: GraphCell, portal: number): number {
    const { portalKeys, portalArcs, edgeTracks } = this.columns;
    const key = neighbor.columns.portalKeys[portal]! ^ 1;
    const index = portalKeys.indexOf(key);
    if (index >= 0) return portalArcs[index]!;
    const track = neighbor.columns.edgeTracks[neighbor.columns.portalArcs[portal]! >> 1];
    let [nearestArc, nearestDifference] = [-1, PORTAL_KEY_TOLERANCE];
    portalArcs.forEach((arc, candidate) => {
      const difference = Math.abs(portalKeys[candidate]! - key);
      if (difference % 4 === 0 && difference < nearestDifference && edgeTracks[arc >> 1] === track)
        [nearestArc, nearestDifference] = [arc, difference];
    });
    return nearestArc;
  }

  readShape(edge: number): Position[] {
    return (this.shapeReader ??= new ShapeReader(this)).readShape(edge);
  }

  /** The part of `edge` between two distances from its start, in the order given. */
  sliceShape(edge: number, fromM: number, toM: number): Position[] {
    if (fromM > toM) return this.sliceShape(edge, toM, fromM).reverse();
    const shape = this.readShape(edge);
    const lengthM = this.columns.edgeLengthsM[edge]!;
    if (fromM === 0 && toM === lengthM) return shape;
    const steps = listLineSteps(shape, lengthM);
    const getPositionAt = (alongM: number): Position => {
      const step = steps.find(({ startM, lengthM }) => startM + lengthM >= alongM) ?? steps.at(-1)!;
      return roundPosition(
        interpolatePosition(step.from, step.to, (alongM - step.startM) / (step.lengthM || 1)),
      );
    };
    const innerSteps = steps.filter(({ startM }) => startM > fromM && startM < toM);
    return [getPositionAt(fromM), ...innerSteps.map((step) => step.from), getPositionAt(toM)];
  }

  getBlockBbox(block: number): Bbox {
    const { originX, originY } = this.header;
    return [originX, originY, originX, originY].map(
      (origin, index) =>
        (origin + this.columns.blockBoxes[block * 4 + index]! * BOX_UNITS) / UNITS_PER_DEGREE,
    ) as Bbox;
  }

  /** The blocks within `radiusM` of `point`, nearest first. */
  listBlocksNear({ lat, lon }: LatLon, radiusM: number): { block: number; distanceM: number }[] {
    const boxes = this.columns.blockBoxes;
    const x = (lon * UNITS_PER_DEGREE - this.header.originX) / BOX_UNITS;
    const y = (lat * UNITS_PER_DEGREE - this.header.originY) / BOX_UNITS;
    const yScaleM = (METRES_PER_DEGREE * BOX_UNITS) / UNITS_PER_DEGREE;
    const xScaleM = yScaleM * Math.cos(lat * RADIANS_PER_DEGREE);
    const [minX, maxX] = [x - radiusM / xScaleM, x + radiusM / xScaleM];
    const blocks = [];
    for (let index = 0; index < boxes.length; index += 4) {
      if (boxes[index]! > maxX || boxes[index + 2]! < minX) continue;
      const distanceM = Math.hypot(
        Math.max(boxes[index]! - x, x - boxes[index + 2]!, 0) * xScaleM,
        Math.max(boxes[index + 1]! - y, y - boxes[index + 3]!, 0) * yScaleM,
      );
      if (distanceM <= radiusM) blocks.push({ block: index / 4, distanceM });
    }
    return blocks.sort((first, second) => first.distanceM - second.distanceM || first.block - second.block);
  }

  /** The nearest point to `point` of each eligible edge of `block` that comes within `radiusM`. */
  projectOntoBlock(
    block: number,
    point: LatLon,
    radiusM: number,
    isEligible: (edge: number) => boolean,
  ): Projection[] {
    const firstEdge = block * BLOCK_EDGE_COUNT;
    const edgeCount = Math.min(BLOCK_EDGE_COUNT, this.columns.edgeFlags.length - firstEdge);
    const edges = Array.from({ length: edgeCount }, (_value, index) => firstEdge + index).filter(isEligible);
    return edges.flatMap((edge) => {
      const shape = this.readShape(edge);
      let nearest = { fraction: 0, offsetM: Infinity };
      let stepIndex = 0;
      for (let index = 0; index < shape.length - 1; index++) {
        const projection = projectOntoStep(point, shape[index]!, shape[index + 1]!);
        if (projection.offsetM >= nearest.offsetM) continue;
        nearest = projection;
        stepIndex = index;
      }
      if (nearest.offsetM > radiusM) return [];
      const { from, to, startM, lengthM } = listLineSteps(shape, this.columns.edgeLengthsM[edge]!)[
        stepIndex
      ]!;
      return {
        edge,
        alongM: Math.round(startM + lengthM * nearest.fraction),
        position: toLatLon(interpolatePosition(from, to, nearest.fraction)),
        offsetM: nearest.offsetM,
      };
    });
  }

  findNearestRoad({ point, maxScoreM, isEligible, getPenaltyM }: NearestRoadQuery): NearestRoad | null {
    const { edgeLengthsM, edgeTracks } = this.columns;
    const isDuplicate = (first: Projection, second: Projection): boolean =>
      edgeLengthsM[first.edge] === edgeLengthsM[second.edge] &&
      edgeTracks[first.edge] === edgeTracks[second.edge] &&
      measureDistanceM(first.position, second.position) < COINCIDENT_M;
    let nearest: NearestRoad | null = null;
    let limitM = maxScoreM;
    for (const { block, distanceM } of this.listBlocksNear(point, maxScoreM)) {
      if (distanceM > limitM) break;
      for (const projection of this.projectOntoBlock(block, point, limitM + COINCIDENT_M, isEligible)) {
        const scoreM = projection.offsetM + (getPenaltyM?.(projection) ?? 0);
        if (nearest && isDuplicate(nearest.points[0], projection)) nearest.points.push(projection);
        else if (scoreM < limitM) nearest = { points: [projection], scoreM: (limitM = scoreM) };
      }
    }
    return nearest;
  }
}
