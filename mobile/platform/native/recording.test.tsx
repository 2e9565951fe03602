import { createDrive, START_TIME_MS } from '@saltbush/core/testing/gps-simulation';
import { getDocumentAsync } from 'expo-document-picker';
import * as Location from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { createTripFiles } from '../../lib/trip-files/export-trip';
import { getTripImporter } from '../../lib/trip-files/trip-importer';
import { offerBackgroundAccess, requestLocationAccess } from '../../lib/location/request-access';
import { getRecorder } from '../../lib/recording/recorder';
import { connectLocationTask } from '../../lib/recording/startup';
import { createRuntime } from '../../lib/runtime/runtime';
import { listTrips } from '../../lib/trips/repository';
import { listSegments, readTrackPoints, readTrackSummary } from '../../lib/trips/track-repository';
import { eraseDevice } from '../../testing/device-directory';
import { createNativeServices } from './services';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-location', () =>
  Object.fromEntries(
    Object.entries(jest.requireActual('expo-location')).map(([name, value]) => [
      name,
      name.endsWith('Async') ? jest.fn() : value,
    ]),
  ),
);

let timeMs;

beforeEach(() => {
  jest.clearAllMocks();
  eraseDevice();
  timeMs = START_TIME_MS;
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });
});

/** Does what the entry point does before React mounts. */
function launchProcess() {
  const runtime = createRuntime({ ...createNativeServices(), getTimeMs: () => timeMs });
  connectLocationTask(runtime);
  return runtime;
}

/** Invokes the task as the system does. The fixes are `mocked`, as those of a Bluetooth receiver are. */
async function invokeLocationTask(fixes) {
  const [, runTask] = defineTask.mock.lastCall;
  const locations = fixes.map(({ lat, lon, t }) => ({
    coords: { latitude: lat, longitude: lon, altitude: 60, accuracy: 5, speed: -1, heading: -1 },
    timestamp: t,
    mocked: true,
  }));
  timeMs = fixes.at(-1).t;
  await runTask({ data: { locations }, error: null });
}

function confirmPrompts({ feedback }) {
  const titles = [];
  feedback.store.subscribe(({ confirmation }) => {
    if (!confirmation) return;
    titles.push(confirmation.title);
    confirmation.resolve(true);
  });
  return titles;
}

test('records through the location task with no UI across restarts, then exports and reimports', async () => {
  await getRecorder(launchProcess()).startRecording();
  const [taskName] = defineTask.mock.lastCall;
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
    }),
  );
  await invokeLocationTask(createDrive(0, 495));
  // A new background process that follows immediately continues the segment; one after a gap does not.
  launchProcess();
  await invokeLocationTask(createDrive(493, 7).reverse());
  launchProcess();
  await invokeLocationTask(createDrive(700, 5));

  const tripId = await getRecorder(launchProcess()).stopRecording();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);

  const runtime = launchProcess();
  const { database, services } = runtime;
  const segments = await listSegments(database, tripId);
  const statistics = (await readTrackSummary(database, tripId)).statistics;
  expect(await listTrips(database)).toMatchObject([{ id: tripId, state: 'completed' }]);
  // A segment that ends in a gap repeats its last position at the time when Duration stopped counting.
  expect(segments).toMatchObject([{ pointCount: 501 }, { pointCount: 5 }]);
  const [{ lat, lon }, closingPoint] = await readTrackPoints(database, segments[0].id, 499);
  expect(closingPoint).toMatchObject({ lat, lon });
  expect(statistics.distanceM).toBeCloseTo(503 * 20, 0);
  // Task heights are ellipsoidal, and the geoid is above the ellipsoid at Marree.
  expect((await readTrackPoints(database, segments[0].id, 0))[0].altM).toBeLessThan(55);

  await services.fileTransfer.exportFile((await createTripFiles(database, tripId, 'gpx'))[0]);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'trip.gpx', uri: shareAsync.mock.lastCall[0] }] });
  const importedId = await getTripImporter(runtime).importFile(await services.fileTransfer.pickFile());
  // GPX holds no speeds, so each segment's first step, from rest, now counts as moving.
  expect((await readTrackSummary(database, importedId)).statistics).toEqual({
    ...statistics,
    movingDistanceM: statistics.distanceM,
    movingDurationS: 503,
  });
});

const GRANTED = { status: 'granted', granted: true };
const APPROXIMATE = Platform.select({
  ios: { ios: { accuracy: 'reduced' } },
  android: { android: { accuracy: 'coarse' } },
});

test.each([
  ['Turn on location', { status: 'denied', granted: false }, true],
  ['Turn on precise location', { ...GRANTED, ...APPROXIMATE }, true],
  ['Location is switched off', GRANTED, false],
])('prompts "%s" and opens Settings', async (expectedTitle, permission, isServiceEnabled) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(isServiceEnabled);
  const runtime = launchProcess();
  const titles = confirmPrompts(runtime);
  expect(await requestLocationAccess(runtime, 'recording')).toBe(false);
  expect(titles).toEqual([expectedTitle]);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('accepts "while using", and explains and requests "always" once across launches', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  const runtime = launchProcess();
  const titles = confirmPrompts(runtime);
  expect(await requestLocationAccess(runtime, 'recording')).toBe(true);
  await offerBackgroundAccess(runtime);
  expect(titles).toEqual(['Record with the screen off?']);

  // As on iOS, the background status is still "undetermined" in the next process.
  const nextRuntime = launchProcess();
  const nextTitles = confirmPrompts(nextRuntime);
  await offerBackgroundAccess(nextRuntime);
  expect(nextTitles).toEqual([]);
  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(await nextRuntime.services.locationProvider.getAccess()).toMatchObject({ permission: 'whileUsing' });
});

test.each([32, 33])(
  'requests POST_NOTIFICATIONS only on Android from API level 33: level %i',
  async (apiLevel) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    await offerBackgroundAccess(launchProcess());
    const isExpected = Platform.OS === 'android' && apiLevel === 33;
    expect(request.mock.calls).toEqual(isExpected ? [['android.permission.POST_NOTIFICATIONS']] : []);
  },
);
