import { DAY_MS } from '@saltbush/core/format/dates';
import { applyPush } from '@saltbush/core/sync/apply-push';
import { purgeDeletedRecords } from '@saltbush/server/sync/purge';
import { withSyncStore } from '@saltbush/server/sync-storage/sync-store';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  createPlanWrite,
  createPointBatch,
  createPoints,
  createProfileWrite,
  createStraightPlan,
  createTripWrite,
  createWaypointWrite,
} from '../support/sync-records';

let server;
let account;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());
beforeEach(async () => void (account = await server.createAccount()));

const pushRecords = async (body) =>
  (await server.sendRequest('POST', '/sync/push', { account, body })).json();
const pullPage = async (since = '') =>
  (await server.sendRequest('GET', `/sync/pull?since=${since}`, { account })).json();

async function countBlockedConnections() {
  const query = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return (await server.context.pool.query(query)).rowCount;
}

test('a pull returns every record when a later push tries to commit before an earlier one', async () => {
  const ownerId = account.user.id;
  // An account's first pull creates its counter, so it would wait for the open transaction.
  await pullPage();
  const transaction = await server.context.database.startTransaction().execute();
  await withSyncStore(transaction, ownerId, new Date(), (store) =>
    applyPush(store, { trips: [createTripWrite({ name: 'Slow' })] }),
  );

  const laterPush = pushRecords({ trips: [createTripWrite({ name: 'Fast' })] });
  await expect.poll(countBlockedConnections, { timeout: 30_000 }).toBe(1);
  const firstPage = await pullPage();
  await transaction.commit().execute();
  await laterPush;

  expect(firstPage.trips).toEqual([]);
  expect((await pullPage(firstPage.cursor)).trips).toMatchObject([{ name: 'Slow' }, { name: 'Fast' }]);
});

test('pulling during 30 concurrent pushes receives each trip once', async () => {
  const trips = Array.from({ length: 30 }, () => createTripWrite());
  let isPushing = true;
  const pushes = Promise.all(trips.map((trip) => pushRecords({ trips: [trip] }))).finally(
    () => (isPushing = false),
  );
  const pulledIds = [];
  for (let cursor = '', isLastPull = false; !isLastPull;) {
    isLastPull = !isPushing;
    const page = await pullPage(cursor);
    pulledIds.push(...page.trips.map(({ id }) => id));
    cursor = page.cursor;
  }
  await pushes;
  expect(pulledIds.sort()).toEqual(trips.map(({ id }) => id).sort());
});

test('a push advances the cursor past its own writes only when no other write precedes them', async () => {
  const { cursor } = await pushRecords({ since: '', trips: [createTripWrite()] });
  await pushRecords({ trips: [createTripWrite({ name: 'Another device' })] });
  expect((await pushRecords({ since: cursor, trips: [createTripWrite({ name: 'Own' })] })).cursor).toBe(
    cursor,
  );
  expect((await pullPage(cursor)).trips).toMatchObject([{ name: 'Another device' }, { name: 'Own' }]);
});

test('a pull page holds one trip when each has 100,000 characters of notes', async () => {
  await pushRecords({ trips: [0, 1].map(() => createTripWrite({ notes: 'x'.repeat(100_000) })) });
  expect(await pullPage()).toMatchObject({ trips: { length: 1 }, hasMore: true });
});

test('accepts the 2,000,000th point of a trip and rejects the next with the limit in the message', async () => {
  const trip = createTripWrite();
  const createBatch = () => createPointBatch(trip.id, createPoints(1));
  await pushRecords({ trips: [trip], trackPoints: [createBatch()] });
  await server.context.database
    .updateTable('recordingSegments')
    .set({ pointCount: 1_999_999 })
    .where('tripId', '=', trip.id)
    .execute();
  expect((await pushRecords({ trackPoints: [createBatch(), createBatch()] })).results).toMatchObject([
    { status: 'applied' },
    { status: 'rejected', message: 'A trip is limited to 2,000,000 track points.' },
  ]);
});

test('a synced profile updates the account and cannot set its role', async () => {
  const details = { displayName: 'Dana', homeTown: 'Quorn', vehicle: 'Hilux' };
  await pushRecords({ profiles: [createProfileWrite(account, { ...details, role: 'moderator' })] });
  expect((await server.sendRequest('GET', '/account', { account })).json()).toMatchObject({
    ...details,
    role: 'traveller',
  });
});

test('purges content 30 days after the server received the deletion, leaving blank tombstones', async () => {
  const trip = createTripWrite({ name: 'Private name', notes: 'Private notes' });
  const { results } = await pushRecords({
    trips: [trip, createTripWrite({ name: 'Kept' })],
    waypoints: [
      createWaypointWrite({ tripId: trip.id, name: 'Private camp' }),
      createWaypointWrite({ name: 'Private bore', deleted: true }),
    ],
    routePlans: [createPlanWrite(trip.id, createStraightPlan('Private stop'))],
    trackPoints: [createPointBatch(trip.id, createPoints(3))],
  });
  await pushRecords({ trips: [{ ...trip, deleted: true, baseRevision: results[0].revision }] });

  server.advanceTime(29 * DAY_MS);
  await purgeDeletedRecords(server.context);
  expect(JSON.stringify(await pullPage()).match(/\bPrivate/g)).toHaveLength(5);

  server.advanceTime(2 * DAY_MS);
  await purgeDeletedRecords(server.context);
  const page = await pullPage();
  expect(JSON.stringify(page)).not.toMatch(/\bPrivate|-31\.8/);
  expect(page).toMatchObject({
    trips: [{ name: 'Kept' }, { id: trip.id, deleted: true }],
    segments: [],
    routePlans: [],
  });
});

test('erases versions and receipts after 180 days, after which a repeated write loses nothing', async () => {
  const countRows = async (tableName) =>
    (await server.context.pool.query(`SELECT FROM ${tableName} WHERE owner_id = $1`, [account.user.id]))
      .rowCount;
  const countHistoryRows = async () => [
    await countRows('record_versions'),
    await countRows('write_receipts'),
  ];
  const trip = createTripWrite({ notes: 'First' });
  const [{ revision }] = (await pushRecords({ trips: [trip] })).results;
  await pushRecords({ trips: [{ ...trip, notes: 'Second', baseRevision: revision }] });
  server.advanceTime(179 * DAY_MS);
  await purgeDeletedRecords(server.context);
  expect(await countHistoryRows()).toEqual([1, 2]);

  server.advanceTime(2 * DAY_MS);
  await purgeDeletedRecords(server.context);
  expect(await countHistoryRows()).toEqual([0, 0]);
  account = await server.createAccount({ email: account.user.email });
  await pushRecords({ trips: [trip] });
  const { trips } = await pullPage();
  expect(trips.map(({ id, notes }) => [id === trip.id, notes]).sort()).toEqual([
    [false, 'First'],
    [true, 'Second'],
  ]);
});

test('stores 5,000 waypoints from one push, once when the push is repeated', async () => {
  const waypoints = Array.from({ length: 5_000 }, () => createWaypointWrite());
  const { results } = await pushRecords({ waypoints });
  expect(results.map(({ revision }) => revision)).toEqual(waypoints.map((_waypoint, index) => index + 1));
  expect((await pushRecords({ waypoints })).results).toEqual(results);
  expect((await pullPage('4999')).waypoints).toMatchObject([{ id: waypoints.at(-1).id }]);
});

test('the OpenAPI document describes the sync and sharing endpoints', async () => {
  const { paths } = (await server.sendRequest('GET', '/openapi.json')).json();
  expect(JSON.stringify(paths['/sync/push'])).toContain('baseRevision');
  expect(JSON.stringify(paths['/shared/{token}'])).toContain('lastPosition');
});
