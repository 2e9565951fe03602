import type { ConditionReport, ConditionReportRequest } from '@saltbush/core/api/conditions';
import { type Insertable, sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Tables } from '../database/tables';
import { HttpError } from '../http/errors';
import { getMapStorage, getMapTable, requireMapVersion } from '../map-data/versions';
import { createTrackNotFoundError, selectCurrentTrackId } from '../tracks/repository';
import { buildMatchStatement, selectRedrawnTrackId } from './track-matching';

/** No time zone is further ahead of UTC than this. */
const MAX_UTC_OFFSET_MS = 14 * 3_600_000;
const LISTED_REPORT_COUNT = 200;

type TrackColumns = Pick<
  Insertable<Tables['conditionReports']>,
  'trackId' | 'trackName' | 'wayIds' | 'lengthM' | 'lat' | 'lon'
>;

async function resolveReportedTrack(
  context: StorageContext,
  { trackId, trackName, lat, lon }: ConditionReportRequest,
): Promise<TrackColumns> {
  const map = await requireMapVersion(context);
  const { rows } = await sql<TrackColumns>`
    SELECT track.id AS track_id, track.name AS track_name, track.length_m, way_ids, ST_Y(point) AS lat, ST_X(point) AS lon
    FROM (VALUES (${trackName}::text, ${lat}::float8, ${lon}::float8)) AS report (track_name, lat, lon)
    JOIN ${getMapTable(map, 'tracks')} AS track
      ON track.id = COALESCE(${selectCurrentTrackId(map, trackId)}, ${selectRedrawnTrackId(map)}),
    LATERAL (
      SELECT json_agg(way_id) AS way_ids,
        ST_ClosestPoint(ST_Collect(geom), ST_SetSRID(ST_MakePoint(report.lon, report.lat), 4326)) AS point
      FROM ${getMapTable(map, 'roads')} WHERE track_id = track.id
    ) AS ways
  `.execute(context.database);
  if (!rows[0]) throw createTrackNotFoundError();
  return rows[0];
}

/** Stores a pending report. Sending the same `id` again returns the stored report unchanged. */
export async function submitReport(
  context: StorageContext,
  userId: string,
  request: ConditionReportRequest,
): Promise<ConditionReport> {
  const { database } = context;
  const nowMs = context.getTime().getTime();
  // A future date would outrank every true observation until then.
  if (Date.parse(request.observedOn) > nowMs + MAX_UTC_OFFSET_MS) {
    throw new HttpError(
      400,
      'future_observation',
      'The date seen is in the future. Check the date on this device.',
    );
  }
  const values = {
    ...request,
    ...(await resolveReportedTrack(context, request)),
    userId,
    reportedAt: new Date(Math.min(nowMs, Date.parse(request.reportedAt))).toISOString(),
    submittedAt: new Date(nowMs).toISOString(),
  };
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('conditionReports')
      .values(values)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // The insert's lock excludes switchMapVersion, so a new version is either listed here or matches this report itself.
    for (const { id } of await transaction.selectFrom('mapVersions').select('id').execute()) {
      await buildMatchStatement(getMapStorage(context.config.dataDirectory, id), request.id).execute(
        transaction,
      );
    }
  });
  const report = await database
    .selectFrom('conditionReports')
    .selectAll()
    .where('id', '=', request.id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!report) throw new HttpError(409, 'report_id_taken', 'Another account has already sent this report.');
  return report;
}

/** The account's most recent reports, whatever their status. */
export function listOwnReports({ database }: StorageContext, userId: string): Promise<ConditionReport[]> {
  return database
    .selectFrom('conditionReports')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('reportedAt', 'desc')
    .limit(LISTED_REPORT_COUNT)
    .execute();
}
