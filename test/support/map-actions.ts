import { expect } from '@playwright/test';
import sharp from 'sharp';

const COLOR_TOLERANCE = 16;
const IDLE_TIMEOUT_MS = 60_000;

export function getVisibleMaps(page) {
  return page.locator('.maplibregl-map').filter({ visible: true });
}

/** Returns a handle to a visible MapLibre map, found through the React ref that holds it. */
async function getMapHandle(page, index = 0) {
  return getVisibleMaps(page)
    .nth(index)
    .evaluateHandle((element) => {
      const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
      for (let hook = fiber.return.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.current?.queryRenderedFeatures) return hook.memoizedState.current;
      }
      throw new Error('No hook of the map container holds a MapLibre map');
    });
}

export async function evaluateOnMap(page, pageFunction, argument) {
  return (await getMapHandle(page)).evaluate(pageFunction, argument);
}

/** Draws one frame of every visible map. */
export async function redrawMaps(page) {
  for (let index = 0; index < (await getVisibleMaps(page).count()); index++)
    await (await getMapHandle(page, index)).evaluate((map) => void map.redraw());
}

export async function waitForMapIdle(page) {
  const isIdle = await evaluateOnMap(
    page,
    (map, timeoutMs) =>
      new Promise((resolve) => {
        map.once('idle', () => resolve(true));
        setTimeout(resolve, timeoutMs, false);
        map.triggerRepaint();
      }),
    IDLE_TIMEOUT_MS,
  );
  expect(isIdle, `map idle event within ${IDLE_TIMEOUT_MS} ms`).toBe(true);
}

/** Moves the map as a drag does, which also stops it following the position. */
export async function panMapTo(page, { lat, lon }, zoom) {
  await evaluateOnMap(page, (map) => void map.fire('dragstart'));
  await evaluateOnMap(page, (map, camera) => void map.jumpTo(camera), { center: [lon, lat], zoom });
  await waitForMapIdle(page);
}

/** Lists `{ layerId, ...properties }` of everything drawn. */
export function listRenderedFeatures(page) {
  return evaluateOnMap(page, (map) =>
    map.queryRenderedFeatures().map(({ layer, properties }) => ({ layerId: layer.id, ...properties })),
  );
}

export async function expectRenderedFeature(page, properties) {
  const isMatch = (feature) => Object.entries(properties).every(([name, value]) => feature[name] === value);
  await expect
    .poll(async () => (await listRenderedFeatures(page)).some(isMatch), {
      message: `rendered feature ${JSON.stringify(properties)}`,
    })
    .toBe(true);
}

/** Counts the pixels of the page that have the `#RRGGBB` value `color`. */
export async function countPixels(page, color) {
  const pixels = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  const channels = Buffer.from(color.slice(1), 'hex');
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += channels.length) {
    if (channels.every((value, index) => Math.abs(pixels[offset + index] - value) <= COLOR_TOLERANCE))
      pixelCount++;
  }
  return pixelCount;
}

export async function projectToPage(page, { lat, lon }) {
  await waitForMapIdle(page);
  return evaluateOnMap(
    page,
    (map, position) => {
      const point = map.project(position);
      const { left, top } = map.getContainer().getBoundingClientRect();
      return { x: point.x + left, y: point.y + top };
    },
    [lon, lat],
  );
}

/** `{ button: 'right' }` is the browser's long press. */
export async function clickMapAt(page, point, options) {
  const { x, y } = await projectToPage(page, point);
  await page.mouse.click(x, y, options);
}
