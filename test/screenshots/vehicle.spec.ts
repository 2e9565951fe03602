import { getButton, getVisibleText, openTab } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { clickMapAt, expectRenderedFeature, panMapTo } from '../support/map-actions';
import { downloadArea, restartOffline, waitForBackboneReady } from '../support/offline-actions';
import { planRouteTo, savePlanToNewTrip, scrollToHeading, waitForRoute } from '../support/planner-actions';
import { captureScreen, captureWithText } from '../support/screenshots';

const MORALANA_SCENIC_DRIVE = { lat: -31.645, lon: 138.52 };
const SKYTREK = { lat: -31.41, lon: 138.8 };

test.setTimeout(600_000);

test('vehicle and offline routing', async ({ page }) => {
  await page.goto('offline');
  await downloadArea(page, 'Around Hawker');
  await waitForBackboneReady(page);
  await captureScreen(page, 'vehicle-backbone');

  await openTab(page, 'Plan');
  await planRouteTo(page, 'Brachina East Campground');
  await restartOffline(page, 'plan');
  await waitForRoute(page);
  await captureScreen(page, 'vehicle-device-route', { allSizes: true });

  await getButton(page, 'My vehicle').click();
  await page.getByRole('radio', { name: '4WD + caravan' }).click();
  await getButton(page, '4WD + caravan').click();
  await captureScreen(page, 'vehicle-presets');
  await page.getByRole('button', { name: /^Vehicle details/ }).click();
  await page.getByRole('textbox', { name: 'Height in metres' }).fill('310');
  await page.getByRole('radio', { name: 'Diesel' }).click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'vehicle-details');
  await page.getByRole('textbox', { name: 'Height in metres' }).fill('3.1');
  await getButton(page, 'Save').click();

  await openTab(page, 'Map');
  await panMapTo(page, MORALANA_SCENIC_DRIVE, 12);
  await clickMapAt(page, MORALANA_SCENIC_DRIVE);
  await getButton(page, 'Expand sheet').click();
  await captureScreen(page, 'vehicle-avoid-track');
  await getButton(page, 'Avoid this road').click();
  await getButton(page, 'Avoiding 1 road').click();
  await page.getByRole('switch', { name: 'Unsealed roads' }).click();
  await expect(page.getByRole('switch', { name: 'Unsealed roads' })).toBeChecked();
  await expect(getVisibleText(page, /^This plan now avoids/)).toHaveCount(0);
  await captureScreen(page, 'vehicle-avoid');
  await getButton(page, 'Done').click();
  await waitForRoute(page);
  await getButton(page, 'Expand sheet').click();
  await expect(getVisibleText(page, /^Can’t avoid .* of unsealed road/)).toBeVisible();
  await scrollToHeading(page, 'Before you go');
  await captureScreen(page, 'vehicle-unavoidable');
  await page
    .getByRole('button', { name: /^Avoid this road: Brachina/ })
    .first()
    .focus();
  await captureScreen(page, 'vehicle-roads');
});

test('a route that leaves the download, offline', async ({ page }) => {
  await page.goto('offline');
  await downloadArea(page, 'Around Hawker');
  await openTab(page, 'Plan');
  await planRouteTo(page, 'Marree');
  await page.context().setOffline(true);
  await expectRenderedFeature(page, { layerId: 'route-casing-over-mask' });
  await captureScreen(page, 'planner-outside-download');
});

test('a saved plan after a change of vehicle', async ({ page }) => {
  await page.goto('');
  await panMapTo(page, SKYTREK, 11);
  await clickMapAt(page, SKYTREK);
  await getButton(page, 'Drive this track').click();
  await waitForRoute(page);
  await savePlanToNewTrip(page, 'Skytrek');
  await page.goto('account');
  await page.getByRole('button', { name: /^My vehicle/ }).click();
  await page.getByRole('radio', { name: '2WD' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await openTab(page, 'Trips');
  await getButton(page, /^Skytrek/).click();
  await page.setViewportSize({ width: 390, height: 1400 });
  await captureWithText(page, 'vehicle-changed', 'Planned for a different vehicle');
});
