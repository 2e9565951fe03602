import { getButton, getVisibleText, openTab, signIn, submitSignIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { startRecording, submitTextDialog } from '../support/recording-actions';
import { captureScreen, captureWithText } from '../support/screenshots';

test('sign-out, and sign-in during another account’s recording', async ({ page, context, backend }) => {
  await page.goto('account');
  await signIn(page, backend, 'traveller@saltbush.test');
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out');
  await getButton(page, 'Cancel').click();
  await openTab(page, 'Map');
  await context.setOffline(true);
  await startRecording(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Account');
  await getButton(page, 'Sign out').click();
  await captureWithText(page, 'sign-out-unsynced', 'Not backed up');
  const removalSwitch = page.getByRole('switch', { name: 'Remove my data' });
  await removalSwitch.click();
  await captureScreen(page, 'sign-out-remove', { allSizes: true });
  await removalSwitch.click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await context.setOffline(false);
  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Email' }).fill('moderator@saltbush.test');
  await getButton(page, 'Email me a code').click();
  await captureWithText(page, 'sign-in-recording', 'A trip is being recorded');
});

test('an ended session and a deleted account', async ({ page, backend }) => {
  const { database } = backend.context;
  await page.goto('account');
  await signIn(page, backend, 'traveller@saltbush.test');
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  await database.deleteFrom('sessions').execute();
  await page.reload();
  await captureWithText(page, 'session-ended', 'Your session has ended');
  await openTab(page, 'Trips');
  await getButton(page, 'Create').click();
  await submitTextDialog(page, 'Trip name', 'Oodnadatta Track', 'Create trip');
  await getButton(page, 'Back').click();
  await captureWithText(page, 'session-ended-trips', 'Backup has stopped');
  await getButton(page, 'Sign in again').click();
  await submitSignIn(page, backend, 'passenger@example.com');
  await captureWithText(page, 'session-new-records', 'Whose are these?');
  await getButton(page, /^They’re mine/).click();
  await expect(getButton(page, /Oodnadatta Track.*Synced/)).toBeVisible();

  await database.deleteFrom('users').where('email', '=', 'passenger@example.com').execute();
  await page.goto('account');
  await captureWithText(page, 'session-account-deleted', 'Your account was deleted');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'session-account-deleted-notice');
  await page.goto('sign-in');
  await submitSignIn(page, backend, 'passenger@example.com');
  await captureWithText(page, 'session-former-account', 'Your earlier account was deleted');
  await getButton(page, /^Erase this copy/).click();
  await getButton(page, 'Erase for good').click();

  await openTab(page, 'Account');
  backend.interceptRequests(
    (request, reply) => request.method === 'DELETE' && reply.status(502).send('Bad gateway'),
  );
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();
  await getVisibleText(page, 'Travelling signed out').scrollIntoViewIfNeeded();
  await captureWithText(page, 'session-deleting', 'Deleting your account');
});
