import { Injectable } from '@nestjs/common';
import { and, eq, gt, not, sql } from 'drizzle-orm';

import { Database, type Executor } from '../common/database/database.js';
import { users } from '../users/users.tables.js';
import { doubtPosts, doubtReports, doubtThreads, type NewReportRow } from './doubts.tables.js';
import type { ReportedPost, ReportReason } from './moderation.schemas.js';
import { getHeaderColumns, isAuthor, type Viewer, type WithOrdinal } from './post-selection.js';

@Injectable()
export class ModerationRepository {
  constructor(private readonly database: Database) {}

  /** Returns false when the user has reported the post before. */
  async insertReport(executor: Executor, row: NewReportRow): Promise<boolean> {
    const rows = await executor.insert(doubtReports).values(row).onConflictDoNothing().returning();
    return rows.length > 0;
  }

  async countOpenReports(executor: Executor, postId: string): Promise<number> {
    return executor.$count(
      doubtReports,
      and(eq(doubtReports.postId, postId), not(doubtReports.isReviewed)),
    );
  }

  async markReportsReviewed(executor: Executor, postId: string): Promise<void> {
    await executor
      .update(doubtReports)
      .set({ isReviewed: true })
      .where(eq(doubtReports.postId, postId));
  }

  async countReportedPosts(): Promise<number> {
    return this.database.$count(doubtPosts, sql`${doubtPosts.isAwaitingReview}`);
  }

  listReportedPosts(
    viewer: Viewer,
    limit: number,
    afterOrdinal: number = 0,
  ): Promise<WithOrdinal<ReportedPost>[]> {
    const { ordinal, threadId, body } = doubtPosts;
    return this.database
      .select({
        ...getHeaderColumns(viewer),
        ordinal,
        threadId,
        body,
        threadTitle: doubtThreads.title,
        reasons: sql<ReportReason[]>`array(
          select ${doubtReports.reason}::text from ${doubtReports}
          where ${doubtReports.postId} = ${doubtPosts.id} and not ${doubtReports.isReviewed}
          order by ${doubtReports.reason}
        )`,
      })
      .from(doubtPosts)
      .innerJoin(doubtThreads, eq(doubtThreads.id, threadId))
      .leftJoin(users, isAuthor)
      .where(and(sql`${doubtPosts.isAwaitingReview}`, gt(ordinal, afterOrdinal)))
      .orderBy(ordinal)
      .limit(limit);
  }
}
