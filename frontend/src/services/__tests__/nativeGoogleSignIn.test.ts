import { GoogleSignin, type User } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createNativeGoogleSignIn } from '../nativeGoogleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isSuccessResponse: ({ type }: { type: string }) => type === 'success',
}));

const WEB_CLIENT_ONLY = { webClientId: 'web-client', iosClientId: undefined };

function requestIdToken(): Promise<string | null> | undefined {
  return createNativeGoogleSignIn(WEB_CLIENT_ONLY)?.requestIdToken();
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('createNativeGoogleSignIn', () => {
  it('returns null on iOS without an iOS client id', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    expect(createNativeGoogleSignIn(WEB_CLIENT_ONLY)).toBeNull();
  });

  it('returns the ID token, and leaves no account signed in to the library', async () => {
    const data = { idToken: 'id-token' } as User;
    jest.mocked(GoogleSignin.signIn).mockResolvedValueOnce({ type: 'success', data });

    expect(await requestIdToken()).toBe('id-token');
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('returns null for a closed chooser', async () => {
    jest.mocked(GoogleSignin.signIn).mockResolvedValueOnce({ type: 'cancelled', data: null });

    expect(await requestIdToken()).toBeNull();
  });
});
