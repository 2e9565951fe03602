import type { LatLon } from '@saltbush/core/api/common';
import type { SearchRow } from '@saltbush/core/api/search';
import { computeIndexKeys, getKindToken } from '@saltbush/core/search/index-keys';
import {
  createPrefixRange,
  type CandidateQuery,
  type SearchIndex,
  type TokenRange,
} from '@saltbush/core/search/search-index';
import type { SqlExecutor } from '../database/database';

/** Computing a batch's index keys blocks the UI. */
const INSERT_BATCH_SIZE = 200;
/** Testing a filter reads the row, so only this many of the best tokens are tested. */
const MAX_FILTERED_ROW_COUNT = 5_000;
/** Exclusions reject few rows, so this many candidates for each requested row are nearly always enough. */
const CANDIDATES_PER_ROW = 3;
const RANGES_SQL = `ranges AS MATERIALIZED (SELECT key AS position, value ->> 0 AS low, value ->> 1 AS high FROM json_each(?))`;

/** Removes the rows of `chunkId` that no other chunk holds. */
export async function removeSearchRows(executor: SqlExecutor, chunkId: string): Promise<void> {
  await executor.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `DELETE FROM searchRows WHERE sourceId IN (
         SELECT sourceId FROM searchChunkRows own WHERE chunkId = ? AND NOT EXISTS (
           SELECT 1 FROM searchChunkRows other WHERE other.sourceId = own.sourceId AND other.chunkId <> own.chunkId))`,
      [chunkId],
    );
    await transaction.runStatement('DELETE FROM searchChunkRows WHERE chunkId = ?', [chunkId]);
  });
}

async function insertBatch(
  transaction: SqlExecutor,
  chunkId: string,
  rows: readonly SearchRow[],
): Promise<void> {
  // One OSM node can be both a town and a POI, so the id alone is not unique.
  const records = Object.fromEntries(
    rows.map((row) => [`${row.group}:${row.id}`, { ...computeIndexKeys(row), row }]),
  );
  const sourceIds = JSON.stringify(Object.keys(records));
  await transaction.runStatement(
    'DELETE FROM searchRows WHERE sourceId IN (SELECT value FROM json_each(?))',
    [sourceIds],
  );
  await transaction.runStatement(
    `INSERT INTO searchRows (sourceId, cell, tokensJson, rowJson)
     SELECT key, value ->> 'cell', value -> 'tokens', value -> 'row' FROM json_each(?)`,
    [JSON.stringify(records)],
  );
  await transaction.runStatement('INSERT OR IGNORE INTO searchChunkRows SELECT ?, value FROM json_each(?)', [
    chunkId,
    sourceIds,
  ]);
}

/** Replaces the rows of `chunkId`. */
export async function installSearchRows(
  executor: SqlExecutor,
  chunkId: string,
  rows: readonly SearchRow[],
): Promise<void> {
  await executor.runTransaction(async (transaction) => {
    await removeSearchRows(transaction, chunkId);
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      await insertBatch(transaction, chunkId, rows.slice(start, start + INSERT_BATCH_SIZE));
    }
  });
}

async function countTokens(executor: SqlExecutor, ranges: TokenRange[], limit: number): Promise<number[]> {
  const rows = await executor.selectRows<{ tokenCount: number }>(
    `WITH ${RANGES_SQL}
     SELECT (SELECT count(*) FROM (SELECT 1 FROM searchTokens WHERE token >= low AND token < high LIMIT ?)) AS tokenCount
     FROM ranges ORDER BY position`,
    [JSON.stringify(ranges), limit],
  );
  return rows.map((row) => row.tokenCount);
}

async function selectRows(
  executor: SqlExecutor,
  { ranges, cells, filters, exclusions = [], order, rowLimit }: CandidateQuery,
  candidateCount: number,
): Promise<SearchRow[]> {
  const conditions = filters.map(
    (substrings) => `(${substrings.map(() => 'instr(tokensJson, ?)').join(' OR ')})`,
  );
  conditions.push(...exclusions.map(() => 'NOT instr(tokensJson, ?)'));
  // CROSS JOIN fixes the join order, so each range is one index seek.
  const rows = await executor.selectRows<{ rowJson: string }>(
    `WITH ${RANGES_SQL}
     SELECT rowJson FROM (
       SELECT rowKey, (north * north + east * east + 1) / (weight * weight) AS cost FROM (
         SELECT rowKey, (lat - ?) * ? AS north, (lon - ?) * ? AS east,
           ${order.isWeighted ? 'prominence * (1 + (token = low))' : '1'} AS weight
         FROM ranges ${cells ? 'CROSS JOIN json_each(?) cells' : ''} CROSS JOIN searchTokens
         WHERE token >= low AND token < high ${cells ? 'AND cell = cells.value' : ''})
       ORDER BY cost LIMIT ?) candidates
     CROSS JOIN searchRows USING (rowKey)
     WHERE ${conditions.join(' AND ') || 'TRUE'} ORDER BY cost LIMIT ?`,
    [
      JSON.stringify(ranges),
      ...[order.lat, order.latScale, order.lon, order.lonScale],
      ...(cells ? [JSON.stringify(cells)] : []),
      candidateCount,
      ...filters.flat(),
      ...exclusions,
      rowLimit,
    ],
  );
  return rows.map((row) => JSON.parse(row.rowJson) as SearchRow);
}

async function findRows(executor: SqlExecutor, query: CandidateQuery): Promise<SearchRow[]> {
  const { filters, exclusions = [], rowLimit } = query;
  if (filters.length === 0) {
    if (exclusions.length === 0) return selectRows(executor, query, rowLimit);
    const rows = await selectRows(executor, query, rowLimit * CANDIDATES_PER_ROW);
    if (rows.length === rowLimit) return rows;
  }
  return selectRows(executor, query, MAX_FILTERED_ROW_COUNT);
}

export function createOfflineIndex(executor: SqlExecutor): SearchIndex {
  return {
    countTokens: (ranges, limit) => countTokens(executor, ranges, limit),
    findRows: (query) => findRows(executor, query),
  };
}

/** With `needsDiesel`, omits the stations that are known not to sell it. */
export function listFuelStations(
  executor: SqlExecutor,
  needsDiesel = false,
): Promise<(LatLon & { poiId: string; name: string })[]> {
  return executor.selectRows(
    `SELECT lat, lon, rowJson ->> 'id' AS poiId, rowJson ->> 'name' AS name
    FROM searchTokens JOIN searchRows USING (rowKey)
    WHERE token >= ? AND token < ? AND NOT (? AND rowJson ->> '$.facts.diesel' IS 0)`,
    [...createPrefixRange(getKindToken('fuel')), Number(needsDiesel)],
  );
}
