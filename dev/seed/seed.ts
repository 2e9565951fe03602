import type { StorageContext } from '@saltbush/server/context';
import { seedCommunity } from './community/seed-community';
import { seedConditions } from './conditions/seed-conditions';
import { seedLogins } from './logins';
import { buildSampleMap } from './map/build-map';
import { readSeedData } from './map/seed-data';
import { seedMap } from './map/seed-map';
import { seedProducts } from './products/seed-products';
import { seedPlan } from './seed-plan';
import { seedTrips } from './seed-trips';
import { seedSharing } from './sharing/seed-sharing';

/** Imports the sample map and adds the sample content. Every step can be repeated. */
export async function seedSampleData(context: StorageContext): Promise<void> {
  await seedLogins(context);
  const sampleMap = await buildSampleMap(await readSeedData());
  await seedProducts(context, sampleMap.sampleHeight);
  await seedMap(context, sampleMap);
  await seedCommunity(context);
  await seedTrips(context, sampleMap.sampleHeight);
  await seedConditions(context);
  await seedPlan(context);
  await seedSharing(context);
}
