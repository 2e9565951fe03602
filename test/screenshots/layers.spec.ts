import { getButton, getVisibleText, openTab } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { removeServerImagery, removeServerMap, selectBaseMap } from '../support/layer-actions';
import { clickMapAt, expectRenderedFeature, panMapTo } from '../support/map-actions';
import { downloadArea, restartOffline } from '../support/offline-actions';
import { captureScreen, captureWithText } from '../support/screenshots';

test('layer picker and base maps', async ({ page, backend }) => {
  await page.goto('');
  await expectRenderedFeature(page, { name: 'Hawker' });
  await panMapTo(page, { lat: -31.63, lon: 138.6 }, 10);
  await captureScreen(page, 'map-filled', { allSizes: true });
  await getButton(page, 'Layers').click();
  await captureScreen(page, 'layers-filled', { allSizes: true });
  await selectBaseMap(page, 'Explorer');
  await captureScreen(page, 'layers-explorer');
  await panMapTo(page, { lat: -34.5, lon: 138 }, 5);
  for (const name of ['Satellite', 'Hybrid']) {
    await selectBaseMap(page, name);
    await captureScreen(page, `layers-${name.toLowerCase()}`);
  }

  await removeServerImagery(backend);
  await page.reload();
  await getButton(page, 'Layers').click();
  await getButton(page, 'Expand sheet').click();
  await expect(getVisibleText(page, 'this server has no imagery')).toBeVisible();
  await captureScreen(page, 'layers-empty');
  await getButton(page, 'Legend').click();
  await captureScreen(page, 'layers-legend', { allSizes: true });
  await page.getByRole('checkbox', { name: 'Land' }).click();
  await captureScreen(page, 'layers-legend-land');

  await removeServerMap(backend);
  await page.reload();
  await expect(getVisibleText(page, 'No map on this server yet')).toBeVisible();
  await captureScreen(page, 'map-empty');
});

test('the map and the layer picker while loading, after a server error and offline', async ({
  page,
  backend,
}) => {
  async function captureMapAndPicker(state, expectedText) {
    await captureWithText(page, `map-${state}`, expectedText);
    await getButton(page, 'Layers').click();
    await captureWithText(page, `layers-${state}`, 'Map layers');
  }
  const apiPattern = /^\/(?!app\/)/;
  backend.holdRequests(apiPattern);
  await page.goto('');
  await captureMapAndPicker('loading', 'Loading the map');
  backend.failRequests(apiPattern);
  await page.reload();
  await captureMapAndPicker('error', 'Not downloaded');

  backend.interceptRequests(undefined);
  await page.goto('offline');
  await downloadArea(page, 'Around Hawker');
  await restartOffline(page);
  await captureMapAndPicker('offline', 'Guide only');
});

test('a track from end to end, one behind a gate, and the layers of the planner', async ({ page }) => {
  await page.goto('');
  for (const [name, point, lastText] of [
    ['track-profile', { lat: -31.41, lon: 138.8 }, /^4WD [\d.]+ km$/],
    ['track-obstructed', { lat: -31.89, lon: 138.342 }, 'Every way in has a locked gate'],
  ]) {
    await panMapTo(page, point, 11);
    await clickMapAt(page, point);
    await getButton(page, 'Expand sheet').click();
    await getVisibleText(page, lastText).scrollIntoViewIfNeeded();
    await captureScreen(page, name);
    await getButton(page, 'Close').click();
  }
  await openTab(page, 'Plan');
  await getButton(page, 'Layers').click();
  await captureScreen(page, 'planner-layers');
});
