import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { documentFileStorage } from '@/services/documentFileStorage';
import { secureTokenStorage } from '@/services/secureTokenStorage';

import { browserFileStorage } from './browserFileStorage';
import { browserTokenStorage } from './browserTokenStorage';
import { getDevApiUrl } from './devApiUrl';
import { TestLoginButtons } from './TestLoginButtons';

registerApp({
  apiUrl: getDevApiUrl(),
  fetch: (request) => fetch(request),
  fileStorage: Platform.OS === 'web' ? browserFileStorage : documentFileStorage,
  tokenStorage: Platform.OS === 'web' ? browserTokenStorage : secureTokenStorage,
  ExtraSignInOptions: TestLoginButtons,
});
