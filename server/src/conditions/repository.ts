import type {
  ConditionQuery,
  MappedCondition,
  TrackCondition,
  TrackWithCondition,
} from '@saltbush/core/api/conditions';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { selectBbox, selectPolylines } from '../tracks/geometry-sql';
import { findTrack } from '../tracks/repository';
import { matchReportsToTracks } from './track-matching';

export interface CurrentCondition extends TrackCondition {
  /** The track's ways in the map version that was queried. */
  wayIds: number[];
}

/** A subquery with each track's newest approved observation. Order of arrival and of approval plays no part. */
function selectNewestReports(map: MapStorage): RawBuilder<unknown> {
  return sql`(
    SELECT DISTINCT ON (track.id) track.id AS track_id, track.name AS track_name, track.envelope, track.geom,
      report.condition, report.note, report.observed_on, report.way_ids AS reported_way_ids
    FROM condition_reports AS report
    JOIN condition_matches AS match ON match.report_id = report.id AND match.map_version = ${map.id}
    JOIN ${getMapTable(map, 'tracks')} AS track ON track.id = ANY (match.track_ids)
    WHERE report.status = 'approved'
    ORDER BY track.id, report.observed_on DESC, report.reported_at DESC, report.condition = 'closed' DESC, report.id
  )`;
}

/** The current condition of every track of `map` that has an approved report. */
export async function listCurrentConditions(
  database: Database,
  map: MapStorage,
): Promise<CurrentCondition[]> {
  await matchReportsToTracks(database, map);
  const { rows } = await sql<CurrentCondition>`
    SELECT track_id, track_name, condition, note, observed_on,
      (SELECT json_agg(way_id) FROM ${getMapTable(map, 'roads')} WHERE track_id = newest.track_id) AS way_ids
    FROM ${selectNewestReports(map)} AS newest
  `.execute(database);
  return rows;
}

export async function listMappedConditions(
  database: Database,
  map: MapStorage,
  { bboxes = [], trackIds = [] }: ConditionQuery,
): Promise<MappedCondition[]> {
  await matchReportsToTracks(database, map);
  const roads = getMapTable(map, 'roads');
  const { rows } = await sql<MappedCondition>`
    SELECT track_id, track_name, condition, note, observed_on, alias_ids,
      ST_Y(newest.geom) AS lat, ST_X(newest.geom) AS lon, ${selectBbox(sql`envelope`)} AS bbox,
      ${selectPolylines(sql`(SELECT ST_Collect(geom) FROM ${roads} WHERE track_id = newest.track_id)`)} AS polylines
    FROM ${selectNewestReports(map)} AS newest, LATERAL (
      SELECT array_agg('w' || way_id) AS alias_ids,
        bool_or('w' || way_id = ANY (${trackIds}::text[])) AS is_requested
      FROM (
        SELECT way_id FROM ${roads} WHERE track_id = newest.track_id
        UNION ALL
        SELECT reported.way_id FROM unnest(reported_way_ids) AS reported (way_id)
        WHERE NOT EXISTS (SELECT FROM ${roads} WHERE way_id = reported.way_id)
      ) AS way
    ) AS aliases
    WHERE is_requested OR EXISTS (
      SELECT FROM jsonb_array_elements(${JSON.stringify(bboxes)}::jsonb) AS box
      -- The margin covers the rounding of the bbox by which a device replaces its copy.
      WHERE ST_Expand(envelope, 0.0001)
        && ST_MakeEnvelope((box -> 0)::float8, (box -> 1)::float8, (box -> 2)::float8, (box -> 3)::float8, 4326)
    )
  `.execute(database);
  return rows;
}

export async function findTrackWithCondition(
  database: Database,
  map: MapStorage,
  id: string,
): Promise<TrackWithCondition | null> {
  const track = await findTrack(database, map, id);
  if (!track) return null;
  await matchReportsToTracks(database, map);
  const { rows } = await sql<Pick<TrackCondition, 'condition' | 'observedOn'>>`
    SELECT condition, observed_on FROM ${selectNewestReports(map)} AS newest WHERE track_id = ${track.id}
  `.execute(database);
  const [report] = rows;
  return {
    ...track,
    condition: report?.condition ?? 'unknown',
    conditionUpdatedAt: report ? new Date(report.observedOn).toISOString() : null,
  };
}
