import { readdirSync } from 'node:fs';
import path from 'node:path';
import { act, renderRouter, screen } from 'expo-router/testing-library';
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
  ['blocked', '/blocked', 'Nobody is blocked'],
  ['contributions', '/contributions', 'My reviews and photos'],
  ['device-check', '/device-check', 'A test tile was saved and read back'],
  ['download-area', '/download-area', 'Download'],
  ['moderation', '/moderation', 'Moderation queue'],
  ['my-location', '/my-location', 'My Location'],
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

test.each(ROUTES)('renders %s on the native services', async (_name, initialUrl, expectedText) => {
  eraseDevice();
  const runtime = createRuntime({
    ...createNativeServices(),
    fetch: () => Promise.reject(new TypeError('Network request failed')),
  });
  await createTrip(runtime.database, { id: TRIP_ID, name: 'Gibb River Road' }, '2027-01-01T00:00:00Z');
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  for (let pass = 0; pass < 4; pass++) {
    await act(async () => {
      reportLayouts();
      await jest.advanceTimersByTimeAsync(100);
    });
  }
  expect(screen.queryAllByText('Saltbush hit a problem').length).toBe(0);
  expect(screen.getAllByText(expectedText, { exact: false })).not.toEqual([]);
  screen.unmount();
  runtime.queryClient.clear();
});
