import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/services/tokenStorage';

const TOKEN_KEY = 'kasoti.token';

/** A browser has no secure store, so the preview keeps the token in localStorage. */
export const browserTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
