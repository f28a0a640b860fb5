import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte } from 'drizzle-orm';

import { Database, type Executor, type Transaction } from '../common/database/database.js';
import { users } from '../users/users.tables.js';
import { type MentorInviteRow, mentorInvites } from './mentors.tables.js';

const { studentId, code, expiresAt } = mentorInvites;

@Injectable()
export class MentorInvitesRepository {
  constructor(private readonly database: Database) {}

  async findByStudent(userId: string): Promise<MentorInviteRow | undefined> {
    const [row] = await this.database.select().from(mentorInvites).where(eq(studentId, userId));
    return row;
  }

  /** Returns undefined when the code is taken or the student has an invite. */
  async insertInvite(invite: MentorInviteRow): Promise<MentorInviteRow | undefined> {
    const [row] = await this.database
      .insert(mentorInvites)
      .values(invite)
      .onConflictDoNothing()
      .returning();
    return row;
  }

  /** Deletes an unexpired invite and returns its student. One concurrent caller succeeds. */
  async consumeInvite(
    transaction: Transaction,
    inviteCode: string,
    now: Date,
  ): Promise<{ id: string; displayName: string } | undefined> {
    const [invite] = await transaction
      .delete(mentorInvites)
      .where(and(eq(code, inviteCode), gt(expiresAt, now)))
      .returning();
    if (!invite) {
      return undefined;
    }
    const [student] = await transaction
      .select({ id: users.id, displayName: users.displayName })
      .from(users)
      .where(eq(users.id, invite.studentId));
    return student;
  }

  async deleteExpiredInvite(userId: string, now: Date): Promise<void> {
    await this.database
      .delete(mentorInvites)
      .where(and(eq(studentId, userId), lte(expiresAt, now)));
  }

  async deleteInvite(executor: Executor, userId: string): Promise<void> {
    await executor.delete(mentorInvites).where(eq(studentId, userId));
  }
}
