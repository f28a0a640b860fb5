import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { isConstraintViolation } from '../common/database/constraint-violation.js';
import type { Executor, Transaction } from '../common/database/database.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import type { AuthUser } from '../common/http/access.js';
import { generateLinkCode } from './link-code.js';
import { UsersRepository } from './users.repository.js';
import type { Onboarding, ProfileUpdate, User } from './users.schemas.js';
import type { NewUserRow, UserRow } from './users.tables.js';

@Injectable()
export class UsersService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly clock: Clock,
  ) {}

  async createUser(executor: Executor, email: string, displayName: string): Promise<User> {
    const profile = { email, displayName, createdAt: this.clock.now() };
    try {
      let row: UserRow | undefined;
      while (!row) {
        const linkCode = generateLinkCode();
        row = await this.repository.insertUser(executor, { ...profile, linkCode });
      }
      return toUser(row);
    } catch (error) {
      if (isConstraintViolation(error, 'users_email_unique')) {
        const message = 'email is already registered';
        throw new ApiError(409, 'emailTaken', message, [
          { field: 'email', code: 'emailTaken', message },
        ]);
      }
      throw error;
    }
  }

  async getUser(id: string): Promise<User> {
    const row = await this.repository.findById(id);
    if (!row) {
      throw new NotFoundError('user', id);
    }
    return toUser(row);
  }

  async findUserByEmail(email: string): Promise<User | undefined> {
    const row = await this.repository.findByEmail(email);
    return row && toUser(row);
  }

  /** The role is chosen once. Repeating the same choice succeeds, so a retry is harmless. */
  async completeOnboarding(
    user: Pick<AuthUser, 'id' | 'role'>,
    onboarding: Onboarding,
  ): Promise<User> {
    if (user.role !== null && user.role !== onboarding.role) {
      const detail = `role is already ${user.role} and cannot change to ${onboarding.role}`;
      throw new ApiError(409, 'roleAlreadyChosen', detail);
    }
    return this.updateUser(user.id, onboarding);
  }

  async updateProfile(id: string, update: ProfileUpdate): Promise<User> {
    return this.updateUser(id, update);
  }

  /** Called by the admin command only; no route reaches it. */
  async grantEditorRole(id: string): Promise<User> {
    return this.updateUser(id, { role: 'editor' });
  }

  /** Blocks new rows that refer to the user until `transaction` ends. */
  async lockUser(transaction: Transaction, id: string): Promise<User | undefined> {
    const row = await this.repository.lockUser(transaction, id);
    return row && toUser(row);
  }

  /** Called by account deletion only, which first removes what no foreign key reaches. */
  deleteUser(transaction: Transaction, id: string): Promise<void> {
    return this.repository.deleteUser(transaction, id);
  }

  private async updateUser(id: string, changes: Partial<NewUserRow>): Promise<User> {
    const row = await this.repository.updateUser(id, changes);
    if (!row) {
      throw new NotFoundError('user', id);
    }
    return toUser(row);
  }
}

function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    role: row.role,
    targetExam: row.targetExam,
    classLevel: row.classLevel,
    linkCode: row.linkCode,
    createdAt: row.createdAt.toISOString(),
  };
}
