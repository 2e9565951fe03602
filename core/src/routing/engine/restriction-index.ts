import Flatbush from 'flatbush';
import type { Bbox, LatLon, Position } from '../../api/common';
import { computeBbox, createBboxAround, padBbox } from '../../geo/bbox';
import { measureDistanceM, toLatLon } from '../../geo/distance';
import { indexLineSteps, projectOntoStep } from '../../geo/line-steps';
import type { TimeSlice } from '../../scheduling/time-slice';
import type { EdgePoint, GraphCell } from './graph-cell';
import { BLOCK_EDGE_COUNT } from './graph-format';
import type { RestrictionExtent, RoadRestriction } from './routing-data';

export const MATCH_TOLERANCES = {
  pointM: 50,
  /** The ends of a match are exact road positions on one line, and the other may be simplified by 20 m. */
  endM: 25,
  /** Between its ends both lines may be simplified, and a known track may have been redrawn. */
  interiorM: 45,
  knownInteriorM: 250,
  /** For a road of another track under an exact extent, whose lines are simplified by 10 m. */
  exactPointM: 4,
  exactLineM: 12,
  /** The least distance along a section's line for each metre of a road that runs along it, and not across it. */
  minAlignment: 0.7,
  /** Rounding can put the end of a section this far onto the next road. */
  minOverlapM: 3,
};

type ExtentOf<Kind> = Extract<RestrictionExtent, { kind: Kind }>;

/** The part of an edge that a restriction covers. */
export interface RestrictionMatch {
  restriction: RoadRestriction;
  fromM: number;
  toM: number;
  /** 1 or -1 when it applies only with or only against the direction of the edge; otherwise 0. */
  direction: number;
}

export interface MatchIndex {
  readonly stations: (ExtentOf<'station'> & { restriction: RoadRestriction })[];
  /** At least the matches that can change the cost of `edge`, as far as they are known. */
  listSearchMatches: (cell: GraphCell, edge: number) => readonly RestrictionMatch[];
  /** Every match of `edge`. The matches are cached for later searches. */
  listPathMatches: (cell: GraphCell, edge: number) => readonly RestrictionMatch[];
}

export const NO_MATCHES: readonly RestrictionMatch[] = [];

/** The position of a point restriction, or one line of a section. */
export class RestrictionGeometry {
  private steps: { index: Flatbush; distancesM: number[] } | undefined;
  private readonly endPoints = new WeakMap<GraphCell, EdgePoint[]>();
  private readonly radiusM: number;
  /** Includes the tolerance. */
  readonly bbox: Bbox;

  constructor(
    private readonly restriction: RoadRestriction,
    private readonly extent: ExtentOf<'point' | 'section'>,
    private readonly line: readonly Position[],
  ) {
    this.radiusM =
      extent.kind === 'point' ? (extent.radiusM ?? MATCH_TOLERANCES.pointM) : MATCH_TOLERANCES.endM;
    this.bbox = padBbox(computeBbox(line)!, this.radiusM);
  }

  isNear(bbox: Bbox): boolean {
    return this.line.length === 1 || this.getSteps().index.collides(...padBbox(bbox, this.radiusM));
  }

  matchEdge(cell: GraphCell, edge: number): RestrictionMatch[] {
    const { restriction, extent } = this;
    if (!extent.isExact && !this.isEligible(cell, edge)) return [];
    const endsM = this.listEndPoints(cell).flatMap((point) => (point.edge === edge ? point.alongM : []));
    if (extent.kind === 'point')
      return endsM.map((alongM) => ({ restriction, fromM: alongM - 1, toM: alongM + 1, direction: 0 }));
    const lengthM = cell.columns.edgeLengthsM[edge]!;
    const boundsM = [0, ...endsM, lengthM].sort((first, second) => first - second);
    return boundsM.slice(1).flatMap((toM, index) => {
      const fromM = boundsM[index]!;
      return toM - fromM < Math.min(lengthM, MATCH_TOLERANCES.minOverlapM)
        ? []
        : this.matchInterval(cell, edge, fromM, toM);
    });
  }

  private isEligible(cell: GraphCell, edge: number): boolean {
    return this.extent.trackIds?.includes(cell.getTrackId(edge)) ?? true;
  }

  /** Where the ends of `line` lie on the roads of `cell`. */
  private listEndPoints(cell: GraphCell): EdgePoint[] {
    const points =
      this.endPoints.get(cell) ??
      [...new Set([this.line[0]!, this.line.at(-1)!])].flatMap((end) => this.matchPoint(cell, toLatLon(end)));
    this.endPoints.set(cell, points);
    return points;
  }

  private matchPoint(cell: GraphCell, point: LatLon): EdgePoint[] {
    const { radiusM, extent } = this;
    const isEligible = (edge: number): boolean => this.isEligible(cell, edge);
    const listNearbyPoints = (): EdgePoint[] =>
      cell
        .listBlocksNear(point, radiusM)
        .flatMap(({ block }) => cell.projectOntoBlock(block, point, radiusM, isEligible));
    if (extent.kind === 'point' && extent.radiusM) return listNearbyPoints();
    const nearest = this.snapPoint(cell, point);
    if (!nearest || extent.kind !== 'point' || !cell.isOneWay(nearest[0].edge)) return nearest ?? [];
    // A position cannot distinguish the carriageways of a divided road, so it covers both.
    const isCarriageway = ({ edge, alongM }: EdgePoint): boolean =>
      cell.isOneWay(edge) &&
      cell.getName(edge) === cell.getName(nearest[0].edge) &&
      alongM > 0 &&
      alongM < cell.columns.edgeLengthsM[edge]!;
    return listNearbyPoints().filter(
      (nearby) => isCarriageway(nearby) || nearest.some(({ edge }) => edge === nearby.edge),
    );
  }

  private snapPoint(cell: GraphCell, point: LatLon): [EdgePoint, ...EdgePoint[]] | undefined {
    const road =
      cell.findNearestRoad({
        point,
        maxScoreM: this.radiusM,
        isEligible: (edge) => this.isEligible(cell, edge),
      }) ??
      (this.extent.isExact
        ? cell.findNearestRoad({ point, maxScoreM: MATCH_TOLERANCES.exactPointM, isEligible: () => true })
        : null);
    return road?.points;
  }

  private matchInterval(cell: GraphCell, edge: number, fromM: number, toM: number): RestrictionMatch[] {
    const { restriction, extent } = this;
    const { endM, exactLineM, interiorM, knownInteriorM, minAlignment } = MATCH_TOLERANCES;
    const isEligible = this.isEligible(cell, edge);
    const locateEnds = (insetM: number, toleranceM: number): number[] => {
      const shape = cell.sliceShape(edge, fromM + insetM, toM - insetM);
      return [shape[0]!, shape.at(-1)!].map((position) => this.locateM(position, toleranceM));
    };
    if (locateEnds(0, isEligible ? endM : exactLineM).some(Number.isNaN)) return [];
    if (!isEligible) {
      const middle = toLatLon(cell.sliceShape(edge, (fromM + toM) / 2, toM)[0]!);
      if (this.snapPoint(cell, middle)?.some((point) => this.isEligible(cell, point.edge))) return [];
    }
    const quarterM = (toM - fromM) / 4;
    const [firstM, secondM] = locateEnds(
      quarterM,
      extent.trackIds && isEligible ? knownInteriorM : interiorM,
    );
    const alignment = (secondM! - firstM!) / (2 * quarterM);
    const direction = extent.kind === 'section' && extent.isDirected ? Math.sign(alignment) : 0;
    return Math.abs(alignment) >= minAlignment ? [{ restriction, fromM, toM, direction }] : [];
  }

  /** The distance along `line` of its nearest point to `position`; NaN when that is beyond `toleranceM`. */
  private locateM(position: Position, toleranceM: number): number {
    const { index, distancesM } = this.getSteps();
    const point = toLatLon(position);
    let nearest = { alongM: NaN, offsetM: toleranceM };
    for (const step of index.search(...createBboxAround(point, toleranceM))) {
      const { fraction, offsetM } = projectOntoStep(point, this.line[step]!, this.line[step + 1]!);
      const alongM = distancesM[step]! * (1 - fraction) + distancesM[step + 1]! * fraction;
      if (offsetM < nearest.offsetM) nearest = { alongM, offsetM };
    }
    return nearest.alongM;
  }

  private getSteps(): NonNullable<RestrictionGeometry['steps']> {
    if (this.steps) return this.steps;
    const distancesM = [0];
    this.line.slice(1).forEach((to, step) => {
      distancesM.push(distancesM[step]! + measureDistanceM(toLatLon(this.line[step]!), toLatLon(to)));
    });
    return (this.steps = { index: indexLineSteps(this.line), distancesM });
  }
}

export function listGeometries(restriction: RoadRestriction): RestrictionGeometry[] {
  const { extent } = restriction;
  if (extent.kind === 'track' || extent.kind === 'station') return [];
  const lines =
    extent.kind === 'point' ? [[extent.position]] : extent.lines.filter((line) => line.length >= 2);
  return lines.map((line) => new RestrictionGeometry(restriction, extent, line));
}

interface CellMatches {
  /** By block. */
  geometries: (RestrictionGeometry[] | undefined)[];
  byEdge: Map<number, RestrictionMatch[]>;
}

/** Matches restrictions to an edge lazily, when a search first reaches it, so those far from a route are never evaluated. */
export class RestrictionIndex implements MatchIndex {
  readonly stations: MatchIndex['stations'] = [];
  private readonly trackMatches = new Map<number, RestrictionMatch[]>();
  private readonly geometries: RestrictionGeometry[] = [];
  private geometryIndex: Flatbush | null = null;
  private readonly cellMatches = new WeakMap<GraphCell, CellMatches>();

  static async create(restrictions: readonly RoadRestriction[], slice: TimeSlice): Promise<RestrictionIndex> {
    const index = new RestrictionIndex();
    for (const restriction of restrictions) {
      index.addRestriction(restriction);
      if (slice.isExpired()) await slice.yieldToEventLoop();
    }
    if (index.geometries.length === 0) return index;
    index.geometryIndex = new Flatbush(index.geometries.length);
    for (const { bbox } of index.geometries) index.geometryIndex.add(...bbox);
    index.geometryIndex.finish();
    return index;
  }

  listSearchMatches(cell: GraphCell, edge: number): readonly RestrictionMatch[] {
    return this.listPathMatches(cell, edge);
  }

  listPathMatches(cell: GraphCell, edge: number): readonly RestrictionMatch[] {
    const trackMatches = this.trackMatches.get(cell.columns.edgeTracks[edge]!) ?? NO_MATCHES;
    if (this.geometryIndex === null) return trackMatches;
    let cached = this.cellMatches.get(cell);
    if (!cached) {
      cached = { geometries: new Array(cell.columns.blockOffsets.length), byEdge: new Map() };
      this.cellMatches.set(cell, cached);
    }
    const block = Math.floor(edge / BLOCK_EDGE_COUNT);
    const geometries = (cached.geometries[block] ??= this.searchGeometries(cell.getBlockBbox(block)));
    if (geometries.length === 0) return trackMatches;
    let matches = cached.byEdge.get(edge);
    if (!matches) {
      matches = [...trackMatches, ...geometries.flatMap((geometry) => geometry.matchEdge(cell, edge))];
      cached.byEdge.set(edge, matches);
    }
    return matches;
  }

  private searchGeometries(bbox: Bbox): RestrictionGeometry[] {
    return this.geometryIndex!.search(...bbox)
      .sort((first, second) => first - second)
      .map((index) => this.geometries[index]!)
      .filter((geometry) => geometry.isNear(bbox));
  }

  private addRestriction(restriction: RoadRestriction): void {
    const { extent } = restriction;
    if (extent.kind === 'station') {
      this.stations.push({ ...extent, restriction });
      return;
    }
    if (extent.kind === 'track') {
      const match = { restriction, fromM: 0, toM: Infinity, direction: 0 };
      for (const track of extent.trackIds.map((trackId) => Number(trackId.slice(1))))
        this.trackMatches.set(track, [...(this.trackMatches.get(track) ?? []), match]);
      return;
    }
    this.geometries.push(...listGeometries(restriction));
  }
}
