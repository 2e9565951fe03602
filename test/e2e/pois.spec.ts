import { getButton, getVisibleText } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { clickMapAt, expectRenderedFeature, listRenderedFeatures, panMapTo } from '../support/map-actions';
import { downloadArea, restartOffline } from '../support/offline-actions';
import { findPoi, signInAt } from '../support/poi-actions';
import { getRow, typeSearch } from '../support/search-actions';

test('tapping a campsite opens its details, from which it is added to a trip and followed', async ({
  page,
  backend,
}) => {
  const poi = await findPoi(backend, 'Brachina East Campground');
  await page.goto('');
  await panMapTo(page, poi, 13);
  await clickMapAt(page, poi);
  await expect(page.getByRole('region', { name: poi.name })).toContainText(/km N of you/);
  await getButton(page, 'Details').click();
  await expect(page.getByRole('group', { name: 'Access road: Unsealed' })).toBeVisible();
  await expect(getVisibleText(page, poi.threeWords)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Verified' })).toBeHidden();

  await getButton(page, 'Add to trip').click();
  await getButton(page, 'Create trip').click();
  await expect(getVisibleText(page, 'Added to the trip as a waypoint')).toBeVisible();
  await getButton(page, 'Share').press('Enter');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`${backend.url}/app/pois/${poi.id}`);

  await getButton(page, 'Navigate').click();
  for (const name of [/^Distance: \d/, /^Time: \d/, /^Unsealed: [1-9]/]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await getButton(page, 'Follow').click();
  await expect(page.getByRole('region', { name: 'Active route' })).toBeVisible();
});

test('a downloaded POI shows its rating, reviews and a live straight leg offline', async ({
  page,
  backend,
}) => {
  const poi = await findPoi(backend, 'Wilpena Pound Campground');
  await signInAt(page, backend, 'moderation', await backend.createAccount({ role: 'moderator' }));
  await page.goto(`pois/${poi.id}`);
  await page.getByRole('switch', { name: 'Verified' }).click();
  await expect(getVisibleText(page, 'Checked by a Saltbush moderator')).toBeVisible();
  await page.goto('offline');
  await downloadArea(page, 'Around Hawker');
  // Navigate then starts where the device has no roads.
  await getButton(page, 'Remove nationwide roads').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, 'Download nationwide roads')).toBeVisible();
  await page.context().setGeolocation({ latitude: -29.648, longitude: 138.064, accuracy: 5 });

  await restartOffline(page, `pois/${poi.id}`);
  for (const text of [
    'Checked by a Saltbush moderator',
    'Photos need a connection',
    '(9 reviews)',
    poi.threeWords,
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await expect(getButton(page, 'Toilets: Yes')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(5);
  await page.getByRole('radio', { name: 'Lowest' }).click();
  await expect(page.getByRole('article').first().getByRole('img')).toHaveAccessibleName('3 out of 5 stars');

  await getButton(page, 'Navigate').click();
  await expect(getVisibleText(page, 'Routing needs a connection')).toBeVisible();
  await page.context().setGeolocation({ latitude: poi.lat - 0.09, longitude: poi.lon, accuracy: 5 });
  await expect(page.getByRole('group', { name: 'Straight line: 10.0 km' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Bearing: 0° N' })).toBeVisible();
  await getButton(page, 'Follow unrouted').click();
  await expect(page.getByRole('region', { name: 'Active route' })).toBeVisible();
});

test('a camp added offline is pending to its author, then matches filters in the list and on the map', async ({
  page,
  backend,
  openDevice,
}) => {
  const point = { lat: -31.815, lon: 138.376 };
  await signInAt(page, backend, 'contributions', await backend.createAccount());
  await page.goto('');
  await panMapTo(page, point, 14);
  await page.context().setOffline(true);
  await clickMapAt(page, point, { button: 'right' });
  await getRow(page, 'Add a place here').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Windmill Flat');
  await page.getByRole('checkbox', { name: 'Dogs' }).click();
  await page.getByRole('radio', { name: 'Free' }).click();
  await getButton(page, 'Add place').click();
  const ownEdit = page.getByRole('article', { name: 'Your new place' });
  await expect(ownEdit).toContainText('Not sent yet');
  await page.context().setOffline(false);
  await expect(ownEdit).toContainText('Pending');

  const moderatorPage = await openDevice();
  await signInAt(moderatorPage, backend, 'moderation', await backend.createAccount({ role: 'moderator' }));
  const card = moderatorPage.getByRole('article', { name: 'New place (campsite)' });
  for (const label of ['Approve', 'Undo', 'Approve']) await getButton(card, label).click();
  await expect(card).toContainText('Approved');
  await moderatorPage.goto('search');
  await typeSearch(moderatorPage, 'free camping near Hawker');
  await expect(moderatorPage.getByRole('checkbox', { name: 'Free' })).toBeChecked();
  await moderatorPage.getByRole('checkbox', { name: 'Dogs' }).click();
  await expect(getRow(moderatorPage, 'Windmill Flat')).toContainText('Free');
  await getButton(moderatorPage, 'Show on map').click();
  await panMapTo(moderatorPage, { lat: -31.87, lon: 138.54 }, 10);
  await getButton(moderatorPage, 'Search this area').click();
  await expectRenderedFeature(moderatorPage, { layerId: 'search-results', name: 'Old Quarry Bush Camp' });
  const paidCamp = { name: 'Willow Waters Campground' };
  expect(await listRenderedFeatures(moderatorPage)).not.toContainEqual(expect.objectContaining(paidCamp));
  await getButton(moderatorPage, 'Clear results').click();
  await expectRenderedFeature(moderatorPage, paidCamp);
});
