import { type Session, type User, userSchema } from '@saltbush/core/api/account';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../database/database';
import { deleteOwnedRows, LOCAL_OWNER_ID } from '../database/ownership';
import type { TokenStorage } from '../services/services';
import { claimRows } from './known-accounts';

export interface SessionState {
  /** Null while signed out, as is `user`. */
  token: string | null;
  user: User | null;
  /** The account whose records are visible. It outlasts signing out. */
  lastUser: User | null;
  /** The server ended the session. */
  hasExpired: boolean;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  /** Signs out and keeps all local data. */
  endSession: () => Promise<void>;
  /** Signs out after a 401, unless `token` was already replaced. */
  expireSession: (token: string) => Promise<void>;
  /** Signs out and deletes every row of `userId`. */
  removeAccount: (userId: string) => Promise<void>;
}

export function createSessionManager(database: Database, tokenStorage: TokenStorage): SessionManager {
  const store = createStore<SessionState>(() => ({
    token: null,
    user: null,
    lastUser: null,
    hasExpired: false,
  }));

  async function clearSession(changes: Partial<SessionState>): Promise<void> {
    store.setState({ token: null, user: null, ...changes });
    await tokenStorage.deleteToken();
    await database.runStatement('UPDATE activeAccount SET isSignedIn = 0');
  }

  return {
    store,
    async restoreSession() {
      const account = await database.selectRow<{ userJson: string | null; isSignedIn: number }>(
        'SELECT * FROM activeAccount',
      );
      const lastUser = account?.userJson ? userSchema.parse(JSON.parse(account.userJson)) : null;
      store.setState({ lastUser });
      // The iOS keychain survives a reinstall, so a token counts only when the database expects one.
      if (!account?.isSignedIn) return tokenStorage.deleteToken();
      const token = await tokenStorage.readToken();
      store.setState({ token, user: token ? lastUser : null });
    },
    async startSession({ token, user }) {
      // Signed out first, so that an interruption never pairs one account's token with another's rows.
      await clearSession({ hasExpired: false });
      await tokenStorage.writeToken(token);
      await database.runTransaction(async (transaction) => {
        await claimRows(transaction, user);
        await transaction.runStatement(
          'UPDATE activeAccount SET accountId = ?, userJson = ?, isSignedIn = 1',
          [user.id, JSON.stringify(user)],
        );
      });
      store.setState({ token, user, lastUser: user });
    },
    async updateUser(user) {
      const userJson = JSON.stringify(user);
      await database.runStatement(
        'UPDATE activeAccount SET userJson = ? WHERE accountId = ? AND userJson != ?',
        [userJson, user.id, userJson],
      );
      if (store.getState().user?.id === user.id) store.setState({ user, lastUser: user });
    },
    endSession: () => clearSession({}),
    async expireSession(token) {
      if (store.getState().token === token) await clearSession({ hasExpired: true });
    },
    async removeAccount(userId) {
      await clearSession({ lastUser: null, hasExpired: false });
      await database.runTransaction(async (transaction) => {
        await deleteOwnedRows(transaction, userId);
        await transaction.runStatement('UPDATE activeAccount SET accountId = ?, userJson = NULL', [
          LOCAL_OWNER_ID,
        ]);
      });
    },
  };
}
