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

/**
 * A subquery with the newest approved observation of each track, or of each track whose id `trackIdsQuery`
 * selects. Order of arrival and of approval plays no part.
 */
function selectNewestReports(map: MapStorage, trackIdsQuery?: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    SELECT report.*, track.name AS track_name, track.envelope, track.geom
    FROM (
      SELECT DISTINCT ON (matched.track_id COLLATE "C") matched.track_id,
        report.condition, report.note, report.observed_on, report.way_ids AS reported_way_ids
      FROM (
        SELECT report_id, unnest(track_ids) AS track_id FROM condition_matches WHERE map_version = ${map.id}
      ) AS matched
      JOIN condition_reports AS report ON report.id = matched.report_id AND report.status = 'approved'
      WHERE ${trackIdsQuery ? sql`matched.track_id IN (${trackIdsQuery})` : sql.lit(true)}
      ORDER BY matched.track_id COLLATE "C", report.observed_on DESC, report.reported_at DESC,
        report.condition = 'closed' DESC, report.id
    ) AS report
    JOIN ${getMapTable(map, 'tracks')} AS track ON track.id = report.track_id
  )`;
}

/** A query for the ids of the tracks whose envelope meets one of `bboxes`. */
function selectTrackIdsInBboxes(map: MapStorage, bboxes: ConditionQuery['bboxes']): RawBuilder<unknown> {
  // The margin covers the rounding of the bbox by which a device replaces its copy.
  return sql`
    SELECT id FROM jsonb_array_elements(${JSON.stringify(bboxes)}::jsonb) AS box
    JOIN ${getMapTable(map, 'tracks')} ON envelope && ST_Expand(
      ST_MakeEnvelope((box -> 0)::float8, (box -> 1)::float8, (box -> 2)::float8, (box -> 3)::float8, 4326), 0.0001)`;
}

/** A query for the ids of the tracks that hold a way of `aliasIds`, or that match a report which held one. */
function selectTrackIdsByAlias(map: MapStorage, aliasIds: readonly string[]): RawBuilder<unknown> {
  const wayIds = aliasIds.map((id) => Number(id.slice(1))).filter(Number.isSafeInteger);
  return sql`
    SELECT track_id FROM ${getMapTable(map, 'roads')} WHERE way_id = ANY (${wayIds}::bigint[])
    UNION ALL
    SELECT unnest(track_ids) FROM condition_matches WHERE map_version = ${map.id} AND report_id IN (
      SELECT id FROM condition_reports, unnest(way_ids) AS way_id WHERE way_id = ANY (${wayIds}::bigint[]))`;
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
  const idsInBboxes = selectTrackIdsInBboxes(map, bboxes);
  const candidateIds =
    trackIds.length > 0 ? sql`${idsInBboxes} UNION ALL ${selectTrackIdsByAlias(map, trackIds)}` : idsInBboxes;
  const { rows } = await sql<MappedCondition>`
    SELECT track_id, track_name, condition, note, observed_on, alias_ids,
      ST_Y(newest.geom) AS lat, ST_X(newest.geom) AS lon, ${selectBbox(sql`envelope`)} AS bbox,
      ${selectPolylines(sql`(SELECT ST_Collect(geom) FROM ${roads} WHERE track_id = newest.track_id)`)} AS polylines
    FROM ${selectNewestReports(map, candidateIds)} AS newest, LATERAL (
      SELECT array_agg('w' || way_id) AS alias_ids,
        bool_or('w' || way_id = ANY (${trackIds}::text[])) AS is_requested
      FROM (
        SELECT way_id FROM ${roads} WHERE track_id = newest.track_id
        UNION ALL
        SELECT reported.way_id FROM unnest(reported_way_ids) AS reported (way_id)
        WHERE NOT EXISTS (SELECT FROM ${roads} WHERE way_id = reported.way_id)
      ) AS way
    ) AS aliases
    WHERE is_requested OR track_id IN (${idsInBboxes})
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
    SELECT condition, observed_on FROM ${selectNewestReports(map, sql.val(track.id))} AS newest
  `.execute(database);
  const [report] = rows;
  return {
    ...track,
    condition: report?.condition ?? 'unknown',
    conditionUpdatedAt: report ? new Date(report.observedOn).toISOString() : null,
  };
}
