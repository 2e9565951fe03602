import { renderLandscape } from '../../dev/seed/community/illustrations/landscape';
import { getButton, getVisibleText } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { expectRenderedFeature } from '../support/map-actions';
import { choosePhotos, expectImageLoaded, fillReview, findPoi, signInAt } from '../support/poi-actions';
import { captureScreen, captureWithText } from '../support/screenshots';

async function captureAtSize(page, name, width, height) {
  const originalSize = page.viewportSize();
  await page.setViewportSize({ width, height });
  await captureScreen(page, name);
  await page.setViewportSize(originalSize);
}

async function openPoi(page, backend, name) {
  await page.goto(`pois/${(await findPoi(backend, name)).id}`);
  await expectRenderedFeature(page, { layerId: 'poi-pin' });
}

test('POI Detail with photos, and its sheet', async ({ page, backend }) => {
  await openPoi(page, backend, 'Wilpena Pound Campground');
  await expectImageLoaded(getButton(page, 'Open gallery'));
  await captureScreen(page, 'poi-filled', { allSizes: true });
  await captureAtSize(page, 'poi-detail-whole', 390, 3800);
  await getButton(page, 'Open photo 3').click();
  await captureScreen(page, 'poi-gallery');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await captureScreen(page, 'poi-detail-scrolled');
  await getButton(page, 'Show on map').click();
  await expect(getButton(page, 'Details')).toBeVisible();
  await captureScreen(page, 'poi-sheet', { allSizes: true });
});

test('POI Detail without photos, and Navigate', async ({ page, backend }) => {
  await openPoi(page, backend, 'Youngoona Campground');
  await captureScreen(page, 'poi-empty', { allSizes: true });
  await getButton(page, 'Navigate').click();
  await expect(page.getByRole('group', { name: /^Unsealed:/ })).toBeVisible();
  await captureScreen(page, 'poi-navigate', { allSizes: true });
});

test('answering, correcting and adding a place', async ({ page, backend }) => {
  await openPoi(page, backend, 'Hookina Creek Campground');
  await getButton(page, 'No').click();
  await expect(page.getByRole('group', { name: 'Are there showers?' })).toBeVisible();
  await captureAtSize(page, 'poi-edited', 390, 2300);
  await getButton(page, /^Suggest a correction/).click();
  await captureScreen(page, 'poi-correction');
  await page.goto('add-place?lat=-31.7635&lon=138.338');
  await captureWithText(page, 'add-place', 'Already on the map?', { allSizes: true });
  await page.getByRole('textbox', { name: 'Name' }).fill('Windmill Flat');
  await getButton(page, 'Add place').click();
  await captureWithText(page, 'add-place-pending', 'Not sent yet');
});

test('POI Detail loading, failed and not found', async ({ page, backend }) => {
  backend.holdRequests(/^\/pois\//);
  await page.goto('pois/n0');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'poi-loading');
  backend.failRequests(/^\/pois\//);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'poi-error');
  backend.interceptRequests(undefined);
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, 'Place not found')).toBeVisible();
  await captureScreen(page, 'poi-not-found');
});

test('own reviews and photos', async ({ page, backend }) => {
  await signInAt(page, backend, 'contributions', { user: { email: 'lowrange@sample.saltbush.test' } });
  await expect(getVisibleText(page, 'Reason: Wrong place')).toBeVisible();
  await captureScreen(page, 'contributions', { allSizes: true });
  await captureAtSize(page, 'contributions-whole', 390, 1300);
  await getButton(page, 'View place').first().click();
  await getButton(page, 'Write review').click();
  await fillReview(page, 4, 'Level sites along the creek, with shade for most of the day.');
  await captureScreen(page, 'review-form', { allSizes: true });
  await page.context().setOffline(true);
  await getButton(page, 'Submit review').click();
  await getButton(page, 'Add photo').click();
  await captureScreen(page, 'add-photo');
  await choosePhotos(page, {
    name: 'camp.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderLandscape(['camp', 'dusk']),
  });
  await captureAtSize(page, 'poi-offline', 390, 2600);
});

test('moderation queue', async ({ page, backend }) => {
  await signInAt(page, backend, 'contributions', await backend.createAccount({ role: 'moderator' }));
  await expect(getVisibleText(page, 'No contributions yet')).toBeVisible();
  await captureScreen(page, 'contributions-empty');
  backend.holdRequests(/^\/moderation/);
  await page.goto('moderation');
  await captureWithText(page, 'moderation-loading', 'Reviews');
  backend.failRequests(/^\/moderation/);
  await page.reload();
  await captureWithText(page, 'moderation-error', 'briefly unavailable');
  backend.interceptRequests(undefined);
  await getButton(page, 'Refresh').click();
  await expectImageLoaded(getButton(page, 'Enlarge photo'));
  await captureScreen(page, 'moderation-filled', { allSizes: true });
  await page.getByRole('checkbox', { name: /^Places/ }).click();
  await captureWithText(page, 'moderation-correction', '$10 a night');
  await page.getByRole('checkbox', { name: /^Photos/ }).click();
  await getButton(page, 'Reject').click();
  await page.getByRole('checkbox', { name: 'Wrong place' }).click();
  await captureScreen(page, 'moderation-reject');
  await getButton(page.getByRole('dialog'), 'Reject').click();
  await captureWithText(page, 'moderation-decided', 'Undo');
  await getButton(page, 'Refresh').click();
  await expect(getVisibleText(page, 'Nothing waiting')).toBeVisible();
  await captureScreen(page, 'moderation-empty');
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: /^Reviews/ }).click();
  await captureScreen(page, 'moderation-offline');
});
