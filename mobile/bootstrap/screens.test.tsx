import { readdirSync } from 'node:fs';
import path from 'node:path';
import { File, Paths } from 'expo-file-system';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { createRuntime } from '../lib/runtime/runtime';
import { createTrip } from '../lib/trips/repository';
import { createNativeServices } from '../platform/native/services';
import { eraseDevice } from '../testing/device-directory';
import { AppProviders } from './AppProviders';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'denied', granted: false }),
  getBackgroundPermissionsAsync: async () => ({ status: 'denied', granted: false }),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => false,
}));
jest.mock('@rnmapbox/maps', () => jest.requireActual('../testing/rnmapbox'));

const ROUTES_DIRECTORY = path.join(__dirname, '../app');
const TRIP_ID = '7c1f6a52-0c0e-4a55-9a53-2f1f0d6b7a10';

/** Each route file, a URL that opens it, and text that it shows signed out and offline. */
const ROUTES = [
  ['(tabs)/index', '/', 'Record'],
  ['(tabs)/plan', '/plan', 'Plan'],
  ['(tabs)/trips', '/trips', 'Gibb River Road'],
  ['(tabs)/offline', '/offline', 'Offline Maps'],
  ['(tabs)/account', '/account', 'Travelling signed out'],
  ['+not-found', '/no/such/page', 'Page not found'],
  ['about', '/about', 'OpenStreetMap'],
  ['add-place', '/add-place?lat=-31.5&lon=138.6', 'Add a place'],
  ['blocked', '/blocked', 'Nobody is blocked'],
  ['contributions', '/contributions', 'My contributions'],
  ['deleted-trips', '/deleted-trips', 'Recently deleted'],
  ['device-check', '/device-check', 'A test tile was saved and read back'],
  ['download-area', '/download-area', 'Download'],
  ['moderation', '/moderation', 'Moderation queue'],
  ['my-location', '/my-location', 'My Location'],
  ['pois/[id]/correct', '/pois/n1/correct', 'isn’t downloaded'],
  ['pois/[id]/index', '/pois/n1', 'isn’t downloaded'],
  ['pois/[id]/navigate', '/pois/n1/navigate', 'isn’t downloaded'],
  ['pois/[id]/review', '/pois/n1/review', 'isn’t downloaded'],
  ['recording', '/recording', 'Recording'],
  ['save-copy/[token]', '/save-copy/token', 'connection'],
  ['search', '/search', 'Near town'],
  ['shared/[token]', '/shared/token', 'connection'],
  ['sign-in', '/sign-in', 'Email me a code'],
  ['subscriptions', '/subscriptions', 'Subscriptions'],
  ['trips/[id]', `/trips/${TRIP_ID}`, 'Gibb River Road'],
  ['waypoints', '/waypoints', 'Waypoints'],
];

/** The test renderer has no layout engine, and maps and sheets mount only once measured. */
function reportLayouts() {
  const layoutEvent = {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
    persist: () => undefined,
  };
  for (const view of screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout))
    view.props.onLayout(layoutEvent);
}

test('lists every route file', () => {
  const routeNames = readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.tsx') && !/_layout|native-intent/.test(name))
    .map((name) => name.replace(/\.tsx$/, ''));
  expect(ROUTES.map(([name]) => name).sort()).toEqual(routeNames.sort());
});

async function settleScreen() {
  for (let pass = 0; pass < 4; pass++) {
    await act(async () => {
      reportLayouts();
      await jest.advanceTimersByTimeAsync(100);
    });
  }
}

let runtime;
beforeEach(eraseDevice);
afterEach(() => runtime?.queryClient.clear());

async function launchApp(initialUrl) {
  runtime = createRuntime({
    ...createNativeServices(),
    fetch: () => Promise.reject(new TypeError('Network request failed')),
  });
  await createTrip(runtime.database, { id: TRIP_ID, name: 'Gibb River Road' }, '2027-01-01T00:00:00Z');
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await settleScreen();
}

test.each(ROUTES)('renders %s on the native services', async (_name, initialUrl, expectedText) => {
  await launchApp(initialUrl);
  expect(screen.queryAllByText('Saltbush hit a problem').length).toBe(0);
  expect(screen.getAllByText(expectedText, { exact: false })).not.toEqual([]);
  screen.unmount();
});

/** Writes a GPX file where the platform puts one that another app opens, and returns its URL. */
function deliverFile(name) {
  const directoryUrl = Platform.OS === 'ios' ? `${Paths.document.uri}Documents/Inbox` : 'content://mail';
  const url = `${directoryUrl}/${encodeURIComponent(name)}`;
  new File(url).create({ intermediates: true });
  new File(url).write('<gpx><wpt lat="-25.88" lon="139.05"><name>Crest</name></wpt></gpx>');
  return url;
}

test('imports a file that another app opens, at launch and while running', async () => {
  const launchUrl = deliverFile('Big Red.gpx');
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  Linking.addEventListener.mockClear();
  await launchApp('/trips');
  fireEvent.press(screen.getByText('Import'));
  await settleScreen();
  expect(screen.getPathname()).toMatch(/^\/trips\/./);
  expect(screen.getAllByText('Big Red')).not.toEqual([]);
  expect(new File(launchUrl).exists).toBe(Platform.OS === 'android');

  const url = deliverFile('Little Red.gpx');
  for (const [, listener] of Linking.addEventListener.mock.calls) await act(async () => listener({ url }));
  await settleScreen();
  fireEvent.press(screen.getByText('Import'));
  await settleScreen();
  expect(screen.getAllByText('Little Red')).not.toEqual([]);
  screen.unmount();
});
