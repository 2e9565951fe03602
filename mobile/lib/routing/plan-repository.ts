import { routePlanSchema } from '@saltbush/core/api/routing';
import { omitEmptyStations } from '@saltbush/core/conditions/condition-rules';
import { updateRouteServices } from '@saltbush/core/routing/engine/routing-data';
import { decodePlan, encodePlan, type Plan } from '@saltbush/core/routing/plan';
import { renameFormerHomes } from '@saltbush/core/routing/stop-list';
import { listConditions } from '../conditions/reports';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import { insertSyncedRow, parseRow, type Row, updateSyncedRow } from '../database/synced-rows';
import { listEditedPois } from '../pois/repository';
import { readProfile } from '../profile/repository';

const TRIP_PLAN_SQL = `FROM routePlans WHERE id = ? AND ownerId = ${ACTIVE_OWNER_SQL} AND NOT deleted`;

/** The route's services leave out any that travellers have since closed, withdrawn or found without fuel. */
export async function readTripPlan(executor: SqlExecutor, tripId: string): Promise<Plan | null> {
  const row = await executor.selectRow<Row>(`SELECT * ${TRIP_PLAN_SQL}`, [tripId]);
  if (!row) return null;
  const plan = decodePlan(parseRow('routePlans', row));
  plan.stops = renameFormerHomes(plan.stops, (await readProfile(executor)).home);
  if (!plan.route) return plan;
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
