import { findOrCreateUser, findUserByEmail, setUserRole } from '@saltbush/server/auth/user-repository';
import type { StorageContext } from '@saltbush/server/context';
import { pushChanges } from '@saltbush/server/sync/push';

export const TEST_LOGINS = [
  { email: 'traveller@saltbush.test', role: 'traveller', displayName: 'Test Traveller' },
  { email: 'moderator@saltbush.test', role: 'moderator', displayName: 'Test Moderator' },
] as const;

export async function seedLogins(context: StorageContext): Promise<void> {
  for (const { email, role, displayName } of TEST_LOGINS) {
    if (await findUserByEmail(context, email)) continue;
    const { id, createdAt } = await findOrCreateUser(context, email);
    await setUserRole(context, id, role);
    const profile = { displayName, homeTown: null, vehicle: null, home: null, fuelRangeKm: null };
    await pushChanges(context, id, {
      profiles: [{ ...profile, id, updatedAt: createdAt, deleted: false, baseRevision: null }],
    });
  }
}
