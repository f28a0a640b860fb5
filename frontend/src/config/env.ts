import appConfig from '../../app.json';

export const APP_VERSION: string = appConfig.expo.version;

export interface GoogleClientIds {
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

/** A link that is not set is not shown. */
export interface SupportLinks {
  privacyUrl?: string;
  contactUrl?: string;
}

/** Returns the server address that the build inlined from EXPO_PUBLIC_API_URL. */
export function getConfiguredApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set at build time to the API server base URL');
  }
  return apiUrl.replace(/\/+$/, '');
}

export function getConfiguredGoogleClientIds(): GoogleClientIds {
  return {
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID || undefined,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || undefined,
  };
}

export function getConfiguredSupportLinks(): SupportLinks {
  return {
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    contactUrl: process.env.EXPO_PUBLIC_CONTACT_URL,
  };
}
