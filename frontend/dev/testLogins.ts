const TEST_PASSWORD = 'kasoti-dev';

export type TestLoginRole = 'student' | 'mentor' | 'editor';

/** Returns the credentials of an account that the dev server creates at start. */
export function getTestLogin(role: TestLoginRole): { email: string; password: string } {
  return { email: `${role}@example.com`, password: TEST_PASSWORD };
}
