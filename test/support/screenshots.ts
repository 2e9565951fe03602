import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { getProjectPath } from '../../scripts/expo-export';
import { waitForMapIdle } from './map-actions';

const OTHER_SIZES = [
  { width: 360, height: 640 },
  { width: 844, height: 390 },
  { width: 1280, height: 800 },
];
const SETTLE_MS = 400;

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(SETTLE_MS);
  if (await page.locator('.maplibregl-map').filter({ visible: true }).count()) await waitForMapIdle(page);
  await page.screenshot({ path: getProjectPath(`screenshots/${fileName}.png`) });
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

/** Saves screenshots/<name>-light.png and -dark.png and checks both with axe. `allSizes` adds the small, landscape and desktop sizes. */
export async function captureScreen(page, name, { allSizes = false } = {}) {
  if (!new RegExp(process.env.SCREENSHOT_FILTER ?? '').test(name)) return;
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    await expectNoSeriousViolations(page, `${name}-${colorScheme}`);
  }
  if (!allSizes) return;
  const originalSize = page.viewportSize();
  for (const size of OTHER_SIZES) {
    await page.setViewportSize(size);
    await saveScreenshot(page, `${name}-${size.width}x${size.height}`);
  }
  await page.setViewportSize(originalSize);
}
