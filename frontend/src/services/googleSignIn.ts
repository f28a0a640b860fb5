export interface GoogleSignIn {
  /** Opens the account chooser. Resolves to an ID token, or to null when the user closes it. */
  requestIdToken(): Promise<string | null>;
}
