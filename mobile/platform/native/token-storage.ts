import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../../lib/services/services';

const TOKEN_KEY = 'session-token';
// The default, WHEN_UNLOCKED, fails while a trip records behind the lock screen.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStorage(): TokenStorage {
  return {
    readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
    writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  };
}
