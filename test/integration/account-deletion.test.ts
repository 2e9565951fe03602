import { readdir } from 'node:fs/promises';
import { createCommunityServer } from '@saltbush/server/testing/community';
import { expect, onTestFinished, test } from 'vitest';
import { createPhotoServices, createSyncDevice, startSyncServer, syncInOrder } from '../support/sync-devices';
import {
  createPlanWrite,
  createPoints,
  createProfileWrite,
  createStraightPlan,
  HAWKER,
} from '../support/sync-records';

async function listNonEmptyTables(selectRows, tableListSql) {
  const tableNames = [];
  for (const { name } of await selectRows(tableListSql)) {
    if ((await selectRows(`SELECT 1 FROM ${name} LIMIT 1`)).length > 0) tableNames.push(name);
  }
  return tableNames.sort();
}

test('deleting an account leaves none of its rows or files on the server or the device', async () => {
  const server = await createCommunityServer();
  onTestFinished(server.close);
  const apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const listServerTables = () =>
    listNonEmptyTables(
      async (text) => (await server.context.pool.query(text)).rows,
      `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
    );
  const listPhotoFiles = async () =>
    (await readdir(server.context.config.dataDirectory, { recursive: true })).filter((name) =>
      name.endsWith('.jpg'),
    );
  const tablesWithoutAccount = await listServerTables();

  const account = await server.createAccount();
  const device = await createSyncDevice({ apiUrl, fetch }, account);
  const tripId = await device.createTrip('Simpson crossing');
  await device.addPoints(tripId, createPoints(50));
  await device.addWaypoint(tripId, 'Big Red');
  await device.runSync();
  await server.sendRequest('POST', '/sync/push', {
    account,
    body: {
      profiles: [createProfileWrite(account, { home: { ...HAWKER, label: 'Hawker' } })],
      routePlans: [createPlanWrite(tripId, createStraightPlan('Marree'))],
    },
  });
  await server.sendRequest('POST', `/trips/${tripId}/share`, { account });
  await server.uploadPhoto(account, { tripId });
  await server.sendDecision(
    await server.submitReview(account, 'n1', { rating: 5, text: 'Quiet' }),
    'approve',
  );
  await device.runSync();
  expect(await listPhotoFiles()).not.toEqual([]);

  await device.runtime.api.requestNoContent('/account', { method: 'DELETE' });
  await device.runtime.session.removeAccount(account.user.id);

  expect(await listServerTables()).toEqual(
    [...tablesWithoutAccount, 'poi_ratings', 'community_search_rows'].sort(),
  );
  expect((await server.getJson('/pois/n1')).ratingCount).toBe(0);
  expect(await server.context.database.selectFrom('users').select('id').execute()).toEqual([
    { id: server.moderator.user.id },
  ]);
  expect(await listPhotoFiles()).toEqual([]);
  expect(
    await listNonEmptyTables(
      device.database.selectRows,
      `SELECT name FROM sqlite_master WHERE type = 'table'`,
    ),
  ).toEqual(['activeAccount', 'syncDevice']);
});

test('after a deletion on another device, signing in with the same email keeps this device’s trips', async () => {
  const server = await startSyncServer();
  onTestFinished(server.close);
  const account = await server.createAccount();
  const phone = await createSyncDevice(server, account, await createPhotoServices());
  const tripId = await phone.createTrip('Before');
  await phone.addPoints(tripId, createPoints(5));
  await phone.addWaypoint(tripId, 'Big Red');
  await phone.addPhoto(tripId);
  await phone.runSync();
  await server.sendRequest('POST', `/trips/${tripId}/share`, { account });
  await phone.runSync();

  await server.sendRequest('DELETE', '/account', { account });
  await phone.addPoints(await phone.createTrip('Signed out'), createPoints(3));
  await expect(phone.runSync()).rejects.toMatchObject({ status: 401 });
  await phone.runtime.session.startSession(await server.createAccount());
  expect(await phone.readTrips()).toEqual([]);

  const newAccount = await server.createAccount({ email: account.user.email });
  await phone.runtime.session.startSession(newAccount);
  const desktop = await createSyncDevice(server, newAccount);
  await syncInOrder(phone, desktop);

  expect(await desktop.readTrips()).toMatchObject([
    { name: 'Before', shareToken: null, points: createPoints(5), waypoints: [{ name: 'Big Red' }] },
    { name: 'Signed out', points: createPoints(3) },
  ]);
  expect(await phone.readTrips()).toEqual(await desktop.readTrips());
  expect(await desktop.database.selectRows('SELECT tripId FROM photos')).toEqual([{ tripId }]);
});
