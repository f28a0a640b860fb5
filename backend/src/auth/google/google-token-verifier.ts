export interface GoogleAccount {
  /** Google's permanent id for the account. */
  subject: string;
  email: string;
  /** True when Google hosts the mailbox, so that the account's owner certainly owns the email. */
  isEmailTrusted: boolean;
  /** The display name is public and most students are minors, so the family name is not read. */
  givenName: string | undefined;
}

export abstract class GoogleTokenVerifier {
  /** Returns undefined for an invalid token, and throws 503 when it cannot tell. */
  abstract verifyIdToken(idToken: string): Promise<GoogleAccount | undefined>;
}
