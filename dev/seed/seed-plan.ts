import { routeSchema } from '@saltbush/core/api/routing';
import { DAY_MS, formatIsoDate } from '@saltbush/core/format/dates';
import { createPlanOptions, createStop, encodePlan } from '@saltbush/core/routing/plan';
import { omitDerivedText } from '@saltbush/core/routing/warning-text';
import { deriveId } from '@saltbush/core/sync/merge';
import { findOrCreateUser } from '@saltbush/server/auth/user-repository';
import type { StorageContext } from '@saltbush/server/context';
import { calculateRoute } from '@saltbush/server/routing/service';
import { listRecords } from '@saltbush/server/sync-storage/records';
import { pushChanges } from '@saltbush/server/sync/push';
import { sql } from 'kysely';
import { TEST_LOGINS } from './logins';

const DAYS_UNTIL_DEPARTURE = 60;
const ADELAIDE = createStop('town', { lat: -34.9285, lon: 138.6007 }, 'Adelaide');

// The plan and its note are model-written.
const STOPS = [
  ADELAIDE,
  createStop('town', { lat: -31.8886, lon: 138.4206 }, 'Hawker'),
  {
    ...createStop('place', { lat: -31.526, lon: 138.604 }, 'Wilpena Pound'),
    nightCount: 2,
    note: 'Powered site 14',
  },
  {
    ...createStop('place', { lat: -30.062, lon: 138.273 }, 'Farina Campground'),
    nightCount: 1,
    profile: 'offroad' as const,
  },
  { ...createStop('place', { lat: -28.019, lon: 138.663 }, 'Mungerannie'), nightCount: 1 },
  { ...createStop('town', { lat: -25.898, lon: 139.352 }, 'Birdsville'), nightCount: 2 },
  ADELAIDE,
];

/** Gives the test traveller a loop whose return leg is not yet split into days. Repeating it adds nothing. */
export async function seedPlan(context: StorageContext): Promise<void> {
  const { id: ownerId, createdAt } = await findOrCreateUser(context, TEST_LOGINS[0].email);
  const id = deriveId(ownerId, 'sample plan');
  if ((await listRecords(context.database, 'trips', sql`id = ${id}`)).length > 0) return;
  const departureDate = formatIsoDate(context.getTime().getTime() + DAYS_UNTIL_DEPARTURE * DAY_MS);
  const options = { ...createPlanOptions(STOPS), departureDate };
  const route = routeSchema.parse(
    JSON.parse(String(await calculateRoute(context, options, new AbortController().signal))),
  );
  const plan = encodePlan({ ...options, route: { ...route, warnings: route.warnings.map(omitDerivedText) } });
  const record = { id, createdAt, updatedAt: createdAt, deleted: false, baseRevision: null };
  await pushChanges(context, ownerId, {
    trips: [{ ...record, name: 'Birdsville and back', notes: '', state: 'planned' }],
    routePlans: [{ ...record, ...plan, tripId: id }],
  });
}
