import { randomUUID } from 'node:crypto';
import { listCellsInBbox } from '@saltbush/core/offline/cells';
import { toServicePois } from '@saltbush/core/routing/engine/routing-data';
import { createStop } from '@saltbush/core/routing/plan';
import { replaceChunkRows } from '@saltbush/mobile/lib/offline/row-installer';
import {
  listOfflineEditMarkers,
  listServicePois,
  readOfflinePoi,
} from '@saltbush/mobile/lib/pois/repository';
import { editOutbox, listOwnEdits, sentEdits } from '@saltbush/mobile/lib/pois/own-edits';
import { replacePoiCommunity } from '@saltbush/mobile/lib/reviews/repository';
import { readTripPlan, saveTripPlan } from '@saltbush/mobile/lib/routing/plan-repository';
import { listFuelStations } from '@saltbush/mobile/lib/search/offline-index';
import { searchDevice } from '@saltbush/mobile/lib/search/search-sources';
import { createTrip } from '@saltbush/mobile/lib/trips/repository';
import { createTestDevice } from '@saltbush/mobile/testing/test-runtime';
import { requireMapVersion } from '@saltbush/server/map-data/versions';
import { listPoiRows } from '@saltbush/server/pois/download-repository';
import { listPoiCommunity } from '@saltbush/server/reviews/community';
import { listSearchRows } from '@saltbush/server/search/row-repository';
import { createCommunityServer } from '@saltbush/server/testing/community';
import { importFixtureMap } from '@saltbush/server/testing/fixture-map';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { requestSearch } from '../support/search-requests';

const BBOX = [138, -32, 140, -31];
const createPoi = (id, lon, name, tags) => ({
  id,
  point: [lon, -31.501],
  tags: { ...tags, ...(name && { name }) },
});
const CAMP = { tourism: 'camp_site' };
const STABLE_FEATURES = [
  {
    line: [138, 138.5, 139, 139.5].map((lon) => [lon, -31.5]),
    tags: { highway: 'primary', surface: 'gravel' },
  },
  createPoi(100, 138.01, 'Westtown', { place: 'town' }),
  createPoi(1, 138.1, 'Creek Camp', { ...CAMP, fee: 'yes', charge: '$10' }),
  createPoi(2, 138.2, 'Gap Roadhouse', { amenity: 'fuel' }),
  createPoi(3, 138.3, 'Ridge Camp', CAMP),
  createPoi(7, 138.9005, null, CAMP),
  createPoi(8, 138.11, 'Tank', { amenity: 'drinking_water' }),
  createPoi(9, 138.4, 'Plains Rest Area', { highway: 'rest_area', drinking_water: 'yes' }),
];
const REPLACED_FEATURES = [
  createPoi(4, 138.7, 'Bore Camp', CAMP),
  createPoi(5, 138.8, 'Yard Camp', CAMP),
  createPoi(6, 138.9, 'Gum Camp', CAMP),
];

let server, author, runtime;

async function downloadMap() {
  const map = await requireMapVersion(server.context);
  const [searchRows, pois] = await Promise.all(
    [listSearchRows, listPoiRows].map((listRows) => listRows(server.context, map, BBOX)),
  );
  await replaceChunkRows(runtime.database, 'cell', { searchRows, pois, tracks: [] });
}

async function refreshCommunity(bbox = BBOX) {
  const communities = await listPoiCommunity(server.context, await requireMapVersion(server.context), [bbox]);
  await replacePoiCommunity(runtime.database, [bbox], communities);
}

beforeAll(async () => {
  server = await createCommunityServer([...STABLE_FEATURES, ...REPLACED_FEATURES]);
  author = await server.createAccount();
  ({ runtime } = createTestDevice({
    apiUrl: await server.app.listen({ host: '127.0.0.1', port: 0 }),
    fetch,
  }));
  await runtime.session.startSession(author);
  await downloadMap();
});
afterAll(() => server.close());

const postEdit = (fields, account = author) =>
  server.sendRequest('POST', '/poi-edits', {
    account,
    body: { id: randomUUID(), observedOn: '2026-05-01', ...fields },
  });

async function publishEdit(fields, account) {
  const edit = (await postEdit(fields, account)).json();
  expect((await server.sendDecision(edit, 'approve')).statusCode).toBe(204);
  return edit;
}

/** Asserts that the refreshed device returns the same results as the server, and resolves to them. */
async function searchBothSides(q) {
  await refreshCommunity();
  const { pois } = await requestSearch(server, { q, near: '-31.5,138' });
  expect((await searchDevice(runtime.database, { q, near: '-31.5,138' })).pois).toEqual(pois);
  return pois.filter(({ isUnconfirmed }) => !isUnconfirmed).map(({ name }) => name);
}

const STOPS = [138, 139.5].map((lon) => createStop('point', { lat: -31.5, lon }));
const fetchRoute = async () =>
  (await server.sendRequest('POST', '/route', { body: { stops: STOPS, profile: 'onroad' } })).json();
const listFuelNames = (services) =>
  services.filter(({ category }) => category === 'fuel').map(({ name }) => name);
const listRouteFuel = async () => listFuelNames((await fetchRoute()).services);

test('a queued correction is pending to its author, shows the moderator both values, and is public once approved', async () => {
  const changes = { name: 'Willow Camp', hasFee: false, dogs: true };
  await editOutbox.enqueueItem(runtime.database, {
    id: randomUUID(),
    poiId: 'n1',
    poiName: 'Creek Camp',
    changes,
    observedOn: '2026-05-01',
  });
  await editOutbox.sendItems(runtime);
  expect(await listOwnEdits(runtime.database, 'n1')).toMatchObject([{ status: 'pending', changes }]);
  expect(await server.getJson('/pois/n1')).toMatchObject({ name: 'Creek Camp', hasFee: true });
  expect(await searchBothSides('free dog friendly camps')).toEqual([]);

  const [item] = await server.listQueue('&kind=place');
  expect(item.content).toMatchObject({ changes, previousValues: { name: 'Creek Camp', hasFee: true } });
  await server.sendDecision(item, 'approve');
  await sentEdits.refreshItems(runtime);
  expect(await listOwnEdits(runtime.database)).toMatchObject([{ status: 'approved' }]);
  for (const q of ['free dog friendly camps', 'willow', 'creek'])
    expect(await searchBothSides(q)).toEqual(['Willow Camp']);
  const poi = await server.getJson('/pois/n1');
  expect(poi).toMatchObject({
    charge: null,
    description: expect.stringContaining('Allows dogs. There is no fee.'),
    confirmedOn: { dogs: '2026-05-01' },
  });
  expect(await readOfflinePoi(runtime.database, 'n1')).toEqual(poi);
});

test('an older observation does not replace a newer one, and undoing an approval restores the mapped row', async () => {
  await publishEdit({ poiId: 'n1', changes: { dogs: false }, observedOn: '2026-04-01' });
  expect((await server.getJson('/pois/n1')).facilities.dogs).toBe(true);

  const { id, revision } = await publishEdit({
    poiId: 'n3',
    changes: { name: 'Vandalised', position: { lat: -31.51, lon: 138.3 } },
  });
  expect(await searchBothSides('vandalised')).toEqual(['Vandalised']);
  expect(await server.getJson('/pois/n3')).toMatchObject(
    await server.getJson('/geo/words?lat=-31.51&lon=138.3'),
  );
  const { items } = await server.getJson('/poi-edits/markers?bbox=138.25,-32,138.35,-31');
  expect(items).toMatchObject([
    { lat: -31.51, state: 'open' },
    { lat: -31.501, state: 'vacated', name: expect.stringMatching(/^Moved 1(\.0)? km S$/) },
  ]);
  expect(await listOfflineEditMarkers(runtime.database, [138.25, -32, 138.35, -31])).toEqual(items);

  await server.sendRequest('POST', `/moderation/${id}/undo`, {
    account: server.moderator,
    body: { revision },
  });
  expect(await searchBothSides('vandalised')).toEqual([]);
  expect(await searchBothSides('ridge')).toEqual(['Ridge Camp']);
});

test('route services exclude a closed fuel stop and include an added one, also outside the downloaded cells', async () => {
  const [tripId, savedAt] = [randomUUID(), new Date().toISOString()];
  await createTrip(runtime.database, { id: tripId, name: 'East' }, savedAt);
  await saveTripPlan(
    runtime.database,
    tripId,
    {
      profile: 'onroad',
      departureDate: null,
      allowedClosureIds: [],
      stops: STOPS,
      route: await fetchRoute(),
    },
    savedAt,
  );
  const listSavedFuel = async () =>
    listFuelNames((await readTripPlan(runtime.database, tripId)).route.services);
  expect(await listSavedFuel()).toEqual(['Gap Roadhouse']);
  await publishEdit({ poiId: 'n2', changes: { isClosed: true } });
  const { poiId } = await publishEdit({
    kind: 'fuel',
    changes: { name: 'Station Bowser', position: { lat: -31.501, lon: 139.2 }, diesel: true },
  });
  expect(await listRouteFuel()).toEqual(['Station Bowser']);
  await refreshCommunity([150, -35, 151, -34]);
  expect(await listFuelStations(runtime.database)).toMatchObject([{ name: 'Station Bowser' }]);
  const devicePois = await listServicePois(runtime.database, listCellsInBbox(BBOX));
  expect(listFuelNames(devicePois.flatMap(toServicePois))).toEqual(['Station Bowser']);
  expect(await listSavedFuel()).toEqual(['Station Bowser']);

  expect(await searchBothSides('diesel')).toEqual(['Station Bowser']);
  expect((await requestSearch(server, { q: 'gap roadhouse' })).pois).toMatchObject([{ isClosed: true }]);
  const { nearby } = await server.getJson('/pois/n1');
  expect(nearby.fuel).toMatchObject({ name: 'Station Bowser', bearingDeg: 90 });
  expect((await readOfflinePoi(runtime.database, 'n1')).nearby).toEqual(nearby);
  const poi = await server.getJson(`/pois/${poiId}`);
  expect(poi).toMatchObject({
    category: 'fuel',
    town: 'Westtown',
    state: 'SA',
    accessRoad: { surface: 'unsealed' },
  });
  expect(await readOfflinePoi(runtime.database, poiId)).toEqual(poi);
});

test('the next mapped provider replaces a nearest service that has closed', async () => {
  await publishEdit({ poiId: 'n8', changes: { isClosed: true } });
  await refreshCommunity();
  const expected = { nearby: { water: { name: 'Plains Rest Area' } } };
  expect(await server.getJson('/pois/n1')).toMatchObject(expected);
  expect(await readOfflinePoi(runtime.database, 'n1')).toMatchObject(expected);
});

test('the rating filter follows the approval and deletion of a review', async () => {
  const review = await server.submitReview(author, 'n3', { rating: 5, visitedMonth: '2026-04' });
  await server.sendDecision(review, 'approve');
  expect((await server.getJson('/pois/n3/reviews')).items).toMatchObject([{ visitedMonth: '2026-04' }]);
  expect(await searchBothSides('top rated camps')).toEqual(['Ridge Camp']);
  await server.sendRequest('DELETE', `/account/reviews/${review.id}`, { account: author });
  expect(await searchBothSides('top rated camps')).toEqual([]);
});

test('deleting an account keeps its approved edits without an author, and deletes the rest', async () => {
  const account = await server.createAccount();
  const approved = await publishEdit({ poiId: 'n3', changes: { toilets: true } }, account);
  const pending = (await postEdit({ poiId: 'n3', changes: { showers: true } }, account)).json();
  await server.sendRequest('DELETE', '/account', { account });
  const query = server.context.database
    .selectFrom('poiEdits')
    .select(['id', 'authorId'])
    .where('id', 'in', [approved.id, pending.id]);
  expect(await query.execute()).toEqual([{ id: approved.id, authorId: null }]);
});

test('a repeated POST stores one edit, which only its author can withdraw', async () => {
  const fields = { id: randomUUID(), poiId: 'n3', changes: { power: true } };
  const other = await server.createAccount();
  expect((await postEdit(fields)).json()).toEqual((await postEdit(fields)).json());
  expect((await postEdit(fields, other)).statusCode).toBe(409);
  const withdrawEdit = async (account) =>
    (await server.sendRequest('DELETE', `/account/poi-edits/${fields.id}`, { account })).statusCode;
  expect([await withdrawEdit(other), await withdrawEdit(author)]).toEqual([404, 204]);
});

test.each([
  [{ poiId: 'n3', changes: {} }, 400],
  [{ poiId: 'n3', changes: { website: 'https://example.com' } }, 400],
  [{ poiId: 'n3', changes: { phone: 'ask at the pub' } }, 400],
  [{ kind: 'campsite', changes: { name: 'No position' } }, 400],
  [{ poiId: 'n999', changes: { dogs: true } }, 404],
  [{ poiId: 'n3', changes: { position: { lat: -30, lon: 138.3 } } }, 422],
  [{ kind: 'campsite', changes: { name: 'Abroad', position: { lat: 51, lon: 0 } } }, 422],
])('rejects %j with %i', async (fields, statusCode) =>
  expect((await postEdit(fields)).statusCode).toBe(statusCode),
);

test('a reimport keeps edits, and moves reviews, photos and edits only to an object that replaces their POI', async () => {
  for (const poiId of ['n4', 'n5', 'n6'])
    await server.sendDecision(await server.submitReview(author, poiId, { rating: 5 }), 'approve');
  await server.sendDecision((await server.uploadPhoto(author, { poiId: 'n4' })).json(), 'approve');
  await publishEdit({ poiId: 'n4', changes: { showers: true } });

  for (const successorId of [40, 41]) {
    await importFixtureMap(server.context, [
      ...STABLE_FEATURES,
      createPoi(successorId, 138.7 + (successorId - 39) * 0.004, 'Bore Camp', { tourism: 'caravan_site' }),
      createPoi(50, 138.8005, 'Scout Reserve', CAMP),
    ]);
    expect(await server.getJson('/pois/n4')).toMatchObject({
      id: `n${successorId}`,
      ratingCount: 1,
      photoCount: 1,
      facilities: { showers: true },
    });
  }
  for (const poiId of ['n50', 'n7']) expect((await server.getJson(`/pois/${poiId}`)).ratingCount).toBe(0);
  await refreshCommunity();
  expect(await readOfflinePoi(runtime.database, 'n4')).toMatchObject({
    ratingCount: 1,
    facilities: { showers: true },
  });

  await downloadMap();
  expect(await searchBothSides('top rated camps with showers')).toEqual(['Bore Camp']);
  expect(await searchBothSides('free camps')).toEqual(['Willow Camp']);
  expect(await listRouteFuel()).toEqual(['Station Bowser']);
});

test('an added POI that a reimport maps is listed once with its review, before and after a map update', async () => {
  const { poiId } = await publishEdit({
    kind: 'pub',
    changes: { name: 'Drovers Hotel', position: { lat: -31.501, lon: 139.3 }, dogs: true },
  });
  await server.sendDecision(await server.submitReview(author, poiId, { rating: 5 }), 'approve');
  await refreshCommunity();
  await importFixtureMap(server.context, [
    ...STABLE_FEATURES,
    createPoi(60, 139.302, 'Drovers Hotel', { amenity: 'pub' }),
  ]);
  const expected = { id: 'n60', lon: 139.302, ratingCount: 1, facilities: { dogs: true } };
  expect(await server.getJson(`/pois/${poiId}`)).toMatchObject(expected);
  await refreshCommunity();
  expect((await searchDevice(runtime.database, { q: 'drovers' })).pois).toMatchObject([{ id: 'n60' }]);

  await downloadMap();
  expect(await searchBothSides('drovers')).toEqual(['Drovers Hotel']);
  expect(await readOfflinePoi(runtime.database, 'n60')).toMatchObject(expected);
  expect(await listRouteFuel()).toEqual(['Station Bowser']);
});
