import { Injectable, type OnModuleInit } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import { z } from 'zod';

import { Clock } from '../../common/clock.js';
import { Database, type Executor } from '../../common/database/database.js';
import { addMs, HOUR_MS } from '../../common/durations.js';
import { ApiError } from '../../common/errors/api-error.js';
import { JobQueue, type JobType } from '../../common/jobs/job-queue.js';
import { Mailer } from '../../common/mail/mailer.js';
import { RateLimiter } from '../../common/rate-limits/rate-limiter.js';
import { generateToken, hashToken } from '../../common/tokens.js';
import { UsersService } from '../../users/users.service.js';
import {
  FAILED_LOGINS_PER_EMAIL,
  RESET_MAILS_PER_ADDRESS,
  RESET_MAILS_PER_EMAIL,
} from '../auth.rate-limits.js';
import { CredentialsRepository } from '../credentials.repository.js';
import { SessionsService } from '../sessions.service.js';
import { PasswordResetRepository } from './password-reset.repository.js';
import type { PasswordReset } from './password-reset.schemas.js';
import { buildResetMail } from './reset-mail.js';

const TOKEN_LIFETIME_MS = HOUR_MS;

const SEND_RESET_MAIL_JOB: JobType<{ email: string }> = {
  name: 'sendResetMail',
  payloadSchema: z.object({ email: z.string() }),
};

@Injectable()
export class PasswordResetService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: PasswordResetRepository,
    private readonly credentialsRepository: CredentialsRepository,
    private readonly sessionsService: SessionsService,
    private readonly usersService: UsersService,
    private readonly rateLimiter: RateLimiter,
    private readonly jobQueue: JobQueue,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobQueue.register(SEND_RESET_MAIL_JOB, ({ email }) => this.sendResetMail(email));
  }

  /** The job looks the account up, so neither the reply nor its timing shows whether it exists. */
  async requestReset(email: string, ipAddress: string): Promise<void> {
    await this.rateLimiter.consume(RESET_MAILS_PER_ADDRESS, ipAddress);
    await this.rateLimiter.consume(RESET_MAILS_PER_EMAIL, email);
    await this.jobQueue.enqueue(this.database, SEND_RESET_MAIL_JOB, { email }, getJobKey(email));
  }

  /** Removes the job that holds `email`, whether it is waiting or has failed. */
  cancelResetMail(executor: Executor, email: string): Promise<void> {
    return this.jobQueue.remove(executor, getJobKey(email));
  }

  isTokenValid(token: string): Promise<boolean> {
    return this.repository.hasValidToken(hashToken(token), this.clock.now());
  }

  /** Sets the password, ends all of the user's login sessions and lifts a sign-in lockout. */
  async resetPassword({ token, password }: PasswordReset): Promise<void> {
    const resetUserId = await this.database.transaction(async (transaction) => {
      const now = this.clock.now();
      const userId = await this.repository.consumeToken(transaction, hashToken(token), now);
      if (!userId) {
        throw new ApiError(400, 'invalidResetToken', 'token is unknown, used or expired');
      }
      await this.credentialsRepository.deleteUnverified(transaction, userId);
      await this.credentialsRepository.savePassword(transaction, {
        userId,
        passwordHash: await hash(password),
        isEmailVerified: true,
      });
      await this.sessionsService.endUserSessions(transaction, userId);
      return userId;
    });
    const { email } = await this.usersService.getUser(resetUserId);
    await this.rateLimiter.reset(FAILED_LOGINS_PER_EMAIL, email);
  }

  private async sendResetMail(email: string): Promise<void> {
    const user = await this.usersService.findUserByEmail(email);
    if (!user) {
      return;
    }
    const token = generateToken();
    await this.repository.saveToken({
      userId: user.id,
      tokenHash: hashToken(token),
      expiresAt: addMs(this.clock.now(), TOKEN_LIFETIME_MS),
    });
    const link = `${this.mailer.publicUrl}/reset-password?token=${token}`;
    await this.mailer.sendMail(buildResetMail(email, link));
  }
}

function getJobKey(email: string): string {
  return `${SEND_RESET_MAIL_JOB.name}:${email}`;
}
