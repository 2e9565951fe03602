import { createAvoidedStretch } from '@saltbush/core/routing/avoided-stretches';
import { createPlanOptions } from '@saltbush/core/routing/plan';
import { sliceGeometry } from '@saltbush/core/routing/segments';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { NetworkError } from '../../mobile/lib/api/errors';
import { deleteRegion, removeBackbone } from '../../mobile/lib/offline/region-actions';
import { updateProfile } from '../../mobile/lib/profile/repository';
import { addStopToTripPlan } from '../../mobile/lib/routing/add-stop';
import { findRoute, SLOW_RESPONSE_MS } from '../../mobile/lib/routing/find-route';
import { readTripPlan, saveTripPlan } from '../../mobile/lib/routing/plan-repository';
import { getTimestamp } from '../../mobile/lib/runtime/runtime';
import { createTrip } from '../../mobile/lib/trips/repository';
import { CAMP, CAMP_REGION, ROADHOUSE, START } from '../support/detour-map';
import { startDetourServer } from '../support/detour-server';
import { createDownloadedDevice } from '../support/downloaded-device';
import { createSyncDevice } from '../support/sync-devices';

const TO_CAMP = createPlanOptions([START, CAMP]);
const TO_ROADHOUSE = createPlanOptions([START, CAMP, ROADHOUSE]);
const listNames = (route) => route.segments.map(({ name }) => name);
let server;

beforeAll(async () => {
  server = await startDetourServer();
});
afterAll(() => server.close());

const createDevice = () => createDownloadedDevice(server.apiUrl, CAMP_REGION);

test.each([
  [{}, 'Ridge Road'],
  [{ heightM: 3.2, towing: 'caravan' }, 'Plains Road'],
])(
  'offline, vehicle %j gets the route of the server, by %s outside the download',
  async (vehicle, detourName) => {
    const device = await createDevice();
    await updateProfile(device.runtime.database, vehicle, getTimestamp(device.runtime));
    const options = { ...TO_ROADHOUSE, avoid: ['unsealed'] };
    const expected = await findRoute(device.runtime, options);
    expect(listNames(expected)).toEqual(['West Road', detourName, 'East Road', 'East Road']);
    expect(expected).toMatchObject({
      warnings: expect.arrayContaining([expect.objectContaining({ code: 'closure_avoided' })]),
      services: [{ name: 'Creek Camp' }, { name: 'Roadhouse', unsoldFuelTypes: ['diesel'] }],
    });

    expect(await findRoute(device.restartOffline(), options)).toEqual({
      ...expected,
      deviceData: { closuresUpdatedAt: expect.any(String) },
    });
  },
);

test('an avoided stretch is kept by a synced plan, and omitted from its share link', async () => {
  const account = await server.createAccount();
  const [phone, tablet] = await Promise.all(
    [0, 1].map(() => createSyncDevice({ apiUrl: server.apiUrl, fetch }, account)),
  );
  const direct = await findRoute(phone.runtime, TO_CAMP);
  const avoidedStretches = direct.segments
    .slice(0, 2)
    .map((segment) => createAvoidedStretch(segment.trackId, segment.name, sliceGeometry(direct, segment)));
  const route = await findRoute(phone.runtime, { ...TO_CAMP, avoidedStretches });
  expect(listNames(route)).toEqual(['West Road', 'Plains Road', 'East Road']);
  expect(route.warnings[0]).toMatchObject({ kind: 'avoided_stretch', roads: [{ name: 'West Road' }] });

  const tripId = await phone.createTrip('Detour');
  await saveTripPlan(phone.database, tripId, { ...TO_CAMP, avoidedStretches, route }, phone.getTimestamp());
  await updateProfile(phone.database, { towing: 'caravan', heightM: 3.2 }, phone.getTimestamp());
  await phone.runSync();
  await tablet.runSync();
  expect(await readTripPlan(tablet.database, tripId)).toMatchObject({ avoidedStretches });
  expect(await tablet.readProfile()).toMatchObject({ towing: 'caravan', heightM: 3.2 });

  const { token } = (await server.sendRequest('POST', `/trips/${tripId}/share`, { account })).json();
  const { body } = await server.sendRequest('GET', `/shared/${token}`);
  expect(body).toContain('closure_avoided');
  expect(body).not.toMatch(/Ridge Road|avoided_stretch/);
});

test('without the backbone a leg beyond the download is unrouted, and without any map the request fails', async () => {
  const device = await createDevice();
  const runtime = device.restartOffline();
  const options = createPlanOptions([{ ...CAMP, lon: 138.3 }, CAMP, ROADHOUSE]);
  const listUnroutedFlags = async () =>
    (await findRoute(runtime, options)).legs.map((leg) => Boolean(leg.isUnrouted));
  expect(await listUnroutedFlags()).toEqual([false, false]);

  await removeBackbone(runtime);
  expect(await listUnroutedFlags()).toEqual([false, true]);
  await deleteRegion(runtime, device.regionId);
  await expect(findRoute(runtime, options)).rejects.toThrow(NetworkError);
});

test('the device rejects a stop on a closed track, and routes through it when the closure is allowed', async () => {
  const runtime = (await createDevice()).restartOffline();
  const options = createPlanOptions([START, { ...START, lon: 138.2 }]);
  const error = await findRoute(runtime, options).catch((reason) => reason);
  expect(error).toMatchObject({ status: 422, code: 'route_closed' });
  const route = await findRoute(runtime, { ...options, allowedClosureIds: error.details.closedTrackIds });
  expect(listNames(route)).toEqual(['West Road', 'Gorge Track']);
});

test.each([
  ['fails', async () => Response.json({ code: 'internal', message: 'Failed' }, { status: 500 })],
  ['never answers', () => new Promise(() => undefined)],
])('the device routes when the server %s', async (_description, sendRouteRequest) => {
  const device = Object.assign(await createDevice(), { sendRouteRequest });
  vi.useFakeTimers({ shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
  const route = findRoute(device.runtime, TO_CAMP);
  await vi.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  expect(await route).toMatchObject({ deviceData: {}, segments: [{}, { name: 'Ridge Road' }, {}] });
});

test('a slow server response is awaited when the device lacks a leg', async () => {
  const device = await createDevice();
  await removeBackbone(device.runtime);
  device.sendRouteRequest = async (url, init) => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS + 500));
    return fetch(url, init);
  };
  const route = await findRoute(
    device.runtime,
    createPlanOptions([{ ...CAMP, lon: 138.3 }, CAMP, ROADHOUSE]),
  );
  expect(route).not.toHaveProperty('deviceData');
});

test('adding a stop to a trip offline routes its leg on the device', async () => {
  const device = await createDevice();
  const [tripId, timestamp] = [device.runtime.services.createId(), getTimestamp(device.runtime)];
  await createTrip(device.runtime.database, { id: tripId, name: 'Detour' }, timestamp);
  const plan = { ...TO_CAMP, route: await findRoute(device.runtime, TO_CAMP) };
  await saveTripPlan(device.runtime.database, tripId, plan, timestamp);
  const expected = await findRoute(device.runtime, TO_ROADHOUSE);

  const runtime = device.restartOffline();
  expect(await addStopToTripPlan(runtime, tripId, ROADHOUSE)).toBe('routed');
  expect((await readTripPlan(runtime.database, tripId)).route.legs).toEqual(expected.legs);
});
