import { Injectable } from '@nestjs/common';
import { and, count, eq, gte, lt, type SQL, sql } from 'drizzle-orm';

import { attempts } from '../../attempts/attempts.tables.js';
import { Database } from '../../common/database/database.js';
import { fromIndiaTime, toIndiaTime } from '../../common/database/india-time-sql.js';
import { attemptResults } from '../../results/results.tables.js';
import { isSeriesResult } from '../../results/series-results.js';
import { users } from '../../users/users.tables.js';
import { isAfterUser, isLinkOfMentor } from '../mentor-links.repository.js';
import type { LinkedUserSortKey } from '../mentors.schemas.js';
import { mentorLinks } from '../mentors.tables.js';
import type { DailyActivity, StudentSummary } from './students.schemas.js';

export type StudentRow = Omit<StudentSummary, 'linkedAt' | 'lastActiveAt' | 'weakTopics'> & {
  linkedAt: Date;
  lastActiveAt: Date | null;
};

const lastActiveAt: SQL<Date | null> = sql`(
  select max(coalesce(submitted_at, started_at)) from ${attempts}
  where ${attempts.userId} = ${users.id})`.mapWith(attempts.startedAt);

const ownResults = sql`from ${attemptResults}
  where ${attemptResults.userId} = ${users.id} and ${isSeriesResult}`;

const studentColumns = {
  id: users.id,
  displayName: users.displayName,
  targetExam: users.targetExam,
  classLevel: users.classLevel,
  linkedAt: mentorLinks.createdAt,
  lastActiveAt,
  attemptCount: sql<number>`(select count(*)::int ${ownResults})`,
  averageShare: sql<
    number | null
  >`(select avg(score / nullif(max_score, 0))::float8 ${ownResults})`,
};

@Injectable()
export class StudentsRepository {
  constructor(private readonly database: Database) {}

  listStudents(mentorId: string, limit: number, after?: LinkedUserSortKey): Promise<StudentRow[]> {
    return this.selectStudents(mentorId, isAfterUser(after), limit);
  }

  async findStudent(mentorId: string, studentId: string): Promise<StudentRow | undefined> {
    const [row] = await this.selectStudents(mentorId, eq(users.id, studentId), 1);
    return row;
  }

  async listStudentIds(mentorId: string): Promise<string[]> {
    const rows = await this.database
      .select({ studentId: mentorLinks.studentId })
      .from(mentorLinks)
      .where(isLinkOfMentor(mentorId));
    return rows.map(({ studentId }) => studentId);
  }

  /** `month` has the form 2027-01. */
  listDailyActivity(studentId: string, month: string): Promise<DailyActivity[]> {
    const { userId, submittedAt, timeUsedSec } = attemptResults;
    const monthStart = sql`${`${month}-01`}::timestamp`;
    const date = sql<string>`to_char(${toIndiaTime(submittedAt)}, 'YYYY-MM-DD')`;
    return this.database
      .select({ date, attemptCount: count(), timeUsedSec: sql<number>`sum(${timeUsedSec})::int` })
      .from(attemptResults)
      .where(
        and(
          eq(userId, studentId),
          isSeriesResult,
          gte(submittedAt, fromIndiaTime(monthStart)),
          lt(submittedAt, fromIndiaTime(sql`${monthStart} + interval '1 month'`)),
        ),
      )
      .groupBy(date)
      .orderBy(date);
  }

  private selectStudents(
    mentorId: string,
    condition: SQL | undefined,
    limit: number,
  ): Promise<StudentRow[]> {
    return this.database
      .select(studentColumns)
      .from(mentorLinks)
      .innerJoin(users, eq(users.id, mentorLinks.studentId))
      .where(and(isLinkOfMentor(mentorId), condition))
      .orderBy(users.displayName, users.id)
      .limit(limit);
  }
}
