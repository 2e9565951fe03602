import type { LatLon } from '@saltbush/core/api/common';
import type { PoiCategory } from '@saltbush/core/api/enums';
import type { AccessRoad, PoiDetails } from '@saltbush/core/api/pois';
import { composePoiDescription, composePoiTitle } from '@saltbush/core/pois/description';
import { getPoiKindLabel } from '@saltbush/core/pois/labels';
import { providesService, SERVICE_KINDS } from '@saltbush/core/pois/services';
import { parsePoiTags } from '@saltbush/core/pois/tags';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { encodeWords } from '../words/codec';
import { type CandidateRoad, chooseAccessRoad, selectCandidateRoads } from './access-roads';
import { createNearestFinder, type NamedPoint, type NearestFinder } from './nearest';

const INSERT_BATCH_SIZE = 2000;
/** An access road search is a sequence of small queries, so one search alone leaves the database mostly idle. */
const CONCURRENT_SEARCH_COUNT = 4;

interface SourceRow extends LatLon {
  id: string;
  name: string | null;
  category: PoiCategory;
  kind: string;
  state: string | null;
  tags: Partial<Record<string, string>>;
  accessRoad: AccessRoad | null;
}

async function readSourceRows(database: Database, map: MapStorage): Promise<SourceRow[]> {
  const { rows } = await sql<Omit<SourceRow, 'accessRoad'> & { candidateRoads: CandidateRoad[] }>`
    SELECT id, name, category, kind, state, tags, ST_Y(geom) AS lat, ST_X(geom) AS lon,
      ${selectCandidateRoads(map)} AS candidate_roads
    FROM ${getMapTable(map, 'pois')} AS pois ORDER BY geom, id`.execute(database);
  const limit = pLimit(CONCURRENT_SEARCH_COUNT);
  return Promise.all(
    rows.map(async ({ candidateRoads, ...row }) => ({
      ...row,
      accessRoad: await limit(chooseAccessRoad, database, map, row, candidateRoads),
    })),
  );
}

async function readTowns(database: Database, map: MapStorage): Promise<NamedPoint[]> {
  const { rows } = await sql<NamedPoint>`
    SELECT id, name, ST_Y(geom) AS lat, ST_X(geom) AS lon FROM ${getMapTable(map, 'towns')}
    WHERE kind IN ('city', 'town', 'village', 'hamlet') ORDER BY id`.execute(database);
  return rows;
}

function createDetails({ name, kind, tags, ...row }: SourceRow, findTown: NearestFinder): PoiDetails {
  const town = findTown(row);
  const facts = {
    ...row,
    ...parsePoiTags(tags),
    kindLabel: getPoiKindLabel(row.category, kind),
    nearby: { town },
  };
  return {
    ...facts,
    name: name ?? tags.brand ?? composePoiTitle(facts.kindLabel, town),
    description: tags.description ?? composePoiDescription(facts),
    threeWords: encodeWords(row) ?? '',
    town: town?.name ?? '',
  };
}

/** A private POI is never offered as the nearest source of anything. */
function addNearbyServices(pois: PoiDetails[]): void {
  const publicPois = pois.filter(({ restriction }) => restriction !== 'private');
  for (const kind of SERVICE_KINDS) {
    const findNearest = createNearestFinder(publicPois.filter((poi) => providesService(poi, kind)));
    for (const poi of pois) poi.nearby[kind] = findNearest(poi);
  }
}

/** Precomputes `poi_details`, so that opening a POI reads one row. The tables of schema.sql must be indexed. */
export async function buildPoiDetails({ database }: StorageContext, map: MapStorage): Promise<void> {
  const findTown = createNearestFinder(await readTowns(database, map));
  const pois = (await readSourceRows(database, map)).map((row) => createDetails(row, findTown));
  addNearbyServices(pois);

  const table = getMapTable(map, 'poi_details');
  await sql`
    CREATE TABLE ${table} (
      id text PRIMARY KEY,
      is_nationwide boolean NOT NULL,
      details json NOT NULL,
      geom geometry(Point, 4326) NOT NULL
    )`.execute(database);
  for (let offset = 0; offset < pois.length; offset += INSERT_BATCH_SIZE) {
    await sql`
      INSERT INTO ${table}
      SELECT id, kind IN ('fuel', 'hospital'), details, geom
      FROM json_array_elements(${JSON.stringify(pois.slice(offset, offset + INSERT_BATCH_SIZE))}) AS details
      JOIN ${getMapTable(map, 'pois')} ON id = details ->> 'id'`.execute(database);
  }
  await sql`CREATE INDEX ON ${table} USING gist (geom); ANALYZE ${table}`.execute(database);
}
