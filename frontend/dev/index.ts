import '@expo/metro-runtime';

import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createDevicePhotoLibrary } from '@/services/devicePhotoLibrary';
import { deviceDocumentTransfer } from '@/services/deviceDocumentTransfer';
import { deviceReminderScheduler } from '@/services/deviceReminderScheduler';
import { documentFileStorage } from '@/services/documentFileStorage';
import { secureTokenStorage } from '@/services/secureTokenStorage';

import { browserDocumentTransfer } from './browserDocumentTransfer';
import { browserFileStorage } from './browserFileStorage';
import { browserReminderScheduler } from './browserReminderScheduler';
import { browserTokenStorage } from './browserTokenStorage';
import { getDevApiUrl } from './devApiUrl';
import { DevSignInOptions } from './DevSignInOptions';
import { fakeBilling } from './fakeBilling';
import { FakePaymentSheet } from './FakePaymentSheet';
import { fakeGoogleSignIn } from './fakeGoogleSignIn';

registerApp({
  apiUrl: getDevApiUrl(),
  fetch: (request) => fetch(request),
  billing: fakeBilling,
  documentTransfer: Platform.OS === 'web' ? browserDocumentTransfer : deviceDocumentTransfer,
  fileStorage: Platform.OS === 'web' ? browserFileStorage : documentFileStorage,
  googleSignIn: fakeGoogleSignIn,
  photoLibrary: createDevicePhotoLibrary(async (uri) =>
    Platform.OS === 'web' ? (await fetch(uri)).blob() : new File(uri),
  ),
  reminderScheduler: Platform.OS === 'web' ? browserReminderScheduler : deviceReminderScheduler,
  supportLinks: {
    privacyUrl: 'https://example.com/privacy',
    contactUrl: 'mailto:help@example.com',
  },
  tokenStorage: Platform.OS === 'web' ? browserTokenStorage : secureTokenStorage,
  Overlay: FakePaymentSheet,
  ExtraSignInOptions: DevSignInOptions,
});
