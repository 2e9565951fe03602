import { test } from '../support/fixtures';
import { expectRenderedFeature, panMapTo } from '../support/map-actions';
import { downloadArea, restartOffline } from '../support/offline-actions';

const MOUNT_CLEAR = { lat: -35.8649, lon: 149.0109 };

test('the downloaded ACT shows tracks and labels offline, in an area not viewed before', async ({ page }) => {
  test.slow();
  await page.goto('offline');
  await downloadArea(page, 'Australian Capital Territory', { hasTerrain: true });
  await restartOffline(page);
  for (const [zoom, ...features] of [
    [4, { name: 'Not downloaded' }],
    [7, { name: 'Canberra' }],
    [10, { surface: '4wd' }, { name: 'Boboyan Road' }],
    [14, { name: 'Mount Clear Campground' }],
  ]) {
    await panMapTo(page, MOUNT_CLEAR, zoom);
    for (const feature of features) await expectRenderedFeature(page, feature);
    await page.screenshot({ path: `screenshots/real-offline-zoom-${zoom}.png` });
  }
});
