import { routePlanSchema } from '@saltbush/core/api/routing';
import { listEmptyStations, omitEmptyStations } from '@saltbush/core/conditions/condition-rules';
import { decodePlan, encodePlan, type Plan } from '@saltbush/core/routing/plan';
import { updateRouteServices } from '@saltbush/core/routing/saved-services';
import { renameFormerHomes } from '@saltbush/core/routing/stop-list';
import { CONDITION_TABLE_NAMES, listConditions } from '../conditions/reports';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { insertSyncedRow, parseRow, type Row, updateSyncedRow } from '../database/synced-rows';
import { listAddedOrEditedPois } from '../pois/repository';
import { readProfile } from '../profile/repository';

const TRIP_PLAN_SQL = `FROM routePlans WHERE id = ? AND ownerId = ${ACTIVE_OWNER_SQL} AND NOT deleted`;

/** The tables that `updatePlanServices` reads. */
export const SERVICE_TABLE_NAMES = ['poiCommunity', ...CONDITION_TABLE_NAMES];

/** `plan` with the services that travellers have added, moved, closed or found without fuel since it was routed. */
export async function updatePlanServices(executor: SqlExecutor, plan: Plan): Promise<Plan> {
  const { route } = plan;
  if (!route) return plan;
  const editedPois = await listAddedOrEditedPois(
    executor,
    route.services.map(({ poiId }) => poiId),
  );
  const emptyStations = listEmptyStations(await listConditions(executor));
  const services = omitEmptyStations(updateRouteServices(route, editedPois), emptyStations);
  return { ...plan, route: { ...route, services } };
}

/** The route's services are current; see `updatePlanServices`. */
export async function readTripPlan(executor: SqlExecutor, tripId: string): Promise<Plan | null> {
  const row = await executor.selectRow<Row>(`SELECT * ${TRIP_PLAN_SQL}`, [tripId]);
  if (!row) return null;
  const plan = decodePlan(parseRow('routePlans', row));
  plan.stops = renameFormerHomes(plan.stops, (await readProfile(executor)).home);
  return updatePlanServices(executor, plan);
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
