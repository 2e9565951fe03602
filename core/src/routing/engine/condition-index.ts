import type { Bbox } from '../../api/common';
import type { RoadCondition } from '../../api/conditions';
import { addToGroup } from '../../arrays/group';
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
  /** The conditions of `spatialBySquare` near the cell, and near each of its blocks. */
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

/** A key for each square of one degree that `bbox` touches. */
function listSquareKeys(bbox: Bbox): number[] {
  const keys = [];
  for (let lat = Math.floor(bbox[1]); lat <= bbox[3]; lat++)
    for (let lon = Math.floor(bbox[0]); lon <= bbox[2]; lon++) keys.push(lat * 360 + lon);
  return keys;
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
  private readonly spatialBySquare = new Map<number, RoadCondition[]>();
  private readonly geometries = new Map<RoadCondition, RestrictionGeometry[]>();
  private cellStates = new WeakMap<GraphCell, CellState>();

  constructor(conditions: readonly RoadCondition[]) {
    for (const condition of conditions) {
      const { extent, trackIds } = condition;
      const byTrack = isLimiting(condition) ? this.limitingByTrack : this.advisoryByTrack;
      for (let index = 0; index < trackIds.length; index++)
        addToGroup(byTrack, Number(trackIds[index]!.slice(1)), condition);
      if (extent === 'station') {
        const { poiId, lat, lon } = condition;
        for (const restriction of toRoadRestrictions(condition))
          this.stations.push({ kind: extent, poiId, lat, lon, restriction });
      } else if (extent === 'unmatched' || (extent !== 'track' && condition.effect !== 'open')) {
        for (const key of listSquareKeys(condition.bbox)) addToGroup(this.spatialBySquare, key, condition);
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
    const unlisted = nearby.filter(
      (condition) => !limiting?.includes(condition) && !advisory?.includes(condition),
    );
    const matches = [
      ...this.listSearchMatches(cell, edge),
      ...this.matchEdge(cell, edge, [...(advisory ?? []), ...unlisted]),
    ];
    state.pathMatches.set(edge, matches);
    for (const condition of unlisted.filter(isLimiting)) {
      if (!matches.some(({ restriction }) => restriction.conditionId === condition.id)) continue;
      addToGroup(this.limitingByTrack, track, condition);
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

  private listSpatialConditions(bbox: Bbox): RoadCondition[] {
    const keys = listSquareKeys(padBbox(bbox, NEARBY_RADIUS_M));
    return [...new Set(keys.flatMap((key) => filterNearby(this.spatialBySquare.get(key) ?? [], bbox)))];
  }

  private listNearbyConditions(state: CellState, cell: GraphCell, edge: number): RoadCondition[] {
    state.nearby ??= this.listSpatialConditions(getCellBbox(cell.header.id));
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
