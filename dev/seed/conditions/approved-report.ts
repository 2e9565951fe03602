import { randomUUID } from 'node:crypto';
import type { Observation } from '@saltbush/core/api/conditions';
import { formatIsoDate } from '@saltbush/core/format/dates';
import { findOrCreateUser } from '@saltbush/server/auth/users';
import { submitReport } from '@saltbush/server/conditions/reports';
import type { StorageContext } from '@saltbush/server/context';
import { getMapTable, requireMapVersion } from '@saltbush/server/map-data/versions';
import { sql } from 'kysely';

export const REPORTER_EMAIL = 'track-reporter@sample.saltbush.test';

export type SampleReport = Pick<Observation, 'condition'> & Partial<Observation> & { trackName: string };

/** Reports on the longest track named `trackName`, and resolves to the id of the pending report. */
export async function addPendingReport(context: StorageContext, report: SampleReport): Promise<string> {
  const { rows } = await sql<{ trackId: string; lat: number; lon: number }>`
    SELECT id AS track_id, ST_Y(geom) AS lat, ST_X(geom) AS lon
    FROM ${getMapTable(await requireMapVersion(context), 'tracks')}
    WHERE name = ${report.trackName} ORDER BY length_m DESC LIMIT 1
  `.execute(context.database);
  if (!rows[0]) throw new Error(`The map has no track with trackName "${report.trackName}"`);
  const now = context.getTime();
  const { note = '', observedOn = formatIsoDate(now) } = report;
  const user = await findOrCreateUser(context, REPORTER_EMAIL);
  const request = {
    ...rows[0],
    ...report,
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
