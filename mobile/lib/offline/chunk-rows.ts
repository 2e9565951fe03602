import type { ChunkRows } from '@saltbush/core/offline/chunk-rows';
import type { SqlExecutor } from '../database/database';
import { installSearchRows, removeSearchRows } from '../search/offline-index';
import { installTrackRows, removeTrackRows } from '../tracks/offline-store';

export async function removeChunkRows(transaction: SqlExecutor, chunkId: string): Promise<void> {
  await removeSearchRows(transaction, chunkId);
  await removeTrackRows(transaction, chunkId);
}

export async function replaceChunkRows(
  transaction: SqlExecutor,
  chunkId: string,
  rows: ChunkRows,
): Promise<void> {
  await removeChunkRows(transaction, chunkId);
  await installSearchRows(transaction, chunkId, rows.searchRows);
  await installTrackRows(transaction, chunkId, rows.tracks);
}
