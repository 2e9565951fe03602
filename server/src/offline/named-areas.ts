import type { Bbox, LatLon } from '@saltbush/core/api/common';
import { type NamedArea, TOWN_AREA_RADIUS_M } from '@saltbush/core/api/offline';
import { createBboxAround } from '@saltbush/core/geo/bbox';
import { CELL_GRID_SIZE, CELL_ZOOM, type CellId, listCellsInBbox } from '@saltbush/core/offline/cells';
import { runSearch } from '@saltbush/core/search/run-search';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { createPostgresIndex } from '../search/postgres-index';
import { selectBbox } from '../tracks/geometry-sql';
import { decodeWords } from '../words/codec';

const NEARBY_PARK_COUNT = 2;
/** About 3 km, which covers the error of a generalised coast or border. */
const BOUNDARY_MARGIN_DEG = 0.03;

type AreaRow = Omit<NamedArea, 'bbox' | 'cells'> & LatLon & { bbox: Bbox; cells: CellId[] };

/** Creates `named_areas`: every state and national park with its cells, and every town. */
export async function createNamedAreaTable(database: Database, map: MapStorage): Promise<void> {
  const table = getMapTable(map, 'named_areas');
  await sql`
    CREATE TABLE ${table} AS
    SELECT id, kind, name, state, geom, ${selectBbox(sql`boundary`)} AS bbox, ARRAY(
      SELECT split_part(path, '/', 3)::int * ${sql.lit(CELL_GRID_SIZE)} + split_part(path, '/', 2)::int
      FROM ${getMapTable(map, 'chunk_areas')} AS cell
      WHERE min_zoom = ${sql.lit(CELL_ZOOM)} AND cell.geom && ST_Expand(boundary, ${sql.lit(BOUNDARY_MARGIN_DEG)})
        AND ST_Intersects(boundary, ST_Expand(cell.geom, ${sql.lit(BOUNDARY_MARGIN_DEG)}))
      ORDER BY 1
    ) AS cells
    FROM (
      SELECT code AS id, 'state' AS kind, name, code AS state, ST_Centroid(geom) AS geom, geom AS boundary
      FROM ${getMapTable(map, 'states')}
      UNION ALL
      SELECT id, 'park', name, state, geom,
        (SELECT area.geom FROM ${getMapTable(map, 'areas')} AS area WHERE area.id = poi.id LIMIT 1)
      FROM ${getMapTable(map, 'pois')} AS poi WHERE category = 'national_park' AND name IS NOT NULL
      UNION ALL
      SELECT id, CASE WHEN kind IN ('suburb', 'locality') THEN 'locality' ELSE 'town' END, name, state, geom, NULL
      FROM ${getMapTable(map, 'towns')}
    ) AS areas;
    CREATE INDEX ON ${table} (id);
    CREATE INDEX ON ${table} (kind);
    CREATE INDEX ON ${table} USING gist (geom);
    ANALYZE ${table}
  `.execute(database);
}

async function selectAreas(
  database: Database,
  map: MapStorage,
  clauses: RawBuilder<unknown>,
): Promise<NamedArea[]> {
  const { rows } = await sql<AreaRow>`
    SELECT id, replace(kind, 'locality', 'town') AS kind, name, state, bbox, cells, ST_Y(geom) AS lat, ST_X(geom) AS lon
    FROM ${getMapTable(map, 'named_areas')} ${clauses}
  `.execute(database);
  return rows.map((row) => {
    if (row.cells.length > 0) return row;
    const bbox = createBboxAround(row, TOWN_AREA_RADIUS_M);
    return { ...row, bbox, cells: listCellsInBbox(bbox) };
  });
}

/** The states, towns and national parks whose names match `text`, best first. */
export async function searchNamedAreas(
  database: Database,
  map: MapStorage,
  text: string,
): Promise<NamedArea[]> {
  const { towns, pois } = await runSearch(
    { index: createPostgresIndex(database, map), decodeWords },
    { q: text },
  );
  const ids = [...towns, ...pois]
    .sort((first, second) => (second.score ?? 0) - (first.score ?? 0))
    .map(({ id }) => id);
  return selectAreas(
    database,
    map,
    sql`WHERE id = ANY (${[text.toUpperCase(), ...ids]}::text[])
        OR (kind IN ('state', 'park') AND strpos(' ' || lower(name), ' ' || lower(${text})) > 0)
      ORDER BY kind = 'state' DESC, array_position(${ids}::text[], id), name LIMIT 20`,
  );
}

/** The town and parks nearest to `point`, then every state, that town's first. */
export async function suggestNamedAreas(
  database: Database,
  map: MapStorage,
  point: LatLon | null,
): Promise<NamedArea[]> {
  const selectNearest = async (kind: NamedArea['kind'], count: number): Promise<NamedArea[]> =>
    point
      ? selectAreas(
          database,
          map,
          sql`WHERE kind = ${kind} ORDER BY geom <-> ST_SetSRID(ST_MakePoint(${point.lon}, ${point.lat}), 4326) LIMIT ${count}`,
        )
      : [];
  const towns = await selectNearest('town', 1);
  const states = await selectAreas(
    database,
    map,
    sql`WHERE kind = 'state' ORDER BY id = ${towns[0]?.state ?? ''} DESC, name`,
  );
  return [...towns, ...(await selectNearest('park', NEARBY_PARK_COUNT)), ...states];
}
