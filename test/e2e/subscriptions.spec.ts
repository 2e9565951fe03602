import { DAY_MS } from '@saltbush/core/format/dates';
import { getButton, getVisibleText, openTab, signIn, submitSignIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { getBaseMapCard } from '../support/layer-actions';
import { evaluateOnMap, expectRenderedFeature, panMapTo } from '../support/map-actions';
import { downloadArea, restartOffline, waitForRegionReady } from '../support/offline-actions';
import {
  getProductCard,
  grantReliefProduct,
  pressDevControl,
  RELIEF_PRODUCT_NAME,
} from '../support/subscription-actions';

const AREA_NAME = 'Around Hawker';

test('acceptance 11: past expiry a product is locked and its regions are hidden, until it is renewed', async ({
  page,
  backend,
}) => {
  const account = await backend.createAccount();
  await grantReliefProduct(backend, account, 10);
  await page.goto('account');
  await signIn(page, backend, account.user.email);
  await downloadArea(page, AREA_NAME, { mapName: RELIEF_PRODUCT_NAME });
  await openTab(page, 'Map');
  await expect(getVisibleText(page, `${RELIEF_PRODUCT_NAME} expires on`)).toBeVisible();

  await restartOffline(page, 'subscriptions');
  await expect(getProductCard(page)).toContainText('Expires');
  backend.advanceTime(11 * DAY_MS);
  await page.clock.setSystemTime(Date.now() + 11 * DAY_MS);
  await page.goto('offline');
  await expect(getVisibleText(page, '1 map hidden')).toBeVisible();
  await expect(page.getByRole('button', { name: AREA_NAME }).filter({ hasText: 'Ready' })).toBeHidden();
  await openTab(page, 'Map');
  await getButton(page, 'Layers').click();
  await getBaseMapCard(page, RELIEF_PRODUCT_NAME).click();
  await expect(getProductCard(page)).toContainText('Locked · expired');
  await expect(getVisibleText(page, 'Purchases are unavailable')).toBeVisible();

  await grantReliefProduct(backend, account, 365);
  await page.context().setOffline(false);
  await getButton(getProductCard(page), 'Download').click();
  await expect(page.getByRole('checkbox', { name: RELIEF_PRODUCT_NAME })).toBeChecked();
  await page.goto('offline');
  await waitForRegionReady(page, AREA_NAME);

  await test.step('signed out and online, the raster is read from the download at a low zoom', async () => {
    await openTab(page, 'Map');
    await getButton(page, 'Layers').click();
    await getBaseMapCard(page, RELIEF_PRODUCT_NAME).click();
    await openTab(page, 'Account');
    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out').click();
    await openTab(page, 'Map');
    await panMapTo(page, { lat: -31.68, lon: 138.5 }, 6);
    const readTileUrls = (map) =>
      ['base', 'raster'].map((id) => map.getStyle()?.sources[id]?.tiles[0]).join();
    await expect.poll(() => evaluateOnMap(page, readTileUrls)).toMatch(/^http:.*,downloaded:/);
  });

  await test.step('a second account sees that another account downloaded the hidden map, and can delete it', async () => {
    await openTab(page, 'Account');
    await signIn(page, backend, 'second@example.com');
    await openTab(page, 'Offline');
    await expect(getVisibleText(page, 'Downloaded under another account')).toBeVisible();
    await getButton(page, 'Delete 1 hidden map').click();
    await getButton(page, 'Delete').click();
    await expect(getVisibleText(page, /^0 MB$/)).toBeVisible();
  });
});

test.describe('with the fake store', () => {
  test.use({ appEntry: 'dev' });

  test('purchase, download and use a product offline; its region is deleted 30 days after expiry', async ({
    page,
    backend,
  }) => {
    await page.goto('subscriptions');
    const subscribeButton = getProductCard(page).getByRole('button', { name: 'Subscribe · $29.99 a year' });
    await subscribeButton.click();
    await submitSignIn(page, backend, 'buyer@example.com');
    await pressDevControl(page, 'radio', 'Refused');
    await subscribeButton.click();
    await expect(getProductCard(page)).toContainText('the map stays locked');
    await pressDevControl(page, 'radio', 'Paid');
    await subscribeButton.click();
    await expect(getProductCard(page)).toContainText('Subscribed until');
    await getButton(page, 'Use map').click();
    await downloadArea(page, AREA_NAME, { mapName: RELIEF_PRODUCT_NAME });

    await page.context().setOffline(true);
    await openTab(page, 'Map');
    await expectRenderedFeature(page, { name: 'Flinders Ranges Way' });
    await evaluateOnMap(page, (map) => {
      map.on('sourcedata', ({ source, tile }) => {
        if (tile?.texture) map.getContainer().dataset.rasterUrls += source.tiles[0];
      });
    });
    await panMapTo(page, { lat: -31.68, lon: 138.5 }, 11);
    await expect(page.locator('.maplibregl-map')).toHaveAttribute(
      'data-raster-urls',
      /product-shaded-relief/,
    );
    await expectRenderedFeature(page, { name: 'Moralana Scenic Drive' });

    await page.context().setOffline(false);
    await openTab(page, 'Offline');
    await pressDevControl(page, 'button', 'Expire now');
    await expect(getVisibleText(page, '1 map hidden')).toBeVisible();
    await pressDevControl(page, 'button', 'Expired 31 days ago');
    await expect(getVisibleText(page, '1 map hidden')).toBeHidden();
  });
});
