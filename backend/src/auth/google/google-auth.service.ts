import { Injectable } from '@nestjs/common';

import { Database, type Transaction } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { displayNameSchema, type User } from '../../users/users.schemas.js';
import { UsersService } from '../../users/users.service.js';
import type { Login } from '../auth.schemas.js';
import { CredentialsRepository } from '../credentials.repository.js';
import { SessionsService } from '../sessions.service.js';
import { type GoogleAccount, GoogleTokenVerifier } from './google-token-verifier.js';

const DEFAULT_DISPLAY_NAME = 'Student';

@Injectable()
export class GoogleAuthService {
  constructor(
    private readonly database: Database,
    private readonly verifier: GoogleTokenVerifier,
    private readonly credentialsRepository: CredentialsRepository,
    private readonly sessionsService: SessionsService,
    private readonly usersService: UsersService,
  ) {}

  async logIn(idToken: string): Promise<Login> {
    const account = await this.verifier.verifyIdToken(idToken);
    if (!account) {
      throw new ApiError(401, 'invalidGoogleToken', 'idToken is not a valid Google ID token');
    }
    const linkedUserId = await this.credentialsRepository.findGoogleUserId(account.subject);
    const user = linkedUserId
      ? await this.usersService.getUser(linkedUserId)
      : await this.linkAccount(account);
    return { token: await this.sessionsService.createSession(this.database, user.id), user };
  }

  /** An untrusted email joins no existing user; creating one then fails with `emailTaken`. */
  private async linkAccount(account: GoogleAccount): Promise<User> {
    const existingUser = account.isEmailTrusted
      ? await this.usersService.findUserByEmail(account.email)
      : undefined;

    return this.database.transaction(async (transaction) => {
      if (existingUser) {
        await this.revokeUnverifiedAccess(transaction, existingUser.id);
      }
      const displayName = displayNameSchema.catch(DEFAULT_DISPLAY_NAME).parse(account.givenName);
      const user =
        existingUser ??
        (await this.usersService.createUser(transaction, account.email, displayName));
      await this.credentialsRepository.insertGoogleIdentity(transaction, {
        subject: account.subject,
        userId: user.id,
        isEmailVerified: account.isEmailTrusted,
      });
      return user;
    });
  }

  /** Anyone can register another person's email, and must lose access when its owner arrives. */
  private async revokeUnverifiedAccess(transaction: Transaction, userId: string): Promise<void> {
    const deletedCount = await this.credentialsRepository.deleteUnverified(transaction, userId);
    if (deletedCount > 0) {
      await this.sessionsService.endUserSessions(transaction, userId);
    }
  }
}
