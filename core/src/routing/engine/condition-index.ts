import type { Bbox } from '../../api/common';
import type { RoadCondition } from '../../api/conditions';
import { NEARBY_RADIUS_M, toRoadRestrictions } from '../../conditions/restrictions';
import { computeBbox, intersectsBbox, padBbox } from '../../geo/bbox';
import { getCellBbox } from '../../offline/cells';
import type { GraphCell } from './graph-cell';
import { BLOCK_EDGE_COUNT } from './graph-format';
import {
  listGeometries,
  type MatchIndex,
  NO_MATCHES,
  type RestrictionGeometry,
  type RestrictionMatch,
} from './restriction-index';

interface CellState {
  /** The conditions of `spatialConditions` near the cell, and near each of its blocks. */
  nearby?: RoadCondition[];
  nearbyByBlock: Map<number, RoadCondition[]>;
  /** By edge. */
  limitingMatches: Map<number, RestrictionMatch[]>;
  pathMatches: Map<number, RestrictionMatch[]>;
}

function filterNearby(conditions: readonly RoadCondition[], bbox: Bbox): RoadCondition[] {
  const padded = padBbox(bbox, NEARBY_RADIUS_M);
  return conditions.filter((condition) => intersectsBbox(condition.bbox, padded));
}

function addToTrack(byTrack: Map<number, RoadCondition[]>, track: number, condition: RoadCondition): void {
  const conditions = byTrack.get(track);
  if (conditions) conditions.push(condition);
  else byTrack.set(track, [condition]);
}

/** True when it can close a road to some vehicle. */
function isLimiting({ effect, extent }: RoadCondition): boolean {
  return effect !== 'open' && effect !== 'caution' && extent !== 'unmatched';
}

/**
 * The nationwide conditions. A search looks them up by track id, and decodes only the limiting ones that it reaches.
 * Only the edges of a found path are also tested by position, which finds a track that has another id in this map.
 */
export class ConditionIndex implements MatchIndex {
  readonly stations: MatchIndex['stations'] = [];
  private readonly limitingByTrack = new Map<number, RoadCondition[]>();
  private readonly advisoryByTrack = new Map<number, RoadCondition[]>();
  private readonly spatialConditions: RoadCondition[] = [];
  private readonly geometries = new Map<RoadCondition, RestrictionGeometry[]>();
  private cellStates = new WeakMap<GraphCell, CellState>();

  constructor(conditions: readonly RoadCondition[]) {
    for (const condition of conditions) {
      const { extent, trackIds } = condition;
      const byTrack = isLimiting(condition) ? this.limitingByTrack : this.advisoryByTrack;
      for (let index = 0; index < trackIds.length; index++)
        addToTrack(byTrack, Number(trackIds[index]!.slice(1)), condition);
      if (extent === 'station') {
        const { poiId, lat, lon } = condition;
        for (const restriction of toRoadRestrictions(condition))
          this.stations.push({ kind: extent, poiId, lat, lon, restriction });
      } else if (extent === 'unmatched' || (extent !== 'track' && byTrack === this.limitingByTrack)) {
        this.spatialConditions.push(condition);
      }
    }
  }

  listSearchMatches(cell: GraphCell, edge: number): readonly RestrictionMatch[] {
    const conditions = this.limitingByTrack.get(cell.columns.edgeTracks[edge]!);
    if (!conditions) return NO_MATCHES;
    const { limitingMatches } = this.getCellState(cell);
    const matches = limitingMatches.get(edge) ?? this.matchEdge(cell, edge, conditions);
    limitingMatches.set(edge, matches);
    return matches;
  }

  listPathMatches(cell: GraphCell, edge: number): readonly RestrictionMatch[] {
    const state = this.getCellState(cell);
    const track = cell.columns.edgeTracks[edge]!;
    const limiting = this.limitingByTrack.get(track);
    const advisory = this.advisoryByTrack.get(track);
    const nearby = this.listNearbyConditions(state, cell, edge);
    if (!limiting && !advisory && nearby.length === 0) return NO_MATCHES;
    const cached = state.pathMatches.get(edge);
    if (cached) return cached;
    const unlisted = nearby.filter((condition) => !limiting?.includes(condition));
    const matches = [
      ...this.listSearchMatches(cell, edge),
      ...this.matchEdge(cell, edge, [...(advisory ?? []), ...unlisted]),
    ];
    state.pathMatches.set(edge, matches);
    for (const condition of unlisted.filter(isLimiting)) {
      if (!matches.some(({ restriction }) => restriction.conditionId === condition.id)) continue;
      addToTrack(this.limitingByTrack, track, condition);
      this.cellStates = new WeakMap();
    }
    return matches;
  }

  private getCellState(cell: GraphCell): CellState {
    let state = this.cellStates.get(cell);
    if (!state) {
      state = { nearbyByBlock: new Map(), limitingMatches: new Map(), pathMatches: new Map() };
      this.cellStates.set(cell, state);
    }
    return state;
  }

  private listNearbyConditions(state: CellState, cell: GraphCell, edge: number): RoadCondition[] {
    state.nearby ??= filterNearby(this.spatialConditions, getCellBbox(cell.header.id));
    if (state.nearby.length === 0) return state.nearby;
    const block = Math.floor(edge / BLOCK_EDGE_COUNT);
    const conditions = state.nearbyByBlock.get(block) ?? filterNearby(state.nearby, cell.getBlockBbox(block));
    state.nearbyByBlock.set(block, conditions);
    return conditions;
  }

  private matchEdge(cell: GraphCell, edge: number, conditions: readonly RoadCondition[]): RestrictionMatch[] {
    if (conditions.length === 0) return [];
    const bbox = computeBbox(cell.readShape(edge))!;
    const nearby = filterNearby(conditions, bbox);
    return conditions.flatMap((condition) => {
      if (condition.extent === 'track')
        return toRoadRestrictions(condition).map((restriction) => ({
          restriction,
          fromM: 0,
          toM: Infinity,
          direction: 0,
        }));
      if (!nearby.includes(condition)) return [];
      const geometries =
        this.geometries.get(condition) ?? toRoadRestrictions(condition).flatMap(listGeometries);
      this.geometries.set(condition, geometries);
      return geometries.flatMap((geometry) =>
        intersectsBbox(geometry.bbox, bbox) ? geometry.matchEdge(cell, edge) : [],
      );
    });
  }
}
