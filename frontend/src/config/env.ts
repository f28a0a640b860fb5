import appConfig from '../../app.json';

export const APP_VERSION: string = appConfig.expo.version;

/** Returns the server address that the build inlined from EXPO_PUBLIC_API_URL. */
export function getConfiguredApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set at build time to the API server base URL');
  }
  return apiUrl.replace(/\/+$/, '');
}
