import { expect, test } from 'vitest';
import { openTestConnection } from '../../testing/sqlite-connection';
import { describeError } from '../feedback/errors';
import { createDatabase } from './database';

function openDatabase(connection = openTestConnection()) {
  return { connection, database: createDatabase(async () => connection) };
}
const insertSetting = (executor, key, value = '1') =>
  executor.runStatement(`INSERT INTO settings VALUES ('device', ?, ?)`, [key, value]);
const listKeys = async (executor) =>
  (await executor.selectRows('SELECT key FROM settings ORDER BY key')).map((row) => row.key);

test('rolls back a failed transaction without losing a concurrent write', async () => {
  const { database } = openDatabase();
  const failing = database.runTransaction(async (transaction) => {
    await insertSetting(transaction, 'discarded');
    throw new Error('failure');
  });
  const concurrent = insertSetting(database, 'kept');
  await expect(failing).rejects.toThrow('failure');
  await concurrent;
  expect(await listKeys(database)).toEqual(['kept']);
});

test('reports changed tables once per commit, and not for a statement that changed no row', async () => {
  const { database } = openDatabase();
  const notifications = [];
  database.watchChanges((tableNames) => notifications.push([...tableNames]));
  await database.runTransaction(async (transaction) => {
    await insertSetting(transaction, 'first');
    await transaction.runStatement('UPDATE activeAccount SET isSignedIn = 0');
  });
  await database.runStatement('DELETE FROM profiles');
  expect(notifications).toEqual([['settings', 'activeAccount']]);
});

test('reports a storage-full error, and accepts writes again once there is space', async () => {
  const { database, connection } = openDatabase();
  await insertSetting(database, 'before');
  connection.sqlite.pragma('max_page_count = 1');
  const error = await database
    .runTransaction((transaction) => insertSetting(transaction, 'large', 'x'.repeat(100_000)))
    .catch((cause) => cause);
  expect(describeError(error)).toContain('out of storage');
  connection.sqlite.pragma('max_page_count = 100000');
  await database.runTransaction((transaction) => insertSetting(transaction, 'after'));
  expect(await listKeys(database)).toEqual(['after', 'before']);
});

test('rejects a database from a newer release and leaves it unchanged', async () => {
  const { database, connection } = openDatabase();
  await insertSetting(database, 'kept');
  connection.sqlite.pragma('user_version = 999');
  await expect(listKeys(openDatabase(connection).database)).rejects.toThrow('Update the app');
  expect(connection.sqlite.prepare('SELECT key FROM settings').all()).toEqual([{ key: 'kept' }]);
});
