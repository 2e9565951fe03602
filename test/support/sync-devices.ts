import { addPhotos } from '@saltbush/mobile/lib/photos/add-photos';
import { listStoredPhotos } from '@saltbush/mobile/lib/photos/repository';
import { readProfile } from '@saltbush/mobile/lib/profile/repository';
import { readTripPlan } from '@saltbush/mobile/lib/routing/plan-repository';
import { getTimestamp } from '@saltbush/mobile/lib/runtime/runtime';
import { getSyncEngine } from '@saltbush/mobile/lib/sync/engine';
import { readTripSyncStatus } from '@saltbush/mobile/lib/sync/status';
import { createTrip, listTrips, readTrip, updateTrip } from '@saltbush/mobile/lib/trips/repository';
import {
  appendTrackPoints,
  listSegments,
  readTrackPoints,
} from '@saltbush/mobile/lib/trips/track-repository';
import { createWaypoint, listWaypoints } from '@saltbush/mobile/lib/waypoints/repository';
import { createTestDevice } from '@saltbush/mobile/testing/test-runtime';
import { createImage } from '@saltbush/server/testing/community';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { HAWKER, MONDAY } from './sync-records';

/** The real server on a loopback port, with the interface of the in-memory fake. */
export async function startSyncServer(options) {
  const server = await createTestServer(options);
  return { ...server, fetch, apiUrl: await server.app.listen({ host: '127.0.0.1', port: 0 }) };
}

async function readTripContent(database, tripId) {
  const { id, name, notes, state, shareToken } = await readTrip(database, tripId);
  const segments = await listSegments(database, id);
  const pointLists = await Promise.all(
    segments.map((segment) => readTrackPoints(database, segment.id, 0, segment.pointCount)),
  );
  return {
    ...{ id, name, notes, state, shareToken },
    ...(await readTripSyncStatus(database, id)),
    plan: await readTripPlan(database, id),
    waypoints: (await listWaypoints(database, id))
      .map(({ editedAt, ...waypoint }) => waypoint)
      .toSorted((first, second) => first.id.localeCompare(second.id)),
    photos: (await listStoredPhotos(database, { tripId: id }))
      .filter((photo) => !photo.deleted)
      .map(({ takenAt }) => ({ takenAt })),
    points: pointLists.flat().map(({ seq, ...point }) => point),
  };
}

/**
 * The app's repositories and sync engine on in-memory SQLite, signed in as `account` if given.
 * `device.interceptor(sendRequest, { url, init })`, when set, handles each request.
 */
export async function createSyncDevice(backend, account, services = {}) {
  const testDevice = createTestDevice({
    apiUrl: backend.apiUrl ?? 'http://backend.test',
    fetch(url, init) {
      const sendRequest = () => backend.fetch(url, init);
      return device.interceptor ? device.interceptor(sendRequest, { url, init }) : sendRequest();
    },
    photoStorage: { listFileNames: async () => [] },
    ...services,
  });
  const device = {
    ...testDevice,
    interceptor: null,
    get database() {
      return device.runtime.database;
    },
    getTimestamp: () => getTimestamp(device.runtime),
    runSync: (options = { isManual: true }) => getSyncEngine(device.runtime).runSync(options),
    createRuntime: testDevice.restart,
    async restart() {
      device.runtime = device.createRuntime();
      await device.runtime.session.restoreSession();
    },
    async createTrip(name, fields = {}) {
      const id = crypto.randomUUID();
      await createTrip(device.database, { id, name, ...fields }, device.getTimestamp());
      return id;
    },
    updateTrip: (tripId, changes) => updateTrip(device.database, tripId, changes, device.getTimestamp()),
    async addWaypoint(tripId, name) {
      const id = crypto.randomUUID();
      await createWaypoint(device.database, { ...HAWKER, id, tripId, name }, device.getTimestamp());
      return id;
    },
    async addPoints(tripId, points, id = crypto.randomUUID()) {
      await appendTrackPoints(device.database, { id, tripId, createdAt: MONDAY }, points);
      return id;
    },
    addPhoto: (tripId) =>
      addPhotos(device.runtime, [{ uri: 'photo', width: 64, height: 48 }], { target: { tripId }, fix: null }),
    readProfile: () => readProfile(device.database),
    /** The visible trips with all their content, ordered by name. */
    async readTrips() {
      const trips = await Promise.all(
        (await listTrips(device.database)).map(({ id }) => readTripContent(device.database, id)),
      );
      return trips.sort(
        (first, second) => first.name.localeCompare(second.name) || first.id.localeCompare(second.id),
      );
    },
  };
  if (account) await device.runtime.session.startSession(account);
  return device;
}

/** The services with which a device stores and uploads photos. Every file is the same small JPEG. */
export async function createPhotoServices() {
  const jpeg = await createImage().jpeg().toBuffer();
  return {
    photoSource: { convertToJpeg: async (uri) => uri },
    photoStorage: {
      moveFile: async () => undefined,
      readFile: async () => new Blob([jpeg]),
      listFileNames: async () => [],
    },
  };
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.runSync();
}

/** An interceptor for a request that reaches the server while its response does not reach the device. */
export async function dropResponse(sendRequest) {
  await sendRequest();
  throw new TypeError('The response was dropped');
}

export function runDuringNextRequest(device, action) {
  device.interceptor = async (sendRequest) => {
    device.interceptor = null;
    await action();
    return sendRequest();
  };
}
