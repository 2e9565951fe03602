import type { Bbox, LatLon, Position } from '@saltbush/core/api/common';
import type { Observation } from '@saltbush/core/api/conditions';
import type { RoadAccess } from '@saltbush/core/api/enums';
import { type RouteSegment, type RouteService, serviceCategorySchema } from '@saltbush/core/api/routing';
import { toLatLon } from '@saltbush/core/geo/distance';
import { interpolatePosition } from '@saltbush/core/geo/line-steps';
import { type RawBuilder, sql } from 'kysely';
import { selectClosureTrackIds, selectObservation } from '../conditions/repository';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import type { PathEdge } from './engine';
import type { Hazard } from '@saltbush/core/roads/hazards';

const CANDIDATE_COUNT = 12;
/** Exceeds the largest distance over which a stop is snapped, at any Australian latitude. */
const CANDIDATE_RADIUS_DEG = 3;
const DETOUR_MARGIN_DEG = 0.5;
/** A service further than this from the nearest town is not in it. */
const TOWN_RADIUS_M = 10_000;

/** A row of `routing_sections` with the attributes of its road. */
export interface Section extends Pick<
  RouteSegment,
  'name' | 'trackId' | 'surface' | 'isSurfaceInferred' | 'isFerry' | 'difficulty'
> {
  id: number;
  wayId: number;
  access: RoadAccess;
  speedKmh: number;
  hazards: Hazard[];
  /** The current condition of its track. */
  observation: Observation | null;
}

/** A section's nearest point to the stop at `stopIndex`. */
export interface SnapCandidate extends Section, LatLon {
  stopIndex: number;
  /** 0 for the largest connected road network, rising as networks get smaller. */
  componentRank: number;
}

export type ServicePoi = Omit<RouteService, 'routeDistanceM' | 'offsetM'>;

function selectSectionColumns(map: MapStorage): RawBuilder<unknown> {
  return sql`
    section.id, way_id, speed_kmh, COALESCE(hazards, '[]') AS hazards, COALESCE(name, ref) AS name, track_id,
    surface, is_surface_inferred, difficulty, highway = 'ferry' AS is_ferry, access,
    ${selectObservation(map, sql`roads.track_id`)} AS observation`;
}

function joinRoads(map: MapStorage): RawBuilder<unknown> {
  return sql`${getMapTable(map, 'routing_sections')} AS section JOIN ${getMapTable(map, 'roads')} USING (way_id)`;
}

/** A subquery with the columns `index` and `point`. */
function selectPoints(points: readonly LatLon[]): RawBuilder<unknown> {
  return sql`(
    SELECT number - 1 AS index, ST_SetSRID(ST_MakePoint(lon, lat), 4326) AS point
    FROM unnest(${points.map(({ lon }) => lon)}::float8[], ${points.map(({ lat }) => lat)}::float8[])
      WITH ORDINALITY AS input (lon, lat, number)
  )`;
}

export async function listSections(
  database: Database,
  map: MapStorage,
  sectionIds: number[],
): Promise<Section[]> {
  const { rows } = await sql<Section>`
    SELECT ${selectSectionColumns(map)} FROM ${joinRoads(map)} WHERE section.id = ANY (${sectionIds}::integer[])
  `.execute(database);
  return rows;
}

/** Identifies the section under each pair of consecutive vertices of `line`, which must follow the roads exactly. */
export async function matchEdges(
  database: Database,
  map: MapStorage,
  line: readonly Position[],
): Promise<PathEdge[]> {
  const midpoints = line
    .slice(1)
    .map((to, index) => toLatLon(interpolatePosition(line[index] ?? to, to, 0.5)));
  const { rows } = await sql<PathEdge>`
    SELECT index AS start_index, index + 1 AS end_index,
      (SELECT id FROM ${getMapTable(map, 'routing_sections')} ORDER BY geom <-> point LIMIT 1) AS section_id
    FROM ${selectPoints(midpoints)} AS midpoint ORDER BY index
  `.execute(database);
  return rows;
}

export async function listSnapCandidates(
  database: Database,
  map: MapStorage,
  stops: readonly LatLon[],
  maxComponentRank: number | null,
): Promise<SnapCandidate[]> {
  const { rows } = await sql<SnapCandidate>`
    SELECT index AS stop_index, ${selectSectionColumns(map)}, component_rank,
      ST_Y(nearest) AS lat, ST_X(nearest) / lon_scale AS lon
    FROM ${selectPoints(stops)} AS stop, cosd(ST_Y(point)) AS lon_scale,
      LATERAL (
        SELECT * FROM ${getMapTable(map, 'routing_sections')}
        WHERE geom && ST_Expand(point, ${CANDIDATE_RADIUS_DEG}::float8)
          AND ${maxComponentRank === null ? sql`true` : sql`component_rank <= ${maxComponentRank}`}
        ORDER BY geom <-> point LIMIT ${CANDIDATE_COUNT}
      ) AS section JOIN ${getMapTable(map, 'roads')} USING (way_id),
      ST_ClosestPoint(ST_Scale(section.geom, lon_scale, 1), ST_Scale(point, lon_scale, 1)) AS nearest
    WHERE highway <> 'ferry'
    ORDER BY section.id
  `.execute(database);
  return rows;
}

/** The sections in or near `bbox` that have a seasonal closure on any date, or were ever reported closed. */
export async function listClosableSections(
  database: Database,
  map: MapStorage,
  bbox: Bbox,
): Promise<(Section & { edgePositions: Position[] })[]> {
  const selection = sql`
    SELECT ${selectSectionColumns(map)}, edge_positions FROM ${joinRoads(map)}
    WHERE section.geom && ST_Expand(ST_MakeEnvelope(${sql.join(bbox)}, 4326), ${DETOUR_MARGIN_DEG}::float8)`;
  const { rows } = await sql<Section & { edgePositions: Position[] }>`
    ${selection} AND hazards @? '$[*].closures[*]' UNION ALL ${selection} AND track_id = ANY (ARRAY(${selectClosureTrackIds(map)}))
  `.execute(database);
  return rows;
}

/** A POI with drinking water or a dump point as a facility is listed under that category too. */
export async function listServicePois(database: Database, map: MapStorage): Promise<ServicePoi[]> {
  const { rows } = await sql<ServicePoi>`
    SELECT id AS poi_id, name, service AS category, ST_Y(geom) AS lat, ST_X(geom) AS lon,
      CASE WHEN (nearby #> '{town,distanceM}')::float8 < ${TOWN_RADIUS_M} THEN town END AS town
    FROM ${getMapTable(map, 'poi_details')},
      json_to_record(details) AS poi (name text, town text, category text, restriction text, facilities jsonb, nearby jsonb),
      unnest(${serviceCategorySchema.options}::text[]) AS service
    WHERE restriction IS DISTINCT FROM 'private' AND (
      service = poi.category
      OR (service = 'water' AND facilities @> '{"drinkingWater": true}')
      OR (service = 'dump_point' AND facilities @> '{"dumpPoint": true}')
    )
  `.execute(database);
  return rows;
}
