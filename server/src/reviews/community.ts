import type { Bbox, LatLon } from '@saltbush/core/api/common';
import type { PoiCommunity } from '@saltbush/core/api/reviews';
import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
import { sql } from 'kysely';
import type { StorageContext } from '../context';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { type RatingColumns, selectRatingColumns } from '../pois/repository';
import { listRecentReviews } from './repository';

const RECENT_REVIEW_COUNT = 5;

/** The public data of every POI in `bboxes` that is verified or has an approved review. */
export async function listPoiCommunity(
  { database }: StorageContext,
  map: MapStorage,
  bboxes: readonly Bbox[],
): Promise<PoiCommunity[]> {
  const { rows } = await sql<RatingColumns & LatLon & { poiId: string }>`
    SELECT id AS poi_id, lat, lon, ${selectRatingColumns(sql`matches.id`)}
    FROM (
      SELECT DISTINCT id, ST_Y(geom) AS lat, ST_X(geom) AS lon
      FROM jsonb_array_elements(${JSON.stringify(bboxes)}) AS bbox
      JOIN ${getMapTable(map, 'pois')}
        ON geom && ST_MakeEnvelope((bbox -> 0)::float8, (bbox -> 1)::float8, (bbox -> 2)::float8, (bbox -> 3)::float8, 4326)
    ) AS matches
    WHERE EXISTS (
      SELECT FROM poi_ratings WHERE poi_id = matches.id AND review_count > 0
      UNION ALL SELECT FROM poi_verifications WHERE poi_id = matches.id
    )
    ORDER BY id`.execute(database);
  const communities = new Map<string, PoiCommunity>(
    rows.map(({ countsByRating, verified, ...poi }) => [
      poi.poiId,
      { ...poi, ...computeRatingSummary(countsByRating, verified), reviews: [] },
    ]),
  );
  for (const review of await listRecentReviews(database, [...communities.keys()], RECENT_REVIEW_COUNT)) {
    communities.get(review.poiId)?.reviews.push(review);
  }
  return [...communities.values()];
}
