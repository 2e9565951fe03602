import { randomUUID } from 'node:crypto';
import { setTimeout as waitMs } from 'node:timers/promises';
import { isConditionOutOfDate, listTrackConditions } from '@saltbush/core/conditions/condition-rules';
import { DAY_MS, formatIsoDate } from '@saltbush/core/format/dates';
import { findNearestTrack } from '@saltbush/core/tracks/track-geometry';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { importFixtureMap } from '../testing/fixture-map';
import { createTestServer } from '../testing/test-server';

/** A way along latitude -31.5, between two hundredths of a degree east of 138.5. */
function createWay(id, start, end, tags) {
  return {
    id,
    tags: { highway: 'track', name: 'Gorge Track', ...tags },
    line: [start, end].map((step) => [138.5 + step / 100, -31.5]),
  };
}

const getPastDate = (ageDays) => formatIsoDate(Date.now() - ageDays * DAY_MS);
let server, traveller, moderator;

beforeAll(async () => {
  server = await createTestServer();
  traveller = await server.createAccount();
  moderator = await server.createAccount({ role: 'moderator' });
  await importFixtureMap(server.context, [
    createWay(20, 0, 2, {
      surface: 'gravel',
      access: 'permit',
      'access:conditional': 'no @ (Dec 01-Mar 15)',
    }),
    createWay(30, 2, 3, { surface: 'sand' }),
    { tags: { barrier: 'gate', locked: 'yes' }, point: [138.52, -31.5] },
    createWay(60, 10, 11, { name: 'Alpine Track' }),
    { tags: { barrier: 'gate', 'motor_vehicle:conditional': 'no @ (Jun 15-Oct 31)' }, point: [138.6, -31.5] },
    { tags: { barrier: 'gate', access: 'permit' }, point: [138.61, -31.5] },
  ]);
});
beforeEach(() =>
  server.context.database
    .deleteFrom('conditionReports')
    .execute()
    .then(() => undefined),
);
afterAll(() => server.close());

function sendReport(fields, account = traveller) {
  const body = {
    id: randomUUID(),
    trackId: 'w20',
    trackName: 'Gorge Track',
    lat: -31.5,
    lon: 138.51,
    condition: 'closed',
    note: '',
    observedOn: getPastDate(0),
    reportedAt: new Date().toISOString(),
    ...fields,
  };
  return server.sendRequest('POST', '/conditions/reports', { body, account });
}

async function moderateReport(fields, decision = 'approve', account = traveller) {
  const { id } = (await sendReport(fields, account)).json();
  const body = { decision, revision: 1, reason: 'Wrong track' };
  expect(
    (await server.sendRequest('POST', `/moderation/${id}`, { body, account: moderator })).statusCode,
  ).toBeLessThan(300);
}

async function queryConditions(body = { bboxes: [[138, -32, 139, -31]] }) {
  return (await server.sendRequest('POST', '/conditions/query', { body })).json().items;
}

test('rates a track by its most difficult section', async () => {
  expect((await server.sendRequest('GET', '/tracks/w20')).json()).toMatchObject({
    name: 'Gorge Track',
    surface: 'unsealed',
    surfaces: ['4wd', 'unsealed'],
    difficulty: 'medium',
    lengthM: expect.closeTo(2850, -2),
    accessTypes: ['permit', 'unconfirmed'],
    notes: ['Closed every year, 1 December to 15 March', '1 locked gate or barrier'],
  });
  expect((await server.sendRequest('GET', '/tracks/n20')).statusCode).toBe(404);
});

test('lists the seasonal closure and the permit of unlocked gates on a track', async () => {
  expect((await server.sendRequest('GET', '/tracks/w60')).json().notes).toEqual([
    'Closed every year, 15 June to 31 October',
    'A gate needs a permit',
  ]);
});

test('returns condition unknown for a track until a report of it is approved', async () => {
  const getTrack = async (id) => (await server.sendRequest('GET', `/tracks/${id}`)).json();
  await sendReport({});
  expect(await getTrack('w20')).toMatchObject({ condition: 'unknown', conditionUpdatedAt: null });
  await moderateReport({ observedOn: getPastDate(2) });
  expect(await getTrack('w20')).toMatchObject({
    condition: 'closed',
    conditionUpdatedAt: `${getPastDate(2)}T00:00:00.000Z`,
  });
  expect((await getTrack('w60')).condition).toBe('unknown');
});

test('finds the track within 100 m of a position, and none at 200 m', async () => {
  const { items } = (await server.sendRequest('GET', '/tracks?lat=-31.501&lon=138.51')).json();
  expect(findNearestTrack(items, { lat: -31.5005, lon: 138.51 }).id).toBe('w20');
  expect(findNearestTrack(items, { lat: -31.5018, lon: 138.51 })).toBeNull();
});

test('shows pending and rejected reports to their author only', async () => {
  await sendReport({ note: 'Pending' });
  await moderateReport({ note: 'Rejected' }, 'reject');
  const listReports = async (account) =>
    (await server.sendRequest('GET', '/conditions/reports', { account })).json().items;
  expect(await queryConditions()).toEqual([]);
  expect(await listReports(moderator)).toEqual([]);
  expect(await listReports(traveller)).toMatchObject([
    { status: 'rejected', rejectionReason: 'Wrong track' },
    { status: 'pending' },
  ]);
});

test('uses the newest observation, regardless of arrival order', async () => {
  await moderateReport({ condition: 'caution', observedOn: getPastDate(3) });
  await moderateReport({ condition: 'open', observedOn: getPastDate(1) });
  await moderateReport({ observedOn: getPastDate(2) });
  await moderateReport({
    observedOn: getPastDate(1),
    reportedAt: new Date(Date.now() - DAY_MS).toISOString(),
  });
  expect(await queryConditions({ trackIds: ['w20'] })).toMatchObject([
    { condition: 'open', observedOn: getPastDate(1) },
  ]);
});

test('treats a condition as out of date from its 31st day', () => {
  const nowMs = new Date(2027, 0, 31, 23).getTime();
  expect(['2027-01-01', '2026-12-31'].map((date) => isConditionOutOfDate(date, nowMs))).toEqual([
    false,
    true,
  ]);
});

test('stores a repeated report once, and rejects invalid ones', async () => {
  const id = randomUUID();
  const responses = [
    await sendReport({ id }),
    await sendReport({ id, condition: 'open' }),
    await sendReport({ id }, moderator),
    await sendReport({}, null),
    await sendReport({ observedOn: getPastDate(-3) }),
    await sendReport({ note: 'x'.repeat(501) }),
    await sendReport({ trackId: 'w999', trackName: 'Elsewhere' }),
  ];
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 409, 401, 400, 400, 404]);
  expect(await server.context.database.selectFrom('conditionReports').select('condition').execute()).toEqual([
    { condition: 'closed' },
  ]);
});

test.each([
  [{ trackId: null }, 400],
  [{ hazard: 'volcano' }, 400],
  [{ hazard: 'washout', condition: 'open' }, 400],
  [{ hazard: 'no_fuel' }, 400],
  [{ hazard: 'no_fuel', poiId: 'n999' }, 404],
  [{ hazard: 'washout', hazardId: randomUUID() }, 404],
])('rejects hazard report %#', async (fields, statusCode) => {
  expect((await sendReport(fields)).statusCode).toBe(statusCode);
});

test('withdraws neither another account’s report nor an approved one', async () => {
  const [pendingId, approvedId] = [randomUUID(), randomUUID()];
  await sendReport({ id: pendingId });
  await moderateReport({ id: approvedId });
  await server.sendRequest('DELETE', `/conditions/reports/${pendingId}`, { account: moderator });
  const rejectedResponse = await server.sendRequest('DELETE', `/conditions/reports/${approvedId}`, {
    account: traveller,
  });
  expect(rejectedResponse.json().code).toBe('report_approved');
  expect(
    (await server.sendRequest('GET', '/conditions/reports', { account: traveller })).json().items,
  ).toHaveLength(2);
});

test.each([
  ['open', 'closed'],
  ['closed', 'open'],
])(
  'a track reported %s, then %s by an account that is deleted, keeps the later condition',
  async (earlier, condition) => {
    const [account, id, observedOn] = [await server.createAccount(), randomUUID(), getPastDate(2)];
    await moderateReport({ condition: earlier, observedOn: getPastDate(5) });
    await moderateReport({ id, condition, observedOn, note: 'Camped here' }, 'approve', account);
    await sendReport({ note: 'Pending' }, account);
    expect(await queryConditions()).toMatchObject([{ condition, note: 'Camped here' }]);

    await server.sendRequest('DELETE', '/account', { account });
    expect(await queryConditions()).toMatchObject([{ condition, observedOn, note: '' }]);
    const rows = await server.context.database.selectFrom('conditionReports').selectAll().execute();
    expect(rows).toHaveLength(2);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${id}|${account.user.id}|Camped|Pending`));
  },
);

test('keeps a closure through reimports that change the lowest way id, then every way id', async () => {
  const downloadedTrack = (await server.sendRequest('GET', '/tracks/w20')).json();
  await moderateReport({ observedOn: getPastDate(2) });

  // Way 30 becomes the tip of a long road, which must not inherit the closure.
  const highwayTags = { highway: 'primary', name: 'Outback Highway' };
  await importFixtureMap(server.context, [
    createWay(10, -1, 0),
    createWay(20, 0, 2),
    createWay(30, 2, 3, highwayTags),
    createWay(40, 3, 40, highwayTags),
  ]);
  expect(await queryConditions()).toMatchObject([
    { trackId: 'w10', condition: 'closed', aliasIds: ['w10', 'w20'] },
  ]);
  expect(await queryConditions({ trackIds: ['w20'] })).toMatchObject([{ trackId: 'w10' }]);
  expect(await queryConditions({ trackIds: ['w30'] })).toEqual([]);

  await importFixtureMap(server.context, [createWay(50, 0, 3)]);
  expect(await queryConditions()).toMatchObject([{ trackId: 'w50', condition: 'closed' }]);
  await moderateReport({ trackId: downloadedTrack.id, condition: 'caution' });
  const { partitions } = (await server.sendRequest('POST', '/conditions/changes', { body: {} })).json();
  const conditions = partitions.flatMap((partition) => partition.conditions);
  expect(listTrackConditions(conditions, downloadedTrack, Date.now())).toMatchObject([
    { id: 'w50', effect: 'caution' },
  ]);
});

test('matches every report that arrives during a reimport to the new version', async () => {
  let isImporting = true;
  const reportIds = [];
  async function sendReports() {
    while (isImporting) {
      reportIds.push((await sendReport({}, await server.createAccount())).json().id);
      await waitMs(5);
    }
  }
  const [map] = await Promise.all([
    importFixtureMap(server.context, [createWay(70, 0, 3)]).finally(() => (isImporting = false)),
    sendReports(),
  ]);
  const { rows } = await server.context.pool.query(
    `SELECT report_id FROM condition_matches WHERE map_version = $1 AND track_id = 'w70' ORDER BY 1`,
    [map.id],
  );
  expect(rows.map((row) => row.report_id)).toEqual(reportIds.sort());
});
