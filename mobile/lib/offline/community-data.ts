import { CONDITION_QUERY_LIMITS } from '@saltbush/core/api/conditions';
import { communityDataSchema } from '@saltbush/core/api/offline';
import { type CellId, getCellBbox } from '@saltbush/core/offline/cells';
import { replaceConditions } from '../conditions/repository';
import { replacePoiCommunity } from '../reviews/offline-store';
import type { Runtime } from '../runtime/runtime';
import { transferJson } from './transfer';

const CELLS_PER_REQUEST = CONDITION_QUERY_LIMITS.bboxCount;

/** Replaces the track conditions, ratings and recent reviews that the device holds for `cells`. */
export async function refreshCommunityData(
  { api, database }: Runtime,
  cells: readonly CellId[],
  signal?: AbortSignal,
): Promise<void> {
  for (let start = 0; start < cells.length; start += CELLS_PER_REQUEST) {
    const body = { cells: cells.slice(start, start + CELLS_PER_REQUEST) };
    const { conditions, pois } = await transferJson(api, '/offline/community', communityDataSchema, {
      body,
      signal,
    });
    const bboxes = body.cells.map(getCellBbox);
    await replaceConditions(database, { bboxes }, conditions);
    await replacePoiCommunity(database, bboxes, pois);
  }
}
