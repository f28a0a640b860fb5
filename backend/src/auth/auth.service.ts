import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';

import { Database } from '../common/database/database.js';
import { ApiError, ValidationError } from '../common/errors/api-error.js';
import type { AuthUser } from '../common/http/access.js';
import { RateLimiter } from '../common/rate-limits/rate-limiter.js';
import { UsersService } from '../users/users.service.js';
import {
  FAILED_LOGINS_PER_ADDRESS,
  FAILED_LOGINS_PER_EMAIL,
  REGISTRATIONS_PER_ADDRESS,
} from './auth.rate-limits.js';
import type {
  Credentials,
  Login,
  PasswordChange,
  Registration,
  SignInMethods,
} from './auth.schemas.js';
import { CredentialsRepository } from './credentials.repository.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly database: Database,
    private readonly credentialsRepository: CredentialsRepository,
    private readonly sessionsService: SessionsService,
    private readonly usersService: UsersService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async registerUser(registration: Registration, ipAddress: string): Promise<Login> {
    await this.rateLimiter.consume(REGISTRATIONS_PER_ADDRESS, ipAddress);
    const { email, password, displayName } = registration;
    const passwordHash = await hash(password);

    return this.database.transaction(async (transaction) => {
      const user = await this.usersService.createUser(transaction, email, displayName);
      await this.credentialsRepository.savePassword(transaction, {
        userId: user.id,
        passwordHash,
        isEmailVerified: false,
      });
      return { token: await this.sessionsService.createSession(transaction, user.id), user };
    });
  }

  async logIn({ email, password }: Credentials, ipAddress: string): Promise<Login> {
    // Counted before the check and refunded on success, so parallel guesses cannot pass the limit.
    await this.rateLimiter.consume(FAILED_LOGINS_PER_ADDRESS, ipAddress);
    await this.rateLimiter.consume(FAILED_LOGINS_PER_EMAIL, email);

    const user = await this.usersService.findUserByEmail(email);
    const credential = user && (await this.credentialsRepository.findPassword(user.id));
    if (!user || !credential || !(await verify(credential.passwordHash, password))) {
      throw new ApiError(401, 'invalidCredentials', 'email and password do not match an account');
    }

    await this.rateLimiter.refund(FAILED_LOGINS_PER_ADDRESS, ipAddress);
    await this.rateLimiter.refund(FAILED_LOGINS_PER_EMAIL, email);
    return { token: await this.sessionsService.createSession(this.database, user.id), user };
  }

  /** Ends the user's other login sessions. */
  async changePassword(user: AuthUser, change: PasswordChange): Promise<void> {
    const { email } = await this.usersService.getUser(user.id);
    await this.rateLimiter.consume(FAILED_LOGINS_PER_EMAIL, email);
    const credential = await this.credentialsRepository.findPassword(user.id);
    if (!credential || !(await verify(credential.passwordHash, change.currentPassword))) {
      const message = "currentPassword does not match the account's password";
      throw new ValidationError([{ field: 'currentPassword', code: 'wrongPassword', message }]);
    }
    await this.rateLimiter.refund(FAILED_LOGINS_PER_EMAIL, email);

    const passwordHash = await hash(change.newPassword);
    await this.database.transaction(async (transaction) => {
      await this.credentialsRepository.savePassword(transaction, { ...credential, passwordHash });
      await this.sessionsService.endUserSessions(transaction, user.id, user.sessionId);
    });
  }

  async getSignInMethods(userId: string): Promise<SignInMethods> {
    return {
      hasPassword: (await this.credentialsRepository.findPassword(userId)) !== undefined,
      hasGoogle: await this.credentialsRepository.hasGoogleIdentity(userId),
    };
  }
}
