import {
  type GoogleAccount,
  GoogleTokenVerifier,
} from '../src/auth/google/google-token-verifier.js';

const FAKE_TOKEN_PATTERN = /^fake-google:([\w.-]+@example\.com)$/;

/** Accepts the token `fake-google:<name>@example.com` as the Google account with that email. */
export class FakeGoogleTokenVerifier extends GoogleTokenVerifier {
  async verifyIdToken(idToken: string): Promise<GoogleAccount | undefined> {
    const email = FAKE_TOKEN_PATTERN.exec(idToken)?.[1];
    return email
      ? { subject: email, email, isEmailTrusted: true, givenName: 'New User' }
      : undefined;
  }
}
