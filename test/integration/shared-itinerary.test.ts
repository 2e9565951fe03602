import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startSyncServer } from '../support/sync-devices';
import {
  createPlanWrite,
  createPointBatch,
  createPoints,
  createStraightPlan,
  createWaypointWrite,
  HAWKER,
} from '../support/sync-records';
import { createTripOwner, FAR_POINT } from '../support/trip-owner';

const EMERGENCY_DETAILS = {
  dueBackAt: '2031-07-19T08:30:00.000Z',
  vehicle: 'White Troopy',
  registration: 'S123ABC',
  peopleCount: 2,
  communications: 'Sat phone 0147 000 000',
  overdueInstructions: 'Ring Marree police',
};

let server;
let owner;
let account;
let trip;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createTripOwner(server);
  ({ account, trip } = owner);
});

const viewTrip = async (path) => JSON.parse(await readBody(path));
const readBody = async (path) => (await server.sendRequest('GET', path)).body;

async function pushItinerary() {
  const plan = createStraightPlan('Marree');
  const [start, camp] = plan.stops;
  const stops = [
    start,
    { ...camp, nightCount: 2, note: 'Booking 88213', futureField: 'Gate code 4471' },
    { ...start, nightCount: 1 },
    { ...start, nightCount: 3 },
    camp,
  ];
  await owner.pushRecords({
    routePlans: [createPlanWrite(trip.id, { ...plan, stops, departureDate: '2031-07-09' })],
  });
}

test('sends the nights of every stop, and never its note or an unknown field', async () => {
  await owner.setHome(HAWKER);
  await pushItinerary();
  const path = await owner.shareTrip({
    showDates: true,
    showLastPosition: true,
    emergencyDetails: EMERGENCY_DETAILS,
  });
  expect((await viewTrip(path)).plan.stops.map((stop) => stop.nightCount ?? 0)).toEqual([0, 2, 4, 0]);
  expect(await readBody(path)).not.toMatch(/Booking|Gate code|futureField/);
});

test('sends dates and emergency details only while each is chosen, and erases them when the link ends', async () => {
  const privatePattern = /2031-07|Troopy|S123ABC|Sat phone|police/;
  await pushItinerary();
  const path = await owner.shareTrip();
  expect(await readBody(path)).not.toMatch(privatePattern);

  await owner.shareTrip({ showDates: true });
  expect(await viewTrip(path)).toMatchObject({
    plan: { departureDate: '2031-07-09' },
    emergencyDetails: null,
  });
  await owner.shareTrip({ emergencyDetails: EMERGENCY_DETAILS });
  await owner.shareTrip({ showDates: false });
  expect(await viewTrip(path)).toMatchObject({
    plan: { departureDate: null },
    emergencyDetails: EMERGENCY_DETAILS,
  });
  await owner.shareTrip({ emergencyDetails: null });
  expect(await readBody(path)).not.toMatch(privatePattern);

  await owner.shareTrip({ showDates: true, emergencyDetails: EMERGENCY_DETAILS });
  expect(await owner.readJson(`/trips/${trip.id}/share`)).toMatchObject({
    showsDates: true,
    emergencyDetails: EMERGENCY_DETAILS,
  });
  await server.sendRequest('DELETE', `/trips/${trip.id}/share`, { account });
  expect((await owner.readJson(`/trips/${trip.id}/share`)).emergencyDetails).toBeNull();
  expect(await readBody(await owner.shareTrip())).not.toMatch(privatePattern);
});

test('sends the last position of a completed trip only with showLastPosition, and never from a zone', async () => {
  owner = await createTripOwner(server, { state: 'completed' });
  const points = createPoints(501);
  await owner.pushRecords({ trackPoints: [createPointBatch(owner.trip.id, points)] });
  const path = await owner.shareTrip();
  expect((await viewTrip(path)).lastPosition).toBeNull();
  await owner.shareTrip({ showLastPosition: true });
  expect(await viewTrip(path)).toMatchObject({
    state: 'completed',
    lastPosition: { lat: points.at(-1).lat },
  });
  await owner.setHome({ lat: points.at(-1).lat, lon: points.at(-1).lon });
  expect((await viewTrip(path)).lastPosition).toBeNull();
});

test('omits the name and id of a stop at a private waypoint', async () => {
  const waypoint = createWaypointWrite({
    tripId: trip.id,
    name: 'Secret soak',
    isPrivate: true,
    ...FAR_POINT,
  });
  const plan = createStraightPlan('Marree');
  plan.stops.push({ ...FAR_POINT, kind: 'waypoint', refId: waypoint.id, label: waypoint.name });
  await owner.pushRecords({ waypoints: [waypoint], routePlans: [createPlanWrite(trip.id, plan)] });
  const body = await readBody(await owner.shareTrip());
  expect(body).toContain('Marree');
  expect(body).not.toMatch(new RegExp(`Secret soak|${waypoint.id}`));
});
