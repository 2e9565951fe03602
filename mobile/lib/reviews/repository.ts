import type { Bbox } from '@saltbush/core/api/common';
import { type PoiCommunity, poiCommunitySchema, type Review } from '@saltbush/core/api/reviews';
import type { SqlExecutor } from '../database/database';
import { reindexPois } from '../pois/repository';

/** Replaces the stored community data inside `bboxes`, and the nationwide entries, with the server's response. */
export async function replacePoiCommunity(
  executor: SqlExecutor,
  bboxes: readonly Bbox[],
  communities: readonly PoiCommunity[],
): Promise<void> {
  await executor.runTransaction(async (transaction) => {
    const storedRows = await transaction.selectRows<{ poiId: string; communityJson: string }>(
      `SELECT poiId, communityJson FROM json_each(?) AS bbox CROSS JOIN poiCommunity
       WHERE lat BETWEEN bbox.value ->> 1 AND bbox.value ->> 3 AND lon BETWEEN bbox.value ->> 0 AND bbox.value ->> 2
       UNION ALL SELECT poiId, communityJson FROM poiCommunity WHERE communityJson ->> 'isNationwide'`,
      [JSON.stringify(bboxes)],
    );
    const staleJsonById = new Map(storedRows.map((row) => [row.poiId, row.communityJson]));
    const changedEntries: PoiCommunity[] = [];
    for (const community of communities) {
      if (staleJsonById.get(community.poiId) !== JSON.stringify(community)) changedEntries.push(community);
      staleJsonById.delete(community.poiId);
    }
    const removedIds = [...staleJsonById.keys()];
    await transaction.runStatement(
      'DELETE FROM poiCommunity WHERE poiId IN (SELECT value FROM json_each(?))',
      [JSON.stringify(removedIds)],
    );
    await transaction.runStatement(
      `INSERT OR REPLACE INTO poiCommunity (poiId, lat, lon, communityJson)
       SELECT value ->> 'poiId', value ->> 'lat', value ->> 'lon', value FROM json_each(?)`,
      [JSON.stringify(changedEntries)],
    );
    await reindexPois(transaction, [...removedIds, ...changedEntries.map(({ poiId }) => poiId)]);
  });
}

export async function readOfflineReviews(executor: SqlExecutor, poiId: string): Promise<Review[]> {
  const row = await executor.selectRow<{ communityJson: string }>(
    'SELECT communityJson FROM poiCommunity WHERE poiId = ?',
    [poiId],
  );
  return row ? poiCommunitySchema.parse(JSON.parse(row.communityJson)).reviews : [];
}
