import { type SearchRequest, type SearchResponse, searchResponseSchema } from '@saltbush/core/api/search';
import type { LatLon } from '@saltbush/core/api/common';
import type { DecodedWords } from '@saltbush/core/api/words';
import { runSearch } from '@saltbush/core/search/run-search';
import type { ApiClient } from '../api/client';
import type { SqlExecutor } from '../database/database';
import { findCachedPoint } from '../words/word-cache';
import { createOfflineIndex } from './offline-index';

/** The word list is only on the server, so the device decodes only cached or downloaded addresses. */
async function decodeKnownWords(executor: SqlExecutor, words: string[]): Promise<DecodedWords> {
  const threeWords = words.join('.');
  const point =
    (await findCachedPoint(executor, threeWords)) ??
    (await executor.selectRow<LatLon>(
      `SELECT detailsJson ->> 'lat' AS lat, detailsJson ->> 'lon' AS lon FROM offlinePois WHERE detailsJson ->> 'threeWords' = ?`,
      [threeWords],
    ));
  return point
    ? { point }
    : { errorMessage: 'Finding these Saltbush words needs a connection. Coordinates work offline.' };
}

export function searchDevice(executor: SqlExecutor, request: SearchRequest): Promise<SearchResponse> {
  return runSearch(
    { index: createOfflineIndex(executor), decodeWords: (words) => decodeKnownWords(executor, words) },
    request,
  );
}

export function searchServer(
  api: ApiClient,
  request: SearchRequest,
  signal?: AbortSignal,
): Promise<SearchResponse> {
  const query = { ...request, filters: request.filters?.join() || undefined, bbox: request.bbox?.join() };
  return api.requestJson('/search', searchResponseSchema, { query, signal });
}
