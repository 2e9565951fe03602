import type { Bbox } from '@saltbush/core/api/common';
import type { PoiCommunity, Review } from '@saltbush/core/api/reviews';
import { applyPoiEdits, isAddedPoi } from '@saltbush/core/pois/edits';
import { getPoiKind, NATIONWIDE_POI_KINDS } from '@saltbush/core/pois/kinds';
import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
import type { StorageContext } from '../context';
import type { MapStorage } from '../map-data/versions';
import { listPoiRecords } from '../submissions/poi-details';
import { listRatingRows, selectCommunityPoiIds } from './community-repository';
import { listRecentReviews } from './repository';

const RECENT_REVIEW_COUNT = 5;

/**
 * The public data of every POI in `bboxes` that is verified, reviewed or edited, and of every edited fuel stop
 * and hospital. It is repeated under each former id of a POI, for downloads of an earlier map.
 */
export async function listPoiCommunity(
  { database }: StorageContext,
  map: MapStorage,
  bboxes: readonly Bbox[],
): Promise<PoiCommunity[]> {
  const records = await listPoiRecords(database, map, selectCommunityPoiIds(map, bboxes));
  const poiIds = records.map(({ id }) => id);
  const reviewLists = new Map(poiIds.map((id): [string, Review[]] => [id, []]));
  for (const review of await listRecentReviews(database, poiIds, RECENT_REVIEW_COUNT))
    reviewLists.get(review.poiId)?.push(review);
  const rows = await listRatingRows(database, poiIds);

  return records.flatMap((record, index) => {
    const [poi, row] = [record.mapped ?? applyPoiEdits(record), rows[index]];
    if (!poi || !row) return [];
    // The edit that added a POI creates it under any id, so only the current id may carry that edit's `kind`.
    return [poi.id, ...row.formerIds.filter((id) => !isAddedPoi(id))].map((poiId) => ({
      poiId,
      lat: poi.lat,
      lon: poi.lon,
      ...computeRatingSummary(row.countsByRating, row.verified),
      reviews: reviewLists.get(poi.id) ?? [],
      edits: poiId === poi.id ? record.edits : record.edits.map((edit) => ({ ...edit, kind: null })),
      isNationwide: record.edits.length > 0 && NATIONWIDE_POI_KINDS.includes(getPoiKind(poi)),
    }));
  });
}
