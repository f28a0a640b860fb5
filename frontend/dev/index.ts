import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { secureTokenStorage } from '@/services/secureTokenStorage';

import { browserTokenStorage } from './browserTokenStorage';
import { getDevApiUrl } from './devApiUrl';
import { TestLoginButtons } from './TestLoginButtons';

registerApp({
  apiUrl: getDevApiUrl(),
  fetch: (request) => fetch(request),
  tokenStorage: Platform.OS === 'web' ? browserTokenStorage : secureTokenStorage,
  ExtraSignInOptions: TestLoginButtons,
});
