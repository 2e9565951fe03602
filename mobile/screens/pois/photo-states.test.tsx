import { applyPoiEdits } from '@saltbush/core/pois/edits';
import { computeRatingSummary } from '@saltbush/core/pois/rating-summary';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PoiPhotoSection } from '../../components/pois/PoiPhotoSection';
import { OwnSubmissionCard } from '../../components/submissions/OwnSubmissionCard';
import { storePhoto } from '../../lib/photos/files';
import { setUploadStatus } from '../../lib/photos/repository';
import { usePoiPhotos } from '../../lib/photos/use-photos';
import { RuntimeContext } from '../../lib/runtime/context';
import { ThemeProvider } from '../../lib/theme/ThemeProvider';
import { createTestDevice } from '../../testing/test-runtime';
import { PoiPreview } from './PoiPreview';

jest.mock('expo-router', () => ({ useRouter: jest.fn(), useFocusEffect: jest.fn() }));
jest.mock('../../lib/navigation/use-back-handler', () => ({ useBackHandler: jest.fn() }));
jest.useFakeTimers();

const TIMESTAMP = '2027-01-01T00:00:00Z';
const SESSION = {
  token: 'token',
  user: { id: '7c1f6a52-0c0e-4a55-9a53-2f1f0d6b7a10', email: 'a@example.com', role: 'traveller' },
};
const POI = {
  ...applyPoiEdits({ id: 'n1', mapped: null, edits: [{ kind: 'campsite', changes: { name: 'Camp' } }] }),
  ...computeRatingSummary({}, false),
};
const PUBLIC_PHOTO = {
  ...{ id: '0b5d3c0e-7f43-4d0f-8d4c-5d9f1f6a2b11', ownerId: '5e0a9d57-3a3c-4f0b-9d0e-6a1b2c3d4e5f' },
  ...{ authorName: 'Kim', poiId: 'n1', poiName: 'Camp', tripId: null, lat: null, lon: null },
  ...{ remoteKey: 'key', status: 'approved', rejectionReason: null, revision: 1, deleted: false },
  ...{ takenAt: TIMESTAMP, createdAt: TIMESTAMP, updatedAt: TIMESTAMP },
};

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const respondWithPhotos = (items) => async () => ({
  ok: true,
  json: async () => ({ items, nextCursor: null }),
});

async function createSignedInRuntime(fetch) {
  const { runtime } = createTestDevice({
    fetch,
    photoStorage: { moveFile: jest.fn(), getFileUri: async (name) => `file:///${name}` },
    locationProvider: { watchAccess: () => jest.fn(), getAccess: async () => ({ permission: 'denied' }) },
    PhotoViewer: ({ renderFooter }) => renderFooter(0),
  });
  await runtime.session.startSession(SESSION);
  return runtime;
}

async function renderInApp(runtime, element) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <ThemeProvider preferenceStore={runtime.themePreference}>{element}</ThemeProvider>
        </QueryClientProvider>
      </RuntimeContext>
    </SafeAreaInsetsContext>,
  );
  await advanceTime(100);
}

function PhotoSection() {
  return <PoiPhotoSection {...usePoiPhotos(POI.id)} onAdd={jest.fn()} onReport={jest.fn()} />;
}

test('a photo loses its "Uploading" badge when the session expires', async () => {
  const runtime = await createSignedInRuntime(respondWithPhotos([]));
  const id = await storePhoto(runtime, 'file:///camera.jpg', { poiId: POI.id, takenAt: TIMESTAMP });
  await setUploadStatus(runtime.database, id, 'uploading');
  await renderInApp(runtime, <PhotoSection />);
  expect(screen.getByText('Uploading')).toBeTruthy();

  await act(() => runtime.session.expireSession(SESSION.token));
  await advanceTime(100);
  expect(screen.queryByText(/Uploading/)).toBeNull();
  expect(screen.getByText('1 photo will upload once you sign in.')).toBeTruthy();
});

test('shows "Photos need a connection" 4 s after a request that gets no response', async () => {
  await renderInApp(await createSignedInRuntime(() => new Promise(jest.fn())), <PhotoSection />);
  await advanceTime(3_000);
  expect(screen.queryByText('Photos need a connection')).toBeNull();
  await advanceTime(1_000);
  expect(screen.getByText('Photos need a connection')).toBeTruthy();
});

test('the gallery of the map’s POI sheet opens the report dialog', async () => {
  await renderInApp(await createSignedInRuntime(respondWithPhotos([PUBLIC_PHOTO])), <PoiPreview poi={POI} />);
  fireEvent.press(screen.getByLabelText('Open photo 1'));
  expect(screen.queryByText(/Block Kim/)).toBeNull();
  fireEvent.press(screen.getByLabelText('Report photo'));
  await advanceTime(1_000);
  expect(screen.getByText(/Block Kim/)).toBeTruthy();
});

test('a signed-in author’s unsent review does not ask them to sign in', async () => {
  await renderInApp(
    await createSignedInRuntime(jest.fn()),
    <OwnSubmissionCard title="Your review" submission={{ sendError: null }} />,
  );
  expect(screen.getByText('It will be sent as soon as Saltbush can be reached.')).toBeTruthy();
  expect(screen.queryByText(/sign in/i)).toBeNull();
});
