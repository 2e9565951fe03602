import type { ChunkRows } from '@saltbush/core/offline/chunk-rows';
import type { SqlExecutor } from '../database/database';
import { installPoiRows, removePoiRows } from '../pois/repository';
import { installSearchRows, removeSearchRows } from '../search/offline-index';
import { installTrackRows, removeTrackRows } from '../tracks/repository';

/** Serialising a batch blocks the UI, and awaiting its statement lets the UI run. */
const BATCH_ROW_COUNT = 500;

async function installInBatches<Row>(
  transaction: SqlExecutor,
  chunkId: string,
  rows: readonly Row[],
  installRows: (transaction: SqlExecutor, chunkId: string, rows: readonly Row[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT)
    await installRows(transaction, chunkId, rows.slice(start, start + BATCH_ROW_COUNT));
}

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
  await installInBatches(transaction, chunkId, rows.pois, installPoiRows);
  await installInBatches(transaction, chunkId, rows.tracks, installTrackRows);
}
