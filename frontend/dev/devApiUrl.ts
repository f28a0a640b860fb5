import { NativeModules, Platform } from 'react-native';

/**
 * Returns the dev server's address. The server runs on the computer that serves the bundle.
 * A phone connects to its port; a browser preview connects to the same port on the page's host.
 */
export function getDevApiUrl(): string {
  const bundleUrl: string =
    Platform.OS === 'web'
      ? window.location.href
      : NativeModules.SourceCode.getConstants().scriptURL;
  return `http://${new URL(bundleUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
