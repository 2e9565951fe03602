import { afterAll, beforeAll, expect, it } from 'vitest';
import { requireMapVersion } from '../map-data/versions';
import { CAMPSITE_FEATURES, createCommunityServer } from '../testing/community';
import { importFixtureMap } from '../testing/fixture-map';
import { listPoiCommunity } from './community';

let server;
beforeAll(async () => void (server = await createCommunityServer()));
afterAll(() => server.close());

async function addApprovedReview(poiId, rating, text = '') {
  const author = await server.createAccount();
  server.advanceTime(1000);
  const review = await server.submitReview(author, poiId, { rating, text });
  await server.sendDecision(review, 'approve');
  return { author, review };
}

async function getRegionData(poiId) {
  const bboxes = [
    [138, -32, 139, -31],
    [138.4, -32, 140, -31],
  ];
  const communities = await listPoiCommunity(server.context, await requireMapVersion(server.context), bboxes);
  return communities.filter((community) => community.poiId === poiId);
}

it.each(['pending', 'rejected'])(
  'shows a %s review to its author and through no other path',
  async (status) => {
    const poiId = server.allocatePoiId();
    const author = await server.createAccount();
    const other = await server.createAccount();
    const review = await server.submitReview(author, poiId, {
      rating: 4,
      text: 'Unmoderated',
      status: 'approved',
    });
    if (status === 'rejected') await server.sendDecision(review, 'reject', 'Wrong place');

    const expected = [
      { id: review.id, status, rejectionReason: status === 'rejected' ? 'Wrong place' : null },
    ];
    expect((await server.getJson(`/pois/${poiId}/reviews`, author)).items).toMatchObject(expected);
    expect((await server.getJson('/account/reviews', author)).items).toMatchObject(expected);
    expect((await server.getJson('/account/reviews', other)).items).toEqual([]);
    for (const account of [undefined, other, server.moderator]) {
      for (const order of ['newest', 'highest', 'lowest']) {
        const response = await server.sendRequest('GET', `/pois/${poiId}/reviews?order=${order}`, {
          account,
        });
        expect(response.json()).toEqual({ items: [], nextCursor: null });
        expect(response.headers['cache-control']).toBe('no-store');
      }
    }
    expect(await server.getJson(`/pois/${poiId}`, author)).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
    expect(await getRegionData(poiId)).toEqual([]);
  },
);

it('publishes the display name and vehicle, and no part of the email address', async () => {
  const poiId = server.allocatePoiId();
  const author = await server.createAccount({ email: 'secret.mailbox@example.com', vehicle: 'Troopy' });
  const text = `<script>alert(1)</script> '); DROP TABLE reviews; -- Uluṟu 🏕️`;
  await server.sendDecision(await server.submitReview(author, poiId, { rating: 5, text }), 'approve');
  const { items } = await server.getJson(`/pois/${poiId}/reviews`);
  expect(items).toMatchObject([{ text, authorName: 'Traveller', authorVehicle: 'Troopy' }]);
  expect(JSON.stringify(items)).not.toMatch(/secret|example/);
});

it('keeps the rating correct after a retry, an edit, a delete and an account deletion', async () => {
  const poiId = server.allocatePoiId();
  const expectRating = async (ratingAvg, ratingDistribution) =>
    expect(await server.getJson(`/pois/${poiId}`)).toMatchObject({ ratingAvg, ratingDistribution });
  const first = await addApprovedReview(poiId, 5);
  const second = await addApprovedReview(poiId, 2);
  await expectRating(3.5, [0, 1, 0, 0, 1]);

  expect(await server.submitReview(first.author, poiId, { rating: 5, text: '' })).toMatchObject({
    status: 'approved',
  });
  const edited = await server.submitReview(first.author, poiId, { rating: 4, text: '' });
  expect(edited).toMatchObject({ id: first.review.id, status: 'pending' });
  await expectRating(2, [0, 1, 0, 0, 0]);
  await server.sendDecision(edited, 'approve');
  await expectRating(3, [0, 1, 0, 1, 0]);

  await server.sendRequest('DELETE', `/account/reviews/${second.review.id}`, { account: second.author });
  await expectRating(4, [0, 0, 0, 1, 0]);
  await server.sendRequest('DELETE', '/account', { account: first.author });
  await expectRating(0, [0, 0, 0, 0, 0]);
});

it('paginates each order without gaps or duplicates, and returns the newest five for a region', async () => {
  const poiId = server.allocatePoiId();
  for (const [index, rating] of [3, 5, 1, 5, 3, 2, 4].entries())
    await addApprovedReview(poiId, rating, `${index}`);
  for (const [order, expected] of Object.entries({
    newest: '6543210',
    highest: '3164052',
    lowest: '2540631',
  })) {
    let texts = '';
    let cursor = null;
    do {
      const page = await server.getJson(
        `/pois/${poiId}/reviews?order=${order}&limit=2${cursor ? `&cursor=${cursor}` : ''}`,
      );
      texts += page.items.map(({ text }) => text).join('');
      cursor = page.nextCursor;
    } while (cursor);
    expect(texts, order).toBe(expected);
  }
  expect(await getRegionData(poiId)).toMatchObject([
    { ratingCount: 7, reviews: [...'65432'].map((text) => ({ text })) },
  ]);
});

it.each([
  { rating: 0 },
  { rating: 6 },
  { rating: 4.5 },
  { rating: '4' },
  { rating: 4, text: 'x'.repeat(2001) },
  { rating: 4, text: 'a\0b' },
])('rejects invalid review %# with 400', async (body) => {
  const response = await server.sendRequest('POST', '/pois/n40/reviews', { account: server.moderator, body });
  expect(response.statusCode).toBe(400);
});

it('accepts 2,000 characters of review text, and rejects 2,001 with the limit in the message', async () => {
  const poiId = server.allocatePoiId();
  const submitText = (length) =>
    server.submitReview(server.moderator, poiId, { rating: 4, text: 'é'.repeat(length) });
  expect((await submitText(2000)).text).toHaveLength(2000);
  expect((await submitText(2001)).message).toContain('2,000 characters');
});

it.each(['cursor=x', 'cursor=1e99_2027-01-01T00:00:00Z_x', 'limit=0', 'limit=101', 'order=random'])(
  'rejects %s with 400',
  async (query) => {
    expect((await server.sendRequest('GET', `/pois/n40/reviews?${query}`)).statusCode).toBe(400);
  },
);

it('rejects a signed-out caller, another user and an unknown POI', async () => {
  const poiId = server.allocatePoiId();
  const { author, review } = await addApprovedReview(poiId, 5);
  const getStatus = async (...request) => (await server.sendRequest(...request)).statusCode;
  const body = { rating: 1, text: '' };
  expect(await getStatus('POST', `/pois/${poiId}/reviews`, { body })).toBe(401);
  expect(await getStatus('GET', '/account/reviews')).toBe(401);
  expect(await getStatus('DELETE', `/account/reviews/${review.id}`)).toBe(401);
  expect(await getStatus('DELETE', `/account/reviews/${review.id}`, { account: server.moderator })).toBe(404);
  expect(await getStatus('POST', '/pois/n999/reviews', { account: author, body })).toBe(404);
  await server.submitReview(server.moderator, poiId, { ...body, id: review.id, userId: author.user.id });
  expect((await server.getJson(`/pois/${poiId}/reviews`)).items).toMatchObject([
    { id: review.id, rating: 5 },
  ]);
});

it('keeps reviews, photos and "Verified" through a map reimport', async () => {
  const poiId = server.allocatePoiId();
  const { author, review } = await addApprovedReview(poiId, 4);
  const photo = (await server.uploadPhoto(author, { poiId })).json();
  await server.sendDecision(photo, 'approve');
  await server.sendRequest('PUT', `/pois/${poiId}/verified`, {
    account: server.moderator,
    body: { verified: true },
  });

  await importFixtureMap(
    server.context,
    CAMPSITE_FEATURES.map((feature) => ({
      ...feature,
      tags: { ...feature.tags, name: `Renamed n${feature.id}` },
    })),
  );

  expect(await server.getJson(`/pois/${poiId}`)).toMatchObject({
    name: `Renamed ${poiId}`,
    verified: true,
    ratingAvg: 4,
    photoCount: 1,
  });
  expect((await server.getJson(`/pois/${poiId}/reviews`)).items).toMatchObject([{ id: review.id }]);
  expect((await server.sendRequest('GET', `/photos/${photo.remoteKey}`)).statusCode).toBe(200);
});
