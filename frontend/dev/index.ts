import '@expo/metro-runtime';

import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createDevicePhotoLibrary } from '@/services/devicePhotoLibrary';
import { deviceDocumentTransfer } from '@/services/deviceDocumentTransfer';
import { documentFileStorage } from '@/services/documentFileStorage';
import { secureTokenStorage } from '@/services/secureTokenStorage';

import { browserDocumentTransfer } from './browserDocumentTransfer';
import { browserFileStorage } from './browserFileStorage';
import { browserTokenStorage } from './browserTokenStorage';
import { getDevApiUrl } from './devApiUrl';
import { fakeBilling } from './fakeBilling';
import { FakePaymentSheet } from './FakePaymentSheet';
import { TestLoginButtons } from './TestLoginButtons';

registerApp({
  apiUrl: getDevApiUrl(),
  fetch: (request) => fetch(request),
  billing: fakeBilling,
  documentTransfer: Platform.OS === 'web' ? browserDocumentTransfer : deviceDocumentTransfer,
  fileStorage: Platform.OS === 'web' ? browserFileStorage : documentFileStorage,
  photoLibrary: createDevicePhotoLibrary(async (uri) =>
    Platform.OS === 'web' ? (await fetch(uri)).blob() : new File(uri),
  ),
  tokenStorage: Platform.OS === 'web' ? browserTokenStorage : secureTokenStorage,
  Overlay: FakePaymentSheet,
  ExtraSignInOptions: TestLoginButtons,
});
