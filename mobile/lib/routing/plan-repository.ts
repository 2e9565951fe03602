import { routePlanSchema, type RouteStop } from '@saltbush/core/api/routing';
import { decodePlan, encodePlan, type Plan } from '@saltbush/core/routing/plan';
import { ApiError, NetworkError } from '../api/errors';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { insertSyncedRow, parseRow, type Row, updateSyncedRow } from '../database/synced-rows';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import { fetchRoute } from './fetch-route';

const TRIP_PLAN_SQL = `FROM routePlans WHERE id = ? AND ownerId = ${ACTIVE_OWNER_SQL} AND NOT deleted`;

export async function readTripPlan(executor: SqlExecutor, tripId: string): Promise<Plan | null> {
  const row = await executor.selectRow<Row>(`SELECT * ${TRIP_PLAN_SQL}`, [tripId]);
  return row && decodePlan(parseRow('routePlans', row));
}

/** Creates or replaces the one plan of the trip `tripId`. */
export async function saveTripPlan(
  executor: SqlExecutor,
  tripId: string,
  plan: Plan,
  updatedAt: string,
): Promise<void> {
  const record = routePlanSchema.parse({
    ...encodePlan(plan),
    id: tripId,
    tripId,
    updatedAt,
    deleted: false,
  });
  await executor.runTransaction(async (transaction) => {
    const isUpdated = await updateSyncedRow(transaction, 'routePlans', tripId, record);
    if (!isUpdated) await insertSyncedRow(transaction, 'routePlans', record);
  });
}

/**
 * Appends `stop` to a trip's plan, then reroutes the plan. When no route is available the saved roads
 * are kept and the new leg stays unrouted. A trip without a plan is left unchanged.
 */
export async function addStopToTripPlan(
  runtime: Runtime,
  tripId: string,
  stop: RouteStop,
): Promise<'routed' | 'unrouted' | 'noPlan'> {
  const saved = await readTripPlan(runtime.database, tripId);
  if (!saved) return 'noPlan';
  const plan = { ...saved, stops: [...saved.stops, stop] };
  const savedAt = getTimestamp(runtime);
  await saveTripPlan(runtime.database, tripId, plan, savedAt);

  const route = await fetchRoute(runtime, plan).catch((error: unknown) => {
    if (error instanceof ApiError || error instanceof NetworkError) return null;
    throw error;
  });
  if (!route) return 'unrouted';
  return runtime.database.runTransaction(async (transaction) => {
    const current = await transaction.selectRow<{ updatedAt: string }>(`SELECT updatedAt ${TRIP_PLAN_SQL}`, [
      tripId,
    ]);
    // An edit made during the request takes precedence.
    if (current?.updatedAt !== savedAt) return 'unrouted';
    await saveTripPlan(transaction, tripId, { ...plan, route }, getTimestamp(runtime));
    return 'routed';
  });
}
