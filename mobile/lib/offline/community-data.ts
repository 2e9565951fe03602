import { timestampSchema } from '@saltbush/core/api/common';
import {
  CONDITION_QUERY_LIMITS,
  conditionPageSchema,
  type ConditionQuery,
} from '@saltbush/core/api/conditions';
import { communityDataSchema } from '@saltbush/core/api/offline';
import { type CellId, getCellBbox } from '@saltbush/core/offline/cells';
import { replaceConditions } from '../conditions/repository';
import { replacePoiCommunity } from '../reviews/offline-store';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import { type Setting, writeSetting } from '../settings/settings';
import { transferJson } from '../api/transfer';

const CELLS_PER_REQUEST = CONDITION_QUERY_LIMITS.bboxCount;

/** When the device last received the nationwide closure list. */
export const CLOSURES_UPDATED_SETTING: Setting<string | null> = {
  key: 'closuresUpdatedAt',
  scope: 'device',
  schema: timestampSchema.nullable(),
  defaultValue: null,
};

/** Stores every closure and caution, because a route on the device can leave the downloaded cells. */
async function refreshClosureList(runtime: Runtime, signal?: AbortSignal): Promise<void> {
  const body: ConditionQuery = { bboxes: [[-180, -90, 180, 90]], excludesOpen: true };
  const { items } = await transferJson(runtime.api, '/conditions/query', conditionPageSchema, {
    body,
    signal,
  });
  await replaceConditions(runtime.database, body, items);
  await writeSetting(runtime.database, CLOSURES_UPDATED_SETTING, getTimestamp(runtime));
}

/** Replaces the track conditions, ratings and recent reviews that the device holds for `cells`, and its closure list. */
export async function refreshCommunityData(
  runtime: Runtime,
  cells: readonly CellId[],
  signal?: AbortSignal,
): Promise<void> {
  const { api, database } = runtime;
  if (cells.length > 0) await refreshClosureList(runtime, signal);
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
