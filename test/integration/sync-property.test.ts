import { saveTripPlan } from '@saltbush/mobile/lib/routing/plan-repository';
import { NetworkError } from '@saltbush/mobile/lib/api/errors';
import { insertSyncedRow } from '@saltbush/mobile/lib/database/synced-rows';
import { deletePhoto } from '@saltbush/mobile/lib/photos/files';
import { listStoredPhotos } from '@saltbush/mobile/lib/photos/repository';
import { updateProfile } from '@saltbush/mobile/lib/profile/repository';
import { readAccountSyncStatus } from '@saltbush/mobile/lib/sync/status';
import { listSegments } from '@saltbush/mobile/lib/trips/track-repository';
import { updateWaypoint } from '@saltbush/mobile/lib/waypoints/repository';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { createFakeBackend } from '../../dev/server/fake-backend';
import { createPhotoServices, createSyncDevice, dropResponse, syncInOrder } from '../support/sync-devices';
import { createPoints, createStraightPlan, MONDAY } from '../support/sync-records';

const PULL_PAGE_SIZE = 2;
const SEEDS = [20_260_706, 1, 2];
/** By device index. A profile conflict keeps no copy, so each device edits a field of its own. */
const PROFILE_FIELDS = ['displayName', 'homeTown', 'vehicle'];

const photoServices = await createPhotoServices();

vi.setConfig({ testTimeout: 240_000 });

/** Each edit writes a unique marker, each point has a unique `t` and each photo a unique `takenAt`. */
function listMarkers(value) {
  return JSON.stringify(value ?? null).match(/#\d+#|"t":\d+|"takenAt":"[^"]+"/g) ?? [];
}

/**
 * The model: a marker must survive unless a traveller removed it while it was on their screen,
 * and it is visible only to its owner: the account that wrote it, or else the next one on its device.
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
    model.deletions.push({ trip, device, owner: device.owner, isUndone: false });
    return device.updateTrip(trip.id, { deleted: true });
  },
  async restoreTrip(device, _trip, model) {
    const deletion = model.deletions.findLast(
      (candidate) => candidate.device === device && !candidate.isUndone,
    );
    if (deletion?.owner !== device.owner) return;
    deletion.isUndone = true;
    await device.updateTrip(deletion.trip.id, { deleted: false });
  },
  async editProfile(device, _trip, model) {
    model.allowLoss((await device.readProfile())[device.profileField]);
    await updateProfile(
      device.database,
      { [device.profileField]: model.createMarker() },
      device.getTimestamp(),
    );
  },
  addPhoto(device, trip, model) {
    const takenAt = new Date(Date.parse(MONDAY) + model.markers.length).toISOString();
    model.markers.push(...listMarkers({ takenAt }));
    const photo = {
      id: crypto.randomUUID(),
      tripId: trip.id,
      fileName: 'a.jpg',
      takenAt,
      updatedAt: takenAt,
    };
    return insertSyncedRow(device.database, 'photos', photo);
  },
  async deletePhoto(device, trip, model) {
    const photo = (await listStoredPhotos(device.database, { tripId: trip.id })).find(
      ({ deleted }) => !deleted,
    );
    model.allowLoss(photo);
    if (photo) await deletePhoto(device.runtime, photo.id);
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

/** A null `account` signs out. While signed out, the device itself is the owner. */
async function switchAccount(device, account, model) {
  device.profileValues.set(device.owner, (await device.readProfile())[device.profileField]);
  // A field set while signed out replaces the account's value.
  if (device.owner === device && device.profileValues.get(device))
    model.allowLoss(device.profileValues.get(account));
  await device.runtime.session.endSession();
  device.owner = account ?? device;
  if (!account) return;
  await device.runtime.session.startSession(account);
  for (const [marker, owner] of model.owners) if (owner === device) model.owners.set(marker, account);
}

/** Also checks that nothing of another owner is visible. */
async function readVisibleState(device, model) {
  const state = { trips: await device.readTrips(), profile: await device.readProfile() };
  expect(listMarkers(state).filter((marker) => model.owners.get(marker) !== device.owner)).toEqual([]);
  return state;
}

async function applyEdit(device, { editName, tripIndex }, model) {
  if (editName === 'switchAccount') return switchAccount(device, model.accounts[tripIndex] ?? null, model);
  const trips = sortByMarkers((await readVisibleState(device, model)).trips);
  const needsTrip = trips.length === 0 && !['restoreTrip', 'editProfile'].includes(editName);
  await EDITS[needsTrip ? 'createTrip' : editName](device, trips[tripIndex % trips.length], model);
  for (const marker of model.markers.slice(model.owners.size)) model.owners.set(marker, device.owner);
}

async function runSyncWithFault(device, { fault, requestIndex, concurrentEdit, isManual }, model) {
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

function createModel(accounts) {
  const removedMarkers = [];
  const model = {
    accounts,
    markers: [],
    owners: new Map(),
    deletions: [],
    createMarker: () => model.markers[model.markers.push(`#${model.markers.length}#`) - 1],
    allowLoss: (value) => removedMarkers.push(...listMarkers(value)),
    listRequiredMarkers(account) {
      // A restored trip must be whole, unless another device deleted it too.
      const deletions = model.deletions.filter(
        ({ trip, device, isUndone }) =>
          !isUndone || model.deletions.some((other) => other.trip.id === trip.id && other.device !== device),
      );
      const optionalMarkers = [...removedMarkers, ...listMarkers(deletions.map(({ trip }) => trip))];
      return model.markers.filter(
        (marker) => model.owners.get(marker) === account && !optionalMarkers.includes(marker),
      );
    },
  };
  return model;
}

/** Syncs `devices` as `account` without faults, and checks convergence and the model. Returns the final trips. */
async function checkAccount(devices, newDevice, account, model) {
  for (const device of [...devices, newDevice]) await switchAccount(device, account, model);
  // A pull can queue more writes, so convergence takes several rounds. `newDevice` shows the server's final state.
  await syncInOrder(...devices, ...devices, ...devices, ...devices, newDevice);

  const state = await readVisibleState(newDevice, model);
  for (const device of devices) {
    expect(await readVisibleState(device, model)).toEqual(state);
    expect(await readAccountSyncStatus(device.database)).toMatchObject({
      pendingCount: 0,
      rejectionMessage: null,
    });
  }
  const storedMarkers = listMarkers(state);
  expect(model.listRequiredMarkers(account).filter((marker) => !storedMarkers.includes(marker))).toEqual([]);
  const uniqueMarkers = listMarkers(state.trips.map(({ points, photos }) => [points, photos]));
  expect(uniqueMarkers).toEqual([...new Set(uniqueMarkers)]);
  return state.trips;
}

/** Returns the final trips of both accounts. */
async function runScenario(steps) {
  const backend = createFakeBackend(PULL_PAGE_SIZE);
  const model = createModel([backend.createAccount(), backend.createAccount()]);
  const [newDevice, ...devices] = await Promise.all(
    [0, 1, 2, 3].map(() => createSyncDevice(backend, null, photoServices)),
  );
  for (const [index, device] of [...devices, newDevice].entries()) {
    Object.assign(device, { profileField: PROFILE_FIELDS[index], profileValues: new Map() });
    await switchAccount(device, model.accounts[0], model);
  }
  await applyEdit(devices[0], { editName: 'createTrip' }, model);
  await syncInOrder(...devices);

  for (const [deviceIndex, { edit, sync, clockStepHours = 0, isRestart }] of steps) {
    const device = devices[deviceIndex];
    for (const { advanceTime } of devices) advanceTime(4_000);
    device.advanceTime(clockStepHours * 3_600_000);
    if (edit) await applyEdit(device, edit, model);
    if (sync) await runSyncWithFault(device, sync, model);
    if (isRestart) await device.restart();
  }
  const trips = [];
  for (const account of model.accounts)
    trips.push(...(await checkAccount(devices, newDevice, account, model)));
  return trips;
}

describe.each(SEEDS)('seed %i', (seed) => {
  test.each([
    [
      'of one account converge and lose nothing through edits, deletions, skewed clocks and lost responses',
      [],
    ],
    [
      'that sign out and switch between two accounts give each record to its owner alone',
      ['switchAccount', 'switchAccount'],
    ],
  ])('three devices %s', async (_title, sessionEditNames) => {
    const stepsArbitrary = createStepsArbitrary([...Object.keys(EDITS), ...sessionEditNames], 3);
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => void (await runScenario(steps))),
      { seed, numRuns: 15 },
    );
  });

  test('writes from one device create no conflict copy', async () => {
    await fc.assert(
      fc.asyncProperty(createStepsArbitrary([...Object.keys(EDITS), 'switchAccount'], 1), async (steps) => {
        expect(JSON.stringify(await runScenario(steps))).not.toContain('conflict copy');
      }),
      { seed, numRuns: 7 },
    );
  });
});
