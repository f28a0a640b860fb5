import { getConfiguredApiUrl } from '@/config/env';
import { registerApp } from '@/registerApp';
import { documentFileStorage } from '@/services/documentFileStorage';
import { secureTokenStorage } from '@/services/secureTokenStorage';

registerApp({
  apiUrl: getConfiguredApiUrl(),
  fetch: (request) => fetch(request),
  fileStorage: documentFileStorage,
  tokenStorage: secureTokenStorage,
});
