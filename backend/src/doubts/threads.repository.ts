import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNotNull, lt, not, type SQL, sql } from 'drizzle-orm';

import { Database, type Executor } from '../common/database/database.js';
import { matchesSearch } from '../common/database/like-pattern.js';
import type { ImageRow } from '../uploads/uploads.repository.js';
import { uploads } from '../uploads/uploads.tables.js';
import { users } from '../users/users.tables.js';
import type { ThreadQuery, ThreadSummary } from './doubts.schemas.js';
import { doubtPosts, doubtThreads, type NewThreadRow, type ThreadRow } from './doubts.tables.js';
import {
  getHeaderColumns,
  isAuthor,
  isVisibleTo,
  type Viewer,
  type WithOrdinal,
} from './post-selection.js';

export interface VisibleThread {
  thread: ThreadRow;
  image: ImageRow | null;
}

const isOpeningPost = eq(doubtPosts.id, doubtThreads.id);
const isUnanswered = and(not(doubtThreads.isAnswered), not(doubtPosts.isHidden));

@Injectable()
export class ThreadsRepository {
  constructor(private readonly database: Database) {}

  listThreads(
    viewer: Viewer,
    query: ThreadQuery,
    beforeOrdinal?: number,
  ): Promise<WithOrdinal<ThreadSummary>[]> {
    const { ordinal, subject, title, replyCount } = doubtThreads;
    return this.database
      .select({
        ...getHeaderColumns(viewer),
        ordinal,
        subject,
        title,
        replyCount,
        excerpt: doubtPosts.excerpt,
        isSolved: isNotNull(doubtThreads.acceptedReplyId).mapWith(Boolean),
        hasImage: isNotNull(doubtThreads.imageId).mapWith(Boolean),
        hasLinkedQuestion: isNotNull(doubtThreads.questionId).mapWith(Boolean),
      })
      .from(doubtThreads)
      .innerJoin(doubtPosts, isOpeningPost)
      .leftJoin(users, isAuthor)
      .where(
        and(
          isVisibleTo(viewer),
          matchesQuery(viewer, query),
          beforeOrdinal === undefined ? undefined : lt(ordinal, beforeOrdinal),
        ),
      )
      .orderBy(desc(ordinal))
      .limit(query.limit + 1);
  }

  async countUnanswered(): Promise<number> {
    const threads = this.database
      .select({ id: doubtThreads.id })
      .from(doubtThreads)
      .innerJoin(doubtPosts, isOpeningPost)
      .where(isUnanswered);
    return this.database.$count(threads.as('unanswered'));
  }

  async findThread(
    executor: Executor,
    viewer: Viewer,
    id: string,
  ): Promise<VisibleThread | undefined> {
    const [row] = await executor
      .select({
        thread: doubtThreads,
        image: { id: uploads.id, width: uploads.width, height: uploads.height },
      })
      .from(doubtThreads)
      .innerJoin(doubtPosts, isOpeningPost)
      .leftJoin(uploads, eq(uploads.id, doubtThreads.imageId))
      .where(and(eq(doubtThreads.id, id), isVisibleTo(viewer)));
    return row;
  }

  /** Locks the thread that holds the post `postId`, and returns its id. */
  async lockThreadOfPost(executor: Executor, postId: string): Promise<string | undefined> {
    const threadId = executor
      .select({ threadId: doubtPosts.threadId })
      .from(doubtPosts)
      .where(eq(doubtPosts.id, postId));
    const [row] = await executor
      .select({ id: doubtThreads.id })
      .from(doubtThreads)
      .where(eq(doubtThreads.id, threadId))
      .for('update');
    return row?.id;
  }

  /** Does nothing when the id is taken; the insert of the opening post detects that. */
  async insertThread(executor: Executor, row: NewThreadRow): Promise<void> {
    await executor.insert(doubtThreads).values(row).onConflictDoNothing();
  }

  async updateThread(
    executor: Executor,
    id: string,
    changes: Pick<NewThreadRow, 'imageId' | 'acceptedReplyId'>,
  ): Promise<void> {
    await executor.update(doubtThreads).set(changes).where(eq(doubtThreads.id, id));
  }

  /** Recomputes `replyCount` and `isAnswered`. The caller holds the thread's lock. */
  async refreshReplySummary(executor: Executor, id: string): Promise<void> {
    await executor.execute(sql`
      update ${doubtThreads} thread
      set (reply_count, is_answered) = (
        select count(*), coalesce(bool_or(
          reply.id = thread.accepted_reply_id or (reply.author_id = opening.author_id) is not true
        ), false)
        from ${doubtPosts} reply join ${doubtPosts} opening on opening.id = reply.thread_id
        where reply.thread_id = thread.id and reply.id <> thread.id and not reply.is_hidden
      )
      where thread.id = ${id}`);
  }

  async deleteThread(executor: Executor, id: string): Promise<void> {
    await executor.delete(doubtThreads).where(eq(doubtThreads.id, id));
  }
}

function matchesQuery(
  viewer: Viewer,
  { subject, filter, search, questionId }: ThreadQuery,
): SQL | undefined {
  return and(
    subject && eq(doubtThreads.subject, subject),
    questionId === undefined ? undefined : eq(doubtThreads.questionId, questionId),
    filter === 'unanswered' ? isUnanswered : undefined,
    filter === 'mine' ? eq(doubtPosts.authorId, viewer.id) : undefined,
    matchesSearch(doubtThreads.searchText, search),
  );
}
