import type { LatLon } from '@saltbush/core/api/common';
import type { Poi, PoiRatingSummary } from '@saltbush/core/api/pois';
import { listNearbyServiceIds } from '@saltbush/core/pois/edits';
import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
import {
  PROVIDER_CANDIDATE_COUNT,
  SERVICE_FACILITIES,
  type ServiceKind,
  updateNearbyServices,
} from '@saltbush/core/pois/services';
import { type RawBuilder, sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage, requireMapVersion } from '../map-data/versions';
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

/** A query for the POIs nearest `origin` that provide `kind` according to the map or to an edit. */
function selectProviderIds(map: MapStorage, origin: LatLon, kind: ServiceKind): RawBuilder<unknown> {
  const facility = sql.lit(SERVICE_FACILITIES[kind]);
  const nearest = sql`ORDER BY geom <-> ST_SetSRID(ST_MakePoint(${origin.lon}, ${origin.lat}), 4326) LIMIT ${PROVIDER_CANDIDATE_COUNT}`;
  return sql`
    (SELECT id FROM ${getMapTable(map, 'poi_details')}
     WHERE details ->> 'category' = ${kind} OR details -> 'facilities' ->> ${facility}::text = 'true' ${nearest})
    UNION ALL (${selectEditedPoiIds(sql`(kind = ${kind} OR changes ->> ${facility}::text = 'true')`)} ${nearest})`;
}

export async function requirePoi(context: StorageContext, poiId: string): Promise<Poi> {
  const { database } = context;
  const [details, map] = await Promise.all([requirePoiDetails(context, poiId), requireMapVersion(context)]);
  const [editedNeighbors, summary, photoCount] = await Promise.all([
    listPoiDetails(database, map, selectEditedPoiIds(sql`poi_id = ANY (${listNearbyServiceIds(details)})`)),
    readRatingSummary(database, details.id),
    countPublicPoiPhotos(database, details.id),
  ]);
  const poi = await updateNearbyServices(details, editedNeighbors, (kind) =>
    listPoiDetails(database, map, selectProviderIds(map, details, kind)),
  );
  return { ...poi, ...summary, photoCount };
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
