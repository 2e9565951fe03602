import type { Position } from '../../api/common';
import type { Effect, HazardKind, RoadCondition } from '../../api/conditions';
import type { PoiDetails } from '../../api/pois';
import { type RouteService, serviceCategorySchema } from '../../api/routing';
import { CELL_ZOOM, type CellId, getCellTile } from '../../offline/cells';
import { providesService } from '../../pois/services';
import { listUnsoldFuelTypes } from '../fuel';

const BACKBONE_ZOOM = 6;
/** A service further than this from the nearest town is not in it. */
const TOWN_RADIUS_M = 10_000;

/** Without `trackIds`, geometry alone decides the match. */
interface TrackFilter {
  trackIds?: readonly string[];
  /** The geometry was taken from the map, so where it finds none of `trackIds`, a road directly under it matches. */
  isExact?: boolean;
}

export type RestrictionExtent =
  /** `trackIds` lists every id that the track can have in another map version. */
  | { kind: 'track'; trackIds: readonly string[] }
  /** Covers the roads that run along `lines`, within 25 m; with `isDirected`, only in the direction of the lines. */
  | ({ kind: 'section'; lines: readonly Position[][]; isDirected?: boolean } & TrackFilter)
  /** Covers one point of the nearest road within 50 m; with `radiusM`, of every road within that distance. */
  | ({ kind: 'point'; position: Position; radiusM?: number } & TrackFilter)
  /** Covers no road: the station has no fuel. */
  | ({ kind: 'station' } & Pick<RoadCondition, 'poiId' | 'lat' | 'lon'>);

/** A closure or warning that is not part of the map. One that does not block the vehicle is a caution. */
export interface RoadRestriction {
  extent: RestrictionExtent;
  /** `open` only keeps its extent out of `unreportedM`. `avoided` is overridden where no other road reaches a stop. */
  effect: Effect | 'avoided';
  /** With `load_limit`. */
  maxWeightKg?: number;
  /** ISO 8601 timestamps. The restriction applies to each leg whose date, in AEST, overlaps them. */
  startsAt?: string;
  endsAt?: string;
  /** `YYYY-MM-DD`; defaults to the date of the request. */
  observedOn?: string;
  note?: string;
  conditionId?: string;
  /** Used where the map has no name for the road. */
  roadName?: string;
  hazard?: HazardKind;
  authority?: string;
  /** It is one of the request's `ownConditions`. */
  isOwn?: boolean;
  /** It is on another road, so whatever its effect it only warns. */
  isNearby?: boolean;
  /** Its source does not name the roads that it covers, so they stay in `unreportedM`. */
  isIndirect?: boolean;
}

export type ServicePoi = Omit<RouteService, 'routeDistanceM' | 'offsetM'>;

/** The data access that the server and the device each supply. */
export interface RoutingData {
  /** Null when the file does not exist or is not downloaded. The router keeps the bytes and never writes to them. */
  readGraphFile: (fileId: string) => Promise<Uint8Array | null>;
  /** True when every backbone file is present, so that a missing file means a region without roads. */
  hasBackbone: boolean;
  /** Nationwide. Returning the same array while nothing has changed lets the router reuse its index. */
  listConditions: () => Promise<readonly RoadCondition[]>;
  /** The public services located in `cells`. Called for each leg and never cached. */
  listServices: (cells: readonly CellId[]) => Promise<readonly ServicePoi[]>;
}

export interface RoutingOptions {
  nowMs: number;
  /** Checked after each time slice. An aborted calculation rejects with the RouteError `request_cancelled`. */
  signal?: { readonly aborted: boolean };
  /** Apply to this request only, in addition to the conditions of `RoutingData`. */
  restrictions?: readonly RoadRestriction[];
  /** Marks a leg whose roads are not downloaded as `isUnrouted`, unless that is every leg. */
  allowsUnroutedLegs?: boolean;
}

/** "9/467/309": every road of `cell`. */
export function getCellFileId(cell: CellId): string {
  const { z, x, y } = getCellTile(cell);
  return `${z}/${x}/${y}`;
}

/** "6/58/38": the backbone roads of `cell` and its neighbours. */
export function getBackboneFileId(cell: CellId): string {
  const { x, y } = getCellTile(cell);
  return `${BACKBONE_ZOOM}/${x >> (CELL_ZOOM - BACKBONE_ZOOM)}/${y >> (CELL_ZOOM - BACKBONE_ZOOM)}`;
}

/** One entry for each service that `poi` offers the public. */
export function toServicePois(poi: PoiDetails): ServicePoi[] {
  if (poi.isClosed || poi.restriction === 'private') return [];
  const { id: poiId, name, lat, lon } = poi;
  const town = (poi.nearby.town?.distanceM ?? Infinity) < TOWN_RADIUS_M ? poi.town : null;
  return serviceCategorySchema.options
    .filter((category) =>
      category === 'campsite' || category === 'caravan_park'
        ? poi.category === category
        : providesService(poi, category),
    )
    .map((category) => {
      const unsoldFuelTypes = category === 'fuel' ? listUnsoldFuelTypes(poi.fuelTypes) : [];
      return {
        poiId,
        name,
        town,
        category,
        lat,
        lon,
        ...(unsoldFuelTypes.length > 0 && { unsoldFuelTypes }),
      };
    });
}
