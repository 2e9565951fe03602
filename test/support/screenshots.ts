import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { getProjectPath } from '../../scripts/expo-export';
import { getVisibleText } from './app-actions';
import { getVisibleMaps, redrawMaps, waitForMapIdle } from './map-actions';

export const OTHER_SIZES = [
  { width: 360, height: 640 },
  { width: 844, height: 390 },
  { width: 1280, height: 800 },
];
const SETTLE_MS = 400;

/** Runs in the page. Software WebGL takes most of a run's CPU time, so only a screenshot's frame is drawn. */
export function skipDrawCalls() {
  const { prototype } = WebGL2RenderingContext;
  const { drawElements } = prototype;
  prototype.drawElements = function (...parameters) {
    if (window.isCapturing) drawElements.apply(this, parameters);
  };
}

export async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(SETTLE_MS);
  const hasMap = (await getVisibleMaps(page).count()) > 0;
  if (hasMap && !/^(map|layers)-loading/.test(fileName)) await waitForMapIdle(page);
  await page.evaluate(() => (window.isCapturing = true));
  await redrawMaps(page);
  await page.screenshot({ path: getProjectPath(`screenshots/${fileName}.png`) });
  await page.evaluate(() => (window.isCapturing = false));
}

async function expectNoSeriousViolations(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) =>
          `${id}: ${node.failureSummary} ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
  expect.soft(descriptions, `axe violations in ${name}`).toEqual([]);
}

/**
 * The browser build has no system text size. This scales each text as a phone's largest setting does, by the
 * `maxFontSizeMultiplier` of the component that drew it, and resolves to a function that undoes it.
 */
async function enlargeText(page) {
  const content = await page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .map((element, index) => {
        let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))].return;
        while (typeof fiber.type !== 'string' && !fiber.memoizedProps?.maxFontSizeMultiplier)
          fiber = fiber.return;
        const { maxFontSizeMultiplier = 1, allowFontScaling = true } = fiber.memoizedProps;
        const scale = allowFontScaling ? maxFontSizeMultiplier : 1;
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.textIndex = index;
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`;
      })
      .join(''),
  );
  const styleTag = await page.addStyleTag({ content });
  return () => styleTag.evaluate((element) => element.remove());
}

/** Saves screenshots/<name>-light.png and -dark.png and checks both with axe. `allSizes` adds the largest text, and the small, landscape and desktop sizes. */
export async function captureScreen(page, name, { allSizes = false } = {}) {
  if (!new RegExp(process.env.SCREENSHOT_FILTER ?? '').test(name)) return;
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    await expectNoSeriousViolations(page, `${name}-${colorScheme}`);
  }
  if (!allSizes) return;
  const restoreText = await enlargeText(page);
  await saveScreenshot(page, `${name}-large-text`);
  await restoreText();
  const originalSize = page.viewportSize();
  for (const size of OTHER_SIZES) {
    await page.setViewportSize(size);
    await saveScreenshot(page, `${name}-${size.width}x${size.height}`);
  }
  await page.setViewportSize(originalSize);
}

export async function captureWithText(page, name, text, options) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name, options);
}
