import type { Position } from '@saltbush/core/api/common';
import type { OsmTags } from '@saltbush/core/roads/tags';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getMapTable, type MapStorage } from '../../map-data/versions';

/** At least 200 m in Australia. */
const SEARCH_RADIUS_DEG = 0.0025;
/** About 40 m, so that a road along an area's boundary is not in it. */
const AREA_INSET_DEG = 0.0004;

export interface MappedRoad {
  wayId: number;
  trackId: string;
  name: string | null;
  highway: string;
  isUrban: boolean;
  tags: OsmTags;
  /** Parallel to `line`. */
  nodeIds: number[];
  line: Position[];
}

interface AreaRoads {
  /** A point inside the area. */
  position: Position | null;
  roads: (Pick<MappedRoad, 'trackId' | 'highway'> & { line: Position[] })[];
}

export async function listRoadsNear(
  database: Database,
  map: MapStorage,
  { points = [], lines = [] }: { points?: Position[]; lines?: Position[][] },
): Promise<MappedRoad[]> {
  const geometries = [
    ...points.map((coordinates) => ({ type: 'Point', coordinates })),
    ...lines.map((coordinates) => ({ type: 'LineString', coordinates })),
  ];
  // Short parts keep the index scan to a corridor.
  const { rows } = await sql<MappedRoad>`
    SELECT way_id, track_id, name, highway, is_urban, tags, to_json(node_ids) AS node_ids,
      ST_AsGeoJSON(geom, 7)::json -> 'coordinates' AS line
    FROM ${getMapTable(map, 'roads')}
    WHERE track_id IS NOT NULL AND way_id = ANY (ARRAY(
      SELECT way_id FROM json_array_elements(${JSON.stringify(geometries)}::json) AS shape,
        ST_Subdivide(ST_Segmentize(ST_Simplify(ST_GeomFromGeoJSON(shape), 0.0002, true), 0.02), 8) AS part,
        LATERAL (
          SELECT way_id FROM ${getMapTable(map, 'roads')} WHERE ST_DWithin(geom, part, ${SEARCH_RADIUS_DEG}) OFFSET 0
        ) AS nearby
    ))
    ORDER BY way_id
  `.execute(database);
  return rows;
}

/** The parts of the roads that lie inside `polygons`, other than private ones. */
export async function findAreaRoads(
  database: Database,
  map: MapStorage,
  polygons: Position[][][],
): Promise<AreaRoads> {
  const geometry = JSON.stringify({ type: 'MultiPolygon', coordinates: polygons });
  const { rows } = await sql<AreaRoads>`
    WITH area AS MATERIALIZED (
      SELECT outline, ST_Buffer(outline, ${-AREA_INSET_DEG}::float8, 2) AS interior
      FROM ST_MakeValid(ST_GeomFromGeoJSON(${geometry}::text), 'method=structure') AS outline
    )
    SELECT ST_AsGeoJSON(ST_PointOnSurface(outline))::json -> 'coordinates' AS position, to_json(ARRAY(
      SELECT json_build_object('trackId', track_id, 'highway', highway, 'line', ST_AsGeoJSON(part.geom, 7)::json -> 'coordinates')
      FROM (
        SELECT track_id, highway, ST_LineMerge(ST_CollectionExtract(ST_Collect(
          CASE WHEN ST_Contains(interior, geom) THEN geom ELSE ST_Intersection(interior, geom) END ORDER BY way_id
        ), 2)) AS lines
        FROM ${getMapTable(map, 'roads')}
        WHERE ST_Intersects(interior, geom) AND track_id IS NOT NULL AND access <> 'private' GROUP BY track_id, highway
      ) AS track, ST_Dump(lines) AS part
      ORDER BY track_id, highway, part.path
    )) AS roads
    FROM area
  `.execute(database);
  return rows[0]!;
}
