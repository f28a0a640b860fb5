import { Injectable } from '@nestjs/common';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { Database, type Executor, type Transaction } from '../common/database/database.js';
import { users } from '../users/users.tables.js';
import type { LinkedUserSortKey } from './mentors.schemas.js';
import { type MentorLinkRow, mentorLinks } from './mentors.tables.js';

export type LinkPair = Pick<MentorLinkRow, 'mentorId' | 'studentId'>;

/** Omits a student who has become an editor, and so has no screen on which to unlink. */
export function isLinkOfMentor(mentorId: string): SQL {
  return sql`${mentorLinks.mentorId} = ${mentorId} and exists (
    select from ${users} as student
    where student.id = ${mentorLinks.studentId} and student.role = 'student')`;
}

/** The keyset condition of a list of `users` that is ordered by display name and id. */
export function isAfterUser(after?: LinkedUserSortKey): SQL | undefined {
  return after && sql`(${users.displayName}, ${users.id}) > (${after[0]}, ${after[1]})`;
}

@Injectable()
export class MentorLinksRepository {
  constructor(private readonly database: Database) {}

  async hasLink(mentorId: string, studentId: string): Promise<boolean> {
    const isLink = and(isLinkOfMentor(mentorId), eq(mentorLinks.studentId, studentId));
    return (await this.database.$count(mentorLinks, isLink)) > 0;
  }

  listMentors(
    studentId: string,
    limit: number,
    after?: LinkedUserSortKey,
  ): Promise<{ id: string; displayName: string; linkedAt: Date }[]> {
    return this.database
      .select({ id: users.id, displayName: users.displayName, linkedAt: mentorLinks.createdAt })
      .from(mentorLinks)
      .innerJoin(users, eq(users.id, mentorLinks.mentorId))
      .where(and(eq(mentorLinks.studentId, studentId), isAfterUser(after)))
      .orderBy(users.displayName, users.id)
      .limit(limit);
  }

  countStudents(executor: Executor, mentorId: string): Promise<number> {
    return executor.$count(mentorLinks, isLinkOfMentor(mentorId));
  }

  /** Returns false when the pair is linked already. */
  async insertLink(transaction: Transaction, pair: LinkPair, createdAt: Date): Promise<boolean> {
    const rows = await transaction
      .insert(mentorLinks)
      .values({ ...pair, createdAt })
      .onConflictDoNothing()
      .returning({ id: mentorLinks.id });
    return rows.length > 0;
  }

  async deleteLink(executor: Executor, { mentorId, studentId }: LinkPair): Promise<void> {
    await executor
      .delete(mentorLinks)
      .where(and(eq(mentorLinks.mentorId, mentorId), eq(mentorLinks.studentId, studentId)));
  }
}
