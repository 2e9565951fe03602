import { getButton, getVisibleText } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { expectRenderedFeature } from '../support/map-actions';
import { restartOffline } from '../support/offline-actions';
import { addNote, addTripPhoto, readDistanceM, startRecording, walkFrom } from '../support/recording-actions';

const COTTER_CAMPGROUND = { lat: -35.3259, lon: 148.9476 };

test.use({ geolocation: { latitude: COTTER_CAMPGROUND.lat, longitude: COTTER_CAMPGROUND.lon, accuracy: 5 } });

test('a trip recorded offline with a photo and a note loses no data in a reload during recording', async ({
  page,
}) => {
  await page.goto('');
  await restartOffline(page);
  await startRecording(page);
  const midpoint = await walkFrom(page, COTTER_CAMPGROUND, 200);
  await addTripPhoto(page);
  await addNote(page, 'River is low');

  await page.reload();
  await expect(page.getByText(/^GPS ±/)).toBeVisible();
  await walkFrom(page, midpoint, 200, 120);
  await getButton(page, 'Stop').click();

  await expect(getVisibleText(page, 'Completed')).toBeVisible();
  expect(await readDistanceM(page)).toBe(400);
  await expectRenderedFeature(page, { layerId: 'trip-track-line' });
  await expect(getVisibleText(page, /River is low/)).toBeVisible();
  const thumbnail = getButton(page, /Open photo 1/).locator('img');
  await thumbnail.scrollIntoViewIfNeeded();
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 800);
});
