import type { Observation } from '@saltbush/core/api/conditions';
import type { PoiDetails } from '@saltbush/core/api/pois';
import {
  type RoadRestriction,
  type ServicePoi,
  toRoadRestriction,
  toServicePois,
} from '@saltbush/core/routing/engine/routing-data';
import { sql } from 'kysely';
import { selectObservation } from '../conditions/repository';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';

const POI_BATCH_SIZE = 2000;

/** Changes whenever `listRestrictions` would, within one map version. */
export async function readRestrictionRevision(database: Database): Promise<string> {
  const { rows } = await sql<{ revision: string }>`
    SELECT concat(sum(hashtextextended(concat(id, condition, observed_on, reported_at, note), 0))) AS revision
    FROM condition_reports WHERE status = 'approved'
  `.execute(database);
  return rows[0]!.revision;
}

/** The current condition of every reported track. */
export async function listRestrictions(database: Database, map: MapStorage): Promise<RoadRestriction[]> {
  const { rows } = await sql<{ trackId: string; observation: Observation | null }>`
    SELECT track_id, ${selectObservation(map, sql`reported.track_id`)} AS observation
    FROM (SELECT DISTINCT track_id FROM condition_matches WHERE map_version = ${map.id}) AS reported
  `.execute(database);
  return rows.flatMap(({ trackId, observation }) =>
    observation ? toRoadRestriction({ ...observation, aliasIds: [trackId] }) : [],
  );
}

export async function listServicePois(database: Database, map: MapStorage): Promise<ServicePoi[]> {
  const table = sql<{ details: PoiDetails }>`${getMapTable(map, 'poi_details')}`;
  const pois: ServicePoi[] = [];
  for await (const { details } of database
    .selectFrom(table.as('poi'))
    .select('details')
    .stream(POI_BATCH_SIZE))
    pois.push(...toServicePois(details));
  return pois;
}
