import type { LatLon } from '@saltbush/core/api/common';
import type { PoiCategory } from '@saltbush/core/api/enums';
import type { PoiDetails } from '@saltbush/core/api/pois';
import { composePoiDescription, composePoiTitle } from '@saltbush/core/pois/description';
import { computePoiFacts } from '@saltbush/core/pois/filters';
import { getPoiKindLabel, NATIONWIDE_POI_KINDS } from '@saltbush/core/pois/kinds';
import { parsePoiTags } from '@saltbush/core/pois/tags';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { createAccessRoadChooser } from './access-roads';
import { createNearestFinder, type NearestFinder } from './nearest';
import { createServiceFinder, listSettlements, readSiteDetails } from './surroundings';

const BATCH_SIZE = 500;
/** Each batch alternates between the database and this process, so several keep both busy. */
const CONCURRENT_BATCH_COUNT = 4;

interface SourceRow extends LatLon {
  id: string;
  name: string | null;
  category: PoiCategory;
  kind: string;
  state: string | null;
  tags: Partial<Record<string, string>>;
}

/** The fields that depend on other POIs and on roads are left empty. */
function createDetails(
  { id, name, category, kind, state, tags, lat, lon }: SourceRow,
  findTown: NearestFinder,
): PoiDetails {
  const town = findTown({ id, lat, lon });
  const kindLabel = getPoiKindLabel(kind);
  return {
    id,
    name: name ?? tags.brand ?? composePoiTitle(kindLabel, town),
    category,
    kind,
    kindLabel,
    lat,
    lon,
    state,
    town: town?.name ?? '',
    nearby: { town },
    description: tags.description ?? '',
    threeWords: '',
    accessRoad: null,
    hasToiletMapData: 'ref:toiletmap' in tags || undefined,
    ...parsePoiTags(tags),
  };
}

async function insertDetails(database: Database, map: MapStorage, pois: PoiDetails[]): Promise<void> {
  // JSON text has no raw line feed, and splitting on one is cheaper than parsing an array of documents.
  const joinDocuments = (documents: object[]): string =>
    documents.map((document) => JSON.stringify(document)).join('\n');
  await sql`
    INSERT INTO ${getMapTable(map, 'poi_details')}
    SELECT id, kind = ANY (${NATIONWIDE_POI_KINDS}), details::json, facts::json, geom
    FROM unnest(
      ${pois.map(({ id }) => id)}::text[],
      string_to_array(${joinDocuments(pois)}, chr(10)),
      string_to_array(${joinDocuments(pois.map((poi) => computePoiFacts(poi)))}, chr(10))
    ) AS batch (id, details, facts)
    CROSS JOIN LATERAL (SELECT kind, geom FROM ${getMapTable(map, 'pois')} WHERE id = batch.id OFFSET 0) AS poi
  `.execute(database);
}

/** Precomputes `poi_details`, so that opening a POI reads one row. The tables of schema.sql must be indexed. */
export async function buildPoiDetails({ database }: StorageContext, map: MapStorage): Promise<void> {
  const table = getMapTable(map, 'poi_details');
  await sql`
    CREATE TABLE ${table} (
      id text NOT NULL,
      is_nationwide boolean NOT NULL,
      details json NOT NULL,
      facts json NOT NULL,
      geom geometry(Point, 4326) NOT NULL
    )`.execute(database);
  const findTown = createNearestFinder(await listSettlements(database, map, sql`ORDER BY id`));
  const { rows } = await sql<SourceRow>`
    SELECT id, name, category, kind, state, tags, ST_Y(geom) AS lat, ST_X(geom) AS lon
    FROM ${getMapTable(map, 'pois')} ORDER BY geom, id`.execute(database);
  const pois = rows.map((row) => createDetails(row, findTown));
  const findServices = createServiceFinder(pois);
  const chooseAccessRoad = createAccessRoadChooser(database, map);

  async function completeBatch(batch: PoiDetails[]): Promise<void> {
    const sites = await readSiteDetails(database, map, batch, chooseAccessRoad);
    for (const [index, poi] of batch.entries()) {
      const { nearby, facilityDistancesM } = findServices(poi);
      Object.assign(poi.nearby, nearby);
      Object.assign(poi, sites[index], { facilityDistancesM });
      poi.description ||= composePoiDescription(poi);
    }
    await insertDetails(database, map, batch);
  }
  const limit = pLimit(CONCURRENT_BATCH_COUNT);
  await Promise.all(
    Array.from({ length: Math.ceil(pois.length / BATCH_SIZE) }, (_value, index) =>
      limit(completeBatch, pois.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)),
    ),
  ).finally(() => limit.clearQueue());
  await sql`ALTER TABLE ${table} ADD PRIMARY KEY (id); CREATE INDEX ON ${table} USING gist (geom); ANALYZE ${table} (id, is_nationwide, geom)`.execute(
    database,
  );
}
