import { createImage } from '@saltbush/server/testing/community';
import { getButton, getVisibleText, openTab, signIn, submitSignIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { expectRenderedFeature } from '../support/map-actions';
import { choosePhotos, createPhotoFile } from '../support/poi-actions';
import {
  addNote,
  addTripPhoto,
  readDistanceM,
  startRecording,
  submitTextDialog,
  walkFrom,
} from '../support/recording-actions';
import { createSharedTrip } from '../support/shared-trip';
import { createPointBatch, HAWKER } from '../support/sync-records';

async function expectLoadedPhoto(page) {
  const image = getButton(page, /^Open photo 1/).locator('img');
  await image.scrollIntoViewIfNeeded();
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

async function createGeotaggedFile() {
  const image = createImage(400, 300).withExif({
    IFD2: { DateTimeOriginal: '2026:06:30 17:30:00', OffsetTimeOriginal: '+09:30' },
    IFD3: {
      GPSLatitudeRef: 'S',
      GPSLatitude: '25/1 54/1 0/1',
      GPSLongitudeRef: 'E',
      GPSLongitude: '139/1 21/1 0/1',
    },
  });
  return { name: 'birdsville.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

test('acceptance 6: a trip recorded offline with a photo and a note syncs at sign-in and appears on a second device', async ({
  page,
  context,
  backend,
  openDevice,
}) => {
  await page.goto('');
  await expect(getButton(page, 'Record')).toBeVisible();
  await context.setOffline(true);
  await startRecording(page);
  await walkFrom(page, HAWKER, 100);
  await addNote(page, 'Washout at the second creek');
  await addTripPhoto(page);
  await getButton(page, 'Stop').click();
  await expect(getVisibleText(page, /^On this device$/)).toBeVisible();
  const distanceM = await readDistanceM(page);
  await getButton(page, 'Back').click();

  await context.setOffline(false);
  await signIn(page, backend, 'two-devices@example.com');
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  await openTab(page, 'Trips');
  await expect(getButton(page, /Around Hawker.*Synced/)).toBeVisible();

  const secondDevice = await openDevice();
  await secondDevice.goto('account');
  await signIn(secondDevice, backend, 'two-devices@example.com');
  await openTab(secondDevice, 'Trips');
  await getButton(secondDevice, /Around Hawker.*Synced/).click();
  await expect(getVisibleText(secondDevice, 'Washout at the second creek')).toBeVisible();
  expect(await readDistanceM(secondDevice)).toBe(distanceM);
  await expectLoadedPhoto(secondDevice);

  backend.failRequests(/^\/photos\//);
  await secondDevice.reload();
  await expectLoadedPhoto(secondDevice);
});

test('acceptance 9: a shared trip opens read-only when signed out, and its link ends on revocation', async ({
  page,
  backend,
  openDevice,
}) => {
  await page.goto('trips');
  await getButton(page, 'Create').click();
  await submitTextDialog(page, 'Trip name', 'Simpson <b>crossing</b>', 'Create trip');
  await getButton(page, 'Share').click();
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, backend, 'owner@example.com');
  await getButton(page, 'Add notes').click();
  await submitTextDialog(page, 'Notes', 'Desert Parks Pass');
  await getButton(page, 'Add photo').click();
  await choosePhotos(page, [await createPhotoFile(400, 300), await createGeotaggedFile()]);
  await expect
    .poll(() =>
      backend.context.database
        .selectFrom('photos')
        .innerJoin('users', 'users.id', 'photos.ownerId')
        .selectAll('photos')
        .where('email', '=', 'owner@example.com')
        .orderBy('takenAt')
        .execute(),
    )
    .toMatchObject([{ lat: -25.9, lon: 139.35, takenAt: '2026-06-30T08:00:00.000Z' }, { lat: null }]);
  await getButton(page, 'Share').click();
  await expect(page.getByRole('switch', { name: 'Hide where the trip starts' })).toBeChecked();
  await expect(page.getByText('1 photo awaiting approval')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Share photo 1' }).click();
  await expect(page.getByText('2 photos awaiting approval')).toBeVisible();
  await getButton(page, 'Create link').click();
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());

  const viewer = await openDevice();
  await viewer.goto(url);
  await expect(viewer.getByRole('heading', { name: 'Simpson <b>crossing</b>' })).toBeVisible();
  await expect(viewer.getByText('Desert Parks Pass')).toBeVisible();
  await expect(viewer.getByText('Shared by Traveller')).toBeVisible();
  await expect(getButton(viewer, /Rename|Edit|Add|Delete|Trip options/)).toHaveCount(0);

  await getButton(page, 'Stop sharing').click();
  await expect(page.getByText('Sharing stopped')).toBeVisible();
  await viewer.reload();
  await expect(viewer.getByRole('heading', { name: 'Trip no longer shared' })).toBeVisible();
});

test('a live trip opens beside the app’s tab, refreshes its last position, and saves as a copy', async ({
  page,
  context,
  backend,
}) => {
  const { url, trip, points, pushRecords } = await createSharedTrip(backend);
  const appTab = await context.newPage();
  await appTab.goto('trips');
  await expect(getButton(appTab, 'Create')).toBeVisible();

  await page.setViewportSize({ width: 900, height: 700 });
  await page.clock.install();
  await page.goto(url);
  await expect(page.getByText(/^1\d minutes ago$/)).toBeVisible();
  for (const layerId of ['shared-track-line', 'route-casing', 'waypoints', 'position-dot']) {
    await expectRenderedFeature(page, { layerId });
  }
  await expectLoadedPhoto(page);
  await expect(page.getByText('Spare key')).toHaveCount(0);

  await pushRecords({
    trackPoints: [createPointBatch(trip.id, [{ ...points.at(-1), lat: -31.4, lon: 138.6, t: Date.now() }])],
  });
  await page.clock.fastForward(30_000);
  await expect(page.getByText('-31.40000, 138.60000')).toBeVisible();

  await getButton(page, 'Save a copy to my trips').click();
  await expect(page.getByText('Saltbush is open in another tab')).toBeVisible();
  await appTab.close();
  await expect(getButton(page, 'Rename')).toBeVisible();
  for (const text of ['Elder Range view', 'Tyres down to 26 psi', 'Brachina East Campground']) {
    await expect(getVisibleText(page, text).first()).toBeVisible();
  }
  await page.goto('trips');
  await expect(getButton(page, /Flinders Ranges gorges.*Planned/)).toHaveCount(1);
});
