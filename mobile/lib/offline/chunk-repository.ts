import type { ManifestEntry } from '@saltbush/core/api/offline';
import { CELL_ZOOM } from '@saltbush/core/offline/cells';
import type { SqlExecutor } from '../database/database';

export function listInstalledChunks(executor: SqlExecutor): Promise<ManifestEntry[]> {
  return executor.selectRows('SELECT * FROM offlineChunks WHERE fingerprint IS NOT NULL');
}

/** The installed chunks with the track counts that a download plan compares. */
export function listCountedChunks(executor: SqlExecutor): Promise<ManifestEntry[]> {
  return executor.selectRows(
    `SELECT *, (SELECT count(*) FROM offlineTracks WHERE chunkId = offlineChunks.id) AS trackCount
     FROM offlineChunks WHERE fingerprint IS NOT NULL`,
  );
}

/** Every chunk that may have files or rows, unfinished ones included. */
export function listRecordedChunks(
  executor: SqlExecutor,
): Promise<{ id: string; fingerprint: string | null }[]> {
  return executor.selectRows('SELECT id, fingerprint FROM offlineChunks');
}

/** The first and last path of each installed chunk, which are null for a chunk without files. */
export function listChunkEndPaths(
  executor: SqlExecutor,
): Promise<{ id: string; firstPath: string | null; lastPath: string | null }[]> {
  return executor.selectRows(
    `SELECT id, pathsJson ->> '$[0]' AS firstPath, pathsJson ->> '$[#-1]' AS lastPath
     FROM offlineChunks JOIN offlineChunkFiles ON chunkId = id WHERE fingerprint IS NOT NULL`,
  );
}

/** The installed cell of the base map with the most data, and the position of one of its POIs if it has any. */
export function findLargestCellChunk(
  executor: SqlExecutor,
): Promise<{ id: string; lat: number | null; lon: number | null } | null> {
  return executor.selectRow(
    `SELECT chunk.id, detailsJson ->> 'lat' AS lat, detailsJson ->> 'lon' AS lon
     FROM (SELECT id FROM offlineChunks WHERE id LIKE ? AND fingerprint IS NOT NULL AND sizeBytes > 0
           ORDER BY sizeBytes DESC LIMIT 1) AS chunk
     LEFT JOIN offlinePois ON chunkId = chunk.id LIMIT 1`,
    [`base/${CELL_ZOOM}/%`],
  );
}

export async function listChunkPaths(executor: SqlExecutor, chunkId: string): Promise<string[]> {
  const row = await executor.selectRow<{ pathsJson: string }>(
    'SELECT pathsJson FROM offlineChunkFiles WHERE chunkId = ?',
    [chunkId],
  );
  return row ? JSON.parse(row.pathsJson) : [];
}

export async function saveChunkPaths(
  executor: SqlExecutor,
  chunkId: string,
  paths: readonly string[],
): Promise<void> {
  await executor.runTransaction(async (transaction) => {
    await transaction.runStatement('INSERT OR IGNORE INTO offlineChunks (id) VALUES (?)', [chunkId]);
    await transaction.runStatement('INSERT OR REPLACE INTO offlineChunkFiles VALUES (?, ?)', [
      chunkId,
      JSON.stringify(paths),
    ]);
  });
}

export async function markChunksInstalled(
  executor: SqlExecutor,
  chunks: readonly ManifestEntry[],
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO offlineChunks (id, fingerprint, sizeBytes)
     SELECT value ->> 'id', value ->> 'fingerprint', value ->> 'sizeBytes' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET fingerprint = excluded.fingerprint, sizeBytes = excluded.sizeBytes`,
    [JSON.stringify(chunks)],
  );
}

export async function markChunkUninstalled(executor: SqlExecutor, chunkId: string): Promise<void> {
  await executor.runStatement('UPDATE offlineChunks SET fingerprint = NULL WHERE id = ?', [chunkId]);
}

export async function deleteChunkRecord(executor: SqlExecutor, chunkId: string): Promise<void> {
  await executor.runStatement('DELETE FROM offlineChunks WHERE id = ?', [chunkId]);
}
