import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '../config';
import { openContext } from '../context';
import { createTemporaryDatabase } from './databases';

/**
 * A migrated temporary database and DATA_DIR, with a clock that `advanceTime` moves. `templateName` and
 * `dataDirectory` start it from prepared data; such a directory is shared and outlives the context.
 */
export async function createTestContext({
  environment: environmentOverrides,
  templateName,
  dataDirectory,
} = {}) {
  const database = await createTemporaryDatabase(templateName);
  const environment = {
    DATABASE_URL: database.url,
    DATA_DIR: dataDirectory ?? (await mkdtemp(path.join(tmpdir(), 'saltbush-test-'))),
    PUBLIC_URL: 'http://localhost:3000',
    SMTP_URL: 'smtp://mail.saltbush.test',
    MAIL_FROM: 'sign-in@saltbush.test',
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...environmentOverrides,
  };
  let clockOffsetMs = 0;
  const context = await openContext(readConfig(environment), () => new Date(Date.now() + clockOffsetMs));

  async function removeData() {
    await database.drop();
    if (!dataDirectory) await rm(environment.DATA_DIR, { recursive: true, force: true });
  }

  return {
    context,
    environment,
    advanceTime: (durationMs) => void (clockOffsetMs += durationMs),
    removeData,
    async close() {
      await context.pool.end();
      await removeData();
    },
  };
}
