import { type Poi, type PoiDetails, poiSchema } from '@saltbush/core/api/pois';
import { serviceCategorySchema } from '@saltbush/core/api/routing';
import { type CellId, getCellsBbox, getPointCell } from '@saltbush/core/offline/cells';
import { listChunkIds } from '@saltbush/core/offline/chunk-ids';
import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
import { startTimeSlice } from '@saltbush/core/scheduling/time-slice';
import type { SqlExecutor } from '../database/database';

export async function installPoiRows(
  executor: SqlExecutor,
  chunkId: string,
  rows: readonly PoiDetails[],
): Promise<void> {
  await executor.runStatement(
    `INSERT OR REPLACE INTO offlinePois (id, chunkId, detailsJson) SELECT value ->> 'id', ?, value FROM json_each(?)`,
    [chunkId, JSON.stringify(rows)],
  );
}

export async function removePoiRows(executor: SqlExecutor, chunkId: string): Promise<void> {
  await executor.runStatement('DELETE FROM offlinePois WHERE chunkId = ?', [chunkId]);
}

/** The POIs of `cells` that may serve a route. Fuel is in the nationwide chunk, so it needs no downloaded cell. */
export async function listServicePois(
  executor: SqlExecutor,
  cells: readonly CellId[],
): Promise<PoiDetails[]> {
  const bbox = getCellsBbox(cells);
  if (!bbox) return [];
  const rows = await executor.selectRows<{ detailsJson: string; lat: number; lon: number }>(
    `SELECT detailsJson, detailsJson ->> 'lat' AS lat, detailsJson ->> 'lon' AS lon, max(rowid) FROM offlinePois
     WHERE chunkId IN (SELECT value FROM json_each(?)) AND lon >= ? AND lat >= ? AND lon <= ? AND lat <= ?
       AND (detailsJson ->> 'category' IN (SELECT value FROM json_each(?))
         OR detailsJson ->> '$.facilities.drinkingWater' OR detailsJson ->> '$.facilities.dumpPoint')
     GROUP BY id`,
    [JSON.stringify(listChunkIds(['base'], cells)), ...bbox, JSON.stringify(serviceCategorySchema.options)],
  );
  const cellSet = new Set(cells);
  const slice = startTimeSlice();
  const pois: PoiDetails[] = [];
  for (const row of rows) {
    if (cellSet.has(getPointCell(row))) pois.push(JSON.parse(row.detailsJson));
    if (slice.isExpired()) await slice.yieldToEventLoop();
  }
  return pois;
}

/** A POI can be in the base chunk and in its cell's chunk; the one installed last is used. */
export async function readOfflinePoi(executor: SqlExecutor, poiId: string): Promise<Poi | null> {
  const row = await executor.selectRow<{ detailsJson: string; communityJson: string | null }>(
    `SELECT detailsJson, communityJson FROM offlinePois LEFT JOIN poiCommunity ON poiId = id
     WHERE id = ? ORDER BY offlinePois.rowid DESC LIMIT 1`,
    [poiId],
  );
  if (!row) return null;
  const summary: object = row.communityJson ? JSON.parse(row.communityJson) : computeRatingSummary({}, false);
  return poiSchema.parse({ ...summary, ...JSON.parse(row.detailsJson), photoCount: 0 });
}
