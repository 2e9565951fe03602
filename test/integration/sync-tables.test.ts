import { COLLECTIONS, DEFINITIONS } from '@saltbush/core/sync/collections';
import { toRow as toDeviceRow } from '@saltbush/mobile/lib/database/synced-rows';
import { createTestDevice } from '@saltbush/mobile/testing/test-runtime';
import { toRow as toServerRow } from '@saltbush/server/sync-storage/records';
import { createTestServer } from '@saltbush/server/testing/test-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

let server;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());

describe.each(COLLECTIONS)('%s', (collection) => {
  const record = Object.fromEntries(Object.keys(DEFINITIONS[collection].columns).map((name) => [name, null]));

  test('has a device table with every declared column', async () => {
    const columnNames = ['id', 'syncState', 'editCount', ...Object.keys(toDeviceRow(collection, record))];
    const { database } = createTestDevice().runtime;
    await expect(database.selectRows(`SELECT ${columnNames} FROM ${collection}`)).resolves.toEqual([]);
  });

  test('has a server table with every declared column', async () => {
    const columnNames = ['purgeAt', ...Object.keys(toServerRow(collection, record))];
    const query = server.context.database.selectFrom(collection).select(columnNames);
    await expect(query.execute()).resolves.toEqual([]);
  });
});
