import type { PoiDetails } from '@saltbush/core/api/pois';
import { type ServicePoi, toServicePois } from '@saltbush/core/routing/engine/routing-data';
import { sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import {
  getMapTable,
  type MapStorage,
  type MapVersion,
  selectCurrentVersion,
  toMapVersion,
} from '../map-data/versions';

const POI_BATCH_SIZE = 2000;

/** The current map, and the revisions that change with its edited POIs and its published conditions, in one query. */
export async function requireRoutingVersions(
  context: StorageContext,
): Promise<{ map: MapVersion; editRevision: number; conditionRevision: string }> {
  const row = await selectCurrentVersion(context.database)
    .crossJoin('poiEditRevision')
    .crossJoin('conditionRevision')
    .select(['poiEditRevision.revision as editRevision', 'conditionRevision.revision as conditionRevision'])
    .executeTakeFirst();
  const map = toMapVersion(context, row);
  return { map, editRevision: row!.editRevision, conditionRevision: row!.conditionRevision };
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
