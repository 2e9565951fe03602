import { type RawBuilder, sql } from 'kysely';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { TRACK_DIFFICULTY } from '../tracks/repository';

const ALIAS_TAGS = ['alt_name', 'old_name', 'short_name', 'official_name', 'loc_name', 'name:en', 'brand'];
const ALIASES = sql`concat_ws(';', ${sql.join(ALIAS_TAGS.map((tag) => sql`tags ->> ${sql.lit(tag)}`))})`;
/** The weight of a metre of unsealed track, relative to a metre of 4WD track. */
const DIRT_TRACK_WEIGHT = 0.25;
const LAT = sql`round(ST_Y(geom)::numeric, 6)`;
const LON = sql`round(ST_X(geom)::numeric, 6)`;

// Same-named tracks whose margins overlap are one road: dual carriageways, and parts split by a roundabout or a town.
const URBAN_MARGIN_DEG = 0.002;
const RURAL_MARGIN_DEG = 0.03;
/** A house belongs to the nearest road of its street name within this distance. */
const HOUSE_RANGE_DEG = 0.02;

export function buildTownQuery(map: MapStorage): RawBuilder<unknown> {
  return sql`
    SELECT id, 'towns' AS "group", name, kind, state, population, ${LAT} AS lat, ${LON} AS lon,
      concat_ws(';', ${ALIASES}, coalesce(tags ->> 'postal_code', tags ->> 'addr:postcode', postcode)) AS aliases
    FROM ${getMapTable(map, 'towns')}
    LEFT JOIN (
      SELECT suburb AS name, state, mode() WITHIN GROUP (ORDER BY postcode) AS postcode
      FROM ${getMapTable(map, 'addresses')} WHERE postcode IS NOT NULL GROUP BY suburb, state
    ) postcodes USING (name, state)`;
}

export function buildPoiQuery(map: MapStorage): RawBuilder<unknown> {
  return sql`
    SELECT id, 'pois' AS "group", coalesce(name, tags ->> 'brand') AS name, kind, category, town, state,
      ${LAT} AS lat, ${LON} AS lon, ${ALIASES} AS aliases, facts
    FROM ${getMapTable(map, 'pois')}
    LEFT JOIN (SELECT id, facts FROM ${getMapTable(map, 'poi_details')} WHERE facts::text <> '{}') AS details USING (id)`;
}

/** One row for the many ways of a river, and none for a place that is also a POI or a town. */
export function buildPlaceQuery(map: MapStorage): RawBuilder<unknown> {
  return sql`
    SELECT DISTINCT ON (name, kind, town, state)
      id, 'places' AS "group", name, kind, town, state, ${LAT} AS lat, ${LON} AS lon, ${ALIASES} AS aliases
    FROM ${getMapTable(map, 'places')} place
    WHERE NOT EXISTS (SELECT FROM ${getMapTable(map, 'pois')} WHERE id = place.id)
      AND NOT EXISTS (SELECT FROM ${getMapTable(map, 'towns')} WHERE id = place.id)
    ORDER BY name, kind, town, state, id`;
}

/** Named roads with their houses, and streets that only addresses mention. */
export function buildRoadQuery(map: MapStorage): RawBuilder<unknown> {
  const houseList = sql`json_agg(json_build_array(house_number, ${LAT}, ${LON}) ORDER BY id)`;
  const getLongest = (column: string): RawBuilder<unknown> =>
    sql`(array_agg(${sql.ref(column)} ORDER BY length_m DESC, id))[1]`;
  return sql`
    WITH parts AS (
      SELECT *, ST_ClusterDBSCAN(
        ST_Expand(envelope, CASE WHEN is_urban THEN ${sql.lit(URBAN_MARGIN_DEG)} ELSE ${sql.lit(RURAL_MARGIN_DEG)} END), 0, 1
      ) OVER (PARTITION BY name) AS cluster
      FROM ${getMapTable(map, 'tracks')} WHERE name IS NOT NULL
    ), named_roads AS (
      SELECT name, cluster, ${getLongest('id')} AS id, ${getLongest('surface')} AS surface, ${getLongest('town')} AS town,
        ${getLongest('state')} AS state, ${getLongest('geom')} AS geom, sum(length_m::float8) AS length_m,
        ${getLongest('is_urban')} OR ${getLongest('highway')} = 'residential' AS is_urban,
        array_agg(id ORDER BY length_m DESC, id) AS track_ids, ST_SetSRID(ST_Extent(envelope), 4326) AS extent
      FROM parts GROUP BY name, cluster
    ), section_points AS (
      SELECT parts.name, cluster, roads.town, ST_ClosestPoint(ST_Collect(roads.geom), ST_Centroid(ST_Collect(roads.geom))) AS geom
      FROM parts JOIN ${getMapTable(map, 'roads')} roads ON roads.track_id = parts.id
      WHERE roads.town IS NOT NULL GROUP BY parts.name, cluster, roads.town
    ), sections AS (
      SELECT name, cluster, json_agg(json_build_object('town', town, 'lat', ${LAT}, 'lon', ${LON}) ORDER BY town) AS sections
      FROM section_points GROUP BY name, cluster
    ), ratings AS (
      SELECT named_roads.id, difficulty,
        rough_m / greatest(public_m, 1) * (public_m - (
          SELECT coalesce(sum((obstruction ->> 'lengthM')::real), 0) FROM ${getMapTable(map, 'track_details')}
          WHERE track_id = ANY (track_ids)
        )) AS open_track_m
      FROM named_roads, LATERAL (
        SELECT ${TRACK_DIFFICULTY} AS difficulty, coalesce(sum(length_m) FILTER (WHERE access <> 'private'), 0) AS public_m,
          coalesce(sum(length_m * CASE surface WHEN '4wd' THEN 1 ELSE ${sql.lit(DIRT_TRACK_WEIGHT)} END) FILTER (
            WHERE access <> 'private' AND (surface = '4wd' OR (surface = 'unsealed' AND highway = 'track'))
          ), 0) AS rough_m
        FROM ${getMapTable(map, 'roads')} WHERE track_id = ANY (track_ids)
      ) AS ways
      WHERE NOT is_urban
    ), houses AS (
      SELECT DISTINCT ON (address.id) address.*, road.id AS road_id
      FROM ${getMapTable(map, 'addresses')} address
      LEFT JOIN named_roads road
        ON lower(road.name) = lower(address.street) AND ST_Distance(road.extent, address.geom) < ${sql.lit(HOUSE_RANGE_DEG)}
      ORDER BY address.id, ST_Distance(road.extent, address.geom), road.id
    )
    SELECT id, name, surface AS kind, is_urban, town, state, ${LAT} AS lat, ${LON} AS lon, round(length_m) AS length_m, track_ids,
      ARRAY[ST_XMin(extent), ST_YMin(extent), ST_XMax(extent), ST_YMax(extent)] AS bbox, sections, houses,
      difficulty, open_track_m
    FROM named_roads
    LEFT JOIN ratings USING (id)
    LEFT JOIN sections USING (name, cluster)
    LEFT JOIN (SELECT road_id, ${houseList} AS houses FROM houses GROUP BY road_id) road_houses ON road_id = id
    UNION ALL
    SELECT 'street-' || min(id), street, 'sealed', true, suburb, state, (array_agg(${LAT} ORDER BY id))[1],
      (array_agg(${LON} ORDER BY id))[1], NULL, NULL, NULL, NULL, ${houseList}, NULL, NULL
    FROM houses WHERE road_id IS NULL GROUP BY street, suburb, state`;
}
