import { randomUUID } from 'node:crypto';
import { decodePoints } from '@saltbush/core/sync/point-codec';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createFakeBackend } from '../../dev/server/fake-backend';
import { startSyncServer } from '../support/sync-devices';
import {
  createPlanWrite,
  createPointBatch,
  createPoints,
  createProfileWrite,
  createStraightPlan,
  createTripWrite,
  createWaypointWrite,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../support/sync-records';

describe.each([
  ['the in-memory fake', createFakeBackend],
  ['the real server', startSyncServer],
])('%s', (_name, startBackend) => {
  let backend;
  let account;
  beforeAll(async () => void (backend = await startBackend()));
  afterAll(() => backend.close?.());
  beforeEach(async () => void (account = await backend.createAccount()));

  async function sendRequest(method, path, body, caller = account) {
    const response = await backend.fetch(`${backend.apiUrl ?? 'http://backend.test'}${path}`, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(caller && { authorization: `Bearer ${caller.token}` }),
      },
    });
    return { status: response.status, body: response.status === 204 ? null : await response.json() };
  }
  const pushRecords = async (body, caller) =>
    (await sendRequest('POST', '/sync/push', body, caller)).body.results;
  const pullPage = async (since = '', caller) =>
    (await sendRequest('GET', `/sync/pull?since=${since}`, undefined, caller)).body;
  const findCopies = async () => (await pullPage()).trips.filter((trip) => trip.conflictReason);

  /** Returns a write that is based on the stored trip. */
  async function storeTrip(fields) {
    const trip = createTripWrite(fields);
    const [{ revision }] = await pushRecords({ trips: [trip] });
    return { ...trip, baseRevision: revision };
  }

  test('stores a trip of seven fields and ignores the fields that the server owns', async () => {
    const { id, baseRevision } = await storeTrip({
      ownerId: randomUUID(),
      shareToken: 'chosen',
      revision: 999,
    });
    const page = await pullPage();
    expect(page).toMatchObject({
      hasMore: false,
      trips: [{ id, ownerId: account.user.id, shareToken: null, revision: baseRevision, createdAt: MONDAY }],
    });
    expect(await pullPage(page.cursor)).toMatchObject({ trips: [], cursor: page.cursor });
  });

  test('applies a write with a matching baseRevision although its updatedAt is older', async () => {
    const trip = await storeTrip({ updatedAt: WEDNESDAY });
    const { cursor } = await pullPage();
    expect(await pushRecords({ trips: [{ ...trip, notes: 'Late', updatedAt: MONDAY }] })).toMatchObject([
      { status: 'applied' },
    ]);
    expect((await pullPage(cursor)).trips).toMatchObject([{ notes: 'Late' }]);
  });

  test('merges changes to different fields without a conflict copy', async () => {
    const trip = await storeTrip({ state: 'recording' });
    await pushRecords({ trips: [{ ...trip, notes: 'From the desk', updatedAt: WEDNESDAY }] });
    expect(await pushRecords({ trips: [{ ...trip, state: 'paused', updatedAt: TUESDAY }] })).toMatchObject([
      { status: 'merged' },
    ]);
    expect((await pullPage()).trips).toMatchObject([{ notes: 'From the desk', state: 'paused' }]);
  });

  test.each([
    [TUESDAY, WEDNESDAY],
    [WEDNESDAY, TUESDAY],
  ])(
    'resolves a conflict between %s and %s to the newer write and keeps one unshared copy',
    async (...times) => {
      const trip = await storeTrip({ name: '🚙'.repeat(40) });
      await sendRequest('POST', `/trips/${trip.id}/share`);
      const writes = times.map((updatedAt) => ({ ...trip, notes: updatedAt, updatedAt }));
      for (const write of [...writes, ...writes]) await pushRecords({ trips: [write] });

      expect((await pullPage()).trips.find(({ id }) => id === trip.id).notes).toBe(WEDNESDAY);
      expect(await findCopies()).toMatchObject([
        { name: `${'🚙'.repeat(31)}… (conflict copy)`, notes: TUESDAY, shareToken: null },
      ]);
    },
  );

  test('leaves a field that a push omits unchanged, and requires it in a new record', async () => {
    const { id, baseRevision } = await storeTrip({ notes: 'Kept' });
    const write = { id, baseRevision, name: 'Renamed', updatedAt: TUESDAY };
    expect(await pushRecords({ trips: [write, { ...write, id: randomUUID() }] })).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', code: 'invalid_record' },
    ]);
    expect((await pullPage()).trips).toMatchObject([{ name: 'Renamed', notes: 'Kept', deleted: false }]);
  });

  test('resolves each merge group to its later edit, and stores both overwritten values in one copy', async () => {
    const trip = { ...(await storeTrip()), updatedAt: WEDNESDAY };
    await pushRecords({
      trips: [
        { ...trip, name: 'Old name', notes: 'New notes', editedAt: { name: MONDAY, notes: TUESDAY } },
        { ...trip, name: 'New name', notes: 'Old notes', editedAt: { name: TUESDAY, notes: MONDAY } },
      ],
    });
    expect((await pullPage()).trips.find(({ id }) => id === trip.id)).toMatchObject({
      name: 'New name',
      notes: 'New notes',
    });
    expect(await findCopies()).toMatchObject([{ name: 'Old name (conflict copy)', notes: 'Old notes' }]);
  });

  test('does not apply a repeated write again after another device reverted it', async () => {
    const trip = await storeTrip();
    const [{ revision }] = await pushRecords({ trips: [{ ...trip, notes: 'Typo' }] });
    await pushRecords({ trips: [{ ...trip, baseRevision: revision }] });
    await pushRecords({ trips: [{ ...trip, notes: 'Typo' }] });
    expect((await pullPage()).trips).toMatchObject([{ notes: '' }]);
  });

  test('keeps a deleted id deleted and collects later content in one conflict copy', async () => {
    const trip = await storeTrip();
    await pushRecords({ trips: [{ ...trip, deleted: true }] });
    await pushRecords({ trips: [{ ...trip, state: 'completed', updatedAt: TUESDAY }] });
    expect(await findCopies()).toEqual([]);

    await pushRecords({
      trips: [{ ...trip, notes: 'Unsynced', updatedAt: WEDNESDAY }],
      waypoints: [createWaypointWrite({ tripId: trip.id })],
      routePlans: [createPlanWrite(trip.id, createStraightPlan('Marree'))],
      trackPoints: [createPointBatch(trip.id, createPoints(3))],
    });
    const page = await pullPage();
    const copies = await findCopies();
    expect(page.trips.find(({ id }) => id === trip.id).deleted).toBe(true);
    expect(copies).toMatchObject([{ name: 'Flinders loop (conflict copy)', notes: 'Unsynced' }]);
    const content = [{ tripId: copies[0].id }];
    expect(page).toMatchObject({ waypoints: content, segments: content });
    expect(page.routePlans.map(({ tripId }) => tripId)).toContain(copies[0].id);
  });

  test('keeps the overwritten plan in a conflict copy of its trip', async () => {
    const { id } = await storeTrip();
    await pushRecords({ routePlans: [createPlanWrite(id, createStraightPlan('Older'))] });
    await pushRecords({
      routePlans: [createPlanWrite(id, createStraightPlan('Newer'), { updatedAt: TUESDAY })],
    });
    const labels = Object.fromEntries(
      (await pullPage()).routePlans.map((plan) => [plan.tripId, plan.stops[1].label]),
    );
    expect(labels).toEqual({ [id]: 'Newer', [(await findCopies())[0].id]: 'Older' });
  });

  test('appends points by segment and seq, and reports a gap without storing it', async () => {
    const { id } = await storeTrip();
    const segmentId = randomUUID();
    const createBatch = (firstSeq, pointCount) =>
      createPointBatch(id, createPoints(pointCount, firstSeq), { segmentId, firstSeq });
    const trackPoints = [
      [0, 2000],
      [0, 2000],
      [1990, 11],
      [3000, 5],
      [2001, 2100],
    ].map((range) => createBatch(...range));
    expect(
      (await pushRecords({ trackPoints })).map(({ status, pointCount }) => `${status} ${pointCount}`),
    ).toEqual(['applied 2000', 'applied 2000', 'applied 2001', 'gap 2001', 'applied 4101']);
    for (const firstSeq of [0, 1999, 2000, 4100]) {
      const { body } = await sendRequest('POST', '/sync/points', { ranges: [{ segmentId, firstSeq }] });
      expect(decodePoints(body.ranges[0].points)).toEqual(createPoints(4101 - firstSeq, firstSeq));
    }
  });

  test('rejects each invalid record with its cause and stores the rest', async () => {
    const trip = createTripWrite({ id: randomUUID().toUpperCase(), updatedAt: '2026-07-06T23:59:00+23:59' });
    const results = await pushRecords({
      trips: [null, createTripWrite({ notes: 'x'.repeat(100_001) }), createTripWrite({ name: 'a\0b' }), trip],
      waypoints: [createWaypointWrite({ tripId: randomUUID() }), createWaypointWrite({ lat: 91 })],
      trackPoints: [
        createPointBatch(trip.id, [], { points: '!' }),
        createPointBatch(trip.id, createPoints(2)),
      ],
    });
    expect(results.map((result) => result.code ?? result.status)).toEqual([
      'invalid_record',
      'invalid_record',
      'invalid_record',
      'applied',
      'trip_not_found',
      'invalid_record',
      'invalid_record',
      'applied',
    ]);
    expect(results[1].message).toBe('notes: Notes are limited to 100,000 characters');
    expect(await pullPage()).toMatchObject({
      trips: [{ id: trip.id.toLowerCase(), updatedAt: MONDAY }],
      segments: [{ pointCount: 2 }],
    });
  });

  test('pages a pull and sends a trip no later than its content', async () => {
    const trip = await storeTrip();
    await pushRecords({
      waypoints: Array.from({ length: 205 }, () => createWaypointWrite({ tripId: trip.id })),
    });
    await pushRecords({ trips: [{ ...trip, name: 'Renamed' }] });
    const first = await pullPage();
    const second = await pullPage(first.cursor);
    expect([first, second]).toMatchObject([
      { hasMore: true, trips: [{ name: 'Renamed' }] },
      { hasMore: false },
    ]);
    expect(new Set([...first.waypoints, ...second.waypoints].map(({ id }) => id)).size).toBe(205);
  });

  test('merges a new device’s profile without erasing fields or keeping a copy', async () => {
    await pushRecords({ profiles: [createProfileWrite(account, { displayName: 'Dana', vehicle: 'Hilux' })] });
    await pushRecords({ profiles: [createProfileWrite(account, { vehicle: 'Troopy', updatedAt: TUESDAY })] });
    expect((await pullPage()).profiles).toMatchObject([{ displayName: 'Dana', vehicle: 'Troopy' }]);
  });

  test('returns a stable share link that revocation or deletion invalidates', async () => {
    const trip = await storeTrip({ notes: 'Public notes' });
    const shareTrip = async () => (await sendRequest('POST', `/trips/${trip.id}/share`)).body;
    const viewTrip = ({ token }) => sendRequest('GET', `/shared/${token}`, undefined, null);
    const notShared = { status: 404, body: { message: 'Trip no longer shared' } };

    const link = await shareTrip();
    expect(link.url).toMatch(new RegExp(`/app/shared/${link.token}$`));
    expect(await shareTrip()).toEqual(link);
    expect(await viewTrip(link)).toMatchObject({
      status: 200,
      body: { notes: 'Public notes', ownerName: 'Traveller' },
    });
    expect((await sendRequest('DELETE', `/trips/${trip.id}/share`)).status).toBe(204);
    expect((await pullPage()).trips).toMatchObject([{ shareToken: null }]);

    const secondLink = await shareTrip();
    expect(await viewTrip(link)).toMatchObject(notShared);
    await pushRecords({ trips: [{ ...trip, deleted: true }] });
    expect(await viewTrip(secondLink)).toMatchObject(notShared);
    expect(await findCopies()).toEqual([]);
  });

  test('returns 401 without a session and 400 for a malformed request', async () => {
    const sharePath = `/trips/${(await storeTrip()).id}/share`;
    for (const [method, path, body] of [
      ['POST', '/sync/push', {}],
      ['GET', '/sync/pull'],
      ['POST', '/sync/points', { ranges: [] }],
      ['GET', sharePath],
      ['POST', sharePath],
      ['DELETE', sharePath],
    ]) {
      expect((await sendRequest(method, path, body, null)).status, `${method} ${path}`).toBe(401);
    }
    expect((await sendRequest('GET', `/sync/pull?since=${MONDAY}`)).status).toBe(400);
    expect((await sendRequest('POST', '/sync/push', { trips: 'all' })).status).toBe(400);
  });

  test('denies another user read, overwrite, append and share access', async () => {
    const trip = await storeTrip();
    const waypoint = createWaypointWrite({ tripId: trip.id });
    const batch = createPointBatch(trip.id, createPoints(3));
    await pushRecords({ waypoints: [waypoint], trackPoints: [batch] });
    const expectedPage = await pullPage();

    const other = await backend.createAccount();
    const ownTrip = createTripWrite();
    await pushRecords({ trips: [ownTrip] }, other);
    const results = await pushRecords(
      {
        profiles: [createProfileWrite(account, { displayName: 'Other' })],
        trips: [{ ...trip, deleted: true }],
        waypoints: [{ ...waypoint, tripId: null }, createWaypointWrite({ tripId: trip.id })],
        routePlans: [createPlanWrite(trip.id, createStraightPlan('Marree'))],
        trackPoints: [
          { ...batch, tripId: ownTrip.id, firstSeq: 3 },
          createPointBatch(trip.id, createPoints(3)),
        ],
      },
      other,
    );
    expect(results.map(({ status }) => status)).toEqual(Array(7).fill('rejected'));
    for (const method of ['GET', 'POST', 'DELETE']) {
      expect((await sendRequest(method, `/trips/${trip.id}/share`, undefined, other)).status).toBe(404);
    }
    const ranges = [{ segmentId: batch.segmentId, firstSeq: 0 }];
    expect((await sendRequest('POST', '/sync/points', { ranges }, other)).body.ranges).toMatchObject([
      { points: '' },
    ]);
    expect(await pullPage('', other)).toMatchObject({
      trips: [{ id: ownTrip.id }],
      waypoints: [],
      segments: [],
    });
    expect(await pullPage()).toEqual(expectedPage);
  });
});
