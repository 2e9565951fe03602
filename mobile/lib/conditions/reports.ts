import {
  type ConditionReport,
  conditionReportPageSchema,
  type ConditionReportRequest,
  conditionReportSchema,
} from '@saltbush/core/api/conditions';
import { ApiError, isTransientError } from '../api/errors';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { getTimestamp, type Runtime } from '../runtime/runtime';

/** A `local` report waits to be sent; a `failed` one was refused by the server, for `rejectionReason`. */
export interface OwnReport extends Omit<ConditionReport, 'status'> {
  status: ConditionReport['status'] | 'local' | 'failed';
}

const COLUMN_NAMES = conditionReportSchema.keyof().options;

/** Writes nothing for an unchanged report, because each write schedules another pass of the outbox. */
async function saveReports(
  executor: SqlExecutor,
  reports: readonly OwnReport[],
  ownerId: string | null = null,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO conditionReports (ownerId, ${COLUMN_NAMES.join(', ')})
     SELECT IFNULL(?, ${ACTIVE_OWNER_SQL}), ${COLUMN_NAMES.map((name) => `value ->> '${name}'`).join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET status = excluded.status, rejectionReason = excluded.rejectionReason
     WHERE status <> excluded.status`,
    [ownerId, JSON.stringify(reports)],
  );
}

/** The active account's reports, newest first. */
export function listOwnReports(executor: SqlExecutor): Promise<(OwnReport & { ownerId: string })[]> {
  return executor.selectRows(
    `SELECT * FROM conditionReports WHERE ownerId = ${ACTIVE_OWNER_SQL} ORDER BY reportedAt DESC`,
  );
}

/** Saves a report on the device. It is sent when there is a connection. */
export async function queueReport(
  runtime: Runtime,
  report: Omit<ConditionReportRequest, 'id' | 'reportedAt'>,
): Promise<void> {
  const id = runtime.services.createId();
  await saveReports(runtime.database, [
    { ...report, id, reportedAt: getTimestamp(runtime), status: 'local', rejectionReason: null },
  ]);
}

async function sendReport({ api }: Runtime, report: OwnReport): Promise<OwnReport> {
  try {
    return await api.requestJson('/conditions/reports', conditionReportSchema, { body: report });
  } catch (error) {
    if (!(error instanceof ApiError) || error.status === 401 || isTransientError(error)) throw error;
    return { ...report, status: 'failed', rejectionReason: error.message };
  }
}

/** Learns the outcome of pending reports, then sends the queued ones. */
export async function syncReports(runtime: Runtime): Promise<void> {
  const reports = await listOwnReports(runtime.database);
  if (reports.some(({ status }) => status === 'pending')) await refreshOwnReports(runtime);
  for (const { ownerId, ...report } of reports.reverse()) {
    // The account can change between requests, and a report must go out under its author's session.
    if (report.status !== 'local' || runtime.session.store.getState().user?.id !== ownerId) continue;
    await saveReports(runtime.database, [await sendReport(runtime, report)], ownerId);
  }
}

/** Fetches the moderation status of the account's reports, those from its other devices included. */
export async function refreshOwnReports({ api, database, session }: Runtime): Promise<void> {
  const { token, user } = session.store.getState();
  const { items } = await api.requestJson('/conditions/reports', conditionReportPageSchema);
  if (user && session.store.getState().token === token) await saveReports(database, items, user.id);
}
