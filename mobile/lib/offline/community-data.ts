import { CONDITION_QUERY_LIMITS } from '@saltbush/core/api/conditions';
import { communityDataSchema } from '@saltbush/core/api/offline';
import { type CellId, getCellBbox } from '@saltbush/core/offline/cells';
import { transferJson } from '../api/transfer';
import { refreshConditions } from '../conditions/repository';
import { replacePoiCommunity } from '../reviews/repository';
import type { Runtime } from '../runtime/runtime';

const CELLS_PER_REQUEST = CONDITION_QUERY_LIMITS.bboxCount;

/** Refreshes the nationwide conditions, and replaces the ratings and recent reviews that the device holds for `cells`. */
export async function refreshCommunityData(
  runtime: Runtime,
  cells: readonly CellId[],
  signal?: AbortSignal,
): Promise<void> {
  const { api, database } = runtime;
  if (cells.length > 0) await refreshConditions(runtime, signal);
  for (let start = 0; start < cells.length; start += CELLS_PER_REQUEST) {
    const body = { cells: cells.slice(start, start + CELLS_PER_REQUEST), excludesConditions: true };
    const { pois } = await transferJson(api, '/offline/community', communityDataSchema, { body, signal });
    await replacePoiCommunity(database, body.cells.map(getCellBbox), pois);
  }
}
