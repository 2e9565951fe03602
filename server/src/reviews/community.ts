import type { Bbox } from '@saltbush/core/api/common';
import type { PoiCommunity, Review } from '@saltbush/core/api/reviews';
import { applyPoiEdits } from '@saltbush/core/pois/edits';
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
    return [poi.id, ...row.formerIds].map((poiId) => ({
      poiId,
      lat: poi.lat,
      lon: poi.lon,
      ...computeRatingSummary(row.countsByRating, row.verified),
      reviews: reviewLists.get(poi.id) ?? [],
      edits: record.edits,
      isNationwide: record.edits.length > 0 && NATIONWIDE_POI_KINDS.includes(getPoiKind(poi)),
    }));
  });
}
