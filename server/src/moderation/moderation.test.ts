import { randomUUID } from 'node:crypto';
import { DEFAULT_DISPLAY_NAME } from '@saltbush/core/api/account';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { createCommunityServer } from '../testing/community';

let server;
let author;
let review;
beforeAll(async () => void (server = await createCommunityServer()));
beforeEach(async () => {
  author = await server.createAccount({ displayName: 'lowrange' });
  review = await server.submitReview(author, 'n1', { rating: 4, text: 'Shady' });
});
afterEach(() => server.sendRequest('DELETE', '/account', { account: author }));
afterAll(() => server.close());

const sendReport = (account, { id }) =>
  server.sendRequest('POST', `/moderation/${id}/report`, { account, body: { reason: 'Offensive' } });
const listDecisions = () => server.context.database.selectFrom('moderationDecisions').selectAll().execute();

it('lists the queue oldest first, in pages and by kind', async () => {
  server.advanceTime(1000);
  const photo = (await server.uploadPhoto(author, { poiId: 'n2' })).json();
  server.advanceTime(1000);
  const laterReview = await server.submitReview(author, 'n3', { rating: 2, text: '' });

  const { items, nextCursor } = await server.getJson('/moderation/queue?limit=2', server.moderator);
  expect(items).toMatchObject([
    {
      id: review.id,
      kind: 'review',
      revision: review.revision,
      authorName: 'lowrange',
      subject: { name: 'Camp 1' },
      content: { rating: 4, text: 'Shady' },
    },
    { id: photo.id, kind: 'photo', content: { remoteKey: photo.remoteKey } },
  ]);
  expect(await server.getJson(`/moderation/queue?cursor=${nextCursor}`, server.moderator)).toMatchObject({
    items: [{ id: laterReview.id }],
    nextCursor: null,
  });
  expect(await server.listQueue('&kind=photo')).toMatchObject([{ id: photo.id }]);
  expect(await server.getJson('/moderation/counts', server.moderator)).toEqual({
    review: 2,
    photo: 1,
    condition: 0,
    place: 0,
  });
});

it('pages once through interleaved pending and reported items', async () => {
  const expectedIds = [review.id];
  for (const poiId of ['n2', 'n3', 'n4']) {
    server.advanceTime(1);
    expectedIds.push((await server.uploadPhoto(author, { poiId })).json().id);
    server.advanceTime(1);
    expectedIds.push((await server.submitReview(author, poiId, { rating: 3, text: '' })).id);
  }
  await server.sendDecision(review, 'approve');
  await sendReport(await server.createAccount(), review);

  const listedIds = [];
  for (let cursorQuery = ''; cursorQuery !== null;) {
    const page = await server.getJson(`/moderation/queue?limit=1${cursorQuery}`, server.moderator);
    listedIds.push(...page.items.map(({ id }) => id));
    cursorQuery = page.nextCursor && `&cursor=${page.nextCursor}`;
  }
  expect(listedIds).toEqual(expectedIds);
});

it('returns 401 without a session and 403 to a traveller', async () => {
  const requests = [
    ['GET', '/moderation/queue'],
    ['GET', '/moderation/counts'],
    ['POST', `/moderation/${review.id}`, { decision: 'approve', revision: review.revision }],
  ];
  for (const [method, url, body] of requests) {
    expect((await server.sendRequest(method, url, { body })).statusCode).toBe(401);
    expect((await server.sendRequest(method, url, { body, account: author })).statusCode).toBe(403);
  }
  expect((await sendReport(undefined, review)).statusCode).toBe(401);
});

it('returns 409 when the author edited after the moderator loaded the item', async () => {
  await server.submitReview(author, 'n1', { rating: 4, text: 'Something else' });
  expect((await server.sendDecision(review, 'approve')).statusCode).toBe(409);
  expect((await server.sendDecision({ ...review, revision: 2 ** 40 }, 'approve')).statusCode).toBe(409);
  expect((await server.getJson('/pois/n1/reviews')).items).toEqual([]);
  expect(await listDecisions()).toEqual([]);
});

it.each(['review', 'photo'])(
  'applies and records one of several concurrent decisions on a %s',
  async (kind) => {
    const item = kind === 'review' ? review : (await server.uploadPhoto(author, { poiId: 'n1' })).json();
    const decisions = ['approve', 'reject', 'approve', 'reject'];
    const statusCodes = (
      await Promise.all(decisions.map((decision) => server.sendDecision(item, decision)))
    ).map(({ statusCode }) => statusCode);
    expect(statusCodes.toSorted()).toEqual([204, 409, 409, 409]);
    expect(await listDecisions()).toMatchObject([
      {
        submissionId: item.id,
        kind,
        moderatorId: server.moderator.user.id,
        decision: decisions[statusCodes.indexOf(204)],
        decidedAt: expect.any(String),
      },
    ]);
  },
);

it.each([
  ['approve', 1],
  ['reject', 0],
])(
  'returns a reported review to the queue until a moderator decides to %s',
  async (decision, ratingCount) => {
    await server.sendDecision(review, 'approve');
    const reporter = await server.createAccount();
    await sendReport(reporter, review);
    await sendReport(reporter, review);
    const queue = await server.listQueue();
    expect(queue).toMatchObject([{ id: review.id, reportReasons: ['Offensive'] }]);
    expect((await server.getJson('/pois/n1')).ratingCount).toBe(1);

    await server.sendDecision(queue[0], decision);
    expect(await server.listQueue()).toEqual([]);
    expect(await server.getJson('/pois/n1')).toMatchObject({ ratingCount });
  },
);

it('keeps the report and the reported text when the author edits the review', async () => {
  await server.sendDecision(review, 'approve');
  await sendReport(await server.createAccount(), review);
  await server.submitReview(author, 'n1', { rating: 4, text: 'Shady!' });
  expect(await server.listQueue()).toMatchObject([
    { content: { text: 'Shady!' }, reportReasons: ['Offensive'], reportedText: 'Shady' },
  ]);
});

const sendUndo = ({ id, revision }, account = server.moderator) =>
  server.sendRequest('POST', `/moderation/${id}/undo`, { account, body: { revision } });

it.each(['review', 'photo'])('undoes the approval of a %s once, and only for a moderator', async (kind) => {
  const item = kind === 'review' ? review : (await server.uploadPhoto(author, { poiId: 'n1' })).json();
  await server.sendDecision(item, 'approve');
  expect((await sendUndo(item, author)).statusCode).toBe(403);
  const { revision } = (await sendUndo(item)).json();
  expect(await server.listQueue(`&kind=${kind}`)).toMatchObject([{ id: item.id, revision }]);
  expect(await server.getJson('/pois/n1')).toMatchObject({ ratingCount: 0, photoCount: 0 });
  expect((await sendUndo(item)).statusCode).toBe(409);
});

it('restores a removed review with its report on undo, and returns 409 once the author has edited it', async () => {
  await server.sendDecision(review, 'approve');
  await sendReport(await server.createAccount(), review);
  const [reported] = await server.listQueue();
  await server.sendDecision(reported, 'reject');
  await sendUndo(reported);
  const [restored] = await server.listQueue();
  expect(restored.reportReasons).toEqual(['Offensive']);
  expect((await server.getJson('/pois/n1')).ratingCount).toBe(1);

  await server.sendDecision(restored, 'reject');
  await server.submitReview(author, 'n1', { rating: 1, text: 'Unmoderated' });
  expect((await sendUndo(restored)).statusCode).toBe(409);
  expect((await server.getJson('/pois/n1/reviews')).items).toEqual([]);
});

it('publishes a changed name and vehicle only after moderation, and hides cleared ones immediately', async () => {
  const setProfile = (displayName, vehicle) =>
    server.context.database
      .updateTable('users')
      .set({ displayName, vehicle })
      .where('id', '=', author.user.id)
      .execute();
  const readAuthors = async () => [
    ...(await server.getJson('/pois/n1/reviews')).items.flatMap(({ authorName, authorVehicle }) => [
      authorName,
      authorVehicle,
    ]),
    ...(await server.getJson('/pois/n1/photos')).items.map(({ authorName }) => authorName),
  ];
  await server.sendDecision(review, 'approve');
  await server.sendDecision((await server.uploadPhoto(author, { poiId: 'n1' })).json(), 'approve');
  await setProfile('Saltbush Moderator', 'Cheap tyres');
  expect(await readAuthors()).toEqual(['lowrange', null, 'lowrange']);

  await server.submitReview(author, 'n1', { rating: 4, text: 'Shady' });
  const [item] = await server.listQueue();
  expect(item).toMatchObject({ authorName: 'Saltbush Moderator', content: { authorVehicle: 'Cheap tyres' } });
  await server.sendDecision(item, 'approve');
  expect(await readAuthors()).toEqual(['Saltbush Moderator', 'Cheap tyres', 'lowrange']);
  await setProfile(null, null);
  expect(await readAuthors()).toEqual([DEFAULT_DISPLAY_NAME, null, DEFAULT_DISPLAY_NAME]);
});

it('returns the same response for a report of a pending item and of an unknown id', async () => {
  const reporter = await server.createAccount();
  const response = await sendReport(reporter, review);
  expect(response.statusCode).toBe(404);
  expect(response.json()).toEqual((await sendReport(reporter, { id: randomUUID() })).json());
});

const sendSuspension = (method, { user }, account = server.moderator) =>
  server.sendRequest(method, `/moderation/suspensions/${user.id}`, {
    account,
    body: method === 'PUT' ? { reason: 'Spam' } : undefined,
  });

it('returns 403 to each kind of post by a suspended author, and still stores their trip photos', async () => {
  expect((await sendSuspension('PUT', author)).statusCode).toBe(204);
  const responses = [
    await server.sendRequest('POST', '/pois/n2/reviews', { account: author, body: { rating: 5 } }),
    await server.uploadPhoto(author, { poiId: 'n2' }),
    await server.sendRequest('POST', '/conditions/reports', {
      account: author,
      body: {
        id: randomUUID(),
        trackId: 'w1',
        trackName: null,
        lat: -31.5,
        lon: 138.5,
        condition: 'closed',
        note: '',
        observedOn: '2026-01-01',
        reportedAt: '2026-01-01T00:00:00Z',
      },
    }),
  ];
  for (const response of responses) {
    expect(response.statusCode).toBe(403);
    expect(response.json()).toEqual({
      code: 'author_suspended',
      message: expect.stringContaining('Reason: Spam'),
    });
  }
  expect((await server.uploadPhoto(author, { tripId: await server.createTrip(author) })).statusCode).toBe(
    200,
  );
});

it('keeps a suspended author’s pending items out of the queue until the suspension is deleted', async () => {
  const [{ authorId }] = await server.listQueue();
  await sendSuspension('PUT', { user: { id: authorId } });
  await sendSuspension('PUT', author);
  expect(await server.listQueue()).toEqual([]);
  expect((await server.getJson('/moderation/counts', server.moderator)).review).toBe(0);
  expect((await server.getJson('/moderation/suspensions', server.moderator)).items).toMatchObject([
    { authorId: author.user.id, authorName: 'lowrange', reason: 'Spam' },
  ]);

  await sendSuspension('DELETE', author);
  expect(await server.listQueue()).toMatchObject([{ id: review.id }]);
  expect(await server.submitReview(author, 'n2', { rating: 5 })).toMatchObject({ status: 'pending' });
});

it('allows only a moderator to suspend, and returns 409 for a moderator or an unknown authorId', async () => {
  for (const method of ['PUT', 'DELETE'])
    expect((await sendSuspension(method, author, author)).statusCode).toBe(403);
  expect((await server.sendRequest('GET', '/moderation/suspensions', { account: author })).statusCode).toBe(
    403,
  );
  expect((await sendSuspension('PUT', server.moderator)).statusCode).toBe(409);
  expect((await sendSuspension('PUT', { user: { id: randomUUID() } })).statusCode).toBe(409);
});
