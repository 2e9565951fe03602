import { tmpdir } from 'node:os';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openContext } from './context';
import { startScheduledJobs } from './jobs';
import { createTemporaryDatabase } from './testing/databases';

test('four servers that start together on an empty database all migrate it and schedule each job once', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const logger = { error: vi.fn() };
  const schedulers = await Promise.all(
    Array.from({ length: 4 }, async () => {
      const context = await openContext({ databaseUrl: database.url, dataDirectory: tmpdir() });
      onTestFinished(() => context.pool.end());
      const scheduler = await startScheduledJobs({ context, receiptVerifiers: {} }, logger);
      onTestFinished(() => scheduler.stop());
      return scheduler;
    }),
  );
  expect((await schedulers[0].getSchedules()).map(({ name }) => name).sort()).toEqual([
    'purge-deleted-records',
    'purge-photo-files',
    'purge-rate-limits',
    'purge-sessions',
    'purge-sign-in-codes',
    'refresh-entitlements',
  ]);
  expect(logger.error).not.toHaveBeenCalled();
});
