import { renderLandscape } from '../../dev/seed/community/illustrations/landscape';
import { getButton, openTab, signIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { expectRenderedFeature } from '../support/map-actions';
import { choosePhotos } from '../support/poi-actions';
import { captureScreen, captureWithText } from '../support/screenshots';
import { createSharedTrip } from '../support/shared-trip';
import { createProfileWrite } from '../support/sync-records';

test('a shared trip’s badge, downloaded photos and photos without a position', async ({ page, backend }) => {
  const { url, trip, account } = await createSharedTrip(backend);
  await page.goto('account');
  await signIn(page, backend, account.user.email);
  await openTab(page, 'Trips');
  await captureWithText(page, 'share-badge', /^Shared$/);
  await getButton(page, new RegExp(`^${trip.name}`)).click();
  await expectRenderedFeature(page, { layerId: 'trip-track-line' });
  await captureWithText(page, 'share-badge-detail', /^Shared$/);
  await getButton(page, /^Open photo 1/).click();
  await expect(page.getByText('1 of 3')).toBeVisible();
  await expect(page.getByText('Loading full size')).toBeHidden();
  await captureScreen(page, 'share-gallery');
  backend.failRequests(/^\/photos\//);
  await getButton(page, 'Next photo').click();
  await captureWithText(page, 'share-gallery-offline', 'Full size needs a connection');
  backend.interceptRequests(undefined);
  await getButton(page, 'Close').click();

  await getButton(page, 'Add photo').click();
  const buffers = await Promise.all([renderLandscape(['camp', 'day']), renderLandscape(['creek', 'dawn'])]);
  await choosePhotos(
    page,
    buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })),
  );
  await expect
    .poll(
      async () =>
        (await backend.sendRequest('GET', `/trips/${trip.id}/share`, { account })).json().unlocatedPhotos,
    )
    .toHaveLength(2);
  await getButton(page, 'Share').click();
  await page.getByRole('checkbox', { name: 'Share photo 1' }).click();
  await captureWithText(page, 'share-photos', '1 photo awaiting approval');

  await page.goto(url.replace('/shared/', '/save-copy/'));
  await captureWithText(page, 'share-copy-duplicate', 'Already in your trips');
});

test('privacy zones', async ({ page, backend }) => {
  const { trip, account, pushRecords } = await createSharedTrip(backend, { drivenFraction: 0 });
  await pushRecords({
    profiles: [createProfileWrite(account, { formerHomes: [{ lat: -32.347, lon: 138.041 }] })],
  });
  await page.goto('account');
  await signIn(page, backend, account.user.email);
  await getButton(page, /^Home/).click();
  await captureWithText(page, 'privacy-home', 'Remove Home');
  await getButton(page, 'Back').click();
  await getButton(page, /^Privacy zones/).click();
  await captureWithText(page, 'privacy-zones', 'Former Home near');
  await page.getByRole('switch', { name: 'Home', exact: true }).click();
  await captureWithText(page, 'privacy-zones-confirm', trip.name);
  await getButton(page, 'Switch off').click();
  await expect(page.getByRole('switch', { name: 'Former Home near Hawker' })).not.toBeChecked();
});
