import { CELL_ZOOM } from '@saltbush/core/offline/cells';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { IS_LISTED_TRACK } from '../tracks/repository';

/** Fitted to built chunks. The real-data tests fail if an estimate drifts by more than 25%. */
const BYTES_PER = {
  chunk: 3_000,
  tileVertex: 2.2,
  tileFeature: 9,
  propertyCharacter: 0.57,
  polygonTile: 140,
  track: 220,
  trackVertex: 4.1,
};
const WORLD_WIDTH_M = 40_075_016;
const TILE_SHARD_COUNT = 3;

function estimateTermBytes(name: keyof typeof BYTES_PER, count: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`${sql.lit(BYTES_PER[name])}::float8 * (${count})`;
}

// Each of these selects `path`, `hash` and `size_bytes` for every source row of every chunk.

/** A shard is every TILE_SHARD_COUNT-th page of the table. */
function selectTileSources(map: MapStorage, shardIndex: number): RawBuilder<unknown> {
  // A feature is repeated in each tile whose edge it crosses; the sums run over the zooms of the chunk.
  const tilesPerMetre = sql`(2 ^ (last_zoom + 1) - 2 ^ first_zoom) / ${sql.lit(WORLD_WIDTH_M)}`;
  const tilesPerSquareMetre = sql`(4 ^ (last_zoom + 1) - 4 ^ first_zoom) / 3 / ${sql.lit(WORLD_WIDTH_M)} ^ 2`;
  const span = sql`(ST_XMax(part) - ST_XMin(part) + ST_YMax(part) - ST_YMin(part))`;
  const copyCount = sql`(zoom_count + ${span} * ${tilesPerMetre})`;
  return sql`
    SELECT path, hashtextextended(properties::text || md5(ST_AsBinary(part)), first_zoom * 32 + last_zoom) AS hash,
      ${estimateTermBytes('tileVertex', sql`ST_NPoints(part) * zoom_count`)} + ${estimateTermBytes('tileFeature', copyCount)}
        + ${estimateTermBytes('propertyCharacter', sql`length(properties::text) * ${copyCount}`)}
        + ${estimateTermBytes('polygonTile', sql`ST_Area(part) * ${tilesPerSquareMetre}`)} AS size_bytes
    FROM ${getMapTable(map, 'tile_features')} AS feature
    JOIN ${getMapTable(map, 'chunk_areas')} AS area ON area.projected && feature.geom
    CROSS JOIN LATERAL (
      SELECT GREATEST(area.min_zoom, feature.min_zoom) AS first_zoom, LEAST(area.max_zoom, feature.max_zoom) AS last_zoom
    ) AS zooms
    CROSS JOIN LATERAL (
      SELECT last_zoom - first_zoom + 1 AS zoom_count, ST_ClipByBox2D(feature.geom, area.projected) AS part
      WHERE first_zoom <= last_zoom OFFSET 0
    ) AS clipped
    WHERE NOT ST_IsEmpty(part) AND (feature.ctid::text::point)[0]::integer % ${sql.lit(TILE_SHARD_COUNT)} = ${sql.lit(shardIndex)}`;
}

/**
 * The three sources of a track are grouped rather than joined. The planner can estimate a spatial join at a few
 * rows, and then joins unindexed subqueries in quadratic time.
 */
function selectTrackSources(map: MapStorage): RawBuilder<unknown> {
  const roads = getMapTable(map, 'roads');
  return sql`
    SELECT path, hashtextextended(concat(track, obstruction, profile, way_hash, node_hash), 0),
      ${estimateTermBytes('track', sql`1`)} + ${estimateTermBytes('trackVertex', sql`vertex_count`)}
        + length(concat(obstruction, profile))
    FROM (
      SELECT track_id, array_agg(DISTINCT path) FILTER (WHERE path IS NOT NULL) AS paths,
        sum(vertex_count) AS vertex_count, sum(way_hash) AS way_hash, sum(node_hash) AS node_hash
      FROM (
        SELECT track_id, NULL AS path, ST_NPoints(geom) AS vertex_count,
          hashtextextended(concat(surface, tags, md5(ST_AsBinary(geom))), 0) AS way_hash, NULL::bigint AS node_hash
        FROM ${roads}
        UNION ALL
        SELECT track_id, path, NULL, NULL, NULL FROM ${roads} AS road
        JOIN ${getMapTable(map, 'chunk_areas')} AS area ON area.min_zoom = ${CELL_ZOOM} AND ST_Intersects(area.geom, road.geom)
        UNION ALL
        SELECT track_id, NULL, NULL, NULL, hashtextextended(concat(kind, is_blocking), 0)
        FROM ${getMapTable(map, 'road_nodes')} AS node,
          LATERAL (SELECT track_id FROM ${roads} WHERE geom && node.geom AND node_id = ANY (node_ids) OFFSET 0) AS road
      ) AS parts
      GROUP BY track_id
    ) AS totals
    CROSS JOIN unnest(paths) AS path
    LEFT JOIN ${getMapTable(map, 'track_details')} USING (track_id)
    JOIN ${getMapTable(map, 'tracks')} AS track ON track.id = track_id AND ${IS_LISTED_TRACK}`;
}

function selectRecordSources(
  map: MapStorage,
  tableName: string,
  jsonColumn: string,
  geometryColumn: string,
): RawBuilder<unknown> {
  const text = sql`${sql.id(jsonColumn)}::text`;
  return sql`
    SELECT path, hashtextextended(${text}, 0), octet_length(${text})
    FROM ${getMapTable(map, tableName)} AS record
    JOIN ${getMapTable(map, 'chunk_areas')} AS area ON area.geom && ${sql.id('record', geometryColumn)}
    WHERE area.min_zoom = ${CELL_ZOOM} OR (area.min_zoom = 0 AND is_nationwide)`;
}

async function summarizeSources(
  database: Database,
  map: MapStorage,
  sources: RawBuilder<unknown>,
  trackCount = sql`0`,
): Promise<void> {
  await sql`
    INSERT INTO ${getMapTable(map, 'chunk_sources')}
    SELECT path, sum(hash), sum(size_bytes), ${trackCount} FROM (${sources}) AS sources (path, hash, size_bytes) GROUP BY path
  `.execute(database);
}

export async function summarizeTileSources(database: Database, map: MapStorage): Promise<void> {
  await Promise.all(
    Array.from({ length: TILE_SHARD_COUNT }, (_value, shardIndex) =>
      summarizeSources(database, map, selectTileSources(map, shardIndex)),
    ),
  );
}

export function summarizeTrackSources(database: Database, map: MapStorage): Promise<void> {
  return summarizeSources(database, map, selectTrackSources(map), sql`count(*)`);
}

/**
 * Records the estimated size of each base chunk and a hash of its source rows, without building any. The tile
 * and track sources must be summarised first.
 */
export async function insertBaseManifest(database: Database, map: MapStorage): Promise<void> {
  await Promise.all([
    summarizeSources(database, map, selectRecordSources(map, 'search_rows', 'content', 'envelope')),
    summarizeSources(database, map, selectRecordSources(map, 'poi_details', 'details', 'geom')),
  ]);
  const sourceTable = getMapTable(map, 'chunk_sources');
  await sql`
    INSERT INTO ${getMapTable(map, 'chunk_manifest')}
    SELECT 'base/' || path, md5(sum(hash)::text), ${sql.lit(BYTES_PER.chunk)} + sum(size_bytes), sum(track_count)
    FROM ${sourceTable} GROUP BY path;
    DROP TABLE ${sourceTable}
  `.execute(database);
}
