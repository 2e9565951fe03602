import { UPDATE_REQUIRED_MESSAGE } from '@saltbush/mobile/lib/feedback/errors';
import { parseRow, updateSyncedRow } from '@saltbush/mobile/lib/database/synced-rows';
import { saveTripPlan } from '@saltbush/mobile/lib/routing/plan-repository';
import { beforeEach, expect, test, vi } from 'vitest';
import { createFakeBackend } from '../../dev/server/fake-backend';
import { createSyncDevice, syncInOrder } from '../support/sync-devices';
import { createStraightPlan, MONDAY } from '../support/sync-records';

// This one line is all that a release needs to add a field.
vi.mock('@saltbush/core/api/waypoints', async (importOriginal) => {
  const [{ z }, original] = await Promise.all([import('zod'), importOriginal()]);
  return {
    ...original,
    waypointSchema: original.waypointSchema.extend({ color: z.string().default('grey') }),
  };
});

let desk, phone, tripId, waypointId;
beforeEach(async () => {
  const backend = createFakeBackend();
  const account = backend.createAccount();
  [desk, phone] = await Promise.all([0, 1].map(() => createSyncDevice(backend, account)));
  tripId = await desk.createTrip('Flinders loop');
  waypointId = await desk.addWaypoint(tripId, 'Bore');
  await saveTripPlan(desk.database, tripId, createStraightPlan('Marree'), MONDAY);
  await desk.runSync();
});

const editWaypoint = (device, changes) =>
  updateSyncedRow(device.database, 'waypoints', waypointId, { ...changes, updatedAt: device.getTimestamp() });
const readWaypoints = async (device) =>
  (await device.database.selectRows('SELECT * FROM waypoints')).map((row) => parseRow('waypoints', row));

/** Syncs `phone` against a newer server, whose pull pages `changePage` mutates. */
async function syncWithNewerServer(changePage) {
  phone.interceptor = async (sendRequest) => {
    const page = await (await sendRequest()).json();
    changePage(page);
    return Response.json(page);
  };
  await phone.runSync().finally(() => (phone.interceptor = null));
}

test('an added field syncs, merges with an edit of another field, and can return to its default', async () => {
  await phone.runSync();
  await editWaypoint(desk, { color: 'red' });
  await editWaypoint(desk, { note: 'Salty' });
  await editWaypoint(phone, { name: 'Old bore' });
  await syncInOrder(desk, phone, desk);
  expect(await readWaypoints(phone)).toMatchObject([{ name: 'Old bore', note: 'Salty', color: 'red' }]);
  await editWaypoint(phone, { color: 'grey' });
  await syncInOrder(phone, desk);
  expect(await readWaypoints(desk)).toMatchObject([{ color: 'grey' }]);
});

test('a row stored before a field existed reads its default and does not erase another device’s value', async () => {
  await editWaypoint(desk, { color: 'red' });
  await syncInOrder(desk, phone);
  await phone.database.runStatement(`UPDATE waypoints SET extraFieldsJson = '{}'`);
  await editWaypoint(phone, { name: 'Old bore' });
  expect(await readWaypoints(phone)).toMatchObject([{ color: 'grey' }]);
  await syncInOrder(phone, desk);
  expect(await readWaypoints(desk)).toMatchObject([{ name: 'Old bore', color: 'red' }]);
});

test('a pull keeps unknown fields and enum values, and ignores an unknown collection', async () => {
  await syncWithNewerServer((page) => {
    page.checklists = [{ id: crypto.randomUUID() }];
    page.trips[0].crew = ['Dana'];
    page.routePlans[0].stops[1].kind = 'airstrip';
  });
  expect(await phone.readTrips()).toMatchObject([
    { plan: { stops: [{}, { kind: 'point', label: 'Marree' }] } },
  ]);
  expect((await phone.database.selectRow('SELECT stopsJson FROM routePlans')).stopsJson).toContain(
    'airstrip',
  );

  await phone.updateTrip(tripId, { name: 'Renamed' });
  phone.interceptor = vi.fn((sendRequest) => sendRequest());
  await phone.runSync();
  expect(JSON.parse(phone.interceptor.mock.calls[0][1].init.body).trips).toMatchObject([
    { name: 'Renamed', crew: ['Dana'] },
  ]);
});

test.each([
  ['an unknown trip state', (page) => (page.trips[0].state = 'archived')],
  ['a missing field', (page) => delete page.waypoints[0].lat],
])('a pull with %s asks for an update and keeps its cursor', async (_title, changePage) => {
  await expect(syncWithNewerServer(changePage)).rejects.toThrow(UPDATE_REQUIRED_MESSAGE);
  await phone.runSync();
  expect(await phone.readTrips()).toEqual(await desk.readTrips());
});

test('an update that adds a collection pulls the records that the earlier release skipped', async () => {
  await syncWithNewerServer((page) => (page.waypoints = []));
  await phone.database.runStatement(`UPDATE syncCursors SET collectionNames = 'profiles,trips'`);
  await phone.runSync();
  expect(await readWaypoints(phone)).toMatchObject([{ name: 'Bore' }]);
});
