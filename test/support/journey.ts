import { DAY_MS } from '@saltbush/core/format/dates';
import { getButton, getVisibleText, openTab, submitSignIn } from './app-actions';
import { expect, test } from './fixtures';
import { expectRenderedFeature } from './map-actions';
import { restartOffline } from './offline-actions';
import { chooseStop, pickPlace, savePlanToNewTrip, waitForRoute } from './planner-actions';
import { fillReview, findPoi } from './poi-actions';
import { addNote, addTripPhoto, startRecording } from './recording-actions';
import { getRow, moveDeviceTo, typeSearch } from './search-actions';

const EMAIL = 'journey@example.com';
const TRIP_NAME = 'Two nights out';
const DRIVE_STEP_COUNT = 8;

async function publishReview(backend, poi, text) {
  const [account, moderator] = [
    await backend.createAccount(),
    await backend.createAccount({ role: 'moderator' }),
  ];
  const { id, revision } = (
    await backend.sendRequest('POST', `/pois/${poi.id}/reviews`, { account, body: { rating: 5, text } })
  ).json();
  await backend.sendRequest('POST', `/moderation/${id}`, {
    account: moderator,
    body: { decision: 'approve', revision },
  });
}

async function driveThrough(page, positions) {
  for (const position of positions) {
    await moveDeviceTo(page, position);
    await page.waitForTimeout(400);
  }
}

async function stopRecording(page) {
  await getButton(page, 'Stop').click();
  await expect(page.getByRole('heading', { name: TRIP_NAME })).toBeVisible();
}

/** One whole trip, from planning at `homeText` to sharing two days recorded offline on the way to `campsiteName`. */
export async function runJourney(
  { page, backend, openDevice },
  { homeText, homeRowName, campsiteName, accessRoadName },
) {
  const poi = await findPoi(backend, campsiteName);
  await publishReview(backend, poi, 'Level sites and no generators.');
  let coordinates;

  await test.step('sets Home, finds the campsite and reads its reviews', async () => {
    await page.goto('account');
    await getRow(page, 'Home').click();
    await pickPlace(page, homeRowName, homeText);
    await openTab(page, 'Map');
    await getButton(page, 'Search').click();
    await typeSearch(page, campsiteName.toLowerCase().slice(0, -3));
    await getRow(page, campsiteName).click();
    await getButton(page, 'Details').click();
    await expect(getVisibleText(page, 'Level sites and no generators.').first()).toBeVisible();
    await page.goBack();
  });

  await test.step('plans the route and downloads its corridor', async () => {
    await openTab(page, 'Plan');
    await chooseStop(page, 1, 'Home');
    const routeResponse = page.waitForResponse('**/route');
    await chooseStop(page, 2, campsiteName, campsiteName);
    ({ coordinates } = (await (await routeResponse).json()).geometry);
    await waitForRoute(page);
    await savePlanToNewTrip(page, TRIP_NAME);
    await getButton(page, 'Open trip').click();
    await getButton(page, 'Download maps for this route').click();
    await expect(getVisibleText(page, /^Maps on this device/).first()).toBeVisible({ timeout: 300_000 });
  });

  await test.step('restarts offline, and follows the route while recording day one', async () => {
    await moveDeviceTo(page, coordinates[0]);
    await restartOffline(page, page.url());
    await getButton(page, 'Follow').click();
    await getButton(page, 'Follow the plan').click();
    await expect(page.getByRole('region', { name: 'Active route' })).toContainText(campsiteName);
    await startRecording(page);
    await driveThrough(page, coordinates.slice(1, DRIVE_STEP_COUNT));
    await addNote(page, 'Day one: left late');
    await stopRecording(page);
  });

  await test.step('records day two into the same trip, arrives, and adds a photo', async () => {
    await page.clock.setSystemTime(Date.now() + DAY_MS);
    // The page's clock does not move the timestamps of Chromium's positions.
    await page.addInitScript(() =>
      Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() }),
    );
    backend.advanceTime(DAY_MS);
    await moveDeviceTo(page, coordinates.at(-DRIVE_STEP_COUNT));
    await page.goto('');
    await startRecording(page);
    await driveThrough(page, coordinates.slice(1 - DRIVE_STEP_COUNT));
    await addTripPhoto(page);
    await addNote(page, 'Day two: made camp');
    await stopRecording(page);
    await getButton(page, 'Back').click();
    await expect(page.getByRole('region', { name: 'Active route' })).toContainText('You’ve arrived');
    await expectRenderedFeature(page, { name: accessRoadName });
  });

  await test.step('writes a review offline, then reconnects and signs in to send it', async () => {
    await page.goto(`pois/${poi.id}`);
    await getButton(page, 'Write review').first().click();
    await fillReview(page, 4, 'Worth the corrugations.');
    await page.context().setOffline(false);
    await getButton(page, 'Sign in to submit').click();
    await submitSignIn(page, backend, EMAIL);
    await getButton(page, 'Submit review').click();
    await expect(page.getByRole('article').filter({ hasText: 'Worth the corrugations.' })).toContainText(
      'Pending',
    );
  });

  await test.step('shares the trip, which opens on another device', async () => {
    await page.goto('trips');
    await getRow(page, TRIP_NAME).click();
    await getButton(page, 'Share').click();
    await getButton(page, 'Create link').click();
    await getButton(page, 'Copy link').click();
    await expect(page.getByText('Link copied')).toBeVisible();
    const viewer = await openDevice();
    await viewer.goto(await page.evaluate(() => navigator.clipboard.readText()));
    await expect(viewer.getByRole('heading', { name: TRIP_NAME })).toBeVisible();
    await expect(viewer.getByText(/Day one: left late[^]*Day two: made camp/)).toBeVisible();
    await expectRenderedFeature(viewer, { layerId: 'route-casing' });
    await expect(viewer.getByText('Private location')).toBeVisible();
    await expect(viewer.getByText(/journey@/)).toHaveCount(0);
  });
}
