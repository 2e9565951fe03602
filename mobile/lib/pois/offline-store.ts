import { type Poi, type PoiDetails, poiSchema } from '@saltbush/core/api/pois';
import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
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
