import { createPlanOptions, createStop } from '@saltbush/core/routing/plan';
import { omitDerivedText } from '@saltbush/core/routing/warning-text';
import { createTestServer } from '@saltbush/server/testing/test-server';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { updateProfile } from '../../mobile/lib/profile/repository';
import { findRoute } from '../../mobile/lib/routing/find-route';
import { getTimestamp } from '../../mobile/lib/runtime/runtime';
import { createDownloadedDevice } from '../support/downloaded-device';
import { getMapFixture } from '../support/map-fixture';
import { startDownloadMeter } from '../support/region-download';

const ACT_STOP = fc
  .tuple(fc.integer({ min: -35_800, max: -35_150 }), fc.integer({ min: 148_800, max: 149_200 }))
  .map(([lat, lon]) => createStop('point', { lat: lat / 1000, lon: lon / 1000 }));
let server, device;

beforeAll(async () => {
  server = await createTestServer(getMapFixture());
  const { apiUrl, findCells } = await startDownloadMeter(server);
  const region = { name: 'ACT', productId: 'touring', tilesetIds: ['base'], cells: await findCells('ACT') };
  device = await createDownloadedDevice(apiUrl, region);
});
afterAll(() => server.close());

test.each([
  ['onroad', { capability: 'two_wheel_drive', towing: 'caravan', heightM: 3.4 }],
  ['offroad', { capability: 'four_wheel_drive', towing: 'none', heightM: null }],
])('the device and the server agree on 25 %s routes in the ACT for vehicle %j', async (profile, vehicle) => {
  await updateProfile(device.runtime.database, vehicle, getTimestamp(device.runtime));
  const offlineRuntime = device.restartOffline();
  for (const stops of fc.sample(fc.tuple(ACT_STOP, ACT_STOP), { seed: 1, numRuns: 25 })) {
    const options = { ...createPlanOptions(stops), profile };
    const response = await server.sendRequest('POST', '/route', { body: { ...options, vehicle } });
    const { geometry, legs, services, warnings } = response.json();
    expect(await findRoute(offlineRuntime, options)).toMatchObject({
      geometry,
      legs,
      services,
      warnings: warnings.map(omitDerivedText),
    });
  }
});
