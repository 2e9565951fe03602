import { randomUUID } from 'node:crypto';
import type { LatLon } from '@saltbush/core/api/common';
import type { ConditionReportRequest, Observation } from '@saltbush/core/api/conditions';
import { formatIsoDate } from '@saltbush/core/format/dates';
import { findOrCreateUser } from '@saltbush/server/auth/user-repository';
import { submitReport } from '@saltbush/server/conditions/reports';
import type { StorageContext } from '@saltbush/server/context';
import { getMapTable, requireMapVersion } from '@saltbush/server/map-data/versions';
import { sql } from 'kysely';

export const REPORTER_EMAIL = 'track-reporter@sample.saltbush.test';

type TrackSubject = { trackName: string };
type HazardSubject = Pick<ConditionReportRequest, 'hazard' | 'isPassable' | 'poiId' | 'lat' | 'lon'>;
export type SampleReport = Pick<Observation, 'condition'> &
  Partial<Observation> &
  (TrackSubject | HazardSubject);

/** The longest track named `trackName`. */
async function locateTrack(
  context: StorageContext,
  trackName: string,
): Promise<LatLon & { trackId: string }> {
  const { rows } = await sql<LatLon & { trackId: string }>`
    SELECT id AS track_id, ST_Y(geom) AS lat, ST_X(geom) AS lon
    FROM ${getMapTable(await requireMapVersion(context), 'tracks')}
    WHERE name = ${trackName} ORDER BY length_m DESC LIMIT 1
  `.execute(context.database);
  if (!rows[0]) throw new Error(`The map has no track with trackName "${trackName}"`);
  return rows[0];
}

/** Resolves to the id of the report. */
export async function addPendingReport(context: StorageContext, report: SampleReport): Promise<string> {
  const location = 'trackName' in report ? await locateTrack(context, report.trackName) : report;
  const now = context.getTime();
  const { note = '', observedOn = formatIsoDate(now) } = report;
  const user = await findOrCreateUser(context, REPORTER_EMAIL);
  const request = {
    ...report,
    ...location,
    id: randomUUID(),
    note,
    observedOn,
    reportedAt: now.toISOString(),
  };
  return (await submitReport(context, user.id, request)).id;
}

export async function addApprovedReport(context: StorageContext, report: SampleReport): Promise<void> {
  const id = await addPendingReport(context, report);
  await context.database
    .updateTable('conditionReports')
    .set({ status: 'approved' })
    .where('id', '=', id)
    .execute();
}
