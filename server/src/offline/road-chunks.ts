import { CELL_ZOOM } from '@saltbush/core/offline/cells';
import type { ChunkFile } from '@saltbush/core/offline/chunk-format';
import { BACKBONE_TILESET_ID, getRoadFilePath, parseChunkId } from '@saltbush/core/offline/chunk-ids';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { listGraphFiles, readGraphFile } from '../routing/graph-files';

/** A cell's roads are stored in its base chunk, and each backbone file in a chunk of its own. */
function getRoadChunkId(fileId: string): string {
  return `${fileId.startsWith(`${CELL_ZOOM}/`) ? 'base' : BACKBONE_TILESET_ID}/${fileId}`;
}

/** Adds each graph file to the fingerprint and size of its chunk. The base chunks must be recorded first. */
export async function insertRoadManifest(database: Database, map: MapStorage): Promise<void> {
  const files = (await listGraphFiles(map)) ?? [];
  const entries = files.map((file) => ({ ...file, id: getRoadChunkId(file.id) }));
  await sql`
    INSERT INTO ${getMapTable(map, 'chunk_manifest')} AS chunk (id, fingerprint, size_bytes)
    SELECT * FROM json_to_recordset(${JSON.stringify(entries)}) AS (id text, fingerprint text, "sizeBytes" bigint)
    ON CONFLICT (id) DO UPDATE
    SET fingerprint = md5(chunk.fingerprint || excluded.fingerprint), size_bytes = chunk.size_bytes + excluded.size_bytes
  `.execute(database);
}

export async function readRoadFiles(map: MapStorage, chunkId: string): Promise<ChunkFile[]> {
  const { z, x, y } = parseChunkId(chunkId);
  const fileId = `${z}/${x}/${y}`;
  const bytes = getRoadChunkId(fileId) === chunkId ? await readGraphFile(map, fileId) : null;
  return bytes ? [{ path: getRoadFilePath(fileId), bytes }] : [];
}
