import { setTimeout as waitMs } from 'node:timers/promises';
import { POI_CATEGORY_COLORS } from '@saltbush/core/map-style/marker-colors';
import { getButton, getVisibleText, openTab } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import {
  countPixels,
  evaluateOnMap,
  expectRenderedFeature,
  listRenderedFeatures,
  panMapTo,
} from '../support/map-actions';
import { downloadArea, restartOffline, waitForBackboneReady } from '../support/offline-actions';
import { getLaunchOptions } from '../support/playwright-config';

const HAWKER = { lat: -31.8886, lon: 138.4206 };
const WILPENA = { lat: -31.526, lon: 138.604 };
const MARREE = { lat: -29.648, lon: 138.064 };

// Restores WebGL drawing, because this file checks the map's pixels.
test.use({ launchOptions: getLaunchOptions() });

test('acceptance 3: a downloaded region renders offline, and outside it is blank with "Not downloaded"', async ({
  page,
  context,
  backend,
}) => {
  await page.goto('offline');
  await expect(getVisibleText(page, 'No maps downloaded')).toBeVisible();
  await downloadArea(page, 'Around Hawker');
  await waitForBackboneReady(page);

  await test.step('the device check draws a downloaded tile with no connection', async () => {
    await restartOffline(page, 'device-check');
    await expect(page.getByRole('group', { name: 'Offline map' })).toContainText('drawn from your downloads');
    await expect(page.getByRole('group', { name: 'Map storage' })).toContainText('was saved and read back');
  });

  await test.step('an area never viewed renders after a cold start offline', async () => {
    await restartOffline(page);
    await panMapTo(page, WILPENA, 12);
    await expectRenderedFeature(page, { name: 'Wangara Lookout', category: 'lookout' });
    await expectRenderedFeature(page, { name: 'Wilpena' });
    await expect.poll(() => countPixels(page, POI_CATEGORY_COLORS.lookout)).toBeGreaterThan(5);
    await panMapTo(page, HAWKER, 10);
    await expectRenderedFeature(page, { name: 'Flinders Ranges Way' });
    await expect(getVisibleText(page, 'Not downloaded')).toBeHidden();
  });

  await test.step('outside is masked at every zoom', async () => {
    for (const zoom of [4, 8, 16, 11]) {
      await panMapTo(page, MARREE, zoom);
      await expectRenderedFeature(page, { name: 'Not downloaded' });
    }
    await expect(getVisibleText(page, 'Not downloaded')).toBeVisible();
    expect(await listRenderedFeatures(page)).toContainEqual({ layerId: 'download-mask' });
  });

  await test.step('with a latency of 30 s, the map sends no request to the server', async () => {
    const requestedUrls = [];
    backend.interceptRequests(async (request) => {
      requestedUrls.push(request.url);
      await waitMs(30_000, undefined, { ref: false });
    });
    await context.setOffline(false);
    await page.reload();
    await panMapTo(page, HAWKER, 7);
    await expectRenderedFeature(page, { name: 'Hawker' });
    expect(requestedUrls.filter((url) => /^\/(tiles|glyphs|sprites)\//.test(url))).toEqual([]);
    backend.interceptRequests(undefined);
  });

  await test.step('when requests start to stall, the map switches to its download before the next periodic probe', async () => {
    const readTileUrl = () => evaluateOnMap(page, (map) => map.getStyle()?.sources.base?.tiles[0]);
    await page.reload();
    await panMapTo(page, HAWKER, 6);
    await expect.poll(readTileUrl).toMatch(/^http:/);
    backend.interceptRequests(() => waitMs(30_000, undefined, { ref: false }));
    await evaluateOnMap(page, (map) => void map.setZoom(7));
    // The periodic probe alone would take 32 s.
    await expect.poll(readTileUrl, { timeout: 20_000 }).toMatch(/^downloaded:/);
    backend.interceptRequests(undefined);
  });

  await test.step('a responsive server supplies the tiles outside the region, and the region can be deleted', async () => {
    await page.reload();
    await panMapTo(page, MARREE, 11);
    await expectRenderedFeature(page, { name: 'Marree' });
    await openTab(page, 'Offline');
    await page.getByRole('button', { name: 'Around Hawker' }).click();
    await getButton(page, 'Delete').click();
    await expect(getVisibleText(page, 'Delete Around Hawker?')).toBeVisible();
    await getButton(page, 'Delete').click();
    await expect(getVisibleText(page, /^0 MB$/)).toBeVisible();
  });

  await test.step('the area picker opens on the country that the map was panned to', async () => {
    await getButton(page, 'Download an area').click();
    await expect(getVisibleText(page, /^\d{1,2} map squares/)).toBeVisible();
    await expectRenderedFeature(page, { name: 'Marree' });
  });
});

test('acceptance 4: offline, the explorer map cannot be downloaded and reads "Online only"', async ({
  page,
  context,
}) => {
  await page.goto('offline');
  await getButton(page, 'Download an area').click();
  await expect(getButton(page, 'Download')).toBeEnabled();

  await test.step('dragging a corner inwards selects fewer cells', async () => {
    const countCells = async () => parseInt(await getVisibleText(page, /map squares?/).textContent());
    const initialCount = await countCells();
    await page.getByLabel('Drag handle, bottom right').hover();
    await page.mouse.down();
    await page.mouse.move(0, 0, { steps: 4 });
    await page.mouse.up();
    await expect.poll(countCells).toBeLessThan(initialCount);
  });

  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Explorer' }).click();
  await expect(getVisibleText(page, 'Online only')).toBeVisible();
  await expect(getButton(page, 'Download')).toBeDisabled();
});
