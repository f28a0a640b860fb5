import { Injectable } from '@nestjs/common';
import { and, desc, eq, not, sql } from 'drizzle-orm';

import { hasSubmittedQuestion } from '../attempts/submitted-question.js';
import { Database, type Executor } from '../common/database/database.js';
import { questions } from '../questions/questions.tables.js';
import { users } from '../users/users.tables.js';
import {
  type NewQuestionReportRow,
  type QuestionReportRow,
  questionReports,
} from './question-quality.tables.js';
import type { QuestionReportQuery, QuestionReportResolution } from './question-reports.schemas.js';

type ListedReport = Omit<QuestionReportRow, 'questionId' | 'userId'> & { reporterName: string };

const isOpen = eq(questionReports.status, 'open');

@Injectable()
export class QuestionReportsRepository {
  constructor(private readonly database: Database) {}

  async hasSubmittedQuestion(userId: string, questionId: string): Promise<boolean> {
    const isSubmitted = and(
      eq(questions.id, questionId),
      hasSubmittedQuestion(userId, questions.id),
    );
    return (await this.database.$count(questions, isSubmitted)) > 0;
  }

  /** Returns false when the user has an open report of the question. */
  async insertReport(row: NewQuestionReportRow): Promise<boolean> {
    const rows = await this.database
      .insert(questionReports)
      .values(row)
      .onConflictDoNothing()
      .returning({ id: questionReports.id });
    return rows.length > 0;
  }

  async countOpenReports(questionId: string): Promise<number> {
    const hasQuestion = eq(questionReports.questionId, questionId);
    return this.database.$count(questionReports, and(hasQuestion, isOpen));
  }

  listReports(
    questionId: string,
    state: QuestionReportQuery['state'],
    limit: number,
    after?: [createdAt: string, id: string],
  ): Promise<ListedReport[]> {
    const { id, reason, comment, status, createdAt } = questionReports;
    return this.database
      .select({ id, reason, comment, status, createdAt, reporterName: users.displayName })
      .from(questionReports)
      .innerJoin(users, eq(users.id, questionReports.userId))
      .where(
        and(
          eq(questionReports.questionId, questionId),
          state === 'open' ? isOpen : not(isOpen),
          after && sql`(${createdAt}, ${id}) < (${after[0]}, ${after[1]})`,
        ),
      )
      .orderBy(desc(createdAt), desc(id))
      .limit(limit);
  }

  /** Sets the status of the question's open reports that match `reportId` and `reason`, if given. */
  async resolveReports(
    executor: Executor,
    questionId: string,
    {
      status,
      reportId,
      reason,
    }: QuestionReportResolution & { reason?: QuestionReportRow['reason'] },
  ): Promise<void> {
    await executor
      .update(questionReports)
      .set({ status })
      .where(
        and(
          eq(questionReports.questionId, questionId),
          isOpen,
          reportId === undefined ? undefined : eq(questionReports.id, reportId),
          reason === undefined ? undefined : eq(questionReports.reason, reason),
        ),
      );
  }
}
