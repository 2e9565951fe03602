import { listCrossedStates } from '@saltbush/core/conditions/official-coverage';
import { listRouteConditions } from '@saltbush/core/conditions/route-conditions';
import { findTimeZone } from '@saltbush/core/geo/time-zone';
import { createPlanOptions } from '@saltbush/core/routing/plan';
import { addCommunityHelpers } from '@saltbush/server/testing/community';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import {
  listConditions,
  listOwnReports,
  queueHazardReport,
  queueReport,
  reportOutbox,
  sentReports,
  withdrawReport,
} from '../../mobile/lib/conditions/reports';
import { readPublishedConditions, refreshConditions } from '../../mobile/lib/conditions/repository';
import { findRoute } from '../../mobile/lib/routing/find-route';
import { readTripPlan, saveTripPlan } from '../../mobile/lib/routing/plan-repository';
import { CAMP, CAMP_REGION, ROADHOUSE, START } from '../support/detour-map';
import { startDetourServer } from '../support/detour-server';
import { createDownloadedDevice } from '../support/downloaded-device';
import { createSyncDevice } from '../support/sync-devices';

const TO_CAMP = createPlanOptions([START, CAMP]);
const TO_ROADHOUSE = createPlanOptions([START, ROADHOUSE]);
/** 10 m beside Ridge Road. */
const WASHOUT = { point: { lat: -31.55, lon: 138.1001 }, hazard: 'washout', isPassable: false };
const NO_FUEL = {
  point: ROADHOUSE,
  hazard: 'no_fuel',
  station: { ...ROADHOUSE, id: 'n2', name: 'Roadhouse' },
};
let server;

beforeAll(async () => {
  server = { ...(await addCommunityHelpers(await startDetourServer())), fetch };
});
afterEach(() =>
  server.context.database.deleteFrom('conditionReports').where('hazard', 'is not', null).execute(),
);
afterAll(() => server.close());

const getDetourName = async (runtime) => (await findRoute(runtime, TO_CAMP)).segments[1].name;
const listHazards = async ({ database }) => (await listConditions(database)).filter(({ hazard }) => hazard);

async function createTraveller() {
  const account = await server.createAccount();
  return Object.assign(await createSyncDevice(server, account), { account });
}

async function approveQueuedItems() {
  for (const item of await server.listQueue()) await server.sendDecision(item, 'approve');
}

async function publishReports(runtime) {
  await reportOutbox.sendItems(runtime);
  await approveQueuedItems();
}

test('offline and signed out, an impassable point diverts routes immediately and leaves the rest of its road open', async () => {
  const device = await createDownloadedDevice(server.apiUrl, CAMP_REGION);
  const earlier = await findRoute(device.restartOffline(), TO_CAMP);
  const report = await queueHazardReport(device.restartOffline(), WASHOUT);
  expect(report).toMatchObject({ trackName: 'Ridge Road', lon: 138.1 });

  const runtime = device.restartOffline();
  expect(await getDetourName(runtime)).toBe('Plains Road');
  const optionsBeforeHazard = createPlanOptions([START, { ...START, lat: -31.5503, lon: 138.1 }]);
  const listPasses = async (plan) =>
    listRouteConditions(plan, await listHazards(runtime), { nowMs: Date.now() });
  expect(
    await listPasses({ ...optionsBeforeHazard, route: await findRoute(runtime, optionsBeforeHazard) }),
  ).toEqual([]);
  expect(await listPasses({ ...TO_CAMP, route: earlier })).toMatchObject([
    { isBlocking: true, startM: expect.closeTo(15_030, -2) },
  ]);

  await withdrawReport(runtime, report);
  expect(await getDetourName(runtime)).toBe('Ridge Road');
});

test('a vehicle stopped at a locked gate is routed back along its approach road', async () => {
  const runtime = (await createDownloadedDevice(server.apiUrl, CAMP_REGION)).restartOffline();
  await queueHazardReport(runtime, { point: WASHOUT.point, hazard: 'locked_gate', bearingDeg: 10 });
  const { segments } = await findRoute(runtime, createPlanOptions([{ ...START, ...WASHOUT.point }, CAMP]));
  expect(segments.map(({ name }) => name)).toEqual(['Ridge Road', 'Plains Road', 'East Road']);
});

test('a hazard and its "Cleared" apply to their authors immediately, and to others once approved', async () => {
  const [author, other] = [await createTraveller(), await createTraveller()];
  const listDetourNames = () => Promise.all([author, other].map(({ runtime }) => getDetourName(runtime)));
  const { id: hazardId, ...report } = await queueHazardReport(author.runtime, WASHOUT);
  await reportOutbox.sendItems(author.runtime);
  expect(await listDetourNames()).toEqual(['Plains Road', 'Ridge Road']);
  expect(await server.listQueue()).toMatchObject([
    { subject: { name: 'Ridge Road' }, content: { hazard: 'washout' } },
  ]);

  await approveQueuedItems();
  await sentReports.refreshItems(author.runtime);
  expect(await listHazards(author.runtime)).toMatchObject([{ id: hazardId, roadName: 'Ridge Road' }]);
  expect(await listDetourNames()).toEqual(['Plains Road', 'Plains Road']);

  await refreshConditions(other.runtime);
  await queueReport(other.runtime, { ...report, hazardId, condition: 'open' });
  expect(await listDetourNames()).toEqual(['Plains Road', 'Ridge Road']);
  await publishReports(other.runtime);
  expect(await listDetourNames()).toEqual(['Ridge Road', 'Ridge Road']);
  await refreshConditions(author.runtime);
  expect(await listHazards(author.runtime)).toEqual([]);
});

test('"Still there" renews the date, and a deleted account leaves the closure without its note and photo', async () => {
  const [author, other] = [await createTraveller(), await createTraveller()];
  const { id: photoId, remoteKey } = (await server.uploadPhoto(author.account)).json();
  const draft = { ...WASHOUT.point, hazard: 'washout', condition: 'closed', note: '' };
  const { id: hazardId } = await queueReport(author.runtime, {
    ...draft,
    photoId,
    note: '2 m deep',
    observedOn: '2026-01-01',
  });
  await publishReports(author.runtime);
  const { observedOn } = await queueReport(other.runtime, { ...draft, hazardId });
  await publishReports(other.runtime);
  await sentReports.refreshItems(other.runtime);
  expect(await listHazards(other.runtime)).toMatchObject([
    { observedOn, note: '2 m deep', photoKey: remoteKey },
  ]);

  for (const { account } of [author, other]) await server.sendRequest('DELETE', '/account', { account });
  const { runtime } = await createTraveller();
  await refreshConditions(runtime);
  const [hazard] = await listHazards(runtime);
  expect(hazard).toMatchObject({ effect: 'closed', observedOn, note: '' });
  expect(hazard).not.toHaveProperty('photoKey');
  expect(await getDetourName(runtime)).toBe('Plains Road');
});

test('a sent report that is withdrawn stops applying immediately, and is removed from the moderation queue', async () => {
  const { runtime, database } = await createTraveller();
  const report = await queueHazardReport(runtime, WASHOUT);
  await reportOutbox.sendItems(runtime);
  await withdrawReport(runtime, report);
  expect(await listOwnReports(database)).toEqual([]);
  await reportOutbox.sendItems(runtime);
  expect([await listOwnReports(database), await server.listQueue()]).toEqual([[], []]);
});

test('a station without fuel is excluded from new routes, offline routes and saved plans', async () => {
  const [author, other] = [await createTraveller(), await createTraveller()];
  const countFuelStops = ({ services }) => services.filter(({ category }) => category === 'fuel').length;
  const tripId = await other.createTrip('Roadhouse');
  await queueHazardReport(author.runtime, NO_FUEL);
  const route = await findRoute(other.runtime, TO_ROADHOUSE);
  await saveTripPlan(other.database, tripId, { ...TO_ROADHOUSE, route }, other.getTimestamp());
  expect([await findRoute(author.runtime, TO_ROADHOUSE), route].map(countFuelStops)).toEqual([0, 1]);

  await publishReports(author.runtime);
  await refreshConditions(other.runtime);
  const offlineRuntime = (await createDownloadedDevice(server.apiUrl, CAMP_REGION)).restartOffline();
  const routes = [
    await findRoute(other.runtime, TO_ROADHOUSE),
    await findRoute(offlineRuntime, TO_ROADHOUSE),
    (await readTripPlan(other.database, tripId)).route,
  ];
  expect(routes.map(countFuelStops)).toEqual([0, 0, 0]);
});

test('the device lists the states that a line crosses', async () => {
  const { runtime, database } = await createTraveller();
  await refreshConditions(runtime);
  const line = [-28, -27, -25.9].map((lat) => [139.35, lat]);
  const { states } = await readPublishedConditions(database);
  expect(listCrossedStates(line, states).map(({ code }) => code)).toEqual(['QLD', 'SA']);
});

test('the device finds the time zone of places near a border or the coast', async () => {
  const { runtime, database } = await createTraveller();
  await refreshConditions(runtime);
  const { states } = await readPublishedConditions(database);
  const places = [
    ['Innamincka', -27.75, 140.74, 'Adelaide'],
    ['Birdsville', -25.9, 139.35, 'Brisbane'],
    ['Mount Dare', -26.07, 135.25, 'Adelaide'],
    ['Kununurra', -15.77, 128.74, 'Perth'],
    ['Silverton', -31.88, 141.22, 'Broken_Hill'],
    ['Tibooburra', -29.43, 142.01, 'Sydney'],
    ['Eucla', -31.68, 128.89, 'Eucla'],
    ['Steep Point', -26.15, 113.16, 'Perth'],
  ];
  expect(places.map(([name, lat, lon]) => [name, findTimeZone({ lat, lon }, states)?.id])).toEqual(
    places.map(([name, , , city]) => [name, `Australia/${city}`]),
  );
});
