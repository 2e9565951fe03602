import { hash, randomBytes } from 'node:crypto';
import { ACCOUNT_DELETED_CODE, type User } from '@saltbush/core/api/account';
import { DAY_MS } from '@saltbush/core/format/dates';
import type { FastifyRequest } from 'fastify';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import {
  deleteExpiredSessions,
  deleteSession,
  findActiveSession,
  findSession,
  insertSession,
  renewSession,
} from './repository';

const SESSION_LIFETIME_MS = 180 * DAY_MS;
/** lastUsedAt is rewritten at most this often, so that most requests only read. */
const RENEWAL_INTERVAL_MS = 60_000;

type RequestHeaders = Pick<FastifyRequest, 'headers'>;

function readTokenHash({ headers }: RequestHeaders): string | null {
  return headers.authorization ? hash('sha256', headers.authorization.replace(/^Bearer +/i, '')) : null;
}

function getExpiryCutoff(now: Date): string {
  return new Date(now.getTime() - SESSION_LIFETIME_MS).toISOString();
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession({ database, getTime }: StorageContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, {
    tokenHash: hash('sha256', token),
    userId,
    lastUsedAt: getTime().toISOString(),
  });
  return token;
}

async function createSessionError(database: Database, tokenHash: string): Promise<HttpError> {
  const session = await findSession(database, tokenHash);
  return session?.userId === null
    ? new HttpError(401, ACCOUNT_DELETED_CODE, 'This account was deleted.')
    : new HttpError(401, 'session_expired', 'Your session has ended. Sign in again.');
}

/** Returns null for a request without an Authorization header, and throws 401 for an invalid or expired token. */
export async function findRequestUser(
  { database, getTime }: StorageContext,
  request: RequestHeaders,
): Promise<User | null> {
  const tokenHash = readTokenHash(request);
  if (!tokenHash) return null;
  const now = getTime();
  const session = await findActiveSession(database, tokenHash, getExpiryCutoff(now));
  if (!session) throw await createSessionError(database, tokenHash);
  if (now.getTime() - Date.parse(session.lastUsedAt) > RENEWAL_INTERVAL_MS)
    await renewSession(database, tokenHash, now.toISOString());
  return session.user;
}

export async function requireUser(context: StorageContext, request: RequestHeaders): Promise<User> {
  const user = await findRequestUser(context, request);
  if (!user) throw new HttpError(401, 'sign_in_required', 'Sign in to do this.');
  return user;
}

export async function requireModerator(context: StorageContext, request: RequestHeaders): Promise<User> {
  const user = await requireUser(context, request);
  if (user.role !== 'moderator')
    throw new HttpError(403, 'moderator_required', 'Only moderators can do this.');
  return user;
}

export async function revokeSession({ database }: StorageContext, request: RequestHeaders): Promise<void> {
  await deleteSession(database, readTokenHash(request));
}

export async function purgeExpiredSessions({ database, getTime }: StorageContext): Promise<void> {
  await deleteExpiredSessions(database, getExpiryCutoff(getTime()));
}
