import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { GoogleClientIds } from '@/config/env';

import type { GoogleSignIn } from './googleSignIn';

/**
 * Returns null unless this platform's client id is set; Android requests tokens for the web client.
 * Expo Go lacks the native module, so only the production entry imports this file.
 */
export function createNativeGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn | null {
  const platformClientId = Platform.OS === 'ios' ? clientIds.iosClientId : clientIds.webClientId;
  if (!platformClientId) return null;
  GoogleSignin.configure(clientIds);

  return {
    async requestIdToken() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (!isSuccessResponse(response)) return null;
      // The library would keep the account and skip the chooser for the phone's next user.
      await GoogleSignin.signOut();
      if (!response.data.idToken) throw new Error('GoogleSignin.signIn returned no idToken');
      return response.data.idToken;
    },
  };
}
