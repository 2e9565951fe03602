import type { Poi, PoiRatingSummary } from '@saltbush/core/api/pois';
import { listNearbyServiceIds, removeWithdrawnServices } from '@saltbush/core/pois/edits';
import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
import { type RawBuilder, sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { requireMapVersion } from '../map-data/versions';
import { countPublicPoiPhotos } from '../photos/repository';
import { listPoiDetails, requirePoiDetails } from '../submissions/poi-details';
import { selectEditedPoiIds } from './edit-repository';

export interface RatingColumns {
  countsByRating: Record<number, number>;
  verified: boolean;
}

/** The select list of `RatingColumns` for the POI id that `poiId` evaluates to. */
export function selectRatingColumns(poiId: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    (SELECT COALESCE(json_object_agg(rating, review_count), '{}') FROM poi_ratings WHERE poi_id = ${poiId}) AS counts_by_rating,
    EXISTS (SELECT FROM poi_verifications WHERE poi_id = ${poiId}) AS verified`;
}

async function readRatingSummary(database: Database, poiId: string): Promise<PoiRatingSummary> {
  const { rows } = await sql<RatingColumns>`SELECT ${selectRatingColumns(sql.val(poiId))}`.execute(database);
  return computeRatingSummary(rows[0]?.countsByRating ?? {}, rows[0]?.verified ?? false);
}

export async function requirePoi(context: StorageContext, poiId: string): Promise<Poi> {
  const { database } = context;
  const [details, map] = await Promise.all([requirePoiDetails(context, poiId), requireMapVersion(context)]);
  const [editedNeighbors, summary, photoCount] = await Promise.all([
    listPoiDetails(database, map, selectEditedPoiIds(sql`poi_id = ANY (${listNearbyServiceIds(details)})`)),
    readRatingSummary(database, details.id),
    countPublicPoiPhotos(database, details.id),
  ]);
  return { ...removeWithdrawnServices(details, editedNeighbors), ...summary, photoCount };
}

export async function setPoiVerified(
  { database, getTime }: StorageContext,
  poiId: string,
  moderatorId: string,
  verified: boolean,
): Promise<void> {
  const query = verified
    ? database
        .insertInto('poiVerifications')
        .values({ poiId, moderatorId, verifiedAt: getTime().toISOString() })
        .onConflict((conflict) => conflict.doNothing())
    : database.deleteFrom('poiVerifications').where('poiId', '=', poiId);
  await query.execute();
}
