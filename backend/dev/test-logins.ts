import type { INestApplicationContext } from '@nestjs/common';

import { AuthService } from '../src/auth/auth.service.js';
import { CredentialsRepository } from '../src/auth/credentials.repository.js';
import { Database } from '../src/common/database/database.js';
import type { Role } from '../src/common/enums.js';
import type { User } from '../src/users/users.schemas.js';
import { UsersService } from '../src/users/users.service.js';

export const TEST_PASSWORD = 'kasoti-dev';

/** Creates the account `<role>@example.com` for each role, unless it exists. */
export async function createTestLogins(app: INestApplicationContext): Promise<Record<Role, User>> {
  return {
    student: await createTestLogin(app, 'student', 'Test Student'),
    mentor: await createTestLogin(app, 'mentor', 'Test Mentor'),
    editor: await createTestLogin(app, 'editor', 'Test Editor'),
  };
}

/** Onboards a new user as a JEE Main student or a mentor, or grants the editor role. */
export function assignRole(app: INestApplicationContext, user: User, role: Role): Promise<User> {
  const usersService = app.get(UsersService);
  return role === 'editor'
    ? usersService.grantEditorRole(user.id)
    : usersService.completeOnboarding(user, { role, targetExam: 'jeeMain', classLevel: 'XII' });
}

async function createTestLogin(
  app: INestApplicationContext,
  role: Role,
  displayName: string,
): Promise<User> {
  const email = `${role}@example.com`;
  const existingUser = await app.get(UsersService).findUserByEmail(email);
  if (existingUser) {
    return existingUser;
  }
  const registration = { email, password: TEST_PASSWORD, displayName };
  const { user } = await app.get(AuthService).registerUser(registration, '127.0.0.1');
  // Linked in advance, because a first Google sign-in would remove the unverified password.
  await app.get(CredentialsRepository).insertGoogleIdentity(app.get(Database), {
    subject: email,
    userId: user.id,
    isEmailVerified: true,
  });
  return assignRole(app, user, role);
}
