import {
  type ConditionReport,
  conditionReportPageSchema,
  type ConditionReportRequest,
  conditionReportRequestSchema,
  conditionReportSchema,
} from '@saltbush/core/api/conditions';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { defineOutbox } from '../outbox/outbox';
import { startOnlineTask } from '../runtime/online-task';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';

/** A `local` report waits to be sent; a `failed` one was refused by the server, for `rejectionReason`. */
export interface OwnReport extends Omit<ConditionReport, 'status'> {
  status: ConditionReport['status'] | 'local' | 'failed';
}

const COLUMN_NAMES = conditionReportSchema.keyof().options;

async function saveReports(
  executor: SqlExecutor,
  reports: ConditionReport[],
  ownerId: string,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO conditionReports (ownerId, ${COLUMN_NAMES.join(', ')})
     SELECT ${ACTIVE_OWNER_SQL}, ${COLUMN_NAMES.map((name) => `value ->> '${name}'`).join(', ')} FROM json_each(?) 
     WHERE ? = ${ACTIVE_OWNER_SQL}
     ON CONFLICT DO UPDATE SET status = excluded.status, rejectionReason = excluded.rejectionReason
     WHERE status <> excluded.status`,
    [JSON.stringify(reports), ownerId],
  );
}

export const reportOutbox = defineOutbox({
  kind: 'conditionReport',
  schema: conditionReportRequestSchema,
  getKey: ({ id }) => id,
  async send({ runtime, api, ownerId }, body) {
    const report = await api.requestJson('/conditions/reports', conditionReportSchema, { body });
    await saveReports(runtime.database, [report], ownerId);
  },
});

/** The active account's sent and unsent reports, newest first. */
export async function listOwnReports(executor: SqlExecutor): Promise<OwnReport[]> {
  const queuedReports = await reportOutbox.listItems(executor);
  const reports = await executor.selectRows<OwnReport>(
    `SELECT * FROM conditionReports WHERE ownerId = ${ACTIVE_OWNER_SQL}`,
  );
  for (const { sendError, ...report } of queuedReports) {
    if (reports.some(({ id }) => id === report.id)) continue;
    reports.push({ ...report, status: sendError ? 'failed' : 'local', rejectionReason: sendError });
  }
  return reports.sort((first, second) => Date.parse(second.reportedAt) - Date.parse(first.reportedAt));
}

/** Saves a report on the device. It is sent when there is a connection. */
export function queueReport(
  runtime: Runtime,
  report: Omit<ConditionReportRequest, 'id' | 'reportedAt'>,
): Promise<void> {
  const id = runtime.services.createId();
  return reportOutbox.enqueueItem(runtime.database, { ...report, id, reportedAt: getTimestamp(runtime) });
}

/** Fetches the moderation status of the account's reports, those from its other devices included. */
export async function refreshOwnReports({ api, database, session }: Runtime): Promise<void> {
  const { user } = session.store.getState();
  const { items } = await api.requestJson('/conditions/reports', conditionReportPageSchema);
  if (user) await saveReports(database, items, user.id);
}

/** Learns the outcome of pending reports while there is signal. */
export function startReportRefresh(runtime: Runtime): Unsubscribe {
  return startOnlineTask(runtime, {
    requiresSession: true,
    async run() {
      const reports = await listOwnReports(runtime.database);
      if (reports.some(({ status }) => status === 'pending')) await refreshOwnReports(runtime);
    },
  });
}
