import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { Database, type Executor, type Transaction } from '../common/database/database.js';
import type { Role } from '../common/enums.js';
import { type NewUserRow, type UserRow, users } from './users.tables.js';

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined when the link code is taken; a taken email violates its constraint. */
  async insertUser(executor: Executor, user: NewUserRow): Promise<UserRow | undefined> {
    const [row] = await executor
      .insert(users)
      .values(user)
      .onConflictDoNothing({ target: users.linkCode })
      .returning();
    return row;
  }

  async findById(id: string): Promise<UserRow | undefined> {
    const [row] = await this.database.select().from(users).where(eq(users.id, id));
    return row;
  }

  async findByEmail(email: string): Promise<UserRow | undefined> {
    const [row] = await this.database.select().from(users).where(eq(users.email, email));
    return row;
  }

  async findByLinkCode(linkCode: string, role: Role): Promise<UserRow | undefined> {
    const [row] = await this.database
      .select()
      .from(users)
      .where(and(eq(users.linkCode, linkCode), eq(users.role, role)));
    return row;
  }

  /** The lock conflicts with the foreign key check of every new row that refers to the user. */
  async lockUser(transaction: Transaction, id: string): Promise<UserRow | undefined> {
    const [row] = await transaction.select().from(users).where(eq(users.id, id)).for('update');
    return row;
  }

  async deleteUser(transaction: Transaction, id: string): Promise<void> {
    await transaction.delete(users).where(eq(users.id, id));
  }

  async updateUser(id: string, changes: Partial<NewUserRow>): Promise<UserRow | undefined> {
    const [row] = await this.database
      .update(users)
      .set(changes)
      .where(eq(users.id, id))
      .returning();
    return row;
  }
}
