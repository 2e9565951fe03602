import type { Bbox } from '@saltbush/core/api/common';
import type { PoiCommunity, Review } from '@saltbush/core/api/reviews';
import { applyPoiEdits } from '@saltbush/core/pois/edits';
import { getPoiKind, NATIONWIDE_POI_KINDS } from '@saltbush/core/pois/kinds';
import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
import { type RawBuilder, sql } from 'kysely';
import type { StorageContext } from '../context';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { selectEditedPoiIds } from '../pois/edit-repository';
import { type RatingColumns, selectRatingColumns } from '../pois/repository';
import { listPoiRecords } from '../submissions/poi-details';
import { listRecentReviews } from './repository';

const RECENT_REVIEW_COUNT = 5;

function selectCommunityPoiIds(map: MapStorage, bboxes: readonly Bbox[]): RawBuilder<unknown> {
  return sql`
    WITH areas AS (
      SELECT ST_MakeEnvelope((bbox -> 0)::float8, (bbox -> 1)::float8, (bbox -> 2)::float8, (bbox -> 3)::float8, 4326) AS envelope
      FROM jsonb_array_elements(${JSON.stringify(bboxes)}) AS bbox
    )
    SELECT id FROM areas JOIN ${getMapTable(map, 'pois')} AS poi ON geom && envelope
    WHERE EXISTS (
      SELECT FROM poi_ratings WHERE poi_id = poi.id AND review_count > 0
      UNION ALL SELECT FROM poi_verifications WHERE poi_id = poi.id
    )
    UNION ALL SELECT poi_id FROM areas, LATERAL (${selectEditedPoiIds(sql`geom && envelope`)}) AS edited
    UNION ALL ${selectEditedPoiIds(sql`is_nationwide`)}`;
}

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
  const { rows } = await sql<RatingColumns & { formerIds: string[] }>`
    SELECT ARRAY(SELECT id FROM retired_pois WHERE successor_id = poi.id) AS former_ids, ${selectRatingColumns(sql`poi.id`)}
    FROM unnest(${poiIds}::text[]) WITH ORDINALITY AS poi (id, position) ORDER BY position`.execute(database);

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
