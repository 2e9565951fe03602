import { addCommunityHelpers } from '@saltbush/server/testing/community';
import sharp from 'sharp';
import { getButton, getVisibleText, signIn, submitSignIn } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import {
  choosePhotos,
  createPhotoFile,
  expectImageLoaded,
  fillReview,
  findPoi,
  signInAt,
} from '../support/poi-actions';

const MARKUP_TEXT = 'Good <b>pies</b> & <img src=x onerror="throw 1">';

/** The POI has no sample reviews or photos. */
async function setUpParticipants(backend, openDevice) {
  const moderatorPage = await openDevice();
  await signInAt(moderatorPage, backend, 'moderation', await backend.createAccount({ role: 'moderator' }));
  return {
    moderatorPage,
    viewerPage: await openDevice(),
    author: await backend.createAccount({ displayName: 'test_author', vehicle: 'Troopy' }),
    poiPath: `pois/${(await findPoi(backend, 'Hawker Motors')).id}`,
  };
}

/** Approves the author's oldest queued item, or rejects it when given `reason`. */
async function decideOldestItem(page, queuedCount, reason) {
  const cards = page.getByRole('article', { name: 'by test_author' });
  await getButton(page, 'Refresh').click();
  await expect(cards).toHaveCount(queuedCount);
  await getButton(cards.first(), reason ? /^(Reject|Remove)$/ : 'Approve').click();
  if (reason) {
    await page.getByRole('checkbox', { name: reason }).click();
    await getButton(page.getByRole('dialog'), /^(Reject|Remove)$/).click();
  }
  await expect(getButton(cards.first(), 'Undo')).toBeVisible();
  await getButton(page, 'Refresh').click();
  await expect(cards).toHaveCount(queuedCount - 1);
}

test('acceptance 7: a review is "Pending" to its author only, until a moderator approves it', async ({
  page,
  backend,
  openDevice,
}) => {
  const { moderatorPage, viewerPage, author, poiPath } = await setUpParticipants(backend, openDevice);
  const ownReview = page.getByRole('article', { name: 'Your review' });
  const publicReview = viewerPage.getByRole('article', { name: 'Review by test_author' });

  async function expectPublishedOnApproval(rating, text) {
    await expect(ownReview).toContainText('Pending');
    await viewerPage.goto(poiPath);
    await expect(getVisibleText(viewerPage, 'No reviews yet')).toBeVisible();
    await decideOldestItem(moderatorPage, 1);
    await expect(publicReview).toBeHidden();
    await viewerPage.reload();
    await expect(publicReview).toContainText(text);
    await expect(publicReview).toContainText('Troopy');
    await expect(publicReview.getByRole('img', { name: `${rating} out of 5 stars` })).toBeVisible();
  }

  await test.step('a draft persists across a restart and a sign-in, and its markup is rendered as text', async () => {
    await page.goto(`${poiPath}/review`);
    await fillReview(page, 4, MARKUP_TEXT);
    await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
    await page.goto(poiPath);
    await getButton(page, 'Continue').click();
    await getButton(page, 'Sign in to submit').click();
    await submitSignIn(page, backend, author.user.email);
    await getButton(page, 'Submit review').click();
    await expectPublishedOnApproval(4, MARKUP_TEXT);
  });

  await test.step('a signed-out draft on another device shows the review that it would replace', async () => {
    const otherPage = await openDevice();
    await otherPage.goto(`${poiPath}/review`);
    await fillReview(otherPage, 2, 'From the tablet');
    await getButton(otherPage, 'Sign in to submit').click();
    await submitSignIn(otherPage, backend, author.user.email);
    await expect(otherPage.getByRole('article', { name: 'Your earlier review' })).toContainText(MARKUP_TEXT);
    await expect(otherPage.getByRole('textbox', { name: 'Your review' })).toHaveValue('From the tablet');
  });

  await test.step('opening Edit without typing leaves no draft', async () => {
    await getButton(page, 'Edit review').click();
    await expect(getButton(page, 'Submit review')).toBeDisabled();
    await getButton(page, 'Back').click();
    await page.reload();
    await expect(ownReview).toContainText('Published');
    await expect(getVisibleText(page, 'unfinished review')).toBeHidden();
  });

  await test.step('a review written offline is sent on reconnecting and moderated again', async () => {
    await page.context().setOffline(true);
    await getButton(page, 'Edit review').click();
    await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue(MARKUP_TEXT);
    await fillReview(page, 5, 'Written with no signal');
    await getButton(page, 'Submit review').click();
    await expect(ownReview).toContainText('Not sent yet');
    await page.context().setOffline(false);
    await expectPublishedOnApproval(5, 'Written with no signal');
  });

  await test.step('a report returns it to the queue, and the author sees why it was rejected', async () => {
    await getButton(viewerPage, 'Report review').click();
    await submitSignIn(viewerPage, backend, 'viewer@example.com');
    await viewerPage.getByRole('textbox', { name: 'Reason' }).fill('This is about the pub');
    await getButton(viewerPage, 'Send report').click();
    await expect(viewerPage.getByRole('dialog')).toBeHidden();
    await decideOldestItem(moderatorPage, 1, 'Wrong place');
    await page.goto('account');
    await getButton(page, 'My contributions').click();
    await expect(page.getByRole('article', { name: 'Hawker Motors' })).toContainText('Reason: Wrong place');
    await getButton(page, 'Delete review').click();
    await getButton(page, 'Delete').click();
    await expect(getVisibleText(page, 'No contributions yet')).toBeVisible();
  });
});

test('acceptance 7: photos of a POI and of a shared trip are public only once approved', async ({
  page,
  backend,
  openDevice,
}) => {
  const { moderatorPage, viewerPage, author, poiPath } = await setUpParticipants(backend, openDevice);
  const { createTrip, getJson, sendRequest } = await addCommunityHelpers(backend);
  const tripId = await createTrip(author);
  const viewerThumbnails = getButton(viewerPage, /^Open photo/);

  await test.step('POI photos added offline', async () => {
    await page.goto(poiPath);
    await getButton(page, 'Add photo').click();
    await submitSignIn(page, backend, author.user.email);
    await page.context().setOffline(true);
    await choosePhotos(page, [await createPhotoFile(2400, 600), await createPhotoFile(300, 400)]);
    await expect(getVisibleText(page, '2 photos will upload when you have a connection.')).toBeVisible();
    await page.context().setOffline(false);
    await expect(getButton(page, /^Open photo \d, Pending/)).toHaveCount(2);
    await viewerPage.goto(poiPath);
    await expect(getVisibleText(viewerPage, 'No photos yet')).toBeVisible();

    await decideOldestItem(moderatorPage, 2);
    await expectImageLoaded(moderatorPage.getByRole('article', { name: 'Photo by test_author' }));
    await decideOldestItem(moderatorPage, 1, 'Wrong place');
    await viewerPage.reload();
    await viewerThumbnails.click();
    await expect(viewerPage.getByRole('dialog')).toContainText(/1 of 1.*test_author/);
    const imageUrl = await viewerPage.getByRole('img', { name: 'Photo 1 of 1' }).getAttribute('src');
    const image = await (await viewerPage.request.get(imageUrl)).body();
    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 512 });
    // The first row of the PNG is transparent.
    expect((await sharp(image).raw().toBuffer())[2]).toBeGreaterThan(240);

    await page.reload();
    await expect(getVisibleText(page, 'Reason: Wrong place')).toBeVisible();
    await getButton(page, 'Open photo 1, Rejected').click();
    await getButton(page, 'Next photo').click();
    await getButton(page, 'Delete photo').click();
    await getButton(page, 'Delete').click();
    await expect.poll(async () => (await viewerPage.request.get(imageUrl)).status()).toBe(404);
  });

  await test.step('a photo on a shared trip', async () => {
    await page.goto(`trips/${tripId}`);
    await getButton(page, 'Add photo').click();
    await choosePhotos(page, await createPhotoFile(400, 300), 'Take a photo');
    await expect
      .poll(async () => (await getJson('/sync/pull', author)).photos.at(-1))
      .toMatchObject({ tripId, lat: -31.8886, lon: 138.4206 });
    await viewerPage.goto(
      (await sendRequest('POST', `/trips/${tripId}/share`, { account: author })).json().url,
    );
    await expect(viewerPage.getByRole('heading', { name: 'Gammon Ranges' })).toBeVisible();
    await expect(viewerThumbnails).toHaveCount(0);

    await decideOldestItem(moderatorPage, 1);
    await viewerPage.reload();
    await expectImageLoaded(viewerThumbnails);

    const cachedUrl = await viewerThumbnails.locator('img').getAttribute('src');
    await sendRequest('DELETE', `/trips/${tripId}/share`, { account: author });
    expect(await viewerPage.evaluate(async (url) => (await fetch(url)).status, cachedUrl)).toBe(404);
  });
});

test('a traveller blocks an author, and a moderator suspends and reinstates them', async ({
  page,
  backend,
  openDevice,
}) => {
  const { moderatorPage, viewerPage, author, poiPath } = await setUpParticipants(backend, openDevice);
  const server = await addCommunityHelpers(backend);
  const submitReview = async (poiName) =>
    server.submitReview(author, (await findPoi(backend, poiName)).id, { rating: 1, text: 'Buy our tyres' });
  await server.sendDecision(await submitReview('Hawker Motors'), 'approve');
  const review = page.getByRole('article', { name: 'Review by test_author' });

  await page.goto(poiPath);
  await getButton(page, 'Report review').click();
  await submitSignIn(page, backend, 'viewer@example.com');
  await expect(page.getByText('Buy our tyres')).toBeVisible();
  await page.getByRole('button', { name: 'Block test_author' }).click();
  await expect(getVisibleText(page, 'Blocked test_author')).toBeVisible();
  await expect(page.getByText('Buy our tyres')).toBeHidden();
  await page.goto('account');
  await getButton(page, 'Sync now').click();
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  await viewerPage.goto('account');
  await signIn(viewerPage, backend, 'viewer@example.com');
  await expect(getButton(viewerPage, 'Blocked travellers')).toBeVisible();
  await getButton(page, 'Blocked travellers').click();
  await getButton(page, 'Unblock test_author').click();
  await expect(getVisibleText(page, 'Nobody is blocked')).toBeVisible();
  await page.goto(poiPath);
  await expect(review).toBeVisible();

  await submitReview('Wilpena Pound Campground');
  await getButton(moderatorPage, 'Refresh').click();
  await getButton(moderatorPage, 'Suspend test_author').first().click();
  await moderatorPage.getByRole('checkbox', { name: 'Spam or advertising' }).click();
  await getButton(moderatorPage, 'Suspend').click();
  await expect(getButton(moderatorPage, 'Reinstate test_author')).toBeVisible();
  expect(await submitReview('Aroona Campground')).toMatchObject({ code: 'author_suspended' });
  await getButton(moderatorPage, 'Reinstate test_author').click();
  await expect(moderatorPage.getByRole('article', { name: 'Review by test_author' })).toBeVisible();
});
