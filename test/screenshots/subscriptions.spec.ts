import { getButton, getVisibleText, submitSignIn } from '../support/app-actions';
import { test } from '../support/fixtures';
import { panMapTo } from '../support/map-actions';
import { captureWithText } from '../support/screenshots';
import { getProductCard, pressDevControl } from '../support/subscription-actions';

test('subscriptions without a store', async ({ page, backend }) => {
  backend.holdRequests(/^\/products$/);
  await page.goto('subscriptions');
  await captureWithText(page, 'subscriptions-loading', 'Subscriptions');
  backend.failRequests(/^\/products$/);
  await page.reload();
  await captureWithText(page, 'subscriptions-error', 'That didn’t load');

  backend.interceptRequests(undefined);
  await page.reload();
  await captureWithText(page, 'subscriptions-unavailable', 'Purchases are unavailable');
  await backend.context.database.deleteFrom('products').execute();
  await page.reload();
  await captureWithText(page, 'subscriptions-empty', 'No extra maps yet');
});

test.describe('with the fake store', () => {
  test.use({ appEntry: 'dev' });

  test('subscriptions from purchase to expiry', async ({ page, backend }) => {
    test.slow();
    await page.goto('subscriptions');
    await captureWithText(page, 'subscriptions-filled', '$29.99', { allSizes: true });
    const subscribeButton = getProductCard(page).getByRole('button', { name: 'Subscribe' });
    await subscribeButton.click();
    await submitSignIn(page, backend, 'buyer@example.com');
    await pressDevControl(page, 'radio', 'Pending');
    await subscribeButton.click();
    await captureWithText(page, 'subscriptions-pending', 'Payment pending');
    await getButton(page, 'Restore purchases').click();
    await getVisibleText(page, 'Your maps').scrollIntoViewIfNeeded();
    await captureWithText(page, 'subscriptions-owned', 'Subscribed until');

    await pressDevControl(page, 'button', '10 days left');
    await getButton(page, 'Use map').click();
    await panMapTo(page, { lat: -31.6, lon: 138.54 }, 9.5);
    await captureWithText(page, 'subscriptions-map', 'expires on');
    await getButton(page, 'View').click();
    await pressDevControl(page, 'button', 'Expire now');
    await captureWithText(page, 'subscriptions-expired', 'Locked · expired');
    await page.context().setOffline(true);
    await captureWithText(page, 'subscriptions-offline', 'You’re offline');
  });
});
