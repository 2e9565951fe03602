import type { User } from '@saltbush/core/api/account';
import type { SqlExecutor } from '../database/database';
import { LOCAL_OWNER_ID, transferOwnedRows } from '../database/ownership';
import { clearServerState } from '../database/synced-rows';
import { UserFacingError } from '../feedback/errors';

/**
 * Gives `user` the signed-out rows, and those of a former account with the same email. That account was
 * deleted on another device or lost in a server restore, so nobody could sign in to see its rows again.
 */
export async function claimRows(transaction: SqlExecutor, { id, email }: User): Promise<void> {
  const formerAccount = await transaction.selectRow<{ ownerId: string }>(
    'SELECT ownerId FROM knownAccounts WHERE email = ? AND ownerId != ?',
    [email, id],
  );
  if (formerAccount) {
    await clearServerState(transaction, formerAccount.ownerId);
    await transferOwnedRows(transaction, formerAccount.ownerId, id);
  }
  await transferOwnedRows(transaction, LOCAL_OWNER_ID, id);
  await transaction.runStatement('INSERT OR REPLACE INTO knownAccounts VALUES (?, ?)', [id, email]);
}

/** A recording stays with the account that started it, and `email` must not see that account's live track. */
export async function assertNoForeignRecording(executor: SqlExecutor, email: string): Promise<void> {
  const owner = await executor.selectRow<{ email: string }>(
    'SELECT email FROM knownAccounts JOIN activeRecording USING (ownerId) WHERE email != ?',
    [email],
  );
  if (owner) {
    throw new UserFacingError(
      `A trip is being recorded for ${owner.email}. Stop the recording before you sign in with another email.`,
    );
  }
}
