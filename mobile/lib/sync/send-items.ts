import { LIMITS } from '@saltbush/core/api/limits';
import type { PushRequest } from '@saltbush/core/api/sync';
import { formatBytes } from '@saltbush/core/format/units';
import { ApiError } from '../api/errors';
import { applyPushResponse, applyRejection, type OutgoingItem } from './apply-results';
import { checkForLostWrites } from './lost-writes';
import { readCursor, type SyncPass } from './pass';
import { storablePushSchema } from './responses';

const BASE_TIMEOUT_MS = 60_000;
/** The timeout allows for a link as slow as 16 kbit/s. */
const MIN_BYTES_PER_MS = 2;
/** Leaves room for the rest of the request and for multi-byte characters. */
const MAX_PAYLOAD_LENGTH = LIMITS.jsonRequestBytes * 0.98;
/** The statuses that one bad record can cause for its whole request. */
const RECORD_FAILURE_STATUSES = [400, 413, 500];
/** This many records failing with status 500 indicates a server fault, which aborts the pass. */
const MAX_SERVER_ERROR_COUNT = 3;

async function postItems(pass: SyncPass, items: readonly OutgoingItem[]): Promise<void> {
  const trips = await pass.database.selectRows<{ id: string; name: string }>(
    `SELECT id, name FROM trips WHERE id IN (SELECT value FROM json_each(?)) AND syncState != 'dirty'`,
    [JSON.stringify(items.map((item) => (item.collection === 'trips' ? null : item.tripId)))],
  );
  const body: PushRequest = {
    since: await readCursor(pass),
    deviceId: (await pass.database.selectRow<{ id: string }>('SELECT id FROM syncDevice'))?.id,
    tripNames: Object.fromEntries(trips.map(({ id, name }) => [id, name])),
  };
  for (const { collection, payloadJson } of items) (body[collection] ??= []).push(JSON.parse(payloadJson));
  const sizeBytes = items.reduce((sum, item) => sum + item.payloadJson.length, 0);
  const timeoutMs = BASE_TIMEOUT_MS + sizeBytes / MIN_BYTES_PER_MS;
  const response = await pass.requestJson('/sync/push', storablePushSchema, { body, timeoutMs });
  await checkForLostWrites(pass, response.skippedRanges);
  await pass.runTransaction((transaction) => applyPushResponse(pass, transaction, items, response));
}

/** Sends one page of one collection and commits its results. A page that fails whole is sent again item by item. */
export async function sendItems(pass: SyncPass, items: readonly OutgoingItem[]): Promise<void> {
  const [firstItem] = items;
  if (!firstItem) return;
  const rejectItem = (message: string): Promise<void> =>
    pass.runTransaction((transaction) => applyRejection(pass, transaction, firstItem, message));
  // The server closes the connection on an oversized body, which is indistinguishable from a network failure.
  if (items.length === 1 && firstItem.payloadJson.length > MAX_PAYLOAD_LENGTH) {
    return rejectItem(`It is over the ${formatBytes(LIMITS.jsonRequestBytes)} limit.`);
  }
  try {
    await postItems(pass, items);
  } catch (error) {
    if (!(error instanceof ApiError && RECORD_FAILURE_STATUSES.includes(error.status))) throw error;
    if (items.length > 1) for (const item of items) await sendItems(pass, [item]);
    else if (error.status !== 500) await rejectItem(error.message);
    else if (pass.serverErrors.set(firstItem.recordId, error).size >= MAX_SERVER_ERROR_COUNT) throw error;
  }
}
