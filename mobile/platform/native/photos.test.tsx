import { randomUUID } from 'node:crypto';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Image } from 'react-native';
import { AppProviders } from '../../bootstrap/AppProviders';
import { TripPhotoSection } from '../../components/photos/TripPhotoSection';
import { listStoredPhotos } from '../../lib/photos/repository';
import { createRuntime } from '../../lib/runtime/runtime';
import { createNativeServices } from './services';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('../../lib/location/use-current-location', () => {
  const fix = {
    lat: -31.5,
    lon: 138.6,
    get t() {
      return Date.now();
    },
  };
  return { useCurrentLocation: () => ({ fix }) };
});
// The gallery calls this, and jest-expo's image loader lacks it.
jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => undefined);

const WAIT_OPTIONS = { timeout: 30_000 };

let runtime;

function renderTripPhotos(tripId) {
  runtime = createRuntime(createNativeServices());
  // React Query's garbage-collection timers would keep Jest running.
  for (const options of Object.values(runtime.queryClient.getDefaultOptions())) options.gcTime = Infinity;
  render(
    <AppProviders runtime={runtime}>
      <TripPhotoSection tripId={tripId} />
    </AppProviders>,
  );
}

async function chooseOrigin(tripId, label) {
  renderTripPhotos(tripId);
  fireEvent.press(await screen.findByText('Add photo'));
  fireEvent.press(await screen.findByText(label));
}

function mockConversion() {
  const output = new File(Paths.cache, 'converted.jpg');
  output.write('jpeg bytes');
  const image = { saveAsync: jest.fn(async () => ({ uri: output.uri })), release: jest.fn() };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

it('stores a camera photo as a geotagged JPEG that persists after a cache purge and a restart', async () => {
  const tripId = randomUUID();
  const { context, image } = mockConversion();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///shot.heic', width: 3024, height: 4032 }] });
  await chooseOrigin(tripId, 'Take a photo');
  await screen.findByLabelText('Open photo 1', {}, WAIT_OPTIONS);
  expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));

  screen.unmount();
  Paths.cache.delete();
  renderTripPhotos(tripId);
  fireEvent.press(await screen.findByLabelText('Open photo 1', {}, WAIT_OPTIONS));
  expect(await screen.findByText('1 of 1')).toBeTruthy();
  const [photo] = await listStoredPhotos(runtime.database, { tripId });
  expect(photo).toMatchObject({ lat: -31.5, lon: 138.6, fileName: `${photo.id}.jpg` });
  const file = await runtime.services.photoStorage.readFile(photo.fileName);
  expect(file).toBeInstanceOf(File);
  expect(await file.text()).toBe('jpeg bytes');
});

it('neither enlarges a small library photo nor gives it the current position', async () => {
  const tripId = randomUUID();
  const { context } = mockConversion();
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///old.png', width: 800, height: 600 }],
  });
  await chooseOrigin(tripId, 'Choose from library');
  await screen.findByLabelText('Open photo 1', {}, WAIT_OPTIONS);
  expect(context.resize).not.toHaveBeenCalled();
  expect(await listStoredPhotos(runtime.database, { tripId })).toMatchObject([{ lat: null, lon: null }]);
});

it('offers Settings when camera access is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await chooseOrigin(randomUUID(), 'Take a photo');
  expect(await screen.findByText('Open Settings', {}, WAIT_OPTIONS)).toBeTruthy();
});
