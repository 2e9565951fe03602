import { CAMP_KINDS } from '@saltbush/core/pois/kinds';
import { type RawBuilder, sql } from 'kysely';
import { getMapTable, type MapStorage } from '../map-data/versions';

/** About 500 m: how far a POI's point can shift when a mapper redraws a node as an area. */
const SAME_NAME_RADIUS_DEG = 0.005;
/** A park's point is an arbitrary one inside its boundary. */
const PARK_RADIUS_DEG = 0.5;
/** About 150 m, for a new object whose name was added, removed or extended. */
const SIMILAR_NAME_RADIUS_DEG = 0.0015;

/** A subquery for the id of the POI of `map` that replaces the row `retired`. */
function selectSuccessorId(previous: MapStorage, map: MapStorage): RawBuilder<unknown> {
  const campKinds = sql.join(CAMP_KINDS.map((kind) => sql.lit(kind)));
  const hasSameName = sql`lower(poi.name) = lower(retired.name)`;
  const hasSimilarName = sql`COALESCE(strpos(lower(poi.name), lower(retired.name)) + strpos(lower(retired.name), lower(poi.name)) > 0, true)`;
  return sql`COALESCE(
    (SELECT poi_id FROM ${getMapTable(map, 'merged_pois')} WHERE id = retired.id),
    (SELECT id FROM ${getMapTable(map, 'pois')} WHERE id = retired.successor_id),
    (
      SELECT id FROM ${getMapTable(map, 'pois')} AS poi
      WHERE ST_DWithin(poi.geom, retired.geom,
          CASE retired.kind WHEN 'national_park' THEN ${sql.lit(PARK_RADIUS_DEG)} ELSE ${sql.lit(SAME_NAME_RADIUS_DEG)} END)
        AND (poi.kind = retired.kind OR (poi.kind IN (${campKinds}) AND retired.kind IN (${campKinds})))
        AND (${hasSameName} OR (
          ${hasSimilarName} AND ST_DWithin(poi.geom, retired.geom, ${sql.lit(SIMILAR_NAME_RADIUS_DEG)})
          AND NOT EXISTS (SELECT FROM ${getMapTable(previous, 'pois')} WHERE id = poi.id)))
      ORDER BY (${hasSameName}) IS NOT TRUE, ST_Distance(poi.geom, retired.geom), id LIMIT 1
    ))`;
}

/**
 * Statements that record the POIs of `previous` and of travellers that `map` lacks, find the POI that replaces each, and
 * move their reviews, photos, edits and verifications to it. An author who reviewed both keeps two separate reviews.
 */
export function buildSuccessionStatements(previous: MapStorage, map: MapStorage): RawBuilder<unknown> {
  const pois = getMapTable(map, 'pois');
  const newestFirst = sql`ORDER BY kind IS NOT NULL, observed_on DESC, sequence_number DESC`;
  const successions = sql`(SELECT id AS retired_id, successor_id FROM retired_pois WHERE successor_id IS NOT NULL) AS successions`;
  return sql`
    DELETE FROM retired_pois WHERE id IN (SELECT id FROM ${pois});
    INSERT INTO retired_pois (id, name, kind, geom)
    SELECT id, name, kind, geom FROM ${getMapTable(previous, 'pois')} AS poi
    WHERE NOT EXISTS (SELECT FROM ${pois} WHERE id = poi.id)
    ON CONFLICT DO NOTHING;
    INSERT INTO retired_pois (id, name, kind, geom)
    SELECT poi_id, (array_agg(changes ->> 'name' ${newestFirst}) FILTER (WHERE changes ? 'name'))[1], max(kind),
      (array_agg(geom ${newestFirst}) FILTER (WHERE changes ? 'position'))[1]
    FROM poi_edits WHERE status = 'approved' AND poi_id LIKE 'u%' GROUP BY poi_id HAVING max(kind) IS NOT NULL
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, geom = excluded.geom;

    WITH matches AS MATERIALIZED (
      SELECT id, successor_id AS former_successor_id, ${selectSuccessorId(previous, map)} AS successor_id FROM retired_pois AS retired
    )
    UPDATE retired_pois SET successor_id = COALESCE(indirect.successor_id, direct.successor_id)
    FROM matches AS direct LEFT JOIN matches AS indirect ON indirect.id = direct.former_successor_id
    WHERE retired_pois.id = direct.id;

    UPDATE reviews SET poi_id = successor_id
    FROM (
      SELECT DISTINCT ON (user_id, successor_id) id, successor_id FROM reviews AS review JOIN ${successions} ON retired_id = poi_id
      WHERE NOT EXISTS (SELECT FROM reviews WHERE user_id = review.user_id AND poi_id = successor_id)
      ORDER BY user_id, successor_id, submitted_at DESC
    ) AS moved
    WHERE reviews.id = moved.id;
    UPDATE photos SET poi_id = successor_id FROM ${successions} WHERE poi_id = retired_id;
    UPDATE poi_edits SET poi_id = successor_id FROM ${successions} WHERE poi_id = retired_id;
    WITH moved AS (DELETE FROM poi_verifications USING ${successions} WHERE poi_id = retired_id RETURNING *)
    INSERT INTO poi_verifications SELECT successor_id, moderator_id, verified_at FROM moved ON CONFLICT DO NOTHING;

    UPDATE community_search_rows SET is_stale = true;`;
}
