import { getButton, getVisibleText, submitSignIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('account and sign-in', async ({ page, context, backend }) => {
  await page.goto('account');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'account-empty');

  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Email' }).fill('moderator');
  await getButton(page, 'Email me a code').click();
  await captureScreen(page, 'sign-in-error', { allSizes: true });
  await page.getByRole('textbox', { name: 'Email' }).fill('moderator@saltbush.test');
  await getButton(page, 'Email me a code').click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill('482 19');
  await captureScreen(page, 'sign-in-code');
  await getButton(page, 'Change email').click();
  await submitSignIn(page, backend, 'moderator@saltbush.test');
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();

  await getButton(page, 'Edit profile').click();
  await page.getByRole('textbox', { name: 'Vehicle' }).fill('Troop carrier with a pop-top');
  await page.getByRole('textbox', { name: 'Home town' }).fill('Port Augusta');
  await captureScreen(page, 'account-edit');
  await getButton(page, 'Save').click();
  await getButton(page, 'Sync now').click();
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  await getButton(page, 'Edit profile').focus();
  await captureScreen(page, 'account-filled', { allSizes: true });

  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  backend.interceptRequests(async (request, reply) => {
    if (!request.url.startsWith('/sync/')) return;
    await failure;
    return reply
      .status(503)
      .send({ code: 'service_unavailable', message: 'The server is briefly unavailable.' });
  });
  await getButton(page, 'Sync now').click();
  await captureScreen(page, 'account-loading');
  failRequests();
  await expect(getVisibleText(page, 'Sync problem')).toBeVisible();
  await captureScreen(page, 'account-error');

  await context.setOffline(true);
  await captureScreen(page, 'account-offline');
  await context.setOffline(false);
  await page.goto('no/such/page');
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreen(page, 'not-found');
});
