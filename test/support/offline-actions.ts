import { expect } from '@playwright/test';
import { getButton, getVisibleText, openTab } from './app-actions';

export const DOWNLOAD_TIMEOUT_MS = 300_000;

/** Opens the area picker on a named area. `areaName` is as the list shows it: 'Around Hawker', 'South Australia'. */
export async function chooseArea(page, areaName) {
  await openTab(page, 'Offline');
  await getButton(page, 'Download an area').click();
  await getButton(page, 'State, park or town').click();
  await page
    .getByRole('textbox', { name: 'State, national park or town' })
    .fill(areaName.replace('Around ', ''));
  await page.getByRole('dialog').getByRole('button', { name: areaName }).first().click();
}

export async function waitForRegionReady(page, regionName) {
  await expect(page.getByRole('button', { name: regionName }).filter({ hasText: 'Ready' })).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}

/** Expects the Offline tab with one region, whose row is the other one that reads "Ready". */
export async function waitForBackboneReady(page) {
  await expect(getVisibleText(page, /^Ready · /)).toHaveCount(2, { timeout: DOWNLOAD_TIMEOUT_MS });
}

/** Downloads a named area from any tab, and ends on the Offline tab. Terrain is slow to render, so it is opt-in. */
export async function downloadArea(page, areaName, { mapName = 'Touring', hasTerrain = false } = {}) {
  await chooseArea(page, areaName);
  await page.getByRole('checkbox', { name: mapName }).click();
  if (!hasTerrain) await page.getByRole('switch', { name: 'Terrain' }).click();
  await expect(getVisibleText(page, /^About /)).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
  await getButton(page, 'Download').click();
  await waitForRegionReady(page, areaName);
}

/** Cuts the connection once the service worker has cached the app, and starts the app again at `path`. */
export async function restartOffline(page, path = '') {
  // `controller` stays null on a page that was loading when the worker activated.
  const readWorkerState = async () => (await navigator.serviceWorker.getRegistration())?.active?.state;
  await expect.poll(() => page.evaluate(readWorkerState), { timeout: 30_000 }).toBe('activated');
  await page.context().setOffline(true);
  await page.goto(path);
}
