import { getConfiguredApiUrl } from '@/config/env';
import { registerApp } from '@/registerApp';
import { secureTokenStorage } from '@/services/secureTokenStorage';

registerApp({
  apiUrl: getConfiguredApiUrl(),
  fetch: (request) => fetch(request),
  tokenStorage: secureTokenStorage,
});
