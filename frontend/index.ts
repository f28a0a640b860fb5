import { File } from 'expo-file-system';

import {
  getConfiguredApiUrl,
  getConfiguredGoogleClientIds,
  getConfiguredSupportLinks,
} from '@/config/env';
import { registerApp } from '@/registerApp';
import { createDevicePhotoLibrary } from '@/services/devicePhotoLibrary';
import { deviceDocumentTransfer } from '@/services/deviceDocumentTransfer';
import { deviceReminderScheduler } from '@/services/deviceReminderScheduler';
import { documentFileStorage } from '@/services/documentFileStorage';
import { createNativeGoogleSignIn } from '@/services/nativeGoogleSignIn';
import { secureTokenStorage } from '@/services/secureTokenStorage';
import { storeBilling } from '@/services/storeBilling';

registerApp({
  apiUrl: getConfiguredApiUrl(),
  fetch: (request) => fetch(request),
  billing: storeBilling,
  documentTransfer: deviceDocumentTransfer,
  fileStorage: documentFileStorage,
  googleSignIn: createNativeGoogleSignIn(getConfiguredGoogleClientIds()),
  photoLibrary: createDevicePhotoLibrary((uri) => new File(uri)),
  reminderScheduler: deviceReminderScheduler,
  supportLinks: getConfiguredSupportLinks(),
  tokenStorage: secureTokenStorage,
});
