import { createHash } from 'node:crypto';
import { formatCount } from '@saltbush/core/format/units';
import { sql } from 'kysely';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';

const WINDOW_MS = 3_600_000;

function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('hex');
}

/** Counts one request for `subject` and throws 429 past `maxPerHour`. The count is shared by all processes. */
export async function enforceHourlyLimit(
  { database, getTime }: StorageContext,
  subject: string,
  maxPerHour: number,
): Promise<void> {
  const now = getTime();
  const isExpired = sql`rate_limit_windows.expires_at <= ${now.toISOString()}`;
  const { requestCount, expiresAt } = await database
    .insertInto('rateLimitWindows')
    .values({
      key: hashSubject(subject),
      requestCount: 1,
      expiresAt: new Date(now.getTime() + WINDOW_MS).toISOString(),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limit_windows.request_count + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limit_windows.expires_at END`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (requestCount > maxPerHour) {
    const remaining = formatCount(Math.ceil((Date.parse(expiresAt) - now.getTime()) / 60_000), 'minute');
    throw new HttpError(
      429,
      'rate_limited',
      `The limit is ${maxPerHour} tries an hour. Try again in ${remaining}.`,
    );
  }
}

/** Reverses one count of `enforceHourlyLimit`, for a request that had no effect. */
export async function refundHourlyLimit({ database }: StorageContext, subject: string): Promise<void> {
  await database
    .updateTable('rateLimitWindows')
    .set({ requestCount: sql`greatest(request_count - 1, 0)` })
    .where('key', '=', hashSubject(subject))
    .execute();
}

export async function purgeExpiredRateLimits({ database, getTime }: StorageContext): Promise<void> {
  await database.deleteFrom('rateLimitWindows').where('expiresAt', '<=', getTime().toISOString()).execute();
}
