import type { Poi, PoiReputation } from '@saltbush/core/api/pois';
import { computeReputation } from '@saltbush/core/pois/reputation';
import { type RawBuilder, sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { countPublicPoiPhotos } from '../photos/repository';
import { requirePoiDetails } from '../submissions/poi-details';

export interface ReputationColumns {
  countsByRating: Record<number, number>;
  verified: boolean;
}

/** The select list of `ReputationColumns` for the POI id that `poiId` evaluates to. */
export function selectReputationColumns(poiId: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    (SELECT COALESCE(json_object_agg(rating, review_count), '{}') FROM poi_ratings WHERE poi_id = ${poiId}) AS counts_by_rating,
    EXISTS (SELECT FROM poi_verifications WHERE poi_id = ${poiId}) AS verified`;
}

async function readReputation(database: Database, poiId: string): Promise<PoiReputation> {
  const { rows } = await sql<ReputationColumns>`SELECT ${selectReputationColumns(sql.val(poiId))}`.execute(
    database,
  );
  return computeReputation(rows[0]?.countsByRating ?? {}, rows[0]?.verified ?? false);
}

export async function requirePoi(context: StorageContext, poiId: string): Promise<Poi> {
  const [details, reputation, photoCount] = await Promise.all([
    requirePoiDetails(context, poiId),
    readReputation(context.database, poiId),
    countPublicPoiPhotos(context.database, poiId),
  ]);
  return { ...details, ...reputation, photoCount };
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
