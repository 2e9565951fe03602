import { DEFAULT_DISPLAY_NAME, type User } from '@saltbush/core/api/account';
import type { Selectable } from 'kysely';
import type { StorageContext } from '../context';
import type { Tables } from '../database/tables';

export function toUser({
  id,
  email,
  role,
  displayName,
  homeTown,
  vehicle,
  createdAt,
}: Selectable<Tables['users']>): User {
  return { id, email, role, displayName: displayName || DEFAULT_DISPLAY_NAME, homeTown, vehicle, createdAt };
}

/** `email` must already be normalised by `emailSchema`. */
export async function findOrCreateUser({ database, getTime }: StorageContext, email: string): Promise<User> {
  const row = await database
    .insertInto('users')
    .values({ email, createdAt: getTime().toISOString() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

export async function findUserByEmail({ database }: StorageContext, email: string): Promise<User | null> {
  const row = await database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  return row ? toUser(row) : null;
}

export async function setUserRole(
  { database }: StorageContext,
  userId: string,
  role: User['role'],
): Promise<void> {
  await database.updateTable('users').set({ role }).where('id', '=', userId).execute();
}

export async function deleteUser({ database }: StorageContext, { id, email }: User): Promise<void> {
  // Every owned table references users with ON DELETE CASCADE.
  await database.deleteFrom('users').where('id', '=', id).execute();
  await database.deleteFrom('signInCodes').where('email', '=', email).execute();
}
