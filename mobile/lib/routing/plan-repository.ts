import { routePlanSchema, type RouteStop } from '@saltbush/core/api/routing';
import { omitEmptyStations } from '@saltbush/core/conditions/condition-rules';
import { updateRouteServices } from '@saltbush/core/routing/engine/routing-data';
import {
  decodePlan,
  encodePlan,
  getUnroutedLegs,
  losesRoutedLegs,
  pickPlanOptions,
  type Plan,
} from '@saltbush/core/routing/plan';
import { hashKey } from '@tanstack/react-query';
import { ApiError, NetworkError } from '../api/errors';
import { listConditions } from '../conditions/reports';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { insertSyncedRow, parseRow, type Row, updateSyncedRow } from '../database/synced-rows';
import { listEditedPois } from '../pois/offline-store';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import { findRoute } from './find-route';

const TRIP_PLAN_SQL = `FROM routePlans WHERE id = ? AND ownerId = ${ACTIVE_OWNER_SQL} AND NOT deleted`;

/** The route's services leave out any that travellers have since closed, withdrawn or found without fuel. */
export async function readTripPlan(executor: SqlExecutor, tripId: string): Promise<Plan | null> {
  const row = await executor.selectRow<Row>(`SELECT * ${TRIP_PLAN_SQL}`, [tripId]);
  const plan = row && decodePlan(parseRow('routePlans', row));
  if (!plan?.route) return plan;
  const emptyStations = (await listConditions(executor)).filter(
    ({ extent, effect }) => extent === 'station' && effect !== 'open',
  );
  const services = omitEmptyStations(plan.route.services, emptyStations);
  const editedPois = await listEditedPois(
    executor,
    services.map(({ poiId }) => poiId),
  );
  return { ...plan, route: { ...plan.route, services: updateRouteServices(services, editedPois) } };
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
 * Appends `stop` to a trip's plan and reroutes it. When no route is available the saved roads are kept and the
 * new leg stays unrouted. Nothing changes once `signal` aborts, or when the trip has no plan or has that place.
 */
export async function addStopToTripPlan(
  runtime: Runtime,
  tripId: string,
  stop: RouteStop,
  signal?: AbortSignal,
): Promise<'routed' | 'unrouted' | 'noPlan' | 'duplicate' | 'cancelled'> {
  const saved = await readTripPlan(runtime.database, tripId);
  if (!saved) return 'noPlan';
  if (stop.refId && saved.stops.some(({ refId }) => refId === stop.refId)) return 'duplicate';
  const plan = { ...saved, stops: [...saved.stops, stop] };
  const newRoute = await findRoute(runtime, plan, signal).catch((error: unknown) => {
    if (signal?.aborted || error instanceof ApiError || error instanceof NetworkError) return null;
    throw error;
  });
  if (signal?.aborted) return 'cancelled';
  if (!losesRoutedLegs(saved, newRoute)) plan.route = newRoute;

  const isSaved = await runtime.database.runTransaction(async (transaction) => {
    const current = await readTripPlan(transaction, tripId);
    if (!current || hashKey([pickPlanOptions(current)]) !== hashKey([pickPlanOptions(saved)])) return false;
    await saveTripPlan(transaction, tripId, plan, getTimestamp(runtime));
    return true;
  });
  // The plan was edited during the request, so the stop is added to the edited one.
  if (!isSaved) return addStopToTripPlan(runtime, tripId, stop, signal);
  return getUnroutedLegs(plan).at(-1)?.to === stop ? 'unrouted' : 'routed';
}
