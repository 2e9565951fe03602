import { userSchema } from '@saltbush/core/api/account';
import type { SqlExecutor } from '../database/database';
import { deleteOwnedRows, transferTrip } from '../database/ownership';
import { releaseFollowing } from '../following/session';
import { deleteOrphanedPhotoFiles } from '../photos/files';
import type { Runtime } from '../runtime/runtime';

/** Owns the trip being recorded, within the transaction that deletes the other rows of its account. */
const RETAINED_OWNER_ID = 'retained';

/** Keeps the paid maps and the trip being recorded, whose latest points the server never has. */
async function removeAccountRows(transaction: SqlExecutor, ownerId: string): Promise<void> {
  const recording = await transaction.selectRow<{ tripId: string }>(
    'SELECT tripId FROM activeRecording WHERE ownerId = ?',
    [ownerId],
  );
  if (!recording) return deleteOwnedRows(transaction, ownerId, ['entitlements']);
  await transferTrip(transaction, recording.tripId, RETAINED_OWNER_ID);
  // `assertNoForeignRecording` reads `knownAccounts`.
  await deleteOwnedRows(transaction, ownerId, ['entitlements', 'knownAccounts']);
  await transferTrip(transaction, recording.tripId, ownerId);
}

/** Hides the account's rows, or with `removesData` deletes them. Paid maps, a recording and following continue. */
export async function signOut(runtime: Runtime, { removesData }: { removesData: boolean }): Promise<void> {
  const { lastUser } = runtime.session.store.getState();
  if (!lastUser) return;
  await runtime.session.endSession(async (transaction) => {
    await releaseFollowing(transaction);
    if (removesData) await removeAccountRows(transaction, lastUser.id);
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
