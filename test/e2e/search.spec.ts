import { getButton, getVisibleText, openTab } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { clickMapAt, expectRenderedFeature, panMapTo } from '../support/map-actions';
import { downloadArea, restartOffline } from '../support/offline-actions';
import { getRow, moveDeviceTo, typeSearch } from '../support/search-actions';

const OFFLINE_NOTICE = 'Offline – showing downloaded results only';

test('acceptance 10: My Location shows coordinates and a three-word address, and Copy puts them on the clipboard', async ({
  page,
  context,
  backend,
}) => {
  const { threeWords } = (await backend.sendRequest('GET', '/geo/words?lat=-31.862&lon=138.446')).json();
  await moveDeviceTo(page, [138.446, -31.862]);
  await page.goto('my-location');
  for (const text of [
    '-31.86200',
    '138.44600',
    `31° 51' 43.2" S`,
    threeWords,
    'Flinders Ranges Way',
    '3.8 km NE of Hawker, SA',
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await getButton(page, 'Copy').click();
  await expect(getVisibleText(page, 'Location copied')).toBeVisible();
  const clipboardText = await page.evaluate(() => navigator.clipboard.readText());
  expect(clipboardText).toContain(`Saltbush words: ${threeWords}`);
  expect(clipboardText).toContain('-31.86200, 138.44600');

  await context.setOffline(true);
  await moveDeviceTo(page, [138.5, -31.8]);
  await expect(getVisibleText(page, '-31.80000')).toBeVisible();
  await expect(getVisibleText(page, threeWords)).toBeHidden();
  await expect(getVisibleText(page, 'use a beacon or satellite phone')).toBeVisible();
});

test('acceptance 12: offline, "campsite" near a town finds downloaded results with the offline notice', async ({
  page,
  backend,
}) => {
  await page.goto('offline');
  await downloadArea(page, 'Around Hawker', { hasTerrain: false });

  backend.holdRequests(/^\/search/);
  await openTab(page, 'Map');
  await getButton(page, 'Search').click();
  await typeSearch(page, 'wilpena camp');
  await expect(getRow(page, 'Wilpena Pound Campground')).toBeVisible();
  await expect(getVisibleText(page, 'Still searching – showing downloaded results')).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_NOTICE)).toBeHidden();

  await restartOffline(page, 'search');
  await typeSearch(page, 'campsite');
  await page.getByRole('checkbox', { name: 'Near town' }).click();
  await page.getByRole('textbox', { name: 'Town' }).fill('Hawker');
  await expect(getVisibleText(page, 'from Hawker, SA')).toBeVisible();
  await expect(getRow(page, 'Hawker Overflow Campground')).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_NOTICE)).toBeVisible();
  await getRow(page, 'Hawker Overflow Campground').click();
  await expectRenderedFeature(page, { layerId: 'search-pin' });
});

test('marks search results on the map, and saves, edits, finds and deletes a waypoint', async ({ page }) => {
  await page.goto('');
  await getButton(page, 'Search').click();
  await typeSearch(page, 'moralanna scenic dr');
  await getRow(page, 'Moralana Scenic Drive').click();
  await expectRenderedFeature(page, { layerId: 'search-highlight', name: 'Moralana Scenic Drive' });

  await getButton(page, 'Search').click();
  await expect(getRow(page, 'Moralana Scenic Drive')).toBeVisible();
  await typeSearch(page, '138.45, -31.87');
  await getButton(page, 'Did you mean -31.87000, 138.45000?').click();
  await getRow(page, '-31.87000, 138.45000').click();
  await expectRenderedFeature(page, { layerId: 'search-pin' });
  await getButton(page, 'Close').click();

  const point = { lat: -31.87, lon: 138.46 };
  await panMapTo(page, point, 13);
  await clickMapAt(page, point, { button: 'right' });
  await getButton(page, 'Save waypoint').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Fuel & Ice <24h>');
  await getButton(page, 'Save').click();
  await expectRenderedFeature(page, { layerId: 'waypoints', name: 'Fuel & Ice <24h>' });
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Shady gums');
  await getButton(page, 'Save').click();

  await getButton(page, 'Search').click();
  await typeSearch(page, 'shady gums');
  await expect(page.getByRole('heading', { name: 'Your waypoints' })).toBeVisible();
  await getRow(page, 'Fuel & Ice').click();
  await expect(page.getByRole('region', { name: 'Fuel & Ice <24h>' })).toContainText(
    /Shady gums.*Saltbush words: \w+\.\w+\.\w+/,
  );
  await getButton(page, 'Delete waypoint').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Search').click();
  await getRow(page, 'Waypoints').click();
  await expect(getVisibleText(page, 'No waypoints yet')).toBeVisible();
});
