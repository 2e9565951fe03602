import type { Bbox, LatLon } from '@saltbush/core/api/common';
import type { EditMarker } from '@saltbush/core/api/poi-edits';
import { type Poi, type PoiDetails, type PoiRatingSummary, poiSchema } from '@saltbush/core/api/pois';
import type { PoiCommunity } from '@saltbush/core/api/reviews';
import { serviceCategorySchema } from '@saltbush/core/api/routing';
import type { SearchRow } from '@saltbush/core/api/search';
import { type CellId, getCellsBbox, getPointCell } from '@saltbush/core/offline/cells';
import { listChunkIds } from '@saltbush/core/offline/chunk-ids';
import {
  ADDED_POI_PREFIX,
  applyPoiEdits,
  listEditMarkers,
  listNearbyServiceIds,
  type PoiRecord,
} from '@saltbush/core/pois/edits';
import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
import {
  PROVIDER_CANDIDATE_COUNT,
  type ServiceKind,
  updateNearbyServices,
} from '@saltbush/core/pois/services';
import { startTimeSlice } from '@saltbush/core/scheduling/time-slice';
import { computeIndexKeys, getKindToken } from '@saltbush/core/search/index-keys';
import { createCommunityRow } from '@saltbush/core/search/poi-rows';
import { createPrefixRange } from '@saltbush/core/search/search-index';
import type { SqlExecutor } from '../database/database';
import type { SqlValue } from '../services/sql-connection';

const REINDEX_BATCH_SIZE = 200;
/** `poiCommunity` has each POI's mapped position, from which a correction may have moved it. */
const MOVE_MARGIN_DEG = 0.1;
const ID_LIST_SQL = 'SELECT value AS poiId FROM json_each(?)';
const EDITED_IDS_SQL = `SELECT poiId FROM poiCommunity WHERE communityJson ->> '$.edits[0]' IS NOT NULL`;

type OfflineRecord = PoiRecord & { summary: PoiRatingSummary };

/** `idsSql` selects `poiId`. A POI can be in the base chunk and in its cell's chunk; the one installed last is used. */
async function listRecords(
  executor: SqlExecutor,
  idsSql: string,
  parameters: SqlValue[] = [],
): Promise<OfflineRecord[]> {
  const rows = await executor.selectRows<{
    poiId: string;
    detailsJson: string | null;
    communityJson: string | null;
  }>(
    `SELECT poiId, json_remove(communityJson, '$.reviews') AS communityJson,
       (SELECT detailsJson FROM offlinePois WHERE id = requested.poiId ORDER BY rowid DESC LIMIT 1) AS detailsJson
     FROM (${idsSql}) AS requested LEFT JOIN poiCommunity USING (poiId)`,
    parameters,
  );
  return rows.map(({ poiId, detailsJson, communityJson }) => {
    const community = JSON.parse(communityJson ?? 'null') as PoiCommunity | null;
    return {
      id: poiId,
      mapped: JSON.parse(detailsJson ?? 'null') as PoiDetails | null,
      // Release 1.0 stored no `edits`.
      edits: community?.edits ?? [],
      summary: community ?? computeRatingSummary({}, false),
    };
  });
}

async function reindexBatch(executor: SqlExecutor, poiIds: readonly string[]): Promise<void> {
  const parameters = [JSON.stringify(poiIds)];
  const rowsSql = `searchRows WHERE sourceId IN (SELECT 'pois:' || value FROM json_each(?))`;
  const storedRows = await executor.selectRows<{ rowJson: string }>(
    `SELECT rowJson FROM ${rowsSql}`,
    parameters,
  );
  const mappedRows = new Map(
    storedRows
      .map(({ rowJson }) => JSON.parse(rowJson) as SearchRow)
      .map((row) => [row.id, row.mappedRow ?? row]),
  );
  const entries = (await listRecords(executor, ID_LIST_SQL, parameters)).flatMap((record) => {
    const poi = applyPoiEdits(record);
    const mappedRow = record.mapped ? mappedRows.get(record.id) : undefined;
    const row = poi && { ...createCommunityRow(poi, record.summary, mappedRow), mappedRow };
    return row ? { ...computeIndexKeys(row), row } : [];
  });
  await executor.runStatement(`DELETE FROM ${rowsSql}`, parameters);
  await executor.runStatement(
    `INSERT INTO searchRows (sourceId, cell, tokensJson, rowJson)
     SELECT 'pois:' || (value ->> '$.row.id'), value ->> 'cell', value -> 'tokens', value -> 'row' FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}

/** Rewrites the search row of each of `poiIds` with its stored rating and edits. */
export async function reindexPois(executor: SqlExecutor, poiIds: readonly string[]): Promise<void> {
  for (let start = 0; start < poiIds.length; start += REINDEX_BATCH_SIZE)
    await reindexBatch(executor, poiIds.slice(start, start + REINDEX_BATCH_SIZE));
}

/** The search rows of `rows` must already be installed. */
export async function installPoiRows(
  executor: SqlExecutor,
  chunkId: string,
  rows: readonly PoiDetails[],
): Promise<void> {
  await executor.runStatement(
    `INSERT OR REPLACE INTO offlinePois (id, chunkId, detailsJson) SELECT value ->> 'id', ?, value FROM json_each(?)`,
    [chunkId, JSON.stringify(rows)],
  );
  const communityRows = await executor.selectRows<{ poiId: string }>(
    `SELECT poiId FROM poiCommunity WHERE poiId IN (${ID_LIST_SQL})`,
    [JSON.stringify(rows.map(({ id }) => id))],
  );
  await reindexPois(
    executor,
    communityRows.map(({ poiId }) => poiId),
  );
}

export async function removePoiRows(executor: SqlExecutor, chunkId: string): Promise<void> {
  await executor.runStatement('DELETE FROM offlinePois WHERE chunkId = ?', [chunkId]);
}

/** Those of `poiIds` that travellers have added or corrected, closed ones included. */
async function listEditedPois(executor: SqlExecutor, poiIds: readonly string[]): Promise<PoiDetails[]> {
  const records = await listRecords(executor, `${EDITED_IDS_SQL} AND poiId IN (${ID_LIST_SQL})`, [
    JSON.stringify(poiIds),
  ]);
  return records.flatMap((record) => applyPoiEdits(record) ?? []);
}

/** The POIs that travellers have added, and those of `poiIds` that they have corrected. */
export async function listAddedOrEditedPois(
  executor: SqlExecutor,
  poiIds: readonly string[],
): Promise<PoiDetails[]> {
  const addedRows = await executor.selectRows<{ poiId: string }>(
    `SELECT poiId FROM poiCommunity WHERE poiId >= ? AND poiId < ?`,
    createPrefixRange(ADDED_POI_PREFIX),
  );
  return listEditedPois(executor, [...poiIds, ...addedRows.map(({ poiId }) => poiId)]);
}

function listEditedRecords(
  executor: SqlExecutor,
  [west, south, east, north]: Bbox,
): Promise<OfflineRecord[]> {
  const idsSql = `${EDITED_IDS_SQL} AND lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?`;
  const margin = MOVE_MARGIN_DEG;
  return listRecords(executor, idsSql, [south - margin, north + margin, west - margin, east + margin]);
}

export async function listOfflineEditMarkers(executor: SqlExecutor, bbox: Bbox): Promise<EditMarker[]> {
  return (await listEditedRecords(executor, bbox)).flatMap(listEditMarkers);
}

async function listProviders(
  executor: SqlExecutor,
  { lat, lon }: LatLon,
  kind: ServiceKind,
): Promise<PoiDetails[]> {
  const records = await listRecords(
    executor,
    `SELECT rowJson ->> 'id' AS poiId FROM (
       SELECT rowKey, lat - ? AS north, lon - ? AS east FROM searchTokens WHERE token >= ? AND token < ?
       ORDER BY north * north + east * east LIMIT ?) CROSS JOIN searchRows USING (rowKey)`,
    [lat, lon, ...createPrefixRange(getKindToken(kind)), PROVIDER_CANDIDATE_COUNT],
  );
  return records.flatMap((record) => applyPoiEdits(record) ?? []);
}

export async function readOfflinePoi(executor: SqlExecutor, poiId: string): Promise<Poi | null> {
  const [record] = await listRecords(executor, 'SELECT ? AS poiId', [poiId]);
  const details = record && applyPoiEdits(record);
  if (!details) return null;
  const editedNeighbors = await listEditedPois(executor, listNearbyServiceIds(details));
  return poiSchema.parse({
    ...record.summary,
    ...(await updateNearbyServices(details, editedNeighbors, (kind) =>
      listProviders(executor, details, kind),
    )),
    photoCount: 0,
  });
}

/** The POIs of `cells` that may serve a route, as edited. Fuel is in the nationwide chunk, so it needs no downloaded cell. */
export async function listServicePois(
  executor: SqlExecutor,
  cells: readonly CellId[],
): Promise<PoiDetails[]> {
  const bbox = getCellsBbox(cells);
  if (!bbox) return [];
  const rows = await executor.selectRows<{ id: string; detailsJson: string; lat: number; lon: number }>(
    `SELECT id, detailsJson, detailsJson ->> 'lat' AS lat, detailsJson ->> 'lon' AS lon, max(rowid) FROM offlinePois
     WHERE chunkId IN (SELECT value FROM json_each(?)) AND lon >= ? AND lat >= ? AND lon <= ? AND lat <= ?
       AND (detailsJson ->> 'category' IN (SELECT value FROM json_each(?))
         OR detailsJson ->> '$.facilities.drinkingWater' OR detailsJson ->> '$.facilities.dumpPoint')
     GROUP BY id`,
    [JSON.stringify(listChunkIds(['base'], cells)), ...bbox, JSON.stringify(serviceCategorySchema.options)],
  );
  const cellSet = new Set(cells);
  const editedPois = (await listEditedRecords(executor, bbox)).flatMap(
    (record) => applyPoiEdits(record) ?? [],
  );
  const editedIds = new Set(editedPois.map(({ id }) => id));
  const slice = startTimeSlice();
  const pois = editedPois.filter((poi) => cellSet.has(getPointCell(poi)));
  for (const row of rows) {
    if (cellSet.has(getPointCell(row)) && !editedIds.has(row.id)) pois.push(JSON.parse(row.detailsJson));
    if (slice.isExpired()) await slice.yieldToEventLoop();
  }
  return pois;
}
