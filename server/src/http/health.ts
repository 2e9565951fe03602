import { formatBytes } from '@saltbush/core/format/units';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { readDiskSpace } from '../disk-space';
import { HttpError } from './errors';
import type { App } from './server';

export function registerHealthRoutes(app: App, { database, config }: ServerContext): void {
  const options = { config: { rateLimit: false }, logLevel: 'warn' } as const;
  // Concurrent probes share one query, so they do not queue for the connection.
  let pendingCheck: Promise<unknown> | undefined;
  const checkDatabase = (): Promise<unknown> =>
    (pendingCheck ??= sql`SELECT 1`.execute(database).finally(() => (pendingCheck = undefined)));
  app.get(
    '/health',
    {
      ...options,
      schema: {
        summary: 'Check the server, its database and its disk',
        response: { 200: z.object({ status: z.literal('ok'), freeDiskBytes: z.number() }) },
      },
    },
    async () => {
      await checkDatabase();
      const { freeBytes: freeDiskBytes, isFull } = await readDiskSpace(config);
      if (!isFull) return { status: 'ok' as const, freeDiskBytes };
      const message = `DATA_DIR has ${formatBytes(freeDiskBytes)} free, less than DISK_RESERVE_MB. Photo uploads are paused.`;
      throw new HttpError(503, 'disk_full', message, { freeDiskBytes });
    },
  );
  // A captive portal returns 200 or redirects, so the app accepts only this 204 as a connection.
  app.get(
    '/reachability',
    { ...options, schema: { summary: 'Connectivity probe; answers 204' } },
    async (_request, reply) => {
      // Without its database the server draws no tiles, so the app must fall back to its downloads.
      await checkDatabase();
      return reply.status(204).header('cache-control', 'no-store').send();
    },
  );
}
