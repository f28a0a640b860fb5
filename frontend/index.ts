import { File } from 'expo-file-system';

import { getConfiguredApiUrl } from '@/config/env';
import { registerApp } from '@/registerApp';
import { createDevicePhotoLibrary } from '@/services/devicePhotoLibrary';
import { documentFileStorage } from '@/services/documentFileStorage';
import { secureTokenStorage } from '@/services/secureTokenStorage';

registerApp({
  apiUrl: getConfiguredApiUrl(),
  fetch: (request) => fetch(request),
  fileStorage: documentFileStorage,
  photoLibrary: createDevicePhotoLibrary((uri) => new File(uri)),
  tokenStorage: secureTokenStorage,
});
