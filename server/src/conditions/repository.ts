import type {
  ConditionQuery,
  MappedCondition,
  Observation,
  TrackWithCondition,
} from '@saltbush/core/api/conditions';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { getMapTable, type MapStorage } from '../map-data/versions';
import { selectBbox, selectPolylines } from '../tracks/geometry-sql';
import { findTrack } from '../tracks/repository';

/** A subquery with the newest approved report of the track `trackId`. Order of arrival and of approval plays no part. */
function selectNewestReport(map: MapStorage, trackId: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    SELECT report.condition, report.note, report.observed_on, report.way_ids AS reported_way_ids
    FROM condition_matches AS matched JOIN condition_reports AS report ON report.id = matched.report_id
    WHERE matched.track_id = ${trackId} AND matched.map_version = ${map.id} AND report.status = 'approved'
    ORDER BY report.observed_on DESC, report.reported_at DESC, report.condition = 'closed' DESC, report.id
    LIMIT 1
  )`;
}

/** A scalar subquery with the current `Observation` of the track `trackId`, or null. */
export function selectObservation(
  map: MapStorage,
  trackId: RawBuilder<unknown>,
): RawBuilder<Observation | null> {
  return sql`(
    SELECT json_build_object('condition', condition, 'note', note, 'observedOn', observed_on)
    FROM ${selectNewestReport(map, trackId)} AS newest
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
    SELECT track_id FROM condition_matches WHERE map_version = ${map.id} AND report_id IN (
      SELECT id FROM condition_reports WHERE way_ids && ${wayIds}::bigint[])`;
}

export async function listMappedConditions(
  database: Database,
  map: MapStorage,
  { bboxes = [], trackIds = [], excludesOpen = false }: ConditionQuery,
): Promise<MappedCondition[]> {
  const roads = getMapTable(map, 'roads');
  const idsInBboxes = selectTrackIdsInBboxes(map, bboxes);
  const candidateIds =
    trackIds.length > 0 ? sql`${idsInBboxes} UNION ALL ${selectTrackIdsByAlias(map, trackIds)}` : idsInBboxes;
  const { rows } = await sql<MappedCondition>`
    SELECT track.id AS track_id, track.name AS track_name, condition, note, observed_on, alias_ids,
      ST_Y(track.geom) AS lat, ST_X(track.geom) AS lon, ${selectBbox(sql`envelope`)} AS bbox,
      ${selectPolylines(sql`(SELECT ST_Collect(geom) FROM ${roads} WHERE track_id = track.id)`)} AS polylines
    FROM ${getMapTable(map, 'tracks')} AS track, LATERAL ${selectNewestReport(map, sql`track.id`)} AS newest, LATERAL (
      SELECT array_agg('w' || way_id) AS alias_ids,
        bool_or('w' || way_id = ANY (${trackIds}::text[])) AS is_requested
      FROM (
        SELECT way_id FROM ${roads} WHERE track_id = track.id
        UNION ALL
        SELECT reported.way_id FROM unnest(reported_way_ids) AS reported (way_id)
        WHERE NOT EXISTS (SELECT FROM ${roads} WHERE way_id = reported.way_id)
      ) AS way
    ) AS aliases
    WHERE track.id = ANY (ARRAY(${candidateIds})) AND (is_requested OR track.id IN (${idsInBboxes}))
      AND NOT (${excludesOpen} AND condition = 'open')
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
  const { observation } = await database
    .selectNoFrom(selectObservation(map, sql.val(track.id)).as('observation'))
    .executeTakeFirstOrThrow();
  return {
    ...track,
    condition: observation?.condition ?? 'unknown',
    conditionUpdatedAt: observation && new Date(observation.observedOn).toISOString(),
  };
}
