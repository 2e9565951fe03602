import { profileSchema, type User } from '@saltbush/core/api/account';
import { pickFields } from '@saltbush/core/sync/collections';
import { combineFields } from '@saltbush/core/sync/merge';
import type { SqlExecutor } from '../database/database';
import { deleteOwnedRows, LOCAL_OWNER_ID, transferOwnedRows, transferTrip } from '../database/ownership';
import { clearServerState, type Row, toStoredFields, updateSyncedRow } from '../database/synced-rows';
import { UserFacingError } from '../feedback/errors';

interface NewRecord {
  tableName: 'trips' | 'waypoints';
  id: string;
  name: string;
  ownerEmail: string;
}

/**
 * Rows that an account receives at sign-in only if the traveller confirms.
 * - `formerAccount`: those of an account with the same email, which was deleted or lost in a server restore.
 * - `newRecords`: those created since another account's session expired.
 */
export type ClaimQuestion =
  { kind: 'formerAccount' } | { kind: 'newRecords'; ownerEmail: string; records: NewRecord[] };
/** Whether each question's rows are claimed. Those of a former account are erased on an explicit false. */
export type ClaimChoices = Partial<Record<ClaimQuestion['kind'], boolean>>;

async function findFormerOwnerId(executor: SqlExecutor, { id, email }: User): Promise<string | undefined> {
  const account = await executor.selectRow<{ ownerId: string }>(
    'SELECT ownerId FROM knownAccounts WHERE email = ? AND ownerId != ?',
    [email, id],
  );
  return account?.ownerId;
}

/** Excludes a record that was ever sent, since the server may hold its id for the expired account. */
function listNewRecords(executor: SqlExecutor, { email }: User): Promise<NewRecord[]> {
  const columns = 'id, name, ownerId, createdAt, revision, deleted';
  return executor.selectRows(
    `SELECT tableName, id, name, userJson ->> 'email' AS ownerEmail
     FROM (SELECT 'trips' AS tableName, ${columns} FROM trips
       UNION ALL SELECT 'waypoints', ${columns} FROM waypoints WHERE tripId IS NULL)
     JOIN activeAccount ON accountId = ownerId
     WHERE ownerEmail != ? AND createdAt >= IFNULL(expiredAt, '') AND NOT deleted
       AND revision IS NULL AND id NOT IN (SELECT recordId FROM syncOutbox)
     ORDER BY tableName, createdAt`,
    [email],
  );
}

export async function listClaimQuestions(executor: SqlExecutor, user: User): Promise<ClaimQuestion[]> {
  const questions: ClaimQuestion[] = [];
  if (await findFormerOwnerId(executor, user)) questions.push({ kind: 'formerAccount' });
  const records = await listNewRecords(executor, user);
  if (records[0]) questions.push({ kind: 'newRecords', ownerEmail: records[0].ownerEmail, records });
  return questions;
}

/** Gives `toOwnerId` the rows of an account that the server no longer has, as rows that were never synced. */
export async function claimDeletedAccountRows(
  transaction: SqlExecutor,
  ownerId: string,
  toOwnerId: string,
): Promise<void> {
  await transaction.runStatement('DELETE FROM knownAccounts WHERE ownerId = ?', [ownerId]);
  await clearServerState(transaction, ownerId);
  await transferOwnedRows(transaction, ownerId, toOwnerId);
}

async function transferNewRecord(
  transaction: SqlExecutor,
  { tableName, id }: NewRecord,
  toOwnerId: string,
): Promise<void> {
  if (tableName === 'waypoints') {
    await transaction.runStatement('UPDATE waypoints SET ownerId = ? WHERE id = ?', [toOwnerId, id]);
    return;
  }
  // An older waypoint that was moved into the trip stays with its account.
  await transaction.runStatement(
    `UPDATE waypoints SET tripId = NULL
     WHERE tripId = ? AND (revision IS NOT NULL OR id IN (SELECT recordId FROM syncOutbox))`,
    [id],
  );
  await transferTrip(transaction, id, toOwnerId);
}

/** Applies the fields that were set while signed out to the profile of `ownerId`, if the device has it. */
async function mergeLocalProfile(transaction: SqlExecutor, ownerId: string): Promise<void> {
  const selectSql = 'SELECT * FROM profiles WHERE ownerId = ?';
  const localRow = await transaction.selectRow<Row>(selectSql, [LOCAL_OWNER_ID]);
  const accountRow = await transaction.selectRow<Row>(selectSql, [ownerId]);
  if (!localRow || !accountRow) return;
  const fields = toStoredFields('profiles', localRow);
  const names = Object.keys(fields).filter((name) => name in profileSchema.shape && fields[name] !== null);
  const combinedFields = combineFields('profiles', fields, toStoredFields('profiles', accountRow));
  await updateSyncedRow(transaction, 'profiles', ownerId, {
    ...pickFields({ ...fields, ...combinedFields }, names),
    updatedAt: String(localRow.updatedAt),
  });
}

/** Gives `user` the signed-out rows, and the rows of `choices`. */
export async function claimRows(transaction: SqlExecutor, user: User, choices: ClaimChoices): Promise<void> {
  const formerOwnerId = await findFormerOwnerId(transaction, user);
  if (formerOwnerId && choices.formerAccount === false) await deleteOwnedRows(transaction, formerOwnerId);
  else if (formerOwnerId) await claimDeletedAccountRows(transaction, formerOwnerId, user.id);
  if (choices.newRecords) {
    for (const record of await listNewRecords(transaction, user))
      await transferNewRecord(transaction, record, user.id);
  }
  await mergeLocalProfile(transaction, user.id);
  await transferOwnedRows(transaction, LOCAL_OWNER_ID, user.id);
  await transaction.runStatement('INSERT OR REPLACE INTO knownAccounts VALUES (?, ?)', [user.id, user.email]);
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
