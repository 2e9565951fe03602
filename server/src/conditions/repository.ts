import type { ConditionReport, ConditionReportRequest } from '@saltbush/core/api/conditions';
import type { ModerationStatus } from '@saltbush/core/api/enums';
import { type Insertable, type RawBuilder, type Selectable, sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { getMapStorage, getMapTable, type MapStorage } from '../map-data/versions';
import { selectPolylines } from '../tracks/geometry-sql';
import { selectCurrentTrackId } from '../tracks/repository';
import { buildMatchStatement, selectRedrawnTrackId } from './track-matching';

const LISTED_REPORT_COUNT = 200;
/** The order of arrival and of approval is ignored. */
const NEWEST_FIRST = sql`report.observed_on DESC, report.reported_at DESC, report.condition = 'closed' DESC, report.id`;

type ReportRow = Tables['conditionReports'];
export type ReportLocation = Pick<ReportRow, 'trackId' | 'trackName' | 'wayIds' | 'lengthM' | 'lat' | 'lon'>;

export interface TrackShape {
  id: string;
  name: string | null;
  aliasIds: string[];
  polylines: string[];
}

/** A scalar subquery for the `remote_key` of the photo of the row `report`, when it has one of `statuses`. */
export function selectPhotoKey(statuses: readonly ModerationStatus[]): RawBuilder<unknown> {
  return sql`(
    SELECT remote_key FROM photos
    WHERE photos.id = report.photo_id AND owner_id = report.user_id AND trip_id IS NULL AND photos.poi_id IS NULL
      AND NOT deleted AND photos.status IN (${sql.join(statuses.map((status) => sql.lit(status)))})
  )`;
}

/** The newest approved whole-track report of each track of `map`, with the ids of its ways that `map` lacks. */
export async function listTrackReports(
  database: Database,
  map: MapStorage,
): Promise<(ConditionReport & { matchedTrackId: string; retiredIds: string[] })[]> {
  const { rows } = await sql<ConditionReport & { matchedTrackId: string; retiredIds: string[] }>`
    SELECT *, ARRAY(
      SELECT 'w' || reported.way_id FROM unnest(way_ids) AS reported (way_id)
      WHERE NOT EXISTS (SELECT FROM ${getMapTable(map, 'roads')} WHERE way_id = reported.way_id)
    ) AS retired_ids
    FROM (
      SELECT DISTINCT ON (matched.track_id) matched.track_id AS matched_track_id, report.*
      FROM condition_matches AS matched JOIN condition_reports AS report ON report.id = matched.report_id
      WHERE matched.map_version = ${map.id} AND report.status = 'approved' AND report.hazard IS NULL
      ORDER BY matched.track_id, ${NEWEST_FIRST}
    ) AS newest
  `.execute(database);
  return rows;
}

export async function listTrackShapes(
  database: Database,
  map: MapStorage,
  trackIds: readonly string[],
): Promise<TrackShape[]> {
  const { rows } = await sql<TrackShape>`
    SELECT id, name, alias_ids, ${selectPolylines(sql`lines`)} AS polylines
    FROM (
      SELECT track_id AS id, min(name) AS name, array_agg('w' || way_id ORDER BY way_id) AS alias_ids,
        ST_Collect(geom ORDER BY way_id) AS lines
      FROM ${getMapTable(map, 'roads')} WHERE track_id = ANY (${trackIds}::text[]) GROUP BY track_id
    ) AS track
  `.execute(database);
  return rows;
}

/** Every approved report of a hazard, newest first. */
export async function listHazardReports(
  database: Database,
  map: MapStorage,
): Promise<(ConditionReport & { trackIds: string[]; photoKey: string | null })[]> {
  const { rows } = await sql<ConditionReport & { trackIds: string[]; photoKey: string | null }>`
    SELECT *, ${selectPhotoKey(['approved'])} AS photo_key,
      ARRAY(SELECT track_id FROM condition_matches WHERE report_id = report.id AND map_version = ${map.id}) AS track_ids
    FROM condition_reports AS report WHERE status = 'approved' AND hazard_id IS NOT NULL ORDER BY ${NEWEST_FIRST}
  `.execute(database);
  return rows;
}

export async function readConditionRevision(database: Database): Promise<string> {
  return (await database.selectFrom('conditionRevision').select('revision').executeTakeFirstOrThrow())
    .revision;
}

/** The track that a whole-track report describes, with the nearest point on it. */
export async function findReportedTrack(
  database: Database,
  map: MapStorage,
  { trackId, trackName, lat, lon }: ConditionReportRequest & { trackId: string },
): Promise<ReportLocation | undefined> {
  const { rows } = await sql<ReportLocation>`
    SELECT track.id AS track_id, track.name AS track_name, track.length_m, way_ids, ST_Y(point) AS lat, ST_X(point) AS lon
    FROM (VALUES (${trackName ?? null}::text, ${lat}::float8, ${lon}::float8)) AS report (track_name, lat, lon)
    JOIN ${getMapTable(map, 'tracks')} AS track
      ON track.id = COALESCE(${selectCurrentTrackId(map, trackId)}, ${selectRedrawnTrackId(map)}),
    LATERAL (
      SELECT json_agg(way_id) AS way_ids,
        ST_ClosestPoint(ST_Collect(geom), ST_SetSRID(ST_MakePoint(report.lon, report.lat), 4326)) AS point
      FROM ${getMapTable(map, 'roads')} WHERE track_id = track.id
    ) AS ways
  `.execute(database);
  return rows[0];
}

export function findApprovedHazardReport(
  database: Database,
  hazardId: string,
): Promise<Selectable<ReportRow> | undefined> {
  return database
    .selectFrom('conditionReports')
    .selectAll()
    .where('hazardId', '=', hazardId)
    .where('status', '=', 'approved')
    .executeTakeFirst();
}

/** Adds nothing when `report.id` is taken. */
export function insertReport(
  { database, config }: StorageContext,
  report: Insertable<ReportRow>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('conditionReports')
      .values(report)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // The insert's lock excludes switchMapVersion, so a new version is either listed here or matches this report itself.
    for (const { id } of await transaction.selectFrom('mapVersions').select('id').execute())
      await buildMatchStatement(getMapStorage(config.dataDirectory, id), report.id).execute(transaction);
  });
}

export function findOwnReport(
  database: Database,
  userId: string,
  id: string,
): Promise<ConditionReport | undefined> {
  return database
    .selectFrom('conditionReports')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** The account's most recent reports, whatever their status. */
export function listOwnReports(database: Database, userId: string): Promise<ConditionReport[]> {
  return database
    .selectFrom('conditionReports')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('reportedAt', 'desc')
    .limit(LISTED_REPORT_COUNT)
    .execute();
}

export async function deleteUnapprovedReport(database: Database, userId: string, id: string): Promise<void> {
  await database
    .deleteFrom('conditionReports')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .where('status', '<>', 'approved')
    .execute();
}
