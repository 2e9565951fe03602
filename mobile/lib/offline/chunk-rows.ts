import type { ChunkRows } from '@saltbush/core/offline/chunk-rows';
import type { SqlExecutor } from '../database/database';
import { installPoiRows, removePoiRows } from '../pois/offline-store';
import { installSearchRows, removeSearchRows } from '../search/offline-index';
import { installTrackRows, removeTrackRows } from '../tracks/offline-store';

export async function removeChunkRows(transaction: SqlExecutor, chunkId: string): Promise<void> {
  await removeSearchRows(transaction, chunkId);
  await removePoiRows(transaction, chunkId);
  await removeTrackRows(transaction, chunkId);
}

export async function replaceChunkRows(
  transaction: SqlExecutor,
  chunkId: string,
  rows: ChunkRows,
): Promise<void> {
  await removeChunkRows(transaction, chunkId);
  await installSearchRows(transaction, chunkId, rows.searchRows);
  await installPoiRows(transaction, chunkId, rows.pois);
  await installTrackRows(transaction, chunkId, rows.tracks);
}
