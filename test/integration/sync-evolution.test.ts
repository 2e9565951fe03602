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

let browserDevice, phoneDevice, tripId, waypointId;
beforeEach(async () => {
  const backend = createFakeBackend();
  const account = backend.createAccount();
  [browserDevice, phoneDevice] = await Promise.all([0, 1].map(() => createSyncDevice(backend, account)));
  tripId = await browserDevice.createTrip('Flinders loop');
  waypointId = await browserDevice.addWaypoint(tripId, 'Bore');
  await saveTripPlan(browserDevice.database, tripId, createStraightPlan('Marree'), MONDAY);
  await browserDevice.runSync();
});

const editWaypoint = (device, changes) =>
  updateSyncedRow(device.database, 'waypoints', waypointId, { ...changes, updatedAt: device.getTimestamp() });
const readWaypoints = async (device) =>
  (await device.database.selectRows('SELECT * FROM waypoints')).map((row) => parseRow('waypoints', row));

/** Syncs `phoneDevice` against a newer server, whose pull pages `changePage` mutates. */
async function syncWithNewerServer(changePage) {
  phoneDevice.interceptor = async (sendRequest) => {
    const page = await (await sendRequest()).json();
    changePage(page);
    return Response.json(page);
  };
  await phoneDevice.runSync().finally(() => (phoneDevice.interceptor = null));
}

test('an added field syncs, merges with an edit of another field, and can return to its default', async () => {
  await phoneDevice.runSync();
  await editWaypoint(browserDevice, { color: 'red' });
  await editWaypoint(browserDevice, { note: 'Salty' });
  await editWaypoint(phoneDevice, { name: 'Old bore' });
  await syncInOrder(browserDevice, phoneDevice, browserDevice);
  expect(await readWaypoints(phoneDevice)).toMatchObject([{ name: 'Old bore', note: 'Salty', color: 'red' }]);
  await editWaypoint(phoneDevice, { color: 'grey' });
  await syncInOrder(phoneDevice, browserDevice);
  expect(await readWaypoints(browserDevice)).toMatchObject([{ color: 'grey' }]);
});

test('a row stored before a field existed reads its default and does not erase another device’s value', async () => {
  await editWaypoint(browserDevice, { color: 'red' });
  await syncInOrder(browserDevice, phoneDevice);
  await phoneDevice.database.runStatement(`UPDATE waypoints SET extraFieldsJson = '{}'`);
  await editWaypoint(phoneDevice, { name: 'Old bore' });
  expect(await readWaypoints(phoneDevice)).toMatchObject([{ color: 'grey' }]);
  await syncInOrder(phoneDevice, browserDevice);
  expect(await readWaypoints(browserDevice)).toMatchObject([{ name: 'Old bore', color: 'red' }]);
});

test('a pull keeps unknown fields and enum values, and ignores an unknown collection', async () => {
  await syncWithNewerServer((page) => {
    page.checklists = [{ id: crypto.randomUUID() }];
    page.trips[0].crew = ['Dana'];
    page.routePlans[0].stops[1].kind = 'airstrip';
  });
  expect(await phoneDevice.readTrips()).toMatchObject([
    { plan: { stops: [{}, { kind: 'point', label: 'Marree' }] } },
  ]);
  expect((await phoneDevice.database.selectRow('SELECT stopsJson FROM routePlans')).stopsJson).toContain(
    'airstrip',
  );

  await phoneDevice.updateTrip(tripId, { name: 'Renamed' });
  phoneDevice.interceptor = vi.fn((sendRequest) => sendRequest());
  await phoneDevice.runSync();
  expect(JSON.parse(phoneDevice.interceptor.mock.calls[0][1].init.body).trips).toMatchObject([
    { name: 'Renamed', crew: ['Dana'] },
  ]);
});

test.each([
  ['an unknown trip state', (page) => (page.trips[0].state = 'archived')],
  ['a missing field', (page) => delete page.waypoints[0].lat],
])('a pull with %s reports that an update is required and keeps its cursor', async (_title, changePage) => {
  await expect(syncWithNewerServer(changePage)).rejects.toThrow(UPDATE_REQUIRED_MESSAGE);
  await phoneDevice.runSync();
  expect(await phoneDevice.readTrips()).toEqual(await browserDevice.readTrips());
});

test('an update that adds a collection pulls the records that the earlier release skipped', async () => {
  await syncWithNewerServer((page) => (page.waypoints = []));
  await phoneDevice.database.runStatement(`UPDATE syncCursors SET collectionNames = 'profiles,trips'`);
  await phoneDevice.runSync();
  expect(await readWaypoints(phoneDevice)).toMatchObject([{ name: 'Bore' }]);
});
