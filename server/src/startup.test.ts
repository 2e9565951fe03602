import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from './config';
import { openContext } from './context';
import { explainDatabaseError } from './database/diagnostics';
import { createHttpServer, startListening } from './http/server';
import { getDatabaseUrl } from './testing/databases';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://saltbush:secret@localhost:5432/saltbush',
  DATA_DIR: tmpdir(),
  PUBLIC_URL: 'https://maps.example.com/',
  SMTP_URL: 'smtp://mail.example.com:587',
  MAIL_FROM: 'Saltbush <sign-in@example.com>',
};

test('reads the required variables and applies defaults', () => {
  expect(readConfig(ENVIRONMENT)).toMatchObject({
    publicUrl: 'https://maps.example.com',
    host: '127.0.0.1',
    port: 3000,
  });
});

test.each(Object.keys(ENVIRONMENT))('throws an error that contains %s when it is empty', (name) => {
  expect(() => readConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name} is not set`);
});

test.each([
  ['PORT', 'http'],
  ['DATABASE_URL', 'mysql://localhost/x'],
  ['PUBLIC_URL', 'maps.example.com'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('throws an error that contains %s when it is "%s"', (name, value) => {
  expect(() => readConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid`);
});

test('reports the cause for an unreachable database server', async () => {
  const port = await getPort();
  await expect(
    openContext({ databaseUrl: `postgres://user:secret@127.0.0.1:${port}/x`, dataDirectory: tmpdir() }),
  ).rejects.toThrow(`Cannot reach PostgreSQL at 127.0.0.1:${port}`);
});

test('reports the cause for a missing database', async () => {
  await expect(
    openContext({ databaseUrl: getDatabaseUrl('saltbush_missing'), dataDirectory: tmpdir() }),
  ).rejects.toThrow('createdb saltbush_missing');
});

test.each([
  ['28P01', 'password authentication failed for user "saltbush"', 'refused the password of user "saltbush"'],
  ['0A000', 'extension "postgis" is not available', 'does not have PostGIS'],
  ['42501', 'permission denied to create extension "postgis"', 'CREATE EXTENSION postgis'],
])('describes PostgreSQL error %s without printing the password', (code, message, expectedText) => {
  const explanation = explainDatabaseError(
    Object.assign(new Error(message), { code }),
    ENVIRONMENT.DATABASE_URL,
  ).message;
  expect(explanation).toContain(expectedText);
  expect(explanation).not.toContain('secret');
});

test('reports the cause for a port in use', async () => {
  const blockingServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => blockingServer.close());
  await once(blockingServer, 'listening');
  const config = readConfig({ ...ENVIRONMENT, PORT: String(blockingServer.address().port) });
  await expect(startListening(await createHttpServer(config, 'silent'), config)).rejects.toThrow(
    `Port ${config.port} is in use`,
  );
});
