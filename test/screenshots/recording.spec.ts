import { measureDistanceM, toLatLon } from '@saltbush/core/geo/distance';
import { decodeTrackLines } from '@saltbush/core/tracks/track-geometry';
import driveGeometry from '@saltbush/dev/seed/map/demo-drive.json' with { type: 'json' };
import { getButton, getVisibleText, openTab, signIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { restartOffline } from '../support/offline-actions';
import {
  addNote,
  addTripPhoto,
  deleteTrip,
  importTripFile,
  readDistanceM,
  startRecording,
  submitTextDialog,
  walkFrom,
} from '../support/recording-actions';
import { captureScreen, captureWithText } from '../support/screenshots';
import { HAWKER } from '../support/sync-records';

/** Just over what `splitExport` fits in `LIMITS.tripFileBytes`. */
const TWO_PART_POINT_COUNT = 460_000;
const LONG_NAME = 'Flinders Ranges, the Oodnadatta Track and home again through the Gawler Ranges!!';
const ROUTE_GPX = `<gpx><rte><name>${LONG_NAME}</name><rtept lat="-31.8886" lon="138.4206"><name>Hawker</name></rtept>
  <rtept lat="-31.526" lon="138.604"><name>Wilpena</name></rtept><rtept lat="-31.333" lon="138.379"><name>Brachina</name></rtept></rte></gpx>`;

function createTrackGpx() {
  let timeMs = Date.UTC(2026, 3, 3, 0);
  const points = decodeTrackLines(driveGeometry)
    .flat()
    .map(toLatLon)
    .map((point, index, all) => {
      timeMs += 60 * measureDistanceM(all[index - 1] ?? point, point);
      const elevationM = 420 + 110 * Math.sin((5 * index) / all.length) + 20 * Math.sin(index / 9);
      return `<trkpt lat="${point.lat}" lon="${point.lon}"><ele>${elevationM}</ele><time>${new Date(timeMs).toISOString()}</time></trkpt>`;
    });
  return `<gpx><wpt lat="-31.526" lon="138.604"><name>Lunch stop</name><desc>Shade and tank water</desc></wpt>
    <trk><name>Flinders at Easter</name><desc>Tyres down to 26 psi for the gorges.</desc><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

/** Drops every later message to a worker, so that no device database query resolves. */
function stallDatabase(page) {
  return page.evaluate(() => void (Worker.prototype.postMessage = () => undefined));
}

test('trips', async ({ page }) => {
  await page.goto('trips');
  await expect(getButton(page, 'Create')).toBeVisible();
  await captureScreen(page, 'trips-empty');
  await importTripFile(page, '<kml/>');
  await captureScreen(page, 'trips-error');
  await getButton(page, 'Create').click();
  await submitTextDialog(page, 'Trip name', 'Cape York', 'Create trip');
  await expect(getButton(page, 'Rename')).toBeVisible();
  await captureScreen(page, 'trip-empty');
  await getButton(page, 'Back').click();
  await importTripFile(page, ROUTE_GPX);
  await expect(getButton(page, 'Rename')).toBeVisible();
  await captureScreen(page, 'trip-planned');
  await getButton(page, 'Back').click();
  await importTripFile(page, createTrackGpx());
  await expect(getButton(page, 'Rename')).toBeVisible();
  await expect(page.getByText('Trip imported')).toBeHidden();
  await captureScreen(page, 'trip-filled', { allSizes: true });
  await addTripPhoto(page);
  await getVisibleText(page, 'Lunch stop').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trip-detail-scrolled');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'trips-filled', { allSizes: true });
  await restartOffline(page, 'trips');
  await captureWithText(page, 'trips-offline', 'Flinders at Easter');
  await getButton(page, /^Flinders at Easter/).click();
  await captureWithText(page, 'trip-offline', 'Tyres down');
  await page.context().setOffline(false);

  await page.goto('trips');
  await expect(getButton(page, /^Flinders at Easter/)).toBeVisible();
  await stallDatabase(page);
  await getButton(page, /^Flinders at Easter/).click();
  await captureScreen(page, 'trip-loading');
  await page.goto('account');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await stallDatabase(page);
  await openTab(page, 'Trips');
  await captureScreen(page, 'trips-loading');
  await page.goto('trips/unknown');
  await expect(getButton(page, 'See your trips')).toBeVisible();
  await captureScreen(page, 'trip-error');
});

test('days, lines and Recently deleted', async ({ page, backend }) => {
  await page.goto('trips');
  await signIn(page, backend, 'traveller@saltbush.test');
  await openTab(page, 'Trips');
  await getButton(page, /^Hawker to Blinman.* km/).click();
  await expect(getButton(page, /^Day 3.*Ended at Blinman/s)).toBeAttached();
  await captureScreen(page, 'trip-long');
  await getButton(page, /^Parachilna Gorge/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trip-days');
  await getButton(page, /^Day 2/).click();
  await captureWithText(page, 'trip-day', 'Moving time', { allSizes: true });
  await getButton(page, 'Options for Rock hole').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trip-day-scrolled');
  await getButton(page, 'Options for Rock hole').click();
  await getButton(page, 'Edit').click();
  await captureWithText(page, 'waypoint-dialog', 'Keep out of shares');
  await getButton(page, 'Close').click();
  await getButton(page, 'Whole trip').click();
  await getButton(page, /^Parachilna Gorge/).click();
  await captureWithText(page, 'trip-line', 'Length');
  await getButton(page, 'Whole trip').click();

  await getButton(page, 'Share').click();
  const [response] = await Promise.all([
    page.waitForResponse(
      (candidate) => candidate.request().method() === 'POST' && candidate.url().endsWith('/share'),
    ),
    getButton(page, 'Create link').click(),
  ]);
  await page.goto((await response.json()).url);
  // Scrolling the row into view for a click would move the whole sheet.
  await getButton(page, /^Day 1/).dispatchEvent('click');
  await captureScreen(page, 'shared-trip-day', { allSizes: true });

  await page.goto('trips');
  await deleteTrip(page, 'Options for Hawker to Blinman');
  await importTripFile(
    page,
    `<gpx><trk><trkseg>${'<trkpt lat="-30" lon="138"/>'.repeat(1_000_000)}</trkseg></trk></gpx>`,
    'Big lap.gpx',
  );
  await captureWithText(page, 'trips-importing', 'Importing Big lap.gpx');
  await page.goto('deleted-trips');
  await captureWithText(page, 'trips-deleted', 'days left');
});

test('a trip that exports in parts', async ({ page }) => {
  const points = Array.from(
    { length: TWO_PART_POINT_COUNT },
    (_, index) => `<trkpt lat="${(index / 100_000 - 32).toFixed(5)}" lon="138.4"/>`,
  );
  await page.goto('trips');
  await importTripFile(page, `<gpx><trk><name>Big lap</name><trkseg>${points.join('')}</trkseg></trk></gpx>`);
  await expect(getButton(page, 'Rename')).toBeVisible({ timeout: 300_000 });
  await getButton(page, 'Back').click();
  await getButton(page, 'Options for Big lap').click();
  await getButton(page, /^Export GPX/).click();
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    getButton(page, /^Part 2/).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Big lap (part 2 of 2).gpx');
  await captureWithText(page, 'trip-export-parts', 'Export in 2 parts');
});

test('recording before it starts, before a fix, and offline', async ({ page, context }) => {
  await context.setGeolocation(null);
  await page.goto('recording');
  await captureWithText(page, 'recording-empty', 'Not recording');
  await getButton(page, 'Record').click();
  await captureWithText(page, 'recording-loading', 'Waiting for GPS');
  await context.setOffline(true);
  await walkFrom(page, HAWKER, 200);
  await captureScreen(page, 'recording-offline');
  await context.setGeolocation({
    latitude: HAWKER.lat + 0.0013,
    longitude: HAWKER.lon + 0.0015,
    accuracy: 35,
  });
  await captureWithText(page, 'recording-weak-signal', 'may miss a walk');
  await context.setGeolocation(null);
  await getButton(page, 'Add photo').click();
  await expect(getVisibleText(page, 'seconds old')).toBeVisible({ timeout: 30_000 });
  await getButton(page, 'Close').click();
  await getButton(page, 'Add waypoint').click();
  await captureWithText(page, 'waypoint-stale-position', 'seconds old');
});

test.describe('with the simulated GPS', () => {
  test.use({ appEntry: 'dev' });

  test('recording', async ({ page }) => {
    await page.goto('');
    await startRecording(page);
    await getButton(page, 'Dev controls').click();
    await captureScreen(page, 'dev-controls');
    await getButton(page, 'Walk 200 m').click();
    await expect.poll(() => readDistanceM(page)).toBe(200);
    await getButton(page, 'Dev controls').click();
    await getButton(page, /^Drive Hawker/).click();
    await expect.poll(() => readDistanceM(page)).toBeGreaterThan(3_000);
    await getButton(page, 'Dev controls').click();
    await getButton(page, 'Park').click();
    await captureScreen(page, 'recording-filled', { allSizes: true });
    await addNote(page, 'Emus on the road');
    await getButton(page, 'Back').click();
    await expect(page.getByText('Note saved')).toBeHidden();
    await captureScreen(page, 'map-recording', { allSizes: true });
    await openTab(page, 'Trips');
    await captureScreen(page, 'trips-recording');

    await getButton(page, /Open controls/).click();
    await getButton(page, 'Dev controls').click();
    await page.getByRole('switch', { name: 'Lose the fix' }).click();
    await page.getByRole('switch', { name: 'Go offline' }).click();
    await page.getByRole('radio', { name: 'While using' }).click();
    await getButton(page, 'Close').click();
    await page.clock.setSystemTime(Date.now() + 61_000);
    await expect(getVisibleText(page, 'No GPS signal')).toBeVisible();
    await captureScreen(page, 'recording-error');
  });
});
