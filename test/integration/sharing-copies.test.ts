import { copySharedTrip } from '@saltbush/mobile/lib/sharing/shared-trip';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createSyncDevice, startSyncServer } from '../support/sync-devices';
import {
  createPlanWrite,
  createPointBatch,
  createPoints,
  createStraightPlan,
  createWaypointWrite,
  MONDAY,
  TUESDAY,
} from '../support/sync-records';
import { createTripOwner } from '../support/trip-owner';

let server;
let owner;
let trip;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createTripOwner(server, { state: 'recording' });
  ({ trip } = owner);
});

const copyTrip = (device, path, allowsDuplicate = false) =>
  copySharedTrip(device.runtime, path.split('/').at(-1), { allowsDuplicate });

test('saves a copy as a planned trip with the plan, waypoints and untimed tracks in order', async () => {
  const plan = createStraightPlan('Marree');
  const segments = [createPoints(2), createPoints(2, 100)];
  await owner.pushRecords({
    waypoints: [createWaypointWrite({ tripId: trip.id })],
    routePlans: [createPlanWrite(trip.id, plan)],
    trackPoints: [MONDAY, TUESDAY].map((createdAt, index) =>
      createPointBatch(trip.id, segments[index], { createdAt }),
    ),
  });
  const device = await createSyncDevice(server);
  await copyTrip(device, await owner.shareTrip());
  const points = segments.flat().map(({ lat }) => ({ lat: expect.closeTo(lat, 4), t: null }));
  expect(await device.readTrips()).toMatchObject([
    {
      name: trip.name,
      state: 'planned',
      shareToken: null,
      plan,
      waypoints: [{ name: 'Creek camp' }],
      points,
    },
  ]);
});

test('reports an earlier copy, also after its renaming, and saves another only on request', async () => {
  const device = await createSyncDevice(server);
  const path = await owner.shareTrip();
  const { tripId } = await copyTrip(device, path);
  await device.updateTrip(tripId, { name: 'Renamed' });
  expect(await copyTrip(device, path)).toEqual({ kind: 'duplicate', tripId, name: 'Renamed' });
  expect(await device.readTrips()).toHaveLength(1);
  await copyTrip(device, path, true);
  expect(await device.readTrips()).toHaveLength(2);
});
