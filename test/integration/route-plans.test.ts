import { createPlanOptions, createStop, getUnroutedLegs } from '@saltbush/core/routing/plan';
import { importFixtureMap } from '@saltbush/server/testing/fixture-map';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { addStopToTripPlan } from '../../mobile/lib/routing/add-stop';
import { updateDraft } from '../../mobile/lib/routing/draft';
import { findRoute } from '../../mobile/lib/routing/find-route';
import { readTripPlan, saveTripPlan } from '../../mobile/lib/routing/plan-repository';
import { saveDraftToTrip } from '../../mobile/lib/routing/save-draft';
import { getTimestamp } from '../../mobile/lib/runtime/runtime';
import { createTrip } from '../../mobile/lib/trips/repository';
import { createTestDevice } from '../../mobile/testing/test-runtime';
import { createMemoryChunkStorage } from '../support/memory-chunk-storage';

const [SOUTH, MIDDLE, NORTH] = [-32, -31.5, -31].map((lat) => createStop('point', { lat, lon: 138 }));
let server;
let apiUrl;

beforeAll(async () => {
  server = await createTestServer();
  await importFixtureMap(server.context, [
    {
      tags: { highway: 'track', access: 'permit', name: 'Range Track' },
      line: [
        [138, -32],
        [138, -31],
      ],
    },
    { tags: { amenity: 'fuel', name: 'Roadhouse' }, point: [138.001, -31.8] },
  ]);
  apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => server.close());

async function addTrip(runtime) {
  const trip = { id: runtime.services.createId(), name: 'Flinders' };
  await createTrip(runtime.database, trip, getTimestamp(runtime));
  return trip;
}

async function createDeviceWithPlan(stops = [SOUTH, MIDDLE]) {
  const { runtime } = createTestDevice({ apiUrl, chunkStorage: createMemoryChunkStorage() });
  const trip = await addTrip(runtime);
  const options = createPlanOptions(stops);
  const plan = { ...options, route: await findRoute(runtime, options) };
  await saveDraftToTrip(runtime, plan, trip);
  return { runtime, trip, plan, readPlan: () => readTripPlan(runtime.database, trip.id) };
}

async function answerConfirmation({ feedback }, title, isConfirmed) {
  await vi.waitFor(() => expect(feedback.store.getState().confirmation?.title).toBe(title));
  feedback.store.getState().confirmation.resolve(isConfirmed);
}

test('a saved plan keeps its geometry, roads, warnings and services', async () => {
  const { plan, readPlan } = await createDeviceWithPlan();
  expect(await readPlan()).toEqual(plan);
  expect(plan.route).toMatchObject({
    segments: [{ name: 'Range Track' }],
    warnings: [{ code: 'permit_required' }, { code: 'four_wheel_drive' }],
    services: [{ name: 'Roadhouse' }],
  });
});

test.each([false, true])(
  'straight legs replace a routed plan only when confirmed (%s)',
  async (isConfirmed) => {
    const { runtime, trip, plan, readPlan } = await createDeviceWithPlan();
    const result = saveDraftToTrip(runtime, { ...plan, route: null }, trip);
    await answerConfirmation(runtime, 'Replace the route with straight legs?', isConfirmed);
    expect(await result).toBe(isConfirmed);
    expect((await readPlan()).route).toEqual(isConfirmed ? null : plan.route);
  },
);

test('overwriting the plan of a trip that is not being edited requests confirmation', async () => {
  const { runtime, trip, plan, readPlan } = await createDeviceWithPlan();
  await saveDraftToTrip(runtime, plan, await addTrip(runtime));
  const result = saveDraftToTrip(runtime, { ...plan, profile: 'offroad' }, trip);
  await answerConfirmation(runtime, 'Replace this trip’s plan?', false);
  expect([await result, await readPlan()]).toEqual([false, plan]);
});

test('saving an edit requests confirmation only when the trip’s plan changed during it', async () => {
  const { runtime, trip, plan, readPlan } = await createDeviceWithPlan();
  await updateDraft(runtime.database, () => ({ profile: 'offroad' }));
  expect(await saveDraftToTrip(runtime, { ...plan, profile: 'offroad' }, trip)).toBe(true);

  await updateDraft(runtime.database, () => ({ profile: 'onroad' }));
  const syncedPlan = { ...plan, departureDate: '2027-07-01' };
  await saveTripPlan(runtime.database, trip.id, syncedPlan, getTimestamp(runtime));
  const result = saveDraftToTrip(runtime, plan, trip);
  await answerConfirmation(runtime, 'Replace this trip’s plan?', false);
  expect([await result, await readPlan()]).toEqual([false, syncedPlan]);
});

test('adding a stop to a trip reroutes its plan', async () => {
  const { runtime, trip, plan, readPlan } = await createDeviceWithPlan();
  expect(await addStopToTripPlan(runtime, trip.id, NORTH)).toBe('routed');
  expect((await readPlan()).route.distanceM).toBeCloseTo(2 * plan.route.distanceM, -1);
  expect(await addStopToTripPlan(runtime, (await addTrip(runtime)).id, NORTH)).toBe('noPlan');
});

test('adding a stop offline keeps the saved roads and adds an unrouted leg', async () => {
  const { runtime, trip, plan, readPlan } = await createDeviceWithPlan();
  runtime.connectivity.store.setState({ isOnline: false });
  expect(await addStopToTripPlan(runtime, trip.id, NORTH)).toBe('unrouted');
  expect((await readPlan()).route).toMatchObject({
    ...plan.route,
    legs: [...plan.route.legs, { isUnrouted: true }],
  });
  expect(getUnroutedLegs(await readPlan())).toMatchObject([{ from: MIDDLE, to: NORTH }]);
});

test('adding a stop changes nothing when it is cancelled during routing, or repeats a place', async () => {
  const { runtime, trip, plan, readPlan } = await createDeviceWithPlan();
  const camp = createStop('poi', NORTH, 'Creek Camp', 'n1');
  const controller = new AbortController();
  vi.spyOn(runtime.services, 'fetch').mockImplementationOnce((url, init) => {
    controller.abort();
    return fetch(url, init);
  });
  expect(await addStopToTripPlan(runtime, trip.id, camp, controller.signal)).toBe('cancelled');
  expect(await readPlan()).toEqual(plan);

  const outcomes = await Promise.all([0, 1].map(() => addStopToTripPlan(runtime, trip.id, camp)));
  expect(outcomes.sort()).toEqual(['duplicate', 'routed']);
  expect((await readPlan()).stops).toEqual([SOUTH, MIDDLE, camp]);
});

test('a 301st stop is rejected with the limit message and changes nothing', async () => {
  const { runtime, trip, plan, readPlan } = await createDeviceWithPlan([SOUTH, ...Array(299).fill(MIDDLE)]);
  await expect(addStopToTripPlan(runtime, trip.id, NORTH)).rejects.toThrow('limited to 300 stops');
  expect(await readPlan()).toEqual(plan);
});
