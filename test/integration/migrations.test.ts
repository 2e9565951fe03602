import { readdirSync, readFileSync } from 'node:fs';
import { COLLECTIONS } from '@saltbush/core/sync/collections';
import { hashFields } from '@saltbush/core/sync/merge';
import { listConditions, listOwnReports } from '@saltbush/mobile/lib/conditions/reports';
import { receiptOutbox } from '@saltbush/mobile/lib/products/receipts';
import { updateProfile } from '@saltbush/mobile/lib/profile/repository';
import { readTripPlan, saveTripPlan } from '@saltbush/mobile/lib/routing/plan-repository';
import { updateWaypoint } from '@saltbush/mobile/lib/waypoints/repository';
import { assertNoForeignRecording } from '@saltbush/mobile/lib/session/known-accounts';
import { readTrackSummary } from '@saltbush/mobile/lib/trips/track-repository';
import { createTemporaryDatabase, runAdminStatement } from '@saltbush/server/testing/databases';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { readStoredState } from '../releases/stored-state';
import { createSyncDevice } from '../support/sync-devices';

const RELEASES_URL = new URL('../releases/', import.meta.url);
const RELEASES = readdirSync(RELEASES_URL).filter((name) => /^[\d.]+$/.test(name));

/** The device's database is loaded, and migrates at its first use. */
async function loadRelease(release) {
  const readFixture = (fileName) => readFileSync(new URL(`${release}/${fileName}`, RELEASES_URL), 'utf8');
  const template = await createTemporaryDatabase();
  onTestFinished(template.drop);
  await runAdminStatement(readFixture('server.sql'), template.name);
  const server = await createTestServer({ templateName: template.name });
  onTestFinished(server.close);
  const backend = { apiUrl: await server.app.listen({ host: '127.0.0.1', port: 0 }), fetch };
  const account = await server.createAccount({ email: 'release@example.com' });
  const device = await createSyncDevice(backend);
  device.connection.sqlite.exec(readFixture('device.sql'));
  return { server, backend, account, device, expected: JSON.parse(readFixture('expected.json')) };
}

test.each(RELEASES)(
  'the databases of release %s migrate without data loss and keep syncing',
  async (release) => {
    const { backend, account, device, expected } = await loadRelease(release);
    await expect(assertNoForeignRecording(device.database, 'other@example.com')).rejects.toThrow(
      account.user.email,
    );
    await device.runtime.session.startSession(account);

    expect(await readStoredState(device)).toMatchObject(expected);

    await device.runSync();
    const newDevice = await createSyncDevice(backend, account);
    await newDevice.runSync();
    const summarizeTrips = (trips) => trips.map(({ name, points }) => [name, points.map((point) => point.t)]);
    expect(summarizeTrips(await newDevice.readTrips())).toEqual(summarizeTrips(expected.device.trips));
  },
);

test('a track of release 1.0.1 gains its sections on the device and on the server', async () => {
  const { server, account, device, expected } = await loadRelease('1.0.1');
  const [{ tripId }] = expected.server.records.segments;
  const { statistics, days } = await readTrackSummary(device.database, tripId);
  expect(statistics.distanceM).toBeGreaterThan(0);
  expect(days).toMatchObject([{ distanceM: expect.closeTo(statistics.distanceM) }]);

  await server.context.database.deleteFrom('privacyZones').execute();
  const body = { hideStart: false };
  const { token } = (await server.sendRequest('POST', `/trips/${tripId}/share`, { account, body })).json();
  expect((await server.sendRequest('GET', `/shared/${token}`)).json()).toMatchObject({
    days: [{ date: days[0].date, lineIndexes: [0] }],
    statistics: { pointCount: expected.server.records.segments[0].pointCount },
  });
});

test.each(RELEASES)(
  'dirty rows and unacknowledged writes of release %s merge with later edits',
  async (release) => {
    const { server, backend, account, device, expected } = await loadRelease(release);
    const { records } = expected.server;
    const [[trip], [waypoint], [plan]] = [records.trips, records.waypoints, records.routePlans];
    const { sqlite } = device.connection;
    const queueWrite = (collection, { ownerId, revision, ...write }) =>
      sqlite
        .prepare('INSERT INTO syncOutbox VALUES (?, ?, ?, ?, 1, ?)')
        .run(collection, write.id, ownerId, trip.id, JSON.stringify(write));
    // The server applied the waypoint's first write and holds its receipt. The plan's write never arrived.
    queueWrite('waypoints', { ...waypoint, baseRevision: null });
    queueWrite('routePlans', { ...plan, profile: 'offroad', baseRevision: plan.revision });
    sqlite.exec(`
    UPDATE waypoints SET note = 'Firewood', revision = NULL, syncState = 'local', editCount = 2;
    UPDATE routePlans SET profile = 'offroad', syncState = 'dirty';
    UPDATE trips SET notes = 'Before the update', syncState = 'dirty' WHERE id = '${trip.id}';
    UPDATE profiles SET fuelRangeKm = 900, syncState = 'dirty'`);

    const otherDevice = await createSyncDevice(backend, account);
    await otherDevice.runSync();
    await otherDevice.updateTrip(trip.id, { name: 'Renamed' });
    await updateWaypoint(
      otherDevice.database,
      waypoint.id,
      { name: 'River camp' },
      otherDevice.getTimestamp(),
    );
    await updateProfile(otherDevice.database, { homeTown: 'Quorn' }, otherDevice.getTimestamp());
    const page = await (await server.sendRequest('GET', '/sync/pull', { account })).json();
    const { rows: versions } = await server.context.pool.query('SELECT * FROM record_versions');
    for (const { collection, revision, field_hashes: storedHashes } of versions) {
      expect(COLLECTIONS).toContain(collection);
      const record = page[collection].find((candidate) => candidate.revision === revision);
      if (record) expect(hashFields(collection, record)).toMatchObject(storedHashes);
    }
    await otherDevice.runSync();

    await device.runtime.session.startSession(account);
    const editedPlan = { ...(await readTripPlan(device.database, trip.id)), departureDate: '2027-05-01' };
    await saveTripPlan(device.database, trip.id, editedPlan, device.getTimestamp());
    await device.runSync();
    await otherDevice.runSync();
    expect(await otherDevice.readTrips()).toMatchObject([
      {
        name: 'Renamed',
        notes: 'Before the update',
        shareToken: trip.shareToken,
        plan: { profile: 'offroad', departureDate: '2027-05-01' },
        waypoints: [{ name: 'River camp', note: 'Firewood' }],
      },
      { name: 'Unsynced recording', state: 'recording' },
    ]);
    expect(await otherDevice.readProfile()).toMatchObject({
      ...expected.device.profile,
      fuelRangeKm: 900,
      homeTown: 'Quorn',
    });
    expect(await device.readProfile()).toEqual(await otherDevice.readProfile());
  },
);

test('the unsent condition reports and receipts of release 1.0.1 move to the outbox', async () => {
  const { connection, database } = await createSyncDevice({});
  connection.sqlite.exec(readFileSync(new URL('1.0.1/device.sql', RELEASES_URL), 'utf8'));
  const reports = [
    ['local', null],
    ['failed', 'No such track'],
    ['pending', null],
  ].map(([status, rejectionReason], index) => ({
    ...{
      id: crypto.randomUUID(),
      trackId: 'w1',
      trackName: null,
      lat: -31.8886123,
      lon: 138.4206,
      condition: 'closed',
    },
    ...{
      note: 'Washed "out"',
      observedOn: '2026-07-01',
      reportedAt: `2026-07-0${9 - index}T00:00:00.000Z`,
      status,
      rejectionReason,
    },
  }));
  const receipt = { billingProvider: 'apple', productId: 'relief', receipt: 'signed' };
  for (const [tableName, row] of [
    ...reports.map((report) => ['conditionReports', report]),
    ['unverifiedReceipts', receipt],
  ]) {
    const names = Object.keys(row);
    connection.sqlite
      .prepare(
        `INSERT INTO ${tableName} (ownerId, ${names}) SELECT accountId, ${names.map(() => '?')} FROM activeAccount`,
      )
      .run(Object.values(row));
  }
  expect(await listOwnReports(database)).toMatchObject(reports);
  expect(await receiptOutbox.listItems(database)).toMatchObject([receipt]);
});

test('the stored conditions of release 1.0.1 become whole-track conditions', async () => {
  const { connection, database } = await createSyncDevice({});
  connection.sqlite.exec(readFileSync(new URL('1.0.1/device.sql', RELEASES_URL), 'utf8'));
  const fields = {
    note: 'Washed "out"',
    observedOn: '2026-07-01',
    lat: -31.5,
    lon: 138.5,
    bbox: [138, -32, 139, -31],
    polylines: ['_p~iF~ps|U'],
  };
  const stored = {
    ...fields,
    trackId: 'w1',
    trackName: 'Gorge Track',
    condition: 'closed',
    aliasIds: ['w1', 'w2'],
  };
  connection.sqlite
    .prepare(`INSERT INTO trackConditions VALUES ('w1', 138, -32, 139, -31, ?, ?)`)
    .run(JSON.stringify(stored.aliasIds), JSON.stringify(stored));
  expect(await listConditions(database)).toEqual([
    {
      ...fields,
      id: 'w1',
      authority: null,
      extent: 'track',
      effect: 'closed',
      roadName: 'Gorge Track',
      trackIds: ['w1', 'w2'],
    },
  ]);
});
