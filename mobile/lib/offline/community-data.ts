import { conditionPageSchema } from '@saltbush/core/api/conditions';
import { type CellId, getCellBbox } from '@saltbush/core/offline/cells';
import { replaceConditions } from '../conditions/repository';
import type { Runtime } from '../runtime/runtime';
import { transferJson } from './transfer';

const CELLS_PER_REQUEST = 64;

/** Replaces the track conditions, ratings and recent reviews that the device holds for `cells`. */
export async function refreshCommunityData(
  { api, database }: Runtime,
  cells: readonly CellId[],
  signal?: AbortSignal,
): Promise<void> {
  for (let start = 0; start < cells.length; start += CELLS_PER_REQUEST) {
    const body = { bboxes: cells.slice(start, start + CELLS_PER_REQUEST).map(getCellBbox) };
    const conditions = await transferJson(api, '/conditions/query', conditionPageSchema, { body, signal });
    await replaceConditions(database, body, conditions.items);
  }
}
