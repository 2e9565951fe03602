import { getButton, getVisibleText } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { expectRenderedFeature } from '../support/map-actions';
import { captureScreen, captureWithText } from '../support/screenshots';
import { getRow, moveDeviceTo, typeSearch } from '../support/search-actions';

test('search and waypoints', async ({ page, context, backend }) => {
  test.slow();
  await page.goto('search');
  await expect(getVisibleText(page, 'What you can find')).toBeVisible();
  await captureScreen(page, 'search-empty');
  backend.holdRequests(/^\/search/);
  await typeSearch(page, 'wil');
  await captureScreen(page, 'search-loading');
  backend.failRequests(/^\/search/);
  await typeSearch(page, 'wilp');
  await captureWithText(page, 'search-error', 'Search didn’t answer');
  backend.interceptRequests(undefined);
  await typeSearch(page, 'wilpena');
  await expect(getRow(page, 'Wilpena Pound Campground')).toBeVisible();
  await captureScreen(page, 'search-filled', { allSizes: true });
  await getButton(page, 'Clear search').click();
  await page.getByRole('checkbox', { name: 'Campsites' }).click();
  await page.getByRole('checkbox', { name: 'Near town' }).click();
  await page.getByRole('textbox', { name: 'Town' }).fill('blinman');
  await expect(getVisibleText(page, 'from Blinman, SA')).toBeVisible();
  await captureScreen(page, 'search-near-town');
  await getButton(page, 'Remove town filter').click();
  await typeSearch(page, '139.35, -25.9');
  await expect(getRow(page, 'Did you mean')).toBeVisible();
  await captureScreen(page, 'search-suggestion');

  await typeSearch(page, '2/75 king william st adelaide');
  await getRow(page, '75 King William Street').click();
  await captureScreen(page, 'search-address', { allSizes: true });
  await getButton(page, 'Save waypoint').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Collect the desert parks pass before noon.');
  await captureScreen(page, 'waypoint-dialog');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'waypoint-sheet');
  await context.setOffline(true);
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-offline');
  await getRow(page, 'Waypoints').click();
  await captureScreen(page, 'waypoints');
});

test('filters in the list and on the map', async ({ page }) => {
  await page.goto('search');
  await typeSearch(page, 'free dog friendly camping near Hawker');
  await captureWithText(page, 'search-filters', 'Not confirmed', { allSizes: true });
  await getButton(page, 'Show on map').click();
  await expectRenderedFeature(page, { layerId: 'search-results' });
  await captureScreen(page, 'search-map');
});

test('My Location', async ({ page, context, openDevice }) => {
  await moveDeviceTo(page, [138.446, -31.862]);
  await page.goto('my-location');
  await expect(getVisibleText(page, 'of Hawker, SA')).toBeVisible();
  await captureScreen(page, 'my-location-filled', { allSizes: true });
  await context.setOffline(true);
  await moveDeviceTo(page, [138.5, -31.8]);
  await expect(getVisibleText(page, '-31.80000')).toBeVisible();
  await captureScreen(page, 'my-location-offline');

  const noFixPage = await openDevice({ geolocation: undefined });
  await noFixPage.clock.install();
  await noFixPage.goto('my-location');
  await captureWithText(noFixPage, 'my-location-loading', 'Finding your position');
  await noFixPage.clock.fastForward(61_000);
  await captureWithText(noFixPage, 'my-location-error', 'No GPS signal');

  const deniedPage = await openDevice({ permissions: [] });
  await deniedPage.goto('my-location');
  await expect(getButton(deniedPage, 'Allow location')).toBeVisible();
  await captureScreen(deniedPage, 'my-location-empty');
});
