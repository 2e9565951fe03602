import type { Bbox } from '@saltbush/core/api/common';
import { type PoiCommunity, poiCommunitySchema, type Review } from '@saltbush/core/api/reviews';
import type { SqlExecutor } from '../database/database';

/** Replaces the stored community data inside `bboxes` with the server's answer for them. */
export async function replacePoiCommunity(
  executor: SqlExecutor,
  bboxes: readonly Bbox[],
  communities: readonly PoiCommunity[],
): Promise<void> {
  await executor.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `DELETE FROM poiCommunity WHERE poiId IN (
         SELECT poiId FROM json_each(?) AS bbox CROSS JOIN poiCommunity
         WHERE lat BETWEEN bbox.value ->> 1 AND bbox.value ->> 3 AND lon BETWEEN bbox.value ->> 0 AND bbox.value ->> 2)`,
      [JSON.stringify(bboxes)],
    );
    await transaction.runStatement(
      `INSERT OR REPLACE INTO poiCommunity (poiId, lat, lon, communityJson)
       SELECT value ->> 'poiId', value ->> 'lat', value ->> 'lon', value FROM json_each(?)`,
      [JSON.stringify(communities)],
    );
  });
}

export async function readOfflineReviews(executor: SqlExecutor, poiId: string): Promise<Review[]> {
  const row = await executor.selectRow<{ communityJson: string }>(
    'SELECT communityJson FROM poiCommunity WHERE poiId = ?',
    [poiId],
  );
  return row ? poiCommunitySchema.parse(JSON.parse(row.communityJson)).reviews : [];
}
