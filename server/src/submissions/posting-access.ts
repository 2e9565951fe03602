import type { User } from '@saltbush/core/api/account';
import type { FastifyRequest } from 'fastify';
import { requireUser } from '../auth/sessions';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';
import { findSuspension } from './suspension-repository';

/** The caller of any route that posts public content. Throws 403 while a moderator has suspended them. */
export async function requireAuthor(
  context: StorageContext,
  request: Pick<FastifyRequest, 'headers'>,
): Promise<User> {
  const user = await requireUser(context, request);
  const suspension = await findSuspension(context.database, user.id);
  if (!suspension) return user;
  throw new HttpError(
    403,
    'author_suspended',
    `A moderator has suspended your account from posting. Reason: ${suspension.reason}`,
  );
}
