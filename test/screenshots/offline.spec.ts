import { sql } from 'kysely';
import { getMapTable, requireMapVersion } from '@saltbush/server/map-data/versions';
import { getButton, getVisibleText, openTab, signIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { clickMapAt, panMapTo } from '../support/map-actions';
import { chooseArea, downloadArea, restartOffline } from '../support/offline-actions';
import { captureScreen } from '../support/screenshots';

test('Offline Maps', async ({ page, backend }) => {
  test.slow();
  await page.goto('offline');
  await expect(getVisibleText(page, 'Around Hawker')).toBeVisible();
  await captureScreen(page, 'offline-empty');

  await getButton(page, 'Download an area').click();
  await expect(getButton(page, 'Download')).toBeEnabled();
  await captureScreen(page, 'offline-picker', { allSizes: true });
  await page.getByRole('checkbox', { name: 'Explorer' }).click();
  await captureScreen(page, 'offline-picker-explorer');
  await getButton(page, 'State, park or town').click();
  await captureScreen(page, 'offline-picker-search');
  await page.goto('offline');

  await downloadArea(page, 'Around Marree');
  await downloadArea(page, 'Around Hawker', { hasTerrain: true });
  const manifest = getMapTable(await requireMapVersion(backend.context), 'chunk_manifest');
  await sql`UPDATE ${manifest} SET fingerprint = 'changed' WHERE id = 'base/9/452/300'`.execute(
    backend.context.database,
  );
  backend.interceptRequests((request, reply) => request.url.includes('/base/9/') && reply.send('<html>'));
  await chooseArea(page, 'Tasmania');
  await getButton(page, 'Download').click();
  await expect(getVisibleText(page, 'Download failed')).toBeVisible();
  await captureScreen(page, 'offline-error');
  backend.holdRequests(/\/9\//);
  await page.reload();
  await chooseArea(page, 'South Australia');
  await expect(getButton(page, 'Download')).toBeEnabled();
  await captureScreen(page, 'offline-picker-state');
  await getButton(page, 'Download').click();
  await expect(getVisibleText(page, 'Update available')).toBeVisible();
  await captureScreen(page, 'offline-filled', { allSizes: true });

  await restartOffline(page, 'offline');
  await expect(getVisibleText(page, 'Waiting for a connection')).toBeVisible();
  await captureScreen(page, 'offline-offline');
  await openTab(page, 'Map');
  for (const [zoom, lon] of [
    [4, 138.4],
    [7, 138.4],
    [11, 138.55],
    [12, 141],
  ]) {
    await panMapTo(page, { lat: -31.55, lon }, zoom);
    await captureScreen(page, `map-offline-zoom-${zoom}`);
  }
});

test('Offline Maps while loading and after a server error', async ({ page }) => {
  const stallRequest = () => undefined;
  await page.route('**/offline/chunks/**', stallRequest);
  await page.route('**/offline/manifest', stallRequest);
  await page.goto('offline');
  await chooseArea(page, 'Around Hawker');
  await expect(getVisibleText(page, 'Estimating…')).toBeVisible();
  await captureScreen(page, 'offline-picker-loading');

  const json = {
    code: 'service_unavailable',
    message: 'The server is briefly unavailable. Try again in a moment.',
  };
  await page.route('**/offline/manifest', (route) => route.fulfill({ status: 503, json }));
  await page.getByRole('switch', { name: 'Terrain' }).click();
  await expect(getVisibleText(page, 'Size unknown')).toBeVisible();
  await captureScreen(page, 'offline-picker-error');

  await page.unroute('**/offline/manifest');
  await getButton(page, 'Try again').click();
  await getButton(page, 'Download').click();
  await expect(getVisibleText(page, /^Downloading/)).toBeVisible();
  await captureScreen(page, 'offline-loading');
});

test('Track detail', async ({ page, backend, context }) => {
  const skytrek = { lat: -31.41, lon: 138.8 };
  await page.goto('account');
  await signIn(page, backend, 'traveller@saltbush.test');
  await openTab(page, 'Map');
  await panMapTo(page, { lat: -31.89, lon: 138.4 }, 10.7);
  await captureScreen(page, 'track-conditions');
  await panMapTo(page, skytrek, 10.5);
  await clickMapAt(page, skytrek);
  await expect(getVisibleText(page, 'Condition may be out of date')).toBeVisible();
  await captureScreen(page, 'track-detail', { allSizes: true });
  await getButton(page, 'Report condition').click();
  await page.getByRole('radio', { name: 'Caution' }).click();
  await captureScreen(page, 'track-report');
  await context.setOffline(true);
  await getButton(page, 'Send report').click();
  await captureScreen(page, 'track-detail-offline');
});
