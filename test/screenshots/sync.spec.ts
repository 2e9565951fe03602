import { getButton, getVisibleText, openTab, signIn, submitSignIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { submitTextDialog } from '../support/recording-actions';
import { captureScreen, captureWithText } from '../support/screenshots';
import { createSharedTrip } from '../support/shared-trip';
import { createTripWrite } from '../support/sync-records';

test('Shared Trip', async ({ page, backend }) => {
  const { url } = await createSharedTrip(backend);
  const releaseRequests = backend.holdRequests(/^\/shared\//);
  await page.goto(url);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'shared-trip-loading');
  releaseRequests();
  await expect(page.getByText('Last synced position')).toBeVisible();
  await captureScreen(page, 'shared-trip-filled', { allSizes: true });
  await getButton(page, 'Expand sheet').click();
  await captureScreen(page, 'shared-trip-expanded');
  await page.getByText('Elder Range view').scrollIntoViewIfNeeded();
  await captureScreen(page, 'shared-trip-details');
});

test('Shared Trip before departure, unreachable and revoked', async ({ page, backend }) => {
  const name = 'The long way from Hawker to Brachina Gorge with the kids, the dog and the camper';
  const { url, trip, account, pushRecords } = await createSharedTrip(backend, {
    name,
    state: 'planned',
    drivenFraction: 0,
  });
  await page.goto(url);
  await expect(page.getByText('Planned route')).toBeVisible();
  await captureScreen(page, 'shared-trip-planned');

  backend.interceptRequests((request, reply) =>
    request.url.startsWith('/shared/') ? reply.status(502).send('Bad gateway') : undefined,
  );
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'shared-trip-offline');

  backend.failRequests(/^\/shared\//);
  await page.reload();
  await captureWithText(page, 'shared-trip-error', 'briefly unavailable');

  backend.interceptRequests(undefined);
  await backend.sendRequest('DELETE', `/trips/${trip.id}/share`, { account });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Trip no longer shared')).toBeVisible();
  await captureScreen(page, 'shared-trip-revoked');

  const emptyTrip = createTripWrite({ name: 'Cape York', notes: '' });
  await pushRecords({ trips: [emptyTrip] });
  await page.goto(
    (await backend.sendRequest('POST', `/trips/${emptyTrip.id}/share`, { account })).json().url,
  );
  await captureWithText(page, 'shared-trip-empty', 'Cape York');
});

test('Share dialog for a new trip', async ({ page, context, backend }) => {
  await page.goto('trips');
  await getButton(page, 'Create').click();
  await submitTextDialog(page, 'Trip name', 'Simpson crossing', 'Create trip');
  await getButton(page, 'Share').click();
  await captureScreen(page, 'share-signed-out');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, backend, 'owner@example.com');

  const releaseRequests = backend.holdRequests(/\/share$/);
  await getButton(page, 'Share').click();
  await captureScreen(page, 'share-loading');
  releaseRequests();
  await expect(getButton(page, 'Create link')).toBeVisible();
  await captureScreen(page, 'share-new');
  await getButton(page, 'Close').click();
  await context.setOffline(true);
  await getButton(page, 'Share').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'share-offline');
});

test('Sync status, a conflict copy and the Share dialog with a link', async ({ page, backend }) => {
  const { trip, account, pushRecords } = await createSharedTrip(backend);
  await pushRecords({ trips: [{ ...trip, notes: 'Ring the ranger about Bunyeroo Road.' }] });
  await page.goto('account');
  await signIn(page, backend, account.user.email);
  await getVisibleText(page, 'Up to date').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sync-status');
  await openTab(page, 'Trips');
  await captureScreen(page, 'sync-badges');
  await getButton(page, /Conflict copy/).click();
  await expect(page.getByText('Edited on two devices')).toBeVisible();
  await captureScreen(page, 'sync-conflict');
  await page.goto(`trips/${trip.id}`);
  await getButton(page, 'Share').click();
  await expect(page.getByText('3 photos')).toBeVisible();
  await captureScreen(page, 'share-link', { allSizes: true });
});
