import type { LatLon } from '@saltbush/core/api/common';
import type { PoiSurroundings } from '@saltbush/core/api/poi-edits';
import type { Facility, PoiDetails } from '@saltbush/core/api/pois';
import { CAMP_KINDS } from '@saltbush/core/pois/kinds';
import { providesService, SERVICE_KINDS } from '@saltbush/core/pois/services';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { listPoiDetails } from '../submissions/poi-details';
import { encodeWords } from '../words/codec';
import {
  type AccessRoadChooser,
  type CandidateRoad,
  createAccessRoadChooser,
  selectCandidateRoads,
} from './access-roads';
import { createNearestFinder, type NamedPoint } from './nearest';

/** A facility this close to a camp's centre serves that camp. */
const ON_SITE_DISTANCE_M = 200;
const NEIGHBOR_COUNT = 20;
const FACILITY_KINDS: [Facility, kind: string][] = [
  ['toilets', 'toilets'],
  ['drinkingWater', 'water'],
  ['showers', 'showers'],
  ['dumpPoint', 'dump_point'],
];

type Neighbor = NamedPoint & Pick<PoiDetails, 'kind' | 'category' | 'facilities' | 'restriction'>;
type Subject = LatLon & Pick<PoiDetails, 'id' | 'category'>;
type SiteDetails = Pick<PoiDetails, 'threeWords' | 'accessRoad' | 'parkName'>;

/** `suffix` follows the WHERE clause. */
export async function listSettlements(
  database: Database,
  map: MapStorage,
  suffix: RawBuilder<unknown>,
): Promise<NamedPoint[]> {
  const { rows } = await sql<NamedPoint>`
    SELECT id, name, ST_Y(geom) AS lat, ST_X(geom) AS lon FROM ${getMapTable(map, 'towns')}
    WHERE kind IN ('city', 'town', 'village', 'hamlet') ${suffix}`.execute(database);
  return rows;
}

/** A private POI is never offered as the nearest source of anything. */
export function createServiceFinder(
  neighbors: readonly Neighbor[],
): (subject: Subject) => Pick<PoiDetails, 'nearby' | 'facilityDistancesM'> {
  const publicPois = neighbors.filter(({ restriction }) => restriction !== 'private');
  const serviceFinders = SERVICE_KINDS.map(
    (kind) => [kind, createNearestFinder(publicPois.filter((poi) => providesService(poi, kind)))] as const,
  );
  const facilityFinders = FACILITY_KINDS.map(
    ([facility, kind]) =>
      [facility, createNearestFinder(publicPois.filter((poi) => poi.kind === kind))] as const,
  );
  return (subject) => {
    const nearby: PoiDetails['nearby'] = {};
    for (const [kind, findNearest] of serviceFinders) nearby[kind] = findNearest(subject);
    if (!CAMP_KINDS.includes(subject.category)) return { nearby };
    const distances = facilityFinders.flatMap(([facility, findNearest]) => {
      const distanceM = findNearest(subject)?.distanceM ?? Infinity;
      return distanceM <= ON_SITE_DISTANCE_M ? [[facility, distanceM]] : [];
    });
    return distances.length > 0 ? { nearby, facilityDistancesM: Object.fromEntries(distances) } : { nearby };
  };
}

/** The details that depend on the roads and areas at each of `subjects`, in the same order. */
export async function readSiteDetails(
  database: Database,
  map: MapStorage,
  subjects: readonly Subject[],
  chooseAccessRoad: AccessRoadChooser,
): Promise<SiteDetails[]> {
  const { rows } = await sql<{ roads: CandidateRoad[]; park: string | null }>`
    SELECT ${selectCandidateRoads(map)} AS roads, CASE WHEN category = ANY (${CAMP_KINDS}) THEN (
      SELECT name FROM ${getMapTable(map, 'areas')} AS areas
      WHERE kind IN ('national_park', 'reserve', 'state_forest', 'aboriginal_land', 'forest') AND name IS NOT NULL AND ST_Intersects(areas.geom, pois.geom)
      ORDER BY kind <> 'national_park', kind = 'forest', ST_Area(areas.geom) LIMIT 1
    ) END AS park
    FROM (
      SELECT position, category, ST_SetSRID(ST_MakePoint(lon, lat), 4326) AS geom
      FROM unnest(
        ${subjects.map(({ category }) => category)}::text[],
        ${subjects.map(({ lat }) => lat)}::float8[],
        ${subjects.map(({ lon }) => lon)}::float8[]
      ) WITH ORDINALITY AS subjects (category, lat, lon, position)
      OFFSET 0
    ) AS pois
    ORDER BY position`.execute(database);
  const sites: SiteDetails[] = [];
  for (const [index, { roads, park }] of rows.entries()) {
    sites.push({
      threeWords: encodeWords(subjects[index] as Subject) ?? '',
      accessRoad: await chooseAccessRoad(roads),
      parkName: park ?? undefined,
    });
  }
  return sites;
}

/** What the import computes for every POI, for one that a traveller has added or moved. */
export async function readSurroundings(
  database: Database,
  map: MapStorage,
  subject: Subject,
): Promise<PoiSurroundings> {
  const byDistance = sql`ORDER BY geom <-> ST_SetSRID(ST_MakePoint(${subject.lon}, ${subject.lat}), 4326)`;
  const selectNearest = (condition: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(SELECT id FROM ${getMapTable(map, 'pois')} WHERE ${condition} ${byDistance} LIMIT ${NEIGHBOR_COUNT})`;
  const neighborIds = sql.join(
    [sql.lit(true), ...SERVICE_KINDS.map((kind) => sql`kind = ${kind}`)].map(selectNearest),
    sql` UNION ALL `,
  );
  const [neighbors, towns, [site], states] = await Promise.all([
    listPoiDetails(database, map, neighborIds),
    listSettlements(database, map, sql`${byDistance} LIMIT ${NEIGHBOR_COUNT}`),
    readSiteDetails(database, map, [subject], createAccessRoadChooser(database, map)),
    sql<{ code: string }>`SELECT code FROM ${getMapTable(map, 'states')} ${byDistance} LIMIT 1`.execute(
      database,
    ),
  ]);
  const town = createNearestFinder(towns)(subject);
  const { nearby, facilityDistancesM } = createServiceFinder(neighbors.filter(({ isClosed }) => !isClosed))(
    subject,
  );
  return {
    ...(site as SiteDetails),
    town: town?.name ?? '',
    state: states.rows[0]?.code ?? null,
    nearby: { town, ...nearby },
    facilityDistancesM,
  };
}
