import { userSchema } from '@saltbush/core/api/account';
import { deleteOwnedRows, LOCAL_OWNER_ID } from '../database/ownership';
import { releaseFollowing } from '../following/session';
import { deleteOrphanedPhotoFiles } from '../photos/files';
import type { Runtime } from '../runtime/runtime';

/** Hides the account's rows, or with `removesData` deletes them. Paid maps, a recording and following continue. */
export async function signOut(runtime: Runtime, { removesData }: { removesData: boolean }): Promise<void> {
  const { lastUser } = runtime.session.store.getState();
  if (!lastUser) return;
  await runtime.session.endSession(async (transaction) => {
    await releaseFollowing(transaction);
    if (!removesData) return;
    // A recording whose trip is gone continues in a new one.
    await transaction.runStatement('UPDATE activeRecording SET ownerId = ?', [LOCAL_OWNER_ID]);
    await deleteOwnedRows(transaction, lastUser.id, ['entitlements']);
  });
  if (removesData) await deleteOrphanedPhotoFiles(runtime);
}

/**
 * Erases the account on this device and queues its deletion on the server in one transaction, so that no
 * interruption leaves rows that a later sign-in would upload. `revokeRetiredToken` sends the request.
 */
export async function deleteAccount(runtime: Runtime, userId: string): Promise<void> {
  // Fails without a connection or a valid session, before anything is erased.
  await runtime.api.requestJson('/account', userSchema);
  await runtime.session.removeAccount(userId, { requestsDeletion: true });
  await deleteOrphanedPhotoFiles(runtime);
}

/** Erases or keeps this device's copy of the account `userId`, which another device deleted. */
export async function resolveDeletedAccount(
  runtime: Runtime,
  userId: string,
  choice: 'erase' | 'keep',
): Promise<void> {
  const { session } = runtime;
  await (choice === 'keep' ? session.releaseAccount(userId) : session.removeAccount(userId));
  await deleteOrphanedPhotoFiles(runtime);
}
