import type { PoiDetails } from '@saltbush/core/api/pois';
import { type ServicePoi, toServicePois } from '@saltbush/core/routing/engine/routing-data';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';

const POI_BATCH_SIZE = 2000;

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
