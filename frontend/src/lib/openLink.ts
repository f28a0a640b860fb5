import { Linking } from 'react-native';

import { showToast } from './toast';

/** Opens `url` in another app, or shows the address when no app handles it. */
export async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(`No app on this phone can open ${url.replace(/^mailto:/, '')}`, 'error');
  }
}
