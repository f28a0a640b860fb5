import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './tokenStorage';

const TOKEN_KEY = 'kasoti.token';

/** Keeps the token in the Android Keystore or the iOS Keychain. */
export const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
