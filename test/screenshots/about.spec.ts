import { addCommunityHelpers } from '@saltbush/server/testing/community';
import { getButton, openTab, signIn } from '../support/app-actions';
import { test } from '../support/fixtures';
import { downloadArea, waitForBackboneReady } from '../support/offline-actions';
import { findPoi } from '../support/poi-actions';
import { captureWithText } from '../support/screenshots';

test('about, the device check and the legal pages', async ({ page, backend }) => {
  await page.goto('device-check');
  await captureWithText(page, 'device-check-empty', 'Nothing is downloaded');
  await getButton(page, 'Open Offline Maps').first().click();
  await downloadArea(page, 'Around Hawker');
  await waitForBackboneReady(page);
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'About' }).click();
  await captureWithText(page, 'about', 'Version');
  await page.getByRole('button', { name: 'Check this device' }).click();
  await captureWithText(page, 'device-check', 'drawn from your downloads', { allSizes: true });

  await page.goto(`${backend.url}/privacy`);
  await captureWithText(page, 'legal-privacy', 'Privacy policy');
  await page.goto(`${backend.url}/terms`);
  await captureWithText(page, 'legal-terms', 'Terms of use');
});

test('blocking and suspending an author', async ({ page, backend }) => {
  const server = await addCommunityHelpers(backend);
  const author = await backend.createAccount({ displayName: 'cheap_tyres' });
  const [reviewedPoi, otherPoi] = await Promise.all(
    ['Hawker Motors', 'Wilpena Pound Campground'].map((name) => findPoi(backend, name)),
  );
  const review = { rating: 1, text: 'Buy your tyres from us instead' };
  await server.sendDecision(await server.submitReview(author, reviewedPoi.id, review), 'approve');
  await server.submitReview(author, otherPoi.id, review);
  await page.goto('account');
  await signIn(page, backend, server.moderator.user.email);

  await page.goto(`pois/${reviewedPoi.id}`);
  await getButton(page, 'Report review').click();
  await captureWithText(page, 'block-author', 'Block cheap_tyres');
  await page.getByRole('button', { name: 'Block cheap_tyres' }).click();
  await page.getByText(review.text).waitFor({ state: 'hidden' });
  await page.goto('blocked');
  await captureWithText(page, 'blocked-authors', 'Reviews and photos hidden');

  await page.goto('moderation');
  await getButton(page, 'Suspend cheap_tyres').first().click();
  await page.getByRole('checkbox', { name: 'Spam or advertising' }).click();
  await captureWithText(page, 'suspend-author', 'They see your reason');
  await getButton(page, 'Suspend').click();
  await getButton(page, 'Reinstate cheap_tyres').scrollIntoViewIfNeeded();
  await captureWithText(page, 'suspended-authors', 'Suspended travellers');
});
