import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
import { computeIndexKeys } from '@saltbush/core/search/index-keys';
import { createCommunityRow } from '@saltbush/core/search/poi-rows';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { findMapVersion, type MapStorage } from '../map-data/versions';
import { listPoiDetails } from '../submissions/poi-details';
import { claimStaleRows, hasStaleRows, listStaleRows, replaceCommunityRows } from './community-repository';

const BATCH_SIZE = 1_000;

/** Gives each POI a search row that has its edits and rating. */
async function rewriteRows(transaction: Database, map: MapStorage, poiIds: string[]): Promise<void> {
  const staleRows = await listStaleRows(transaction, map, poiIds);
  const pois = await listPoiDetails(transaction, map, poiIds);
  const poisById = new Map(pois.map((poi) => [poi.id, poi]));
  const records = staleRows.flatMap(({ poiId, rowKey, mappedRow, countsByRating, verified }) => {
    const poi = poisById.get(poiId);
    const content = poi && createCommunityRow(poi, computeRatingSummary(countsByRating, verified), mappedRow);
    return content ? { key: rowKey, content, ...computeIndexKeys(content) } : [];
  });
  await replaceCommunityRows(transaction, map, staleRows, records);
}

/** Brings the search index up to date with the ratings and edits that triggers, or an import, have marked stale. */
export async function refreshCommunityRows(context: StorageContext): Promise<void> {
  let isStale = await hasStaleRows(context.database);
  while (isStale) {
    isStale = await context.database.transaction().execute(async (transaction) => {
      const poiIds = await claimStaleRows(transaction, BATCH_SIZE);
      // The version is read after the claim, so a switch that commits later marks these rows stale again.
      const map = await findMapVersion({ ...context, database: transaction });
      if (map) await rewriteRows(transaction, map, poiIds);
      return poiIds.length === BATCH_SIZE;
    });
  }
}
