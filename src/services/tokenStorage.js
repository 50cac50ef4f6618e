import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'cartera.sessionToken';

// The default, WHEN_UNLOCKED, is unreadable during a background sync on a locked iPhone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  /** Resolves to null when there is no token. A rejection does not mean "signed out". */
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
