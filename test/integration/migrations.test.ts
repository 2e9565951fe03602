import { readdirSync, readFileSync } from 'node:fs';
import { assertNoForeignRecording } from '@saltbush/mobile/lib/session/known-accounts';
import { createTemporaryDatabase, runAdminStatement } from '@saltbush/server/testing/databases';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { readStoredState } from '../releases/stored-state';
import { createSyncDevice } from '../support/sync-devices';

const RELEASES_URL = new URL('../releases/', import.meta.url);
const RELEASES = readdirSync(RELEASES_URL).filter((name) => /^[\d.]+$/.test(name));

test.each(RELEASES)('the databases of release %s open whole and keep syncing', async (release) => {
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
  await expect(assertNoForeignRecording(device.database, 'other@example.com')).rejects.toThrow(
    account.user.email,
  );
  await device.runtime.session.startSession(account);

  const expected = JSON.parse(readFixture('expected.json'));
  expect(await readStoredState(device)).toMatchObject(expected);

  await device.runSync();
  const newDevice = await createSyncDevice(backend, account);
  await newDevice.runSync();
  const summariseTrips = (trips) => trips.map(({ name, points }) => [name, points.map((point) => point.t)]);
  expect(summariseTrips(await newDevice.readTrips())).toEqual(summariseTrips(expected.device.trips));
});
