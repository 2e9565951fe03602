import { hash } from 'node:crypto';
import { formatCount } from '@saltbush/core/format/units';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { decrementRequestCount, deleteExpiredRows, incrementRequestCount } from './repository';

const WINDOW_MS = 3_600_000;

/** Counts one request for `subject` and throws 429 past `maxPerHour`. The count is shared by all processes. */
export async function enforceHourlyLimit(
  { database, getTime }: StorageContext,
  subject: string,
  maxPerHour: number,
): Promise<void> {
  const now = getTime();
  const { requestCount, expiresAt } = await incrementRequestCount(
    database,
    hash('sha256', subject),
    WINDOW_MS,
    now,
  );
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
  await decrementRequestCount(database, hash('sha256', subject));
}

export async function purgeExpiredRateLimits({ database, getTime }: StorageContext): Promise<void> {
  await deleteExpiredRows(database, 'rateLimitWindows', getTime());
}
