import { createPlanOptions, createStop } from '@saltbush/core/routing/plan';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { onTestFinished, test } from 'vitest';
import { getMapFixture } from '../support/map-fixture';
import { assertSimulatedDrives } from '../support/simulated-drives';

const ACT_STOPS = [
  ['Civic', -35.2785, 149.1305],
  ['Tharwa', -35.5105, 149.067],
  ['Cotter', -35.3255, 148.9475],
  ['Gungahlin', -35.1855, 149.134],
  ['Tidbinbilla', -35.4415, 148.9425],
  ['Honeysuckle', -35.5835, 148.9765],
  ['Woden', -35.3445, 149.0875],
].map(([label, lat, lon]) => createStop('town', { lat, lon }, label));

test('progress is correct on 60 seeded tours of the ACT', async () => {
  const server = await createTestServer(getMapFixture());
  onTestFinished(server.close);
  async function routeStops(stops) {
    const options = createPlanOptions(stops);
    return { ...options, route: (await server.sendRequest('POST', '/route', { body: options })).json() };
  }
  await assertSimulatedDrives(ACT_STOPS, routeStops, 60);
});
