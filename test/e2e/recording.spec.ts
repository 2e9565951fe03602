import { readFile } from 'node:fs/promises';
import { getButton, getVisibleText, openTab, signIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { expectRenderedFeature, panMapTo } from '../support/map-actions';
import {
  addNote,
  deleteTrip,
  importTripFile,
  readDistanceM,
  startRecording,
  submitTextDialog,
  walkFrom,
} from '../support/recording-actions';
import { createPointBatch, createPoints, createTripWrite, HAWKER } from '../support/sync-records';

test('acceptance 1: a fresh Trip List shows its empty state and Create; a trip can be edited, deleted and restored', async ({
  page,
}) => {
  await page.goto('trips');
  await expect(page.getByText('No trips yet – plan or record one')).toBeVisible();
  await getButton(page, 'Create').click();
  await getButton(page, 'Create trip').click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await submitTextDialog(page, 'Trip name', 'Simpson', 'Create trip');
  await getButton(page, 'Rename').click();
  await submitTextDialog(page, 'Trip name', 'Simpson crossing');
  await getButton(page, 'Add notes').click();
  await submitTextDialog(page, 'Notes', 'Desert Parks Pass');

  await deleteTrip(page, 'Trip options');
  await expect(page.getByText('No trips yet – plan or record one')).toBeVisible();
  await getButton(page, 'Undo').click();
  await deleteTrip(page, 'Options for Simpson crossing');
  await expect(page.getByText('No trips yet – plan or record one')).toBeVisible();
  await page.reload();
  await getButton(page, 'Recently deleted (1)').click();
  await expect(page.getByText(/30 days left/)).toBeVisible();
  await getButton(page, 'Restore Simpson crossing').click();
  await getButton(page, 'See your trips').click();
  await getButton(page, /Simpson crossing.*Planned/).click();
  await expect(getVisibleText(page, 'Desert Parks Pass')).toBeVisible();
});

test('acceptance 2: a 200 m walk becomes a completed trip of 200 m ±20 m, which exports and imports as GPX', async ({
  page,
}) => {
  await page.goto('');
  await startRecording(page);
  await expect(page.getByText('Continuous GPS drains the battery')).toBeVisible();
  await expect(page.getByText('Recording stops when the app is hidden')).toBeVisible();
  await getButton(page, 'Add waypoint').click();
  await submitTextDialog(page, 'Name', 'Fuel & Ice <24h>');
  await walkFrom(page, HAWKER, 200);
  await getButton(page, 'Stop').click();
  await expect(getVisibleText(page, 'Completed')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Around Hawker' })).toBeVisible();
  const distanceM = await readDistanceM(page);
  expect(Math.abs(distanceM - 200)).toBeLessThanOrEqual(20);
  await expectRenderedFeature(page, { layerId: 'trip-track-line' });

  await getButton(page, 'Trip options').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /Export GPX/).click(),
  ]);
  const content = await readFile(await download.path(), 'utf8');
  await getButton(page, 'Back').click();
  await openTab(page, 'Trips');
  await importTripFile(page, content.slice(0, -30));
  await expect(page.getByRole('alert')).toContainText('cut short');
  await importTripFile(page, content);
  await expect(getVisibleText(page, 'Fuel & Ice <24h>')).toBeVisible();
  expect(await readDistanceM(page)).toBe(distanceM);
});

test('a trip shows one day on the map, and its line can be renamed, followed and removed', async ({
  page,
  backend,
}) => {
  await page.goto('trips');
  await signIn(page, backend, 'traveller@saltbush.test');
  await openTab(page, 'Trips');
  await getButton(page, /^Hawker to Blinman.* km/).click();
  await getButton(page, /^Day 2.*Ended at Brachina East Campground.*2 notes/s).click();
  await expect(getVisibleText(page, 'Rock-wallabies')).toBeVisible();
  await expect(getVisibleText(page, 'Emus')).toBeHidden();
  await expectRenderedFeature(page, { layerId: 'waypoints', name: 'Site by the creek' });
  await getButton(page, 'Back').click();

  await getButton(page, /^Parachilna Gorge/).click();
  await expectRenderedFeature(page, { layerId: 'trip-lines-line' });
  await expect(getButton(page, 'Download maps for this route')).toBeVisible();
  await getButton(page, 'Rename line').click();
  await submitTextDialog(page, 'Name', 'Gorge road');
  await getButton(page, 'Follow').click();
  await getButton(page, 'Follow “Gorge road”').click();
  // The recorded track starts here at Hawker; the line is far to the north.
  await expect(getVisibleText(page, 'the route is 90.8 km N')).toBeVisible();

  await openTab(page, 'Trips');
  await getButton(page, /^Hawker to Blinman/).click();
  await getButton(page, /^Gorge road/).click();
  await getButton(page, 'Remove line').click();
  await getButton(page, 'Remove').click();
  await expect(getVisibleText(page, 'Day by day')).toBeVisible();
  await expect(getVisibleText(page, 'Lines to follow')).toBeHidden();
});

test('a recording persists across a reload, skips a pause, and reports 60 s without a fix', async ({
  page,
  context,
}) => {
  await page.goto('');
  await startRecording(page);
  let position = await walkFrom(page, HAWKER, 100);
  await addNote(page, 'Gate shut');
  await expect.poll(() => readDistanceM(page)).toBe(100);
  await page.reload();
  await expect(page.getByText(/^GPS ±/)).toBeVisible();
  expect(await readDistanceM(page)).toBe(100);
  position = await walkFrom(page, position, 60);
  await getButton(page, 'Pause').click();
  await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();
  expect(await readDistanceM(page)).toBe(160);
  position = await walkFrom(page, position, 100);
  await getButton(page, 'Resume').click();
  await expect(page.getByText(/^GPS ±/)).toBeVisible();
  await getButton(page, 'Back').click();
  await walkFrom(page, position, 60);
  await expect(getButton(page, 'Recording, 220 m. Open controls')).toBeVisible();
  await expectRenderedFeature(page, { layerId: 'recording-tail-line' });

  await context.setGeolocation(null);
  await page.clock.setSystemTime(Date.now() + 61_000);
  await expect(
    getVisibleText(page, 'No GPS signal – check the receiver or connect an external GPS'),
  ).toBeVisible();
  await getButton(page, /Open controls/).click();
  await getButton(page, 'Stop').click();
  await expect(getVisibleText(page, /\d\d:\d\d – Gate shut/)).toBeVisible();
  expect(await readDistanceM(page)).toBe(220);
});

test('a list of 500 trips renders only the rows in view, and filters by name', async ({ page, backend }) => {
  const account = await backend.createAccount();
  for (let start = 0; start < 500; start += 50) {
    const trips = Array.from({ length: 50 }, (_value, index) =>
      createTripWrite({ name: `Outing ${start + index}`, state: 'completed' }),
    );
    const trackPoints = trips.map((trip) => createPointBatch(trip.id, createPoints(11)));
    await backend.sendRequest('POST', '/sync/push', { account, body: { trips, trackPoints } });
  }
  await page.goto('trips');
  await signIn(page, backend, account.user.email);
  await openTab(page, 'Trips');
  await page.getByRole('textbox', { name: 'Find a trip' }).fill('outing 499');
  await expect(getButton(page, /Outing 499.*200 m/)).toBeVisible({ timeout: 90_000 });
  await page.getByRole('textbox', { name: 'Find a trip' }).clear();
  await expect(getButton(page, /Outing/).nth(4)).toBeVisible();
  expect(await getButton(page, /Outing/).count()).toBeLessThan(30);
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('acceptance 8: Record shows a settings prompt, and the map still works', async ({ page }) => {
    await page.goto('');
    await getButton(page, 'Record').click();
    await expect(page.getByRole('dialog', { name: 'Turn on location' })).toContainText('settings');
    await getButton(page, 'Not now').click();
    await panMapTo(page, HAWKER, 10);
    await expectRenderedFeature(page, { name: 'Flinders Ranges Way' });

    await getButton(page, 'Record').click();
    await expect(getButton(page, 'Try again')).toBeVisible();
    await page.context().grantPermissions(['geolocation']);
    await getButton(page, 'Try again').click();
    await expect(page.getByText(/^GPS ±/)).toBeVisible();
  });
});
