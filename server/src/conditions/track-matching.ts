import { type RawBuilder, sql } from 'kysely';
import { getMapTable, type MapStorage } from '../map-data/versions';

/** About 50 m: how far a redrawn way may lie from the point of a report. */
const REDRAWN_WAY_RADIUS_DEG = 0.0005;

/** A subquery for the id of the track that has the `track_name` of the row `report` and passes its point. */
export function selectRedrawnTrackId(map: MapStorage): RawBuilder<unknown> {
  const point = sql`ST_SetSRID(ST_MakePoint(report.lon, report.lat), 4326)`;
  return sql`(
    SELECT road.track_id FROM ${getMapTable(map, 'roads')} AS road
    WHERE road.track_id IS NOT NULL AND road.name IS NOT DISTINCT FROM report.track_name
      AND ST_DWithin(road.geom, ${point}, ${sql.lit(REDRAWN_WAY_RADIUS_DEG)})
    ORDER BY ST_Distance(road.geom, ${point}) LIMIT 1
  )`;
}

/**
 * A statement that records which tracks of `map` each report describes, or only the report `reportId`.
 * A track's id changes when a mapper splits, joins or replaces its ways, so a report
 * follows its ways instead: to each track that holds one and either kept the name or shares half the length.
 */
export function buildMatchStatement(map: MapStorage, reportId?: string): RawBuilder<unknown> {
  return sql`
    INSERT INTO condition_matches (map_version, report_id, track_id)
    SELECT ${sql.lit(map.id)}, report.id, unnest(COALESCE(
      (
        SELECT array_agg(track.id)
        FROM (
          SELECT track_id, sum(length_m) AS length_m FROM ${getMapTable(map, 'roads')}
          WHERE way_id = ANY (report.way_ids) GROUP BY track_id
        ) AS shared
        JOIN ${getMapTable(map, 'tracks')} AS track ON track.id = shared.track_id
        WHERE track.name = report.track_name OR 2 * shared.length_m >= LEAST(track.length_m, report.length_m)
      ),
      ARRAY ${selectRedrawnTrackId(map)}
    ))
    FROM condition_reports AS report
    WHERE ${reportId ? sql`report.id = ${reportId}` : sql.lit(true)}
    ON CONFLICT DO NOTHING`;
}
