import { NativeModules, Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '3000';

/** Returns the address of the dev server, which runs on the computer that serves the bundle. */
export function getDevApiUrl(): string {
  if (Platform.OS !== 'web') {
    const bundleUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
    return `http://${bundleUrl.hostname}:${API_PORT}`;
  }
  // The end-to-end tests name the port in the page, so that one export works with any server.
  const portTag = document.querySelector<HTMLMetaElement>('meta[name="api-port"]');
  return `http://${window.location.hostname}:${portTag?.content ?? API_PORT}`;
}
