import type { Bbox } from '@saltbush/core/api/common';
import { AUSTRALIA_BBOX, mergeBboxes } from '@saltbush/core/geo/bbox';
import { CELL_GRID_SIZE, CELL_ZOOM, listCellsInBbox } from '@saltbush/core/offline/cells';
import { getChunkMaxZoom, listChunkIds, parseChunkId } from '@saltbush/core/offline/chunk-ids';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage, type MapVersion } from '../map-data/versions';
import { selectBbox } from '../tracks/geometry-sql';

/** About 3 km, which covers the error of a generalised coast or border. */
const BOUNDARY_MARGIN_DEG = 0.03;

async function measureDataExtent(database: Database, map: MapVersion): Promise<Bbox> {
  const pointExtents = ['towns', 'pois', 'places', 'addresses'].map(
    (tableName) => sql`SELECT ST_Extent(geom) FROM ${getMapTable(map, tableName)}`,
  );
  const { rows } = await sql<{ bbox: Bbox }>`
    SELECT ${selectBbox(sql`extent`)} AS bbox FROM (
      SELECT ST_Extent(envelope) AS extent FROM ${getMapTable(map, 'tracks')}
      UNION ALL ${sql.join(pointExtents, sql` UNION ALL `)}
    ) AS extents WHERE extent IS NOT NULL
  `.execute(database);
  return (
    mergeBboxes([AUSTRALIA_BBOX, map.metadata.terrainBbox, ...rows.map(({ bbox }) => bbox)]) ?? AUSTRALIA_BBOX
  );
}

/** Creates the empty `chunk_manifest` and `chunk_sources`, and `chunk_areas` with the footprint and zooms of every chunk that can hold data. */
export async function createManifestTables(database: Database, map: MapVersion): Promise<void> {
  const areaTable = getMapTable(map, 'chunk_areas');
  await sql`
    CREATE TABLE ${getMapTable(map, 'chunk_manifest')} (
      id text PRIMARY KEY, fingerprint text NOT NULL, size_bytes bigint NOT NULL, track_count integer
    );
    CREATE UNLOGGED TABLE ${getMapTable(map, 'chunk_sources')} (path text, hash numeric, size_bytes float8, track_count integer);
    CREATE TABLE ${areaTable} (
      path text PRIMARY KEY, min_zoom integer NOT NULL, max_zoom integer, projected geometry NOT NULL, geom geometry NOT NULL
    )
  `.execute(database);
  const areas = listChunkIds(['base'], listCellsInBbox(await measureDataExtent(database, map)))
    .map(parseChunkId)
    .map(({ z, x, y }) => ({ z, x, y, last: getChunkMaxZoom(z) }));
  // JSON writes the unlimited maximum zoom of a cell as null, which LEAST ignores.
  await sql`
    INSERT INTO ${areaTable}
    SELECT concat_ws('/', z, x, y), z, last, ST_TileEnvelope(z, x, y), ST_Transform(ST_TileEnvelope(z, x, y), 4326)
    FROM json_to_recordset(${JSON.stringify(areas)}) AS (z integer, x integer, y integer, last integer)
  `.execute(database);
  await sql`
    CREATE INDEX ON ${areaTable} USING gist (projected);
    CREATE INDEX ON ${areaTable} USING gist (geom);
    ANALYZE ${areaTable}
  `.execute(database);
}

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
