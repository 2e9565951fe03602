import { getButton, openTab, signIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { addTripPhoto } from '../support/recording-actions';
import { captureWithText } from '../support/screenshots';
import { createSharedTrip } from '../support/shared-trip';

test('a photo over the account’s quota', async ({ page, backend }) => {
  const { trip, account } = await createSharedTrip(backend);
  const setPhotoSizes = (sizeBytes) =>
    backend.context.database.updateTable('photos').set({ sizeBytes }).where('tripId', '=', trip.id).execute();
  await setPhotoSizes(2e9);
  await page.goto('account');
  await signIn(page, backend, account.user.email);
  await openTab(page, 'Trips');
  await getButton(page, new RegExp(`^${trip.name}`)).click();
  await addTripPhoto(page);
  await page.getByText(/photo storage is full/).scrollIntoViewIfNeeded();
  await captureWithText(page, 'photo-quota', /photo storage is full/);
  await setPhotoSizes(0);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('1 photo waiting to upload')).toBeHidden();
});
