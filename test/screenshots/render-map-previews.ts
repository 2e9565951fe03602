// Renders the Layer picker's bundled previews from the sample map. Run `npm run map:previews` after a style change.
import { createRequire } from 'node:module';
import { chromium } from '@playwright/test';
import { buildMapStyle } from '@saltbush/core/map-style/build-style';
import { createTestServer } from '@saltbush/server/testing/test-server';
import sharp from 'sharp';
import { getProjectPath } from '../../scripts/expo-export';
import { getMapFixture, prepareMapFixture } from '../support/map-fixture';
import { getLaunchOptions } from '../support/playwright-config';

const WILPENA_POUND = { center: [138.59, -31.545], zoom: 9 };
const SPENCER_GULF_HEAD = { center: [138.05, -32.66], zoom: 7.1 };
const SOUTH_AUSTRALIA = { center: [138.5, -33], zoom: 3 };
const PREVIEWS = [
  ['touring', 'light', SPENCER_GULF_HEAD],
  ['touring', 'dark', SPENCER_GULF_HEAD],
  ['explorer', 'light', WILPENA_POUND],
  ['explorer', 'dark', WILPENA_POUND],
  ['satellite', 'light', SOUTH_AUSTRALIA],
  ['hybrid', 'light', SOUTH_AUSTRALIA],
];

async function captureMap(browser, mapOptions) {
  const page = await browser.newPage({ viewport: { width: 184, height: 104 }, deviceScaleFactor: 2.25 });
  await page.setContent('<body style="margin: 0; height: 100vh; overflow: hidden">');
  await page.addScriptTag({ path: createRequire(import.meta.url).resolve('maplibre-gl') });
  await page.evaluate(async (options) => {
    await new globalThis.maplibregl.Map({
      ...options,
      container: document.body,
      attributionControl: false,
    }).once('idle');
  }, mapOptions);
  return page.screenshot();
}

const removeFixture = await prepareMapFixture('seed');
const server = await createTestServer(getMapFixture());
const browser = await chromium.launch(getLaunchOptions());
try {
  const source = { rootUrl: await server.app.listen({ host: '127.0.0.1', port: 0 }), isLocal: false };
  const metadata = (await server.sendRequest('GET', '/map/metadata')).json();
  for (const [id, colorScheme, camera] of PREVIEWS) {
    const product = { id, kind: id, raster: null };
    const style = buildMapStyle({
      source,
      metadata,
      product,
      colorScheme,
      hiddenSurfaces: [],
      hiddenPoiCategories: [],
    });
    // At this size most labels would be cut off.
    const layers = style.layers.filter(({ type }) => type !== 'symbol');
    await sharp(await captureMap(browser, { ...camera, style: { ...style, layers } }))
      .png({ palette: true })
      .toFile(getProjectPath(`mobile/assets/map-previews/${id}-${colorScheme}.png`));
  }
} finally {
  await browser.close();
  await server.close();
  await removeFixture?.();
}
