import { findOrCreateUser, findUserByEmail } from '@saltbush/server/auth/users';
import type { StorageContext } from '@saltbush/server/context';

export const TEST_LOGINS = [
  { email: 'traveller@saltbush.test', role: 'traveller', displayName: 'Test Traveller' },
  { email: 'moderator@saltbush.test', role: 'moderator', displayName: 'Test Moderator' },
] as const;

export async function seedLogins(context: StorageContext): Promise<void> {
  for (const { email, ...columns } of TEST_LOGINS) {
    if (await findUserByEmail(context, email)) continue;
    const { id } = await findOrCreateUser(context, email);
    await context.database.updateTable('users').set(columns).where('id', '=', id).execute();
  }
}
