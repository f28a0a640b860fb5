import { Injectable } from '@nestjs/common';
import { and, eq, gt, ne, type SQL, sql } from 'drizzle-orm';

import { Database, type Executor } from '../common/database/database.js';
import { users } from '../users/users.tables.js';
import type { Post } from './doubts.schemas.js';
import { doubtPosts, doubtReports, type NewPostRow } from './doubts.tables.js';
import {
  getHeaderColumns,
  isAuthor,
  isVisibleTo,
  type Viewer,
  type WithOrdinal,
} from './post-selection.js';

export type VisiblePost = WithOrdinal<Post> & { threadId: string; authorId: string | null };

@Injectable()
export class PostsRepository {
  constructor(private readonly database: Database) {}

  async findPost(executor: Executor, viewer: Viewer, id: string): Promise<VisiblePost | undefined> {
    const [post] = await this.selectPosts(executor, viewer, eq(doubtPosts.id, id), 1);
    return post;
  }

  listReplies(
    viewer: Viewer,
    threadId: string,
    limit: number,
    afterOrdinal: number = 0,
  ): Promise<VisiblePost[]> {
    const condition = and(
      eq(doubtPosts.threadId, threadId),
      ne(doubtPosts.id, threadId),
      gt(doubtPosts.ordinal, afterOrdinal),
    );
    return this.selectPosts(this.database, viewer, condition, limit);
  }

  async findRequestHash(executor: Executor, id: string): Promise<string | undefined> {
    const [row] = await executor
      .select({ requestHash: doubtPosts.requestHash })
      .from(doubtPosts)
      .where(eq(doubtPosts.id, id));
    return row?.requestHash;
  }

  /** Returns false when the id is taken. */
  async insertPost(executor: Executor, row: NewPostRow): Promise<boolean> {
    const rows = await executor
      .insert(doubtPosts)
      .values(row)
      .onConflictDoNothing()
      .returning({ id: doubtPosts.id });
    return rows.length > 0;
  }

  async updatePost(
    executor: Executor,
    id: string,
    changes: Pick<NewPostRow, 'isHidden' | 'isAwaitingReview'>,
  ): Promise<void> {
    await executor.update(doubtPosts).set(changes).where(eq(doubtPosts.id, id));
  }

  async deletePost(executor: Executor, id: string): Promise<void> {
    await executor.delete(doubtPosts).where(eq(doubtPosts.id, id));
  }

  private selectPosts(
    executor: Executor,
    viewer: Viewer,
    condition: SQL | undefined,
    limit: number,
  ): Promise<VisiblePost[]> {
    const { ordinal, threadId, authorId } = doubtPosts;
    return executor
      .select({
        ...getHeaderColumns(viewer),
        ordinal,
        threadId,
        authorId,
        body: doubtPosts.bodyDocument,
        isReported: sql<boolean>`exists (
          select from ${doubtReports}
          where ${doubtReports.postId} = ${doubtPosts.id} and ${doubtReports.reporterId} = ${viewer.id}
        )`,
      })
      .from(doubtPosts)
      .leftJoin(users, isAuthor)
      .where(and(condition, isVisibleTo(viewer)))
      .orderBy(ordinal)
      .limit(limit);
  }
}
