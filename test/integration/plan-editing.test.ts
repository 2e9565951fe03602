import { toLatLon } from '@saltbush/core/geo/distance';
import { createPlanOptions, createStop, getUnroutedLegs } from '@saltbush/core/routing/plan';
import { listParkNames, listPlanDays } from '@saltbush/core/routing/plan-days';
import { fillUnroutedLegs } from '@saltbush/core/routing/reroute';
import { applyNights, proposeNights } from '@saltbush/core/routing/split-days';
import { createTrackStops, moveStop, updateStop } from '@saltbush/core/routing/stop-list';
import { decodeTrackLines } from '@saltbush/core/tracks/track-geometry';
import { importFixtureMap } from '@saltbush/server/testing/fixture-map';
import { createTestServer } from '@saltbush/server/testing/test-server';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { confirmUnroutedFollow } from '../../mobile/lib/following/confirm-unrouted';
import { saveFollowTarget } from '../../mobile/lib/following/session';
import { updateProfile } from '../../mobile/lib/profile/repository';
import { addStopToTripPlan } from '../../mobile/lib/routing/add-stop';
import { DRAFT_SETTING, toPlanOptions, undoDraftEdit, updateDraft } from '../../mobile/lib/routing/draft';
import { findRoute } from '../../mobile/lib/routing/find-route';
import { readTripPlan } from '../../mobile/lib/routing/plan-repository';
import { createCampSource } from '../../mobile/lib/routing/queries';
import { saveDraftToTrip } from '../../mobile/lib/routing/save-draft';
import { getTimestamp } from '../../mobile/lib/runtime/runtime';
import { POI_FILTERS_SETTING } from '../../mobile/lib/search/poi-filters';
import { readSetting, writeSetting } from '../../mobile/lib/settings/settings';
import { createTrip } from '../../mobile/lib/trips/repository';
import { createTestDevice } from '../../mobile/testing/test-runtime';
import { listCellsInBbox } from '@saltbush/core/offline/cells';
import { createDownloadedDevice } from '../support/downloaded-device';
import { createMemoryChunkStorage } from '../support/memory-chunk-storage';

const createRoad = (tags, ...lats) => ({ tags, line: lats.map((lat) => [138, lat]) });
const createCamp = (name, point, tags) => ({ tags: { tourism: 'camp_site', name, ...tags }, point });
const createStopAt = (lat, fields) => ({ ...createStop('point', { lat, lon: 138 }), ...fields });
const GRAVEL = { highway: 'secondary', surface: 'gravel' };
const FEATURES = [
  createRoad({ highway: 'primary', surface: 'asphalt', name: 'Plains Highway' }, -34, -33.5, -33, -32),
  createRoad({ ...GRAVEL, name: 'Gorge Road', access: 'permit' }, -32, -31.6, -31),
  createRoad(
    { ...GRAVEL, name: 'Summit Road', 'motor_vehicle:conditional': 'no @ (Jun 10-Oct 31)' },
    -31,
    -30.5,
    -30,
  ),
  {
    tags: { highway: 'track', name: 'Rough Track' },
    line: [
      [138, -33],
      [138.01, -33],
      [138.1, -33.2],
      [138, -33.5],
    ],
  },
  {
    tags: { boundary: 'national_park', name: 'Gorge National Park' },
    line: [
      [137.9, -31.7],
      [138.1, -31.7],
      [138.1, -31.5],
      [137.9, -31.5],
      [137.9, -31.7],
    ],
  },
  ...[-33.51, -32.2, -30.99].map((lat) => ({
    tags: { amenity: 'fuel', name: `Fuel ${lat}` },
    point: [138.001, lat],
  })),
  createCamp('Rough Camp', [138.0101, -33], { dog: 'yes' }),
  createCamp('No Dogs Camp', [138.001, -33.001], { dog: 'no' }),
  createCamp('Roadside Camp', [137.999, -33.08], { dog: 'yes' }),
];

let server;
let apiUrl;
let runtime;
let requests;

beforeAll(async () => {
  server = await createTestServer();
  await importFixtureMap(server.context, FEATURES);
  apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => server.close());
beforeEach(() => {
  requests = [];
  const recordRequest = (url, init) => {
    if (url.endsWith('/route')) requests.push(JSON.parse(init.body));
    return fetch(url, init);
  };
  ({ runtime } = createTestDevice({
    apiUrl,
    chunkStorage: createMemoryChunkStorage(),
    fetch: recordRequest,
  }));
});

async function routePlan(stops, cache) {
  const options = { ...createPlanOptions(stops), departureDate: '2099-06-05' };
  return { ...options, route: await findRoute(runtime, options, undefined, cache) };
}

async function savePlan(stops) {
  const trip = { id: runtime.services.createId(), name: 'North' };
  await createTrip(runtime.database, trip, getTimestamp(runtime));
  const plan = await routePlan(stops);
  await saveDraftToTrip(runtime, plan, trip);
  return { trip, plan };
}

const readDraft = () => readSetting(runtime.database, DRAFT_SETTING);

test('requests only the legs whose ends or date changed, and never a note', async () => {
  const cache = { latest: null };
  let stops = [-34, -33.6, -33.2, -32.8, -32.4].map((lat) => createStopAt(lat));
  await routePlan(stops, cache);
  for (const [index, changes] of [
    [1, { lat: -33.7 }],
    [3, { nightCount: 2 }],
    [2, { note: 'Booking 88213' }],
  ])
    await routePlan((stops = updateStop(stops, index, changes)), cache);
  expect(requests.map(({ legIndexes }) => legIndexes)).toEqual([undefined, [0, 1], [3]]);
  await routePlan(stops);
  expect(JSON.stringify(requests)).not.toContain('Booking');
});

test('added nights move a later leg up to a seasonal closure, and then into it', async () => {
  const cache = { latest: null };
  const routeWithNights = (nightCount) =>
    routePlan(
      [createStopAt(-33.9), createStopAt(-34, { nightCount }), createStopAt(-32), createStopAt(-30)],
      cache,
    );
  const findKind = ({ route }) => route.warnings.find(({ code }) => code === 'seasonal_closure').kind;
  expect(findKind(await routeWithNights(1))).toBe('dates');
  expect(findKind(await routeWithNights(4))).toBe('closing_soon');
  await expect(routeWithNights(5)).rejects.toThrow(/Summit Road has a seasonal closure.*stop 4/);
});

test('after any edits, the incrementally rerouted plan equals a full reroute', async () => {
  const lat = fc.integer({ min: -339, max: -301 }).map((tenths) => tenths / 10 + 0.013);
  // A route thins adjoining camps by their distance from its start, and lists a station beside a stop on either leg.
  const summarizeRoute = ({ route }) => ({
    ...route,
    services: route.services.filter(({ category }) => category === 'fuel').map(({ name }) => name),
  });
  const index = fc.nat(4);
  const edit = fc.oneof(
    fc.tuple(index, lat).map(
      ([at, value]) =>
        (stops) =>
          updateStop(stops, at, { lat: value }),
    ),
    fc.tuple(index, lat).map(
      ([at, value]) =>
        (stops) =>
          stops.toSpliced(at, 0, createStopAt(value)),
    ),
    fc.tuple(index, index).map(
      ([from, to]) =>
        (stops) =>
          moveStop(stops, from, to),
    ),
    index.map((at) => (stops) => stops.toSpliced(at, 1)),
    index.map((at) => (stops) => updateStop(stops, at, { nightCount: 1 })),
    index.map((at) => (stops) => updateStop(stops, at, { lon: 137.99 })),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(lat, { minLength: 6, maxLength: 6 }),
      fc.array(edit, { minLength: 3, maxLength: 3 }),
      async (lats, edits) => {
        const cache = { latest: null };
        let stops = lats.map((value, at) => createStopAt(value, { nightCount: Number(at === 3) }));
        await routePlan(stops, cache);
        for (const applyEdit of edits) {
          stops = applyEdit(stops);
          expect(summarizeRoute(await routePlan(stops, cache))).toEqual(
            summarizeRoute(await routePlan(stops)),
          );
        }
      },
    ),
    { seed: 19, numRuns: 25, endOnFailure: true },
  );
});

test('without a route, an edited plan keeps the saved roads of its unchanged legs', async () => {
  const saved = await routePlan([-34, -33, -31.5].map((lat) => createStopAt(lat)));
  const fillPlan = (changes) => ({
    ...saved,
    ...changes,
    route: fillUnroutedLegs({ ...saved, ...changes, route: null }, saved),
  });
  expect(fillPlan({}).route).toBe(saved.route);
  expect(fillPlan({ profile: 'offroad' }).route).toBeNull();
  const edited = fillPlan({ stops: updateStop(saved.stops, 0, { lat: -33.8 }) });
  expect(getUnroutedLegs(edited)).toMatchObject([{ legIndex: 0 }]);
  expect(edited.route).toMatchObject({
    distanceM: saved.route.legs[1].distanceM,
    warnings: [{ code: 'permit_required' }],
  });
});

test('a place added to a trip is kept after saving an earlier unsaved edit, as do unknown stop fields', async () => {
  const { trip } = await savePlan([createStopAt(-34), createStopAt(-32, { futureField: { a: [1] } })]);
  await updateDraft(runtime.database, ({ stops }) => ({ stops: updateStop(stops, 1, { nightCount: 2 }) }));
  await addStopToTripPlan(runtime, trip.id, createStop('poi', { lat: -33, lon: 138 }, 'Melrose', 'n1'));
  expect(await saveDraftToTrip(runtime, await routePlan(toPlanOptions(await readDraft()).stops), trip)).toBe(
    true,
  );
  expect((await readTripPlan(runtime.database, trip.id)).stops).toMatchObject([
    { lat: -34 },
    { label: 'Melrose' },
    { nightCount: 2, futureField: { a: [1] } },
  ]);
});

test('a place added offline divides the leg that passes it, and keeps every road', async () => {
  const { trip, plan } = await savePlan([createStopAt(-34), createStopAt(-31.5), createStopAt(-31)]);
  runtime.connectivity.store.setState({ isOnline: false });
  expect(
    await addStopToTripPlan(runtime, trip.id, createStop('poi', { lat: -33.2, lon: 137.99 }, 'Camp', 'n1')),
  ).toBe('unrouted');
  const { route } = await readTripPlan(runtime.database, trip.id);
  expect(route).toMatchObject({
    distanceM: plan.route.distanceM,
    legs: [
      { distanceM: expect.closeTo(89_000, -3), endGapM: expect.closeTo(930, -1) },
      {},
      { distanceM: plan.route.legs[1].distanceM },
    ],
  });
  expect(route.segments.map(({ legIndex }) => legIndex)).toEqual([0, 1, 1, 2]);
});

test('undoes edits in reverse order, and not past a later change', async () => {
  const edits = [];
  for (const departureDate of ['2099-01-01', '2099-01-02'])
    edits.push(await updateDraft(runtime.database, () => ({ departureDate })));
  const dates = [];
  for (const edit of [edits[0], edits[1], edits[0]]) {
    await undoDraftEdit(runtime.database, edit);
    dates.push((await readDraft()).departureDate);
  }
  expect(dates).toEqual(['2099-01-02', '2099-01-01', null]);
});

test('requests confirmation before straight legs replace an unsaved route that is being followed', async () => {
  const plan = await routePlan([createStopAt(-34), createStopAt(-33)]);
  await saveFollowTarget(runtime, { kind: 'draft', plan });
  expect(await confirmUnroutedFollow(runtime, plan)).toBe(true);
  const result = confirmUnroutedFollow(runtime, { ...plan, route: null });
  (await vi.waitUntil(() => runtime.feedback.store.getState().confirmation)).resolve(false);
  expect(await result).toBe(false);
});

test('routes along a whole track although the highway is shorter', async () => {
  const [track] = (await server.sendRequest('GET', '/tracks?lat=-33.2&lon=138.1')).json().items;
  const [line] = decodeTrackLines({ polylines: [track.profile.steeringPolyline] });
  const { route } = await routePlan(createTrackStops(track.name, line.map(toLatLon), { profile: 'offroad' }));
  expect(new Set(route.segments.map(({ name }) => name))).toEqual(new Set(['Rough Track']));
  expect(route.distanceM / track.lengthM).toBeCloseTo(1, 2);
});

test.each(['online', 'offline'])(
  '%s, lists national parks and ends days at camps that suit the filters and vehicle',
  async (mode) => {
    if (mode === 'offline') {
      const region = {
        name: 'North',
        productId: 'touring',
        tilesetIds: ['base'],
        cells: listCellsInBbox([137.9, -34, 138.1, -31]),
      };
      runtime = (await createDownloadedDevice(apiUrl, region)).restartOffline();
    }
    const { database, connectivity } = runtime;
    connectivity.store.setState({ isResponsive: mode === 'online' });
    const plan = await routePlan([
      createStopAt(-34),
      createStopAt(-32, { nightCount: 1 }),
      createStopAt(-31.55),
    ]);
    expect(plan.route.legs.map((leg) => listParkNames([leg]))).toEqual([[], ['Gorge National Park']]);

    const limitS = plan.route.legs[0].durationS * 0.7;
    const splitPlan = async () =>
      applyNights(plan.stops, await proposeNights(plan, limitS, await createCampSource(runtime, [])));
    expect((await splitPlan())[1].label).toBe('No Dogs Camp');
    await writeSetting(database, POI_FILTERS_SETTING, ['dogs']);
    expect((await splitPlan())[1].label).toBe('Rough Camp');
    await updateProfile(database, { towing: 'caravan' }, getTimestamp(runtime));
    const stops = await splitPlan();
    expect(stops).toMatchObject([{}, { label: 'Roadside Camp', nightCount: 1 }, { nightCount: 1 }, {}]);
    expect(listPlanDays(await routePlan(stops)).map((day) => day.durationS <= limitS)).toEqual([
      true,
      true,
      true,
    ]);

    const remotePlan = await routePlan([createStopAt(-32.5), createStopAt(-31.2)]);
    const nights = await proposeNights(
      remotePlan,
      remotePlan.route.durationS * 0.6,
      await createCampSource(runtime, []),
    );
    expect(nights).toMatchObject([{ camp: null, stop: { label: 'No camp found' } }]);
  },
);
