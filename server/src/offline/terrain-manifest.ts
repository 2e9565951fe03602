import type { Position } from '@saltbush/core/api/common';
import type { ManifestEntry } from '@saltbush/core/api/offline';
import { CELL_ZOOM, getTileCorner, type TileCoordinates } from '@saltbush/core/offline/cells';
import { parseChunkId } from '@saltbush/core/offline/chunk-ids';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapVersion } from '../map-data/versions';
import { readElevations } from '../terrain/elevation';

const SAMPLES_PER_SIDE = 32;
/** About 200 m. */
const SLOPE_BASELINE_DEG = 0.002;

/** Bytes of a whole cell of uniform terrain that rises `riseM` over the baseline. Fitted to built chunks. */
const CELL_SIZE_MODELS = {
  contours: (riseM: number) => 43_000 * riseM,
  hillshade: (riseM: number) => 140_000 * Math.sqrt(riseM),
};
/** The hillshade of zooms 6 to 8 has 21 tiles against a cell's 5, with more relief in each. */
const LOW_ZOOM_FACTOR = 4.7;

/** The rise at each point of a grid over `tile` that has elevation data. */
async function sampleRises(map: MapVersion, { z, x, y }: TileCoordinates): Promise<number[]> {
  const offsets = Array.from({ length: SAMPLES_PER_SIDE }, (_, index) => (index + 0.5) / SAMPLES_PER_SIDE);
  const points = offsets.flatMap((offsetY) =>
    offsets.map((offsetX) => getTileCorner({ z, x: x + offsetX, y: y + offsetY })),
  );
  const readOffsetElevations = (east: number, north: number): Promise<(number | null)[]> =>
    readElevations(
      map,
      points.map(([lon, lat]): Position => [lon + east, lat + north]),
    );
  const heights = await readOffsetElevations(0, 0);
  const eastHeights = await readOffsetElevations(SLOPE_BASELINE_DEG, 0);
  const northHeights = await readOffsetElevations(0, SLOPE_BASELINE_DEG);
  return heights.flatMap((height, index) =>
    height === null
      ? []
      : Math.hypot((eastHeights[index] ?? height) - height, (northHeights[index] ?? height) - height),
  );
}

async function estimateTerrainChunks(
  map: MapVersion,
  path: string,
  fingerprint: string,
): Promise<ManifestEntry[]> {
  const tile = parseChunkId(`hillshade/${path}`);
  const rises = await sampleRises(map, tile);
  const createEntry = (tilesetId: keyof typeof CELL_SIZE_MODELS, factor = 1): ManifestEntry => {
    const total = rises.reduce((sum, riseM) => sum + CELL_SIZE_MODELS[tilesetId](riseM), 0);
    return {
      id: `${tilesetId}/${path}`,
      fingerprint,
      sizeBytes: Math.round((factor * total) / SAMPLES_PER_SIDE ** 2),
    };
  };
  return tile.z === CELL_ZOOM
    ? [createEntry('hillshade'), createEntry('contours')]
    : [createEntry('hillshade', LOW_ZOOM_FACTOR)];
}

/** Records the terrain chunks. Their size follows the steepness of the ground. */
export async function insertTerrainManifest(database: Database, map: MapVersion): Promise<void> {
  const { rows } = await sql<{ path: string; fingerprint: string }>`
    SELECT path, md5(string_agg(name || checksum, '' ORDER BY name)) AS fingerprint
    FROM ${getMapTable(map, 'chunk_areas')} AS area
    JOIN ${getMapTable(map, 'elevation_tiles')} AS source ON source.geom && area.geom
    GROUP BY path ORDER BY path
  `.execute(database);
  const entries: ManifestEntry[] = [];
  for (const { path, fingerprint } of rows)
    entries.push(...(await estimateTerrainChunks(map, path, fingerprint)));
  await sql`
    INSERT INTO ${getMapTable(map, 'chunk_manifest')}
    SELECT * FROM json_to_recordset(${JSON.stringify(entries)}) AS (id text, fingerprint text, "sizeBytes" bigint)
  `.execute(database);
}
