import { Injectable } from '@nestjs/common';

import { AttemptGradingService } from '../attempts/attempt-grading.service.js';
import { PasswordResetService } from '../auth/password-reset/password-reset.service.js';
import { Database, type Transaction } from '../common/database/database.js';
import { UploadsService } from '../uploads/uploads.service.js';
import { UsersService } from '../users/users.service.js';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly gradingService: AttemptGradingService,
    private readonly passwordResetService: PasswordResetService,
    private readonly uploadsService: UploadsService,
    private readonly usersService: UsersService,
  ) {}

  /** Removes what no foreign key reaches, then the user, whose other rows follow by cascade. */
  async deleteAccount(userId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      // A submit locks its attempt before the user, so the reverse order here would deadlock.
      await this.gradingService.lockUserAttempts(transaction, userId);
      const user = await this.usersService.lockUser(transaction, userId);
      if (!user) {
        // A concurrent request has deleted the account.
        return;
      }
      await this.gradingService.removeUserResults(transaction, userId);
      await this.removeImages(transaction, userId);
      await this.passwordResetService.cancelResetMail(transaction, user.email);
      await this.usersService.deleteUser(transaction, userId);
    });
  }

  /** An editor's figures stay, because questions show them. */
  private async removeImages(transaction: Transaction, userId: string): Promise<void> {
    await this.uploadsService.deletePostImages(transaction, userId);
    await this.uploadsService.anonymizeOwnedImages(transaction, userId);
  }
}
