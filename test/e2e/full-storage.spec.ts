import { getButton, getVisibleText } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { chooseArea, waitForRegionReady } from '../support/offline-actions';
import { readDistanceM, startRecording, walkFrom } from '../support/recording-actions';
import { HAWKER } from '../support/sync-records';

/** Lowers the origin's quota below its usage, and returns a function that restores it. */
async function fillStorage(page) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

test('a recording reports full storage, then saves the whole walk once there is space', async ({ page }) => {
  const notice = getVisibleText(page, 'Your track isn’t being saved');
  await page.goto('recording');
  await startRecording(page);
  const position = await walkFrom(page, HAWKER, 60);
  const freeStorage = await fillStorage(page);
  await walkFrom(page, position, 140);
  await expect(notice).toBeVisible();
  await freeStorage();
  await expect(notice).toBeHidden();
  await page.reload();
  await expect.poll(() => readDistanceM(page)).toBe(200);
});

test('a download reports full storage, then finishes once there is space', async ({ page, backend }) => {
  const notice = getVisibleText(page, 'Downloads carry on once you free some space');
  const releaseChunks = backend.holdRequests(/^\/offline\/chunks\//);
  await page.goto('offline');
  await chooseArea(page, 'Around Marree');
  await getButton(page, 'Download').click();
  await expect(getVisibleText(page, /^Downloading/)).toBeVisible();
  const freeStorage = await fillStorage(page);
  releaseChunks();
  await expect(notice).toBeVisible();
  await freeStorage();
  await waitForRegionReady(page, 'Around Marree');
  await expect(notice).toBeHidden();
});
