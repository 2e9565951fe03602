import { RENDERED_TILESETS } from '@saltbush/core/map-style/tilesets';
import { sql } from 'kysely';
import type { StorageContext } from '../context';
import { getMapTable, type MapStorage } from '../map-data/versions';
import type { TileCoordinates } from '../terrain/height-raster';

const EXTENT = 4096;
/** About 1 m a unit, because the last zoom is overzoomed to street level. */
const MAX_ZOOM_EXTENT = 8192;
const BUFFER_FRACTION = 1 / 64;

export async function renderBaseTile(
  { database }: StorageContext,
  map: MapStorage,
  { z, x, y }: TileCoordinates,
): Promise<Uint8Array | null> {
  const extent = z === RENDERED_TILESETS.base.maxZoom ? MAX_ZOOM_EXTENT : EXTENT;
  const envelope = sql`ST_TileEnvelope(${z}, ${x}, ${y})`;
  // A name's baseline goes unclipped into the one tile that holds its middle.
  const { rows } = await sql<{ content: Buffer | null }>`
    SELECT string_agg(content, '' ORDER BY layer) AS content
    FROM (
      SELECT layer, ST_AsMVT(feature, layer, ${extent}, 'geom') AS content
      FROM ${getMapTable(map, 'tile_features')} AS source
      CROSS JOIN jsonb_exists(properties, 'zoom') AS is_baseline
      CROSS JOIN ST_AsMVTGeom(source.geom, ${envelope}, ${extent}, ${extent * BUFFER_FRACTION}, NOT is_baseline) AS clipped
      CROSS JOIN LATERAL (SELECT properties, clipped AS geom) AS feature
      WHERE source.geom && ST_TileEnvelope(${z}, ${x}, ${y}, margin => ${BUFFER_FRACTION})
        AND min_zoom <= ${z} AND max_zoom >= ${z} AND clipped IS NOT NULL
        AND (NOT is_baseline OR ST_Centroid(source.geom) && ${envelope})
      GROUP BY layer
    ) AS layers
  `.execute(database);
  return rows[0]?.content ?? null;
}
