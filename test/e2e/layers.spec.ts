import { getButton, getVisibleText, openTab } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import {
  getBaseMapCard,
  removeServerImagery,
  removeServerMap,
  selectBaseMap,
} from '../support/layer-actions';
import { evaluateOnMap, expectRenderedFeature, listRenderedFeatures, panMapTo } from '../support/map-actions';
import { downloadArea } from '../support/offline-actions';

const CAMERA_CENTER = { lat: -31.8886, lon: 138.425 };

const listRenderedNames = async (page) => (await listRenderedFeatures(page)).map(({ name }) => name);
const waitForTile = (page, tilesetId) =>
  page
    .context()
    .waitForEvent(
      'response',
      (response) => response.url().includes(`/tiles/${tilesetId}/`) && response.status() === 200,
    );
const readMapState = (page) =>
  evaluateOnMap(page, (map) => ({
    camera: [...map.getCenter().toArray(), map.getZoom()],
    overlayIds: Object.entries(map.getStyle().sources).flatMap(([id, { type }]) =>
      type === 'geojson' ? id : [],
    ),
  }));

test('base maps and overlay switches apply, keep the camera and overlays, persist, and fall back offline', async ({
  page,
  context,
  backend,
}) => {
  await page.goto('');
  await expectRenderedFeature(page, { name: 'Hawker' });
  await panMapTo(page, CAMERA_CENTER, 12);
  await expectRenderedFeature(page, { name: 'Castle Rock Lookout' });
  await expectRenderedFeature(page, { name: 'Jarvis Hill Road', layerId: 'roads-unsealed' });
  await expectRenderedFeature(page, { layerId: 'contours', isIndex: true });
  const initialState = await readMapState(page);

  await getButton(page, 'Layers').click();
  await Promise.all([waitForTile(page, 'imagery'), selectBaseMap(page, 'Satellite')]);
  await expect(getVisibleText(page, 'Low-resolution imagery')).toBeVisible();
  await expect.poll(() => listRenderedNames(page)).not.toContain('Jarvis Hill Road');
  await selectBaseMap(page, 'Hybrid');
  await expectRenderedFeature(page, { name: 'Jarvis Hill Road' });
  await Promise.all([waitForTile(page, 'tint'), selectBaseMap(page, 'Explorer')]);
  expect(await readMapState(page)).toEqual(initialState);

  await getButton(page, 'Expand sheet').click();
  for (const name of ['Unsealed roads', 'Lookouts']) {
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).not.toBeChecked();
  }
  await page.reload();
  await panMapTo(page, CAMERA_CENTER, 12);
  await expectRenderedFeature(page, { name: 'Hawker' });
  expect(await listRenderedNames(page)).not.toContain('Jarvis Hill Road');
  expect(await listRenderedNames(page)).not.toContain('Castle Rock Lookout');

  const fallbackNotice = getVisibleText(page, 'Explorer needs a connection – showing Touring');
  await downloadArea(page, 'Around Hawker', { mapName: 'Hybrid' });
  await openTab(page, 'Map');
  await context.setOffline(true);
  await expect(fallbackNotice).toBeVisible();
  await expectRenderedFeature(page, { name: 'Hawker' });
  await context.setOffline(false);
  await expect.poll(() => evaluateOnMap(page, (map) => Boolean(map.getLayer('paths')))).toBe(true);
  await expect(fallbackNotice).toBeHidden();

  await test.step('downloaded imagery still renders after the server drops its archive', async () => {
    await removeServerImagery(backend);
    await page.reload();
    await panMapTo(page, CAMERA_CENTER, 6);
    await getButton(page, 'Layers').click();
    await selectBaseMap(page, 'Hybrid');
    const readRasterUrl = (map) => map.getStyle()?.sources.raster?.tiles[0];
    await expect.poll(() => evaluateOnMap(page, readRasterUrl)).toMatch(/^downloaded:/);
  });
});

test('a mouse wheel reaches the end of a half-open sheet', async ({ page }) => {
  await page.goto('');
  await getButton(page, 'Layers').click();
  const lastEntry = page.getByRole('switch').last();
  await expect(lastEntry).not.toBeInViewport();
  await getBaseMapCard(page, 'Touring').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(lastEntry).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('the planner has zoom buttons, layers and the legend, and draws its route under the labels', async ({
  page,
}) => {
  await page.goto('');
  await openTab(page, 'Plan');
  await panMapTo(page, CAMERA_CENTER, 10);
  await getButton(page, 'Zoom in').click();
  await expect.poll(() => evaluateOnMap(page, (map) => map.getZoom())).toBe(11);
  const expectedOrder = ['roads-sealed', 'route-sealed', 'road-labels', 'pois', 'route-stop'];
  const layerIds = await evaluateOnMap(page, (map) => map.getLayersOrder());
  expect(layerIds.filter((id) => expectedOrder.includes(id))).toEqual(expectedOrder);
  await getButton(page, 'Layers').click();
  await getButton(page, 'Legend').click();
  await page.getByRole('checkbox', { name: 'Land' }).click();
  await expect(getVisibleText(page, 'Aboriginal land')).toBeVisible();
});

test('shows a notice for a server with no imagery, and for one with no map', async ({ page, backend }) => {
  await removeServerImagery(backend);
  await page.goto('');
  await getButton(page, 'Layers').click();
  await expect(getVisibleText(page, 'this server has no imagery')).toBeVisible();
  for (const name of ['Satellite', 'Hybrid']) await expect(getBaseMapCard(page, name)).toBeDisabled();

  await removeServerMap(backend);
  await page.reload();
  await expect(getVisibleText(page, 'No map on this server yet')).toBeVisible();
});
