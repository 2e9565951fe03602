import type { User } from '@saltbush/core/api/account';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { toUser } from './user-repository';

type SessionRow = Selectable<Tables['sessions']>;
type SignInCodeRow = Selectable<Tables['signInCodes']>;

export async function insertSession(database: Database, session: SessionRow): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function findSession(
  database: Database,
  tokenHash: string,
): Promise<Pick<SessionRow, 'userId'> | undefined> {
  return database
    .selectFrom('sessions')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

/** Null unless the session has a user and was last used after `expiryCutoff`. */
export async function findActiveSession(
  database: Database,
  tokenHash: string,
  expiryCutoff: string,
): Promise<{ user: User; lastUsedAt: string } | null> {
  const row = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('lastUsedAt')
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', expiryCutoff)
    .executeTakeFirst();
  return row ? { user: toUser(row), lastUsedAt: row.lastUsedAt } : null;
}

export async function renewSession(database: Database, tokenHash: string, lastUsedAt: string): Promise<void> {
  await database.updateTable('sessions').set({ lastUsedAt }).where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSession(database: Database, tokenHash: string | null): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteExpiredSessions(database: Database, expiryCutoff: string): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<=', expiryCutoff).execute();
}

export async function saveSignInCode(
  database: Database,
  email: string,
  values: Omit<SignInCodeRow, 'email'>,
): Promise<void> {
  await database
    .insertInto('signInCodes')
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute();
}

/**
 * One conditional UPDATE, so concurrent requests cannot exceed `maxAttemptCount`. Resolves to undefined when
 * `email` has no unexpired code with an attempt left.
 */
export function incrementAttemptCount(
  database: Database,
  email: string,
  maxAttemptCount: number,
  now: Date,
): Promise<Pick<SignInCodeRow, 'salt' | 'attemptCount'> | undefined> {
  return database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', maxAttemptCount)
    .where('expiresAt', '>', now.toISOString())
    .returning(['salt', 'attemptCount'])
    .executeTakeFirst();
}

/** Resolves to false when the code of `email` does not have `codeHash`. */
export async function deleteSignInCode(
  database: Database,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredRows(
  database: Database,
  tableName: 'signInCodes' | 'rateLimitWindows',
  now: Date,
): Promise<void> {
  await database.deleteFrom(tableName).where('expiresAt', '<=', now.toISOString()).execute();
}

/** Counts one request in the window of `key`, which restarts for `windowMs` if it has expired. */
export function incrementRequestCount(
  database: Database,
  key: string,
  windowMs: number,
  now: Date,
): Promise<Selectable<Tables['rateLimitWindows']>> {
  const isExpired = sql`rate_limit_windows.expires_at <= ${now.toISOString()}`;
  return database
    .insertInto('rateLimitWindows')
    .values({
      key,
      requestCount: 1,
      expiresAt: new Date(now.getTime() + windowMs).toISOString(),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limit_windows.request_count + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limit_windows.expires_at END`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function decrementRequestCount(database: Database, key: string): Promise<void> {
  await database
    .updateTable('rateLimitWindows')
    .set({ requestCount: sql`greatest(request_count - 1, 0)` })
    .where('key', '=', key)
    .execute();
}
