import { File } from 'expo-file-system';

import { getConfiguredApiUrl } from '@/config/env';
import { registerApp } from '@/registerApp';
import { createDevicePhotoLibrary } from '@/services/devicePhotoLibrary';
import { deviceDocumentTransfer } from '@/services/deviceDocumentTransfer';
import { documentFileStorage } from '@/services/documentFileStorage';
import { secureTokenStorage } from '@/services/secureTokenStorage';
import { storeBilling } from '@/services/storeBilling';

registerApp({
  apiUrl: getConfiguredApiUrl(),
  fetch: (request) => fetch(request),
  billing: storeBilling,
  documentTransfer: deviceDocumentTransfer,
  fileStorage: documentFileStorage,
  photoLibrary: createDevicePhotoLibrary((uri) => new File(uri)),
  tokenStorage: secureTokenStorage,
});
