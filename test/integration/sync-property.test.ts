import { saveTripPlan } from '@saltbush/mobile/lib/routing/plan-repository';
import { NetworkError } from '@saltbush/mobile/lib/api/errors';
import { readAccountSyncStatus } from '@saltbush/mobile/lib/sync/status';
import { listSegments } from '@saltbush/mobile/lib/trips/track-repository';
import { updateWaypoint } from '@saltbush/mobile/lib/waypoints/repository';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createFakeBackend } from '../../dev/server/fake-backend';
import { createSyncDevice, dropResponse, syncInOrder } from '../support/sync-devices';
import { createPoints, createStraightPlan } from '../support/sync-records';

const PULL_PAGE_SIZE = 2;
const SEED = 20_260_706;

vi.setConfig({ testTimeout: 240_000 });

/** Each edit writes a unique marker, and each point has a unique `t`. */
function listMarkers(value) {
  return JSON.stringify(value ?? null).match(/#\d+#|"t":\d+/g) ?? [];
}

/**
 * The model: a marker must survive unless a traveller removed it while it was on their screen.
 * Each edit takes the device, one of its visible trips, and the model.
 */
const EDITS = {
  createTrip: (device, _trip, model) => device.createTrip(model.createMarker()),
  renameTrip(device, trip, model) {
    model.allowLoss(trip.name);
    return device.updateTrip(trip.id, { name: model.createMarker() });
  },
  appendNote: (device, trip, model) =>
    device.updateTrip(trip.id, { notes: trip.notes + model.createMarker() }),
  changeState: (device, trip) =>
    device.updateTrip(trip.id, { state: trip.state === 'paused' ? 'completed' : 'paused' }),
  deleteTrip(device, trip, model) {
    model.allowLoss(trip);
    device.deletedTripId = trip.id;
    return device.updateTrip(trip.id, { deleted: true });
  },
  async undoDeletion(device) {
    if (device.deletedTripId) await device.updateTrip(device.deletedTripId, { deleted: false });
    device.deletedTripId = null;
  },
  savePlan(device, trip, model) {
    model.allowLoss(trip.plan);
    return saveTripPlan(
      device.database,
      trip.id,
      createStraightPlan(model.createMarker()),
      device.getTimestamp(),
    );
  },
  addWaypoint: (device, trip, model) => device.addWaypoint(trip.id, model.createMarker()),
  async editWaypoint(device, { waypoints }, model) {
    const [waypoint] = sortByMarkers(waypoints);
    if (!waypoint) return;
    const changes = { note: waypoint.note + model.createMarker() };
    await updateWaypoint(device.database, waypoint.id, changes, device.getTimestamp());
  },
  async deleteWaypoint(device, { waypoints }, model) {
    const [waypoint] = sortByMarkers(waypoints);
    model.allowLoss(waypoint);
    if (waypoint)
      await updateWaypoint(device.database, waypoint.id, { deleted: true }, device.getTimestamp());
  },
  async recordPoints(device, trip, model) {
    const points = createPoints(2, model.markers.length);
    model.markers.push(...listMarkers(points));
    const segment = (await listSegments(device.database, trip.id)).find(({ id }) => id === device.segmentId);
    device.segmentId = await device.addPoints(trip.id, points, segment?.id);
  },
};

/** An order that does not depend on random ids, so that a seed replays. */
function sortByMarkers(records) {
  const getKey = (record) => `${record.name} ${listMarkers(record).sort()}`;
  return records.toSorted((first, second) => getKey(first).localeCompare(getKey(second)));
}

async function applyEdit(device, { editName, tripIndex }, model) {
  const trips = sortByMarkers(await device.readTrips());
  await EDITS[trips.length > 0 ? editName : 'createTrip'](device, trips[tripIndex % trips.length], model);
}

async function runFaultySync(device, { fault, requestIndex, concurrentEdit, isManual }, model) {
  let requestCount = 0;
  device.interceptor = async (sendRequest) => {
    if (requestCount++ !== requestIndex) return sendRequest();
    if (concurrentEdit) await applyEdit(device, concurrentEdit, model);
    if (fault === 'lostRequest') throw new TypeError('The request was dropped');
    return fault === 'lostResponse' ? dropResponse(sendRequest) : sendRequest();
  };
  await device.runSync({ isManual }).catch((error) => {
    if (!(error instanceof NetworkError && /dropped/.test(error.cause.message))) throw error;
  });
  device.interceptor = null;
}

function createStepsArbitrary(editNames, deviceCount) {
  const edit = fc.record({ editName: fc.constantFrom(...editNames), tripIndex: fc.nat(2) });
  const sync = fc.record({
    fault: fc.constantFrom(null, null, 'lostRequest', 'lostResponse'),
    requestIndex: fc.nat(3),
    concurrentEdit: fc.option(edit, { freq: 2 }),
    isManual: fc.boolean(),
  });
  const action = fc.oneof(
    { weight: 6, arbitrary: fc.record({ edit }) },
    { weight: 4, arbitrary: fc.record({ sync }) },
    { weight: 1, arbitrary: fc.record({ clockStepHours: fc.integer({ min: -48, max: 48 }) }) },
    { weight: 1, arbitrary: fc.constant({ isRestart: true }) },
  );
  return fc.array(fc.tuple(fc.nat(deviceCount - 1), action), { maxLength: 80, size: 'max' });
}

/** Runs `steps`, then syncs without faults, and checks convergence and the model. Returns the final trips. */
async function runScenario(steps) {
  const backend = createFakeBackend(PULL_PAGE_SIZE);
  const account = backend.createAccount();
  const devices = await Promise.all([0, 1, 2, 3].map(() => createSyncDevice(backend, account)));
  const removedMarkers = new Set();
  const model = {
    markers: [],
    createMarker: () => model.markers[model.markers.push(`#${model.markers.length}#`) - 1],
    allowLoss: (value) => listMarkers(value).forEach((marker) => removedMarkers.add(marker)),
  };
  const activeDevices = devices.slice(0, 3);
  await EDITS.createTrip(devices[0], null, model);
  await syncInOrder(...activeDevices);

  for (const [deviceIndex, { edit, sync, clockStepHours = 0, isRestart }] of steps) {
    const device = devices[deviceIndex];
    for (const { advanceTime } of devices) advanceTime(4_000);
    device.advanceTime(clockStepHours * 3_600_000);
    if (edit) await applyEdit(device, edit, model);
    if (sync) await runFaultySync(device, sync, model);
    if (isRestart) await device.restart();
  }
  // A pull can release more to push, so that takes rounds. The fourth device shows the server's final state.
  await syncInOrder(...activeDevices, ...activeDevices, ...activeDevices, ...devices);

  const trips = await devices[3].readTrips();
  for (const device of activeDevices) {
    expect(await device.readTrips()).toEqual(trips);
    expect(await readAccountSyncStatus(device.database)).toMatchObject({
      pendingCount: 0,
      rejectionMessage: null,
    });
  }
  const survivors = listMarkers(trips);
  expect(
    model.markers.filter((marker) => !removedMarkers.has(marker) && !survivors.includes(marker)),
  ).toEqual([]);
  const pointMarkers = listMarkers(trips.map((trip) => trip.points));
  expect(pointMarkers).toEqual([...new Set(pointMarkers)]);
  return trips;
}

test('three devices converge and lose nothing through edits, deletions, skewed clocks, lost responses and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(
      createStepsArbitrary(Object.keys(EDITS), 3),
      async (steps) => void (await runScenario(steps)),
    ),
    { seed: SEED, numRuns: 80 },
  );
});

test('a device never conflicts with itself', async () => {
  const editNames = Object.keys(EDITS).filter((name) => name !== 'undoDeletion');
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary(editNames, 1), async (steps) => {
      expect(JSON.stringify(await runScenario(steps))).not.toContain('conflict copy');
    }),
    { seed: SEED, numRuns: 20 },
  );
});
