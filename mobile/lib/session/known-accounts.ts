import type { User } from '@saltbush/core/api/account';
import { COLLECTIONS } from '@saltbush/core/api/sync';
import type { SqlExecutor } from '../database/database';
import { LOCAL_OWNER_ID, transferOwnedRows } from '../database/ownership';
import { MARK_PHOTO_UNSENT_SQL, MARK_UNSENT_SQL, RESET_SYNC_STATEMENTS } from '../database/synced-rows';
import { UserFacingError } from '../feedback/errors';

/**
 * Turns the rows of an account that the server no longer has into rows that were never synced. Keeps
 * `entitlements`: without its rows, paid downloads would be deleted at once instead of after 30 days.
 */
async function clearServerState(transaction: SqlExecutor, ownerId: string): Promise<void> {
  const statements = [
    ...RESET_SYNC_STATEMENTS,
    'DELETE FROM serverSegments WHERE ownerId = ?',
    ...COLLECTIONS.map((tableName) => `UPDATE ${tableName} SET ${MARK_UNSENT_SQL} WHERE ownerId = ?`),
    'UPDATE trips SET shareToken = NULL WHERE ownerId = ?',
    // A submitted POI photo is not published a second time, and another device's photo has no file here.
    'DELETE FROM photos WHERE ownerId = ? AND remoteKey IS NOT NULL AND (poiId IS NOT NULL OR fileName IS NULL)',
    `UPDATE photos SET ${MARK_PHOTO_UNSENT_SQL} WHERE ownerId = ? AND NOT deleted`,
  ];
  for (const statement of statements) await transaction.runStatement(statement, [ownerId]);
}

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
