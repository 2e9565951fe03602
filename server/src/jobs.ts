import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { AppDependencies } from './app';
import { purgeExpiredRateLimits } from './auth/rate-limit';
import { purgeExpiredSessions } from './auth/sessions';
import { purgeExpiredSignInCodes } from './auth/sign-in-codes';
import { refreshEntitlements } from './billing/refresh';
import { purgeOrphanedPhotoFiles } from './photos/files';
import { purgeDeletedRecords } from './sync/purge';

interface ScheduledJob {
  name: string;
  /** In UTC. */
  cron: string;
  run: (
    context: AppDependencies['context'],
    verifiers: AppDependencies['receiptVerifiers'],
  ) => Promise<unknown>;
}

const SCHEDULED_JOBS: ScheduledJob[] = [
  { name: 'purge-sign-in-codes', cron: '0 * * * *', run: purgeExpiredSignInCodes },
  { name: 'purge-rate-limits', cron: '0 * * * *', run: purgeExpiredRateLimits },
  { name: 'refresh-entitlements', cron: '20 * * * *', run: refreshEntitlements },
  { name: 'purge-sessions', cron: '0 17 * * *', run: purgeExpiredSessions },
  { name: 'purge-deleted-records', cron: '10 17 * * *', run: purgeDeletedRecords },
  { name: 'purge-photo-files', cron: '40 17 * * *', run: purgeOrphanedPhotoFiles },
];

/** Starts the scheduler. With several server processes, pg-boss runs each occurrence in one of them. */
export async function startScheduledJobs(
  { context, receiptVerifiers }: AppDependencies,
  logger: FastifyBaseLogger,
): Promise<PgBoss> {
  const scheduler = new PgBoss({ db: { executeSql: (text, values) => context.pool.query(text, values) } });
  scheduler.on('error', (error) => logger.error(error));
  await context.database.transaction().execute(async (transaction) => {
    // Concurrent createQueue calls deadlock on a new database, so processes set up one at a time.
    await sql`SELECT pg_advisory_xact_lock(hashtext('scheduler-setup'))`.execute(transaction);
    await scheduler.start();
    for (const { name, cron } of SCHEDULED_JOBS) {
      await scheduler.createQueue(name);
      await scheduler.schedule(name, cron);
    }
  });
  for (const { name, run } of SCHEDULED_JOBS) {
    await scheduler.work(name, { pollingIntervalSeconds: 30 }, () =>
      run(context, receiptVerifiers).catch((error: unknown) => {
        logger.error(error, `Scheduled job ${name} failed`);
        throw error;
      }),
    );
  }
  return scheduler;
}
