import { ACCOUNT_DELETED_CODE, type Session, type User, userSchema } from '@saltbush/core/api/account';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, SqlExecutor } from '../database/database';
import { deleteOwnedRows, LOCAL_OWNER_ID } from '../database/ownership';
import type { Services } from '../services/services';
import { claimDeletedAccountRows, type ClaimChoices, claimRows } from './known-accounts';

/** `requested`: this device erased the account and has not sent the deletion yet. `reported`: another device deleted it. */
type DeletionState = 'requested' | 'reported';

export interface SessionState {
  /** Null without a session, as is `user`. */
  token: string | null;
  user: User | null;
  /** The account whose records are visible. It is kept after a 401, and cleared by signing out. */
  lastUser: User | null;
  /** The server ended the session of `lastUser`. */
  hasExpired: boolean;
  deletionState: DeletionState | null;
  /** The token of a session that ended on this device but not yet on the server. */
  retiredToken: string | null;
}

type TransactionStep = (transaction: SqlExecutor) => Promise<void>;

export interface SessionManager {
  store: StoreApi<SessionState>;
  restoreSession: () => Promise<void>;
  startSession: (session: Session, choices?: ClaimChoices) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  /** Signs out, which hides the account's rows. `prepareRows` runs first, in the same transaction. */
  endSession: (prepareRows?: TransactionStep) => Promise<void>;
  /** Handles a 401 with `errorCode`, unless `token` was already replaced. The account's rows stay visible. */
  expireSession: (token: string, errorCode?: string) => Promise<void>;
  /** Signs out and deletes every row of `userId`. `requestsDeletion` also queues the deletion on the server. */
  removeAccount: (userId: string, options?: { requestsDeletion: boolean }) => Promise<void>;
  /** Signs out and turns the rows of the deleted account `userId` into signed-out rows. */
  releaseAccount: (userId: string) => Promise<void>;
  discardRetiredToken: (token: string) => Promise<void>;
}

const SIGNED_OUT_STATE: SessionState = {
  token: null,
  user: null,
  lastUser: null,
  hasExpired: false,
  deletionState: null,
  retiredToken: null,
};
const CLEAR_DELETION_REQUEST_SQL = `deletionState = NULLIF(deletionState, 'requested')`;

export function createSessionManager(
  database: Database,
  { tokenStorage, getTimeMs }: Pick<Services, 'tokenStorage' | 'getTimeMs'>,
): SessionManager {
  const store = createStore<SessionState>(() => SIGNED_OUT_STATE);

  async function signOut(
    prepareRows?: TransactionStep,
    deletionState: DeletionState | null = null,
  ): Promise<void> {
    const previousState = store.getState();
    // No request may carry the token once the signed-out rows are the active ones.
    store.setState({ token: null, user: null });
    try {
      await database.runTransaction(async (transaction) => {
        await prepareRows?.(transaction);
        await transaction.runStatement(
          'UPDATE activeAccount SET accountId = ?, userJson = NULL, isSignedIn = 0, deletionState = ?',
          [LOCAL_OWNER_ID, deletionState],
        );
      });
    } catch (error) {
      store.setState(previousState);
      throw error;
    }
    const retiredToken = previousState.token ?? previousState.retiredToken;
    store.setState({ ...SIGNED_OUT_STATE, deletionState, retiredToken });
  }

  return {
    store,
    async restoreSession() {
      const account = await database.selectRow<{
        userJson: string | null;
        isSignedIn: number;
        deletionState: DeletionState | null;
      }>('SELECT * FROM activeAccount');
      const lastUser = account?.userJson ? userSchema.parse(JSON.parse(account.userJson)) : null;
      store.setState({ lastUser, deletionState: account?.deletionState ?? null });
      const storedToken = await tokenStorage.readToken();
      // The iOS keychain survives a reinstall, so a token is a session only when the database expects one.
      store.setState(
        account?.isSignedIn && storedToken
          ? { token: storedToken, user: lastUser }
          : { retiredToken: storedToken, hasExpired: lastUser !== null },
      );
    },
    async startSession({ token, user }, choices = {}) {
      // Signed out first, so that an interruption never pairs `token` with another account's rows or deletion.
      store.setState({ token: null, user: null, retiredToken: null });
      await database.runStatement(`UPDATE activeAccount SET isSignedIn = 0, ${CLEAR_DELETION_REQUEST_SQL}`);
      await tokenStorage.writeToken(token);
      await database.runTransaction(async (transaction) => {
        await claimRows(transaction, user, choices);
        await transaction.runStatement(
          `UPDATE activeAccount SET accountId = ?, entitledOwnerId = ?, userJson = ?, isSignedIn = 1,
             expiredAt = NULL, deletionState = NULL`,
          [user.id, user.id, JSON.stringify(user)],
        );
      });
      store.setState({ ...SIGNED_OUT_STATE, token, user, lastUser: user });
    },
    async updateUser(user) {
      const userJson = JSON.stringify(user);
      await database.runStatement(
        'UPDATE activeAccount SET userJson = ? WHERE accountId = ? AND userJson != ?',
        [userJson, user.id, userJson],
      );
      if (store.getState().user?.id === user.id) store.setState({ user, lastUser: user });
    },
    endSession: (prepareRows) => signOut(prepareRows),
    async expireSession(token, errorCode) {
      if (store.getState().token !== token) return;
      const deletionState = errorCode === ACCOUNT_DELETED_CODE ? 'reported' : null;
      store.setState({ token: null, user: null, hasExpired: true, deletionState });
      await database.runStatement(
        'UPDATE activeAccount SET isSignedIn = 0, expiredAt = ?, deletionState = ?',
        [new Date(getTimeMs()).toISOString(), deletionState],
      );
      await tokenStorage.deleteToken();
    },
    removeAccount: (userId, options) =>
      signOut(
        (transaction) => deleteOwnedRows(transaction, userId),
        options?.requestsDeletion ? 'requested' : null,
      ),
    releaseAccount: (userId) =>
      signOut(async (transaction) => {
        await claimDeletedAccountRows(transaction, userId, LOCAL_OWNER_ID);
        await transaction.runStatement('UPDATE activeAccount SET entitledOwnerId = ?', [LOCAL_OWNER_ID]);
      }),
    async discardRetiredToken(token) {
      if (store.getState().retiredToken !== token) return;
      await database.runStatement(`UPDATE activeAccount SET ${CLEAR_DELETION_REQUEST_SQL}`);
      await tokenStorage.deleteToken();
      store.setState(({ deletionState }) => ({
        retiredToken: null,
        deletionState: deletionState === 'requested' ? null : deletionState,
      }));
    },
  };
}
